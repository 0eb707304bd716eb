import { useController } from 'react-hook-form';
import { useTranslation } from '../hooks/useTranslation';
import { describeViolation } from '../utils/errorMessages';
import { TextField } from './TextField';

/**
 * A TextField bound to react-hook-form. `rule` is a field rule as in utils/fieldRules.js. The fields
 * in `dependentNames` are validated again whenever this one is.
 */
export function FormTextField({ control, name, rule, dependentNames, ...props }) {
  const { t } = useTranslation();

  function validate(text, formValues) {
    const violation = rule?.(text ?? '', formValues);
    return violation ? describeViolation(t, violation) : true;
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate, deps: dependentNames } });

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}
