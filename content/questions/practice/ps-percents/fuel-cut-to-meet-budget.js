import { findOnly, formatNumber, formatPercent, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  variants: [
    { price: 25, budget: 10 },
    { price: 50, budget: 20 },
    { price: 60, budget: 12 },
    { price: 20, budget: 8 },
    { price: 40, budget: 5 },
  ],
  build({ price, budget }) {
    const share = (100 * (100 + budget)) / (100 + price);
    const answer = 100 - share;
    return {
      stem: `The price per gallon that a ferry company pays for fuel has risen by ${price} percent, but the company will allow its total spending on fuel to rise by only ${budget} percent. By what percent must it reduce the number of gallons that it buys?`,
      answer,
      format: formatPercent,
      solution: `Gallons equal spending divided by price. Spending is multiplied by ${formatNumber(1 + budget / 100)} and price by ${formatNumber(1 + price / 100)}, so gallons are multiplied by ${100 + budget}/${100 + price} = ${share / 100}. That is a reduction of ${answer}%.`,
      distractors: [
        [price - budget, 'subtracts the percents instead of dividing the growth factors.'],
        [share, 'is the percent of the fuel that can still be bought.'],
        [price, 'assumes that the quantity must fall by the percent that the price rose.'],
        [price + budget, 'adds the two percents.'],
        [(100 * budget) / price, 'divides one percent change by the other.'],
      ],
    };
  },
  verify: ({ price, budget }) =>
    findOnly(range(0, 99), (cut) => (100 - cut) * (100 + price) === 100 * (100 + budget)),
};
