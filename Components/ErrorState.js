import { useTranslation } from '../hooks/useTranslation';
import { describeError } from '../utils/errorMessages';
import { EmptyState } from './EmptyState';

/** Replaces content that could not be loaded with the cause and a Retry button. */
export function ErrorState({ error, onRetry, isRetrying }) {
  const { t } = useTranslation();
  const isOffline = error.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'errors.offlineTitle' : 'errors.loadFailedTitle')}
      message={describeError(t, error)}
      actionLabel={t('common.retry')}
      onAction={onRetry}
      isActionLoading={isRetrying}
    />
  );
}
