import { countWhere, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  stem: 'A printer proofread a run of consecutively numbered pages and initialed each page whose number is a multiple of 6. How many pages did the printer initial?',
  approach:
    'Each full block of 6 consecutive pages holds exactly one multiple of 6. Leftover pages may or may not hold another.',
  listCases: () =>
    listCases({ first: range(1, 42), count: range(2, 60) }).map(({ first, count }) => ({
      first,
      count,
      last: first + count - 1,
    })),
  getAnswer: ({ first, last }) => countWhere(range(first, last), (page) => page % 6 === 0),
  describeCase: ({ first, last }) => `pages ${formatNumber(first)} through ${formatNumber(last)}`,
  statements: {
    thirty: {
      text: 'The run had 30 pages.',
      holds: ({ count }) => count === 30,
      reason: 'Five full blocks hold 5 multiples, wherever they start.',
    },
    span: {
      text: 'The last page number was 29 more than the first.',
      holds: ({ first, last }) => last - first === 29,
      reason: 'Counting both ends gives 30 pages, or 5 full blocks.',
    },
    uneven: {
      text: 'The run had 32 pages.',
      holds: ({ count }) => count === 32,
      reason: 'There are 5 full blocks and 2 leftover pages.',
    },
    start: {
      text: 'The first page number was a multiple of 12.',
      holds: ({ first }) => first % 12 === 0,
      reason: 'The length of the run is unknown.',
    },
    oddStart: {
      text: 'The first page number was odd.',
      holds: ({ first }) => first % 2 === 1,
      reason: 'The length of the run is unknown.',
    },
  },
  variants: [
    { pair: ['thirty', 'start'], key: 'A', difficulty: 0 },
    { pair: ['oddStart', 'span'], key: 'B', difficulty: 0.6 },
    {
      pair: ['uneven', 'start'],
      key: 'C',
      together: 'Pages 1, 7, 13, 19, 25 and 31 of the run are initialed, 6 in all.',
    },
    { pair: ['span', 'thirty'], key: 'D' },
    {
      pair: ['oddStart', 'uneven'],
      key: 'E',
      difficulty: 0.8,
      together:
        'The two leftover pages are an odd one and an even one, and the even one may be a multiple of 6.',
    },
  ],
};
