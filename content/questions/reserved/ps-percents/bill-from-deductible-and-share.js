import { findRoot, formatMoney } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  variants: [
    { deductible: 200, covered: 80, paid: 360 },
    { deductible: 300, covered: 75, paid: 480 },
    { deductible: 150, covered: 60, paid: 390 },
  ],
  build({ deductible, covered, paid }) {
    const share = 100 - covered;
    const excess = (100 * (paid - deductible)) / share;
    return {
      stem: `Under a pet insurance plan, the owner pays the first $${deductible} of a bill, and the insurer pays ${covered} percent of the rest. If an owner's total share of one bill was $${paid}, how much of that bill did the insurer pay?`,
      answer: (excess * covered) / 100,
      format: formatMoney,
      solution: `Beyond the first $${deductible}, the owner paid $${paid - deductible}, which is ${share}% of the rest of the bill. So the rest was $${excess}, and the insurer paid ${covered}% of that, or $${(excess * covered) / 100}.`,
      distractors: [
        [excess + deductible, 'is the whole bill.'],
        [excess, "includes the owner's part of the rest of the bill."],
        [
          (paid * covered) / share,
          `treats the owner's entire payment as ${share} percent of the bill.`,
        ],
        [
          ((excess + deductible) * covered) / 100,
          `applies the insurer's percent to the first $${deductible} too.`,
        ],
        [(100 * paid) / share, `ignores the first $${deductible} and then reports the whole bill.`],
      ],
    };
  },
  verify: ({ deductible, covered, paid }) =>
    findRoot((insurer) => insurer - ((insurer + paid - deductible) * covered) / 100, 0, 10000),
};
