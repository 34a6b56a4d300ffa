import { drawLabel, drawPolygon, drawSegment } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { halfKnown: 8, halfOther: 6, side: 10 },
    { halfKnown: 12, halfOther: 5, side: 13 },
    { halfKnown: 15, halfOther: 8, side: 17 },
    { halfKnown: 12, halfOther: 9, side: 15 },
    { halfKnown: 16, halfOther: 12, side: 20 },
  ],
  build({ halfKnown, halfOther, side }) {
    return {
      figure: {
        alt: `A rhombus with its longer diagonal, of length ${2 * halfKnown}, dashed`,
        shapes: [
          drawPolygon([
            [-halfKnown, 0],
            [0, halfOther],
            [halfKnown, 0],
            [0, -halfOther],
          ]),
          drawSegment([-halfKnown, 0], [halfKnown, 0], { dashed: true }),
          drawLabel(2 * halfKnown, [0, 0], 'n'),
        ],
      },
      stem: `The window pane shown has four sides of equal length and a perimeter of ${4 * side} inches. If its longer diagonal measures ${2 * halfKnown} inches, what is the area of the pane, in square inches?`,
      answer: 2 * halfKnown * halfOther,
      solution: `Each side is ${side}. The diagonals of a rhombus bisect each other at right angles, forming four right triangles with hypotenuse ${side} and one leg ${halfKnown}. The other leg is ${halfOther}, so the area is 4 × (${halfKnown} × ${halfOther}/2) = ${2 * halfKnown * halfOther}.`,
      distractors: [
        [side ** 2, 'squares the side, as though the pane were a square.'],
        [4 * halfKnown * halfOther, 'multiplies the diagonals without halving.'],
        [halfKnown * halfOther, 'is the area on one side of the diagonal only.'],
        [halfKnown * side, 'uses a side as the second diagonal.'],
        [(halfKnown * halfOther) / 2, 'is the area of just one of the four right triangles.'],
      ],
    };
  },
  verify: ({ halfKnown, side }) => side ** 2 * Math.sin(2 * Math.acos(halfKnown / side)),
};
