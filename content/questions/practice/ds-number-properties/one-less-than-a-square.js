import { formatNumber, isPrime, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  stem: 'If m is an integer greater than 3, is the integer m² − 1 divisible by 24?',
  approach:
    'Write m² − 1 as (m − 1)(m + 1). If m is odd, these are consecutive even numbers, which supply an 8. If m is not a multiple of 3, one of them supplies a 3.',
  listCases: () => listCases({ m: range(4, 300) }),
  getAnswer: ({ m }) => (m ** 2 - 1) % 24 === 0,
  describeCase: ({ m }) => `m = ${formatNumber(m)}`,
  statements: {
    prime: {
      text: 'm is a prime number.',
      holds: ({ m }) => isPrime(m),
      reason: 'A prime above 3 is odd and not a multiple of 3, so both factors appear.',
    },
    remainder: {
      text: 'When m is divided by 6, the remainder is 5.',
      holds: ({ m }) => m % 6 === 5,
      reason: 'Such an m is odd and not a multiple of 3.',
    },
    odd: {
      text: 'm + 7 is even.',
      holds: ({ m }) => (m + 7) % 2 === 0,
      reason: 'An odd m supplies the 8 but perhaps not the 3.',
    },
    notThree: {
      text: 'm + 7 is a multiple of 3.',
      holds: ({ m }) => (m + 7) % 3 === 0,
      reason: 'Then m + 1 supplies the 3, but m may be even.',
    },
    four: {
      text: 'When m is divided by 4, the remainder is 1.',
      holds: ({ m }) => m % 4 === 1,
      reason: 'Here m is odd but may be a multiple of 3.',
    },
  },
  variants: [
    { pair: ['prime', 'odd'], key: 'A', difficulty: 1.4 },
    { pair: ['four', 'remainder'], key: 'B' },
    { pair: ['odd', 'notThree'], key: 'C', together: 'The product contains both an 8 and a 3.' },
    { pair: ['remainder', 'prime'], key: 'D', difficulty: 1.6 },
    {
      pair: ['four', 'odd'],
      key: 'E',
      difficulty: 0.8,
      together: 'Neither statement rules out a multiple of 3.',
    },
  ],
};
