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
        text: The way in which cashiers rang up purchases
        reason: restates the finding that more errors originated at the checkout.
      distractors:
        - text: The discarding of spoiled goods without a record
          reason: names a likely source of error in a grocery, but one that the passage never mentions.
        - text: The miscounting of goods during store audits
          reason: blames the audits, which the passage mentions as revealing errors.
        - text: The placing of goods on the wrong shelves by clerks
          reason: names a plausible cause that the passage never mentions.
        - text: The acceptance of deliveries without a count
          reason: moves the errors to the loading dock, whereas Tolnay traced them to the checkout.
      solution: Find "theft" in the first paragraph and read on. Tolnay found that more errors began at the checkout, where a cashier may scan one item several times in place of several similar items.
    - id: understated-record
      difficulty: 0.3
      stem: The passage states that when a store has more of an item than its record shows, the store
      key:
        text: bears an added cost for holding the item
        reason: paraphrases the "additional storage cost" that follows from a record that understates stock.
      distractors:
        - text: may go indefinitely without reordering the item
          reason: describes the opposite error, in which the record shows more than the store has.
        - text: may be advised to stop carrying the item
          reason: belongs to the case in which the shelf is empty and the record is too high.
        - text: loses some of the item to spoilage
          reason: assumes that extra stock spoils, though the only harm named is the cost of storage.
        - text: underestimates demand for the item
          reason: belongs to the overstated record, which makes an empty shelf look like lost interest.
      solution: 'Translate the question first: having more than the record shows means that the record understates the stock. For that case the second paragraph says that the store orders too early and pays a little more for storage.'
    - id: software-reading
      difficulty: -0.7
      stem: According to the passage, the forecasting software treats a period in which an item goes unsold as a sign that
      key:
        text: demand for the item has fallen
        reason: paraphrases "a loss of interest among shoppers," which is what the software concludes.
      distractors:
        - text: the shelf holding the item has been emptied
          reason: names the true cause, which is just what the software fails to recognize.
        - text: the item's record is inaccurate
          reason: states the true cause, which the software fails to recognize.
        - text: some units of the item have been stolen
          reason: brings in theft, which is mentioned only as a cause of faulty records.
        - text: the item's price is too high
          reason: supplies a diagnosis about price that the software is never said to make.
      solution: The software appears once, at the end of the second paragraph. It "interprets the absence of sales as a loss of interest among shoppers." Keep what the software concludes apart from what has really happened on the shelf.
    - id: method-limit
      difficulty: 0.6
      stem: The passage indicates that the measure Tolnay persuaded Halvard to adopt has which of the following limitations?
      key:
        text: It works poorly for goods that are bought infrequently.
        reason: restates "of little help with slow sellers."
      distractors:
        - text: It raises many false alarms for goods that sell quickly.
          reason: finds fault with the method where the passage says that it works well.
        - text: It misses shortages of goods that are displayed in two places.
          reason: describes a possible blind spot that the passage never mentions.
        - text: It is misled by seasonal changes in demand.
          reason: brings in the seasons, although the spices are simply slow to sell.
        - text: It reveals that a record is wrong but not why.
          reason: faults the method for not finding causes, a complaint that the passage does not make.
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
        text: A limit on the strength of the past shaking at a site
        reason: paraphrases the "ceiling" that holds since the rock became fragile.
      distractors:
        - text: A minimum figure for the strength of a site's largest earthquake
          reason: turns the ceiling into a floor; a standing rock shows only what has not happened.
        - text: An estimate of the average interval between a site's earthquakes
          reason: requires knowing when earthquakes occurred or how many, and a rock reveals neither.
        - text: An indication of the direction in which the ground has moved
          reason: credits the rocks with recording direction, which the passage never claims.
        - text: A measure of the rate at which a fault has been slipping
          reason: concerns the fault's activity, which is learned from trenches and not from rocks.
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
        - text: the boulder shields its own base from cosmic rays
          reason: offers another reason for readings to differ; the passage cites the base's later emergence.
        - text: seeping water may have removed some of the beryllium-10
          reason: links the isotope to water, which is said only to rot stone along fractures.
        - text: the boulder may have shifted since it was exposed
          reason: supposes that the boulder has moved, a possibility that the passage does not raise.
      solution: Find "several heights" and read the "because" clause. The top of a boulder can be exposed thousands of years before the bottom, and it is the freeing of the bottom that matters. The key compresses this into "uncovered gradually."
    - id: force-estimate
      difficulty: -1.1
      stem: According to the passage, the force required to topple a balanced rock is now usually determined by
      key:
        text: making calculations from images of the rock
        reason: matches the last sentence of the second paragraph.
      distractors:
        - text: pulling gently on the rock with a cable until it starts to tilt
          reason: describes the method that was "once" used.
        - text: testing a scale replica on a vibrating table
          reason: substitutes a physical model for the digital one that the passage describes.
        - text: recording how the rock sways in small tremors
          reason: describes a field measurement that appears nowhere in the passage.
        - text: examining similar rocks that have already fallen
          reason: describes a procedure that the passage never mentions.
      solution: The question's word "now" matters. The second paragraph ends by contrasting an older method, pulling with a cable, with the present one, calculation from a digital model assembled from photographs.
    - id: map-fault
      difficulty: 1.1
      stem: According to the passage, Brandvold believes that the official hazard map is in error because it
      key:
        text: relies on readings from instruments that stood mostly on soft ground
        reason: restates her point about instruments on soft sediments, which amplify motion.
      distractors:
        - text: overstates the frequency with which the fault near the Sorrel Hills ruptures
          reason: names the very estimate that she does not dispute.
        - text: dates past ruptures from too small a number of trenches
          reason: questions the trench evidence, which the passage calls well established.
        - text: assumes that shaking spreads equally in all directions
          reason: names a possible flaw in a formula, but not the one that Brandvold identifies.
        - text: extrapolates from a century of unusually strong earthquakes
          reason: blames the period of the records, whereas she blames where the instruments stood.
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
        - text: It reflects a skill that could not be learned by rote.
          reason: offers a criticism of signatures that the passage never makes.
        - text: It reveals differences among people with no schooling.
          reason: claims a finer sensitivity, whereas the stated advantage concerns the range of sources.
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
        - text: They could recall their ages without having to calculate.
          reason: is a sensible guess, but the passage says that parents often answered for them.
        - text: They tended to round to even numbers instead.
          reason: introduces a different pattern of rounding that the passage never mentions.
        - text: Their education was not yet complete.
          reason: sounds sensible but is not a reason that the passage offers.
      solution: The second paragraph gives two reasons for two groups, and the trap is to swap them. The young are omitted because parents often answered for them; the old, because they exaggerate.
    - id: widows
      difficulty: 1.6
      stem: The passage indicates that, in the censuses Amankwah examined, the recorded ages of widows were
      key:
        text: rounded about as often as those of women who had never married
        reason: is what it means for the married women's advantage to vanish among widows.
      distractors:
        - text: rounded more often than those of any other group of women
          reason: goes too far; widows lost the wives' advantage but are not said to have fallen behind.
        - text: usually calculated by subtraction from the ages of their late husbands
          reason: extends to widows a procedure prescribed for wives.
        - text: rounded about as seldom as those of women whose husbands were living
          reason: has widows keep the advantage that the passage says "vanished" among them.
        - text: more often exaggerated than were those of men of the same generation
          reason: applies a remark about older people to a comparison that is never made.
      solution: Unpack "the advantage vanished among widows." The advantage was that wives' ages were less heaped, or less often round, than unmarried women's. If it vanished, widows' ages were rounded about as often as those of women who had not married.
    - id: recommendation
      difficulty: 0.5
      stem: According to the passage, Amankwah advises researchers who wish to compare the numeracy of men and women to
      key:
        text: consider only people who were heads of households
        reason: matches the recommendation in the final sentence.
      distractors:
        - text: compare wives only with their own husbands
          reason: relies on wives' ages, the very figures that census takers often worked out by subtraction.
        - text: consider only people whose ages appear in two successive censuses
          reason: proposes a cross-check that Amankwah is not said to recommend.
        - text: exclude everyone who had ever been married
          reason: would drop husbands and widows, who could head households and answer for themselves.
        - text: match individuals by generation and social class
          reason: describes her comparison among women and not her advice on comparing the sexes.
      solution: 'The advice is in the last sentence: use only people who headed their own households, since they answered for themselves. The wrong choices are precautions that a researcher might take, but she proposes none of them.'
