import {
  drawCircle,
  drawLabel,
  drawPolygon,
  formatFraction,
  formatNumber,
  isClose,
  isWhole,
  listCombinations,
  range,
} from '@ascentile/content/authoring';

const A = [0, 0];
const B = [5, 12];
const C = [14, 0];
function createTriangle([a, b, c]) {
  const half = (a + b + c) / 2;
  return {
    sides: [a, b, c],
    perimeter: 2 * half,
    area: Math.sqrt(half * (half - a) * (half - b) * (half - c)),
  };
}

export default {
  difficulty: 1.8,
  stem: 'A circular fountain touches all three sides of triangular plaza ABC, as shown. What is the radius of the fountain, in meters?',
  figure: {
    alt: 'A circle inside triangle ABC, tangent to all three sides',
    shapes: [
      drawPolygon([A, B, C]),
      drawCircle([6, 4], 4),
      drawLabel('A', A, 'sw'),
      drawLabel('B', B, 'n'),
      drawLabel('C', C, 'se'),
    ],
  },
  approach:
    "Joining the center to the corners makes three triangles of height r, so the plaza's area is r times half of its perimeter.",
  listCases: () =>
    listCombinations(range(3, 37), 3, { allowRepeats: true })
      .filter(([a, b, c]) => a + b > c)
      .map(createTriangle)
      .filter(({ area }) => isWhole(area)),
  getAnswer: ({ perimeter, area }) => (2 * area) / perimeter,
  describeCase: ({ sides }) => `sides of ${sides.map(formatNumber).join(', ')}`,
  format: formatFraction,
  statements: {
    ratio: {
      text: "The plaza's area in square meters is twice its perimeter in meters.",
      holds: ({ perimeter, area }) => area === 2 * perimeter,
      reason: 'From rP/2 = 2P, r = 4.',
    },
    circle: {
      text: "The fountain's area in square meters is twice its circumference in meters.",
      holds: ({ perimeter, area }) =>
        isClose(((2 * area) / perimeter) ** 2, (8 * area) / perimeter),
      reason: 'From πr² = 4πr, r = 4.',
    },
    area: {
      text: 'The area of the plaza is 84 square meters.',
      holds: ({ area }) => area === 84,
      reason: 'A long, thin triangle of this area holds a smaller circle.',
    },
    perimeter: {
      text: 'The perimeter of the plaza is 42 meters.',
      holds: ({ perimeter }) => perimeter === 42,
      reason: 'The area is unknown.',
    },
    side: {
      text: 'One side of the plaza is 15 meters long.',
      holds: ({ sides }) => sides.includes(15),
      reason: 'One side does not fix a triangle.',
    },
  },
  variants: [
    { pair: ['ratio', 'perimeter'], key: 'A', difficulty: 2 },
    { pair: ['area', 'circle'], key: 'B', difficulty: 0.6 },
    { pair: ['area', 'perimeter'], key: 'C', together: 'From 84 = 21r, r = 4.' },
    { pair: ['circle', 'ratio'], key: 'D', difficulty: 2 },
    {
      pair: ['side', 'perimeter'],
      key: 'E',
      difficulty: 1.2,
      together: 'The other 27 meters can be split in ways that give different areas.',
    },
  ],
};
