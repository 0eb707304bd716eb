import { useState } from 'react';
import { ActionSheet } from '../../Components/ActionSheet';
import { BottomBar } from '../../Components/BottomBar';
import { Button } from '../../Components/Button';
import { EmptyState } from '../../Components/EmptyState';
import { IconButton } from '../../Components/IconButton';
import { OfflineBanner } from '../../Components/OfflineBanner';
import { Screen } from '../../Components/Screen';
import { TopBar } from '../../Components/TopBar';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import { useTranslation } from '../../hooks/useTranslation';
import { AddTableDialog, RenameTableDialog } from './LabelDialogs';
import { RangeDialog } from './RangeDialog';
import { TableGrid } from './TableGrid';
import { useCardPrinting } from './useCardPrinting';
import { useTableEditing } from './useTableEditing';

/** The Tables screen once its data has loaded. */
export function TablesEditor({ restaurant, tables, fetchedAt }) {
  const { t } = useTranslation();
  const editing = useTableEditing(restaurant.id);
  const printing = useCardPrinting(restaurant.name);
  const { target: sheetTable, openSheet, sheetProps } = useSheetTarget();
  const [selectedId, setSelectedId] = useState(null);
  const [dialogName, setDialogName] = useState(null);
  const usedLabels = tables.map((table) => table.label);
  const closeDialog = () => setDialogName(null);

  async function addTables(labels) {
    const [firstTable] = await editing.addTables(labels);
    setSelectedId(firstTable.id);
  }

  return (
    <Screen>
      <TopBar
        title={t('tables.title')}
        actions={
          tables.length > 0 && (
            <IconButton
              icon="plus"
              label={t('tables.addOne')}
              onPress={() => setDialogName('add')}
            />
          )
        }
      />
      <OfflineBanner fetchedAt={fetchedAt} />
      {tables.length === 0 ? (
        <EmptyState
          title={t('tables.empty.title')}
          message={t('tables.empty.message')}
          actionLabel={t('tables.range.title')}
          onAction={() => setDialogName('range')}
        >
          <Button variant="text" label={t('tables.addOne')} onPress={() => setDialogName('add')} />
        </EmptyState>
      ) : (
        <>
          <TableGrid
            restaurant={restaurant}
            tables={tables}
            selectedTable={tables.find(({ id }) => id === selectedId) ?? tables[0]}
            onSelect={(table) => setSelectedId(table.id)}
            onOpenActions={openSheet}
            onAddRange={() => setDialogName('range')}
          />
          <BottomBar
            secondaryButton={
              <Button
                variant="tonal"
                icon="share-variant-outline"
                label={t('tables.sharePdf')}
                isLoading={printing.isSharing}
                onPress={() => printing.shareCards(tables)}
              />
            }
            primaryButton={
              <Button
                icon="printer-outline"
                label={t('tables.printAll')}
                isLoading={printing.isPrinting}
                onPress={() => printing.printCards(tables)}
              />
            }
          />
        </>
      )}

      <ActionSheet
        {...sheetProps}
        title={sheetTable?.label}
        actions={[
          {
            title: t('tables.printOne'),
            icon: 'printer-outline',
            tone: 'info',
            onPress: () => printing.printCards([sheetTable]),
          },
          {
            title: t('tables.shareOne'),
            icon: 'share-variant-outline',
            tone: 'success',
            onPress: () => printing.shareCards([sheetTable]),
          },
          {
            title: t('tables.rename.title'),
            icon: 'pencil-outline',
            tone: 'neutral',
            onPress: () => setDialogName('rename'),
          },
          {
            title: t('tables.deletion.action'),
            icon: 'trash-can-outline',
            onPress: () => editing.requestDeletion(sheetTable),
          },
        ]}
      />
      {dialogName === 'add' && (
        <AddTableDialog usedLabels={usedLabels} onAdd={addTables} onClose={closeDialog} />
      )}
      {dialogName === 'range' && (
        <RangeDialog usedLabels={usedLabels} onAdd={addTables} onClose={closeDialog} />
      )}
      {dialogName === 'rename' && (
        <RenameTableDialog
          table={sheetTable}
          onRename={editing.renameTable}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
