import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getMenuKey } from '../../constants/queryKeys';
import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../hooks/useToast';
import * as api from '../../services/api/menus';
import { createMenuEntryCreator } from '../../services/menuEntryCreator';
import { removeEntry, upsertEntry } from '../../utils/listEditing';
import {
  appendItem,
  findItem,
  moveItem,
  moveSection,
  patchItem,
  removeItem,
} from '../../utils/menuEditing';

/**
 * @typedef {object} MenuChange
 * @property {(storedMenu: object[]) => Promise<unknown>} sendRequest
 * @property {(menu: object[], response?: unknown) => object[]} applyChange
 * @property {boolean} [isOptimistic] Shows the change before the server has answered.
 */

/** Returns `saveChange(change)`. The changes of one menu are sent one at a time, in order. */
function useMenuMutation(restaurantId) {
  const { queryClient } = useRuntime();
  const queryKey = getMenuKey(restaurantId);

  return useMutation({
    mutationKey: queryKey,
    scope: { id: queryKey.join('/') },
    // The library polls a superseded mutation at this interval until it settles.
    gcTime: 1000,
    async mutationFn(/** @type {MenuChange} */ { sendRequest, applyChange }) {
      const response = await sendRequest(queryClient.getQueryData(queryKey));
      queryClient.setQueryData(queryKey, (menu) => menu && applyChange(menu, response));
      // Replaces a menu request that started before the save.
      if (queryClient.isFetching({ queryKey })) queryClient.invalidateQueries({ queryKey });
    },
    // The change may have been applied although its response was lost.
    onError() {
      queryClient.invalidateQueries({ queryKey });
    },
  }).mutateAsync;
}

/**
 * Returns the writes to a menu. Moves and availability show at once, and a failure undoes them with
 * a toast. The others return a promise that rejects with the ApiError.
 */
export function useMenuActions(restaurantId) {
  const { client } = useRuntime();
  const { showError } = useToast();
  const saveChange = useMenuMutation(restaurantId);

  return useMemo(() => {
    const entryCreator = createMenuEntryCreator(client, restaurantId);

    function saveOrder(applyChange) {
      const sendRequest = (menu) => api.updateMenuOrder(client, restaurantId, applyChange(menu));
      saveChange({ sendRequest, applyChange, isOptimistic: true }).catch((error) =>
        // The server refuses an order that does not name exactly its own sections and items.
        showError(error.code === 'validation_failed' ? { code: 'menu_changed' } : error),
      );
    }

    return {
      createSection: (title) =>
        saveChange({
          sendRequest: (menu) => entryCreator.createSection(title, menu),
          applyChange: upsertEntry,
        }),
      renameSection: (sectionId, title) =>
        saveChange({
          sendRequest: () => api.renameSection(client, sectionId, title),
          applyChange: upsertEntry,
        }),
      deleteSection: (sectionId) =>
        saveChange({
          sendRequest: () => api.deleteSection(client, sectionId),
          applyChange: (menu) => removeEntry(menu, sectionId),
          isOptimistic: true,
        }),
      createItem: (sectionId, fields) =>
        saveChange({
          sendRequest: (menu) => entryCreator.createItem(sectionId, fields, menu),
          applyChange: (menu, item) => appendItem(menu, sectionId, item),
        }),
      updateItem: (itemId, fields) =>
        saveChange({
          sendRequest: () => api.updateItem(client, { id: itemId, ...fields }),
          applyChange: (menu, item) => patchItem(menu, itemId, item),
        }),
      deleteItem: (itemId) =>
        saveChange({
          sendRequest: () => api.deleteItem(client, itemId),
          applyChange: (menu) => removeItem(menu, itemId),
          isOptimistic: true,
        }),
      setAvailability(item, available) {
        saveChange({
          // The request replaces every field, and another phone may have changed the item.
          async sendRequest() {
            const currentItem = findItem(await api.getMenu(client, restaurantId), item.id);
            return api.updateItem(client, { ...item, ...currentItem, available });
          },
          applyChange: (menu, savedItem) => patchItem(menu, item.id, savedItem ?? { available }),
          isOptimistic: true,
        }).catch(showError);
      },
      moveItem: (itemId, sectionId, toIndex) =>
        saveOrder((menu) => moveItem(menu, itemId, sectionId, toIndex)),
      moveSection: (sectionId, toIndex) =>
        saveOrder((menu) => moveSection(menu, sectionId, toIndex)),
    };
  }, [client, restaurantId, saveChange, showError]);
}
