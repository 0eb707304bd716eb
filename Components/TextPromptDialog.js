import { useForm } from 'react-hook-form';
import { useDiscardConfirmation } from '../hooks/useDiscardGuard';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useTranslation } from '../hooks/useTranslation';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FieldError } from './FieldError';
import { FormTextField } from './FormTextField';

/**
 * Asks for one text; mount it to open it. It closes once `onSubmit(text)` resolves, and keeps the
 * text and shows the cause when that rejects. Other props go to the FormTextField.
 */
export function TextPromptDialog({
  title,
  initialText = '',
  submitLabel,
  onSubmit,
  onClose,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const form = useForm({ defaultValues: { text: initialText } });
  const { errors, isDirty, isSubmitting } = form.formState;

  const submitForm = useFormSubmit(form, async ({ text }) => {
    await onSubmit(text.trim());
    onClose();
  });

  async function dismissDialog() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Dialog title={title} isOpen onClose={dismissDialog}>
      <FormTextField
        control={form.control}
        name="text"
        autoFocus
        onSubmitEditing={submitForm}
        {...fieldProps}
      />
      <FieldError message={errors.root?.message} />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
      <Button variant="neutral" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
