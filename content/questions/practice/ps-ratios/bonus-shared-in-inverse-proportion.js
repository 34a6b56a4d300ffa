import { findRoot, formatMoney, lcm, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  variants: [
    { errors: [2, 3, 6], pool: 6600 },
    { errors: [2, 4, 5], pool: 20900 },
    { errors: [3, 4, 6], pool: 11700 },
    { errors: [2, 3, 4], pool: 23400 },
    { errors: [2, 5, 10], pool: 13600 },
  ],
  build({ errors: [a, b, c], pool }) {
    const multiple = lcm(lcm(a, b), c);
    const parts = [a, b, c].map((count) => multiple / count);
    const unit = pool / sum(parts);
    const answer = parts[0] * unit;
    const errorCount = a + b + c;
    return {
      stem: `A bonus of ${formatMoney(pool)} is divided among three proofreaders so that each one's share is inversely proportional to the number of errors that he or she missed. They missed ${a}, ${b}, and ${c} errors. What is the largest of the three shares?`,
      answer,
      format: formatMoney,
      solution: `The shares are in the ratio 1/${a} : 1/${b} : 1/${c}. Multiply through by ${multiple} to get ${parts.join(' : ')}, which is ${sum(parts)} parts of ${formatMoney(unit)}. The largest share is ${parts[0]} parts, or ${formatMoney(answer)}.`,
      distractors: [
        [
          (pool * c) / errorCount,
          `reverses the ratio to ${c} : ${b} : ${a} instead of taking reciprocals.`,
        ],
        [
          (pool * (b + c)) / (2 * errorCount),
          'makes each share proportional to the errors that the other two missed.',
        ],
        [parts[1] * unit, 'is the middle share.'],
        [parts[2] * unit, 'is the smallest share.'],
        [
          (pool * a) / errorCount,
          'gives the best proofreader a share in direct proportion to errors.',
        ],
        [pool / a, `takes 1/${a} of the bonus, although the reciprocals do not add up to 1.`],
      ],
    };
  },
  verify: ({ errors, pool }) =>
    findRoot((share) => sum(errors.map((count) => (share * errors[0]) / count)) - pool, 0, pool),
};
