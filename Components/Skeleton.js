import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { durations } from '../constants/animations';
import { useTheme } from '../context/ThemeContext';
import { useTranslation } from '../hooks/useTranslation';

/** The pulsing container of a loading state. Its children repeat the shape of the content. */
export function Skeleton({ style, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: durations.skeletonPulse }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** A grey block. `radius` is a key of the theme's radii. */
export function SkeletonBlock({ width, height = 16, radius = 'sm', style }) {
  const { colors, radii } = useTheme();
  return (
    <View
      style={[
        { width, height, borderRadius: radii[radius], backgroundColor: colors.surfaceVariant },
        style,
      ]}
    />
  );
}
