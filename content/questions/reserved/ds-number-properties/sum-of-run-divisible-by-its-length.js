import { listCases, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  stem: 'List L consists of k consecutive positive integers, where k > 1. Is the sum of the integers in L divisible by k?',
  approach:
    'The sum is k times the median. The median is an integer when k is odd and ends in .5 when k is even, so the question is whether k is odd.',
  listCases: () =>
    listCases({ first: range(1, 15), last: range(2, 30) }).filter(
      ({ first, last }) => first < last,
    ),
  getAnswer: ({ first, last }) => sum(range(first, last)) % (last - first + 1) === 0,
  describeCase: ({ first, last }) => `the integers ${first} to ${last}`,
  statements: {
    oddEnds: {
      text: 'The product of the least and greatest integers in L is odd.',
      holds: ({ first, last }) => (first * last) % 2 === 1,
      reason: 'A run that starts and ends on odd numbers has an odd number of terms.',
    },
    evenRange: {
      text: 'The range of L is a multiple of 4.',
      holds: ({ first, last }) => (last - first) % 4 === 0,
      reason: 'The range is k − 1, so k is odd.',
    },
    oddStart: {
      text: 'The least integer in L is odd.',
      holds: ({ first }) => first % 2 === 1,
      reason: 'The start does not fix the length.',
    },
    evenSum: {
      text: 'The sum of the integers in L is even.',
      holds: ({ first, last }) => sum(range(first, last)) % 2 === 0,
      reason: 'Runs of odd and of even length can both have even sums.',
    },
  },
  variants: [
    { pair: ['oddEnds', 'evenSum'], key: 'A', difficulty: 1.1 },
    { pair: ['evenRange', 'oddEnds'], key: 'D', difficulty: 1.2 },
    { pair: ['oddStart', 'evenSum'], key: 'E', together: 'Try short runs that start at 1.' },
  ],
};
