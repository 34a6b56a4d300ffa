import { findOnly, formatNumber, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  variants: [
    { book: 3.2, cover: 2.4, sheet: 0.08 },
    { book: 2.7, cover: 1.5, sheet: 0.06 },
    { book: 4.2, cover: 2.4, sheet: 0.12 },
    { book: 3.6, cover: 1.8, sheet: 0.09 },
    { book: 2.5, cover: 1.5, sheet: 0.05 },
  ],
  build({ book, cover, sheet }) {
    const total = 10 * book;
    const paper = total - 2 * cover;
    const answer = paper / sheet;
    return {
      stem: `A closed notebook is ${book} centimeters thick. Each of its two covers is ${cover} millimeters thick, and each sheet of paper between them is ${sheet} millimeter thick. How many sheets does the notebook contain? (1 centimeter = 10 millimeters)`,
      answer,
      solution: `The notebook is ${formatNumber(total)} millimeters thick, and the covers take up ${2 * cover}, leaving ${formatNumber(paper)} for the paper. Shift both decimal points two places to divide: ${formatNumber(100 * paper)} ÷ ${formatNumber(100 * sheet)} = ${formatNumber(answer)}.`,
      distractors: [
        [(total - cover) / sheet, 'subtracts only one cover.'],
        [total / sheet, 'ignores the covers.'],
        [
          (total + 2 * cover) / sheet,
          'adds the covers to the thickness instead of subtracting them.',
        ],
        [
          10 * answer,
          'shifts the decimal point one place farther in the dividend than in the divisor.',
        ],
      ],
    };
  },
  verify: ({ book, cover, sheet }) =>
    findOnly(range(1, 1000), (count) => isClose((count * sheet + 2 * cover) / 10, book)),
};
