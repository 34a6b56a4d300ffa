import { formatFraction, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  variants: [
    { blue: 10, white: 6, poured: 4 },
    { blue: 12, white: 6, poured: 3 },
    { blue: 16, white: 12, poured: 4 },
    { blue: 20, white: 12, poured: 6 },
    { blue: 25, white: 20, poured: 5 },
  ],
  build({ blue, white, poured }) {
    const whiteShare = white / (white + poured);
    const returned = poured * whiteShare;
    const answer = returned / blue;
    return {
      stem: `One can holds ${blue} pints of blue paint and another holds ${white} pints of white paint. A painter pours ${poured} pints from the first can into the second, mixes thoroughly, and then pours ${poured} pints of the mixture back. What fraction of the paint in the first can is then white paint?`,
      answer,
      format: formatFraction,
      solution: `After the first pour, the second can holds ${white + poured} pints, of which ${formatFraction(whiteShare)} is white. So the ${poured} pints poured back include ${formatNumber(returned)} pints of white. The first can again holds ${blue} pints, of which white paint is ${formatFraction(answer)}.`,
      distractors: [
        [poured / blue, 'treats the paint poured back as pure white.'],
        [returned / (blue + poured), `forgets that ${poured} pints left the first can.`],
        [
          returned / (blue - returned),
          'compares the white paint with the blue instead of with the whole.',
        ],
        [1 - whiteShare, 'is the fraction of the second can that is blue.'],
        [whiteShare, 'is the fraction of the second can that is white.'],
        [(poured - returned) / blue, 'counts the blue paint poured back instead of the white.'],
      ],
    };
  },
  verify({ blue, white, poured }) {
    const blueLeftInSecond = (white * poured) / (white + poured);
    const blueInFirst = blue - blueLeftInSecond;
    return 1 - blueInFirst / blue;
  },
};
