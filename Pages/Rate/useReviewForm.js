import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useTranslation } from '../../hooks/useTranslation';
import { collectAnswers, findAnswerViolation } from '../../utils/answers';
import { isQuestionShown } from '../../utils/questions';

const listShownQuestions = (questionnaire, stars) =>
  (questionnaire?.questions ?? []).filter((question) => isQuestionShown(question, stars));

/**
 * The state and the submit handler of the form for `draft`. `onInvalid(questionId)` names the
 * first question with a fault, or `null` when the stars are missing.
 */
export function useReviewForm(draft, onInvalid) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { restaurantStore, reviewSenderStore } = useRuntime();
  const { lockReview, submitReview } = reviewSenderStore.getState();
  const [questionnaire, setQuestionnaire] = useState(draft.questionnaire);

  const { stars, answers, comment, tableToken } = draft;
  const form = useForm({ defaultValues: { stars, answers, comment: comment ?? '', tableToken } });
  const { control, formState } = form;
  // While it is being submitted, the review is already in the queue.
  const disableGuard = useDiscardGuard(formState.isDirty && !formState.isSubmitting);
  useFocusEffect(useCallback(() => lockReview(draft.id), [draft.id, lockReview]));

  const findInvalidQuestion = (values) =>
    listShownQuestions(questionnaire, values.stars).find((question) =>
      findAnswerViolation(question, values.answers),
    );

  const starsController = useController({
    control,
    name: 'stars',
    rules: { required: t('rate.starsRequired') },
  });
  // One field holds all answers, because a question id may contain a field path's separators.
  const answersController = useController({
    control,
    name: 'answers',
    rules: { validate: (_answers, values) => !findInvalidQuestion(values) },
  });

  async function reloadQuestionnaire() {
    const { loadRestaurant, refreshRestaurant } = restaurantStore.getState();
    await refreshRestaurant(draft.restaurantId);
    setQuestionnaire((await loadRestaurant(draft.restaurantId)).questionnaire);
  }

  async function sendReview(values) {
    Keyboard.dismiss();
    try {
      await submitReview({
        ...draft,
        ...values,
        questionnaire,
        answers: collectAnswers(listShownQuestions(questionnaire, values.stars), values.answers),
        comment: values.comment.trim() || null,
      });
    } catch (error) {
      if (error.code !== 'validation_failed') throw error;
      await reloadQuestionnaire();
      throw Object.assign(new Error('The questionnaire has changed'), {
        code: 'questions_changed',
      });
    }
    disableGuard();
    if (navigation.isFocused()) navigation.goBack();
  }

  const submitForm = useFormSubmit(form, sendReview, (errors) => {
    if (errors.stars) onInvalid(null);
    else if (errors.answers) onInvalid(findInvalidQuestion(form.getValues()).id);
  });

  return {
    form,
    questions: listShownQuestions(questionnaire, starsController.field.value),
    starsController,
    answersController,
    submitForm,
  };
}
