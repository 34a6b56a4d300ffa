import { countWhere, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [
    { numerator: 12, bound: 3, limit: 10 },
    { numerator: 20, bound: 4, limit: 12 },
    { numerator: 18, bound: 3, limit: 15 },
    { numerator: 14, bound: 2, limit: 20 },
    { numerator: 15, bound: 5, limit: 8 },
  ],
  build({ numerator, bound, limit }) {
    const boundary = numerator / bound;
    return {
      stem: `If n is a nonzero integer from −${limit} to ${limit}, inclusive, for how many values of n is ${numerator}/n less than ${bound}?`,
      answer: 2 * limit - boundary,
      solution: `Do not multiply by n without knowing its sign. Every negative n makes the quotient negative, so all ${limit} of those work. For positive n, the inequality gives n > ${boundary}, which adds the ${limit - boundary} integers from ${boundary + 1} to ${limit}. The total is ${2 * limit - boundary}.`,
      distractors: [
        [
          limit - boundary,
          'multiplies by n as though it must be positive, and so loses every negative value.',
        ],
        [limit, 'counts only the negative values.'],
        [boundary - 1, `counts the values for which the quotient is greater than ${bound}.`],
        [
          2 * (limit - boundary),
          `requires |n| > ${boundary}, although small negative values work too.`,
        ],
      ],
    };
  },
  verify: ({ numerator, bound, limit }) =>
    countWhere(range(-limit, limit), (n) => n !== 0 && numerator / n < bound),
};
