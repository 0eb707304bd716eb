import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Icon } from '../../Components/Icon';
import { OfflineBanner } from '../../Components/OfflineBanner';
import { PagedList } from '../../Components/PagedList';
import { ReviewCard } from '../../Components/ReviewCard';
import { ReviewStatusBadge } from '../../Components/ReviewStatusBadge';
import { Row } from '../../Components/Row';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { CURATOR_KEY } from '../../constants/queryKeys';
import { useRuntime } from '../../context/RuntimeContext';
import { useStyles } from '../../context/ThemeContext';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { moderateReview } from '../../services/api/curator';
import { DecisionButton } from './DecisionButton';
import { useDecisionMutation } from './curatorQueries';

/** Reviews with the decisions that their status allows. The report queue names each restaurant. */
export function ModeratedReviewList({ list, isReportQueue = false, emptyState }) {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const styles = useStyles(createStyles);
  const { showError } = useToast();
  const { mutateAsync, isPending, variables } = useDecisionMutation({
    sendDecision: ({ reviewId, action }) => moderateReview(client, reviewId, action),
    describeResult: ({ action }) => t(`curator.reviewDone.${action}`),
  });
  const isTapGuarded = useDoubleTapGuard(variables);

  const renderButton = (review, action, buttonProps) => (
    <DecisionButton
      action={action}
      isCompact
      disabled={isTapGuarded}
      isLoading={isPending && variables.reviewId === review.id && variables.action === action}
      onPress={() => mutateAsync({ reviewId: review.id, action }).catch(showError)}
      {...buttonProps}
    />
  );

  function renderCard(review) {
    if (review.status === 'visible') {
      const hideButton = renderButton(review, 'hide', {
        variant: 'text',
        style: styles.inlineButton,
      });
      return <ReviewCard review={review} trailing={hideButton} />;
    }
    return (
      <ReviewCard
        review={review}
        trailing={!isReportQueue && <ReviewStatusBadge status={review.status} />}
      >
        {isReportQueue && <RestaurantLink review={review} />}
        {review.status === 'hidden' ? (
          renderButton(review, 'restore')
        ) : (
          <Row>
            {renderButton(review, 'keep', { style: styles.fill })}
            {renderButton(review, 'hide', { style: styles.fill })}
          </Row>
        )}
      </ReviewCard>
    );
  }

  return (
    <>
      <OfflineBanner fetchedAt={list.query.dataUpdatedAt} />
      <PagedList
        list={list}
        refreshKey={CURATOR_KEY}
        renderCard={renderCard}
        emptyState={emptyState}
      />
    </>
  );
}

function RestaurantLink({ review: { restaurantId, restaurantName } }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('CuratorRestaurant', { restaurantId, initialTab: 'reviews' })
      }
    >
      <Row style={styles.link}>
        <Icon name="storefront-outline" size={20} color="textSecondary" />
        <Text variant="label" numberOfLines={1} style={styles.fill}>
          {restaurantName}
        </Text>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Touchable>
  );
}

const createStyles = ({ colors, sizes, spacing }) =>
  StyleSheet.create({
    fill: { flex: 1 },
    inlineButton: { marginVertical: -spacing.md },
    link: { minHeight: sizes.touchTarget, borderTopWidth: 1, borderTopColor: colors.border },
  });
