import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../Components/EmptyState';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateTime } from '../../utils/format';

/** Replaces the form while a review is queued, or until `nextReviewTime`. */
export function AlreadyRated({ hasPendingReview, nextReviewTime }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const title = t('errors.request.duplicate_review');

  if (hasPendingReview) {
    return (
      <EmptyState
        icon="cloud-upload-outline"
        title={title}
        message={t('rate.alreadyRated.pending')}
        actionLabel={t('rate.alreadyRated.edit')}
        onAction={() => navigation.setParams({ isEditing: true })}
      />
    );
  }
  return (
    <EmptyState
      icon="star-check-outline"
      title={title}
      message={t('rate.alreadyRated.nextTime', { time: formatDateTime(t, nextReviewTime, now) })}
      actionLabel={t('common.done')}
      onAction={navigation.goBack}
    />
  );
}
