import {
  formatNumber,
  formatPercent,
  isClose,
  isWhole,
  listCases,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  stem: 'A batch of apricots was dried, losing water and nothing else. By what percent did the weight of the batch decrease?',
  approach:
    'The solids do not change. If their share of the weight is multiplied by k, the total weight is divided by k.',
  listCases: () =>
    listCases({ before: range(50, 90, 5), after: range(10, 80, 5), weight: range(20, 200, 20) })
      .filter(({ before, after }) => after < before)
      .map((batch) => ({
        ...batch,
        dried: (batch.weight * (100 - batch.before)) / (100 - batch.after),
      }))
      .filter(({ weight, dried }) => isWhole((200 * dried) / weight)),
  getAnswer: ({ weight, dried }) => 100 * (1 - dried / weight),
  describeCase: ({ before, after, weight }) =>
    `${formatNumber(weight)} kg going from ${formatNumber(before)}% to ${formatNumber(after)}% water`,
  format: formatPercent,
  statements: {
    solids: {
      text: 'The percent of the weight that was not water was 4 times as great after drying as before.',
      holds: ({ before, after }) => 100 - after === 4 * (100 - before),
      reason: 'The same solids are 4 times the share, so the weight fell to 1/4, a drop of 75%.',
    },
    lost: {
      text: 'The water lost weighed 3 times as much as the dried batch.',
      holds: ({ weight, dried }) => isClose(weight - dried, 3 * dried),
      reason: 'Three parts in 4 were lost, or 75%.',
    },
    before: {
      text: 'Before drying, the batch was 80 percent water by weight.',
      holds: ({ before }) => before === 80,
      reason: 'How much of that water was lost is unknown.',
    },
    after: {
      text: 'After drying, the batch was 20 percent water by weight.',
      holds: ({ after }) => after === 20,
      reason: 'The starting share of water is unknown.',
    },
    points: {
      text: 'The percent of the weight that was water fell by 60 percentage points.',
      holds: ({ before, after }) => before - after === 60,
      reason: "A change in points does not give the ratio of the solids' shares.",
    },
    weight: {
      text: 'The batch weighed 100 kilograms before drying.',
      holds: ({ weight }) => weight === 100,
      reason: 'The final weight is unknown.',
    },
  },
  variants: [
    { pair: ['solids', 'before'], key: 'A', difficulty: 1.9 },
    { pair: ['points', 'lost'], key: 'B', difficulty: 1.1 },
    {
      pair: ['before', 'after'],
      key: 'C',
      difficulty: 1.2,
      together: 'Solids went from 20% to 80% of the weight, so the weight fell by 75%.',
    },
    { pair: ['lost', 'solids'], key: 'D', difficulty: 1.8 },
    {
      pair: ['weight', 'points'],
      key: 'E',
      together: 'The starting weight has no effect on a percent.',
    },
  ],
};
