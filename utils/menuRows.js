import { createMatcher, createSearchKey } from './searchText';

/** Flattens `sections` into list rows: each title, then its items. */
export function buildMenuRows(sections) {
  return sections.flatMap((section) => [
    { id: section.id, type: 'title', section },
    ...section.items.map((item) => ({ id: item.id, type: 'item', section, item })),
  ]);
}

/**
 * Returns `filterMenu(query)`, which gives the sections that hold matching items. An item matches
 * by its name, its description or its section's title. `query` is `null` while the search is
 * closed; the blank query of a newly opened search builds the keys, ahead of the first keystroke.
 */
export function createMenuFilter(menu) {
  const searchKeys = new Map();

  function getSearchKey(id, ...texts) {
    if (!searchKeys.has(id)) searchKeys.set(id, texts.map(createSearchKey).join(''));
    return searchKeys.get(id);
  }

  function searchSections(query) {
    const isMatch = createMatcher(query);
    return menu.map((section) => ({
      ...section,
      items: section.items.filter(({ id, name, description }) =>
        isMatch(getSearchKey(section.id, section.title) + getSearchKey(id, name, description)),
      ),
    }));
  }

  return function filterMenu(query) {
    const sections = query === null ? menu : searchSections(query);
    return sections.filter((section) => section.items.length > 0);
  };
}
