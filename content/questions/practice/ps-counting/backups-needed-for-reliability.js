import { formatFraction, formatNumber, formatPower } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  variants: [
    { failure: 1 / 2, oneIn: 100 },
    { failure: 1 / 3, oneIn: 200 },
    { failure: 1 / 4, oneIn: 1000 },
    { failure: 1 / 2, oneIn: 50 },
    { failure: 1 / 3, oneIn: 500 },
  ],
  build({ failure, oneIn }) {
    const base = Math.round(1 / failure);
    const answer = Math.ceil(Math.log(oneIn) / Math.log(base));
    return {
      stem: `Each time a sensor transmits a reading, the probability that the reading is received is ${formatFraction(1 - failure)}, independently of other attempts. What is the least number of attempts for which the probability that the reading is received at least once exceeds ${formatNumber(100 - 100 / oneIn)} percent?`,
      answer,
      solution: `The reading is lost only if every attempt fails, which has probability (1/${base})ⁿ. That must be less than 1/${formatNumber(oneIn)}, so ${base}ⁿ must exceed ${formatNumber(oneIn)}. Since ${formatPower(base, answer - 1)} = ${base ** (answer - 1)} and ${formatPower(base, answer)} = ${formatNumber(base ** answer)}, it takes ${answer} attempts.`,
      distractors: [
        [
          answer - 1,
          `leaves a 1/${base ** (answer - 1)} chance of failure, which is still too high.`,
        ],
        [2, 'adds the chances of success, as though two attempts made it certain.'],
        [
          Math.floor(oneIn / base) + 1,
          `multiplies ${base} by n instead of raising it to the power n.`,
        ],
        [
          oneIn,
          `assumes that a failure rate of 1 in ${formatNumber(oneIn)} takes that many attempts.`,
        ],
      ],
    };
  },
  verify({ failure, oneIn }) {
    let received = 0;
    let attempts = 0;
    while (received <= 1 - 1 / oneIn) {
      received += (1 - received) * (1 - failure);
      attempts++;
    }
    return attempts;
  },
};
