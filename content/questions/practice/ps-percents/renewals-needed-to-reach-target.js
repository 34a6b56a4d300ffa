import { findOnly, formatPercent, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  variants: [
    { done: 60, rate: 70, target: 76 },
    { done: 75, rate: 60, target: 66 },
    { done: 40, rate: 55, target: 70 },
    { done: 80, rate: 65, target: 70 },
    { done: 70, rate: 50, target: 59 },
  ],
  build({ done, rate, target }) {
    const secured = (done * rate) / 100;
    const needed = target - secured;
    const answer = (100 * needed) / (100 - done);
    return {
      stem: `A museum has heard from ${done} percent of its members, and ${rate} percent of those members have renewed their memberships. What percent of the remaining members must renew for exactly ${target} percent of all the members to have renewed?`,
      answer,
      format: formatPercent,
      solution: `Suppose that there are 100 members. Of the ${done} who have replied, ${secured} renewed. The museum needs ${target}, so ${needed} of the remaining ${100 - done} must renew. That is ${formatPercent(answer)}.`,
      distractors: [
        [2 * target - rate, 'treats the two groups of members as equal in size.'],
        [needed, 'measures the renewals still needed against all the members.'],
        [target - rate, 'is only the gap between the two rates.'],
        [target, 'would not make up the shortfall in the first group.'],
      ],
    };
  },
  verify: ({ done, rate, target }) =>
    findOnly(range(0, 100), (percent) => done * rate + (100 - done) * percent === 100 * target),
};
