import { formatFraction, isClose, listCases, range } from '@ascentile/content/authoring';

const getJointTime = ({ newer, older }) => (newer * older) / (newer + older);

export default {
  difficulty: 0.9,
  stem: 'A new machine and an old machine, each working at its own constant rate, started together and sorted a load of mail. If both ran until the load was finished, what fraction of the load did the new machine sort?',
  approach:
    'The machines ran for the same time, so they shared the load in the ratio of their rates. That ratio is all that is needed.',
  listCases: () => listCases({ newer: range(2, 30), older: range(2, 45) }),
  getAnswer: ({ newer, older }) => older / (newer + older),
  format: formatFraction,
  describeCase: ({ newer, older }) =>
    `solo times of ${newer} hours for the new machine and ${older} for the old`,
  statements: {
    ratio: {
      text: 'Working alone, the old machine would take 50 percent longer than the new one to sort the load.',
      holds: ({ newer, older }) => older === 1.5 * newer,
      reason: 'The rates are in the ratio 3 : 2, so the new machine sorted 3/5.',
    },
    saved: {
      text: 'The two machines took 40 percent less time than the new one would have taken alone.',
      holds: (times) => isClose(getJointTime(times), 0.6 * times.newer),
      reason: 'The new machine ran for 60% of its solo time, so it sorted 60% of the load.',
    },
    solo: {
      text: 'Working alone, the new machine would take 10 hours to sort the load.',
      holds: ({ newer }) => newer === 10,
      reason: "The old machine's rate is unknown.",
    },
    joint: {
      text: 'The two machines took 6 hours to sort the load.',
      holds: (times) => isClose(getJointTime(times), 6),
      reason: 'This gives the sum of the rates, not their ratio.',
    },
  },
  variants: [
    { pair: ['joint', 'saved'], key: 'B', difficulty: 1.5 },
    {
      pair: ['solo', 'joint'],
      key: 'C',
      difficulty: -0.1,
      together: 'In 6 hours the new machine sorts 6/10 of the load.',
    },
    { pair: ['ratio', 'saved'], key: 'D', difficulty: 1.4 },
  ],
};
