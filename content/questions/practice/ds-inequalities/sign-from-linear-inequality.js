import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  stem: 'At dawn, the temperature at a mountain hut was t degrees Celsius. Was the temperature below 0 degrees Celsius?',
  approach:
    'Solve each inequality for t, reversing the sign whenever you divide by a negative number.',
  listCases: () => listCases({ t: range(-15, 15, 0.25) }),
  getAnswer: ({ t }) => t < 0,
  describeCase: ({ t }) => `t = ${formatNumber(t)}`,
  statements: {
    flipped: {
      text: '4 − 3t > 10',
      holds: ({ t }) => 4 - 3 * t > 10,
      reason: 'Then −3t > 6, so t < −2.',
    },
    multiples: {
      text: '5t < 2t',
      holds: ({ t }) => 5 * t < 2 * t,
      reason: 'Then 3t < 0.',
    },
    ceiling: {
      text: 't + 5 < 8',
      holds: ({ t }) => t + 5 < 8,
      reason: 'This gives t < 3.',
    },
    square: {
      text: 't² > 9',
      holds: ({ t }) => t ** 2 > 9,
      reason: 'Then t is above 3 or below −3.',
    },
    floor: {
      text: '−2t < 12',
      holds: ({ t }) => -2 * t < 12,
      reason: 'This gives t > −6.',
    },
  },
  variants: [
    { pair: ['flipped', 'ceiling'], key: 'A', difficulty: -1 },
    { pair: ['square', 'multiples'], key: 'B', difficulty: -0.6 },
    {
      pair: ['ceiling', 'square'],
      key: 'C',
      difficulty: -0.1,
      together: 'Only the values below −3 remain.',
    },
    { pair: ['multiples', 'flipped'], key: 'D' },
    {
      pair: ['floor', 'ceiling'],
      key: 'E',
      difficulty: -1,
      together: 'The range from −6 to 3 lies on both sides of 0.',
    },
  ],
};
