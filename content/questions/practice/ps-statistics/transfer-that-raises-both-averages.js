import { findRoot, formatCount } from '@ascentile/content/authoring';

export default {
  difficulty: 2,
  variants: [
    { firstCount: 9, secondCount: 7, firstRise: 1, secondRise: 2, age: 36 },
    { firstCount: 6, secondCount: 9, firstRise: 2, secondRise: 1, age: 40 },
    { firstCount: 11, secondCount: 5, firstRise: 1, secondRise: 3, age: 42 },
    { firstCount: 7, secondCount: 8, firstRise: 2, secondRise: 1, age: 35 },
    { firstCount: 5, secondCount: 11, firstRise: 3, secondRise: 1, age: 38 },
  ],
  build({ firstCount, secondCount, firstRise, secondRise }) {
    const above = (firstCount - 1) * firstRise;
    const below = (secondCount + 1) * secondRise;
    return {
      stem: `Team P has ${firstCount} members and team Q has ${secondCount}. When one member moves from P to Q, the average (arithmetic mean) age of P rises by ${formatCount(firstRise, 'year')} and that of Q rises by ${formatCount(secondRise, 'year')}. Before the move, the average age of P was how many years greater than that of Q?`,
      answer: above + below,
      solution: `Leaving lifts the other ${firstCount - 1} members' average by ${firstRise}, so the mover is ${above} years below P's old average. Joining lifts the average of ${secondCount + 1} people by ${secondRise}, so the mover is ${below} years above Q's old average. The old averages are ${above} + ${below} = ${above + below} years apart.`,
      distractors: [
        [
          firstCount * firstRise + secondCount * secondRise,
          'is the difference between the averages after the move.',
        ],
        [firstRise + secondRise, 'adds the two rises without weighting them by team size.'],
        [below, "is the gap between the mover and Q's old average only."],
        [above, "is the gap between the mover and P's old average only."],
        [
          firstCount * firstRise + below,
          `spreads P's rise over ${firstCount} members, though only ${firstCount - 1} remain.`,
        ],
      ],
    };
  },
  verify({ firstCount, secondCount, firstRise, secondRise, age }) {
    const first = findRoot(
      (average) => (firstCount * average - age) / (firstCount - 1) - average - firstRise,
      0,
      200,
    );
    const second = findRoot(
      (average) => (secondCount * average + age) / (secondCount + 1) - average - secondRise,
      0,
      200,
    );
    return first - second;
  },
};
