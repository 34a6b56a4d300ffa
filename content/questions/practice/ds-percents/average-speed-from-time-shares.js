import { formatCount, formatFraction, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  stem: 'A barge traveled part of a journey at 10 kilometers per hour and the rest at 15 kilometers per hour. What was its average speed for the whole journey, in kilometers per hour?',
  approach:
    'The average is weighted by time. A ratio of the two times, or of the two distances, is enough.',
  listCases: () => listCases({ slow: range(0.5, 15, 0.5), fast: range(0.5, 15, 0.5) }),
  getAnswer: ({ slow, fast }) => (10 * slow + 15 * fast) / (slow + fast),
  describeCase: ({ slow, fast }) =>
    `${formatCount(slow, 'hour')} at 10 with ${formatCount(fast, 'hour')} at 15`,
  format: formatFraction,
  statements: {
    distances: {
      text: 'The barge covered the same distance at each speed.',
      holds: ({ slow, fast }) => 10 * slow === 15 * fast,
      reason: 'Thirty kilometers at each speed take 3 + 2 hours, so the average is 60/5 = 12.',
    },
    times: {
      text: 'The barge spent 60 percent of the time at the lower speed.',
      holds: ({ slow, fast }) => 2 * slow === 3 * fast,
      reason: 'The average is 0.6 × 10 + 0.4 × 15 = 12.',
    },
    total: {
      text: 'The journey was 120 kilometers long.',
      holds: ({ slow, fast }) => 10 * slow + 15 * fast === 120,
      reason: 'The split between the speeds is unknown.',
    },
    gap: {
      text: 'The barge spent 2 hours longer at the lower speed than at the higher speed.',
      holds: ({ slow, fast }) => slow - fast === 2,
      reason: 'A difference in times does not give their ratio.',
    },
    longer: {
      text: 'The barge spent more time at the lower speed than at the higher speed.',
      holds: ({ slow, fast }) => slow > fast,
      reason: 'This shows only that the average is below 12.5.',
    },
  },
  variants: [
    {
      pair: ['distances', 'total'],
      key: 'A',
      difficulty: 1.1,
      trap: 'The length of the journey cancels out.',
    },
    { pair: ['gap', 'times'], key: 'B' },
    {
      pair: ['total', 'gap'],
      key: 'C',
      together: 'From 10(t + 2) + 15t = 120, the times are 6 and 4 hours, so the average is 12.',
    },
    { pair: ['times', 'distances'], key: 'D', difficulty: 1.1 },
    {
      pair: ['longer', 'total'],
      key: 'E',
      difficulty: 0.3,
      together: 'The total time is still unknown.',
    },
  ],
};
