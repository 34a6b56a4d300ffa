import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  stem: 'In a village, some households own a car, some own a bicycle, some own both, and some own neither. Do more households own a car than own a bicycle?',
  approach:
    'Households with both count on each side, so compare car-only with bicycle-only households.',
  listCases: () =>
    listCases({ carOnly: range(5, 80, 5), bicycleOnly: range(5, 80, 5), both: range(5, 60, 5) }),
  getAnswer: ({ carOnly, bicycleOnly }) => carOnly > bicycleOnly,
  describeCase: ({ carOnly, bicycleOnly, both }) =>
    `${formatNumber(carOnly)} car only, ${formatNumber(bicycleOnly)} bicycle only, ${formatNumber(both)} both`,
  statements: {
    without: {
      text: 'More households lack a bicycle than lack a car.',
      holds: ({ carOnly, bicycleOnly }) => carOnly > bicycleOnly,
      reason: 'Fewer households lacking a car means more owning one.',
    },
    shares: {
      text: 'Of the car owners, 1/4 own a bicycle, and of the bicycle owners, 1/2 own a car.',
      holds: ({ carOnly, bicycleOnly, both }) => carOnly === 3 * both && bicycleOnly === both,
      reason: 'Car owners are 4 times the overlap and bicycle owners only twice it.',
    },
    carOnly: {
      text: 'Exactly 45 households own a car but no bicycle.',
      holds: ({ carOnly }) => carOnly === 45,
      reason: 'The bicycle owners are unknown.',
    },
    bicycles: {
      text: 'Exactly 40 households own a bicycle.',
      holds: ({ bicycleOnly, both }) => bicycleOnly + both === 40,
      reason: 'The car owners are unknown.',
    },
    both: {
      text: 'Exactly 15 households own both.',
      holds: ({ both }) => both === 15,
      reason: 'The overlap favors neither side.',
    },
  },
  variants: [
    {
      pair: ['shares', 'both'],
      key: 'A',
      difficulty: 1.3,
      trap: 'The size of the overlap cancels from the comparison.',
    },
    { pair: ['carOnly', 'without'], key: 'B' },
    {
      pair: ['carOnly', 'bicycles'],
      key: 'C',
      difficulty: -0.1,
      together: 'More than 45 own a car, and only 40 own a bicycle.',
    },
    { pair: ['without', 'shares'], key: 'D', difficulty: 1.2 },
    {
      pair: ['both', 'carOnly'],
      key: 'E',
      difficulty: -0.5,
      together: 'Sixty own a car, but the bicycle owners are unknown.',
    },
  ],
};
