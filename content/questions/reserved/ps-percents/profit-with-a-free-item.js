import { formatPercent, mean, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  variants: [
    { paid: 3, markup: 60 },
    { paid: 4, markup: 75 },
    { paid: 4, markup: 40 },
  ],
  build({ paid, markup }) {
    const revenue = paid * (100 + markup);
    const cost = 100 * (paid + 1);
    return {
      stem: `A shop prices each candle at ${markup} percent above its cost. During a promotion, a customer who pays for ${paid} candles receives 1 more free. The shop's gross profit on such a sale is what percent of its cost for all the candles that the customer receives?`,
      answer: (100 * (revenue - cost)) / cost,
      format: formatPercent,
      solution: `Let each candle cost the shop 100. It takes in ${paid} × ${100 + markup} = ${revenue} and hands over candles that cost ${cost}. The profit of ${revenue - cost} is ${formatPercent((100 * (revenue - cost)) / cost)} of ${cost}.`,
      distractors: [
        [
          markup - 100 / (paid + 1),
          'subtracts the effective discount from the markup, though they have different bases.',
        ],
        [
          (markup * paid) / (paid + 1),
          'treats the free candle as earning nothing, when it actually loses its cost.',
        ],
        [markup, 'ignores the free candle.'],
        [(100 * paid) / (paid + 1), 'is the percent of the candles that are paid for.'],
        [revenue / (paid + 1), 'gives revenue, not profit, as a percent of cost.'],
      ],
    };
  },
  verify: ({ paid, markup }) => mean([...range(1, paid).map(() => markup), -100]),
};
