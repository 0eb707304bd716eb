import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormDialog } from '../../Components/FormDialog';
import { FormTextField } from '../../Components/FormTextField';
import { Notice } from '../../Components/Notice';
import { Row } from '../../Components/Row';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useTranslation } from '../../hooks/useTranslation';
import { checkRange, listNewLabels, suggestRangeStart } from '../../utils/tableLabels';

const FIELD_NAMES = ['prefix', 'first', 'last'];

/** Adds numbered tables, such as T1 to T40, and skips the labels that exist. Mount it to open it. */
export function RangeDialog({ usedLabels, onAdd, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { ...suggestRangeStart(usedLabels), last: '' } });
  const { control } = form;

  const submitForm = useFormSubmit(form, async (range) => {
    await onAdd(listNewLabels(range, usedLabels));
    onClose();
  });

  const getFieldProps = (name) => ({
    control,
    name,
    label: t(`tables.range.${name}`),
    rule: (_text, range) => checkRange(range, usedLabels)[name],
    dependentNames: FIELD_NAMES,
    onSubmitEditing: submitForm,
  });

  return (
    <FormDialog
      title={t('tables.range.title')}
      control={control}
      submitLabel={t('common.add')}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField {...getFieldProps('prefix')} isOptional autoCorrect={false} />
      <Row gap="md" style={styles.numbers}>
        <FormTextField
          {...getFieldProps('first')}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.number}
        />
        <FormTextField
          {...getFieldProps('last')}
          inputMode="numeric"
          autoFocus
          style={styles.number}
        />
      </Row>
      <RangeSummary control={control} usedLabels={usedLabels} />
    </FormDialog>
  );
}

function RangeSummary({ control, usedLabels }) {
  const { t } = useTranslation();
  const range = useWatch({ control });
  if (Object.values(checkRange(range, usedLabels)).some(Boolean)) return null;

  const labels = listNewLabels(range, usedLabels);
  const shownLabels = labels.length > 3 ? [labels[0], labels[1], '…', labels.at(-1)] : labels;
  return (
    <Notice
      tone="info"
      message={t('tables.range.summary', { count: labels.length, labels: shownLabels.join(', ') })}
    />
  );
}

const styles = StyleSheet.create({ numbers: { alignItems: 'flex-start' }, number: { flex: 1 } });
