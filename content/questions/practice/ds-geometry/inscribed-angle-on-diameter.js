import {
  drawCircle,
  drawLabel,
  drawPolygon,
  drawSegment,
  formatNumber,
  isClose,
  listCases,
  range,
} from '@ascentile/content/authoring';

const A = [-5, 0];
const C = [5, 0];
const B = [-1.71, 4.7];
const O = [0, 0];

export default {
  difficulty: 0.7,
  stem: 'In the figure, AC is a diameter of the circle with center O, and B lies on the circle. What is the measure, in degrees, of angle BCA?\n\nNote: Figure not drawn to scale.',
  figure: {
    alt: 'Triangle ABC inscribed in a circle with center O. AC is a diameter, and radius OB is drawn',
    shapes: [
      drawCircle(O, 5),
      drawPolygon([A, B, C]),
      drawSegment(O, B),
      drawLabel('A', A, 'w'),
      drawLabel('C', C, 'e'),
      drawLabel('B', B, 'n'),
      drawLabel('O', O, 's'),
    ],
  },
  approach:
    'Angle ABC is 90° wherever B lies, and the radii make two isosceles triangles. Any one other angle, or a ratio of sides, fixes them all.',
  listCases: () =>
    listCases({ angle: range(5, 85, 5), chord: range(1, 12) }).map(({ angle, chord }) => ({
      angle,
      chord,
      radius: chord / (2 * Math.sin((angle * Math.PI) / 180)),
    })),
  getAnswer: ({ angle }) => angle,
  describeCase: ({ angle, chord }) =>
    `AB = ${formatNumber(chord)} with angle AOB = ${formatNumber(2 * angle)}°`,
  statements: {
    central: {
      text: 'Angle BOC measures 120°.',
      holds: ({ angle }) => 180 - 2 * angle === 120,
      reason: 'Triangle BOC is isosceles, so its other angles are 30° each.',
    },
    equal: {
      text: 'AB = OB',
      holds: ({ chord, radius }) => isClose(chord, radius),
      reason: 'Triangle AOB is equilateral, so angle A is 60° and angle BCA is 30°.',
    },
    right: {
      text: 'Angles BAC and BCA add to 90°.',
      holds: ({ angle }) => 90 - angle + angle === 90,
      reason: 'This is true for every position of B.',
    },
    multiple: {
      text: 'One acute angle of triangle ABC is twice the other.',
      holds: ({ angle }) => angle === 30 || angle === 60,
      reason: 'The acute angles are 30° and 60°, in either order.',
    },
    shorter: {
      text: 'AB is shorter than BC.',
      holds: ({ angle }) => angle < 45,
      reason: 'This shows only that angle BCA is less than 45°.',
    },
  },
  variants: [
    { pair: ['central', 'right'], key: 'A', difficulty: 0.1 },
    { pair: ['shorter', 'equal'], key: 'B' },
    {
      pair: ['multiple', 'shorter'],
      key: 'C',
      together: 'The smaller angle faces the shorter side, so angle BCA is 30°.',
    },
    { pair: ['equal', 'central'], key: 'D', difficulty: 0.6 },
    {
      pair: ['right', 'multiple'],
      key: 'E',
      difficulty: 0.9,
      together:
        'Nothing shows which acute angle is the smaller, and the drawing cannot be trusted for that.',
    },
  ],
};
