- id: speed-cameras-worst-sites
  difficulty: 1.8
  stem: |
    The highway agency installed speed cameras at the fifty intersections that had had the most collisions in the previous year. In the year after the cameras were installed, collisions at those intersections fell by 30 percent, while the total for the country's other intersections hardly changed. The amount of traffic using the fifty intersections stayed the same. The agency concludes that the cameras were responsible for the decline.

    Which of the following, if true, most strengthens the agency's argument?
  key:
    text: 'The fifty intersections had had about equally high numbers of collisions in each of the ten preceding years.'
    reason: 'shows that the starting level was not a run of bad luck.'
  distractors:
    - text: 'Among the fifty intersections, the declines were largest at those where collisions had jumped most in the previous year.'
      reason: 'is the pattern that a return to normal after an unlucky year would produce without any cameras.'
    - text: 'Drivers did not begin taking other routes in order to avoid the intersections that had been given cameras.'
      reason: 'rules out diverted traffic, but the passage already says that traffic stayed the same.'
    - text: 'The next fifty intersections on the list, which narrowly missed getting cameras, improved by nearly as much.'
      reason: 'shows that bad sites improved without cameras, and so weakens the argument.'
    - text: 'The collisions that still occurred at the fifty intersections were no more severe than the earlier ones.'
      reason: 'answers a worry about severity, while the issue is why the number of collisions fell.'
  solution: >-
    Sites chosen for having the worst single year will include many that were merely unlucky, and these tend to improve with no help at all. The comparison with other intersections does not remove this problem. A ten-year record of equally bad results does: the high level was normal for these sites, so the drop needs a cause.

- id: bookshop-evening-hours
  difficulty: -1.1
  stem: |
    The owner of Marlowe's Bookshop plans to stay open until nine in the evening on weekdays instead of closing at six. The additional hours will cost little, since the owner lives above the shop and will staff it herself. She expects the change to increase the shop's total sales, and not merely to spread the same purchases over a longer day.

    Which of the following, if true, most strongly supports the owner's expectation?
  key:
    text: 'Many local people buy books online only because they get home from work after six.'
    reason: 'identifies new customers whom the later hours would reach.'
  distractors:
    - text: "Many of the shop's Saturday customers would find a weekday evening more convenient."
      reason: 'points to the same purchases being made at a different time, with no gain in total sales.'
    - text: 'A single sale each evening would cover the cost of lighting the shop until nine.'
      reason: 'confirms that the hours are cheap, but the expectation concerns total sales.'
    - text: 'Customers who find the shop closed nearly always come back for the book the next day.'
      reason: 'means that closing at six loses few sales now, so later hours would add few.'
    - text: 'A nearby shop that began closing at nine now makes a third of its unchanged sales after six.'
      reason: 'describes the very outcome that the owner hopes to avoid: the same sales over a longer day.'
  solution: >-
    The owner's claim is specifically about *additional* sales. Support must therefore come from people who do not now buy from her but would if she were open later. Commuters who turn to online sellers solely because the shop is shut are exactly such people.

- id: moth-ear-bats
  difficulty: 0.9
  stem: |
    Most species of tiger moth have ears that are sensitive to very high-pitched sounds. Some biologists believe that these ears are maintained by natural selection because they let the moths hear the calls of hunting bats. Others note that male tiger moths make high-pitched clicks during courtship, and they propose that the ears persist chiefly because they allow the moths to hear one another.

    Which of the following, if true, most strongly supports the first view over the second?
  key:
    text: 'On islands that lack bats, tiger moths descended from hearing ancestors are nearly deaf.'
    reason: 'shows hearing fading where bats are absent but mates are not.'
  distractors:
    - text: 'Tiger moths that have long flown only by day hear as well as those that fly at night.'
      reason: 'finds hearing preserved where bats are no threat, which favors the courtship view.'
    - text: 'Bats that have once tasted a tiger moth afterward veer away from any moth that clicks.'
      reason: "concerns what bats hear and avoid, not what keeps the moths' own ears useful."
    - text: 'In species whose males have ceased to click, the ears have shrunk although bats abound.'
      reason: 'finds hearing fading when courtship no longer needs it, which supports the second view.'
    - text: "The range of pitches that tiger moths hear best includes both bats' calls and males' clicks."
      reason: 'fits the two views equally well and so favors neither of them.'
  solution: >-
    If a trait is maintained by one particular need, it should decay where that need disappears. Island moths still have to find mates but no longer have to avoid bats. Their loss of hearing indicates that courtship alone is not enough to preserve the ears, which supports the bat explanation.

- id: tax-letter-plain
  difficulty: 0.1
  stem: |
    Last year the revenue office of Estrel rewrote the letter that it sends to people whose taxes are overdue, replacing three pages of legal language with half a page of plain instructions. The proportion of recipients who paid within a month rose from 45 percent to 58 percent. Officials attribute the improvement to the new wording and plan to rewrite the office's other letters in the same way.

    Which of the following, if true, most strengthens the officials' explanation?
  key:
    text: 'In a district that sent the old letter by mistake, 45 percent paid within a month.'
    reason: 'provides an accidental control group for the same year.'
  distractors:
    - text: 'Prompt payment rose just as much among people whose letters were returned unopened.'
      reason: 'finds the improvement in people who never saw the new wording.'
    - text: "The office's other letters are written in the same legal language that the old one was."
      reason: "bears on the plan to rewrite those letters, not on what caused last year's improvement."
    - text: 'Last year the office stopped sending the letter to people who had ignored it in the past.'
      reason: 'removes the least likely payers from the count, which would raise the rate by itself.'
    - text: 'People who paid within a month last year were no more likely than others to fall behind again.'
      reason: 'concerns later behavior and does not show why more people paid promptly.'
  solution: >-
    Many things besides the letter might have changed from one year to the next. A district that lived through the same year with the old letter shows what would have happened without the rewrite. Its rate stayed at 45 percent, so the wording is the likeliest cause of the rise elsewhere.

- id: quarry-stone-river
  difficulty: -0.6
  stem: |
    The great stones of the Hallam circle, each weighing several tons, were cut about 4,500 years ago from a quarry sixty kilometers away. Both the quarry and the circle lie near the River Wend. Most archaeologists have assumed that the stones were dragged overland on sledges by the direct route, but one now argues that they were floated along the winding river on rafts.

    Which of the following, if true, most strongly supports the argument that rafts were used?
  key:
    text: 'Two cut stones from the quarry, matching those in the circle, have been found on the bed of the river far from the overland route.'
    reason: 'places the cargo in the river, as if lost in transit.'
  distractors:
    - text: 'Chips of stone from the quarry, of the kind knocked off a block in transit, lie in a straight line between the quarry and the circle.'
      reason: 'marks out the direct overland route, not the winding river, and so favors sledges.'
    - text: 'Chemical tests match every stone in the circle to the quarry beside the Wend and rule out all of the nearer outcrops.'
      reason: 'confirms where the stones came from, which neither side disputes.'
    - text: 'Sediments show that 4,500 years ago the Wend, which now carries gravel barges, ran only ankle deep for much of its length.'
      reason: 'makes it unlikely that the river could then have floated a load of several tons.'
    - text: 'The glaciers that once covered the region moved from the circle toward the quarry, not the other way.'
      reason: 'rules out ice as the carrier but leaves sledges as likely as rafts.'
  solution: >-
    The best evidence for a route is a trace left along it. Finished stones lying in the river, well away from the path that sledges would have taken, are hard to explain unless stones were being carried by water and some fell off. Evidence about where the stones came from cannot settle how they traveled.

- id: agents-commission
  difficulty: 1.2
  stem: |
    Homes sold by real estate agents in Corliss stay on the market for an average of five weeks. An agent receives 2 percent of the sale price, so holding out for an extra $10,000 brings the owner a great deal but the agent only $200. A consumer advocate claims that agents therefore urge their clients to accept offers sooner than is in the clients' interest.

    Which of the following, if true, provides the most support for the advocate's claim?
  key:
    text: "Clients who reject an offer against their agent's advice usually get a much better one within days."
    reason: 'shows that the advice to accept was bad for the client.'
  distractors:
    - text: 'Agents selling their own homes accept an offer after about five weeks on the market, on average.'
      reason: 'shows agents treating themselves just as they treat clients, which weakens the claim.'
    - text: 'Clients who accept the first offer that they receive are mostly those who must move for a job.'
      reason: 'gives those clients a reason of their own to sell quickly, and says nothing about what agents urge.'
    - text: 'Buyers assume that a home still unsold after five weeks has a defect, and they lower their offers to match.'
      reason: "suggests that accepting an early offer is in the client's interest after all."
    - text: 'Owners who sell without an agent wait longer for a buyer and end up with no higher a price.'
      reason: 'suggests that waiting gains nothing, so that a quick sale does clients no harm.'
  solution: >-
    The passage establishes a motive, but a motive does not show that anyone acts on it or that clients are harmed. We need evidence about what happens when the advice is ignored. If waiting just a few days typically brings a much higher price, the agents' urging was against their clients' interest.

- id: lake-acid-diatoms
  difficulty: 0.5
  stem: |
    Lake Sorrow is too acidic to support fish. Environmental groups blame fumes from a smelter that has operated nearby since 1955. The smelter's owners reply that the lake lies on granite and is surrounded by peat, conditions that can make a lake naturally acidic, and they point out that nobody measured its acidity before 1970. The groups nevertheless maintain that the smelter is responsible.

    Which of the following, if true, most strengthens the environmental groups' position?
  key:
    text: 'Remains of algae that cannot live in acid water abound in lake mud laid down until about 1960.'
    reason: "supplies the missing record of the lake's earlier state."
  distractors:
    - text: 'Lakes on granite and peat that lie far upwind of the smelter are just as acidic as Lake Sorrow.'
      reason: 'finds the same acidity without the fumes, which supports the owners.'
    - text: 'Lake mud laid down in the centuries before 1955 contains no fish scales, though it preserves them well.'
      reason: 'suggests that the lake was fishless long before the smelter opened.'
    - text: 'Fish placed in water from the lake survive if the acid in the water has first been neutralized.'
      reason: 'confirms that acid is what kills the fish but not where the acid comes from.'
    - text: 'Ditches dug in the 1950s to drain the surrounding peat empty directly into the lake.'
      reason: 'supplies a rival source of acid that dates from the same years as the smelter.'
  solution: >-
    The owners' defense is that the lake may always have been acidic, and that no one can say otherwise. Mud on the lake bed serves as a record in place of measurements. If acid-intolerant algae thrived until just after the smelter opened, the granite and peat had not made the lake acidic by themselves.

- id: reusable-crates
  difficulty: -0.3
  stem: |
    Which of the following most logically completes the argument?

    The Tolland fruit cooperative ships peaches in cardboard boxes that are used once and cost $1 each. It is considering plastic crates that hold the same amount, cost $12 each and last for at least a hundred trips. Some members object that the expense of bringing the empty crates back from city markets would be very high. That objection is probably unfounded, however, since ______.
  key:
    text: "the cooperative's trucks now return from the markets empty"
    reason: 'makes the return journey nearly free.'
  distractors:
    - text: 'fewer peaches are bruised in plastic crates than in cardboard'
      reason: 'names a separate benefit but does not show that the return trip would be cheap.'
    - text: 'an empty crate takes up as much room in a truck as a full one'
      reason: 'suggests that hauling empties would be costly, which supports the objection.'
    - text: 'a crate costs less than the boxes it replaces in just thirteen trips'
      reason: 'restates the saving that, according to the objection, the return trips would cancel.'
    - text: "the cooperative's haulers charge by distance and not by weight"
      reason: 'means that light, empty crates would cost as much to move as full ones.'
  solution: >-
    The blank has to answer one specific objection: that hauling empties home would cost too much. If the trucks already make that trip with nothing aboard, the crates can ride back at almost no added expense, and the saving of roughly 88 cents a trip is preserved.

- id: newborn-language
  difficulty: 1.4
  stem: |
    Newborns only two days old suck harder on a pacifier when it triggers a recording of their mother's language than when it triggers a recording of a foreign one. Researchers take this as evidence that babies begin learning the rhythms of speech before birth, when sound reaches them through the womb. A skeptic counters that two days of hearing the language after birth could be enough to produce the preference.

    Which of the following, if true, most strengthens the researchers' position?
  key:
    text: 'Newborns who had heard only a foreign language since birth still preferred the language that their mothers spoke while pregnant.'
    reason: 'sets exposure before birth against exposure after it.'
  distractors:
    - text: 'Babies born two months early show as strong a preference at two days old as do babies who spent the full term in the womb.'
      reason: 'finds that extra time listening in the womb adds nothing, which if anything helps the skeptic.'
    - text: 'Newborns show the preference even when the recordings are filtered so that nothing but the rhythm of the speech can be heard.'
      reason: 'shows that rhythm is what babies recognize, but not when they learned it.'
    - text: 'Newborns who have been played a foreign language for just one hour afterward prefer it to other foreign languages.'
      reason: 'shows that a preference can be learned very quickly after birth, as the skeptic says.'
    - text: "Newborns prefer their mother's language even when both recordings are made by the same bilingual stranger."
      reason: "rules out recognition of the mother's voice, but the language could still have been learned since birth."
  solution: >-
    Ordinarily a baby hears the same language before and after birth, so the two explanations cannot be told apart. The useful case is one in which they differ. If babies favor the language of the pregnancy over the only one that they have heard since, the learning must have occurred in the womb.

- id: vacant-lots-displacement
  difficulty: 0.7
  stem: |
    Two years ago the city of Renner cleared and fenced three hundred vacant lots in its Eastside district and planted them with grass. Since then, reported crime on the blocks containing those lots has fallen by a quarter, while crime in the city's other districts has been steady. The mayor claims that the program has reduced the total amount of crime in Eastside.

    Which of the following, if true, most strengthens the mayor's claim?
  key:
    text: 'Reported crime has not increased on those blocks in Eastside that contain none of the cleared and planted lots.'
    reason: 'shows that crime was not simply pushed around the corner.'
  distractors:
    - text: 'Offenders who are driven from one block in Eastside seldom go farther than the next block to commit a crime.'
      reason: "suggests that crime merely moved within Eastside, leaving the district's total unchanged."
    - text: "Crime has not risen in the districts that lie just across the boundary from Eastside's cleared lots."
      reason: "rules out a shift to other districts, which would not affect a claim about Eastside's own total."
    - text: 'The lots chosen were on blocks where crime had been unusually high in the year before the program.'
      reason: 'suggests that crime on those blocks would have fallen back even without the program.'
    - text: 'Property taxes from the blocks with planted lots have risen by more than the program cost the city.'
      reason: 'shows that the program paid for itself, not that crime fell across the whole district.'
  solution: >-
    The evidence covers only the treated blocks, but the claim covers the whole district. The obvious gap is that offenders may have moved to the next street. Learning that the rest of Eastside saw no increase closes that gap: a fall in one part and no rise in the other means a lower total.

- id: surviving-farmhouses
  difficulty: 2.0
  stem: |
    The stone farmhouses built in the Ardle valley three centuries ago that are still standing have thicker walls and deeper foundations than almost any farmhouse built there in the past fifty years. An architectural historian who has examined every one of these old houses concludes that the valley's builders of three centuries ago typically built more solidly than their modern successors do.

    Which of the following, if true, most strengthens the historian's argument?
  key:
    text: 'A land survey made at the time lists scarcely more farmhouses in the valley than the historian examined.'
    reason: 'shows that the survivors are nearly all the houses there were.'
  distractors:
    - text: "The old farmhouses all came through an earthquake that leveled most of the valley's buildings in 1790."
      reason: 'shows that the survivors were the strongest of their time and so were not typical.'
    - text: 'The old farmhouses that are still standing differ very little from one another in the thickness of their walls.'
      reason: 'would be just as true if every thinner-walled house had fallen down long ago.'
    - text: "Tax rolls of the time show that the houses the historian examined belonged to the valley's richest families."
      reason: 'suggests that these houses were better built than the ordinary ones of their day.'
    - text: "The stone in the old farmhouses came from the same quarries that supply the valley's builders today."
      reason: 'shows that the material is the same but not that the surviving houses are typical.'
  solution: >-
    The historian has examined every old house that *survives*, but flimsy houses would have fallen long ago, leaving a misleadingly solid sample. More facts about survivors cannot fix that. What helps is evidence that hardly any houses have been lost, so that those still standing really are typical of their time.

- id: cold-chain-vaccine
  difficulty: -0.8
  stem: |
    A vaccine that protects cattle against red fever works well in most of the country but often fails in the remote Sable district. Some veterinarians suspect that the district has a different strain of the disease. The manufacturer believes instead that the vaccine, which must be kept cold, is spoiling during the three-day truck journey to the district.

    Which of the following, if true, most supports the manufacturer's belief?
  key:
    text: 'Doses flown to the district in a few hours protected cattle as well as doses do elsewhere.'
    reason: 'changes the journey while keeping the local disease the same.'
  distractors:
    - text: 'Cattle vaccinated elsewhere often catch red fever after being moved into the district.'
      reason: 'shows unspoiled vaccine failing in the district, which points to a different strain.'
    - text: 'Unused doses trucked back from the district protected cattle elsewhere as well as fresh ones.'
      reason: 'shows that the vaccine survives the journey even twice over, so it is not spoiling.'
    - text: 'Unvaccinated cattle catch red fever no more often in the district than they do elsewhere.'
      reason: 'shows that the disease is no more common there, but not why the vaccine fails.'
    - text: 'A version of the vaccine that needs no refrigeration could be made at no additional cost.'
      reason: 'offers a remedy for spoilage without showing that spoilage is the problem.'
  solution: >-
    If the district had its own strain, the vaccine would fail there however it arrived. If the truck journey is to blame, doses that skip the journey should work. They did, so the evidence favors the manufacturer and counts against the rival explanation at the same time.
