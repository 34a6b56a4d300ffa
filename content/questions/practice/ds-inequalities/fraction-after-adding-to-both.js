import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  stem: 'If a, b, and k are positive numbers, is (a + k)/(b + k) greater than a/b?',
  approach:
    'Everything is positive, so cross-multiply: ab + bk > ab + ak. The question is simply whether b > a.',
  listCases: () =>
    listCases({ a: range(0.5, 10, 0.5), b: range(0.5, 10, 0.5), k: range(0.5, 8, 0.5) }),
  getAnswer: ({ a, b, k }) => b * (a + k) > a * (b + k),
  describeCase: ({ a, b, k }) =>
    `(a, b, k) = (${formatNumber(a)}, ${formatNumber(b)}, ${formatNumber(k)})`,
  statements: {
    ratio: {
      text: '5a < 4b',
      holds: ({ a, b }) => 5 * a < 4 * b,
      reason: 'Then a is less than 4/5 of b, so a < b.',
    },
    squares: {
      text: 'a² < ab',
      holds: ({ a, b }) => a ** 2 < a * b,
      reason: 'Dividing by the positive number a gives a < b.',
    },
    aboveTop: {
      text: 'k > a',
      holds: ({ a, k }) => k > a,
      reason: 'This does not involve b.',
    },
    belowBottom: {
      text: 'k < b',
      holds: ({ b, k }) => k < b,
      reason: 'This does not involve a.',
    },
    loose: {
      text: '4a < 5b',
      holds: ({ a, b }) => 4 * a < 5 * b,
      reason: 'This gives a/b < 5/4, so a/b may be on either side of 1.',
    },
  },
  variants: [
    { pair: ['ratio', 'aboveTop'], key: 'A' },
    { pair: ['loose', 'squares'], key: 'B', difficulty: 0.9 },
    { pair: ['aboveTop', 'belowBottom'], key: 'C', together: 'The chain a < k < b gives a < b.' },
    { pair: ['squares', 'ratio'], key: 'D' },
    {
      pair: ['loose', 'belowBottom'],
      key: 'E',
      difficulty: 1.1,
      together: 'The size of k is irrelevant, and a may still equal or slightly exceed b.',
    },
  ],
};
