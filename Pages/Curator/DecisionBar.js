import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BottomBar } from '../../Components/BottomBar';
import { useTranslation } from '../../hooks/useTranslation';
import { DecisionButton } from './DecisionButton';
import { ReasonDialog } from './ReasonDialog';
import { useRestaurantModeration } from './useRestaurantModeration';

/**
 * The decisions that the restaurant's status allows. Approving and rejecting close the preview.
 * It stays mounted while `isHidden`, to notice an edit made in the meantime.
 */
export function DecisionBar({ restaurant, staleRevision, isHidden }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [firstSeenRevision] = useState(staleRevision ?? restaurant.revision);
  const moderation = useRestaurantModeration({
    onDecided(action) {
      if (action === 'approve' || action === 'reject') navigation.goBack();
    },
  });

  const renderPublishButton = (action) => (
    <DecisionButton
      action={action}
      variant="primary"
      isLoading={moderation.publishingId !== null}
      onPress={() => moderation.publishRestaurant({ restaurant, action })}
    />
  );
  const renderReasonButton = (action) => (
    <DecisionButton
      action={action}
      onPress={() => moderation.requestReason({ restaurant, action })}
    />
  );
  const errorMessage =
    restaurant.revision !== firstSeenRevision && t('errors.request.stale_revision');
  const barProps = {
    pending: {
      primaryButton: renderPublishButton('approve'),
      secondaryButton: renderReasonButton('reject'),
      errorMessage,
    },
    approved: { primaryButton: renderReasonButton('hide') },
    hidden: { primaryButton: renderPublishButton('restore'), errorMessage },
  }[restaurant.status];

  return (
    <>
      {barProps && !isHidden && <BottomBar {...barProps} />}
      <ReasonDialog moderation={moderation} />
    </>
  );
}
