import {
  countWhere,
  formatNumber,
  isPrime,
  listDivisors,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  variants: [
    { low: 10, high: 300 },
    { low: 20, high: 400 },
    { low: 30, high: 900 },
    { low: 5, high: 200 },
    { low: 50, high: 1000 },
  ],
  build({ low, high }) {
    const roots = range(Math.floor(Math.sqrt(low)) + 1, Math.ceil(Math.sqrt(high)) - 1);
    const primes = roots.filter(isPrime);
    return {
      stem: `How many integers that are greater than ${low} and less than ${formatNumber(high)} have exactly three positive divisors, counting 1 and the integer itself among the divisors?`,
      answer: primes.length,
      solution: `An integer with exactly three divisors is the square of a prime p, with divisors 1, p and p². The squares in range have roots from ${roots[0]} to ${roots.at(-1)}, and the primes among those are ${primes.join(', ')}. That makes ${primes.length}.`,
      distractors: [
        [
          roots.length,
          'counts every perfect square in range, but the square of a composite has more than three divisors.',
        ],
        [countWhere(range(2, roots.at(-1)), isPrime), `ignores the lower bound of ${low}.`],
        [
          countWhere(roots, (root) => root % 2 === 1),
          'counts the squares of all odd numbers in range, including 9² = 81, which has five divisors.',
        ],
        [roots.at(-1), `counts every positive perfect square below ${formatNumber(high)}.`],
        [
          roots.length - primes.length,
          'counts the squares of composite numbers instead of the squares of primes.',
        ],
      ],
    };
  },
  verify: ({ low, high }) =>
    countWhere(range(low + 1, high - 1), (n) => listDivisors(n).length === 3),
};
