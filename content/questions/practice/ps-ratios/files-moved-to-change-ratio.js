import { findOnly, formatFraction, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  variants: [
    { before: [5, 3], after: [1, 2], moved: 35 },
    { before: [3, 2], after: [3, 7], moved: 24 },
    { before: [7, 5], after: [1, 3], moved: 28 },
    { before: [4, 1], after: [2, 1], moved: 18 },
    { before: [5, 4], after: [1, 5], moved: 42 },
  ],
  build({ before: [a, b], after: [c, d], moved }) {
    const oldShare = a / (a + b);
    const newShare = c / (c + d);
    const answer = Math.round(moved / (oldShare - newShare));
    return {
      stem: `The numbers of files in an office's front cabinet and back cabinet were in the ratio ${a} to ${b}. After ${moved} files were moved from the front cabinet to the back cabinet, the ratio was ${c} to ${d}. How many files are in the two cabinets together?`,
      answer,
      solution: `The total does not change, so compare fractions of it. The front cabinet went from ${formatFraction(oldShare)} of the files to ${formatFraction(newShare)}, a drop of ${formatFraction(oldShare - newShare)}. That is ${moved} files, so the total is ${answer}.`,
      distractors: [
        [answer * oldShare, 'is the original number in the front cabinet.'],
        [answer * (1 - newShare), 'is the final number in the back cabinet.'],
        [answer - moved, 'removes the moved files from the total.'],
        [answer * (1 - oldShare), 'is the original number in the back cabinet.'],
        [answer * newShare, 'is the final number in the front cabinet.'],
      ],
    };
  },
  verify({ before: [a, b], after: [c, d], moved }) {
    const front = findOnly(range(1, 1000), (count) =>
      isClose((count - moved) * d, ((count * b) / a + moved) * c),
    );
    return front + (front * b) / a;
  },
};
