import { formatMoney, formatPercent, mean } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  variants: [
    { markup: 60, full: 70, cleared: 20, discount: 50 },
    { markup: 50, full: 60, cleared: 30, discount: 20 },
    { markup: 80, full: 50, cleared: 40, discount: 50 },
    { markup: 100, full: 55, cleared: 25, discount: 40 },
    { markup: 40, full: 75, cleared: 20, discount: 25 },
  ],
  build({ markup, full, cleared, discount }) {
    const price = 1 + markup / 100;
    const salePrice = price * (1 - discount / 100);
    const wasted = 100 - full - cleared;
    const revenue = full * price + cleared * salePrice;
    const answer = revenue - 100;
    return {
      stem: `A nursery priced a shipment of identical wreaths at ${markup} percent above cost. It sold ${full} percent of them at that price, sold ${cleared} percent of them at ${discount} percent off that price, and discarded the rest. Its profit was what percent of the cost of the shipment?`,
      answer,
      format: formatPercent,
      solution: `Take 100 wreaths costing $1 each. Then ${full} sell at ${formatMoney(price)} for ${formatMoney(full * price)}, and ${cleared} sell at ${formatMoney(salePrice)} for ${formatMoney(cleared * salePrice)}. Revenue is ${formatMoney(revenue)} against a cost of $100 for all the wreaths, a profit of ${formatPercent(answer)}.`,
      distractors: [
        [answer + wasted, 'ignores the cost of the discarded wreaths.'],
        [
          full * price + cleared * (price - discount / 100) - 100,
          'subtracts the discount from the markup instead of applying it to the price.',
        ],
        [(full + cleared) * price - 100, 'ignores the discount.'],
        [(full * markup) / 100, 'counts only the profit on the full-price wreaths.'],
        [markup, 'is the markup, which not every wreath earned.'],
      ],
    };
  },
  verify: ({ markup, full, cleared, discount }) =>
    mean([
      ...Array(full).fill(markup),
      ...Array(cleared).fill(((100 + markup) * (100 - discount)) / 100 - 100),
      ...Array(100 - full - cleared).fill(-100),
    ]),
};
