import {
  countWhere,
  formatNumber,
  listDivisors,
  listPrimeFactors,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  variants: [
    { denominator: 420 },
    { denominator: 360 },
    { denominator: 660 },
    { denominator: 1050 },
    { denominator: 528 },
  ],
  build({ denominator }) {
    const factors = listPrimeFactors(denominator);
    const blocking = factors.filter((prime) => 10 % prime !== 0);
    const step = blocking[0] * blocking[1];
    const answer = denominator / step - 1;
    return {
      stem: `A list consists of the fractions with denominator ${formatNumber(denominator)} whose numerators are the integers from 1 to ${formatNumber(denominator - 1)}, inclusive. How many of the fractions in the list can be written as decimals with only finitely many nonzero digits?`,
      answer,
      solution: `Factor: ${formatNumber(denominator)} = ${factors.join(' × ')}. The decimal ends only if the numerator cancels every prime other than 2 and 5, so it must be a multiple of ${blocking.join(' × ')} = ${step}. The multiples of ${step} below ${formatNumber(denominator)} number ${answer + 1} − 1 = ${answer}.`,
      distractors: [
        [
          answer + 1,
          `includes the numerator ${formatNumber(denominator)}, which is not in the list.`,
        ],
        [
          denominator / blocking[1] - 1,
          `cancels one factor of ${blocking[1]} but leaves a ${blocking[0]} in the denominator.`,
        ],
        [step - 1, 'cancels the 2s and 5s instead of the other primes.'],
        [
          listDivisors(answer + 1).length - 1,
          'counts only the fractions that reduce to a numerator of 1.',
        ],
        [denominator - 1 - answer, 'counts the fractions that do not terminate.'],
      ],
    };
  },
  verify: ({ denominator }) =>
    countWhere(range(1, denominator - 1), (numerator) => (numerator * 1e8) % denominator === 0),
};
