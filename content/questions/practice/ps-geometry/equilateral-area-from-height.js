import {
  drawLabel,
  drawPolygon,
  drawRightAngle,
  drawSegment,
  formatRadical,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  variants: [{ height: 6 }, { height: 9 }, { height: 12 }, { height: 15 }, { height: 18 }],
  build({ height }) {
    const half = height / Math.sqrt(3);
    return {
      figure: {
        alt: `An equilateral triangle with a dashed altitude of length ${height}`,
        shapes: [
          drawPolygon([
            [-half, 0],
            [half, 0],
            [0, height],
          ]),
          drawSegment([0, 0], [0, height], { dashed: true }),
          drawRightAngle([0, 0], [half, 0], [0, height]),
          drawLabel(height, [0, height * 0.4], 'e'),
        ],
      },
      stem: `A warning sign has the shape of an equilateral triangle with a height of ${height} inches, as shown. What is the area of the sign, in square inches?`,
      answer: half * height,
      format: formatRadical,
      solution: `The altitude makes two 30°-60°-90° triangles and is the longer leg of each. The shorter leg, half of the base, is ${height}/√3 = ${formatRadical(half)}. The area is half the base times the height: ${formatRadical(half)} × ${height} = ${formatRadical(half * height)}.`,
      distractors: [
        [(height ** 2 * Math.sqrt(3)) / 4, `uses ${height} as the side in the area formula.`],
        [(half * height) / 2, 'is the area of only one of the two right triangles.'],
        [height ** 2 / 2, 'assumes that the base equals the height.'],
        [2 * half * height, 'multiplies the full base by the height without halving.'],
      ],
    };
  },
  verify({ height }) {
    const side = height / Math.sin(Math.PI / 3);
    const semiperimeter = 1.5 * side;
    return Math.sqrt(semiperimeter * (semiperimeter - side) ** 3);
  },
};
