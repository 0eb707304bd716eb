import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetModal,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durations } from '../constants/animations';
import { useStyles, useTheme } from '../context/ThemeContext';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { useCloseOnBlur } from '../hooks/useCloseOnBlur';
import { useTranslation } from '../hooks/useTranslation';
import { Text } from './Text';

const ANIMATION_CONFIG = { duration: durations.short };

/** A bottom sheet as tall as its content. It renders outside the navigators' context. */
export function Sheet({ title, isOpen, onClose, children }) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  useAndroidBackButton(isOpen, onClose);
  useCloseOnBlur(isOpen, onClose);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current.present();
    } else if (isPresentedRef.current) {
      modalRef.current.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  // Also called after `dismiss()`; only a swipe or a press on the backdrop calls `onClose`.
  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // When the sheet itself is accessible, VoiceOver cannot reach its content.
      accessible={false}
      topInset={insets.top + spacing.xxl}
      animationConfigs={ANIMATION_CONFIG}
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Keeps VoiceOver out of the screen below, and closes the sheet on its escape gesture. */
function Container({ children }) {
  const { dismiss } = useBottomSheetModal();
  const styles = useStyles(createStyles);
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={() => dismiss()} style={styles.container}>
      {children}
    </View>
  );
}

// The library's own backdrop, background and handle carry English accessibility labels.
function Backdrop(props) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

function Background({ style }) {
  const styles = useStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles(createStyles);
  return <View style={styles.handle} />;
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    background: {
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
      backgroundColor: colors.background,
    },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginVertical: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.outline,
    },
    content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
    title: { marginBottom: spacing.xs },
  });
