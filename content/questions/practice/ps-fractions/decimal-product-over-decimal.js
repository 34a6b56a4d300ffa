import { findRoot, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: -1.2,
  variants: [
    { first: 36, second: 25, divisor: 9 },
    { first: 48, second: 15, divisor: 6 },
    { first: 14, second: 45, divisor: 7 },
    { first: 32, second: 35, divisor: 8 },
    { first: 24, second: 55, divisor: 4 },
  ],
  build({ first, second, divisor }) {
    const core = (first * second) / divisor;
    const answer = core / 100;
    return {
      stem: `\\( \\dfrac{(${first / 1000})(${second / 10})}{${divisor / 100}} \\)\n\nWhen the quotient above is written as a single number, what is the result?`,
      answer,
      solution: `Handle the digits and the decimal places separately. The digits give ${first} × ${second} ÷ ${divisor} = ${core}. The numerator has 3 + 1 = 4 decimal places and the denominator has 2, so move the point 4 − 2 = 2 places to the left: ${formatNumber(answer)}.`,
      distractors: [
        [core / 1000, `treats ${divisor / 100} as if it had one decimal place.`],
        [core / 10, `overlooks the decimal place in ${second / 10}.`],
        [core / 10000, `divides by ${divisor} instead of ${divisor / 100}.`],
        [core, 'assumes that the decimal places above and below cancel.'],
        [core / 1e6, 'adds the two places in the denominator instead of subtracting them.'],
        [core * 100, 'moves the point two places in the wrong direction.'],
      ],
    };
  },
  verify: ({ first, second, divisor }) =>
    findRoot((x) => x * (divisor / 100) - (first / 1000) * (second / 10), 0, 100),
};
