import { formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1,
  stem: 'If x and y are numbers such that 2x + 3y = 31, what is the value of x?',
  approach: 'The question supplies one equation, so anything that fixes y also fixes x.',
  listCases: () => range(-15, 15, 0.25).map((y) => ({ x: (31 - 3 * y) / 2, y })),
  getAnswer: ({ x }) => x,
  describeCase: ({ y }) => `y = ${formatNumber(y)}`,
  statements: {
    linear: {
      text: '4y − 7 = 13',
      holds: ({ y }) => 4 * y - 7 === 13,
      reason: 'This gives y = 5, so x = 8.',
    },
    gap: {
      text: 'x − y = 3',
      holds: ({ x, y }) => x - y === 3,
      reason: 'Substituting y = x − 3 gives 5x = 40.',
    },
    square: {
      text: 'y² = 25',
      holds: ({ y }) => y * y === 25,
      reason: 'A square hides the sign of y.',
    },
    bound: {
      text: 'x is less than 10.',
      holds: ({ x }) => x < 10,
      reason: 'This is only an upper limit.',
    },
  },
  variants: [
    { pair: ['bound', 'linear'], key: 'B', difficulty: -1.6 },
    {
      pair: ['square', 'bound'],
      key: 'C',
      difficulty: 0.1,
      together: 'The two values of y give x = 8 and x = 23, and only 8 is less than 10.',
    },
    { pair: ['gap', 'linear'], key: 'D' },
  ],
};
