import limits from '../constants/limits.json';
import { describeError, describeViolation } from './errorMessages';
import { formatInteger } from './format';

/** Counts the rows of a `MenuImport` by their action, and the invalid ones. */
export function summarizeImport({ sections, errors }) {
  const counts = { add: 0, update: 0, unchanged: 0, invalid: errors.length };
  for (const { action } of sections.flatMap((section) => section.items)) counts[action] += 1;
  return counts;
}

/** Flattens a `MenuImport` into list rows: the invalid rows first, then each section's changes. */
export function buildPreviewRows({ sections, errors }) {
  const errorRows = errors.map((rowError) => ({ type: 'error', rowError }));
  const changeRows = sections.flatMap((section) => {
    const itemRows = section.items
      .filter(({ action }) => action !== 'unchanged')
      .map((item) => ({ type: 'item', item }));
    return itemRows.length > 0 ? [{ type: 'sectionTitle', section }, ...itemRows] : [];
  });
  return [...(errors.length > 0 ? [{ type: 'errorTitle' }] : []), ...errorRows, ...changeRows];
}

/** Gives the cause of an `ImportRowError` in the user's words. */
export function describeRowError(t, { field, code, limit }) {
  if (code === 'required') return t('menuImport.emptyCell');
  return describeViolation(t, { code: code === 'invalid' ? `invalid_${field}` : code, limit });
}

/** Gives the cause for which a whole file was not read or imported. */
export function describeFileError(t, error) {
  if (error.code === 'payload_too_large') {
    return t('menuImport.tooLarge', { limit: limits.menuFileMaxBytes / 2 ** 20 });
  }
  const countError = error.fieldErrors?.find(({ code }) => code === 'too_many');
  if (!countError) return describeError(t, error);
  return t(`menuImport.tooMany.${countError.field}`, { limit: formatInteger(countError.limit) });
}
