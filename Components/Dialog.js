import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../context/ThemeContext';
import { useSessionStore } from '../hooks/useStores';
import { useTranslation } from '../hooks/useTranslation';
import { Text } from './Text';

/** A centred card above the keyboard. It renders outside the navigators' context. */
export function Dialog({ title, isOpen, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  // A portal lies above every screen, so the dialog hides, with its input, while sign-in is open.
  const isHidden = useSessionStore((session) => session.signInPrompt === 'open');
  return (
    <Portal>
      <View style={[styles.layer, isHidden && styles.hidden]}>
        <Modal
          visible={isOpen}
          onDismiss={onClose}
          overlayAccessibilityLabel={t('common.close')}
          style={{ marginBottom: Math.max(insets.bottom, keyboardHeight) }}
          contentContainerStyle={styles.frame}
        >
          <View role="dialog" testID="dialog" style={styles.card}>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {children}
            </ScrollView>
          </View>
        </Modal>
      </View>
    </Portal>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    layer: { flex: 1, pointerEvents: 'box-none' },
    hidden: { display: 'none' },
    frame: { flexShrink: 1, margin: spacing.xl, shadowColor: colors.transparent },
    card: { flexShrink: 1, borderRadius: radii.xl, backgroundColor: colors.surface },
    content: { gap: spacing.md, padding: spacing.xl },
  });
