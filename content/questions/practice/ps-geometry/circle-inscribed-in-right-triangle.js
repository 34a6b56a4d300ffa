import {
  drawCircle,
  drawLabel,
  drawPolygon,
  drawRightAngle,
  findRoot,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  variants: [
    { short: 9, long: 12, hypotenuse: 15 },
    { short: 8, long: 15, hypotenuse: 17 },
    { short: 10, long: 24, hypotenuse: 26 },
    { short: 20, long: 21, hypotenuse: 29 },
    { short: 15, long: 20, hypotenuse: 25 },
  ],
  build({ short, long, hypotenuse }) {
    const radius = (short + long - hypotenuse) / 2;
    const perimeter = short + long + hypotenuse;
    return {
      figure: {
        alt: `A circle touches all three sides of a right triangle with legs ${short} and ${long}.`,
        shapes: [
          drawPolygon([
            [0, 0],
            [long, 0],
            [0, short],
          ]),
          drawCircle([radius, radius], radius),
          drawRightAngle([0, 0], [long, 0], [0, short]),
          drawLabel(long, [long / 2, 0], 's'),
          drawLabel(short, [0, short / 2], 'w'),
        ],
      },
      stem: `A circular fountain touches all three sides of a plaza shaped like a right triangle with legs of ${short} meters and ${long} meters, as shown. What is the radius of the fountain, in meters?`,
      answer: radius,
      solution: `The hypotenuse is ${hypotenuse}. Joining the center to the corners cuts the plaza into three triangles, each with height r on one side. So the area, ${(short * long) / 2}, equals r times half the perimeter, or ${perimeter / 2}r, and r = ${radius}.`,
      distractors: [
        [2 * radius, 'is the diameter of the fountain.'],
        [hypotenuse / 2, 'is the radius of the circle through the three corners.'],
        [short / 2, 'takes the shorter leg as the diameter.'],
        [(short + long) / 4, 'takes the average of the legs as the diameter.'],
      ],
    };
  },
  verify: ({ short, long }) =>
    findRoot((r) => (short * long - short * r - long * r) / Math.hypot(short, long) - r, 0, short),
};
