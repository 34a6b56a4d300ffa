import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  stem: 'If y is a number greater than −6, what is the value of y?',
  approach:
    'Squaring can introduce false roots. A square root is never negative, so test each root in the original equation.',
  listCases: () => listCases({ y: range(-5.75, 30, 0.25) }),
  getAnswer: ({ y }) => y,
  describeCase: ({ y }) => `y = ${formatNumber(y)}`,
  statements: {
    extraneous: {
      text: '√(y + 6) = y',
      holds: ({ y }) => Math.sqrt(y + 6) === y,
      reason: 'Squaring gives (y − 3)(y + 2) = 0, but √4 is not −2. Only 3 works.',
    },
    direct: {
      text: '2√(y + 13) = 8',
      holds: ({ y }) => 2 * Math.sqrt(y + 13) === 8,
      reason: 'Then y + 13 = 16, so y = 3.',
    },
    bothValid: {
      text: '5√(y + 6) = y + 12',
      holds: ({ y }) => 5 * Math.sqrt(y + 6) === y + 12,
      reason: 'Squaring gives (y − 3)(y + 2) = 0, and this time both roots work.',
    },
    absolute: {
      text: '√(y²) = 3',
      holds: ({ y }) => Math.abs(y) === 3,
      reason: 'The left side is |y|, not y.',
    },
    quadratic: {
      text: 'y(y − 1) = 6',
      holds: ({ y }) => y * (y - 1) === 6,
      reason: 'This factors as (y − 3)(y + 2) = 0.',
    },
  },
  variants: [
    {
      pair: ['extraneous', 'quadratic'],
      key: 'A',
      difficulty: 1,
      trap: 'Squaring one statement gives the other, yet they are not equivalent.',
    },
    { pair: ['absolute', 'direct'], key: 'B', difficulty: 0.3 },
    {
      pair: ['absolute', 'quadratic'],
      key: 'C',
      difficulty: 0.5,
      together: 'The only shared value is 3.',
    },
    { pair: ['direct', 'extraneous'], key: 'D' },
    {
      pair: ['bothValid', 'quadratic'],
      key: 'E',
      difficulty: 1.7,
      together: 'Both statements allow 3 and −2.',
    },
  ],
};
