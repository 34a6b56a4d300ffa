import { findRoot, formatMoney, formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  variants: [
    { rate: 20, value: 19200 },
    { rate: 10, value: 32400 },
    { rate: 25, value: 18000 },
    { rate: 30, value: 9800 },
    { rate: 40, value: 9000 },
  ],
  build({ rate, value }) {
    const factor = 1 - rate / 100;
    const price = value / factor ** 2;
    const answer = price - value;
    return {
      stem: `Each year, a forklift loses ${rate} percent of the value that it had at the start of that year. Exactly 2 years after it was bought, the forklift is worth ${formatMoney(value)}. How much value has it lost since it was bought?`,
      answer,
      format: formatMoney,
      solution: `Each year multiplies the value by ${formatNumber(factor)}, so two years multiply it by ${formatNumber(factor ** 2)}. The original value was ${formatMoney(value)} ÷ ${formatNumber(factor ** 2)} = ${formatMoney(price)}, and the loss is ${formatMoney(answer)}.`,
      distractors: [
        [
          value * ((1 + rate / 100) ** 2 - 1),
          `raises the present value by ${rate}% twice, which does not undo the losses.`,
        ],
        [(value * 2 * rate) / 100, `takes ${2 * rate}% of the present value.`],
        [
          value / (1 - (2 * rate) / 100) - value,
          `treats the two years as a single loss of ${2 * rate}%.`,
        ],
        [(price * rate) / 100, 'is the loss in the first year only.'],
        [value / factor - value, 'is the loss in the second year only.'],
        [price, 'is the original value.'],
      ],
    };
  },
  verify: ({ rate, value }) =>
    findRoot(
      (loss) => range(1, 2).reduce((worth) => worth - (worth * rate) / 100, value + loss) - value,
      0,
      1e6,
    ),
};
