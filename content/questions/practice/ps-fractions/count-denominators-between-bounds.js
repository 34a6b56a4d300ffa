import {
  countWhere,
  formatFraction,
  gcd,
  listPrimeFactors,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { top: 6, low: 2 / 9, high: 3 / 5 },
    { top: 12, low: 3 / 10, high: 4 / 7 },
    { top: 10, low: 2 / 7, high: 5 / 8 },
    { top: 15, low: 3 / 11, high: 5 / 9 },
    { top: 20, low: 4 / 13, high: 5 / 7 },
  ],
  build({ top, low, high }) {
    const least = Math.round(top / high);
    const greatest = Math.round(top / low);
    const candidates = range(least + 1, greatest - 1);
    const primes = [...new Set(listPrimeFactors(top))];
    const reduced = candidates.filter((n) => primes.every((prime) => n % prime !== 0));
    return {
      stem: `For how many positive integers n is the fraction ${top}/n both in lowest terms as written and strictly between ${formatFraction(low)} and ${formatFraction(high)} on the number line?`,
      answer: reduced.length,
      solution: `Match the numerators: the bounds are ${top}/${greatest} and ${top}/${least}, so n runs from ${least + 1} to ${greatest - 1}. For lowest terms, n can be divisible by neither ${primes[0]} nor ${primes[1]}. That leaves ${reduced.join(', ')}, which is ${reduced.length} values.`,
      distractors: [
        [candidates.length, 'ignores the requirement of lowest terms.'],
        [
          countWhere(candidates, (n) => n % primes[0] !== 0),
          `removes the multiples of ${primes[0]} but not those of ${primes[1]}.`,
        ],
        [
          countWhere(candidates, (n) => n % primes[1] !== 0),
          `removes the multiples of ${primes[1]} but not those of ${primes[0]}.`,
        ],
        [countWhere(candidates, (n) => n % top !== 0), `removes only the multiples of ${top}.`],
        [candidates.length + 2, 'counts every denominator, including those of the two bounds.'],
      ],
    };
  },
  verify: ({ top, low, high }) =>
    countWhere(range(1, 300), (n) => gcd(top, n) === 1 && top / n > low && top / n < high),
};
