import { formatMoney, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  variants: [
    { parts: [3, 2], prices: [8, 13], pounds: 20 },
    { parts: [5, 3], prices: [6, 14], pounds: 24 },
    { parts: [1, 4], prices: [7, 12], pounds: 15 },
    { parts: [2, 5], prices: [9, 16], pounds: 14 },
    { parts: [7, 3], prices: [10, 15], pounds: 30 },
  ],
  build({ parts: [a, b], prices: [black, green], pounds }) {
    const unit = pounds / (a + b);
    const answer = unit * (a * black + b * green);
    return {
      stem: `A tea merchant blends black tea that costs $${black} per pound with green tea that costs $${green} per pound in the ratio ${a} to ${b} by weight. What is the cost of the tea in ${pounds} pounds of the blend?`,
      answer,
      format: formatMoney,
      solution: `The ${a + b} parts weigh ${unit} pounds each, so the blend has ${a * unit} pounds of black tea and ${b * unit} pounds of green. These cost $${a * unit * black} and $${b * unit * green}, for a total of $${answer}.`,
      distractors: [
        [(pounds * (black + green)) / 2, 'uses equal weights of the two teas.'],
        [unit * (b * black + a * green), 'reverses the ratio.'],
        [a * black + b * green, `is the cost of only ${a + b} pounds.`],
        [b * unit * green, 'is the cost of the green tea alone.'],
        [a * unit * black, 'is the cost of the black tea alone.'],
      ],
    };
  },
  verify: ({ parts: [a, b], prices: [black, green], pounds }) =>
    sum(range(0, pounds - 1).map((pound) => (pound % (a + b) < a ? black : green))),
};
