import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { useStyles, useTheme } from '../context/ThemeContext';
import { useCloseOnBlur } from '../hooks/useCloseOnBlur';
import { useTranslation } from '../hooks/useTranslation';
import { IconButton } from './IconButton';
import { PhotoCounter } from './PhotoCounter';
import { ProgressivePhoto } from './ProgressivePhoto';

const MAX_SCALE = 4;
const INDEX_STEPS_BY_ACTION = { increment: 1, decrement: -1 };
const COUNTER_ACTIONS = Object.keys(INDEX_STEPS_BY_ACTION).map((name) => ({ name }));

/**
 * Shows photos uncropped over the whole screen for as long as it is mounted. A swipe changes the
 * photo; a pinch or a double tap zooms it.
 */
export function PhotoViewer({ photoIds, initialIndex = 0, onClose }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const galleryRef = useRef(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  useCloseOnBlur(true, onClose);

  const getPhotoLabel = (index) =>
    t('restaurant.photoLabel', { number: index + 1, total: photoIds.length });

  function handleCounterAction({ nativeEvent }) {
    galleryRef.current.setIndex(activeIndex + INDEX_STEPS_BY_ACTION[nativeEvent.actionName]);
  }

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <Gallery
          ref={galleryRef}
          data={photoIds}
          keyExtractor={(photoId) => photoId}
          renderItem={(photoId, index) => (
            <FittedPhoto photoId={photoId} label={getPhotoLabel(index)} />
          )}
          initialIndex={initialIndex}
          // Downloads only the visible photo and its neighbours.
          windowSize={3}
          maxScale={MAX_SCALE}
          onIndexChange={setActiveIndex}
        />
        <IconButton
          icon="close"
          label={t('common.close')}
          background="surface"
          onPress={onClose}
          style={[styles.closeButton, { top: insets.top + spacing.sm }]}
        />
        {/* A screen reader cannot swipe the gallery, so it changes the photo here. */}
        <PhotoCounter
          index={activeIndex}
          photoCount={photoIds.length}
          accessible
          accessibilityRole="adjustable"
          aria-valuetext={getPhotoLabel(activeIndex)}
          accessibilityActions={COUNTER_ACTIONS}
          onAccessibilityAction={handleCounterAction}
          style={{ top: insets.top + spacing.lg }}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Takes the size of the visible image, which the gallery uses as the bounds of a pan. */
function FittedPhoto({ photoId, label }) {
  const frame = useSafeAreaFrame();
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <ProgressivePhoto
      photoId={photoId}
      previewSize="medium"
      size="large"
      contentFit="contain"
      allowDownscaling={false}
      label={label}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio, frame)}
    />
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.mediaBackground },
    closeButton: { position: 'absolute', left: spacing.lg },
  });
