import { findRoot, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 2.3,
  variants: [
    { first: 700, second: 300 },
    { first: 500, second: 200 },
    { first: 800, second: 500 },
    { first: 600, second: 400 },
    { first: 900, second: 400 },
  ],
  build({ first, second }) {
    return {
      stem: `Two ferries leave opposite shores of a lake at the same moment and cross along the same line, each at its own constant speed. They first pass each other ${first} meters from the west shore. Each turns back immediately on reaching the far shore, and on the way back they pass ${second} meters from the east shore. How many meters wide is the lake?`,
      answer: 3 * first - second,
      solution: `At the first meeting the ferries have together covered one width; at the second, three widths. So each has gone three times as far as at the first meeting. The ferry from the west has gone 3 × ${first} = ${formatNumber(3 * first)} meters, which is one width plus ${second}. The width is ${formatNumber(3 * first - second)}.`,
      distractors: [
        [first + second, 'adds the two distances, as though both meetings were at one spot.'],
        [
          2 * first - second,
          'has the ferries cover two widths in all by the second meeting instead of three.',
        ],
        [3 * first, 'is the whole distance traveled by the ferry from the west.'],
        [2 * first, 'assumes equal speeds, so that the first meeting is midway.'],
        [
          3 * first + second,
          `adds the ${second} meters of the return trip instead of removing them.`,
        ],
      ],
    };
  },
  verify: ({ first, second }) =>
    findRoot(
      (width) => first / (width - first) - (width + second) / (2 * width - second),
      first + 1,
      10000,
    ),
};
