- id: bowling-lane-humidity
  difficulty: -1.8
  stem: |-
    The wooden lanes at the Starlite bowling center began to warp last spring, after twenty years without any such trouble. A few weeks before the warping was first noticed, the center had begun switching off its air-conditioning system overnight in order to save electricity. The manager believes that the overnight shutdowns are responsible for the damage to the lanes.

    Which of the following, if true, most strengthens the manager's belief?
  key:
    text: When the system is off, the air in the building grows damp enough to make wood swell.
    reason: supplies the link between the shutdowns and the warping.
  distractors:
    - text: The shutdowns have reduced the center's electricity bills by less than the manager had expected.
      reason: concerns the savings and says nothing about the lanes.
    - text: The roof above the lanes began to leak early last spring.
      reason: offers another cause of the warping and so weakens the belief.
    - text: Many newer bowling centers have lanes made of synthetic material.
      reason: describes other centers without showing what harmed these lanes.
    - text: Customers have complained that the warping makes it hard to bowl accurately.
      reason: gives a result of the damage, not its cause.
  solution: 'So far the manager has only a sequence: first the shutdowns, then the warping. The best support shows how the one could produce the other. Damp air that swells wood completes the chain: the system goes off, moisture builds up overnight, and the lanes lose their shape.'
- id: snail-shell-crabs
  difficulty: -0.5
  stem: |-
    Shore snails in Pellam Bay have much thicker shells than did snails collected there sixty years ago, before a shell-crushing crab invaded the bay. Some biologists suppose that the population has changed genetically. One researcher, however, hypothesizes that individual snails simply grow thicker shells when they detect crabs nearby, and that no genetic change is needed to explain the difference.

    Which of the following, if true, provides the most support for the researcher's hypothesis?
  key:
    text: Offspring of today's Pellam Bay snails, when raised in water free of crabs, grow shells as thin as those collected sixty years ago.
    reason: shows that the thickness disappears with the crabs, which an inherited change would not do.
  distractors:
    - text: Crabs in Pellam Bay take considerably longer to break open a thick shell than to break open a thin one.
      reason: shows that thick shells are useful, as both explanations assume.
    - text: Snails in a neighboring bay that the crabs have never reached still have thin shells.
      reason: ties thickness to crabs but fits genetic change equally well.
    - text: The snails of Pellam Bay have passed through about thirty generations since the crabs first arrived.
      reason: allows time for genetic change, which if anything helps the rival view.
    - text: Snails with thick shells grow more slowly and produce fewer eggs than snails with thin shells do.
      reason: names a cost of thickness without showing how the thickness arises.
  solution: Both explanations involve crabs, so look for a fact on which they disagree. Inherited thickness would persist when crabs are absent; a response to crabs would not. Raising today's snails without crabs is therefore the deciding test.
- id: invoice-due-date
  difficulty: 0.3
  stem: |-
    Last year the Okoro Printing Company replaced the words "payable within 30 days" on its invoices with a specific calendar date 30 days after the date of billing. The proportion of invoices paid late then fell from 28 percent to 15 percent. Although business conditions in the region improved during the same period, the company's controller maintains that the change in wording was responsible for the decline.

    Which of the following, if true, most strengthens the controller's position?
  key:
    text: Okoro's customers paid their other suppliers late as often last year as they had before.
    reason: shows that better conditions did not make these same customers more punctual in general.
  distractors:
    - text: Okoro issued considerably more invoices last year than it had issued in any previous year.
      reason: changes the number of invoices, but the evidence is already a proportion.
    - text: Early last year Okoro stopped accepting orders from several customers who habitually paid late.
      reason: supplies another explanation of the decline.
    - text: The invoices that were paid late last year were mostly for small amounts.
      reason: describes the remaining late payments without explaining the drop.
    - text: Other printers in the region also saw late payments decline last year.
      reason: points toward business conditions, the rival explanation.
  solution: "The stimulus names the rival cause: customers had more money. If that were the reason, they would have paid everyone more promptly. Improvement on Okoro's invoices alone points to something about those invoices. The other suppliers serve as a control group: same customers, same economy, no new wording."
- id: hillfort-seasonal-pigs
  difficulty: 1.2
  stem: |-
    The refuse heaps at the ancient hilltop enclosure of Carn Dulas contain the jaws of hundreds of young pigs. Tooth development, which reveals a young pig's age to within a month, shows that almost all were killed at about nine months or about twenty-one months of age, and hardly any at ages in between. Archaeologists infer that pigs were slaughtered at the enclosure during only one season of the year.

    Which of the following, if true, most strengthens the archaeologists' inference?
  key:
    text: Pigs in the region at that time were nearly all born in early spring.
    reason: turns ages at death into dates, and both ages then fall in the same season.
  distractors:
    - text: The enclosure is too exposed to the wind to have been a comfortable place to live in winter.
      reason: hints at seasonal residence but does nothing to connect the pigs' ages with any season.
    - text: Pigs of the ancient breed were at their best for roasting at nine months and for curing at twenty-one.
      reason: explains the two ages without any seasonal slaughter, weakening the inference.
    - text: Chemical traces in the jaws show that many of the pigs were raised far from the enclosure.
      reason: shows where the pigs came from, not when they were killed.
    - text: The refuse heaps contain far more bones from pigs than from cattle or sheep.
      reason: shows what was eaten most but not at what time of year.
  solution: Ages twelve months apart suggest an annual event, but an age fixes a time of year only if the birth date is known. If births were spread through the year, nine-month-old pigs could have been killed in any month.
- id: analyst-forecast-fatigue
  difficulty: 2
  stem: |-
    Stock analysts often issue several earnings forecasts in a single day, and a study has found that the later a forecast comes in an analyst's daily sequence, the less accurate it tends to be. The study's authors attribute this pattern to mental fatigue that builds with each forecast made. Skeptics reply that analysts may simply choose to begin with the companies whose earnings are easiest to predict.

    Which of the following, if true, most strongly supports the authors' explanation against that of the skeptics?
  key:
    text: Among equally skilled analysts forecasting the same company on the same day, those who have already issued more forecasts that day are less accurate.
    reason: holds the difficulty of the company constant and finds that the effect remains.
  distractors:
    - text: The decline in accuracy from an analyst's first forecast of the day to the last is greatest on the days on which that analyst issues the largest number of forecasts.
      reason: fits both views, since a longer list sorted from easy to hard also spans a wider range.
    - text: Forecasts that come late in an analyst's daily sequence are more likely than early ones to stay close to what other analysts have predicted.
      reason: could reflect either tiredness or the caution that a hard company invites.
    - text: The decline in accuracy over the course of a day is about as large among highly experienced analysts as it is among those who are new to the profession.
      reason: is neutral, since veterans might tire, or sort their work, just as novices do.
    - text: Analysts generally spend more time preparing the last forecast that they issue in a day than preparing the first.
      reason: fits the skeptics at least as well, because harder companies take longer.
  solution: The skeptics say that later forecasts concern harder companies. To answer them, compare forecasts that differ in position but not in company. Any choice that both explanations predict is no help.
