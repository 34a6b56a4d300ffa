import { findOnly, formatFraction, gcd, listPrimeFactors } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  variants: [
    {
      key: [21, 112],
      others: [
        [15, 72],
        [10, 175],
        [35, 120],
        [16, 220],
      ],
    },
    {
      key: [27, 150],
      others: [
        [14, 96],
        [35, 225],
        [8, 140],
        [20, 130],
      ],
    },
    {
      key: [33, 176],
      others: [
        [25, 240],
        [12, 280],
        [21, 180],
        [40, 275],
      ],
    },
    {
      key: [39, 120],
      others: [
        [15, 225],
        [32, 350],
        [20, 192],
        [45, 110],
      ],
    },
    {
      key: [49, 175],
      others: [
        [18, 135],
        [50, 480],
        [24, 260],
        [35, 196],
      ],
    },
  ],
  build({ key: [numerator, denominator], others }) {
    const answer = `${numerator}/${denominator}`;
    return {
      stem: 'A decimal that has only finitely many nonzero digits, such as 0.35 or 2.125, is called a terminating decimal. Which of the following fractions is equal to a terminating decimal?',
      answer,
      solution: `A fraction terminates exactly when its denominator, in lowest terms, has no prime factor except 2 and 5. Reduce before judging: ${answer} = ${formatFraction(numerator / denominator)}, and the other prime in its denominator has canceled.`,
      distractors: others.map(([top, bottom]) => [
        `${top}/${bottom}`,
        `reduces to ${formatFraction(top / bottom)}, whose denominator still has the factor ${listPrimeFactors(bottom / gcd(top, bottom)).find((prime) => 10 % prime !== 0)}.`,
      ]),
    };
  },
  verify: ({ key, others }) =>
    findOnly([key, ...others], ([top, bottom]) => (top * 1e9) % bottom === 0).join('/'),
};
