import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  stem: 'If n is a positive integer, is n divisible by 18?',
  approach: 'Since 18 = 2 × 3², n needs one factor of 2 and two factors of 3.',
  listCases: () => listCases({ n: range(1, 1000) }),
  getAnswer: ({ n }) => n % 18 === 0,
  describeCase: ({ n }) => `n = ${formatNumber(n)}`,
  statements: {
    fiveTimes: {
      text: '5n is divisible by 90.',
      holds: ({ n }) => (5 * n) % 90 === 0,
      reason: 'If 5n = 90k for an integer k, then n = 18k.',
    },
    square: {
      text: 'n² is divisible by 54.',
      holds: ({ n }) => n ** 2 % 54 === 0,
      reason:
        'Here 54 = 2 × 3³. A single 3 in n would put only two in n², so n has at least two 3s, and it must also be even.',
    },
    six: {
      text: 'n is divisible by 6.',
      holds: ({ n }) => n % 6 === 0,
      reason: 'This supplies the 2 but only one 3.',
    },
    fortyFive: {
      text: 'n is divisible by 45.',
      holds: ({ n }) => n % 45 === 0,
      reason: 'This supplies both 3s but not the 2.',
    },
    fifteen: {
      text: 'n is divisible by 15.',
      holds: ({ n }) => n % 15 === 0,
      reason: 'This supplies one 3 and no 2.',
    },
  },
  variants: [
    { pair: ['fiveTimes', 'six'], key: 'A', difficulty: -0.2 },
    {
      pair: ['fortyFive', 'square'],
      key: 'B',
      difficulty: 1.3,
      trap: 'Prime factors come in pairs in a square, so three 3s there imply a fourth.',
    },
    {
      pair: ['six', 'fortyFive'],
      key: 'C',
      difficulty: -0.1,
      together: 'n is a multiple of the least common multiple of 6 and 45, which is 90 = 5 × 18.',
    },
    { pair: ['square', 'fiveTimes'], key: 'D', difficulty: 1.2 },
    {
      pair: ['fifteen', 'six'],
      key: 'E',
      together:
        'The 3 in 15 and the 3 in 6 may be the same factor, so n need only be a multiple of 30.',
    },
  ],
};
