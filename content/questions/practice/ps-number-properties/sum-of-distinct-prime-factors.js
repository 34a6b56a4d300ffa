import { formatNumber, listDivisors, listPrimeFactors, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -1.3,
  variants: [
    { number: 1260 },
    { number: 1320 },
    { number: 2340 },
    { number: 1400 },
    { number: 1848 },
  ],
  build({ number }) {
    const factors = listPrimeFactors(number);
    const primes = [...new Set(factors)];
    const answer = sum(primes);
    return {
      stem: `The weight of an integer greater than 1 is defined as the sum of its different prime factors. For example, the weight of 45 is 3 + 5 = 8. What is the weight of ${formatNumber(number)}?`,
      answer,
      solution: `Divide out small primes one at a time: ${formatNumber(number)} = ${factors.join(' × ')}. Each different prime counts once, however often it appears, so the weight is ${primes.join(' + ')} = ${answer}.`,
      distractors: [
        [sum(factors), 'adds a repeated prime each time that it appears.'],
        [answer + 1, 'includes 1, which is not a prime.'],
        [answer - 2, 'leaves out 2, which is a prime although it is even.'],
        [primes.at(-1), 'is only the greatest prime factor.'],
        [answer - primes.at(-1), `stops factoring before reaching ${primes.at(-1)}.`],
        [primes.length, 'counts the different primes instead of adding them.'],
      ],
    };
  },
  verify: ({ number }) =>
    sum(listDivisors(number).filter((divisor) => listDivisors(divisor).length === 2)),
};
