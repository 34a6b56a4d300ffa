import { formatPower, mean } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [{ exponent: 10 }, { exponent: 14 }, { exponent: 20 }],
  build: ({ exponent }) => ({
    stem: `If the average (arithmetic mean) of the two numbers ${formatPower(4, exponent)} and ${formatPower(4, exponent + 1)} is equal to 5 × 2ⁿ, what is the value of n?`,
    answer: 2 * exponent - 1,
    solution: `Factor out the smaller power: the sum is ${formatPower(4, exponent)}(1 + 4) = 5 × ${formatPower(2, 2 * exponent)}. Halving a power of 2 lowers its exponent by 1, so n = ${2 * exponent - 1}.`,
    distractors: [
      [2 * exponent, 'uses the sum instead of the average.'],
      [exponent, 'halves the exponent instead of the number.'],
      [2 * exponent + 1, 'averages the exponents of the two powers of 2.'],
      [exponent - 1, 'does not convert from base 4 to base 2.'],
      [2 * exponent - 2, 'lowers the exponent of 4 by 1, which divides by 4.'],
    ],
  }),
  verify: ({ exponent }) => Math.log2(mean([4 ** exponent, 4 ** (exponent + 1)]) / 5),
};
