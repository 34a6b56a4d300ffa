import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  stem: 'A bag holds only green tokens and white tokens, at least 2 of each. If 2 tokens are drawn at random without replacement, is the probability that both are green greater than 1/3?',
  approach:
    'With g green among n tokens, the probability is g/n × (g − 1)/(n − 1). The second factor is a little below the first, and the gap shrinks as the bag grows.',
  listCases: () => listCases({ green: range(2, 60), white: range(2, 60) }),
  getAnswer: ({ green, white }) => 3 * green * (green - 1) > (green + white) * (green + white - 1),
  describeCase: ({ green, white }) =>
    `${formatNumber(green)} green with ${formatNumber(white)} white`,
  statements: {
    half: {
      text: 'Half of the tokens are green.',
      holds: ({ green, white }) => green === white,
      reason: 'The probability is below 1/2 × 1/2 = 1/4: a definite no.',
    },
    whitePair: {
      text: 'Drawing 2 white tokens is at least as likely as drawing 2 green tokens.',
      holds: ({ green, white }) => white * (white - 1) >= green * (green - 1),
      reason: 'Then at most half are green, and the probability is below 1/4: a definite no.',
    },
    ratio: {
      text: 'Sixty percent of the tokens are green.',
      holds: ({ green, white }) => 2 * green === 3 * white,
      reason: 'The probability is below 0.36, and how far below depends on the size of the bag.',
    },
    large: {
      text: 'The bag holds more than 10 tokens.',
      holds: ({ green, white }) => green + white > 10,
      reason: 'The mix is unknown.',
    },
    small: {
      text: 'The bag holds fewer than 16 tokens.',
      holds: ({ green, white }) => green + white < 16,
      reason: 'The mix is unknown.',
    },
  },
  variants: [
    { pair: ['half', 'large'], key: 'A', difficulty: 1 },
    { pair: ['small', 'whitePair'], key: 'B' },
    {
      pair: ['ratio', 'large'],
      key: 'C',
      difficulty: 2.1,
      together:
        'The smallest bag has 9 green of 15, giving 9/15 × 8/14 = 12/35, just above 1/3. Larger bags give more.',
    },
    { pair: ['whitePair', 'half'], key: 'D' },
    {
      pair: ['ratio', 'small'],
      key: 'E',
      difficulty: 1.9,
      together: 'Bags of 5, 10 and 15 give 3/10, exactly 1/3, and 12/35.',
    },
  ],
};
