import { formatPower, listPermutations } from '@ascentile/content/authoring';

const NAMES = ['a', 'b', 'c'];

export default {
  difficulty: 1,
  variants: [
    {
      powers: [
        [2, 7],
        [5, 3],
        [11, 2],
      ],
      scale: 12,
    },
    {
      powers: [
        [2, 8],
        [3, 5],
        [6, 3],
      ],
      scale: 15,
    },
    {
      powers: [
        [2, 6],
        [3, 4],
        [7, 2],
      ],
      scale: 13,
    },
    {
      powers: [
        [3, 5],
        [4, 4],
        [15, 2],
      ],
      scale: 11,
    },
    {
      powers: [
        [2, 9],
        [5, 4],
        [23, 2],
      ],
      scale: 14,
    },
  ],
  build({ powers, scale }) {
    const values = Object.fromEntries(
      powers.map(([base, exponent], index) => [NAMES[index], base ** exponent]),
    );
    const answer = NAMES.toSorted((x, y) => values[x] - values[y]).join(' < ');
    const describeError = ([x, y, z]) => {
      const [larger, smaller] = values[x] > values[y] ? [x, y] : [y, z];
      return `puts ${larger} below ${smaller}, but ${values[larger]} is greater than ${values[smaller]}.`;
    };
    return {
      stem: `${powers.map(([base, exponent], index) => `${NAMES[index]} = ${formatPower(base, exponent * scale)}`).join('\n\n')}\n\nWhich of the following lists the three numbers defined above in order from least to greatest?`,
      answer,
      solution: `The bases cannot all be matched, but the exponents can, because each is a multiple of ${scale}. Rewrite: ${powers.map(([base, exponent], index) => `${NAMES[index]} = ${formatPower(`(${formatPower(base, exponent)})`, scale)} = ${formatPower(base ** exponent, scale)}`).join(', ')}. With equal exponents, the bases decide the order: ${answer}.`,
      distractors: listPermutations(NAMES)
        .filter((order) => order.join(' < ') !== answer)
        .map((order) => [order.join(' < '), describeError(order)]),
    };
  },
  verify: ({ powers, scale }) =>
    powers
      .map(([base, exponent], index) => ({
        name: NAMES[index],
        logarithm: exponent * scale * Math.log(base),
      }))
      .sort((x, y) => x.logarithm - y.logarithm)
      .map(({ name }) => name)
      .join(' < '),
};
