import { formatNumber, listCases, range } from '@ascentile/content/authoring';

const VALUES = range(-5, 5, 0.25).filter((value) => value !== 0);

export default {
  difficulty: 1.7,
  stem: 'If x and y are nonzero numbers, is |x − y| greater than |x| − |y|?',
  approach:
    'The left side is never smaller. The two are equal exactly when x and y share a sign and |x| ≥ |y|, so either opposite signs or |y| > |x| gives a yes.',
  listCases: () => listCases({ x: VALUES, y: VALUES }),
  getAnswer: ({ x, y }) => Math.abs(x - y) > Math.abs(x) - Math.abs(y),
  describeCase: ({ x, y }) => `(x, y) = (${formatNumber(x)}, ${formatNumber(y)})`,
  statements: {
    squares: {
      text: 'x² < y²',
      holds: ({ x, y }) => x ** 2 < y ** 2,
      reason: 'The right side is negative, so the answer is yes.',
    },
    quotient: {
      text: 'x/y < 1',
      holds: ({ x, y }) => x / y < 1,
      reason: 'Either the signs differ or |x| < |y|, and both give a yes.',
    },
    less: {
      text: 'x < y',
      holds: ({ x, y }) => x < y,
      reason: 'Two positives give a yes, and two negatives a no.',
    },
    positive: {
      text: 'y > 0',
      holds: ({ y }) => y > 0,
      reason: 'The value of x may be above or below y.',
    },
    negativeSum: {
      text: 'x + y < 0',
      holds: ({ x, y }) => x + y < 0,
      reason: 'The signs may match or differ.',
    },
  },
  variants: [
    { pair: ['squares', 'less'], key: 'A', difficulty: 1.3 },
    { pair: ['positive', 'quotient'], key: 'B', difficulty: 2 },
    {
      pair: ['less', 'positive'],
      key: 'C',
      together: 'Either x is negative or it is a smaller positive number, and both give a yes.',
    },
    { pair: ['quotient', 'squares'], key: 'D', difficulty: 2 },
    {
      pair: ['negativeSum', 'less'],
      key: 'E',
      together: 'Now x is negative and farther from 0, but y may have either sign.',
    },
  ],
};
