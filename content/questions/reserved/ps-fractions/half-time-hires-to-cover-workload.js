import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1,
  variants: [
    { thirds: 6, quarters: 4, needed: 12 },
    { thirds: 9, quarters: 8, needed: 20 },
    { thirds: 3, quarters: 8, needed: 14 },
  ],
  build({ thirds, quarters, needed }) {
    const covered = (thirds * 2) / 3 + (quarters * 3) / 4;
    const gap = needed - covered;
    return {
      stem: `A library has enough work for ${needed} full-time employees. Its staff consists of ${thirds} people who each work 2/3 of full time and ${quarters} who each work 3/4 of full time. How many half-time employees must it hire to cover the rest of the work?`,
      answer: 2 * gap,
      solution: `The present staff covers ${(thirds * 2) / 3} + ${(quarters * 3) / 4} = ${covered} full-time jobs, leaving ${gap}. Each hire covers half a job, so the library needs ${gap} ÷ 1/2 = ${2 * gap} of them.`,
      distractors: [
        [gap, 'is the number of full-time employees needed.'],
        [2 * (needed - thirds - quarters), 'counts the present staff as full-time.'],
        [covered, 'is the number of full-time jobs already covered.'],
        [
          2 * needed - covered,
          'converts the workload to half-time jobs but not the present staff.',
        ],
        [2 * needed, 'ignores the present staff.'],
        [2 * covered, 'converts the work already covered instead of the work remaining.'],
      ],
    };
  },
  verify: ({ thirds, quarters, needed }) =>
    findOnly(range(0, 60), (hires) => 24 * thirds + 27 * quarters + 18 * hires === 36 * needed),
};
