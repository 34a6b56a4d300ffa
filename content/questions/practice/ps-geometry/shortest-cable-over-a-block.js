import {
  drawDot,
  drawLabel,
  drawPolygon,
  findRoot,
  formatRadical,
  listPermutations,
} from '@ascentile/content/authoring';

export default {
  difficulty: 2.2,
  variants: [
    { length: 8, width: 4, height: 2 },
    { length: 12, width: 5, height: 4 },
    { length: 6, width: 3, height: 2 },
    { length: 7, width: 4, height: 3 },
    { length: 5, width: 3, height: 1 },
  ],
  build({ length, width, height }) {
    const answer = Math.hypot(length, width + height);
    const shift = 0.45 * width;
    const far = [length + shift, height + shift];
    return {
      figure: {
        alt: `A rectangular block ${length} long, ${width} wide and ${height} high. P and Q are opposite corners that share no face.`,
        shapes: [
          drawPolygon([
            [0, 0],
            [length, 0],
            [length, height],
            [0, height],
          ]),
          drawPolygon([[0, height], [length, height], far, [shift, height + shift]]),
          drawPolygon([[length, 0], [length + shift, shift], far, [length, height]]),
          drawDot([0, 0]),
          drawDot(far),
          drawLabel('P', [0, 0], 'sw'),
          drawLabel('Q', far, 'ne'),
          drawLabel(length, [length / 2, 0], 's'),
          drawLabel(width, [length + shift / 2, shift / 2], 'se'),
          drawLabel(height, [0, height / 2], 'w'),
        ],
      },
      stem: `The solid rectangular block shown measures ${length} by ${width} by ${height}. A thin wire is to run along the surface of the block from corner P to the opposite corner Q. What is the least possible length of the wire?`,
      answer,
      format: formatRadical,
      solution: `Unfold two adjoining faces so that the wire is a straight line. It is then the hypotenuse of a right triangle in which one leg is one dimension and the other is the sum of the remaining two. The shortest comes from adding the two smallest: √(${length}² + ${width + height}²) = ${formatRadical(answer)}.`,
      distractors: [
        [Math.hypot(length, width, height), 'is the diagonal through the inside of the block.'],
        [
          Math.hypot(length + height, width),
          `unfolds the faces so that the legs are ${length + height} and ${width}, a longer route.`,
        ],
        [
          Math.hypot(length + width, height),
          `unfolds the faces so that the legs are ${length + width} and ${height}, the longest of the three such routes.`,
        ],
        [length + width + height, 'follows the edges instead of crossing the faces.'],
      ],
    };
  },
  verify({ length, width, height }) {
    const routes = listPermutations([length, width, height]).map(([edge, before, after]) => {
      const crossing = findRoot(
        (x) => x / Math.hypot(x, before) - (edge - x) / Math.hypot(edge - x, after),
        0,
        edge,
      );
      return Math.hypot(crossing, before) + Math.hypot(edge - crossing, after);
    });
    return Math.min(...routes);
  },
};
