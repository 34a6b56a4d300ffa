- id: phantom-inventory
  text: |-
    Most large retailers reorder goods automatically: a computer subtracts each sale from the recorded stock of an item and places an order when the record falls to a set level. The system is only as good as the record, and audits regularly find that more than half of a store's records are wrong. Theft is the best-known cause, but in a study of the Halvard grocery chain, Imre Tolnay found that more errors originated at the checkout, where a cashier handed six cups of yogurt in different flavors will often scan one cup six times. The customer pays the right amount, but the records for all the flavors are corrupted.

    Errors in the two directions are not equally harmful. When the record understates the stock, the store orders too early and bears a small additional storage cost. When the record overstates it, the shelf may empty while the computer still shows a quantity above the reorder level. Since no further sales can occur, the record never falls, and no order is placed. Worse, the forecasting software interprets the absence of sales as a loss of interest among shoppers and may recommend that the item be discontinued.

    Halvard had relied on a complete count of each store twice a year. Tolnay persuaded it to add a cheaper measure: each morning, clerks check any item that has gone unsold for a period that would be improbable given its usual rate of sale. The method quickly exposes empty shelves among popular goods. It is of little help with slow sellers, such as specialty spices, for which several weeks without a sale are nothing unusual.
  questions:
    - id: error-source
      difficulty: -0.9
      stem: According to the passage, Tolnay found that more of Halvard's record errors arose from which of the following than from theft?
      key:
        text: The way in which purchases were scanned
        reason: restates the finding that more errors originated at the checkout.
      distractors:
        - text: The charging of incorrect amounts to customers
          reason: conflicts with the statement that the customer pays the right amount.
        - text: The miscounting of goods during store audits
          reason: blames the audits, which the passage mentions as revealing errors.
        - text: The placing of goods on the wrong shelves by clerks
          reason: names a plausible cause that the passage never mentions.
        - text: The delivery of the wrong flavors by suppliers
          reason: borrows the flavors from the example, which involves a cashier and no supplier.
      solution: Find "theft" in the first paragraph and read on. Tolnay found that more errors began at the checkout, where a cashier may scan one item several times in place of several similar items.
    - id: understated-record
      difficulty: 0.3
      stem: The passage states that when a store has more of an item than its record shows, the store
      key:
        text: reorders the item sooner than it needs to
        reason: paraphrases "orders too early," the result of a record that understates stock.
      distractors:
        - text: fails to place any further order for the item
          reason: gives the result of the opposite error, a record that overstates stock.
        - text: may be advised to stop carrying the item
          reason: belongs to the case in which the shelf is empty and the record is too high.
        - text: lowers the item's price to clear it
          reason: adds a markdown that appears nowhere in the passage.
        - text: spends less on storing the item
          reason: reverses the effect, which is a small additional storage cost.
      solution: 'Translate the question first: having more than the record shows means that the record understates the stock. For that case the second paragraph says that the store orders too early and pays a little more for storage.'
    - id: software-reading
      difficulty: -0.7
      stem: According to the passage, the forecasting software treats a period in which an item goes unsold as a sign that
      key:
        text: shoppers have lost interest in buying the item
        reason: repeats what the second paragraph says that the software concludes.
      distractors:
        - text: the shelf holding the item has been emptied
          reason: names the true cause, which is just what the software fails to recognize.
        - text: the item's reorder level was set too low
          reason: uses a term from the passage, but the software draws no conclusion about it.
        - text: some units of the item have been stolen
          reason: brings in theft, which is mentioned only as a cause of faulty records.
        - text: the item is due for a complete count
          reason: confuses the software with the chain's twice-yearly counting routine.
      solution: The software appears once, at the end of the second paragraph. It "interprets the absence of sales as a loss of interest among shoppers." Keep what the software concludes apart from what has really happened on the shelf.
    - id: method-limit
      difficulty: 0.6
      stem: The passage indicates that the measure Tolnay persuaded Halvard to adopt has which of the following limitations?
      key:
        text: It works poorly for goods that are bought infrequently.
        reason: restates "of little help with slow sellers."
      distractors:
        - text: It is more expensive than a complete count of each store.
          reason: contradicts the description of the measure as cheaper.
        - text: It takes several weeks to expose shortages of popular goods.
          reason: attaches the "several weeks" of slow sellers to goods for which the method is quick.
        - text: It can be carried out no more than twice a year.
          reason: gives the schedule of the full count; the new check is made each morning.
        - text: It draws clerks away from the checkout.
          reason: suggests a staffing cost that the passage does not mention.
      solution: The last two sentences give the method's strength and its weakness. It flags an improbably long gap between sales, so it tells little about items such as spices, for which long gaps are normal.
- id: balanced-rocks
  text: |-
    Engineers who design dams and power plants need to know the strongest shaking a site is likely to experience in ten thousand years, yet instrumental records of earthquakes cover little more than a century. Some geologists have sought the missing evidence in precariously balanced rocks, boulders perched on pedestals so narrow that strong shaking would topple them. Such a rock cannot reveal when earthquakes occurred or how many there were. It does set a ceiling: since the rock became fragile, the ground beneath it has never moved violently enough to bring it down.

    In granite country, the rocks take shape underground. Water seeping along fractures rots the adjacent stone into loose grit, leaving sound, rounded blocks between the fractures; when erosion later strips the grit away, the blocks are left stacked on one another. To date this unveiling, researchers measure beryllium-10, an isotope that accumulates in quartz struck by cosmic rays, which penetrate only the top few meters of the ground. Samples are taken at several heights, because a boulder's crown may emerge thousands of years before its base, and only when the base is free can the boulder rock. The force needed to overturn it was once estimated by pulling on it gently with a cable. It is now usually calculated from a digital model assembled from photographs.

    In the Sorrel Hills, Anneke Brandvold found dozens of rocks that had been fragile for at least twelve thousand years within fifteen kilometers of an active fault. The official hazard map implied that nearly all should have fallen. Brandvold does not dispute the map's estimate of how often the fault ruptures, which is well established from trenches dug across it. She attributes the discrepancy instead to the map's formula for shaking, which was derived mainly from instruments standing on soft sediments, where ground motion is amplified.
  questions:
    - id: what-rocks-show
      difficulty: 0.2
      stem: According to the passage, a precariously balanced rock can provide geologists with which of the following?
      key:
        text: An upper limit on the shaking that a site has undergone during a certain period
        reason: paraphrases the "ceiling" that holds since the rock became fragile.
      distractors:
        - text: An approximate date for the most recent strong earthquake to have affected a site
          reason: is ruled out by the statement that a rock cannot reveal when earthquakes occurred.
        - text: A count of the earthquakes that occurred at a site before instrumental records began
          reason: is ruled out too, since a rock cannot show how many earthquakes there were.
        - text: A measure of the weakest ground motion that could damage a dam or a power plant
          reason: confuses the force that would topple the rock with the force that would harm a structure.
        - text: An indication of the distance from a site to the nearest active fault
          reason: borrows a distance from the last paragraph, which the rocks did not reveal.
      solution: 'The first paragraph says what the rocks cannot do and then what they can: they "set a ceiling." A standing rock shows that shaking has stayed below a certain strength for as long as the rock has been fragile.'
    - id: several-heights
      difficulty: 1
      stem: The passage states that researchers take samples from more than one part of a boulder because
      key:
        text: the boulder may have been uncovered gradually
        reason: restates the point that the crown may emerge long before the base.
      distractors:
        - text: quartz is distributed unevenly through the boulder
          reason: offers a believable reason that the passage does not give.
        - text: cosmic rays cannot reach the base of an exposed boulder
          reason: distorts the remark that the rays penetrate only a few meters of ground.
        - text: seeping water may have removed some of the beryllium-10
          reason: links the isotope to water, which is said only to rot stone along fractures.
        - text: the force needed to overturn the boulder varies with height
          reason: mixes the dating procedure with the separate task of estimating fragility.
      solution: Find "several heights" and read the "because" clause. The top of a boulder can be exposed thousands of years before the bottom, and it is the freeing of the bottom that matters. The key compresses this into "uncovered gradually."
    - id: force-estimate
      difficulty: -1.1
      stem: According to the passage, the force required to topple a balanced rock is now usually determined by
      key:
        text: making calculations from a model that is based on photographs
        reason: matches the last sentence of the second paragraph.
      distractors:
        - text: pulling gently on the rock with a cable until it starts to tilt
          reason: describes the method that was "once" used.
        - text: measuring an isotope that has built up in the rock's quartz
          reason: gives the method for dating the rock's exposure.
        - text: placing instruments on the ground beneath the rock
          reason: borrows the instruments on which the map's formula was based.
        - text: examining similar rocks that have already fallen
          reason: describes a procedure that the passage never mentions.
      solution: The question's word "now" matters. The second paragraph ends by contrasting an older method, pulling with a cable, with the present one, calculation from a digital model assembled from photographs.
    - id: map-fault
      difficulty: 1.1
      stem: According to the passage, Brandvold believes that the official hazard map is in error because it
      key:
        text: relies on measurements made largely where the ground shakes with added strength
        reason: restates her point about instruments on soft sediments, which amplify motion.
      distractors:
        - text: overstates the frequency with which the fault near the Sorrel Hills ruptures
          reason: names the very estimate that she does not dispute.
        - text: draws on trenches that were dug in soft sediments rather than in granite
          reason: splices two details; it was the instruments that stood on sediments.
        - text: neglects the amplification of ground motion within fifteen kilometers of a fault
          reason: would make the map predict too little shaking, whereas it predicts too much.
        - text: assumes that the rocks became fragile less than twelve thousand years ago
          reason: credits the map with an assumption about the rocks that it is never said to make.
      solution: The last paragraph names one thing that Brandvold accepts, the rupture rate, and one that she blames, the shaking formula. That formula came mostly from instruments on soft sediments, where motion is amplified.
- id: age-heaping
  text: |-
    In populations where births are not registered, many people do not know their exact age, and when a census taker asks for it they offer a round number. The resulting excess of ages ending in zero or five, known as age heaping, was long regarded by demographers simply as a nuisance to be smoothed away. Economic historians have since put it to use. Reasoning that people who cannot state their age probably make little use of numbers generally, they treat the degree of heaping as an index of numeracy. The index has a practical advantage over the usual measure of early education, the proportion of brides and grooms able to sign a marriage register: it can be computed from almost any list of ages, including army rolls, passenger lists, and even tombstones.

    The standard calculation is confined to people between twenty-three and sixty-two. Younger people are omitted because their ages were often supplied by parents, and older people because they tend to exaggerate their age, a distortion of a different kind.

    Demographer Celeste Amankwah has identified a further difficulty. In the provincial censuses she examined, married women's ages were markedly less heaped than those of unmarried women of the same generation and class, a pattern that earlier researchers had taken to mean that numerate women were more likely to marry. Amankwah noticed, however, that the advantage vanished among widows. Instructions to the census takers supplied the explanation: when a wife was unsure of her age, they were to ask how many years younger she was than her husband and subtract. The procedure yielded many unrounded figures, whatever the woman's own skill. Amankwah recommends that comparisons between the sexes be based only on people who headed their own households and therefore answered for themselves.
  questions:
    - id: index-advantage
      difficulty: -0.5
      stem: According to the passage, age heaping has which of the following advantages over signatures as a source of evidence?
      key:
        text: It can be measured in many different kinds of records.
        reason: restates that the index can be computed from almost any list of ages.
      distractors:
        - text: It is less affected by the social class of those recorded.
          reason: borrows class from Amankwah's comparison; no such advantage is claimed.
        - text: It reveals how many years of schooling people received.
          reason: gives the index a precision that the passage never claims.
        - text: It can be checked against official registers of births.
          reason: overlooks that heaping arises where births are not registered.
        - text: It provides information about women as well as about men.
          reason: cannot be an advantage, since brides as well as grooms signed registers.
      solution: 'Look for "practical advantage" in the first paragraph. The words after the colon give it: the index can be computed from almost any list of ages, from army rolls to tombstones.'
    - id: young-omitted
      difficulty: -0.1
      stem: The passage states that people under twenty-three are left out of the standard calculation for which of the following reasons?
      key:
        text: Their ages were frequently reported by someone else.
        reason: paraphrases "often supplied by parents."
      distractors:
        - text: They tended to claim to be older than they really were.
          reason: gives the reason for omitting people over sixty-two.
        - text: They had not yet had occasion to sign a marriage register.
          reason: brings in the other measure of education, which plays no part in the calculation.
        - text: Many of them were away serving in the army.
          reason: turns army rolls, a source of data, into a reason for omission.
        - text: Their education was not yet complete.
          reason: sounds sensible but is not a reason that the passage offers.
      solution: The second paragraph gives two reasons for two groups, and the trap is to swap them. The young are omitted because parents often answered for them; the old, because they exaggerate.
    - id: widows
      difficulty: 1.6
      stem: The passage indicates that, in the censuses Amankwah examined, the recorded ages of widows were
      key:
        text: about as likely to be round numbers as were those of women who had not married
        reason: is what it means for the married women's advantage to vanish among widows.
      distractors:
        - text: less likely to be round numbers than were those of women with living husbands
          reason: reverses the pattern, since wives had the less heaped ages.
        - text: usually calculated by subtraction from the ages of their late husbands
          reason: extends to widows a procedure prescribed for wives.
        - text: taken by earlier researchers to show that numerate women tended to marry
          reason: confuses the widows' ages with the wives' ages on which that reading rested.
        - text: more often exaggerated than were those of men of the same generation
          reason: applies a remark about older people to a comparison that is never made.
      solution: Unpack "the advantage vanished among widows." The advantage was that wives' ages were less heaped, or less often round, than unmarried women's. If it vanished, widows' ages were rounded about as often as those of women who had not married.
    - id: recommendation
      difficulty: 0.5
      stem: According to the passage, Amankwah advises researchers who wish to compare the numeracy of men and women to
      key:
        text: restrict their attention to individuals who were heads of households
        reason: matches the recommendation in the final sentence.
      distractors:
        - text: pair each married woman with an unmarried woman of the same generation
          reason: describes the comparison that produced the misleading pattern.
        - text: correct each wife's age by referring to the age that her husband reported
          reason: resembles the census takers' procedure, which caused the problem.
        - text: smooth away the excess of ages ending in zero or five before proceeding
          reason: would erase the very evidence on which the index depends.
        - text: rely on marriage registers in preference to provincial censuses
          reason: has her abandon the censuses, when she only narrows the sample.
      solution: 'The advice is in the last sentence: use only people who headed their own households, since they answered for themselves. The wrong choices recycle procedures that the passage assigns to other people.'
