import {
  drawLabel,
  drawPolygon,
  formatRadical,
  getMidpoint,
  getPointOnCircle,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  variants: [{ side: 4 }, { side: 6 }, { side: 8 }, { side: 10 }, { side: 12 }],
  build({ side }) {
    const vertices = range(0, 300, 60).map((degrees) => getPointOnCircle([0, 0], side, degrees));
    const unit = (side ** 2 * Math.sqrt(3)) / 4;
    return {
      figure: {
        alt: `A regular hexagon of side ${side}. The triangle that joins every second vertex is shaded.`,
        shapes: [
          drawPolygon(vertices),
          drawPolygon([vertices[0], vertices[2], vertices[4]], { shaded: true }),
          drawLabel(side, getMidpoint(vertices[4], vertices[5]), 's'),
        ],
      },
      stem: `Each side of the regular hexagon shown has length ${side}. The shaded triangle is formed by joining every second vertex of the hexagon. What is the area of the shaded triangle?`,
      answer: 3 * unit,
      format: formatRadical,
      solution: `The hexagon is six equilateral triangles of side ${side}, each with area ${formatRadical(unit)}, for a total of ${formatRadical(6 * unit)}. Joining the center to the shaded triangle's corners makes three rhombuses, each exactly half shaded. So the triangle is half the hexagon, ${formatRadical(3 * unit)}.`,
      distractors: [
        [6 * unit, 'is the area of the whole hexagon.'],
        [unit, `uses ${side} as the side of the shaded triangle.`],
        [2 * unit, 'takes the triangle to be one third of the hexagon.'],
        [4 * unit, `uses the long diagonal, ${2 * side}, as the triangle's side.`],
        [1.5 * unit, 'treats the four regions in the figure as equal in area.'],
      ],
    };
  },
  verify({ side }) {
    const [[x1, y1], [x2, y2], [x3, y3]] = [0, 120, 240].map((degrees) =>
      getPointOnCircle([0, 0], side, degrees),
    );
    return Math.abs((x2 - x1) * (y3 - y1) - (x3 - x1) * (y2 - y1)) / 2;
  },
};
