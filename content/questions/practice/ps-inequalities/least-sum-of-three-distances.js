import { formatNumber, mean, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  variants: [
    { left: -4, middle: 2, right: 11 },
    { left: -7, middle: 5, right: 8 },
    { left: -2, middle: 3, right: 14 },
    { left: -9, middle: 4, right: 11 },
    { left: -5, middle: 6, right: 8 },
  ],
  build({ left, middle, right }) {
    const sumDistances = (x) => Math.abs(x - left) + Math.abs(x - middle) + Math.abs(x - right);
    return {
      stem: `If x can be any real number, what is the least possible value of |x + ${-left}| + |x − ${middle}| + |x − ${right}|?`,
      answer: right - left,
      solution: `Read the terms as the distances from x to ${formatNumber(left)}, ${middle} and ${right}. The distances to the two outer points total ${right - left} for any x between them, and more for any x outside. The remaining distance is zero at x = ${middle}, so the least total is ${right - left}.`,
      distractors: [
        [
          sumDistances(mean([left, middle, right])),
          'puts x at the mean of the three points, but the median minimizes total distance.',
        ],
        [sumDistances(0), 'assumes that x = 0 makes the sum least.'],
        [
          sumDistances(right),
          `puts x at ${right}, which clears one term but lengthens the other two.`,
        ],
        [sumDistances(left), `puts x at ${formatNumber(left)}, the least of the three points.`],
        [2 * (right - left), 'adds the distances between all three pairs of points.'],
      ],
    };
  },
  verify: ({ left, middle, right }) =>
    Math.min(
      ...range(-20, 20, 0.25).map((x) =>
        sum([left, middle, right].map((point) => Math.abs(x - point))),
      ),
    ),
};
