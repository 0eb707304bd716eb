import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { durations } from '../constants/animations';
import { useAdapters } from '../context/RuntimeContext';
import { useStyles } from '../context/ThemeContext';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 18;

/** `label` is what screen readers say. */
export function Switch({ label, value, onValueChange, ...props }) {
  const { haptics } = useAdapters();
  const styles = useStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.short }) },
    ],
  }));

  function toggleValue() {
    haptics.signalSelection();
    onValueChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={toggleValue}
      style={styles.touchTarget}
      {...props}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes }) =>
  StyleSheet.create({
    touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 4,
      padding: 2,
      borderRadius: radii.pill,
      backgroundColor: colors.outline,
    },
    activeTrack: { backgroundColor: colors.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colors.onPrimary,
    },
  });
