import { formatMoney, mean, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { prices: [10, 20, 45], counts: [50, 30, 20] },
    { prices: [8, 12, 25], counts: [30, 10, 10] },
    { prices: [15, 25, 50], counts: [24, 12, 4] },
    { prices: [6, 15, 30], counts: [25, 20, 5] },
    { prices: [20, 30, 70], counts: [35, 10, 5] },
  ],
  build({ prices, counts }) {
    const takings = prices.map((price, index) => price * counts[index]);
    const answer = sum(takings) / sum(counts);
    const rows = ['Balcony', 'Floor', 'Box']
      .map((name, index) => `| ${name} | $${prices[index]} | ${counts[index]} |`)
      .join('\n');
    return {
      stem: `| Seat | Price | Sold |\n| --- | --- | --- |\n${rows}\n\nThe table shows the prices and the numbers of all the tickets sold for a recital. What was the average (arithmetic mean) price per ticket sold?`,
      answer,
      format: formatMoney,
      solution: `Divide the total takings by the total number of tickets. The takings are ${takings.map(formatMoney).join(' + ')} = ${formatMoney(sum(takings))}, from ${sum(counts)} tickets, so the average is ${formatMoney(answer)}. The many cheap seats pull it down.`,
      distractors: [
        [mean(prices), 'averages the three prices without weighting them by sales.'],
        [(prices[0] + prices[2]) / 2, 'is midway between the lowest and highest prices.'],
        [prices[1], 'is merely the middle price of the three.'],
        [
          sum(prices.map((price, index) => price * counts[2 - index])) / sum(counts),
          'pairs the prices with the sales in reverse order.',
        ],
        [prices[0], 'is the most common price.'],
        [(takings[0] + takings[1]) / sum(counts), 'leaves the box seats out of the takings.'],
      ],
    };
  },
  verify: ({ prices, counts }) =>
    mean(prices.flatMap((price, index) => Array(counts[index]).fill(price))),
};
