import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  stem: "The number on Imara's locker is a positive two-digit integer. What is the number?",
  approach:
    'Write the number as 10t + u, where t and u are its digits. There are few enough candidates to list.',
  listCases: () => listCases({ tens: range(1, 9), units: range(0, 9) }),
  getAnswer: ({ tens, units }) => 10 * tens + units,
  describeCase: ({ tens, units }) => `digits ${formatNumber(tens)} and ${formatNumber(units)}`,
  statements: {
    sevens: {
      text: 'The number is a multiple of 7, and its tens digit is 8.',
      holds: ({ tens, units }) => tens === 8 && (10 * tens + units) % 7 === 0,
      reason: 'The multiples of 7 run 77, 84, 91, so only 84 fits.',
    },
    multiple: {
      text: 'The number is a multiple of both 12 and 14.',
      holds: ({ tens, units }) => (10 * tens + units) % 12 === 0 && (10 * tens + units) % 14 === 0,
      reason:
        'The least common multiple of 12 and 14 is 84, and its next multiple has three digits.',
    },
    digitSum: {
      text: 'The sum of the two digits is 12.',
      holds: ({ tens, units }) => tens + units === 12,
      reason: 'The candidates run from 39 to 93 in steps of 9.',
    },
    double: {
      text: 'The tens digit is twice the units digit.',
      holds: ({ tens, units }) => tens === 2 * units,
      reason: 'The number could be 21, 42, 63 or 84.',
    },
    digitProduct: {
      text: 'The product of the two digits is 32.',
      holds: ({ tens, units }) => tens * units === 32,
      reason: 'The digits are 4 and 8, in either order.',
    },
  },
  variants: [
    { pair: ['multiple', 'digitSum'], key: 'A', difficulty: -0.4 },
    { pair: ['digitProduct', 'sevens'], key: 'B', difficulty: -1.5 },
    {
      pair: ['double', 'digitSum'],
      key: 'C',
      difficulty: -1,
      together: 'With t = 2u, the sum is 3u = 12, so the number is 84.',
    },
    { pair: ['sevens', 'multiple'], key: 'D' },
    {
      pair: ['digitSum', 'digitProduct'],
      key: 'E',
      difficulty: -0.6,
      together: 'Neither a sum nor a product shows which digit comes first.',
    },
  ],
};
