import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.7,
  stem: "A dentist's office is above the 20th floor and below the 30th floor of a tower. On which floor is the office?",
  approach:
    'Only the floors from 21 to 29 are possible, so list the ones that each statement allows.',
  listCases: () => listCases({ floor: range(21, 29) }),
  getAnswer: ({ floor }) => floor,
  describeCase: ({ floor }) => `floor ${floor}`,
  statements: {
    nine: {
      text: 'The floor number is a multiple of 9.',
      holds: ({ floor }) => floor % 9 === 0,
      reason: 'The only multiple of 9 in the range is 27.',
    },
    seven: {
      text: 'The floor number is a multiple of 7.',
      holds: ({ floor }) => floor % 7 === 0,
      reason: 'The range contains two multiples of 7.',
    },
    odd: {
      text: 'The floor number is odd.',
      holds: ({ floor }) => floor % 2 === 1,
      reason: 'Five of the floors have odd numbers.',
    },
    three: {
      text: 'The floor number is a multiple of 3.',
      holds: ({ floor }) => floor % 3 === 0,
      reason: 'This leaves 21, 24 and 27.',
    },
  },
  variants: [
    { pair: ['nine', 'odd'], key: 'A', difficulty: -2 },
    { pair: ['odd', 'seven'], key: 'C', together: 'Of 21 and 28, only 21 is odd.' },
    { pair: ['three', 'odd'], key: 'E', together: 'Being odd rules out only 24.' },
  ],
};
