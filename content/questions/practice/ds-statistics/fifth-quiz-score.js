import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.2,
  stem: 'Leocadia took 5 quizzes, each scored from 0 to 100. What was her score on the fifth quiz?',
  approach:
    'Turn averages into totals. The fifth score is the total of all five minus the total of the first four.',
  listCases: () => listCases({ earlier: range(50, 100, 0.5), fifth: range(40, 100) }),
  getAnswer: ({ fifth }) => fifth,
  describeCase: ({ earlier, fifth }) =>
    `four scores averaging ${formatNumber(earlier)} followed by ${formatNumber(fifth)}`,
  statements: {
    doubled: {
      text: 'If the fifth score were counted twice, her total would rise by 90 points.',
      holds: ({ fifth }) => fifth === 90,
      reason: 'The rise is one extra copy of the fifth score, so it is 90.',
    },
    share: {
      text: 'Her fifth score was 10 percent below the highest possible score.',
      holds: ({ fifth }) => fifth === 0.9 * 100,
      reason: 'Ten percent below 100 is 90.',
    },
    overall: {
      text: 'Her average (arithmetic mean) score on all 5 quizzes was 82.',
      holds: ({ earlier, fifth }) => 4 * earlier + fifth === 410,
      reason: 'The total is 410, but the first four scores are unknown.',
    },
    firstFour: {
      text: 'Her average (arithmetic mean) score on the first 4 quizzes was 80.',
      holds: ({ earlier }) => earlier === 80,
      reason: 'This says nothing about the fifth quiz.',
    },
    raised: {
      text: 'The fifth score raised her average.',
      holds: ({ earlier, fifth }) => fifth > earlier,
      reason: 'The fifth score beat her earlier average by an unknown amount.',
    },
  },
  variants: [
    { pair: ['doubled', 'overall'], key: 'A', difficulty: -0.8 },
    { pair: ['firstFour', 'share'], key: 'B', difficulty: -1.7 },
    { pair: ['overall', 'firstFour'], key: 'C', together: 'The fifth score is 410 − 320 = 90.' },
    { pair: ['share', 'doubled'], key: 'D', difficulty: -0.9 },
    {
      pair: ['raised', 'firstFour'],
      key: 'E',
      difficulty: -1.3,
      together: 'The fifth score can be anything above 80.',
    },
  ],
};
