import { findRoot, formatFraction, formatRatio, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  variants: [
    { north: [3, 1], south: [1, 2], overall: [1, 1] },
    { north: [4, 1], south: [1, 3], overall: [3, 2] },
    { north: [2, 1], south: [1, 4], overall: [2, 3] },
    { north: [5, 1], south: [2, 3], overall: [2, 1] },
    { north: [3, 2], south: [1, 5], overall: [1, 2] },
  ],
  build({ north, south, overall }) {
    const [high, low, middle] = [north, south, overall].map(([part, rest]) => part / (part + rest));
    const [highRatio, lowRatio, middleRatio] = [north, south, overall].map(
      ([part, rest]) => part / rest,
    );
    const answer = (middle - low) / (high - middle);
    return {
      stem: `The ratio of full-time to part-time employees is ${north.join(' : ')} at a company's north plant, ${south.join(' : ')} at its south plant, and ${overall.join(' : ')} at the two plants combined. Every employee is either full-time or part-time. What is the ratio of the number of employees at the north plant to the number at the south plant?`,
      answer,
      format: formatRatio,
      solution: `Ratios cannot be averaged, but shares of the whole can. Full-time employees are ${formatFraction(high)} of the north plant, ${formatFraction(low)} of the south and ${formatFraction(middle)} overall. North is ${formatFraction(high - middle)} above the overall share and south is ${formatFraction(middle - low)} below. The sizes are in the reverse ratio of these gaps, ${formatRatio(answer)}.`,
      distractors: [
        [
          (middleRatio - lowRatio) / (highRatio - middleRatio),
          'balances the part-to-part ratios, which compares only the part-time employees.',
        ],
        [1 / answer, 'is the ratio of south to north.'],
        [sum(north) / sum(south), 'assumes that a ratio part is the same size at both plants.'],
        [(answer * high) / low, 'compares only the full-time employees.'],
        [high / low, 'compares the two full-time shares.'],
        [answer / (1 + answer), 'compares the north plant with the whole company.'],
      ],
    };
  },
  verify: ({ north, south, overall }) =>
    findRoot(
      (size) => {
        const countStaff = (index) =>
          (size * north[index]) / sum(north) + south[index] / sum(south);
        return countStaff(0) / countStaff(1) - overall[0] / overall[1];
      },
      0,
      100,
    ),
};
