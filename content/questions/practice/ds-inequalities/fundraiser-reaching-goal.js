import { formatMoney, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  stem: 'A school fundraiser had two sources of money, a bake sale and a raffle. Did it raise more than $1,000 in all?',
  approach:
    'A yes needs floors that add to at least $1,000. A no needs ceilings that add to at most $1,000.',
  listCases: () => listCases({ bake: range(50, 1500, 25), raffle: range(50, 1500, 25) }),
  getAnswer: ({ bake, raffle }) => bake + raffle > 1000,
  describeCase: ({ bake, raffle }) =>
    `${formatMoney(bake)} from baking with ${formatMoney(raffle)} from the raffle`,
  statements: {
    smaller: {
      text: 'The source that raised less money raised $550.',
      holds: ({ bake, raffle }) => Math.min(bake, raffle) === 550 && bake !== raffle,
      reason: 'The other raised more, so the total exceeds $1,100.',
    },
    mean: {
      text: 'The two sources raised an average (arithmetic mean) of more than $520.',
      holds: ({ bake, raffle }) => bake + raffle > 1040,
      reason: 'The total exceeds $1,040.',
    },
    bake: {
      text: 'The bake sale raised more than $350.',
      holds: ({ bake }) => bake > 350,
      reason: 'The raffle is unknown.',
    },
    ratio: {
      text: 'The raffle raised at least twice as much as the bake sale.',
      holds: ({ bake, raffle }) => raffle >= 2 * bake,
      reason: 'No amount is given.',
    },
    ceiling: {
      text: 'The raffle raised less than $700.',
      holds: ({ raffle }) => raffle < 700,
      reason: 'The bake sale is unknown.',
    },
  },
  variants: [
    { pair: ['smaller', 'ceiling'], key: 'A', difficulty: -0.7 },
    { pair: ['ratio', 'mean'], key: 'B', difficulty: -1.2 },
    {
      pair: ['bake', 'ratio'],
      key: 'C',
      difficulty: -0.7,
      together: 'The total exceeds 350 + 700 = $1,050.',
    },
    { pair: ['mean', 'smaller'], key: 'D' },
    {
      pair: ['ceiling', 'bake'],
      key: 'E',
      difficulty: -1.1,
      together: 'One floor and one ceiling do not bound the total.',
    },
  ],
};
