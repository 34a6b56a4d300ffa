import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  stem: 'The function f is defined by f(x) = ax + b for all x, where a and b are constants. What is the value of f(7) − f(2)?',
  approach: 'The constant b cancels: f(7) − f(2) = 5a. You need only a.',
  listCases: () => listCases({ a: range(-8, 8, 0.25), b: range(-15, 15, 0.5) }),
  getAnswer: ({ a }) => 5 * a,
  describeCase: ({ a, b }) => `(a, b) = (${formatNumber(a)}, ${formatNumber(b)})`,
  statements: {
    step: {
      text: 'f(4) = f(1) + 9',
      holds: ({ a, b }) => 4 * a + b === a + b + 9,
      reason: 'Then 3a = 9, so the value is 15.',
    },
    shift: {
      text: 'f(x + 2) − f(x) = 6 for every x.',
      holds: ({ a }) => 2 * a === 6,
      reason: 'Then 2a = 6, so the value is 15.',
    },
    point: {
      text: 'f(1) = 5',
      holds: ({ a, b }) => a + b === 5,
      reason: 'The sum a + b does not fix a.',
    },
    intercept: {
      text: 'f(0) = 2',
      holds: ({ b }) => b === 2,
      reason: 'This gives b only.',
    },
    composed: {
      text: 'f(f(x)) = 9x + 8 for every x.',
      holds: ({ a, b }) => a ** 2 === 9 && a * b + b === 8,
      reason: 'Here a² = 9 and ab + b = 8, which works for a = 3 and for a = −3.',
    },
    fixed: {
      text: 'f(−1) = −1',
      holds: ({ a, b }) => -a + b === -1,
      reason: 'This gives only b = a − 1.',
    },
  },
  variants: [
    { pair: ['step', 'intercept'], key: 'A', difficulty: 0 },
    { pair: ['composed', 'shift'], key: 'B', difficulty: 1.2 },
    {
      pair: ['point', 'intercept'],
      key: 'C',
      difficulty: -0.6,
      together: 'With b = 2, a = 3 and the value is 15.',
    },
    { pair: ['shift', 'step'], key: 'D' },
    {
      pair: ['composed', 'fixed'],
      key: 'E',
      difficulty: 2,
      together: 'Both 3x + 2 and −3x − 4 send −1 to −1.',
    },
  ],
};
