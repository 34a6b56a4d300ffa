import {
  findOnly,
  formatFraction,
  formatMoney,
  isClose,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  variants: [
    { percent: 20, gap: 6 },
    { percent: 25, gap: 15 },
    { percent: 40, gap: 24 },
    { percent: 30, gap: 18 },
    { percent: 10, gap: 3 },
  ],
  build({ percent, gap }) {
    const rate = percent / 100;
    const share = 1 / (1 - rate) - 1 - rate;
    const answer = gap / share;
    return {
      stem: `Two shops pay the same cost for a lamp. The first prices it so that its profit is ${percent} percent of the cost, and the second prices it so that its profit is ${percent} percent of the selling price. If the two selling prices differ by $${gap}, what is the cost of the lamp?`,
      answer,
      format: formatMoney,
      solution: `The first price is ${formatFraction(1 + rate)} of the cost. At the second shop the cost is ${100 - percent}% of the price, so the price is ${formatFraction(1 / (1 - rate))} of the cost. The difference, ${formatFraction(share)} of the cost, is $${gap}. So the cost is ${formatMoney(answer)}.`,
      distractors: [
        [answer * (1 + rate), 'is the first shop’s price.'],
        [answer / (1 - rate), 'is the second shop’s price.'],
        [gap / rate, `treats the difference as ${percent}% of the cost.`],
        [answer * rate, 'is the first shop’s profit.'],
        [
          answer * (1 + rate) * (1 - rate),
          `recovers the cost by taking ${percent}% off the first shop’s price.`,
        ],
      ],
    };
  },
  verify: ({ percent, gap }) =>
    findOnly(range(1, 1000), (cost) => {
      const price = cost + (cost * percent) / 100 + gap;
      return isClose((price - cost) / price, percent / 100);
    }),
};
