import { countWhere, listCases, listDivisors, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.1,
  variants: [
    { chairs: 120, perRow: 6, rows: 4 },
    { chairs: 180, perRow: 10, rows: 5 },
    { chairs: 144, perRow: 8, rows: 3 },
    { chairs: 240, perRow: 10, rows: 6 },
    { chairs: 168, perRow: 7, rows: 3 },
  ],
  build({ chairs, perRow, rows }) {
    const divisors = listDivisors(chairs);
    const sizes = divisors.filter((size) => size >= perRow && size <= chairs / rows);
    return {
      stem: `All ${chairs} chairs in a hall are to be set out in rows that each have the same number of chairs. There must be at least ${rows} rows and at least ${perRow} chairs in each row. How many different numbers of chairs per row are possible?`,
      answer: sizes.length,
      solution: `The row size must be a divisor of ${chairs}. It is at least ${perRow}, and having ${rows} or more rows keeps it at or below ${chairs / rows}. Listing divisors in pairs gives ${sizes.join(', ')}, which is ${sizes.length} sizes.`,
      distractors: [
        [sizes.length - 2, 'reads "at least" as "more than" in both conditions.'],
        [countWhere(divisors, (size) => size >= perRow), 'ignores the minimum number of rows.'],
        [countWhere(divisors, (size) => size <= chairs / rows), 'ignores the minimum row size.'],
        [divisors.length, `counts every divisor of ${chairs}.`],
        [sizes.length - 1, `leaves out the arrangement with exactly ${rows} rows.`],
      ],
    };
  },
  verify: ({ chairs, perRow, rows }) =>
    countWhere(
      listCases({ size: range(perRow, 80), count: range(rows, 40) }),
      ({ size, count }) => size * count === chairs,
    ),
};
