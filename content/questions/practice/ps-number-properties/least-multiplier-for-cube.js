import {
  formatNumber,
  formatPower,
  isWhole,
  listPrimeFactors,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  variants: [
    { exponents: [2, 1, 2] },
    { exponents: [4, 2, 1] },
    { exponents: [1, 2, 2] },
    { exponents: [3, 2, 1] },
    { exponents: [5, 1, 2] },
  ],
  build({ exponents }) {
    const primes = [2, 3, 5];
    const multiplyPowers = (getExponent) =>
      primes.reduce((product, prime, index) => product * prime ** getExponent(exponents[index]), 1);
    const number = multiplyPowers((exponent) => exponent);
    const answer = multiplyPowers((exponent) => (3 - (exponent % 3)) % 3);
    return {
      stem: `The product of ${formatNumber(number)} and the positive integer k is equal to the cube of an integer. What is the least possible value of k?`,
      answer,
      solution: `In a cube, every prime has an exponent that is a multiple of 3. Here ${formatNumber(number)} = ${primes.map((prime, index) => formatPower(prime, exponents[index])).join(' × ')}. Supplying just the missing factors takes k = ${listPrimeFactors(answer).join(' × ')} = ${answer}.`,
      distractors: [
        [multiplyPowers((exponent) => exponent % 2), 'makes the product a square, not a cube.'],
        [
          Math.round(Math.cbrt(number * answer)),
          'is the integer that is cubed, not the multiplier.',
        ],
        [
          multiplyPowers((exponent) => exponent % 3),
          'is what to divide by, not multiply by, to reach a cube.',
        ],
        [30, 'supplies one more of each prime, whatever it lacks.'],
        [8 * answer, 'gives a cube but includes three needless factors of 2.'],
        [answer / 5, 'supplies one factor of 5 too few.'],
      ],
    };
  },
  verify: ({ exponents: [a, b, c] }) =>
    range(1, 1000).find((k) => isWhole(Math.cbrt(k * 2 ** a * 3 ** b * 5 ** c))),
};
