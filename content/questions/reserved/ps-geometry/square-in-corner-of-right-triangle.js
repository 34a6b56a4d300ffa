import { drawPolygon, findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  variants: [
    { base: 15, height: 10 },
    { base: 24, height: 12 },
    { base: 30, height: 20 },
  ],
  build({ base, height }) {
    const side = (base * height) / (base + height);
    return {
      figure: {
        alt: `A right triangle with legs ${base} and ${height}, and a square in its right angle that touches the hypotenuse`,
        shapes: [
          drawPolygon([
            [0, 0],
            [base, 0],
            [0, height],
          ]),
          drawPolygon(
            [
              [0, 0],
              [side, 0],
              [side, side],
              [0, side],
            ],
            { shaded: true },
          ),
        ],
      },
      stem: `The right triangle shown has legs of lengths ${base} and ${height}. Two sides of the shaded square lie along the legs, and one vertex lies on the hypotenuse. What is the area of the square?`,
      answer: side ** 2,
      solution: `Let the side be s. The small triangle above the square is similar to the whole triangle, so (${height} − s)/s = ${height}/${base}. Then ${base + height}s = ${base * height}, so s = ${side} and the area is ${side ** 2}.`,
      distractors: [
        [
          (base * height) / 4,
          'puts the vertex at the midpoint of the hypotenuse, which makes a rectangle.',
        ],
        [(height / 2) ** 2, 'takes the side to be half the shorter leg.'],
        [(base * height) / 2 - side ** 2, 'is the unshaded area.'],
        [4 * side, 'is the perimeter of the square.'],
        [side, 'is the side of the square.'],
        [(base / 2) ** 2, 'takes the side to be half the longer leg.'],
      ],
    };
  },
  verify: ({ base, height }) => findRoot((x) => x / base + x / height - 1, 0, base) ** 2,
};
