import { formatPower } from '@ascentile/content/authoring';

const createPower = (exponent) => ({ text: formatPower(2, exponent), value: exponent });

export default {
  difficulty: -1.2,
  variants: [
    { drive: 36, file: 12, countExponent: 2 },
    { drive: 40, file: 20, countExponent: 3 },
    { drive: 30, file: 10, countExponent: 4 },
  ],
  build: ({ drive, file, countExponent }) => ({
    stem: `An archive has ${2 ** countExponent} empty drives, each of which can store ${formatPower(2, drive)} bytes. How many files of ${formatPower(2, file)} bytes each can the drives store altogether?`,
    answer: createPower(drive - file + countExponent),
    solution: `To divide powers of one base, subtract the exponents: each drive holds ${formatPower(2, drive - file)} files. There are ${2 ** countExponent} = ${formatPower(2, countExponent)} drives, and multiplying adds the exponents, giving ${formatPower(2, drive - file + countExponent)}.`,
    distractors: [
      [createPower(drive - file), 'counts the files on only one drive.'],
      [
        createPower(drive / file + countExponent),
        'divides the exponents instead of subtracting them.',
      ],
      [
        createPower(drive - file - countExponent),
        'divides by the number of drives instead of multiplying.',
      ],
      [createPower(drive / file), 'divides the exponents and counts only one drive.'],
    ],
  }),
  verify: ({ drive, file, countExponent }) =>
    Math.log2((2 ** countExponent * 2 ** drive) / 2 ** file),
};
