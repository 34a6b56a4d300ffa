import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.4,
  stem: 'A data center stores d × 10ⁿ files, where n is a positive integer and 1 ≤ d < 10. What is the value of n?',
  approach:
    'The exponent n is one less than the number of digits, so you need only the order of magnitude.',
  listCases: () =>
    listCases({ d: range(1, 9.5, 0.5), n: range(1, 12) }).map(({ d, n }) => ({
      n,
      files: d * 10 ** n,
    })),
  getAnswer: ({ n }) => n,
  describeCase: ({ files }) => `${formatNumber(files)} files`,
  statements: {
    between: {
      text: 'The center stores between 20 million and 90 million files.',
      holds: ({ files }) => files > 2e7 && files < 9e7,
      reason: 'Every such number has 8 digits, so n = 7.',
    },
    divided: {
      text: 'One thousandth of the number of files is a five-digit integer.',
      holds: ({ files }) => files >= 1e7 && files < 1e8,
      reason: 'The number itself has 8 digits, so n = 7.',
    },
    floor: {
      text: 'The center stores more than 15 million files.',
      holds: ({ files }) => files > 1.5e7,
      reason: 'This gives n ≥ 7.',
    },
    ceiling: {
      text: 'Twice the number of files is less than 150 million.',
      holds: ({ files }) => 2 * files < 1.5e8,
      reason: 'This gives n ≤ 7.',
    },
    looseCeiling: {
      text: 'Half of the number of files is less than 80 million.',
      holds: ({ files }) => files / 2 < 8e7,
      reason: 'The number is under 160 million, so n ≤ 8.',
    },
  },
  variants: [
    { pair: ['between', 'floor'], key: 'A', difficulty: -0.8 },
    { pair: ['ceiling', 'divided'], key: 'B', difficulty: -0.3 },
    {
      pair: ['floor', 'ceiling'],
      key: 'C',
      difficulty: -0.5,
      together: 'Between 15 million and 75 million, n = 7.',
    },
    { pair: ['divided', 'between'], key: 'D' },
    {
      pair: ['looseCeiling', 'floor'],
      key: 'E',
      difficulty: -0.2,
      together: 'The range lies on both sides of 100 million.',
    },
  ],
};
