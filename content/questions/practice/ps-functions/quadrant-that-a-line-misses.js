import { findOnly, range } from '@ascentile/content/authoring';

const QUADRANTS = ['I', 'II', 'III', 'IV'];
const createQuadrant = (index) => ({ text: `Quadrant ${QUADRANTS[index]}`, value: index });

export default {
  difficulty: 0.5,
  variants: [
    { bSign: 1, cSign: 1, missed: 2, condition: 'ab > 0 and bc > 0' },
    { bSign: 1, cSign: -1, missed: 0, condition: 'ab > 0 and ac < 0' },
    { bSign: -1, cSign: 1, missed: 1, condition: 'ab < 0 and ac > 0' },
    { bSign: -1, cSign: -1, missed: 3, condition: 'ab < 0 and bc > 0' },
    { bSign: 1, cSign: -1, missed: 0, condition: 'ac < 0 and bc < 0' },
  ],
  build({ bSign, cSign, missed, condition }) {
    const intercept = cSign * bSign > 0 ? 'positive' : 'negative';
    const direction = bSign > 0 ? 'falls' : 'rises';
    const isReachedBySlope = (index) => (index % 2 === 1) === bSign > 0;
    const describeCrossing = (index) =>
      isReachedBySlope(index)
        ? `is entered by every line that ${direction} from left to right.`
        : `is crossed between the two intercepts, since the y-intercept is ${intercept}.`;
    return {
      stem: `In the xy-plane, line k has the equation ax + by = c, where a, b, and c are constants such that ${condition}. Which quadrant, if any, contains no point of line k?`,
      answer: createQuadrant(missed),
      solution: `The slope is −a/b and the y-intercept is c/b. Here a and b have ${bSign > 0 ? 'the same sign' : 'opposite signs'}, so the line ${direction}; b and c have ${bSign === cSign ? 'the same sign' : 'opposite signs'}, so the intercept is ${intercept}. A quick sketch shows that such a line misses only Quadrant ${QUADRANTS[missed]}.`,
      distractors: [
        ...range(0, 3)
          .filter((index) => index !== missed)
          .map((index) => [createQuadrant(index), describeCrossing(index)]),
        [
          { text: 'None of them', value: 4 },
          'would need a straight line to enter all four quadrants, which is impossible.',
        ],
      ],
    };
  },
  verify({ bSign, cSign }) {
    const angles = range(-5.25, 5.25, 0.5).map((x) => Math.atan2((cSign - x) / bSign, x));
    const entered = angles.map((angle) => (Math.floor(angle / (Math.PI / 2)) + 4) % 4);
    return findOnly(range(0, 3), (index) => !entered.includes(index));
  },
};
