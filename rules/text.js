// Normalization of text as people type or paste it, shared by forms and the server.

export const countCodePoints = (text) => Array.from(text).length;

const isLoneSurrogate = (character) => /^[\ud800-\udfff]$/.test(character);

// PostgreSQL cannot store NUL or a lone surrogate.
const isStorable = (character) => character !== '\0' && !isLoneSurrogate(character);

/** Trims `text` and converts its line ends to LF. */
export function normalizeText(text) {
  return Array.from(text)
    .filter(isStorable)
    .join('')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .trim();
}

/** Like normalizeText, for one-line fields: each run of whitespace becomes a space. */
export const normalizeLine = (text) => normalizeText(text).replace(/\s+/g, ' ');

/** Returns a message for the user, or null when `text` has at most `maxLength` code points. */
export function findLengthError(text, maxLength) {
  const excess = countCodePoints(text) - maxLength;
  if (excess <= 0) return null;
  return `Use at most ${maxLength.toLocaleString('en-US')} characters. This is ${excess.toLocaleString('en-US')} over.`;
}
