import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  stem: 'Each of 100 employees voted for exactly one of three logo designs: an anchor, a bridge, or a compass. Did the anchor receive more votes than each of the other designs?',
  approach:
    'The votes total 100, so a limit on some designs is also a limit on the rest. Give a rival as many votes as possible.',
  listCases: () =>
    listCases({ anchor: range(0, 100), bridge: range(0, 100) })
      .map(({ anchor, bridge }) => ({ anchor, bridge, compass: 100 - anchor - bridge }))
      .filter(({ compass }) => compass >= 0),
  getAnswer: ({ anchor, bridge, compass }) => anchor > Math.max(bridge, compass),
  describeCase: ({ anchor, bridge, compass }) =>
    `anchor ${anchor}, bridge ${bridge}, compass ${compass}`,
  statements: {
    few: {
      text: 'The anchor received fewer than 33 votes.',
      holds: ({ anchor }) => anchor < 33,
      reason:
        'The other two share at least 68 votes, so one has at least 34. The answer is a definite no.',
    },
    half: {
      text: 'The compass received at least as many votes as the other two designs combined.',
      holds: ({ compass }) => compass >= 50,
      reason: 'The anchor cannot have more than the compass. The answer is a definite no.',
    },
    many: {
      text: 'The anchor received more than 40 votes.',
      holds: ({ anchor }) => anchor > 40,
      reason: 'One rival could still have as many as 59.',
    },
    bridge: {
      text: 'The bridge received between 20 and 30 votes.',
      holds: ({ bridge }) => bridge > 20 && bridge < 30,
      reason: 'The remaining votes could favor either of the other designs.',
    },
  },
  variants: [
    { pair: ['bridge', 'few'], key: 'B', difficulty: 0.8 },
    {
      pair: ['many', 'bridge'],
      key: 'C',
      together:
        'The anchor and bridge have more than 60 votes, so the compass has fewer than 40 and the anchor leads.',
    },
    { pair: ['few', 'half'], key: 'D', difficulty: 0.7 },
  ],
};
