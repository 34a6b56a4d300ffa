import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  stem: 'In a sequence, each term after the second is the sum of the two terms just before it. What is the fifth term of the sequence?',
  approach:
    'Starting from a and b, the terms are a, b, a + b, a + 2b, 2a + 3b, 3a + 5b, 5a + 8b. You need 2a + 3b.',
  listCases: () => listCases({ a: range(-10, 20, 0.5), b: range(-10, 20, 0.5) }),
  getAnswer: ({ a, b }) => 2 * a + 3 * b,
  describeCase: ({ a, b }) => `a start of ${formatNumber(a)}, ${formatNumber(b)}`,
  statements: {
    difference: {
      text: 'The seventh term is 18 more than the sixth term.',
      holds: ({ a, b }) => 5 * a + 8 * b - (3 * a + 5 * b) === 18,
      reason: 'The seventh is the sixth plus the fifth, so the fifth is 18.',
    },
    around: {
      text: 'The third and sixth terms add to 36.',
      holds: ({ a, b }) => a + b + (3 * a + 5 * b) === 36,
      reason: 'This is 4a + 6b = 36, so the fifth term is 18.',
    },
    third: {
      text: 'The third term is 7.',
      holds: ({ a, b }) => a + b === 7,
      reason: 'One term does not fix the next.',
    },
    fourth: {
      text: 'The fourth term is 11.',
      holds: ({ a, b }) => a + 2 * b === 11,
      reason: 'The third term is unknown.',
    },
    firstThree: {
      text: 'The first three terms add to 14.',
      holds: ({ a, b }) => 2 * (a + b) === 14,
      reason: 'This gives only a + b = 7.',
    },
  },
  variants: [
    { pair: ['difference', 'third'], key: 'A' },
    { pair: ['fourth', 'around'], key: 'B', difficulty: 1.8 },
    {
      pair: ['third', 'fourth'],
      key: 'C',
      difficulty: -0.9,
      together: 'The fifth term is 7 + 11 = 18.',
    },
    { pair: ['around', 'difference'], key: 'D', difficulty: 1.8 },
    {
      pair: ['firstThree', 'third'],
      key: 'E',
      together: 'The first two terms add to the third, so the statements are equivalent.',
    },
  ],
};
