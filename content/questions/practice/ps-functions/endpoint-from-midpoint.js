import { findOnly, formatNumber, mean, range } from '@ascentile/content/authoring';

const formatPoint = (x, y) => `(${formatNumber(x)}, ${formatNumber(y)})`;

export default {
  difficulty: -1.1,
  variants: [
    { px: -3, py: 8, mx: 1, my: 2 },
    { px: 6, py: -5, mx: 2, my: 1 },
    { px: -7, py: -2, mx: -1, my: 4 },
    { px: 9, py: 4, mx: 3, my: -2 },
    { px: 2, py: -9, mx: -4, my: -3 },
  ],
  build({ px, py, mx, my }) {
    return {
      stem: `In the xy-plane, point M${formatPoint(mx, my)} is the midpoint of line segment PQ. If the coordinates of P are ${formatPoint(px, py)}, what are the coordinates of Q?`,
      answer: formatPoint(2 * mx - px, 2 * my - py),
      solution: `The step from M to Q repeats the step from P to M. From P to M, x changes by ${formatNumber(mx - px)} and y changes by ${formatNumber(my - py)}. Making the same changes again from M gives ${formatPoint(2 * mx - px, 2 * my - py)}.`,
      distractors: [
        [formatPoint((px + mx) / 2, (py + my) / 2), 'is the midpoint of P and M.'],
        [
          formatPoint(2 * px - mx, 2 * py - my),
          'extends the segment beyond P instead of beyond M.',
        ],
        [
          formatPoint(mx - px, my - py),
          'is the step from P to M, not the point where the next step ends.',
        ],
        [
          formatPoint(2 * mx + px, 2 * my + py),
          'doubles M and then adds P instead of subtracting it.',
        ],
      ],
    };
  },
  verify: ({ px, py, mx, my }) =>
    formatPoint(
      findOnly(range(-30, 30), (x) => mean([x, px]) === mx),
      findOnly(range(-30, 30), (y) => mean([y, py]) === my),
    ),
};
