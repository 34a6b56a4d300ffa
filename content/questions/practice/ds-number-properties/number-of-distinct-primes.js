import { formatNumber, listCases, listPrimeFactors, range } from '@ascentile/content/authoring';

const countPrimes = (n) => new Set(listPrimeFactors(n)).size;

export default {
  difficulty: 0.5,
  stem: 'If w is an integer greater than 1, how many different prime numbers are factors of w?',
  approach:
    'Raising w to a power adds no new primes. Multiplying w by a prime adds one only if w lacks that prime.',
  listCases: () => listCases({ w: range(2, 500) }),
  getAnswer: ({ w }) => countPrimes(w),
  describeCase: ({ w }) => `w = ${formatNumber(w)}`,
  statements: {
    cube: {
      text: 'w³ has exactly 2 different prime factors.',
      holds: ({ w }) => countPrimes(w ** 3) === 2,
      reason: 'A cube has the same primes as its base, so w has 2.',
    },
    between: {
      text: 'w is a multiple of 10 and a factor of 1,000.',
      holds: ({ w }) => w % 10 === 0 && 1000 % w === 0,
      reason: 'It contains 2 and 5, and it can contain nothing else.',
    },
    fiveTimes: {
      text: '5w has exactly 2 different prime factors.',
      holds: ({ w }) => countPrimes(5 * w) === 2,
      reason: 'The 5 may or may not be new.',
    },
    multiple: {
      text: 'w is a multiple of 25.',
      holds: ({ w }) => w % 25 === 0,
      reason: 'There may be other primes besides 5.',
    },
    tenTimes: {
      text: '10w has exactly 2 different prime factors.',
      holds: ({ w }) => countPrimes(10 * w) === 2,
      reason: 'Then w is built from 2s, from 5s or from both.',
    },
  },
  variants: [
    { pair: ['cube', 'multiple'], key: 'A', difficulty: 0.1 },
    { pair: ['tenTimes', 'between'], key: 'B' },
    {
      pair: ['fiveTimes', 'multiple'],
      key: 'C',
      difficulty: 0.8,
      together: 'Since w already contains 5, it has the same 2 primes as 5w.',
    },
    { pair: ['between', 'cube'], key: 'D' },
    {
      pair: ['fiveTimes', 'tenTimes'],
      key: 'E',
      difficulty: 1.3,
      together: 'Now w is even, but it may or may not contain a 5.',
    },
  ],
};
