import { drawLabel, drawPolygon, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { width: 14, height: 9, notchWidth: 4, depth: 3 },
    { width: 16, height: 10, notchWidth: 6, depth: 4 },
    { width: 12, height: 8, notchWidth: 4, depth: 5 },
    { width: 18, height: 11, notchWidth: 5, depth: 6 },
    { width: 20, height: 12, notchWidth: 8, depth: 5 },
  ],
  build({ width, height, notchWidth, depth }) {
    const left = (width - notchWidth) / 2;
    const right = left + notchWidth;
    const outer = 2 * (width + height);
    return {
      figure: {
        alt: `A rectangle ${width} wide and ${height} high, with a notch ${notchWidth} wide and ${depth} deep cut into the middle of its top edge`,
        shapes: [
          drawPolygon([
            [0, 0],
            [width, 0],
            [width, height],
            [right, height],
            [right, height - depth],
            [left, height - depth],
            [left, height],
            [0, height],
          ]),
          drawLabel(width, [width / 2, 0], 's'),
          drawLabel(height, [0, height / 2], 'w'),
          drawLabel(notchWidth, [width / 2, height - depth], 's'),
          drawLabel(depth, [right, height - depth / 2], 'e'),
        ],
      },
      stem: `A rectangular notch ${notchWidth} centimeters wide and ${depth} centimeters deep is cut from one edge of a rectangular plate measuring ${width} by ${height} centimeters, as shown. What is the perimeter of the notched plate, in centimeters?`,
      answer: outer + 2 * depth,
      solution: `The floor of the notch exactly replaces the piece of edge that was removed, so only the two walls are new. The perimeter is that of the rectangle, ${outer}, plus 2 × ${depth}, or ${outer + 2 * depth}.`,
      distractors: [
        [
          outer,
          'assumes that a cut leaves the perimeter unchanged, which is true only at a corner.',
        ],
        [
          outer + 2 * depth + notchWidth,
          'adds all three sides of the notch without removing the opening.',
        ],
        [outer - notchWidth, 'removes the opening and adds nothing for the notch.'],
        [outer + depth, 'adds only one wall of the notch.'],
      ],
    };
  },
  verify: ({ width, height, notchWidth, depth }) =>
    sum([
      width,
      height,
      (width - notchWidth) / 2,
      depth,
      notchWidth,
      depth,
      (width - notchWidth) / 2,
      height,
    ]),
};
