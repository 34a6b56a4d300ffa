import { findRoot, formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  variants: [
    { rise: 20, fall: 10, net: 8 },
    { rise: 25, fall: 5, net: 5 },
    { rise: 30, fall: 10, net: 4 },
    { rise: 40, fall: 20, net: 5 },
    { rise: 50, fall: 10, net: 14 },
  ],
  build({ rise, fall, net }) {
    const oldShare = (net + fall) / (rise + fall);
    const answer = (oldShare * (100 + rise)) / (100 + net);
    return {
      stem: `A magazine's revenue comes only from subscriptions and advertising. This year subscription revenue was ${rise} percent higher than last year, advertising revenue was ${fall} percent lower, and total revenue was ${net} percent higher. What fraction of this year's total revenue came from subscriptions?`,
      answer,
      format: formatFraction,
      solution: `The overall change is an average weighted by last year's revenues. It lies ${net + fall} points along the ${rise + fall} from −${fall}% to ${rise}%, so subscriptions were ${formatFraction(oldShare)} of last year's total. This year's share is ${formatFraction(oldShare)} × ${100 + rise}/${100 + net} = ${formatFraction(answer)}.`,
      distractors: [
        [oldShare, 'is the share of last year’s revenue.'],
        [
          (oldShare * (100 + rise)) / 100,
          'compares this year’s subscriptions with last year’s total.',
        ],
        [1 - answer, 'is advertising’s share of this year’s revenue.'],
        [rise / (rise + fall), 'divides the revenue in the ratio of the two percent changes.'],
        [1 - oldShare, 'is advertising’s share of last year’s revenue.'],
        [(100 + rise) / (200 + rise - fall), 'assumes that the two sources were equal last year.'],
      ],
    };
  },
  verify({ rise, fall, net }) {
    const advertising = findRoot(
      (amount) => 100 + rise + amount * (1 - fall / 100) - (100 + amount) * (1 + net / 100),
      0,
      1e4,
    );
    return (100 + rise) / (100 + rise + advertising * (1 - fall / 100));
  },
};
