- id: gym-price-rise-visits
  difficulty: 0.3
  stem: |
    In January the Summit fitness club doubled its monthly membership fee, and over the next few months it lost nearly 40 percent of its members. Hardly any new members joined, and the club does not admit nonmembers. The manager expected the exercise rooms to become much less crowded. Yet the turnstile records show that the number of visits to the club each week has barely declined.

    Which of the following, if true, most helps to explain the turnstile records?
  key:
    text: 'Those who quit were mostly members who seldom came.'
    reason: 'removes many members but few visits.'
  distractors:
    - text: 'The club used the higher fees to replace much of its exercise equipment.'
      reason: 'describes an improvement without showing that anyone comes more often.'
    - text: 'Most of the members who quit joined a less expensive club in the same neighborhood.'
      reason: 'tells where they went, not why their absence is unnoticed.'
    - text: 'The club is most crowded in the early evening, just after nearby offices close.'
      reason: 'concerns the timing of visits rather than the weekly total.'
    - text: "The club's revenue from fees is higher now than it was before January."
      reason: 'follows from the figures given but has no bearing on attendance.'
  solution: >-
    The manager assumed that the members who left were typical. But a price rise drives away
    first those who get the least for their money. If the departing 40 percent had hardly
    used the club, they accounted for almost none of the visits, and the regulars keep the
    rooms as full as ever.

- id: fire-suppression-severity
  difficulty: -0.3
  stem: |
    For sixty years, rangers in the Calloway pine forest have put out nearly every fire within hours of its starting, and their equipment and training have improved steadily. The region's climate has not changed appreciably, and fires start no more often than they used to. Yet the few fires that now escape control destroy far more mature trees than all the fires in a comparable period did before the rangers arrived.

    Which of the following, if true, best explains the increase in destruction?
  key:
    text: 'Frequent small fires, which mature trees survive, used to clear away the brush that now carries flames up into the treetops.'
    reason: 'shows how putting out small fires makes large ones deadlier.'
  distractors:
    - text: 'Most of the fires in the forest are started by lightning rather than by campers or other visitors.'
      reason: 'identifies the source of the fires, which has not become more frequent.'
    - text: 'The rangers now use aircraft to detect fires that would once have burned unnoticed for days.'
      reason: 'describes better protection and so deepens the puzzle.'
    - text: 'Mature pines are worth considerably more as timber than they were sixty years ago.'
      reason: 'raises the value of the loss but not the number of trees lost.'
    - text: 'Fires spread most rapidly in the forest during dry and windy weather.'
      reason: 'was just as true in the past, and the climate is unchanged.'
  solution: >-
    When a protective measure is followed by greater harm, ask whether the measure itself
    has a side effect. Each fire that is put out leaves fuel unburned. After sixty years
    there is so much of it that a fire which once would have crept along the ground now
    kills the tallest trees.

- id: counterfeit-notes-detected
  difficulty: 1.0
  stem: |
    Two years ago the central bank of Ruvia issued banknotes that are much harder to counterfeit than the old ones, and it withdrew the old notes entirely. Police intelligence confirms that far fewer counterfeit notes are now being produced and passed. Yet the number of counterfeit notes that shops and banks hand in to the authorities each month has gone up.

    Which of the following, if true, most helps to resolve the apparent discrepancy?
  key:
    text: 'Most counterfeits of the old notes were so convincing that they circulated without being noticed.'
    reason: 'lets detections rise even as counterfeits decline.'
  distractors:
    - text: "Counterfeiters who once copied Ruvia's banknotes have turned to copying the banknotes of neighboring countries."
      reason: 'explains the fall in production but not the rise in notes handed in.'
    - text: 'Shops that hand in a counterfeit note have never been compensated for the loss of its face value.'
      reason: 'describes a constant discouragement, which cannot explain an increase.'
    - text: 'A growing proportion of purchases in Ruvia are made by card rather than in cash.'
      reason: 'should mean fewer counterfeits reaching shops.'
    - text: 'The new notes cost more to print than the old ones did.'
      reason: "concerns the bank's expenses and neither of the two trends."
  solution: >-
    The number handed in equals the number passed multiplied by the share that is spotted. A
    design that is hard to copy both discourages counterfeiters and makes their products
    easier to recognize. If one fake in ten was caught before and nearly all are caught now,
    a much smaller supply yields more detections.

- id: cheaper-flour-bakery
  difficulty: -0.9
  stem: |
    The Wheatsheaf Baking Company can buy flour from either of two mills. The flour from the two is identical in quality, both mills deliver reliably and free of charge, and the Dorn mill charges 8 percent less per ton than the Eller mill. Nevertheless, Wheatsheaf's managers, after a careful study aimed solely at minimizing the company's costs, have chosen to buy from Eller.

    Which of the following, if true, best explains the managers' choice?
  key:
    text: 'Dorn sells only in lots so large that Wheatsheaf would have to rent a warehouse.'
    reason: 'attaches an extra cost to the cheaper flour.'
  distractors:
    - text: 'Eller has been owned by the same local family for more than one hundred years.'
      reason: 'might inspire loyalty, but the managers considered only costs.'
    - text: "Flour accounts for a larger share of Wheatsheaf's costs than any other ingredient does."
      reason: 'makes the lower price more important and the choice more puzzling.'
    - text: "Dorn is located considerably farther from Wheatsheaf's bakery than the Eller mill is."
      reason: 'does not matter, since both deliver reliably and free of charge.'
    - text: 'Both mills raised their prices last year.'
      reason: 'leaves Dorn the cheaper of the two.'
  solution: >-
    If people who care only about cost reject the lower price, the lower price must come
    with some other expense. The passage closes off quality and delivery. Storage remains:
    rent on a warehouse could easily exceed an 8 percent saving on the flour.

- id: planet-discoveries-large
  difficulty: 0.6
  stem: |
    Astronomers using the Halvard telescope detect planets by the slight dimming that occurs when a planet passes in front of its star. Of the two thousand planets that they have found in this way, the great majority are giants many times the size of Earth. Yet the same astronomers, relying on these very observations, have concluded that small planets are more common than giant ones.

    Which of the following, if true, most helps to explain how the astronomers could reach their conclusion?
  key:
    text: 'The dimming caused by a small planet is only rarely strong enough to detect.'
    reason: 'means that each small planet found stands for many missed.'
  distractors:
    - text: 'Small planets are more likely than giant planets to have conditions suitable for life.'
      reason: 'explains interest in small planets, not their abundance.'
    - text: 'Giant planets are found about as often around dim stars as they are around bright ones.'
      reason: 'concerns where giants occur and says nothing about small planets.'
    - text: 'Few planets of any size have orbits that carry them in front of their stars as seen from Earth.'
      reason: 'implies that both kinds are undercounted alike, leaving the proportions unchanged.'
    - text: 'Other telescopes have also found mostly giant planets.'
      reason: 'repeats the puzzling result without accounting for the conclusion.'
  solution: >-
    What is found depends on what is easy to find. If the method catches nearly every giant
    that crosses its star but only a tiny share of the small planets that do, then even a
    few small discoveries imply a huge hidden population. The correction must affect small
    planets more than giants, or it changes nothing.

- id: wage-gap-migrants
  difficulty: 1.7
  stem: |
    Last year several thousand workers moved from the province of Arden to the province of Brill. Each of them earned exactly as much after the move as before it, and the earnings of all other workers in both provinces were unchanged. No one else entered or left either workforce. Yet as a result of the move, average earnings per worker rose in Arden and also rose in Brill.

    Which of the following, if true, best explains how both averages could have risen?
  key:
    text: "The movers earned less than Arden's average but more than Brill's."
    reason: 'raises one average by leaving and the other by arriving.'
  distractors:
    - text: 'The movers earned more than the average worker in either of the two provinces.'
      reason: "would raise Brill's average but lower Arden's."
    - text: "The movers earned more than Arden's average but less than the average in Brill."
      reason: 'has the comparison backward and would lower both averages.'
    - text: 'The cost of living is considerably lower in Brill than it is in most parts of Arden.'
      reason: 'affects what earnings buy, not the earnings themselves.'
    - text: 'Arden had many more workers than Brill both before and after the move took place.'
      reason: 'influences how far each average shifts but not the direction.'
  solution: >-
    An average rises when a below-average member leaves or an above-average member joins.
    The same people can be both. If Arden averages $60,000, Brill averages $40,000 and the
    movers earn $50,000, their departure lifts Arden and their arrival lifts Brill, although
    nobody is a dollar richer.

- id: pesticide-mites
  difficulty: -0.1
  stem: |
    An apple grower whose trees were lightly infested with red mites sprayed the orchard with a pesticide that, in laboratory tests, kills about 80 percent of such mites. Counts made a few days later confirmed that most of the mites had died. Two months afterward, however, the sprayed orchard had many more red mites than a neighboring orchard that had been equally infested and was never sprayed.

    Which of the following, if true, most helps to explain the later abundance of mites in the sprayed orchard?
  key:
    text: 'The pesticide also kills the insects that prey on red mites, and these insects multiply much more slowly than the mites do.'
    reason: 'leaves the surviving mites free to breed unchecked.'
  distractors:
    - text: 'The pesticide breaks down in sunlight and has no effect on mites after about one week.'
      reason: 'explains a recovery but not why the mites surpassed those next door.'
    - text: 'The weather during the two months was unusually favorable to the breeding of red mites.'
      reason: 'would have benefited the mites in both orchards.'
    - text: 'A small proportion of red mites inherit a resistance to the pesticide that was used.'
      reason: 'accounts for some survivors, but the unsprayed orchard kept all of its mites.'
    - text: 'Red mites seldom travel from one orchard to another.'
      reason: 'removes a possible source of the additional mites.'
  solution: >-
    It is not enough to explain why the mites came back; we must explain why they ended up
    *more* numerous than where nothing was done. The spraying must have helped them in some
    way. Destroying their slow-breeding enemies does that, while the neighboring orchard
    kept its natural control.

- id: snowy-hill-accidents
  difficulty: -1.5
  stem: |
    Every winter, the town of Averill spreads sand on its steepest road, Quarry Hill, which becomes extremely slippery after a snowfall. Even with the sand, the road is far more difficult to drive on in snow than any other road in town. Police records show, however, that fewer accidents occur on Quarry Hill on snowy days than on dry days.

    Which of the following, if true, best explains the police records?
  key:
    text: 'On snowy days, nearly all of the drivers who normally use Quarry Hill take another road.'
    reason: 'leaves very few cars there to have accidents.'
  distractors:
    - text: 'Accidents that occur on snowy days tend to cause more damage to vehicles than those on dry days.'
      reason: 'concerns how serious accidents are, not how many occur.'
    - text: 'The town spreads more sand on Quarry Hill than it spreads on any of its other roads.'
      reason: 'cannot be the answer, since the road is treacherous even with the sand.'
    - text: "On the town's other roads, accidents are more frequent on snowy days."
      reason: "makes Quarry Hill's record more surprising."
    - text: 'Quarry Hill has several sharp bends near its summit.'
      reason: 'describes a danger present in all weather.'
  solution: >-
    The number of accidents depends both on how risky each trip is and on how many trips are
    made. Snow raises the risk, but if it also drives almost all of the traffic away, the
    total can fall. A dangerous road that nobody uses has few accidents.

- id: warranty-longer-claims
  difficulty: 1.2
  stem: |
    Tessler and Okuda make washing machines that sell for similar prices and carry identical five-year warranties covering all repairs. Independent testing has established that Tessler machines break down considerably less often than Okuda machines under the same conditions, and a typical repair costs the two companies the same amount. Yet Tessler spends more on warranty repairs per machine sold than Okuda does.

    Which of the following, if true, most helps to explain Tessler's higher spending?
  key:
    text: "Tessler's reputation makes it the usual choice of buyers who run many loads a day."
    reason: 'means that its machines do not face the same conditions.'
  distractors:
    - text: 'Tessler sells nearly three times as many washing machines each year as Okuda does.'
      reason: 'would raise total spending but not spending per machine.'
    - text: 'Tessler machines typically remain in use for many years after their warranties have expired.'
      reason: 'concerns a period in which the company pays for nothing.'
    - text: 'Tessler uses costlier parts in its machines than Okuda uses.'
      reason: 'cannot help, since a typical repair costs both companies the same.'
    - text: "Okuda's customers are more likely to keep their receipts."
      reason: 'would tend to increase claims against Okuda instead.'
  solution: >-
    The tests compare the machines "under the same conditions," but real owners do not
    provide the same conditions. If the sturdier brand attracts hostels and large families
    who work it several times as hard, it can break down more often in service while being
    the more reliable machine.

- id: language-speakers-share
  difficulty: 0.4
  stem: |
    According to census figures, the number of people who speak Tavrin, the traditional language of the Ketter Islands, has risen in every decade for the past forty years and is now higher than ever before. Linguists accept these figures as accurate. Nevertheless, they have just reclassified Tavrin as a language in serious danger of dying out within the next century.

    Which of the following, if true, most helps to justify the linguists' reclassification?
  key:
    text: 'Islanders live much longer than they did, but few children now learn Tavrin.'
    reason: 'explains a rising count that is bound to collapse.'
  distractors:
    - text: 'Tavrin has borrowed a large number of words from other languages in the past forty years.'
      reason: 'describes ordinary change in a language, not its disappearance.'
    - text: 'Several languages related to Tavrin have gained speakers even more quickly than it has.'
      reason: "makes a comparison that poses no threat to Tavrin's survival."
    - text: 'The census does not count speakers of Tavrin who have moved away from the islands.'
      reason: 'suggests that there are even more speakers than reported.'
    - text: 'Tavrin was not written down until about a century ago.'
      reason: 'concerns its past and gives no reason to expect decline.'
  solution: >-
    A present total says little about the future unless we know who makes it up. Longer
    lives can swell the number of speakers for decades, even as the supply of new ones dries
    up. When the older generations die, there will be almost no one to replace them.

- id: auction-low-start
  difficulty: 0.9
  stem: |
    An online dealer auctions used cameras, setting a minimum opening bid for each. Bidders are known to treat a high opening bid as a sign that an item is valuable, and in surveys they estimate a camera's worth to be greater when its opening bid is higher. Yet when the dealer auctioned many identical cameras, those with low opening bids ended up selling for more than those with high ones.

    Which of the following, if true, most helps to explain the outcome of the auctions?
  key:
    text: 'A low start draws more bidders, who then grow reluctant to lose.'
    reason: 'turns the many early bidders drawn by a low start into determined rivals.'
  distractors:
    - text: 'Some of the cameras with high opening bids attracted no bids and were not sold.'
      reason: 'removes cheap outcomes from the high-start group, which should raise its selling prices.'
    - text: 'Most bidders decide on the most they will pay before they see the opening bid and keep to it.'
      reason: 'predicts similar final prices, not higher ones after a low start.'
    - text: 'The dealer pays the auction site a smaller fee when the opening bid is set low.'
      reason: "affects the dealer's costs rather than what buyers pay."
    - text: 'Experienced bidders pay less attention to opening bids than newcomers do.'
      reason: 'could shrink the advantage of a high start but not reverse it.'
  solution: >-
    We need a force that favors low openings strongly enough to beat the signal of quality.
    A low opening makes it easy for many people to place a first bid. If bidding itself
    creates attachment, those people go on competing past the price that they would have
    refused as an opening bid.

- id: reservoir-rain-except
  difficulty: 0.8
  stem: |
    Rainfall in the hills that drain into the Penhallow Reservoir was 15 percent higher in the past decade than in the decade before. The dam has not been altered, and the population of the city that the reservoir supplies has remained the same. Yet the volume of water held in the reservoir was, on average, considerably lower in the past decade than in the preceding one.

    Each of the following, if true, contributes to an explanation of the lower volume EXCEPT:
  key:
    text: 'Early in the past decade, the city replaced the leaking pipes that had carried water from the reservoir to its residents.'
    reason: 'reduces the water drawn off and so should have left the reservoir fuller.'
  distractors:
    - text: 'Fast-growing trees that take up large amounts of water were planted across the hills twelve years ago.'
      reason: 'contributes by keeping rain from reaching the reservoir.'
    - text: 'A law passed ten years ago requires that more water be released to sustain fish below the dam.'
      reason: 'contributes by increasing the outflow.'
    - text: 'Several factories that use a great deal of water opened in the city nine years ago.'
      reason: 'contributes, since demand can grow without any growth in population.'
    - text: 'Summers in the past decade were hotter and windier, increasing evaporation.'
      reason: 'contributes by adding a loss from the surface.'
  solution: >-
    A reservoir's volume depends on what flows in and what goes out, and rainfall is only
    one influence on the first. Four choices either reduce the inflow or increase the
    outflow. Repairing leaks does the opposite: the city needs to take less to deliver the
    same amount, which makes the low level harder to explain.
