import { findRoot, formatFraction, formatRatio } from '@ascentile/content/authoring';

export default {
  difficulty: 2.2,
  variants: [
    { small: 20, large: 30 },
    { small: 12, large: 36 },
    { small: 30, large: 70 },
    { small: 24, large: 40 },
    { small: 40, large: 60 },
  ],
  build({ small, large }) {
    const total = small + large;
    const answer = (small * large) / total;
    return {
      stem: `One tank holds ${small} liters of brine, and another holds ${large} liters of brine with a different concentration of salt. The same number of liters is drawn from each tank, and each amount is then poured into the other tank. If the two tanks then have equal concentrations, how many liters were drawn from each?`,
      answer,
      solution: `The concentrations match only if each tank holds the two brines in the same ratio as the whole supply, ${formatRatio(small, large)}. So ${formatFraction(large / total)} of the smaller tank must come from the larger one. That is ${formatFraction(large / total)} × ${small} = ${answer} liters, whatever the concentrations were.`,
      distractors: [
        [small / 2, 'swaps half of the smaller tank, which works only when the tanks are equal.'],
        [small - answer, 'is the amount that stays in the smaller tank.'],
        [total / 4, 'swaps half of the average volume.'],
        [(large - small) / 2, 'is the one-way transfer that would equalize the volumes.'],
        [large / 2, 'swaps half of the larger tank.'],
        [large - small, 'is the difference between the volumes.'],
      ],
    };
  },
  verify: ({ small, large }) =>
    findRoot(
      (drawn) =>
        ((small - drawn) * 7 + drawn * 19) / small - ((large - drawn) * 19 + drawn * 7) / large,
      0,
      small,
    ),
};
