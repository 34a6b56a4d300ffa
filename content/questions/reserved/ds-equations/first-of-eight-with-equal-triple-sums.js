import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  stem: 'In a sequence of eight numbers, the sum of every three consecutive terms is 20. What is the first term of the sequence?',
  approach:
    'Neighboring triples share two terms, so terms three places apart are equal. The sequence is a, b, c, a, b, c, a, b, with a + b + c = 20.',
  listCases: () =>
    listCases({ a: range(-4, 20, 0.5), b: range(-4, 20, 0.5) }).map(({ a, b }) => ({
      a,
      b,
      c: 20 - a - b,
    })),
  getAnswer: ({ a }) => a,
  describeCase: ({ a, b, c }) =>
    `a sequence that repeats ${[a, b, c].map(formatNumber).join(', ')}`,
  statements: {
    seventh: {
      text: 'The seventh term is 9.',
      holds: ({ a }) => a === 9,
      reason: 'The seventh term equals the fourth and the first.',
    },
    pairSum: {
      text: 'The sum of the third and eighth terms is 11.',
      holds: ({ b, c }) => b + c === 11,
      reason: 'Then c + b = 11, so a = 9.',
    },
    fifth: {
      text: 'The fifth term is 4.',
      holds: ({ b }) => b === 4,
      reason: 'This gives b = 4 and a + c = 16.',
    },
    total: {
      text: 'The sum of all eight terms is 53.',
      holds: ({ a, b, c }) => 3 * a + 3 * b + 2 * c === 53,
      reason: 'Two triples make 40, so a + b = 13, which fixes only c.',
    },
  },
  variants: [
    { pair: ['fifth', 'seventh'], key: 'B', difficulty: 1.1 },
    { pair: ['total', 'fifth'], key: 'C', together: 'a + 4 = 13 gives a = 9.' },
    { pair: ['pairSum', 'seventh'], key: 'D', difficulty: 1.7 },
  ],
};
