import { findOnly, formatNumber, listSequences, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [
    { a: 3, b: 4, c: 5 },
    { a: 2, b: 6, c: 7 },
    { a: 4, b: 5, c: 6 },
    { a: 3, b: 5, c: 8 },
    { a: 4, b: 6, c: 9 },
  ],
  build({ a, b, c }) {
    const faces = [a * b, a * c, b * c];
    const volume = a * b * c;
    return {
      stem: `Three faces of a rectangular box meet at one corner and have areas of ${faces[0]}, ${faces[1]}, and ${faces[2]} square inches. What is the volume of the box, in cubic inches?`,
      answer: volume,
      solution: `If the edges are x, y and z, the three areas are xy, xz and yz. Their product uses each edge twice, so it is the square of the volume: ${faces.join(' × ')} = ${formatNumber(volume ** 2)}. The volume is ${volume}; the edges are ${a}, ${b} and ${c}.`,
      distractors: [
        [volume ** 2, 'multiplies the areas but does not take the square root.'],
        [2 * sum(faces), 'is the surface area of the box.'],
        [sum(faces), 'adds the three areas.'],
        [faces[0] * faces[1], 'multiplies two areas, which uses their shared edge twice.'],
        [volume ** 2 / 2, 'halves the product of the areas instead of taking its square root.'],
      ],
    };
  },
  verify({ a, b, c }) {
    const edges = findOnly(
      listSequences(range(1, 10), 3),
      ([x, y, z]) => x * y === a * b && x * z === a * c && y * z === b * c,
    );
    return edges.reduce((product, edge) => product * edge);
  },
};
