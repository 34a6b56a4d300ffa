- id: tunnel-money-spent
  difficulty: 0.2
  stem: |
    Governor: The latest estimates show that finishing the Harbor Tunnel will cost another $900 million and that the finished tunnel will yield benefits worth only $500 million in all. I do not dispute these figures, and it is true that we could halt the work today at no further expense. But the state has already put $2 billion into the project. Since halting would mean getting nothing for that money, the financially responsible course is to finish the tunnel.

    The governor's reasoning is most vulnerable to criticism on the grounds that it
  key:
    text: bases a choice on an expense that will be the same whichever option is chosen
    reason: 'is the error: the $2 billion is gone either way, and finishing loses a further $400 million.'
  distractors:
    - text: 'relies on estimates from the same source whose earlier estimates proved to be too low'
      reason: 'assumes a history of bad estimates that the passage does not give.'
    - text: 'compares a cost that is paid only once with a benefit that will be received every year'
      reason: 'is inaccurate, since the $500 million is the value of all the benefits together.'
    - text: 'ignores the penalties that the state would incur by breaking its contracts'
      reason: 'is excluded, since the work could be halted at no further expense.'
    - text: "assumes that a project's benefits will exceed what remains to be spent on it"
      reason: 'is inaccurate: the governor accepts that the benefits will fall short of that amount.'
  solution: A decision can affect only what lies ahead. The choice now is between spending $900 million to gain $500 million and spending nothing to gain nothing. The money already spent cannot be recovered by either course, so it provides no reason to prefer one.

- id: mountain-snow-photographs
  difficulty: 0.5
  stem: |
    A geographer compared two photographs of Mount Serrat taken from the same spot, one in 1925 and one last year. In the earlier photograph, the upper third of the mountain is white; in the later one, only the summit is. Both photographs are sharp and were taken in clear weather. The geographer concludes that the area of the mountain that is covered by snow throughout the year has shrunk considerably since 1925.

    Which of the following would it be most useful to establish in order to evaluate the geographer's conclusion?
  key:
    text: Whether the earlier photograph was taken at the same time of year as the later one
    reason: tests whether the difference is a long-term change or just spring snow compared with late summer.
  distractors:
    - text: 'Whether the loss of snow is due to warmer summers rather than to drier winters'
      reason: 'asks what caused a change, which takes for granted that a lasting change occurred.'
    - text: 'Whether low clouds could have been mistaken for snow in the earlier of the photographs'
      reason: 'is already answered, since both photographs are sharp and were taken in clear weather.'
    - text: 'Whether the two photographs show the same side of the mountain'
      reason: 'is already answered, since both were taken from the same spot.'
    - text: 'Whether the snow that remains on the summit is as deep as it was in 1925'
      reason: 'concerns depth, while the conclusion concerns the area covered.'
  solution: The conclusion is about year-round snow, but a photograph shows the snow on one day. Snow cover on any mountain varies greatly with the seasons. The two pictures reveal a lasting change only if they were taken at comparable points in that annual cycle.

- id: most-improved-courier
  difficulty: -1
  stem: |
    Advertisement: According to the national consumer bureau, Redwing Couriers reduced its rate of lost packages by 40 percent last year. No other delivery company in the country achieved a reduction of even 10 percent. So when you have something to send that you cannot afford to lose, choose Redwing, the company that is least likely to lose your package.

    The advertisement's reasoning is flawed because it
  key:
    text: confuses improving the most with being the best
    reason: 'is the flaw: Redwing may have started so badly that it still loses the most packages.'
  distractors:
    - text: 'confuses a number of losses with a rate of loss'
      reason: 'is inaccurate, since the figures given are already rates.'
    - text: 'confuses being reliable with being fast'
      reason: 'does not fit, since speed is never mentioned in the advertisement.'
    - text: 'compares Redwing with only its weakest rivals'
      reason: 'is inaccurate, since the comparison covers every other company in the country.'
    - text: "takes a company's word for its own performance"
      reason: 'is inaccurate, since the figures come from the national consumer bureau.'
  solution: The evidence describes a change, and the conclusion describes a level. A company that goes from losing 10 packages in a thousand to losing 6 has improved by 40 percent, yet it is still far worse than a rival that steadily loses 1 in a thousand.

- id: wealthy-districts-voting
  difficulty: 1.8
  stem: |
    Political analyst: In last month's referendum, the higher a district's average income, the larger the share of its voters who supported the proposed limit on rent increases. The pattern held across all sixty of the city's districts, and turnout was high in every one. Surprising as it may seem, then, high-income voters must have been more likely than low-income voters to support the limit.

    The analyst's argument is most vulnerable to criticism because it overlooks the possibility that
  key:
    text: the support in wealthy districts came mainly from the less affluent people who live in those districts
    reason: shows how the district pattern could arise even if rich voters everywhere opposed the limit.
  distractors:
    - text: 'the wealthy districts contain far fewer voters in total than the districts with low average incomes do'
      reason: 'affects who won, but not which voters were more likely to support the limit.'
    - text: 'high-income voters supported the limit for reasons that had nothing to do with their incomes'
      reason: 'concerns why they voted as they did, and the analyst claims no cause.'
    - text: 'most of the low-income voters who favored the limit stayed at home on the day of the referendum'
      reason: 'sits badly with the high turnout everywhere, and the conclusion concerns those who voted.'
    - text: 'the pattern was produced by a few very wealthy districts that are unlike the rest'
      reason: 'is excluded, since the pattern held across all sixty districts and not just a few unusual ones.'
  solution: The data describe districts, but the conclusion describes individuals. A district with a high average income still contains people of modest means, who may face the steepest rents and vote for a limit in the greatest numbers. Totals for a district do not reveal which of its residents cast which votes.

- id: recycled-bottle-jackets
  difficulty: 0.9
  stem: |
    Northpeak makes its jackets from polyester that is produced by recycling used plastic bottles, and it consumes about forty million bottles a year in this way. It buys the bottles from municipal collection programs, paying the market price. The company claims that, by making its jackets from this material, it keeps about forty million bottles a year from being buried in landfills.

    Which of the following would be most useful to determine in evaluating Northpeak's claim?
  key:
    text: 'Whether other recyclers want more used bottles than they can get'
    reason: tests what would happen otherwise. If so, these bottles would have been recycled without Northpeak.
  distractors:
    - text: 'Whether recycling a bottle uses more energy than making new polyester'
      reason: 'concerns another environmental effect, while the claim concerns landfills.'
    - text: 'Whether forty million is a significant share of all discarded bottles'
      reason: 'asks whether the achievement is large, not whether it is real.'
    - text: 'Whether the jackets shed plastic fibers into rivers when they are washed'
      reason: 'raises a different harm, which would not put any bottles in a landfill.'
    - text: 'Whether Northpeak would use the bottles if they were not the cheapest material'
      reason: "concerns the company's motive, which does not alter the effect of what it does."
  solution: To keep a bottle out of a landfill is to use one that would otherwise have gone there. Northpeak buys bottles that have already been collected and that have a market price. If other buyers would gladly have taken them, the company has changed who recycles them, not how many are buried.

- id: astronomer-on-plowing
  difficulty: -1.5
  stem: |
    Radio host: There has been a good deal of debate among soil scientists about whether plowing fields less often leads to better harvests. That debate can now be considered closed. In an interview last week, Professor Henrik Dahl, who has won the world's highest honors for his discoveries about distant galaxies, declared that he is quite certain that plowing less does improve harvests.

    The radio host's reasoning is most vulnerable to the criticism that it
  key:
    text: relies on the word of someone whose expertise is in a different field
    reason: 'is the flaw: distinction in astronomy confers no authority on farming.'
  distractors:
    - text: 'relies on the word of someone who has a stake in the outcome of the debate'
      reason: 'has no basis, since Dahl is not said to gain anything from how fields are plowed.'
    - text: 'takes the fact that experts disagree as showing that none of them is right'
      reason: 'is inaccurate, since the host declares one side of the debate right.'
    - text: 'infers that one practice causes a result merely because it precedes it'
      reason: 'describes evidence about timing, and the host offers none.'
    - text: 'treats a cautiously worded opinion as though it were a firm one'
      reason: 'is inaccurate, since Dahl said that he was quite certain.'
  solution: The only support offered is that an eminent person is certain. An expert's opinion carries weight within that expert's own subject. Nothing suggests that a student of galaxies knows more about plowing than the soil scientists who are still debating it.

- id: security-guard-shoplifting
  difficulty: 0
  stem: |
    A year ago, the Marchand department store attached electronic tags to its clothing that sound an alarm if they are carried out of the building. In the year since, the store's guards have caught 40 percent fewer shoplifters than in the year before. The store has as many customers as ever. The head of security concludes that the tags have discouraged people from stealing from the store.

    Which of the following would be most useful to know in evaluating the conclusion drawn by the head of security?
  key:
    text: Whether the amount of merchandise that is found missing at inventory has declined
    reason: checks theft directly, distinguishing fewer thieves from fewer thieves caught.
  distractors:
    - text: 'Whether the tags cost more each year than the merchandise that used to be stolen'
      reason: 'concerns whether the tags pay, not whether they deter.'
    - text: 'Whether fewer people have been shopping at the store since the tags were attached'
      reason: 'is already answered, since the store has as many customers as ever.'
    - text: 'Whether the shoplifters caught this year were more often convicted in court'
      reason: 'concerns what happens after an arrest and not how many people steal.'
    - text: 'Whether visible cameras would discourage more shoplifters than the tags do'
      reason: 'compares the tags with another measure instead of testing whether they work.'
  solution: 'A fall in the number caught has two possible meanings: fewer people are stealing, or more are getting away with it, perhaps because guards now rely on alarms that thieves know how to defeat. An independent measure of how much is being stolen would tell the two apart.'

- id: road-closure-intent
  difficulty: 0.7
  stem: |
    Shop owner: When the council voted to close Canal Street to cars, it had before it a study predicting that the closure would reduce air pollution and traffic injuries but would also drive several of the street's small shops out of business. Those shops have now closed, just as predicted. There can be no doubt, then, that the council's purpose in closing the street was to get rid of the small shops.

    The shop owner's argument is flawed in that it
  key:
    text: treats a foreseen result of an action as its aim
    reason: 'is the error: the council may have accepted the closures as the price of cleaner, safer streets.'
  distractors:
    - text: 'infers that an event was caused by whatever preceded it'
      reason: "misses the issue: the study predicted the effect, and the conclusion concerns the council's purpose."
    - text: 'judges a decision by facts that emerged only later'
      reason: 'is inaccurate, since the council had the prediction when it voted.'
    - text: "attributes one member's motives to a whole council"
      reason: 'is inaccurate, since no individual member is mentioned.'
    - text: 'takes one accurate prediction to confirm all the rest'
      reason: 'is inaccurate, since nothing is concluded about pollution or injuries.'
  solution: The evidence shows that the council expected the shops to suffer and acted anyway. It does not show that harming them was the goal. People often accept a known drawback for the sake of a benefit, and the study itself named two benefits that could have been the real purpose.

- id: fossil-leaf-teeth
  difficulty: 1.4
  stem: |
    In today's forests, the colder the climate, the greater the proportion of tree species whose leaves have toothed rather than smooth edges. A bed of fossil leaves laid down in an ancient stream in the Orlan Hills contains a very high proportion of toothed species. Assuming that leaf shape was related to climate then as it is now, a botanist concludes that the region's climate was cold when the leaves were deposited.

    Which of the following would it be most useful to determine in order to evaluate the botanist's conclusion?
  key:
    text: Whether, in any given climate, toothed leaves are more common among trees that grow beside streams than elsewhere
    reason: tests whether the fossils fairly represent the region's forest or come from a habitat that favors teeth anyway.
  distractors:
    - text: 'Whether toothed edges were as closely tied to cold climates in ancient forests as they are in the forests of today'
      reason: 'asks about something that the argument expressly takes as given in its last sentence.'
    - text: 'Whether toothed edges actually help a tree to survive the cold or merely accompany some other trait that does'
      reason: 'does not matter, since a reliable sign of cold need not be a defense against it.'
    - text: 'Whether the trees that grow in the Orlan Hills today include a high proportion of species with toothed leaves'
      reason: 'concerns the present climate, which may be quite unlike the ancient one.'
    - text: 'Whether the bed of fossil leaves can be dated to within a million years of the time that it was laid down'
      reason: 'concerns when the leaves were deposited, not what the climate was like at that time.'
  solution: The rule applies to whole forests, and the botanist is allowed to assume that it held in the past. The remaining question is whether the sample is representative. Leaves in a streambed come mostly from the banks, and if bankside trees are unusually toothy, even a warm region would look cold.

- id: pay-cut-restored
  difficulty: -0.1
  stem: |
    Company spokesperson: Two years ago, when orders collapsed, we had to reduce the hourly wage of each of our assembly workers by 20 percent. We promised then that we would restore their pay when business recovered. Last month we raised each of those workers' hourly wage, which had not changed in the meantime, by 20 percent. Their wages are thus back where they were, and our promise has been kept.

    The spokesperson's reasoning is most vulnerable to criticism because it fails to recognize that
  key:
    text: 'the two percentages were taken of different amounts'
    reason: 'is the error: 20 percent of the reduced wage is less than 20 percent of the original.'
  distractors:
    - text: 'an average raise need not be received by every worker'
      reason: "does not apply, since each worker's wage was raised by 20 percent."
    - text: 'the raise did not repay the wages lost in the meantime'
      reason: 'is true, but the claim is that wages are back at their old level, not that losses were repaid.'
    - text: 'the workers who got the raise were not those who took the cut'
      reason: 'is excluded, since the raise went to those same workers.'
    - text: 'a promise can be kept by accident rather than by design'
      reason: 'concerns intent, while the issue is whether the wages were restored.'
  solution: Try a wage of $20. A 20 percent cut takes away $4, leaving $16. A 20 percent raise then adds only $3.20, giving $19.20. Equal percentage changes down and up do not cancel, because the second is applied to a smaller base.

- id: online-course-completion
  difficulty: 1.2
  stem: |
    Halloran University offers its introductory statistics course both in a classroom and online, and students are assigned to one version or the other at random. The two versions end with the same supervised examination. Last year, online students who took the examination scored, on average, six points higher than classroom students who took it. The dean concludes that the online version teaches statistics more effectively.

    The answer to which of the following questions would be most useful in evaluating the dean's conclusion?
  key:
    text: Did similar proportions of the two groups drop the course before the examination?
    reason: tests whether weak online students left, raising the average of those who remained.
  distractors:
    - text: 'Did the students with the strongest backgrounds in mathematics prefer the online version?'
      reason: 'cannot matter, since students were assigned at random whatever they preferred.'
    - text: 'Were online students able to get outside help while taking the examination?'
      reason: 'is already answered, since both groups took the same supervised examination.'
    - text: "Was last year's examination easier than the examinations given in earlier years?"
      reason: 'would affect both groups alike and so cannot explain the gap.'
    - text: 'Were there many more students in the classroom version than in the online version at the outset?'
      reason: 'does not matter, since the averages of randomly formed groups can be compared whatever their sizes.'
  solution: Random assignment makes the groups alike at the start, and a supervised common examination makes the scores comparable. But the averages cover only students “who took the examination.” If struggling students quit the online version more often, its average would be higher even with no better teaching.

- id: heat-pump-payback
  difficulty: -0.6
  stem: |
    A salesperson tells the Navarro family that replacing their gas furnace with an electric heat pump would eliminate their gas bill, which comes to $1,400 a year, since they use gas for nothing but the furnace. The heat pump would cost $7,000, including installation, and would need no more maintenance than the furnace does. The salesperson concludes that the heat pump would pay for itself in five years.

    Which of the following would be most important for the Navarros to know in evaluating the salesperson's conclusion?
  key:
    text: How much the heat pump would add to their annual bill for electricity
    reason: supplies the missing cost, which must be subtracted from the $1,400 to find the real saving.
  distractors:
    - text: 'How much of their gas bill goes to cooking and heating water'
      reason: 'is already answered, since they use gas only to heat the house.'
    - text: 'How much they have already spent on buying and installing the furnace'
      reason: 'concerns money that is gone whichever choice they make and so cannot affect the saving.'
    - text: "How much an installer would charge on top of the heat pump's price"
      reason: 'is already answered, since the $7,000 includes installation.'
    - text: 'How many years beyond the first five the heat pump would last'
      reason: 'affects later savings but not whether the cost is recovered in five years.'
  solution: The salesperson divides $7,000 by $1,400 to get five years, treating the entire gas bill as a saving. But the house must still be heated, now with electricity. The true saving is the old cost of heating minus the new one, and the new one has been left out.
