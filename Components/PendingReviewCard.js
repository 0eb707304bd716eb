import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useConfirmation } from '../hooks/useConfirmation';
import { useRefresh } from '../hooks/useRefresh';
import { useReviewQueueStore, useReviewSenderStore } from '../hooks/useStores';
import { useToast } from '../hooks/useToast';
import { useTranslation } from '../hooks/useTranslation';
import { describeError } from '../utils/errorMessages';
import { getPendingStatus } from '../utils/reviewRules';
import { Badge } from './Badge';
import { Button } from './Button';
import { ReviewCard } from './ReviewCard';
import { Row } from './Row';
import { Text } from './Text';

const BADGES = {
  waiting: { tone: 'warning', icon: 'cloud-upload-outline' },
  retrying: { tone: 'warning', icon: 'autorenew' },
  notSent: { tone: 'primary', icon: 'alert-circle-outline' },
};

/** A review that is still on the phone, with its status, the cause of a failure and its actions. */
export function PendingReviewCard({ pendingReview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showError } = useToast();
  const deleteReview = useReviewQueueStore((queue) => queue.deleteReview);
  const retryReview = useReviewSenderStore((sender) => sender.retryReview);
  const { localId, payload, lastError } = pendingReview;
  const status = getPendingStatus(pendingReview);
  const { isRefreshing: isRetrying, startRefresh: startRetry } = useRefresh(() =>
    retryReview(localId),
  );

  function confirmDeletion() {
    requestConfirmation({
      title: t('reviews.pending.deleteTitle'),
      message: t('reviews.pending.deleteMessage'),
      confirmLabel: t('common.delete'),
    })
      .then((isConfirmed) => isConfirmed && deleteReview(localId))
      .catch(showError);
  }

  return (
    <ReviewCard
      review={payload}
      trailing={<Badge label={t(`reviews.pending.status.${status}`)} {...BADGES[status]} />}
    >
      {status !== 'waiting' && (
        <>
          <Text variant="bodySmall" color="textSecondary">
            {t(`reviews.pending.reasons.${lastError}`, {
              defaultValue: describeError(t, { code: lastError }),
            })}
          </Text>
          <Button
            label={t('common.retry')}
            icon="refresh"
            variant="tonal"
            isCompact
            isLoading={isRetrying}
            onPress={startRetry}
          />
        </>
      )}
      <Row>
        <Button
          label={t('common.edit')}
          variant="neutral"
          isCompact
          onPress={() =>
            navigation.navigate('Rate', { restaurantId: payload.restaurantId, isEditing: true })
          }
          style={styles.action}
        />
        <Button
          label={t('common.delete')}
          variant="neutral"
          isCompact
          onPress={confirmDeletion}
          style={styles.action}
        />
      </Row>
    </ReviewCard>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
