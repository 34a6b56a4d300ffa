import { countWhere, formatNumber, formatPower, listDivisors } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  variants: [
    { a: 3, b: 2, c: 1 },
    { a: 4, b: 1, c: 2 },
    { a: 3, b: 3, c: 1 },
    { a: 5, b: 2, c: 1 },
    { a: 3, b: 2, c: 2 },
  ],
  build({ a, b, c }) {
    const oddCount = (b + 1) * (c + 1);
    const answer = a * oddCount;
    const number = formatNumber(2 ** a * 3 ** b * 5 ** c);
    return {
      stem: `A warehouse has ${number} tiles to be arranged in one or more stacks, with the same even number of tiles in every stack and no tiles left over. How many different values are possible for the number of tiles in a stack?`,
      answer,
      solution: `Count the even divisors of ${number} = ${formatPower(2, a)} × ${formatPower(3, b)} × ${formatPower(5, c)}. An even divisor has from 1 to ${a} factors of 2, from 0 to ${b} of 3, and from 0 to ${c} of 5. That gives ${a} × ${b + 1} × ${c + 1} = ${answer} divisors.`,
      distractors: [
        [((a + 1) * oddCount) / 2, 'assumes that half of the divisors are even.'],
        [oddCount, 'counts the odd divisors.'],
        [
          a * b * c,
          'multiplies the exponents, forgetting that 3 or 5 may be absent from a divisor.',
        ],
        [answer - 1, 'omits the single stack that holds all the tiles.'],
        [a, 'counts only the powers of 2.'],
      ],
    };
  },
  verify: ({ a, b, c }) =>
    countWhere(listDivisors(2 ** a * 3 ** b * 5 ** c), (divisor) => divisor % 2 === 0),
};
