import { findOnly, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  variants: [
    { lead: 4, constant: 9, shift: 2 },
    { lead: 9, constant: 4, shift: 5 },
    { lead: 2, constant: 8, shift: 3 },
    { lead: 4, constant: 25, shift: 6 },
    { lead: 3, constant: 27, shift: 4 },
  ],
  build({ lead, constant, shift }) {
    const root = Math.sqrt(lead * constant);
    const answer = 2 * root + shift;
    return {
      stem: `The equation ${lead}x² + kx + ${constant} = ${shift}x, in which k is a positive constant, is satisfied by exactly one value of x. What is the value of k?`,
      answer,
      solution: `First collect terms: ${lead}x² + (k − ${shift})x + ${constant} = 0. A quadratic has one solution when b² = 4ac, so (k − ${shift})² = ${4 * lead * constant} and k − ${shift} = ±${2 * root}. The positive value of k is ${answer}.`,
      distractors: [
        [2 * root, `ignores the ${shift}x on the right side.`],
        [2 * root - shift, `moves ${shift}x across without changing its sign.`],
        [root + shift, 'omits the 4 from b² = 4ac.'],
        [root, `omits the 4 from b² = 4ac and ignores the ${shift}x.`],
        [shift, 'removes the x term, which leaves no real solution.'],
      ],
    };
  },
  verify: ({ lead, constant, shift }) =>
    findOnly(range(1, 100), (k) => {
      const vertex = (shift - k) / (2 * lead);
      return isClose(lead * vertex ** 2 + k * vertex + constant, shift * vertex);
    }),
};
