import { findRoot, formatNumber, formatPercent } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { shrink: 20, rise: 12, bonus: 25 },
    { shrink: 25, rise: 8, bonus: 20 },
    { shrink: 10, rise: 35, bonus: 20 },
    { shrink: 20, rise: 32, bonus: 10 },
    { shrink: 30, rise: 5, bonus: 25 },
  ],
  build({ shrink, rise, bonus }) {
    const weight = ((100 - shrink) * (100 + bonus)) / 100;
    const answer = (100 * (100 + rise)) / weight - 100;
    return {
      stem: `A company cut the weight of its box of cereal by ${shrink} percent and raised the price of the box by ${rise} percent. Later it put ${bonus} percent more cereal in the new box without changing the price again. The final price per ounce was what percent greater than the original price per ounce?`,
      answer,
      format: formatPercent,
      solution: `Start with 100 ounces for 100 cents. The weight falls to ${100 - shrink} and then rises by ${bonus}% of that, to ${weight}, while the price becomes ${100 + rise}. The price per ounce is ${100 + rise}/${weight} = ${formatNumber(1 + answer / 100)} cents, up ${formatPercent(answer)}.`,
      distractors: [
        [shrink + rise - bonus, 'adds and subtracts percents that have different bases.'],
        [
          (100 * (100 + rise)) / (100 - shrink) - 100,
          'is the increase before the extra cereal was added.',
        ],
        [
          (100 * (100 + rise)) / (100 - shrink) - 100 - bonus,
          `subtracts ${bonus} points instead of dividing by ${1 + bonus / 100}.`,
        ],
        [100 + answer, 'is the final unit price as a percent of the original.'],
        [rise, 'assumes that the two changes in weight cancel.'],
        [shrink + rise, 'adds the first two changes and ignores the third.'],
      ],
    };
  },
  verify({ shrink, rise, bonus }) {
    const ounces = 16 * (1 - shrink / 100) * (1 + bonus / 100);
    return findRoot(
      (percent) => ounces * 0.25 * (1 + percent / 100) - 4 * (1 + rise / 100),
      -50,
      200,
    );
  },
};
