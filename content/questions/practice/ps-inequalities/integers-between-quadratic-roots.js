import { countWhere, formatNumber, formatTerms, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { low: -3, high: 7 },
    { low: -5, high: 8 },
    { low: -4, high: 10 },
    { low: -6, high: 9 },
    { low: -3, high: 12 },
  ],
  build({ low, high }) {
    const width = high - low;
    return {
      stem: `For how many integer values of k is k² less than ${formatTerms([low + high, 'k'], [-low * high])}?`,
      answer: width - 1,
      solution: `Move everything to one side and factor: (k + ${-low})(k − ${high}) < 0. A product of two factors is negative only between its roots, so ${formatNumber(low)} < k < ${high}. The integers from ${formatNumber(low + 1)} to ${high - 1} number ${width - 1}.`,
      distractors: [
        [width + 1, 'includes both roots, where the two sides are equal.'],
        [width, 'subtracts the roots, which counts one of the excluded endpoints.'],
        [high - 1, 'counts only the positive solutions.'],
        [width - 2, 'counts the positive and negative solutions but omits zero.'],
        [high + low - 1, `factors with the wrong sign and uses roots ${-low} and ${high}.`],
      ],
    };
  },
  verify: ({ low, high }) =>
    countWhere(range(-50, 50), (k) => k * k < (low + high) * k - low * high),
};
