import { findOnly, formatFraction, formatRatio, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  variants: [
    { lowMean: 20, highMean: 35, overall: 26, total: 60 },
    { lowMean: 24, highMean: 40, overall: 30, total: 80 },
    { lowMean: 18, highMean: 30, overall: 25, total: 48 },
    { lowMean: 25, highMean: 45, overall: 32, total: 100 },
    { lowMean: 22, highMean: 36, overall: 32, total: 70 },
  ],
  build({ lowMean, highMean, overall, total }) {
    const below = overall - lowMean;
    const above = highMean - overall;
    const answer = (total * below) / (below + above);
    return {
      stem: `At a print shop, the apprentices earn an average (arithmetic mean) of $${lowMean} per hour and all the other employees earn an average of $${highMean} per hour. If the average for all ${total} employees is $${overall} per hour, how many are NOT apprentices?`,
      answer,
      solution: `Distances from the overall mean must balance. Apprentices average $${below} below it and the others $${above} above it, so apprentices and others are in the opposite ratio, ${formatRatio(above, below)}. The others are ${formatFraction(answer / total)} of ${total}, or ${answer}.`,
      distractors: [
        [total - answer, 'is the number of apprentices; it comes from reversing the ratio.'],
        [total / 2, 'assumes equal groups, which would put the mean midway.'],
        [Math.abs(total - 2 * answer), 'is the difference between the sizes of the groups.'],
        [highMean - lowMean, 'is the gap between the wages, not a number of people.'],
        [below, `stops at the ratio term ${below} without scaling it to ${total} employees.`],
      ],
    };
  },
  verify: ({ lowMean, highMean, overall, total }) =>
    findOnly(
      range(0, total),
      (count) => count * highMean + (total - count) * lowMean === total * overall,
    ),
};
