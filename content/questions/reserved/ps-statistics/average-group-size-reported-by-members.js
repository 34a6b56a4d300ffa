import { formatNumber, mean } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  variants: [
    { smallCount: 4, small: 10, large: 60 },
    { smallCount: 3, small: 10, large: 50 },
    { smallCount: 4, small: 5, large: 30 },
  ],
  build({ smallCount, small, large }) {
    const smallTotal = smallCount * small;
    const people = smallTotal + large;
    const total = smallTotal * small + large * large;
    return {
      stem: `A company has ${smallCount} offices with ${small} employees each and 1 office with ${large} employees. In a survey, every employee correctly reported the total number of employees in his or her own office. What was the average (arithmetic mean) of the numbers reported?`,
      answer: total / people,
      solution: `There is one report per employee, not per office. The number ${small} is reported ${smallTotal} times and the number ${large} is reported ${large} times. The mean is ${formatNumber(total)} ÷ ${people} = ${total / people}.`,
      distractors: [
        [people / (smallCount + 1), 'averages over offices instead of employees.'],
        [(small + large) / 2, 'gives the two office sizes equal weight.'],
        [large, 'is the most common report, not the mean.'],
        [small, 'is the median size of an office.'],
        [(smallTotal * large + large * small) / people, 'swaps the weights of the two sizes.'],
        [people, 'is the number of reports.'],
      ],
    };
  },
  verify: ({ smallCount, small, large }) =>
    mean([...Array(smallCount).fill(small), large].flatMap((size) => Array(size).fill(size))),
};
