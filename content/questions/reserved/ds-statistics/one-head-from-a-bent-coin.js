import { isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  stem: 'A bent coin lands heads with probability p on each toss and otherwise lands tails. If it is tossed twice, and the tosses are independent, what is the probability that it lands heads exactly once?',
  approach:
    'The probability is 2p(1 − p). Swapping p and 1 − p leaves it unchanged, so two possible values of p can give one answer.',
  listCases: () => listCases({ p: range(0.05, 0.95, 0.05) }),
  getAnswer: ({ p }) => 2 * p * (1 - p),
  describeCase: ({ p }) => `p = ${p}`,
  statements: {
    gap: {
      text: 'On one toss, the probabilities of heads and of tails differ by 0.4.',
      holds: ({ p }) => isClose(Math.abs(2 * p - 1), 0.4),
      reason: 'p is 0.7 or 0.3, and either gives 2 × 0.7 × 0.3 = 0.42.',
    },
    squares: {
      text: 'p² + (1 − p)² = 0.58',
      holds: ({ p }) => isClose(p * p + (1 - p) ** 2, 0.58),
      reason:
        'This is the probability of two heads or two tails, so the answer is 1 − 0.58 = 0.42.',
    },
    favored: {
      text: 'The coin is more likely to land heads than tails.',
      holds: ({ p }) => p > 0.5,
      reason: 'This shows only that p > 0.5.',
    },
    bound: {
      text: 'The probability that both tosses land heads is less than 0.25.',
      holds: ({ p }) => p * p < 0.25,
      reason: 'This shows only that p < 0.5.',
    },
  },
  variants: [
    { pair: ['gap', 'favored'], key: 'A' },
    { pair: ['bound', 'squares'], key: 'B', difficulty: 1.9 },
    { pair: ['squares', 'gap'], key: 'D', difficulty: 1.7 },
  ],
};
