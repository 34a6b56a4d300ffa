import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  stem: 'In a survey of hotel clerks, each clerk reported whether he or she speaks Portuguese and whether he or she speaks Korean. Do more than 20 percent of the clerks speak both languages?',
  approach:
    'In percents, both = Portuguese + Korean − 100 + neither. The overlap is at least the excess over 100 and at most the smaller group.',
  listCases: () =>
    listCases({
      portuguese: range(5, 95, 5),
      korean: range(5, 95, 5),
      both: range(0, 95, 5),
    }).filter(
      ({ portuguese, korean, both }) =>
        both <= Math.min(portuguese, korean) && portuguese + korean - both <= 100,
    ),
  getAnswer: ({ both }) => both > 20,
  describeCase: ({ portuguese, korean, both }) =>
    `${formatNumber(portuguese)}% Portuguese, ${formatNumber(korean)}% Korean, ${formatNumber(both)}% both`,
  statements: {
    large: {
      text: 'Seventy percent speak Portuguese, and 55 percent speak Korean.',
      holds: ({ portuguese, korean }) => portuguese === 70 && korean === 55,
      reason: 'The groups add to 125%, so at least 25% speak both.',
    },
    small: {
      text: 'Eighty-five percent do not speak Korean.',
      holds: ({ korean }) => korean === 15,
      reason: 'Only 15% speak Korean at all: a definite no.',
    },
    lacking: {
      text: 'Thirty percent do not speak Portuguese, and fewer than half do not speak Korean.',
      holds: ({ portuguese, korean }) => portuguese === 70 && korean > 50,
      reason: 'Fewer than 80% lack one language or the other, so more than 20% have both.',
    },
    portuguese: {
      text: 'Sixty percent speak Portuguese.',
      holds: ({ portuguese }) => portuguese === 60,
      reason: 'The overlap can be anything up to 60%.',
    },
    conditional: {
      text: 'Of those who speak Portuguese, more than 1/3 speak Korean.',
      holds: ({ portuguese, both }) => 3 * both > portuguese,
      reason: 'The size of the Portuguese group is unknown.',
    },
    korean: {
      text: 'Half speak Korean.',
      holds: ({ korean }) => korean === 50,
      reason: 'The overlap can be anything up to 50%.',
    },
  },
  variants: [
    { pair: ['large', 'conditional'], key: 'A', difficulty: 1 },
    { pair: ['portuguese', 'small'], key: 'B' },
    {
      pair: ['conditional', 'portuguese'],
      key: 'C',
      difficulty: 0.3,
      together: 'More than 1/3 of 60% is more than 20%.',
    },
    { pair: ['lacking', 'large'], key: 'D', difficulty: 1.5 },
    {
      pair: ['portuguese', 'korean'],
      key: 'E',
      difficulty: 0.4,
      together: 'The overlap can be anything from 10% to 50%.',
    },
  ],
};
