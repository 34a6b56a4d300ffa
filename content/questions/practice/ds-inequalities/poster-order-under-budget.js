import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  stem: 'A print shop charges a setup fee of f dollars plus c dollars per poster, where f and c are positive. Is the total charge for 100 posters less than $500?',
  approach:
    'The question is whether f + 100c < 500. The fee is paid once, so the average cost per poster falls as an order grows.',
  listCases: () => listCases({ f: range(10, 600, 10), c: range(0.25, 10, 0.25) }),
  getAnswer: ({ f, c }) => f + 100 * c < 500,
  describeCase: ({ f, c }) => `(f, c) = (${formatNumber(f)}, ${formatNumber(c)})`,
  statements: {
    small: {
      text: 'The total charge for 50 posters is $250.',
      holds: ({ f, c }) => f + 50 * c === 250,
      reason: 'Two such orders cost $500, and one order of 100 saves a fee.',
    },
    large: {
      text: 'The total charge for 200 posters is more than $1,000.',
      holds: ({ f, c }) => f + 200 * c > 1000,
      reason: 'Two orders of 100 would cost even more, so one costs over $500: a definite no.',
    },
    tiny: {
      text: 'The total charge for 20 posters is less than $100.',
      holds: ({ f, c }) => f + 20 * c < 100,
      reason: 'Five such orders cost under $500, and one order of 100 costs less still.',
    },
    both: {
      text: 'f < 90 and c < 4',
      holds: ({ f, c }) => f < 90 && c < 4,
      reason: 'The charge is under 90 + 400 = $490.',
    },
    cheapLarge: {
      text: 'The total charge for 150 posters is less than $700.',
      holds: ({ f, c }) => f + 150 * c < 700,
      reason: 'A large fee with cheap posters also fits.',
    },
    cheapSmall: {
      text: 'The total charge for 50 posters is less than $300.',
      holds: ({ f, c }) => f + 50 * c < 300,
      reason: 'With a small fee, 100 posters can cost nearly $600.',
    },
    rate: {
      text: 'c < 4',
      holds: ({ c }) => c < 4,
      reason: 'The fee is unknown.',
    },
  },
  variants: [
    { pair: ['small', 'rate'], key: 'A' },
    { pair: ['rate', 'large'], key: 'B', difficulty: 1.6 },
    {
      pair: ['cheapSmall', 'cheapLarge'],
      key: 'C',
      difficulty: 1.9,
      together:
        'The charge for 100 is the average of the charges for 50 and 150, so it is under $500.',
    },
    { pair: ['tiny', 'both'], key: 'D', difficulty: 1.1 },
    {
      pair: ['cheapLarge', 'rate'],
      key: 'E',
      difficulty: 1,
      together: 'The fee alone could be more than $500.',
    },
  ],
};
