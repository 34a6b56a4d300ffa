import { formatNumber, listCombinations, median, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  stem: 'Each of the 4 judges at a diving contest gave a dive a whole-number score from 1 to 10, inclusive. Did every judge give the dive at least 6?',
  approach: 'To make one score as low as possible, make the other three as high as possible.',
  listCases: () =>
    listCombinations(range(1, 10), 4, { allowRepeats: true }).map((scores) => ({ scores })),
  getAnswer: ({ scores }) => scores[0] >= 6,
  describeCase: ({ scores }) => `scores of ${scores.map(formatNumber).join(', ')}`,
  statements: {
    high: {
      text: 'The average (arithmetic mean) of the scores was 9.',
      holds: ({ scores }) => sum(scores) === 36,
      reason: 'Three scores supply at most 30 of the 36 points, so the fourth is at least 6.',
    },
    pairs: {
      text: 'Every two of the scores added to at least 16.',
      holds: ({ scores }) => scores[0] + scores[1] >= 16,
      reason: 'No score exceeds 10, so its partner is at least 6.',
    },
    mean: {
      text: 'The average (arithmetic mean) of the scores was 8.',
      holds: ({ scores }) => sum(scores) === 32,
      reason: 'Three 10s would leave only 2 for the fourth.',
    },
    spread: {
      text: 'The range of the scores was 3.',
      holds: ({ scores }) => scores[3] - scores[0] === 3,
      reason: 'The scores may be bunched high or low.',
    },
    median: {
      text: 'The median of the scores was 9.',
      holds: ({ scores }) => median(scores) === 9,
      reason: 'The lowest score does not affect the median.',
    },
    fullMarks: {
      text: 'At least one judge gave a 10.',
      holds: ({ scores }) => scores[3] === 10,
      reason: 'The other three are unknown.',
    },
  },
  variants: [
    { pair: ['high', 'median'], key: 'A', difficulty: 0.8 },
    { pair: ['spread', 'pairs'], key: 'B' },
    {
      pair: ['mean', 'spread'],
      key: 'C',
      difficulty: 1.5,
      together:
        'A lowest score of 5 or less would cap the total at 5 + 8 + 8 + 8 = 29, short of 32.',
    },
    { pair: ['pairs', 'high'], key: 'D', difficulty: 1.1 },
    {
      pair: ['median', 'fullMarks'],
      key: 'E',
      difficulty: 0.3,
      together: 'The lowest score is still free.',
    },
  ],
};
