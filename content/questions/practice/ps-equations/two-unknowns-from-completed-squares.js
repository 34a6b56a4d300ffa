import { findOnly, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  variants: [
    { a: 3, b: 5 },
    { a: 6, b: 2 },
    { a: 4, b: 7 },
    { a: 5, b: 1 },
    { a: 2, b: 6 },
  ],
  build({ a, b }) {
    const answer = a + b;
    return {
      stem: `If x and y are real numbers such that x² + y² + ${a * a + b * b} = ${2 * a}x − ${2 * b}y, what is the value of x − y?`,
      answer,
      solution: `One equation can fix two unknowns when it is a sum of squares. Move everything to the left and complete both squares: (x − ${a})² + (y + ${b})² = 0. Neither square can be negative, so both are zero. Then x = ${a}, y = −${b}, and x − y = ${answer}.`,
      distractors: [
        [a - b, `takes y to be ${b}, or finds x + y.`],
        [-answer, 'reverses the signs of both x and y.'],
        [b - a, `takes x to be −${a}.`],
        [2 * answer, 'does not halve the coefficients when completing the squares.'],
        [2 * (a - b), 'combines the two coefficients on the right side as they stand.'],
        [a, 'is x alone.'],
      ],
    };
  },
  verify({ a, b }) {
    const match = findOnly(
      listCases({ x: range(-10, 10, 0.5), y: range(-10, 10, 0.5) }),
      ({ x, y }) => x * x + y * y + a * a + b * b === 2 * a * x - 2 * b * y,
    );
    return match.x - match.y;
  },
};
