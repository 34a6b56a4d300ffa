import { binomial, formatFraction, listSequences, mean, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  variants: [
    { sides: 6, gap: 2 },
    { sides: 6, gap: 1 },
    { sides: 8, gap: 3 },
    { sides: 10, gap: 4 },
    { sides: 8, gap: 2 },
  ],
  build({ sides, gap }) {
    const pairs = sides - gap;
    return {
      stem: `Two fair dice each have ${sides} faces, numbered 1 through ${sides}. If both dice are rolled, what is the probability that the two numbers rolled differ by exactly ${gap}?`,
      answer: (2 * pairs) / sides ** 2,
      format: formatFraction,
      solution: `There are ${sides ** 2} equally likely ordered outcomes. The smaller number can be 1 through ${pairs}, and either die can show it, so ${2 * pairs} outcomes work. The probability is ${2 * pairs}/${sides ** 2} = ${formatFraction((2 * pairs) / sides ** 2)}.`,
      distractors: [
        [pairs / sides ** 2, 'counts each pair of numbers in only one order.'],
        [1 / sides, `treats the ${sides} possible differences as equally likely.`],
        [2 / sides, 'assumes that every first roll has two partners, one above and one below.'],
        [
          pairs / binomial(sides + 1, 2),
          'treats unordered results as equally likely, though doubles are rarer.',
        ],
        [pairs / binomial(sides, 2), 'leaves doubles out of the possible outcomes.'],
      ],
    };
  },
  verify: ({ sides, gap }) =>
    mean(
      listSequences(range(1, sides), 2).map(([first, second]) =>
        Number(Math.abs(first - second) === gap),
      ),
    ),
};
