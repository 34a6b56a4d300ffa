import { findOnly, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.1,
  variants: [
    { top: 3, bottom: 4, shift: 12, base: 24, result: 60 },
    { top: 2, bottom: 5, shift: 15, base: 20, result: 50 },
    { top: 2, bottom: 3, shift: 9, base: 18, result: 48 },
    { top: 4, bottom: 5, shift: 20, base: 40, result: 100 },
    { top: 3, bottom: 5, shift: 15, base: 30, result: 75 },
  ],
  build({ top, bottom, shift, base, result }) {
    const inside = ((result - base) * bottom) / top;
    const answer = inside + shift;
    return {
      stem: `A moving company estimates the time T, in minutes, needed to load n boxes by the formula \\( T = \\frac{${top}}{${bottom}}(n-${shift}) + ${base} \\). For how many boxes is the estimated time ${result} minutes?`,
      answer,
      solution: `Undo the operations in reverse order. Subtract ${base} from ${result} to get ${result - base}. Multiply by ${bottom}/${top} to get n − ${shift} = ${inside}. Then add ${shift}: n = ${answer}.`,
      distractors: [
        [inside, `is n − ${shift}.`],
        [inside - shift, `subtracts ${shift} in the last step instead of adding it.`],
        [
          ((result - base) * top) / bottom + shift,
          `multiplies by ${top}/${bottom} instead of by its reciprocal.`,
        ],
        [((result - shift) * top) / bottom + base, `substitutes ${result} for n instead of for T.`],
        [((result + base) * bottom) / top + shift, `adds ${base} instead of subtracting it.`],
      ],
    };
  },
  verify: ({ top, bottom, shift, base, result }) =>
    findOnly(range(1, 500), (n) => isClose((top / bottom) * (n - shift) + base, result)),
};
