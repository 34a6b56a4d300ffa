import { findOnly, formatMoney, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.3,
  variants: [
    { returned: 3, taken: 2, gap: 25, paid: 32 },
    { returned: 5, taken: 3, gap: 20, paid: 28 },
    { returned: 4, taken: 2, gap: 30, paid: 24 },
  ],
  build({ returned, taken, gap, paid }) {
    const shirt = (taken * gap - paid) / (returned - taken);
    return {
      stem: `Leif returned ${returned} equally priced shirts for full credit. That credit plus $${paid} exactly paid for ${taken} sweaters, each of which cost $${gap} more than a shirt. What was the price of one sweater?`,
      answer: shirt + gap,
      format: formatMoney,
      solution: `If a shirt costs s dollars, then ${returned}s + ${paid} = ${taken}(s + ${gap}). This gives s = ${shirt}, so a sweater costs ${shirt} + ${gap} = $${shirt + gap}.`,
      distractors: [
        [shirt, 'is the price of a shirt.'],
        [
          (taken * gap + paid) / (returned - taken) + gap,
          'puts the extra payment on the wrong side of the equation.',
        ],
        [taken * (shirt + gap), 'is the cost of all the sweaters.'],
        [returned * shirt, 'is the credit for the shirts.'],
        [shirt + paid, "adds the extra payment, not the price difference, to a shirt's price."],
      ],
    };
  },
  verify: ({ returned, taken, gap, paid }) =>
    findOnly(range(1, 200), (price) => taken * price - returned * (price - gap) === paid),
};
