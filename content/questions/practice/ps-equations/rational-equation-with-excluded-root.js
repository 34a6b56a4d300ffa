import { findOnly, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  variants: [
    { excluded: 3, valid: 5 },
    { excluded: 2, valid: 7 },
    { excluded: 4, valid: 9 },
    { excluded: 5, valid: 2 },
    { excluded: 6, valid: 4 },
  ],
  build({ excluded, valid }) {
    const total = excluded + valid;
    return {
      stem: `\\( \\dfrac{x^2}{x-${excluded}} = ${total} + \\dfrac{${excluded ** 2}}{x-${excluded}} \\)\n\nWhich of the following describes all the solutions of this equation?`,
      answer: `${valid} only`,
      solution: `Multiplying through by x − ${excluded} gives x² − ${total}x + ${excluded * valid} = 0, whose solutions are ${valid} and ${excluded}. But x = ${excluded} makes the original denominators zero, so it must be rejected. Only ${valid} is a solution.`,
      distractors: [
        [
          `${Math.min(valid, excluded)} and ${Math.max(valid, excluded)}`,
          `keeps ${excluded}, at which the fractions are undefined.`,
        ],
        [`${excluded} only`, 'keeps the excluded value and rejects the valid one.'],
        [
          `${total + excluded} only`,
          `simplifies (x² − ${excluded ** 2})/(x − ${excluded}) to x − ${excluded} instead of x + ${excluded}.`,
        ],
        [
          `−${excluded} and ${valid}`,
          `adds −${excluded}, which makes the two fractions equal and so leaves 0 = ${total}.`,
        ],
      ],
    };
  },
  verify: ({ excluded, valid }) =>
    `${findOnly(range(-30, 30, 0.25), (x) => x !== excluded && isClose((x * x) / (x - excluded), excluded + valid + excluded ** 2 / (x - excluded)))} only`,
};
