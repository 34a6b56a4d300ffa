import { formatNumber, isWhole, listPermutations, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  stem: 'In the correctly worked addition PQ + QP = S, PQ and QP are two-digit integers formed from the different nonzero digits P and Q. What is the value of S?',
  approach:
    'The sum is (10P + Q) + (10Q + P) = 11(P + Q), so you need only P + Q, which lies from 3 to 17.',
  listCases: () =>
    listPermutations(range(1, 9), 2).map(([p, q]) => ({ p, q, total: 10 * p + q + (10 * q + p) })),
  getAnswer: ({ total }) => total,
  describeCase: ({ p, q }) => `P = ${formatNumber(p)} with Q = ${formatNumber(q)}`,
  statements: {
    nine: {
      text: 'S is a multiple of 9.',
      holds: ({ total }) => total % 9 === 0,
      reason: 'Then P + Q is a multiple of 9, and 18 is out of reach. So S = 99.',
    },
    square: {
      text: 'S is the square of an integer.',
      holds: ({ total }) => isWhole(Math.sqrt(total)),
      reason: 'A square divisible by 11 is divisible by 121, so S = 121.',
    },
    lastDigit: {
      text: 'The units digit of S is 1.',
      holds: ({ total }) => total % 10 === 1,
      reason: 'Then P + Q ends in 1, and it cannot be 1. So S = 121.',
    },
    lastFour: {
      text: 'The units digit of S is 4.',
      holds: ({ total }) => total % 10 === 4,
      reason: 'Then P + Q is 4 or 14.',
    },
    threeDigits: {
      text: 'S is greater than 100.',
      holds: ({ total }) => total > 100,
      reason: 'This gives only P + Q ≥ 10.',
    },
    gap: {
      text: 'P − Q = 2',
      holds: ({ p, q }) => p - q === 2,
      reason: 'A difference does not fix the sum.',
    },
    order: {
      text: 'P > Q',
      holds: ({ p, q }) => p > q,
      reason: 'The order of the digits does not affect S.',
    },
  },
  variants: [
    { pair: ['nine', 'order'], key: 'A' },
    { pair: ['threeDigits', 'square'], key: 'B', difficulty: 1.5 },
    {
      pair: ['lastFour', 'threeDigits'],
      key: 'C',
      difficulty: 1,
      together: 'Only P + Q = 14 remains, so S = 154.',
    },
    { pair: ['lastDigit', 'square'], key: 'D', difficulty: 1.7 },
    {
      pair: ['gap', 'lastFour'],
      key: 'E',
      difficulty: 1.1,
      together: 'Both 3 and 1, and 8 and 6, fit.',
    },
  ],
};
