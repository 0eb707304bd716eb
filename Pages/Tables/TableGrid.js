import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Button';
import { Icon } from '../../Components/Icon';
import { IconButton } from '../../Components/IconButton';
import { Notice } from '../../Components/Notice';
import { RecyclingList } from '../../Components/RecyclingList';
import { Row } from '../../Components/Row';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useAdapters } from '../../context/RuntimeContext';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { isLongLabel } from '../../utils/tableCard';
import { TableCard } from './TableCard';

/** The selected table's card above a tile per table. Pressing the selected tile opens its actions. */
export function TableGrid({
  restaurant,
  tables,
  selectedTable,
  onSelect,
  onOpenActions,
  onAddRange,
}) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const styles = useStyles(createStyles);
  const longLabelCount = tables.filter(({ label }) => isLongLabel(label)).length;
  const columnCount = longLabelCount > tables.length / 4 ? 2 : 4;

  function selectTable(table) {
    haptics.signalSelection();
    onSelect(table);
  }

  function renderTile({ item: table }) {
    const isSelected = table.id === selectedTable.id;
    return (
      <Touchable
        role="radio"
        aria-label={table.label}
        aria-checked={isSelected}
        onPress={() => (isSelected ? onOpenActions(table) : selectTable(table))}
        style={[styles.tile, isSelected && styles.selectedTile]}
      >
        <Text
          variant={isLongLabel(table.label) ? 'caption' : 'rowTitle'}
          weight="semiBold"
          color={isSelected ? 'onPrimary' : 'textPrimary'}
          align="center"
          style={styles.tileLabel}
        >
          {table.label}
        </Text>
        {isSelected && !isLongLabel(table.label) && (
          <Icon name="dots-vertical" size={16} color="onPrimary" />
        )}
      </Touchable>
    );
  }

  const header = (
    <View style={styles.header}>
      {restaurant.status !== 'approved' && (
        <Notice
          tone="warning"
          icon="information-outline"
          message={t('tables.notInGuide')}
          style={styles.notice}
        />
      )}
      <View style={styles.preview}>
        <TableCard restaurantName={restaurant.name} table={selectedTable} />
        <IconButton
          icon="dots-horizontal"
          background="surface"
          label={t('tables.actions', { label: selectedTable.label })}
          onPress={() => onOpenActions(selectedTable)}
          style={styles.actionsButton}
        />
      </View>
      <Row justify="space-between" wrap>
        <Text role="heading" variant="heading">
          {t('tables.count', { count: tables.length })}
        </Text>
        <Button variant="text" label={t('tables.range.title')} onPress={onAddRange} />
      </Row>
    </View>
  );

  return (
    <RecyclingList
      key={columnCount}
      data={tables}
      numColumns={columnCount}
      keyExtractor={(table) => table.id}
      renderItem={renderTile}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const createStyles = ({ colors, radii, shadows, sizes, spacing }) =>
  StyleSheet.create({
    content: { padding: spacing.md },
    header: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
    notice: { marginBottom: spacing.xs },
    preview: {
      alignSelf: 'center',
      paddingHorizontal: spacing.sm,
      paddingBottom: spacing.sm,
      marginBottom: -spacing.sm,
    },
    actionsButton: { ...shadows.floating, position: 'absolute', right: 0, bottom: 0 },
    tile: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: sizes.field,
      margin: spacing.xs,
      padding: spacing.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.md,
      backgroundColor: colors.surface,
    },
    selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
    tileLabel: { flexShrink: 1, minWidth: 0 },
  });
