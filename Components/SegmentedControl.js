import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @param {{options: {value: unknown, label: string, accessibilityLabel?: string}[]}} props */
export function SegmentedControl({ options, value, onChange, style }) {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-label={option.accessibilityLabel}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, sizes, spacing }) =>
  StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radii.md, backgroundColor: colors.surfaceVariant },
    touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.sm,
    },
    selected: { ...shadows.card, backgroundColor: colors.surfaceRaised },
  });
