import { findRoot, formatMoney } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  variants: [
    { profit: 20, cheaper: 10, cut: 6, newProfit: 30 },
    { profit: 25, cheaper: 20, cut: 26, newProfit: 40 },
    { profit: 30, cheaper: 20, cut: 15, newProfit: 50 },
    { profit: 10, cheaper: 25, cut: 12, newProfit: 40 },
    { profit: 40, cheaper: 10, cut: 20, newProfit: 50 },
  ],
  build({ profit, cheaper, cut, newProfit }) {
    const newIndex = ((100 - cheaper) * (100 + newProfit)) / 100;
    const gap = 100 + profit - newIndex;
    const cost = (100 * cut) / gap;
    const answer = (cost * (100 + profit)) / 100;
    return {
      stem: `Last year a workshop sold a stool at a profit of ${profit} percent of its cost. This year the cost is ${cheaper} percent lower, the selling price is $${cut} lower, and the profit is ${newProfit} percent of the new cost. What was last year's selling price?`,
      answer,
      format: formatMoney,
      solution: `Express both prices as percents of last year's cost. The old price is ${100 + profit}%, and the new price is ${100 + newProfit}% of ${100 - cheaper}%, or ${newIndex}%. The gap of ${gap}% is $${cut}, so the old cost was ${formatMoney(cost)} and the old price was ${formatMoney(answer)}.`,
      distractors: [
        [cost, 'is last year’s cost.'],
        [answer - cut, 'is this year’s selling price.'],
        [(cost * (100 - cheaper)) / 100, 'is this year’s cost.'],
        [(answer * (100 - cheaper)) / 100, 'applies last year’s profit rate to this year’s cost.'],
        [(100 * cut) / cheaper, `assumes that the $${cut} is ${cheaper}% of the price.`],
      ],
    };
  },
  verify: ({ profit, cheaper, cut, newProfit }) =>
    findRoot(
      (price) => {
        const cost = (price / (1 + profit / 100)) * (1 - cheaper / 100);
        return (price - cut - cost) / cost - newProfit / 100;
      },
      1,
      1e4,
    ),
};
