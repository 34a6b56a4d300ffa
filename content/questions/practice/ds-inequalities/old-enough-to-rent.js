import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.6,
  stem: 'A rental agency requires drivers to be at least 25 years old. Is Corwin old enough to rent from the agency today?',
  approach: 'Translate each statement into a bound on his age today, and compare it with 25.',
  listCases: () => listCases({ corwin: range(16, 60), sister: range(10, 60) }),
  getAnswer: ({ corwin }) => corwin >= 25,
  describeCase: ({ corwin, sister }) =>
    `Corwin ${formatNumber(corwin)} with a sister of ${formatNumber(sister)}`,
  statements: {
    past: {
      text: 'Six years ago, Corwin was more than 20 years old.',
      holds: ({ corwin }) => corwin - 6 > 20,
      reason: 'He is now more than 26.',
    },
    future: {
      text: 'In 10 years, Corwin will be at least 38 years old.',
      holds: ({ corwin }) => corwin + 10 >= 38,
      reason: 'He is now at least 28.',
    },
    older: {
      text: 'Corwin is at least 4 years older than his sister.',
      holds: ({ corwin, sister }) => corwin >= sister + 4,
      reason: 'Her age is unknown.',
    },
    sister: {
      text: "Corwin's sister is at least 22 years old.",
      holds: ({ sister }) => sister >= 22,
      reason: 'This is not linked to his age.',
    },
    youngSister: {
      text: "Corwin's sister is less than 24 years old.",
      holds: ({ sister }) => sister < 24,
      reason: 'This is not linked to his age.',
    },
  },
  variants: [
    { pair: ['past', 'older'], key: 'A', difficulty: -1.7 },
    { pair: ['sister', 'future'], key: 'B' },
    {
      pair: ['older', 'sister'],
      key: 'C',
      difficulty: -1.3,
      together: 'He is at least 22 + 4 = 26.',
    },
    { pair: ['future', 'past'], key: 'D' },
    {
      pair: ['youngSister', 'older'],
      key: 'E',
      difficulty: -1,
      together: 'A ceiling on her age puts no floor under his.',
    },
  ],
};
