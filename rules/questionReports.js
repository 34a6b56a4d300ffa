import { countCodePoints } from './text.js';

const MAX_REPORT_NOTE_LENGTH = 500;

export const REPORT_REASONS = {
  wrong_answer: 'Wrong answer',
  unclear_question: 'Unclear question',
  unclear_explanation: 'Unclear explanation',
  display: 'Typo or layout',
  other: 'Something else',
};

function findNoteError({ reason, note }) {
  if (reason === 'other' && note === '') return 'Tell us what is wrong.';
  if (countCodePoints(note) > MAX_REPORT_NOTE_LENGTH)
    return `Keep the details to ${MAX_REPORT_NOTE_LENGTH} characters.`;
  return null;
}

/** Returns a message for each invalid field of `report`, whose `note` is normalized. */
export function findReportErrors(report) {
  const errors = {};
  if (!Object.keys(REPORT_REASONS).includes(report.reason)) errors.reason = 'Choose what is wrong.';
  const noteError = findNoteError(report);
  if (noteError) errors.note = noteError;
  return errors;
}
