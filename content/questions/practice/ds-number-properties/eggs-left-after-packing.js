import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  stem: "A farmer packed a day's eggs into cartons of 6, filling as many cartons as possible. How many eggs were left over?",
  approach:
    'The question asks for a remainder on division by 6. A remainder by a multiple of 6 settles it, and so do the remainders by 2 and by 3 together.',
  listCases: () => listCases({ eggs: range(20, 500) }),
  getAnswer: ({ eggs }) => eggs % 6,
  describeCase: ({ eggs }) => `${formatNumber(eggs)} eggs`,
  statements: {
    eighteen: {
      text: 'Packing the eggs in trays of 18 would have left 11 over.',
      holds: ({ eggs }) => eggs % 18 === 11,
      reason:
        'Each full tray fills 3 cartons exactly, and the other 11 eggs fill one more with 5 over.',
    },
    oneMore: {
      text: 'With 7 more eggs, the farmer could have filled cartons of 12 with none left over.',
      holds: ({ eggs }) => (eggs + 7) % 12 === 0,
      reason:
        'The count is 7 short of a multiple of 12, so it is 5 more than a multiple of 12, and thus of 6.',
    },
    four: {
      text: 'Packing the eggs in boxes of 4 would have left 1 over.',
      holds: ({ eggs }) => eggs % 4 === 1,
      reason: 'This shows that the count is odd but gives no remainder by 3.',
    },
    nine: {
      text: 'Packing the eggs in boxes of 9 would have left 2 over.',
      holds: ({ eggs }) => eggs % 9 === 2,
      reason: 'The remainder by 3 is 2, but the count may be odd or even.',
    },
    ten: {
      text: 'Packing the eggs in boxes of 10 would have left 9 over.',
      holds: ({ eggs }) => eggs % 10 === 9,
      reason: 'The count ends in 9 and is odd, but its remainder by 3 is open.',
    },
  },
  variants: [
    { pair: ['eighteen', 'four'], key: 'A', difficulty: 0.2 },
    { pair: ['nine', 'oneMore'], key: 'B' },
    {
      pair: ['four', 'nine'],
      key: 'C',
      difficulty: 1,
      together: 'A remainder of 2 by 3 means 2 or 5 by 6, and an odd count must leave 5.',
    },
    { pair: ['oneMore', 'eighteen'], key: 'D' },
    {
      pair: ['ten', 'four'],
      key: 'E',
      together:
        'The count is 9 more than a multiple of 20, and each step of 20 changes the remainder by 6.',
    },
  ],
};
