import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../context/RuntimeContext';
import { useStyles } from '../context/ThemeContext';
import { useTranslation } from '../hooks/useTranslation';
import { getOptionLabel } from '../utils/questions';
import { Button } from './Button';
import { Card } from './Card';
import { Chip } from './Chip';
import { FieldError } from './FieldError';
import { StarInput } from './StarInput';
import { Text } from './Text';
import { TextField } from './TextField';

const YES_NO_OPTIONS = [
  { answer: true, labelKey: 'common.yes', icon: 'thumb-up' },
  { answer: false, labelKey: 'common.no', icon: 'thumb-down' },
];

const INPUTS_BY_TYPE = {
  stars: StarsAnswer,
  yesno: YesNoAnswer,
  choice: ChoiceAnswer,
  text: TextAnswer,
};

/** One question with its input. Choosing an optional answer again clears it to `null`. */
export function QuestionCard({ question, value, onChange, errorMessage, ...props }) {
  const { t, localize } = useTranslation();
  const AnswerInput = INPUTS_BY_TYPE[question.type];
  const prompt = localize(question.prompt);

  return (
    <Card {...props}>
      <Text
        variant="rowTitle"
        aria-label={question.required ? t('rate.requiredQuestion', { prompt }) : undefined}
      >
        {prompt}
        {question.required && (
          <Text variant="rowTitle" color="primaryText">
            {'\u00A0*'}
          </Text>
        )}
      </Text>
      <AnswerInput
        question={question}
        prompt={prompt}
        value={value}
        onChange={onChange}
        onSelect={(answer) => onChange(answer === value && !question.required ? null : answer)}
      />
      <FieldError message={errorMessage} />
    </Card>
  );
}

function StarsAnswer({ prompt, value, onSelect }) {
  return <StarInput label={prompt} size={34} value={value} onChange={onSelect} />;
}

function YesNoAnswer({ prompt, value, onSelect }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const styles = useStyles(createStyles);

  function selectAnswer(answer) {
    haptics.signalSelection();
    onSelect(answer);
  }

  return (
    <View role="radiogroup" aria-label={prompt} style={styles.options}>
      {YES_NO_OPTIONS.map(({ answer, labelKey, icon }) => (
        <Button
          key={labelKey}
          role="radio"
          aria-checked={answer === value}
          label={t(labelKey)}
          icon={answer === value ? icon : `${icon}-outline`}
          variant={answer === value ? 'primary' : 'neutral'}
          isCompact
          onPress={() => selectAnswer(answer)}
          style={styles.yesNoButton}
        />
      ))}
    </View>
  );
}

function ChoiceAnswer({ question, prompt, value, onSelect }) {
  const { language } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={prompt} style={styles.options}>
      {question.options.map((option) => (
        <Chip
          key={option}
          label={getOptionLabel(question, option, language)}
          icon={option === value ? 'check' : undefined}
          isSelected={option === value}
          onPress={() => onSelect(option)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

function TextAnswer({ prompt, value, onChange }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={prompt}
      isLabelHidden
      multiline
      placeholder={t('rate.answerPlaceholder')}
      value={value ?? ''}
      onChangeText={onChange}
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    yesNoButton: { flex: 1 },
    chip: { maxWidth: '100%' },
  });
