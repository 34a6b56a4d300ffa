import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.1,
  stem: 'If a and b are numbers such that a ≠ b, what is the value of a² − b²?',
  approach: 'Factor: a² − b² = (a + b)(a − b). You need that product, with its sign.',
  listCases: () =>
    listCases({ a: range(-10, 10, 0.25), b: range(-10, 10, 0.25) }).filter(({ a, b }) => a !== b),
  getAnswer: ({ a, b }) => a ** 2 - b ** 2,
  describeCase: ({ a, b }) => `(a, b) = (${formatNumber(a)}, ${formatNumber(b)})`,
  statements: {
    quotient: {
      text: 'a + b = 16/(a − b)',
      holds: ({ a, b }) => (a + b) * (a - b) === 16,
      reason: 'Multiplying by a − b gives a² − b² = 16.',
    },
    rearranged: {
      text: '(a − 4)(a + 4) = b²',
      holds: ({ a, b }) => (a - 4) * (a + 4) === b ** 2,
      reason: 'This is a² − 16 = b², so a² − b² = 16.',
    },
    total: {
      text: 'a + b = 8',
      holds: ({ a, b }) => a + b === 8,
      reason: 'The factor a − b is unknown.',
    },
    gap: {
      text: 'a = b + 2',
      holds: ({ a, b }) => a === b + 2,
      reason: 'The factor a + b is unknown.',
    },
    squaredGap: {
      text: 'a² + b² = 2ab + 4',
      holds: ({ a, b }) => (a - b) ** 2 === 4,
      reason: 'This says (a − b)² = 4 and leaves a + b unknown.',
    },
  },
  variants: [
    { pair: ['quotient', 'gap'], key: 'A', difficulty: -0.1 },
    { pair: ['total', 'rearranged'], key: 'B' },
    { pair: ['gap', 'total'], key: 'C', difficulty: -0.8, together: 'The product is 8 × 2 = 16.' },
    { pair: ['rearranged', 'quotient'], key: 'D', difficulty: 0.2 },
    {
      pair: ['squaredGap', 'total'],
      key: 'E',
      difficulty: 0.9,
      together: 'The difference a − b may be 2 or −2, so the product is 16 or −16.',
    },
  ],
};
