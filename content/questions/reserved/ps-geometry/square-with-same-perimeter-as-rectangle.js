import { findRoot, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -1.5,
  variants: [
    { length: 14, width: 6 },
    { length: 11, width: 5 },
    { length: 15, width: 9 },
  ],
  build({ length, width }) {
    const side = (length + width) / 2;
    return {
      stem: `A fence exactly encloses a rectangular pen that is ${length} meters long and ${width} meters wide. If all of the fencing is reused to enclose a square pen, what is the area of the square pen, in square meters?`,
      answer: side ** 2,
      solution: `The fence is 2(${length} + ${width}) = ${4 * side} meters long. A square with that perimeter has sides of ${side} meters, so its area is ${side ** 2} square meters.`,
      distractors: [
        [length * width, 'assumes that equal perimeters enclose equal areas.'],
        [4 * side, 'is the length of the fence.'],
        [(side / 2) ** 2, 'counts only two sides of the rectangle in its perimeter.'],
        [side, 'is the side of the square, not its area.'],
      ],
    };
  },
  verify: ({ length, width }) =>
    findRoot((area) => 4 * Math.sqrt(area) - sum([length, width, length, width]), 0, 1000),
};
