import {
  countWhere,
  factorial,
  formatNumber,
  listPermutations,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [{ count: 5 }, { count: 6 }, { count: 7 }, { count: 8 }, { count: 9 }],
  build({ count }) {
    const all = factorial(count);
    return {
      stem: `An auditor will visit ${count} offices, one at a time. They include a head office and two branches, and she must visit the head office earlier than both branches, though not necessarily just before them. How many different orders of the ${count} visits are possible?`,
      answer: all / 3,
      solution: `Look only at the three offices named. In the ${count}! = ${formatNumber(all)} unrestricted orders, each of the three is equally often the earliest of them. So the head office comes before both branches in one third of the orders, or ${formatNumber(all / 3)}.`,
      distractors: [
        [all / 6, 'also fixes the order of the two branches.'],
        [all / 4, 'halves twice, as though the two conditions were independent.'],
        [factorial(count - 1), 'makes the head office the very first visit.'],
        [2 * factorial(count - 2), 'makes the three visits consecutive.'],
        [all / 2, 'puts the head office before just one of the branches.'],
      ],
    };
  },
  verify({ count }) {
    const placements = countWhere(
      listPermutations(range(1, count), 3),
      ([head, first, second]) => head < first && head < second,
    );
    return placements * factorial(count - 3);
  },
};
