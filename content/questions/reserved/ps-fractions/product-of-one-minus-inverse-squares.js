import { formatFraction, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  variants: [
    { first: 3, last: 20 },
    { first: 4, last: 15 },
    { first: 5, last: 24 },
  ],
  build({ first, last }) {
    const falling = (first - 1) / last;
    const rising = (last + 1) / first;
    return {
      stem: `List L consists of the numbers \\( 1 - \\frac{1}{k^2} \\) for all integers k from ${first} to ${last}, inclusive. What is the product of all the numbers in L?`,
      answer: falling * rising,
      format: formatFraction,
      solution: `Each number factors as (k − 1)/k times (k + 1)/k. In the product of the first factors, everything cancels except ${first - 1}/${last}. In the product of the second factors, everything cancels except ${last + 1}/${first}. Multiplying these gives ${formatFraction(falling * rising)}.`,
      distractors: [
        [falling, 'keeps only the factors of the form (k − 1)/k.'],
        [(first - 1) / first, 'cancels the factor that survives at the end of the list.'],
        [falling ** 2, 'treats 1 − 1/k² as the square of 1 − 1/k.'],
        [(last + 1) / (2 * last), 'starts the list at k = 2.'],
      ],
    };
  },
  verify: ({ first, last }) =>
    range(first, last).reduce((product, k) => product * (1 - 1 / k ** 2), 1),
};
