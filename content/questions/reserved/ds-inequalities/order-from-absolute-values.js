import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  stem: 'If x and y are nonzero numbers, does x lie to the right of y on the number line?',
  approach:
    'The question is whether x > y. Test every combination of signs, since squares, reciprocals and absolute values all treat negatives differently.',
  listCases: () =>
    listCases({ x: range(-4, 4, 0.25), y: range(-4, 4, 0.25) }).filter(({ x, y }) => x * y !== 0),
  getAnswer: ({ x, y }) => x > y,
  describeCase: ({ x, y }) => `x = ${formatNumber(x)} with y = ${formatNumber(y)}`,
  statements: {
    added: {
      text: 'x + |x| > y + |y|',
      holds: ({ x, y }) => x + Math.abs(x) > y + Math.abs(y),
      reason:
        'Each side is 0 for a negative number and double a positive one. So x is positive, and y is either negative or a smaller positive number.',
    },
    multiplied: {
      text: 'x|x| > y|y|',
      holds: ({ x, y }) => x * Math.abs(x) > y * Math.abs(y),
      reason:
        'Multiplying a number by its absolute value squares its size but keeps its sign, which preserves order.',
    },
    squares: {
      text: 'x² > y²',
      holds: ({ x, y }) => x * x > y * y,
      reason: 'x is farther from 0, but on either side.',
    },
    reciprocals: {
      text: '1/x < 1/y',
      holds: ({ x, y }) => 1 / x < 1 / y,
      reason: 'Taking reciprocals reverses order only when the signs match.',
    },
  },
  variants: [
    { pair: ['added', 'squares'], key: 'A', difficulty: 1.6 },
    { pair: ['multiplied', 'added'], key: 'D', difficulty: 2 },
    {
      pair: ['squares', 'reciprocals'],
      key: 'E',
      difficulty: 1.2,
      together: 'Both hold when x is a large negative number and y a small positive one.',
    },
  ],
};
