import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  stem: 'On Monday, the ratio of volunteers to paid staff at an animal shelter was 3 to 2. On Tuesday, some new volunteers joined, and there were no other changes. How many paid staff does the shelter have?',
  approach:
    "Write Monday's numbers as 3k and 2k, with j newcomers. Ratios alone cannot give k; some actual count must enter.",
  listCases: () => listCases({ k: range(1, 40), joined: range(1, 60) }),
  getAnswer: ({ k }) => 2 * k,
  describeCase: ({ k, joined }) =>
    `${formatNumber(3 * k)} volunteers and ${formatNumber(2 * k)} staff joined by ${formatNumber(joined)} more`,
  statements: {
    gap: {
      text: 'On Monday, there were 6 more volunteers than paid staff.',
      holds: ({ k }) => 3 * k - 2 * k === 6,
      reason: 'The gap is k, so k = 6 and there are 12 paid staff.',
    },
    total: {
      text: 'On Monday, the shelter had between 26 and 34 volunteers and paid staff in all.',
      holds: ({ k }) => 5 * k > 26 && 5 * k < 34,
      reason: 'The total is a multiple of 5, so it is 30, with 12 paid staff.',
    },
    newRatio: {
      text: 'After the newcomers joined, the ratio of volunteers to paid staff was 2 to 1.',
      holds: ({ k, joined }) => 3 * k + joined === 4 * k,
      reason: 'This gives j = k but no count.',
    },
    joined: {
      text: 'Six volunteers joined on Tuesday.',
      holds: ({ joined }) => joined === 6,
      reason: 'This is not linked to k.',
    },
    growth: {
      text: 'The newcomers increased the number of volunteers by 1/3.',
      holds: ({ k, joined }) => 3 * joined === 3 * k,
      reason: 'One third of 3k is k, so j = k, with no count.',
    },
  },
  variants: [
    { pair: ['gap', 'newRatio'], key: 'A', difficulty: -0.4 },
    { pair: ['joined', 'total'], key: 'B', difficulty: 0.6 },
    {
      pair: ['newRatio', 'joined'],
      key: 'C',
      difficulty: 0,
      together: 'Since k = j = 6, there are 12 paid staff.',
    },
    { pair: ['total', 'gap'], key: 'D', difficulty: 0.6 },
    { pair: ['growth', 'newRatio'], key: 'E', together: 'Both statements say that j = k.' },
  ],
};
