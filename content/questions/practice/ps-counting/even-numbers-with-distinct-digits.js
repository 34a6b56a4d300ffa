import { countWhere, listPermutations, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  variants: [{ highest: 5 }, { highest: 6 }, { highest: 7 }, { highest: 8 }, { highest: 4 }],
  build({ highest }) {
    const nonzeroEvens = Math.floor(highest / 2);
    const endingInZero = highest * (highest - 1);
    const endingInOther = (highest - 1) ** 2;
    return {
      stem: `How many even three-digit positive integers can be written using only digits from 0 through ${highest}, inclusive, if no digit may appear more than once in an integer?`,
      answer: endingInZero + nonzeroEvens * endingInOther,
      solution: `Zero is even but cannot lead, so split the cases. Ending in 0: ${highest} × ${highest - 1} = ${endingInZero}. Ending in one of the ${nonzeroEvens} other even digits: the first digit has ${highest - 1} options (not 0 and not the last digit) and the middle has ${highest - 1}, giving ${nonzeroEvens * endingInOther}. The total is ${endingInZero + nonzeroEvens * endingInOther}.`,
      distractors: [
        [(nonzeroEvens + 1) * endingInZero, 'allows 0 as the first digit.'],
        [
          (nonzeroEvens + 1) * endingInOther,
          "removes 0 from the first digit's options even when 0 is already the last digit.",
        ],
        [nonzeroEvens * endingInOther, 'omits the integers that end in 0.'],
        [highest * endingInZero, 'counts the odd integers as well.'],
        [highest * (highest + 1) * (nonzeroEvens + 1), 'allows digits to repeat.'],
      ],
    };
  },
  verify: ({ highest }) =>
    countWhere(
      listPermutations(range(0, highest), 3),
      (digits) => digits[0] !== 0 && digits[2] % 2 === 0,
    ),
};
