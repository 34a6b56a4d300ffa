import { findRoot, formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { left: 2, right: 10, bottom: 1, top: 7 },
    { left: 4, right: 12, bottom: 2, top: 4 },
    { left: 1, right: 7, bottom: 3, top: 9 },
  ],
  build: ({ left, right, bottom, top }) => ({
    stem: `In the xy-plane, a rectangle has vertices (${left}, ${bottom}), (${right}, ${bottom}), (${right}, ${top}), and (${left}, ${top}). A line through the origin divides the rectangle into two regions of equal area. What is the slope of the line?`,
    answer: (bottom + top) / (left + right),
    format: formatFraction,
    solution: `A line halves a rectangle exactly when it passes through the center. The center is the midpoint of a diagonal, (${(left + right) / 2}, ${(bottom + top) / 2}), so the slope from the origin is ${formatFraction((bottom + top) / (left + right))}.`,
    distractors: [
      [
        (top - bottom) / (right - left),
        'is the slope of a diagonal, which does not pass through the origin.',
      ],
      [top / right, 'aims at the far corner instead of the center.'],
      [(left + right) / (bottom + top), 'divides the run by the rise.'],
      [bottom / left, 'aims at the near corner instead of the center.'],
      [(bottom + top) / (2 * right), 'aims at the midpoint of the right side.'],
    ],
  }),
  verify({ left, right, bottom, top }) {
    const getAreaAboveLevel = (slope, level) =>
      (Math.max(0, slope * right - level) ** 2 - Math.max(0, slope * left - level) ** 2) /
      (2 * slope);
    return findRoot(
      (slope) =>
        getAreaAboveLevel(slope, bottom) -
        getAreaAboveLevel(slope, top) -
        ((right - left) * (top - bottom)) / 2,
      0.01,
      20,
    );
  },
};
