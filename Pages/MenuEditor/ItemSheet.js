import { useState } from 'react';
import { MoveSheet } from '../../Components/MoveSheet';
import { OptionSheet } from '../../Components/OptionSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { findEntry, findEntryIndex } from '../../utils/listEditing';
import { isSectionSortable } from '../../utils/menuEditorRows';
import { useItemDeletion } from './useItemDeletion';

export function ItemSheet({ menu, sectionId, item, commands, ...sheetProps }) {
  const { t } = useTranslation();
  const requestDeletion = useItemDeletion(commands);
  const [isChoosingSection, setIsChoosingSection] = useState(false);
  const items = findEntry(menu, sectionId)?.items ?? [];
  const index = findEntryIndex(items, item.id);
  const needsOrderScreen = items.length > 1 && !isSectionSortable(menu, items);

  function moveToSection(targetSectionId) {
    if (targetSectionId !== sectionId) commands.moveItem(item.id, targetSectionId);
  }

  return (
    <>
      <MoveSheet
        title={item.name}
        index={index}
        entryCount={items.length}
        onMove={(toIndex) => commands.moveItem(item.id, sectionId, toIndex)}
        actions={[
          needsOrderScreen && {
            title: t('menuEditor.order.open'),
            icon: 'drag-vertical',
            tone: 'neutral',
            onPress: () => commands.openOrderScreen(sectionId, index),
          },
          menu.length > 1 && {
            title: t('menuEditor.item.moveToSection'),
            icon: 'folder-move-outline',
            tone: 'info',
            onPress: () => setIsChoosingSection(true),
          },
          {
            title: t('menuEditor.item.delete'),
            icon: 'trash-can-outline',
            onPress: () => requestDeletion(item),
          },
        ]}
        {...sheetProps}
      />
      <OptionSheet
        title={t('menuEditor.item.moveToSection')}
        options={menu.map(({ id, title }) => ({ value: id, label: title }))}
        value={sectionId}
        onChange={moveToSection}
        isOpen={isChoosingSection}
        onClose={() => setIsChoosingSection(false)}
      />
    </>
  );
}
