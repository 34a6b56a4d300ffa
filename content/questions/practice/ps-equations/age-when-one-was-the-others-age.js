import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.9,
  variants: [
    { multiple: 3, total: 100 },
    { multiple: 2, total: 84 },
    { multiple: 4, total: 130 },
    { multiple: 5, total: 120 },
    { multiple: 3, total: 180 },
  ],
  build({ multiple, total }) {
    const past = (2 * total) / (3 * multiple + 1);
    const answer = multiple * past;
    const younger = total - answer;
    return {
      stem: `A town's bridge is now ${multiple} times as old as its clock tower was when the bridge was as old as the tower is now. If the present ages of the bridge and the tower add up to ${total} years, how many years old is the bridge?`,
      answer,
      solution: `Let the tower's earlier age be x, so that the bridge is now ${multiple}x. The gap between their ages never changes, so the tower's present age lies midway between x and ${multiple}x, at ${(multiple + 1) / 2}x. Then ${(3 * multiple + 1) / 2}x = ${total}, so x = ${past} and the bridge is ${answer} years old.`,
      distractors: [
        [younger, 'is the tower’s present age.'],
        [
          (total * multiple) / (multiple + 1),
          `makes the bridge ${multiple} times as old as the tower is now.`,
        ],
        [past, 'is the tower’s age at the earlier time.'],
        [answer - younger, 'is the difference between their ages.'],
        [total / 2, 'is the average of the two present ages.'],
        [
          total - past,
          'subtracts the tower’s earlier age from the total instead of its present age.',
        ],
      ],
    };
  },
  verify: ({ multiple, total }) =>
    findOnly(range(1, total), (bridge) => {
      const tower = total - bridge;
      const yearsAgo = bridge - tower;
      return bridge === multiple * (tower - yearsAgo);
    }),
};
