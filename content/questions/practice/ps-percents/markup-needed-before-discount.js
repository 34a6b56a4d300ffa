import {
  findOnly,
  formatNumber,
  formatPercent,
  isClose,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { discount: 20, profit: 12 },
    { discount: 25, profit: 20 },
    { discount: 10, profit: 17 },
    { discount: 30, profit: 5 },
    { discount: 40, profit: 8 },
  ],
  build({ discount, profit }) {
    const listPrice = (100 * (100 + profit)) / (100 - discount);
    const answer = listPrice - 100;
    return {
      stem: `A rug dealer wants to set list prices so that she can give a discount of ${discount} percent off the list price of a rug and still make a profit of ${profit} percent of its cost. By what percent must the list price exceed the cost?`,
      answer,
      format: formatPercent,
      solution: `Let a rug cost $100, so that it must sell for $${100 + profit}. That is ${100 - discount}% of the list price, which is therefore ${100 + profit} ÷ ${formatNumber(1 - discount / 100)} = $${listPrice}. The list price is ${answer}% above the cost.`,
      distractors: [
        [discount + profit, 'adds two percents that have different bases.'],
        [
          ((100 + profit) * (100 + discount)) / 100 - 100,
          `raises the selling price by ${discount}%, which does not undo a discount of ${discount}%.`,
        ],
        [answer - profit, 'is the discount alone as a percent of the cost.'],
        [Math.abs(discount - profit), 'takes the difference of the two percents.'],
        [discount, 'assumes that a markup equal to the discount is enough.'],
      ],
    };
  },
  verify: ({ discount, profit }) =>
    findOnly(range(1, 200), (markup) =>
      isClose((100 + markup) * (1 - discount / 100) - 100, profit),
    ),
};
