import { useTranslation } from '../hooks/useTranslation';
import { formatInteger, formatRating } from '../utils/format';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A star, the average and the review count, as in "★ 4.8 (312)". */
export function RatingLabel({ ratingAvg, ratingCount }) {
  const { t } = useTranslation();
  if (ratingAvg === null) {
    return (
      <Text variant="bodySmall" color="textSecondary">
        {t('common.notRated')}
      </Text>
    );
  }
  return (
    <Row gap="xs">
      <Icon name="star" size={18} color="star" />
      <Text variant="label" weight="bold">
        {formatRating(ratingAvg)}
        <Text variant="bodySmall" color="textSecondary">{` (${formatInteger(ratingCount)})`}</Text>
      </Text>
    </Row>
  );
}
