import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Icon } from './Icon';
import { MenuItemPrice } from './MenuItemPrice';
import { Photo } from './Photo';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A dish as diners see it, with no side padding. With `onPress(item)` the row is a button and
 * shortens a long description; without it, the whole text shows.
 */
export const MenuItemRow = memo(function MenuItemRow({ item, onPress, style }) {
  const styles = useStyles(createStyles);
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress && (() => onPress(item))} style={[styles.row, style]}>
      <View style={styles.texts}>
        <Text variant="rowTitle" color={item.available ? 'textPrimary' : 'textSecondary'}>
          {item.name}
        </Text>
        {item.description ? (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={onPress && 3}>
            {item.description}
          </Text>
        ) : null}
        <MenuItemPrice item={item} />
      </View>
      {item.photo && (
        <View style={[styles.frame, !item.available && styles.unavailablePhoto]}>
          {/* Stays visible when the photo cannot be downloaded. */}
          <Icon name="silverware-variant" size={28} color="outline" />
          <Photo photoId={item.photo} size="small" hasPlaceholder={false} style={styles.photo} />
        </View>
      )}
    </Container>
  );
});

const createStyles = ({ colors, opacity, radii, spacing }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingVertical: spacing.md + 2,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    texts: { flex: 1, gap: spacing.xs },
    frame: {
      width: 104,
      height: 96,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.md,
      backgroundColor: colors.surfaceVariant,
      overflow: 'hidden',
    },
    photo: { position: 'absolute', inset: 0, backgroundColor: colors.transparent },
    // iOS ignores the filter and shows the faded photo.
    unavailablePhoto: { opacity: opacity.disabled, filter: 'grayscale(1)' },
  });
