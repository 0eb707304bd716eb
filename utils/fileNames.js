/** File systems allow 255 bytes, and a character takes up to 4. */
const STEM_MAX_LENGTH = 60;

/** Builds a file name from a user's `title`, without the characters that paths and URIs reserve. */
export function buildFileName(title, extension) {
  const stem = title.replace(/[\s\\/:*?"<>|#%.^`[\]{}]+/g, ' ').trim();
  return `${[...stem].slice(0, STEM_MAX_LENGTH).join('').trim()}.${extension}`;
}
