import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  stem: 'If c and d are two numbers on the number line, is c² greater than d²?',
  approach:
    'Since c² − d² = (c + d)(c − d), the question is whether those two factors share a sign, that is, whether |c| > |d|.',
  listCases: () => listCases({ c: range(-6, 6, 0.25), d: range(-6, 6, 0.25) }),
  getAnswer: ({ c, d }) => c ** 2 > d ** 2,
  describeCase: ({ c, d }) => `(c, d) = (${formatNumber(c)}, ${formatNumber(d)})`,
  statements: {
    absolute: {
      text: 'c + |d| < 0',
      holds: ({ c, d }) => c + Math.abs(d) < 0,
      reason: 'Then −c > |d|, so c is farther from 0.',
    },
    negatives: {
      text: 'c < d < 0',
      holds: ({ c, d }) => c < d && d < 0,
      reason: 'Of two negative numbers, the lesser is farther from 0.',
    },
    less: {
      text: 'c − d < 0',
      holds: ({ c, d }) => c < d,
      reason: 'The sign of c + d is unknown.',
    },
    negativeSum: {
      text: 'c + d < 0',
      holds: ({ c, d }) => c + d < 0,
      reason: 'The sign of c − d is unknown.',
    },
    negative: {
      text: 'c³ < 0',
      holds: ({ c }) => c < 0,
      reason: 'This makes c negative but says nothing of d.',
    },
  },
  variants: [
    { pair: ['absolute', 'less'], key: 'A', difficulty: 1 },
    { pair: ['negativeSum', 'negatives'], key: 'B', difficulty: 0.2 },
    {
      pair: ['less', 'negativeSum'],
      key: 'C',
      together: 'Two negative factors have a positive product.',
    },
    { pair: ['negatives', 'absolute'], key: 'D', difficulty: 0.9 },
    {
      pair: ['negative', 'less'],
      key: 'E',
      difficulty: 0.3,
      together: 'The greater number d may be a small negative or a large positive.',
    },
  ],
};
