import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  stem: 'If m and n are positive numbers, what is m percent of n?',
  approach: 'The quantity is mn/100, so you need only the product mn.',
  listCases: () => listCases({ m: range(2, 200, 2), n: range(2, 200, 2) }),
  getAnswer: ({ m, n }) => (m * n) / 100,
  describeCase: ({ m, n }) => `(m, n) = (${formatNumber(m)}, ${formatNumber(n)})`,
  statements: {
    swapped: {
      text: 'n percent of m is 12.',
      holds: ({ m, n }) => m * n === 1200,
      reason: 'This is also mn/100, so the answer is 12.',
    },
    scaled: {
      text: '2m percent of 3n is 72.',
      holds: ({ m, n }) => 6 * m * n === 7200,
      reason: 'This is 6 times the quantity, so the answer is 12.',
    },
    ratio: {
      text: 'm is 75 percent of n.',
      holds: ({ m, n }) => 4 * m === 3 * n,
      reason: 'This is a ratio, not a product.',
    },
    value: {
      text: '30 percent of n is 12.',
      holds: ({ n }) => 3 * n === 120,
      reason: 'This gives n = 40 but not m.',
    },
    greater: {
      text: '30 percent of n equals 40 percent of m.',
      holds: ({ m, n }) => 3 * n === 4 * m,
      reason: 'This is a ratio, not a product.',
    },
  },
  variants: [
    { pair: ['swapped', 'ratio'], key: 'A' },
    { pair: ['value', 'scaled'], key: 'B' },
    {
      pair: ['ratio', 'value'],
      key: 'C',
      difficulty: -0.7,
      together: 'With n = 40 and m = 30, the answer is 12.',
    },
    { pair: ['scaled', 'swapped'], key: 'D', difficulty: 0.4 },
    { pair: ['greater', 'ratio'], key: 'E', together: 'Both statements say that m : n = 3 : 4.' },
  ],
};
