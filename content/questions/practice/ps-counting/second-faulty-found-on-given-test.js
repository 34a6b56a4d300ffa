import {
  binomial,
  formatFraction,
  listPermutations,
  mean,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 2,
  variants: [
    { total: 8, faulty: 3, test: 4 },
    { total: 7, faulty: 3, test: 5 },
    { total: 9, faulty: 3, test: 5 },
    { total: 10, faulty: 3, test: 4 },
    { total: 8, faulty: 4, test: 5 },
  ],
  build({ total, faulty, test }) {
    const later = binomial(total - test, faulty - 2);
    const all = binomial(total, faulty);
    const favorable = (test - 1) * later;
    return {
      stem: `Exactly ${faulty} of ${total} fuses are blown. A technician tests the fuses one at a time in random order, never testing a fuse twice. What is the probability that the second blown fuse is found on the ${test}th test?`,
      answer: favorable / all,
      format: formatFraction,
      solution: `The blown fuses are equally likely to occupy any of C(${total}, ${faulty}) = ${all} sets of positions. We need one in position ${test}, exactly one among the ${test - 1} earlier positions, and the rest among the ${total - test} later positions (${later} ways). That is ${test - 1} × ${later} = ${favorable} sets, for a probability of ${formatFraction(favorable / all)}.`,
      distractors: [
        [faulty / total, `is the chance that the ${test}th fuse is blown, whatever came before.`],
        [later / all, 'fixes the first blown fuse in one particular position.'],
        [
          ((test - 1) * binomial(total - test + 1, faulty - 1)) / all,
          `requires one blown fuse in the first ${test - 1} tests but nothing of the next test.`,
        ],
        [
          (binomial(test, 2) * later) / all,
          `allows the two blown fuses anywhere in the first ${test} tests.`,
        ],
        [1 / total, 'treats every test as equally likely to reveal the second blown fuse.'],
        [
          (faulty * (faulty - 1)) / (total * (total - 1)),
          'is the chance that two particular tests both reveal blown fuses.',
        ],
      ],
    };
  },
  verify: ({ total, faulty, test }) =>
    mean(
      listPermutations(range(1, total), faulty).map((positions) =>
        Number(positions.toSorted((a, b) => a - b)[1] === test),
      ),
    ),
};
