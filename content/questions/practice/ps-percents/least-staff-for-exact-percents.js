import { formatFraction, isWhole, lcm, range } from '@ascentile/content/authoring';

export default {
  difficulty: 2,
  variants: [
    { before: 40, after: 37.5 },
    { before: 60, after: 56 },
    { before: 75, after: 70 },
    { before: 50, after: 44 },
    { before: 80, after: 72 },
  ],
  build({ before, after }) {
    const [oldPart, oldWhole] = formatFraction(before / 100)
      .split('/')
      .map(Number);
    const [newPart, newWhole] = formatFraction(after / 100)
      .split('/')
      .map(Number);
    const engineers = lcm(oldPart, newPart);
    const oldTotal = (engineers * oldWhole) / oldPart;
    const newTotal = (engineers * newWhole) / newPart;
    const scale = Math.floor(100 / oldTotal) + 1;
    return {
      stem: `A firm had more than 100 employees, of whom exactly ${before} percent were engineers. It then hired some people, none of them engineers, and no one left. Exactly ${after} percent of its employees are now engineers. What is the least number of employees that the firm could have now?`,
      answer: newTotal * scale,
      solution: `The same engineers are ${oldPart}/${oldWhole} of the old staff and ${newPart}/${newWhole} of the new, so their number is a multiple of ${engineers}. For every ${engineers} engineers there were ${oldTotal} employees and now are ${newTotal}. The first multiple of ${oldTotal} above 100 is ${oldTotal} × ${scale}, so the firm now has at least ${newTotal} × ${scale} = ${newTotal * scale}.`,
      distractors: [
        [oldTotal * scale, 'is the least size of the firm before the hiring.'],
        [
          newWhole * (Math.floor(100 / newWhole) + 1),
          `makes ${after}% a whole number but does not fit the facts before the hiring.`,
        ],
        [newTotal * (scale + 1), 'is possible but is not the least.'],
        [
          Math.round(oldTotal * scale * (1 + (before - after) / 100)),
          `enlarges the staff by ${before - after}%, the drop in percentage points.`,
        ],
        [200, 'assumes that exact percents require a multiple of 100.'],
        [oldTotal * scale + 1, 'assumes that hiring one person is enough.'],
      ],
    };
  },
  verify: ({ before, after }) =>
    range(101, 1000).find((total) => {
      const engineers = (total * after) / 100;
      const oldTotal = (100 * engineers) / before;
      return isWhole(engineers) && isWhole(oldTotal) && oldTotal > 100;
    }),
};
