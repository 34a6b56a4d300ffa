import { range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.3,
  variants: [
    { fee: 120, memberPrice: 4, guestPrice: 12 },
    { fee: 180, memberPrice: 5, guestPrice: 15 },
    { fee: 144, memberPrice: 6, guestPrice: 18 },
    { fee: 200, memberPrice: 5, guestPrice: 15 },
    { fee: 240, memberPrice: 4, guestPrice: 16 },
  ],
  build({ fee, memberPrice, guestPrice }) {
    const saving = guestPrice - memberPrice;
    const breakEven = fee / saving;
    return {
      stem: `A climbing gym charges nonmembers $${guestPrice} per visit. Members pay a yearly fee of $${fee} plus $${memberPrice} per visit. What is the least number of visits in a year for which a member pays less in total than a nonmember?`,
      answer: Math.floor(breakEven) + 1,
      solution: `A member saves $${saving} on each visit, and the savings must exceed the fee. So ${saving}v > ${fee}, or v > ${breakEven}. The least whole number of visits greater than ${breakEven} is ${Math.floor(breakEven) + 1}.`,
      distractors: [
        [
          Math.floor(breakEven),
          'stops one visit early, when the savings do not yet exceed the fee.',
        ],
        [
          Math.floor(fee / guestPrice) + 1,
          `ignores the $${memberPrice} that a member still pays on each visit.`,
        ],
        [
          Math.floor(fee / (guestPrice + memberPrice)) + 1,
          'adds the two prices instead of subtracting them.',
        ],
        [fee / guestPrice, "finds when a nonmember's payments equal the fee alone."],
        [fee / memberPrice + 1, "divides the fee by the member's price instead of by the saving."],
      ],
    };
  },
  verify: ({ fee, memberPrice, guestPrice }) =>
    range(1, 200).find((visits) => fee + memberPrice * visits < guestPrice * visits),
};
