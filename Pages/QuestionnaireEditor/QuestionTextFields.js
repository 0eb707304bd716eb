import { useState } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { IconButton } from '../../Components/IconButton';
import { TextField } from '../../Components/TextField';
import { LANGUAGE_NAMES, LANGUAGES } from '../../constants/languages';
import limits from '../../constants/limits.json';
import { useTranslation } from '../../hooks/useTranslation';
import { describeViolation } from '../../utils/errorMessages';
import {
  checkOption,
  checkPrompt,
  fillTranslations,
  listCompleteLanguages,
  trimTranslations,
} from '../../utils/questionForm';
import { pickTranslation } from '../../utils/translation';
import { LanguageTabs } from './LanguageTabs';

/** The prompt and the options of a question, in one language at a time. */
export function QuestionTextFields({ control }) {
  const { t, language: interfaceLanguage } = useTranslation();
  const values = useWatch({ control });
  const [language, setLanguage] = useState(
    [interfaceLanguage, ...LANGUAGES].find((code) => values.prompt[code]) ?? interfaceLanguage,
  );

  return (
    <Card>
      <LanguageTabs
        value={language}
        completeLanguages={listCompleteLanguages(values)}
        onChange={setLanguage}
      />
      <TranslationField
        control={control}
        name="prompt"
        language={language}
        rule={checkPrompt}
        label={t('questionnaire.question.prompt')}
        hint={t('questionnaire.question.languageHint')}
        multiline
      />
      {values.type === 'choice' && <OptionFields control={control} language={language} />}
    </Card>
  );
}

function OptionFields({ control, language }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });

  return (
    <>
      {fields.map((field, index) => (
        <TranslationField
          key={field.id}
          control={control}
          name={`options.${index}.labels`}
          language={language}
          rule={(_labels, { options }) => checkOption(options, index)}
          label={t('questionnaire.question.option', { number: index + 1 })}
          trailing={
            fields.length > limits.choiceOptionMinCount && (
              <IconButton
                icon="close"
                size={20}
                color="textSecondary"
                label={t('questionnaire.question.removeOption', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < limits.choiceOptionMaxCount && (
        <Button
          variant="tonal"
          isCompact
          icon="plus"
          label={t('questionnaire.question.addOption')}
          onPress={() => append({ labels: fillTranslations() })}
        />
      )}
    </>
  );
}

/** Edits one `language` of a `Translations` value. The placeholder is what its readers see now. */
function TranslationField({ control, name, language, rule, ...props }) {
  const { t } = useTranslation();

  function validate(translations, formValues) {
    const violation = rule(translations, formValues);
    if (!violation) return true;
    const message = describeViolation(t, violation);
    return violation.language ? `${LANGUAGE_NAMES[violation.language]}: ${message}` : message;
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate } });

  return (
    <TextField
      ref={ref}
      value={value[language]}
      placeholder={pickTranslation(trimTranslations(value), language)}
      onChangeText={(text) => onChange({ ...value, [language]: text })}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}
