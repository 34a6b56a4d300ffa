import { countWhere, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.1,
  variants: [
    { short: 5, long: 12 },
    { short: 7, long: 10 },
    { short: 4, long: 15 },
    { short: 8, long: 13 },
    { short: 6, long: 17 },
  ],
  build({ short, long }) {
    return {
      stem: `Two sides of a triangle have lengths ${short} and ${long}. If the length of the third side is an integer, how many different lengths are possible for the third side?`,
      answer: 2 * short - 1,
      solution: `The third side must be greater than the difference of the other two and less than their sum: ${long - short} < s < ${long + short}. The integers from ${long - short + 1} to ${long + short - 1} number ${2 * short - 1}.`,
      distractors: [
        [
          2 * short + 1,
          `includes ${long - short} and ${long + short}, which flatten the triangle into a segment.`,
        ],
        [2 * short, 'subtracts the two limits, which counts one of them.'],
        [long + short - 1, 'applies the upper limit but not the lower one.'],
        [long + short, 'is the upper limit on the length, not the number of lengths.'],
      ],
    };
  },
  verify: ({ short, long }) =>
    countWhere(range(1, 60), (side) => 2 * Math.max(side, long) < side + short + long),
};
