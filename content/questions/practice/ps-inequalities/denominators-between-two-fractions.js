import { countWhere, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  variants: [
    { numerator: 4, small: 9, large: 5 },
    { numerator: 3, small: 10, large: 4 },
    { numerator: 5, small: 8, large: 3 },
    { numerator: 6, small: 7, large: 4 },
    { numerator: 7, small: 9, large: 6 },
  ],
  build({ numerator, small, large }) {
    const low = numerator * large;
    const high = numerator * small;
    return {
      stem: `For how many positive integers n is the fraction ${numerator}/n greater than 1/${small} but less than 1/${large}?`,
      answer: high - low - 1,
      solution: `Give all three fractions the same numerator: ${numerator}/${high} < ${numerator}/n < ${numerator}/${low}. With equal numerators, the larger denominator makes the smaller fraction, so ${low} < n < ${high}. There are ${high - low - 1} such integers.`,
      distractors: [
        [
          small - large - 1,
          `counts the integers between ${large} and ${small} and ignores the numerator.`,
        ],
        [high - low, 'subtracts the limits, which counts one of them.'],
        [high - low + 1, `includes both ${low} and ${high}, where the fractions are equal.`],
        [high - 1, `applies only the condition n < ${high}.`],
      ],
    };
  },
  verify: ({ numerator, small, large }) =>
    countWhere(range(1, 200), (n) => numerator / n > 1 / small && numerator / n < 1 / large),
};
