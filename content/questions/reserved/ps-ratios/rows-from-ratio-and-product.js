import { findOnly, isClose, listDivisors } from '@ascentile/content/authoring';

export default {
  difficulty: -0.3,
  variants: [
    { rows: 3, columns: 5, unit: 4 },
    { rows: 2, columns: 3, unit: 5 },
    { rows: 3, columns: 4, unit: 7 },
  ],
  build({ rows, columns, unit }) {
    const total = rows * columns * unit ** 2;
    return {
      stem: `An orchard has ${total} trees, planted in rows of equal size. If the ratio of the number of rows to the number of trees in each row is ${rows} to ${columns}, how many rows are there?`,
      answer: rows * unit,
      solution: `There are ${rows}k rows of ${columns}k trees. The total is their product, so ${rows * columns}k² = ${total}. Then k² = ${unit ** 2}, k = ${unit}, and there are ${rows * unit} rows.`,
      distractors: [
        [columns * unit, 'is the number of trees in each row.'],
        [rows * unit ** 2, 'uses k² as the multiplier without taking its root.'],
        [
          (total * rows) / (rows + columns),
          'splits the total in the ratio, as though it were a sum.',
        ],
        [unit ** 2, 'is k², the square of the multiplier.'],
        [unit, 'is the multiplier k.'],
      ],
    };
  },
  verify: ({ rows, columns, unit }) =>
    findOnly(listDivisors(rows * columns * unit ** 2), (count) =>
      isClose(count / ((rows * columns * unit ** 2) / count), rows / columns),
    ),
};
