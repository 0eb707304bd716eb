import { getTablesKey } from '../../constants/queryKeys';
import { useRuntime } from '../../context/RuntimeContext';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { createTables, deleteTable, updateTable } from '../../services/api/tables';
import { removeEntry, upsertEntry } from '../../utils/listEditing';

/** `addTables` and `renameTable` reject on failure, so that their forms can show the cause. */
export function useTableEditing(restaurantId) {
  const { t } = useTranslation();
  const { client, queryClient } = useRuntime();
  const { showToast, showError } = useToast();
  const requestConfirmation = useConfirmation();
  const queryKey = getTablesKey(restaurantId);

  async function applyChange(request, updateTables) {
    try {
      const result = await request;
      queryClient.setQueryData(queryKey, (tables) => tables && updateTables(tables, result));
      return result;
    } finally {
      // Also after a failure: the change may have been applied although its response was lost.
      queryClient.invalidateQueries({ queryKey });
    }
  }

  async function addTables(labels) {
    const request = createTables(client, restaurantId, labels);
    const newTables = await applyChange(request, (tables, created) =>
      created.reduce((merged, table) => upsertEntry(merged, table), tables),
    );
    showToast(t('tables.added', { count: newTables.length }));
    return newTables;
  }

  async function requestDeletion(table) {
    const isConfirmed = await requestConfirmation({
      title: t('tables.deletion.title', { label: table.label }),
      message: t('tables.deletion.message'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;

    const removeTable = (tables) => removeEntry(tables, table.id);
    await applyChange(deleteTable(client, table.id), removeTable).then(
      () => showToast(t('tables.deletion.done')),
      showError,
    );
  }

  return {
    addTables,
    renameTable: (table, label) => applyChange(updateTable(client, table.id, label), upsertEntry),
    requestDeletion,
  };
}
