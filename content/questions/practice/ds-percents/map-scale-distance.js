import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  stem: 'On a trail map drawn to scale, two huts are 6 centimeters apart. What is the actual distance between the huts, in kilometers?',
  approach: 'You need the scale: the number of kilometers that 1 centimeter represents.',
  listCases: () => listCases({ scale: range(0.25, 10, 0.25), lake: range(1, 12) }),
  getAnswer: ({ scale }) => 6 * scale,
  describeCase: ({ scale, lake }) =>
    `a lake of ${formatNumber(lake * scale)} km drawn ${formatNumber(lake)} cm long`,
  statements: {
    scale: {
      text: 'On the map, 2 centimeters represents 5 kilometers.',
      holds: ({ scale }) => 2 * scale === 5,
      reason: 'Six centimeters represents 15 kilometers.',
    },
    area: {
      text: 'A square of area 4 square centimeters on the map represents 25 square kilometers.',
      holds: ({ scale }) => 4 * scale ** 2 === 25,
      reason: 'A side of 2 centimeters represents 5 kilometers, so the distance is 15.',
    },
    drawn: {
      text: 'Lake Orrin is 4 centimeters long on the map.',
      holds: ({ lake }) => lake === 4,
      reason: 'No actual distance is given.',
    },
    actual: {
      text: 'Lake Orrin, which is on the map, is actually 10 kilometers long.',
      holds: ({ scale, lake }) => lake * scale === 10,
      reason: 'Its length on the map is unknown.',
    },
    ratio: {
      text: 'The actual distance between the huts is 1.5 times the actual length of Lake Orrin.',
      holds: ({ lake }) => 6 === 1.5 * lake,
      reason: 'No actual distance is given.',
    },
  },
  variants: [
    { pair: ['scale', 'drawn'], key: 'A', difficulty: -1.7 },
    { pair: ['actual', 'area'], key: 'B', difficulty: 0 },
    {
      pair: ['drawn', 'actual'],
      key: 'C',
      difficulty: -1.4,
      together: 'Each centimeter represents 2.5 kilometers, so the distance is 15.',
    },
    { pair: ['area', 'scale'], key: 'D', difficulty: -0.1 },
    {
      pair: ['ratio', 'drawn'],
      key: 'E',
      together: 'The ratio already follows from the lengths on the map.',
    },
  ],
};
