import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  stem: 'A florist made a bouquet of x lilies and y irises, with at least one of each. How many lilies are in the bouquet?',
  approach:
    'Both numbers are positive integers, so inequalities alone may leave just one possibility.',
  listCases: () => listCases({ x: range(1, 40), y: range(1, 40) }),
  getAnswer: ({ x }) => x,
  describeCase: ({ x, y }) => `(x, y) = (${formatNumber(x)}, ${formatNumber(y)})`,
  statements: {
    tight: {
      text: '7x + 2y < 16',
      holds: ({ x, y }) => 7 * x + 2 * y < 16,
      reason: 'Even x = 2 with y = 1 gives 16, so x = 1.',
    },
    product: {
      text: 'xy < 2y',
      holds: ({ x, y }) => x * y < 2 * y,
      reason: 'Dividing by the positive number y gives x < 2, so x = 1.',
    },
    ratio: {
      text: 'x > 3y',
      holds: ({ x, y }) => x > 3 * y,
      reason: 'This gives x ≥ 4, with no ceiling.',
    },
    total: {
      text: 'x + y < 6',
      holds: ({ x, y }) => x + y < 6,
      reason: 'There may be 1 to 4 lilies.',
    },
    order: {
      text: 'x > 2y',
      holds: ({ x, y }) => x > 2 * y,
      reason: 'This gives x ≥ 3, with no ceiling.',
    },
  },
  variants: [
    { pair: ['tight', 'total'], key: 'A' },
    { pair: ['total', 'product'], key: 'B', difficulty: 0.4 },
    { pair: ['ratio', 'total'], key: 'C', together: 'At least 4 and at most 4 means x = 4.' },
    { pair: ['product', 'tight'], key: 'D' },
    {
      pair: ['order', 'total'],
      key: 'E',
      difficulty: 0.7,
      together: 'With one iris, there can be 3 or 4 lilies.',
    },
  ],
};
