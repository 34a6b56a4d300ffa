import { findOnly, formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  variants: [
    { a: 2, b: 3, c: 12, x: 6, y: 4 },
    { a: 3, b: 4, c: 24, x: 12, y: 5 },
    { a: 2, b: 5, c: 20, x: 10, y: 7 },
    { a: 3, b: 2, c: 18, x: 6, y: 1 },
    { a: 4, b: 3, c: 36, x: 12, y: 2 },
  ],
  build({ a, b, c, x, y }) {
    const answer = y - (b * x) / a;
    return {
      stem: `In the xy-plane, line k is perpendicular to the line ${a}x + ${b}y = ${c} and contains the point (${x}, ${y}). What is the y-intercept of line k?`,
      answer,
      solution: `The given line has slope −${a}/${b}, so k has the negative reciprocal slope, ${b}/${a}. Moving from x = ${x} back to x = 0 lowers y by ${b}/${a} × ${x} = ${(b * x) / a}. The intercept is ${y} − ${(b * x) / a} = ${formatNumber(answer)}.`,
      distractors: [
        [y + (a * x) / b, `uses the slope −${a}/${b}, which gives a parallel line.`],
        [y - (a * x) / b, 'changes the sign of the slope without taking its reciprocal.'],
        [y + (b * x) / a, 'takes the reciprocal of the slope without changing its sign.'],
        [c / b, 'is the y-intercept of the given line.'],
        [-answer, 'subtracts in the wrong order in the last step.'],
      ],
    };
  },
  verify: ({ a, b, x, y }) =>
    findOnly(range(-60, 60), (intercept) => x * b - (y - intercept) * a === 0),
};
