import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';
import { BrandHeader } from '../../Components/BrandHeader';
import { ListRow } from '../../Components/ListRow';
import { Screen } from '../../Components/Screen';
import { ScreenScrollView } from '../../Components/ScreenScrollView';
import { Text } from '../../Components/Text';
import { LANGUAGE_NAMES, LANGUAGES } from '../../constants/languages';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { AccountRow } from './AccountRow';
import { ClearCacheRow } from './ClearCacheRow';
import { PreferenceRow } from './PreferenceRow';
import { PrivacyRow } from './PrivacyRow';
import { UnsentReviewsRow } from './UnsentReviewsRow';

const THEME_ICONS = { system: 'cellphone', light: 'white-balance-sunny', dark: 'weather-night' };

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Screen>
      <BrandHeader title={t('settings.title')} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <PreferenceRow
          settingName="language"
          title={t('settings.language')}
          icon="translate"
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        />
        <PreferenceRow
          settingName="themePreference"
          title={t('settings.theme')}
          icon="theme-light-dark"
          tone="info"
          options={Object.entries(THEME_ICONS).map(([value, icon]) => ({
            value,
            label: t(`settings.themes.${value}`),
            icon,
            iconColor: 'textSecondary',
          }))}
        />

        <Text role="heading" variant="heading" style={styles.heading}>
          {t('settings.offlineHeading')}
        </Text>
        <ListRow
          icon="download"
          tone="success"
          title={t('offline.savedCities.title')}
          subtitle={t('offline.savedCities.subtitle')}
          onPress={() => navigation.navigate('SavedCities')}
        />
        <UnsentReviewsRow />
        <ClearCacheRow />

        <Text role="heading" variant="heading" style={styles.heading}>
          {t('settings.moreHeading')}
        </Text>
        <AccountRow />
        <PrivacyRow />

        <Text variant="bodySmall" color="textSecondary" align="center" style={styles.version}>
          Piyola {Constants.expoConfig.version}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { gap: spacing.sm },
    heading: { marginTop: spacing.md },
    version: { marginTop: spacing.md },
  });
