import { findRoot, formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  variants: [
    { firstPair: 15, secondPair: 12, thirdPair: 20 },
    { firstPair: 10, secondPair: 12, thirdPair: 15 },
    { firstPair: 12, secondPair: 15, thirdPair: 20 },
    { firstPair: 6, secondPair: 8, thirdPair: 12 },
    { firstPair: 20, secondPair: 24, thirdPair: 30 },
  ],
  build({ firstPair, secondPair, thirdPair }) {
    const allRate = (1 / firstPair + 1 / secondPair + 1 / thirdPair) / 2;
    const rate = allRate - 1 / secondPair;
    return {
      stem: `Three scanners, P, Q, and R, each work at a constant rate. An archive can be scanned by P and Q together in ${firstPair} hours, by Q and R together in ${secondPair} hours, or by P and R together in ${thirdPair} hours. How many hours would P take alone?`,
      answer: 1 / rate,
      format: formatFraction,
      solution: `Add the rates of the two pairs that include P and subtract the rate of the pair that does not. Q and R cancel, leaving twice P's rate: 1/${firstPair} + 1/${thirdPair} − 1/${secondPair} = ${formatFraction(2 * rate)}. So P's rate is ${formatFraction(rate)}, and P needs ${formatFraction(1 / rate)} hours.`,
      distractors: [
        [1 / (2 * rate), "forgets that the combination counts P's rate twice."],
        [1 / allRate, 'is the time for all three scanners together.'],
        [1 / (2 * allRate), 'adds all three pair rates and takes the reciprocal.'],
        [firstPair + thirdPair - secondPair, 'combines the times instead of the rates.'],
      ],
    };
  },
  verify: ({ firstPair, secondPair, thirdPair }) =>
    findRoot(
      (hours) => 1 / firstPair - 1 / hours + (1 / thirdPair - 1 / hours) - 1 / secondPair,
      1,
      500,
    ),
};
