import { useState } from 'react';
import { MoveSheet } from '../../Components/MoveSheet';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { findEntry, findEntryIndex } from '../../utils/listEditing';
import { SectionTitleDialog } from './SectionTitleDialog';

export function SectionSheet({ menu, section, commands, ...sheetProps }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const requestConfirmation = useConfirmation();
  const [isRenaming, setIsRenaming] = useState(false);

  async function requestDeletion() {
    // During a search, `section` holds only the matching items.
    const count = findEntry(menu, section.id)?.items.length;
    const isConfirmed = await requestConfirmation({
      title: t('menuEditor.deletionTitle', { name: section.title }),
      message: count > 0 ? t('menuEditor.section.deletionMessage', { count }) : null,
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) commands.deleteSection(section.id).catch(showError);
  }

  return (
    <>
      <MoveSheet
        title={section.title}
        index={findEntryIndex(menu, section.id)}
        entryCount={menu.length}
        onMove={(toIndex) => commands.moveSection(section.id, toIndex)}
        actions={[
          {
            title: t('menuEditor.section.rename'),
            icon: 'pencil-outline',
            tone: 'info',
            onPress: () => setIsRenaming(true),
          },
          {
            title: t('menuEditor.section.delete'),
            icon: 'trash-can-outline',
            onPress: requestDeletion,
          },
        ]}
        {...sheetProps}
      />
      {isRenaming && (
        <SectionTitleDialog
          title={t('menuEditor.section.rename')}
          initialText={section.title}
          submitLabel={t('common.save')}
          onSubmit={(title) => commands.renameSection(section.id, title)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
