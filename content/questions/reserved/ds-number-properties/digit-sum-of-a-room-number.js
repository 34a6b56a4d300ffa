import { listCases, range } from '@ascentile/content/authoring';

const multiplyDigits = ({ hundreds, tens, units }) => hundreds * tens * units;

export default {
  difficulty: 0.7,
  stem: 'The number of a hotel room is a three-digit positive integer. What is the sum of its three digits?',
  approach:
    'The sum can be fixed even when the order of the digits, and so the number itself, is not.',
  listCases: () => listCases({ hundreds: range(1, 9), tens: range(0, 9), units: range(0, 9) }),
  getAnswer: ({ hundreds, tens, units }) => hundreds + tens + units,
  describeCase: ({ hundreds, tens, units }) => `room ${hundreds}${tens}${units}`,
  statements: {
    uniqueProduct: {
      text: 'The product of the digits is 105.',
      holds: (room) => multiplyDigits(room) === 105,
      reason: '105 = 3 × 5 × 7, and no two of these primes multiply to a digit. The sum is 15.',
    },
    average: {
      text: 'The tens digit, 5, is the average (arithmetic mean) of the other two digits.',
      holds: ({ hundreds, tens, units }) => tens === 5 && hundreds + units === 10,
      reason: 'The other two digits total 10, so the sum is 15.',
    },
    three: {
      text: 'The room number is a multiple of 3.',
      holds: ({ hundreds, tens, units }) => (100 * hundreds + 10 * tens + units) % 3 === 0,
      reason: 'The sum is some multiple of 3.',
    },
    sharedProduct: {
      text: 'The product of the digits is 45.',
      holds: (room) => multiplyDigits(room) === 45,
      reason: '45 = 3 × 3 × 5, but the two 3s can also merge into a 9 beside a 1.',
    },
  },
  variants: [
    { pair: ['uniqueProduct', 'three'], key: 'A' },
    { pair: ['sharedProduct', 'average'], key: 'B', difficulty: 1.1 },
    { pair: ['average', 'uniqueProduct'], key: 'D' },
  ],
};
