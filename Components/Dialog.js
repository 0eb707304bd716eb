import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useStyles } from '../context/ThemeContext';
import { useTranslation } from '../hooks/useTranslation';
import { Text } from './Text';

/** A centred card above the keyboard. It renders outside the navigators' context. */
export function Dialog({ title, isOpen, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Portal>
      <Modal
        visible={isOpen}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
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
        <KeyboardSpacer />
      </Modal>
    </Portal>
  );
}

function KeyboardSpacer() {
  const height = useKeyboardState((keyboard) => keyboard.height);
  return <View style={{ height }} />;
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    frame: { flexShrink: 1, margin: spacing.xl, shadowColor: colors.transparent },
    card: { flexShrink: 1, borderRadius: radii.xl, backgroundColor: colors.surface },
    content: { gap: spacing.md, padding: spacing.xl },
  });
