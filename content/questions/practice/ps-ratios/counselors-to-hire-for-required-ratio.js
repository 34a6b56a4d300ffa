import { range } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  variants: [
    { children: 72, current: 9, joining: 14, limit: 6 },
    { children: 84, current: 12, joining: 9, limit: 7 },
    { children: 60, current: 10, joining: 13, limit: 4 },
    { children: 96, current: 8, joining: 15, limit: 5 },
    { children: 90, current: 15, joining: 16, limit: 8 },
  ],
  build({ children, current, joining, limit }) {
    const staff = children / current;
    const total = children + joining;
    const needed = Math.ceil(total / limit);
    const answer = needed - staff;
    return {
      stem: `A day camp has ${children} children, and its ratio of children to counselors is ${current} to 1. If ${joining} more children enroll, what is the least number of additional counselors needed for the ratio of children to counselors to be at most ${limit} to 1?`,
      answer,
      solution: `The camp has ${children}/${current} = ${staff} counselors. With ${total} children, ${needed - 1} counselors would cover only ${(needed - 1) * limit}, so it needs ${needed}. That is ${answer} more than it has.`,
      distractors: [
        [answer - 1, 'rounds down, which leaves the ratio above the limit.'],
        [needed, 'is the total number of counselors needed.'],
        [Math.ceil(joining / limit), 'provides only for the new children.'],
        [Math.ceil(children / limit) - staff, 'ignores the new children.'],
        [needed - 1, 'rounds down and also counts the present counselors.'],
        [current - limit, 'subtracts the two ratios.'],
      ],
    };
  },
  verify: ({ children, current, joining, limit }) =>
    range(0, 100).find((hired) => (children + joining) / (children / current + hired) <= limit),
};
