- id: radio-morning-host
  difficulty: -1
  stem: |-
    Since a new host took over the morning program at radio station KVLR, the number of listeners who telephone the program has fallen by half. The station's manager concludes that the program's audience has shrunk considerably under the new host, and she is therefore considering asking the previous host, who retired last year, to return to the station.

    Which of the following, if true, most weakens the manager's conclusion about the audience?
  key:
    text: Unlike the previous host, the new host asks listeners to send text messages rather than telephone.
    reason: explains the drop in calls without any loss of listeners.
  distractors:
    - text: The previous host has said that he has no wish to come out of retirement.
      reason: affects her remedy, not her conclusion about the audience.
    - text: The new host is paid considerably less than the previous host was.
      reason: concerns cost rather than the number of listeners.
    - text: A rival station introduced a popular morning program last year.
      reason: offers a reason why the audience may really have shrunk.
    - text: Those who still telephone the program mostly praise the new host.
      reason: reports the views of those who remain, not how many have left.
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
    - text: Many residents of Ashby think that wooden planks are more attractive than plastic ones.
      reason: concerns appearance, not spending.
    - text: Wooden planks must be treated with a preservative every second year in order to last for twelve.
      reason: adds to the cost of wood and so helps the argument.
    - text: The price of plastic planks has fallen more slowly in recent years than was once expected.
      reason: leaves the present comparison as it is.
    - text: The town's budget for the current year is smaller than its budget for last year was.
      reason: concerns the short run, while the claim is about the long run.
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
    - text: Several other animals that lived in the region at the time also ate stone plums.
      reason: names competitors without suggesting that the fruit was scarce.
    - text: Stone plum seeds sprout more readily after passing through the gut of an animal.
      reason: describes a benefit to the plant, not the tortoise's diet.
    - text: The stone plum became much rarer soon after the Marran tortoise died out.
      reason: suggests a close relationship between them, which fits the conclusion.
    - text: Some of the fossilized droppings contain many more seeds than others do.
      reason: reports variation that would be expected on any diet.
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
    - text: Applicants who take the test a second time usually receive nearly the same score as they did the first time.
      reason: shows that the test is consistent, not that it measures anything related to selling.
    - text: Salespeople with high scores are more likely than those with low scores to say that they enjoy their work.
      reason: concerns satisfaction rather than sales.
    - text: The test costs Meridian much less to administer than it costs to verify an applicant's previous sales record.
      reason: makes the test cheap without making it informative.
    - text: Several other insurance companies use the same test in choosing among applicants.
      reason: shows popularity, not predictive power.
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
    - text: For a substantial minority of the couples in the survey, the two answers added up to almost exactly 100 percent.
      reason: is consistent with a claim about most couples.
    - text: Diaries kept by the couples showed that in most of the households one spouse did far more of the housework than the other.
      reason: concerns the true shares, which sum to 100 however unequal they are.
    - text: The spouses who attached the greatest importance to doing their fair share were those who overestimated the most.
      reason: links the error with self-regard and so supports the explanation.
    - text: The answers added up to much less when spouses were questioned in each other's presence.
      reason: may reflect tact and says nothing about why private estimates are high.
  solution: The overestimate is a fact; the motive is the hypothesis. A wish to think well of oneself predicts claiming too much credit and too little blame. Claiming too much of both suggests that people simply remember their own actions better.
