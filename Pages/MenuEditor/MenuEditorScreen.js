import { useMemo, useState } from 'react';
import { BottomBar } from '../../Components/BottomBar';
import { Button } from '../../Components/Button';
import { CardListSkeleton } from '../../Components/CardListSkeleton';
import { EmptyState } from '../../Components/EmptyState';
import { ErrorState } from '../../Components/ErrorState';
import { IconButton } from '../../Components/IconButton';
import { OfflineBanner } from '../../Components/OfflineBanner';
import { Screen } from '../../Components/Screen';
import { TopBar } from '../../Components/TopBar';
import { useManagerMenu } from '../../hooks/useManagerMenu';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import { useTranslation } from '../../hooks/useTranslation';
import { EditableMenuList } from './EditableMenuList';
import { ItemSheet } from './ItemSheet';
import { SectionSheet } from './SectionSheet';
import { SectionTitleDialog } from './SectionTitleDialog';
import { useMenuActions } from './useMenuActions';

/** Params: `restaurantId`. */
export function MenuEditorScreen({ navigation, route }) {
  const { restaurantId } = route.params;
  const { t } = useTranslation();
  const { menu, query } = useManagerMenu(restaurantId, { refetchOnMount: true });
  const menuActions = useMenuActions(restaurantId);
  const [isAddingSection, setIsAddingSection] = useState(false);
  const { openSheet: openSectionSheet, ...sectionSheet } = useSheetTarget();
  const { openSheet: openItemSheet, ...itemSheet } = useSheetTarget();

  // One stable object, so that a change re-renders only the rows that it touches.
  const commands = useMemo(
    () => ({
      ...menuActions,
      openSectionSheet,
      openItemSheet: (sectionId, item) => openItemSheet({ sectionId, item }),
      openItemForm: (sectionId, item) =>
        navigation.navigate('MenuItem', { restaurantId, sectionId, item }),
      openOrderScreen: (sectionId, centerIndex) =>
        navigation.navigate('MenuOrder', { restaurantId, sectionId, centerIndex }),
    }),
    [menuActions, navigation, openItemSheet, openSectionSheet, restaurantId],
  );

  const openImportScreen = () => navigation.navigate('MenuImport', { restaurantId });

  function renderContent() {
    if (!menu && query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (!menu) return <CardListSkeleton hasThumbnail cardCount={6} />;
    if (menu.length > 0) {
      return <EditableMenuList menu={menu} commands={commands} refetchMenu={query.refetch} />;
    }
    return (
      <EmptyState title={t('menuEditor.empty.title')} message={t('menuEditor.empty.message')}>
        <Button
          variant="text"
          icon="file-excel-outline"
          label={t('menuEditor.empty.import')}
          onPress={openImportScreen}
        />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <TopBar
        title={t('dashboard.tiles.menu')}
        actions={
          <IconButton
            icon="file-table-outline"
            label={t('menuImport.title')}
            onPress={openImportScreen}
          />
        }
      />
      <OfflineBanner fetchedAt={query.dataUpdatedAt} />
      {renderContent()}
      {menu && (
        <BottomBar
          primaryButton={
            <Button
              icon="plus"
              label={t('menuEditor.section.add')}
              onPress={() => setIsAddingSection(true)}
            />
          }
        />
      )}
      {isAddingSection && (
        <SectionTitleDialog
          title={t('menuEditor.section.new')}
          submitLabel={t('common.add')}
          onSubmit={commands.createSection}
          onClose={() => setIsAddingSection(false)}
        />
      )}
      {menu && sectionSheet.target && (
        <SectionSheet
          menu={menu}
          section={sectionSheet.target}
          commands={commands}
          {...sectionSheet.sheetProps}
        />
      )}
      {menu && itemSheet.target && (
        <ItemSheet
          menu={menu}
          commands={commands}
          {...itemSheet.target}
          {...itemSheet.sheetProps}
        />
      )}
    </Screen>
  );
}
