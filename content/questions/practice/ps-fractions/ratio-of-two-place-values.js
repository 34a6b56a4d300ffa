import { formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: -1.1,
  variants: [
    { numeral: '581.429', left: 8, right: 2 },
    { numeral: '617.534', left: 6, right: 3 },
    { numeral: '49.173', left: 9, right: 3 },
    { numeral: '165.782', left: 6, right: 2 },
    { numeral: '803.47', left: 8, right: 4 },
  ],
  build({ numeral, left, right }) {
    const point = numeral.indexOf('.');
    const leftValue = left * 10 ** (point - numeral.indexOf(left) - 1);
    const scale = 10 ** (numeral.indexOf(right) - point);
    const answer = (leftValue * scale) / right;
    return {
      stem: `In the decimal ${numeral}, the value represented by the digit ${left} is how many times the value represented by the digit ${right}?`,
      answer,
      solution: `The ${left} represents ${leftValue} and the ${right} represents ${formatNumber(right / scale)}. To divide, multiply both by ${formatNumber(scale)} so that the divisor is a whole number: ${formatNumber(leftValue * scale)} ÷ ${right} = ${formatNumber(answer)}.`,
      distractors: [
        [(answer * right) / left, 'compares the two places but ignores the digits in them.'],
        [
          answer / 10,
          'counts only the digits between the two, one fewer than the number of steps.',
        ],
        [left / right, 'compares the digits but ignores their places.'],
        [(leftValue * right) / scale, 'multiplies the two values instead of dividing.'],
        [answer * 10, 'counts the decimal point as a place.'],
      ],
    };
  },
  verify({ numeral, left, right }) {
    const getDigitValue = (digit) => Number(numeral) - Number(numeral.replace(digit, '0'));
    return Math.round(getDigitValue(left) / getDigitValue(right));
  },
};
