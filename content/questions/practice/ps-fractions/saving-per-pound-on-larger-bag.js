import { formatMoney, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { small: 0.75, smallPrice: 9.6, large: 2.5, largePrice: 28, pounds: 15 },
    { small: 0.8, smallPrice: 7.6, large: 2.5, largePrice: 21, pounds: 20 },
    { small: 0.5, smallPrice: 6.3, large: 1.5, largePrice: 16.5, pounds: 12 },
    { small: 0.6, smallPrice: 8.4, large: 2.25, largePrice: 27, pounds: 9 },
    { small: 0.4, smallPrice: 5.2, large: 1.25, largePrice: 14.5, pounds: 10 },
  ],
  build({ small, smallPrice, large, largePrice, pounds }) {
    const smallRate = smallPrice / small;
    const largeRate = largePrice / large;
    const saving = smallRate - largeRate;
    const answer = pounds * saving;
    return {
      stem: `Pecans are sold in small bags of ${small} pound for ${formatMoney(smallPrice)} and in large bags of ${large} pounds for ${formatMoney(largePrice)}. A baker needs ${pounds} pounds of pecans. How much less will she pay if she buys only large bags than if she buys only small bags?`,
      answer,
      format: formatMoney,
      solution: `Compare prices per pound: ${formatMoney(smallPrice)} ÷ ${small} = ${formatMoney(smallRate)}, and ${formatMoney(largePrice)} ÷ ${large} = ${formatMoney(largeRate)}. Large bags save ${formatMoney(saving)} on each pound, or ${formatMoney(answer)} on ${pounds} pounds.`,
      distractors: [
        [saving, 'is the saving on one pound.'],
        [largePrice - smallPrice, 'is the difference between the prices of the two bags.'],
        [(saving * pounds) / large, 'multiplies the saving per pound by the number of large bags.'],
        [saving * large, 'is the saving on one large bag.'],
        [(saving * pounds) / small, 'multiplies the saving per pound by the number of small bags.'],
      ],
    };
  },
  verify: ({ small, smallPrice, large, largePrice, pounds }) =>
    range(small, pounds, small).length * smallPrice -
    range(large, pounds, large).length * largePrice,
};
