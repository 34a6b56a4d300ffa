import { sum } from '@ascentile/content/authoring/exhibits.js';

export default {
  difficulty: -1,
  intro:
    'The graph shows the number of visits to a small museum on each of the six days that it was open last week.',
  chart: {
    type: 'bar',
    xLabel: 'Day',
    yLabel: 'Visits',
    yTicks: [0, 100, 200, 300, 400, 500, 600],
    categories: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    series: [{ name: 'Visits', values: [200, 300, 250, 400, 350, 600] }],
  },
  solution: 'The bars read 200, 300, 250, 400, 350 and 600, for a total of 2,100.',
  parts: [
    {
      text: 'There were about ___ more visits on Thursday than on Tuesday.',
      options: ['25%', '33%', '50%', '75%'],
      answer: '33%',
      reason:
        'The difference of 100 is measured against Tuesday’s 300. Dividing by Thursday’s 400 gives 25%.',
      compute: ([visits]) => 100 * (visits[3] / visits[1] - 1),
    },
    {
      text: 'The average (arithmetic mean) number of visits per day for the six days was ___.',
      options: ['300', '325', '350', '400'],
      answer: '350',
      reason: 'The mean is 2,100/6. The median is 325, and dividing by seven days gives 300.',
      compute: ([visits]) => sum(visits) / visits.length,
    },
  ],
};
