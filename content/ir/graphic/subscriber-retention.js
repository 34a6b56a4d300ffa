export default {
  difficulty: 0.5,
  intro:
    'A meal-kit service followed the customers who joined its Basic and Plus plans on a certain day. The graph shows the percent of each group who were still subscribed after each month. No customer changed plans or rejoined.',
  chart: {
    type: 'line',
    xLabel: 'Months after joining',
    yLabel: 'Still subscribed (%)',
    yTicks: [20, 30, 40, 50, 60, 70, 80, 90, 100],
    categories: ['0', '1', '2', '3', '4', '5'],
    series: [
      { name: 'Basic', values: [100, 70, 50, 40, 35, 30] },
      { name: 'Plus', values: [100, 90, 80, 60, 55, 50] },
    ],
  },
  solution:
    'Every point is a percent of that plan’s original group. Both statements ask about a different base.',
  parts: [
    {
      text: 'Of the Basic customers still subscribed after 2 months, ___ had left by the end of month 5.',
      options: ['20%', '30%', '40%', '60%', '70%'],
      answer: '40%',
      reason:
        'Of every 50 who remained after 2 months, 20 left. The drop is 20 points, but 40% of that group.',
      compute: ([basic]) => 100 * (1 - basic[5] / basic[2]),
    },
    {
      text: 'If three times as many customers joined Basic as joined Plus, then ___ of all these customers were still subscribed after 3 months.',
      options: ['45%', '50%', '55%', '60%'],
      answer: '45%',
      reason:
        'Weight the plans 3 to 1: (3 × 40 + 60)/4 = 45. The plain average is 50, and reversing the weights gives 55.',
      compute: ([basic, plus]) => (3 * basic[3] + plus[3]) / 4,
    },
  ],
};
