import { formatFraction, listSequences, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  variants: [
    { chance: 2 / 5 },
    { chance: 3 / 5 },
    { chance: 3 / 4 },
    { chance: 4 / 5 },
    { chance: 7 / 10 },
  ],
  build({ chance }) {
    const straight = chance ** 2;
    const oneOrder = straight * (1 - chance);
    return {
      stem: `Two players play games until one of them has won two games and so wins the match. If Noor wins each game with probability ${formatFraction(chance)}, independently of the other games, and no game is tied, what is the probability that she wins the match?`,
      answer: straight + 2 * oneOrder,
      format: formatFraction,
      solution: `She can win in three ways: win-win, win-lose-win or lose-win-win. The first has probability ${formatFraction(straight)}, and each of the others has probability ${formatFraction(straight)} × ${formatFraction(1 - chance)} = ${formatFraction(oneOrder)}. The three add to ${formatFraction(straight + 2 * oneOrder)}.`,
      distractors: [
        [straight, 'covers only a win in two straight games.'],
        [straight + oneOrder, 'includes only one of the two three-game orders.'],
        [chance, 'is her chance in a single game.'],
        [3 * oneOrder, 'requires exactly one loss, even after she has won the first two games.'],
      ],
    };
  },
  verify({ chance }) {
    const outcomes = listSequences([0, 1], 3).filter((games) => sum(games) >= 2);
    return sum(
      outcomes.map((games) =>
        games.reduce((product, won) => product * (won ? chance : 1 - chance), 1),
      ),
    );
  },
};
