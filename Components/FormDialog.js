import { useFormState } from 'react-hook-form';
import { useDiscardConfirmation } from '../hooks/useDiscardGuard';
import { useTranslation } from '../hooks/useTranslation';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FieldError } from './FieldError';

/** A dialog around the fields of a react-hook-form form. Dismissing it with unsaved input asks first. */
export function FormDialog({ title, control, submitLabel, onSubmit, onClose, children }) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const { errors, isDirty, isSubmitting } = useFormState({ control });

  async function dismissDialog() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Dialog title={title} isOpen onClose={dismissDialog}>
      {children}
      <FieldError message={errors.root?.message} />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
      <Button variant="neutral" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
