import { formatMoney, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  stem: 'A grocer sells oats in a small box and in a large box that holds more and costs more. Is the price per gram lower for the large box?',
  approach:
    'The large box is the better value when its weight is greater by a larger percent than its price is.',
  listCases: () =>
    listCases({
      smallWeight: range(200, 800, 100),
      largeWeight: range(300, 1500, 100),
      smallPrice: range(1, 8),
      largePrice: range(2, 14),
    }).filter(
      ({ smallWeight, largeWeight, smallPrice, largePrice }) =>
        largeWeight > smallWeight && largePrice > smallPrice,
    ),
  getAnswer: ({ smallWeight, largeWeight, smallPrice, largePrice }) =>
    largePrice * smallWeight < smallPrice * largeWeight,
  describeCase: ({ smallWeight, largeWeight, smallPrice, largePrice }) =>
    `${formatNumber(smallWeight)} g for ${formatMoney(smallPrice)} against ${formatNumber(largeWeight)} g for ${formatMoney(largePrice)}`,
  statements: {
    equalWeight: {
      text: 'Two large boxes hold as much as 5 small boxes and cost less than 5 small boxes.',
      holds: ({ smallWeight, largeWeight, smallPrice, largePrice }) =>
        2 * largeWeight === 5 * smallWeight && 2 * largePrice < 5 * smallPrice,
      reason: 'The same weight costs less in large boxes.',
    },
    perDollar: {
      text: 'The large box gives more grams per dollar.',
      holds: ({ smallWeight, largeWeight, smallPrice, largePrice }) =>
        largeWeight * smallPrice > smallWeight * largePrice,
      reason: 'More grams per dollar means fewer dollars per gram.',
    },
    weight: {
      text: 'The large box holds more than twice as much as the small box.',
      holds: ({ smallWeight, largeWeight }) => largeWeight > 2 * smallWeight,
      reason: 'The prices are unknown.',
    },
    price: {
      text: 'The large box costs 75 percent more than the small box.',
      holds: ({ smallPrice, largePrice }) => largePrice === 1.75 * smallPrice,
      reason: 'The weights are unknown.',
    },
    dollars: {
      text: 'The large box costs $3 more than the small box.',
      holds: ({ smallPrice, largePrice }) => largePrice - smallPrice === 3,
      reason: 'The weights are unknown.',
    },
  },
  variants: [
    { pair: ['equalWeight', 'dollars'], key: 'A' },
    { pair: ['price', 'perDollar'], key: 'B', difficulty: -0.9 },
    {
      pair: ['weight', 'price'],
      key: 'C',
      difficulty: -0.5,
      together: 'More than twice the oats cost less than twice as much.',
    },
    { pair: ['perDollar', 'equalWeight'], key: 'D' },
    {
      pair: ['dollars', 'weight'],
      key: 'E',
      difficulty: -0.1,
      together: 'An extra $3 may be a small or a huge percent increase.',
    },
  ],
};
