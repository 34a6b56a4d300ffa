import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  stem: 'Two numbers r and s are written on a whiteboard. What is the value of their product, rs?',
  approach:
    'Expand the squares: (r + s)² and (r − s)² differ from r² + s² by 2rs, and from each other by 4rs.',
  listCases: () => listCases({ r: range(-10, 10, 0.25), s: range(-10, 10, 0.25) }),
  getAnswer: ({ r, s }) => r * s,
  describeCase: ({ r, s }) => `(r, s) = (${formatNumber(r)}, ${formatNumber(s)})`,
  statements: {
    squares: {
      text: '(r + s)² = (r − s)² + 48',
      holds: ({ r, s }) => (r + s) ** 2 === (r - s) ** 2 + 48,
      reason: 'The squares cancel, leaving 4rs = 48.',
    },
    expanded: {
      text: '(r + 2)(s + 2) = 2(r + s) + 16',
      holds: ({ r, s }) => (r + 2) * (s + 2) === 2 * (r + s) + 16,
      reason: 'The term 2(r + s) cancels, leaving rs + 4 = 16.',
    },
    total: {
      text: 'r + s = 7',
      holds: ({ r, s }) => r + s === 7,
      reason: 'Pairs with one sum have different products.',
    },
    sumOfSquares: {
      text: 'r² + s² = 25',
      holds: ({ r, s }) => r ** 2 + s ** 2 === 25,
      reason: 'This does not involve the cross term.',
    },
    absolutes: {
      text: '|r| + |s| = 7',
      holds: ({ r, s }) => Math.abs(r) + Math.abs(s) === 7,
      reason: 'Neither the sizes nor the signs are fixed.',
    },
  },
  variants: [
    { pair: ['squares', 'total'], key: 'A' },
    { pair: ['sumOfSquares', 'expanded'], key: 'B' },
    {
      pair: ['total', 'sumOfSquares'],
      key: 'C',
      difficulty: 0.3,
      together: 'From 49 = 25 + 2rs, rs = 12.',
    },
    { pair: ['expanded', 'squares'], key: 'D', difficulty: 0.7 },
    {
      pair: ['absolutes', 'sumOfSquares'],
      key: 'E',
      difficulty: 1.3,
      together: 'Squaring gives |rs| = 12, but the sign is open.',
    },
  ],
};
