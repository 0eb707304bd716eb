import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';

/** A screen's padded content. It ends above the home bar and keeps a focused field in view. */
export function ScreenScrollView({ contentContainerStyle, bottomOffset = 0, ...props }) {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const layout = {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl + insets.bottom,
  };
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      bottomOffset={bottomOffset + spacing.xxl}
      contentContainerStyle={[layout, contentContainerStyle]}
      {...props}
    />
  );
}
