import {
  binomial,
  factorial,
  formatPower,
  listCases,
  listSequences,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: -1,
  variants: [
    { letters: 4, digits: 5, length: 3 },
    { letters: 6, digits: 4, length: 3 },
    { letters: 3, digits: 6, length: 3 },
    { letters: 5, digits: 7, length: 2 },
    { letters: 8, digits: 9, length: 2 },
  ],
  build({ letters, digits, length }) {
    const strings = digits ** length;
    return {
      stem: `Each locker code at a gym consists of one of ${letters} letters followed by ${length} digits, each from 1 through ${digits}. If digits may be repeated, how many different codes are possible?`,
      answer: letters * strings,
      solution: `Fill the positions one at a time and multiply. The letter has ${letters} options, and because repeats are allowed, each digit has all ${digits}. That gives ${letters} × ${formatPower(digits, length)} = ${letters * strings} codes.`,
      distractors: [
        [
          letters * binomial(digits, length) * factorial(length),
          'does not allow a digit to repeat.',
        ],
        [
          letters * digits * length,
          `multiplies by ${length} instead of using ${digits} as a factor ${length} times.`,
        ],
        [letters + strings, 'adds the letter options instead of multiplying by them.'],
        [strings, 'leaves out the letter.'],
      ],
    };
  },
  verify: ({ letters, digits, length }) =>
    listCases({ letter: range(1, letters), number: listSequences(range(1, digits), length) })
      .length,
};
