export default {
  difficulty: 1.5,
  intro:
    'The graph shows how far a van travels on one liter of fuel when it is driven at each of five constant speeds.',
  chart: {
    type: 'line',
    xLabel: 'Speed (km per hour)',
    yLabel: 'Kilometers per liter',
    yTicks: [10, 12, 14, 16, 18, 20, 22],
    categories: ['40', '60', '80', '100', '120'],
    series: [{ name: 'Van', values: [16, 20, 18, 15, 12] }],
  },
  solution:
    'Fuel used is distance divided by the height of the graph. Pick a convenient distance, or use the distance covered in one hour.',
  parts: [
    {
      text: 'Over a given distance, the van uses about ___ more fuel at 120 kilometers per hour than at 60.',
      options: ['40%', '60%', '67%', '100%'],
      answer: '67%',
      reason:
        'A trip of 60 kilometers takes 5 liters at the higher speed and 3 at the lower, so 2/3 more. The graph falls by 40%, but fuel used is its reciprocal.',
      compute: ([economy]) => 100 * (economy[1] / economy[4] - 1),
    },
    {
      text: 'In one hour, the van uses about ___ times as much fuel at 120 kilometers per hour as at 40.',
      options: ['1.3', '2.3', '3', '4'],
      answer: '4',
      reason:
        'It uses 120/12 = 10 liters against 40/16 = 2.5. It goes 3 times as far and also burns 4/3 as much per kilometer; each of those alone is a wrong option.',
      compute: ([economy]) => 120 / economy[4] / (40 / economy[0]),
    },
  ],
};
