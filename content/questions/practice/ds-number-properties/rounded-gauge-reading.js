import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.1,
  stem: 'A rain gauge showed r centimeters, where r is a positive decimal with two digits after the point. What is r rounded to the nearest tenth?',
  approach:
    'Turn each statement into a range of readings, and see whether all of them round to the same tenth.',
  listCases: () => listCases({ hundredths: range(100, 700) }),
  getAnswer: ({ hundredths }) => Math.round(hundredths / 10) / 10,
  describeCase: ({ hundredths }) => `r = ${(hundredths / 100).toFixed(2)}`,
  statements: {
    between: {
      text: '3.36 < r < 3.44',
      holds: ({ hundredths }) => hundredths > 336 && hundredths < 344,
      reason: 'The tenths digit may be 3 or 4, but every such reading rounds to 3.4.',
    },
    scaled: {
      text: 'Rounded to the nearest integer, 10r is 34.',
      holds: ({ hundredths }) => Math.round(hundredths / 10) === 34,
      reason: 'Then 3.35 ≤ r < 3.45, which rounds to 3.4.',
    },
    digits: {
      text: 'The units digit of r is 3, and its tenths digit is 4.',
      holds: ({ hundredths }) => Math.floor(hundredths / 10) === 34,
      reason: 'The hundredths digit decides whether r rounds up.',
    },
    last: {
      text: 'The hundredths digit of r is less than 4.',
      holds: ({ hundredths }) => hundredths % 10 < 4,
      reason: 'The reading rounds down, but to an unknown tenth.',
    },
    whole: {
      text: 'Rounded to the nearest integer, r is 3.',
      holds: ({ hundredths }) => Math.round(hundredths / 100) === 3,
      reason: 'The reading can be anything from 2.50 to 3.49.',
    },
  },
  variants: [
    { pair: ['between', 'whole'], key: 'A', difficulty: -0.5 },
    { pair: ['digits', 'scaled'], key: 'B', difficulty: 0.3 },
    {
      pair: ['digits', 'last'],
      key: 'C',
      difficulty: -0.8,
      together: 'The reading is 3.40 to 3.43, which rounds to 3.4.',
    },
    { pair: ['scaled', 'between'], key: 'D', difficulty: 0.3 },
    {
      pair: ['whole', 'digits'],
      key: 'E',
      together: 'Every reading from 3.40 to 3.49 rounds to the integer 3.',
    },
  ],
};
