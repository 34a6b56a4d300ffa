import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  stem: 'A bakery made t trays of muffins with m muffins on each tray. Can all of the muffins be packed in boxes of 4 with none left over?',
  approach:
    'The product tm needs two factors of 2. They may both come from one number, or one may come from each.',
  listCases: () => listCases({ t: range(2, 36), m: range(2, 45) }),
  getAnswer: ({ t, m }) => (t * m) % 4 === 0,
  describeCase: ({ t, m }) => `${t} trays of ${m}`,
  statements: {
    square: {
      text: 'm² is a multiple of 8.',
      holds: ({ m }) => (m * m) % 8 === 0,
      reason: 'If m had only one factor of 2, m² would have only two. So m has at least two.',
    },
    six: {
      text: 't is a multiple of 6.',
      holds: ({ t }) => t % 6 === 0,
      reason: 'This guarantees just one factor of 2.',
    },
    ten: {
      text: 'm is a multiple of 10.',
      holds: ({ m }) => m % 10 === 0,
      reason: 'Since 10 = 2 × 5, only one factor of 2 is certain.',
    },
    fifteen: {
      text: 'm is a multiple of 15.',
      holds: ({ m }) => m % 15 === 0,
      reason: 'A multiple of 15 may be odd or even.',
    },
  },
  variants: [
    { pair: ['square', 'six'], key: 'A', difficulty: 0.9 },
    {
      pair: ['six', 'ten'],
      key: 'C',
      difficulty: -0.2,
      together: 'Each number supplies a factor of 2.',
    },
    {
      pair: ['fifteen', 'six'],
      key: 'E',
      together: 'A second factor of 2 is possible but not certain.',
    },
  ],
};
