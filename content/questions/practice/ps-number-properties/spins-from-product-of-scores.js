import {
  findOnly,
  formatNumber,
  formatPower,
  listSequences,
  range,
  sum,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [
    { sixes: 2, tens: 1, fifteens: 2 },
    { sixes: 3, tens: 2, fifteens: 1 },
    { sixes: 1, tens: 2, fifteens: 1 },
    { sixes: 2, tens: 4, fifteens: 1 },
    { sixes: 1, tens: 3, fifteens: 2 },
  ],
  build({ sixes, tens, fifteens }) {
    const product = formatNumber(6 ** sixes * 10 ** tens * 15 ** fifteens);
    const twos = sixes + tens;
    const threes = sixes + fifteens;
    const fives = tens + fifteens;
    const primeCount = twos + threes + fives;
    return {
      stem: `Each spin of a prize wheel lands on 6, 10, or 15. A player spun the wheel several times, and the product of the numbers on which it landed was ${product}. How many times did the player spin the wheel?`,
      answer: primeCount / 2,
      solution: `Factor the product: ${product} = ${formatPower(2, twos)} × ${formatPower(3, threes)} × ${formatPower(5, fives)}, which is ${primeCount} primes in all. Each of 6 = 2 × 3, 10 = 2 × 5 and 15 = 3 × 5 supplies exactly two primes, so there were ${primeCount / 2} spins.`,
      distractors: [
        [primeCount, 'counts one spin for each prime factor.'],
        [twos, 'counts the factors of 2, which misses the spins that landed on 15.'],
        [threes, 'counts the factors of 3, which misses the spins that landed on 10.'],
        [fives, 'counts the factors of 5, which misses the spins that landed on 6.'],
        [
          Math.min(twos, fives) + threes,
          'counts a 10 for every final zero and then another spin for each 3, using some factors twice.',
        ],
        [tens, 'counts only the spins that landed on 10.'],
      ],
    };
  },
  verify({ sixes, tens, fifteens }) {
    const product = 6 ** sixes * 10 ** tens * 15 ** fifteens;
    return sum(
      findOnly(
        listSequences(range(0, 7), 3),
        ([a, b, c]) => 6 ** a * 10 ** b * 15 ** c === product,
      ),
    );
  },
};
