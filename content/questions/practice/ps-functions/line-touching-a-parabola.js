import { formatTerms, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  variants: [
    { b: 4, slope: 2, c: 14 },
    { b: 2, slope: 6, c: 21 },
    { b: 6, slope: 4, c: 32 },
    { b: 2, slope: 2, c: 11 },
    { b: 8, slope: 4, c: 45 },
  ],
  build({ b, slope, c }) {
    const half = (b + slope) / 2;
    return {
      stem: `In the xy-plane, the line y = ${slope}x + k has exactly one point in common with the parabola y = ${formatTerms([1, 'x²'], [-b, 'x'], [c])}. What is the value of the constant k?`,
      answer: c - half ** 2,
      solution: `Set the two expressions equal: x² − ${2 * half}x + (${c} − k) = 0. One common point means one root, so the left side must be the perfect square (x − ${half})². Then ${c} − k = ${half ** 2}, and k = ${c - half ** 2}.`,
      distractors: [
        [c - (b / 2) ** 2, 'is the height of the vertex, which would suit only a horizontal line.'],
        [c + half ** 2, `adds ${half ** 2} instead of subtracting it.`],
        [c - (2 * half) ** 2, `squares ${2 * half} rather than half of it.`],
        [half, 'is the x-coordinate of the common point.'],
        [c - ((b - slope) / 2) ** 2, `adds ${slope}x to the quadratic instead of subtracting it.`],
      ],
    };
  },
  verify: ({ b, slope, c }) =>
    Math.min(...range(-20, 20, 0.25).map((x) => x * x - b * x + c - slope * x)),
};
