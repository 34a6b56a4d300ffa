import { findRoot, formatFraction, formatMoney } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [
    { threshold: 30000, low: 10, high: 30, overall: 18 },
    { threshold: 40000, low: 10, high: 25, overall: 15 },
    { threshold: 24000, low: 5, high: 20, overall: 14 },
    { threshold: 36000, low: 12, high: 32, overall: 20 },
    { threshold: 48000, low: 15, high: 40, overall: 30 },
  ],
  build({ threshold, low, high, overall }) {
    const below = overall - low;
    const above = high - overall;
    const excess = (threshold * below) / above;
    const answer = threshold + excess;
    return {
      stem: `In Veldany, the first ${formatMoney(threshold)} of a person's income is taxed at ${low} percent and any further income is taxed at ${high} percent. If Teodor's tax was ${overall} percent of his entire income, what was his income?`,
      answer,
      format: formatMoney,
      solution: `The overall rate is a weighted average. The first ${formatMoney(threshold)} is taxed ${below} points below it, and the rest ${above} points above it. These balance when the rest is ${formatFraction(below / above)} of ${formatMoney(threshold)}, or ${formatMoney(excess)}. His income was ${formatMoney(answer)}.`,
      distractors: [
        [excess, 'is only the income taxed at the higher rate.'],
        [threshold + (threshold * above) / below, 'reverses the weights of the two brackets.'],
        [2 * threshold, 'puts equal amounts in the two brackets.'],
        [(threshold * high) / above, 'leaves out the tax on the first bracket.'],
        [
          threshold + (threshold * below) / high,
          `applies the ${overall}% only to the first ${formatMoney(threshold)}.`,
        ],
        [(answer * (100 - overall)) / 100, 'is his income after tax.'],
      ],
    };
  },
  verify: ({ threshold, low, high, overall }) =>
    findRoot(
      (income) => (threshold * low + (income - threshold) * high) / income - overall,
      threshold,
      1e7,
    ),
};
