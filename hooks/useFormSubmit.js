import { useRef } from 'react';
import { describeError, describeViolation } from '../utils/errorMessages';
import { useTranslation } from './useTranslation';

/**
 * Returns the submit handler of a react-hook-form `form`. It validates, runs `saveValues` and
 * ignores calls while that runs. The server's field errors go to the fields of the same name, and
 * any other failure to `formState.errors.root`, which `FormScreen` shows.
 */
export function useFormSubmit(form, saveValues, onInvalid) {
  const { t } = useTranslation();
  const isRunningRef = useRef(false);

  function showFailure(error) {
    const fieldErrors = (error.fieldErrors ?? [])
      .map((violation) => ({ ...violation, name: violation.field.replace(/\[(\d+)\]/g, '.$1') }))
      .filter(({ name }) => form.getValues(name) !== undefined);
    for (const violation of fieldErrors) {
      form.setError(violation.name, { message: describeViolation(t, violation) });
    }
    if (fieldErrors.length === 0) form.setError('root', { message: describeError(t, error) });
  }

  return async function submitForm() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await form.handleSubmit(saveValues, onInvalid)().catch(showFailure);
    isRunningRef.current = false;
  };
}
