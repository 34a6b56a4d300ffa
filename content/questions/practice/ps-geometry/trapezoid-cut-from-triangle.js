import { drawLabel, drawPolygon, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  variants: [
    { upper: 2, lower: 3, smallArea: 12 },
    { upper: 3, lower: 2, smallArea: 18 },
    { upper: 3, lower: 4, smallArea: 27 },
    { upper: 4, lower: 3, smallArea: 32 },
    { upper: 3, lower: 5, smallArea: 36 },
  ],
  build({ upper, lower, smallArea }) {
    const whole = upper + lower;
    const wholeArea = (smallArea * whole ** 2) / upper ** 2;
    const apex = [0, 0];
    const getLeftPoint = (length) => [-0.6 * length, -0.8 * length];
    const getRightPoint = (length) => [0.75 * length, -0.8 * length];
    return {
      figure: {
        alt: 'Triangle PQR with S on PQ and T on PR. Segment ST is parallel to QR, and region SQRT is shaded.',
        shapes: [
          drawPolygon([apex, getLeftPoint(whole), getRightPoint(whole)]),
          drawPolygon(
            [getLeftPoint(upper), getLeftPoint(whole), getRightPoint(whole), getRightPoint(upper)],
            { shaded: true },
          ),
          drawLabel('P', apex, 'n'),
          drawLabel('S', getLeftPoint(upper), 'nw'),
          drawLabel('T', getRightPoint(upper), 'ne'),
          drawLabel('Q', getLeftPoint(whole), 'sw'),
          drawLabel('R', getRightPoint(whole), 'se'),
        ],
      },
      stem: `In the figure, ST is parallel to QR, and the ratio of PS to SQ is ${upper} to ${lower}. If the area of triangle PST is ${smallArea}, what is the area of the shaded region?`,
      answer: wholeArea - smallArea,
      solution: `Triangles PST and PQR are similar, with sides in the ratio PS : PQ = ${upper} : ${whole}. Areas scale as the square, ${upper ** 2} : ${whole ** 2}, so PQR has area ${wholeArea}. Removing the small triangle leaves ${wholeArea - smallArea}.`,
      distractors: [
        [wholeArea, 'is the area of the whole triangle PQR.'],
        [(smallArea * lower) / upper, 'splits the area in the same ratio as the side.'],
        [
          (smallArea * lower ** 2) / upper ** 2,
          `squares ${upper} : ${lower}, but the shaded region is not similar to the triangle.`,
        ],
        [
          (smallArea * whole) / upper,
          `scales by ${whole}/${upper} without squaring or subtracting.`,
        ],
      ],
    };
  },
  verify({ upper, lower, smallArea }) {
    const widthPerDepth = (2 * smallArea) / upper / upper;
    return sum(range(upper + 0.5, upper + lower).map((depth) => depth * widthPerDepth));
  },
};
