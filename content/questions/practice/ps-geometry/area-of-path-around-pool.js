import {
  countWhere,
  drawLabel,
  drawPolygon,
  drawShadedRegion,
  listCases,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: -0.2,
  variants: [
    { length: 20, width: 12, border: 3 },
    { length: 18, width: 10, border: 2 },
    { length: 25, width: 15, border: 4 },
    { length: 30, width: 14, border: 3 },
    { length: 24, width: 16, border: 5 },
  ],
  build({ length, width, border }) {
    const outerLength = length + 2 * border;
    const outerWidth = width + 2 * border;
    const answer = outerLength * outerWidth - length * width;
    const drawRectangle = (margin) =>
      drawPolygon([
        [-margin, -margin],
        [length + margin, -margin],
        [length + margin, width + margin],
        [-margin, width + margin],
      ]);
    return {
      figure: {
        alt: `A rectangle measuring ${length} by ${width}, surrounded by a shaded border of uniform width`,
        shapes: [
          drawShadedRegion(drawRectangle(border), drawRectangle(0)),
          drawLabel(length, [length / 2, 0], 'n'),
          drawLabel(width, [0, width / 2], 'e'),
        ],
      },
      stem: `A rectangular pool ${length} feet long and ${width} feet wide is surrounded by a deck ${border} feet wide, shaded in the figure. What is the area of the deck, in square feet?`,
      answer,
      solution: `The deck adds ${border} feet at both ends of each dimension, so the outer rectangle is ${outerLength} by ${outerWidth}. Subtract the pool from it: ${outerLength * outerWidth} − ${length * width} = ${answer}.`,
      distractors: [
        [
          (length + border) * (width + border) - length * width,
          "adds the deck's width only once to each dimension.",
        ],
        [2 * border * (length + width), 'covers the four sides but omits the corners.'],
        [outerLength * outerWidth, 'includes the pool.'],
        [2 * (outerLength + outerWidth), 'is the outer perimeter of the deck.'],
      ],
    };
  },
  verify: ({ length, width, border }) =>
    countWhere(
      listCases({ x: range(1 - border, length + border), y: range(1 - border, width + border) }),
      ({ x, y }) => x < 1 || x > length || y < 1 || y > width,
    ),
};
