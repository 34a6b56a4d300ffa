import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  stem: 'In the xy-plane, line j has the equation y = ax + 3 and line k has the equation y = bx − 2, where a and b are constants. Do the two lines intersect at a point to the right of the y-axis?',
  approach:
    'Line k starts 5 below line j on the y-axis. It catches up on the right exactly when its slope is greater: b > a.',
  listCases: () => listCases({ a: range(-6, 6, 0.25), b: range(-6, 6, 0.25) }),
  getAnswer: ({ a, b }) => b > a,
  describeCase: ({ a, b }) => `(a, b) = (${formatNumber(a)}, ${formatNumber(b)})`,
  statements: {
    gap: {
      text: 'b = a + 2',
      holds: ({ a, b }) => b === a + 2,
      reason: 'Line k has the greater slope.',
    },
    above: {
      text: 'At x = 4, line k is above line j.',
      holds: ({ a, b }) => 4 * b - 2 > 4 * a + 3,
      reason: 'The lines change order between x = 0 and x = 4, so they cross there.',
    },
    perpendicular: {
      text: 'The lines are perpendicular.',
      holds: ({ a, b }) => a * b === -1,
      reason: 'The slopes have opposite signs, but either may be the positive one.',
    },
    falling: {
      text: 'Line j has a positive x-intercept.',
      holds: ({ a }) => a < 0,
      reason: 'Line j falls from (0, 3), so a < 0, but b is unknown.',
    },
    double: {
      text: 'b = 2a',
      holds: ({ a, b }) => b === 2 * a,
      reason: 'Doubling raises a positive slope and lowers a negative one.',
    },
    steeper: {
      text: '|b| > |a|',
      holds: ({ a, b }) => Math.abs(b) > Math.abs(a),
      reason: 'Line k is steeper, but it may rise or fall.',
    },
  },
  variants: [
    { pair: ['gap', 'perpendicular'], key: 'A', difficulty: 1 },
    { pair: ['double', 'above'], key: 'B' },
    {
      pair: ['perpendicular', 'falling'],
      key: 'C',
      difficulty: 1.5,
      together: 'Since a is negative, b is positive and b > a.',
    },
    { pair: ['above', 'gap'], key: 'D', difficulty: 1.1 },
    {
      pair: ['steeper', 'falling'],
      key: 'E',
      difficulty: 1.4,
      together: 'Line k may rise, or may fall faster than line j.',
    },
  ],
};
