import { drawCircle, drawDot, drawLabel, drawSegment, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [
    { radius: 5, height: 4, half: 3 },
    { radius: 13, height: 12, half: 5 },
    { radius: 10, height: 8, half: 6 },
    { radius: 17, height: 15, half: 8 },
    { radius: 15, height: 12, half: 9 },
  ],
  build({ radius, height, half }) {
    const center = [radius, height];
    const margin = radius / 4;
    return {
      figure: {
        alt: 'A circle with center C touches the y-axis and crosses the x-axis at P and Q.',
        shapes: [
          drawCircle(center, radius),
          drawSegment([-margin, 0], [2 * radius + 2 * margin, 0]),
          drawSegment([0, height - radius], [0, height + radius]),
          drawDot(center),
          drawLabel('C', center, 'n'),
          drawLabel('P', [radius - half, 0], 'sw'),
          drawLabel('Q', [radius + half, 0], 'se'),
          drawLabel('x', [2 * radius + 2 * margin, 0], 'e'),
          drawLabel('y', [0, height + radius], 'n'),
        ],
      },
      stem: `In the xy-plane shown, the circle with center C(${radius}, ${height}) is tangent to the y-axis and crosses the x-axis at points P and Q. What is the length of segment PQ?`,
      answer: 2 * half,
      solution: `The circle just reaches the y-axis, so its radius is ${radius}. The center is ${height} above the midpoint of PQ, which makes a right triangle with hypotenuse CP = ${radius} and one leg ${height}. The other leg is ${half}, and PQ is twice that, ${2 * half}.`,
      distractors: [
        [half, 'is only half of the chord.'],
        [2 * radius, 'is the diameter, but PQ does not pass through the center.'],
        [radius + half, 'is the x-coordinate of Q.'],
        [2 * height, 'doubles the wrong leg of the right triangle.'],
        [radius, 'is the radius of the circle.'],
      ],
    };
  },
  verify({ radius, height }) {
    const crossings = range(-50, 50).filter((x) => (x - radius) ** 2 + height ** 2 === radius ** 2);
    return crossings[1] - crossings[0];
  },
};
