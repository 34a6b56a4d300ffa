import { formatNumber, isWhole, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  stem: 'If t is a positive number, is the square root of t greater than 2t?',
  approach: 'Both sides are positive, so square them: t > 4t². The question is whether t < 1/4.',
  listCases: () => listCases({ t: range(0.01, 4, 0.01) }),
  getAnswer: ({ t }) => t > 4 * t ** 2,
  describeCase: ({ t }) => `t = ${formatNumber(t)}`,
  statements: {
    reciprocal: {
      text: '1/t > 5',
      holds: ({ t }) => 1 / t > 5,
      reason: 'Then t < 1/5, which is below 1/4.',
    },
    square: {
      text: 't² < 0.01',
      holds: ({ t }) => t < 0.1,
      reason: 'Then t < 0.1.',
    },
    fraction: {
      text: 't² < t',
      holds: ({ t }) => t ** 2 < t,
      reason: 'This gives only t < 1.',
    },
    smallSquare: {
      text: 't² < 0.09',
      holds: ({ t }) => t < 0.3,
      reason: 'This gives t < 0.3, which reaches just past 1/4.',
    },
    tenths: {
      text: '10t is an integer.',
      holds: ({ t }) => isWhole(10 * t),
      reason: 'Any number of tenths is allowed.',
    },
  },
  variants: [
    { pair: ['reciprocal', 'fraction'], key: 'A', difficulty: 1 },
    { pair: ['smallSquare', 'square'], key: 'B' },
    {
      pair: ['smallSquare', 'tenths'],
      key: 'C',
      difficulty: 1.3,
      together: 'Only 0.1 and 0.2 remain, and both are below 1/4.',
    },
    { pair: ['square', 'reciprocal'], key: 'D', difficulty: 1 },
    {
      pair: ['fraction', 'smallSquare'],
      key: 'E',
      difficulty: 1.4,
      together: 'Values from 0.25 up to 0.3 give a no.',
    },
  ],
};
