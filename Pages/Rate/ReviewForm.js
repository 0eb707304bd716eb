import { useRef } from 'react';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { FormScreen } from '../../Components/FormScreen';
import { FormTextField } from '../../Components/FormTextField';
import { QuestionCard } from '../../Components/QuestionCard';
import limits from '../../constants/limits.json';
import { useTheme } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { findAnswerViolation, getAnswer } from '../../utils/answers';
import { describeViolation } from '../../utils/errorMessages';
import { checkLength } from '../../utils/fieldRules';
import { OverallRatingCard } from './OverallRatingCard';
import { useReviewForm } from './useReviewForm';

export function ReviewForm({ header, draft }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const scrollRef = useRef(null);
  const questionOffsetsRef = useRef(new Map());
  const { form, questions, starsController, answersController, submitForm } = useReviewForm(
    draft,
    scrollToQuestion,
  );
  const { isSubmitted, isSubmitting } = form.formState;
  const { value: answers, onChange: setAnswers } = answersController.field;

  function scrollToQuestion(questionId) {
    const offset = questionOffsetsRef.current.get(questionId) ?? 0;
    scrollRef.current?.scrollTo({ y: Math.max(offset - spacing.lg, 0) });
  }

  function getErrorMessage(question) {
    const violation = isSubmitted && findAnswerViolation(question, answers);
    if (!violation) return undefined;
    return violation.code === 'required'
      ? t('rate.answerRequired')
      : describeViolation(t, violation);
  }

  return (
    <FormScreen
      control={form.control}
      header={header}
      scrollRef={scrollRef}
      primaryButton={
        <Button label={t('rate.send')} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <OverallRatingCard control={form.control} draft={draft} starsController={starsController} />
      {questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          value={getAnswer(question, answers)}
          onChange={(answer) => setAnswers({ ...answers, [question.id]: answer })}
          errorMessage={getErrorMessage(question)}
          onLayout={(event) =>
            questionOffsetsRef.current.set(question.id, event.nativeEvent.layout.y)
          }
        />
      ))}
      <Card>
        <FormTextField
          control={form.control}
          name="comment"
          rule={checkLength(0, limits.commentMaxLength)}
          label={t('rate.comment')}
          placeholder={t('rate.commentPlaceholder')}
          hint={t('rate.visibilityNote')}
          isOptional
          multiline
        />
      </Card>
    </FormScreen>
  );
}
