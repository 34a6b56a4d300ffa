import { formatFraction, isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.4,
  stem: 'Each candy in a tin has exactly one of three flavors: lemon, mint, or cherry. If one candy is chosen at random, what is the probability that it is lemon?',
  approach:
    'The three probabilities add to 1. The share of lemon candies is enough; their number is not needed.',
  listCases: () => listCases({ lemon: range(1, 12), mint: range(1, 12), cherry: range(1, 15) }),
  getAnswer: ({ lemon, mint, cherry }) => lemon / (lemon + mint + cherry),
  format: formatFraction,
  describeCase: ({ lemon, mint, cherry }) => `${lemon} lemon, ${mint} mint, ${cherry} cherry`,
  statements: {
    complement: {
      text: 'The probability that the candy is either mint or cherry is 7/10.',
      holds: ({ lemon, mint, cherry }) => isClose((mint + cherry) / (lemon + mint + cherry), 0.7),
      reason: 'Lemon takes the remaining 3/10.',
    },
    ratio: {
      text: 'The tin holds 3 lemon candies for every 7 candies that are not lemon.',
      holds: ({ lemon, mint, cherry }) => 7 * lemon === 3 * (mint + cherry),
      reason: 'Three of every 10 candies are lemon.',
    },
    mint: {
      text: 'The probability that the candy is mint is 1/5.',
      holds: ({ lemon, mint, cherry }) => lemon + cherry === 4 * mint,
      reason: 'Lemon and cherry share the other 4/5 in an unknown way.',
    },
    cherry: {
      text: 'Half of the candies in the tin are cherry.',
      holds: ({ lemon, mint, cherry }) => cherry === lemon + mint,
      reason: 'Lemon and mint share the other half in an unknown way.',
    },
  },
  variants: [
    { pair: ['mint', 'complement'], key: 'B', difficulty: -1.6 },
    { pair: ['cherry', 'mint'], key: 'C', together: '1 − 1/2 − 1/5 = 3/10.' },
    { pair: ['ratio', 'complement'], key: 'D', difficulty: -1.1 },
  ],
};
