import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  stem: 'Three suitcases, labeled X, Y, and Z, weigh x, y, and z kilograms, respectively. If x + y = 34, what is the value of z?',
  approach:
    'Look for an equation in which x and y appear only as x + y, or for two equations that add up to one like that.',
  listCases: () =>
    listCases({ x: range(1, 33, 0.5), z: range(1, 45, 0.5) }).map(({ x, z }) => ({
      x,
      y: 34 - x,
      z,
    })),
  getAnswer: ({ z }) => z,
  describeCase: ({ x, y, z }) =>
    `(x, y, z) = (${formatNumber(x)}, ${formatNumber(y)}, ${formatNumber(z)})`,
  statements: {
    mean: {
      text: 'The average (arithmetic mean) weight of the three suitcases is 18 kilograms.',
      holds: ({ x, y, z }) => x + y + z === 54,
      reason: 'The total is 54, so z = 20.',
    },
    gaps: {
      text: 'z − x = y − 14',
      holds: ({ x, y, z }) => z - x === y - 14,
      reason: 'Then z = x + y − 14 = 20.',
    },
    first: {
      text: 'x + z = 35',
      holds: ({ x, z }) => x + z === 35,
      reason: 'The value of x is unknown.',
    },
    second: {
      text: 'y + z = 39',
      holds: ({ y, z }) => y + z === 39,
      reason: 'The value of y is unknown.',
    },
    difference: {
      text: 'z − y = 1',
      holds: ({ y, z }) => z - y === 1,
      reason: 'The value of y is unknown.',
    },
  },
  variants: [
    { pair: ['mean', 'first'], key: 'A', difficulty: -0.7 },
    { pair: ['second', 'gaps'], key: 'B', difficulty: 0.4 },
    {
      pair: ['first', 'second'],
      key: 'C',
      difficulty: -0.1,
      together: 'Adding gives 34 + 2z = 74, so z = 20.',
    },
    { pair: ['gaps', 'mean'], key: 'D' },
    {
      pair: ['first', 'difference'],
      key: 'E',
      difficulty: 1.4,
      together: 'Subtracting x + y = 34 from x + z = 35 already gives z − y = 1.',
      trap: 'Three equations fix three unknowns only if none follows from the others.',
    },
  ],
};
