import { formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1,
  variants: [
    { start: 7, slope: 3, limit: 25 },
    { start: 5, slope: 4, limit: 33 },
    { start: 9, slope: 2, limit: 21 },
    { start: 10, slope: 5, limit: 45 },
    { start: 12, slope: 6, limit: 42 },
  ],
  build({ start, slope, limit }) {
    const boundary = (start - limit) / slope;
    return {
      stem: `What is the greatest integer x for which ${start} − ${slope}x > ${limit}?`,
      answer: boundary - 1,
      solution: `Subtract ${start} from both sides to get −${slope}x > ${limit - start}. Dividing by a negative number reverses the inequality, so x < ${formatNumber(boundary)}. The boundary itself is excluded, and the greatest integer to its left on the number line is ${formatNumber(boundary - 1)}.`,
      distractors: [
        [boundary, 'makes the two sides equal, but the inequality is strict.'],
        [boundary + 1, `divides by −${slope} without reversing the inequality.`],
        [-boundary - 1, `loses the minus sign and solves x < ${-boundary}.`],
        [-boundary, 'loses the minus sign and also includes the boundary.'],
      ],
    };
  },
  verify: ({ start, slope, limit }) =>
    Math.max(...range(-50, 50).filter((x) => start - slope * x > limit)),
};
