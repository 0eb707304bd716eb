import { StatusBar } from 'expo-status-bar';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, useTheme } from '../context/ThemeContext';
import { useCloseOnBlur } from '../hooks/useCloseOnBlur';
import { useTranslation } from '../hooks/useTranslation';
import { IconButton } from './IconButton';
import { PhotoPager } from './PhotoPager';
import { ProgressivePhoto } from './ProgressivePhoto';

/** Shows photos uncropped over the whole screen for as long as it is mounted. */
export function PhotoViewer({ photoIds, initialIndex, onClose }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  useCloseOnBlur(true, onClose);

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={styles.backdrop}>
        <PhotoPager
          photoIds={photoIds}
          initialIndex={initialIndex}
          height={height}
          counterStyle={{ top: insets.top + spacing.lg }}
          renderPhoto={(photoId, index) => (
            <ProgressivePhoto
              photoId={photoId}
              previewSize="medium"
              size="large"
              contentFit="contain"
              label={t('restaurant.photoLabel', { number: index + 1, total: photoIds.length })}
              style={StyleSheet.absoluteFill}
            />
          )}
        />
        <IconButton
          icon="close"
          label={t('common.close')}
          background="surface"
          onPress={onClose}
          style={[styles.closeButton, { top: insets.top + spacing.sm }]}
        />
      </View>
    </Modal>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.mediaBackground },
    closeButton: { position: 'absolute', left: spacing.lg },
  });
