import { formatInteger } from './format';

/** Translates a `{code, limit}` from the server or from a form rule. */
export function describeViolation(t, { code, limit = 0 }) {
  return t(`errors.field.${code}`, {
    count: limit,
    limit: formatInteger(limit),
    defaultValue: t('errors.field.invalid'),
  });
}

/** Gives the cause of a failed request in the user's words. */
export function describeError(t, error) {
  if (error.fieldErrors?.length > 0) return describeViolation(t, error.fieldErrors[0]);
  return t(`errors.request.${error.code}`, { defaultValue: t('errors.unexpected') });
}
