import { findGreatest, findLeast, sumBy } from '@ascentile/content/authoring/exhibits.js';

const countOccupied = ({ rooms, occupancy }) => (rooms * occupancy) / 100;

export default {
  difficulty: 1.1,
  intro:
    'For one night at each of a chain’s seven hotels, the table shows the number of rooms, the percent of them that were filled, and the average (arithmetic mean) rate paid for a filled room. A hotel’s *yield* is its room revenue divided by its total number of rooms.',
  columns: { name: 'Hotel', rooms: 'Rooms', occupancy: 'Filled (%)', rate: 'Rate ($)' },
  rows: [
    ['Anchor', 120, 75, 140],
    ['Bell', 80, 90, 150],
    ['Crown', 200, 55, 180],
    ['Dune', 60, 95, 110],
    ['Eagle', 150, 60, 210],
    ['Fjord', 100, 80, 160],
    ['Gable', 250, 50, 120],
  ],
  stem: 'For each statement about that night, select True or False.',
  options: ['True', 'False'],
  solution:
    'Revenue is rooms × share filled × rate, so in the yield the number of rooms cancels: yield is simply share filled × rate.',
  parts: [
    {
      text: 'The hotel that filled the least percent of its rooms filled the greatest number of rooms.',
      answer: 'True',
      reason: 'Gable filled half of 250, or 125. Crown is next, with 110.',
      compute: (rows) =>
        findLeast(rows, ({ occupancy }) => occupancy) === findGreatest(rows, countOccupied),
    },
    {
      text: 'The hotel with the highest average rate had the highest yield.',
      answer: 'False',
      reason: 'Eagle’s yield was 0.6 × $210 = $126, and Bell’s was 0.9 × $150 = $135.',
      compute: (rows) =>
        findGreatest(rows, ({ rate }) => rate) ===
        findGreatest(rows, ({ occupancy, rate }) => occupancy * rate),
    },
    {
      text: 'More than 70% of all the chain’s rooms were filled.',
      answer: 'False',
      reason:
        'The seven percents average about 72, but the three largest hotels were the emptiest. In all, 624 of 960 rooms were filled, which is 65%.',
      compute: (rows) => sumBy(rows, countOccupied) > 0.7 * sumBy(rows, ({ rooms }) => rooms),
    },
  ],
};
