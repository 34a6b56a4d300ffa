import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  stem: 'A goalkeeper faced s penalty kicks last season and saved k of them, where 0 < k < s. Did she save more than half of the kicks?',
  approach: 'The question is whether she saved more than she missed: 2k > s.',
  listCases: () => listCases({ s: range(2, 60), k: range(1, 59) }).filter(({ s, k }) => k < s),
  getAnswer: ({ s, k }) => 2 * k > s,
  describeCase: ({ s, k }) => `(s, k) = (${formatNumber(s)}, ${formatNumber(k)})`,
  statements: {
    gap: {
      text: 'She saved 3 more kicks than she failed to save.',
      holds: ({ s, k }) => k - (s - k) === 3,
      reason: 'More saves than misses is more than half.',
    },
    ratio: {
      text: '5k > 3s',
      holds: ({ s, k }) => 5 * k > 3 * s,
      reason: 'She saved more than 3/5 of the kicks.',
    },
    saves: {
      text: 'k > 9',
      holds: ({ k }) => k > 9,
      reason: 'The number of kicks is unknown.',
    },
    kicks: {
      text: 's < 20',
      holds: ({ s }) => s < 20,
      reason: 'The number of saves is unknown.',
    },
    manyKicks: {
      text: 's > 15',
      holds: ({ s }) => s > 15,
      reason: 'The number of saves is unknown.',
    },
  },
  variants: [
    { pair: ['gap', 'kicks'], key: 'A', difficulty: -1 },
    { pair: ['saves', 'ratio'], key: 'B' },
    {
      pair: ['saves', 'kicks'],
      key: 'C',
      difficulty: -0.6,
      together: 'At least 10 of at most 19 is more than half.',
    },
    { pair: ['ratio', 'gap'], key: 'D', difficulty: -0.7 },
    {
      pair: ['manyKicks', 'saves'],
      key: 'E',
      difficulty: -1.1,
      together: 'The number of kicks has no ceiling.',
    },
  ],
};
