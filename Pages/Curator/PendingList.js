import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Badge } from '../../Components/Badge';
import { EmptyState } from '../../Components/EmptyState';
import { OfflineBanner } from '../../Components/OfflineBanner';
import { PagedList } from '../../Components/PagedList';
import { Row } from '../../Components/Row';
import { CURATOR_KEY } from '../../constants/queryKeys';
import { useTranslation } from '../../hooks/useTranslation';
import { CuratorRestaurantCard } from './CuratorRestaurantCard';
import { DecisionButton } from './DecisionButton';
import { ReasonDialog } from './ReasonDialog';
import { useRestaurantModeration } from './useRestaurantModeration';

export function PendingList({ list }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moderation = useRestaurantModeration({
    onStaleRevision: ({ id, revision }) =>
      navigation.navigate('CuratorRestaurant', { restaurantId: id, staleRevision: revision }),
  });

  const renderCard = (restaurant) => (
    <CuratorRestaurantCard
      restaurant={restaurant}
      badges={
        restaurant.firstApprovedAt && <Badge tone="warning" label={t('curator.reapproval.badge')} />
      }
    >
      <Row>
        <DecisionButton
          action="reject"
          aria-label={`${t('curator.actions.reject')}: ${restaurant.name}`}
          isCompact
          onPress={() => moderation.requestReason({ restaurant, action: 'reject' })}
          style={styles.button}
        />
        <DecisionButton
          action="approve"
          aria-label={`${t('curator.actions.approve')}: ${restaurant.name}`}
          isCompact
          disabled={moderation.isTapGuarded}
          isLoading={moderation.publishingId === restaurant.id}
          onPress={() => moderation.publishRestaurant({ restaurant, action: 'approve' })}
          style={styles.button}
        />
      </Row>
    </CuratorRestaurantCard>
  );

  return (
    <>
      <OfflineBanner fetchedAt={list.query.dataUpdatedAt} />
      <PagedList
        list={list}
        hasThumbnails
        refreshKey={CURATOR_KEY}
        renderCard={renderCard}
        emptyState={
          <EmptyState
            title={t('curator.noPending.title')}
            message={t('curator.noPending.message')}
          />
        }
      />
      <ReasonDialog moderation={moderation} />
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
