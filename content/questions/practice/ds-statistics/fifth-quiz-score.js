import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.9,
  stem: "Leocadia's average (arithmetic mean) score on 5 quizzes was 82. What was her score on the fifth quiz?",
  approach:
    'Turn averages into totals. The five scores add to 410, so you need the total of the first four.',
  listCases: () =>
    listCases({ early: range(60, 100), middle: range(60, 100) })
      .map(({ early, middle }) => ({ early, middle, fifth: 410 - 2 * early - 2 * middle }))
      .filter(({ fifth }) => fifth <= 100),
  getAnswer: ({ fifth }) => fifth,
  describeCase: ({ early, middle, fifth }) =>
    `scores of ${formatNumber(early)}, ${formatNumber(early)}, ${formatNumber(middle)}, ${formatNumber(middle)}, ${formatNumber(fifth)}`,
  statements: {
    firstFour: {
      text: 'Her average score on the first 4 quizzes was 80.',
      holds: ({ early, middle }) => early + middle === 160,
      reason: 'The fifth score is 410 − 320 = 90.',
    },
    raised: {
      text: 'The fifth score raised her average by 2 points.',
      holds: ({ early, middle }) => (early + middle) / 2 + 2 === 82,
      reason: 'The first four averaged 80, so the fifth is 410 − 320 = 90.',
    },
    firstTwo: {
      text: 'Her average score on the first 2 quizzes was 76.',
      holds: ({ early }) => early === 76,
      reason: 'The last three total 258, in an unknown split.',
    },
    nextTwo: {
      text: 'Her scores on the third and fourth quizzes added to 168.',
      holds: ({ middle }) => 2 * middle === 168,
      reason: 'The other three total 242, in an unknown split.',
    },
    highest: {
      text: 'The fifth score was her highest.',
      holds: ({ early, middle, fifth }) => fifth > early && fifth > middle,
      reason: 'This shows only that it was above 82.',
    },
  },
  variants: [
    { pair: ['firstFour', 'highest'], key: 'A', difficulty: -1.3 },
    { pair: ['firstTwo', 'raised'], key: 'B', difficulty: -0.6 },
    {
      pair: ['firstTwo', 'nextTwo'],
      key: 'C',
      difficulty: -1.1,
      together: 'The fifth score is 410 − 152 − 168 = 90.',
    },
    { pair: ['raised', 'firstFour'], key: 'D', difficulty: -0.7 },
    { pair: ['highest', 'nextTwo'], key: 'E', together: 'The first two scores are still unknown.' },
  ],
};
