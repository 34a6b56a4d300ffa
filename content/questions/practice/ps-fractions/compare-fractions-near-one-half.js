import { formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: -0.2,
  variants: [
    {
      fractions: [
        [7, 13],
        [9, 17],
        [12, 23],
        [10, 21],
        [16, 31],
      ],
      isGreatest: true,
    },
    {
      fractions: [
        [5, 11],
        [8, 17],
        [11, 23],
        [7, 13],
        [14, 29],
      ],
      isGreatest: false,
    },
    {
      fractions: [
        [11, 19],
        [5, 9],
        [8, 15],
        [17, 32],
        [20, 41],
      ],
      isGreatest: true,
    },
    {
      fractions: [
        [10, 23],
        [4, 9],
        [7, 15],
        [13, 28],
        [19, 37],
      ],
      isGreatest: false,
    },
    {
      fractions: [
        [9, 16],
        [6, 11],
        [13, 24],
        [15, 29],
        [12, 25],
      ],
      isGreatest: true,
    },
  ],
  build({ fractions: [key, ...others], isGreatest }) {
    const describeGap = ([top, bottom]) =>
      `${formatFraction(Math.abs(top / bottom - 0.5))} ${2 * top > bottom ? 'above' : 'below'} 1/2`;
    return {
      stem: `Each of the following fractions is close to 1/2. Which of them has the ${isGreatest ? 'greatest' : 'least'} value?`,
      answer: key.join('/'),
      solution: `A common denominator would be slow, so measure each fraction from 1/2. For ${key.join('/')}, half the denominator is ${key[1] / 2}, and the numerator misses that by ${Math.abs(key[0] - key[1] / 2)}, so the fraction is ${describeGap(key)}. No other choice is as far from 1/2 in that direction.`,
      distractors: others.map((fraction) => [
        fraction.join('/'),
        `is ${describeGap(fraction)}, so it is ${isGreatest ? 'smaller' : 'larger'}.`,
      ]),
    };
  },
  verify: ({ fractions, isGreatest }) =>
    fractions
      .toSorted(([a, b], [c, d]) => a * d - b * c)
      .at(isGreatest ? -1 : 0)
      .join('/'),
};
