- id: speed-cameras-worst-sites
  difficulty: 1.8
  stem: |
    The highway agency installed speed cameras at the fifty intersections that had had the most collisions in the previous year. In the year after the cameras were installed, collisions at those intersections fell by 30 percent, while the total for the country's other intersections hardly changed. The amount of traffic using the fifty intersections stayed the same. The agency concludes that the cameras were responsible for the decline.

    Which of the following, if true, most strengthens the agency's argument?
  key:
    text: 'The fifty intersections had had about equally high numbers of collisions in each of the ten preceding years.'
    reason: 'shows that the starting level was not a run of bad luck.'
  distractors:
    - text: 'At most of the fifty intersections, collisions in the year before the cameras were installed had been the highest ever recorded.'
      reason: 'suggests an abnormal year, after which a decline was likely anyway.'
    - text: 'The largest declines occurred at those of the fifty intersections that had had the most collisions.'
      reason: 'is just what a return to normal levels would also produce.'
    - text: 'Fines from the cameras were more than enough to cover the cost of installing them.'
      reason: 'concerns revenue and, if anything, shows that drivers kept speeding.'
    - text: 'Most drivers say that they approve of cameras at dangerous intersections.'
      reason: 'reports opinion rather than any effect on collisions.'
  solution: >-
    Sites chosen for having the worst single year will include many that were merely
    unlucky, and these tend to improve with no help at all. The comparison with other
    intersections does not remove this problem. A ten-year record of equally bad results
    does: the high level was normal for these sites, so the drop needs a cause.

- id: bookshop-evening-hours
  difficulty: -1.1
  stem: |
    The owner of Marlowe's Bookshop plans to stay open until nine in the evening on weekdays instead of closing at six. The additional hours will cost little, since the owner lives above the shop and will staff it herself. She expects the change to increase the shop's total sales, and not merely to spread the same purchases over a longer day.

    Which of the following, if true, most strongly supports the owner's expectation?
  key:
    text: 'Many local people buy books online only because they get home from work after six.'
    reason: 'identifies new customers whom the later hours would reach.'
  distractors:
    - text: "Many of the shop's Saturday customers say that they would rather do their shopping on a weekday evening."
      reason: 'points to purchases that would merely move from one time to another.'
    - text: 'Most of the other businesses on the street close at six, after which few people walk along it.'
      reason: 'suggests that evening trade would be slight.'
    - text: "The shop's busiest period at present is the hour around lunchtime."
      reason: 'describes existing demand and says nothing about the evening.'
    - text: 'The shop stocks more titles than it did five years ago.'
      reason: 'has no connection with the effect of longer hours.'
  solution: >-
    The owner's claim is specifically about *additional* sales. Support must therefore come
    from people who do not now buy from her but would if she were open later. Commuters who
    turn to online sellers solely because the shop is shut are exactly such people.

- id: moth-ear-bats
  difficulty: 0.9
  stem: |
    Most species of tiger moth have ears that are sensitive to very high-pitched sounds. Some biologists believe that these ears are maintained by natural selection because they let the moths hear the calls of hunting bats. Others note that male tiger moths make high-pitched clicks during courtship, and they propose that the ears persist chiefly because they allow the moths to hear one another.

    Which of the following, if true, most strongly supports the first view over the second?
  key:
    text: 'On islands without bats, tiger moths descended from hearing ancestors are nearly deaf.'
    reason: 'shows hearing fading where bats are absent but mates are not.'
  distractors:
    - text: 'Female tiger moths whose ears have been blocked usually refuse the males that court them.'
      reason: 'shows that hearing matters in courtship and so favors the second view.'
    - text: 'The calls of hunting bats and the clicks of male tiger moths fall within the same range of pitches.'
      reason: 'means that the ears suit both purposes, leaving the dispute where it was.'
    - text: 'Tiger moths that fly only by day, when no bats are hunting, hear as well as those that fly by night.'
      reason: 'shows hearing maintained without any threat from bats.'
    - text: 'Bats eat many kinds of insects that have no ears.'
      reason: 'concerns other insects and not the reason that these moths can hear.'
  solution: >-
    If a trait is maintained by one particular need, it should decay where that need
    disappears. Island moths still have to find mates but no longer have to avoid bats.
    Their loss of hearing indicates that courtship alone is not enough to preserve the ears,
    which supports the bat explanation.

- id: tax-letter-plain
  difficulty: 0.1
  stem: |
    Last year the revenue office of Estrel rewrote the letter that it sends to people whose taxes are overdue, replacing three pages of legal language with half a page of plain instructions. The proportion of recipients who paid within a month rose from 45 percent to 58 percent. Officials attribute the improvement to the new wording and plan to rewrite the office's other letters in the same way.

    Which of the following, if true, most strengthens the officials' explanation?
  key:
    text: 'In a district that sent the old letter by mistake, 45 percent paid within a month.'
    reason: 'provides an accidental control group for the same year.'
  distractors:
    - text: 'The penalty for failing to pay within a month of receiving the letter was doubled last year.'
      reason: 'offers a rival explanation for the faster payment.'
    - text: "Unemployment in Estrel fell sharply last year, and the average household's savings increased."
      reason: 'suggests that people were simply better able to pay.'
    - text: 'The shorter letter costs the revenue office considerably less to print and mail than the old one did.'
      reason: 'gives another reason to like the letter but no evidence that it prompted payment.'
    - text: 'About the same number of people had overdue taxes last year as in each of the previous five years.'
      reason: 'concerns how many letters were sent, while the result is a proportion.'
  solution: >-
    Many things besides the letter might have changed from one year to the next. A district
    that lived through the same year with the old letter shows what would have happened
    without the rewrite. Its rate stayed at 45 percent, so the wording is the likeliest
    cause of the rise elsewhere.

- id: quarry-stone-river
  difficulty: -0.6
  stem: |
    The great stones of the Hallam circle, each weighing several tons, were cut about 4,500 years ago from a quarry sixty kilometers away. Both the quarry and the circle lie near the River Wend. Most archaeologists have assumed that the stones were dragged overland on sledges by the direct route, but one now argues that they were floated along the winding river on rafts.

    Which of the following, if true, most strongly supports the argument that rafts were used?
  key:
    text: 'Two cut stones from the quarry, matching those in the circle, have been found on the bed of the river far from the overland route.'
    reason: 'places the cargo in the river, as if lost in transit.'
  distractors:
    - text: 'The remains of a heavy wooden sledge about 4,500 years old have been found midway along the direct route.'
      reason: 'is evidence for the overland theory.'
    - text: 'The people who built the circle ate large quantities of fish that they caught in the River Wend.'
      reason: 'shows that they used the river but not that they moved stones on it.'
    - text: 'Stone suitable for building was available at several places much closer to the circle.'
      reason: 'raises the question of why they went so far, not how they returned.'
    - text: 'The river is used by barges carrying gravel today.'
      reason: 'concerns modern vessels and a channel that may have changed.'
  solution: >-
    The best evidence for a route is a trace left along it. Finished stones lying in the
    river, well away from the path that sledges would have taken, are hard to explain unless
    stones were being carried by water and some fell off. The other choices are either
    neutral or favor the sledges.

- id: agents-commission
  difficulty: 1.2
  stem: |
    Homes sold by real estate agents in Corliss stay on the market for an average of five weeks. An agent receives 2 percent of the sale price, so holding out for an extra $10,000 brings the owner a great deal but the agent only $200. A consumer advocate claims that agents therefore urge their clients to accept offers sooner than is in the clients' interest.

    Which of the following, if true, provides the most support for the advocate's claim?
  key:
    text: "Clients who reject an offer against their agent's advice usually get a much better one within days."
    reason: 'shows that the advice to accept was bad for the client.'
  distractors:
    - text: 'Homes that stay on the market for more than five weeks generally sell for less than the first offer that their owners received.'
      reason: 'suggests that accepting early is good advice.'
    - text: 'Owners who sell their homes without an agent take longer to find a buyer and obtain lower prices.'
      reason: 'reflects well on agents rather than showing that they rush clients.'
    - text: 'The agents who sell the most homes each year have the highest incomes.'
      reason: 'confirms that volume pays but not that any client is ill served.'
    - text: 'Most owners say that they would like to sell quickly.'
      reason: "implies that speed may be in the clients' own interest."
  solution: >-
    The passage establishes a motive, but a motive does not show that anyone acts on it or
    that clients are harmed. We need evidence about what happens when the advice is ignored.
    If waiting just a few days typically brings a much higher price, the agents' urging was
    against their clients' interest.

- id: lake-acid-diatoms
  difficulty: 0.5
  stem: |
    Lake Sorrow is too acidic to support fish. Environmental groups blame fumes from a smelter that has operated nearby since 1955. The smelter's owners reply that the lake lies on granite and is surrounded by peat, conditions that can make a lake naturally acidic, and they point out that nobody measured its acidity before 1970. The groups nevertheless maintain that the smelter is responsible.

    Which of the following, if true, most strengthens the environmental groups' position?
  key:
    text: 'Remains of algae that cannot live in acid water abound in lake mud laid down until about 1960.'
    reason: "supplies the missing record of the lake's earlier state."
  distractors:
    - text: 'Several lakes that lie on granite and among peat, far from any industry, are just as acidic as Lake Sorrow.'
      reason: "supports the owners' claim that nature could be the cause."
    - text: "The acidity of the lake has not changed since filters removed most of the smelter's fumes thirty years ago."
      reason: 'does nothing to link the fumes to the acidity and may count against a link.'
    - text: "The smelter's owners have been fined for safety violations at another plant."
      reason: 'attacks their record without bearing on this lake.'
    - text: 'Fish released into the lake in 1975 soon died.'
      reason: 'confirms acidity at a date on which both sides agree.'
  solution: >-
    The owners' defense is that the lake may always have been acidic, and that no one can
    say otherwise. Mud on the lake bed serves as a record in place of measurements. If
    acid-intolerant algae thrived until just after the smelter opened, the granite and peat
    had not made the lake acidic by themselves.

- id: reusable-crates
  difficulty: -0.3
  stem: |
    Which of the following most logically completes the argument?

    The Tolland fruit cooperative ships peaches in cardboard boxes that are used once and cost $1 each. It is considering plastic crates that hold the same amount, cost $12 each and last for at least a hundred trips. Some members object that the expense of bringing the empty crates back from city markets would cancel any saving. That objection is probably unfounded, however, since ______.
  key:
    text: "the cooperative's trucks now return from the markets empty"
    reason: 'makes the return journey nearly free.'
  distractors:
    - text: 'plastic crates can be made in whatever color the cooperative chooses'
      reason: 'mentions a feature unrelated to the cost of returning them.'
    - text: 'the markets are farther from the orchards than they were a decade ago'
      reason: 'would tend to raise the cost of bringing crates back.'
    - text: 'the markets are able to sell used cardboard boxes to a recycling company'
      reason: 'describes a benefit of cardboard to someone else.'
    - text: 'other cooperatives in the region also ship their fruit in cardboard boxes'
      reason: 'reports a custom without addressing the expense at issue.'
  solution: >-
    The blank has to answer one specific objection: that hauling empties home would cost too
    much. If the trucks already make that trip with nothing aboard, the crates can ride back
    at almost no added expense, and the saving of roughly 88 cents a trip is preserved.

- id: newborn-language
  difficulty: 1.4
  stem: |
    Newborns only two days old suck harder on a pacifier when it triggers a recording of their mother's language than when it triggers a recording of a foreign one. Researchers take this as evidence that babies begin learning the rhythms of speech before birth, when sound reaches them through the womb. A skeptic counters that two days of hearing the language after birth could be enough to produce the preference.

    Which of the following, if true, most strengthens the researchers' position?
  key:
    text: 'Newborns who had heard only a foreign language since birth still preferred the language that their mothers spoke while pregnant.'
    reason: 'sets exposure before birth against exposure after it.'
  distractors:
    - text: "The preference for the mother's language is considerably stronger in babies four days old than in babies two days old."
      reason: 'shows rapid learning after birth, which helps the skeptic.'
    - text: 'Newborns show the preference even when the recordings are filtered so that only the rhythm can be heard.'
      reason: 'identifies what the babies recognize but not when they learned it.'
    - text: 'The same preference has been found among two-day-old babies in many different countries.'
      reason: 'generalizes a result that both sides can explain.'
    - text: 'Newborns show no preference between two foreign languages.'
      reason: 'confirms that familiarity matters without dating the familiarity.'
  solution: >-
    Ordinarily a baby hears the same language before and after birth, so the two
    explanations cannot be told apart. The useful case is one in which they differ. If
    babies favor the language of the pregnancy over the only one that they have heard since,
    the learning must have occurred in the womb.

- id: vacant-lots-displacement
  difficulty: 0.7
  stem: |
    Two years ago the city of Renner cleared and fenced three hundred vacant lots in its Eastside district and planted them with grass. Since then, reported crime on the blocks containing those lots has fallen by a quarter, while crime in the city's other districts has been steady. The mayor claims that the program has reduced the total amount of crime in Eastside.

    Which of the following, if true, most strengthens the mayor's claim?
  key:
    text: 'Reported crime has not increased on the Eastside blocks that contain none of the cleared and planted lots.'
    reason: 'shows that crime was not simply pushed around the corner.'
  distractors:
    - text: 'Residents of the blocks with planted lots have become less inclined to report minor crimes to the police.'
      reason: 'suggests that the decline may be only in reporting.'
    - text: 'The lots were chosen for the program because their owners had failed to pay property taxes.'
      reason: "explains the selection without bearing on the district's total."
    - text: 'Maintaining the lots costs the city less than it had budgeted for the purpose.'
      reason: 'concerns expense, not the amount of crime.'
    - text: 'Eastside still has more crime than any other district.'
      reason: "compares levels and says nothing about whether Eastside's has fallen."
  solution: >-
    The evidence covers only the treated blocks, but the claim covers the whole district.
    The obvious gap is that offenders may have moved to the next street. Learning that the
    rest of Eastside saw no increase closes that gap: a fall in one part and no rise in the
    other means a lower total.

- id: surviving-farmhouses
  difficulty: 2.0
  stem: |
    The stone farmhouses built in the Ardle valley three centuries ago that are still standing have thicker walls and deeper foundations than almost any farmhouse built there in the past fifty years. An architectural historian who has examined every one of these old houses concludes that the valley's builders of three centuries ago typically built more solidly than their modern successors do.

    Which of the following, if true, most strengthens the historian's argument?
  key:
    text: 'A land survey made at the time lists scarcely more farmhouses in the valley than the historian examined.'
    reason: 'shows that the survivors are nearly all the houses there were.'
  distractors:
    - text: 'The old farmhouses have withstood several earthquakes and floods that destroyed many other buildings of their time.'
      reason: 'suggests that only the strongest remain, which weakens the inference.'
    - text: 'The old farmhouses that are still standing differ very little from one another in the thickness of their walls.'
      reason: 'would be expected even if every thinner house had collapsed.'
    - text: 'Surviving farmhouses of the same age in neighboring valleys are built just as solidly.'
      reason: 'adds more survivors, which are subject to the same bias.'
    - text: 'Modern builders could build thicker walls if their clients asked.'
      reason: 'concerns what builders could do, not what either group typically did.'
  solution: >-
    The historian has examined every old house that *survives*, but flimsy houses would have
    fallen long ago, leaving a misleadingly solid sample. More facts about survivors cannot
    fix that. What helps is evidence that hardly any houses have been lost, so that those
    still standing really are typical of their time.

- id: cold-chain-vaccine
  difficulty: -0.8
  stem: |
    A vaccine that protects cattle against red fever works well in most of the country but often fails in the remote Sable district. Some veterinarians suspect that the district has a different strain of the disease. The manufacturer believes instead that the vaccine, which must be kept cold, is spoiling during the three-day truck journey to the district.

    Which of the following, if true, most supports the manufacturer's belief?
  key:
    text: 'Doses flown to the district in a few hours protected cattle as well as doses do elsewhere.'
    reason: 'changes the journey while keeping the local disease the same.'
  distractors:
    - text: 'Cattle vaccinated elsewhere in the country often catch red fever after being moved to the Sable district.'
      reason: 'shows good vaccine failing there and so points to a different strain.'
    - text: 'The trucks that serve the district carry recorders showing that their cargo stays cold throughout the trip.'
      reason: 'tells directly against spoilage on the road.'
    - text: 'Farmers in the district pay more for the vaccine than other farmers do.'
      reason: 'concerns price, which does not affect whether a dose works.'
    - text: 'Red fever spreads fastest in large herds.'
      reason: 'describes the disease without distinguishing the two explanations.'
  solution: >-
    If the district had its own strain, the vaccine would fail there however it arrived. If
    the truck journey is to blame, doses that skip the journey should work. They did, so the
    evidence favors the manufacturer and counts against the rival explanation at the same
    time.
