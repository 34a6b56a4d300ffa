import {
  drawLabel,
  drawPolygon,
  drawSegment,
  getPointOnCircle,
  range,
} from '@ascentile/content/authoring';

const POLYGON_NAMES = {
  4: 'square',
  5: 'regular pentagon',
  6: 'regular hexagon',
  8: 'regular octagon',
};
// Starts with the shared side from P(0, 0) to (0, -1). `turn` is 1 for the right side, -1 for the left.
function listVertices(sides, turn) {
  const vertices = [[0, 0]];
  for (const index of range(0, sides - 2))
    vertices.push(getPointOnCircle(vertices.at(-1), 1, -90 + (turn * index * 360) / sides));
  return vertices;
}

export default {
  difficulty: 1.1,
  variants: [
    { left: 5, right: 6 },
    { left: 4, right: 6 },
    { left: 6, right: 8 },
    { left: 4, right: 8 },
    { left: 5, right: 8 },
  ],
  build({ left, right }) {
    const [leftAngle, rightAngle] = [left, right].map((sides) => 180 - 360 / sides);
    const gap = 360 - leftAngle - rightAngle;
    const leftVertices = listVertices(left, -1);
    const rightVertices = listVertices(right, 1);
    return {
      figure: {
        alt: `A ${POLYGON_NAMES[left]} and a ${POLYGON_NAMES[right]} lie on opposite sides of a shared side that ends at P. Q and R are the other vertices next to P, one in each polygon, and segment QR is dashed.`,
        shapes: [
          drawPolygon(leftVertices),
          drawPolygon(rightVertices),
          drawSegment(leftVertices.at(-1), rightVertices.at(-1), { dashed: true }),
          drawLabel('P', [0, 0], 'se'),
          drawLabel('Q', leftVertices.at(-1), 'n'),
          drawLabel('R', rightVertices.at(-1), 'n'),
        ],
      },
      stem: `In the figure, a ${POLYGON_NAMES[left]} and a ${POLYGON_NAMES[right]} lie in the same plane and share a side with endpoint P. What is the measure, in degrees, of angle PQR?`,
      answer: (180 - gap) / 2,
      solution: `The polygons' angles at P are ${leftAngle}° and ${rightAngle}°, so angle QPR is the rest of 360°, or ${gap}°. Both PQ and PR equal the shared side, so triangle PQR is isosceles, and angle PQR is (180 − ${gap})/2 = ${(180 - gap) / 2} degrees.`,
      distractors: [
        [gap, 'is angle QPR.'],
        [180 - gap, 'is the sum of the two base angles.'],
        [gap / 2, 'halves angle QPR instead of what remains of 180°.'],
        [360 / left, `is an exterior angle of the ${POLYGON_NAMES[left]}.`],
        [(rightAngle - leftAngle) / 2, "halves the difference between the polygons' angles."],
      ],
    };
  },
  verify({ left, right }) {
    const [qx, qy] = listVertices(left, -1).at(-1);
    const [rx, ry] = listVertices(right, 1).at(-1);
    return ((Math.atan2(ry - qy, rx - qx) - Math.atan2(-qy, -qx)) * 180) / Math.PI;
  },
};
