import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  stem: "A festival's junior choir has j singers and its senior choir has s singers, and no one sings in both. Is the total number of singers in the two choirs odd?",
  approach: 'A sum of two integers is odd exactly when one is odd and the other is even.',
  listCases: () => listCases({ j: range(10, 50), s: range(10, 50) }),
  getAnswer: ({ j, s }) => (j + s) % 2 === 1,
  describeCase: ({ j, s }) => `(j, s) = (${formatNumber(j)}, ${formatNumber(s)})`,
  statements: {
    gap: {
      text: 'The senior choir has 7 more singers than the junior choir.',
      holds: ({ j, s }) => s - j === 7,
      reason: 'The total is 2j + 7, an even number plus an odd number, so it is odd.',
    },
    triple: {
      text: 'The senior choir has 3 times as many singers as the junior choir.',
      holds: ({ j, s }) => s === 3 * j,
      reason: 'The total is 4j, which is even. The answer is a definite no.',
    },
    oddProduct: {
      text: 'The product js is odd.',
      holds: ({ j, s }) => (j * s) % 2 === 1,
      reason:
        'An odd product needs two odd factors, and two odd numbers have an even sum: a definite no.',
    },
    juniorEven: {
      text: 'The junior choir can be divided into pairs with no singer left over.',
      holds: ({ j }) => j % 2 === 0,
      reason: 'This makes j even but says nothing about s.',
    },
    seniorOdd: {
      text: 'If the senior choir is divided into pairs, 1 singer is left over.',
      holds: ({ s }) => s % 2 === 1,
      reason: 'This makes s odd but says nothing about j.',
    },
    evenProduct: {
      text: 'The product js is even.',
      holds: ({ j, s }) => (j * s) % 2 === 0,
      reason: 'At least one number is even, and possibly both are.',
    },
  },
  variants: [
    { pair: ['gap', 'evenProduct'], key: 'A', difficulty: -0.8 },
    {
      pair: ['seniorOdd', 'triple'],
      key: 'B',
      trap: 'A definite no settles a question just as well as a definite yes.',
    },
    {
      pair: ['juniorEven', 'seniorOdd'],
      key: 'C',
      difficulty: -1.6,
      together: 'An even number plus an odd number is odd.',
    },
    { pair: ['triple', 'oddProduct'], key: 'D', difficulty: -0.5 },
    {
      pair: ['evenProduct', 'juniorEven'],
      key: 'E',
      together: 'An even j already makes js even, so s is still free.',
    },
  ],
};
