import { findOnly, median, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { values: [22, 9, 30, 14, 5], x: 18 },
    { values: [41, 12, 27, 35, 20], x: 23 },
    { values: [16, 50, 8, 33, 25], x: 29 },
    { values: [60, 38, 19, 47, 26], x: 44 },
    { values: [13, 36, 7, 28, 45], x: 20 },
  ],
  build({ values, x }) {
    const sorted = values.toSorted((a, b) => a - b);
    const middle = (sorted[2] + x) / 2;
    return {
      stem: `Six crews planted ${values.join(', ')}, and x trees, respectively. If the median of these six numbers is ${middle}, what is the value of x?`,
      answer: x,
      solution: `In order, the known numbers are ${sorted.join(', ')}. The median of six numbers is the average of the middle two, and one of those is always ${sorted[2]}. The other must be 2 × ${middle} − ${sorted[2]} = ${x}. No known number has that value, so it is x.`,
      distractors: [
        [middle, 'assumes that the median must be one of the numbers.'],
        [sorted[2], 'is the median of the five known numbers.'],
        [6 * middle - sum(values), `makes the mean, not the median, equal to ${middle}.`],
        [2 * middle, 'is the sum of the two middle numbers.'],
        [2 * middle - sorted[1], `pairs x with ${sorted[1]} instead of ${sorted[2]}.`],
      ],
    };
  },
  verify: ({ values, x }) =>
    findOnly(
      range(0, 100),
      (candidate) => median([...values, candidate]) === (median(values) + x) / 2,
    ),
};
