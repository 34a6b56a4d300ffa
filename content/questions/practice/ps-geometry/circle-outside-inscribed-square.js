import {
  drawCircle,
  drawLabel,
  drawPolygon,
  drawShadedRegion,
  formatTerms,
} from '@ascentile/content/authoring';

const createArea = (piCoefficient, whole) => ({
  text: formatTerms([piCoefficient, 'π'], [whole]),
  value: piCoefficient * Math.PI + whole,
});

export default {
  difficulty: 0.6,
  variants: [{ side: 4 }, { side: 8 }, { side: 12 }, { side: 16 }, { side: 20 }],
  build({ side }) {
    const half = side / 2;
    const area = side ** 2;
    return {
      figure: {
        alt: `A square of side ${side} inscribed in a circle. The four regions inside the circle but outside the square are shaded.`,
        shapes: [
          drawShadedRegion(
            drawCircle([0, 0], half * Math.SQRT2),
            drawPolygon([
              [-half, -half],
              [half, -half],
              [half, half],
              [-half, half],
            ]),
          ),
          drawLabel(side, [0, -half], 'n'),
        ],
      },
      stem: `A square beam ${side} inches on a side is cut from a round log. In the cross section shown, all four corners of the square lie on the circle. What is the total area, in square inches, of the shaded waste?`,
      answer: createArea(area / 2, -area),
      solution: `The square's diagonal, ${side}√2, is a diameter of the circle. So the radius is ${half}√2 and the circle's area is ${area / 2}π. Subtracting the square's area, ${area}, leaves the shaded part.`,
      distractors: [
        [createArea(2 * area, -area), 'uses the diagonal as the radius.'],
        [createArea(area, -area), 'uses the side of the square as the radius.'],
        [createArea(area / 8, -area / 4), 'is only one of the four shaded regions.'],
        [createArea(area / 2, 0), 'is the whole circle, with nothing removed.'],
        [createArea(area / 2, -area / 2), 'subtracts only half of the square.'],
      ],
    };
  },
  verify({ side }) {
    const radius = side / 2 / Math.sin(Math.PI / 4);
    const angle = Math.PI / 2;
    return 4 * (radius ** 2 / 2) * (angle - Math.sin(angle));
  },
};
