import { range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.7,
  variants: [
    { small: 4, large: 7, left: 15 },
    { small: 5, large: 8, left: 18 },
    { small: 4, large: 6, left: 14 },
  ],
  build({ small, large, left }) {
    const gap = large - small;
    const most = Math.floor((left + large - 1) / gap);
    const least = Math.ceil((left + 1) / gap);
    return {
      stem: `If a camp puts ${small} campers in each of its cabins, ${left} campers will be left without a cabin. If it puts ${large} campers in each cabin but one, the remaining cabin will have at least 1 camper but fewer than ${large}. What is the greatest possible number of campers?`,
      answer: small * most + left,
      solution: `With c cabins there are ${small}c + ${left} campers. The remaining cabin gets ${small}c + ${left} − ${large}(c − 1) = ${left + large} − ${gap}c of them. This must be at least 1, so c is at most ${most}, which gives ${small * most + left} campers.`,
      distractors: [
        [small * least + left, 'is the least possible number of campers.'],
        [(small * left) / gap + left, 'fills the remaining cabin completely.'],
        [small * most, 'leaves out the campers who have no cabin under the first plan.'],
        [most, 'is the greatest number of cabins.'],
      ],
    };
  },
  verify: ({ small, large, left }) =>
    range(1, 200).findLast(
      (campers) => campers % large !== 0 && Math.ceil(campers / large) === (campers - left) / small,
    ),
};
