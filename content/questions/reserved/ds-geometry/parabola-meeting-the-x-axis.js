import { formatTerms, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  stem: 'In the xy-plane, a parabola has equation y = ax² + c, where a and c are nonzero constants. Does the parabola intersect the x-axis?',
  approach:
    'Setting y = 0 gives x² = −c/a, which has a solution exactly when a and c have opposite signs.',
  listCases: () =>
    listCases({ a: range(-4, 4, 0.25), c: range(-12, 12, 0.25) }).filter(({ a, c }) => a * c !== 0),
  getAnswer: ({ a, c }) => -c / a > 0,
  describeCase: ({ a, c }) => `y = ${formatTerms([a, 'x²'], [c])}`,
  statements: {
    absolute: {
      text: '|a + c| < |a| + |c|',
      holds: ({ a, c }) => Math.abs(a + c) < Math.abs(a) + Math.abs(c),
      reason: 'Two numbers partly cancel in a sum only when their signs differ.',
    },
    crossing: {
      text: 'The parabola opens upward and passes through (1, −1).',
      holds: ({ a, c }) => a > 0 && a + c === -1,
      reason: 'Here a > 0 and a + c = −1, so c is negative.',
    },
    upward: { text: 'a > 0', holds: ({ a }) => a > 0, reason: 'The sign of c is unknown.' },
    point: {
      text: 'The parabola passes through (2, 5).',
      holds: ({ a, c }) => 4 * a + c === 5,
      reason: '4a + c = 5 allows like or unlike signs.',
    },
  },
  variants: [
    { pair: ['crossing', 'point'], key: 'A' },
    { pair: ['absolute', 'crossing'], key: 'D', difficulty: 1.7 },
    {
      pair: ['upward', 'point'],
      key: 'E',
      difficulty: 0.6,
      together: 'c = 5 − 4a is positive for small a and negative for large a.',
    },
  ],
};
