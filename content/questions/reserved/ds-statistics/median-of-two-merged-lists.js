import { listCases, listCombinations, mean, median } from '@ascentile/content/authoring';

const VALUES = [2, 8, 12, 30];

export default {
  difficulty: 1.8,
  stem: 'List X consists of 3 numbers and list Y consists of 5 numbers. If the two lists are combined into one list of 8 numbers, is the median of the combined list greater than 10?',
  approach:
    'The median is the average of the 4th and 5th numbers in order. It certainly exceeds 10 if at least five of the numbers do.',
  listCases: () =>
    listCases({
      x: listCombinations(VALUES, 3, { allowRepeats: true }),
      y: listCombinations(VALUES, 5, { allowRepeats: true }),
    }),
  getAnswer: ({ x, y }) => median([...x, ...y]) > 10,
  describeCase: ({ x, y }) => `X = {${x.join(', ')}} with Y = {${y.join(', ')}}`,
  statements: {
    medians: {
      text: 'The median of each of the two lists is greater than 10.',
      holds: ({ x, y }) => median(x) > 10 && median(y) > 10,
      reason: 'At least two numbers in X and three in Y exceed 10, which makes five.',
    },
    least: {
      text: 'The least of the 5 numbers in Y is 12.',
      holds: ({ y }) => y[0] === 12,
      reason: 'All five numbers in Y exceed 10, whatever X holds.',
    },
    means: {
      text: 'The average (arithmetic mean) of each of the two lists is greater than 10.',
      holds: ({ x, y }) => mean(x) > 10 && mean(y) > 10,
      reason: 'One large number can lift a mean while most numbers stay small.',
    },
    oneMedian: {
      text: 'The median of Y is 12.',
      holds: ({ y }) => median(y) === 12,
      reason: 'This guarantees only three numbers above 10.',
    },
  },
  variants: [
    { pair: ['medians', 'means'], key: 'A' },
    { pair: ['least', 'medians'], key: 'D', difficulty: 2 },
    {
      pair: ['means', 'oneMedian'],
      key: 'E',
      difficulty: 1.5,
      together: 'Only four numbers need exceed 10, and the other four can be low.',
    },
  ],
};
