import { getGradingDeadline } from '@ascentile/rules/essays';
import { HOUR_MS } from '@ascentile/rules/time';
import { formatDay } from '../../../utils/dates.js';
import { formatCount, joinDetails } from '../../../utils/format.js';
import { formatRoughDuration } from '../../../utils/roughDuration.js';
import { formatEssayScore } from '../../../utils/rubric.js';

const URGENT_MS = 12 * HOUR_MS;

function getDeadlineTag(essay, now) {
  const remainingMs = getGradingDeadline(essay) - now;
  const duration = formatRoughDuration(Math.abs(remainingMs));
  if (remainingMs < 0) return { tone: 'wrong', icon: 'alert-circle', label: `${duration} overdue` };
  return { tone: remainingMs < URGENT_MS ? 'wrong' : 'notice', label: `Due in ${duration}` };
}

function listTags(essay, now) {
  if (essay.status === 'returned') {
    return [
      { tone: 'right', icon: 'checkmark', label: `Scored ${formatEssayScore(essay.score)}` },
      { tone: 'muted', label: formatDay(essay.returnedAt, now) },
    ];
  }
  const claimTags = essay.status === 'grading' ? [{ label: 'Claimed by you' }] : [];
  return [getDeadlineTag(essay, now), ...claimTags];
}

/** Returns the RowCard props that describe `essay` to a tutor. */
export const describeEssay = (essay, now) => ({
  icon: 'document-text-outline',
  tone: essay.status === 'submitted' ? 'notice' : 'brand',
  title: essay.title,
  subtitle: joinDetails(
    essay.learnerName,
    formatCount(essay.wordCount, 'word'),
    essay.fromTest && 'practice test',
  ),
  tags: listTags(essay, now),
});
