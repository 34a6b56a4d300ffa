import { findRoot, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: -1.4,
  variants: [
    { total: 800, interviewed: 35, hired: 15 },
    { total: 1200, interviewed: 40, hired: 25 },
    { total: 600, interviewed: 45, hired: 20 },
    { total: 1500, interviewed: 30, hired: 12 },
    { total: 2000, interviewed: 24, hired: 10 },
  ],
  build({ total, interviewed, hired }) {
    const interviews = (total * interviewed) / 100;
    const hires = (interviews * hired) / 100;
    const answer = interviews - hires;
    return {
      stem: `An airline interviewed ${interviewed} percent of the ${formatNumber(total)} people who applied for cabin jobs, and it hired ${hired} percent of those whom it interviewed. How many applicants were interviewed but not hired?`,
      answer,
      solution: `The airline interviewed ${interviewed}% of ${formatNumber(total)}, or ${interviews} people. The second percent applies to that group, so ${100 - hired}% of ${interviews}, or ${answer}, were not hired.`,
      distractors: [
        [
          (total * (interviewed - hired)) / 100,
          'subtracts the percents, although they have different bases.',
        ],
        [interviews, 'is the number interviewed.'],
        [total - hires, 'includes the applicants who were never interviewed.'],
        [total - interviews, 'is the number who were not interviewed.'],
        [(total * (100 - hired)) / 100, 'applies the hiring percent to all the applicants.'],
      ],
    };
  },
  verify: ({ total, interviewed, hired }) =>
    findRoot((count) => count / (1 - hired / 100) / total - interviewed / 100, 0, total),
};
