import { useNow } from '../hooks/useNow';
import { useTranslation } from '../hooks/useTranslation';
import { getOpenStatus } from '../utils/openStatus';
import { Badge } from './Badge';

export const OPEN_STATUS_TONES = {
  open: 'success',
  closingSoon: 'warning',
  closed: 'primary',
  unknown: 'neutral',
};

export function OpenStatusBadge({ hours, style }) {
  const { t } = useTranslation();
  const { status } = getOpenStatus(hours, useNow());
  return (
    <Badge
      label={t(`common.openStatus.${status}`)}
      tone={OPEN_STATUS_TONES[status]}
      style={style}
    />
  );
}
