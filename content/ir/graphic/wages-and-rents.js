import { findGreatest } from '@ascentile/content/authoring/exhibits.js';

const YEARS = ['2000', '2005', '2010', '2015', '2020'];

export default {
  difficulty: 1.7,
  intro:
    'The graph shows a city’s average wage and its average rent per square meter in five years, each as a percent of its own value in 2000. *Affordability* is the number of square meters that the average wage would rent at the average rent.',
  chart: {
    type: 'line',
    xLabel: 'Year',
    yLabel: 'Percent of 2000 value',
    yTicks: [100, 120, 140, 160, 180, 200, 220],
    categories: YEARS,
    series: [
      { name: 'Wage', values: [100, 120, 150, 160, 220] },
      { name: 'Rent', values: [100, 110, 120, 150, 180] },
    ],
  },
  solution:
    'Affordability is wage divided by rent, so it follows the ratio of the two lines, not the gap between them. The ratios are 1, 1.09, 1.25, 1.07 and 1.22.',
  parts: [
    {
      text: 'Of the years shown, affordability was greatest in ___.',
      options: ['2005', '2010', '2015', '2020'],
      answer: '2010',
      reason: 'The gap is widest in 2020, but 220/180 is less than 150/120.',
      compute: ([wages, rents]) => findGreatest(YEARS, (_, index) => wages[index] / rents[index]),
    },
    {
      text: 'From 2010 to 2015, affordability fell by about ___.',
      options: ['15%', '18%', '20%', '25%', '67%'],
      answer: '15%',
      reason:
        'The ratio fell by about 0.183 from a base of 1.25, which is 14.7%. Forgetting the base gives 18%, and using the gaps, 30 and 10, gives 67%.',
      compute: ([wages, rents]) => 100 * (1 - wages[3] / rents[3] / (wages[2] / rents[2])),
    },
  ],
};
