import { formatMoney, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  stem: 'A theater sold only balcony seats, all at one price, and floor seats, all at a higher price. Did balcony seats bring in more than 40 percent of the ticket revenue?',
  approach:
    'The question is whether balcony revenue is more than 2/3 of floor revenue. Because balcony seats are cheaper, their share of revenue is below their share of seats.',
  listCases: () =>
    listCases({
      balcony: range(20, 300, 20),
      floor: range(20, 300, 20),
      balconyPrice: range(10, 50, 10),
      floorPrice: range(20, 80, 10),
    }).filter(({ balconyPrice, floorPrice }) => balconyPrice < floorPrice),
  getAnswer: ({ balcony, floor, balconyPrice, floorPrice }) =>
    3 * balcony * balconyPrice > 2 * floor * floorPrice,
  describeCase: ({ balcony, floor, balconyPrice, floorPrice }) =>
    `${formatNumber(balcony)} balcony at ${formatMoney(balconyPrice)} with ${formatNumber(floor)} floor at ${formatMoney(floorPrice)}`,
  statements: {
    fewSeats: {
      text: 'Balcony seats were 40 percent of the seats sold.',
      holds: ({ balcony, floor }) => 3 * balcony === 2 * floor,
      reason: 'Their share of revenue is below 40%: a definite no.',
    },
    floorDouble: {
      text: 'At least 50 percent more floor seats than balcony seats were sold.',
      holds: ({ balcony, floor }) => floor >= 1.5 * balcony,
      reason:
        'Balcony seats were at most 40% of the seats and so under 40% of the revenue: a definite no.',
    },
    manySeats: {
      text: 'Balcony seats were 60 percent of the seats sold.',
      holds: ({ balcony, floor }) => 2 * balcony === 3 * floor,
      reason: 'Their share of revenue can be anything below 60%.',
    },
    priceRatio: {
      text: 'A floor seat cost less than twice as much as a balcony seat.',
      holds: ({ balconyPrice, floorPrice }) => floorPrice < 2 * balconyPrice,
      reason: 'The numbers sold are unknown.',
    },
    priceGap: {
      text: 'A floor seat cost $20 more than a balcony seat.',
      holds: ({ balconyPrice, floorPrice }) => floorPrice - balconyPrice === 20,
      reason: 'The numbers sold are unknown.',
    },
  },
  variants: [
    {
      pair: ['fewSeats', 'priceRatio'],
      key: 'A',
      difficulty: 1.5,
      trap: 'The stem already says which seat is cheaper, and that is all you need about prices.',
    },
    { pair: ['priceGap', 'floorDouble'], key: 'B' },
    {
      pair: ['manySeats', 'priceRatio'],
      key: 'C',
      difficulty: 1.7,
      together:
        'Balcony revenue is more than 3/2 × 1/2 = 3/4 of floor revenue, which is above 2/3.',
    },
    { pair: ['floorDouble', 'fewSeats'], key: 'D', difficulty: 1.7 },
    {
      pair: ['priceGap', 'manySeats'],
      key: 'E',
      difficulty: 1.3,
      together: 'A $20 gap may be a large or a small ratio of prices.',
    },
  ],
};
