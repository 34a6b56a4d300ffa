import { range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { peak: 14, slope: 2, root: 5 },
    { peak: 20, slope: 3, root: 4 },
    { peak: 17, slope: 2, root: 7 },
    { peak: 25, slope: 4, root: 3 },
    { peak: 30, slope: 3, root: 8 },
  ],
  build({ peak, slope, root }) {
    return {
      stem: `The quantity y is given by y = ${peak} − |${slope}x − ${slope * root}|, where x can be any number. When y is as great as possible, what is the value of x + y?`,
      answer: peak + root,
      solution: `An absolute value is never negative, so y is greatest when nothing is subtracted. That happens when ${slope}x − ${slope * root} = 0, or x = ${root}, and then y = ${peak}. The sum is ${peak + root}.`,
      distractors: [
        [peak, 'is the greatest value of y, without x added.'],
        [peak + slope * root, `takes x to be ${slope * root}, forgetting to divide by ${slope}.`],
        [
          peak + slope * root + root,
          `drops the bars to get a greatest y of ${peak + slope * root}.`,
        ],
        [
          peak + slope ** 2 * root,
          `multiplies by ${slope} instead of dividing when solving for x.`,
        ],
        [peak - root, `takes x to be −${root}, which does not make the bars zero.`],
      ],
    };
  },
  verify({ peak, slope, root }) {
    const points = range(-20, 20, 0.5).map((x) => [x, peak - Math.abs(slope * x - slope * root)]);
    return sum(points.toSorted((first, second) => second[1] - first[1])[0]);
  },
};
