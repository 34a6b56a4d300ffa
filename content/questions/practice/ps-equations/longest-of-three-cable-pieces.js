import { findOnly, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1,
  variants: [
    { total: 95, extra: 5, multiple: 2 },
    { total: 87, extra: 3, multiple: 3 },
    { total: 120, extra: 8, multiple: 2 },
    { total: 124, extra: 6, multiple: 3 },
    { total: 110, extra: 4, multiple: 4 },
  ],
  build({ total, extra, multiple }) {
    const middle = (total + extra) / (multiple + 2);
    const answer = multiple * middle;
    return {
      stem: `A cable ${total} feet long is cut into three pieces. The second piece is ${extra} feet longer than the first, and the third piece is ${multiple} times as long as the second. How many feet long is the third piece?`,
      answer,
      solution: `Name the piece to which both others are compared. If the second is x, the first is x − ${extra} and the third is ${multiple}x. Then ${multiple + 2}x − ${extra} = ${total}, so x = ${middle} and the third piece is ${answer} feet long.`,
      distractors: [
        [
          multiple * (middle - extra),
          `multiplies the first piece by ${multiple} instead of the second.`,
        ],
        [middle, 'is the second piece.'],
        [middle - extra, 'is the first piece.'],
        [total - answer, 'is the first two pieces together.'],
        [
          multiple * (middle - extra) + extra,
          `multiplies the first piece by ${multiple} but not the extra ${extra} feet.`,
        ],
      ],
    };
  },
  verify: ({ total, extra, multiple }) =>
    findOnly(range(1, total), (third) => isClose(third + (2 * third) / multiple - extra, total)),
};
