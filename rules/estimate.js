// The pooled estimate. Theta moves one topic at a time, so the projection needs hundreds of answers
// to leave 500. Here every answer informs every topic: abilities are one joint Gaussian with
// general, section and topic terms, updated by moment matching. Its last variable is the learner's
// rate of improvement per minute of study. The state is plain JSON, so it can be checkpointed.
import { clamp, mean, sum } from './collections.js';
import { sigmoid } from './mastery.js';
import { convertShareToScore, roundScore } from './projection.js';

export const GUESS_PROBABILITY = 0.2;

const GENERAL_VARIANCE = 1;
const SECTION_VARIANCE = 0.25;
const TOPIC_VARIANCE = 0.25;
const RATE_MEAN = 0.007;
const RATE_VARIANCE = 0.004 ** 2;
const RATE_HALVING_MINUTES = 400;
const DRIFT_VARIANCE_PER_MINUTE = 0.0004;
const MINUTES_PER_ATTEMPT = 2.5;

/** The range is meant to hold the true score four times in five. */
export const RANGE_COVERAGE = 0.8;
export const RANGE_Z_SCORE = 1.2816;

// Quadrature nodes for the standard normal distribution.
const Z_SCORES = Array.from({ length: 17 }, (_, index) => (index - 8) / 2);
const DENSITIES = Z_SCORES.map((z) => Math.exp(-(z * z) / 2));
const TOTAL_DENSITY = sum(DENSITIES);

const integrateNormal = (fn) =>
  sum(Z_SCORES.map((z, index) => fn(z) * DENSITIES[index])) / TOTAL_DENSITY;

/** The probability of a right answer, allowing for a guess. */
export function getCorrectProbability(ability, difficulty) {
  return GUESS_PROBABILITY + (1 - GUESS_PROBABILITY) * sigmoid(ability - difficulty);
}

function getPriorCovariance(first, second) {
  const sectionVariance = first.section === second.section ? SECTION_VARIANCE : 0;
  return GENERAL_VARIANCE + sectionVariance + (first === second ? TOPIC_VARIANCE : 0);
}

export function createEstimate(topics) {
  const zeros = topics.map(() => 0);
  const topicRows = topics.map((first) => [
    ...topics.map((second) => getPriorCovariance(first, second)),
    0,
  ]);
  return {
    topicIds: topics.map(({ id }) => id),
    minutes: zeros,
    means: [...zeros, RATE_MEAN],
    covariance: [...topicRows, [...zeros, RATE_VARIANCE]],
  };
}

function observeAnswer({ means, covariance }, topicIndex, { difficulty, correct }) {
  const variance = covariance[topicIndex][topicIndex];
  const deviation = Math.sqrt(variance);
  const getLikelihood = (z) => {
    const probability = getCorrectProbability(means[topicIndex] + deviation * z, difficulty);
    return correct ? probability : 1 - probability;
  };
  const evidence = integrateNormal(getLikelihood);
  const zMean = integrateNormal((z) => z * getLikelihood(z)) / evidence;
  const zVariance = integrateNormal((z) => (z - zMean) ** 2 * getLikelihood(z)) / evidence;
  const topicRow = [...covariance[topicIndex]];
  covariance.forEach((row, rowIndex) => {
    means[rowIndex] += (topicRow[rowIndex] * zMean) / deviation;
    const factor = (topicRow[rowIndex] * (1 - zVariance)) / variance;
    for (let column = 0; column < row.length; column++) row[column] -= factor * topicRow[column];
  });
}

/** Adds the gain from study to one ability: ability += effective minutes × rate. */
function observeStudy({ means, covariance, minutes }, topicIndex) {
  const rateIndex = means.length - 1;
  const effectiveMinutes = MINUTES_PER_ATTEMPT / (1 + minutes[topicIndex] / RATE_HALVING_MINUTES);
  minutes[topicIndex] += MINUTES_PER_ATTEMPT;
  means[topicIndex] += effectiveMinutes * means[rateIndex];
  covariance[rateIndex].forEach((value, column) => {
    covariance[topicIndex][column] += effectiveMinutes * value;
  });
  for (const row of covariance) row[topicIndex] += effectiveMinutes * row[rateIndex];
  covariance[topicIndex][topicIndex] += DRIFT_VARIANCE_PER_MINUTE * MINUTES_PER_ATTEMPT;
}

/** Returns `estimate` after `attempts`, which are in replay order with repeats left out. */
export function updateEstimate(estimate, attempts) {
  const updated = {
    topicIds: estimate.topicIds,
    minutes: [...estimate.minutes],
    means: [...estimate.means],
    covariance: estimate.covariance.map((row) => [...row]),
  };
  for (const attempt of attempts) {
    const topicIndex = updated.topicIds.indexOf(attempt.topicId);
    if (topicIndex < 0) continue;
    observeAnswer(updated, topicIndex, attempt);
    observeStudy(updated, topicIndex);
  }
  return updated;
}

export const getAbility = (estimate, topicId) => estimate.means[estimate.topicIds.indexOf(topicId)];

/** Returns the estimated `score` over `topicIds`, with a range from `low` to `high`. */
export function estimateScore(estimate, topicIds = estimate.topicIds) {
  const { means, covariance } = estimate;
  const terms = topicIds.map((topicId) => {
    const index = estimate.topicIds.indexOf(topicId);
    const getShare = (z) => sigmoid(means[index] + Math.sqrt(covariance[index][index]) * z);
    const slope = integrateNormal((z) => getShare(z) * (1 - getShare(z))) / topicIds.length;
    return { index, share: integrateNormal(getShare), slope };
  });
  const share = mean(terms.map((term) => term.share));
  // The delta method: the variance of a smooth function of Gaussian variables.
  const variance = sum(
    terms.flatMap((a) => terms.map((b) => a.slope * b.slope * covariance[a.index][b.index])),
  );
  const margin = RANGE_Z_SCORE * Math.sqrt(variance);
  const toScore = (value) => roundScore(convertShareToScore(clamp(value, 0, 1)));
  return { score: toScore(share), low: toScore(share - margin), high: toScore(share + margin) };
}
