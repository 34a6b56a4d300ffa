import { formatCount, formatFraction, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.9,
  variants: [
    { start: 2, count: 50 },
    { start: 3, count: 75 },
    { start: 4, count: 102 },
    { start: 5, count: 99 },
    { start: 6, count: 61 },
  ],
  build({ start, count }) {
    const cycle = [start, (1 + start) / (1 - start), -1 / start, (start - 1) / (start + 1)];
    const remainder = count % 4;
    const describeStop = (index) =>
      index === 0
        ? 'is the result only after a multiple of 4 presses.'
        : `is the result when the number of presses is ${index} more than a multiple of 4.`;
    return {
      stem: `When a special key on a calculator is pressed, the number x in the display is replaced by \\( \\frac{1 + x}{1 - x} \\). If the display shows ${start} and the key is then pressed ${count} times, what number results?`,
      answer: cycle[remainder],
      format: formatFraction,
      solution: `So many presses must hide a cycle. The first four give ${cycle.slice(1).map(formatFraction).join(', ')} and then ${start} again. Since ${count} leaves a remainder of ${remainder} when divided by 4, the result is the same as after ${formatCount(remainder, 'press', 'presses')}: ${formatFraction(cycle[remainder])}.`,
      distractors: [
        ...range(0, 3)
          .filter((index) => index !== remainder)
          .map((index) => [cycle[index], describeStop(index)]),
        [1 / start, 'loses the minus sign in the second press; it never appears in the cycle.'],
      ],
    };
  },
  verify: ({ start, count }) => range(1, count).reduce((x) => (1 + x) / (1 - x), start),
};
