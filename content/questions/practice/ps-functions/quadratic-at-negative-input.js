export default {
  difficulty: -1.5,
  variants: [
    { a: 2, b: 5, c: 4, size: 3 },
    { a: 3, b: 4, c: 1, size: 4 },
    { a: 4, b: 3, c: 7, size: 3 },
    { a: 2, b: 7, c: 6, size: 5 },
    { a: 5, b: 2, c: 3, size: 4 },
  ],
  build({ a, b, c, size }) {
    const square = a * size ** 2;
    const linear = b * size;
    return {
      stem: `The function f is defined for all numbers x by f(x) = ${a}x² − ${b}x + ${c}. What is the value of f(−${size})?`,
      answer: square + linear + c,
      solution: `Put the input in parentheses wherever x appears: ${a}(−${size})² − ${b}(−${size}) + ${c}. The square of a negative number is positive, and subtracting a negative number adds. The result is ${square} + ${linear} + ${c} = ${square + linear + c}.`,
      distractors: [
        [square - linear + c, `is f(${size}); it misses the sign change in the middle term.`],
        [-square + linear + c, `treats (−${size})² as negative.`],
        [-square - linear + c, 'makes both of the variable terms negative.'],
        [2 * a * size + linear + c, `doubles ${size} instead of squaring it.`],
      ],
    };
  },
  verify: ({ a, b, c, size }) =>
    [a, -b, c].reduce((total, coefficient) => total * -size + coefficient, 0),
};
