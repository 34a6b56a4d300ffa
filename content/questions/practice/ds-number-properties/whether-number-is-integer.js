import { formatFraction, isWhole, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.3,
  stem: 'A length of ribbon measures x meters, where x is a positive number. Is x an integer?',
  approach:
    'Sums and differences of integers are integers, but quotients need not be. Test fractions with small denominators.',
  listCases: () => range(1, 288).map((numerator) => ({ x: numerator / 24 })),
  getAnswer: ({ x }) => isWhole(x),
  describeCase: ({ x }) => `x = ${formatFraction(x)}`,
  statements: {
    third: {
      text: 'x/3 is an integer.',
      holds: ({ x }) => isWhole(x / 3),
      reason: 'Then x is 3 times an integer.',
    },
    evenDouble: {
      text: '2x is an even integer.',
      holds: ({ x }) => isWhole((2 * x) / 2),
      reason: 'Half of an even integer is an integer.',
    },
    four: {
      text: '4x is an integer.',
      holds: ({ x }) => isWhole(4 * x),
      reason: 'Any multiple of 1/4 fits.',
    },
    three: {
      text: '3x is an integer.',
      holds: ({ x }) => isWhole(3 * x),
      reason: 'Any multiple of 1/3 fits.',
    },
    six: {
      text: '6x is an integer.',
      holds: ({ x }) => isWhole(6 * x),
      reason: 'Any multiple of 1/6 fits.',
    },
  },
  variants: [
    { pair: ['third', 'three'], key: 'A', difficulty: -0.7 },
    { pair: ['four', 'evenDouble'], key: 'B' },
    {
      pair: ['four', 'three'],
      key: 'C',
      difficulty: 1,
      together: 'The difference 4x − 3x = x is a difference of integers.',
    },
    { pair: ['evenDouble', 'third'], key: 'D', difficulty: -0.4 },
    {
      pair: ['six', 'four'],
      key: 'E',
      difficulty: 0.5,
      together: 'Subtracting shows only that 2x is an integer.',
    },
  ],
};
