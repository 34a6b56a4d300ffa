export default {
  difficulty: -0.5,
  intro:
    'A furniture maker takes orders only in its showroom and online. The graph shows the number of orders of each kind in the four quarters of last year.',
  chart: {
    type: 'bar',
    xLabel: 'Quarter',
    yLabel: 'Orders',
    yTicks: [0, 10, 20, 30, 40, 50, 60],
    categories: ['Q1', 'Q2', 'Q3', 'Q4'],
    series: [
      { name: 'Showroom', values: [50, 45, 40, 45] },
      { name: 'Online', values: [20, 30, 45, 60] },
    ],
  },
  solution:
    'Online orders are more than one third of the total exactly when their bar is more than half as tall as the showroom’s.',
  parts: [
    {
      text: 'Online orders first made up more than one third of a quarter’s orders in ___.',
      options: ['Q1', 'Q2', 'Q3', 'Q4'],
      answer: 'Q2',
      reason:
        'They were 20 of 70 in Q1 and 30 of 75, or 40%, in Q2. Q3 is when they first passed one half.',
      compute: ([showroom, online]) =>
        `Q${online.findIndex((count, index) => 3 * count > count + showroom[index]) + 1}`,
    },
    {
      text: 'From Q1 to Q4, the total number of orders per quarter increased by ___.',
      options: ['20%', '33%', '35%', '50%'],
      answer: '50%',
      reason:
        'The total rose from 70 to 105. The increase of 35 orders is half of 70; it is one third of 105, the wrong base.',
      compute: ([showroom, online]) =>
        100 * ((showroom[3] + online[3]) / (showroom[0] + online[0]) - 1),
    },
  ],
};
