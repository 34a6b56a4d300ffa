- id: gym-price-rise-visits
  difficulty: 0.3
  stem: |
    In January the Summit fitness club doubled its monthly membership fee, and over the next few months it lost nearly 40 percent of its members. Hardly any new members joined, and the club does not admit nonmembers. The manager expected the exercise rooms to become much less crowded. Yet the turnstile records show that the number of visits to the club each week has barely declined.

    Which of the following, if true, most helps to explain the turnstile records?
  key:
    text: 'Those who quit were mostly members who seldom came.'
    reason: 'removes many members but few visits.'
  distractors:
    - text: 'Those who quit were mostly retirees who had come every day.'
      reason: 'removes the heaviest users, so visits should have fallen sharply.'
    - text: 'Members who pay more tend to stay longer at each visit.'
      reason: 'could keep the rooms crowded but adds nothing to the number of visits.'
    - text: 'The remaining members mostly come at the same hour of the evening.'
      reason: 'concerns when the visits occur, not how many there are in a week.'
    - text: 'A high fee makes a club seem more desirable to newcomers.'
      reason: 'would matter if new members had joined, but hardly any did.'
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
    text: 'Frequent small fires, which mature trees survive, used to clear the brush that now carries flames up into the treetops.'
    reason: 'shows how putting out small fires makes large ones deadlier.'
  distractors:
    - text: 'Longer and drier summers, where they occur, allow fires to burn hot enough to kill even trees that have very thick bark.'
      reason: 'depends on a change of climate, which this region has not had.'
    - text: "Roads that were built for the rangers' trucks have opened the forest to campers, whose stoves sometimes start fires."
      reason: 'suggests more fires, but fires start no more often than before.'
    - text: 'Where fires are kept out, the ground beneath the pines is taken over by moist, leafy plants that are slow to burn.'
      reason: 'gives fire control a side effect that would make fires milder.'
    - text: 'Mature pines have become so much more valuable as timber that each one lost now costs several times what it once did.'
      reason: 'raises the cost of the losses, not the number of trees destroyed.'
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
    - text: 'Shopkeepers trust the new notes so much that many have stopped examining the money they are given.'
      reason: 'would reduce the number of counterfeits spotted and handed in.'
    - text: 'Counterfeiters now copy only the largest notes, so each fake represents a much greater loss.'
      reason: 'raises the value of the counterfeits, not the number handed in.'
    - text: 'The central bank has stopped repaying shops for the counterfeit notes that they hand in.'
      reason: 'removes a reason to hand notes in and so deepens the puzzle.'
    - text: "Counterfeiters who once copied Ruvia's notes now pass fake foreign notes in neighboring countries."
      reason: 'explains where the counterfeiters went, not why more notes are handed in at home.'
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
    - text: 'Dorn is so far from the bakery that trucking its flour there costs the mill twice as much.'
      reason: 'describes a cost borne by the mill, since delivery is free to Wheatsheaf.'
    - text: 'Eller is a local firm, and customers will pay more for bread made with local flour.'
      reason: 'concerns revenue, but the study aimed solely at minimizing costs.'
    - text: 'Eller demands payment on delivery, whereas Dorn allows ninety days without interest.'
      reason: 'gives Dorn a further advantage in cost.'
    - text: 'Flour of lower quality absorbs less water, so more of it is needed for each loaf.'
      reason: 'does not apply, since the two flours are identical in quality.'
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
    - text: 'Dark spots on a star cause a dimming that is easily mistaken for a small planet.'
      reason: 'suggests that small planets are even rarer than the count shows.'
    - text: 'Giant planets mostly orbit so far out that they seldom cross their stars while being watched.'
      reason: 'means that it is the giants that are undercounted.'
    - text: 'A single giant planet contains more matter than hundreds of small planets put together.'
      reason: "compares the planets' masses, while the conclusion compares their numbers."
    - text: 'Few planets of any size have orbits that carry them in front of their stars as seen from Earth.'
      reason: 'implies that both kinds are undercounted alike, leaving the proportions unchanged.'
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
    - text: 'The movers earned more than the average worker in each of the two provinces.'
      reason: "would raise Brill's average but lower Arden's."
    - text: 'The movers earned less than the average worker in each of the two provinces.'
      reason: "would raise Arden's average but lower Brill's."
    - text: "The movers were a larger share of Arden's workforce than of Brill's."
      reason: 'affects how far each average moves, not the direction in which it moves.'
    - text: "The movers earned more than Arden's average but less than the average in Brill."
      reason: 'has the comparison backward and would lower both averages.'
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
    text: 'The pesticide also kills the insects that prey on red mites, and these insects multiply far more slowly than mites.'
    reason: 'leaves the surviving mites free to breed unchecked.'
  distractors:
    - text: 'The pesticide does not penetrate the eggs of red mites, and it breaks down in sunlight before those eggs have hatched.'
      reason: 'explains a recovery, but not why the mites came to outnumber those next door.'
    - text: 'Some red mites inherit a resistance to the pesticide, and these survivors pass the resistance on to their offspring.'
      reason: 'would make a second spraying less effective, but gives no lead over unsprayed mites.'
    - text: 'The two months were unusually hot and dry throughout the district, and red mites breed fastest in such weather.'
      reason: 'applies equally to the neighboring orchard.'
    - text: 'The pesticide leaves a residue on apple leaves, and mites that feed on these leaves lay fewer eggs than usual.'
      reason: "should have kept the sprayed orchard's mites scarce."
  solution: >-
    It is not enough to explain why the mites came back; we must explain why they ended up
    *more* numerous than where nothing was done. The spraying must have helped them in some
    way. Destroying their slow-breeding enemies does that, while the neighboring orchard
    kept its natural control.

- id: snowy-hill-accidents
  difficulty: -1.5
  stem: |
    Every winter, the town of Averill spreads sand on its steepest road, Quarry Hill, which becomes extremely slippery after a snowfall. Even with the sand, the road is far more difficult to drive on in snow than any other road in town. Police records show, however, that fewer accidents occur on Quarry Hill on the average snowy day than on the average dry day.

    Which of the following, if true, best explains the police records?
  key:
    text: 'On snowy days, nearly all of the drivers who normally use Quarry Hill take another road.'
    reason: 'leaves very few cars there to have accidents.'
  distractors:
    - text: 'On snowy days, cars that slide off Quarry Hill are cushioned by the drifts beside it.'
      reason: 'makes accidents less severe, not less numerous.'
    - text: 'Because Quarry Hill is sanded, drivers go out of their way to use it on snowy days.'
      reason: 'adds traffic to a slippery road and so predicts more accidents.'
    - text: 'Averill has only about a dozen snowy days a year, and far more days that are dry.'
      reason: 'would affect yearly totals, but the records compare accidents per day.'
    - text: 'On snowy days, an officer posted on Quarry Hill records even the most trivial collisions.'
      reason: 'would raise the recorded number on snowy days rather than lower it.'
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
    - text: "Tessler's reputation enables it to sell three times as many machines as Okuda does."
      reason: 'raises total spending, but the comparison is per machine sold.'
    - text: "Tessler's machines last so long that many are still being repaired after fifteen years."
      reason: 'concerns repairs made long after the five-year warranty has ended.'
    - text: "Tessler's buyers, expecting no trouble, more often lose the papers needed for a claim."
      reason: "would reduce Tessler's warranty spending still further."
    - text: 'Tessler achieves its reliability by using parts that cost more than the ones Okuda uses.'
      reason: 'suggests costlier repairs, but a typical repair costs the two companies the same.'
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
    - text: 'Few elderly islanders speak Tavrin, which was banned in schools when they were young.'
      reason: "means that the speakers are mostly young, which favors the language's survival."
    - text: 'Pride in Tavrin leads some islanders to tell visitors that they speak it when they do not.'
      reason: 'hints at inflated numbers, but the linguists accept the census as accurate.'
    - text: 'Many speakers have moved abroad, where they are raising their children in Tavrin.'
      reason: 'shows the language being passed on, wherever its speakers live.'
    - text: 'Young islanders speak Tavrin daily but know few of its old songs and stories.'
      reason: 'describes the loss of traditions, while the language itself is in daily use.'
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
    - text: 'A low start all but ensures a sale, whereas a high one may draw no bid.'
      reason: 'explains why more of the cameras sell, not why those that sell bring more.'
    - text: 'The auction site charges a smaller fee when the opening bid is low.'
      reason: 'affects what the dealer keeps, not the price that the buyer pays.'
    - text: 'Dealers tend to risk a low start only on cameras in the best condition.'
      reason: 'cannot apply here, because the cameras were identical.'
    - text: 'Bidders fix their limits by adding a set amount to the opening bid.'
      reason: 'predicts lower final prices for the cameras with low openings.'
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
    text: 'Early in the past decade, the city replaced the leaking pipes that carried water from the reservoir.'
    reason: 'reduces the water drawn off and so should have left the reservoir fuller.'
  distractors:
    - text: 'Early in the past decade, the bare hills were planted with trees that take up a great deal of water.'
      reason: 'reduces the share of the rain that reaches the reservoir.'
    - text: 'For ten years, a law protecting fish has required a greater flow in the river below the dam.'
      reason: 'increases the water that must be let out of the reservoir.'
    - text: 'Early in the past decade, the city closed the wells that had supplied part of its water.'
      reason: 'leaves the same population drawing more from the reservoir.'
    - text: 'Soil washed down from the hills in the past decade has made the reservoir much shallower.'
      reason: 'leaves less room for water behind the same dam.'
  solution: >-
    A reservoir's volume depends on what flows in and what goes out, and rainfall is only
    one influence on the first. Four choices reduce the inflow, increase the outflow or
    shrink the space available. Repairing leaks does the opposite: the city needs to take
    less to deliver the same amount, which makes the low level harder to explain.
