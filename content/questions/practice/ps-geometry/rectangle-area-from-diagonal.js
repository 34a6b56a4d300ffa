import { drawLabel, drawPolygon, drawSegment, findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: -1,
  variants: [
    { width: 12, height: 5, diagonal: 13 },
    { width: 15, height: 8, diagonal: 17 },
    { width: 8, height: 6, diagonal: 10 },
    { width: 16, height: 12, diagonal: 20 },
    { width: 24, height: 10, diagonal: 26 },
  ],
  build({ width, height, diagonal }) {
    return {
      figure: {
        alt: `A rectangle of length ${width} with a diagonal of length ${diagonal}`,
        shapes: [
          drawPolygon([
            [0, 0],
            [width, 0],
            [width, height],
            [0, height],
          ]),
          drawSegment([0, 0], [width, height], { dashed: true }),
          drawLabel(width, [width / 2, 0], 's'),
          drawLabel(diagonal, [width / 2, height / 2], 'nw'),
        ],
      },
      stem: `A straight drain ${diagonal} meters long joins opposite corners of a rectangular courtyard, as shown. If the courtyard is ${width} meters long, what is its area, in square meters?`,
      answer: width * height,
      solution: `The diagonal is the hypotenuse of a right triangle whose legs are the sides. The missing side squared is ${diagonal}² − ${width}² = ${height ** 2}, so that side is ${height}. The area is ${width} × ${height} = ${width * height}.`,
      distractors: [
        [(width * height) / 2, 'is the area on one side of the drain only.'],
        [width * diagonal, 'uses the diagonal as the width.'],
        [2 * (width + height), 'is the perimeter, not the area.'],
        [(width * diagonal) / 2, "treats the two given lengths as a triangle's base and height."],
        [height * diagonal, 'multiplies the width by the diagonal instead of by the length.'],
      ],
    };
  },
  verify: ({ width, diagonal }) =>
    width * findRoot((side) => Math.hypot(side, width) - diagonal, 0, 100),
};
