import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ProgressBar } from '../../Components/ProgressBar';
import { Row } from '../../Components/Row';
import { Stars } from '../../Components/Stars';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { calculatePercentages } from '../../utils/feedback';
import { formatRating } from '../../utils/format';
import { getOptionLabel } from '../../utils/questions';

const BAR_LABEL_WIDTH = 108;

export function StarsChart({ result: { average, counts } }) {
  const { t } = useTranslation();
  const bars = counts.map(({ value, count }) => ({
    label: t('common.starCount', { count: value }),
    count,
  }));

  return (
    <>
      <Row>
        <Text variant="title">{formatRating(average)}</Text>
        <Stars value={average} size={20} />
      </Row>
      <BarChart bars={bars.reverse()} color="star" />
    </>
  );
}

export function ChoiceChart({ result: { question, counts } }) {
  const { language } = useTranslation();
  const bars = counts
    .map(({ value, count }) => ({ label: getOptionLabel(question, value, language), count }))
    .sort((first, second) => second.count - first.count);

  return <BarChart bars={bars} />;
}

export function YesNoChart({ result: { counts } }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const getCount = (answer) => counts.find(({ value }) => value === answer).count;
  const [yesPercentage, noPercentage] = calculatePercentages([getCount(true), getCount(false)]);

  return (
    <View style={styles.chart}>
      <View style={styles.splitBar}>
        <View style={[styles.yesSegment, { flex: yesPercentage }]} />
        <View style={[styles.noSegment, { flex: noPercentage }]} />
      </View>
      <Row justify="space-between">
        <Text variant="label" color="success">{`${t('common.yes')} ${yesPercentage}%`}</Text>
        <Text variant="label" color="primaryText">{`${t('common.no')} ${noPercentage}%`}</Text>
      </Row>
    </View>
  );
}

function BarChart({ bars, color }) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const percentages = calculatePercentages(bars.map((bar) => bar.count));

  return (
    <View style={styles.chart}>
      {bars.map(({ label }, index) => (
        <Row key={index} accessible aria-label={`${label}: ${percentages[index]}%`}>
          <Text
            variant="bodySmall"
            style={[styles.barLabel, { width: BAR_LABEL_WIDTH * fontScale }]}
          >
            {label}
          </Text>
          <ProgressBar fraction={percentages[index] / 100} color={color} style={styles.bar} />
          <Text
            variant="label"
            align="right"
            style={styles.percentage}
          >{`${percentages[index]}%`}</Text>
        </Row>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    chart: { gap: spacing.sm },
    splitBar: { flexDirection: 'row', height: 12, borderRadius: radii.pill, overflow: 'hidden' },
    yesSegment: { backgroundColor: colors.success },
    noSegment: { backgroundColor: colors.primaryText },
    barLabel: { maxWidth: '60%' },
    bar: { flex: 1 },
    percentage: { minWidth: 42 },
  });
