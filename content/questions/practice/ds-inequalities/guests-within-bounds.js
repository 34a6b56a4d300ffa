import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  stem: "Each guest at a dinner was seated at one of the host's tables. How many guests were at the dinner?",
  approach: 'The number of guests is an integer, so a narrow enough range fixes it.',
  listCases: () => listCases({ guests: range(2, 80) }),
  getAnswer: ({ guests }) => guests,
  describeCase: ({ guests }) => `${formatNumber(guests)} guests`,
  statements: {
    tripled: {
      text: 'Three times the number of guests is between 49 and 53.',
      holds: ({ guests }) => 3 * guests > 49 && 3 * guests < 53,
      reason: 'The only multiple of 3 in that range is 51, so there were 17 guests.',
    },
    squared: {
      text: 'The square of the number of guests is between 260 and 320.',
      holds: ({ guests }) => guests ** 2 > 260 && guests ** 2 < 320,
      reason: 'Since 16² = 256 and 18² = 324, only 17 fits.',
    },
    upper: {
      text: 'If 2 more guests had come, there would still have been fewer than 20.',
      holds: ({ guests }) => guests + 2 < 20,
      reason: 'There were at most 17 guests.',
    },
    lower: {
      text: 'Four tables of 4 seats each would not have been enough for the guests.',
      holds: ({ guests }) => guests > 16,
      reason: 'There were at least 17 guests.',
    },
    looseUpper: {
      text: 'Four tables of 5 seats each would have been enough for the guests.',
      holds: ({ guests }) => guests <= 20,
      reason: 'There were at most 20 guests.',
    },
  },
  variants: [
    { pair: ['tripled', 'lower'], key: 'A', difficulty: -1 },
    { pair: ['looseUpper', 'squared'], key: 'B', difficulty: -0.7 },
    {
      pair: ['upper', 'lower'],
      key: 'C',
      together: 'At most 17 and at least 17 means exactly 17.',
    },
    { pair: ['squared', 'tripled'], key: 'D', difficulty: -0.6 },
    {
      pair: ['lower', 'looseUpper'],
      key: 'E',
      difficulty: -1.1,
      together: 'Any number from 17 to 20 fits.',
    },
  ],
};
