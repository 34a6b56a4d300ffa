import { range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  variants: [
    { first: 14, step: 2, rows: 20 },
    { first: 18, step: 4, rows: 15 },
    { first: 20, step: 4, rows: 12 },
    { first: 12, step: 2, rows: 25 },
    { first: 16, step: 4, rows: 16 },
  ],
  build({ first, step, rows }) {
    const last = first + (rows - 1) * step;
    return {
      stem: `A lecture hall has ${rows} rows of seats. The front row has ${first} seats, and each row behind it has ${step} more seats than the row just ahead. How many seats does the hall have?`,
      answer: (rows * (first + last)) / 2,
      solution: `The last row is ${rows - 1} steps from the first, so it has ${first} + ${rows - 1} × ${step} = ${last} seats. Evenly spaced numbers average the first and last, here ${(first + last) / 2}. The total is ${rows} × ${(first + last) / 2} = ${(rows * (first + last)) / 2}.`,
      distractors: [
        [
          (rows * (first + last + step)) / 2,
          `gives the last row ${rows} increases instead of ${rows - 1}.`,
        ],
        [
          ((rows - 1) * (first + last)) / 2,
          'multiplies the average by the number of steps instead of the number of rows.',
        ],
        [rows * first, 'gives every row as many seats as the front row.'],
        [
          rows * first + (rows - 1) * step,
          `adds ${step} seats to each later row once, without letting the increases build up.`,
        ],
      ],
    };
  },
  verify: ({ first, step, rows }) => sum(range(0, rows - 1).map((row) => first + row * step)),
};
