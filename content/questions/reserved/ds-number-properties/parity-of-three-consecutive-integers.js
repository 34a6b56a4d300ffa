import { isPrime, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  stem: 'If a, b, and c are consecutive positive integers and a < b < c, is the sum a + b + c even?',
  approach: 'The sum is 3b, so it is even exactly when b is even, that is, when a and c are odd.',
  listCases: () => range(1, 40).map((a) => ({ a, b: a + 1, c: a + 2 })),
  getAnswer: ({ a, b, c }) => (a + b + c) % 2 === 0,
  describeCase: ({ a, b, c }) => `${a} + ${b} + ${c}`,
  statements: {
    oddProduct: {
      text: 'The product ac is odd.',
      holds: ({ a, c }) => (a * c) % 2 === 1,
      reason: 'An odd product has only odd factors, so a and c are odd.',
    },
    middle: {
      text: 'b is a multiple of 4.',
      holds: ({ b }) => b % 4 === 0,
      reason: 'Every multiple of 4 is even.',
    },
    prime: {
      text: 'a is a prime number.',
      holds: ({ a }) => isPrime(a),
      reason: 'Most primes are odd, but 2 is not.',
    },
    large: {
      text: 'c is greater than 5.',
      holds: ({ c }) => c > 5,
      reason: 'Size does not decide whether c is odd.',
    },
  },
  variants: [
    { pair: ['large', 'middle'], key: 'B', difficulty: -1.3 },
    {
      pair: ['prime', 'large'],
      key: 'C',
      difficulty: 0.2,
      together: 'Now a is a prime greater than 3, so it is odd.',
    },
    { pair: ['oddProduct', 'middle'], key: 'D' },
  ],
};
