import { formatPi, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  stem: 'A label exactly covers the curved side of a can that is a right circular cylinder, with no overlap. What is the area of the label, in square centimeters?',
  approach: 'Unrolled, the label is a rectangle of area 2πrh, so the product rh is enough.',
  listCases: () => listCases({ radius: range(1, 10, 0.5), height: range(1, 90, 0.5) }),
  getAnswer: ({ radius, height }) => 2 * Math.PI * radius * height,
  format: formatPi,
  describeCase: ({ radius, height }) => `r = ${radius} with h = ${height}`,
  statements: {
    section: {
      text: 'A flat cut through the centers of both ends of the can would form a rectangle of area 60 square centimeters.',
      holds: ({ radius, height }) => 2 * radius * height === 60,
      reason: 'The rectangle measures 2r by h, so the label has area 60π.',
    },
    taller: {
      text: 'If the can were 50 percent taller, with the same radius, its label would be 30π square centimeters larger.',
      holds: ({ radius, height }) => radius * height === 30,
      reason: 'The area is proportional to the height, so 30π is half of the present area.',
    },
    volume: {
      text: 'The volume of the can is 90π cubic centimeters.',
      holds: ({ radius, height }) => radius ** 2 * height === 90,
      reason: 'This gives r²h, not rh.',
    },
    height: {
      text: 'The can is 10 centimeters tall.',
      holds: ({ height }) => height === 10,
      reason: 'The radius is unknown.',
    },
  },
  variants: [
    { pair: ['section', 'volume'], key: 'A', difficulty: 1.1 },
    { pair: ['height', 'taller'], key: 'B' },
    { pair: ['taller', 'section'], key: 'D', difficulty: 0.9 },
  ],
};
