import {
  countWhere,
  lcm,
  listDivisors,
  listPrimeFactors,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.8,
  variants: [
    { known: 24, multiple: 120 },
    { known: 36, multiple: 180 },
    { known: 60, multiple: 180 },
    { known: 200, multiple: 600 },
    { known: 90, multiple: 360 },
  ],
  build({ known, multiple }) {
    const countCopies = (number, prime) =>
      countWhere(listPrimeFactors(number), (factor) => factor === prime);
    const forced = listPrimeFactors(multiple / known)[0];
    const [first, second] = [2, 3, 5].filter((prime) => prime !== forced);
    const a = countCopies(multiple, first);
    const b = countCopies(multiple, second);
    const answer = (a + 1) * (b + 1);
    return {
      stem: `The least common multiple of ${known} and the positive integer n is ${multiple}. How many different values of n are consistent with this fact?`,
      answer,
      solution: `A least common multiple takes the higher power of each prime. Since ${known} lacks the factor ${forced ** countCopies(multiple, forced)} that ${multiple} has, n must supply exactly that. For the other primes ${known} already has enough, so n may have 0 to ${a} factors of ${first} and 0 to ${b} of ${second}. That gives ${a + 1} × ${b + 1} = ${answer} values.`,
      distractors: [
        [
          listDivisors(multiple).length,
          `counts every divisor of ${multiple}, including those that lack the required factor.`,
        ],
        [answer - 1, `overlooks n = ${multiple}.`],
        [a * b, 'forgets that an optional prime may be absent altogether.'],
        [a + b + 2, 'adds the numbers of options instead of multiplying.'],
        [1, 'assumes that only the least possible n works.'],
        [answer - 2, 'leaves out both the least and the greatest possible n.'],
      ],
    };
  },
  verify: ({ known, multiple }) =>
    countWhere(range(1, multiple), (n) => lcm(n, known) === multiple),
};
