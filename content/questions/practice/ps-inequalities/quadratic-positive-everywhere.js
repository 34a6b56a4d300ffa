import { countWhere, formatNumber, formatTerms, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.7,
  variants: [
    { slope: 1, constant: 6 },
    { slope: 2, constant: 8 },
    { slope: 3, constant: 10 },
    { slope: 1, constant: 20 },
    { slope: 4, constant: 21 },
  ],
  build({ slope, constant }) {
    const width = Math.sqrt(slope ** 2 + 4 * constant);
    const low = (slope - width) / 2;
    const high = (slope + width) / 2;
    const tail = formatTerms([slope, 'k'], [constant]);
    return {
      stem: `For how many integers k is the expression x² + 2kx + ${tail} positive for every real number x?`,
      answer: width - 1,
      solution: `Complete the square: (x + k)² − k² + ${tail}. The square can be zero, so the rest must be positive: k² < ${tail}, or (k + ${-low})(k − ${high}) < 0. That holds for the ${width - 1} integers strictly between ${formatNumber(low)} and ${high}.`,
      distractors: [
        [
          width + 1,
          `includes ${formatNumber(low)} and ${high}, for which the expression can equal zero.`,
        ],
        [width, 'subtracts the two limits, which counts one of them.'],
        [high - 1, 'counts only the positive values of k.'],
        [2 * width - 1, 'counts the integers between the limits for 2k instead of those for k.'],
      ],
    };
  },
  verify: ({ slope, constant }) =>
    countWhere(range(-15, 15), (k) =>
      range(-20, 20, 0.5).every((x) => x * x + 2 * k * x + slope * k + constant > 0),
    ),
};
