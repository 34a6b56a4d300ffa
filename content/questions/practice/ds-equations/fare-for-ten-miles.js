import { formatMoney, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  stem: 'A water taxi charges a fixed boarding fee plus a constant amount per mile. What is the charge for a 10-mile trip?',
  approach:
    'With fee f and rate r, you need f + 10r. The charge is linear, so the charge at an average distance is the average of the charges.',
  listCases: () => listCases({ fee: range(0.5, 25, 0.5), rate: range(0.25, 8, 0.25) }),
  getAnswer: ({ fee, rate }) => fee + 10 * rate,
  describeCase: ({ fee, rate }) => `a fee of ${formatMoney(fee)} plus ${formatMoney(rate)} a mile`,
  format: formatMoney,
  statements: {
    twoTrips: {
      text: 'A 6-mile trip and a 14-mile trip cost $52 altogether.',
      holds: ({ fee, rate }) => 2 * fee + 20 * rate === 52,
      reason: 'This is 2f + 20r = 52, so f + 10r = 26.',
    },
    threeTrips: {
      text: 'Two 7-mile trips cost $26 more than one 4-mile trip.',
      holds: ({ fee, rate }) => 2 * (fee + 7 * rate) - (fee + 4 * rate) === 26,
      reason: 'The difference is (2f + 14r) − (f + 4r) = f + 10r, so the charge is $26.',
    },
    fiveMiles: {
      text: 'A 5-mile trip costs $16.',
      holds: ({ fee, rate }) => fee + 5 * rate === 16,
      reason: 'Doubling this would count the boarding fee twice.',
    },
    extra: {
      text: 'A 12-mile trip costs $8 more than an 8-mile trip.',
      holds: ({ rate }) => 4 * rate === 8,
      reason: 'The rate is $2 a mile, but the fee cancels.',
    },
    longExtra: {
      text: 'A 20-mile trip costs $20 more than a 10-mile trip.',
      holds: ({ rate }) => 10 * rate === 20,
      reason: 'Ten extra miles cost $20, which says nothing of the fee.',
    },
  },
  variants: [
    {
      pair: ['twoTrips', 'extra'],
      key: 'A',
      trap: 'You can find the charge without finding the fee or the rate.',
    },
    { pair: ['fiveMiles', 'threeTrips'], key: 'B', difficulty: 1.4 },
    {
      pair: ['fiveMiles', 'extra'],
      key: 'C',
      difficulty: -0.1,
      together: 'Five more miles at $2 add $10 to $16, for $26.',
    },
    { pair: ['threeTrips', 'twoTrips'], key: 'D', difficulty: 1.5 },
    {
      pair: ['extra', 'longExtra'],
      key: 'E',
      difficulty: 0.1,
      together: 'Both give the rate, and neither gives the fee.',
    },
  ],
};
