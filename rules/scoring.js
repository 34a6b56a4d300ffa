// Turns a practice test's answers into scaled scores.
import { clamp } from './collections.js';
import { RANGE_Z_SCORE } from './estimate.js';
import { estimateAbility } from './examAbility.js';
import { getSection } from './examFormat.js';
import { MAX_SCORE, MIN_SCORE, roundScore } from './projection.js';

// A linear fit to published score reports.
const TOTAL_INTERCEPT = 37;
const TOTAL_WEIGHTS = { quant: 8.02, verbal: 7.41 };

// Solved so that equal ability in both sections gives the projection formula's total, with Quant
// above Verbal as on the exam: Q40 V27 is 560 and Q49 V36 is 700.
const ABILITY_KNOTS = [-3, -2.5, -2, -1.5, -1, -0.5, 0, 0.5, 1, 1.5, 2, 2.5, 3, 3.4];
const SCALED_KNOTS = {
  quant: [6, 15, 20.5, 23.5, 27.3, 31.7, 36.3, 40.9, 45, 48.2, 49.8, 50.6, 50.9, 51],
  verbal: [6, 7.5, 9.5, 11.3, 14.2, 18.3, 23.2, 28.1, 32.5, 36, 39.4, 42.1, 45, 51],
};

const TOTAL_KNOTS = [200, 400, 500, 550, 600, 650, 680, 700, 720, 760];
const PERCENTILE_KNOTS = [1, 10, 26, 38, 55, 73, 82, 88, 94, 99];

/** Piecewise linear through ascending `inputs` and their `outputs`, and constant beyond the ends. */
function interpolateKnots(inputs, outputs, input) {
  if (input <= inputs[0]) return outputs[0];
  if (input >= inputs.at(-1)) return outputs.at(-1);
  const upperIndex = inputs.findIndex((knot) => knot >= input);
  const lowerIndex = upperIndex - 1;
  const fraction = (input - inputs[lowerIndex]) / (inputs[upperIndex] - inputs[lowerIndex]);
  return outputs[lowerIndex] + fraction * (outputs[upperIndex] - outputs[lowerIndex]);
}

/** Returns the unrounded scaled score for `ability` in the section 'quant' or 'verbal'. */
export const scaleAbility = (sectionId, ability) =>
  interpolateKnots(ABILITY_KNOTS, SCALED_KNOTS[sectionId], ability);

const roundTotal = (total) => clamp(roundScore(total), MIN_SCORE, MAX_SCORE);

export function totalScore(quantScaled, verbalScaled) {
  return roundTotal(
    TOTAL_INTERCEPT + TOTAL_WEIGHTS.quant * quantScaled + TOTAL_WEIGHTS.verbal * verbalScaled,
  );
}

export const getPercentile = (total) =>
  Math.round(interpolateKnots(TOTAL_KNOTS, PERCENTILE_KNOTS, total));

export function scoreReasoning(correctCount) {
  const { scale, slots } = getSection('ir');
  const [minimum, maximum] = scale;
  return Math.round(minimum + ((maximum - minimum) * correctCount) / slots.length);
}

/**
 * Returns the scaled score of an adaptive section. Each of `blanks`, the questions left unanswered,
 * costs one point, or what a wrong answer to it would have cost if that is more.
 */
export function scoreSection(sectionId, { answers, blanks }) {
  const scaled = Math.round(scaleAbility(sectionId, estimateAbility(answers).ability));
  if (blanks.length === 0) return scaled;
  const scaledIfWrong = scoreSection(sectionId, {
    answers: [...answers, { ...blanks[0], correct: false }],
    blanks: blanks.slice(1),
  });
  return clamp(Math.min(scaled - blanks.length, scaledIfWrong), ...getSection(sectionId).scale);
}

/** Returns the half-width that one section's uncertainty gives the total's range. */
function getTotalMargin(sectionId, { answers }) {
  const { ability, deviation } = estimateAbility(answers);
  const low = scaleAbility(sectionId, ability - RANGE_Z_SCORE * deviation);
  const high = scaleAbility(sectionId, ability + RANGE_Z_SCORE * deviation);
  return (TOTAL_WEIGHTS[sectionId] * (high - low)) / 2;
}

/** Takes the `{ answers, blanks }` of each section by its id. */
export function scoreTest({ ir, quant, verbal }) {
  const quantScaled = scoreSection('quant', quant);
  const verbalScaled = scoreSection('verbal', verbal);
  const total = totalScore(quantScaled, verbalScaled);
  const margin = Math.hypot(getTotalMargin('quant', quant), getTotalMargin('verbal', verbal));
  return {
    irScore: scoreReasoning(ir.answers.filter(({ correct }) => correct).length),
    quantScaled,
    verbalScaled,
    totalScore: total,
    totalLow: roundTotal(total - margin),
    totalHigh: roundTotal(total + margin),
  };
}
