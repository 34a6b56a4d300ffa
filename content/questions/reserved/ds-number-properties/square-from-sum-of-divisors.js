import { listDivisors, median, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 2.3,
  stem: 'For the positive integer n, let s be the sum of all the positive divisors of n, including 1 and n. Is n the square of an integer?',
  approach:
    'Divisors pair off, except for a square root, so squares are exactly the numbers with an odd number of divisors.',
  listCases: () => range(1, 400).map((n) => ({ n, s: sum(listDivisors(n)) })),
  getAnswer: ({ n }) => Number.isInteger(Math.sqrt(n)),
  describeCase: ({ n, s }) => `n = ${n} with s = ${s}`,
  statements: {
    oddSum: {
      text: 's is odd.',
      holds: ({ s }) => s % 2 === 1,
      reason:
        'Even divisors do not affect whether s is odd, so n has an odd number of odd divisors. That makes the odd part of n a square but leaves the power of 2 free.',
    },
    odd: {
      text: 'n is odd.',
      holds: ({ n }) => n % 2 === 1,
      reason: 'Some odd numbers are squares and some are not.',
    },
    four: {
      text: 'n is a multiple of 4.',
      holds: ({ n }) => n % 4 === 0,
      reason: 'One square factor does not make n a square.',
    },
    middle: {
      text: 'The median of the positive divisors of n is itself a divisor of n.',
      holds: ({ n }) => listDivisors(n).includes(median(listDivisors(n))),
      reason:
        'With an even number of divisors, the median would fall strictly between two neighboring ones. So the number of divisors is odd.',
    },
  },
  variants: [
    { pair: ['oddSum', 'middle'], key: 'B', difficulty: 2.4 },
    {
      pair: ['odd', 'oddSum'],
      key: 'C',
      together:
        'All the divisors are odd, and their sum is odd, so there is an odd number of them.',
    },
    {
      pair: ['oddSum', 'four'],
      key: 'E',
      difficulty: 1.8,
      together: 'Every power of 2 from 4 upward satisfies both.',
    },
  ],
};
