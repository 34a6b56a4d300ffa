import { formatNumber, listCombinations, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  stem: 'In the equation x² + bx + c = 0, b and c are constants, and the equation has two different real roots. What is the value of c?',
  approach: 'The roots add to −b and multiply to c, so the question asks for their product.',
  listCases: () => listCombinations(range(-12, 12, 0.5), 2).map(([low, high]) => ({ low, high })),
  getAnswer: ({ low, high }) => low * high,
  describeCase: ({ low, high }) => `roots ${formatNumber(low)} and ${formatNumber(high)}`,
  statements: {
    zeroRoot: {
      text: 'One of the roots is 0.',
      holds: ({ low, high }) => low === 0 || high === 0,
      reason: 'The product of the roots is 0 whatever the other root is.',
    },
    squares: {
      text: 'The sum of the squares of the roots is b².',
      holds: ({ low, high }) => low ** 2 + high ** 2 === (low + high) ** 2,
      reason:
        'The square of the sum of the roots is b², and it exceeds the sum of their squares by 2c. So c = 0.',
    },
    oneRoot: {
      text: 'One of the roots is 6.',
      holds: ({ low, high }) => low === 6 || high === 6,
      reason: 'The other root is unknown.',
    },
    coefficient: {
      text: 'b = −6',
      holds: ({ low, high }) => low + high === 6,
      reason: 'This gives the sum of the roots, not their product.',
    },
    gap: {
      text: 'The roots differ by 6.',
      holds: ({ low, high }) => high - low === 6,
      reason: 'The pair can slide along the number line.',
    },
  },
  variants: [
    {
      pair: ['zeroRoot', 'coefficient'],
      key: 'A',
      difficulty: 0.5,
      trap: 'One root is usually too little, but a root of 0 fixes the product.',
    },
    { pair: ['gap', 'squares'], key: 'B', difficulty: 1.6 },
    {
      pair: ['coefficient', 'gap'],
      key: 'C',
      difficulty: 0.7,
      together: 'Roots with sum 6 and difference 6 are 0 and 6, so c = 0.',
    },
    { pair: ['squares', 'zeroRoot'], key: 'D', difficulty: 1.6 },
    { pair: ['oneRoot', 'gap'], key: 'E', together: 'The other root may be 6 less or 6 more.' },
  ],
};
