import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MenuItemRow } from '../../Components/MenuItemRow';
import { RecyclingList } from '../../Components/RecyclingList';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { buildMenuRows } from '../../utils/menuRows';
import { MenuItemSheet } from './MenuItemSheet';
import { MenuNotes } from './MenuNotes';
import { SectionStrip } from './SectionStrip';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };
// Otherwise a new search result would scroll to the rows that it shares with the previous one.
const NO_SCROLL_ANCHORING = { disabled: true };

const getRowId = (row) => row.id;
const getRowType = (row) => row.type;

/** The `sections` that match `query`, under a strip that follows the scroll position. */
export function MenuList({ sections, query }) {
  const styles = useStyles(createStyles);
  const listRef = useRef(null);
  const runningJumpCountRef = useRef(0);
  const [topSectionId, setTopSectionId] = useState(null);
  const [sheet, setSheet] = useState({ itemId: null, isOpen: false });
  const rows = useMemo(() => buildMenuRows(sections), [sections]);
  const selectedSection = sections.find(({ id }) => id === topSectionId) ?? sections[0];
  const sheetItem = sheet.itemId && rows.find((row) => row.id === sheet.itemId)?.item;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  // A short last section cannot reach the top, so a jump keeps the section that was chosen.
  const updateTopSection = useCallback(({ viewableItems }) => {
    if (runningJumpCountRef.current === 0) setTopSectionId(viewableItems[0]?.item.section.id);
  }, []);

  const jumpToSection = useCallback(
    async (sectionId) => {
      setTopSectionId(sectionId);
      runningJumpCountRef.current += 1;
      await listRef.current.scrollToIndex({ index: rows.findIndex((row) => row.id === sectionId) });
      runningJumpCountRef.current -= 1;
    },
    [rows],
  );

  const openItem = useCallback((item) => setSheet({ itemId: item.id, isOpen: true }), []);

  const renderRow = useCallback(
    ({ item: row }) =>
      row.type === 'title' ? (
        <Text role="heading" variant="heading" style={styles.title}>
          {row.section.title}
        </Text>
      ) : (
        <MenuItemRow item={row.item} onPress={openItem} style={styles.item} />
      ),
    [openItem, styles],
  );

  return (
    <>
      {sections.length > 1 && (
        <SectionStrip
          sections={sections}
          selectedId={selectedSection.id}
          onSelect={jumpToSection}
        />
      )}
      {query === null && <MenuNotes />}
      <RecyclingList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowId}
        getItemType={getRowType}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={updateTopSection}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {sheetItem && (
        <MenuItemSheet
          item={sheetItem}
          isOpen={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    content: { paddingBottom: radii.tabBar + spacing.xl },
    title: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
    item: { marginHorizontal: spacing.lg },
  });
