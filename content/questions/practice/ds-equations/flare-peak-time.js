import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  stem: 'The height of a flare, in meters, t seconds after it is fired is h = c − 5(t − k)², where c and k are positive constants. How many seconds after it is fired does the flare reach its greatest height?',
  approach:
    'The peak comes at t = k, and the path is symmetric about that time. You need k but not c.',
  listCases: () =>
    listCases({ c: range(5, 300, 5), k: range(0.5, 7, 0.5) })
      .filter(({ c, k }) => c >= 5 * k ** 2)
      .map(({ c, k }) => ({ c, k, getHeight: (time) => c - 5 * (time - k) ** 2 })),
  getAnswer: ({ k }) => k,
  describeCase: ({ c, k }) => `c = ${formatNumber(c)} with k = ${formatNumber(k)}`,
  statements: {
    symmetric: {
      text: 'The flare is at the same height at t = 1 and at t = 5.',
      holds: ({ getHeight }) => getHeight(1) === getHeight(5),
      reason: 'The peak is midway, at t = 3.',
    },
    rise: {
      text: 'The flare is 25 meters higher at t = 1 than at t = 0.',
      holds: ({ getHeight }) => getHeight(1) - getHeight(0) === 25,
      reason: 'The constant c cancels, leaving 10k − 5 = 25, so k = 3.',
    },
    peak: {
      text: 'The greatest height of the flare is 80 meters.',
      holds: ({ c }) => c === 80,
      reason: 'This gives c but not k, since the flare need not start from height 0.',
    },
    launch: {
      text: 'The flare is fired from a height of 35 meters.',
      holds: ({ getHeight }) => getHeight(0) === 35,
      reason: 'This gives c − 5k² = 35, with c unknown.',
    },
    point: {
      text: 'At t = 2, the height of the flare is 75 meters.',
      holds: ({ getHeight }) => getHeight(2) === 75,
      reason: 'This is one equation in c and k.',
    },
  },
  variants: [
    { pair: ['symmetric', 'peak'], key: 'A', difficulty: 1 },
    { pair: ['peak', 'rise'], key: 'B' },
    {
      pair: ['peak', 'launch'],
      key: 'C',
      difficulty: 0.8,
      together: 'From 5k² = 45 and k > 0, k = 3.',
    },
    { pair: ['rise', 'symmetric'], key: 'D', difficulty: 1.6 },
    {
      pair: ['point', 'peak'],
      key: 'E',
      difficulty: 1.7,
      together: 'From (2 − k)² = 1, the flare may be rising or falling at t = 2.',
    },
  ],
};
