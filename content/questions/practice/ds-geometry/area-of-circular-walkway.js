import {
  drawCircle,
  drawDot,
  drawLabel,
  drawSegment,
  drawShadedRegion,
  formatNumber,
  formatPi,
  listCases,
  range,
} from '@ascentile/content/authoring';

const O = [0, 0];
const A = [-4, 3];
const B = [4, 3];

export default {
  difficulty: 1.1,
  stem: 'The shaded walkway lies between two circles with center O. Chord AB of the outer circle is tangent to the inner circle. What is the area of the walkway?',
  figure: {
    alt: 'Two circles with center O and the ring between them shaded. Chord AB of the outer circle is tangent to the inner circle',
    shapes: [
      drawShadedRegion(drawCircle(O, 5), drawCircle(O, 3)),
      drawSegment(A, B),
      drawDot(O),
      drawLabel('O', O, 's'),
      drawLabel('A', A, 'nw'),
      drawLabel('B', B, 'ne'),
    ],
  },
  approach:
    'The area is π(R² − r²). The radius to the point of tangency bisects AB at a right angle, so R² − r² is the square of half of AB.',
  listCases: () =>
    listCases({ inner: range(0.5, 40, 0.5), outer: range(1, 40, 0.5) }).filter(
      ({ inner, outer }) => outer > inner,
    ),
  getAnswer: ({ inner, outer }) => Math.PI * (outer ** 2 - inner ** 2),
  describeCase: ({ inner, outer }) => `radii ${formatNumber(inner)} and ${formatNumber(outer)}`,
  format: formatPi,
  statements: {
    chord: {
      text: 'AB = 24',
      holds: ({ inner, outer }) => outer ** 2 - inner ** 2 === 144,
      reason: 'Half of the chord is 12, so the area is 144π whatever the radii are.',
    },
    squares: {
      text: 'A square circumscribed about the outer circle has an area 576 greater than a square circumscribed about the inner circle.',
      holds: ({ inner, outer }) => 4 * outer ** 2 - 4 * inner ** 2 === 576,
      reason: 'Here 4R² − 4r² = 576, so the area is 144π.',
    },
    width: {
      text: 'The radii of the circles differ by 8.',
      holds: ({ inner, outer }) => outer - inner === 8,
      reason: 'A ring of a given width has more area around a larger circle.',
    },
    inner: {
      text: 'The inner circle has an area of 25π.',
      holds: ({ inner }) => inner === 5,
      reason: 'This gives r = 5 but not R.',
    },
    circumferences: {
      text: 'The circumferences of the circles differ by 16π.',
      holds: ({ inner, outer }) => 2 * outer - 2 * inner === 16,
      reason: 'This gives R − r = 8 but not R + r.',
    },
  },
  variants: [
    {
      pair: ['chord', 'inner'],
      key: 'A',
      difficulty: 1.8,
      trap: 'Neither radius is needed, only the difference of their squares.',
    },
    { pair: ['width', 'squares'], key: 'B' },
    {
      pair: ['inner', 'width'],
      key: 'C',
      difficulty: -0.2,
      together: 'The radii are 5 and 13, so the area is 144π.',
    },
    { pair: ['squares', 'chord'], key: 'D', difficulty: 1.9 },
    {
      pair: ['circumferences', 'width'],
      key: 'E',
      difficulty: 1,
      together: 'Both statements give only the width of the ring.',
    },
  ],
};
