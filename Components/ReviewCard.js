import { useClockStore } from '../hooks/useStores';
import { useTranslation } from '../hooks/useTranslation';
import { formatRelativeDate } from '../utils/format';
import { Card } from './Card';
import { Row } from './Row';
import { Stars } from './Stars';
import { Text } from './Text';

/** A review's stars, date and comment. `trailing` ends the first row; `children` follow the comment. */
export function ReviewCard({ review, trailing, style, children }) {
  const { t } = useTranslation();
  const { stars, comment, createdAt } = review;
  const date = useClockStore(({ now }) => createdAt && formatRelativeDate(t, createdAt, now));

  return (
    <Card style={style}>
      <Row justify="space-between" wrap>
        <Row>
          <Stars value={stars} />
          <Text variant="bodySmall" color="textSecondary">
            {date}
          </Text>
        </Row>
        {trailing}
      </Row>
      {comment ? <Text>{comment}</Text> : null}
      {children}
    </Card>
  );
}
