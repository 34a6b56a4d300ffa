import { formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { cubeRoot: 3, fourthRoot: 2 },
    { cubeRoot: 6, fourthRoot: 2 },
    { cubeRoot: 3, fourthRoot: 4 },
    { cubeRoot: 9, fourthRoot: 2 },
    { cubeRoot: 3, fourthRoot: 10 },
  ],
  build({ cubeRoot, fourthRoot }) {
    const workers = cubeRoot ** 3;
    const acres = fourthRoot ** 4;
    const answer = cubeRoot ** 2 * fourthRoot ** 3;
    return {
      stem: `An economist estimates the yearly output of a farm, in tons, as \\( w^{2/3} \\times a^{3/4} \\), where w is the number of weeks of labor and a is the number of acres. What is the estimated output, in tons, when w = ${workers} and a = ${formatNumber(acres)}?`,
      answer,
      solution: `In a fractional exponent, the denominator is a root and the numerator is a power. Take the roots first. The cube root of ${workers} is ${cubeRoot}, and its square is ${cubeRoot ** 2}. The fourth root of ${formatNumber(acres)} is ${fourthRoot}, and its cube is ${formatNumber(fourthRoot ** 3)}. The product is ${formatNumber(answer)}.`,
      distractors: [
        [(workers * acres) / 2, 'multiplies each number by its exponent.'],
        [cubeRoot * fourthRoot, 'takes the roots but not the powers.'],
        [cubeRoot ** 2 + fourthRoot ** 3, 'adds the two factors.'],
        [
          6 * cubeRoot * fourthRoot,
          'multiplies the roots by 2 and 3 instead of raising them to those powers.',
        ],
        [cubeRoot ** 2 * fourthRoot, 'forgets to cube the fourth root.'],
      ],
    };
  },
  verify: ({ cubeRoot, fourthRoot }) => (cubeRoot ** 3) ** (2 / 3) * (fourthRoot ** 4) ** 0.75,
};
