import {
  findOnly,
  listPrimeFactors,
  listSequences,
  range,
  sum,
} from '@ascentile/content/authoring';

export default {
  difficulty: 2,
  variants: [
    { a: 2, b: 3, total: 71 },
    { a: 3, b: 2, total: 49 },
    { a: 4, b: 3, total: 121 },
    { a: 2, b: 4, total: 77 },
    { a: 5, b: 2, total: 109 },
  ],
  build({ a, b, total }) {
    const product = total + a * b;
    const [low, high] = listPrimeFactors(product);
    const answer = low + high - a - b;
    return {
      stem: `If m and n are positive integers and mn + ${a}m + ${b}n = ${total}, what is the sum of m and n?`,
      answer,
      solution: `Add ${a * b} to both sides so that the left side factors: (m + ${b})(n + ${a}) = ${product}. Both factors exceed 1, so they are ${low} and ${high} in some order. In any case m + n + ${a + b} = ${low + high}, so m + n = ${answer}.`,
      distractors: [
        [low + high, `adds the factors m + ${b} and n + ${a} instead of m and n.`],
        [low + high - a, `removes the ${a} from one factor but not the ${b} from the other.`],
        [low + high - b, `removes the ${b} from one factor but not the ${a} from the other.`],
        [low + high + a + b, 'adds the constants to the factors instead of subtracting them.'],
        [
          product + 1 - a - b,
          `uses the factors 1 and ${product}, which makes one of the integers negative.`,
        ],
      ],
    };
  },
  verify({ a, b, total }) {
    const sums = listSequences(range(1, 40), 2)
      .filter(([m, n]) => m * n + a * m + b * n === total)
      .map(sum);
    return findOnly([...new Set(sums)], (value) => value > 0);
  },
};
