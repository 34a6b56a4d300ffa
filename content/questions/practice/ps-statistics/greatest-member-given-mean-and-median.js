import { listCases, listCombinations, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [
    { average: 20, middle: 18 },
    { average: 16, middle: 15 },
    { average: 30, middle: 24 },
    { average: 25, middle: 27 },
    { average: 40, middle: 35 },
  ],
  build({ average, middle }) {
    const total = 7 * average;
    const answer = total - 6 - (3 * middle + 3);
    return {
      stem: `Seven different positive integers have an average (arithmetic mean) of ${average} and a median of ${middle}. What is the greatest possible value of the largest of the seven integers?`,
      answer,
      solution: `The sum is fixed at 7 × ${average} = ${total}, so make the other six as small as possible. The three below the median can be 1, 2 and 3. The median is ${middle}, and the next two must be at least ${middle + 1} and ${middle + 2}. These six total ${total - answer}, leaving ${answer}.`,
      distractors: [
        [
          total - 3 - 3 * middle,
          `uses 1, 1, 1, ${middle}, ${middle}, ${middle}, although the integers must differ.`,
        ],
        [total - 6 - 3 * middle, 'keeps the low values distinct but repeats the median.'],
        [total - 21, 'uses 1 through 6 and ignores the median.'],
        [
          total - 6 * middle + 3,
          'makes the six smaller integers consecutive instead of starting from 1.',
        ],
        [
          total - 15 - middle,
          `uses 1 through 5 and ${middle}, so that ${middle} is no longer in the middle.`,
        ],
      ],
    };
  },
  verify({ average, middle }) {
    const cases = listCases({
      lows: listCombinations(range(1, 6), 3),
      highs: listCombinations(range(middle + 1, middle + 6), 2),
    });
    return Math.max(
      ...cases.map(({ lows, highs }) => 7 * average - sum([...lows, middle, ...highs])),
    );
  },
};
