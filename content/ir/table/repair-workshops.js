import { findGreatest, findLeast } from '@ascentile/content/authoring/exhibits.js';

const getOverallRate = ({ minor, minorRate, major, majorRate }) =>
  (minor * minorRate + major * majorRate) / (minor + major);

export default {
  difficulty: 1.7,
  intro:
    'A rail operator classes every repair as either minor or major. For each of its six workshops, the table shows last year’s number of repairs of each class and the percent of those repairs that were finished on time.',
  columns: {
    name: 'Shop',
    minor: 'Minor jobs',
    minorRate: 'Minor on time (%)',
    major: 'Major jobs',
    majorRate: 'Major on time (%)',
  },
  rows: [
    ['Ash', 100, 95, 400, 70],
    ['Bay', 450, 90, 50, 60],
    ['Cole', 200, 85, 200, 55],
    ['Dell', 300, 92, 100, 64],
    ['Eden', 150, 80, 50, 50],
    ['Fox', 50, 88, 250, 62],
  ],
  stem: 'For each statement, select Yes if the table shows it to be true. Otherwise select No.',
  options: ['Yes', 'No'],
  solution:
    'A workshop’s overall rate lies between its two rates, nearer to that of the class it handles more. A workshop can therefore lead in both classes and still trail overall, if its work is mostly of the harder class.',
  parts: [
    {
      text: 'Ash finished a greater percent of all its repairs on time than any other workshop did.',
      answer: 'No',
      reason:
        'Ash is best in each class, but four fifths of its jobs were major, so its overall rate is 75%. Bay’s is 87%.',
      compute: (rows) => findGreatest(rows, getOverallRate).name === 'Ash',
    },
    {
      text: 'Eden finished a smaller percent of all its repairs on time than any other workshop did.',
      answer: 'No',
      reason:
        'Eden is worst in each class, but its mostly minor jobs give it 72.5% overall. Cole has 70% and Fox about 66%.',
      compute: (rows) => findLeast(rows, getOverallRate).name === 'Eden',
    },
    {
      text: 'More major repairs missed their deadlines at Ash than at any other workshop.',
      answer: 'Yes',
      reason: 'Ash missed 30% of 400, or 120. Fox missed 95 and Cole 90.',
      compute: (rows) =>
        findGreatest(rows, ({ major, majorRate }) => major * (100 - majorRate)).name === 'Ash',
    },
  ],
};
