import { findRoot, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { tests: [70, 76, 82], final: 96 },
    { tests: [84, 90, 93], final: 69 },
    { tests: [62, 68, 74], final: 88 },
  ],
  build({ tests, final }) {
    const total = sum(tests);
    return {
      stem: `Rohan scored ${tests[0]}, ${tests[1]}, and ${tests[2]} on three tests and ${final} on the final exam. His course grade is a weighted average in which the final exam counts twice as much as each test. What is his course grade?`,
      answer: (total + 2 * final) / 5,
      solution: `Count the final as two scores, making five in all. They total ${total} + 2 × ${final} = ${total + 2 * final}, and dividing by 5 gives ${(total + 2 * final) / 5}.`,
      distractors: [
        [(total + final) / 4, 'gives the final the same weight as a test.'],
        [(total / 3 + final) / 2, 'makes the final count as much as all three tests together.'],
        [(total + final) / 5, 'divides by 5 but counts the final only once.'],
        [total / 3, 'leaves out the final.'],
      ],
    };
  },
  verify: ({ tests, final }) =>
    findRoot((grade) => sum([...tests, final, final].map((score) => score - grade)), 0, 100),
};
