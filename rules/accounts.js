// Each `find…Error` returns a message for the user, or null when its normalized input is valid.
import { countCodePoints } from './text.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const MAX_NAME_LENGTH = 80;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;

export const normalizeEmail = (text) => text.trim().toLowerCase();

export function findEmailError(email) {
  if (email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email)) return null;
  return 'Enter an e-mail address, such as name@example.com.';
}

export const normalizeCode = (text) => text.replace(/[\s-]/g, '');

export function findCodeError(code) {
  if (code.length === CODE_LENGTH && /^\d+$/.test(code)) return null;
  return `Enter the ${CODE_LENGTH} digits from the e-mail.`;
}

export function findNameError(name) {
  if (name === '') return 'Enter your name.';
  if (countCodePoints(name) > MAX_NAME_LENGTH) return `Use at most ${MAX_NAME_LENGTH} characters.`;
  return null;
}
