import { formatNumber, isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  stem: 'If x and y are numbers, what is the value of the expression 6x − 9y?',
  approach: 'Factor it as 3(2x − 3y). Any equation that gives 2x − 3y is enough.',
  listCases: () => listCases({ x: range(-10, 12, 0.25), y: range(-10, 10, 0.25) }),
  getAnswer: ({ x, y }) => 6 * x - 9 * y,
  describeCase: ({ x, y }) => `(x, y) = (${formatNumber(x)}, ${formatNumber(y)})`,
  statements: {
    doubled: {
      text: '4x = 6y + 8',
      holds: ({ x, y }) => 4 * x === 6 * y + 8,
      reason: 'Then 2x − 3y = 4, so the value is 12.',
    },
    fractions: {
      text: 'x/3 − y/2 = 2/3',
      holds: ({ x, y }) => isClose(x / 3 - y / 2, 2 / 3),
      reason: 'Multiplying by 18 gives 6x − 9y = 12.',
    },
    swapped: {
      text: '3x − 2y = 11',
      holds: ({ x, y }) => 3 * x - 2 * y === 11,
      reason: 'The coefficients are in the wrong order.',
    },
    total: {
      text: 'x + y = 7',
      holds: ({ x, y }) => x + y === 7,
      reason: 'This is not a multiple of 2x − 3y.',
    },
    solved: {
      text: 'y = (3x − 11)/2',
      holds: ({ x, y }) => y === (3 * x - 11) / 2,
      reason: 'This gives 3x − 2y, the wrong combination.',
    },
  },
  variants: [
    { pair: ['doubled', 'total'], key: 'A', difficulty: -0.3 },
    { pair: ['swapped', 'fractions'], key: 'B', difficulty: 0.5 },
    {
      pair: ['total', 'swapped'],
      key: 'C',
      difficulty: -0.7,
      together: 'Solving gives x = 5 and y = 2, so the value is 12.',
    },
    { pair: ['fractions', 'doubled'], key: 'D', difficulty: 0.3 },
    { pair: ['swapped', 'solved'], key: 'E', together: 'The two statements are one equation.' },
  ],
};
