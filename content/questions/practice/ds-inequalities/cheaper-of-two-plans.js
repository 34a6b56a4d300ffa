import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  stem: "A gym's Flex plan costs $8 per visit, and its Member plan costs $45 per month plus $3 per visit. For the visits that Oren made last month, would the Member plan have cost less than the Flex plan?",
  approach:
    'Solve first: 45 + 3v < 8v means v > 9. The question is whether Oren made at least 10 visits.',
  listCases: () => listCases({ visits: range(2, 60) }),
  getAnswer: ({ visits }) => 45 + 3 * visits < 8 * visits,
  describeCase: ({ visits }) => `${formatNumber(visits)} visits`,
  statements: {
    flex: {
      text: 'The Flex plan would have cost more than $75.',
      holds: ({ visits }) => 8 * visits > 75,
      reason: 'Nine visits cost only $72, so he made at least 10.',
    },
    member: {
      text: 'The Member plan would have cost less than $7 per visit, on average.',
      holds: ({ visits }) => 45 + 3 * visits < 7 * visits,
      reason: "That is below Flex's $8 per visit.",
    },
    gap: {
      text: 'The costs of the two plans would have differed by more than $50.',
      holds: ({ visits }) => Math.abs(45 - 5 * visits) > 50,
      reason:
        'Flex can never be ahead by more than the $45 fee, so the gap favors the Member plan.',
    },
    smallGap: {
      text: 'The costs of the two plans would have differed by $15.',
      holds: ({ visits }) => Math.abs(45 - 5 * visits) === 15,
      reason: 'The gap is $15 at 3 visits either side of 9.',
    },
    floor: {
      text: 'Oren made more than 7 visits.',
      holds: ({ visits }) => visits > 7,
      reason: 'This allows 8 or 9 visits as well as more.',
    },
    ceiling: {
      text: 'The Member plan would have cost less than $90.',
      holds: ({ visits }) => 45 + 3 * visits < 90,
      reason: 'This gives v < 15.',
    },
  },
  variants: [
    { pair: ['flex', 'ceiling'], key: 'A', difficulty: 0 },
    { pair: ['floor', 'gap'], key: 'B', difficulty: 1.6 },
    {
      pair: ['smallGap', 'floor'],
      key: 'C',
      difficulty: 0.8,
      together: 'Of 6 and 12 visits, only 12 remains.',
    },
    { pair: ['member', 'flex'], key: 'D' },
    {
      pair: ['ceiling', 'floor'],
      key: 'E',
      difficulty: -0.4,
      together: 'The range from 8 to 14 lies on both sides of the break-even point.',
    },
  ],
};
