import { StyleSheet, View } from 'react-native';
import { Badge } from '../../Components/Badge';
import { IconButton } from '../../Components/IconButton';
import { ReviewCard } from '../../Components/ReviewCard';
import { ReviewStatusBadge } from '../../Components/ReviewStatusBadge';
import { Row } from '../../Components/Row';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { listReviewAnswers } from '../../utils/feedback';
import { getOptionLabel } from '../../utils/questions';

/** A review with its table and answers. `versions` are the restaurant's questionnaires. */
export function InboxReviewCard({ review, versions, onOpenActions }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const answers = listReviewAnswers(review, versions);

  const trailing = (
    <Row style={styles.trailing}>
      <ReviewStatusBadge status={review.status} />
      {review.tableLabel !== null && <Badge tone="primary" label={review.tableLabel} />}
      {review.canReport && (
        <IconButton
          icon="dots-horizontal"
          color="textSecondary"
          label={t('reviews.report.open')}
          onPress={onOpenActions}
          style={styles.moreButton}
        />
      )}
    </Row>
  );

  return (
    <View testID="inbox-review">
      <ReviewCard review={review} trailing={trailing}>
        {answers.length > 0 && (
          <View style={styles.answers}>
            {answers.map(({ question, value }) => (
              <AnswerLine key={question.id} question={question} value={value} />
            ))}
          </View>
        )}
      </ReviewCard>
    </View>
  );
}

function AnswerLine({ question, value }) {
  const { t, language, localize } = useTranslation();
  const yesNoColor = value ? 'success' : 'primaryText';

  function formatValue() {
    if (question.type === 'stars') return t('common.starCount', { count: value });
    if (question.type === 'yesno') return t(value ? 'common.yes' : 'common.no');
    if (question.type === 'choice') return getOptionLabel(question, value, language);
    return value;
  }

  return (
    <Text variant="bodySmall" color="textSecondary">
      {`${localize(question.prompt)} `}
      <Text variant="label" color={question.type === 'yesno' ? yesNoColor : 'textPrimary'}>
        {formatValue()}
      </Text>
    </Text>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    trailing: { flexShrink: 1, marginLeft: 'auto' },
    moreButton: { margin: -spacing.md, marginLeft: -spacing.sm },
    answers: { gap: spacing.xs },
  });
