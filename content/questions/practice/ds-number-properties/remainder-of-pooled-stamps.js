import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  stem: 'Farid has f stamps and Greer has g stamps. If they pool their stamps and fill as many album pages of 7 stamps as possible, how many stamps will be left over?',
  approach:
    'The remainder of a sum depends only on the remainders of its parts. Multiples of 7 can be added or dropped freely.',
  listCases: () => listCases({ f: range(7, 70), g: range(7, 70) }),
  getAnswer: ({ f, g }) => (f + g) % 7,
  describeCase: ({ f, g }) => `(f, g) = (${formatNumber(f)}, ${formatNumber(g)})`,
  statements: {
    larger: {
      text: 'Pages of 21 stamps would leave 12 of the pooled stamps over.',
      holds: ({ f, g }) => (f + g) % 21 === 12,
      reason: 'Each page of 21 makes three pages of 7, and the other 12 stamps leave 5.',
    },
    weighted: {
      text: 'When f + 8g is divided by 7, the remainder is 5.',
      holds: ({ f, g }) => (f + 8 * g) % 7 === 5,
      reason: 'This differs from f + g by 7g, so the remainder is the same: 5.',
    },
    first: {
      text: "Farid's stamps alone would leave 6 over.",
      holds: ({ f }) => f % 7 === 6,
      reason: "Greer's remainder is unknown.",
    },
    difference: {
      text: 'f − g is a multiple of 7.',
      holds: ({ f, g }) => (f - g) % 7 === 0,
      reason: 'The two remainders are equal but unknown.',
    },
    evenSecond: {
      text: 'Greer has an even number of stamps.',
      holds: ({ g }) => g % 2 === 0,
      reason: 'An even number can leave any remainder by 7.',
    },
  },
  variants: [
    { pair: ['larger', 'first'], key: 'A', difficulty: 0.2 },
    { pair: ['difference', 'weighted'], key: 'B', difficulty: 1.4 },
    {
      pair: ['first', 'difference'],
      key: 'C',
      together: 'Each leaves 6, and 6 + 6 = 12 leaves 5.',
    },
    { pair: ['weighted', 'larger'], key: 'D', difficulty: 1.3 },
    {
      pair: ['evenSecond', 'first'],
      key: 'E',
      difficulty: -0.4,
      together: "Greer's remainder by 7 is still open.",
    },
  ],
};
