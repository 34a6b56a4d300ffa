import { findRoot, formatPercent } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { before: 4, after: 5 },
    { before: 2.5, after: 4 },
    { before: 6, after: 7.5 },
    { before: 2, after: 5 },
    { before: 5, after: 8 },
  ],
  build({ before, after }) {
    const answer = (100 * (after - before)) / before;
    return {
      stem: `An auction house raised its fee from ${before} percent of the sale price to ${after} percent of the sale price. For an item that sells at a given price, by what percent did the amount of the fee increase?`,
      answer,
      format: formatPercent,
      solution: `Take a sale price of $1,000. The fee rises from $${10 * before} to $${10 * after}, an increase of $${10 * (after - before)}. Measured against the old fee, that is ${10 * (after - before)}/${10 * before} = ${formatPercent(answer)}.`,
      distractors: [
        [after - before, 'is the change in percentage points, not the percent change in the fee.'],
        [(100 * (after - before)) / after, 'measures the increase against the new fee.'],
        [100 + answer, 'is the new fee as a percent of the old.'],
        [after, 'is the new rate.'],
        [(100 * before) / after, 'is the old fee as a percent of the new.'],
        [before + after, 'adds the two rates.'],
      ],
    };
  },
  verify: ({ before, after }) =>
    findRoot(
      (percent) => ((640 * before) / 100) * (1 + percent / 100) - (640 * after) / 100,
      0,
      500,
    ),
};
