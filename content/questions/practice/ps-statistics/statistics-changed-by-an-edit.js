import {
  createNumeralChoice,
  listCombinations,
  mean,
  median,
  range,
} from '@ascentile/content/authoring';

const MEASURES = [mean, median, (values) => Math.max(...values) - Math.min(...values)];

export default {
  difficulty: 0.6,
  variants: [
    {
      change: 'the highest salary is raised by $4,000',
      shifts: [0, 0, 0, 0, 4],
      flags: [true, false, true],
    },
    {
      change: 'every salary is raised by $2,000',
      shifts: [2, 2, 2, 2, 2],
      flags: [true, true, false],
    },
    {
      change: 'the highest salary is raised by $3,000 and the lowest is cut by $3,000',
      shifts: [-3, 0, 0, 0, 3],
      flags: [false, false, true],
    },
    {
      change: 'each of the three highest salaries is raised by $1,000',
      shifts: [0, 0, 1, 1, 1],
      flags: [true, true, true],
    },
    {
      change:
        'the three highest salaries are each raised by $2,000 and the two lowest are each cut by $3,000',
      shifts: [-3, -3, 2, 2, 2],
      flags: [false, true, true],
    },
  ],
  build({ change, flags }) {
    const names = ['mean', 'median', 'range'];
    const facts = [
      `the total ${flags[0] ? 'rises' : 'stays the same'}`,
      `the third-highest salary ${flags[1] ? 'rises' : 'stays the same'}`,
      `the gap between the extremes ${flags[2] ? 'widens' : 'stays the same'}`,
    ];
    const describeError = (index) =>
      `${flags[index] ? 'omits' : 'includes'} the ${names[index]}, though ${facts[index]}`;
    const createMistake = (indexes) => [
      createNumeralChoice(...flags.map((flag, index) => flag !== indexes.includes(index))),
      `${indexes.map(describeError).join(', and ')}.`,
    ];
    return {
      stem: `The five employees of a studio all have different salaries. If ${change}, with no other changes, which of the following must increase?\n\nI. The average (arithmetic mean) of the salaries\n\nII. The median of the salaries\n\nIII. The range of the salaries`,
      answer: createNumeralChoice(...flags),
      solution: `The mean depends only on the total, the median only on the middle value, and the range only on the two extremes. The order of the salaries does not change. Here ${facts[0]}, ${facts[1]}, and ${facts[2]}.`,
      distractors: [...[[0], [1], [2], [0, 2], [1, 2], [0, 1]].map(createMistake)],
    };
  },
  verify: ({ shifts }) =>
    createNumeralChoice(
      ...MEASURES.map((measure) =>
        listCombinations(range(40, 47), 5).every(
          (salaries) =>
            measure(salaries.map((salary, index) => salary + shifts[index])) > measure(salaries),
        ),
      ),
    ),
};
