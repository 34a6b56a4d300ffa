import { findRoot, formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: -0.9,
  variants: [
    { a: 3, b: 4, c: 24 },
    { a: 5, b: 2, c: 30 },
    { a: 2, b: 7, c: 28 },
    { a: 6, b: 5, c: 60 },
    { a: 4, b: 9, c: 36 },
  ],
  build({ a, b, c }) {
    return {
      stem: `In the xy-plane, line m consists of all the points (x, y) for which ${a}x − ${b}y = ${c}. What is the slope of a line that is parallel to line m?`,
      answer: a / b,
      format: formatFraction,
      solution: `Parallel lines have the same slope, so solve for y. From ${b}y = ${a}x − ${c}, y = (${a}/${b})x − ${c / b}. The coefficient of x, ${a}/${b}, is the slope.`,
      distractors: [
        [-a / b, 'overlooks the minus sign on the y-term.'],
        [-b / a, 'is the slope of a perpendicular line.'],
        [-c / b, 'is the y-intercept of line m.'],
        [b / a, 'solves for x instead of y and so inverts the slope.'],
      ],
    };
  },
  verify({ a, b, c }) {
    const getHeight = (x) => findRoot((y) => a * x - b * y - c, -100, 100);
    return getHeight(1) - getHeight(0);
  },
};
