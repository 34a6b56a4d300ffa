import { findOnly, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  variants: [
    { before: [3, 5], after: [4, 3], added: 14, removed: 6 },
    { before: [2, 7], after: [3, 5], added: 11, removed: 11 },
    { before: [4, 5], after: [3, 2], added: 12, removed: 13 },
    { before: [3, 4], after: [5, 3], added: 9, removed: 10 },
    { before: [5, 8], after: [4, 5], added: 10, removed: 5 },
  ],
  build({ before: [a, b], after: [c, d], added, removed }) {
    const unit = (d * added + c * removed) / (b * c - a * d);
    const fleetSize = (a + b) * unit + added - removed;
    return {
      stem: `A delivery fleet consisted of electric vans and diesel vans in the ratio ${a} to ${b}. After the company bought ${added} electric vans and sold ${removed} diesel vans, the ratio became ${c} to ${d}. How many electric vans does the fleet have now?`,
      answer: a * unit + added,
      solution: `Write the original numbers as ${a}x and ${b}x. Cross-multiplying the new ratio gives ${d}(${a}x + ${added}) = ${c}(${b}x − ${removed}), so ${b * c - a * d}x = ${d * added + c * removed} and x = ${unit}. The fleet had ${a * unit} electric vans and now has ${a * unit + added}.`,
      distractors: [
        [a * unit, 'is the original number of electric vans.'],
        [b * unit - removed, 'is the present number of diesel vans.'],
        [b * unit, 'is the original number of diesel vans.'],
        [fleetSize, 'is the present size of the whole fleet.'],
        [c * unit, 'applies the original multiplier to the new ratio.'],
        [unit, 'is the multiplier x.'],
        [(a + b) * unit, 'is the original size of the whole fleet.'],
      ],
    };
  },
  verify: ({ before: [a, b], after: [c, d], added, removed }) =>
    findOnly(range(added + 1, 500), (electric) =>
      isClose((electric - added) / ((electric * d) / c + removed), a / b),
    ),
};
