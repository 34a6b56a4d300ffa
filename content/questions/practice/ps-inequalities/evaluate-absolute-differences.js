import { formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: -1.7,
  variants: [
    { a: -7, b: 4 },
    { a: -9, b: 2 },
    { a: -8, b: 5 },
    { a: -11, b: 3 },
    { a: -10, b: 6 },
  ],
  build({ a, b }) {
    return {
      stem: `If a = ${formatNumber(a)} and b = ${b}, what is the value of the expression |a − b| − |a + b|?`,
      answer: 2 * b,
      solution: `Work inside each pair of bars first, and only then drop the sign. Here a − b = ${formatNumber(a - b)}, with absolute value ${b - a}, and a + b = ${formatNumber(a + b)}, with absolute value ${-a - b}. The difference is ${b - a} − ${-a - b} = ${2 * b}.`,
      distractors: [
        [-2 * b, 'treats the bars as ordinary parentheses.'],
        [0, 'makes every term inside the bars positive before combining.'],
        [2 * a, 'removes the sign of a + b but keeps the sign of a − b.'],
        [-2 * a, 'adds the two absolute values instead of subtracting.'],
      ],
    };
  },
  verify: ({ a, b }) => Math.sqrt((a - b) ** 2) - Math.sqrt((a + b) ** 2),
};
