import { findOnly, formatNumber, listSequences, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  variants: [{ edge: 4 }, { edge: 5 }, { edge: 7 }, { edge: 8 }, { edge: 10 }],
  build({ edge }) {
    return {
      stem: `It takes exactly ${6 * edge ** 2} square inches of veneer to cover all the faces of a solid wooden cube, with no overlap. What is the volume of the cube, in cubic inches?`,
      answer: edge ** 3,
      solution: `A cube has 6 equal faces, so each has area ${6 * edge ** 2}/6 = ${edge ** 2} and each edge is ${edge} inches. The volume is the edge cubed: ${edge}³ = ${formatNumber(edge ** 3)} cubic inches.`,
      distractors: [
        [edge ** 2, 'is the area of one face.'],
        [3 * edge, 'triples the edge instead of cubing it.'],
        [12 * edge, 'is the total length of the edges.'],
        [edge, 'stops at the length of one edge.'],
      ],
    };
  },
  verify({ edge }) {
    const side = findOnly(range(1, 20), (length) => 6 * length * length === 6 * edge ** 2);
    return listSequences(range(1, side), 3).length;
  },
};
