import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  stem: 'A forecaster gives probabilities for rain on Saturday and for rain on Sunday, and the two events are not necessarily independent. Is the probability of rain on both days greater than 0.3?',
  approach:
    'The chance of both is at most the smaller of the two chances, and at least their sum minus 1. Do not multiply them.',
  listCases: () =>
    listCases({ saturday: range(5, 95, 5), sunday: range(5, 95, 5), both: range(0, 95, 5) }).filter(
      ({ saturday, sunday, both }) =>
        both <= Math.min(saturday, sunday) && saturday + sunday - both <= 100,
    ),
  getAnswer: ({ both }) => both > 30,
  describeCase: ({ saturday, sunday, both }) =>
    `Saturday ${formatNumber(saturday / 100)}, Sunday ${formatNumber(sunday / 100)}, both ${formatNumber(both / 100)}`,
  statements: {
    dry: {
      text: 'The probability of no rain on Sunday is 0.75.',
      holds: ({ sunday }) => sunday === 25,
      reason: 'Rain on both days is no likelier than 0.25: a definite no.',
    },
    exactlyOne: {
      text: 'The probability of rain on exactly one of the days is 0.7.',
      holds: ({ saturday, sunday, both }) => saturday + sunday - 2 * both === 70,
      reason: 'Only 0.3 is left for both and neither: a definite no.',
    },
    saturday: {
      text: 'The probability of rain on Saturday is 0.7.',
      holds: ({ saturday }) => saturday === 70,
      reason: 'Sunday is unknown.',
    },
    wetSunday: {
      text: 'The probability of rain on Sunday is 0.65.',
      holds: ({ sunday }) => sunday === 65,
      reason: 'Saturday is unknown.',
    },
    evenSunday: {
      text: 'The probability of rain on Sunday is 0.5.',
      holds: ({ sunday }) => sunday === 50,
      reason: 'Saturday is unknown.',
    },
  },
  variants: [
    { pair: ['dry', 'saturday'], key: 'A', difficulty: 1 },
    { pair: ['evenSunday', 'exactlyOne'], key: 'B' },
    {
      pair: ['saturday', 'wetSunday'],
      key: 'C',
      together: 'The overlap is at least 0.7 + 0.65 − 1 = 0.35.',
    },
    { pair: ['exactlyOne', 'dry'], key: 'D' },
    {
      pair: ['evenSunday', 'saturday'],
      key: 'E',
      difficulty: 1.4,
      together: 'The overlap can be anything from 0.2 to 0.5.',
      trap: 'Multiplying to get 0.35 assumes independence.',
    },
  ],
};
