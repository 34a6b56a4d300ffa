import { formatNumber, listCases, listPrimeFactors, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  stem: 'If j and k are integers greater than 1, is j a factor of k?',
  approach: 'For j to divide k, each prime must appear in k at least as often as it does in j.',
  listCases: () => listCases({ j: range(2, 60), k: range(2, 120) }),
  getAnswer: ({ j, k }) => k % j === 0,
  describeCase: ({ j, k }) => `(j, k) = (${formatNumber(j)}, ${formatNumber(k)})`,
  statements: {
    total: {
      text: 'j is a factor of 3j + k.',
      holds: ({ j, k }) => (3 * j + k) % j === 0,
      reason: 'Removing 3j from a multiple of j leaves a multiple of j.',
    },
    squares: {
      text: 'j² is a factor of k².',
      holds: ({ j, k }) => k ** 2 % j ** 2 === 0,
      reason: 'Squaring doubles every exponent on both sides, so the comparison is unchanged.',
    },
    primes: {
      text: 'Every prime factor of j is also a factor of k.',
      holds: ({ j, k }) => listPrimeFactors(j).every((prime) => k % prime === 0),
      reason: 'A prime may appear more often in j than in k.',
    },
    squareFree: {
      text: 'j is not divisible by the square of any prime.',
      holds: ({ j }) => listPrimeFactors(j).every((prime) => j % prime ** 2 !== 0),
      reason: 'This says nothing about k.',
    },
    square: {
      text: 'j is a factor of k².',
      holds: ({ j, k }) => k ** 2 % j === 0,
      reason: 'The square has each prime twice as often as k does.',
    },
  },
  variants: [
    { pair: ['total', 'primes'], key: 'A', difficulty: 0.9 },
    { pair: ['square', 'squares'], key: 'B' },
    {
      pair: ['square', 'squareFree'],
      key: 'C',
      difficulty: 2,
      together: 'Each prime of j appears once in j, and it divides k² and therefore k.',
    },
    { pair: ['squares', 'total'], key: 'D', difficulty: 1.1 },
    {
      pair: ['primes', 'square'],
      key: 'E',
      difficulty: 1.4,
      together: 'Neither statement stops a prime from appearing twice in j and once in k.',
    },
  ],
};
