import { formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { a: 2, b: 3 },
    { a: 3, b: 6 },
    { a: 2, b: 5 },
    { a: 4, b: 6 },
    { a: 2, b: 6 },
  ],
  build({ a, b }) {
    const inner = (a + b) / (a * b);
    const answer = 1 / inner ** 2;
    return {
      stem: `If x = ${a} and y = ${b}, what is the value of (x⁻¹ + y⁻¹)⁻²?`,
      answer,
      format: formatFraction,
      solution: `An exponent cannot be distributed over a sum, so add first: 1/${a} + 1/${b} = ${formatFraction(inner)}. The exponent −2 then says to invert and square. The reciprocal is ${formatFraction(1 / inner)}, and its square is ${formatFraction(answer)}.`,
      distractors: [
        [a * a + b * b, 'applies the outer exponent to each term separately.'],
        [inner ** 2, 'squares the sum but does not invert it.'],
        [(a + b) ** 2, 'treats x⁻¹ + y⁻¹ as (x + y)⁻¹.'],
        [1 / inner, 'inverts the sum but does not square it.'],
        [1 / (a + b) ** 2, 'ignores the two inner exponents.'],
        [(a * b) ** 2, 'multiplies the two reciprocals instead of adding them.'],
      ],
    };
  },
  verify: ({ a, b }) => (a ** -1 + b ** -1) ** -2,
};
