export default {
  difficulty: 0.3,
  intro:
    'Each point shows the distance and the duration of one of the ten trips that a bicycle courier made yesterday.',
  chart: {
    type: 'scatter',
    xLabel: 'Distance (km)',
    yLabel: 'Duration (minutes)',
    xTicks: [0, 2, 4, 6, 8, 10, 12, 14],
    yTicks: [0, 10, 20, 30, 40, 50],
    series: [
      {
        name: 'Trips',
        points: [
          [2, 15],
          [3, 10],
          [4, 20],
          [4, 30],
          [6, 20],
          [7, 25],
          [8, 35],
          [9, 40],
          [10, 45],
          [12, 35],
        ],
      },
    ],
  },
  solution:
    'Speed is distance divided by time, so the fastest trip is the point whose line to the origin is flattest.',
  parts: [
    {
      text: 'Of the trips longer than 5 kilometers, about ___ took less than 30 minutes.',
      options: ['20%', '33%', '40%', '50%'],
      answer: '33%',
      reason:
        'Six points lie to the right of 5 kilometers, and two of those lie below 30 minutes. Dividing by all ten trips gives 20%.',
      compute([trips]) {
        const longTrips = trips.filter(([distance]) => distance > 5);
        return (100 * longTrips.filter(([, minutes]) => minutes < 30).length) / longTrips.length;
      },
    },
    {
      text: 'The greatest average speed on any one trip was closest to ___ kilometers per hour.',
      options: ['8', '13', '18', '21'],
      answer: '21',
      reason:
        'The 12-kilometer trip took 35 minutes, which is about 20.6 kilometers per hour. The briefest trip, 3 kilometers in 10 minutes, averaged only 18.',
      compute: ([trips]) =>
        Math.max(...trips.map(([distance, minutes]) => (60 * distance) / minutes)),
    },
  ],
};
