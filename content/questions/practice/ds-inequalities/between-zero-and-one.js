import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  stem: 'If x is a nonzero number, does x lie between 0 and 1 on the number line?',
  approach:
    'Powers behave differently in four zones: below −1, from −1 to 0, from 0 to 1, and above 1. Find the zones that each statement allows.',
  listCases: () => listCases({ x: range(-4, 4, 0.25).filter((x) => x !== 0) }),
  getAnswer: ({ x }) => x > 0 && x < 1,
  describeCase: ({ x }) => `x = ${formatNumber(x)}`,
  statements: {
    square: {
      text: 'x² < x',
      holds: ({ x }) => x ** 2 < x,
      reason: 'Here x exceeds a square, so it is positive. Dividing by x gives x < 1.',
    },
    fourth: {
      text: 'x⁴ < x³',
      holds: ({ x }) => x ** 4 < x ** 3,
      reason: 'The cube exceeds a positive number, so x > 0. Dividing by x³ gives x < 1.',
    },
    cube: {
      text: 'x³ < x',
      holds: ({ x }) => x ** 3 < x,
      reason: 'This holds between 0 and 1, and also below −1.',
    },
    small: {
      text: 'x⁴ < x²',
      holds: ({ x }) => x ** 4 < x ** 2,
      reason: 'This gives x² < 1, so x may be a positive or a negative fraction.',
    },
    reciprocal: {
      text: 'x < 1/x',
      holds: ({ x }) => x < 1 / x,
      reason: 'A number is less than its reciprocal between 0 and 1, and also below −1.',
    },
  },
  variants: [
    { pair: ['square', 'cube'], key: 'A', difficulty: 0.7 },
    { pair: ['reciprocal', 'fourth'], key: 'B' },
    {
      pair: ['cube', 'small'],
      key: 'C',
      difficulty: 1.1,
      together: 'The condition x² < 1 removes the zone below −1, leaving 0 < x < 1.',
    },
    { pair: ['fourth', 'square'], key: 'D', difficulty: 0.6 },
    {
      pair: ['cube', 'reciprocal'],
      key: 'E',
      difficulty: 1.3,
      together: 'The two statements allow exactly the same two zones.',
    },
  ],
};
