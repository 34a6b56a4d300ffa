import { countWhere, formatPower, listPrimeFactors, range } from '@ascentile/content/authoring';

const countFactors = (numbers, prime) =>
  countWhere(numbers.flatMap(listPrimeFactors), (factor) => factor === prime);

export default {
  difficulty: 1.9,
  variants: [{ count: 12 }, { count: 20 }, { count: 14 }, { count: 24 }, { count: 18 }],
  build({ count }) {
    const answer = countFactors(range(1, count), 2);
    const innerFives = Math.floor(count / 5);
    return {
      stem: `The integer T is the product of all the multiples of 5 from 5 through ${5 * count}. How many consecutive zeros appear at the end of T when it is written out in full?`,
      answer,
      solution: `Each final zero needs a 2 and a 5. Here T = ${formatPower(5, count)} × ${count}!, which has ${count + innerFives} factors of 5, so for once the 2s are scarcer. They all come from ${count}!, which has ${[
        2, 4, 8, 16,
      ]
        .filter((power) => power <= count)
        .map((power) => Math.floor(count / power))
        .join(' + ')} = ${answer} of them.`,
      distractors: [
        [
          count + innerFives,
          'counts the factors of 5, but there are too few 2s to pair with them all.',
        ],
        [count / 2, 'counts one zero for each multiple of 10 and no others.'],
        [count, 'counts one zero for each number in the product.'],
        [innerFives, `counts the final zeros of ${count}! alone.`],
        [
          count / 2 + Math.floor(count / 4),
          'counts at most two factors of 2 in any number, missing the rest in multiples of 40.',
        ],
      ],
    };
  },
  verify: ({ count }) =>
    String(range(5, 5 * count, 5).reduce((product, factor) => product * BigInt(factor), 1n)).match(
      /0*$/,
    )[0].length,
};
