import { getLocalDateKey } from '@ascentile/rules/time';
import { formatDay, formatTime } from '../../../utils/dates.js';
import { joinDetails } from '../../../utils/format.js';

export const getLearnerName = ({ learnerName }) => learnerName || 'A learner';

export function getSubjectIcon({ lessonId, questionId }) {
  if (lessonId) return 'book-outline';
  return questionId ? 'help-circle-outline' : 'chatbubble-ellipses-outline';
}

export const describeSubject = ({ title, lessonId, stepIndex, questionId }) =>
  joinDetails(lessonId && `Step ${stepIndex}`, questionId && 'Question', title);

/** Gives the time for today's `instant`, and the day for any other. */
export function formatTimeOrDay(instant, now) {
  const isToday = getLocalDateKey(instant) === getLocalDateKey(now);
  return isToday ? formatTime(instant) : formatDay(instant, now);
}
