import {
  countWhere,
  formatNumber,
  gcd,
  lcm,
  listCombinations,
  listDivisors,
  listPrimeFactors,
} from '@ascentile/content/authoring';

export default {
  difficulty: 2,
  variants: [
    { common: 6, quotient: 60 },
    { common: 4, quotient: 180 },
    { common: 5, quotient: 420 },
    { common: 10, quotient: 72 },
    { common: 3, quotient: 630 },
  ],
  build({ common, quotient }) {
    const factors = listPrimeFactors(quotient);
    const primeCount = new Set(factors).size;
    const answer = 2 ** (primeCount - 1);
    const divisorCount = listDivisors(quotient).length;
    return {
      stem: `The positive integers x and y, where x < y, have a greatest common divisor of ${common} and a least common multiple of ${formatNumber(common * quotient)}. How many different pairs (x, y) are possible?`,
      answer,
      solution: `Write x = ${common}a and y = ${common}b, where a and b share no prime. Then ab = ${quotient} = ${factors.join(' × ')}. All copies of a prime must go to the same number, so the ${primeCount} different primes can be assigned in ${2 * answer} ways. Half of them have a < b, giving ${answer}.`,
      distractors: [
        [2 * answer, 'counts each pair in both orders.'],
        [
          divisorCount / 2,
          `counts every factor pair of ${quotient}, even those that share a prime.`,
        ],
        [answer - 1, `overlooks the pair in which x = ${common}.`],
        [divisorCount, `counts all the divisors of ${quotient}.`],
        [primeCount, 'counts the different primes instead of the ways to assign them.'],
      ],
    };
  },
  verify: ({ common, quotient }) =>
    countWhere(
      listCombinations(listDivisors(common * quotient), 2),
      ([x, y]) => gcd(x, y) === common && lcm(x, y) === common * quotient,
    ),
};
