import { binomial, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  stem: "A signal is made by hanging all of a ship's flags in one vertical line. Each flag is red or yellow, there is at least one of each color, and flags of one color are identical. How many different signals can be made?",
  approach:
    'With r red and y yellow flags, the count is the number of ways to choose r of the r + y positions. Swapping r and y leaves it unchanged.',
  listCases: () => listCases({ red: range(1, 14), yellow: range(1, 14) }),
  getAnswer: ({ red, yellow }) => binomial(red + yellow, red),
  describeCase: ({ red, yellow }) => `${formatNumber(red)} red with ${formatNumber(yellow)} yellow`,
  statements: {
    three: {
      text: 'The ship has 3 flags.',
      holds: ({ red, yellow }) => red + yellow === 3,
      reason: 'One flag differs from the other two, and it can take any of 3 positions.',
    },
    product: {
      text: 'The number of red flags times the number of yellow flags is 7.',
      holds: ({ red, yellow }) => red * yellow === 7,
      reason: 'The numbers are 1 and 7 in some order, which gives 8 signals.',
    },
    single: {
      text: 'The ship has 8 flags, and all but one are the same color.',
      holds: ({ red, yellow }) => red + yellow === 8 && Math.min(red, yellow) === 1,
      reason: 'The odd flag can take any of 8 positions.',
    },
    total: {
      text: 'The ship has 8 flags.',
      holds: ({ red, yellow }) => red + yellow === 8,
      reason: 'The split by color matters.',
    },
    gap: {
      text: 'The numbers of red and yellow flags differ by 2.',
      holds: ({ red, yellow }) => Math.abs(red - yellow) === 2,
      reason: 'The total is unknown.',
    },
    moreRed: {
      text: 'There are more red flags than yellow flags.',
      holds: ({ red, yellow }) => red > yellow,
      reason: 'This gives no numbers.',
    },
  },
  variants: [
    { pair: ['three', 'moreRed'], key: 'A', difficulty: 1 },
    { pair: ['moreRed', 'product'], key: 'B', difficulty: 1.5 },
    {
      pair: ['total', 'gap'],
      key: 'C',
      together: 'The split is 5 and 3, and either order gives 56 signals.',
    },
    { pair: ['single', 'product'], key: 'D' },
    {
      pair: ['total', 'moreRed'],
      key: 'E',
      difficulty: 0.3,
      together: 'There may be 5, 6 or 7 red flags.',
    },
  ],
};
