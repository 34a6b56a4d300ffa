import {
  drawLabel,
  drawPolygon,
  drawRightAngle,
  drawSegment,
  getMidpoint,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  variants: [
    { short: 15, long: 20, hypotenuse: 25 },
    { short: 6, long: 8, hypotenuse: 10 },
    { short: 30, long: 40, hypotenuse: 50 },
    { short: 9, long: 12, hypotenuse: 15 },
    { short: 12, long: 16, hypotenuse: 20 },
  ],
  build({ short, long, hypotenuse }) {
    const height = (short * long) / hypotenuse;
    const foot = [short ** 2 / hypotenuse, 0];
    const apex = [foot[0], height];
    const end = [hypotenuse, 0];
    return {
      figure: {
        alt: `Triangle PQR has a right angle at Q, with PQ = ${short} and QR = ${long}. QS is perpendicular to PR.`,
        shapes: [
          drawPolygon([[0, 0], apex, end]),
          drawSegment(apex, foot, { dashed: true }),
          drawRightAngle(apex, [0, 0], end),
          drawRightAngle(foot, apex, end),
          drawLabel('P', [0, 0], 'sw'),
          drawLabel('Q', apex, 'n'),
          drawLabel('R', end, 'se'),
          drawLabel('S', foot, 's'),
          drawLabel(short, getMidpoint([0, 0], apex), 'nw'),
          drawLabel(long, getMidpoint(apex, end), 'ne'),
        ],
      },
      stem: `In the roof truss shown, rafters PQ and QR meet at a right angle and are ${short} feet and ${long} feet long. Post QS is perpendicular to beam PR. How many feet long is the post?`,
      answer: height,
      solution: `By the Pythagorean theorem, PR = ${hypotenuse}. Now find the area in two ways. With the rafters as base and height it is ${short} × ${long}/2; with the beam as base it is ${hypotenuse} × QS/2. So QS = ${short * long}/${hypotenuse} = ${height}.`,
      distractors: [
        [
          hypotenuse / 2,
          'is the distance from Q to the midpoint of PR, not the perpendicular distance.',
        ],
        [height / 2, 'halves only one of the two area expressions.'],
        [foot[0], 'is the length of PS.'],
        [long ** 2 / hypotenuse, 'is the length of SR.'],
        [(short + long) / 2, 'averages the two rafters.'],
      ],
    };
  },
  verify: ({ short, long }) => short * Math.sin(Math.atan2(long, short)),
};
