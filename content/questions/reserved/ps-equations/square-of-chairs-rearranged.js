import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  variants: [
    { longer: 6, shorter: 4 },
    { longer: 10, shorter: 6 },
    { longer: 12, shorter: 8 },
  ],
  build({ longer, shorter }) {
    const rows = (longer * shorter) / (longer - shorter);
    return {
      stem: `A hall's chairs were set out with as many rows as there were chairs in each row. All of the chairs were then rearranged into ${shorter} fewer rows, with ${longer} more chairs in each row. How many rows were there after the change?`,
      answer: rows - shorter,
      solution: `With n rows at first, n² = (n − ${shorter})(n + ${longer}). The n² terms cancel, leaving ${longer - shorter}n = ${longer * shorter}, so n = ${rows}. After the change there were ${rows - shorter} rows.`,
      distractors: [
        [rows, 'is the original number of rows.'],
        [rows + longer, 'is the new number of chairs in each row.'],
        [rows + shorter, 'adds the rows that were removed.'],
        [
          longer * shorter - shorter,
          `forgets to divide by ${longer - shorter} when solving for n.`,
        ],
        [rows - longer, 'subtracts the change in row length from the number of rows.'],
      ],
    };
  },
  verify: ({ longer, shorter }) =>
    findOnly(range(1, 100), (rows) => rows * (rows + shorter + longer) === (rows + shorter) ** 2),
};
