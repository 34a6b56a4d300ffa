import { findOnly, formatNumber, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: 2,
  variants: [
    { drop: 20, points: 35 },
    { drop: 10, points: 15 },
    { drop: 25, points: 40 },
  ],
  build({ drop, points }) {
    const price = (points * (100 - drop)) / drop;
    return {
      stem: `A wholesaler's cost for a rug fell by ${drop} percent, but its selling price did not change. As a result, its gross profit rose from p percent of the old cost to (p + ${points}) percent of the new cost. What is the value of p?`,
      answer: price - 100,
      solution: `Let the old cost be 100, so that the price is 100 + p. The same price is ${(100 - drop) / 100}(100 + p + ${points}). Subtracting gives ${drop / 100}(100 + p) = ${formatNumber((points * (100 - drop)) / 100)}, so the price is ${price} and p = ${price - 100}.`,
      distractors: [
        [price - 100 + points, 'is the new profit percent.'],
        [price - 100 + drop, 'measures the new profit against the old cost.'],
        [points - drop, 'subtracts two percents that have different bases.'],
        [price, 'is the price as a percent of the old cost.'],
        [points + drop, 'adds two percents that have different bases.'],
        [price + points, 'is the price as a percent of the new cost.'],
      ],
    };
  },
  verify: ({ drop, points }) =>
    findOnly(range(1, 200), (p) => isClose((100 * (p + drop)) / (100 - drop), p + points)),
};
