import { findGreatest, findLeast, sumBy } from '@ascentile/content/authoring/exhibits.js';

const getCalls = ({ calls }) => calls;
const getTotalMinutes = ({ calls, minutes }) => calls * minutes;

export default {
  difficulty: 1,
  intro:
    'Seven teams answer all of an insurer’s support calls. The table shows how many calls each team took last week, the average (arithmetic mean) length of those calls in minutes, and the percent of them that were resolved.',
  columns: { name: 'Team', calls: 'Calls', minutes: 'Mean length', resolved: 'Resolved (%)' },
  rows: [
    ['Amber', 900, 4, 70],
    ['Blue', 200, 9, 92],
    ['Coral', 800, 5, 74],
    ['Dove', 150, 10, 94],
    ['Ember', 700, 6, 80],
    ['Fern', 250, 8, 88],
    ['Gold', 300, 7, 90],
  ],
  stem: 'For each statement about last week, select True or False.',
  options: ['True', 'False'],
  solution:
    'The last two columns are rates. Multiply each by the number of calls before comparing totals or combining teams.',
  parts: [
    {
      text: 'The mean length of all the support calls was more than 6.5 minutes.',
      answer: 'False',
      reason:
        'The seven means average 7, but the teams with short calls took most of the calls. The true mean is 19,200/3,300, or about 5.8 minutes.',
      compute: (rows) => sumBy(rows, getTotalMinutes) / sumBy(rows, getCalls) > 6.5,
    },
    {
      text: 'The team that resolved the least percent of its calls resolved the greatest number of calls.',
      answer: 'True',
      reason:
        'Amber resolved 70% of 900, or 630. Coral resolved 592 and Ember 560, and no other team took more than 300 calls.',
      compute: (rows) =>
        findLeast(rows, ({ resolved }) => resolved) ===
        findGreatest(rows, ({ calls, resolved }) => calls * resolved),
    },
    {
      text: 'The team that took the most calls spent the most time on calls.',
      answer: 'False',
      reason: 'Amber spent 900 × 4 = 3,600 minutes, but Ember spent 700 × 6 = 4,200.',
      compute: (rows) => findGreatest(rows, getCalls) === findGreatest(rows, getTotalMinutes),
    },
  ],
};
