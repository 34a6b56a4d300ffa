import { findOnly, formatMoney, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { cheap: 15, dear: 25, count: 40, revenue: 750 },
    { cheap: 12, dear: 20, count: 50, revenue: 840 },
    { cheap: 18, dear: 30, count: 36, revenue: 900 },
    { cheap: 20, dear: 35, count: 42, revenue: 1260 },
    { cheap: 16, dear: 24, count: 60, revenue: 1104 },
  ],
  build({ cheap, dear, count, revenue }) {
    const extra = revenue - cheap * count;
    const answer = extra / (dear - cheap);
    return {
      stem: `A boathouse charges $${cheap} for a kayak rental and $${dear} for a canoe rental. On Saturday it collected ${formatMoney(revenue)} from a total of ${count} kayak and canoe rentals. How many of the rentals were canoe rentals?`,
      answer,
      solution: `If all ${count} rentals had been kayaks, the boathouse would have collected ${formatMoney(cheap * count)}. It collected ${formatMoney(extra)} more, and each canoe adds $${dear - cheap}. So there were ${extra}/${dear - cheap} = ${answer} canoe rentals.`,
      distractors: [
        [count - answer, 'is the number of kayak rentals.'],
        [count / 2, 'assumes equal numbers of the two kinds.'],
        [revenue / dear, 'credits all of the money to canoes.'],
        [Math.abs(count - 2 * answer), 'is the difference between the two numbers of rentals.'],
        [dear - cheap, 'is the difference between the two prices.'],
      ],
    };
  },
  verify: ({ cheap, dear, count, revenue }) =>
    findOnly(range(0, count), (canoes) => canoes * dear + (count - canoes) * cheap === revenue),
};
