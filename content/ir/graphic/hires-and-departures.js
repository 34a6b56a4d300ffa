import { findGreatest, sum } from '@ascentile/content/authoring/exhibits.js';

const MONTHS = ['January', 'February', 'March', 'April', 'May', 'June'];

const getNetChange = ([joined, left], start, end) =>
  sum(joined.slice(start, end)) - sum(left.slice(start, end));

export default {
  difficulty: 0.8,
  intro:
    'The graph shows how many employees joined a company and how many left it during each of the first six months of a year.',
  chart: {
    type: 'bar',
    xLabel: 'Month',
    yLabel: 'Employees',
    yTicks: [0, 10, 20, 30, 40, 50],
    categories: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun'],
    series: [
      { name: 'Joined', values: [30, 45, 25, 20, 15, 35] },
      { name: 'Left', values: [10, 20, 20, 30, 35, 25] },
    ],
  },
  solution:
    'Work with the net changes: gains of 20, 25 and 5, then losses of 10 and 20, then a gain of 10.',
  parts: [
    {
      text: 'The company had more employees at the end of ___ than at the end of any other month shown.',
      options: ['February', 'March', 'April', 'June'],
      answer: 'March',
      reason:
        'February had the greatest gain, but the staff kept growing in March. June recovered only 10 of the 30 lost after that.',
      compute: (series) => findGreatest(MONTHS, (_, index) => getNetChange(series, 0, index + 1)),
    },
    {
      text: 'If the company had 430 employees at the end of June, it had ___ at the end of January.',
      options: ['400', '410', '420', '440', '460'],
      answer: '420',
      reason:
        'February through June added a net 10. Removing January’s gain as well gives 400, the number at the start of January.',
      compute: (series) => 430 - getNetChange(series, 1, 6),
    },
  ],
};
