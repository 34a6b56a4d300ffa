import { range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { first: 7, second: 1 },
    { first: 11, second: 2 },
    { first: 9, second: 3 },
    { first: 13, second: 1 },
    { first: 14, second: 5 },
  ],
  build({ first, second }) {
    const same = first + second;
    const opposite = (first - second) / 3;
    return {
      stem: `What is the product of all the values of x that satisfy the equation |2x − ${first}| = |x + ${second}|?`,
      answer: same * opposite,
      solution: `Two numbers have equal absolute values when they are equal or opposite. If 2x − ${first} = x + ${second}, then x = ${same}. If 2x − ${first} = −x − ${second}, then x = ${opposite}. The product is ${same * opposite}.`,
      distractors: [
        [same, 'solves only the case in which the two expressions are equal.'],
        [same + opposite, 'is the sum of the solutions, not their product.'],
        [-same * opposite, `loses a sign in the second case and gets −${opposite}.`],
        [opposite, 'solves only the case in which the two expressions are opposites.'],
      ],
    };
  },
  verify: ({ first, second }) =>
    range(-40, 40, 0.25)
      .filter((x) => Math.abs(2 * x - first) === Math.abs(x + second))
      .reduce((product, x) => product * x),
};
