import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../Components/Button';
import { FormChipGroup } from '../../Components/ChipGroup';
import { FormScreen } from '../../Components/FormScreen';
import { FormSwitchRow } from '../../Components/FormSwitchRow';
import { IconButton } from '../../Components/IconButton';
import { Text } from '../../Components/Text';
import { TopBar } from '../../Components/TopBar';
import { useAdapters } from '../../context/RuntimeContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useTranslation } from '../../hooks/useTranslation';
import { findEntry, removeEntry, upsertEntry } from '../../utils/listEditing';
import { buildQuestion, buildQuestionFormValues } from '../../utils/questionForm';
import { QuestionTextFields } from './QuestionTextFields';
import { QuestionTypeField } from './QuestionTypeField';
import { useQuestionDeletion } from './useQuestionDeletion';

const DISPLAY_CONDITIONS = ['always', 'lowRating', 'highRating'];

/** Params: the draft's `questions`, and the `questionId` to edit, which is absent for a new one. */
export function QuestionScreen({ navigation, route }) {
  const { questions, questionId } = route.params;
  const { t, language } = useTranslation();
  const { createUuid } = useAdapters();
  const requestDeletion = useQuestionDeletion();
  const question = findEntry(questions, questionId);
  const [id] = useState(() => questionId ?? createUuid());
  const form = useForm({ defaultValues: buildQuestionFormValues(question, language) });
  const { control } = form;
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  function returnDraft(draftQuestions) {
    disableGuard();
    navigation.navigate({ name: 'QuestionnaireEditor', params: { draftQuestions }, merge: true });
  }

  const submitForm = useFormSubmit(form, (values) =>
    returnDraft(upsertEntry(questions, buildQuestion(id, values))),
  );

  return (
    <FormScreen
      control={control}
      header={
        <TopBar
          title={t(question ? 'questionnaire.question.edit' : 'questionnaire.question.new')}
          actions={
            question && (
              <IconButton
                icon="trash-can-outline"
                label={t('questionnaire.deletion.action')}
                onPress={() => requestDeletion(() => returnDraft(removeEntry(questions, id)))}
              />
            )
          }
        />
      }
      primaryButton={<Button label={t('common.done')} onPress={submitForm} />}
    >
      <QuestionTypeField control={control} />
      <QuestionTextFields control={control} />
      <FormChipGroup
        control={control}
        name="displayCondition"
        label={t('questionnaire.question.condition')}
        options={DISPLAY_CONDITIONS.map((condition) => ({
          value: condition,
          label: t(`questionnaire.conditions.${condition}`),
        }))}
      />
      <FormSwitchRow
        control={control}
        name="required"
        icon="asterisk"
        title={t('questionnaire.question.required')}
        subtitle={t('questionnaire.question.requiredHint')}
      />
      {question && (
        <Text variant="caption" color="textSecondary">
          {t('questionnaire.question.resultsNote')}
        </Text>
      )}
    </FormScreen>
  );
}
