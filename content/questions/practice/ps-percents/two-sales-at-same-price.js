import { findRoot, formatMoney, formatNumber, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { price: 600, gain: 20, loss: 25 },
    { price: 1200, gain: 50, loss: 20 },
    { price: 900, gain: 25, loss: 25 },
    { price: 1680, gain: 40, loss: 20 },
    { price: 720, gain: 20, loss: 10 },
  ],
  build({ price, gain, loss }) {
    const firstCost = (100 * price) / (100 + gain);
    const secondCost = (100 * price) / (100 - loss);
    const answer = 2 * price - firstCost - secondCost;
    const format = (amount) =>
      amount === 0
        ? 'No gain or loss'
        : `A ${amount > 0 ? 'gain' : 'loss'} of ${formatMoney(Math.abs(amount))}`;
    return {
      stem: `A dealer sold two violins for ${formatMoney(price)} each. On one she gained ${gain} percent of what she had paid for it, and on the other she lost ${loss} percent of what she had paid for it. What was the combined result of the two sales?`,
      answer,
      format,
      solution: `The percents are based on the costs, so find those first: ${formatNumber(price)} ÷ ${formatNumber(1 + gain / 100)} = ${formatMoney(firstCost)} and ${formatNumber(price)} ÷ ${formatNumber(1 - loss / 100)} = ${formatMoney(secondCost)}. She paid ${formatMoney(firstCost + secondCost)} and received ${formatMoney(2 * price)}, for ${format(answer).toLowerCase()}.`,
      distractors: [
        [(price * (gain - loss)) / 100, 'applies both percents to the selling price.'],
        [-answer, 'subtracts the receipts from the costs and so reverses the result.'],
        [price - firstCost, 'counts only the profitable sale.'],
        [price - secondCost, 'counts only the unprofitable sale.'],
        [
          price - firstCost - (price * loss) / 100,
          'bases the gain on cost but the loss on the selling price.',
        ],
      ],
    };
  },
  verify: ({ price, gain, loss }) =>
    sum(
      [gain, -loss].map(
        (percent) =>
          (percent / 100) * findRoot((cost) => cost + (cost * percent) / 100 - price, 0, 1e5),
      ),
    ),
};
