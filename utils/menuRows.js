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
 * Filters that share `searchKeys` reuse the keys of unchanged section and item objects.
 */
export function createMenuFilter(menu, searchKeys = new WeakMap()) {
  function getSearchKey(record, ...texts) {
    if (!searchKeys.has(record)) searchKeys.set(record, texts.map(createSearchKey).join(''));
    return searchKeys.get(record);
  }

  function searchSections(query) {
    const isMatch = createMatcher(query);
    return menu.map((section) => ({
      ...section,
      items: section.items.filter((item) =>
        isMatch(
          getSearchKey(section, section.title) + getSearchKey(item, item.name, item.description),
        ),
      ),
    }));
  }

  return function filterMenu(query) {
    const sections = query === null ? menu : searchSections(query);
    return sections.filter((section) => section.items.length > 0);
  };
}
