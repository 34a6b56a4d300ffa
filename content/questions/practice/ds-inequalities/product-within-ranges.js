import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  stem: 'If x and y are numbers such that −3 ≤ x ≤ 2, is the product xy less than 12?',
  approach:
    'A product is greatest at the ends of the ranges, and two negatives can give the largest value.',
  listCases: () => listCases({ x: range(-3, 2, 0.25), y: range(-15, 15, 0.25) }),
  getAnswer: ({ x, y }) => x * y < 12,
  describeCase: ({ x, y }) => `(x, y) = (${formatNumber(x)}, ${formatNumber(y)})`,
  statements: {
    narrow: {
      text: '−3 ≤ y ≤ 5',
      holds: ({ y }) => y >= -3 && y <= 5,
      reason: 'The greatest candidates are (−3)(−3) = 9 and 2 × 5 = 10.',
    },
    total: {
      text: 'x + y = 1',
      holds: ({ x, y }) => x + y === 1,
      reason:
        'Then xy = x(1 − x), which is positive only when x and y are both between 0 and 1. It stays below 1.',
    },
    symmetric: {
      text: '|y| ≤ 5',
      holds: ({ y }) => Math.abs(y) <= 5,
      reason: 'Two positives give at most 10, but two negatives can give 15.',
    },
    order: {
      text: 'y > x',
      holds: ({ x, y }) => y > x,
      reason: 'A positive x allows y to be as large as you like.',
    },
    negative: {
      text: 'x < 0',
      holds: ({ x }) => x < 0,
      reason: 'The sign and size of y are unknown.',
    },
  },
  variants: [
    { pair: ['narrow', 'negative'], key: 'A', difficulty: 0.7 },
    { pair: ['symmetric', 'total'], key: 'B', difficulty: 1.3 },
    {
      pair: ['symmetric', 'order'],
      key: 'C',
      difficulty: 1.8,
      together: 'Now y > −3, so two negatives give less than 9, and two positives give at most 10.',
    },
    { pair: ['total', 'narrow'], key: 'D' },
    {
      pair: ['negative', 'symmetric'],
      key: 'E',
      difficulty: 0.7,
      together: 'Two negatives can still multiply to as much as 15.',
    },
  ],
};
