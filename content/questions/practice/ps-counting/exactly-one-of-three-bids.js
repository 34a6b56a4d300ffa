import { formatFraction, listSequences, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  variants: [
    { chances: [1 / 2, 1 / 3, 1 / 4] },
    { chances: [1 / 2, 2 / 3, 1 / 5] },
    { chances: [1 / 3, 1 / 4, 2 / 5] },
    { chances: [3 / 4, 1 / 3, 1 / 5] },
    { chances: [2 / 3, 3 / 4, 2 / 5] },
  ],
  build({ chances }) {
    const [a, b, c] = chances;
    const cases = [a * (1 - b) * (1 - c), (1 - a) * b * (1 - c), (1 - a) * (1 - b) * c];
    const none = (1 - a) * (1 - b) * (1 - c);
    return {
      stem: `A builder has bid on three contracts. The probabilities of winning them are ${formatFraction(a)}, ${formatFraction(b)}, and ${formatFraction(c)}, and the three outcomes are independent. What is the probability that the builder wins exactly one of the contracts?`,
      answer: sum(cases),
      format: formatFraction,
      solution: `Exactly one win also means two losses. Winning only the first has probability ${formatFraction(a)} × ${formatFraction(1 - b)} × ${formatFraction(1 - c)} = ${formatFraction(cases[0])}. In the same way, only the second is ${formatFraction(cases[1])} and only the third is ${formatFraction(cases[2])}. These cases cannot overlap, so add them: ${formatFraction(sum(cases))}.`,
      distractors: [
        [1 - none, 'is the probability of at least one win.'],
        [none, 'is the probability of no wins.'],
        [sum(cases) + none, 'is the probability of at most one win.'],
        [a * b * c, 'is the probability of winning all three.'],
        [cases[0], 'covers only the case in which the first bid is the winner.'],
        [1 - a * b * c, 'rules out three wins but not two wins or none.'],
      ],
    };
  },
  verify({ chances }) {
    const outcomes = listSequences([0, 1], 3).filter((wins) => sum(wins) === 1);
    return sum(
      outcomes.map((wins) =>
        wins.reduce(
          (product, win, index) => product * (win ? chances[index] : 1 - chances[index]),
          1,
        ),
      ),
    );
  },
};
