import { findGreatest } from '@ascentile/content/authoring/exhibits.js';

const getWeeklySales = (totals, week) => totals[week - 1] - (totals[week - 2] ?? 0);

export default {
  difficulty: 0.5,
  intro:
    'Tickets for a concert were on sale for six weeks. The graph shows the total number of tickets that had been sold by the end of each week.',
  chart: {
    type: 'line',
    xLabel: 'End of week',
    yLabel: 'Tickets sold so far',
    yTicks: [0, 100, 200, 300, 400, 500, 600, 700, 800],
    categories: ['1', '2', '3', '4', '5', '6'],
    series: [{ name: 'Tickets', values: [100, 250, 500, 600, 650, 800] }],
  },
  solution:
    'The graph is a running total, so a week’s sales are the rise from the point before: 100, 150, 250, 100, 50 and 150.',
  parts: [
    {
      text: 'More tickets were sold during ___ than during any other week.',
      options: ['week 2', 'week 3', 'week 4', 'week 6'],
      answer: 'week 3',
      reason:
        'The steepest segment ends at week 3. A running total is always highest at its end, so the height at week 6 says nothing about that week.',
      compute: ([totals]) =>
        findGreatest([1, 2, 3, 4, 5, 6], (week) => getWeeklySales(totals, week)),
    },
    {
      text: 'The number sold during week 6 was about ___ greater than the number sold during week 5.',
      options: ['23%', '67%', '150%', '200%', '300%'],
      answer: '200%',
      reason:
        'Sales went from 50 to 150, which is three times as many, or 200% more. Comparing the totals 800 and 650 gives 23%.',
      compute: ([totals]) => 100 * (getWeeklySales(totals, 6) / getWeeklySales(totals, 5) - 1),
    },
  ],
};
