import { range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.1,
  variants: [
    { people: 24, days: 30, elapsed: 10, extra: 6 },
    { people: 30, days: 40, elapsed: 16, extra: 10 },
    { people: 18, days: 36, elapsed: 12, extra: 6 },
    { people: 40, days: 25, elapsed: 10, extra: 10 },
    { people: 20, days: 42, elapsed: 14, extra: 8 },
  ],
  build({ people, days, elapsed, extra }) {
    const left = days - elapsed;
    const newTotal = people + extra;
    const answer = (people * left) / newTotal;
    return {
      stem: `A research station had enough food for its ${people} staff members for ${days} days. After ${elapsed} days, ${extra} more people arrived, bringing no food. If everyone eats at the same constant rate, for how many days after their arrival will the food last?`,
      answer,
      solution: `When the newcomers arrive, the food left would feed ${people} people for ${left} days, which is ${people * left} daily rations. Shared among ${newTotal} people, it lasts ${people * left}/${newTotal} = ${answer} days.`,
      distractors: [
        [left, 'ignores the new arrivals.'],
        [(people * days) / newTotal, 'shares out the original supply, though some has been eaten.'],
        [answer + elapsed, 'counts from the first day rather than from the arrival.'],
        [(people * days) / newTotal - elapsed, 'has the newcomers eating from the first day.'],
      ],
    };
  },
  verify: ({ people, days, elapsed, extra }) =>
    range(0, 200).findLast((day) => people * elapsed + (people + extra) * day <= people * days),
};
