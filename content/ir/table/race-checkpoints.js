import { findGreatest, findLeast } from '@ascentile/content/authoring/exhibits.js';

const getLastLeg = ({ at10, at15 }) => at15 - at10;

export default {
  difficulty: 0.3,
  intro:
    'Seven runners started a 15-kilometer race together. The table shows how many minutes after the start each runner passed the 5-kilometer mark, the 10-kilometer mark and the finish.',
  columns: { name: 'Runner', at5: '5 km', at10: '10 km', at15: 'Finish' },
  rows: [
    ['Ames', 19, 39, 61],
    ['Bose', 21, 41, 60],
    ['Cruz', 18, 38, 62],
    ['Diaz', 22, 43, 63],
    ['Eng', 20, 42, 65],
    ['Ford', 23, 44, 64],
    ['Gill', 24, 47, 68],
  ],
  stem: 'For each statement, select Yes if the table shows it to be true. Otherwise select No.',
  options: ['Yes', 'No'],
  solution:
    'The times are cumulative, and the least time leads. Subtracting gives the minutes for the last 5 kilometers: 22, 19, 24, 20, 23, 20 and 21, in alphabetical order.',
  parts: [
    {
      text: 'The runner who led at 10 kilometers took longer over the last 5 kilometers than any other runner.',
      answer: 'Yes',
      reason: 'Cruz led at 38 minutes and then took 24. Gill finished last but took only 21.',
      compute: (rows) => findLeast(rows, ({ at10 }) => at10) === findGreatest(rows, getLastLeg),
    },
    {
      text: 'Most of the runners ran the last 5 kilometers faster than they ran the first 5.',
      answer: 'Yes',
      reason: 'Bose, Diaz, Ford and Gill did, which is four of the seven.',
      compute: (rows) => rows.filter((row) => getLastLeg(row) < row.at5).length > rows.length / 2,
    },
    {
      text: 'At least three runners passed the 5-kilometer mark before the eventual winner did.',
      answer: 'Yes',
      reason: 'Bose won in 60 minutes, after trailing Cruz, Ames and Eng at 5 kilometers.',
      compute(rows) {
        const winner = findLeast(rows, ({ at15 }) => at15);
        return rows.filter(({ at5 }) => at5 < winner.at5).length >= 3;
      },
    },
  ],
};
