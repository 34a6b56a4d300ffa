import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  stem: 'The seats at a round table are equally spaced and are numbered consecutively around the table, starting from 1. If there are at least 10 seats, how many seats are there?',
  approach:
    'Opposite seats differ in number by half of the total, and the highest number sits next to seat 1.',
  listCases: () => listCases({ seats: range(10, 80) }),
  getAnswer: ({ seats }) => seats,
  describeCase: ({ seats }) => `${formatNumber(seats)} seats`,
  statements: {
    opposite: {
      text: 'Seat 3 is directly opposite seat 10.',
      holds: ({ seats }) => seats / 2 === 10 - 3,
      reason: 'Half of the table is 7 seats, so there are 14.',
    },
    neighbor: {
      text: 'Seat 14 is next to seat 1.',
      holds: ({ seats }) => seats === 14,
      reason: 'The neighbors of seat 1 are seat 2 and the last seat, so there are 14.',
    },
    everyOpposite: {
      text: 'Every seat has another seat directly opposite it.',
      holds: ({ seats }) => seats % 2 === 0,
      reason: 'This shows only that the number is even.',
    },
    twoDigit: {
      text: 'Either 4 or 5 of the seats have two-digit numbers.',
      holds: ({ seats }) => seats === 13 || seats === 14,
      reason: 'The last seat is 13 or 14.',
    },
    fewer: {
      text: 'No seat is numbered 17.',
      holds: ({ seats }) => seats < 17,
      reason: 'There are 10 to 16 seats.',
    },
  },
  variants: [
    { pair: ['opposite', 'fewer'], key: 'A' },
    { pair: ['everyOpposite', 'neighbor'], key: 'B', difficulty: -1 },
    {
      pair: ['twoDigit', 'everyOpposite'],
      key: 'C',
      difficulty: -0.5,
      together: 'The even choice is 14.',
    },
    { pair: ['neighbor', 'opposite'], key: 'D' },
    {
      pair: ['fewer', 'everyOpposite'],
      key: 'E',
      difficulty: -0.9,
      together: 'There may be 10, 12, 14 or 16 seats.',
    },
  ],
};
