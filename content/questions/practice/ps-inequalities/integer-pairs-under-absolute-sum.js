import { countWhere, listSequences, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.8,
  variants: [
    { weight: 2, bound: 4 },
    { weight: 2, bound: 5 },
    { weight: 3, bound: 6 },
    { weight: 3, bound: 7 },
    { weight: 2, bound: 6 },
  ],
  build({ weight, bound }) {
    const limits = range(0, Math.floor(bound / weight)).map((y) => bound - weight * y);
    const rowCounts = limits.map((limit) => 2 * limit + 1);
    const answer = 2 * sum(rowCounts) - rowCounts[0];
    const nonnegativeCount = sum(limits) + limits.length;
    return {
      stem: `How many ordered pairs of integers (x, y), not necessarily positive, satisfy the inequality |x| + ${weight}|y| ≤ ${bound}?`,
      answer,
      solution: `Fix y, which has fewer options. If y = 0, x runs from −${bound} to ${bound}: ${rowCounts[0]} values. As |y| rises from 1 to ${limits.length - 1}, the numbers of values of x are ${rowCounts.slice(1).join(', ')}, and each of those rows occurs for both signs of y. The total is ${rowCounts[0]} + 2 × ${sum(rowCounts.slice(1))} = ${answer}.`,
      distractors: [
        [2 * sum(rowCounts), 'doubles the row y = 0 along with the others.'],
        [sum(rowCounts), 'leaves out the negative values of y.'],
        [nonnegativeCount, 'counts only the pairs with no negative member.'],
        [answer - rowCounts[0], 'leaves out the pairs with y = 0.'],
        [
          4 * nonnegativeCount,
          'multiplies the nonnegative pairs by 4, repeating those that contain a zero.',
        ],
      ],
    };
  },
  verify: ({ weight, bound }) =>
    countWhere(
      listSequences(range(-10, 10), 2),
      ([x, y]) => Math.abs(x) + weight * Math.abs(y) <= bound,
    ),
};
