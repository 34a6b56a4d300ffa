import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [
    { mass: 200, before: 80, after: 20 },
    { mass: 300, before: 85, after: 25 },
    { mass: 400, before: 76, after: 40 },
    { mass: 500, before: 82, after: 10 },
    { mass: 600, before: 72, after: 30 },
  ],
  build({ mass, before, after }) {
    const solids = (mass * (100 - before)) / 100;
    const dried = (100 * solids) / (100 - after);
    const answer = mass - dried;
    return {
      stem: `A batch of fresh seaweed weighs ${mass} kilograms and is ${before} percent water by weight. It is dried, losing only water, until it is ${after} percent water by weight. How many kilograms of water does the batch lose?`,
      answer,
      solution: `Follow the part that does not change. The solids weigh ${100 - before}% of ${mass}, or ${solids} kilograms. After drying they are ${100 - after}% of the batch, which therefore weighs ${dried} kilograms. The water lost is ${mass} − ${dried} = ${answer} kilograms.`,
      distractors: [
        [(mass * (before - after)) / 100, 'takes both percents from the original weight.'],
        [dried, 'is the weight of the dried batch.'],
        [mass - solids, 'removes all of the water.'],
        [((mass - solids) * (100 - after)) / 100, `keeps ${after}% of the original water.`],
        [
          mass - (solids * (100 + after)) / 100,
          `makes the remaining water ${after}% of the solids rather than of the dried batch.`,
        ],
        [solids, 'is the weight of the solids.'],
      ],
    };
  },
  verify: ({ mass, before, after }) =>
    findRoot(
      (lost) => ((mass * before) / 100 - lost) / (mass - lost) - after / 100,
      0,
      (mass * before) / 100,
    ),
};
