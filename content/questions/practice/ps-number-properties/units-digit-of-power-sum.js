import { formatPower, range } from '@ascentile/content/authoring';

const listUnitsCycle = (base) => range(1, 4).map((exponent) => (base % 10) ** exponent % 10);
const getUnitsDigit = (base, exponent) => listUnitsCycle(base)[(exponent - 1) % 4];

export default {
  difficulty: 0.4,
  variants: [
    { a: 17, m: 35, b: 12, n: 22 },
    { a: 23, m: 42, b: 18, n: 27 },
    { a: 32, m: 44, b: 27, n: 31 },
    { a: 13, m: 51, b: 28, n: 30 },
    { a: 37, m: 26, b: 22, n: 39 },
  ],
  build({ a, m, b, n }) {
    const first = getUnitsDigit(a, m);
    const second = getUnitsDigit(b, n);
    const answer = (first + second) % 10;
    return {
      stem: `If the sum ${formatPower(a, m)} + ${formatPower(b, n)} were written out in full as an integer, what would its units digit be?`,
      answer,
      solution: `Units digits of powers repeat in cycles of four: ${listUnitsCycle(a).join(', ')} for ${a}, and ${listUnitsCycle(b).join(', ')} for ${b}. The exponents ${m} and ${n} fall at positions ${((m - 1) % 4) + 1} and ${((n - 1) % 4) + 1} of their cycles, giving ${first} and ${second}. Their sum ends in ${answer}.`,
      distractors: [
        [(a + b) % 10, 'adds the units digits of the bases and ignores the exponents.'],
        [(first * second) % 10, 'multiplies the two units digits instead of adding them.'],
        [first, 'is the units digit of the first term alone.'],
        [second, 'is the units digit of the second term alone.'],
        [
          (getUnitsDigit(a, m + 1) + getUnitsDigit(b, n + 1)) % 10,
          'goes one position too far in each cycle.',
        ],
        [
          (getUnitsDigit(a, m - 1) + getUnitsDigit(b, n - 1)) % 10,
          'stops one position short in each cycle.',
        ],
      ],
    };
  },
  verify: ({ a, m, b, n }) => Number((BigInt(a) ** BigInt(m) + BigInt(b) ** BigInt(n)) % 10n),
};
