import { useTranslation } from '../hooks/useTranslation';
import { Badge } from './Badge';

const APPEARANCE_BY_STATUS = {
  reported: { icon: 'flag-outline', tone: 'warning' },
  hidden: { icon: 'eye-off-outline', tone: 'primary' },
};

/** Renders nothing for a visible review. */
export function ReviewStatusBadge({ status }) {
  const { t } = useTranslation();
  if (status === 'visible') return null;
  return <Badge label={t(`curator.reviewStatus.${status}`)} {...APPEARANCE_BY_STATUS[status]} />;
}
