import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  stem: 'Poplars are planted at equal intervals along one side of a straight lane, with one at each end of the lane. How many poplars are there?',
  approach:
    'The number of trees is one more than the number of gaps, which is the length divided by the interval.',
  listCases: () => listCases({ gaps: range(2, 60), interval: range(1, 40) }),
  getAnswer: ({ gaps }) => gaps + 1,
  describeCase: ({ gaps, interval }) =>
    `${formatNumber(gaps * interval)} meters with gaps of ${formatNumber(interval)}`,
  statements: {
    ratio: {
      text: 'The lane is 15 times as long as the interval between neighboring poplars.',
      holds: ({ gaps }) => gaps === 15,
      reason: 'Fifteen gaps need 16 trees.',
    },
    halved: {
      text: 'Planting one more tree midway between each pair of neighbors would bring the total to 31.',
      holds: ({ gaps }) => 2 * gaps + 1 === 31,
      reason: 'With n trees there are n − 1 gaps, so 2n − 1 = 31 and n = 16.',
    },
    length: {
      text: 'The lane is 120 meters long.',
      holds: ({ gaps, interval }) => gaps * interval === 120,
      reason: 'The interval is unknown.',
    },
    fourth: {
      text: 'The first and fourth poplars are 24 meters apart.',
      holds: ({ interval }) => 3 * interval === 24,
      reason: 'The interval is 8 meters, but the length is unknown.',
    },
    interval: {
      text: 'Neighboring poplars are 8 meters apart.',
      holds: ({ interval }) => interval === 8,
      reason: 'The length is unknown.',
    },
  },
  variants: [
    { pair: ['ratio', 'length'], key: 'A' },
    { pair: ['interval', 'halved'], key: 'B', difficulty: -0.1 },
    {
      pair: ['length', 'fourth'],
      key: 'C',
      difficulty: -0.9,
      together: 'There are 120/8 = 15 gaps and 16 trees.',
    },
    { pair: ['halved', 'ratio'], key: 'D', difficulty: -0.1 },
    {
      pair: ['fourth', 'interval'],
      key: 'E',
      difficulty: -1,
      together: 'Both give the interval, and neither gives the length.',
    },
  ],
};
