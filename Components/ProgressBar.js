import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';

/** `fraction` runs from 0 to 1. Without a `label`, screen readers skip the bar. */
export function ProgressBar({ fraction, label, color = 'primaryText', style }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const percent = Math.round(fraction * 100);
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
  return (
    <View style={[styles.track, style]} {...accessibilityProps}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    track: {
      height: 8,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceVariant,
      overflow: 'hidden',
    },
    fill: { height: '100%', borderRadius: radii.pill },
  });
