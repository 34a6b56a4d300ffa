import { formatNumber, isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  stem: 'An electrician cut a cable into two pieces of different lengths, with nothing left over. How many meters long was the longer piece?',
  approach:
    'Call the pieces L and S. You need two different equations, or one in which S does not appear.',
  listCases: () =>
    listCases({ long: range(1, 60, 0.5), short: range(1, 40, 0.5) }).filter(
      ({ long, short }) => long > short,
    ),
  getAnswer: ({ long }) => long,
  describeCase: ({ long, short }) => `pieces of ${formatNumber(long)} and ${formatNumber(short)}`,
  statements: {
    rest: {
      text: 'The whole cable was 18 meters longer than the shorter piece.',
      holds: ({ long, short }) => long + short === short + 18,
      reason: 'The whole minus the shorter piece is the longer piece, 18 meters.',
    },
    third: {
      text: 'The longer piece was 12 meters longer than 1/3 of its own length.',
      holds: ({ long }) => isClose(long, 12 + long / 3),
      reason: 'Two thirds of L is 12, so L = 18.',
    },
    total: {
      text: 'The whole cable was 30 meters long.',
      holds: ({ long, short }) => long + short === 30,
      reason: 'The cut could be anywhere but the middle.',
    },
    ratio: {
      text: 'One piece was 2/3 as long as the other.',
      holds: ({ long, short }) => 3 * short === 2 * long,
      reason: 'A ratio gives no length.',
    },
    share: {
      text: 'The shorter piece was 40 percent of the whole cable.',
      holds: ({ long, short }) => 5 * short === 2 * (long + short),
      reason: 'A percent gives no length.',
    },
  },
  variants: [
    { pair: ['rest', 'ratio'], key: 'A', difficulty: -0.6 },
    { pair: ['total', 'third'], key: 'B' },
    {
      pair: ['ratio', 'total'],
      key: 'C',
      difficulty: -1.4,
      together: 'The longer piece is 3/5 of 30, or 18 meters.',
    },
    { pair: ['third', 'rest'], key: 'D', difficulty: -0.5 },
    { pair: ['share', 'ratio'], key: 'E', together: 'Both statements give the ratio 3 to 2.' },
  ],
};
