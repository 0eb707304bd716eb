import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../Components/Button';
import { FocusedStatusBar } from '../../Components/FocusedStatusBar';
import { Logo } from '../../Components/Logo';
import { RadioCard } from '../../Components/RadioCard';
import { Screen } from '../../Components/Screen';
import { StarPattern } from '../../Components/StarPattern';
import { Text } from '../../Components/Text';
import { LANGUAGE_NAMES, LANGUAGES } from '../../constants/languages';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { useSettingsStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

/** Readable before a language is chosen. Karakalpak and Uzbek share the first word. */
const LANGUAGE_HEADING = 'Til · Язык · Language';
const SHORT_WINDOW_HEIGHT = 720;

export function OnboardingScreen() {
  const { t, language } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const updateSettings = useSettingsStore((settings) => settings.updateSettings);

  return (
    <Screen background="primary">
      <FocusedStatusBar hasDarkBackground />
      <StarPattern />
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingTop: insets.top }]}
      >
        <View style={styles.brand}>
          <Logo size={height < SHORT_WINDOW_HEIGHT ? 64 : 128} color="onPrimary" />
          <Text variant="display" color="onPrimary">
            Piyola
          </Text>
          <Text color="onPrimary" align="center">
            {t('onboarding.tagline')}
          </Text>
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Text role="heading" variant="heading">
            {LANGUAGE_HEADING}
          </Text>
          <View role="radiogroup" style={styles.options}>
            {LANGUAGES.map((code) => (
              <RadioCard
                key={code}
                label={LANGUAGE_NAMES[code]}
                isSelected={code === language}
                onPress={() => updateSettings({ language: code })}
              />
            ))}
          </View>
          <Button
            label={t('common.continue')}
            onPress={() => updateSettings({ isOnboarded: true })}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    content: { flexGrow: 1 },
    brand: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      padding: spacing.lg,
    },
    panel: {
      gap: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xl,
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
      backgroundColor: colors.background,
    },
    options: { gap: spacing.sm },
  });
