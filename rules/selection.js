// Picks the next question of a topic set.
import { sortBy } from './collections.js';
import { DAY_MS, toIsoString } from './time.js';

export const TARGET_OFFSET = 0.3;
const NO_REPEAT_MS = 30 * DAY_MS;

/** An unattended screen must not inflate pace and study time. */
export const MAX_QUESTION_SECONDS = 600;

/** A question answered after this instant is not offered again. */
export const getRepeatCutoff = (now) => toIsoString(now - NO_REPEAT_MS);

/**
 * Returns the candidate nearest to theta + 0.3, or null when the topic is dry.
 * @param {object} input
 * @param {{ id, familyId, passageId, difficulty, lastAnsweredAt }[]} input.candidates The topic's
 *   questions. `lastAnsweredAt` is null for one never answered.
 * @param {string[]} input.askedIds The questions of this set so far, in order.
 * @param {boolean} input.allowRepeats Whether a dry topic repeats its oldest question.
 */
export function selectQuestion({ candidates, theta, now, askedIds = [], allowRepeats = false }) {
  const cutoff = getRepeatCutoff(now);
  const isAsked = ({ id }) => askedIds.includes(id);
  const isRecent = (question) => isAsked(question) || (question.lastAnsweredAt ?? '') > cutoff;
  const listFamilies = (predicate) =>
    new Set(candidates.filter(predicate).map(({ familyId }) => familyId));
  const recentFamilies = listFamilies(isRecent);
  const askedFamilies = listFamilies(isAsked);
  const openPassageId = candidates.find(({ id }) => id === askedIds.at(-1))?.passageId;

  const eligible = candidates.filter((question) => !isRecent(question));
  const tiers = [
    eligible.filter(({ passageId }) => passageId && passageId === openPassageId),
    eligible.filter(({ familyId }) => !recentFamilies.has(familyId)),
    eligible.filter(({ familyId }) => !askedFamilies.has(familyId)),
    eligible,
  ];
  const tier = tiers.find((questions) => questions.length > 0);
  const getLastAnsweredAt = ({ lastAnsweredAt }) => lastAnsweredAt ?? '';
  const getDistance = ({ difficulty }) => Math.abs(difficulty - (theta + TARGET_OFFSET));
  if (tier) return sortBy(tier, getDistance, getLastAnsweredAt, ({ id }) => id)[0];
  if (!allowRepeats) return null;
  return (
    sortBy(
      candidates.filter((question) => !isAsked(question)),
      getLastAnsweredAt,
    )[0] ?? null
  );
}
