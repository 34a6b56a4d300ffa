import { getMasteryShare } from '@ascentile/rules/mastery';
import { formatByteSize } from '../../../utils/byteSize.js';
import { formatCount, formatPercent } from '../../../utils/format.js';

/** The starting theta says nothing about the learner, so an untried topic shows an empty bar. */
export const getShownMastery = (topic) => (topic.attempts > 0 ? getMasteryShare(topic) : 0);

export function describeLessons(lessons) {
  if (lessons.length === 0) return 'Practice only';
  const completedCount = lessons.filter(({ progress }) => progress?.completed).length;
  const total = formatCount(lessons.length, 'lesson');
  return completedCount > 0 ? `${completedCount} of ${total}` : total;
}

export function describeDownload(topic, { status, share }) {
  const size = formatByteSize(topic.byteSize);
  if (status === 'downloading') return `saving, ${formatPercent(share)} of ${size}`;
  return status === 'saved' ? `saved, ${size}` : size;
}
