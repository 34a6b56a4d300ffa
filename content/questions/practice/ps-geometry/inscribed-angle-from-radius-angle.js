import {
  drawCircle,
  drawDot,
  drawLabel,
  drawPolygon,
  drawSegment,
  getPointOnCircle,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { baseAngle: 40 },
    { baseAngle: 35 },
    { baseAngle: 25 },
    { baseAngle: 38 },
    { baseAngle: 28 },
  ],
  build({ baseAngle }) {
    const central = 180 - 2 * baseAngle;
    const [p, q, r] = [180 + baseAngle, -baseAngle, 100].map((degrees) =>
      getPointOnCircle([0, 0], 1, degrees),
    );
    return {
      figure: {
        alt: 'Triangle PQR is inscribed in a circle with center O, which lies inside the triangle. Radii OP and OQ are drawn.',
        shapes: [
          drawCircle([0, 0], 1),
          drawPolygon([p, q, r]),
          drawSegment([0, 0], p),
          drawSegment([0, 0], q),
          drawDot([0, 0]),
          drawLabel('O', [0, 0], 'n'),
          drawLabel('P', p, 'sw'),
          drawLabel('Q', q, 'se'),
          drawLabel('R', r, 'n'),
        ],
      },
      stem: `In the figure, points P, Q, and R lie on the circle with center O. If angle OPQ measures ${baseAngle}°, what is the measure, in degrees, of angle PRQ?`,
      answer: central / 2,
      solution: `OP and OQ are radii, so triangle OPQ is isosceles and angle POQ is 180 − 2 × ${baseAngle} = ${central} degrees. An inscribed angle is half the central angle on the same arc, so angle PRQ is ${central / 2}°.`,
      distractors: [
        [central, 'is the central angle, not yet halved.'],
        [(180 - baseAngle) / 2, 'subtracts only one base angle before halving.'],
        [2 * baseAngle, 'doubles angle OPQ, which does not stand on arc PQ.'],
        [180 - central / 2, 'is the angle that R would have on the shorter arc PQ.'],
      ],
    };
  },
  verify({ baseAngle }) {
    const [p, q, r] = [180 + baseAngle, -baseAngle, 70].map((degrees) =>
      getPointOnCircle([0, 0], 1, degrees),
    );
    const getBearing = ([x, y]) => (Math.atan2(y - r[1], x - r[0]) * 180) / Math.PI;
    return getBearing(q) - getBearing(p);
  },
};
