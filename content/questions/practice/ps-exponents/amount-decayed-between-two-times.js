import { findOnly, formatPower, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  variants: [
    { halfLife: 6, periods: 4, left: 5 },
    { halfLife: 8, periods: 5, left: 3 },
    { halfLife: 4, periods: 6, left: 2 },
    { halfLife: 12, periods: 4, left: 7 },
    { halfLife: 5, periods: 5, left: 6 },
  ],
  build({ halfLife, periods, left }) {
    const start = left * 2 ** periods;
    const answer = start - left;
    return {
      stem: `The amount of a tracer dye in a pond is halved every ${halfLife} hours. Exactly ${halfLife * periods} hours after the dye was added, ${left} grams remain. How many grams of the dye disappeared during those ${halfLife * periods} hours?`,
      answer,
      solution: `The dye was halved ${halfLife * periods}/${halfLife} = ${periods} times, so work backward by doubling: there were ${left} × ${formatPower(2, periods)} = ${start} grams at first. The amount that disappeared is ${start} − ${left} = ${answer} grams.`,
      distractors: [
        [start, 'is the starting amount.'],
        [start / 2 - left, 'doubles one time too few.'],
        [
          2 * periods * left - left,
          `multiplies by 2 × ${periods} instead of ${formatPower(2, periods)}.`,
        ],
        [start / 2, `is the loss in the first ${halfLife} hours only.`],
        [2 * start - left, 'doubles one time too many.'],
        [periods * left, `assumes a steady loss of ${left} grams in each period.`],
      ],
    };
  },
  verify: ({ periods, left }) =>
    findOnly(
      range(1, 500),
      (lost) => range(1, periods).reduce((amount) => amount / 2, lost + left) === left,
    ),
};
