import { range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { low: 2, high: 7, a: 4, b: 5 },
    { low: 3, high: 9, a: 2, b: 1 },
    { low: 1, high: 6, a: 5, b: 3 },
    { low: 4, high: 8, a: 7, b: 9 },
    { low: 5, high: 10, a: 1, b: 7 },
  ],
  build({ low, high, a, b }) {
    const answer = sum(range(low + 1, high));
    return {
      stem: `What is the sum of all the integers n that satisfy both 3n + ${a} > ${3 * low + a} and 2n − ${b} ≤ ${2 * high - b}?`,
      answer,
      solution: `Solve each inequality separately. The first gives n > ${low} and the second gives n ≤ ${high}. The integers that satisfy both are ${range(low + 1, high).join(', ')}, and their sum is ${answer}.`,
      distractors: [
        [answer + low, `includes ${low}, although the first inequality is strict.`],
        [answer - high, `leaves out ${high}, although the second inequality allows it.`],
        [sum(range(1, high)), 'adds every positive integer that meets the second inequality.'],
        [sum(range(low + 1, 2 * high)), `forgets to divide by 2 and lets n reach ${2 * high}.`],
        [high - low, 'counts the integers instead of adding them.'],
      ],
    };
  },
  verify: ({ low, high, a, b }) =>
    sum(range(-50, 50).filter((n) => 3 * n + a > 3 * low + a && 2 * n - b <= 2 * high - b)),
};
