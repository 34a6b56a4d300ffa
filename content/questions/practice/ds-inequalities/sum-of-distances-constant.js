import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  stem: 'If z is a number, what is the value of the expression |z − 1| + |z − 7|?',
  approach:
    'The expression is the total distance from z to 1 and to 7. It equals 6 everywhere from 1 to 7 and grows outside that stretch.',
  listCases: () => listCases({ z: range(-12, 18, 0.25) }),
  getAnswer: ({ z }) => Math.abs(z - 1) + Math.abs(z - 7),
  describeCase: ({ z }) => `z = ${formatNumber(z)}`,
  statements: {
    inside: {
      text: '2 < z < 5',
      holds: ({ z }) => z > 2 && z < 5,
      reason: 'The whole range lies between 1 and 7, so the value is 6.',
    },
    symmetric: {
      text: '|z − 4| = 5',
      holds: ({ z }) => Math.abs(z - 4) === 5,
      reason: 'The points −1 and 9 lie symmetrically about the stretch, and both give 10.',
    },
    roots: {
      text: 'z² − 9z + 18 = 0',
      holds: ({ z }) => z ** 2 - 9 * z + 18 === 0,
      reason: 'The roots 3 and 6 both lie between 1 and 7, so the value is 6.',
    },
    floor: {
      text: 'z > 2',
      holds: ({ z }) => z > 2,
      reason: 'The value may lie beyond 7.',
    },
    square: {
      text: 'z² < 36',
      holds: ({ z }) => z ** 2 < 36,
      reason: 'The value may lie below 1.',
    },
    positive: {
      text: 'z > 0',
      holds: ({ z }) => z > 0,
      reason: 'The value may lie inside or outside the stretch.',
    },
  },
  variants: [
    { pair: ['inside', 'positive'], key: 'A', difficulty: 1.1 },
    { pair: ['floor', 'symmetric'], key: 'B', difficulty: 1.7 },
    {
      pair: ['floor', 'square'],
      key: 'C',
      difficulty: 1.5,
      together: 'Then 2 < z < 6, where the value is always 6.',
      trap: 'A range of values of z can still give a single value of the expression.',
    },
    { pair: ['roots', 'inside'], key: 'D' },
    {
      pair: ['square', 'positive'],
      key: 'E',
      together: 'The range from 0 to 6 includes fractions below 1.',
    },
  ],
};
