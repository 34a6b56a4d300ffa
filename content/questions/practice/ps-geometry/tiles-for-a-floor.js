export default {
  difficulty: -0.6,
  variants: [
    { length: 12, width: 8, tile: 6 },
    { length: 10, width: 6, tile: 4 },
    { length: 14, width: 10, tile: 8 },
    { length: 15, width: 9, tile: 9 },
    { length: 9, width: 6, tile: 4 },
  ],
  build({ length, width, tile }) {
    const along = (12 * length) / tile;
    const across = (12 * width) / tile;
    return {
      stem: `A rectangular floor measuring ${length} feet by ${width} feet is to be covered completely with square tiles that are ${tile} inches on a side, with no gaps or overlaps. How many tiles are needed? (1 foot = 12 inches)`,
      answer: along * across,
      solution: `Count the tiles along each side. The floor is ${12 * length} inches by ${12 * width} inches, so it takes ${along} tiles one way and ${across} the other. That makes ${along} × ${across} = ${along * across} tiles.`,
      distractors: [
        [length * width, 'is the area in square feet, not the number of tiles.'],
        [along * width, 'converts only one of the two dimensions into tiles.'],
        [2 * (along + across), 'measures the perimeter in tile lengths.'],
        [along + across, 'adds the two counts instead of multiplying them.'],
      ],
    };
  },
  verify: ({ length, width, tile }) => (144 * length * width) / tile ** 2,
};
