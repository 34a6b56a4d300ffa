import { factorial, isPrime, listPrimeFactors, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { n: 9, sign: 1 },
    { n: 11, sign: -1 },
    { n: 12, sign: 1 },
    { n: 6, sign: 1 },
    { n: 13, sign: -1 },
  ],
  build({ n, sign }) {
    const product = (n + 1) * (n + 2);
    const bracket = product + sign;
    const factors = listPrimeFactors(bracket);
    const answer = factors.at(-1);
    const operator = sign > 0 ? '+' : '−';
    return {
      stem: `For each positive integer k, k! denotes the product of the integers from 1 through k. What is the greatest prime factor of ${n + 2}! ${operator} ${n}!?`,
      answer,
      solution: `Factor out the smaller factorial: ${n}!(${n + 2} × ${n + 1} ${operator} 1) = ${n}! × ${bracket}. No prime in ${n}! exceeds ${n}, but ${bracket} = ${factors.join(' × ')}. So the greatest prime factor is ${answer}.`,
      distractors: [
        [bracket, `is a factor, but it is divisible by ${factors[0]} and so is not prime.`],
        [
          range(2, n).findLast(isPrime),
          `is the greatest prime in ${n}! and ignores the other factor.`,
        ],
        [
          range(2, n + 2).findLast(isPrime),
          `divides ${n + 2}! but not ${n}!, so it does not divide the result.`,
        ],
        [factors[0], `is the smaller prime factor of ${bracket}.`],
        [range(n + 3, 40).find(isPrime), `is merely the first prime after ${n + 2}.`],
        [product - sign, `uses the wrong sign for the 1 that is left when ${n}! is factored out.`],
      ],
    };
  },
  verify: ({ n, sign }) => listPrimeFactors(factorial(n + 2) + sign * factorial(n)).at(-1),
};
