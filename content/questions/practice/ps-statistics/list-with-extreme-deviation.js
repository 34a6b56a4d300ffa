import { range, standardDeviation } from '@ascentile/content/authoring';

const PATTERNS = [
  [-1, 0, 0, 0, 1],
  [-2, -1, 0, 1, 2],
  [-3, 0, 0, 0, 3],
  [-3, -1, 0, 1, 3],
  [-3, -3, 0, 3, 3],
];
const createLists = (centers, step) =>
  PATTERNS.map((pattern, index) => pattern.map((offset) => centers[index] + step * offset));

export default {
  difficulty: 0.1,
  variants: [
    { centers: [90, 60, 45, 30, 20], step: 2, extreme: 'greatest' },
    { centers: [70, 20, 35, 50, 40], step: 3, extreme: 'least' },
    { centers: [55, 80, 25, 65, 40], step: 4, extreme: 'greatest' },
    { centers: [60, 25, 75, 40, 50], step: 5, extreme: 'least' },
    { centers: [48, 96, 33, 72, 57], step: 1, extreme: 'greatest' },
  ],
  build({ centers, step, extreme }) {
    const lists = createLists(centers, step);
    const keyIndex = extreme === 'least' ? 0 : 4;
    const formatDistances = (index) =>
      PATTERNS[index].map((offset) => Math.abs(offset) * step).join(', ');
    const otherIndexes = range(0, 4).filter((index) => index !== keyIndex);
    return {
      stem: `Each of the following lists gives the numbers of calls that one help desk received on five days. Which list has the ${extreme} standard deviation?`,
      answer: lists[keyIndex].join(', '),
      solution: `Compare distances from the mean; the size of the numbers is irrelevant, and no formula is needed. In the list centered on ${centers[keyIndex]}, the distances are ${formatDistances(keyIndex)}. Term by term, no other list is ${extreme === 'least' ? 'closer to' : 'farther from'} its mean.`,
      distractors: [
        ...otherIndexes.map((index) => [
          lists[index].join(', '),
          `is ${extreme === 'least' ? 'more' : 'less'} spread out, with distances ${formatDistances(index)} from ${centers[index]}.`,
        ]),
      ],
    };
  },
  verify({ centers, step, extreme }) {
    const sorted = createLists(centers, step).toSorted(
      (a, b) => standardDeviation(a) - standardDeviation(b),
    );
    return sorted.at(extreme === 'least' ? 0 : -1).join(', ');
  },
};
