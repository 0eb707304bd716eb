// Changes to a menu. Each returns a new menu, and ignores an id that the menu no longer holds.
import { findEntry, moveEntry, removeEntry, upsertEntry } from './listEditing';

export const countItems = (menu) => menu.reduce((count, { items }) => count + items.length, 0);

const findItemSection = (menu, itemId) => menu.find(({ items }) => findEntry(items, itemId));

export function findItem(menu, itemId) {
  return findEntry(findItemSection(menu, itemId)?.items ?? [], itemId);
}

function changeItems(menu, sectionId, getNewItems) {
  return menu.map((section) =>
    section.id === sectionId ? { ...section, items: getNewItems(section.items) } : section,
  );
}

export function appendItem(menu, sectionId, item) {
  return changeItems(menu, sectionId, (items) => upsertEntry(items, item));
}

export function patchItem(menu, itemId, changes) {
  return changeItems(menu, findItemSection(menu, itemId)?.id, (items) =>
    upsertEntry(items, { ...findEntry(items, itemId), ...changes }),
  );
}

export function removeItem(menu, itemId) {
  const sectionId = findItemSection(menu, itemId)?.id;
  return changeItems(menu, sectionId, (items) => removeEntry(items, itemId));
}

/** Without `toIndex`, the item becomes the last one of the section. */
export function moveItem(menu, itemId, sectionId, toIndex = Infinity) {
  const item = findItem(menu, itemId);
  if (!item || !findEntry(menu, sectionId)) return menu;
  return changeItems(removeItem(menu, itemId), sectionId, (items) =>
    moveEntry(items, item, toIndex),
  );
}

export function moveSection(menu, sectionId, toIndex) {
  const section = findEntry(menu, sectionId);
  return section ? moveEntry(menu, section, toIndex) : menu;
}
