import { findOnly, listSequences, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 2.3,
  variants: [
    { x: 6, size: 2 },
    { x: 7, size: 4 },
    { x: 5, size: 3 },
    { x: 9, size: 3 },
    { x: 8, size: 5 },
  ],
  build({ x, size }) {
    const first = 2 * x - size;
    const second = x + 3 * size;
    return {
      stem: `The numbers x and y satisfy both |x| + x + y = ${first} and x + 2|y| − y = ${second}. If y is less than x, what is the value of x + y?`,
      answer: x - size,
      solution: `If x ≤ 0, the first equation gives y = ${first}, which is not less than x. So x > 0 and 2x + y = ${first}. If y ≥ 0, the second reads x + y = ${second}, which forces x ≤ 0. So y < 0 and x − 3y = ${second}. Solving the pair gives x = ${x} and y = −${size}, with sum ${x - size}.`,
      distractors: [
        [
          second,
          `assumes that y is positive, so that the second equation reads x + y = ${second}.`,
        ],
        [x + size, 'adds |y| instead of y.'],
        [x, 'stops at the value of x.'],
        [first, 'reads x + y from the first equation, as though |x| were zero.'],
        [-size, 'stops at the value of y.'],
      ],
    };
  },
  verify({ x, size }) {
    const pairs = listSequences(range(-25, 25), 2);
    return sum(
      findOnly(
        pairs,
        ([a, b]) =>
          b < a && Math.abs(a) + a + b === 2 * x - size && a + 2 * Math.abs(b) - b === x + 3 * size,
      ),
    );
  },
};
