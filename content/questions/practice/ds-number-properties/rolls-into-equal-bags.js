import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  stem: 'A bakery baked r rolls this morning. Can all of the rolls be packed into bags of 4 with none left over?',
  approach: 'The question is whether r is a multiple of 4, so look for two factors of 2.',
  listCases: () => listCases({ r: range(2, 400) }),
  getAnswer: ({ r }) => r % 4 === 0,
  describeCase: ({ r }) => `r = ${formatNumber(r)}`,
  statements: {
    twenty: {
      text: 'The rolls can be packed into boxes of 20 with none left over.',
      holds: ({ r }) => r % 20 === 0,
      reason: 'Each box of 20 fills 5 bags.',
    },
    halves: {
      text: 'Half of the rolls can be packed into bags of 6 with none left over.',
      holds: ({ r }) => (r / 2) % 6 === 0,
      reason: 'Then r is a multiple of 12, and so of 4.',
    },
    ten: {
      text: 'The rolls can be packed into boxes of 10 with none left over.',
      holds: ({ r }) => r % 10 === 0,
      reason: 'This supplies only one factor of 2.',
    },
    six: {
      text: 'The rolls can be packed into bags of 6 with none left over.',
      holds: ({ r }) => r % 6 === 0,
      reason: 'This supplies only one factor of 2.',
    },
    between: {
      text: '52 < r < 68',
      holds: ({ r }) => r > 52 && r < 68,
      reason: 'Only some numbers in the range are multiples of 4.',
    },
  },
  variants: [
    { pair: ['twenty', 'six'], key: 'A', difficulty: -1.3 },
    { pair: ['ten', 'halves'], key: 'B', difficulty: -0.2 },
    {
      pair: ['between', 'ten'],
      key: 'C',
      difficulty: -1.3,
      together: 'Only r = 60 fits, and it fills 15 bags.',
    },
    { pair: ['halves', 'twenty'], key: 'D', difficulty: -0.3 },
    {
      pair: ['six', 'ten'],
      key: 'E',
      together: 'Then r is a multiple of 30, not necessarily of 60.',
    },
  ],
};
