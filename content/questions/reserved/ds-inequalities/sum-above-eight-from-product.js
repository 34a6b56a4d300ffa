import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 2.2,
  stem: 'If x and y are positive numbers, is the average (arithmetic mean) of x and y greater than 4?',
  approach: 'Both numbers are positive, so the question is whether (x + y)² > 64.',
  listCases: () => listCases({ x: range(0.25, 12, 0.25), y: range(0.25, 12, 0.25) }),
  getAnswer: ({ x, y }) => x + y > 8,
  describeCase: ({ x, y }) => `x = ${x} with y = ${y}`,
  statements: {
    largeProduct: {
      text: 'xy > 16',
      holds: ({ x, y }) => x * y > 16,
      reason: '(x + y)² = (x − y)² + 4xy, which is at least 4xy and so exceeds 64.',
    },
    squares: {
      text: 'x² + y² > 50',
      holds: ({ x, y }) => x * x + y * y > 50,
      reason: 'One number just over 7 does this even if the other is tiny.',
    },
    close: {
      text: '|x − y| < 6',
      holds: ({ x, y }) => Math.abs(x - y) < 6,
      reason: 'Close numbers may be small or large.',
    },
    smallProduct: {
      text: 'xy > 5',
      holds: ({ x, y }) => x * y > 5,
      reason: 'Quite small numbers have a product above 5.',
    },
  },
  variants: [
    { pair: ['squares', 'largeProduct'], key: 'B', difficulty: 1.8 },
    {
      pair: ['close', 'squares'],
      key: 'C',
      difficulty: 2.4,
      together: '(x + y)² = 2(x² + y²) − (x − y)², which exceeds 100 − 36 = 64.',
    },
    {
      pair: ['squares', 'smallProduct'],
      key: 'E',
      together: 'These give only (x + y)² > 50 + 10 = 60, which falls short of 64.',
    },
  ],
};
