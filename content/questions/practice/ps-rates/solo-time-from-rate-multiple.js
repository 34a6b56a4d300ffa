import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  variants: [
    { multiple: 3, together: 6 },
    { multiple: 2, together: 8 },
    { multiple: 4, together: 12 },
    { multiple: 3, together: 15 },
    { multiple: 5, together: 10 },
  ],
  build({ multiple, together }) {
    const slow = (multiple + 1) * together;
    return {
      stem: `A new bottling line works ${multiple} times as fast as an old one. Running together at their constant rates, the two lines can fill an order in ${together} hours. How many hours would the new line take to fill the order alone?`,
      answer: slow / multiple,
      solution: `Count the new line as ${multiple} old ones. Then ${multiple + 1} old lines take ${together} hours, so one old line would take ${slow}. The new line is ${multiple} times as fast and takes ${slow}/${multiple} = ${slow / multiple} hours.`,
      distractors: [
        [slow, "is the old line's time alone."],
        [2 * together, 'doubles the time, as though the lines were equally fast.'],
        [multiple * together, `multiplies the joint time by ${multiple}.`],
        [
          together / multiple,
          `divides the joint time by ${multiple}, but one line cannot beat both.`,
        ],
        [slow * multiple, `multiplies the old line's time by ${multiple} instead of dividing.`],
      ],
    };
  },
  verify: ({ multiple, together }) =>
    findRoot((hours) => together / hours + together / (multiple * hours) - 1, 1, 500),
};
