import { gcd, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 2.1,
  variants: [
    { denominator: 72, p: 2, q: 3 },
    { denominator: 100, p: 2, q: 5 },
    { denominator: 75, p: 3, q: 5 },
  ],
  build({ denominator, p, q }) {
    const count = (denominator * (p - 1) * (q - 1)) / (p * q);
    return {
      stem: `Set S consists of all the fractions between 0 and 1 that have a denominator of ${denominator} when written in lowest terms. What is the sum of the fractions in S?`,
      answer: count / 2,
      solution: `The numerator must be a multiple of neither ${p} nor ${q}, which leaves ${denominator} × ${p - 1}/${p} × ${q - 1}/${q} = ${count} numerators. If n qualifies, so does ${denominator} − n, so the fractions form ${count / 2} pairs that each add to 1.`,
      distractors: [
        [count, 'counts the fractions instead of adding them.'],
        [(denominator - 1) / 2, 'includes the fractions that reduce.'],
        [(denominator - denominator / p) / 2, `removes only the numerators divisible by ${p}.`],
        [(denominator - denominator / q) / 2, `removes only the numerators divisible by ${q}.`],
        [
          (denominator - denominator / p - denominator / q) / 2,
          `removes the multiples of ${p * q} twice.`,
        ],
        [(denominator - 1 - count) / 2, 'adds the fractions that do reduce.'],
      ],
    };
  },
  verify: ({ denominator }) =>
    sum(range(1, denominator - 1).filter((n) => gcd(n, denominator) === 1)) / denominator,
};
