import { useSessionStore } from '../hooks/useStores';
import { useTranslation } from '../hooks/useTranslation';
import { describeError } from '../utils/errorMessages';
import { EmptyState } from './EmptyState';

/** Replaces content that could not be loaded with the cause and a Retry or Sign in button. */
export function ErrorState({ error, onRetry, isRetrying }) {
  const { t } = useTranslation();
  const openSignInPrompt = useSessionStore((session) => session.openSignInPrompt);
  const isOffline = error.code === 'offline';
  const needsSignIn = error.code === 'unauthorized';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'errors.offlineTitle' : 'errors.loadFailedTitle')}
      message={describeError(t, error)}
      actionLabel={t(needsSignIn ? 'account.signIn' : 'common.retry')}
      onAction={needsSignIn ? openSignInPrompt : onRetry}
      isActionLoading={isRetrying}
    />
  );
}
