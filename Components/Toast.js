import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enterFromBelow, fadeOut } from '../constants/animations';
import { useAdapters } from '../context/RuntimeContext';
import { useStyles } from '../context/ThemeContext';
import { useToastStore } from '../hooks/useStores';
import { useTranslation } from '../hooks/useTranslation';
import { describeError } from '../utils/errorMessages';
import { Icon } from './Icon';
import { Text } from './Text';

const DISPLAY_DURATION_MS = 4000;
/** Clears the tab bar and a bottom bar. */
const BOTTOM_OFFSET = 92;

/** Shows the message that `useToast` set. */
export function Toast() {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const { toast, hideToast } = useToastStore();
  const message = toast?.error ? describeError(t, toast.error) : toast?.message;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(
      toast.title ? `${toast.title}. ${message}` : message,
    );
    return clock.schedule(hideToast, DISPLAY_DURATION_MS);
  }, [clock, hideToast, message, toast]);

  if (!toast) return null;
  const bottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;
  return (
    <Animated.View
      role="status"
      entering={enterFromBelow}
      exiting={fadeOut}
      style={[styles.toast, { bottom }]}
    >
      <Icon name={toast.error ? 'alert-circle' : 'check-circle'} size={20} color="surface" />
      <View style={styles.texts}>
        {toast.title ? (
          <Text variant="label" color="surface" numberOfLines={2}>
            {toast.title}
          </Text>
        ) : null}
        <Text variant={toast.title ? 'bodySmall' : 'label'} color="surface">
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }) =>
  StyleSheet.create({
    toast: {
      ...shadows.floating,
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.md,
      backgroundColor: colors.textPrimary,
      pointerEvents: 'none',
    },
    texts: { flex: 1 },
  });
