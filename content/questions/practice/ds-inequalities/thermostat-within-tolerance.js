import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.2,
  stem: 'A vaccine refrigerator passes inspection if its temperature t, in degrees Celsius, satisfies |t − 5| ≤ 3, and otherwise it fails. Did the refrigerator pass?',
  approach:
    'The passing range is 2 ≤ t ≤ 8. A statement is sufficient if its range lies wholly inside or wholly outside that one.',
  listCases: () => listCases({ t: range(-12, 16, 0.25) }),
  getAnswer: ({ t }) => Math.abs(t - 5) <= 3,
  describeCase: ({ t }) => `t = ${formatNumber(t)}`,
  statements: {
    narrow: {
      text: '|t − 4| < 1',
      holds: ({ t }) => Math.abs(t - 4) < 1,
      reason: 'The range from 3 to 5 lies inside the passing range.',
    },
    doubled: {
      text: '7 < 2t + 1 < 15',
      holds: ({ t }) => 2 * t + 1 > 7 && 2 * t + 1 < 15,
      reason: 'Subtracting 1 and halving gives 3 < t < 7, inside the passing range.',
    },
    low: {
      text: '|t| < 6',
      holds: ({ t }) => Math.abs(t) < 6,
      reason: 'The range from −6 to 6 includes temperatures that are too cold.',
    },
    high: {
      text: '|t − 7| < 4',
      holds: ({ t }) => Math.abs(t - 7) < 4,
      reason: 'The range from 3 to 11 includes temperatures that are too warm.',
    },
    positive: {
      text: 't > 0',
      holds: ({ t }) => t > 0,
      reason: 'Positive temperatures lie both inside and outside the range.',
    },
  },
  variants: [
    { pair: ['narrow', 'high'], key: 'A' },
    { pair: ['low', 'doubled'], key: 'B', difficulty: -0.3 },
    {
      pair: ['low', 'high'],
      key: 'C',
      difficulty: 0.3,
      together: 'The ranges overlap from 3 to 6, all of which passes.',
    },
    { pair: ['doubled', 'narrow'], key: 'D', difficulty: -0.3 },
    {
      pair: ['positive', 'low'],
      key: 'E',
      together: 'The range from 0 to 6 still includes temperatures below 2.',
    },
  ],
};
