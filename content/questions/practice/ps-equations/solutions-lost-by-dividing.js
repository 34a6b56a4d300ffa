import { range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { root: 3, slope: 5 },
    { root: 4, slope: 7 },
    { root: 6, slope: 2 },
    { root: 2, slope: 9 },
    { root: 5, slope: 8 },
  ],
  build({ root, slope }) {
    const answer = root ** 2 + slope ** 2 + root ** 2;
    return {
      stem: `What is the sum of the squares of all the different numbers x for which x(x² − ${root ** 2}) = ${slope}(x − ${root})(x + ${root})?`,
      answer,
      solution: `Both sides contain x² − ${root ** 2}, but dividing by it would lose the solutions that make it zero. Subtract and factor instead: (x − ${slope})(x − ${root})(x + ${root}) = 0. The solutions are ${slope}, ${root} and −${root}, and their squares total ${answer}.`,
      distractors: [
        [slope ** 2, `divides by x² − ${root ** 2} and so loses two solutions.`],
        [slope ** 2 + root ** 2, `overlooks the solution −${root}.`],
        [2 * root ** 2, `finds only the solutions that make both sides zero.`],
        [slope, 'adds the solutions without squaring them.'],
        [slope + 2 * root, 'adds the absolute values of the solutions instead of their squares.'],
      ],
    };
  },
  verify: ({ root, slope }) =>
    sum(
      range(-20, 20, 0.25)
        .filter((x) => x * (x * x - root ** 2) === slope * (x - root) * (x + root))
        .map((x) => x * x),
    ),
};
