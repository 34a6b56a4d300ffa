import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.7,
  stem: 'In the xy-plane, point P has coordinates (x, y). What is the sum of the two coordinates of P?',
  approach:
    'Look for perfect squares. A square equal to 0 gives one value, while a square equal to a positive number gives two.',
  listCases: () => listCases({ x: range(-21, 27, 0.5), y: range(-21, 21, 0.5) }),
  getAnswer: ({ x, y }) => x + y,
  describeCase: ({ x, y }) => `P = (${formatNumber(x)}, ${formatNumber(y)})`,
  statements: {
    squares: {
      text: 'x² + y² + 25 = 6x + 8y',
      holds: ({ x, y }) => x * x + y * y + 25 === 6 * x + 8 * y,
      reason:
        'This is (x − 3)² + (y − 4)² = 0, and neither square can be negative. So x = 3 and y = 4.',
    },
    first: {
      text: 'x² + xy = 21',
      holds: ({ x, y }) => x * x + x * y === 21,
      reason: 'In x(x + y) = 21, the sum depends on x.',
    },
    second: {
      text: 'y² + xy = 28',
      holds: ({ x, y }) => y * y + x * y === 28,
      reason: 'In y(x + y) = 28, the sum depends on y.',
    },
    doubleRoot: {
      text: 'x² + 9 = 6x',
      holds: ({ x }) => x * x + 9 === 6 * x,
      reason: '(x − 3)² = 0 gives x = 3 but nothing about y.',
    },
  },
  variants: [
    { pair: ['squares', 'first'], key: 'A', difficulty: 2.3 },
    {
      pair: ['first', 'doubleRoot'],
      key: 'C',
      difficulty: 0.6,
      together: '3(x + y) = 21, so the sum is 7.',
    },
    {
      pair: ['first', 'second'],
      key: 'E',
      together: 'Adding gives (x + y)² = 49, which leaves the sign open.',
    },
  ],
};
