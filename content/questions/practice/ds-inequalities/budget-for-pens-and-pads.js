import { formatMoney, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  stem: 'A shop sells markers at one price and sketch pads at another. Is $30 enough to buy 5 markers and 5 sketch pads?',
  approach:
    'With prices m and p, the question is whether m + p ≤ 6. You do not know which item costs more unless you are told.',
  listCases: () => listCases({ marker: range(0.25, 12, 0.25), pad: range(0.25, 12, 0.25) }),
  getAnswer: ({ marker, pad }) => 5 * marker + 5 * pad <= 30,
  describeCase: ({ marker, pad }) =>
    `markers at ${formatMoney(marker)} with pads at ${formatMoney(pad)}`,
  statements: {
    dominates: {
      text: '$24 is enough to buy 4 markers and 5 sketch pads.',
      holds: ({ marker, pad }) => 4 * marker + 5 * pad <= 24,
      reason: 'Then 4 of each cost less than $24, so m + p < 6.',
    },
    threeEach: {
      text: '$17 is enough to buy 3 markers and 3 sketch pads.',
      holds: ({ marker, pad }) => 3 * marker + 3 * pad <= 17,
      reason: 'Then m + p ≤ 17/3, which is less than 6.',
    },
    moreMarkers: {
      text: '$20 is enough to buy 4 markers and 3 sketch pads.',
      holds: ({ marker, pad }) => 4 * marker + 3 * pad <= 20,
      reason:
        'If markers are very cheap, one of each can cost nearly 20/3 dollars, which is above 6.',
    },
    morePads: {
      text: '$22 is enough to buy 3 markers and 4 sketch pads.',
      holds: ({ marker, pad }) => 3 * marker + 4 * pad <= 22,
      reason: 'If pads are very cheap, one of each can cost more than $7.',
    },
    padDearer: {
      text: 'A sketch pad costs more than a marker.',
      holds: ({ marker, pad }) => pad > marker,
      reason: 'This puts no limit on the prices.',
    },
  },
  variants: [
    { pair: ['dominates', 'padDearer'], key: 'A' },
    { pair: ['moreMarkers', 'threeEach'], key: 'B', difficulty: 1 },
    {
      pair: ['moreMarkers', 'morePads'],
      key: 'C',
      difficulty: 1.7,
      together: 'Adding gives 7m + 7p ≤ 42, so m + p ≤ 6.',
    },
    { pair: ['threeEach', 'dominates'], key: 'D' },
    {
      pair: ['moreMarkers', 'padDearer'],
      key: 'E',
      difficulty: 1.9,
      together: 'Cheap markers with expensive pads are exactly the case that can break the budget.',
    },
  ],
};
