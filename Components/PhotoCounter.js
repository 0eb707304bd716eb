import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Text } from './Text';

/** Shows "2 / 6" over a photo, at the right edge. Renders nothing for a single photo. */
export function PhotoCounter({ index, photoCount, style, ...props }) {
  const styles = useStyles(createStyles);
  if (photoCount < 2) return null;
  return (
    <View style={[styles.counter, style]} {...props}>
      <Text variant="caption" weight="semiBold" color="onPrimary">
        {`${index + 1} / ${photoCount}`}
      </Text>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    counter: {
      position: 'absolute',
      right: spacing.lg,
      paddingHorizontal: spacing.sm + 2,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.scrim,
    },
  });
