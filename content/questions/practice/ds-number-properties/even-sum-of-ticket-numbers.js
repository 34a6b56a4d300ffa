import { countWhere, formatNumber, listCases, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  stem: 'Wendeline bought a strip of k raffle tickets numbered with consecutive positive integers, where k > 1. Is the sum of her ticket numbers even?',
  approach:
    'Even numbers do not affect parity. The sum is even exactly when the strip holds an even number of odd numbers.',
  listCases: () => listCases({ first: range(1, 30), k: range(2, 30) }),
  getAnswer: ({ first, k }) => sum(range(first, first + k - 1)) % 2 === 0,
  describeCase: ({ first, k }) =>
    `tickets ${formatNumber(first)} through ${formatNumber(first + k - 1)}`,
  statements: {
    fours: {
      text: 'k is a multiple of 4.',
      holds: ({ k }) => k % 4 === 0,
      reason: 'Each block of 4 holds exactly 2 odd numbers, so the sum is even.',
    },
    sixes: {
      text: 'k leaves a remainder of 2 when divided by 4.',
      holds: ({ k }) => k % 4 === 2,
      reason: 'Exactly k/2 tickets are odd, and k/2 is odd. The sum is odd: a definite no.',
    },
    oddCount: {
      text: 'Exactly 6 of the ticket numbers are odd.',
      holds: ({ first, k }) =>
        countWhere(range(first, first + k - 1), (ticket) => ticket % 2 === 1) === 6,
      reason: 'Six odd numbers have an even sum.',
    },
    even: {
      text: 'k is even.',
      holds: ({ k }) => k % 2 === 0,
      reason: 'Half of the tickets are odd, but k/2 may be odd or even.',
    },
    five: {
      text: 'k = 5',
      holds: ({ k }) => k === 5,
      reason: 'Five consecutive integers hold either 2 or 3 odd numbers.',
    },
    firstOdd: {
      text: 'The least ticket number is odd.',
      holds: ({ first }) => first % 2 === 1,
      reason: 'The length of the strip is unknown.',
    },
  },
  variants: [
    { pair: ['fours', 'firstOdd'], key: 'A' },
    { pair: ['firstOdd', 'sixes'], key: 'B', difficulty: 1.2 },
    {
      pair: ['five', 'firstOdd'],
      key: 'C',
      difficulty: -0.2,
      together: 'The strip holds 3 odd numbers, so the sum is odd: a definite no.',
    },
    { pair: ['oddCount', 'fours'], key: 'D', difficulty: 0.8 },
    {
      pair: ['even', 'firstOdd'],
      key: 'E',
      difficulty: 0.6,
      together: 'With k even, the starting number makes no difference.',
    },
  ],
};
