import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.4,
  stem: "A diner's lunch special consists of one soup and one sandwich, and any soup can go with any sandwich. If there are at least 2 of each, how many different lunch specials are possible?",
  approach: 'The count is the number of soups times the number of sandwiches.',
  listCases: () => listCases({ soups: range(2, 25), sandwiches: range(2, 25) }),
  getAnswer: ({ soups, sandwiches }) => soups * sandwiches,
  describeCase: ({ soups, sandwiches }) =>
    `${formatNumber(soups)} soups with ${formatNumber(sandwiches)} sandwiches`,
  statements: {
    doubled: {
      text: 'Doubling the number of soups would add 24 possible specials.',
      holds: ({ soups, sandwiches }) => soups * sandwiches === 24,
      reason: 'Doubling adds as many specials as there are now, so there are 24.',
    },
    smallTotal: {
      text: 'The diner offers 5 soups and sandwiches in all.',
      holds: ({ soups, sandwiches }) => soups + sandwiches === 5,
      reason: 'The numbers are 2 and 3 in some order, which gives 6.',
    },
    bounds: {
      text: 'There are more than 21 but fewer than 25 possible specials, and there are 3 soups.',
      holds: ({ soups, sandwiches }) =>
        soups === 3 && soups * sandwiches > 21 && soups * sandwiches < 25,
      reason: 'The count is a multiple of 3, so it is 24.',
    },
    extraSoup: {
      text: 'Adding one soup would add 8 possible specials.',
      holds: ({ sandwiches }) => sandwiches === 8,
      reason: 'There are 8 sandwiches, but the soups are unknown.',
    },
    total: {
      text: 'The diner offers 11 soups and sandwiches in all.',
      holds: ({ soups, sandwiches }) => soups + sandwiches === 11,
      reason: 'Different splits of 11 have different products.',
    },
    more: {
      text: 'The diner offers more sandwiches than soups.',
      holds: ({ soups, sandwiches }) => sandwiches > soups,
      reason: 'This gives no numbers.',
    },
  },
  variants: [
    { pair: ['smallTotal', 'more'], key: 'A', difficulty: 0.3 },
    { pair: ['total', 'doubled'], key: 'B' },
    {
      pair: ['extraSoup', 'total'],
      key: 'C',
      difficulty: -0.5,
      together: 'Three soups and 8 sandwiches make 24 specials.',
    },
    { pair: ['doubled', 'bounds'], key: 'D', difficulty: -0.2 },
    {
      pair: ['more', 'total'],
      key: 'E',
      difficulty: -1,
      together: 'There may be 2, 3, 4 or 5 soups.',
    },
  ],
};
