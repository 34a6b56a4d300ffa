import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  stem: 'For any number x, [x] denotes the greatest integer that is less than or equal to x. What is the value of [t]?',
  approach:
    'The exact value of t is not needed, only the two consecutive integers between which it lies.',
  listCases: () => listCases({ t: range(-6, 8, 0.25) }),
  getAnswer: ({ t }) => Math.floor(t),
  describeCase: ({ t }) => `t = ${formatNumber(t)}`,
  statements: {
    doubled: {
      text: '[2t] = 5',
      holds: ({ t }) => Math.floor(2 * t) === 5,
      reason: 'Then 5 ≤ 2t < 6, so 2.5 ≤ t < 3 and [t] = 2.',
    },
    above: {
      text: '3t − 1 > 5',
      holds: ({ t }) => 3 * t - 1 > 5,
      reason: 'This gives only t > 2.',
    },
    square: {
      text: 't² < 9',
      holds: ({ t }) => t * t < 9,
      reason: 'This allows anything between −3 and 3.',
    },
    below: { text: '2t < 7', holds: ({ t }) => 2 * t < 7, reason: 'This gives only t < 3.5.' },
  },
  variants: [
    { pair: ['doubled', 'square'], key: 'A', difficulty: 0.7 },
    {
      pair: ['above', 'square'],
      key: 'C',
      difficulty: 0.2,
      together: 'Now 2 < t < 3, so [t] = 2.',
    },
    {
      pair: ['below', 'above'],
      key: 'E',
      together: 'The range 2 < t < 3.5 has values on both sides of 3.',
    },
  ],
};
