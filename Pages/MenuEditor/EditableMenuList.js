import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { EmptyState } from '../../Components/EmptyState';
import { RecyclingList } from '../../Components/RecyclingList';
import { SearchField } from '../../Components/SearchField';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { useRefresh } from '../../hooks/useRefresh';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { countItems } from '../../utils/menuEditing';
import { buildEditorRows } from '../../utils/menuEditorRows';
import { createMenuFilter } from '../../utils/menuRows';
import { ROW_COMPONENTS } from './SectionRows';
import { useRevealNewSection } from './useRevealNewSection';

/** A shorter menu fits on two screens. */
const SEARCHABLE_MIN_ITEMS = 13;

/** FlashList would otherwise scroll along with a row that the manager moves away. */
const NO_SCROLL_ANCHORING = { disabled: true };

export function EditableMenuList({ menu, commands, refetchMenu }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { showError } = useToast();
  const listRef = useAnimatedRef();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText).trim();
  const { isRefreshing, startRefresh } = useRefresh(() =>
    refetchMenu({ throwOnError: true }).catch(showError),
  );
  useRevealNewSection(menu.length, listRef, setSearchText);

  // Outlives each edit, so that only the changed items need new search keys.
  const [searchKeys] = useState(() => new WeakMap());
  const filterMenu = useMemo(() => createMenuFilter(menu, searchKeys), [menu, searchKeys]);
  const rows = useMemo(() => {
    const isFiltered = query !== '';
    return buildEditorRows(isFiltered ? filterMenu(query) : menu, { isFiltered });
  }, [filterMenu, menu, query]);

  function changeSearchText(text) {
    setSearchText(text);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  function renderRow({ item: { type, section, item } }) {
    const RowComponent = ROW_COMPONENTS[type];
    return <RowComponent section={section} item={item} commands={commands} listRef={listRef} />;
  }

  return (
    <>
      {(countItems(menu) >= SEARCHABLE_MIN_ITEMS || searchText !== '') && (
        <SearchField
          label={t('restaurant.menu.search')}
          value={searchText}
          onChangeText={changeSearchText}
          style={styles.search}
        />
      )}
      <RecyclingList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('menuEditor.noMatches')}
            actionLabel={t('common.clearSearch')}
            onAction={() => changeSearchText('')}
          />
        }
        ListFooterComponent={
          query === '' ? (
            <Text variant="bodySmall" color="textSecondary" align="center">
              {t('menuEditor.liveNote')}
            </Text>
          ) : null
        }
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    search: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
    list: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.lg },
  });
