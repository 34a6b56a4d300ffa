- id: bakery-awning
  difficulty: -1.4
  stem: |
    In April the owner of Pellam Street Bakery replaced the shop's faded awning with a bright yellow one. Over the next three months the bakery served a quarter more customers than it had in the same months of the previous year, though its prices and products were unchanged. The owner concludes that the new awning, by catching the attention of passersby, brought in the additional customers.

    Which of the following, if true, most seriously weakens the owner's argument?
  key:
    text: The neighborhood's other bakery closed in late March.
    reason: "supplies another cause with the right timing: the rival's customers needed somewhere else to buy bread."
  distractors:
    - text: 'The bakery is always a quarter busier in spring than in winter.'
      reason: 'would matter if spring had been compared with winter, but it was compared with the previous spring.'
    - text: 'Total sales at the bakery rose by much less than a quarter.'
      reason: 'concerns how much customers spent, while the conclusion concerns what drew them in.'
    - text: 'A nearby bus stop was moved to another street in April.'
      reason: 'should have reduced the number of passersby, which makes the awning look more effective.'
    - text: 'An office building opened next to the bakery five years ago.'
      reason: 'was there in both of the years compared, so it cannot explain the difference between them.'
  solution: The owner reasons that because customers increased after the awning went up, the awning caused the increase. Look for something else that changed at about the same time and could have had the same effect.

- id: alumni-newsletter-survey
  difficulty: 0.3
  stem: |
    To estimate how many of its 9,000 former students are working in the field for which it trained them, the Calder Institute of Design placed a questionnaire in its alumni newsletter. Of the 2,100 graduates who replied, 84 percent reported holding a job in design. Since the number of replies is larger than the samples used in most national opinion polls, the institute concludes that a large majority of its graduates work in design.

    Which of the following, if true, casts the most doubt on the institute's conclusion?
  key:
    text: The newsletter consists mainly of design industry news and is sent just to those graduates who ask each year to go on receiving it.
    reason: means that graduates who left the field were unlikely to see the questionnaire, so the sample overrepresents designers.
  distractors:
    - text: 'Graduates with demanding jobs in design were less likely than other graduates to find the time to answer the questionnaire.'
      reason: 'describes a bias against designers, so that the true figure would be even higher than 84 percent.'
    - text: 'Most of the graduates who work in design already held jobs in that field before they enrolled at the institute.'
      reason: 'would undercut a claim that the institute got them their jobs, but the conclusion is only that they hold such jobs.'
    - text: 'The replies came disproportionately from recent graduates, who are neither more nor less likely than others to work in design.'
      reason: 'identifies a way in which the sample is unusual but also tells us that it does not affect the result.'
    - text: 'Graduates who run their own design studios were counted as self-employed and not as holding a job in design.'
      reason: 'means that the survey undercounted those who work in design, which helps the conclusion.'
  solution: A large sample is worth little if it is drawn from the wrong group. The conclusion covers all 9,000 graduates, so ask whether those who replied were especially likely to be designers.

- id: peninsula-campsites
  difficulty: 1.3
  stem: |
    Nearly all of the two hundred known campsites left by the first inhabitants of the Tervan Peninsula, 14,000 years ago, lie in its interior highlands, and the food remains at these sites come chiefly from deer and wild goats. Surveys along the peninsula's shoreline, though just as intensive as those inland, have turned up almost no sites of that age. Evidently the first inhabitants made little use of the resources of the coast.

    Which of the following, if true, most seriously undermines the argument?
  key:
    text: The sea around the peninsula stood far lower 14,000 years ago than it does today.
    reason: puts the ancient coast under water, so surveys of today's shoreline would miss any coastal camps.
  distractors:
    - text: "Bones and shells last longer in the shoreline's sand than in the highlands' acid soil."
      reason: 'makes coastal sites the more likely to survive, so that their absence counts for more.'
    - text: 'The highlands were covered by ice until about 16,000 years ago.'
      reason: 'concerns a time two thousand years before the first inhabitants arrived.'
    - text: 'People who lived on the peninsula 5,000 years ago left heaps of shells along its shore.'
      reason: 'describes people who lived nine thousand years later and says nothing of the first inhabitants.'
    - text: 'The highland campsites were occupied in every season of the year.'
      reason: 'removes the possibility that people spent part of each year on the coast, which helps the argument.'
  solution: Finding nothing counts as evidence only if the search was made where the evidence would be. The surveys covered the present shoreline; the argument assumes that this was also the shoreline when the first inhabitants lived.

- id: ladder-injuries
  difficulty: -0.6
  stem: |
    Safety officer: Last year, workers at our warehouses suffered forty injuries while using stepladders and just twelve while using powered lifts. The two kinds of equipment serve the same purpose, reaching goods on high shelves, and the injuries in the two groups were about equally serious. Clearly, a worker who needs to reach a high shelf is safer using a powered lift than using a stepladder.

    Which of the following, if true, most weakens the safety officer's argument?
  key:
    text: Workers used stepladders about ten times as often as they used powered lifts last year.
    reason: 'reverses the comparison: ten times the use produced only about three times the injuries.'
  distractors:
    - text: 'Workers made about three times as many trips on powered lifts as on stepladders last year.'
      reason: "makes the lifts' record per use even better, and so strengthens the argument."
    - text: 'Injuries on stepladders are more likely to go unreported than injuries on powered lifts.'
      reason: 'means that stepladders are even more dangerous than the figures suggest.'
    - text: 'Powered lifts are used mostly by the newest workers, who are the most prone to accidents of every kind.'
      reason: 'shows lifts doing well despite having the riskiest users, which supports the officer.'
    - text: 'A single accident with a powered lift can destroy a whole shelf of goods.'
      reason: "concerns damage to property, while the conclusion concerns the worker's safety."
  solution: The officer compares numbers of injuries but draws a conclusion about risk. Risk is injuries per use, so the counts mean little until we know how often each kind of equipment was used.

- id: worst-branches-coaching
  difficulty: 1.8
  stem: |
    Each January, Dunmore Insurance ranks its 300 sales offices by the previous year's growth in sales. Last January it sent a team of coaches to the thirty offices at the bottom of the ranking. In this January's ranking, twenty-four of the thirty have climbed out of the bottom tenth. Because a ranking is unaffected by market conditions that help all offices alike, Dunmore's executives conclude that the coaching was effective.

    Which of the following, if true, most seriously weakens the executives' reasoning?
  key:
    text: Before coaching was introduced, an office's rank in one year bore little relation to its rank in the next.
    reason: implies that most of the bottom thirty would have climbed out with no help at all.
  distractors:
    - text: "Demand for Dunmore's kind of insurance recovered strongly in every part of the country last year."
      reason: 'describes a general improvement, which the passage says cannot affect a ranking because it helps all of the offices alike.'
    - text: 'The offices ranked just above the bottom thirty, which got no coaching, mostly stayed about where they were.'
      reason: 'suggests that low-ranked offices do not rebound by themselves, which supports the executives.'
    - text: "The coached offices still sell less insurance in total than almost any of Dunmore's other offices."
      reason: 'concerns the level of sales, whereas the ranking and the claimed effect concern growth.'
    - text: 'Twenty-four offices that had ranked higher a year earlier have now fallen into the bottom tenth.'
      reason: 'has to be true if twenty-four others climbed out, whatever the reason for their climb.'
  solution: Ask what would have happened without coaching. The offices were chosen for an extremely bad year. If yearly ranks are largely a matter of chance, about nine in ten of any thirty offices will land outside the bottom tenth next time, so twenty-four is no achievement.

- id: winter-tomatoes
  difficulty: 0.1
  stem: |
    The Brackwater city council wants to reduce the fuel burned in supplying the city with tomatoes. At present, most tomatoes sold there in winter are trucked 900 miles from farms in the south. A council member points out that tomatoes from the growers just outside Brackwater travel less than twenty miles, and concludes that less fuel would be consumed if the city's stores bought their winter tomatoes from those growers instead.

    Which of the following, if true, most calls the council member's conclusion into question?
  key:
    text: 'Near Brackwater, winter tomatoes need oil-heated greenhouses.'
    reason: adds a use of fuel that the comparison of distances leaves out and that could outweigh the saving.
  distractors:
    - text: 'Near Brackwater, winter tomatoes cost twice as much to grow because wages are higher.'
      reason: 'gives a reason that local tomatoes cost more money, not more fuel.'
    - text: 'The trucks that bring tomatoes from the south make the return trip empty.'
      reason: 'means that southern tomatoes use even more fuel than the distance suggests.'
    - text: 'Southern farms irrigate their tomatoes with water raised by diesel pumps.'
      reason: 'adds a use of fuel on the southern side, which favors buying locally.'
    - text: 'Shoppers burn more fuel driving to stores than trucks burn in supplying them.'
      reason: 'names a use of fuel that would be the same wherever the tomatoes were grown.'
  solution: The evidence covers fuel used in transport, but the conclusion covers all the fuel used in supplying tomatoes. Look for a stage other than transport at which the local tomatoes need more.

- id: songbird-territory
  difficulty: 0.8
  stem: |
    Among marsh wrenlets, males that hold territories rich in insects sing for many more minutes each morning than do males on poorer territories. Since song is known to warn off rival males, an ornithologist has hypothesized that a male's capacity for prolonged singing is what enables it to win a rich territory in the first place, when the birds compete for sites in early spring.

    Which of the following, if true, most seriously weakens the support for the ornithologist's hypothesis?
  key:
    text: 'Males on poor territories that are supplied with extra food soon begin to sing for as long each morning as males on rich territories do.'
    reason: indicates that plentiful food produces long singing, rather than the other way around.
  distractors:
    - text: 'Males that sang longest in captivity, where all were fed alike, went on to claim the richest territories when they were released.'
      reason: 'shows long singing coming before the territory, which supports the hypothesis.'
    - text: 'Females choose their mates by the number of insects in a territory and pay no attention to how long its owner sings.'
      reason: 'would undercut a claim that song attracts mates, but the hypothesis concerns contests between males.'
    - text: 'Males that sing for the longest each morning are more likely than other males to be taken by hawks before autumn.'
      reason: 'names a later cost of singing, which does not show that singing fails to win territories.'
    - text: 'Males on rich territories sing for just as long as before when most of the insects there have been killed by a frost.'
      reason: 'suggests that the food does not produce the singing, and so removes a rival explanation.'
  solution: Long singing and rich territories go together, and the ornithologist takes the singing to be the cause. But the birds were observed after they had their territories. Evidence that a good food supply lengthens song explains the correlation in the opposite direction.

- id: tram-door-counters
  difficulty: 0.5
  stem: |
    Passengers on Kelmouth's trams pay by touching a card to a reader as they board, and no conductor checks that they have done so. Sensors above the doors, which have been shown to be accurate, counted ten million boardings last year, while the readers recorded only eight million payments. The transit authority concludes that about a fifth of all rides were taken by people who were evading the fare.

    Which of the following, if true, most weakens the transit authority's argument?
  key:
    text: 'A passenger who changes trams within an hour need not pay a second time.'
    reason: "shows that many boardings could lack a payment without anyone's cheating."
  distractors:
    - text: 'The sensors do not register children under five, who are allowed to ride without paying.'
      reason: 'concerns riders who appear in neither count and so cannot account for the gap.'
    - text: 'Hiring conductors would cost the authority more than two million fares are worth.'
      reason: 'bears on what to do about evasion, not on how much of it there is.'
    - text: 'Passengers who are unsure that a payment went through often touch the reader again and are charged twice.'
      reason: 'means that even fewer than eight million rides were paid for, which widens the gap.'
    - text: 'Most of the unpaid rides are taken by a small number of people who ride many times a day.'
      reason: 'would matter to a claim about the share of riders, but the conclusion concerns the share of rides.'
  solution: The authority treats every boarding without a payment as an evaded fare. That follows only if every boarding calls for a payment. Look for a large group of people whom the sensors count but who owe nothing, such as those continuing a trip that they have already paid for.

- id: helpline-complaints
  difficulty: -0.9
  stem: |
    Six months ago, Orvane Appliances changed the design of the door latch on its dishwashers, which had been the subject of frequent complaints. Since then, the number of complaints about latches that the company receives each month has fallen by more than half, even though sales of the dishwashers have held steady. The company's engineers conclude that the new latch gives customers less trouble than the old one did.

    Which of the following, if true, most seriously weakens the engineers' argument?
  key:
    text: Six months ago, Orvane closed its telephone line and began requiring complaints by mail.
    reason: makes complaining harder, so complaints could fall even if the trouble continued.
  distractors:
    - text: "Six months ago, Orvane began printing its complaint line's number on every dishwasher door."
      reason: 'makes complaining easier, so that the fall in complaints is all the more impressive.'
    - text: "Complaints about Orvane's dish racks, which were not redesigned, have held steady."
      reason: 'shows that customers still complain as readily as ever, which supports the engineers.'
    - text: 'Most of the latch complaints still being received come from owners of machines with the old latch.'
      reason: 'suggests that the new latch causes even less trouble than the figures show.'
    - text: "The new latch adds more to Orvane's costs than it saves in repairs."
      reason: 'questions whether the change pays, not whether customers have less trouble.'
  solution: Complaints received are only an indirect measure of trouble experienced. A change in how complaints are collected could lower the count without any improvement in the latch.

- id: tax-amnesty-revenue
  difficulty: 1.1
  stem: |
    Editorial: Last year Veldania offered a one-time amnesty under which people who had concealed income could pay the tax they owed without penalty. The amnesty brought in $400 million, at almost no administrative cost, and tax receipts from other sources were unaffected. Opponents call the amnesty unfair to honest taxpayers, and perhaps it was. But it undeniably left the treasury with more money than the treasury would otherwise have collected.

    Which of the following, if true, most seriously weakens the editorial's argument?
  key:
    text: Most of the money came from people whose hidden accounts had just been disclosed to tax auditors by foreign banks.
    reason: suggests that the treasury would have collected this tax anyway, with penalties on top.
  distractors:
    - text: 'Most of the money came from people whose unpaid taxes were about to become too old for the government to collect by law.'
      reason: 'shows that the money would otherwise have been lost, which strengthens the argument.'
    - text: 'The penalties waived, on income that auditors had no prospect of discovering, came to more than $400 million.'
      reason: 'counts penalties that would never have been collected, so waiving them cost nothing.'
    - text: 'Those who came forward accounted for less than a tenth of the income that is concealed in Veldania.'
      reason: 'shows that much tax remains unpaid, but the claim is only that the treasury gained something.'
    - text: 'Most of those who came forward raised the money by selling property that they held in other countries.'
      reason: 'tells where the money came from but not whether the treasury would have received it anyway.'
  solution: The conclusion compares what happened with what would otherwise have happened. The $400 million is a gain only if it would have gone uncollected. If these people were about to be caught, the amnesty merely gave away their penalties.

- id: night-shift-health
  difficulty: 2.1
  stem: |
    A study of a steel mill's current employees found that those who had worked the night shift for ten years or more had no more sleep disorders or digestive ailments than did day-shift employees of the same age and length of service. The two groups do the same jobs and were examined by the same physicians. The mill's management concludes that, contrary to popular belief, night work does not contribute to either of these two kinds of health problem.

    Which of the following, if true, most seriously undermines management's conclusion?
  key:
    text: 'The mill routinely grants requests to move to the day shift for medical reasons.'
    reason: means that people harmed by night work leave the night group and are counted in the day group.
  distractors:
    - text: "The mill's night shift is staffed mainly by people who slept poorly even before they were hired."
      reason: 'should make the night group look worse, so that equal health supports management all the more.'
    - text: 'Both kinds of ailment are much more common at the mill than in the surrounding population.'
      reason: 'suggests that mill work may be unhealthy but does not distinguish night work from day work.'
    - text: "The physicians knew each employee's shift and expected to find more illness among night workers."
      reason: 'describes a bias toward finding harm, which makes the failure to find any more convincing.'
    - text: 'Night-shift employees suffer considerably more heart disease than day-shift employees of the same age.'
      reason: 'concerns a different illness; the conclusion covers only sleep disorders and digestive ailments.'
  solution: Ask how someone comes to be in each group. Ten-year veterans of the night shift are the people who could tolerate it. If those who fell ill transferred to days, the night group looks healthier and the day group sicker, hiding a real effect.

- id: sheet-music-downloads
  difficulty: -0.1
  stem: |
    A trade association for publishers of sheet music estimates that two million copies of its members' scores were downloaded from unauthorized websites last year. The average price of an authorized download of those scores is $9, and selling an additional digital copy costs a publisher almost nothing. The association concludes that unauthorized downloading deprived its members of at least $18 million in income last year.

    Which of the following, if true, most seriously calls the association's conclusion into question?
  key:
    text: Most people who download scores without authorization take many more than they would be willing to buy at the retail price.
    reason: shows that many of the downloads did not replace a sale.
  distractors:
    - text: "The association's count omits scores that people download once without authorization and then copy for the rest of a choir or band."
      reason: "suggests that the loss is, if anything, larger than the association's count implies."
    - text: "The association's members earned more from the sale of scores last year than they had in any of the previous ten years."
      reason: 'is compatible with their having lost $18 million, since they might have earned more still.'
    - text: 'The unauthorized websites, which charge nothing for scores, took in less than $1 million from advertising last year.'
      reason: 'concerns what the websites gained, which need not equal what the publishers lost.'
    - text: 'Printing and shipping a paper copy of a score costs a publisher more than half of its retail price.'
      reason: 'concerns paper copies, whereas the sales at issue are digital ones that cost almost nothing to supply.'
  solution: Multiplying downloads by price treats every download as a lost sale. The figure collapses if people who take a score for nothing would often have gone without it rather than pay.
