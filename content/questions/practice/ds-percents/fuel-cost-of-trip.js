import { formatMoney, formatNumber, isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  stem: 'A delivery van made a trip, using diesel bought at a single price per liter. What was the cost of the diesel used on the trip?',
  approach:
    'Cost is liters times price per liter, or distance times cost per kilometer. Check that the units chain all the way to dollars.',
  listCases: () =>
    listCases({
      distance: range(100, 800, 50),
      economy: range(5, 20),
      price: range(1, 3, 0.25),
    }).filter(({ distance, economy }) => distance % economy === 0),
  getAnswer: ({ distance, economy, price }) => (distance / economy) * price,
  describeCase: ({ distance, economy, price }) =>
    `${formatNumber(distance)} km at ${formatNumber(economy)} km per liter and ${formatMoney(price)} per liter`,
  format: formatMoney,
  statements: {
    dearer: {
      text: "If diesel had cost 10 percent more, the trip's diesel would have cost $6 more.",
      holds: ({ distance, economy, price }) => isClose((0.1 * distance * price) / economy, 6),
      reason: 'Ten percent of the cost is $6, so the cost was $60.',
    },
    thrifty: {
      text: "If the van had used 1/4 less diesel, the trip's diesel would have cost $45.",
      holds: ({ distance, economy, price }) => isClose((0.75 * distance * price) / economy, 45),
      reason: 'Three quarters of the cost is $45, so the cost was $60.',
    },
    distance: {
      text: 'The trip was 400 kilometers long.',
      holds: ({ distance }) => distance === 400,
      reason: 'The cost per kilometer is unknown.',
    },
    perKilometer: {
      text: 'The diesel used cost an average of 15 cents per kilometer.',
      holds: ({ economy, price }) => isClose(price / economy, 0.15),
      reason: 'The distance is unknown.',
    },
    price: {
      text: 'Diesel cost $1.50 per liter.',
      holds: ({ price }) => price === 1.5,
      reason: 'The number of liters is unknown.',
    },
  },
  variants: [
    { pair: ['dearer', 'price'], key: 'A', difficulty: 0.1 },
    { pair: ['distance', 'thrifty'], key: 'B' },
    {
      pair: ['perKilometer', 'distance'],
      key: 'C',
      difficulty: -1.5,
      together: 'The cost was 400 × $0.15 = $60.',
    },
    { pair: ['thrifty', 'dearer'], key: 'D', difficulty: -0.1 },
    {
      pair: ['distance', 'price'],
      key: 'E',
      difficulty: -1.2,
      together: "Without the van's fuel use, kilometers cannot be turned into liters.",
    },
  ],
};
