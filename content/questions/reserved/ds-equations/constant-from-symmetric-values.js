import { formatTerms, listCases, range } from '@ascentile/content/authoring';

const evaluate = ({ a, b, c }, x) => a * x * x + b * x + c;

export default {
  difficulty: 2.2,
  stem: 'The function f is defined by f(x) = ax² + bx + c, where a, b, and c are constants and a ≠ 0. What is the value of c?',
  approach:
    'Three constants usually take three equations, but c needs fewer if a and b drop out together.',
  listCases: () =>
    listCases({ a: [-2, -1, -0.5, 0.5, 1, 2], b: range(-12, 12), c: range(-12, 20) }),
  getAnswer: ({ c }) => c,
  describeCase: ({ a, b, c }) => `f(x) = ${formatTerms([a, 'x²'], [b, 'x'], [c])}`,
  statements: {
    opposite: {
      text: 'f(1) + f(−1) = 2a + 14',
      holds: (f) => evaluate(f, 1) + evaluate(f, -1) === 2 * f.a + 14,
      reason: 'The left side is 2a + 2c, so c = 7.',
    },
    symmetric: {
      text: 'f(1) = f(5)',
      holds: (f) => evaluate(f, 1) === evaluate(f, 5),
      reason: 'Here c cancels, leaving b = −6a.',
    },
    atSix: {
      text: 'f(6) = 7',
      holds: (f) => evaluate(f, 6) === 7,
      reason: '36a + 6b + c = 7 has three unknowns.',
    },
    atThree: {
      text: 'f(3) = 2',
      holds: (f) => evaluate(f, 3) === 2,
      reason: '9a + 3b + c = 2 has three unknowns.',
    },
  },
  variants: [
    { pair: ['opposite', 'symmetric'], key: 'A', difficulty: 1 },
    {
      pair: ['symmetric', 'atSix'],
      key: 'C',
      together: 'With b = −6a, the terms 36a + 6b cancel, so c = 7.',
    },
    {
      pair: ['atThree', 'symmetric'],
      key: 'E',
      difficulty: 1.4,
      together: 'These fix the vertex at (3, 2), but c = 2 + 9a still depends on a.',
    },
  ],
};
