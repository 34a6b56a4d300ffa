import { mean, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { light: 20, middle: 28, heavy: 42 },
    { light: 32, middle: 40, heavy: 54 },
    { light: 18, middle: 30, heavy: 36 },
    { light: 44, middle: 50, heavy: 68 },
    { light: 26, middle: 38, heavy: 56 },
  ],
  build({ light, middle, heavy }) {
    const averages = [(light + middle) / 2, (light + heavy) / 2, (middle + heavy) / 2];
    return {
      stem: `Three suitcases are weighed two at a time in every possible way. The average (arithmetic mean) weights of the three pairs are ${averages[0]}, ${averages[1]}, and ${averages[2]} pounds. What is the range of the weights of the three suitcases, in pounds?`,
      answer: heavy - light,
      solution: `The lightest pair totals ${light + middle} pounds and the heaviest totals ${middle + heavy}. Both contain the middle suitcase, so the difference between them is the heaviest suitcase minus the lightest: ${middle + heavy} − ${light + middle} = ${heavy - light}.`,
      distractors: [
        [
          (heavy - light) / 2,
          'is the range of the averages, which is half the range of the weights.',
        ],
        [heavy, 'is the weight of the heaviest suitcase.'],
        [mean(averages), 'is the average weight of the three suitcases.'],
        [heavy - middle, 'compares the heaviest suitcase with the middle one.'],
        [1.5 * (heavy - light), 'multiplies the averages by 3, although each is an average of 2.'],
      ],
    };
  },
  verify({ light, middle, heavy }) {
    const pairTotals = [light + middle, light + heavy, middle + heavy];
    const weights = pairTotals.map((pairTotal) => sum(pairTotals) / 2 - pairTotal);
    return Math.max(...weights) - Math.min(...weights);
  },
};
