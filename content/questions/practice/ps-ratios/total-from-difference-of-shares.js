import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1,
  variants: [
    { parts: [2, 3, 7], gap: 60 },
    { parts: [3, 5, 9], gap: 72 },
    { parts: [2, 5, 6], gap: 48 },
    { parts: [4, 5, 7], gap: 42 },
    { parts: [3, 4, 8], gap: 120 },
  ],
  build({ parts: [a, b, c], gap }) {
    const unit = gap / (c - a);
    const partCount = a + b + c;
    const answer = unit * partCount;
    return {
      stem: `An orchard has only plum, pear, and apple trees, in the ratio ${a} : ${b} : ${c}, respectively. If there are ${gap} more apple trees than plum trees, how many trees are in the orchard?`,
      answer,
      solution: `Apple trees exceed plum trees by ${c} − ${a} = ${c - a} parts, so one part is ${gap}/${c - a} = ${unit} trees. The orchard has ${partCount} parts in all, or ${partCount} × ${unit} = ${answer} trees.`,
      distractors: [
        [unit * c, 'is the number of apple trees only.'],
        [gap * partCount, `treats ${gap} as the size of one part.`],
        [unit * (a + c), 'leaves out the pear trees.'],
        [(gap / (c - b)) * partCount, 'uses the difference between the apple and pear trees.'],
        [(gap / a) * partCount, `treats ${gap} as the number of plum trees.`],
        [unit * b, 'is the number of pear trees only.'],
      ],
    };
  },
  verify({ parts: [a, b, c], gap }) {
    const plums = findOnly(range(1, 500), (count) => count * c === (count + gap) * a);
    return plums + (plums * b) / a + plums + gap;
  },
};
