import { countWhere, formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  variants: [
    { shift: 3, bound: 9 },
    { shift: 5, bound: 13 },
    { shift: 7, bound: 19 },
    { shift: 3, bound: 15 },
    { shift: 5, bound: 17 },
  ],
  build({ shift, bound }) {
    const low = (shift - bound) / 2;
    const high = (shift + bound) / 2;
    return {
      stem: `How many integers n satisfy the inequality |2n − ${shift}| ≤ ${bound}?`,
      answer: bound + 1,
      solution: `Remove the bars by bounding both sides: −${bound} ≤ 2n − ${shift} ≤ ${bound}. Add ${shift} and halve to get ${formatNumber(low)} ≤ n ≤ ${high}. That range holds ${-low} negative integers, zero and ${high} positive integers, or ${bound + 1} in all.`,
      distractors: [
        [bound, 'subtracts the endpoints without adding 1 for an inclusive count.'],
        [bound - 1, 'leaves out both endpoints, although ≤ includes them.'],
        [high + 1, 'overlooks the negative solutions.'],
        [high, 'counts only the positive solutions.'],
      ],
    };
  },
  verify: ({ shift, bound }) => countWhere(range(-50, 50), (n) => Math.abs(2 * n - shift) <= bound),
};
