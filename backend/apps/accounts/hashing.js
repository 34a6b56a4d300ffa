import { createHmac } from 'node:crypto';

/** A hash keyed by APP_SECRET, for values that are too guessable for a plain one. */
export function computeKeyedHash({ settings }, purpose, value) {
  return createHmac('sha256', settings.appSecret).update(`${purpose}:${value}`).digest('base64url');
}
