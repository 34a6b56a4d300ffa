import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  stem: 'Point P has coordinate p on the number line. What is the value of p?',
  approach: 'Read |p − a| as the distance from p to a. One distance usually allows two points.',
  listCases: () => listCases({ p: range(-20, 25, 0.25) }),
  getAnswer: ({ p }) => p,
  describeCase: ({ p }) => `p = ${formatNumber(p)}`,
  statements: {
    midpoint: {
      text: '|p + 1| = |p − 11|',
      holds: ({ p }) => Math.abs(p + 1) === Math.abs(p - 11),
      reason: 'The only point equally far from −1 and 11 is their midpoint, 5.',
    },
    extraneous: {
      text: '|p + 4| = 2p − 1',
      holds: ({ p }) => Math.abs(p + 4) === 2 * p - 1,
      reason: 'The two cases give 5 and −1, but −1 makes the right side negative. Only 5 works.',
    },
    fromTwo: {
      text: '|p − 2| = 3',
      holds: ({ p }) => Math.abs(p - 2) === 3,
      reason: 'The point is 3 units to either side of 2.',
    },
    fromNine: {
      text: '|9 − p| = 4',
      holds: ({ p }) => Math.abs(9 - p) === 4,
      reason: 'The point is 4 units to either side of 9.',
    },
    scaled: {
      text: '|4 − 2p| = 6',
      holds: ({ p }) => Math.abs(4 - 2 * p) === 6,
      reason: 'Here 4 − 2p is 6 or −6.',
    },
  },
  variants: [
    { pair: ['midpoint', 'fromNine'], key: 'A' },
    {
      pair: ['fromTwo', 'extraneous'],
      key: 'B',
      difficulty: 1.2,
      trap: 'When a variable stands outside the bars, check each root in the original equation.',
    },
    {
      pair: ['fromTwo', 'fromNine'],
      key: 'C',
      difficulty: -0.6,
      together: 'The only point on both lists is 5.',
    },
    { pair: ['extraneous', 'midpoint'], key: 'D', difficulty: 1.2 },
    {
      pair: ['scaled', 'fromTwo'],
      key: 'E',
      difficulty: -0.1,
      together: 'Both statements allow the same two points.',
    },
  ],
};
