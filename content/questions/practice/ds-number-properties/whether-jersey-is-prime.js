import { formatNumber, isPrime, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  stem: "The number on a goalkeeper's jersey is an integer from 2 to 60, inclusive. Is the number prime?",
  approach: 'A prime has exactly two positive divisors. For a short range, test each number.',
  listCases: () => listCases({ jersey: range(2, 60) }),
  getAnswer: ({ jersey }) => isPrime(jersey),
  describeCase: ({ jersey }) => `number ${formatNumber(jersey)}`,
  statements: {
    gap: {
      text: 'The number is greater than 31 and less than 37.',
      holds: ({ jersey }) => jersey > 31 && jersey < 37,
      reason: 'None of 32, 33, 34, 35 and 36 is prime: a definite no.',
    },
    digits: {
      text: "The sum of the number's digits is 6.",
      holds: ({ jersey }) => Math.floor(jersey / 10) + (jersey % 10) === 6,
      reason: 'The number is a multiple of 3 other than 3 itself: a definite no.',
    },
    lastDigit: {
      text: 'The units digit of the number is 7.',
      holds: ({ jersey }) => jersey % 10 === 7,
      reason: 'Most such numbers in range are prime, but 27 and 57 are not.',
    },
    fifties: {
      text: 'The number is greater than 50.',
      holds: ({ jersey }) => jersey > 50,
      reason: 'The fifties include primes and other numbers.',
    },
    odd: {
      text: 'The number is odd.',
      holds: ({ jersey }) => jersey % 2 === 1,
      reason: 'An odd number need not be prime.',
    },
  },
  variants: [
    { pair: ['gap', 'odd'], key: 'A', trap: 'A definite no is sufficient.' },
    { pair: ['fifties', 'digits'], key: 'B', difficulty: 0.1 },
    {
      pair: ['lastDigit', 'fifties'],
      key: 'C',
      difficulty: -0.8,
      together: 'The number is 57 = 3 × 19: a definite no.',
    },
    { pair: ['digits', 'gap'], key: 'D', difficulty: 0 },
    {
      pair: ['odd', 'fifties'],
      key: 'E',
      difficulty: -1.1,
      together: 'Of the odd numbers from 51 to 59, only 53 and 59 are prime.',
    },
  ],
};
