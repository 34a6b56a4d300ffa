import { countWhere, listCases, listDivisors, range } from '@ascentile/content/authoring';

export default {
  difficulty: 2.2,
  variants: [{ total: 90 }, { total: 105 }, { total: 84 }, { total: 150 }, { total: 162 }],
  build({ total }) {
    const divisors = listDivisors(total);
    const oddDivisors = divisors.filter((divisor) => divisor % 2 === 1 && divisor > 1);
    const lengths = oddDivisors
      .map((divisor) => Math.min(divisor, (2 * total) / divisor))
      .sort((a, b) => a - b);
    const answer = lengths.length;
    const oddCount = countWhere(lengths, (length) => length % 2 === 1);
    return {
      stem: `Exactly ${total} pipes are to be stacked in two or more rows so that each row above the bottom row has one pipe fewer than the row beneath it. The top row may have any positive number of pipes. How many different numbers of rows are possible?`,
      answer,
      solution: `For k rows, k × (top row + bottom row) = ${2 * total}. The second factor is the larger, and exactly one of the two is odd. So each odd divisor of ${total} above 1 (${oddDivisors.join(', ')}) gives one stack. The possible numbers of rows are ${lengths.join(', ')}: ${answer} in all.`,
      distractors: [
        [answer + 1, 'includes a single row.'],
        [oddCount, 'finds only the stacks with an odd number of rows.'],
        [answer - oddCount, 'finds only the stacks with an even number of rows.'],
        [
          divisors.length - 1,
          `assumes that any divisor of ${total} above 1 can be the number of rows.`,
        ],
        [lengths.at(-1), 'is the greatest possible number of rows.'],
        [2 * answer + 1, 'allows rows with zero or negative numbers of pipes.'],
      ],
    };
  },
  verify: ({ total }) =>
    countWhere(
      listCases({ top: range(1, total / 2), rows: range(2, 20) }),
      ({ top, rows }) => rows * top + (rows * (rows - 1)) / 2 === total,
    ),
};
