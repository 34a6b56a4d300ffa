import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.1,
  stem: 'The temperature in a storeroom is n degrees Celsius, where n is an integer. What is the value of n?',
  approach: 'Solve each inequality for n, and then count the integers that it allows.',
  listCases: () => listCases({ n: range(-20, 20) }),
  getAnswer: ({ n }) => n,
  describeCase: ({ n }) => `n = ${formatNumber(n)}`,
  statements: {
    tripled: {
      text: '10 < 3n < 14',
      holds: ({ n }) => 3 * n > 10 && 3 * n < 14,
      reason: 'The only multiple of 3 between 10 and 14 is 12, so n = 4.',
    },
    negated: {
      text: '4 < 9 − n < 6',
      holds: ({ n }) => 9 - n > 4 && 9 - n < 6,
      reason: 'The integer 9 − n must be 5, so n = 4.',
    },
    above: {
      text: '2n > 7',
      holds: ({ n }) => 2 * n > 7,
      reason: 'Any integer from 4 upward works.',
    },
    below: {
      text: 'n + 3 < 8',
      holds: ({ n }) => n + 3 < 8,
      reason: 'Any integer from 4 downward works.',
    },
  },
  variants: [
    { pair: ['above', 'tripled'], key: 'B', difficulty: -1.3 },
    { pair: ['above', 'below'], key: 'C', together: 'The only integer between 3.5 and 5 is 4.' },
    { pair: ['tripled', 'negated'], key: 'D', difficulty: -0.8 },
  ],
};
