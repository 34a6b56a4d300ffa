import { findOnly, formatNumber, mean, range } from '@ascentile/content/authoring';

const formatPoint = (x, y) => `(${formatNumber(x)}, ${formatNumber(y)})`;

export default {
  difficulty: 0.2,
  variants: [
    { x: 7, y: -2, mirror: 3 },
    { x: -3, y: 8, mirror: 1 },
    { x: 8, y: 3, mirror: 2 },
    { x: 1, y: -6, mirror: 4 },
    { x: -4, y: 9, mirror: 2 },
  ],
  build({ x, y, mirror }) {
    const image = 2 * mirror - x;
    return {
      stem: `In the xy-plane, the point ${formatPoint(x, y)} is reflected across the line x = ${mirror}, and the resulting point is then reflected across the line y = x. What are the coordinates of the final point?`,
      answer: formatPoint(y, image),
      solution: `The point is ${Math.abs(x - mirror)} units from the vertical line x = ${mirror}, so its image is as far on the other side, at ${formatPoint(image, y)}. Reflecting across y = x exchanges the coordinates, which gives ${formatPoint(y, image)}.`,
      distractors: [
        [formatPoint(image, y), 'stops after the first reflection.'],
        [formatPoint(y, -x), `reflects across the y-axis instead of the line x = ${mirror}.`],
        [formatPoint(2 * mirror - y, x), 'makes the two reflections in the opposite order.'],
        [formatPoint(-y, -image), 'reflects across y = −x in the second step.'],
      ],
    };
  },
  verify({ x, y, mirror }) {
    const firstX = findOnly(
      range(-30, 30),
      (value) => value !== x && Math.abs(value - mirror) === Math.abs(x - mirror),
    );
    const foot = mean([firstX, y]);
    return formatPoint(2 * foot - firstX, 2 * foot - y);
  },
};
