import { formatPower } from '@ascentile/content/authoring';

export default {
  difficulty: -1.2,
  variants: [
    { lead: 4, inner: 4, outer: 3, divisor: 2, lower: 2 },
    { lead: 6, inner: 5, outer: 2, divisor: 3, lower: 2 },
    { lead: 2, inner: 6, outer: 4, divisor: 4, lower: 3 },
    { lead: 6, inner: 4, outer: 3, divisor: 9, lower: 4 },
    { lead: 10, inner: 6, outer: 2, divisor: 5, lower: 4 },
  ],
  build({ lead, inner, outer, divisor, lower }) {
    const coefficient = lead ** outer / divisor;
    const exponent = inner * outer - lower;
    const formatMonomial = (factor, power) => `${factor}${formatPower('x', power)}`;
    return {
      stem: `If x ≠ 0, which of the following is the result when ${formatPower(`(${formatMonomial(lead, inner)})`, outer)} is divided by ${formatMonomial(divisor, lower)}?`,
      answer: formatMonomial(coefficient, exponent),
      solution: `The outer exponent applies to both factors, and a power of a power multiplies the exponents, giving ${formatMonomial(lead ** outer, inner * outer)}. To divide, divide the coefficients and subtract the exponents: ${formatMonomial(coefficient, exponent)}.`,
      distractors: [
        [
          formatMonomial((lead * outer) / divisor, exponent),
          `multiplies ${lead} by ${outer} instead of raising it to that power.`,
        ],
        [
          formatMonomial(coefficient, inner + outer - lower),
          `adds the exponents ${inner} and ${outer} instead of multiplying them.`,
        ],
        [
          formatMonomial((lead * outer) / divisor, inner + outer - lower),
          `multiplies the coefficient by ${outer} and adds ${outer} to the exponent.`,
        ],
        [
          formatMonomial(coefficient, inner * outer + lower),
          'adds the exponents in the division instead of subtracting.',
        ],
      ],
    };
  },
  verify({ lead, inner, outer, divisor, lower }) {
    const evaluateQuotient = (x) => (lead * x ** inner) ** outer / (divisor * x ** lower);
    return `${evaluateQuotient(1)}${formatPower('x', Math.log2(evaluateQuotient(2) / evaluateQuotient(1)))}`;
  },
};
