const listUnitRents = (apartments) => apartments.map(([area, rent]) => rent / area);

const findLargestArea = (apartments, budget) =>
  Math.max(...apartments.filter(([, rent]) => rent <= budget).map(([area]) => area));

export default {
  difficulty: 0.9,
  intro:
    'An agency lists five apartments in a city’s center and five in its suburbs. Each point shows the floor area and the monthly rent of one apartment.',
  chart: {
    type: 'scatter',
    xLabel: 'Area (square meters)',
    yLabel: 'Monthly rent ($)',
    xTicks: [20, 30, 40, 50, 60, 70, 80, 90, 100],
    yTicks: [600, 800, 1000, 1200, 1400, 1600, 1800],
    series: [
      {
        name: 'Center',
        points: [
          [30, 900],
          [40, 1000],
          [50, 1400],
          [60, 1600],
          [80, 1800],
        ],
      },
      {
        name: 'Suburbs',
        points: [
          [40, 700],
          [60, 900],
          [70, 1100],
          [90, 1300],
          [100, 1600],
        ],
      },
    ],
  },
  solution:
    'For a budget, look along a horizontal line. For rent per square meter, divide: the lowest rent need not be the lowest rate.',
  parts: [
    {
      text: 'Among the apartments that rent for at most $1,500, the largest in the suburbs has an area ___ greater than that of the largest in the center.',
      options: ['25%', '44%', '67%', '80%'],
      answer: '80%',
      reason:
        'Below $1,500 the largest areas are 90 and 50 square meters, and 40/50 = 80%. Dividing by 90 gives 44%.',
      compute: ([center, suburbs]) =>
        100 * (findLargestArea(suburbs, 1500) / findLargestArea(center, 1500) - 1),
    },
    {
      text: 'The lowest rent per square meter in the center exceeds the highest rent per square meter in the suburbs by ___.',
      options: ['$5.00', '$6.50', '$12.50', '$14.00'],
      answer: '$5.00',
      reason:
        'The center’s lowest rate belongs to its most expensive apartment, $1,800/80 = $22.50. The suburbs’ highest belongs to their cheapest, $700/40 = $17.50.',
      compute: ([center, suburbs]) =>
        Math.min(...listUnitRents(center)) - Math.max(...listUnitRents(suburbs)),
    },
  ],
};
