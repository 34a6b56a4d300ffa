import { formatFraction } from '@ascentile/content/authoring';

const EXPONENTS = { x: 1, 'x²': 2, 'x³': 3, '1/x': -1, '1/x²': -2 };

export default {
  difficulty: -0.1,
  variants: [
    { condition: '−1 < x < 0', sample: -0.5, extreme: 'least', answer: '1/x' },
    { condition: '0 < x < 1', sample: 0.5, extreme: 'least', answer: 'x³' },
    { condition: 'x < −1', sample: -2, extreme: 'greatest', answer: 'x²' },
    { condition: '−1 < x < 0', sample: -0.5, extreme: 'greatest', answer: '1/x²' },
    { condition: 'x < −1', sample: -2, extreme: 'least', answer: 'x³' },
  ],
  build({ condition, sample, extreme, answer }) {
    const formatValue = (name) => formatFraction(sample ** EXPONENTS[name]);
    const others = Object.keys(EXPONENTS).filter((name) => name !== answer);
    return {
      stem: `If x is a number such that ${condition}, which of the following expressions has the ${extreme} value?`,
      answer,
      solution: `The order is the same throughout the interval, so test one convenient number, x = ${formatFraction(sample)}. Even powers are positive, odd powers keep the sign of x, and a reciprocal turns a small size into a large one. The ${extreme} value is ${answer} = ${formatValue(answer)}.`,
      distractors: [
        ...others.map((name) => [
          name,
          `equals ${formatValue(name)} at the test value, which is ${extreme === 'least' ? 'greater' : 'less'} than ${formatValue(answer)}.`,
        ]),
      ],
    };
  },
  verify({ sample, extreme }) {
    const x = sample * 1.3;
    const names = Object.keys(EXPONENTS).toSorted(
      (first, second) => x ** EXPONENTS[first] - x ** EXPONENTS[second],
    );
    return extreme === 'least' ? names[0] : names.at(-1);
  },
};
