import {
  findOnly,
  formatFraction,
  formatNumber,
  isClose,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: -0.1,
  variants: [
    { high: 3 / 4, highWeight: 58, low: 1 / 4, lowWeight: 30 },
    { high: 2 / 3, highWeight: 66, low: 1 / 6, lowWeight: 30 },
    { high: 4 / 5, highWeight: 70, low: 1 / 2, lowWeight: 52 },
    { high: 5 / 6, highWeight: 72, low: 1 / 3, lowWeight: 36 },
    { high: 3 / 4, highWeight: 84, low: 1 / 3, lowWeight: 54 },
  ],
  build({ high, highWeight, low, lowWeight }) {
    const gap = highWeight - lowWeight;
    const contents = gap / (high - low);
    const answer = lowWeight - low * contents;
    return {
      stem: `A drum weighs ${highWeight} kilograms when it is ${formatFraction(high)} full of resin and ${lowWeight} kilograms when it is ${formatFraction(low)} full of the same resin. How many kilograms does the drum weigh when it is empty?`,
      answer,
      solution: `Subtracting the weighings removes the drum: ${gap} kilograms is ${formatFraction(high - low)} of a full load of resin, so a full load is ${formatNumber(contents)}. The lighter weighing includes ${formatNumber(low * contents)} kilograms of resin, leaving ${formatNumber(answer)} for the drum.`,
      distractors: [
        [gap, 'is the difference between the weighings.'],
        [contents, 'is the weight of a full load of resin.'],
        [low * contents, 'is the resin in the lighter weighing.'],
        [contents + answer, 'is the weight of the full drum.'],
        [
          lowWeight * (1 - low),
          `takes the resin to be ${formatFraction(low)} of the lighter weight.`,
        ],
      ],
    };
  },
  verify: ({ high, highWeight, low, lowWeight }) =>
    findOnly(range(1, lowWeight - 1), (drum) =>
      isClose((highWeight - drum) / high, (lowWeight - drum) / low),
    ),
};
