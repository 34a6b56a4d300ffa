- id: bike-share-transfer
  difficulty: -0.8
  stem: |
    The city of Halden introduced a bicycle rental program three years ago, and the bicycles are now used for 12,000 trips a day, mostly by commuters. The city of Corve has almost the same population as Halden, a similar average income, and equally congested streets. Corve's mayor therefore predicts that an identical program in Corve, charging the same fees, would be used at least as heavily as Halden's is.

    Which of the following, if true, most weakens the basis for the mayor's prediction?
  key:
    text: Corve is built on steep hills, whereas Halden is almost entirely flat.
    reason: identifies a difference that directly affects how willing people are to cycle.
  distractors:
    - text: 'Parking a car is expensive in Corve, whereas in Halden it is mostly free.'
      reason: 'is a difference that should make the bicycles more attractive in Corve, not less.'
    - text: "Halden's riders formerly took buses, so its streets are as congested as ever."
      reason: "questions the program's benefit, while the prediction concerns only how much it will be used."
    - text: "Bicycles rust in Corve's sea air and would need replacing sooner than Halden's."
      reason: 'raises the cost of the program to Corve but gives no reason to expect fewer trips.'
    - text: "Halden has icy winters, whereas Corve's weather is mild all year."
      reason: 'is a difference that favors cycling in Corve and so makes the prediction safer.'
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
    - text: 'Salt occurs naturally on just one side of the range, and copper on just the other.'
      reason: 'gives the two peoples a reason to trade with each other, which supports the linguist.'
    - text: 'A glacier has blocked the only pass through the range for the last three centuries.'
      reason: 'explains why the peoples remember no contact but leaves earlier trade entirely possible.'
    - text: 'Languages with a common ancestor usually share their words for the numbers below ten.'
      reason: 'counts against common descent, since only the higher numbers match, and so removes a rival explanation.'
    - text: 'The shared words follow the sound patterns of Oreni but not those of Belu.'
      reason: 'suggests which people borrowed from the other, which is consistent with direct trade.'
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
    - text: 'The employees who asked for the desks were mostly those whose doctors had warned them about their weight.'
      reason: 'suggests that this group began in worse health, which makes the result more impressive.'
    - text: 'The company opened a gym that year, and the two groups used it about equally.'
      reason: 'names a change that affected both groups alike and so cannot explain the difference.'
    - text: 'A short daily walk lowers blood pressure more than standing all day does.'
      reason: 'shows that something else works better, not that the desks do not work.'
    - text: 'Employees with standing desks spend more of their evenings sitting than they used to.'
      reason: "describes something that would reduce the desks' benefit, yet the difference appeared anyway."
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
    - text: "The newest roof beams in Sekhet's houses were cut from trees felled in 1161."
      reason: 'shows the town alive as the drought began and building no more afterward, which fits the conclusion.'
    - text: 'Sekhet remained fully inhabited throughout a three-year drought in the 1090s.'
      reason: 'concerns a far shorter drought, which stored grain could have outlasted.'
    - text: 'Invaders burned several towns in the region, though not Sekhet, in the 1230s.'
      reason: 'describes events that came after the century in which Sekhet was abandoned.'
    - text: "Sekhet's people had time to take their tools and even their doors with them."
      reason: 'indicates an orderly departure, which is just what a long drought would produce.'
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
    - text: 'Payment records show that customers outside the club spend about as much each month now as they did before it was introduced.'
      reason: 'describes the nonmembers and leaves open whether members changed their spending.'
    - text: 'Members sometimes forget to present their cards, and their purchases on those visits are recorded as those of other customers.'
      reason: 'means that the true gap between members and others is larger than reported, which helps the director.'
    - text: "The discount is given on the whole of a member's monthly purchases and not just on the additional $190."
      reason: 'puts the cost at about $16 a month, which the director has already weighed against the added sales.'
    - text: "Most of the additional $190 is money that the club's members used to spend at competing grocery chains."
      reason: 'shows that the sales really are new to Greenmarket, which strengthens the argument.'
  solution: The director treats the gap between members and other customers as sales created by the club. But heavy shoppers have the most reason to join. The right comparison is with what the same people spent before.

- id: whale-sightings
  difficulty: -1
  stem: |
    Twenty years ago, about forty sightings of humpback whales in Kestrel Sound were reported to the regional wildlife office each summer. Last summer the office received more than four hundred such reports, nearly all of them confirmed by photographs. A local newspaper concludes that the number of humpback whales that spend the summer in the sound has increased greatly over the past twenty years.

    Which of the following, if true, most weakens the newspaper's argument?
  key:
    text: 'Boat tours of the sound, once rare, now run many times a day.'
    reason: means many more observers, so the same few whales could be reported again and again.
  distractors:
    - text: 'The office now ignores repeat sightings of a whale, as it once did not.'
      reason: "makes today's count the stricter one, so the rise is all the more telling."
    - text: "The world's humpback population is no larger than it was twenty years ago."
      reason: 'is compatible with many more of the whales choosing this one sound.'
    - text: 'A ferry whose crew once made most of the reports has stopped running.'
      reason: 'means fewer observers, which should have lowered the count instead of raising it.'
    - text: "The sound's whales now leave for the south later in the autumn."
      reason: 'concerns autumn, while both the reports and the conclusion concern summer.'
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
    - text: "Many of the lottery's losers went on to get similar training from other organizations."
      reason: 'would narrow the gap between the groups, so that the true effect of training may be larger.'
    - text: 'Applicants were much more motivated than unemployed people who did not enter the lottery.'
      reason: 'is true of winners and losers alike, so it cannot explain the difference between them.'
    - text: "Westmark's largest employer doubled its workforce in the year after the lottery was held."
      reason: 'improved the prospects of both groups and so does not account for the gap.'
    - text: 'Those who completed the program earn no more than the losers who found jobs.'
      reason: 'concerns wages, while the difference to be explained is in employment.'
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
    - text: 'A toner cartridge for the Lexa costs twice as much as one for the Norrin and prints three times as many pages.'
      reason: "makes the Lexa's toner cheaper per page, which strengthens the argument."
    - text: 'The Lexa needs a $60 service each year, whereas the Norrin is serviced free of charge.'
      reason: 'adds $300 over five years, which still leaves the Lexa $200 cheaper.'
    - text: 'Over five years, the paper used by either model will cost far more than the printer itself.'
      reason: 'names a large cost that is the same for both and so cannot change the comparison.'
    - text: 'A third model that is just as fast and as durable as the other two sells for $700.'
      reason: 'suggests a still better buy but does not affect the comparison of the Lexa with the Norrin.'
  solution: The evidence concerns purchase price, but the conclusion concerns all spending on printing over five years. A recurring cost that is higher for the cheaper machine could reverse the comparison.

- id: catalog-price-endings
  difficulty: 1.5
  stem: |
    It is widely held that shoppers buy more of a product when its price ends in 99 cents than when it is rounded up to the next dollar. Last spring the Ferrand mail-order company rounded up the price of every item in half of its catalogs, which were assigned to customers at random. Those customers ordered just as much as the customers whose catalogs kept the 99-cent endings. An economist cites this result as evidence against the widely held view.

    Which of the following, if true, most seriously undermines the economist's use of this evidence?
  key:
    text: "Ferrand's customers choose what to buy on its website, which shows the same prices to every one of them."
    reason: 'means that the two groups made their decisions at the same prices, so the view was never tested.'
  distractors:
    - text: "Ferrand's total orders were much lower last spring than they had been the spring before."
      reason: 'describes a decline that affected both random groups and so leaves the comparison intact.'
    - text: "Customers sent the rounded prices rated Ferrand's goods no higher in quality than the others did."
      reason: 'rules out a hidden advantage of round prices, which if anything supports the economist.'
    - text: "Few of Ferrand's customers could afterward recall whether its prices had ended in 99 cents."
      reason: 'concerns later memory; a price can influence a purchase without being remembered.'
    - text: "The extra cent on each item added almost nothing to Ferrand's profit for the season."
      reason: 'concerns profit, while the view at issue concerns how much shoppers buy.'
  solution: The result counts against the view only if the two groups really faced different prices when they decided what to buy. Random assignment makes the groups alike, but it cannot ensure that the difference between the catalogs ever mattered. If everyone shops from the same prices online, equal orders are to be expected whether the view is true or false.

- id: apprentice-wage-reply
  difficulty: 0.5
  stem: |
    Ines: Since our province raised the minimum wage for apprentices two years ago, the number of apprenticeships offered by its construction firms has fallen by 15 percent. The firms warned at the time that they could not afford to train people at the new rate, and events have proved them right. The higher wage is clearly what has caused the firms to cut back.

    Which of the following, if true, would provide the strongest counter to Ines's argument?
  key:
    text: Construction apprenticeships have fallen just as steeply over the past two years in neighboring provinces that left the wage unchanged.
    reason: shows the same effect without the supposed cause, pointing to an industry-wide reason.
  distractors:
    - text: 'Construction apprenticeships have held steady over the past two years in a neighboring province that left its wage unchanged.'
      reason: 'shows no decline where the supposed cause is absent, which supports Ines.'
    - text: "So many fewer apprentices now quit that the province's firms produce as many qualified workers as they did before the increase."
      reason: 'suggests that the cutback does little harm but does not dispute what caused it.'
    - text: "The province's construction firms have had more orders, and have hired more workers of other kinds, in the past two years than ever before."
      reason: 'rules out a building slump as the cause and so strengthens the argument.'
    - text: 'The number of young people applying for construction apprenticeships has risen sharply since the wage was increased.'
      reason: 'concerns how many people want places, while Ines is explaining how many the firms offer.'
  solution: 'Ines argues from timing alone. A comparison group tests such a claim: if apprenticeships fell equally where the wage did not rise, something else, such as a building slump, is probably responsible.'

- id: novel-adaptation-except
  difficulty: 0.4
  stem: |
    A film studio has bought the rights to *The Salt Road*, a novel that has sold three million copies. The studio's president reasons that the book's readers will be eager to see the story on the screen and that, since the studio's last adaptation of a best seller earned a large profit on a modest budget, a film of *The Salt Road* is very likely to be profitable as well.

    Each of the following, if true, weakens the president's argument EXCEPT:
  key:
    text: 'The novel sold slowly at first, and most of its sales came only after readers began urging it on friends.'
    reason: 'does not weaken: sales that come from recommendations suggest just the eager readers that the president expects.'
  distractors:
    - text: 'Most copies of the novel were bought by schools that assign it as required reading.'
      reason: 'weakens the argument, since people who had to read a book may have no wish to see it filmed.'
    - text: "Most of the novel's action consists of sea battles, whereas the last adaptation was set in a single house."
      reason: 'weakens the comparison by suggesting that this film cannot be made on a modest budget.'
    - text: "The studio's last adaptation starred the most popular actor of the decade, who has since retired from films."
      reason: 'weakens the argument by crediting the earlier success to something that the new film will lack.'
    - text: "The last adaptation was the studio's first in a dozen attempts to earn back its cost."
      reason: 'weakens the argument by showing that the one example cited is an exception.'
  solution: 'The argument has two supports: readers will become viewers, and the last adaptation is a good guide. Four choices attack one of those. The answer sounds unfavorable at first but in fact suggests that readers loved the book.'

- id: fraud-detection-share
  difficulty: 2.3
  stem: |
    Auditor: Of the employees caught embezzling from Tarn Bank over the past twenty years, nearly all had drawn attention to themselves by spending far beyond their salaries. Evidently people who embezzle are rarely able to resist spending the proceeds conspicuously. The bank can therefore be confident that little embezzlement is being committed by those of its employees who live modestly.

    Which of the following, if true, most seriously weakens the auditor's argument?
  key:
    text: The bank seldom examines an employee's accounts unless coworkers have remarked on that person's wealth.
    reason: means that modest-living embezzlers would rarely be caught, however many there were.
  distractors:
    - text: 'Most employees who spend far beyond their salaries turn out to have inherited the money or borrowed it.'
      reason: 'shows that big spenders are often innocent, but the conclusion concerns those who live modestly.'
    - text: "The embezzlers were all caught by audits that cover every employee's accounts equally thoroughly."
      reason: 'means that modest-living embezzlers would have been caught too, which supports the auditor.'
    - text: 'Most of the employees who were caught had lived modestly until the time at which they began to embezzle.'
      reason: "fits the auditor's view that embezzling leads to conspicuous spending."
    - text: 'The bank examines the accounts of employees who live modestly more often than it examines those of its big spenders.'
      reason: 'should have exposed modest-living embezzlers if there were many, so it strengthens the argument.'
  solution: The evidence describes embezzlers who were caught, and the conclusion describes embezzlers in general. If conspicuous spending is what triggers an investigation, then those caught will be big spenders no matter how the uncaught behave.
