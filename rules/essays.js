// Each `find…Error` returns a message for the user, or null when its normalized input is valid.
import { countCodePoints, normalizeText } from './text.js';
import { HOUR_MS, MINUTE_MS, toEpochMs } from './time.js';

export const MIN_ESSAY_WORDS = 50;
export const MAX_ESSAY_WORDS = 1000;
export const MAX_ESSAY_LENGTH = 20_000;
export const ESSAY_DURATION_MS = 30 * MINUTE_MS;

/** How many of a learner's essays may await grading, not counting those from tests. */
export const MAX_PENDING_ESSAYS = 3;
export const PENDING_STATUSES = ['submitted', 'grading'];

export const GRADING_TARGET_MS = 48 * HOUR_MS;
export const CLAIM_DURATION_MS = 48 * HOUR_MS;

export const MAX_SCORE = 6;
export const SCORE_STEP = 0.5;
const MAX_FEEDBACK_LENGTH = 5000;
const MAX_TIP_COUNT = 10;
const MAX_TIP_LENGTH = 500;

// \s omits NEL and the zero-width space. An em dash, typed or not, and an ellipsis also end a word.
const WORD_SEPARATOR = /[\s\u0085\u200b—…]|--/;

// Chinese and Japanese have no spaces. Like a word processor, this counts each of their characters.
const UNSPACED_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff\u{20000}-\u{2ffff}]/gu;

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

const LIST_MARKER = /^([-–*•]|\d{1,2}[.)])(\s+|$)/;

const formatNumber = (value) => value.toLocaleString('en-US');

/** Punctuation or emoji that stand alone are not words. */
export function countWords(text) {
  return text
    .replace(UNSPACED_CHARACTER, ' $& ')
    .split(WORD_SEPARATOR)
    .filter((token) => LETTER_OR_DIGIT.test(token)).length;
}

export function findEssayError(body) {
  if (countCodePoints(body) > MAX_ESSAY_LENGTH) {
    return `Use at most ${formatNumber(MAX_ESSAY_LENGTH)} characters.`;
  }
  const wordCount = countWords(body);
  if (wordCount < MIN_ESSAY_WORDS) {
    return `Write at least ${MIN_ESSAY_WORDS} words. You have ${wordCount}.`;
  }
  if (wordCount > MAX_ESSAY_WORDS) {
    return `Use at most ${formatNumber(MAX_ESSAY_WORDS)} words. You have ${formatNumber(wordCount)}.`;
  }
  return null;
}

export function findScoreError(score) {
  const isOnScale = Number.isFinite(score) && score >= 0 && score <= MAX_SCORE;
  if (isOnScale && Number.isInteger(score / SCORE_STEP)) return null;
  return `Choose a score from 0 to ${MAX_SCORE}, in steps of ${SCORE_STEP}.`;
}

export function findFeedbackError(feedback) {
  if (feedback === '') return 'Write some feedback.';
  if (countCodePoints(feedback) > MAX_FEEDBACK_LENGTH) {
    return `Use at most ${formatNumber(MAX_FEEDBACK_LENGTH)} characters.`;
  }
  return null;
}

/** Returns one tip for each line of `text` that is not blank, without its bullet or number. */
export function parseTips(text) {
  return normalizeText(text)
    .split('\n')
    .map((line) => normalizeText(line).replace(LIST_MARKER, ''))
    .filter(Boolean);
}

export function findTipsError(tips) {
  if (tips.length > MAX_TIP_COUNT) return `Give at most ${MAX_TIP_COUNT} tips.`;
  if (tips.some((tip) => countCodePoints(tip) > MAX_TIP_LENGTH)) {
    return `Use at most ${MAX_TIP_LENGTH} characters in a tip.`;
  }
  return null;
}

export const getGradingDeadline = ({ submittedAt }) => toEpochMs(submittedAt) + GRADING_TARGET_MS;

/** The fields of an essay that is in the queue. */
export const UNCLAIMED = { status: 'submitted', tutorId: null, claimExpiresAt: null };

/** Returns `essay` as of `now`: back in the queue if its claim has expired. */
export function settleClaim(essay, now) {
  const hasExpired = essay.status === 'grading' && now > toEpochMs(essay.claimExpiresAt);
  return hasExpired ? { ...essay, ...UNCLAIMED } : essay;
}
