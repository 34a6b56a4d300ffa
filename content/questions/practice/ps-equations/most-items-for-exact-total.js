import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  variants: [
    { small: 7, large: 12, total: 219 },
    { small: 5, large: 13, total: 192 },
    { small: 8, large: 15, total: 307 },
    { small: 6, large: 17, total: 266 },
    { small: 9, large: 14, total: 372 },
  ],
  build({ small, large, total }) {
    const largeCount = range(1, small).find((count) => (total - count * large) % small === 0);
    const smallCount = (total - largeCount * large) / small;
    const answer = smallCount + largeCount;
    return {
      stem: `A landscaper spent exactly $${total} on ferns that cost $${small} each and shrubs that cost $${large} each. What is the greatest total number of ferns and shrubs that the landscaper could have bought?`,
      answer,
      solution: `The most plants come from the fewest shrubs, but the money left for ferns must be a multiple of $${small}. Subtract $${large} repeatedly from $${total}: the first multiple of ${small} is ${smallCount * small}, after ${largeCount} shrubs. That buys ${smallCount} ferns, for ${answer} plants in all.`,
      distractors: [
        [Math.floor(total / small), 'buys only ferns and leaves some money unspent.'],
        [smallCount, 'counts only the ferns.'],
        [
          answer - large + small,
          `spends the exact amount on ${largeCount + small} shrubs and ${smallCount - large} ferns, which is not the most plants.`,
        ],
        [largeCount, 'counts only the shrubs.'],
        [Math.floor(total / large), 'buys as many shrubs as possible.'],
      ],
    };
  },
  verify: ({ small, large, total }) =>
    Math.max(
      ...listCases({ ferns: range(0, 50), shrubs: range(0, 30) })
        .filter(({ ferns, shrubs }) => ferns * small + shrubs * large === total)
        .map(({ ferns, shrubs }) => ferns + shrubs),
    ),
};
