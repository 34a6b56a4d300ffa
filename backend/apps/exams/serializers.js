// What the API says about a test. Fields are listed one by one, so that no key can slip through.
import {
  getCurrentSection,
  getPauseEnd,
  getSectionEnd,
  isLive,
  isSectionRunning,
} from '@ascentile/rules/examClock';
import { toIsoString } from '@ascentile/rules/time';

export const SCORE_FIELDS = [
  'irScore',
  'quantScaled',
  'verbalScaled',
  'totalScore',
  'totalLow',
  'totalHigh',
];

const SUMMARY_FIELDS = [
  'id',
  'userId',
  'status',
  'pauseUsed',
  'abandonReason',
  'essayId',
  ...SCORE_FIELDS,
];

const pickFields = (object, fields) =>
  Object.fromEntries(fields.map((field) => [field, object[field]]));

export function serializeSummary(test) {
  return {
    ...pickFields(test, SUMMARY_FIELDS),
    startedAt: toIsoString(test.startedAt),
    endedAt: isLive(test) ? null : toIsoString(test.endedAt),
    sectionId: getCurrentSection(test).id,
    pauseEndsAt: test.status === 'paused' ? toIsoString(getPauseEnd(test)) : null,
  };
}

// An id names the method of solution, and a difficulty shows whether the last answer was right.
function serializeOpenItem({ number, question }) {
  return {
    number,
    ...pickFields(question, ['type', 'stem', 'choices', 'exhibits', 'graphics']),
    passage: question.passage && pickFields(question.passage, ['text', 'graphics']),
    parts: question.parts?.map((part) => pickFields(part, ['text', 'options'])),
  };
}

/** The prompt and the question are sent only while their section's clock runs. */
export function serializeTest(test, openItem, now) {
  if (test.status !== 'in_progress') return serializeSummary(test);
  const isWriting = isSectionRunning(test, now) && getCurrentSection(test).kind === 'essay';
  return {
    ...serializeSummary(test),
    sectionStartsAt: toIsoString(test.sectionStartsAt),
    sectionEndsAt: toIsoString(getSectionEnd(test)),
    essayDraft: isWriting ? { prompt: test.essayPrompt, body: test.essayBody } : null,
    question: openItem && serializeOpenItem(openItem),
  };
}

export const serializeReviewItem = (item) =>
  pickFields(item, [
    'sectionId',
    'number',
    'questionId',
    'type',
    'responses',
    'correct',
    'secondsSpent',
    'question',
  ]);
