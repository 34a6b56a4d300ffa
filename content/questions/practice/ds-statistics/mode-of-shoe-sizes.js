import { countWhere, formatNumber, listCases, range } from '@ascentile/content/authoring';

function listModes(values) {
  const getCount = (value) => countWhere(values, (other) => other === value);
  const highestCount = Math.max(...values.map(getCount));
  return [...new Set(values)].filter((value) => getCount(value) === highestCount);
}

export default {
  difficulty: 1,
  stem: 'A shop sold seven pairs of boots, in sizes 6, 7, 7, 9, 9, x, and y, where x and y are integers. If the list of sizes has exactly one mode, what is that mode?',
  approach:
    'Sizes 7 and 9 are tied, so x and y must break the tie: by favoring one of them, or by both being 6.',
  listCases: () =>
    listCases({ x: range(1, 16), y: range(1, 16) })
      .map(({ x, y }) => ({ x, y, modes: listModes([6, 7, 7, 9, 9, x, y]) }))
      .filter(({ modes }) => modes.length === 1),
  getAnswer: ({ modes }) => modes[0],
  describeCase: ({ x, y }) => `x = ${formatNumber(x)} with y = ${formatNumber(y)}`,
  statements: {
    nine: {
      text: 'x = 9',
      holds: ({ x }) => x === 9,
      reason:
        'Size 9 now appears three times. No other size can pass it, and a tie is ruled out, so the mode is 9.',
    },
    large: {
      text: 'Both x and y are greater than 7.',
      holds: ({ x, y }) => x > 7 && y > 7,
      reason:
        'Neither 6 nor 7 can gain, and a new size appears at most twice, so the single mode is 9.',
    },
    total: {
      text: 'x + y = 17',
      holds: ({ x, y }) => x + y === 17,
      reason: 'The pair can be 7 and 10, or 8 and 9.',
    },
    gap: {
      text: 'x − y = 1',
      holds: ({ x, y }) => x - y === 1,
      reason: 'The pair can include a 7 or a 9.',
    },
    order: {
      text: 'x > y',
      holds: ({ x, y }) => x > y,
      reason: 'The pair can include a 7 or a 9.',
    },
  },
  variants: [
    {
      pair: ['nine', 'total'],
      key: 'A',
      trap: 'The value of y seems necessary, but the stem rules out a tie.',
    },
    { pair: ['gap', 'large'], key: 'B', difficulty: 1.4 },
    {
      pair: ['total', 'gap'],
      key: 'C',
      difficulty: 0.3,
      together: 'Then x = 9 and y = 8, so the mode is 9.',
    },
    { pair: ['large', 'nine'], key: 'D', difficulty: 1.5 },
    {
      pair: ['order', 'total'],
      key: 'E',
      difficulty: 0.9,
      together: 'Both pairs can be put in this order.',
    },
  ],
};
