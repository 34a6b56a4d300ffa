import { findRoot, formatFraction, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  variants: [
    { depth: 8, from: 10, to: 15 },
    { depth: 18, from: 12, to: 20 },
    { depth: 16, from: 12, to: 15 },
    { depth: 12, from: 10, to: 25 },
    { depth: 27, from: 15, to: 20 },
  ],
  build({ depth, from, to }) {
    const factor = to / from;
    const needed = depth * factor ** 2;
    const answer = needed - depth;
    return {
      stem: `Water drains from a tank at a rate of k√d liters per minute, where d is the depth of the water in inches and k is a constant. At a depth of ${depth} inches the rate is ${from} liters per minute. By how many inches must the depth be increased for the rate to be ${to} liters per minute?`,
      answer,
      solution: `The rate must be multiplied by ${formatFraction(factor)}, and so must √d. That multiplies d by the square, ${formatFraction(factor ** 2)}. The depth must become ${formatNumber(needed)} inches, an increase of ${formatNumber(answer)}.`,
      distractors: [
        [needed, 'is the new depth, not the increase.'],
        [depth * (factor - 1), 'makes the rate proportional to the depth itself.'],
        [depth * (factor - 1) ** 2, 'squares the fractional increase instead of the multiplier.'],
        [depth * factor, 'scales the depth without squaring and reports the new depth.'],
        [
          (to - from) ** 2,
          'squares the change in rate, as if k were 1 and roots could be subtracted.',
        ],
        [to - from, 'is the increase in the rate.'],
      ],
    };
  },
  verify({ depth, from, to }) {
    const k = from / Math.sqrt(depth);
    return findRoot((increase) => k * Math.sqrt(depth + increase) - to, 0, 500);
  },
};
