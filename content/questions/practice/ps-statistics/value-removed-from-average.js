import { findOnly, isClose, mean, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { count: 6, before: 42, after: 39 },
    { count: 8, before: 35, after: 33 },
    { count: 5, before: 64, after: 60 },
    { count: 10, before: 27, after: 25 },
    { count: 7, before: 50, after: 46 },
  ],
  build({ count, before, after }) {
    const answer = count * before - (count - 1) * after;
    const drop = before - after;
    return {
      stem: `The average (arithmetic mean) weight of ${count} parcels on a cart is ${before} pounds. After one parcel is taken off, the average weight of the remaining parcels is ${after} pounds. How many pounds does the removed parcel weigh?`,
      answer,
      solution: `Turn averages into totals. The load was ${count} × ${before} = ${count * before} pounds and is now ${count - 1} × ${after} = ${(count - 1) * after}. The removed parcel is the difference, ${answer} pounds.`,
      distractors: [
        [
          count * drop,
          `multiplies both averages by ${count}, although only ${count - 1} parcels remain.`,
        ],
        [
          before + drop,
          'adds the drop in the average once rather than once for each remaining parcel.',
        ],
        [
          after + (count - 1) * drop,
          "adds the remaining parcels' total drop to the new average instead of the old.",
        ],
        [
          before + count * drop,
          `spreads the drop over ${count} remaining parcels instead of ${count - 1}.`,
        ],
      ],
    };
  },
  verify: ({ count, before, after }) =>
    findOnly(range(1, 200), (weight) =>
      isClose(mean([...Array(count - 1).fill(after), weight]), before),
    ),
};
