import { countWhere, formatPower, listDivisors } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  variants: [
    { a: 6, b: 4, c: 3 },
    { a: 7, b: 5, c: 4 },
    { a: 8, b: 3, c: 2 },
  ],
  build({ a, b, c }) {
    const [twos, threes, fives] = [a, b, c].map((exponent) => Math.floor(exponent / 2) + 1);
    const count = twos * threes * fives;
    const total = (a + 1) * (b + 1) * (c + 1);
    return {
      stem: `If n = ${formatPower(2, a)} × ${formatPower(3, b)} × ${formatPower(5, c)}, how many of the positive divisors of n, including n itself, are NOT the square of an integer?`,
      answer: total - count,
      solution: `There are ${a + 1} × ${b + 1} × ${c + 1} = ${total} divisors in all. A square needs an even exponent, 0 included, on each prime, which gives ${twos} × ${threes} × ${fives} = ${count} squares. The other ${total - count} divisors are not squares.`,
      distractors: [
        [count, 'counts the divisors that are squares.'],
        [
          a * b * c - count,
          'multiplies the exponents without adding 1 when counting all the divisors.',
        ],
        [
          total - (twos - 1) * (threes - 1) * (fives - 1),
          'forgets that a square may use an exponent of 0.',
        ],
        [
          (a + 1 - twos) * (b + 1 - threes) * (c + 1 - fives),
          'requires every exponent to be odd, though one odd exponent is enough.',
        ],
        [total, 'counts all the divisors.'],
        [total - count + 1, 'does not treat 1 as a square.'],
      ],
    };
  },
  verify: ({ a, b, c }) =>
    countWhere(
      listDivisors(2 ** a * 3 ** b * 5 ** c),
      (divisor) => !Number.isInteger(Math.sqrt(divisor)),
    ),
};
