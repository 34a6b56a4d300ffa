import { formatNumber, listCases, range } from '@ascentile/content/authoring';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export default {
  difficulty: -0.7,
  stem: 'A kiln was ordered on a Monday and delivered d days later, where d is a positive integer. On which day of the week was it delivered?',
  approach: 'Weekdays repeat every 7 days, so you need only the remainder when d is divided by 7.',
  listCases: () => listCases({ d: range(1, 200) }),
  getAnswer: ({ d }) => WEEKDAYS[d % 7],
  describeCase: ({ d }) => `d = ${formatNumber(d)}`,
  statements: {
    fortnight: {
      text: 'When d is divided by 14, the remainder is 3.',
      holds: ({ d }) => d % 14 === 3,
      reason: 'Whole weeks plus 3 days lead to a Thursday.',
    },
    shifted: {
      text: 'd + 4 is a multiple of 7.',
      holds: ({ d }) => (d + 4) % 7 === 0,
      reason: 'Four days after delivery was a Monday, so delivery was on a Thursday.',
    },
    nines: {
      text: 'd is a multiple of 9.',
      holds: ({ d }) => d % 9 === 0,
      reason: 'Each step of 9 days moves the weekday on by 2.',
    },
    between: {
      text: '40 < d < 52',
      holds: ({ d }) => d > 40 && d < 52,
      reason: 'The range covers more than a full week.',
    },
    fives: {
      text: 'd is a multiple of 5.',
      holds: ({ d }) => d % 5 === 0,
      reason: 'Multiples of 5 fall on every weekday.',
    },
  },
  variants: [
    { pair: ['fortnight', 'nines'], key: 'A', difficulty: -0.5 },
    { pair: ['between', 'shifted'], key: 'B' },
    {
      pair: ['nines', 'between'],
      key: 'C',
      difficulty: -0.9,
      together: 'Only d = 45 fits, which is 6 weeks and 3 days: Thursday.',
    },
    { pair: ['shifted', 'fortnight'], key: 'D', difficulty: -0.5 },
    { pair: ['between', 'fives'], key: 'E', difficulty: -1, together: 'Both 45 and 50 fit.' },
  ],
};
