import { StyleSheet } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { useClockStore, useConnectionStore } from '../hooks/useStores';
import { useTranslation } from '../hooks/useTranslation';
import { formatDateTime } from '../utils/format';
import { Notice } from './Notice';

/** While the server is unreachable, says when the data on screen was fetched. */
export function OfflineBanner({ fetchedAt, style }) {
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
      style={[styles.banner, style]}
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: 0 },
  });
