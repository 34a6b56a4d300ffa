import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  stem: "A planetarium charges $15 for an adult ticket and $9 for a child ticket and sells no other kind. How many adult tickets did it sell for Tuesday's show?",
  approach:
    'Let the numbers be a and c. Revenue is 9(a + c) + 6a, and 3 adult tickets cost the same as 5 child tickets.',
  listCases: () => listCases({ adults: range(2, 100), children: range(2, 150) }),
  getAnswer: ({ adults }) => adults,
  describeCase: ({ adults, children }) =>
    `${formatNumber(adults)} adults with ${formatNumber(children)} children`,
  statements: {
    flat: {
      text: 'If every ticket had cost $9, the revenue would have been $120 less.',
      holds: ({ adults }) => 6 * adults === 120,
      reason: 'Each adult would pay $6 less, so there were 20.',
    },
    raised: {
      text: 'If adult tickets had cost 20 percent more, the same sales would have brought in $60 more.',
      holds: ({ adults }) => 3 * adults === 60,
      reason: 'Each adult would pay $3 more, so there were 20.',
    },
    revenue: {
      text: 'The revenue from the show was $660.',
      holds: ({ adults, children }) => 15 * adults + 9 * children === 660,
      reason: 'The total is large enough to allow several trades of 3 adults for 5 children.',
    },
    mean: {
      text: 'The average (arithmetic mean) price of the tickets sold was $11.',
      holds: ({ adults, children }) => 15 * adults + 9 * children === 11 * (adults + children),
      reason: 'This gives the ratio c = 2a but no count.',
    },
    ratio: {
      text: 'Twice as many child tickets as adult tickets were sold.',
      holds: ({ adults, children }) => children === 2 * adults,
      reason: 'A ratio gives no count.',
    },
  },
  variants: [
    { pair: ['flat', 'revenue'], key: 'A' },
    { pair: ['mean', 'raised'], key: 'B' },
    {
      pair: ['revenue', 'mean'],
      key: 'C',
      difficulty: 0.4,
      together: 'There were 660/11 = 60 tickets, 1/3 of them for adults.',
    },
    { pair: ['raised', 'flat'], key: 'D' },
    {
      pair: ['ratio', 'mean'],
      key: 'E',
      difficulty: 1.1,
      together: 'The average price is just the ratio in another form.',
    },
  ],
};
