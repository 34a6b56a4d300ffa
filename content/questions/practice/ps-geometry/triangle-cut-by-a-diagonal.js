import {
  drawLabel,
  drawPolygon,
  drawSegment,
  findRoot,
  formatFraction,
  formatNumber,
} from '@ascentile/content/authoring';

export default {
  difficulty: 2.1,
  variants: [
    { near: 1, far: 1, area: 120 },
    { near: 1, far: 2, area: 144 },
    { near: 2, far: 1, area: 180 },
    { near: 1, far: 3, area: 160 },
    { near: 3, far: 1, area: 224 },
  ],
  build({ near, far, area }) {
    const whole = near + far;
    const share = near / whole;
    const heightShare = near / (near + whole);
    const answer = (area * share * heightShare) / 2;
    const point = [8 * share, 5];
    const crossing = [8 * heightShare, 5 * (1 - heightShare)];
    return {
      figure: {
        alt: 'Rectangle PQRS with T on side PQ. Diagonal PR crosses segment ST at X, and triangle PTX is shaded.',
        shapes: [
          drawPolygon([
            [0, 5],
            [8, 5],
            [8, 0],
            [0, 0],
          ]),
          drawSegment([0, 5], [8, 0]),
          drawSegment([0, 0], point),
          drawPolygon([[0, 5], point, crossing], { shaded: true }),
          drawLabel('P', [0, 5], 'nw'),
          drawLabel('Q', [8, 5], 'ne'),
          drawLabel('R', [8, 0], 'se'),
          drawLabel('S', [0, 0], 'sw'),
          drawLabel('T', point, 'n'),
          drawLabel('X', [crossing[0] + 0.1, crossing[1] - 0.05], 's'),
        ],
      },
      stem: `Rectangle PQRS has area ${area}. Point T lies on side PQ so that PT is ${formatFraction(share)} of PQ, and segment ST crosses diagonal PR at X, as shown. What is the area of the shaded triangle PTX?`,
      answer,
      format: formatFraction,
      solution: `Triangle PTS has area ${formatFraction(share)} of half the rectangle, or ${formatNumber((area * share) / 2)}. Triangles PTX and RSX are similar, so TX : XS = PT : RS = ${near} : ${whole}. That makes TX ${formatFraction(heightShare)} of TS, and the shaded triangle the same fraction of PTS: ${formatFraction(answer)}.`,
      distractors: [
        [(area * share) / 2, 'is the area of the whole triangle PTS.'],
        [(area * share) / 4, 'assumes that X is the midpoint of ST.'],
        [
          (area * share * share) / 2,
          `takes TX to be ${formatFraction(share)} of TS rather than of XS.`,
        ],
        [(area * share) / 2 - answer, 'is the area of triangle PXS.'],
        [answer / share ** 2, 'is the area of triangle RSX.'],
        [2 * answer, "multiplies the shaded triangle's base and height without halving."],
      ],
    };
  },
  verify({ near, far, area }) {
    const base = near / (near + far);
    const crossingX = findRoot((x) => 1 - x - x / base, 0, 1);
    return (area * base * crossingX) / 2;
  },
};
