import {
  drawCircle,
  drawLabel,
  drawSector,
  formatNumber,
  formatPi,
  isClose,
  listCases,
  range,
} from '@ascentile/content/authoring';

const O = [0, 0];
const A = [5, 0];
const B = [1.29, 4.83];

export default {
  difficulty: 0.8,
  stem: 'In the circle shown, O is the center, and the shaded sector is bounded by minor arc AB. What is the area of the shaded sector?',
  figure: {
    alt: 'A circle with center O, radii OA and OB, and the smaller sector AOB shaded',
    shapes: [
      drawCircle(O, 5),
      drawSector(O, 5, 0, 75, { shaded: true }),
      drawLabel('O', O, 'sw'),
      drawLabel('A', A, 'e'),
      drawLabel('B', B, 'n'),
    ],
  },
  approach:
    "A sector is the same fraction of the circle's area as its arc is of the circumference. Its area also equals half of the radius times the arc.",
  listCases: () => listCases({ radius: range(1, 24), angle: range(10, 170, 5) }),
  getAnswer: ({ radius, angle }) => (Math.PI * radius ** 2 * angle) / 360,
  describeCase: ({ radius, angle }) =>
    `radius ${formatNumber(radius)} with an angle of ${formatNumber(angle)}°`,
  format: formatPi,
  statements: {
    equilateral: {
      text: 'Triangle AOB is equilateral and has a perimeter of 18.',
      holds: ({ radius, angle }) => angle === 60 && radius === 6,
      reason: 'The radius is 6 and the angle is 60°, so the area is 36π/6 = 6π.',
    },
    product: {
      text: 'The radius times the length of minor arc AB is 12π.',
      holds: ({ radius, angle }) => radius ** 2 * angle === 12 * 180,
      reason: 'The area is half of this product, 6π.',
    },
    arc: {
      text: 'Minor arc AB has length 2π.',
      holds: ({ radius, angle }) => radius * angle === 360,
      reason: 'The same arc bounds more area in a larger circle.',
    },
    angle: {
      text: 'Angle AOB measures 60°.',
      holds: ({ angle }) => angle === 60,
      reason: 'The radius is unknown.',
    },
    chord: {
      text: 'Chord AB is as long as the radius.',
      holds: ({ angle }) => isClose(2 * Math.sin((angle * Math.PI) / 360), 1),
      reason: 'Triangle AOB is equilateral, which gives the angle but no length.',
    },
  },
  variants: [
    { pair: ['equilateral', 'arc'], key: 'A', difficulty: 0.1 },
    { pair: ['angle', 'product'], key: 'B', difficulty: 1.5 },
    {
      pair: ['arc', 'chord'],
      key: 'C',
      together: 'The arc is 1/6 of a circumference of 12π, so the radius is 6 and the area is 6π.',
    },
    { pair: ['product', 'equilateral'], key: 'D', difficulty: 1.4 },
    {
      pair: ['chord', 'angle'],
      key: 'E',
      difficulty: 0.2,
      together: 'Both give the angle, and neither gives a length.',
    },
  ],
};
