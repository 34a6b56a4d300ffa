import { findOnly, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { sums: [5, 6, 7], total: 108 },
    { sums: [7, 8, 9], total: 144 },
    { sums: [5, 8, 9], total: 132 },
    { sums: [7, 10, 11], total: 168 },
    { sums: [8, 9, 13], total: 150 },
  ],
  build({ sums: [a, b, c], total }) {
    const partCount = a + b + c;
    const unit = (2 * total) / partCount;
    const answer = total - a * unit;
    return {
      stem: `Three crates weigh ${total} kilograms in all. When they are weighed two at a time, the weights of the three possible pairs are in the ratio ${a} : ${b} : ${c}. How many kilograms does the heaviest crate weigh?`,
      answer,
      solution: `Each crate is in two pairs, so the pair weights total 2 × ${total} = ${2 * total}. That is ${partCount} parts of ${unit} kilograms. The lightest pair, which leaves out the heaviest crate, weighs ${a * unit}. So that crate weighs ${total} − ${a * unit} = ${answer}.`,
      distractors: [
        [(total * c) / partCount, 'applies the ratio to single crates instead of pairs.'],
        [c * unit, 'is the weight of the heaviest pair.'],
        [total - c * unit, 'is the weight of the lightest crate.'],
        [total - b * unit, 'is the weight of the middle crate.'],
        [total - (a * unit) / 2, 'forgets that the pairs count each crate twice.'],
        [a * unit, 'is the weight of the lightest pair.'],
      ],
    };
  },
  verify({ sums: [a, b, c], total }) {
    const { light, middle } = findOnly(
      listCases({ light: range(1, 56), middle: range(1, 75) }),
      (crates) =>
        (crates.light + crates.middle) * b === (total - crates.middle) * a &&
        (crates.light + crates.middle) * c === (total - crates.light) * a,
    );
    return total - light - middle;
  },
};
