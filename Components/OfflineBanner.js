import { StyleSheet } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { useClockStore, useConnectionStore } from '../hooks/useStores';
import { useTranslation } from '../hooks/useTranslation';
import { formatDateTime } from '../utils/format';
import { Notice } from './Notice';

/**
 * While the server is unreachable, says when the data on screen was fetched. With
 * `isBelowBrandHeader`, it continues under that header's rounded corners.
 */
export function OfflineBanner({ fetchedAt, isBelowBrandHeader = false, style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isVisible = useConnectionStore((connection) => connection.isOffline) && Boolean(fetchedAt);
  const time = useClockStore(({ now }) => (isVisible ? formatDateTime(t, fetchedAt, now) : null));
  if (!isVisible) return null;

  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={t('common.offlineBanner', { time })}
      style={[styles.banner, isBelowBrandHeader && styles.belowBrandHeader, style]}
    />
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: 0 },
    belowBrandHeader: { zIndex: -1, marginTop: -radii.xl, paddingTop: radii.xl + spacing.sm },
  });
