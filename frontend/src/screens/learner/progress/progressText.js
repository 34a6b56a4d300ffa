import { getMasteryShare, isKnown } from '@ascentile/rules/mastery';
import { formatPercent } from '../../../utils/format.js';

/** 225 gives "3.8". */
export const formatHours = (minutes) => String(Math.round(minutes / 6) / 10);

export const formatMastery = (topic) => formatPercent(getMasteryShare(topic));

export function describeMastery(topic) {
  if (topic.attempts === 0) return 'Not tried yet';
  return isKnown(topic) ? `${formatMastery(topic)}, known` : formatMastery(topic);
}
