import { gcd, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { counts: [48, 72, 120] },
    { counts: [54, 90, 126] },
    { counts: [56, 84, 140] },
    { counts: [60, 90, 210] },
    { counts: [72, 108, 144] },
  ],
  build({ counts: [a, b, c] }) {
    const kitCount = gcd(gcd(a, b), c);
    const answer = (a + b + c) / kitCount;
    return {
      stem: `A clinic will pack ${a} rolls of tape, ${b} cold packs, and ${c} bandages into identical first-aid kits, with nothing left over. If the clinic makes as many kits as possible, how many items will each kit contain?`,
      answer,
      solution: `The number of kits must divide all three quantities, so the most kits is their greatest common factor, ${kitCount}. Each kit then holds ${a / kitCount} rolls, ${b / kitCount} cold packs and ${c / kitCount} bandages, or ${answer} items.`,
      distractors: [
        [kitCount, 'is the number of kits, not the number of items in each.'],
        [2 * answer, `uses ${kitCount / 2} kits, a common factor but not the greatest.`],
        [c / kitCount, 'counts only the bandages in a kit.'],
        [(a + b) / kitCount, 'leaves out the bandages.'],
        [(a + b + c) / 2, 'stops at the first common factor, 2.'],
      ],
    };
  },
  verify: ({ counts }) =>
    sum(counts) /
    range(1, 300).findLast((kitCount) => counts.every((count) => count % kitCount === 0)),
};
