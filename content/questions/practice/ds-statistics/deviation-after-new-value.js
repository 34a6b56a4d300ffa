import {
  formatNumber,
  listCases,
  mean,
  range,
  standardDeviation,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  stem: 'A list of measurements has a mean of 50 and a standard deviation of 10. One more measurement, x, is added to the list. Is the standard deviation of the new list less than 10?',
  approach:
    'A new value at or very near the mean shrinks the standard deviation, and one at least a standard deviation and a half away enlarges it.',
  listCases: () =>
    listCases({ x: range(0, 100, 0.5), pairCount: [1, 2, 3, 4] }).map(({ x, pairCount }) => ({
      x,
      original: [...Array(pairCount).fill(40), ...Array(pairCount).fill(60)],
    })),
  getAnswer: ({ x, original }) => standardDeviation([...original, x]) < 10,
  describeCase: ({ x, original }) =>
    `adding ${formatNumber(x)} to the list ${original.map(formatNumber).join(', ')}`,
  statements: {
    sameMean: {
      text: 'The mean of the new list is 50.',
      holds: ({ x, original }) => mean([...original, x]) === 50,
      reason:
        'Then x = 50. The squared distances have the same total but are shared among more values.',
    },
    near: {
      text: '47 < x < 53',
      holds: ({ x }) => x > 47 && x < 53,
      reason:
        'The new value is much closer to the mean than the typical distance of 10, so the spread shrinks.',
    },
    above: {
      text: 'x > 45',
      holds: ({ x }) => x > 45,
      reason: 'The value may be near the mean or far above it.',
    },
    below: {
      text: 'The mean of the new list is less than 50.',
      holds: ({ x }) => x < 50,
      reason: 'Then x < 50, by a little or by a lot.',
    },
    count: {
      text: 'The original list has 4 measurements.',
      holds: ({ original }) => original.length === 4,
      reason: 'The new value is unknown.',
    },
  },
  variants: [
    { pair: ['sameMean', 'count'], key: 'A' },
    { pair: ['below', 'near'], key: 'B', difficulty: 1 },
    {
      pair: ['above', 'below'],
      key: 'C',
      difficulty: 1.5,
      together:
        'Now x is within 5 of the mean, well inside one standard deviation, so the spread shrinks.',
    },
    { pair: ['near', 'sameMean'], key: 'D', difficulty: 1.3 },
    {
      pair: ['count', 'above'],
      key: 'E',
      difficulty: 0.9,
      together: 'The value still has no upper limit.',
    },
  ],
};
