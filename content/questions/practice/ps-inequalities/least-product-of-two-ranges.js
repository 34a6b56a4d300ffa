import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  variants: [
    { xLow: -7, xHigh: 4, yLow: -3, yHigh: 6 },
    { xLow: -3, xHigh: 8, yLow: -5, yHigh: 2 },
    { xLow: -9, xHigh: 5, yLow: -4, yHigh: 7 },
    { xLow: -3, xHigh: 6, yLow: -8, yHigh: 5 },
    { xLow: -6, xHigh: 9, yLow: -7, yHigh: 4 },
  ],
  build({ xLow, xHigh, yLow, yHigh }) {
    const products = [xLow * yHigh, xHigh * yLow];
    return {
      stem: `If ${formatNumber(xLow)} ≤ x ≤ ${xHigh} and ${formatNumber(yLow)} ≤ y ≤ ${yHigh}, what is the least possible value of the product xy?`,
      answer: Math.min(...products),
      solution: `The extremes of a product come from the endpoints. A negative product pairs one negative endpoint with one positive endpoint: (${formatNumber(xLow)})(${yHigh}) = ${formatNumber(products[0])} or (${xHigh})(${formatNumber(yLow)}) = ${formatNumber(products[1])}. The lesser of these is ${formatNumber(Math.min(...products))}.`,
      distractors: [
        [Math.max(...products), 'checks only one of the two ways to pair opposite signs.'],
        [
          xLow * yLow,
          'multiplies the two least values, but two negatives give a positive product.',
        ],
        [0, 'is the product least in size, but negative products are less.'],
        [xLow + yLow, 'is the least possible sum, not the least product.'],
      ],
    };
  },
  verify: ({ xLow, xHigh, yLow, yHigh }) =>
    Math.min(
      ...listCases({ x: range(xLow, xHigh, 0.5), y: range(yLow, yHigh, 0.5) }).map(
        ({ x, y }) => x * y,
      ),
    ),
};
