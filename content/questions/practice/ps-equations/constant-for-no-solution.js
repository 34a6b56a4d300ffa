import { findOnly, formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  variants: [
    { a: 2, b: 3, scale: 3, shift: 1, right: [5, 7] },
    { a: 3, b: 4, scale: 2, shift: 3, right: [7, 9] },
    { a: 5, b: 2, scale: 4, shift: 5, right: [3, 10] },
    { a: 4, b: 5, scale: 3, shift: 2, right: [6, 11] },
    { a: 3, b: 7, scale: 2, shift: 4, right: [8, 5] },
  ],
  build({ a, b, scale, shift, right }) {
    const answer = -b * scale - shift;
    return {
      stem: `${a}x − ${b}y = ${right[0]}\n\n${a * scale}x + (k + ${shift})y = ${right[1]}\n\nFor what value of the constant k does the system of equations above have no solution?`,
      answer,
      solution: `There is no solution when the left sides are proportional but the right sides are not. Multiplying the first equation by ${scale} gives ${a * scale}x − ${b * scale}y = ${right[0] * scale}. This contradicts the second equation when k + ${shift} = −${b * scale}, so k = ${formatNumber(answer)}.`,
      distractors: [
        [-b * scale, `is the value of k + ${shift}, not of k.`],
        [b * scale - shift, 'loses the minus sign on the y term.'],
        [-b - shift, `matches the y terms without multiplying by ${scale}.`],
        [-b * scale + shift, `adds ${shift} instead of subtracting it.`],
        [-shift, 'removes y from the second equation, which still leaves a solution.'],
      ],
    };
  },
  verify: ({ a, b, scale, shift, right }) =>
    findOnly(
      range(-50, 50),
      (k) => a * (k + shift) + b * a * scale === 0 && a * right[1] !== a * scale * right[0],
    ),
};
