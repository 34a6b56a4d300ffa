import { formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.8,
  stem: 'When the positive integer a is divided by the positive integer b, the quotient written as a decimal is exactly 6.35. What is the value of b?',
  approach:
    'The decimal part is the remainder over b, and 0.35 = 7/20. So b = 20k, the remainder is 7k and a = 127k, for some positive integer k.',
  listCases: () =>
    range(1, 600)
      .map((b) => ({ a: (635 * b) / 100, b }))
      .filter(({ a }) => Number.isInteger(a)),
  getAnswer: ({ b }) => b,
  describeCase: ({ a, b }) => `(a, b) = (${formatNumber(a)}, ${formatNumber(b)})`,
  statements: {
    remainder: {
      text: 'When a is divided by b, the remainder is 14.',
      holds: ({ a, b }) => a % b === 14,
      reason: 'From 7k = 14, k = 2 and b = 40.',
    },
    bounds: {
      text: '200 < a < 350',
      holds: ({ a }) => a > 200 && a < 350,
      reason: 'The only multiple of 127 in this range is 254, so b = 40.',
    },
    even: {
      text: 'a is even.',
      holds: ({ a }) => a % 2 === 0,
      reason: 'This says only that k is even.',
    },
    small: {
      text: 'b < 70',
      holds: ({ b }) => b < 70,
      reason: 'Then k is 1, 2 or 3.',
    },
    twoDigits: {
      text: 'b has two digits.',
      holds: ({ b }) => b >= 10 && b < 100,
      reason: 'Then k is 1, 2, 3 or 4.',
    },
  },
  variants: [
    { pair: ['remainder', 'small'], key: 'A', difficulty: 1 },
    { pair: ['even', 'bounds'], key: 'B', difficulty: 1.9 },
    { pair: ['small', 'even'], key: 'C', together: 'The only even k below 4 is 2, so b = 40.' },
    { pair: ['bounds', 'remainder'], key: 'D', difficulty: 1.9 },
    {
      pair: ['even', 'twoDigits'],
      key: 'E',
      difficulty: 1.5,
      together: 'Both k = 2 and k = 4 remain.',
    },
  ],
};
