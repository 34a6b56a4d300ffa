import {
  formatFraction,
  formatNumber,
  isClose,
  listCases,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  stem: 'If x is a nonzero number, what is the value of x² + 1/x²?',
  approach:
    'Squaring x + 1/x or x − 1/x produces the expression, plus or minus 2. It is also unchanged when x is replaced by −x or by 1/x.',
  listCases: () => listCases({ x: range(-10, 10, 0.25).filter((x) => x !== 0) }),
  getAnswer: ({ x }) => x ** 2 + 1 / x ** 2,
  describeCase: ({ x }) => `x = ${formatNumber(x)}`,
  format: formatFraction,
  statements: {
    difference: {
      text: 'x − 1/x = 3/2',
      holds: ({ x }) => isClose(x - 1 / x, 1.5),
      reason: 'Squaring gives x² − 2 + 1/x² = 9/4, so the value is 17/4.',
    },
    reciprocalRoots: {
      text: '2x² − 5x + 2 = 0',
      holds: ({ x }) => 2 * x ** 2 - 5 * x + 2 === 0,
      reason: 'The roots, 2 and 1/2, are reciprocals, and both give 17/4.',
    },
    twoRoots: {
      text: 'x² − 3x + 2 = 0',
      holds: ({ x }) => x ** 2 - 3 * x + 2 === 0,
      reason: 'The roots are 1 and 2, which give different values.',
    },
    otherRoots: {
      text: 'x + 8/x = 6',
      holds: ({ x }) => isClose(x + 8 / x, 6),
      reason: 'Multiplying by x gives (x − 2)(x − 4) = 0.',
    },
    positive: {
      text: 'x = |x|',
      holds: ({ x }) => x > 0,
      reason: 'This says only that x is positive.',
    },
  },
  variants: [
    {
      pair: ['reciprocalRoots', 'twoRoots'],
      key: 'A',
      difficulty: 1.8,
      trap: 'Two values of x need not mean two values of the expression.',
    },
    { pair: ['positive', 'difference'], key: 'B' },
    {
      pair: ['twoRoots', 'otherRoots'],
      key: 'C',
      difficulty: 0.6,
      together: 'The only common root is 2, which gives 17/4.',
    },
    { pair: ['difference', 'reciprocalRoots'], key: 'D', difficulty: 1.7 },
    {
      pair: ['otherRoots', 'positive'],
      key: 'E',
      difficulty: 0.7,
      together: 'Both roots are positive.',
    },
  ],
};
