- id: tunnel-money-spent
  difficulty: 0.2
  stem: |
    Governor: The latest estimates show that finishing the Harbor Tunnel will cost another $900 million and that the finished tunnel will yield benefits worth only $500 million in all. I do not dispute these figures, and it is true that we could halt the work today at no further expense. But the state has already put $2 billion into the project. Since halting would mean getting nothing for that money, the financially responsible course is to finish the tunnel.

    The governor's reasoning is most vulnerable to criticism on the grounds that it
  key:
    text: bases a choice on an expense that will be the same whichever option is chosen
    reason: 'is the error: the $2 billion is gone either way, and finishing loses a further $400 million.'
  distractors:
    - text: accepts estimates of future costs that are likely to prove too low
      reason: speculates about the figures, though the reasoning fails even if they are exact.
    - text: fails to identify the officials who were responsible for approving the project originally
      reason: concerns blame, which has no bearing on what should be done now.
    - text: assumes that halting the work would require the state to make large payments to contractors
      reason: contradicts the governor's admission that halting would cost nothing.
    - text: presumes that the tunnel's benefits will exceed the total of its costs
      reason: misreports the governor, who accepts that they will not.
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
    - text: Whether the two photographs were taken by people who had been trained in scientific observation
      reason: does not matter, since the pictures are sharp whoever took them.
    - text: Whether more people climb the mountain now than climbed it in 1925
      reason: concerns visitors, who have no evident effect on the extent of the snow.
    - text: Whether villages near the mountain depend on melting snow for their water
      reason: concerns the consequences of a change, not whether one has occurred.
    - text: Whether Mount Serrat is the highest mountain in its range
      reason: is a fixed fact that cannot help interpret a difference between the photographs.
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
    - text: relies on figures that were published by Redwing itself
      reason: misreads the passage, which credits the figures to a consumer bureau.
    - text: fails to compare Redwing's prices with those of its competitors
      reason: raises price, while the claim concerns the chance of losing a package.
    - text: compares numbers of lost packages instead of rates of loss
      reason: is mistaken, because the figure cited is a change in a rate.
    - text: assumes that customers care about nothing except the speed of delivery
      reason: brings in speed, which the advertisement never mentions.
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
    - text: some high-income voters supported the limit for reasons unrelated to their own financial interests
      reason: offers a motive for the supposed support rather than a reason to doubt it.
    - text: the limit was rejected by a majority of the voters in the city taken as a whole
      reason: concerns the overall result, which is compatible with either group's being more supportive.
    - text: low-income voters would benefit more from the limit than high-income voters would
      reason: explains why the conclusion is surprising, as the analyst admits, but does not expose the error.
    - text: a few low-income voters in the poorest districts supported the limit
      reason: notes exceptions, which a claim about likelihood allows.
  solution: The data describe districts, but the conclusion describes individuals. A district with a high average income still contains people of modest means, who may face the steepest rents and vote for a limit in the greatest numbers. Totals for a district do not reveal which of its residents cast which votes.

- id: recycled-bottle-jackets
  difficulty: 0.9
  stem: |
    Northpeak makes its jackets from polyester that is produced by recycling used plastic bottles, and it consumes about forty million bottles a year in this way. It buys the bottles from municipal collection programs, paying the market price. The company claims that, by making its jackets from this material, it keeps about forty million bottles a year from being buried in landfills.

    Which of the following would be most useful to determine in evaluating Northpeak's claim?
  key:
    text: Whether other recyclers want more collected bottles than are available
    reason: tests what would happen otherwise. If so, these bottles would have been recycled without Northpeak.
  distractors:
    - text: Whether jackets made of recycled polyester cost more to produce than other jackets
      reason: concerns the company's costs rather than the fate of the bottles.
    - text: Whether forty million is a large share of all the bottles that are discarded each year
      reason: bears on how impressive the claim is, not on whether it is true.
    - text: Whether Northpeak's customers choose its jackets because of the recycled material
      reason: concerns the claim's value in marketing, not its accuracy.
    - text: Whether Northpeak also uses recycled material in its packaging
      reason: goes beyond a claim that is limited to the jackets.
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
    - text: assumes that a practice is beneficial merely because it is new
      reason: describes an appeal to novelty, which the host does not make.
    - text: rejects the views of soil scientists on the ground that they have a financial interest
      reason: alleges an attack on motives that appears nowhere in the argument.
    - text: draws a general conclusion from the harvests of an unusually small number of farms
      reason: fails because the host cites no harvests at all.
    - text: treats a claim as true because most people believe it
      reason: describes an appeal to popularity, but the host cites just one person.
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
    - text: Whether the tags and alarms cost more than the merchandise that they were meant to protect
      reason: concerns whether the system is economical, not whether it deters.
    - text: Whether the shoplifters who were caught were later convicted in court
      reason: concerns what follows an arrest and not the amount of stealing.
    - text: Whether honest customers find the tags a nuisance when trying on clothes
      reason: raises a drawback that has no bearing on theft.
    - text: Whether other stores buy their tags from the same supplier
      reason: reveals nothing about the tags' effect at this store.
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
    - text: assumes without evidence that the council knew what might happen
      reason: is mistaken, since the study before the council is evidence that it knew.
    - text: denies that the closure has reduced pollution and injuries
      reason: attributes to the owner a denial that is never made.
    - text: judges a decision by information that became available only afterward
      reason: fails because the prediction was available before the vote.
    - text: infers that all of the street's shops will close because several have
      reason: describes a generalization that the owner does not draw.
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
    - text: Whether the trees that grow in the Orlan Hills today include a high proportion of species with toothed leaves
      reason: reflects the present climate, which need not resemble the ancient one.
    - text: Whether the toothed species found in the fossil bed have close relatives that are still living
      reason: is unnecessary, because the method relies on leaf shape rather than on ancestry.
    - text: Whether botanists agree about the reason that toothed edges benefit trees in cold climates
      reason: concerns why the relationship holds, but it can be used without being explained.
    - text: Whether the stream in which the leaves were deposited flowed into a lake or into the sea
      reason: concerns what lay downstream, which would not affect the leaves that fell in.
  solution: The rule applies to whole forests, and the botanist is allowed to assume that it held in the past. The remaining question is whether the sample is representative. Leaves in a streambed come mostly from the banks, and if bankside trees are unusually toothy, even a warm region would look cold.

- id: pay-cut-restored
  difficulty: -0.1
  stem: |
    Company spokesperson: Two years ago, when orders collapsed, we had to reduce the hourly wage of each of our assembly workers by 20 percent. We promised then that we would restore their pay when business recovered. Last month we raised each of those workers' hourly wage, which had not changed in the meantime, by 20 percent. Their wages are thus back where they were, and our promise has been kept.

    The spokesperson's reasoning is most vulnerable to criticism because it fails to recognize that
  key:
    text: the two percentages were calculated on different amounts
    reason: 'is the error: 20 percent of the reduced wage is less than 20 percent of the original.'
  distractors:
    - text: the company's orders may collapse again at some time in the future
      reason: concerns what may happen later, not whether wages have been restored now.
    - text: some assembly workers earn higher hourly wages than others do
      reason: makes no difference, since the same percentages applied to each worker.
    - text: the company's managers may not have had their own pay reduced
      reason: raises a question of fairness that is separate from the promise.
    - text: other companies may pay their workers more
      reason: makes a comparison on which the promise did not depend.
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
    - text: Did the students with the strongest backgrounds in mathematics choose the online version?
      reason: is already answered, since students were assigned at random and did not choose.
    - text: Does the online version cost the university less per student than the classroom version does?
      reason: concerns expense, while the conclusion is about effectiveness.
    - text: Did the online students enjoy the course as much as the classroom students did?
      reason: concerns satisfaction rather than how much was learned.
    - text: Are any of the university's advanced courses offered online?
      reason: goes beyond the single course that the conclusion is about.
  solution: Random assignment makes the groups alike at the start, and a supervised common examination makes the scores comparable. But the averages cover only students “who took the examination.” If struggling students quit the online version more often, its average would be higher even with no better teaching.

- id: heat-pump-payback
  difficulty: -0.6
  stem: |
    A salesperson tells the Navarro family that replacing their gas furnace with an electric heat pump would eliminate their gas bill, which comes to $1,400 a year, since they use gas for nothing but heating. The heat pump would cost $7,000, including installation, and would need no more maintenance than the furnace does. The salesperson concludes that the heat pump would pay for itself in five years.

    Which of the following would be most important for the Navarros to know in evaluating the salesperson's conclusion?
  key:
    text: How much the heat pump would add to their annual bill for electricity
    reason: supplies the missing cost, which must be subtracted from the $1,400 to find the real saving.
  distractors:
    - text: How much they paid for their gas furnace when it was originally installed
      reason: concerns money already spent, which does not affect future savings.
    - text: How many of their neighbors have installed heat pumps
      reason: shows how popular heat pumps are, not how soon this one would pay off.
    - text: How much of the $7,000 is the charge for installation
      reason: divides up a total that stays the same either way.
    - text: How large a commission the salesperson would earn on the sale
      reason: might suggest a motive to exaggerate but would not show whether the figures are right.
  solution: The salesperson divides $7,000 by $1,400 to get five years, treating the entire gas bill as a saving. But the house must still be heated, now with electricity. The true saving is the old cost of heating minus the new one, and the new one has been left out.
