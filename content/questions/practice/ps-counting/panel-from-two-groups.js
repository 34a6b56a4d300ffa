import {
  binomial,
  countWhere,
  factorial,
  listCombinations,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: -0.1,
  variants: [
    { engineers: 6, designers: 4, engineerSeats: 2, designerSeats: 2 },
    { engineers: 5, designers: 6, engineerSeats: 3, designerSeats: 2 },
    { engineers: 7, designers: 4, engineerSeats: 2, designerSeats: 3 },
    { engineers: 6, designers: 5, engineerSeats: 3, designerSeats: 2 },
    { engineers: 8, designers: 3, engineerSeats: 2, designerSeats: 2 },
  ],
  build({ engineers, designers, engineerSeats, designerSeats }) {
    const engineerWays = binomial(engineers, engineerSeats);
    const designerWays = binomial(designers, designerSeats);
    const answer = engineerWays * designerWays;
    return {
      stem: `A review panel is to consist of ${engineerSeats} engineers and ${designerSeats} designers, chosen from a firm's ${engineers} engineers and ${designers} designers. How many different panels can be formed?`,
      answer,
      solution: `Order within a panel does not matter, so use combinations. The engineers can be chosen in C(${engineers}, ${engineerSeats}) = ${engineerWays} ways and the designers in C(${designers}, ${designerSeats}) = ${designerWays} ways. Any choice of one goes with any choice of the other: ${engineerWays} × ${designerWays} = ${answer}.`,
      distractors: [
        [engineerWays + designerWays, 'adds the two counts instead of multiplying them.'],
        [
          binomial(engineers + designers, engineerSeats + designerSeats),
          'chooses from everyone and ignores the required mix.',
        ],
        [
          answer * factorial(engineerSeats) * factorial(designerSeats),
          'counts each order of selection as a different panel.',
        ],
        [engineers * designers, 'chooses only one person from each group.'],
        [answer * factorial(engineerSeats), 'forgets to divide out the orders of the engineers.'],
      ],
    };
  },
  verify: ({ engineers, designers, engineerSeats, designerSeats }) =>
    countWhere(
      listCombinations(range(1, engineers + designers), engineerSeats + designerSeats),
      (panel) => countWhere(panel, (person) => person <= engineers) === engineerSeats,
    ),
};
