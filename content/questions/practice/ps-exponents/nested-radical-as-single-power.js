import { formatFraction, formatPower } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  variants: [
    { outer: 3, power: 2, inner: 2 },
    { outer: 2, power: 3, inner: 3 },
    { outer: 4, power: 3, inner: 2 },
    { outer: 3, power: 2, inner: 4 },
    { outer: 2, power: 2, inner: 5 },
  ],
  build({ outer, power, inner }) {
    const formatRoot = (index, body) => `\\sqrt${index === 2 ? '' : `[${index}]`}{${body}}`;
    const inside = power + 1 / inner;
    const answer = inside / outer;
    return {
      stem: `If \\( ${formatRoot(outer, `x^{${power}} \\cdot ${formatRoot(inner, 'x')}`)} = x^{k} \\) for every positive number x, what is the value of the constant k?`,
      answer,
      format: formatFraction,
      solution: `Work outward, turning roots into exponents. The inner root has exponent 1/${inner}, and multiplying by ${formatPower('x', power)} adds ${power}, for ${formatFraction(inside)}. The outer root divides that whole exponent by ${outer}, so k = ${formatFraction(answer)}.`,
      distractors: [
        [power / outer + 1 / inner, 'does not apply the outer root to the inner root.'],
        [power / (inner * outer), 'multiplies the exponents inside instead of adding them.'],
        [(power + 1) / outer, 'ignores the inner root.'],
        [inside, 'ignores the outer root.'],
        [(power + 1) / (inner * outer), 'applies both roots to both factors.'],
        [inside * outer, `multiplies by ${outer} for the outer root instead of dividing.`],
      ],
    };
  },
  verify: ({ outer, power, inner }) =>
    Math.log((7 ** power * 7 ** (1 / inner)) ** (1 / outer)) / Math.log(7),
};
