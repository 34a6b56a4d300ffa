import { range, standardDeviation } from '@ascentile/content/authoring';

const OFFSETS = [
  [0, 0],
  [-1, 1],
  [-2, -2],
  [0, 1],
  [-3, 3],
];
const formatPair = (values) => values.join(' and ');

export default {
  difficulty: 0.6,
  variants: [
    { average: 50, deviation: 6, goal: 'least' },
    { average: 80, deviation: 10, goal: 'least' },
    { average: 36, deviation: 4, goal: 'greatest' },
    { average: 64, deviation: 8, goal: 'least' },
    { average: 45, deviation: 5, goal: 'greatest' },
  ],
  build({ average, deviation, goal }) {
    const pairs = OFFSETS.map((pair) => pair.map((offset) => average + offset * deviation));
    const effects = [
      'adds no distance from the mean, which lowers the standard deviation most.',
      'adds two typical distances, which leaves the standard deviation unchanged.',
      `adds two values ${2 * deviation} from the mean, which raises the spread, though not the most.`,
      `adds one value ${deviation} from the mean, so the spread falls only slightly.`,
      `adds two values ${3 * deviation} from the mean, which raises the standard deviation most.`,
    ];
    const keyIndex = goal === 'least' ? 0 : 4;
    return {
      stem: `A list of 20 measurements has a mean of ${average} and a standard deviation of ${deviation}. Which of the following pairs of measurements, if added to the list, would give the new list of 22 measurements the ${goal} standard deviation?`,
      answer: formatPair(pairs[keyIndex]),
      solution: `Standard deviation reflects how far values lie from the mean, not how large they are. Values nearer than ${deviation} to ${average} pull it down, and values well beyond that push it up. The pair ${formatPair(pairs[keyIndex])} lies ${goal === 'least' ? 'nearest to' : 'farthest from'} the mean.`,
      distractors: [
        ...pairs.map((pair, index) => [formatPair(pair), effects[index]]).toSpliced(keyIndex, 1),
      ],
    };
  },
  verify({ average, deviation, goal }) {
    const list = range(1, 20).map((index) => average + (-1) ** index * deviation);
    const pairs = OFFSETS.map((pair) => pair.map((offset) => average + offset * deviation));
    const sorted = pairs.toSorted(
      (first, second) =>
        standardDeviation([...list, ...first]) - standardDeviation([...list, ...second]),
    );
    return formatPair(sorted.at(goal === 'least' ? 0 : -1));
  },
};
