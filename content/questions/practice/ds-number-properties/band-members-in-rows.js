import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  stem: 'A marching band has more than 40 but fewer than 100 members. How many members does it have?',
  approach:
    'List the numbers from 41 to 99 that fit each condition. A large step between candidates may leave only one.',
  listCases: () => listCases({ members: range(41, 99) }),
  getAnswer: ({ members }) => members,
  describeCase: ({ members }) => `${formatNumber(members)} members`,
  statements: {
    twoRows: {
      text: 'Whether the band lines up in rows of 5 or in rows of 7, exactly 3 members are left over.',
      holds: ({ members }) => members % 5 === 3 && members % 7 === 3,
      reason:
        'The count is 3 more than a multiple of 35: 38, 73, 108 and so on. Only 73 is in range.',
    },
    buses: {
      text: 'If the band fills as many 36-seat buses as it can, 1 member is left over.',
      holds: ({ members }) => members % 36 === 1,
      reason: 'Of 37, 73 and 109, only 73 is in range.',
    },
    eights: {
      text: 'In rows of 8, exactly 1 member is left over.',
      holds: ({ members }) => members % 8 === 1,
      reason: 'The count could be 41, 49, 57 and so on.',
    },
    nines: {
      text: 'In rows of 9, exactly 1 member is left over.',
      holds: ({ members }) => members % 9 === 1,
      reason: 'The count could be 46, 55, 64 and so on.',
    },
    twelves: {
      text: 'In rows of 12, exactly 1 member is left over.',
      holds: ({ members }) => members % 12 === 1,
      reason: 'The count could be 49, 61, 73, 85 or 97.',
    },
  },
  variants: [
    { pair: ['twoRows', 'eights'], key: 'A', difficulty: 0.3 },
    { pair: ['nines', 'buses'], key: 'B', difficulty: -0.5 },
    {
      pair: ['eights', 'nines'],
      key: 'C',
      difficulty: 0,
      together: 'The count is 1 more than a multiple of 72, so it is 73.',
    },
    { pair: ['buses', 'twoRows'], key: 'D' },
    {
      pair: ['twelves', 'eights'],
      key: 'E',
      difficulty: 0.3,
      together: 'The least common multiple of 8 and 12 is 24, not 96, so 49, 73 and 97 all fit.',
    },
  ],
};
