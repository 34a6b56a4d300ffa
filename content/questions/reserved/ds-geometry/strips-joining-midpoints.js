import { formatRadical, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  stem: 'The midpoints of the four sides of a rectangular window are joined in order by four straight strips of lead. What is the total length of the four strips, in inches?',
  approach:
    "Each strip joins the midpoints of two adjacent sides, so it is half as long as a diagonal. The total is twice the window's diagonal.",
  listCases: () =>
    listCases({ length: range(1, 60), width: range(1, 60) }).filter(
      ({ length, width }) => length >= width,
    ),
  getAnswer: ({ length, width }) => 2 * Math.sqrt(length ** 2 + width ** 2),
  format: formatRadical,
  describeCase: ({ length, width }) => `a window ${length} by ${width}`,
  statements: {
    diagonal: {
      text: 'A diagonal of the window is 50 inches long.',
      holds: ({ length, width }) => length ** 2 + width ** 2 === 2500,
      reason: 'Each strip is 25 inches long, for a total of 100.',
    },
    center: {
      text: 'The center of the window is 25 inches from each corner.',
      holds: ({ length, width }) => (length / 2) ** 2 + (width / 2) ** 2 === 625,
      reason: 'Half a diagonal is 25 inches, and so is each strip.',
    },
    area: {
      text: 'The area of the window is 1,200 square inches.',
      holds: ({ length, width }) => length * width === 1200,
      reason: 'Rectangles of equal area can have different diagonals.',
    },
    perimeter: {
      text: 'The perimeter of the window is 140 inches.',
      holds: ({ length, width }) => length + width === 70,
      reason: 'Rectangles of equal perimeter can have different diagonals.',
    },
  },
  variants: [
    { pair: ['perimeter', 'diagonal'], key: 'B', difficulty: 0.8 },
    {
      pair: ['area', 'perimeter'],
      key: 'C',
      together: 'The square of the diagonal is 70² − 2 × 1,200 = 2,500.',
    },
    { pair: ['center', 'diagonal'], key: 'D', difficulty: 0.8 },
  ],
};
