import { formatMoney, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  stem: "A car-sharing service charges a flat fee for the first 30 minutes of a rental and a constant rate for each additional minute. If Thandiwe's rental lasted more than 30 minutes, how many minutes did it last?",
  approach: 'Her charge is f + r(t − 30). You need the extra charge and the rate, or their ratio.',
  listCases: () =>
    listCases({ fee: range(2, 24), cents: range(10, 100, 10), minutes: range(35, 150, 5) }).map(
      (rental) => ({ ...rental, extra: (rental.cents * (rental.minutes - 30)) / 100 }),
    ),
  getAnswer: ({ minutes }) => minutes,
  describeCase: ({ fee, cents, extra }) =>
    `a fee of ${formatMoney(fee)} plus ${formatMoney(extra)} at ${formatNumber(cents)} cents a minute`,
  statements: {
    higherRate: {
      text: 'If the rate had been 10 cents per minute higher, she would have paid $2 more.',
      holds: ({ minutes }) => 10 * (minutes - 30) === 200,
      reason: 'There were 20 additional minutes, so 50 in all.',
    },
    doubled: {
      text: 'If the rental had lasted 20 minutes longer, the charge for additional minutes would have doubled.',
      holds: ({ minutes }) => minutes - 10 === 2 * (minutes - 30),
      reason: 'There were already 20 additional minutes, so 50 in all.',
    },
    total: {
      text: 'She paid $18 in all.',
      holds: ({ fee, extra }) => fee + extra === 18,
      reason: 'Neither the fee nor the rate is known.',
    },
    rate: {
      text: 'Each additional minute cost 40 cents.',
      holds: ({ cents }) => cents === 40,
      reason: 'The charge is unknown.',
    },
    extra: {
      text: 'She paid $8 more than the flat fee.',
      holds: ({ extra }) => extra === 8,
      reason: 'The rate is unknown.',
    },
  },
  variants: [
    { pair: ['higherRate', 'total'], key: 'A' },
    { pair: ['rate', 'doubled'], key: 'B', difficulty: 1 },
    {
      pair: ['extra', 'rate'],
      key: 'C',
      difficulty: -0.7,
      together: 'Eight dollars buys 20 additional minutes, so the rental lasted 50.',
    },
    { pair: ['doubled', 'higherRate'], key: 'D', difficulty: 1.1 },
    {
      pair: ['total', 'rate'],
      key: 'E',
      difficulty: -0.5,
      together: 'The flat fee is still unknown.',
    },
  ],
};
