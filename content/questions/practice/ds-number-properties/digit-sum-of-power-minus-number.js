import { formatNumber, listCases, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  stem: 'If n is an integer greater than 2 and c is a positive integer less than 10, what is the sum of the digits of 10ⁿ − c?',
  approach:
    'The number is n − 1 nines followed by the digit 10 − c, so its digit sum is 9n + 1 − c.',
  listCases: () => listCases({ n: range(3, 14), c: range(1, 9) }),
  getAnswer: ({ n, c }) => sum([...String(10 ** n - c)].map(Number)),
  describeCase: ({ n, c }) => `(n, c) = (${formatNumber(n)}, ${formatNumber(c)})`,
  statements: {
    combination: {
      text: '9n − c = 50',
      holds: ({ n, c }) => 9 * n - c === 50,
      reason: 'The digit sum is 50 + 1 = 51.',
    },
    product: {
      text: 'nc = 13',
      holds: ({ n, c }) => n * c === 13,
      reason: 'Thirteen is prime and c < 10, so n = 13 and c = 1. The digit sum is 117.',
    },
    power: {
      text: 'cⁿ = 1 and n = 13c',
      holds: ({ n, c }) => c === 1 && n === 13,
      reason: 'Only c = 1 has a power equal to 1, so n = 13 and the digit sum is 117.',
    },
    digits: {
      text: 'The integer 10ⁿ − c has 6 digits.',
      holds: ({ n }) => n === 6,
      reason: 'This gives n = 6 but not the last digit.',
    },
    lastDigit: {
      text: 'The units digit of 10ⁿ − c is 6.',
      holds: ({ c }) => c === 4,
      reason: 'This gives c = 4 but not the number of nines.',
    },
    multiple: {
      text: 'The integer 10ⁿ − c is a multiple of 3.',
      holds: ({ n, c }) => (10 ** n - c) % 3 === 0,
      reason: 'The last digit is 3, 6 or 9, and n is free.',
    },
  },
  variants: [
    { pair: ['combination', 'digits'], key: 'A', difficulty: 1.3 },
    { pair: ['multiple', 'product'], key: 'B' },
    {
      pair: ['digits', 'lastDigit'],
      key: 'C',
      difficulty: 0.2,
      together: 'The number is 999,996, with a digit sum of 51.',
    },
    { pair: ['product', 'power'], key: 'D' },
    {
      pair: ['multiple', 'digits'],
      key: 'E',
      difficulty: 0.7,
      together: 'The last digit may still be 3, 6 or 9.',
    },
  ],
};
