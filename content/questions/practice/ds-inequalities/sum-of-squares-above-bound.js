import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  stem: 'If x and y are numbers, is the value of x² + y² greater than 18?',
  approach:
    'Use the identity (x + y)² + (x − y)² = 2(x² + y²). For a given sum or product, x² + y² is least when the numbers are equal in size.',
  listCases: () => listCases({ x: range(-8, 8, 0.25), y: range(-8, 8, 0.25) }),
  getAnswer: ({ x, y }) => x ** 2 + y ** 2 > 18,
  describeCase: ({ x, y }) => `(x, y) = (${formatNumber(x)}, ${formatNumber(y)})`,
  statements: {
    total: {
      text: 'x + y > 6',
      holds: ({ x, y }) => x + y > 6,
      reason: 'Twice x² + y² is at least (x + y)², which exceeds 36.',
    },
    product: {
      text: 'xy = 10',
      holds: ({ x, y }) => x * y === 10,
      reason: 'Since (x − y)² ≥ 0, x² + y² ≥ 2xy = 20.',
    },
    smallTotal: {
      text: 'x + y > 5',
      holds: ({ x, y }) => x + y > 5,
      reason: 'This guarantees only x² + y² > 12.5.',
    },
    gap: {
      text: 'x − y > 4',
      holds: ({ x, y }) => x - y > 4,
      reason: 'This guarantees only x² + y² > 8.',
    },
    smallProduct: {
      text: 'xy > 6',
      holds: ({ x, y }) => x * y > 6,
      reason: 'This guarantees only x² + y² > 12.',
    },
  },
  variants: [
    { pair: ['total', 'smallProduct'], key: 'A' },
    { pair: ['smallTotal', 'product'], key: 'B' },
    {
      pair: ['smallTotal', 'gap'],
      key: 'C',
      difficulty: 1.7,
      together: 'Adding gives x > 4.5, so x² alone exceeds 20.',
    },
    { pair: ['product', 'total'], key: 'D', difficulty: 1.8 },
    {
      pair: ['smallProduct', 'smallTotal'],
      key: 'E',
      difficulty: 1.1,
      together: 'Two numbers near 3 satisfy both statements, as do two large numbers.',
    },
  ],
};
