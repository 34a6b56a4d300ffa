export default {
  difficulty: 0.1,
  intro:
    'In March a dental practice began sending patients a text message on the day before each appointment. Over the next six months, the share of appointments that patients missed was half of what it had been in the previous six. The practice manager concludes that the messages caused the decline.',
  stem: 'Select the statement that, if true, most strengthens the manager’s argument and the one that, if true, most weakens it.',
  options: [
    'In March the practice also began charging a fee for each missed appointment.',
    'The messages cost the practice less than it loses on missed appointments.',
    'Some patients said that they would prefer to be reminded two days ahead.',
    'Patients who had no mobile number on file missed appointments as often as before.',
    'In both periods, morning appointments were missed more often than afternoon ones.',
  ],
  solution:
    'The argument infers a cause from a change over time. A rival cause weakens it, and a comparison group that lacked the cause and the effect strengthens it. The cost of the messages and patients’ preferences bear on whether the plan is good, not on whether it worked, and a pattern common to both periods explains no change.',
  parts: [
    {
      text: 'Strengthens',
      answer: 'Patients who had no mobile number on file missed appointments as often as before.',
      reason:
        'Where no message could arrive, nothing changed. That counts against causes, such as the season, that would affect everyone.',
    },
    {
      text: 'Weakens',
      answer: 'In March the practice also began charging a fee for each missed appointment.',
      reason: 'The fee began at the same time and could explain the whole decline.',
    },
  ],
};
