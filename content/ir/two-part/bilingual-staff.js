import { range } from '@ascentile/content/authoring/exhibits.js';

const POSSIBLE_OVERLAPS = range(0, 80).filter(
  (both) => both <= 55 && both <= 42 && 80 - (55 + 42 - both) >= 10,
);

export default {
  difficulty: 1.1,
  intro:
    'Of the 80 employees of a travel company, 55 speak French and 42 speak German. At least 10 of the employees speak neither language.',
  stem: 'Select the least and the greatest possible numbers of employees who speak both languages.',
  options: ['17', '25', '27', '32', '42', '45'],
  solution:
    'Both = 55 + 42 − 80 + neither = 17 + neither. The overlap grows with the number who speak neither language.',
  parts: [
    {
      text: 'Least',
      answer: '27',
      reason: 'Take neither = 10. Ignoring those employees gives 17.',
    },
    {
      text: 'Greatest',
      answer: '42',
      reason:
        'Every German speaker may also speak French. Then 25 speak neither, which satisfies “at least 10,” so nothing need be subtracted.',
    },
  ],
  holds: (least, greatest) =>
    least === POSSIBLE_OVERLAPS[0] && greatest === POSSIBLE_OVERLAPS.at(-1),
};
