import {
  binomial,
  countWhere,
  factorial,
  formatCount,
  formatFraction,
  formatNumber,
  listPermutations,
  mean,
  range,
} from '@ascentile/content/authoring';

// Index n holds the number of ways in which n people can all get a wrong badge.
const ALL_WRONG_COUNTS = [1, 0, 1, 2, 9];

export default {
  difficulty: 2.3,
  variants: [
    { count: 5, right: 2 },
    { count: 6, right: 3 },
    { count: 5, right: 1 },
    { count: 6, right: 2 },
    { count: 7, right: 4 },
  ],
  build({ count, right }) {
    const wrong = count - right;
    const ways = binomial(count, right);
    const all = factorial(count);
    const allWrong = ALL_WRONG_COUNTS[wrong];
    return {
      stem: `A receptionist hands ${count} name badges at random to the ${count} visitors named on them, one badge each. What is the probability that exactly ${right} of the visitors ${right === 1 ? 'receives' : 'receive'} the right badge?`,
      answer: (ways * allWrong) / all,
      format: formatFraction,
      solution: `There are ${ways} ways to choose who is right. The other ${wrong} must all be wrong: the first of them can take any of ${wrong - 1} wrong badges, and listing shows that each leaves ${formatCount(allWrong / (wrong - 1), 'way')} to finish, for ${allWrong} in all. So ${ways * allWrong} of the ${count}! = ${formatNumber(all)} assignments work, or ${formatFraction((ways * allWrong) / all)}.`,
      distractors: [
        [(ways * factorial(wrong)) / all, 'lets the others take any badges, including their own.'],
        [ways / all, 'allows only one way for the others all to be wrong.'],
        [allWrong / all, 'does not choose which visitors are right.'],
        [right / count, 'is the fraction of visitors who are right, not the probability.'],
        [
          (ways * (factorial(wrong) - 1)) / all,
          'excludes only the case in which all the others are right too.',
        ],
      ],
    };
  },
  verify: ({ count, right }) =>
    mean(
      listPermutations(range(0, count - 1)).map((badges) =>
        Number(countWhere(badges, (badge, visitor) => badge === visitor) === right),
      ),
    ),
};
