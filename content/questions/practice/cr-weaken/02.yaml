- id: bike-share-transfer
  difficulty: -0.8
  stem: |
    The city of Halden introduced a bicycle rental program three years ago, and the bicycles are now used for 12,000 trips a day, mostly by commuters. The city of Corve has almost the same population as Halden, a similar average income, and equally congested streets. Corve's mayor therefore predicts that an identical program in Corve, charging the same fees, would be used about as heavily as Halden's is.

    Which of the following, if true, most weakens the basis for the mayor's prediction?
  key:
    text: Corve is built on steep hills, whereas Halden is almost entirely flat.
    reason: identifies a difference that directly affects how willing people are to cycle.
  distractors:
    - text: Halden's program did not cover its operating costs until its third year.
      reason: concerns finances, while the prediction concerns use.
    - text: Corve's bus fares are somewhat higher than the bus fares charged in Halden.
      reason: is a difference, but one that would make bicycles more attractive in Corve.
    - text: Halden's streets are nearly as congested now as they were before its program began.
      reason: questions the program's effect on traffic, not its popularity.
    - text: Corve would buy its bicycles at a higher price than Halden paid.
      reason: affects the city's costs, but riders would pay the same fees.
  solution: 'This is an argument by analogy: the cities are alike in several ways, so they will be alike in one more. To weaken it, find a difference that would discourage cycling in Corve.'

- id: dialect-loanwords
  difficulty: 1.2
  stem: |
    The Oreni and Belu peoples live on opposite sides of a high mountain range and have no tradition of ever having met. Their languages differ in grammar and in most vocabulary, yet both use nearly the same words for salt, copper, and the numbers above ten. Resemblances so close cannot be coincidental. A linguist concludes that the ancestors of the two peoples must once have traded directly with each other.

    Which of the following, if true, most seriously weakens the linguist's argument?
  key:
    text: Merchants from a coastal kingdom once traveled the valleys on both sides of the range.
    reason: provides a third party from whom each people could have borrowed the same trade words.
  distractors:
    - text: The passes through the mountain range are blocked by snow for about five months of every year.
      reason: leaves seven months in which direct trade could have taken place.
    - text: Salt is found naturally on just one side of the range, and copper on just the other.
      reason: supplies a motive for trade and so, if anything, supports the linguist.
    - text: The two languages use entirely different words for family members and for the parts of the human body.
      reason: counts against a common ancestry, which the linguist does not claim.
    - text: Neither language was written down until about two hundred years ago.
      reason: explains the lack of records but not the shared words.
  solution: The linguist rules out coincidence and jumps to direct contact. Two languages can also share words because both took them from a third. The shared words are those of commerce, so outside traders would account for them neatly.

- id: standing-desks-volunteers
  difficulty: 0
  stem: |
    A software company offered adjustable standing desks to any employees who wanted them, and about a third of the staff accepted. A year later, medical examinations showed that the employees with standing desks had, on average, lower blood pressure and less body fat than did their coworkers. The company's wellness director concludes that using a standing desk produces measurable improvements in health.

    Which of the following, if true, most undermines the wellness director's conclusion?
  key:
    text: The employees who asked for the desks were mostly those who had long exercised regularly.
    reason: suggests that this group was healthier before the desks arrived.
  distractors:
    - text: Some of the employees who received standing desks complained of sore feet during the first few weeks.
      reason: notes a passing discomfort and leaves the measured differences unexplained.
    - text: A daily walk lowers blood pressure by more than standing at a desk could be expected to.
      reason: shows that something else works better, not that the desks do nothing.
    - text: The employees with standing desks were no more productive than their coworkers.
      reason: concerns productivity rather than health.
    - text: The employees with standing desks were about the same age as their coworkers.
      reason: rules out age as an explanation and so helps the argument.
  solution: The employees chose their own groups, and they were examined only afterward. If healthier people were the ones who wanted the desks, the same results would appear even if the desks had no effect.

- id: drought-tree-rings
  difficulty: 0.7
  stem: |
    The farming town of Sekhet was abandoned sometime in the twelfth century. Growth rings in trees from the surrounding hills show that the region suffered a severe drought from 1160 to 1185, during which the town's fields could have produced only a fraction of their usual harvest. Since the ruins show no sign of warfare or epidemic, archaeologists conclude that the drought drove the inhabitants away.

    Which of the following, if true, casts the most serious doubt on the archaeologists' conclusion?
  key:
    text: Trees rooted in the floors of Sekhet's houses began growing in the 1130s.
    reason: shows that the houses were already deserted decades before the drought.
  distractors:
    - text: Several other towns in the region were also abandoned during the twelfth century.
      reason: fits a regional cause such as drought.
    - text: The granaries of Sekhet were large enough to hold a two-year supply of grain.
      reason: offers little protection against a drought of twenty-five years.
    - text: The inhabitants took most of their tools and household goods with them when they left.
      reason: suggests an orderly departure, which a long drought would allow.
    - text: Sekhet remained inhabited throughout a three-year drought that occurred in the eleventh century.
      reason: shows that the town could outlast a short drought, not one eight times as long.
  solution: A cause has to precede its effect. The drought is dated precisely, but the abandonment is placed only “sometime in the twelfth century.” Evidence that people left first rules the drought out.

- id: loyalty-card-spending
  difficulty: 1
  stem: |
    Members of the Greenmarket grocery chain's discount club, who receive 5 percent off every purchase, spend an average of $310 a month at the chain's stores. Other customers spend an average of $120. The chain's marketing director argues that, because the additional $190 in monthly sales far outweighs the cost of the discount, the club, which was introduced two years ago, has been highly profitable for Greenmarket.

    Which of the following, if true, most seriously weakens the marketing director's argument?
  key:
    text: Payment records show that the club's members spent an average of about $300 a month at the chain before the club was introduced.
    reason: shows that the club mostly gives a discount on purchases that would have been made anyway.
  distractors:
    - text: The club's members account for less than a quarter of the customers who shop at the chain's stores in a typical month.
      reason: limits the club's size but not its profit on each member.
    - text: A competing chain offers the members of its own club a discount of 7 percent on most of their purchases.
      reason: describes a rival's offer without changing Greenmarket's figures.
    - text: Many customers who have not joined the club say that they do not want their purchases to be tracked.
      reason: explains why some stay out, not whether the club pays.
    - text: The club's members continue to buy about a third of their groceries at stores outside the chain.
      reason: shows that members could spend more still, not that the club failed to raise their spending.
  solution: The director treats the gap between members and other customers as sales created by the club. But heavy shoppers have the most reason to join. The right comparison is with what the same people spent before.

- id: whale-sightings
  difficulty: -1
  stem: |
    Twenty years ago, about forty sightings of humpback whales in Kestrel Sound were reported to the regional wildlife office each summer. Last summer the office received more than four hundred such reports, nearly all of them confirmed by photographs. A local newspaper concludes that the number of humpback whales that spend the summer in the sound has increased greatly over the past twenty years.

    Which of the following, if true, most weakens the newspaper's argument?
  key:
    text: Boat tours of the sound, once rare, now operate many times a day.
    reason: means many more observers, so the same few whales could be reported again and again.
  distractors:
    - text: Humpback whales leave the sound each autumn to breed in warmer waters.
      reason: concerns other seasons and applies equally to both years.
    - text: The small fish on which humpback whales feed have become more abundant in the sound.
      reason: gives whales a reason to come and so supports the conclusion.
    - text: Humpback whales are more numerous in two nearby bays than in the sound.
      reason: compares places, while the conclusion compares times.
    - text: The wildlife office has fewer employees than it once had.
      reason: would not inflate the number of reports that the public sends in.
  solution: Sightings depend on the number of whales and on the number of people looking. A tenfold rise in reports need not mean more whales if far more people are now on the water.

- id: training-lottery-completers
  difficulty: 1.6
  stem: |
    Applicants to a job-training program in Westmark outnumbered the available places, so places were assigned by lottery. Two years later, 70 percent of those who had completed the program were employed, compared with 50 percent of the applicants who had lost the lottery. Because a lottery ensures that winners and losers are alike in ability and motivation, the program's director concludes that the training itself accounts for the difference.

    Which of the following, if true, most seriously weakens the director's argument?
  key:
    text: Nearly half of the lottery's winners were dropped from the program for poor attendance.
    reason: means that the completers are a selected, more reliable group, no longer comparable with the losers.
  distractors:
    - text: People who applied to the program were more motivated than unemployed people who did not apply.
      reason: applies to winners and losers alike, since both groups applied.
    - text: Some of those who lost the lottery obtained similar training from other organizations.
      reason: would tend to shrink the gap and so make the training's effect look smaller than it is.
    - text: Employment in Westmark rose considerably during the two years after the lottery was held.
      reason: would help both groups and cannot explain a difference between them.
    - text: Most of the employed graduates earn only slightly more than the minimum wage.
      reason: concerns wages, while the claim concerns being employed.
  solution: The lottery made winners comparable with losers, but the figure quoted is for those who completed the program. If the least dependable winners were weeded out and no one weeded the losers, the completers would do better even with useless training.

- id: cheaper-printer-ink
  difficulty: -0.3
  stem: |
    Purchasing manager: The Lexa 40 printer costs $900, while the Norrin T2 costs $1,400. The two models print equally fast, produce pages of the same quality, and can each be expected to last about five years under the heavy use that printers get in our offices. Our firm will therefore spend less on printing over the next five years if it buys the Lexa rather than the Norrin.

    Which of the following, if true, most seriously weakens the purchasing manager's argument?
  key:
    text: A toner cartridge for the Lexa costs the same as one for the Norrin but prints half as many pages.
    reason: doubles a running cost that, under heavy use, could far exceed the $500 saved.
  distractors:
    - text: A third model, which prints somewhat more slowly than either of the others, can be bought for just $700.
      reason: does not affect the comparison between the Lexa and the Norrin.
    - text: The firm expects to print somewhat more pages in the next five years than in the past five.
      reason: favors neither model unless their costs per page differ.
    - text: The Norrin is the model that most other firms of a similar size have chosen.
      reason: reports popularity without giving any reason connected with cost.
    - text: The price of the paper used by both models is expected to rise sharply.
      reason: adds the same amount to both sides.
  solution: The evidence concerns purchase price, but the conclusion concerns all spending on printing over five years. A recurring cost that is higher for the cheaper machine could reverse the comparison.

- id: moth-ears-bats
  difficulty: 1.5
  stem: |
    Most night-flying moths have ears tuned to the high-pitched calls of bats, which hunt them. On Ruanu Island, which has never had bats, the native moths have lived in isolation for a million years, yet their ears are as sensitive to high pitches as those of their mainland relatives. A biologist cites these moths as evidence against the widely held view that a sense organ deteriorates over many generations once it ceases to be useful.

    Which of the following, if true, most seriously undermines the biologist's use of this evidence?
  key:
    text: The island's male moths court females with bursts of high-pitched clicks.
    reason: shows that the ears still have a use, so the moths are no test of what happens to useless organs.
  distractors:
    - text: On another island without bats, the native moths have become nearly deaf.
      reason: supplies a case that fits the view but does nothing to explain away this apparent exception.
    - text: The island's moths no longer dive when recordings of bat calls are played to them.
      reason: concerns a behavior; the organ itself has still not deteriorated.
    - text: The island's moths are preyed on by spiders that wait silently in their webs.
      reason: names a predator against which hearing is of no use.
    - text: Moths on the mainland are often caught by bats even though they can hear the bats approach.
      reason: shows that ears are an imperfect defense elsewhere and says nothing of the island.
  solution: The moths are a counterexample only if their ears have ceased to be useful. The biologist infers that from the absence of bats, assuming that detecting bats is the ears' one function.

- id: apprentice-wage-reply
  difficulty: 0.5
  stem: |
    Ines: Since our province raised the minimum wage for apprentices two years ago, the number of apprenticeships offered by its construction firms has fallen by 15 percent. The firms warned at the time that they could not afford to train people at the new rate, and events have proved them right. The higher wage is clearly what has caused the firms to cut back.

    Which of the following, if true, would provide the strongest counter to Ines's argument?
  key:
    text: Construction apprenticeships have fallen just as steeply over the past two years in neighboring provinces that left the wage unchanged.
    reason: shows the same effect without the supposed cause, pointing to an industry-wide reason.
  distractors:
    - text: Apprentices who are paid the higher wage are more likely to say that they are satisfied with their training than earlier apprentices were.
      reason: gives a benefit of the raise without questioning its effect on the number of places.
    - text: Even after the increase, apprentices in the province earn less than half as much as fully trained construction workers do.
      reason: does not show that firms find untrained workers worth the new rate.
    - text: The number of young people applying for construction apprenticeships in the province has risen since the increase.
      reason: concerns applicants, whereas Ines's evidence concerns places offered.
    - text: Several of the largest construction firms in the province offer as many apprenticeships now as they did before.
      reason: is compatible with the wage having forced the other firms to cut back.
  solution: 'Ines argues from timing alone. A comparison group tests such a claim: if apprenticeships fell equally where the wage did not rise, something else, such as a building slump, is probably responsible.'

- id: novel-adaptation-except
  difficulty: 0.4
  stem: |
    A film studio has bought the rights to *The Salt Road*, a novel that has sold three million copies. The studio's president reasons that the book's readers will be eager to see the story on the screen and that, since the studio's last adaptation of a best seller earned a large profit on a modest budget, a film of *The Salt Road* is very likely to be profitable as well.

    Each of the following, if true, weakens the president's argument EXCEPT:
  key:
    text: The novel received less attention from critics than its author's earlier, slower-selling books did.
    reason: "does not weaken: the argument rests on the book's many readers, whom it won without the critics."
  distractors:
    - text: Most copies of the novel were bought by students who were required to read it and who disliked it.
      reason: weakens by cutting the link between sales and eager viewers.
    - text: The novel's sea battles will make it several times as costly to film as the studio's last adaptation.
      reason: weakens by showing a relevant difference in cost.
    - text: The studio's last adaptation owed its audience mainly to a popular actor who will not be in the new film.
      reason: weakens by tracing the earlier success to something that will be missing.
    - text: Most of the studio's earlier adaptations of best sellers lost money.
      reason: weakens by showing that the one case cited is unrepresentative.
  solution: 'The argument has two supports: readers will become viewers, and the last adaptation is a good guide. Four choices attack one of those. The answer is the one that touches neither.'

- id: fraud-detection-share
  difficulty: 2.3
  stem: |
    Auditor: Of the employees caught embezzling from Tarn Bank over the past twenty years, nearly all had drawn attention to themselves by spending far beyond their salaries. Evidently people who embezzle are rarely able to resist spending the proceeds conspicuously. The bank can therefore be confident that little embezzlement is being committed by those of its employees who live modestly.

    Which of the following, if true, most seriously weakens the auditor's argument?
  key:
    text: The bank seldom examines an employee's accounts unless coworkers have remarked on that person's wealth.
    reason: means that modest-living embezzlers would rarely be caught, however many there were.
  distractors:
    - text: Most of the bank's employees who spend far beyond their salaries turn out to have inherited money or borrowed it.
      reason: shows that most big spenders are innocent, but the auditor claims that most embezzlers are big spenders.
    - text: The few embezzlers who were caught despite living modestly had taken smaller sums than the others.
      reason: suggests that modest livers steal little, which fits the conclusion.
    - text: Several of the employees who were caught had been spending conspicuously for years before the bank took any action.
      reason: shows that the bank was slow, not that quiet embezzlers exist.
    - text: Other banks of a similar size have caught fewer embezzlers than Tarn Bank has.
      reason: gives totals that reveal nothing about how embezzlers live.
  solution: The evidence describes embezzlers who were caught, and the conclusion describes embezzlers in general. If conspicuous spending is what triggers an investigation, then those caught will be big spenders no matter how the uncaught behave.
