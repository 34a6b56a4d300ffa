import { formatNumber, formatPower, listDivisors, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  variants: [
    { twos: 4, fives: 3 },
    { twos: 5, fives: 3 },
    { twos: 6, fives: 2 },
  ],
  build({ twos, fives }) {
    const even = 2 ** twos;
    const odd = 5 ** fives;
    return {
      stem: `The product of two positive integers is ${formatNumber(even * odd)}. If neither of the two integers has a units digit of 0, what is their sum?`,
      answer: even + odd,
      solution: `The product is ${formatPower(2, twos)} × ${formatPower(5, fives)}. An integer with both a 2 and a 5 among its factors ends in 0, so one integer takes all the 2s and the other takes all the 5s. They are ${even} and ${odd}.`,
      distractors: [
        [Math.abs(odd - even), 'is the difference of the two integers.'],
        [even / 2 + odd * 2, `uses ${even / 2} and ${odd * 2}, the second of which ends in 0.`],
        [even * 5 + odd / 5, `uses ${odd / 5} and ${even * 5}, moving a 5 in with the 2s.`],
        [2 * twos + 5 * fives, 'adds the prime factors one by one.'],
        [Math.max(even, odd), 'is only the greater integer.'],
      ],
    };
  },
  verify({ twos, fives }) {
    const product = 2 ** twos * 5 ** fives;
    return sum(
      listDivisors(product).filter(
        (divisor) => divisor % 10 !== 0 && (product / divisor) % 10 !== 0,
      ),
    );
  },
};
