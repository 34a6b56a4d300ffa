import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: 1.9,
  variants: [
    { drawn: 9, kept: 4, whole: 5 },
    { drawn: 14, kept: 3, whole: 4 },
    { drawn: 20, kept: 2, whole: 3 },
    { drawn: 16, kept: 3, whole: 5 },
    { drawn: 11, kept: 5, whole: 6 },
  ],
  build({ drawn, kept, whole }) {
    const vinegar = kept ** 2;
    const water = whole ** 2 - vinegar;
    const answer = (drawn * whole) / (whole - kept);
    return {
      stem: `A vat was full of vinegar. A cook drew off ${drawn} liters, refilled the vat with water, and stirred. She then drew off ${drawn} liters of the mixture and again refilled the vat with water. The ratio of vinegar to added water in the vat was then ${vinegar} to ${water}. How many liters does the vat hold?`,
      answer,
      solution: `Vinegar is now ${vinegar}/${whole ** 2} of the vat. Each round keeps the same fraction of the vinegar, so that fraction is the square root, ${kept}/${whole}. The ${drawn} liters drawn are therefore ${whole - kept}/${whole} of the vat, which holds ${answer} liters.`,
      distractors: [
        [(2 * drawn * whole ** 2) / water, 'assumes that both draws removed pure vinegar.'],
        [(drawn * whole ** 2) / water, 'accounts for only one replacement.'],
        [2 * answer, `treats all ${2 * drawn} liters as the amount drawn in one round.`],
        [answer - drawn, 'is the vinegar left after the first draw.'],
        [
          answer + drawn,
          'adds a refill to the capacity, although it only replaces what was drawn.',
        ],
      ],
    };
  },
  verify: ({ drawn, kept, whole }) =>
    findRoot(
      (capacity) => {
        const afterFirst = capacity - drawn;
        const vinegar = afterFirst - (drawn * afterFirst) / capacity;
        return vinegar / (capacity - vinegar) - kept ** 2 / (whole ** 2 - kept ** 2);
      },
      drawn,
      1000,
    ),
};
