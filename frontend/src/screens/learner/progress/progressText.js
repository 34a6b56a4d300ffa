import { getMasteryShare, isKnown } from '@ascentile/rules/mastery';
import { formatPercent } from '../../../utils/format.js';

export const formatMastery = (topic) => formatPercent(getMasteryShare(topic));

export function describeMastery(topic) {
  if (topic.attempts === 0) return 'New';
  return isKnown(topic) ? `${formatMastery(topic)}, known` : formatMastery(topic);
}
