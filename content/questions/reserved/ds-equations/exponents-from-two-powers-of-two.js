import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  stem: 'If a and b are positive integers, m = 2ᵃ, and n = 2ᵇ, what is the value of the product mn?',
  approach:
    'The product is 2ᵃ⁺ᵇ, so a + b is enough. A sum or difference of powers of 2 factors into a power of 2 and an odd number in only one way.',
  listCases: () => listCases({ a: range(1, 14), b: range(1, 14) }),
  getAnswer: ({ a, b }) => 2 ** (a + b),
  describeCase: ({ a, b }) => `a = ${a} with b = ${b}`,
  statements: {
    total: {
      text: 'm + n = 40',
      holds: ({ a, b }) => 2 ** a + 2 ** b === 40,
      reason:
        'The larger power is at least 20 and less than 40, so the two are 32 and 8 in some order.',
    },
    gap: {
      text: 'm − n = 24',
      holds: ({ a, b }) => 2 ** a - 2 ** b === 24,
      reason: '2ᵇ(2ᵃ⁻ᵇ − 1) = 8 × 3 forces n = 8 and m = 32.',
    },
    ratio: {
      text: 'm = 4n',
      holds: ({ a, b }) => a === b + 2,
      reason: 'This gives only a = b + 2.',
    },
    tower: {
      text: 'mᵇ = 64',
      holds: ({ a, b }) => a * b === 6,
      reason: 'The exponents multiply, so ab = 6.',
    },
    greater: { text: 'm > n', holds: ({ a, b }) => a > b, reason: 'This gives only a > b.' },
  },
  variants: [
    { pair: ['gap', 'ratio'], key: 'A', difficulty: 1.9 },
    { pair: ['total', 'gap'], key: 'D', difficulty: 1.8 },
    {
      pair: ['tower', 'greater'],
      key: 'E',
      difficulty: 1,
      together: 'Two factor pairs of 6 have a > b.',
    },
  ],
};
