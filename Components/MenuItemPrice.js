import { useTranslation } from '../hooks/useTranslation';
import { formatPrice, formatWeight } from '../utils/format';
import { Badge } from './Badge';
import { Row } from './Row';
import { Text } from './Text';

/** A dish's price, its weight and, when it applies, the "Unavailable" badge. */
export function MenuItemPrice({ item, variant = 'rowTitle' }) {
  const { t } = useTranslation();
  const weight = formatWeight(t, item);
  return (
    <Row wrap>
      <Text
        variant={variant}
        weight="bold"
        color={item.available ? 'primaryText' : 'textSecondary'}
      >
        {formatPrice(t, item.priceUzs)}
      </Text>
      {weight && (
        <Text variant="bodySmall" color="textSecondary">
          {weight}
        </Text>
      )}
      {!item.available && <Badge label={t('restaurant.menu.unavailable')} />}
    </Row>
  );
}
