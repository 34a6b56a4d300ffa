import { findOnly, formatNumber, listSequences } from '@ascentile/content/authoring';

const POWER_MARKS = ['', '', '²', '³'];
const formatProduct = (exponents) =>
  exponents
    .map((exponent, index) => (exponent ? 'xyz'[index] + POWER_MARKS[exponent] : ''))
    .join('');
const evaluateProduct = (exponents, values) =>
  exponents.reduce((product, exponent, index) => product * values[index] ** exponent, 1);
const listAllowedValues = ({ negative, positive }, domain) =>
  listSequences(domain, 3).filter(
    (values) => evaluateProduct(negative, values) < 0 && evaluateProduct(positive, values) > 0,
  );

export default {
  difficulty: 0.2,
  variants: [
    {
      negative: [1, 2, 3],
      positive: [1, 1, 0],
      choices: [
        [0, 1, 1],
        [1, 1, 1],
        [0, 0, 1],
        [2, 1, 0],
        [1, 0, 2],
      ],
      deduction: 'x and z have opposite signs, while x and y have the same sign',
    },
    {
      negative: [3, 1, 2],
      positive: [0, 1, 1],
      choices: [
        [1, 0, 1],
        [1, 1, 1],
        [1, 0, 0],
        [0, 2, 1],
        [2, 1, 0],
      ],
      deduction: 'x and y have opposite signs, while y and z have the same sign',
    },
    {
      negative: [1, 1, 1],
      positive: [1, 2, 1],
      choices: [
        [2, 1, 0],
        [1, 1, 0],
        [0, 1, 1],
        [1, 0, 2],
        [0, 2, 1],
      ],
      deduction: 'xz is positive, and then y has to be negative',
    },
    {
      negative: [2, 3, 0],
      positive: [1, 1, 1],
      choices: [
        [1, 0, 3],
        [1, 1, 0],
        [0, 1, 1],
        [1, 2, 0],
        [2, 0, 1],
      ],
      deduction: 'y is negative, and then x and z have opposite signs',
    },
    {
      negative: [0, 1, 3],
      positive: [3, 1, 1],
      choices: [
        [1, 2, 0],
        [1, 1, 0],
        [1, 0, 1],
        [0, 1, 2],
        [2, 0, 1],
      ],
      deduction: 'yz is negative, and then x has to be negative',
    },
  ],
  build(variant) {
    const {
      negative,
      positive,
      choices: [key, ...others],
      deduction,
    } = variant;
    const allowed = listAllowedValues(variant, [1, -1]);
    return {
      stem: `The numbers x, y, and z are such that ${formatProduct(negative)} is negative and ${formatProduct(positive)} is positive. Which of the following must be negative?`,
      answer: formatProduct(key),
      solution: `None of the numbers is zero, so an even power is positive and an odd power has the sign of its base. The two facts therefore say that ${deduction}. It follows that ${formatProduct(key)} is negative.`,
      distractors: others.map((exponents) => {
        const [x, y, z] = allowed
          .find((values) => evaluateProduct(exponents, values) > 0)
          .map(formatNumber);
        return [formatProduct(exponents), `is positive when x = ${x}, y = ${y} and z = ${z}.`];
      }),
    };
  },
  verify(variant) {
    const allowed = listAllowedValues(variant, [-3, -0.5, 0, 0.5, 2]);
    return formatProduct(
      findOnly(variant.choices, (exponents) =>
        allowed.every((values) => evaluateProduct(exponents, values) < 0),
      ),
    );
  },
};
