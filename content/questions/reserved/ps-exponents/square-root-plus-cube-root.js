export default {
  difficulty: -1.8,
  variants: [
    { x: 6, y: 3 },
    { x: 8, y: 6 },
    { x: 12, y: 3 },
  ],
  build: ({ x, y }) => ({
    stem: `The square of the positive number x is ${x * x}, and the cube of the number y is −${y ** 3}. What is the value of x + y?`,
    answer: x - y,
    solution: `Since ${x} × ${x} = ${x * x} and x is positive, x = ${x}. A cube keeps the sign of its base, and ${y} × ${y} × ${y} = ${y ** 3}, so y = −${y}. The sum is ${x - y}.`,
    distractors: [
      [x + y, 'drops the negative sign of y.'],
      [-x - y, 'uses the negative square root, though x is positive.'],
      [(x * x) / 2 - y, 'halves the square instead of taking its root.'],
      [x - y ** 3 / 3, 'divides the cube by 3 instead of taking its root.'],
      [x * x - y, 'adds y to the square of x instead of to x.'],
    ],
  }),
  verify: ({ x, y }) => Math.sqrt(x * x) + Math.cbrt(-(y ** 3)),
};
