// A field rule takes a value and returns a `{code, limit}` as the server would, or `undefined`.

/** Counts code points, as the server does. */
export const countCharacters = (text) => [...text].length;

/** Rule: the trimmed text has `min` to `max` characters. */
export const checkLength = (min, max) => (text) => {
  const length = countCharacters(text.trim());
  if (length === 0 && min > 0) return { code: 'required' };
  if (length < min) return { code: 'too_short', limit: min };
  if (length > max) return { code: 'too_long', limit: max };
  return undefined;
};
