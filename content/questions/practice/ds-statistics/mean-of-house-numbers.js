import { formatNumber, listCases, mean, median, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.1,
  stem: 'The houses on one side of a lane are numbered with consecutive odd integers, and there are at least 3 of them. What is the average (arithmetic mean) of the house numbers?',
  approach:
    'In an evenly spaced list, the mean equals the median and also the average of the first and last terms.',
  listCases: () =>
    listCases({ first: range(1, 61, 2), count: range(3, 30) }).map(({ first, count }) => ({
      first,
      count,
      last: first + 2 * (count - 1),
    })),
  getAnswer: ({ first, last }) => mean(range(first, last, 2)),
  describeCase: ({ first, last }) => `numbers ${formatNumber(first)} through ${formatNumber(last)}`,
  statements: {
    ends: {
      text: 'The least and greatest house numbers add to 48.',
      holds: ({ first, last }) => first + last === 48,
      reason: 'The mean is 48/2 = 24.',
    },
    median: {
      text: 'The median of the house numbers is 24.',
      holds: ({ first, last }) => median(range(first, last, 2)) === 24,
      reason: 'The mean equals the median, 24.',
    },
    count: {
      text: 'There are 8 houses on that side of the lane.',
      holds: ({ count }) => count === 8,
      reason: 'The list can start anywhere.',
    },
    greatest: {
      text: 'The greatest house number is 31.',
      holds: ({ last }) => last === 31,
      reason: 'The list can be of any length.',
    },
    spread: {
      text: 'The range of the house numbers is 14.',
      holds: ({ first, last }) => last - first === 14,
      reason: 'This fixes the length of the list but not where it starts.',
    },
  },
  variants: [
    { pair: ['ends', 'count'], key: 'A' },
    { pair: ['spread', 'median'], key: 'B', difficulty: -0.3 },
    {
      pair: ['count', 'greatest'],
      key: 'C',
      difficulty: -0.6,
      together: 'The numbers run from 17 to 31, so the mean is 24.',
    },
    { pair: ['median', 'ends'], key: 'D', difficulty: 0 },
    {
      pair: ['spread', 'count'],
      key: 'E',
      difficulty: 0.2,
      together: 'Any 8 consecutive odd integers have a range of 14.',
    },
  ],
};
