import { StyleSheet } from 'react-native';
import { MessageBar } from '../../Components/MessageBar';
import { OfflineBanner } from '../../Components/OfflineBanner';
import { useStyles } from '../../context/ThemeContext';
import { useCatalogStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../utils/errorMessages';

/** Says why the map has no pins, or how old they are. */
export function CatalogStatusBar() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { restaurants, lastSyncAt, isSyncing, error, syncCatalog } = useCatalogStore();

  if (restaurants.length > 0) return <OfflineBanner fetchedAt={lastSyncAt} style={styles.banner} />;
  if (error && !isSyncing) {
    return (
      <MessageBar
        icon={error.code === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
        tone="warning"
        message={describeError(t, error)}
        trailingIcon="refresh"
        accessibilityHint={t('common.retry')}
        onPress={syncCatalog}
      />
    );
  }
  if (lastSyncAt === null) return <MessageBar isLoading message={t('map.loading')} />;
  return <MessageBar icon="storefront-outline" tone="info" message={t('map.emptyCatalog')} />;
}

const createStyles = ({ radii, shadows }) =>
  StyleSheet.create({ banner: { ...shadows.floating, borderRadius: radii.md } });
