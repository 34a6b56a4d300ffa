import { formatCount, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  stem: 'Every member of a rowing club was born in one of the 12 months of the year. Were at least 3 of the members born in the same month?',
  approach:
    'With at most 2 births a month, the club can have at most twice as many members as there are months in use. Any more forces a third.',
  listCases: () =>
    listCases({ members: range(2, 40), months: range(1, 12), busiest: range(1, 12) }).filter(
      ({ members, months, busiest }) =>
        members <= months * busiest && members >= busiest + months - 1,
    ),
  getAnswer: ({ busiest }) => busiest >= 3,
  describeCase: ({ members, months, busiest }) =>
    `${formatNumber(members)} members over ${formatCount(months, 'month')} with ${formatNumber(busiest)} in the fullest month`,
  statements: {
    many: {
      text: 'The club has more than 24 members.',
      holds: ({ members }) => members > 24,
      reason: 'Twelve months at 2 each hold only 24.',
    },
    ratio: {
      text: 'The number of members is more than twice the number of different months in which they were born.',
      holds: ({ members, months }) => members > 2 * months,
      reason: 'The months in use average more than 2 members, so one has at least 3.',
    },
    twenty: {
      text: 'The club has 20 members.',
      holds: ({ members }) => members === 20,
      reason: 'Twenty can be spread at 2 or fewer a month, or bunched together.',
    },
    noSummer: {
      text: 'No member was born in June, July, or August.',
      holds: ({ months }) => months <= 9,
      reason: 'The size of the club is unknown.',
    },
    noWinter: {
      text: 'No member was born in January or February.',
      holds: ({ months }) => months <= 10,
      reason: 'The size of the club is unknown.',
    },
  },
  variants: [
    { pair: ['many', 'noWinter'], key: 'A', difficulty: 0.4 },
    { pair: ['twenty', 'ratio'], key: 'B' },
    { pair: ['twenty', 'noSummer'], key: 'C', together: 'Nine months at 2 each hold only 18.' },
    { pair: ['ratio', 'many'], key: 'D' },
    {
      pair: ['noWinter', 'twenty'],
      key: 'E',
      difficulty: 1.2,
      together: 'Ten months at 2 each hold exactly 20, so a third is not forced.',
    },
  ],
};
