import { StyleSheet } from 'react-native';
import { Badge } from '../../Components/Badge';
import { Card } from '../../Components/Card';
import { Row } from '../../Components/Row';
import { Text } from '../../Components/Text';
import { useTranslation } from '../../hooks/useTranslation';
import { ChoiceChart, StarsChart, YesNoChart } from './QuestionCharts';
import { TextAnswers } from './TextAnswers';

const RESULT_VIEWS = {
  stars: StarsChart,
  yesno: YesNoChart,
  choice: ChoiceChart,
  text: TextAnswers,
};

/** @param {{result: import('../../services/api/schema').components['schemas']['QuestionResult']}} props */
export function QuestionResultCard({ result, isRetired }) {
  const { t, localize } = useTranslation();
  const { question, answerCount } = result;
  const ResultView = RESULT_VIEWS[question.type];

  return (
    <Card>
      <Row style={styles.titleRow}>
        <Text role="heading" variant="rowTitle" style={styles.prompt}>
          {localize(question.prompt)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('feedback.answerCount', { count: answerCount })}
        </Text>
      </Row>
      {isRetired && (
        <Badge icon="history" label={t('feedback.retiredQuestion')} style={styles.badge} />
      )}
      {answerCount > 0 && <ResultView result={result} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { alignItems: 'baseline' },
  prompt: { flex: 1 },
  badge: { alignSelf: 'flex-start' },
});
