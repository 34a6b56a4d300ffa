import { formatFraction, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  stem: 'If n is an integer, what is the value of the expression 3ⁿ + 3ⁿ⁺¹?',
  approach:
    'The expression is 4 × 3ⁿ, so you need n. Factor sums of powers, and write each side with one base.',
  listCases: () => listCases({ n: range(-8, 12) }),
  getAnswer: ({ n }) => 4 * 3 ** n,
  describeCase: ({ n }) => `n = ${formatNumber(n)}`,
  format: formatFraction,
  statements: {
    difference: {
      text: '2ⁿ⁺² − 2ⁿ = 12',
      holds: ({ n }) => 2 ** (n + 2) - 2 ** n === 12,
      reason: 'This is 3 × 2ⁿ = 12, so n = 2.',
    },
    bases: {
      text: '4ⁿ⁺¹ = 8ⁿ',
      holds: ({ n }) => 4 ** (n + 1) === 8 ** n,
      reason: 'In base 2, 2n + 2 = 3n, so n = 2.',
    },
    square: {
      text: '2ⁿ = n²',
      holds: ({ n }) => 2 ** n === n ** 2,
      reason: 'Both 2² = 2² and 2⁴ = 4² hold.',
    },
    tower: {
      text: '(5ⁿ)ⁿ = 625',
      holds: ({ n }) => n ** 2 === 4,
      reason: 'The exponents multiply, so n² = 4.',
    },
    symmetric: {
      text: '2ⁿ + 2⁻ⁿ = 17/4',
      holds: ({ n }) => 2 ** n + 2 ** -n === 4.25,
      reason: 'The left side is the same for n and −n.',
    },
  },
  variants: [
    { pair: ['difference', 'tower'], key: 'A', difficulty: 0.7 },
    { pair: ['square', 'bases'], key: 'B' },
    {
      pair: ['square', 'tower'],
      key: 'C',
      difficulty: 1.2,
      together: 'Only n = 2 fits both, so the value is 36.',
    },
    { pair: ['bases', 'difference'], key: 'D', difficulty: 0.4 },
    {
      pair: ['tower', 'symmetric'],
      key: 'E',
      difficulty: 1.3,
      together: 'Both allow n = 2 and n = −2.',
    },
  ],
};
