import { formatFraction, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  stem: 'If x and y are numbers such that x ≠ y, what is the value of (x² − y²)/(3x − 3y)?',
  approach: 'Cancel the factor x − y. The expression is (x + y)/3.',
  listCases: () =>
    listCases({ x: range(-10, 14, 0.5), y: range(-10, 14, 0.25) }).filter(({ x, y }) => x !== y),
  getAnswer: ({ x, y }) => (x ** 2 - y ** 2) / (3 * x - 3 * y),
  describeCase: ({ x, y }) => `(x, y) = (${formatNumber(x)}, ${formatNumber(y)})`,
  format: formatFraction,
  statements: {
    mean: {
      text: 'The average (arithmetic mean) of x and y is 3.',
      holds: ({ x, y }) => x + y === 6,
      reason: 'The sum is 6, so the value is 2.',
    },
    symmetric: {
      text: 'x² − 6x = y² − 6y',
      holds: ({ x, y }) => x ** 2 - 6 * x === y ** 2 - 6 * y,
      reason: 'Then x² − y² = 6(x − y), so the value is 2.',
    },
    gap: {
      text: 'x − y = 2',
      holds: ({ x, y }) => x - y === 2,
      reason: 'This is the factor that cancels.',
    },
    ratio: {
      text: 'x = 2y',
      holds: ({ x, y }) => x === 2 * y,
      reason: 'The expression becomes y, which is unknown.',
    },
    square: {
      text: '(x + y)² = 36',
      holds: ({ x, y }) => (x + y) ** 2 === 36,
      reason: 'The sum is 6 or −6.',
    },
  },
  variants: [
    { pair: ['mean', 'gap'], key: 'A', difficulty: 0 },
    { pair: ['square', 'symmetric'], key: 'B', difficulty: 1.4 },
    {
      pair: ['gap', 'ratio'],
      key: 'C',
      difficulty: -0.5,
      together: 'Then y = 2 and x = 4, so the value is 2.',
    },
    { pair: ['symmetric', 'mean'], key: 'D', difficulty: 1.2 },
    {
      pair: ['ratio', 'square'],
      key: 'E',
      together: 'Both numbers may be positive or both negative.',
    },
  ],
};
