// Picks the next question of a test section by narrowing the pool one preference at a time.
import { groupBy, mean, sortBy } from './collections.js';
import { estimateAbility, getInformation } from './examAbility.js';

/**
 * @typedef {object} Candidate
 * @property {string} id
 * @property {string} type
 * @property {string} familyId
 * @property {string | null} topicId
 * @property {string | null} setId The passage or sources that it shares with other questions.
 * @property {number} difficulty
 * @property {number} lastMetAt When the learner last saw it in a test or a review; 0 for never.
 */

function keepLowest(items, getRank) {
  const ranks = items.map(getRank);
  const lowestRank = Math.min(...ranks);
  return items.filter((_, index) => ranks[index] === lowestRank);
}

/** Returns the function that rates how poorly a question's difficulty suits `slot`. */
function createMisfitMeasure({ targetDifficulty }, asked) {
  if (targetDifficulty !== undefined) {
    return ({ difficulty }) => Math.abs(difficulty - targetDifficulty);
  }
  const { ability } = estimateAbility(asked);
  return ({ difficulty }) => -getInformation(ability, difficulty);
}

/** Returns the questions of the best set that this section has not used. */
function selectSet({ setSize }, eligible, asked, getMisfit) {
  const sets = [...groupBy(eligible, ({ setId }) => setId).values()].filter(
    (set) => set.length >= setSize && !asked.some(({ setId }) => setId === set[0].setId),
  );
  const getLastMetAt = (set) => Math.max(...set.map(({ lastMetAt }) => lastMetAt));
  const getSetMisfit = (set) => mean(sortBy(set, getMisfit).slice(0, setSize).map(getMisfit));
  return sortBy(sets, getLastMetAt, getSetMisfit)[0] ?? [];
}

function selectSetQuestion(slot, eligible, asked) {
  // As on the exam, answers within a set do not steer the rest of that set.
  const getMisfit = createMisfitMeasure(slot, asked.slice(0, asked.length - slot.setIndex));
  const set =
    slot.setIndex === 0
      ? selectSet(slot, eligible, asked, getMisfit)
      : eligible.filter(({ setId }) => setId === asked.at(-1).setId);
  const isTopicCovered = (question) => asked.some(({ topicId }) => topicId === question.topicId);
  return sortBy(set, isTopicCovered, getMisfit)[0];
}

function selectSingleQuestion(slot, eligible, asked) {
  const metFamilyIds = new Set(
    eligible.filter(({ lastMetAt }) => lastMetAt > 0).map(({ familyId }) => familyId),
  );
  const countTopicUses = (question) =>
    asked.filter(({ topicId }) => topicId === question.topicId).length;
  const leastRecent = keepLowest(eligible, ({ lastMetAt }) => lastMetAt);
  const leastCovered = keepLowest(leastRecent, countTopicUses);
  const leastFamiliar = keepLowest(leastCovered, ({ familyId }) =>
    Number(metFamilyIds.has(familyId)),
  );
  return keepLowest(leastFamiliar, createMisfitMeasure(slot, asked))[0];
}

/**
 * Returns the candidate for the next slot of `section`, or null if there is no slot or candidate.
 * @param {Candidate[]} candidates
 * @param {(Candidate & { correct: boolean })[]} asked The section's questions so far, in order.
 */
export function selectTestQuestion(section, candidates, asked) {
  const slot = section.slots[asked.length];
  if (!slot) return null;
  const askedFamilyIds = new Set(asked.map(({ familyId }) => familyId));
  const eligible = candidates.filter(
    ({ type, familyId }) => type === slot.type && !askedFamilyIds.has(familyId),
  );
  const selectQuestion = slot.setSize ? selectSetQuestion : selectSingleQuestion;
  return selectQuestion(slot, eligible, asked) ?? null;
}

/** Returns the questions that would follow `asked` if every one were answered wrongly. */
export function listRemainingQuestions(section, candidates, asked) {
  const question = selectTestQuestion(section, candidates, asked);
  if (!question) return [];
  const wrongAnswer = { ...question, correct: false };
  return [question, ...listRemainingQuestions(section, candidates, [...asked, wrongAnswer])];
}
