import {
  findOnly,
  formatCount,
  listPrimeFactors,
  listSequences,
  range,
  sum,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  variants: [
    { atTwo: 3, atThree: 5, twos: 3, threes: 2 },
    { atTwo: 4, atThree: 7, twos: 2, threes: 3 },
    { atTwo: 5, atThree: 8, twos: 4, threes: 1 },
    { atTwo: 2, atThree: 3, twos: 5, threes: 2 },
    { atTwo: 7, atThree: 11, twos: 3, threes: 3 },
  ],
  build({ atTwo, atThree, twos, threes }) {
    const input = 2 ** twos * 3 ** threes;
    const atSix = atTwo + atThree;
    return {
      stem: `The function g satisfies g(ab) = g(a) + g(b) for all positive integers a and b. If g(4) = ${2 * atTwo} and g(6) = ${atSix}, what is the value of g(${input})?`,
      answer: twos * atTwo + threes * atThree,
      solution: `Break everything into primes. Since g(4) = g(2) + g(2), g(2) = ${atTwo}; then g(6) = g(2) + g(3) gives g(3) = ${atThree}. The number ${input} has ${twos} factors of 2 and ${formatCount(threes, 'factor')} of 3, so g(${input}) = ${twos} × ${atTwo} + ${threes} × ${atThree} = ${twos * atTwo + threes * atThree}.`,
      distractors: [
        [twos * atTwo + threes * atSix, 'uses g(6) as the value of g(3).'],
        [(input / 6) * atSix, 'assumes that g is proportional to its input.'],
        [twos * atTwo * threes * atThree, 'multiplies the contributions of the 2s and the 3s.'],
        [2 * twos * atTwo + threes * atThree, 'uses g(4) as the value of each factor of 2.'],
        [
          2 * twos * atTwo + threes * atSix,
          'uses g(4) for each factor of 2 and g(6) for each factor of 3.',
        ],
      ],
    };
  },
  verify({ atTwo, atThree, twos, threes }) {
    const evaluateG = (n, values) => sum(listPrimeFactors(n).map((prime) => values[prime - 2]));
    const values = findOnly(
      listSequences(range(0, 15), 2),
      (pair) => evaluateG(4, pair) === 2 * atTwo && evaluateG(6, pair) === atTwo + atThree,
    );
    return evaluateG(2 ** twos * 3 ** threes, values);
  },
};
