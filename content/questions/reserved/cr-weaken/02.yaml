- id: radio-morning-host
  difficulty: -1
  stem: |-
    Since a new host took over the morning program at radio station KVLR, the number of listeners who telephone the program has fallen by half. The station's manager concludes that the program's audience has shrunk considerably under the new host, and she is therefore considering asking the previous host, who retired last year, to return to the station.

    Which of the following, if true, most weakens the manager's conclusion about the audience?
  key:
    text: Unlike the previous host, the new host asks listeners to send text messages rather than telephone.
    reason: explains the drop in calls without any loss of listeners.
  distractors:
    - text: 'Unlike the previous host, the new host offers a prize each morning to one of those who telephone.'
      reason: 'should have increased calls, so that the drop suggests an even greater loss of listeners.'
    - text: 'A rival station introduced a popular morning program in the week that the new host began.'
      reason: 'suggests why the audience may have shrunk but does not deny that it has.'
    - text: 'Advertisers pay as much for time on the program as they did, under contracts signed years ago.'
      reason: 'reflects old contracts and so reveals nothing about the present audience.'
    - text: 'Those who still telephone the program say that they prefer the new host to the old one.'
      reason: 'describes the listeners who remain, not how many have left.'
  solution: The manager uses calls as a measure of listeners. The measure fails if something else has made listeners less likely to call. If listeners now send texts, the same audience would produce far fewer calls. Keep to the conclusion about the audience, and ignore the plan to rehire.
- id: boardwalk-planks
  difficulty: -0.1
  stem: |-
    The town of Ashby must replace the wooden planks of its seaside boardwalk. Planks made of recycled plastic cost twice as much as wooden ones and are no cheaper to install, but they resist rot for forty years, whereas wood rots in about twelve. A council member argues that, over the long run, the town will therefore spend less on the boardwalk if it chooses plastic.

    Which of the following, if true, most seriously weakens the council member's argument?
  key:
    text: Storms tear away the boardwalk's planks, whatever they are made of, about once a decade.
    reason: means that neither kind would last long enough for rot to matter.
  distractors:
    - text: 'Installing a set of planks of either kind costs several times as much as the planks themselves.'
      reason: 'favors the planks that need installing less often, which strengthens the argument.'
    - text: "Salt spray makes wood rot faster on Ashby's boardwalk than it does elsewhere."
      reason: 'shortens the life of wood, which makes plastic the better buy.'
    - text: 'Plastic planks grow so hot in summer that fewer people would visit the shops along the boardwalk.'
      reason: 'names a drawback for the shops, while the conclusion concerns spending on the boardwalk.'
    - text: 'Plastic planks fade within a decade, although fading does not affect their strength.'
      reason: 'describes a change in appearance that would not require the planks to be replaced.'
  solution: The argument assumes that rot is what ends a plank's life. If storms destroy the planks sooner, the town would pay double and replace them just as often. Over forty years the town would buy about four sets of planks either way, so resistance to rot would save it nothing.
- id: fossil-droppings
  difficulty: 0.4
  stem: |-
    The skeleton of the extinct Marran tortoise, a giant species known only from fossils, reveals little about what the animal ate. However, fossilized droppings found with its remains are packed with the seeds of one fruit, the stone plum, and contain little else that can be identified. Researchers have concluded that the tortoise lived mainly on stone plums.

    Which of the following, if true, most weakens the researchers' conclusion?
  key:
    text: Tortoises digest soft leaves so fully that little recognizable trace is left.
    reason: shows that the droppings would look the same even if leaves were the main food.
  distractors:
    - text: 'The stone plum bore fruit all year round in the region where the tortoise lived.'
      reason: 'makes it possible to live mainly on the fruit, which supports the conclusion.'
    - text: 'Stone plum seeds are more fragile than the other seeds found in the region.'
      reason: 'means that other seeds would have survived too if the tortoise had eaten them.'
    - text: 'The stone plum continued to flourish long after the tortoise had died out.'
      reason: 'shows that the plant did not need the tortoise, not that the tortoise did not need the plant.'
    - text: 'No other animal of the region was large enough to have left the droppings.'
      reason: "confirms that the droppings are the tortoise's, which helps the researchers."
  solution: Droppings record what survives digestion, which may not be most of what was eaten. Hard seeds would dominate even if fruit were a small part of the diet. The clue is the phrase "that can be identified," which leaves room for a great deal of food that cannot be.
- id: sales-aptitude-test
  difficulty: 1.5
  stem: |-
    At Meridian Insurance, applicants for sales positions take an aptitude test, and only those who score well or who have outstanding records in previous sales jobs are hired. A review has found that, among current salespeople, those with low test scores sell just as much as those with high scores. The personnel director concludes that the test reveals nothing about how well an applicant would sell.

    Which of the following, if true, most seriously undermines the director's conclusion?
  key:
    text: An outstanding previous record, which few of the high scorers had, strongly predicts success at Meridian.
    reason: shows that high scorers match a specially selected group, which suggests that the test detects ability.
  distractors:
    - text: 'The low scorers who were hired for their previous records sell no more than applicants chosen by lot once did.'
      reason: 'suggests that the low scorers are an ordinary group, so that the comparison is fair after all.'
    - text: 'Salespeople with high scores stay with Meridian much longer, on average, than those with low scores do.'
      reason: 'shows that the test predicts loyalty, while the conclusion concerns how well people sell.'
    - text: 'Applicants who take the test a second time usually receive almost exactly the same score as they did the first time.'
      reason: 'shows that the test measures something consistently, not that the thing measured is sales ability.'
    - text: 'Salespeople with high scores and those with low scores are given territories of about the same difficulty.'
      reason: 'removes one way in which a real difference in ability might have been hidden, which helps the director.'
  solution: Low scorers were hired only if they had outstanding records, so they are far from typical low scorers. If people chosen by the test alone do as well as these proven sellers, the test is probably picking out good ones.
- id: housework-shares
  difficulty: 1.6
  stem: |-
    In a survey of married couples in Lorvia, each spouse was asked separately what percentage of the couple's housework he or she did. For most couples, the two answers added up to well over 100 percent. Since the answers were anonymous and so could impress no one, the researchers concluded that people sincerely overestimate their share because they want to think well of themselves.

    Which of the following, if true, most seriously weakens the researchers' explanation?
  key:
    text: The answers exceeded 100 percent by as much when spouses gave their shares of the blame for household accidents.
    reason: shows the same overestimate where it is unflattering, so vanity is unlikely to be the cause.
  distractors:
    - text: 'The answers fell well short of 100 percent when spouses gave their shares of responsibility for starting quarrels.'
      reason: 'shows people claiming too little of something unflattering, just as the researchers would predict.'
    - text: 'The answers exceeded 100 percent by as much among newlyweds as among couples married for thirty years.'
      reason: 'shows that the overestimate is widespread, but says nothing about its cause.'
    - text: 'Diaries kept by the couples showed that in most of the households one spouse did far more of the housework than the other.'
      reason: 'concerns the true shares, which must total 100 percent however unequal they are.'
    - text: 'Spouses who regarded housework as nothing to be proud of gave accurate estimates of their own shares.'
      reason: "ties the error to pride, which supports the researchers' explanation."
  solution: The overestimate is a fact; the motive is the hypothesis. A wish to think well of oneself predicts claiming too much credit and too little blame. Claiming too much of both suggests that people simply remember their own actions better.
