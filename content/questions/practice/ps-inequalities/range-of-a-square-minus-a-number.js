import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  variants: [
    { xLow: -5, xHigh: 3, yLow: 2, yHigh: 6 },
    { xLow: -6, xHigh: 2, yLow: 1, yHigh: 8 },
    { xLow: -4, xHigh: 3, yLow: 3, yHigh: 7 },
    { xLow: -7, xHigh: 4, yLow: 2, yHigh: 9 },
    { xLow: -8, xHigh: 5, yLow: 4, yHigh: 10 },
  ],
  build({ xLow, xHigh, yLow, yHigh }) {
    const greatest = xLow ** 2 - yLow;
    const ySpan = yHigh - yLow;
    return {
      stem: `If ${formatNumber(xLow)} ≤ x ≤ ${xHigh} and ${yLow} ≤ y ≤ ${yHigh}, the greatest possible value of x² − y is how much more than the least possible value of x² − y?`,
      answer: greatest + yHigh,
      solution: `Since x can be 0, x² runs from 0 up to (${formatNumber(xLow)})² = ${xLow ** 2}. The expression is greatest at ${xLow ** 2} − ${yLow} = ${greatest} and least at 0 − ${yHigh} = −${yHigh}. These differ by ${greatest + yHigh}.`,
      distractors: [
        [xLow ** 2 - xHigh ** 2 + ySpan, 'tests only the endpoints of x and misses x = 0.'],
        [
          xLow ** 2 + xHigh ** 2 + ySpan,
          `lets x² run from −${xLow ** 2} to ${xHigh ** 2}, but a square is never negative.`,
        ],
        [xLow ** 2 + yHigh, `forgets to subtract ${yLow} when finding the greatest value.`],
        [(xHigh - xLow) ** 2 + ySpan, 'squares the width of the interval for x.'],
      ],
    };
  },
  verify({ xLow, xHigh, yLow, yHigh }) {
    const values = listCases({ x: range(xLow, xHigh, 0.5), y: range(yLow, yHigh) }).map(
      ({ x, y }) => x * x - y,
    );
    return Math.max(...values) - Math.min(...values);
  },
};
