import { findRoot, formatMoney } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  variants: [
    { first: [3, 5, 2], weight: 2, totals: [47, 79] },
    { first: [2, 4, 3], weight: 3, totals: [38, 101] },
    { first: [4, 2, 7], weight: 2, totals: [61, 106] },
    { first: [3, 2, 5], weight: 3, totals: [56, 150] },
    { first: [5, 3, 2], weight: 2, totals: [64, 109] },
  ],
  build({ first, weight, totals: [firstTotal, secondTotal] }) {
    const second = first.map((count) => weight * count - 1);
    const describeOrder = ([a, b, c]) => `${a} brushes, ${b} rollers, and ${c} trays`;
    const answer = weight * firstTotal - secondTotal;
    return {
      stem: `At a paint store, ${describeOrder(first)} cost a total of $${firstTotal}. At the same prices, ${describeOrder(second)} cost a total of $${secondTotal}. What is the total cost of 2 brushes, 2 rollers, and 2 trays?`,
      answer: 2 * answer,
      format: formatMoney,
      solution: `Two equations cannot fix three prices, but they can fix this sum. Multiplying the first order by ${weight} gives ${describeOrder(first.map((count) => weight * count))} for $${weight * firstTotal}, exactly one more of each item than the second order. So one of each costs $${answer}, and two of each cost $${2 * answer}.`,
      distractors: [
        [answer, 'is the cost of just one of each item.'],
        [
          secondTotal - firstTotal,
          'subtracts the orders as they stand, which leaves unequal numbers of the items.',
        ],
        [
          2 * (secondTotal - firstTotal),
          'treats the difference between the orders as one of each item.',
        ],
        [2 * firstTotal, 'doubles the first order.'],
        [firstTotal - answer, 'removes one of each item from the first order.'],
        [6 * answer, `charges $${answer} for each of the six items.`],
      ],
    };
  },
  verify({ first, weight, totals }) {
    const second = first.map((count) => weight * count - 1);
    const tray = 3;
    const getRoller = (brush) => (totals[0] - first[0] * brush - first[2] * tray) / first[1];
    const brush = findRoot(
      (price) => second[0] * price + second[1] * getRoller(price) + second[2] * tray - totals[1],
      -500,
      500,
    );
    return 2 * (brush + getRoller(brush) + tray);
  },
};
