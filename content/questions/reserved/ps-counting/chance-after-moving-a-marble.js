import { formatCount, formatFraction, mean } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  variants: [
    { first: [2, 3], second: [3, 1] },
    { first: [1, 2], second: [4, 2] },
    { first: [3, 1], second: [2, 3] },
  ],
  build({ first: [a, b], second: [c, d] }) {
    const chance = a / (a + b);
    const size = c + d + 1;
    return {
      stem: `One bag holds ${formatCount(a, 'red marble')} and ${formatCount(b, 'white marble')}, and a second bag holds ${formatCount(c, 'red marble')} and ${formatCount(d, 'white marble')}. A marble chosen at random from the first bag is put into the second. If a marble is then drawn at random from the second bag, what is the probability that it is red?`,
      answer: (c + chance) / size,
      format: formatFraction,
      solution: `Split on the marble moved. It is red with probability ${formatFraction(chance)}, making the chance of a red draw ${c + 1}/${size}; otherwise that chance is ${c}/${size}. The total is ${formatFraction(chance)} × ${c + 1}/${size} + ${formatFraction(1 - chance)} × ${c}/${size} = ${formatFraction((c + chance) / size)}.`,
      distractors: [
        [(a + c) / (a + b + c + d), 'pools the two bags.'],
        [(chance * (c + 1)) / size, 'covers only the case in which a red marble is moved.'],
        [c / (c + d), 'ignores the marble that is moved.'],
        [(c + 1) / size, 'assumes that the marble moved is red.'],
        [c / size, 'assumes that the marble moved is white.'],
        [((1 - chance) * c) / size, 'covers only the case in which a white marble is moved.'],
      ],
    };
  },
  verify({ first: [a, b], second: [c, d] }) {
    const fillBag = (red, white) => [...Array(red).fill(1), ...Array(white).fill(0)];
    return mean(fillBag(a, b).flatMap((moved) => [moved, ...fillBag(c, d)]));
  },
};
