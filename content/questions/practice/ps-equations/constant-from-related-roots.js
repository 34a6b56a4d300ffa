import { findOnly, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { lead: 2, middle: 24, multiple: 2 },
    { lead: 3, middle: 24, multiple: 3 },
    { lead: 2, middle: 30, multiple: 4 },
    { lead: 4, middle: 36, multiple: 2 },
    { lead: 2, middle: 40, multiple: 3 },
  ],
  build({ lead, middle, multiple }) {
    const total = middle / lead;
    const root = total / (multiple + 1);
    const product = multiple * root ** 2;
    const answer = lead * product;
    return {
      stem: `One of the two solutions of the equation ${lead}x² − ${middle}x + c = 0 is ${multiple} times the other. What is the value of the constant c?`,
      answer,
      solution: `The solutions add up to ${middle}/${lead} = ${total}. Calling them r and ${multiple}r gives r = ${root}, so they are ${root} and ${multiple * root}. Their product, ${product}, equals c/${lead}, so c = ${answer}.`,
      distractors: [
        [product, `is the product of the solutions, which is c/${lead}.`],
        [
          lead * answer,
          `ignores the leading coefficient and takes the sum of the solutions to be ${middle}.`,
        ],
        [-answer, 'gives the product of the solutions the sign of the middle term.'],
        [lead * root ** 2, 'uses the smaller solution twice in the product.'],
        [total, 'is the sum of the solutions.'],
      ],
    };
  },
  verify: ({ lead, middle, multiple }) =>
    findOnly(range(1, 400), (c) => {
      const root = Math.sqrt(middle ** 2 - 4 * lead * c);
      return isClose(middle + root, multiple * (middle - root));
    }),
};
