import { StyleSheet } from 'react-native';
import { ListRow } from '../../Components/ListRow';
import { Notice } from '../../Components/Notice';
import { Text } from '../../Components/Text';
import { useAdapters } from '../../context/RuntimeContext';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';

/** What stands between the chips and the first card. */
export function ListNotices({
  isLocationUnavailable,
  isLimitedToStoredMenus,
  hasFavoritesHeading,
}) {
  const { t } = useTranslation();
  const { linkOpener } = useAdapters();
  const styles = useStyles(createStyles);

  return (
    <>
      {isLocationUnavailable && (
        <ListRow
          icon="crosshairs-off"
          title={t('home.location.title')}
          subtitle={t('home.location.message')}
          onPress={() => linkOpener.openSystemSettings()}
          style={styles.notice}
        />
      )}
      {isLimitedToStoredMenus && (
        <Notice
          tone="info"
          icon="information-outline"
          message={t('home.storedMenusOnly')}
          style={styles.notice}
        />
      )}
      {hasFavoritesHeading && (
        <Text role="heading" variant="heading" style={styles.notice}>
          {t('home.favorites.heading')}
        </Text>
      )}
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ notice: { marginHorizontal: spacing.lg, marginBottom: spacing.md } });
