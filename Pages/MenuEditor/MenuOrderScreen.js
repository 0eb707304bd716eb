import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { BottomBar } from '../../Components/BottomBar';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { MoveSheet } from '../../Components/MoveSheet';
import { Screen } from '../../Components/Screen';
import { SortableList } from '../../Components/SortableList';
import { Text } from '../../Components/Text';
import { TopBar } from '../../Components/TopBar';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { useManagerMenu } from '../../hooks/useManagerMenu';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import { useTranslation } from '../../hooks/useTranslation';
import { formatPrice } from '../../utils/format';
import { findEntry, findEntryIndex } from '../../utils/listEditing';
import { getDragWindow } from '../../utils/menuEditorRows';
import { useMenuActions } from './useMenuActions';

/**
 * A compact list for dragging. Params: `restaurantId` alone for the sections, or with `sectionId`
 * and `centerIndex` for that section's items around the index.
 */
export function MenuOrderScreen({ navigation, route }) {
  const { restaurantId, sectionId, centerIndex } = route.params;
  const { t } = useTranslation();
  const { menu = [] } = useManagerMenu(restaurantId);
  const { moveItem, moveSection } = useMenuActions(restaurantId);
  const section = findEntry(menu, sectionId);

  return (
    <Screen>
      <TopBar title={section?.title ?? t('menuEditor.order.sections')} />
      {section ? (
        <ItemOrder section={section} centerIndex={centerIndex} moveItem={moveItem} />
      ) : (
        <OrderList
          entries={menu}
          getEntryName={({ title }) => title}
          getEntryDetail={({ items }) => t('menuEditor.itemCount', { count: items.length })}
          onMove={({ id }, toIndex) => moveSection(id, toIndex)}
        />
      )}
      <BottomBar primaryButton={<Button label={t('common.done')} onPress={navigation.goBack} />} />
    </Screen>
  );
}

function ItemOrder({ section, centerIndex, moveItem }) {
  const { t } = useTranslation();
  const itemCount = section.items.length;
  const { startIndex, endIndex } = getDragWindow(itemCount, centerIndex);
  const isPartial = endIndex - startIndex < itemCount;
  const range = { first: startIndex + 1, last: endIndex, total: itemCount };

  return (
    <OrderList
      heading={isPartial && t('menuEditor.order.range', range)}
      entries={section.items.slice(startIndex, endIndex)}
      getEntryName={({ name }) => name}
      getEntryDetail={({ priceUzs }) => formatPrice(t, priceUzs)}
      onMove={({ id }, toIndex) => moveItem(id, section.id, startIndex + toIndex)}
    />
  );
}

function OrderList({ heading, entries, getEntryName, getEntryDetail, onMove }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const scrollRef = useAnimatedRef();
  const { target, openSheet, sheetProps } = useSheetTarget();

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      {heading && <Text variant="rowTitle">{heading}</Text>}
      <Text variant="bodySmall" color="textSecondary">
        {t('menuEditor.order.hint')}
      </Text>
      <SortableList
        entries={entries}
        rowGap={spacing.sm}
        scrollableRef={scrollRef}
        getEntryName={getEntryName}
        onMove={onMove}
        onHandlePress={openSheet}
        renderEntry={(entry, handle) => (
          <Card style={styles.entry}>
            {handle}
            <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
              {getEntryName(entry)}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {getEntryDetail(entry)}
            </Text>
          </Card>
        )}
      />
      {target && entries.length > 1 && (
        <MoveSheet
          title={getEntryName(target)}
          index={findEntryIndex(entries, target.id)}
          entryCount={entries.length}
          onMove={(toIndex) => onMove(target, toIndex)}
          {...sheetProps}
        />
      )}
    </Animated.ScrollView>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    content: { gap: spacing.md, padding: spacing.lg },
    entry: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.xs,
      paddingRight: spacing.lg,
      borderRadius: radii.md,
    },
    name: { flex: 1 },
  });
