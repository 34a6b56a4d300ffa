import { binomial, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  stem: 'At a debate, each member of the home team shook hands once with each member of the visiting team, and there were no other handshakes. If each team had at least 2 members, how many people were on the two teams combined?',
  approach: 'With teams of h and v, there are hv handshakes. You need h + v, so list factor pairs.',
  listCases: () => listCases({ home: range(2, 40), visitors: range(2, 40) }),
  getAnswer: ({ home, visitors }) => home + visitors,
  describeCase: ({ home, visitors }) =>
    `teams of ${formatNumber(home)} and ${formatNumber(visitors)}`,
  statements: {
    semiprime: {
      text: 'There were 35 handshakes.',
      holds: ({ home, visitors }) => home * visitors === 35,
      reason: 'The teams are 5 and 7 in some order, for 12 people.',
    },
    everyone: {
      text: 'If every two of the people had shaken hands once, there would have been 66 handshakes.',
      holds: ({ home, visitors }) => binomial(home + visitors, 2) === 66,
      reason: 'From n(n − 1)/2 = 66, n = 12.',
    },
    composite: {
      text: 'There were 36 handshakes.',
      holds: ({ home, visitors }) => home * visitors === 36,
      reason: 'The pairs are 2 and 18, 3 and 12, 4 and 9, and 6 and 6.',
    },
    close: {
      text: 'The sizes of the teams differed by at most 2.',
      holds: ({ home, visitors }) => Math.abs(home - visitors) <= 2,
      reason: 'This gives no size.',
    },
    larger: {
      text: 'The home team was the larger team.',
      holds: ({ home, visitors }) => home > visitors,
      reason: 'This gives no size.',
    },
  },
  variants: [
    {
      pair: ['semiprime', 'larger'],
      key: 'A',
      difficulty: 1.1,
      trap: 'You need the sum of the sizes, not which team is which.',
    },
    { pair: ['composite', 'everyone'], key: 'B' },
    {
      pair: ['composite', 'close'],
      key: 'C',
      difficulty: 0.4,
      together: 'Only 6 and 6 are that close, for 12 people.',
    },
    { pair: ['everyone', 'semiprime'], key: 'D', difficulty: 1.2 },
    {
      pair: ['larger', 'composite'],
      key: 'E',
      difficulty: 0.3,
      together: 'Three unequal pairs remain.',
    },
  ],
};
