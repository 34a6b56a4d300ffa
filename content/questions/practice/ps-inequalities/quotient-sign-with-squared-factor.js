import { countWhere, formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.8,
  variants: [
    { low: -3, high: 4, squaredRoot: 7 },
    { low: -2, high: 6, squaredRoot: 9 },
    { low: -5, high: 5, squaredRoot: 8 },
    { low: -4, high: 2, squaredRoot: 5 },
    { low: -6, high: 7, squaredRoot: 10 },
  ],
  build({ low, high, squaredRoot }) {
    const width = high - low;
    return {
      stem: `How many integers x satisfy the inequality below?\n\n\\( \\dfrac{(x + ${-low})(x - ${squaredRoot})^2}{x - ${high}} \\le 0 \\)`,
      answer: width + 1,
      solution: `The squared factor is never negative, so the quotient is negative where x + ${-low} and x − ${high} differ in sign: the ${width - 1} integers strictly between ${formatNumber(low)} and ${high}. The quotient is zero at ${formatNumber(low)} and also at ${squaredRoot}, far outside that interval. At ${high} it has no value. The total is ${width + 1}.`,
      distractors: [
        [
          width,
          `discards the squared factor and misses that x = ${squaredRoot} makes the quotient zero.`,
        ],
        [width + 2, `includes x = ${high}, which makes the denominator zero.`],
        [width - 1, 'counts only the integers that make the quotient negative.'],
        [
          squaredRoot - low + 1,
          `counts every integer from ${formatNumber(low)} to ${squaredRoot}.`,
        ],
        [high, 'counts only the positive solutions.'],
      ],
    };
  },
  verify: ({ low, high, squaredRoot }) =>
    countWhere(
      range(-50, 50),
      (x) => x !== high && ((x - low) * (x - squaredRoot) ** 2) / (x - high) <= 0,
    ),
};
