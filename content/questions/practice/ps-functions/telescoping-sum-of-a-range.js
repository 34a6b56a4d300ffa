import { formatFraction, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  variants: [
    { first: 4, last: 19 },
    { first: 5, last: 29 },
    { first: 3, last: 23 },
    { first: 6, last: 17 },
    { first: 10, last: 39 },
  ],
  build({ first, last }) {
    return {
      stem: `For each positive integer n, the nth term of a sequence is \\( \\frac{1}{n^2 + n} \\). What is the sum of the terms from n = ${first} through n = ${last}, inclusive?`,
      answer: 1 / first - 1 / (last + 1),
      format: formatFraction,
      solution: `Since n² + n = n(n + 1), each term splits into 1/n − 1/(n + 1). The sum is (1/${first} − 1/${first + 1}) + (1/${first + 1} − 1/${first + 2}) + … + (1/${last} − 1/${last + 1}). Everything cancels except the two ends: 1/${first} − 1/${last + 1} = ${formatFraction(1 / first - 1 / (last + 1))}.`,
      distractors: [
        [1 / first - 1 / last, `ends with 1/${last}, which drops the last term.`],
        [last / (last + 1), 'starts the sum at n = 1.'],
        [1 / first + 1 / (last + 1), 'adds the two surviving fractions instead of subtracting.'],
        [1 / first, 'cancels the final fraction too, although it has no partner.'],
      ],
    };
  },
  verify: ({ first, last }) => sum(range(first, last).map((n) => 1 / (n * n + n))),
};
