import { listPermutations } from '@ascentile/content/authoring/exhibits.js';

const REPORTS = ['Budget', 'Design', 'Hiring', 'Legal', 'Sales'];

const AGENDAS = listPermutations(REPORTS).filter(
  (agenda) =>
    agenda.indexOf('Design') === agenda.indexOf('Hiring') + 1 &&
    agenda.indexOf('Legal') < agenda.indexOf('Design') &&
    Math.abs(agenda.indexOf('Sales') - agenda.indexOf('Legal')) === 2,
);

export default {
  difficulty: 0.2,
  intro:
    'A board will hear five reports, one at a time: Budget, Design, Hiring, Legal and Sales. The order must meet three conditions.\n\n- Design comes immediately after Hiring.\n- Legal comes at some time before Design.\n- Exactly one report comes between Legal and Sales, in either order.',
  stem: 'Select the report that must be second and the report that must be fourth.',
  options: REPORTS,
  solution:
    'Hiring and Design are adjacent, so neither can be the single report between Legal and Sales. That report is Budget. The agenda is thus a block of three and a block of two, and the block with Legal goes first.',
  parts: [
    {
      text: 'Second',
      answer: 'Budget',
      reason: 'Legal and Sales take the first and third places, in either order.',
    },
    {
      text: 'Fourth',
      answer: 'Hiring',
      reason: 'Hiring and Design take the last two places, in that order.',
    },
  ],
  holds: (second, fourth) =>
    AGENDAS.every((agenda) => agenda[1] === second && agenda[3] === fourth),
};
