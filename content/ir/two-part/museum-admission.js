export default {
  difficulty: 1.1,
  intro:
    '**Okoye:** Since the city museum stopped charging admission, visits have risen by a third. But the surveys show that nearly all the extra visits are made by people who already came. The policy’s sole purpose was to attract people who had never come, so the charge should be restored.\n\n**Brandt:** The surveys are right, and that was indeed the purpose. But people who have never come mostly do not know that admission is now free. Keep it free, advertise the fact, and they will come.',
  stem: 'On the basis of their statements, select the claim that both speakers would most likely accept, and the claim that one would accept and the other reject.',
  options: [
    'The museum cannot afford to go without income from admission charges.',
    'The museum ought to begin charging its visitors for admission again.',
    'Frequent visitors are of less value to a museum than occasional ones.',
    'Free admission has so far done little to achieve its intended purpose.',
    'Advertising has been the main cause of the recent increase in visits.',
    'Surveys tend to understate the number of people making a first visit.',
  ],
  solution:
    'Agreement and disagreement both need a position from each speaker. Neither discusses the museum’s finances or ranks frequent against occasional visitors, neither credits advertising for the rise, and both accept the surveys.',
  parts: [
    {
      text: 'Both accept',
      answer: 'Free admission has so far done little to achieve its intended purpose.',
      reason:
        'Brandt defends the policy, yet grants both its purpose and the finding that few newcomers have come. Brandt’s claim is only that it will work in the future.',
    },
    {
      text: 'Only one accepts',
      answer: 'The museum ought to begin charging its visitors for admission again.',
      reason: 'Okoye concludes this, and Brandt says to keep admission free.',
    },
  ],
};
