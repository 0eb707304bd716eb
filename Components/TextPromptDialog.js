import { useForm } from 'react-hook-form';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { FormDialog } from './FormDialog';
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
  const form = useForm({ defaultValues: { text: initialText } });

  const submitForm = useFormSubmit(form, async ({ text }) => {
    await onSubmit(text.trim());
    onClose();
  });

  return (
    <FormDialog
      title={title}
      control={form.control}
      submitLabel={submitLabel}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="text"
        autoFocus
        onSubmitEditing={submitForm}
        {...fieldProps}
      />
    </FormDialog>
  );
}
