import { isClose } from '@ascentile/content/authoring/exhibits.js';

export default {
  difficulty: 0.9,
  intro:
    'Scanners X and Y, working at the same time at their own constant rates, can scan a certain archive in 6 hours. The archive can also be scanned by running X alone for 4 hours and then Y alone for 9 hours.',
  stem: 'Select the number of hours that each scanner would need to scan the whole archive alone.',
  options: ['8', '10', '12', '15', '18', '24'],
  solution:
    'Regroup the second schedule as 4 hours of both scanners and 5 more hours of Y. The 4 shared hours complete 4/6 of the archive, so Y does the last third in 5 hours.',
  parts: [
    { text: 'X alone', answer: '10', reason: 'X’s hourly rate is 1/6 − 1/15 = 1/10.' },
    {
      text: 'Y alone',
      answer: '15',
      reason:
        'A third in 5 hours is the whole in 15. The pairs 8 and 24, and 12 and 12, fit the first schedule but not the second.',
    },
  ],
  holds: (x, y) => isClose(6 / x + 6 / y, 1) && isClose(4 / x + 9 / y, 1),
};
