import { OPEN_STATUS_TONES } from '../../Components/OpenStatusBadge';
import { Text } from '../../Components/Text';
import { tones } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { getOpenStatus } from '../../utils/openStatus';
import { describeNextChange } from '../../utils/openStatusText';

/** The live status and its next change, as in "Open · closes at 23:00". */
export function OpenStatusLine({ hours }) {
  const { t } = useTranslation();
  const now = useNow();
  const openStatus = getOpenStatus(hours, now);
  const nextChange = describeNextChange(t, openStatus, now);

  return (
    <Text variant="bodySmall">
      <Text variant="label" color={tones[OPEN_STATUS_TONES[openStatus.status]].foreground}>
        {t(`common.openStatus.${openStatus.status}`)}
      </Text>
      {nextChange && ` · ${nextChange}`}
    </Text>
  );
}
