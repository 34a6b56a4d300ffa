import { formatMoney, formatNumber, isWhole, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.3,
  stem: "A clinic's staff consists of nurses and technicians. What is the average (arithmetic mean) hourly wage of the whole staff, if the nurses average $48 and the technicians average $30?",
  approach: 'A weighted average needs only the ratio of the group sizes.',
  listCases: () =>
    listCases({ nurses: range(2, 40), technicians: range(2, 40) }).filter(
      ({ nurses, technicians }) => isWhole((1800 * nurses) / (nurses + technicians)),
    ),
  getAnswer: ({ nurses, technicians }) => (48 * nurses + 30 * technicians) / (nurses + technicians),
  describeCase: ({ nurses, technicians }) =>
    `${formatNumber(nurses)} nurses with ${formatNumber(technicians)} technicians`,
  format: formatMoney,
  statements: {
    ratio: {
      text: 'There are twice as many nurses as technicians.',
      holds: ({ nurses, technicians }) => nurses === 2 * technicians,
      reason: 'The average is (2 × 48 + 30)/3 = $42.',
    },
    share: {
      text: 'Technicians make up 1/3 of the staff.',
      holds: ({ nurses, technicians }) => 3 * technicians === nurses + technicians,
      reason: 'The average is 1/3 of the way from 48 down to 30, or $42.',
    },
    nurses: {
      text: 'There are 12 nurses.',
      holds: ({ nurses }) => nurses === 12,
      reason: 'The number of technicians is unknown.',
    },
    gap: {
      text: 'There are 6 more nurses than technicians.',
      holds: ({ nurses, technicians }) => nurses - technicians === 6,
      reason: 'A difference does not give the ratio.',
    },
    small: {
      text: 'There are fewer than 10 technicians.',
      holds: ({ technicians }) => technicians < 10,
      reason: 'The ratio is unknown.',
    },
  },
  variants: [
    { pair: ['ratio', 'nurses'], key: 'A' },
    { pair: ['gap', 'share'], key: 'B', difficulty: 0 },
    {
      pair: ['nurses', 'gap'],
      key: 'C',
      difficulty: -0.8,
      together: 'Twelve nurses and 6 technicians average $42.',
    },
    { pair: ['share', 'ratio'], key: 'D', difficulty: -0.2 },
    {
      pair: ['small', 'nurses'],
      key: 'E',
      difficulty: -1,
      together: 'The number of technicians still varies.',
    },
  ],
};
