import { listCombinations, range, sum } from '@ascentile/content/authoring/exhibits.js';

const TOP_SALES = listCombinations(range(0, 17), 2)
  .flatMap((lower) => listCombinations(range(19, 34), 2).map((upper) => [...lower, 18, ...upper]))
  .filter((sales) => sum(sales) === 100 && sales[4] - sales[0] === 16)
  .map((sales) => sales[4]);

export default {
  difficulty: 1.9,
  intro:
    'Last month no two of a dealership’s five agents sold the same number of cars. The five numbers had an average (arithmetic mean) of 20, a median of 18 and a range of 16.',
  stem: 'Select the least and the greatest possible numbers of cars sold by the agent who sold the most.',
  options: ['26', '27', '28', '30', '31', '32'],
  solution:
    'Call the top number *t*, so that the bottom number is *t* − 16. The total is 100, so the second and fourth numbers add up to 100 − 18 − *t* − (*t* − 16) = 98 − 2*t*. To make *t* small, make those two large, and the reverse.',
  parts: [
    {
      text: 'Least',
      answer: '28',
      reason:
        'They are at most 17 and *t* − 1, so 98 − 2*t* ≤ *t* + 16 and *t* ≥ 82/3. Round up, not down: 12, 15, 18, 27, 28 works.',
    },
    {
      text: 'Greatest',
      answer: '31',
      reason:
        'They are at least *t* − 15 and 19, so 98 − 2*t* ≥ *t* + 4 and *t* ≤ 94/3. The set 15, 17, 18, 19, 31 works; 32 needs repeated numbers.',
    },
  ],
  holds: (least, greatest) =>
    least === Math.min(...TOP_SALES) && greatest === Math.max(...TOP_SALES),
};
