import { countWhere, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  variants: [
    { center: 2, middle: 7, bound: 3 },
    { center: 5, middle: 9, bound: 4 },
    { center: 3, middle: 8, bound: 5 },
    { center: 4, middle: 12, bound: 6 },
    { center: 6, middle: 11, bound: 3 },
  ],
  build({ center, middle, bound }) {
    const perSide = 2 * bound - 1;
    return {
      stem: `How many integers x satisfy the inequality \\( \\big|\\,|x - ${center}| - ${middle}\\,\\big| < ${bound} \\)?`,
      answer: 2 * perSide,
      solution: `Let d = |x − ${center}|, the distance from x to ${center}. The inequality says ${middle - bound} < d < ${middle + bound}, so d is one of the ${perSide} integers from ${middle - bound + 1} to ${middle + bound - 1}. Each distance gives one x on either side of ${center}, for ${2 * perSide} in all.`,
      distractors: [
        [perSide, `counts the solutions on only one side of ${center}.`],
        [
          2 * (middle + bound) - 1,
          `uses d < ${middle + bound} but forgets that d must exceed ${middle - bound}.`,
        ],
        [perSide + 2, 'counts one side only and includes its endpoints.'],
        [4, 'counts the solutions of the equation rather than the inequality.'],
        [2 * perSide + 4, 'includes the four endpoints, although the inequality is strict.'],
      ],
    };
  },
  verify: ({ center, middle, bound }) =>
    countWhere(range(-60, 60), (x) => Math.abs(Math.abs(x - center) - middle) < bound),
};
