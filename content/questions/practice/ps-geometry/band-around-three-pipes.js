import {
  drawCircle,
  drawSegment,
  formatTerms,
  getPointOnCircle,
  mean,
  range,
} from '@ascentile/content/authoring';

const createLength = (whole, piCoefficient) => ({
  text: formatTerms([whole], [piCoefficient, 'π']),
  value: whole + piCoefficient * Math.PI,
});
const DIRECTIONS = [90, 210, 330];
const listCenters = (radius) =>
  DIRECTIONS.map((degrees) => getPointOnCircle([0, 0], (2 * radius) / Math.sqrt(3), degrees));

export default {
  difficulty: 1.8,
  variants: [{ radius: 3 }, { radius: 6 }, { radius: 9 }, { radius: 12 }, { radius: 15 }],
  build({ radius }) {
    const centers = listCenters(radius);
    const straps = DIRECTIONS.map((degrees, index) =>
      drawSegment(
        getPointOnCircle(centers[index], radius, degrees + 60),
        getPointOnCircle(centers[(index + 1) % 3], radius, degrees + 60),
      ),
    );
    return {
      figure: {
        alt: 'Three equal circles, each touching the other two, with a tight band around them',
        shapes: [
          ...centers.map((center) => drawCircle(center, radius, { shaded: true })),
          ...straps,
        ],
      },
      stem: `Three pipes, each with an outside radius of ${radius} centimeters, are held together by a tight, thin strap so that each touches the other two, as shown in cross section. If the strap does not overlap itself, how many centimeters long is it?`,
      answer: createLength(6 * radius, 2 * radius),
      solution: `Each of the three straight parts is as long as the distance between two centers, ${2 * radius}. The strap makes one full turn in all, so its three curved parts add up to one circumference, ${2 * radius}π. The total is ${6 * radius} + ${2 * radius}π.`,
      distractors: [
        [createLength(6 * radius, radius), 'gives each curved part 60° instead of 120°.'],
        [
          createLength(3 * radius, 2 * radius),
          'makes each straight part one radius long instead of two.',
        ],
        [createLength(6 * radius, 3 * radius), 'wraps the strap halfway around each pipe.'],
        [createLength(6 * radius, 0), 'counts only the straight parts.'],
        [
          createLength(6 * radius, (2 * radius) / 3),
          'includes only one of the three curved parts.',
        ],
      ],
    };
  },
  verify({ radius }) {
    const stepDegrees = 0.03;
    const centers = listCenters(radius);
    // A convex outline's perimeter is the integral of its reach over all directions.
    const reaches = range(30 + stepDegrees / 2, 150, stepDegrees).map((degrees) => {
      const [dx, dy] = getPointOnCircle([0, 0], 1, degrees);
      return radius + Math.max(...centers.map(([x, y]) => x * dx + y * dy));
    });
    return 2 * Math.PI * mean(reaches);
  },
};
