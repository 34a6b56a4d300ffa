import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { gap: 4, squares: 96 },
    { gap: 6, squares: 192 },
    { gap: 3, squares: 81 },
    { gap: 5, squares: 145 },
    { gap: 8, squares: 320 },
  ],
  build({ gap, squares }) {
    const total = squares / gap;
    const answer = (total + gap) / 2;
    return {
      stem: `One positive number is ${gap} greater than another, and the square of the greater number exceeds the square of the lesser number by ${squares}. What is the greater number?`,
      answer,
      solution: `Use x² − y² = (x − y)(x + y). Since x − y = ${gap}, the sum x + y is ${squares}/${gap} = ${total}. Adding the sum and the difference gives 2x = ${total + gap}, so x = ${answer}.`,
      distractors: [
        [answer - gap, 'is the lesser number.'],
        [total, 'is the sum of the two numbers.'],
        [total + gap, 'is twice the greater number.'],
        [total / 2 + gap, 'adds the whole difference to the average instead of half of it.'],
        [(squares + gap) / 2, `treats ${squares} as the sum of the two numbers.`],
      ],
    };
  },
  verify: ({ gap, squares }) =>
    findOnly(range(gap, 100), (x) => x * x - (x - gap) ** 2 === squares),
};
