import { formatMoney, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  stem: 'A collector sold two clocks, one at a profit of p percent of its cost and the other at a loss of p percent of its cost, where 0 < p < 100. Did the collector make a profit on the two sales combined?',
  approach:
    'The percents are equal, so the result follows the clock that cost more. The question is whether the profitable clock had the higher cost.',
  listCases: () =>
    listCases({ winner: range(20, 400, 20), loser: range(20, 400, 20), p: range(5, 95, 5) }).map(
      (sale) => ({
        ...sale,
        winnerPrice: (sale.winner * (100 + sale.p)) / 100,
        loserPrice: (sale.loser * (100 - sale.p)) / 100,
      }),
    ),
  getAnswer: ({ winner, loser, winnerPrice, loserPrice }) =>
    winnerPrice + loserPrice > winner + loser,
  describeCase: ({ winner, loser, p }) =>
    `${formatNumber(p)}% gained on ${formatMoney(winner)} and lost on ${formatMoney(loser)}`,
  statements: {
    samePrice: {
      text: 'The two clocks sold for the same price.',
      holds: ({ winnerPrice, loserPrice }) => winnerPrice === loserPrice,
      reason:
        'The profitable clock cost less than that price and the other cost more: a definite no.',
    },
    lowerPrice: {
      text: 'The clock sold at a profit brought no more money than the other clock did.',
      holds: ({ winnerPrice, loserPrice }) => winnerPrice <= loserPrice,
      reason:
        "Its cost was below its price, while the other clock's cost was above a price at least as high: a definite no.",
    },
    double: {
      text: 'The clock sold at a profit brought twice as much money as the other clock did.',
      holds: ({ winnerPrice, loserPrice }) => winnerPrice === 2 * loserPrice,
      reason: 'A large p can double the price even when the costs are close.',
    },
    percent: {
      text: 'p = 20',
      holds: ({ p }) => p === 20,
      reason: 'The costs are unknown.',
    },
    higherPrice: {
      text: 'The clock sold at a profit brought more money than the other clock did.',
      holds: ({ winnerPrice, loserPrice }) => winnerPrice > loserPrice,
      reason: 'A higher price need not mean a higher cost.',
    },
  },
  variants: [
    {
      pair: ['samePrice', 'percent'],
      key: 'A',
      difficulty: 1.5,
      trap: 'The value of p affects the size of the loss but not the fact of it.',
    },
    { pair: ['percent', 'lowerPrice'], key: 'B' },
    {
      pair: ['double', 'percent'],
      key: 'C',
      together:
        'The costs are in the ratio 2/1.2 to 1/0.8, or 4 to 3, so the profitable clock cost more: yes.',
    },
    { pair: ['lowerPrice', 'samePrice'], key: 'D', difficulty: 1.7 },
    {
      pair: ['higherPrice', 'percent'],
      key: 'E',
      difficulty: 1.4,
      together:
        'Equal costs give prices in the ratio 3 to 2, so a smaller lead in price means an overall loss.',
    },
  ],
};
