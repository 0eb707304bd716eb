import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../Components/ListRow';
import { useReviewQueueStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

export function UnsentReviewsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLoaded = useReviewQueueStore((queue) => queue.isLoaded);
  const count = useReviewQueueStore((queue) => queue.pendingReviews.length);
  const summary = count > 0 ? t('common.reviewCount', { count }) : t('reviews.unsent.none');

  return (
    <ListRow
      icon="cloud-upload-outline"
      tone="info"
      title={t('reviews.unsent.title')}
      subtitle={isLoaded ? summary : t('errors.loadFailedTitle')}
      onPress={() => navigation.navigate('UnsentReviews')}
    />
  );
}
