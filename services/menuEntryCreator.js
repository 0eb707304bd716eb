import { findEntry } from '../utils/listEditing';
import { findItem } from '../utils/menuEditing';
import * as api from './api/menus';

/**
 * Creates sections and items. A request that failed on the phone may have succeeded on the server,
 * so the next call reuses a new entry of the same name instead of storing a copy. `knownMenu` is the
 * menu as the app has it at the time of the call.
 */
export function createMenuEntryCreator(client, restaurantId) {
  /** The `knownMenu` of the first failed call since the last success. */
  let menuBeforeFailure = null;

  async function createEntry(knownMenu, findCreatedEntry, saveEntry) {
    try {
      const createdEntry =
        menuBeforeFailure && findCreatedEntry(await api.getMenu(client, restaurantId));
      const entry = await saveEntry(createdEntry);
      menuBeforeFailure = null;
      return entry;
    } catch (error) {
      menuBeforeFailure ??= knownMenu;
      throw error;
    }
  }

  function createSection(title, knownMenu) {
    const findCreatedSection = (menu) =>
      menu.find((section) => section.title === title && !findEntry(menuBeforeFailure, section.id));
    const saveSection = (section) => section ?? api.createSection(client, restaurantId, title);
    return createEntry(knownMenu, findCreatedSection, saveSection);
  }

  function createItem(sectionId, fields, knownMenu) {
    const findCreatedItem = (menu) =>
      findEntry(menu, sectionId)?.items.find(
        (item) => item.name === fields.name && !findItem(menuBeforeFailure, item.id),
      );
    const saveItem = (item) =>
      item
        ? api.updateItem(client, { id: item.id, ...fields })
        : api.createItem(client, sectionId, fields);
    return createEntry(knownMenu, findCreatedItem, saveItem);
  }

  return { createSection, createItem };
}
