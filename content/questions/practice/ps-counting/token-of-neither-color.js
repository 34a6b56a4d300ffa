import { formatFraction, mean, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.7,
  variants: [
    { red: 5, blue: 7, green: 6, white: 2 },
    { red: 4, blue: 2, green: 9, white: 5 },
    { red: 3, blue: 6, green: 10, white: 5 },
    { red: 8, blue: 10, green: 7, white: 5 },
    { red: 6, blue: 4, green: 12, white: 3 },
  ],
  build({ red, blue, green, white }) {
    const total = red + blue + green + white;
    const favorable = green + white;
    return {
      stem: `A bag contains only ${red} red, ${blue} blue, ${green} green, and ${white} white tokens. If one token is drawn at random, what is the probability that it is neither red nor blue?`,
      answer: favorable / total,
      format: formatFraction,
      solution: `A token that is neither red nor blue is green or white, and there are ${green} + ${white} = ${favorable} of those. The bag holds ${total} equally likely tokens, so the probability is ${favorable} out of ${total}, or ${formatFraction(favorable / total)}.`,
      distractors: [
        [(red + blue) / total, 'is the probability that the token is red or blue.'],
        [1 - red / total, 'rules out only the red tokens.'],
        [green / total, 'counts the green tokens but not the white ones.'],
        [1 - blue / total, 'rules out only the blue tokens.'],
        [white / total, 'counts the white tokens but not the green ones.'],
        [1 / 2, 'counts two colors out of four, although the colors are not equally likely.'],
      ],
    };
  },
  verify: ({ red, blue, green, white }) =>
    mean(range(1, red + blue + green + white).map((token) => Number(token > red + blue))),
};
