import { formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  variants: [
    { a: 7.3, b: 2.7, divisor: 0.23 },
    { a: 6.8, b: 3.2, divisor: 0.12 },
    { a: 8.4, b: 1.6, divisor: 0.17 },
    { a: 12.6, b: 7.4, divisor: 0.13 },
    { a: 3.55, b: 1.45, divisor: 0.07 },
  ],
  build({ a, b, divisor }) {
    const quotient = Math.round((a - b) / divisor);
    const total = Math.round(a + b);
    const answer = quotient * total;
    return {
      stem: `If ${divisor}k = (${a})² − (${b})², then k is equal to which of the following?`,
      answer,
      solution: `Factor instead of squaring. The right side is (${a} + ${b})(${a} − ${b}) = ${total} × ${formatNumber(a - b)}. Since ${formatNumber(a - b)} ÷ ${divisor} = ${quotient}, k = ${total} × ${quotient} = ${answer}.`,
      distractors: [
        [
          quotient * (a - b),
          'treats the difference of the squares as the square of the difference.',
        ],
        [quotient, `drops the factor ${a} + ${b}.`],
        [total * (a - b), `is the right side, before dividing by ${divisor}.`],
        [2 * quotient, 'doubles each number instead of squaring it.'],
        [10 * answer, 'shifts the decimal point one place too far in the division.'],
      ],
    };
  },
  verify: ({ a, b, divisor }) => (a * a - b * b) / divisor,
};
