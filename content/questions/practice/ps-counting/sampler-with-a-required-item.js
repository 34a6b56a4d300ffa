import {
  binomial,
  countWhere,
  factorial,
  listCombinations,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { total: 8, size: 4 },
    { total: 9, size: 4 },
    { total: 7, size: 3 },
    { total: 10, size: 4 },
    { total: 10, size: 3 },
  ],
  build({ total, size }) {
    const answer = binomial(total - 1, size - 1);
    return {
      stem: `A gift box is to contain ${size} different teas chosen from the ${total} that a shop sells. If one of the teas in the box must be the shop's house blend, how many different selections are possible?`,
      answer,
      solution: `Put the house blend in first; that involves no choice. The other ${size - 1} teas come from the remaining ${total - 1}, in any order, so there are C(${total - 1}, ${size - 1}) = ${answer} selections.`,
      distractors: [
        [binomial(total, size), 'ignores the requirement to include the house blend.'],
        [binomial(total, size - 1), 'leaves the house blend among the teas still to be chosen.'],
        [answer * factorial(size - 1), 'counts different orders of the same teas separately.'],
        [
          answer * size,
          `gives the house blend ${size} possible positions, although order does not matter.`,
        ],
        [binomial(total - 1, size), 'counts the boxes without the house blend.'],
      ],
    };
  },
  verify: ({ total, size }) =>
    countWhere(listCombinations(range(1, total), size), (box) => box.includes(1)),
};
