import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  variants: [
    { root: 4, factor: 2 },
    { root: 6, factor: 3 },
    { root: 5, factor: 2 },
  ],
  build: ({ root, factor }) => ({
    stem: `When the positive number x is multiplied by the square root of ${factor ** 2}x, the result is ${factor * root ** 3}. What is the value of x?`,
    answer: root ** 2,
    solution: `The square root of ${factor ** 2}x is ${factor}√x, so x√x = ${root ** 3}. The left side is the cube of √x. Therefore √x = ${root}, and x = ${root ** 2}.`,
    distractors: [
      [root, 'is √x, which must still be squared.'],
      [root ** 3, 'is x√x, not x.'],
      [factor * root, `is the square root of ${factor ** 2}x.`],
      [(factor * root) ** 2, `is ${factor ** 2}x, the number under the root.`],
      [root ** 4, 'squares once too often, giving x².'],
    ],
  }),
  verify: ({ root, factor }) =>
    findRoot((x) => x * Math.sqrt(factor ** 2 * x) - factor * root ** 3, 0, 1000),
};
