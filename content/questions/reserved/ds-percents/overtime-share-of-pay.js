import { formatFraction, listCases, range } from '@ascentile/content/authoring';

const getOvertimePay = ({ hours, wage }) => 1.5 * wage * (hours - 36);

export default {
  difficulty: 0.6,
  stem: 'A welder is paid a regular hourly wage for the first 36 hours that she works in a week and 1.5 times that wage for each additional hour. Last week she worked more than 36 hours. What fraction of her pay was for the additional hours?',
  approach:
    'The wage multiplies both the part and the whole, so it cancels. Only the number of hours matters.',
  listCases: () => listCases({ hours: range(37, 60), wage: range(10, 40, 5) }),
  getAnswer: (week) => getOvertimePay(week) / (36 * week.wage + getOvertimePay(week)),
  format: formatFraction,
  describeCase: ({ hours, wage }) => `${hours} hours at a wage of $${wage}`,
  statements: {
    hours: {
      text: 'She worked 42 hours last week.',
      holds: ({ hours }) => hours === 42,
      reason: 'Six extra hours pay as much as 9 regular hours, so the fraction is 9/45.',
    },
    multiple: {
      text: 'Her pay last week was 25 percent more than her pay for a 36-hour week.',
      holds: (week) => getOvertimePay(week) === 9 * week.wage,
      reason: 'The additional hours earned 25 parts out of 125.',
    },
    wage: {
      text: 'Her regular wage is $20 per hour.',
      holds: ({ wage }) => wage === 20,
      reason: 'The hours are unknown.',
    },
    dollars: {
      text: 'She was paid $180 for the additional hours.',
      holds: (week) => getOvertimePay(week) === 180,
      reason: 'This could be many hours at a low wage or few at a high one.',
    },
  },
  variants: [
    { pair: ['hours', 'wage'], key: 'A', difficulty: 0.4 },
    { pair: ['dollars', 'multiple'], key: 'B' },
    { pair: ['multiple', 'hours'], key: 'D', difficulty: 0.8 },
  ],
};
