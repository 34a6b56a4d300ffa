import { countWhere, isWhole, listDivisors, range } from '@ascentile/content/authoring';

export default {
  difficulty: 2.3,
  variants: [{ n: 6 }, { n: 12 }, { n: 8 }, { n: 20 }, { n: 15 }],
  build({ n }) {
    const divisors = listDivisors(n * n);
    const smaller = divisors.filter((divisor) => divisor < n);
    const answer = smaller.length;
    return {
      stem: `A unit fraction is a fraction whose numerator is 1 and whose denominator is a positive integer. In how many ways can 1/${n} be written as the sum of two different unit fractions, if the order of the two does not matter?`,
      answer,
      solution: `Both denominators exceed ${n}, so call them ${n} + a and ${n} + b. Clearing fractions in the equation leaves just ab = ${n * n}. For different fractions, the smaller of a and b is a divisor of ${n * n} below ${n}: ${smaller.join(', ')}. That gives ${answer} ways.`,
      distractors: [
        [answer + 1, `includes 1/${2 * n} + 1/${2 * n}, whose fractions are not different.`],
        [2 * answer, 'counts each sum in both orders.'],
        [
          listDivisors(n).length - 1,
          `tries only divisors of ${n} instead of divisors of ${n * n}.`,
        ],
        [divisors.length, `counts every divisor of ${n * n}.`],
        [answer - 1, `overlooks 1/${n + 1} + 1/${n * (n + 1)}.`],
        [1, `finds only the familiar split, 1/${n + 1} + 1/${n * (n + 1)}.`],
      ],
    };
  },
  verify: ({ n }) =>
    countWhere(range(n + 1, 2 * n - 1), (denominator) => isWhole(1 / (1 / n - 1 / denominator))),
};
