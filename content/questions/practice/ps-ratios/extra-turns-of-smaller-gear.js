import { countWhere, formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { large: 48, small: 18, turns: 24 },
    { large: 60, small: 24, turns: 30 },
    { large: 45, small: 20, turns: 36 },
    { large: 56, small: 16, turns: 28 },
    { large: 42, small: 12, turns: 14 },
  ],
  build({ large, small, turns }) {
    const smallTurns = (turns * large) / small;
    const answer = smallTurns - turns;
    return {
      stem: `A gear with ${large} teeth meshes with a gear with ${small} teeth, so that the number of turns each gear makes is inversely proportional to its number of teeth. While the larger gear makes ${turns} turns, how many more turns than that does the smaller gear make?`,
      answer,
      solution: `In an inverse proportion the product stays fixed. Teeth times turns is ${large} × ${turns} = ${formatNumber(large * turns)}, so the smaller gear makes ${formatNumber(large * turns)}/${small} = ${smallTurns} turns. That is ${answer} more than ${turns}.`,
      distractors: [
        [smallTurns, 'is the smaller gear’s total number of turns.'],
        [
          turns - (turns * small) / large,
          'uses a direct proportion and then takes the difference.',
        ],
        [large - small, 'is the difference in teeth, not in turns.'],
        [(turns * small) / large, 'makes the turns directly proportional to the teeth.'],
        [smallTurns + turns, 'adds the two numbers of turns.'],
      ],
    };
  },
  verify: ({ large, small, turns }) =>
    countWhere(range(1, large * turns), (tooth) => tooth % small === 0) - turns,
};
