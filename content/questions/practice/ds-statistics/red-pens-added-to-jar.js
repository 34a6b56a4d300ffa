import { binomial, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.1,
  stem: 'A jar holds only red pens and black pens, with at least one of each. How many red pens are in the jar?',
  approach:
    'A probability gives only the red share of the jar. To get a count, you need a total or a second share after a known change.',
  listCases: () => listCases({ red: range(1, 60), black: range(1, 80) }),
  getAnswer: ({ red }) => red,
  describeCase: ({ red, black }) => `${formatNumber(red)} red with ${formatNumber(black)} black`,
  statements: {
    twoShares: {
      text: 'The probability of drawing a red pen at random is 2/5, and it would be 1/2 if 4 black pens were removed.',
      holds: ({ red, black }) => 3 * red === 2 * black && red === black - 4,
      reason: 'With 2k red and 3k black, 3k − 4 = 2k. So there are 8 red pens.',
    },
    pairs: {
      text: 'There are exactly 28 ways to choose 2 of the red pens.',
      holds: ({ red }) => binomial(red, 2) === 28,
      reason: 'From r(r − 1)/2 = 28, r = 8.',
    },
    share: {
      text: 'The probability that a pen drawn at random is red is 2/5.',
      holds: ({ red, black }) => 3 * red === 2 * black,
      reason: 'This is a ratio only.',
    },
    blackCount: {
      text: 'The jar holds 12 black pens.',
      holds: ({ black }) => black === 12,
      reason: 'This says nothing of red pens.',
    },
    blackShare: {
      text: 'The probability that a pen drawn at random is black is 0.6.',
      holds: ({ red, black }) => 5 * black === 3 * (red + black),
      reason: 'This is a ratio only.',
    },
  },
  variants: [
    { pair: ['twoShares', 'blackCount'], key: 'A' },
    { pair: ['share', 'pairs'], key: 'B', difficulty: 0.2 },
    {
      pair: ['blackCount', 'share'],
      key: 'C',
      difficulty: -1.1,
      together: 'Twelve pens are 3/5 of the jar, so it holds 20, and 8 are red.',
    },
    { pair: ['pairs', 'twoShares'], key: 'D', difficulty: 0.4 },
    {
      pair: ['share', 'blackShare'],
      key: 'E',
      difficulty: -1.1,
      together: 'With two colors, each probability follows from the other.',
    },
  ],
};
