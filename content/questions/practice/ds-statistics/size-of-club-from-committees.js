import { binomial, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  stem: 'A chess club will choose some of its members to attend a tournament. If the club has at least 5 members, how many different groups of 3 members could it choose?',
  approach:
    'The number of groups depends only on the number of members, n. Any count that grows steadily with n reveals n.',
  listCases: () => listCases({ members: range(5, 40) }),
  getAnswer: ({ members }) => binomial(members, 3),
  describeCase: ({ members }) => `${formatNumber(members)} members`,
  statements: {
    pairs: {
      text: 'The club could choose exactly 28 different groups of 2 members.',
      holds: ({ members }) => binomial(members, 2) === 28,
      reason: 'From n(n − 1)/2 = 28, n = 8, which gives 56 groups of 3.',
    },
    symmetry: {
      text: 'The number of possible groups of 3 equals the number of possible groups of 5.',
      holds: ({ members }) => binomial(members, 3) === binomial(members, 5),
      reason: 'The counts match only when choosing 3 means leaving out 5, so n = 8.',
    },
    upper: {
      text: 'The club could choose fewer than 40 different groups of 2 members.',
      holds: ({ members }) => binomial(members, 2) < 40,
      reason: 'Nine members give 36 pairs and ten give 45, so n ≤ 9.',
    },
    teams: {
      text: 'The members can be divided into teams of 4 with no one left over.',
      holds: ({ members }) => members % 4 === 0,
      reason: 'The club could have 8, 12 or more members.',
    },
    even: {
      text: 'The club has an even number of members.',
      holds: ({ members }) => members % 2 === 0,
      reason: 'Many sizes are even.',
    },
  },
  variants: [
    { pair: ['pairs', 'even'], key: 'A', difficulty: -0.1 },
    { pair: ['upper', 'symmetry'], key: 'B', difficulty: 1.3 },
    { pair: ['upper', 'teams'], key: 'C', together: 'The only multiple of 4 from 5 to 9 is 8.' },
    { pair: ['symmetry', 'pairs'], key: 'D', difficulty: 1.3 },
    { pair: ['even', 'upper'], key: 'E', difficulty: 0.4, together: 'Both 6 and 8 remain.' },
  ],
};
