- id: bowling-lane-humidity
  difficulty: -1.8
  stem: |-
    The wooden lanes at the Starlite bowling center began to warp last spring, after twenty years without any such trouble. A few weeks before the warping was first noticed, the center had begun switching off its air-conditioning system overnight in order to save electricity. The manager believes that the overnight shutdowns are responsible for the damage to the lanes.

    Which of the following, if true, most strengthens the manager's belief?
  key:
    text: 'When the system is off, the air inside the building grows damp enough to make wood swell.'
    reason: supplies the link between the shutdowns and the warping.
  distractors:
    - text: 'The warping is confined to the lanes beneath a part of the roof that began to leak last spring.'
      reason: 'points to a leak, and not the shutdowns, as the source of the damage.'
    - text: 'Repairing the lanes will cost more than the shutdowns could save in ten years.'
      reason: 'would make the shutdowns a bad bargain if they caused the warping, but does not show that they did.'
    - text: 'A nearby center that cools its wooden lanes all night also saw them warp last spring.'
      reason: 'finds the same damage without any shutdowns, which suggests another cause.'
    - text: 'The system uses as much power to cool the building each morning as it saves overnight.'
      reason: 'shows that the shutdowns save nothing, not that they harm the lanes.'
  solution: 'So far the manager has only a sequence: first the shutdowns, then the warping. The best support shows how the one could produce the other. Damp air that swells wood completes the chain: the system goes off, moisture builds up overnight, and the lanes lose their shape.'
- id: snail-shell-crabs
  difficulty: -0.5
  stem: |-
    Shore snails in Pellam Bay have much thicker shells than did snails collected there sixty years ago, before a shell-crushing crab invaded the bay. Some biologists suppose that the population has changed genetically. One researcher, however, hypothesizes that individual snails simply grow thicker shells when they detect crabs nearby, and that no genetic change is needed to explain the difference.

    Which of the following, if true, provides the most support for the researcher's hypothesis?
  key:
    text: "Offspring of today's Pellam Bay snails, when they are raised in water free of crabs, grow shells as thin as those collected sixty years ago."
    reason: shows that the thickness disappears with the crabs, which an inherited change would not do.
  distractors:
    - text: "Snails from a bay that the crabs have never reached still grow thin shells when they are raised in water that carries the crabs' scent."
      reason: 'shows that detecting crabs is not enough to thicken a shell, which favors genetic change.'
    - text: 'Snails in a neighboring bay, which has the same water and food but no crabs, have shells as thin as those collected sixty years ago.'
      reason: 'confirms that crabs are the cause, which both explanations accept.'
    - text: 'Crabs offered a choice of Pellam Bay snails eat the thin-shelled ones first, usually before those snails are old enough to breed.'
      reason: 'describes just the selection that would produce a genetic change.'
    - text: 'Snails collected at intervals since the crabs arrived have shells that are slightly thicker in each successive decade.'
      reason: 'shows a gradual change over generations, which fits inheritance at least as well.'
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
    - text: 'Late payment fell just as much among customers who were still sent the old invoices.'
      reason: 'finds the improvement without the new wording, which points to business conditions.'
    - text: 'Okoro lost none of its punctual customers as a result of changing the wording.'
      reason: 'shows that the change did no harm, not that it made anyone pay sooner.'
    - text: 'Several customers that had habitually paid Okoro late took their business elsewhere last year.'
      reason: 'explains the decline by a change in who the customers were.'
    - text: 'The interest that Okoro gains from prompt payment far exceeds the cost of reprinting its invoices.'
      reason: 'would make the change worthwhile if it worked, but is no evidence that it did.'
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
    - text: 'Pigs of that breed were best for roasting at nine months and for curing at twenty-one.'
      reason: 'explains the two ages without any season of slaughter, and so weakens the inference.'
    - text: 'Sows of the ancient breed, unlike wild sows, bore litters in every month.'
      reason: 'means that pigs of those two ages were available all year round.'
    - text: 'The heaps hold about as many jaws of nine-month-old pigs as of the older pigs.'
      reason: 'compares the numbers killed at the two ages, but ages alone do not fix a time of year.'
    - text: 'Minerals in the teeth show that the pigs were raised far from the enclosure.'
      reason: 'shows that the pigs were brought there, but not at what time of year.'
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
    - text: "The decline in accuracy from an analyst's first forecast of the day to the last is greatest on the days on which that analyst issues the largest number of forecasts."
      reason: 'looks like a dose effect, but a longer list sorted from easy to hard would show it too.'
    - text: 'Analysts whose employers require them to take companies in alphabetical order are as accurate in their last forecast of the day as in their first.'
      reason: 'finds no decline when analysts cannot choose the order, which supports the skeptics.'
    - text: 'The pattern holds among experienced analysts as well as new ones, and whether their first forecast is issued at dawn or in the afternoon.'
      reason: 'rules out inexperience and the hour of the day, but not the habit of starting with easy companies.'
    - text: "Investors who discount the forecasts that come late in an analyst's daily sequence earn higher returns than investors who give all forecasts equal weight."
      reason: 'confirms that late forecasts are worse, which both sides accept, without showing why they are.'
  solution: The skeptics say that later forecasts concern harder companies. To answer them, compare forecasts that differ in position but not in company. Any choice that both explanations predict is no help.
