import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  stem: 'A builder has applied for a water permit and a road permit. Is the probability that both permits will be granted greater than 0.3?',
  approach:
    'P(both) = P(water) + P(road) − P(at least one). The two probabilities may be multiplied only if the decisions are independent.',
  listCases: () =>
    listCases({ water: range(0, 100, 10), road: range(0, 100, 5), both: range(0, 100) }).filter(
      ({ water, road, both }) => both <= Math.min(water, road) && water + road - both <= 100,
    ),
  getAnswer: ({ both }) => both > 30,
  describeCase: ({ water, road, both }) =>
    `water ${water / 100}, road ${road / 100}, both ${both / 100}`,
  statements: {
    high: {
      text: 'The probability of being granted is 0.8 for the water permit and 0.55 for the road permit.',
      holds: ({ water, road }) => water === 80 && road === 55,
      reason: 'P(at least one) cannot exceed 1, so P(both) is at least 0.35.',
    },
    equal: {
      text: 'For each permit, the probability of being granted is 0.6.',
      holds: ({ water, road }) => water === 60 && road === 60,
      reason: 'P(both) can be anything from 0.2 to 0.6.',
    },
    independent: {
      text: 'The two decisions are independent.',
      holds: ({ water, road, both }) => water * road === 100 * both,
      reason: 'No probabilities are given.',
    },
    neither: {
      text: 'The probability that neither permit will be granted is less than 0.2.',
      holds: ({ water, road, both }) => water + road - both > 80,
      reason: 'One permit could account for this by itself.',
    },
  },
  variants: [
    { pair: ['high', 'neither'], key: 'A', difficulty: 1.9 },
    {
      pair: ['equal', 'independent'],
      key: 'C',
      difficulty: 0.7,
      together: 'P(both) = 0.6 × 0.6 = 0.36.',
    },
    {
      pair: ['neither', 'equal'],
      key: 'E',
      together: 'P(both) = 0.2 + P(neither), which can fall on either side of 0.3.',
    },
  ],
};
