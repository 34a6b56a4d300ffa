import { formatNumber, listCases, range } from '@ascentile/content/authoring';

const getTensDigit = (value) => Math.floor(value / 10) % 10;

export default {
  difficulty: 0.2,
  stem: 'The odometer of a rental scooter shows the three-digit positive integer N. What is the tens digit of N?',
  approach:
    'Adding a small number changes the tens digit only when the units carry. Turn each statement into a range for the last two digits.',
  listCases: () => listCases({ reading: range(100, 999) }),
  getAnswer: ({ reading }) => getTensDigit(reading),
  describeCase: ({ reading }) => `N = ${formatNumber(reading)}`,
  statements: {
    twenty: {
      text: 'The tens digit of N + 20 is 7.',
      holds: ({ reading }) => getTensDigit(reading + 20) === 7,
      reason: 'Adding 20 causes no carry from the units, so the digit is 5.',
    },
    shifted: {
      text: 'The hundreds digit of 10N is 5.',
      holds: ({ reading }) => Math.floor((10 * reading) / 100) % 10 === 5,
      reason: 'Multiplying by 10 moves the tens digit to the hundreds place, so it is 5.',
    },
    plusSix: {
      text: 'The tens digit of N + 6 is 6.',
      holds: ({ reading }) => getTensDigit(reading + 6) === 6,
      reason: 'The last two digits run from 54 to 63.',
    },
    minusEight: {
      text: 'The tens digit of N − 8 is 4.',
      holds: ({ reading }) => getTensDigit(reading - 8) === 4,
      reason: 'The last two digits run from 48 to 57.',
    },
    rounded: {
      text: 'Rounded to the nearest ten, N has a tens digit of 6.',
      holds: ({ reading }) => getTensDigit(reading + 5) === 6,
      reason: 'The last two digits run from 55 to 64.',
    },
  },
  variants: [
    { pair: ['twenty', 'plusSix'], key: 'A' },
    { pair: ['rounded', 'shifted'], key: 'B', difficulty: 0 },
    {
      pair: ['plusSix', 'minusEight'],
      key: 'C',
      difficulty: 1.1,
      together: 'The ranges overlap from 54 to 57, so the digit is 5.',
    },
    { pair: ['shifted', 'twenty'], key: 'D', difficulty: -0.2 },
    {
      pair: ['rounded', 'plusSix'],
      key: 'E',
      difficulty: 0.7,
      together: 'The overlap from 55 to 63 still crosses 60.',
    },
  ],
};
