import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { enterFromBelow, fadeOut, springConfig } from '../constants/animations';
import { useAdapters } from '../context/RuntimeContext';
import { useStyles, useTheme } from '../context/ThemeContext';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { useReviewSenderStore } from '../hooks/useStores';
import { useTranslation } from '../hooks/useTranslation';
import { Icon } from './Icon';
import { Text } from './Text';

const DISPLAY_DURATION_MS = 3500;

const DISCS = {
  sent: { icon: 'check-bold', color: 'surface', background: 'success' },
  sentEarlier: { icon: 'check-bold', color: 'surface', background: 'success' },
  queued: { icon: 'cloud-upload-outline', color: 'warning', background: 'warningContainer' },
};

/** Confirms a submitted review over the screen that the form returns to. A tap closes it early. */
export function ReviewOutcome() {
  const { t } = useTranslation();
  const { clock, haptics } = useAdapters();
  const styles = useStyles(createStyles);
  const { outcome, hideOutcome } = useReviewSenderStore();
  const isTapGuarded = useDoubleTapGuard(outcome);
  useAndroidBackButton(outcome !== null, hideOutcome);

  useEffect(() => {
    if (!outcome) return undefined;
    haptics.signalSuccess();
    AccessibilityInfo.announceForAccessibility(t(`rate.outcome.${outcome}.title`));
    return clock.schedule(hideOutcome, DISPLAY_DURATION_MS);
  }, [clock, haptics, hideOutcome, outcome, t]);

  if (!outcome) return null;
  return (
    <Animated.View role="status" exiting={fadeOut} style={StyleSheet.absoluteFill}>
      <Pressable disabled={isTapGuarded} onPress={hideOutcome} style={styles.backdrop}>
        <Animated.View entering={enterFromBelow} style={styles.card}>
          <Disc {...DISCS[outcome]} />
          <Text role="heading" variant="title" align="center">
            {t(`rate.outcome.${outcome}.title`)}
          </Text>
          <Text color="textSecondary" align="center">
            {t(`rate.outcome.${outcome}.message`)}
          </Text>
        </Animated.View>
      </Pressable>
    </Animated.View>
  );
}

function Disc({ icon, color, background }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const scale = useSharedValue(0);
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, springConfig));
  }, [scale]);

  return (
    <View style={[styles.disc, { backgroundColor: colors[background] }]}>
      <Animated.View style={iconStyle}>
        <Icon name={icon} size={52} color={color} />
      </Animated.View>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      justifyContent: 'center',
      padding: spacing.xxl,
      backgroundColor: colors.scrim,
    },
    card: {
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.xxl,
      borderRadius: radii.xl,
      backgroundColor: colors.surface,
    },
    disc: {
      width: 96,
      height: 96,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.sm,
      borderRadius: radii.pill,
    },
  });
