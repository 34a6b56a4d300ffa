import { formatPower, listPrimeFactors } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [
    { first: [3, 8], second: [2, 12] },
    { first: [2, 16], second: [3, 4] },
    { first: [11, 4], second: [2, 12] },
    { first: [13, 4], second: [2, 8] },
    { first: [3, 8], second: [5, 4] },
  ],
  build({ first, second }) {
    const [a, b] = [first, second].map(([base, exponent]) => base ** (exponent / 4));
    const squareSum = a * a + b * b;
    const primes = [...new Set([squareSum, a + b, a - b].flatMap(listPrimeFactors))].sort(
      (x, y) => y - x,
    );
    return {
      stem: `The positive integer N is equal to ${formatPower(...first)} − ${formatPower(...second)}. What is the greatest prime number that divides N without a remainder?`,
      answer: primes[0],
      solution: `Write N as ${a}⁴ − ${b}⁴ and factor a difference of squares twice: (${a}² + ${b}²)(${a} + ${b})(${a} − ${b}) = ${squareSum} × ${a + b} × ${a - b}. Since ${squareSum} = ${listPrimeFactors(squareSum).join(' × ')}, the greatest prime factor is ${primes[0]}.`,
      distractors: [
        [squareSum, 'divides N but is not prime.'],
        [primes[1], `is the greatest prime found if ${squareSum} is left out.`],
        [
          Math.max(first[0], second[0]),
          'is a base, but it divides only one of the two terms and so does not divide N.',
        ],
        [listPrimeFactors(squareSum)[0], `is the smaller prime factor of ${squareSum}.`],
        [a * a - b * b, `is ${a}² − ${b}², which factors further.`],
        [Math.min(first[0], second[0]), 'divides one term of the difference but not the other.'],
      ],
    };
  },
  verify: ({ first, second }) =>
    listPrimeFactors(first[0] ** first[1] - second[0] ** second[1]).at(-1),
};
