import { listCombinations } from '@ascentile/content/authoring/exhibits.js';

const OTHER_AUDITORS = ['Ito', 'Jain', 'Lund', 'Moss', 'Nagy'];

const TEAMS = listCombinations([...OTHER_AUDITORS, 'Kerr'], 3)
  .map((names) => new Set(names))
  .filter((team) => !team.has('Ito') || team.has('Jain'))
  .filter((team) => !team.has('Moss') || team.has('Kerr'))
  .filter((team) => team.has('Kerr') || team.has('Lund'))
  .filter((team) => !(team.has('Jain') && team.has('Kerr')))
  .filter((team) => !(team.has('Lund') && team.has('Nagy')));

export default {
  difficulty: 1.3,
  intro:
    'A team of exactly three will be chosen from six auditors: Ito, Jain, Kerr, Lund, Moss and Nagy.\n\n- Ito can serve only if Jain serves.\n- Moss can serve only if Kerr serves.\n- At least one of Kerr and Lund must serve.\n- Jain and Kerr cannot both serve.\n- Lund and Nagy cannot both serve.',
  stem: 'Select an auditor X and an auditor Y so that both statements must be true: “If Kerr serves, X serves” and “If Y does not serve, Nagy serves.”',
  options: OTHER_AUDITORS,
  solution:
    'Split on Kerr. With Kerr, Jain and therefore Ito are out, and only one of Lund and Nagy may serve: the team is Kerr, Moss and Lund, or Kerr, Moss and Nagy. Without Kerr, Lund is in and Moss and Nagy are out: the team is Ito, Jain and Lund.',
  parts: [
    {
      text: 'X',
      answer: 'Moss',
      reason:
        'Moss is on both teams that include Kerr. This follows from the team’s size, not from reversing the second rule.',
    },
    {
      text: 'Y',
      answer: 'Lund',
      reason:
        'The only team without Lund includes Nagy. Each of the others is missing from some team that also lacks Nagy.',
    },
  ],
  holds: (x, y) =>
    TEAMS.every((team) => (!team.has('Kerr') || team.has(x)) && (team.has(y) || team.has('Nagy'))),
};
