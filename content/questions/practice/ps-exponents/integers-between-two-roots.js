import { countWhere, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { cube: 100, square: 150 },
    { cube: 40, square: 200 },
    { cube: 150, square: 300 },
    { cube: 20, square: 130 },
    { cube: 250, square: 180 },
  ],
  build({ cube, square }) {
    const first = Math.ceil(Math.cbrt(cube));
    const last = Math.floor(Math.sqrt(square));
    const answer = last - first + 1;
    return {
      stem: `On the number line, point A is at the cube root of ${cube} and point B is at the positive square root of ${square}. How many integers lie between A and B?`,
      answer,
      solution: `Bracket each root with perfect powers. Since ${(first - 1) ** 3} < ${cube} < ${first ** 3}, A is between ${first - 1} and ${first}. Since ${last ** 2} < ${square} < ${(last + 1) ** 2}, B is between ${last} and ${last + 1}. The integers from ${first} through ${last} number ${answer}.`,
      distractors: [
        [answer - 1, `subtracts ${first} from ${last} without counting both ends.`],
        [answer + 1, `includes ${first - 1}, which is less than A.`],
        [answer + 2, `includes both ${first - 1} and ${last + 1}.`],
        [
          Math.abs(last - Math.floor(Math.sqrt(cube))),
          `takes the square root of ${cube} instead of its cube root.`,
        ],
        [last, 'counts all the positive integers below B.'],
      ],
    };
  },
  verify: ({ cube, square }) => countWhere(range(1, 50), (n) => n ** 3 > cube && n * n < square),
};
