import { findRoot, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { first: [4, 9], second: [6, 4] },
    { first: [2, 13], second: [6, 7] },
    { first: [3, 14], second: [9, 6] },
  ],
  build({ first: [plates, cups], second: [morePlates, fewerCups] }) {
    const rate = (cups - fewerCups) / (morePlates - plates);
    return {
      stem: `A gift card would pay exactly for ${plates} plates and ${cups} cups, or exactly for ${morePlates} plates and ${fewerCups} cups. If all plates have one price and all cups have another, for how many cups alone would the card pay?`,
      answer: cups + plates * rate,
      solution: `The two purchases cost the same, so ${morePlates - plates} plates cost as much as ${cups - fewerCups} cups. The ${plates} plates in the first purchase can thus be traded for ${formatNumber(plates * rate)} cups, making ${formatNumber(cups + plates * rate)} cups in all.`,
      distractors: [
        [plates + cups, 'trades each plate for just one cup.'],
        [plates * rate, 'counts only the cups that replace the plates.'],
        [
          cups + morePlates * rate,
          "trades the second purchase's plates but adds the first purchase's cups.",
        ],
        [
          2 * cups - fewerCups,
          'adds the difference in cups without scaling it to the number of plates.',
        ],
        [cups - fewerCups, 'is only the difference in cups between the purchases.'],
        [2 * (cups + plates * rate), 'adds the two purchases, which would take two cards.'],
      ],
    };
  },
  verify({ first: [a, b], second: [c, d] }) {
    const cupShare = findRoot((share) => (1 - b * share) / a - (1 - d * share) / c, 0, 1);
    return 1 / cupShare;
  },
};
