import { findOnly, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { a: 2, b: 3, index: 10 },
    { a: 3, b: 2, index: 8 },
    { a: 4, b: 5, index: 6 },
    { a: 2, b: 7, index: 12 },
    { a: 5, b: 2, index: 9 },
  ],
  build({ a, b, index }) {
    const sumFirst = (n) => a * n * n + b * n;
    return {
      stem: `For every positive integer n, the sum of the first n terms of a certain sequence is ${a}n² + ${b}n. What is the ${index}th term of the sequence?`,
      answer: sumFirst(index) - sumFirst(index - 1),
      solution: `The formula gives running totals, not terms. The first ${index} terms total ${sumFirst(index)} and the first ${index - 1} total ${sumFirst(index - 1)}. The ${index}th term is the difference between them, ${sumFirst(index) - sumFirst(index - 1)}.`,
      distractors: [
        [sumFirst(index), `is the sum of the first ${index} terms.`],
        [sumFirst(index) / index, `is the average of the first ${index} terms.`],
        [
          sumFirst(index + 1) - sumFirst(index),
          'subtracts the wrong pair of totals and gets the next term.',
        ],
        [
          sumFirst(index - 1) - sumFirst(index - 2),
          'subtracts the wrong pair of totals and gets the previous term.',
        ],
        [sumFirst(index) - sumFirst(1), 'removes only the first term from the total.'],
      ],
    };
  },
  verify({ a, b, index }) {
    const terms = [];
    for (const n of range(1, index))
      terms.push(findOnly(range(1, 150), (term) => sum(terms) + term === a * n * n + b * n));
    return terms.at(-1);
  },
};
