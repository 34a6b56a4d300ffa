import { findGreatest } from '@ascentile/content/authoring/exhibits.js';

const YEARS = ['2020', '2021', '2022', '2023', '2024', '2025'];

const compoundChanges = (changes) =>
  changes.reduce((factor, change) => factor * (1 + change / 100), 1);

export default {
  difficulty: 1.3,
  intro:
    'For each of six years, the graph shows the percent change in a publisher’s annual revenue from the year before.',
  chart: {
    type: 'bar',
    xLabel: 'Year',
    yLabel: 'Change in revenue (%)',
    yTicks: [-15, -10, -5, 0, 5, 10, 15, 20, 25],
    categories: YEARS,
    series: [{ name: 'Change', values: [10, 25, 15, 5, -10, 10] }],
  },
  solution:
    'The bars show growth, not revenue. Revenue rises in every year whose bar is above zero, however short the bar, and successive changes multiply.',
  parts: [
    {
      text: 'Of the six years, revenue was greatest in ___.',
      options: ['2021', '2022', '2023', '2025'],
      answer: '2023',
      reason:
        'Revenue rose through 2023. A fall of 10% and a rise of 10% then left it at 0.9 × 1.1 = 0.99 of that peak.',
      compute: ([changes]) =>
        findGreatest(YEARS, (_, index) => compoundChanges(changes.slice(0, index + 1))),
    },
    {
      text: 'Revenue in 2023 was about ___ greater than revenue in 2020.',
      options: ['45%', '51%', '55%', '66%'],
      answer: '51%',
      reason:
        'The factor is 1.25 × 1.15 × 1.05, or about 1.51. Adding the three percents gives 45%. The other options include the 2020 bar, which is growth from 2019.',
      compute: ([changes]) => 100 * (compoundChanges(changes.slice(1, 4)) - 1),
    },
  ],
};
