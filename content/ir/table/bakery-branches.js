import { findGreatest, median } from '@ascentile/content/authoring/exhibits.js';

export default {
  difficulty: -0.9,
  intro:
    'The table shows, for each of a bakery’s seven branches, the numbers of loaves baked and sold last Saturday and the number of staff on duty.',
  columns: { name: 'Branch', baked: 'Baked', sold: 'Sold', staff: 'Staff' },
  rows: [
    ['Alder', 420, 378, 6],
    ['Birch', 300, 285, 4],
    ['Cedar', 560, 476, 7],
    ['Dock', 240, 204, 3],
    ['Elm', 480, 456, 8],
    ['Ferry', 360, 306, 5],
    ['Grove', 640, 576, 9],
  ],
  stem: 'For each statement, select Yes if the table shows it to be true. Otherwise select No.',
  options: ['Yes', 'No'],
  solution:
    'Sort by the column that each statement names, and calculate only for the rows that could matter.',
  parts: [
    {
      text: 'The branch that baked the most loaves had the most loaves left unsold.',
      answer: 'No',
      reason:
        'Grove baked the most and had 640 − 576 = 64 left, but Cedar had 560 − 476 = 84 left.',
      compute: (rows) =>
        findGreatest(rows, ({ baked }) => baked) ===
        findGreatest(rows, ({ baked, sold }) => baked - sold),
    },
    {
      text: 'The median number of loaves sold was greater than 350.',
      answer: 'Yes',
      reason:
        'Sorted by loaves sold, the fourth of the seven branches is Alder, with 378. Dock is in the middle only alphabetically.',
      compute: (rows) => median(rows.map(({ sold }) => sold)) > 350,
    },
    {
      text: 'Every branch with at least 6 staff on duty baked more than 400 loaves.',
      answer: 'Yes',
      reason:
        'Those branches are Alder, Cedar, Elm and Grove. The least that any of them baked is Alder’s 420; its 378 is the number sold.',
      compute: (rows) => rows.filter(({ staff }) => staff >= 6).every(({ baked }) => baked > 400),
    },
  ],
};
