import { formatPower, isClose, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  variants: [
    { base: 2, low: 2, high: 4 },
    { base: 3, low: 1, high: 3 },
    { base: 2, low: 2, high: 5 },
    { base: 3, low: 2, high: 3 },
    { base: 2, low: 3, high: 5 },
  ],
  build({ base, low, high }) {
    const total = base ** low + base ** high;
    const product = base ** (low + high);
    const coefficient = total / base;
    return {
      stem: `\\( ${base ** 2}^{x} - ${coefficient}\\left(${base}^{x+1}\\right) + ${product} = 0 \\)\n\nExactly two values of x make this equation true. What is their sum?`,
      answer: low + high,
      solution: `Let t = ${base}ˣ. Then ${base ** 2}ˣ = t² and ${formatPower(base, 'x+1')} = ${base}t, so t² − ${total}t + ${product} = 0. This factors to give t = ${base ** low} or t = ${base ** high}, so x = ${low} or x = ${high}. The sum is ${low + high}.`,
      distractors: [
        [total, `adds the two values of ${base}ˣ instead of the values of x.`],
        [
          coefficient,
          'reads the sum from the middle coefficient, as if the equation were a quadratic in x.',
        ],
        [low * high, 'multiplies the two solutions.'],
        [product, `is the product of the two values of ${base}ˣ.`],
        [base ** high, `is the greater value of ${base}ˣ.`],
      ],
    };
  },
  verify: ({ base, low, high }) =>
    sum(
      range(-5, 10, 0.5).filter((x) =>
        isClose(
          (base ** 2) ** x + base ** (low + high),
          (base ** (low - 1) + base ** (high - 1)) * base ** (x + 1),
        ),
      ),
    ),
};
