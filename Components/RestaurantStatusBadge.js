import { useTranslation } from '../hooks/useTranslation';
import { Badge } from './Badge';

const STATUS_TONES = {
  draft: 'neutral',
  pending: 'warning',
  approved: 'success',
  rejected: 'primary',
  hidden: 'primary',
};

export function RestaurantStatusBadge({ status, style }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`dashboard.status.${status}`)} tone={STATUS_TONES[status]} style={style} />
  );
}
