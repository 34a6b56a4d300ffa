import {
  formatNumber,
  isWhole,
  listCases,
  listDivisors,
  listPrimeFactors,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  stem: 'A mason has t identical square tiles, where t > 1. Can all of the tiles be laid, uncut and without gaps or overlaps, to form one large square?',
  approach:
    'The question is whether t is a perfect square, that is, whether every prime in t has an even exponent.',
  listCases: () => listCases({ t: range(2, 2000) }),
  getAnswer: ({ t }) => isWhole(Math.sqrt(t)),
  describeCase: ({ t }) => `t = ${formatNumber(t)}`,
  statements: {
    oddDivisors: {
      text: 't has an odd number of positive divisors.',
      holds: ({ t }) => listDivisors(t).length % 2 === 1,
      reason:
        'Divisors pair off as d and t/d. The count is odd only if one divisor pairs with itself, making t a square.',
    },
    nineTimes: {
      text: '9t is the square of an integer.',
      holds: ({ t }) => isWhole(Math.sqrt(9 * t)),
      reason: 'Removing 3² from a square leaves every exponent even, so t is a square.',
    },
    repeatedPrimes: {
      text: 'For every prime p that divides t, p² also divides t.',
      holds: ({ t }) => listPrimeFactors(t).every((prime) => t % prime ** 2 === 0),
      reason: 'Every exponent is at least 2, but an exponent such as 3 is not even.',
    },
    between: {
      text: '33 < t < 70',
      holds: ({ t }) => t > 33 && t < 70,
      reason: 'The range holds both squares and other numbers.',
    },
    multiple: {
      text: 't is divisible by 36.',
      holds: ({ t }) => t % 36 === 0,
      reason: 'A multiple of a square need not be a square.',
    },
  },
  variants: [
    { pair: ['oddDivisors', 'multiple'], key: 'A', difficulty: 0.8 },
    { pair: ['repeatedPrimes', 'nineTimes'], key: 'B' },
    {
      pair: ['repeatedPrimes', 'between'],
      key: 'C',
      difficulty: 2.1,
      together:
        'A number that is not a square would need an odd exponent of at least 3. The smallest such numbers are 8, 27, 32 and 72, all outside the range, which leaves 36, 49 and 64.',
    },
    { pair: ['nineTimes', 'oddDivisors'], key: 'D', difficulty: 1.1 },
    {
      pair: ['multiple', 'repeatedPrimes'],
      key: 'E',
      together: 'The exponents of 2 and 3 are at least 2, and either may still be odd.',
    },
  ],
};
