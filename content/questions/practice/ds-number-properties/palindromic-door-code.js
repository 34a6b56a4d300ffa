import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  stem: 'A door code is a three-digit positive integer that reads the same forward and backward. What is the code?',
  approach:
    'The first and last digits are equal and not 0, so you need that digit and the middle one.',
  listCases: () =>
    listCases({ outer: range(1, 9), middle: range(0, 9) }).map(({ outer, middle }) => ({
      outer,
      middle,
      code: 101 * outer + 10 * middle,
    })),
  getAnswer: ({ code }) => code,
  describeCase: ({ outer, middle }) =>
    `digits ${formatNumber(outer)}, ${formatNumber(middle)}, ${formatNumber(outer)}`,
  statements: {
    multiple: {
      text: 'The code is divisible by 45.',
      holds: ({ code }) => code % 45 === 0,
      reason: 'It must end in 5, and its digits must add to a multiple of 9, so it is 585.',
    },
    between: {
      text: 'The code is between 580 and 590.',
      holds: ({ code }) => code > 580 && code < 590,
      reason: 'It begins with 58, so it is 585.',
    },
    five: {
      text: 'The code is divisible by 5.',
      holds: ({ code }) => code % 5 === 0,
      reason: 'The outer digits are 5, but the middle digit is free.',
    },
    digitSum: {
      text: 'The digits of the code add to 18.',
      holds: ({ outer, middle }) => 2 * outer + middle === 18,
      reason: 'The outer digit can be anything from 5 to 9.',
    },
    three: {
      text: 'The code is divisible by 3.',
      holds: ({ code }) => code % 3 === 0,
      reason: 'Many such codes are multiples of 3.',
    },
  },
  variants: [
    { pair: ['multiple', 'digitSum'], key: 'A', difficulty: 0.7 },
    { pair: ['five', 'between'], key: 'B', difficulty: -1.4 },
    { pair: ['five', 'digitSum'], key: 'C', together: 'The middle digit is 18 − 10 = 8.' },
    { pair: ['between', 'multiple'], key: 'D', difficulty: 0.5 },
    { pair: ['three', 'five'], key: 'E', together: 'The middle digit can be 2, 5 or 8.' },
  ],
};
