import {
  formatCount,
  formatFraction,
  formatNumber,
  isClose,
  listCases,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  stem: 'Ansel and Brisa, each working at a constant rate, began painting a fence together. Ansel left before it was finished, and Brisa completed it alone. What fraction of the fence did Ansel paint?',
  approach: 'His fraction is his rate times his time, or 1 minus her rate times her whole time.',
  listCases: () =>
    listCases({ ansel: range(2, 30), brisa: range(2, 30), shared: range(1, 10) })
      .filter(({ ansel, brisa, shared }) => shared * (ansel + brisa) < ansel * brisa)
      .map((job) => ({ ...job, total: job.brisa * (1 - job.shared / job.ansel) })),
  getAnswer: ({ ansel, shared }) => shared / ansel,
  describeCase: ({ ansel, brisa, shared }) =>
    `solo times of ${formatNumber(ansel)} hours for Ansel and ${formatNumber(brisa)} for Brisa with ${formatCount(shared, 'hour')} shared`,
  format: formatFraction,
  statements: {
    saved: {
      text: 'The job took 3/4 as long as Brisa would have taken alone.',
      holds: ({ brisa, total }) => isClose(total, 0.75 * brisa),
      reason: 'She worked throughout, so she painted 3/4 and he painted 1/4.',
    },
    equal: {
      text: 'They paint at the same rate, and Brisa worked 3 times as long as Ansel.',
      holds: ({ ansel, brisa, shared, total }) => ansel === brisa && isClose(total, 3 * shared),
      reason: 'The work splits 1 to 3, so he painted 1/4.',
    },
    solo: {
      text: 'Ansel alone could paint the fence in 12 hours.',
      holds: ({ ansel }) => ansel === 12,
      reason: 'His time on the job is unknown.',
    },
    shared: {
      text: 'Ansel left after 3 hours.',
      holds: ({ shared }) => shared === 3,
      reason: 'His rate is unknown.',
    },
    brisa: {
      text: 'Brisa alone could paint the fence in 8 hours.',
      holds: ({ brisa }) => brisa === 8,
      reason: 'Her time on the job is unknown.',
    },
  },
  variants: [
    { pair: ['saved', 'solo'], key: 'A', difficulty: 1.7 },
    { pair: ['shared', 'equal'], key: 'B' },
    {
      pair: ['solo', 'shared'],
      key: 'C',
      difficulty: 0.2,
      together: 'He painted 3/12, or 1/4, whatever her rate was.',
    },
    { pair: ['equal', 'saved'], key: 'D', difficulty: 1.6 },
    {
      pair: ['brisa', 'solo'],
      key: 'E',
      difficulty: 0.5,
      together: 'Both rates are known, but not when he left.',
    },
  ],
};
