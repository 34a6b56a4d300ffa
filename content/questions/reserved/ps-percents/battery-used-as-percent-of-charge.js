import { findRoot, formatPercent } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { before: 80, after: 56 },
    { before: 60, after: 48 },
    { before: 75, after: 45 },
  ],
  build({ before, after }) {
    const used = (100 * (before - after)) / before;
    return {
      stem: `At the start of a flight, a tablet's battery held ${before} percent of a full charge. At the end, it held ${after} percent of a full charge. By what percent did the charge in the battery decrease during the flight?`,
      answer: used,
      format: formatPercent,
      solution: `Let a full charge be 100 units. The charge fell by ${before - after} units from a starting amount of ${before} units, and ${before - after}/${before} = ${used}%.`,
      distractors: [
        [before - after, 'measures the drop against a full charge instead of the starting charge.'],
        [100 - used, 'is the percent of the starting charge that remained.'],
        [100 - after, 'assumes that the battery started full.'],
        [after, 'is the final level, not the decrease.'],
        [
          ((before - after) * before) / 100,
          'multiplies the drop by the starting level instead of dividing.',
        ],
      ],
    };
  },
  verify: ({ before, after }) =>
    findRoot((percent) => before * (1 - percent / 100) - after, 0, 100),
};
