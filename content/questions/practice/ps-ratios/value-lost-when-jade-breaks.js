import { findRoot, formatMoney, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  variants: [
    { parts: [2, 3], loss: 2400 },
    { parts: [1, 4], loss: 1600 },
    { parts: [3, 4], loss: 4800 },
    { parts: [1, 3], loss: 1800 },
    { parts: [3, 5], loss: 6000 },
  ],
  build({ parts: [a, b], loss }) {
    const whole = (a + b) ** 2;
    const pieces = a * a + b * b;
    const unit = loss / (whole - pieces);
    const answer = whole * unit;
    return {
      stem: `The value of a piece of a certain jade is directly proportional to the square of its weight. One piece broke into two pieces whose weights were in the ratio ${a} to ${b}, and its total value fell by ${formatMoney(loss)} as a result. What was the value of the unbroken piece?`,
      answer,
      format: formatMoney,
      solution: `Let the weights be ${a} and ${b}, so that the unbroken piece weighed ${a + b}. Its value was ${whole} units, and the two pieces are worth ${a * a} + ${b * b} = ${pieces}. The ${whole - pieces} units lost are ${formatMoney(loss)}, so a unit is ${formatMoney(unit)} and the original value was ${formatMoney(answer)}.`,
      distractors: [
        [pieces * unit, 'is the combined value of the two pieces.'],
        [2 * answer, `takes the loss to be ${a} × ${b} units, half of what it is.`],
        [loss * (a + b), 'treats the loss as the value of one part by weight.'],
        [answer + loss, 'adds the loss to a value that already includes it.'],
        [loss * whole, 'treats the loss as a single unit of value.'],
      ],
    };
  },
  verify: ({ parts, loss }) =>
    findRoot(
      (value) => value - sum(parts.map((part) => value * (part / sum(parts)) ** 2)) - loss,
      0,
      1e6,
    ),
};
