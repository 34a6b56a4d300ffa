import { findRoot, formatMoney, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  variants: [
    { revenue: [5, 3], cost: [9, 5], profit: 2000 },
    { revenue: [4, 3], cost: [8, 5], profit: 6000 },
    { revenue: [7, 5], cost: [5, 3], profit: 4000 },
    { revenue: [5, 4], cost: [7, 5], profit: 4500 },
    { revenue: [3, 2], cost: [7, 4], profit: 3000 },
  ],
  build({ revenue: [a, b], cost: [c, d], profit }) {
    const unit = (profit * (c - d)) / (b * c - a * d);
    const answer = a * unit;
    return {
      stem: `Last month the revenues of a bakery and a café were in the ratio ${a} to ${b}, and their costs were in the ratio ${c} to ${d}. If each business made a profit of ${formatMoney(profit)}, what was the bakery's revenue?`,
      answer,
      format: formatMoney,
      solution: `Let the revenues be ${a}x and ${b}x. Each cost is the revenue less the profit, so ${d}(${a}x − ${formatNumber(profit)}) = ${c}(${b}x − ${formatNumber(profit)}). This gives x = ${formatNumber(unit)}, and the bakery's revenue was ${a}x = ${formatMoney(answer)}.`,
      distractors: [
        [b * unit, 'is the café’s revenue.'],
        [answer - profit, 'is the bakery’s costs.'],
        [b * unit - profit, 'is the café’s costs.'],
        [unit, 'is the multiplier x, one part of the revenue ratio.'],
        [2 * profit, 'is the combined profit.'],
      ],
    };
  },
  verify({ revenue: [a, b], cost: [c, d], profit }) {
    return profit + findRoot((cost) => (cost + profit) / ((cost * d) / c + profit) - a / b, 0, 1e6);
  },
};
