import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  stem: 'If a, b, and c are integers, is the value of the expression a(b + c) an even number?',
  approach: 'The product is even if a is even, or if b and c are both odd or both even.',
  listCases: () => listCases({ a: range(-2, 9), b: range(-2, 9), c: range(-2, 9) }),
  getAnswer: ({ a, b, c }) => (a * (b + c)) % 2 === 0,
  describeCase: ({ a, b, c }) =>
    `(a, b, c) = (${formatNumber(a)}, ${formatNumber(b)}, ${formatNumber(c)})`,
  statements: {
    oddProduct: {
      text: 'bc is odd.',
      holds: ({ b, c }) => (b * c) % 2 !== 0,
      reason: 'Both are odd, so b + c is even.',
    },
    oddTotal: {
      text: 'a + b + c is odd.',
      holds: ({ a, b, c }) => (a + b + c) % 2 !== 0,
      reason: 'Then a and b + c differ in parity, so one of the two factors is even.',
    },
    first: {
      text: 'ab is even.',
      holds: ({ a, b }) => (a * b) % 2 === 0,
      reason: 'The term ac may be odd or even.',
    },
    second: {
      text: 'ac is odd.',
      holds: ({ a, c }) => (a * c) % 2 !== 0,
      reason: 'Both a and c are odd, but b is unknown.',
    },
    all: {
      text: 'abc is even.',
      holds: ({ a, b, c }) => (a * b * c) % 2 === 0,
      reason: 'Some factor is even, but not necessarily a.',
    },
  },
  variants: [
    { pair: ['oddProduct', 'all'], key: 'A', difficulty: 0.2 },
    { pair: ['first', 'oddTotal'], key: 'B', difficulty: 1.2 },
    {
      pair: ['first', 'second'],
      key: 'C',
      together: 'The expression is ab + ac, an even plus an odd: a definite no.',
    },
    { pair: ['oddTotal', 'oddProduct'], key: 'D', difficulty: 1.1 },
    {
      pair: ['all', 'first'],
      key: 'E',
      together: 'An even b satisfies both and leaves a and c free.',
    },
  ],
};
