import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.7,
  stem: 'A flower bed has the shape of parallelogram ABCD, in which side AB is opposite side CD. What is the perimeter of the flower bed?',
  approach:
    'Opposite sides of a parallelogram are equal, so the perimeter is twice the sum of two adjacent sides.',
  listCases: () => listCases({ base: range(2, 14), side: range(2, 14) }),
  getAnswer: ({ base, side }) => 2 * (base + side),
  describeCase: ({ base, side }) => `AB = ${base} with BC = ${side}`,
  statements: {
    adjacent: {
      text: 'The lengths of AD and CD total 14 feet.',
      holds: ({ base, side }) => base + side === 14,
      reason: 'These sides are adjacent, so the perimeter is 28 feet.',
    },
    base: {
      text: 'Side AB is 8 feet long.',
      holds: ({ base }) => base === 8,
      reason: 'The other pair of sides is unknown.',
    },
    side: {
      text: 'Side BC is 6 feet long.',
      holds: ({ side }) => side === 6,
      reason: 'AB and CD are unknown.',
    },
    opposite: {
      text: 'Side CD is 8 feet long.',
      holds: ({ base }) => base === 8,
      reason: 'BC and AD are unknown.',
    },
  },
  variants: [
    { pair: ['adjacent', 'base'], key: 'A', difficulty: -1.1 },
    {
      pair: ['base', 'side'],
      key: 'C',
      difficulty: -2,
      together: 'The perimeter is 2(8 + 6) = 28 feet.',
    },
    {
      pair: ['base', 'opposite'],
      key: 'E',
      together: 'Both statements describe the same pair of sides.',
    },
  ],
};
