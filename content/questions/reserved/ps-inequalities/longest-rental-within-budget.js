import { range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.1,
  variants: [
    { first: 14, later: 4, budget: 45 },
    { first: 20, later: 6, budget: 70 },
    { first: 18, later: 5, budget: 72 },
  ],
  build({ first, later, budget }) {
    const extra = Math.floor((budget - first) / later);
    return {
      stem: `Renting a floor sander costs $${first} for the first hour and $${later} for each additional hour. What is the greatest whole number of hours for which the sander can be rented for no more than $${budget}?`,
      answer: extra + 1,
      solution: `After the first hour, $${budget - first} remains. The number n of additional hours must satisfy ${later}n ≤ ${budget - first}, so n is at most ${extra}. With the first hour, that makes ${extra + 1} hours.`,
      distractors: [
        [extra, 'counts only the additional hours.'],
        [extra + 2, 'rounds the additional hours up, which breaks the budget.'],
        [Math.floor(budget / later), 'charges every hour at the lower rate.'],
        [Math.floor(budget / first), 'charges every hour at the first-hour rate.'],
        [Math.floor(budget / (first + later)), 'charges both rates for every hour.'],
      ],
    };
  },
  verify: ({ first, later, budget }) =>
    range(1, 50).findLast((hours) => first + later * (hours - 1) <= budget),
};
