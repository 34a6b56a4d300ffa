import { findOnly, isClose, mean, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.1,
  variants: [
    { x: 9, a: 5, b: 2 },
    { x: 12, a: 7, b: 4 },
    { x: 8, a: 10, b: 4 },
    { x: 15, a: 8, b: 5 },
    { x: 6, a: 11, b: 2 },
  ],
  build({ x, a, b }) {
    const total = 6 * x + a - b;
    const average = total / 3;
    return {
      stem: `Three shelves hold x + ${a}, 2x, and 3x − ${b} books, respectively. If the average (arithmetic mean) number of books per shelf is ${average}, what is the value of x?`,
      answer: x,
      solution: `An average of ${average} on three shelves means a total of ${total}. The expressions add to 6x + ${a - b}, so 6x = ${6 * x} and x = ${x}.`,
      distractors: [
        [total / 6, 'leaves the constants out of the total.'],
        [(total + a - b) / 6, `adds ${a - b} to the total instead of subtracting it.`],
        [2 * x, 'counts one x for each shelf and divides by 3 instead of 6.'],
        [average, 'assumes that x is the average itself.'],
      ],
    };
  },
  verify: ({ x, a, b }) =>
    findOnly(range(1, 50), (value) =>
      isClose(mean([value + a, 2 * value, 3 * value - b]), (6 * x + a - b) / 3),
    ),
};
