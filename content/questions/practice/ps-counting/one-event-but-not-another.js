import { formatNumber, listSequences, mean, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  variants: [
    { first: 0.8, second: 0.3 },
    { first: 0.7, second: 0.4 },
    { first: 0.9, second: 0.2 },
    { first: 0.6, second: 0.25 },
    { first: 0.85, second: 0.4 },
  ],
  build({ first, second }) {
    return {
      stem: `The probability that a supplier ships an order on time is ${first}, and the probability that customs inspects the order is ${second}. If these events are independent, what is the probability that the order is shipped on time and is NOT inspected?`,
      answer: first * (1 - second),
      solution: `The chance of no inspection is 1 − ${second} = ${formatNumber(1 - second)}. For independent events, the chance that both occur is the product of their chances: ${first} × ${formatNumber(1 - second)} = ${formatNumber(first * (1 - second))}.`,
      distractors: [
        [first * second, 'is the probability of being on time and inspected.'],
        [first - second, 'subtracts the probabilities, as if every inspected order were on time.'],
        [(1 - first) * (1 - second), 'is the probability of being late and not inspected.'],
        [(1 - first) * second, 'takes the complement of the wrong event.'],
      ],
    };
  },
  verify: ({ first, second }) =>
    mean(
      listSequences(range(0.025, 1, 0.05), 2).map(([shipping, customs]) =>
        Number(shipping < first && customs > second),
      ),
    ),
};
