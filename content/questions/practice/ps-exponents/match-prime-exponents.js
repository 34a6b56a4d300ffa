import {
  findOnly,
  formatPower,
  isClose,
  listSequences,
  range,
  sum,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  variants: [
    { twos: 13, threes: 11 },
    { twos: 16, threes: 14 },
    { twos: 8, threes: 10 },
    { twos: 19, threes: 17 },
    { twos: 20, threes: 22 },
  ],
  build({ twos, threes }) {
    const answer = (twos + threes) / 3;
    return {
      stem: `If m and n are integers such that 12ᵐ × 18ⁿ = ${formatPower(2, twos)} × ${formatPower(3, threes)}, what is the value of m + n?`,
      answer,
      solution: `Since 12 = 2² × 3 and 18 = 2 × 3², matching the exponents of 2 gives 2m + n = ${twos}, and matching those of 3 gives m + 2n = ${threes}. Add the equations instead of solving them: 3(m + n) = ${twos + threes}, so m + n = ${answer}.`,
      distractors: [
        [twos + threes, 'matches m and n directly to the two exponents.'],
        [(twos + threes) / 2, 'counts two prime factors in each base instead of three.'],
        [twos, 'is 2m + n, the exponent of 2.'],
        [threes, 'is m + 2n, the exponent of 3.'],
        [(twos - answer) * (threes - answer), 'is the product of m and n.'],
      ],
    };
  },
  verify: ({ twos, threes }) =>
    sum(
      findOnly(listSequences(range(0, 12), 2), ([m, n]) =>
        isClose(12 ** m * 18 ** n, 2 ** twos * 3 ** threes),
      ),
    ),
};
