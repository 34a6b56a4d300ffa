import { findRoot, formatRatio } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [
    { cheap: 8, dear: 15, price: 12, profit: 20 },
    { cheap: 9, dear: 17, price: 15, profit: 25 },
    { cheap: 6, dear: 16, price: 13, profit: 30 },
    { cheap: 10, dear: 24, price: 21, profit: 40 },
    { cheap: 7, dear: 19, price: 18, profit: 50 },
  ],
  build({ cheap, dear, price, profit }) {
    const cost = (100 * price) / (100 + profit);
    const computeRatio = (average) => (dear - average) / (average - cheap);
    const answer = computeRatio(cost);
    return {
      stem: `A roaster mixes beans that cost $${cheap} per pound with beans that cost $${dear} per pound. By selling the mix for $${price} per pound, the roaster makes a profit of ${profit} percent of the cost of the beans. What is the ratio, by weight, of the cheaper beans to the more expensive beans in the mix?`,
      answer,
      format: formatRatio,
      solution: `Remove the profit first: the mix costs $${price} ÷ ${1 + profit / 100} = $${cost} per pound. That is $${cost - cheap} above the cheaper beans and $${dear - cost} below the others. The weights are in the reverse ratio of these gaps, so cheaper to more expensive is ${formatRatio(answer)}.`,
      distractors: [
        [computeRatio(price), 'balances around the selling price instead of the cost.'],
        [1 / answer, 'reverses the ratio.'],
        [
          computeRatio(price * (1 - profit / 100)),
          `finds the cost by taking ${profit}% off the selling price.`,
        ],
        [1 / computeRatio(price), 'uses the selling price and also reverses the gaps.'],
        [answer / (1 + answer), 'compares the cheaper beans with the whole mix.'],
        [cheap / dear, 'is the ratio of the two costs.'],
      ],
    };
  },
  verify: ({ cheap, dear, price, profit }) =>
    findRoot(
      (pounds) => (price * (pounds + 1)) / (cheap * pounds + dear) - 1 - profit / 100,
      0,
      100,
    ),
};
