import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { useTranslation } from '../hooks/useTranslation';
import { formatRating } from '../utils/format';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Row } from './Row';
import { STAR_VALUES, Stars } from './Stars';
import { Text } from './Text';

const DESCENDING_STAR_VALUES = [...STAR_VALUES].reverse();

/** The average beside a bar per star value. `ratingCount` must be above 0. */
export function RatingSummary({ ratingAvg, ratingCount, ratingDistribution }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <View style={styles.average}>
        <Text variant="display">{formatRating(ratingAvg)}</Text>
        <Stars value={ratingAvg} />
        <Text variant="caption" color="textSecondary" style={styles.count}>
          {t('common.reviewCount', { count: ratingCount })}
        </Text>
      </View>
      <View style={styles.bars}>
        {DESCENDING_STAR_VALUES.map((stars) => (
          <Row key={stars}>
            <Text aria-hidden variant="caption" color="textSecondary" style={styles.digit}>
              {stars}
            </Text>
            <ProgressBar
              label={t('common.starCount', { count: stars })}
              fraction={ratingDistribution[stars - 1] / ratingCount}
              color="star"
              style={styles.bar}
            />
          </Row>
        ))}
      </View>
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    average: { alignItems: 'center' },
    count: { marginTop: spacing.xs },
    bars: { flex: 1, gap: spacing.xs },
    digit: { fontVariant: ['tabular-nums'] },
    bar: { flex: 1 },
  });
