import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  stem: 'Last month the only changes to the balance of an account were 3 deposits of d dollars each and 5 withdrawals of w dollars each. Was the balance greater at the end of the month than at the start?',
  approach:
    'The question is whether 3d > 5w, that is, whether d/w > 5/3. A ratio can settle this; a difference in dollars cannot show that it is true.',
  listCases: () => listCases({ d: range(10, 400, 10), w: range(10, 400, 10) }),
  getAnswer: ({ d, w }) => 3 * d > 5 * w,
  describeCase: ({ d, w }) => `d = ${d} with w = ${w}`,
  statements: {
    double: {
      text: 'd > 2w',
      holds: ({ d, w }) => d > 2 * w,
      reason: 'The ratio d/w exceeds 2, which exceeds 5/3.',
    },
    sevenFourths: {
      text: '4d > 7w',
      holds: ({ d, w }) => 4 * d > 7 * w,
      reason: 'The ratio d/w exceeds 7/4 = 1.75, which exceeds 5/3.',
    },
    gap: {
      text: 'd > w + 100',
      holds: ({ d, w }) => d > w + 100,
      reason: 'A gap of $100 matters little when both amounts are large.',
    },
    threeHalves: {
      text: '2d > 3w',
      holds: ({ d, w }) => 2 * d > 3 * w,
      reason: 'A ratio above 3/2 may still be below 5/3.',
    },
  },
  variants: [
    { pair: ['double', 'gap'], key: 'A', difficulty: 0 },
    { pair: ['threeHalves', 'sevenFourths'], key: 'B', difficulty: 0.7 },
    { pair: ['sevenFourths', 'double'], key: 'D', difficulty: 0.4 },
  ],
};
