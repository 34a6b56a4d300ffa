import { findRoot, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 1.9,
  variants: [
    { length: 10, width: 8, side: 4, depth: 12 },
    { length: 15, width: 12, side: 6, depth: 20 },
    { length: 10, width: 10, side: 5, depth: 12 },
    { length: 16, width: 9, side: 6, depth: 24 },
    { length: 20, width: 15, side: 10, depth: 18 },
  ],
  build({ length, width, side, depth }) {
    const floor = length * width;
    const base = side ** 2;
    const newDepth = (floor * depth) / (floor - base);
    const height = 2 * depth;
    return {
      stem: `A tall rectangular tank with a base of ${length} by ${width} inches holds water ${depth} inches deep. A solid steel post ${height} inches tall, with a square base ${side} inches on a side, is stood upright on the bottom. If no water spills, by how many inches does the water level rise?`,
      answer: newDepth - depth,
      solution: `The water's volume, ${formatNumber(floor * depth)} cubic inches, now stands on a smaller floor: ${floor} − ${base} = ${floor - base} square inches. Its depth becomes ${formatNumber(floor * depth)}/${floor - base} = ${newDepth} inches, which is still below the top of the post. The rise is ${newDepth - depth} inches.`,
      distractors: [
        [(base * height) / floor, 'treats the whole post as submerged.'],
        [(base * depth) / floor, 'counts only the part of the post below the original level.'],
        [newDepth, 'is the new depth, not the rise.'],
        [
          (base * height) / (floor - base),
          "spreads the whole post's volume over the remaining floor.",
        ],
        [height - newDepth, 'is the length of the post left above the water.'],
      ],
    };
  },
  verify: ({ length, width, side, depth }) =>
    findRoot(
      (rise) => length * width * rise - side ** 2 * Math.min(depth + rise, 2 * depth),
      0,
      100,
    ),
};
