// Summaries of an ended test's questions, for its review.
import { groupBy, sumBy } from './collections.js';

/** A question is slow when it took more than this multiple of the section's pace. */
const SLOW_PACE_FACTOR = 1.5;

export const getPaceSeconds = ({ minutes, slots }) => (minutes * 60) / slots.length;

const countCorrect = (items) => items.filter(({ correct }) => correct).length;

/** `items` are the questions of `section` that were shown. An unanswered one has null `responses`. */
export function summarizeSection(section, items) {
  const answered = items.filter(({ responses }) => responses !== null);
  const slowSeconds = SLOW_PACE_FACTOR * getPaceSeconds(section);
  const slow = answered.filter(({ secondsSpent }) => secondsSpent > slowSeconds);
  return {
    answeredCount: answered.length,
    correctCount: countCorrect(answered),
    blankCount: section.slots.length - answered.length,
    totalSeconds: sumBy(answered, ({ secondsSpent }) => secondsSpent),
    slowSeconds,
    slowCount: slow.length,
    slowCorrectCount: countCorrect(slow),
    types: [...groupBy(answered, ({ type }) => type)].map(([type, group]) => ({
      type,
      answeredCount: group.length,
      correctCount: countCorrect(group),
    })),
  };
}
