import {
  drawCircle,
  drawLabel,
  drawPolygon,
  drawShadedRegion,
  formatTerms,
  range,
  sum,
} from '@ascentile/content/authoring';

const createArea = (whole, piCoefficient) => ({
  text: formatTerms([whole], [piCoefficient, 'π']),
  value: whole + piCoefficient * Math.PI,
});

export default {
  difficulty: -0.7,
  variants: [{ side: 6 }, { side: 10 }, { side: 12 }, { side: 14 }, { side: 20 }],
  build({ side }) {
    const radius = side / 2;
    const square = drawPolygon([
      [0, 0],
      [side, 0],
      [side, side],
      [0, side],
    ]);
    return {
      figure: {
        alt: `A circle inscribed in a square of side ${side}, with the four corners shaded`,
        shapes: [
          drawShadedRegion(square, drawCircle([radius, radius], radius)),
          drawLabel(side, [radius, 0], 's'),
        ],
      },
      stem: `The largest possible circular lid is cut from a square sheet of tin that is ${side} inches on a side, as shown. What is the area, in square inches, of the tin left over?`,
      answer: createArea(side ** 2, -(radius ** 2)),
      solution: `Find an awkward region by subtracting. The circle touches all four sides, so its diameter is ${side} and its radius is ${radius}. The square's area is ${side ** 2} and the circle's is ${radius ** 2}π; the corners are the difference.`,
      distractors: [
        [createArea(side ** 2, -side), "subtracts the circle's circumference instead of its area."],
        [createArea(0, radius ** 2), 'is the area of the lid, not of what is left.'],
        [createArea(side ** 2, -radius), 'forgets to square the radius.'],
        [createArea(side ** 2, -(radius ** 2) / 2), 'subtracts only half of the circle.'],
      ],
    };
  },
  verify({ side }) {
    const radius = side / 2;
    const step = Math.PI / 2 / 20000;
    const strips = range(0.5, 20000).map(
      (index) => (1 - Math.cos(index * step)) * Math.cos(index * step),
    );
    return 4 * radius ** 2 * step * sum(strips);
  },
};
