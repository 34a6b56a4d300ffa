import { lcm, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  variants: [
    { before: [5, 3], after: [5, 7], minimum: 100 },
    { before: [7, 3], after: [7, 8], minimum: 100 },
    { before: [3, 1], after: [3, 7], minimum: 150 },
    { before: [5, 1], after: [4, 5], minimum: 80 },
    { before: [7, 5], after: [5, 11], minimum: 200 },
  ],
  build({ before: [a, b], after: [c, d], minimum }) {
    const step = lcm(a + b, c + d);
    const drop = a / (a + b) - c / (c + d);
    const total = step * (Math.floor(minimum / step) + 1);
    const answer = Math.round(total * drop);
    return {
      stem: `A plant has more than ${minimum} workers, each on either the day shift or the night shift. The ratio of day workers to night workers was ${a} to ${b} until some day workers moved to the night shift, which made it ${c} to ${d}. What is the least number of workers who could have moved?`,
      answer,
      solution: `The total is unchanged and must split into both ${a + b} and ${c + d} equal parts, so it is a multiple of ${step}. The least one above ${minimum} is ${total}. The day shift then went from ${(total * a) / (a + b)} workers to ${(total * c) / (c + d)}, so ${answer} moved.`,
      distractors: [
        [step * drop, `uses a total of ${step}, ignoring the size of the plant.`],
        [
          (total - step) * drop,
          `uses a total of ${total - step}, which is not more than ${minimum}.`,
        ],
        [(total * c) / (c + d), 'is the number left on the day shift.'],
        [2 * answer, 'counts each mover twice, once for each shift.'],
        [d - b, 'subtracts the night-shift terms of two ratios whose parts differ in size.'],
        [(total + step) * drop, 'is possible but is not the least.'],
      ],
    };
  },
  verify({ before: [a, b], after: [c, d], minimum }) {
    return range(1, 200).find((moved) =>
      range(1, 100).some(
        (unit) => (a + b) * unit > minimum && (a * unit - moved) * d === (b * unit + moved) * c,
      ),
    );
  },
};
