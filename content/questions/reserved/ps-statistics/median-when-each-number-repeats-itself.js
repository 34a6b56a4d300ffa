import { median, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  variants: [{ last: 13 }, { last: 19 }, { last: 25 }],
  build({ last }) {
    const count = (last * (last + 1)) / 2;
    const value = Math.ceil((Math.sqrt(1 + 4 * count) - 1) / 2);
    return {
      stem: `A list contains the number 1 once, the number 2 twice, the number 3 three times, and so on, ending with the number ${last}, which appears ${last} times. What is the median of the list?`,
      answer: value,
      solution: `The list has 1 + 2 + … + ${last} = ${count} entries. The numbers up to ${value - 1} fill the first ${(value * (value - 1)) / 2} positions, and ${value} fills the positions from there through ${(value * (value + 1)) / 2}. The middle of the list falls in that stretch, so the median is ${value}.`,
      distractors: [
        [(last + 1) / 2, 'counts each number only once.'],
        [value - 1, 'stops at the last number completed before the middle.'],
        [last, 'is the mode.'],
        [Math.ceil(count / 2), 'is the position of the middle entry, not its value.'],
        [last - 1, 'is the range.'],
        [count, 'is the number of entries.'],
      ],
    };
  },
  verify: ({ last }) => median(range(1, last).flatMap((n) => Array(n).fill(n))),
};
