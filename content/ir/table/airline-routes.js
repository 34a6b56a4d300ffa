import { findGreatest, findLeast } from '@ascentile/content/authoring/exhibits.js';

const getOnTime = ({ onTime }) => onTime;

export default {
  difficulty: -0.7,
  intro:
    'A regional airline flies eight routes from its hub. The table shows the length of each route, its number of flights per week, and the percent of those flights that arrived on time last year.',
  columns: { name: 'Route', length: 'Length (km)', flights: 'Flights', onTime: 'On time (%)' },
  rows: [
    ['Arlo', 450, 28, 88],
    ['Brenn', 1200, 14, 79],
    ['Corvo', 800, 21, 91],
    ['Dunmar', 2100, 7, 72],
    ['Elvar', 300, 35, 84],
    ['Fenn', 1600, 10, 81],
    ['Galt', 950, 18, 76],
    ['Hale', 620, 24, 86],
  ],
  stem: 'For each statement, select True or False according to the table.',
  options: ['True', 'False'],
  solution:
    'One sort by length settles the first two statements, and one by punctuality settles the third.',
  parts: [
    {
      text: 'Of any two routes, the longer has fewer flights per week.',
      answer: 'True',
      reason:
        'In order of length, the flights run 35, 28, 24, 21, 18, 14, 10, 7, falling at every step.',
      compute: (rows) =>
        rows.every((first) =>
          rows.every((second) => first.length <= second.length || first.flights < second.flights),
        ),
    },
    {
      text: 'The shortest route had the greatest percent of flights on time.',
      answer: 'False',
      reason: 'Elvar, the shortest, had 84%. Corvo had 91%.',
      compute: (rows) => findLeast(rows, ({ length }) => length) === findGreatest(rows, getOnTime),
    },
    {
      text: 'The range of the on-time figures is more than 20 percentage points.',
      answer: 'False',
      reason: 'The range is 91 − 72 = 19 points.',
      compute: (rows) =>
        findGreatest(rows, getOnTime).onTime - findLeast(rows, getOnTime).onTime > 20,
    },
  ],
};
