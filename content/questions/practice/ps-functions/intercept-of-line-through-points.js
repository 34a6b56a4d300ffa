import { findOnly, formatNumber, formatTerms, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.1,
  variants: [
    { root: 6, slope: -2, x1: 1, x2: 4 },
    { root: -4, slope: 3, x1: 1, x2: 3 },
    { root: 9, slope: -3, x1: 2, x2: 5 },
    { root: -6, slope: 2, x1: 2, x2: 7 },
    { root: 8, slope: -4, x1: 3, x2: 5 },
  ],
  build({ root, slope, x1, x2 }) {
    const y1 = slope * (x1 - root);
    const y2 = slope * (x2 - root);
    return {
      stem: `In the xy-plane, a line passes through the points (${x1}, ${y1}) and (${x2}, ${y2}). What is the x-coordinate of the point at which the line crosses the x-axis?`,
      answer: root,
      solution: `The slope is (${y2} − ${y1})/(${x2} − ${x1}) = ${formatNumber(slope)}. To reach the x-axis from (${x1}, ${y1}), y must change by −${y1}, so x must change by −${y1} divided by the slope, or ${formatNumber(root - x1)}. The line crosses at x = ${formatNumber(root)}.`,
      distractors: [
        [-slope * root, 'is the y-intercept, found by setting x rather than y to zero.'],
        [-root, `loses a sign when solving 0 = ${formatTerms([slope, 'x'], [-slope * root])}.`],
        [root - x1, 'is the change in x from the first point, not the final coordinate.'],
        [slope, 'stops at the slope of the line.'],
        [x1 - y1 * slope, 'computes the slope as run over rise.'],
        [2 * x1 - root, 'moves the right distance from the first point in the wrong direction.'],
      ],
    };
  },
  verify({ root, slope, x1, x2 }) {
    const [y1, y2] = [x1, x2].map((x) => slope * (x - root));
    return findOnly(range(-50, 50), (x) => y1 * (x2 - x) === y2 * (x1 - x));
  },
};
