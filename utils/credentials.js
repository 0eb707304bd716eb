import limits from '../constants/limits.json';
import { countCharacters } from './fieldRules';

/** Removes what a mail app or a keyboard adds to a pasted code. */
export const normalizeCode = (text) => text.replace(/\D/g, '');

export function checkEmail(text) {
  if (text.trim() === '') return { code: 'required' };
  return /^[^\s@]+@[^\s@]+$/.test(text.trim()) ? undefined : { code: 'invalid_email' };
}

export function checkCode(text) {
  return /^\d{6}$/.test(normalizeCode(text)) ? undefined : { code: 'malformed_code' };
}

export function checkCurrentPassword(password) {
  return password === '' ? { code: 'required' } : undefined;
}

/** Spaces count: a password is never trimmed. */
export function checkNewPassword(password) {
  if (countCharacters(password) < limits.passwordMinLength) {
    return { code: 'too_short', limit: limits.passwordMinLength };
  }
  const byteCount = new TextEncoder().encode(password).length;
  return byteCount > limits.passwordMaxBytes ? { code: 'password_too_long' } : undefined;
}
