import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.1,
  stem: 'On a tasting panel, exactly 5/8 of the judges preferred a new recipe. How many judges were on the panel?',
  approach:
    "People come in whole numbers, so the panel's size is a multiple of 8. Any other exact fraction adds another divisor.",
  listCases: () => listCases({ judges: range(8, 400, 8) }),
  getAnswer: ({ judges }) => judges,
  describeCase: ({ judges }) => `${formatNumber(judges)} judges`,
  statements: {
    count: {
      text: 'Exactly 9 judges did not prefer the new recipe.',
      holds: ({ judges }) => (3 * judges) / 8 === 9,
      reason: 'Nine is 3/8 of 24.',
    },
    between: {
      text: 'The panel had more than 18 but fewer than 30 judges.',
      holds: ({ judges }) => judges > 18 && judges < 30,
      reason: 'The only multiple of 8 in that range is 24.',
    },
    thirds: {
      text: 'Exactly 1/3 of the judges were chefs.',
      holds: ({ judges }) => judges % 3 === 0,
      reason: 'The size is a multiple of 24.',
    },
    ceiling: {
      text: 'The panel had fewer than 45 judges.',
      holds: ({ judges }) => judges < 45,
      reason: 'Five multiples of 8 are below 45.',
    },
    quarters: {
      text: 'Exactly 3/4 of the judges had served before.',
      holds: ({ judges }) => judges % 4 === 0,
      reason: 'Every multiple of 8 is already a multiple of 4.',
    },
  },
  variants: [
    { pair: ['count', 'thirds'], key: 'A', difficulty: -1.2 },
    { pair: ['quarters', 'between'], key: 'B', difficulty: 0.2 },
    {
      pair: ['thirds', 'ceiling'],
      key: 'C',
      difficulty: 0.4,
      together: 'The only multiple of 24 below 45 is 24.',
    },
    { pair: ['between', 'count'], key: 'D' },
    {
      pair: ['ceiling', 'quarters'],
      key: 'E',
      difficulty: -0.1,
      together: 'The size need not be a multiple of 32, only of 8.',
    },
  ],
};
