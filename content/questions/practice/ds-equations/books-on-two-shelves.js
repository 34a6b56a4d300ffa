import { formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  stem: 'A bookcase has only an upper shelf and a lower shelf, and together they hold 54 books. How many books are on the upper shelf?',
  approach: 'The stem gives u + l = 54, so one more independent equation is enough.',
  listCases: () => range(2, 52).map((upper) => ({ upper, lower: 54 - upper })),
  getAnswer: ({ upper }) => upper,
  describeCase: ({ upper, lower }) =>
    `${formatNumber(upper)} above with ${formatNumber(lower)} below`,
  statements: {
    gap: {
      text: 'The upper shelf holds 6 more books than the lower shelf.',
      holds: ({ upper, lower }) => upper - lower === 6,
      reason: 'Adding the equations gives 2u = 60.',
    },
    moved: {
      text: 'If 6 books were moved from the lower shelf to the upper, the upper would hold twice as many as the lower.',
      holds: ({ upper, lower }) => upper + 6 === 2 * (lower - 6),
      reason: 'The upper shelf would hold 36, so it now holds 30.',
    },
    unsigned: {
      text: 'One shelf holds 6 more books than the other.',
      holds: ({ upper, lower }) => Math.abs(upper - lower) === 6,
      reason: 'The shelves hold 30 and 24, in either order.',
    },
    more: {
      text: 'The upper shelf holds more than 25 books.',
      holds: ({ upper }) => upper > 25,
      reason: 'This is only a bound.',
    },
    sixes: {
      text: 'The number of books on each shelf is a multiple of 6.',
      holds: ({ upper }) => upper % 6 === 0,
      reason: 'Several multiples of 6 fit.',
    },
  },
  variants: [
    { pair: ['gap', 'more'], key: 'A', difficulty: -1.6 },
    { pair: ['unsigned', 'moved'], key: 'B', difficulty: 0 },
    { pair: ['unsigned', 'more'], key: 'C', together: 'Of 24 and 30, only 30 exceeds 25.' },
    { pair: ['moved', 'gap'], key: 'D', difficulty: -0.9 },
    {
      pair: ['sixes', 'unsigned'],
      key: 'E',
      difficulty: -0.5,
      together: 'Both 24 and 30 are multiples of 6.',
    },
  ],
};
