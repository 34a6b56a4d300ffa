- id: umbrella-kiosk
  difficulty: -1.4
  stem: |
    A kiosk outside Fenwick railway station sells umbrellas, mostly to commuters on their way home from work. The owner's records show that the kiosk sells very few umbrellas on days when it rains steadily from dawn until night. Yet on days when the morning is clear and rain falls for only an hour or two in the late afternoon, the kiosk often sells its entire stock.

    Which of the following, if true, best explains the pattern in the kiosk's sales?
  key:
    text: 'Commuters generally bring an umbrella from home if it is raining when they set out, but not otherwise.'
    reason: 'explains why late rain leaves more people unprepared.'
  distractors:
    - text: 'Days of steady rain are more common in Fenwick than days with brief afternoon showers.'
      reason: 'concerns how often each kind of day occurs, not sales on each.'
    - text: 'The kiosk charges the same price for its umbrellas whatever the weather may be.'
      reason: 'removes a possible explanation instead of supplying one.'
    - text: 'Umbrellas sold at the kiosk are less durable than those sold in department stores.'
      reason: 'applies equally on both kinds of day.'
    - text: 'Slightly more people commute by train on days of steady rain.'
      reason: 'would lead one to expect higher sales on those days.'
  solution: >-
    People buy an umbrella when it is raining and they do not have one. All-day rain warns
    them before they leave home; an afternoon shower catches them without one. Less rain can
    thus produce more buyers. The puzzle comes from assuming that sales follow the amount of
    rain, when they really follow the number of people caught unprepared.

- id: two-plants-wages
  difficulty: 1.3
  stem: |
    Last year Dorrance Tools raised the hourly wage of every one of its employees by at least 4 percent. No employee left the company during the year, and no one's wage was subsequently reduced. Nevertheless, the company's annual report correctly states that the average hourly wage of Dorrance employees was lower at the end of the year than it had been at the beginning.

    Which of the following, if true, most helps to resolve the apparent discrepancy?
  key:
    text: 'Late in the year, Dorrance began staffing its own packing line, low-wage work formerly contracted out.'
    reason: 'adds low earners to the group being averaged.'
  distractors:
    - text: 'Consumer prices in the region where Dorrance operates rose by considerably more than 4 percent during the year.'
      reason: 'lowers what wages buy, but the report concerns the wages themselves.'
    - text: 'Dorrance gave its smallest percentage raises to the employees who were most highly paid.'
      reason: 'makes the average rise less but cannot make it fall.'
    - text: 'Falling orders led Dorrance to shorten the working week of all its employees.'
      reason: 'reduces weekly pay, not the hourly wage.'
    - text: "Most of Dorrance's employees earn less than the company's average wage."
      reason: 'describes the spread of wages without explaining a change.'
  solution: >-
    If every member of a group gains and nobody leaves, the average can fall only because
    new members joined below it. Bringing low-paid packing work inside the company adds such
    members, although each existing employee is better off.

- id: otter-sightings
  difficulty: 0.2
  stem: |
    A census based on genetic analysis of droppings shows that the number of otters living along the Tave River has fallen by about a third in the past ten years. Over the same period, however, the number of otter sightings reported each year to the river's wildlife trust has more than doubled. The trust verifies each report, and it is confident that the animals seen are indeed otters.

    Which of the following, if true, does most to reconcile the census with the reports?
  key:
    text: 'A footpath opened six years ago has drawn many walkers to once inaccessible banks.'
    reason: 'increases the observers rather than the otters.'
  distractors:
    - text: 'Mink, which are easily mistaken for otters at a distance, have become more common along the river.'
      reason: "suggests misidentification, which the trust's checks exclude."
    - text: 'The fish on which the otters chiefly feed have been harmed by pollution from a quarry upstream.'
      reason: 'explains the decline but not the additional sightings.'
    - text: 'The genetic method can distinguish closely related otters from one another.'
      reason: 'supports the census and leaves the sightings a puzzle.'
    - text: 'Otter numbers have fallen on several other rivers in the region.'
      reason: 'extends the decline without addressing the reports.'
  solution: >-
    Sightings depend on how many otters there are and on how many people are looking. Many
    more people on the banks can produce more reports from a smaller population. A single
    otter can be seen and correctly reported by dozens of walkers, so the census and the
    verified reports can both be right.

- id: faster-elevators
  difficulty: 0.7
  stem: |
    The owners of an office tower replaced its elevators with models that travel between floors considerably faster and hold the same number of people. The number of people working in the building has not changed, nor have their working hours. Yet the average time that a person spends waiting in the lobby for an elevator in the morning is now longer than it was before.

    Which of the following, if true, most helps to explain the longer waits?
  key:
    text: 'Many workers on lower floors who once took the stairs now ride, adding stops to each trip.'
    reason: 'shows how the improvement drew enough use to slow the service.'
  distractors:
    - text: 'The new elevators must be inspected more often than the old ones, and inspections take place on weekends.'
      reason: 'describes interruptions that fall outside the working week.'
    - text: 'Most of the people who work in the building arrive within the same half hour of the morning.'
      reason: 'was equally true before the replacement.'
    - text: 'People tend to overestimate the length of a wait when they have been led to expect quick service.'
      reason: 'concerns perceived waits, but the actual waits grew.'
    - text: 'The new elevators save the most time on trips to the top floors.'
      reason: 'says where the benefit is greatest, not why waits increased.'
  solution: >-
    The building's population is fixed, but the number of elevator users is not. If better
    elevators attracted former stair climbers, each car fills sooner and stops more often,
    which can outweigh its greater speed. To explain a change over time, look for something
    that has itself changed; a fact that was equally true of the old elevators cannot do the
    job.

- id: tutoring-both-groups
  difficulty: 2.0
  stem: |
    Two driving schools in Marlow prepare students for the same licensing test. Among students who have never driven before enrolling, those at Apex pass at a higher rate than those at Beacon. Among students who enroll with some driving experience, those at Apex again pass at a higher rate than those at Beacon. Yet Beacon truthfully advertises that its overall pass rate is higher than Apex's.

    Which of the following, if true, best explains how Beacon's claim can be correct?
  key:
    text: "Novices, who pass less often, make up a larger share of Apex's students."
    reason: "gives Apex's weaker group more weight in its average."
  distractors:
    - text: 'Beacon enrolls considerably more students of both kinds each year than Apex does.'
      reason: 'concerns size, but rates depend on the mix of students and not on the total.'
    - text: 'Beacon discourages its weakest students of both kinds from taking the test at all.'
      reason: 'would already be reflected in the rate for each group, where Beacon still trails.'
    - text: "Apex's advantage is much smaller among experienced students than it is among novices."
      reason: 'leaves Apex ahead in both groups and so, with the same mix, ahead overall.'
    - text: 'Experienced students, who pass more often, make up half of the students at each school.'
      reason: 'gives the schools the same mix, which would make the claim impossible.'
  solution: >-
    An overall rate is a weighted average. Suppose Apex passes 50 percent of novices and 90
    percent of others, and Beacon 40 and 80. If Apex teaches mostly novices and Beacon
    mostly experienced drivers, Apex averages near 50 and Beacon near 80.

- id: olive-harvest-income
  difficulty: -0.7
  stem: |
    Last year a late frost struck all the olive-growing districts of Calvera, and the country's growers harvested 25 percent fewer olives than in a normal year. Their costs were about the same as usual, and they received no insurance payments or government aid. Even so, most of Calvera's olive growers earned a larger profit last year than they do in a normal year.

    Which of the following, if true, most helps to explain the growers' larger profits?
  key:
    text: 'Because buyers had few other sources of supply, the shortage drove the price of olives to nearly twice its usual level.'
    reason: 'raises the price by more than enough to offset the smaller crop.'
  distractors:
    - text: 'The frost did no lasting damage to the trees, which are expected to bear normally this year.'
      reason: "concerns future harvests, not last year's profit."
    - text: 'Growers of citrus fruit in Calvera lost an even larger share of their crop to the frost.'
      reason: 'shows that others fared worse, which earns olive growers nothing.'
    - text: 'A few growers whose groves lie on sheltered slopes harvested nearly as much as usual.'
      reason: 'covers only a few growers and gives even them no gain.'
    - text: "Olives are grown on more of Calvera's farmland than any other crop is."
      reason: "describes the industry's size, which did not change."
  solution: >-
    With costs unchanged and no outside payments, higher profit requires higher revenue.
    Fewer olives bring in more money only if the price rises sharply: three-quarters of a
    crop at nearly double the price does it. A grower who normally sells 100 tons at $500
    takes in $50,000; selling 75 tons at $950 brings in more than $71,000.

- id: manuscript-survival
  difficulty: 1.1
  stem: |
    Booksellers' inventories from sixteenth-century Lindmark show that a cheap arithmetic primer was printed and sold in far greater numbers than any other book, whereas a costly atlas of the same period sold only about three hundred copies. Both were printed on paper of the same quality. Today, however, libraries and collectors hold more than a hundred copies of the atlas and just two of the primer.

    Which of the following, if true, best accounts for the numbers of copies held today?
  key:
    text: 'Primers were handed from pupil to pupil for daily use, whereas atlases were bought mainly for display.'
    reason: 'gives the popular book a far lower chance of survival.'
  distractors:
    - text: 'Collectors today are willing to pay considerably more for a copy of the primer than for a copy of the atlas.'
      reason: "is a result of the primer's rarity rather than its cause."
    - text: 'Fires destroyed a large proportion of the books in Lindmark during the seventeenth century.'
      reason: 'affects both books and so should leave primers more numerous.'
    - text: 'The atlas contained errors that were corrected by later mapmakers.'
      reason: 'gives owners a reason to discard the atlas, deepening the puzzle.'
    - text: 'Few people in sixteenth-century Lindmark could afford the atlas.'
      reason: 'explains the low sales but not the loss of the primers.'
  solution: >-
    The number surviving is the number made multiplied by the survival rate. We need a
    difference that makes the rate far lower for primers. Books used daily by successive
    children fall apart; showpieces stay on the shelf.

- id: safety-reports-rise
  difficulty: -0.1
  stem: |
    A year ago the Kestrel chemical plant introduced a program intended to make its operations safer. Since then, the number of hazardous incidents recorded in the plant's log has risen by 60 percent. The plant's output and workforce are unchanged. Yet independent inspectors, who have seen the log, have concluded that hazardous incidents at the plant are now less frequent than before.

    Which of the following, if true, most helps to justify the inspectors' conclusion in light of the log?
  key:
    text: 'The program ended penalties that had led workers to conceal most incidents.'
    reason: 'lets recorded incidents rise while actual ones fall.'
  distractors:
    - text: 'The incidents recorded in the past year were, on average, less costly than earlier ones.'
      reason: "concerns severity, whereas the inspectors' conclusion concerns frequency."
    - text: 'Other chemical plants in the region recorded even larger increases during the same year.'
      reason: 'makes Kestrel look better than others, not better than it was.'
    - text: 'The program cost less to put into effect than had been expected.'
      reason: 'has no bearing on the number of incidents.'
    - text: 'Most of the recorded incidents occurred during the night shift.'
      reason: 'locates the incidents without reducing their number.'
  solution: >-
    Separate what happens from what is written down. If most incidents used to be hidden and
    are now reported, the log can grow even as the true number shrinks. Suppose that there
    were once 100 incidents a year, of which 25 were logged, and that there are now 50, of
    which 40 are logged. The log is up 60 percent, and incidents have halved.

- id: fertilized-meadow
  difficulty: 0.5
  stem: |
    In greenhouse trials, each of the twenty wildflower species native to Harrow Meadow grew larger and produced more seed when it was given nitrogen fertilizer in its own pot. Hoping to help the wildflowers, the meadow's managers spread the same fertilizer, at the same concentration, over the meadow. Within five years, most of the twenty species had become much scarcer there.

    Which of the following, if true, most helps to explain the outcome in the meadow?
  key:
    text: "The meadow's grasses respond to nitrogen by growing tall enough to shade other plants."
    reason: 'adds competitors that the pots lacked.'
  distractors:
    - text: 'At concentrations much higher than the one used in the trials, nitrogen damages the roots of wildflowers.'
      reason: 'describes a dose that was not applied.'
    - text: 'Some of the fertilizer spread on the meadow was washed away by rain before plants could absorb it.'
      reason: 'would reduce the benefit but not turn it into harm.'
    - text: 'The wildflower species differed considerably in how much they benefited from fertilizer in the trials.'
      reason: 'leaves every species a beneficiary and names nothing that harms them.'
    - text: "The meadow's soil had been low in nitrogen for many years."
      reason: 'gives more reason to expect the fertilizer to help.'
  solution: >-
    Ask how the meadow differs from the trial. In a pot each plant grew alone; in the meadow
    it has neighbors. Fertilizer that helps the flowers a little and the grasses a great
    deal can leave the flowers without light. The trials measured the direct effect
    correctly, but in the meadow an indirect effect outweighed it.

- id: premium-blender
  difficulty: 0.9
  stem: |
    For years Quillon sold two blenders, a basic model at $60 and a deluxe model at $110. Last spring it added a professional model at $240. Hardly anyone has bought the professional model, and its sales have not covered the cost of producing it. Quillon's executives, whose sole aim is to increase profit, nevertheless regard the new model as a success and intend to keep it in stores.

    Which of the following, if true, best explains the executives' view?
  key:
    text: 'Beside the new model, the high-margin deluxe model strikes many more shoppers as a bargain.'
    reason: 'shows the new model earning its keep through another product.'
  distractors:
    - text: "The professional model has a more powerful motor than any blender sold by Quillon's competitors."
      reason: 'names a merit that has produced neither sales nor profit.'
    - text: 'Quillon spent more on developing the professional model than it spent on the other two models combined.'
      reason: 'cites money already spent, which cannot make the model a success.'
    - text: 'Most of those who bought the professional model would otherwise have bought the profitable deluxe model.'
      reason: "adds lost deluxe sales to the new model's losses."
    - text: 'Sales of kitchen appliances of all kinds have been growing steadily since the beginning of last year.'
      reason: 'describes a trend that owes nothing to the new model.'
  solution: >-
    A product that loses money on its own can still raise total profit. If its price makes
    the $110 blender look reasonable and moves shoppers up to it, the executives have reason
    to keep it on display. The puzzle comes from judging the model by its own sales when the
    executives judge it by the whole product line.

- id: desert-frogs-rain
  difficulty: 1.6
  stem: |
    The Karsi toad breeds only in pools left by rain, and its tadpoles die if a pool dries up in less than three weeks. In most years, many tadpoles are lost in this way. In unusually wet years, the pools last for months and adult toads lay just as many eggs as usual. Yet fewer young toads emerge from the pools in unusually wet years than in years of ordinary rainfall.

    Each of the following, if true, helps to explain the result in wet years EXCEPT:
  key:
    text: 'In pools that last for months, tadpoles have more time to feed and so are larger when they emerge as young toads.'
    reason: 'describes a benefit and gives no reason for fewer toads to emerge.'
  distractors:
    - text: 'In wet years, streams overflow into the pools and carry fish into them.'
      reason: 'helps by bringing predators to the tadpoles.'
    - text: 'Heavy rain stirs up silt, which settles on toad eggs and smothers them.'
      reason: 'helps by reducing the number of eggs that hatch.'
    - text: 'Dragonflies, whose larvae eat tadpoles, breed in the region only when water is plentiful.'
      reason: 'helps by adding a predator that is absent in ordinary years.'
    - text: 'A fungus lethal to tadpoles spreads fastest in the cool water typical of rainy seasons.'
      reason: 'helps by linking wet weather to disease.'
  solution: >-
    Wet years remove one danger, drying out, so an explanation must add another that is
    peculiar to wet years. Fish, silt, dragonflies and fungus all do. Larger size at
    emergence concerns the condition of the survivors and does not reduce their number.

- id: bus-lane-complete
  difficulty: -0.6
  stem: |
    Which of the following most logically completes the passage?

    When the city of Orlen replaced its old diesel buses with new ones, officials expected the bus system's fuel use to drop, since each new bus burns 15 percent less fuel per kilometer than an old one. The new buses have performed exactly as promised, and the routes are unchanged. It is not surprising, however, that the system now uses more fuel than before, because ______.
  key:
    text: 'the new buses have far fewer seats, so many more trips must be run on each route'
    reason: 'increases the distance driven.'
  distractors:
    - text: 'the price of diesel fuel has risen considerably since the new buses were put into service'
      reason: 'affects spending on fuel, not the amount burned.'
    - text: 'the old buses were sold to another city, where they are still in daily use'
      reason: "concerns fuel used outside Orlen's system."
    - text: 'the new buses cost more to maintain than officials had expected'
      reason: 'names an expense unrelated to fuel.'
    - text: "buses use more fuel on Orlen's hilly routes than on its flat ones"
      reason: 'was just as true of the old buses on the same routes.'
  solution: >-
    Total fuel is fuel per kilometer multiplied by kilometers driven. The first fell, so the
    second must have risen. Smaller buses making many more trips cover more distance on the
    same routes. If the number of trips rose by half, for example, fuel use would be 1.5 ×
    0.85, or about 1.28, times what it was.
