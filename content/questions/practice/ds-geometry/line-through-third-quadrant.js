import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  stem: 'In the xy-plane, the line with equation y = mx + b has m ≠ 0. Does the line contain a point whose coordinates are both negative?',
  approach:
    'Every rising line reaches the lower-left quadrant. A falling line reaches it only if b is negative.',
  listCases: () =>
    listCases({ m: range(-5, 5, 0.25).filter((m) => m !== 0), b: range(-10, 10, 0.25) }),
  getAnswer: ({ m, b }) => m > 0 || b < 0,
  describeCase: ({ m, b }) => `(m, b) = (${formatNumber(m)}, ${formatNumber(b)})`,
  statements: {
    intercept: {
      text: "The line's x-intercept is negative.",
      holds: ({ m, b }) => -b / m < 0,
      reason:
        'The line crosses the negative x-axis, so it passes just below that axis on one side.',
    },
    order: {
      text: 'm > b',
      holds: ({ m, b }) => m > b,
      reason:
        'Either m is positive, or it is negative and b is more negative still. Both give a yes.',
    },
    falling: {
      text: 'The line passes through the point (−2, 3).',
      holds: ({ m, b }) => -2 * m + b === 3,
      reason: 'A line through this point can rise, fall gently or fall steeply.',
    },
    steep: {
      text: 'm < −2',
      holds: ({ m }) => m < -2,
      reason: 'The line falls, but b is unknown.',
    },
    negative: {
      text: 'm < 0',
      holds: ({ m }) => m < 0,
      reason: 'The line falls, but b is unknown.',
    },
  },
  variants: [
    { pair: ['intercept', 'negative'], key: 'A', difficulty: 1.4 },
    { pair: ['falling', 'order'], key: 'B', difficulty: 2 },
    {
      pair: ['falling', 'steep'],
      key: 'C',
      together: 'Here b = 3 + 2m < −1, so the answer is yes.',
    },
    { pair: ['order', 'intercept'], key: 'D', difficulty: 2.1 },
    {
      pair: ['negative', 'falling'],
      key: 'E',
      difficulty: 1.3,
      together: 'The intercept b = 3 + 2m may have either sign.',
    },
  ],
};
