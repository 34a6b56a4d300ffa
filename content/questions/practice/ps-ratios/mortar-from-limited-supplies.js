import { range, sum } from '@ascentile/content/authoring';

const MATERIALS = ['cement', 'lime', 'sand'];

export default {
  difficulty: -0.1,
  variants: [
    { parts: [2, 3, 7], stock: [30, 36, 98] },
    { parts: [3, 2, 8], stock: [45, 40, 96] },
    { parts: [2, 1, 6], stock: [32, 25, 120] },
    { parts: [4, 3, 9], stock: [60, 33, 108] },
    { parts: [3, 2, 10], stock: [54, 30, 140] },
  ],
  build({ parts, stock }) {
    const batches = stock.map((amount, index) => amount / parts[index]);
    const [least, middle, most] = batches.toSorted((a, b) => a - b);
    const getMaterial = (count) => MATERIALS[batches.indexOf(count)];
    const batchMass = sum(parts);
    const answer = least * batchMass;
    return {
      stem: `A dry mortar mix is made of cement, lime, and sand in the ratio ${parts.join(' : ')} by weight. A mason has ${stock[0]} kilograms of cement, ${stock[1]} kilograms of lime, and ${stock[2]} kilograms of sand. What is the greatest number of kilograms of the mix that the mason can make?`,
      answer,
      solution: `Think of batches weighing ${parts.join(' + ')} = ${batchMass} kilograms. The cement is enough for ${batches[0]} batches, the lime for ${batches[1]} and the sand for ${batches[2]}. The ${getMaterial(least)} runs out first, so the limit is ${least} × ${batchMass} = ${answer} kilograms.`,
      distractors: [
        [sum(stock), 'uses all the supplies, which are not in the required ratio.'],
        [
          middle * batchMass,
          `uses all the ${getMaterial(middle)}, for which there is too little ${getMaterial(least)}.`,
        ],
        [
          most * batchMass,
          `uses all the ${getMaterial(most)}, the material that would last longest.`,
        ],
        [
          sum(batches) * batchMass,
          'adds the batches that the three materials allow, although each batch needs all three.',
        ],
      ],
    };
  },
  verify: ({ parts, stock }) =>
    range(1, 500).findLast((mass) =>
      parts.every((part, index) => mass * part <= stock[index] * sum(parts)),
    ),
};
