import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: -0.9,
  variants: [
    { a: 2, b: 3, c: 5, total: 4 },
    { a: 1, b: 2, c: 4, total: 5 },
    { a: 3, b: 4, c: 2, total: 2 },
    { a: 4, b: 3, c: 1, total: 3 },
    { a: 1, b: 5, c: 3, total: 2 },
  ],
  build({ a, b, c, total }) {
    const d = b + 1;
    const right = b * d * total;
    const answer = right - a * d - b * c;
    return {
      stem: `If \\( \\frac{x+${a}}{${b}} - \\frac{x-${c}}{${d}} = ${total} \\), what is the value of x?`,
      answer,
      solution: `Clear the fractions by multiplying every term by ${b * d}: ${d}(x + ${a}) − ${b}(x − ${c}) = ${right}. Subtracting a negative adds, so the left side is x + ${a * d} + ${b * c}. Therefore x = ${right} − ${a * d + b * c} = ${answer}.`,
      distractors: [
        [right - a * d + b * c, `does not apply the minus sign to the −${c}.`],
        [total - a * d - b * c, `multiplies only the left side by ${b * d}.`],
        [right - a - c, 'multiplies the x in each numerator but not the constant.'],
        [
          right + a * d + b * c,
          'adds the constants to the right side instead of subtracting them.',
        ],
        [right, 'stops at the right side of the cleared equation.'],
      ],
    };
  },
  verify: ({ a, b, c, total }) =>
    findRoot((x) => (x + a) / b - (x - c) / (b + 1) - total, -500, 500),
};
