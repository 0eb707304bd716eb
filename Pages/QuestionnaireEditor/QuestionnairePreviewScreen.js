import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../Components/Card';
import { Notice } from '../../Components/Notice';
import { QuestionCard } from '../../Components/QuestionCard';
import { Screen } from '../../Components/Screen';
import { ScreenScrollView } from '../../Components/ScreenScrollView';
import { StarInput } from '../../Components/StarInput';
import { Text } from '../../Components/Text';
import { TopBar } from '../../Components/TopBar';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { translateQuestion } from '../../utils/questionForm';
import { isQuestionShown } from '../../utils/questions';
import { LanguageTabs } from './LanguageTabs';

/** Shows the param `questions` as a diner sees them. The answers stay on this screen. */
export function QuestionnairePreviewScreen({ route }) {
  const { questions } = route.params;
  const { t, language: interfaceLanguage } = useTranslation();
  const styles = useStyles(createStyles);
  const [language, setLanguage] = useState(interfaceLanguage);
  const [stars, setStars] = useState(null);
  const [answers, setAnswers] = useState({});

  return (
    <Screen>
      <TopBar title={t('questionnaire.preview.title')} />
      <ScreenScrollView>
        <Notice tone="info" icon="eye-outline" message={t('questionnaire.preview.note')} />
        <LanguageTabs value={language} onChange={setLanguage} />
        <Card style={styles.ratingCard}>
          <StarInput label={t('rate.overallRating')} value={stars} onChange={setStars} />
          <Text color="textSecondary" align="center">
            {t(stars ? `rate.starLabels.${stars}` : 'rate.starsHint')}
          </Text>
        </Card>
        {questions
          .filter((question) => isQuestionShown(question, stars))
          .map((question) => (
            <QuestionCard
              key={question.id}
              question={translateQuestion(question, language)}
              value={answers[question.id] ?? null}
              onChange={(answer) => setAnswers({ ...answers, [question.id]: answer })}
            />
          ))}
      </ScreenScrollView>
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ ratingCard: { alignItems: 'center', gap: spacing.sm } });
