import {
  countWhere,
  findOnly,
  listDivisors,
  listPrimeFactors,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  variants: [
    { multiplier: 45, count: 48 },
    { multiplier: 75, count: 36 },
    { multiplier: 63, count: 60 },
    { multiplier: 135, count: 72 },
    { multiplier: 175, count: 42 },
  ],
  build({ multiplier, count }) {
    const factors = listPrimeFactors(multiplier);
    const [a, b] = [...new Set(factors)].map((prime) =>
      countWhere(factors, (factor) => factor === prime),
    );
    const oddCount = (a + 1) * (b + 1);
    const answer = count / oddCount - 1;
    return {
      stem: `The integer ${multiplier} × 2ᵏ, where k is a positive integer, has exactly ${count} positive divisors, including 1 and itself. What is the value of k?`,
      answer,
      solution: `To count divisors, add 1 to each prime's exponent and multiply. Since ${multiplier} = ${factors.join(' × ')}, the count is ${a + 1} × ${b + 1} × (k + 1) = ${count}. So k + 1 = ${answer + 1}, and k = ${answer}.`,
      distractors: [
        [answer + 1, 'is k + 1.'],
        [count / (a * b), 'multiplies the exponents without adding 1 to any of them.'],
        [count / 2 - 1, `treats ${multiplier} as a prime.`],
        [
          count - oddCount,
          `lets each factor of 2 add just one divisor to the ${oddCount} of ${multiplier}.`,
        ],
        [count - a - b - 3, 'adds the numbers of options instead of multiplying them.'],
      ],
    };
  },
  verify: ({ multiplier, count }) =>
    findOnly(range(1, 12), (k) => listDivisors(multiplier * 2 ** k).length === count),
};
