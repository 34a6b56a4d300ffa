import { standardDeviation } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  variants: [
    { average: 30, deviation: 4, factor: 2, bonus: 5 },
    { average: 22, deviation: 6, factor: 3, bonus: 10 },
    { average: 40, deviation: 8, factor: 1.5, bonus: 6 },
    { average: 18, deviation: 3, factor: 4, bonus: 7 },
    { average: 26, deviation: 2, factor: 2.5, bonus: 8 },
  ],
  build({ average, deviation, factor, bonus }) {
    return {
      stem: `The raw scores on a placement test had a mean of ${average} and a standard deviation of ${deviation}. Each raw score was multiplied by ${factor}, and then ${bonus} was added to the result. What is the standard deviation of the new scores?`,
      answer: factor * deviation,
      solution: `Standard deviation measures distances from the mean. Multiplying every score by ${factor} multiplies those distances by ${factor}. Adding ${bonus} moves the scores and their mean together and changes no distance. The new value is ${factor} × ${deviation} = ${factor * deviation}.`,
      distractors: [
        [
          factor * deviation + bonus,
          `adds ${bonus} to the spread, but a shift leaves the spread alone.`,
        ],
        [factor ** 2 * deviation, 'squares the multiplier, as is done for variance.'],
        [factor * (deviation + bonus), `adds ${bonus} to the spread and then multiplies.`],
        [deviation, 'assumes that neither step changes the spread.'],
        [factor * average + bonus, 'is the new mean.'],
      ],
    };
  },
  verify: ({ average, deviation, factor, bonus }) =>
    standardDeviation(
      [average - deviation, average + deviation].map((score) => score * factor + bonus),
    ),
};
