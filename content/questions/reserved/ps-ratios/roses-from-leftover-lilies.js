import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { stock: [3, 2], bouquet: [5, 2], leftover: 32 },
    { stock: [4, 3], bouquet: [6, 2], leftover: 45 },
    { stock: [5, 4], bouquet: [7, 3], leftover: 52 },
  ],
  build({ stock: [a, b], bouquet: [rosesEach, liliesEach], leftover }) {
    const bouquetCount = (a * leftover) / (b * rosesEach - a * liliesEach);
    const roseCount = rosesEach * bouquetCount;
    const lilyCount = liliesEach * bouquetCount + leftover;
    return {
      stem: `A florist received roses and lilies in the ratio ${a} to ${b} and used them to make bouquets of ${rosesEach} roses and ${liliesEach} lilies each. When all of the roses had been used, ${leftover} lilies were left. How many roses did the florist receive?`,
      answer: roseCount,
      solution: `With n bouquets, the florist received ${rosesEach}n roses and ${liliesEach}n + ${leftover} lilies. These are in the ratio ${a} to ${b}, so ${b}(${rosesEach}n) = ${a}(${liliesEach}n + ${leftover}). Then n = ${bouquetCount}, and there were ${rosesEach} × ${bouquetCount} = ${roseCount} roses.`,
      distractors: [
        [lilyCount, 'is the number of lilies received, not the number of roses.'],
        [a * leftover, `takes the ${leftover} leftover lilies to be one part of the ratio.`],
        [bouquetCount, 'stops at the number of bouquets.'],
        [roseCount + lilyCount, 'counts the roses and the lilies together.'],
        [lilyCount - leftover, 'is the number of lilies that went into the bouquets.'],
      ],
    };
  },
  verify: ({ stock: [a, b], bouquet: [rosesEach, liliesEach], leftover }) =>
    findOnly(
      range(rosesEach, 1000, rosesEach),
      (roseCount) => (roseCount * b) / a - (roseCount / rosesEach) * liliesEach === leftover,
    ),
};
