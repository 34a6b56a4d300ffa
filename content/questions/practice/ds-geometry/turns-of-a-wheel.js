import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  stem: "A cart's circular wheel rolled along a straight path without slipping. How many full turns did the wheel make?",
  approach:
    'Each turn covers one circumference, so you need the ratio of the distance to the size of the wheel.',
  listCases: () => listCases({ radius: range(10, 60, 5), turns: range(10, 400, 10) }),
  getAnswer: ({ turns }) => turns,
  describeCase: ({ radius, turns }) =>
    `a radius of ${formatNumber(radius)} cm over ${formatNumber((2 * radius * turns) / 100)}π meters`,
  statements: {
    ratio: {
      text: "The distance rolled was 100π times the wheel's diameter.",
      holds: ({ turns }) => turns === 100,
      reason: 'Each turn covers π diameters, so there were 100.',
    },
    rate: {
      text: 'The wheel made 20 turns per minute for the 5 minutes that it rolled.',
      holds: ({ turns }) => turns === 20 * 5,
      reason: 'It made 20 × 5 = 100 turns.',
    },
    distance: {
      text: 'The wheel rolled 60π meters.',
      holds: ({ radius, turns }) => 2 * radius * turns === 6000,
      reason: 'The size of the wheel is unknown.',
    },
    radius: {
      text: 'The radius of the wheel is 30 centimeters.',
      holds: ({ radius }) => radius === 30,
      reason: 'The distance is unknown.',
    },
    perTurn: {
      text: 'The wheel covered 0.6π meters in each turn.',
      holds: ({ radius }) => 2 * radius === 60,
      reason: 'The total distance is unknown.',
    },
  },
  variants: [
    { pair: ['ratio', 'radius'], key: 'A', difficulty: 0 },
    { pair: ['distance', 'rate'], key: 'B', difficulty: -1.6 },
    {
      pair: ['distance', 'radius'],
      key: 'C',
      difficulty: -1,
      together: 'Each turn covers 0.6π meters, so there were 100.',
    },
    { pair: ['rate', 'ratio'], key: 'D', difficulty: -0.2 },
    { pair: ['perTurn', 'radius'], key: 'E', together: 'Both give the size of the wheel only.' },
  ],
};
