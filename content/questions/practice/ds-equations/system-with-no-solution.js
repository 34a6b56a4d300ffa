import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.8,
  stem: 'In the equations 2x + ky = 7 and 6x + 9y = m, k and m are constants. Is there at least one pair of numbers (x, y) that satisfies both equations?',
  approach:
    'Triple the first equation: 6x + 3ky = 21. The system fails only if k = 3 and m ≠ 21, when the lines are parallel.',
  listCases: () => listCases({ k: range(-10, 12, 0.25), m: range(-30, 60, 0.75) }),
  getAnswer: ({ k, m }) => k !== 3 || m === 21,
  describeCase: ({ k, m }) => `(k, m) = (${formatNumber(k)}, ${formatNumber(m)})`,
  statements: {
    constant: {
      text: 'm = 21',
      holds: ({ m }) => m === 21,
      reason: 'The pair (3.5, 0) works whatever k is.',
    },
    linked: {
      text: 'm = 7k',
      holds: ({ k, m }) => m === 7 * k,
      reason: 'If k = 3, then m = 21 and the lines coincide. Otherwise they cross.',
    },
    square: {
      text: 'k² = 9',
      holds: ({ k }) => k ** 2 === 9,
      reason: 'The lines cross if k = −3 but may be parallel if k = 3.',
    },
    product: {
      text: 'km = −63',
      holds: ({ k, m }) => k * m === -63,
      reason: 'This allows k = 3 with m = −21, as well as other values of k.',
    },
    positive: {
      text: 'm > 0',
      holds: ({ m }) => m > 0,
      reason: 'This rules out neither k = 3 nor m ≠ 21.',
    },
    total: {
      text: 'k + m = 18',
      holds: ({ k, m }) => k + m === 18,
      reason: 'This allows k = 3 with m = 15, as well as other values of k.',
    },
  },
  variants: [
    { pair: ['constant', 'square'], key: 'A' },
    { pair: ['positive', 'linked'], key: 'B', difficulty: 2.1 },
    {
      pair: ['product', 'positive'],
      key: 'C',
      difficulty: 1.6,
      together: 'Then k is negative, so it is not 3 and the lines cross.',
    },
    { pair: ['linked', 'constant'], key: 'D', difficulty: 2.2 },
    {
      pair: ['square', 'total'],
      key: 'E',
      difficulty: 1.6,
      together: 'With k = 3 and m = 15 the lines are parallel, and with k = −3 they cross.',
    },
  ],
};
