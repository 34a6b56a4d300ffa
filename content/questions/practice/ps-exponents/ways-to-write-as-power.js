import {
  countWhere,
  formatPower,
  listCases,
  listDivisors,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.7,
  variants: [
    { prime: 2, inner: 2, outer: 18 },
    { prime: 3, inner: 2, outer: 12 },
    { prime: 2, inner: 3, outer: 20 },
    { prime: 5, inner: 2, outer: 24 },
    { prime: 3, inner: 3, outer: 10 },
  ],
  build({ prime, inner, outer }) {
    const exponent = inner * outer;
    const divisors = listDivisors(exponent);
    const answer = divisors.length - 1;
    const outerCount = listDivisors(outer).length;
    return {
      stem: `How many ordered pairs of integers (a, b), with both a and b greater than 1, satisfy the equation aᵇ = ${formatPower(prime ** inner, outer)}?`,
      answer,
      solution: `Reduce to a prime base: the number is ${formatPower(prime, exponent)}. Then a must be a power of ${prime}, say ${formatPower(prime, 'k')}, with kb = ${exponent}. So b can be any divisor of ${exponent} except 1: ${divisors.slice(1).join(', ')}. That is ${answer} pairs.`,
      distractors: [
        [outerCount - 1, `allows only powers of ${prime ** inner} as the base.`],
        [answer + 1, 'includes b = 1.'],
        [answer - 1, `excludes b = ${exponent}, although its base, ${prime}, is greater than 1.`],
        [outerCount, `counts the divisors of ${outer}.`],
        [2, `finds only the given form and ${formatPower(prime, exponent)}.`],
        [
          Math.ceil(divisors.length / 2),
          `counts the factor pairs of ${exponent} without regard to order.`,
        ],
      ],
    };
  },
  verify({ prime, inner, outer }) {
    const target = BigInt(prime ** inner) ** BigInt(outer);
    const bases = range(1, 30).map((exponent) => BigInt(prime) ** BigInt(exponent));
    return countWhere(
      listCases({ a: bases, b: range(2, 60).map(BigInt) }),
      ({ a, b }) => a ** b === target,
    );
  },
};
