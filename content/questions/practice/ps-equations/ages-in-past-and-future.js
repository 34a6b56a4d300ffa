import { findOnly, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  variants: [
    { ago: 4, multiple: 5, ahead: 8 },
    { ago: 3, multiple: 4, ahead: 11 },
    { ago: 6, multiple: 3, ahead: 9 },
    { ago: 5, multiple: 6, ahead: 15 },
    { ago: 2, multiple: 7, ahead: 18 },
  ],
  build({ ago, multiple, ahead }) {
    const span = ago + ahead;
    const younger = span / (multiple - 2);
    const older = multiple * younger;
    const answer = older + ago;
    return {
      stem: `Exactly ${ago} years ago, Marisol was ${multiple} times as old as her nephew was then. In ${ahead} years, she will be twice as old as he will be then. How many years old is Marisol now?`,
      answer,
      solution: `Let their ages ${ago} years ago be x and ${multiple}x. The second date is ${span} years after that, so ${multiple}x + ${span} = 2(x + ${span}), which gives x = ${younger}. Marisol was ${older} then and is ${answer} now.`,
      distractors: [
        [older, `is her age ${ago} years ago.`],
        [answer + ahead, `is her age in ${ahead} years.`],
        [younger + ago, 'is her nephew’s age now.'],
        [answer + younger + ago, 'is the sum of their present ages.'],
        [older - younger, 'is the difference between their ages.'],
        [older + ahead, `adds ${ahead} years to her earlier age instead of ${ago}.`],
      ],
    };
  },
  verify: ({ ago, multiple, ahead }) =>
    findOnly(
      listCases({ aunt: range(10, 70), nephew: range(1, 30) }),
      ({ aunt, nephew }) =>
        aunt - ago === multiple * (nephew - ago) && aunt + ahead === 2 * (nephew + ahead),
    ).aunt,
};
