import { countWhere, formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.1,
  variants: [{ lead: 3 }, { lead: 4 }, { lead: 6 }],
  build({ lead }) {
    const choices = 10 - lead;
    return {
      stem: `A palindrome is an integer, such as 27,572, that reads the same forward and backward. How many five-digit palindromes are greater than ${formatNumber(lead * 10000)}?`,
      answer: choices * 100,
      solution: `The first three digits determine the last two. The first digit can be any of the ${choices} digits from ${lead} to 9, and the second and third can each be any of 10. That gives ${choices} × 10 × 10 = ${choices * 100}.`,
      distractors: [
        [
          (choices - 1) * 100,
          `excludes a first digit of ${lead}, though ${lead}0,00${lead} is large enough.`,
        ],
        [choices * 72, 'requires the first three digits to be different.'],
        [choices * 81, 'does not allow 0 as an inner digit.'],
        [choices * 10, 'forgets to choose the middle digit.'],
      ],
    };
  },
  verify: ({ lead }) =>
    countWhere(
      range(100, 999).map(String),
      (head) => Number(head + head[1] + head[0]) > lead * 10000,
    ),
};
