import { findRoot, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 2.4,
  variants: [
    { a: 3, b: 13 },
    { a: 2, b: 19 },
    { a: 4, b: 21 },
  ],
  build: ({ a, b }) => ({
    stem: `If x and y are different numbers such that x² = ${a}y + ${b} and y² = ${a}x + ${b}, what is the value of xy?`,
    answer: a * a - b,
    solution: `Subtract: (x − y)(x + y) = −${a}(x − y), and since x ≠ y, x + y = −${a}. Add: x² + y² = ${a}(−${a}) + ${2 * b} = ${2 * b - a * a}. Then 2xy = (x + y)² − (x² + y²) = ${a * a} − ${2 * b - a * a}, so xy = ${formatNumber(a * a - b)}.`,
    distractors: [
      [-b, `takes x + y to be ${a}, losing the sign of y − x.`],
      [2 * (a * a - b), 'is 2xy, before halving.'],
      [-a, 'is x + y.'],
      [b - a * a, 'subtracts (x + y)² from x² + y² instead of the reverse.'],
      [2 * b - a * a, 'is x² + y².'],
      [a * a, 'is (x + y)².'],
    ],
  }),
  verify({ a, b }) {
    const getY = (x) => (x * x - b) / a;
    const getResidual = (x) => (getY(x) ** 2 - a * x - b) / (getY(x) - x);
    const x = findRoot(getResidual, 0, 20);
    return x * getY(x);
  },
};
