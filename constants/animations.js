// Reanimated skips these animations when the system asks for reduced motion.
import { FadeInDown, FadeOut } from 'react-native-reanimated';

export const durations = { short: 200, long: 320, skeletonPulse: 800 };

export const springConfig = { duration: durations.long, dampingRatio: 0.6 };

export const enterFromBelow = FadeInDown.duration(durations.short);

export const fadeOut = FadeOut.duration(durations.short);
