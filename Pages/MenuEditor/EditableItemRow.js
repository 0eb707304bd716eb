import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../Components/IconTile';
import { Photo } from '../../Components/Photo';
import { Switch } from '../../Components/Switch';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { formatPrice, formatWeight, joinDetails } from '../../utils/format';

const THUMBNAIL_SIZE = 52;

export function EditableItemRow({ sectionId, item, handle, commands }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const details = joinDetails(formatPrice(t, item.priceUzs), formatWeight(t, item));

  return (
    <View style={styles.row}>
      {handle}
      <Touchable
        aria-label={`${item.name}, ${details}`}
        onPress={() => commands.openItemForm(sectionId, item)}
        style={styles.summary}
      >
        <View style={!item.available && styles.unavailablePhoto}>
          {item.photo ? (
            <Photo photoId={item.photo} size="small" style={styles.photo} />
          ) : (
            <IconTile icon="bowl-mix-outline" tone="neutral" size={THUMBNAIL_SIZE} />
          )}
        </View>
        <View style={styles.texts}>
          <Text
            variant="rowTitle"
            color={item.available ? 'textPrimary' : 'textSecondary'}
            numberOfLines={2}
          >
            {item.name}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {details}
          </Text>
        </View>
      </Touchable>
      <Switch
        // A recycled switch would animate from the value of another item.
        key={item.id}
        label={`${t('menuEditor.item.available')}: ${item.name}`}
        value={item.available}
        onValueChange={(available) => commands.setAvailability(item, available)}
      />
    </View>
  );
}

const createStyles = ({ colors, opacity, radii, spacing }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    summary: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm + 2,
      paddingVertical: spacing.sm + 2,
      paddingRight: spacing.xs,
    },
    photo: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.md },
    unavailablePhoto: { opacity: opacity.disabled, filter: 'grayscale(1)' },
    texts: { flex: 1 },
  });
