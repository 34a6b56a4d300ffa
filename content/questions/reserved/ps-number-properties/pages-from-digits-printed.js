import { range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [{ digits: 492 }, { digits: 642 }, { digits: 852 }],
  build({ digits }) {
    const longCount = (digits - 189) / 3;
    return {
      stem: `The pages of a catalog are numbered consecutively, starting with page 1. If a total of ${digits} digits are printed in the page numbers, how many pages does the catalog have?`,
      answer: 99 + longCount,
      solution: `Pages 1 to 9 use 9 digits, and pages 10 to 99 use 180. The other ${digits - 189} digits number ${longCount} three-digit pages, so the last page is 99 + ${longCount} = ${99 + longCount}.`,
      distractors: [
        [longCount, 'counts only the three-digit pages.'],
        [digits / 3, 'gives every page three digits.'],
        [90 + longCount, 'leaves out the nine one-digit pages.'],
        [9 + longCount, 'leaves out the ninety two-digit pages.'],
      ],
    };
  },
  verify: ({ digits }) =>
    range(100, 400).find((pages) => range(1, pages).join('').length === digits),
};
