// A sortable list mounts all of its rows, so these bounds keep a long menu fast on a cheap phone.
import { countItems } from './menuEditing';

const SORTABLE_MENU_MAX_ITEMS = 200;
const SORTABLE_SECTION_MAX_ITEMS = 25;
const DRAG_WINDOW_SIZE = 60;

/** Tells whether a section's `items` can be dragged in the editor's own list. */
export function isSectionSortable(menu, items) {
  const isShortSection = items.length > 1 && items.length <= SORTABLE_SECTION_MAX_ITEMS;
  return isShortSection && countItems(menu) <= SORTABLE_MENU_MAX_ITEMS;
}

function buildItemRows(section) {
  return section.items.map((item) => ({ id: item.id, type: 'item', section, item }));
}

/**
 * Flattens `sections` into the editor's list rows. A short section of a short menu is one
 * `sortableItems` row. Any other section, and every search result, has a recycled row per item.
 */
export function buildEditorRows(sections, { isFiltered }) {
  return sections.flatMap((section) => {
    const buildRow = (type) => ({ id: `${type}:${section.id}`, type, section });
    const isSortable = !isFiltered && isSectionSortable(sections, section.items);
    return [
      buildRow('header'),
      ...(isSortable ? [buildRow('sortableItems')] : buildItemRows(section)),
      buildRow('footer'),
    ];
  });
}

/** Returns the range of at most `DRAG_WINDOW_SIZE` items around `centerIndex`, end excluded. */
export function getDragWindow(itemCount, centerIndex) {
  const lastStartIndex = Math.max(0, itemCount - DRAG_WINDOW_SIZE);
  const startIndex = Math.min(Math.max(0, centerIndex - DRAG_WINDOW_SIZE / 2), lastStartIndex);
  return { startIndex, endIndex: Math.min(itemCount, startIndex + DRAG_WINDOW_SIZE) };
}
