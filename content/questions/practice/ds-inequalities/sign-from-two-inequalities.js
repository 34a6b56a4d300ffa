import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  stem: "A trader's results on two days were x dollars and y dollars, where a loss counts as a negative number. Is y positive?",
  approach:
    'Inequalities that point the same way can be added after multiplying by positive numbers. Try to eliminate x.',
  listCases: () => listCases({ x: range(-10, 10, 0.25), y: range(-10, 10, 0.25) }),
  getAnswer: ({ y }) => y > 0,
  describeCase: ({ x, y }) => `(x, y) = (${formatNumber(x)}, ${formatNumber(y)})`,
  statements: {
    absolute: {
      text: 'y > |x − 3|',
      holds: ({ x, y }) => y > Math.abs(x - 3),
      reason: 'An absolute value is at least 0, and y exceeds it.',
    },
    cancels: {
      text: 'x + y > x − y',
      holds: ({ x, y }) => x + y > x - y,
      reason: 'The x cancels, leaving 2y > 0.',
    },
    total: {
      text: 'x + y > 4',
      holds: ({ x, y }) => x + y > 4,
      reason: 'A large x allows a negative y.',
    },
    gap: {
      text: 'x − 2y < 1',
      holds: ({ x, y }) => x - 2 * y < 1,
      reason: 'A very negative x allows a negative y.',
    },
    sameWay: {
      text: 'x − y > 1',
      holds: ({ x, y }) => x - y > 1,
      reason: 'This says only that y is well below x.',
    },
  },
  variants: [
    { pair: ['absolute', 'total'], key: 'A' },
    { pair: ['gap', 'cancels'], key: 'B', difficulty: 0.1 },
    {
      pair: ['total', 'gap'],
      key: 'C',
      difficulty: 1.2,
      together: 'Rewrite x − 2y < 1 as 2y − x > −1 and add: 3y > 3, so y > 1.',
    },
    { pair: ['cancels', 'absolute'], key: 'D' },
    {
      pair: ['total', 'sameWay'],
      key: 'E',
      difficulty: 1.3,
      together: 'Adding them bounds x, not y.',
      trap: 'Subtracting two inequalities that point the same way is not valid.',
    },
  ],
};
