import {
  drawLabel,
  drawPolygon,
  formatNumber,
  formatPi,
  listCases,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  stem: 'The figure shows the side view of a tank that is a right circular cylinder with diameter d feet and height h feet. What is the volume of the tank, in cubic feet?',
  figure: {
    alt: 'A rectangle representing the side view of a cylinder, with height h and diameter d',
    shapes: [
      drawPolygon([
        [0, 0],
        [4, 0],
        [4, 5],
        [0, 5],
      ]),
      drawLabel('d', [2, 0], 's'),
      drawLabel('h', [4, 2.5], 'e'),
    ],
  },
  approach: 'The volume is πr²h, or πd²h/4, so you need the product d²h.',
  listCases: () => listCases({ d: range(1, 30), h: range(0.5, 60, 0.5) }),
  getAnswer: ({ d, h }) => (Math.PI * d ** 2 * h) / 4,
  describeCase: ({ d, h }) => `(d, h) = (${formatNumber(d)}, ${formatNumber(h)})`,
  format: formatPi,
  statements: {
    partial: {
      text: 'When it is 1/3 full, the tank holds 30π cubic feet of water.',
      holds: ({ d, h }) => (d ** 2 * h) / 4 === 90,
      reason: 'The full tank holds 3 times as much, 90π.',
    },
    product: {
      text: 'h = 360/d²',
      holds: ({ d, h }) => d ** 2 * h === 360,
      reason: 'Then d²h = 360, and the volume is 90π.',
    },
    base: {
      text: 'The circumference of the base is 6π feet.',
      holds: ({ d }) => d === 6,
      reason: 'This gives d = 6 but no height.',
    },
    side: {
      text: 'The curved side of the tank has an area of 60π square feet.',
      holds: ({ d, h }) => d * h === 60,
      reason: 'This gives dh = 60, but the volume depends on d²h.',
    },
    view: {
      text: 'The rectangle in the figure has an area of 60 square feet.',
      holds: ({ d, h }) => d * h === 60,
      reason: 'With dh = 60, a wider tank holds more than a taller one.',
    },
  },
  variants: [
    { pair: ['partial', 'base'], key: 'A', difficulty: -1 },
    { pair: ['side', 'product'], key: 'B', difficulty: 0.4 },
    {
      pair: ['base', 'side'],
      key: 'C',
      difficulty: 0.1,
      together: 'With d = 6 and h = 10, the volume is 90π.',
    },
    { pair: ['product', 'partial'], key: 'D' },
    {
      pair: ['view', 'side'],
      key: 'E',
      difficulty: 0.9,
      together:
        "The curved area is always π times the rectangle's area, so nothing new is learned.",
    },
  ],
};
