import { mean, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -1.2,
  variants: [
    { target: 500, over: [9, 7, 6], under: [4, 8] },
    { target: 250, over: [12, 5, 8], under: [3, 7] },
    { target: 400, over: [11, 15, 9], under: [6, 9] },
  ],
  build({ target, over, under }) {
    const net = sum(over) - sum(under);
    return {
      stem: `An inspector weighed five bags of rice, each labeled ${target} grams. Three were heavier than labeled, by ${over[0]}, ${over[1]}, and ${over[2]} grams, and two were lighter, by ${under[0]} and ${under[1]} grams. What was the average (arithmetic mean) weight of the bags, in grams?`,
      answer: target + net / 5,
      solution: `Average the differences from the label instead of the weights. They net to ${sum(over)} − ${sum(under)} = ${net} grams, or ${net / 5} grams per bag, so the mean is ${target + net / 5}.`,
      distractors: [
        [target + net, 'does not divide the net excess among the bags.'],
        [target + (sum(over) + sum(under)) / 5, 'counts the light bags as heavy.'],
        [target + sum(over) / 5, 'ignores the shortfall of the light bags.'],
        [target + Math.min(...over), 'is the median weight.'],
        [target - net / 5, 'subtracts the average excess instead of adding it.'],
      ],
    };
  },
  verify: ({ target, over, under }) =>
    mean([...over.map((grams) => target + grams), ...under.map((grams) => target - grams)]),
};
