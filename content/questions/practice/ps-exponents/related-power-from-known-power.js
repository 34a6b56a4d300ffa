import { findRoot, formatPower } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  variants: [
    { base: 3, value: 5 },
    { base: 2, value: 7 },
    { base: 5, value: 3 },
    { base: 3, value: 4 },
    { base: 4, value: 5 },
  ],
  build({ base, value }) {
    const square = base ** 2;
    const answer = square * value ** 2;
    return {
      stem: `The number x satisfies ${base}ˣ = ${value}. Which of the following is equal to ${formatPower(square, 'x+1')}?`,
      answer,
      solution: `There is no need to find x. Split the exponent: ${formatPower(square, 'x+1')} = ${square}ˣ × ${square}. Since ${square} = ${base}², ${square}ˣ is the square of ${base}ˣ, or ${value ** 2}. The result is ${value ** 2} × ${square} = ${answer}.`,
      distractors: [
        [
          base * value ** 2,
          `lets the extra 1 in the exponent multiply by ${base} instead of ${square}.`,
        ],
        [value ** 2 + square, `adds ${square} instead of multiplying by it.`],
        [square * value, `uses ${value} for ${square}ˣ without squaring it.`],
        [square * base * value, `takes ${square}ˣ to be ${base} times ${base}ˣ.`],
        [value ** 2 + 1, 'adds the 1 to the result instead of to the exponent.'],
      ],
    };
  },
  verify: ({ base, value }) => (base ** 2) ** (findRoot((x) => base ** x - value, 0, 10) + 1),
};
