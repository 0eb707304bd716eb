import { TextPromptDialog } from '../../Components/TextPromptDialog';
import limits from '../../constants/limits.json';
import { useTranslation } from '../../hooks/useTranslation';
import { checkLength } from '../../utils/fieldRules';

const checkReason = checkLength(1, limits.reasonMaxLength);

/** Asks why a restaurant is rejected or hidden. `moderation` is from `useRestaurantModeration`. */
export function ReasonDialog({ moderation: { reasonRequest, submitReason, closeReasonRequest } }) {
  const { t } = useTranslation();
  if (!reasonRequest) return null;
  const { restaurant, action } = reasonRequest;

  return (
    <TextPromptDialog
      title={t(`curator.reason.titles.${action}`, { name: restaurant.name })}
      label={t('curator.reason.label')}
      hint={t('curator.reason.hint')}
      rule={checkReason}
      multiline
      submitLabel={t(`curator.actions.${action}`)}
      onSubmit={submitReason}
      onClose={closeReasonRequest}
    />
  );
}
