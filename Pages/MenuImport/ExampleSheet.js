import { StyleSheet, View } from 'react-native';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { formatInteger, formatWeight } from '../../utils/format';

const EXAMPLE_ITEMS = [
  { key: 'plov', priceUzs: 45_000, weight: 350, unit: 'g' },
  { key: 'tea', priceUzs: 6000, weight: 500, unit: 'ml' },
];

/** A picture of a spreadsheet that imports cleanly. */
export function ExampleSheet() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const formattersByField = {
    section: ({ key }) => t(`menuImport.example.${key}Section`),
    name: ({ key }) => t(`menuImport.example.${key}`),
    price: ({ priceUzs }) => formatInteger(priceUzs),
    weight: (item) => formatWeight(t, item),
  };

  return (
    <View aria-hidden style={styles.sheet}>
      {Object.entries(formattersByField).map(([field, formatCell], columnIndex) => (
        <View key={field} style={[styles.column, columnIndex > 0 && styles.innerColumn]}>
          <View style={[styles.cell, styles.headerCell]}>
            <Text variant="caption" weight="semiBold" color="success" numberOfLines={1}>
              {t(`menuEditor.fields.${field}`)}
            </Text>
          </View>
          {EXAMPLE_ITEMS.map((item) => (
            <View key={item.key} style={[styles.cell, styles.bodyCell]}>
              <Text variant="caption" numberOfLines={1}>
                {formatCell(item)}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    sheet: {
      flexDirection: 'row',
      borderRadius: radii.sm,
      borderWidth: 1,
      borderColor: colors.border,
      overflow: 'hidden',
    },
    column: { flexGrow: 1, flexShrink: 1 },
    innerColumn: { borderLeftWidth: 1, borderColor: colors.border },
    cell: { paddingHorizontal: spacing.xs + 1, paddingVertical: spacing.sm },
    headerCell: { backgroundColor: colors.successContainer },
    bodyCell: { borderTopWidth: 1, borderColor: colors.border },
  });
