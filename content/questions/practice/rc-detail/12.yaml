- id: lake-varves
  text: |-
    In certain lakes, sediment settles in annual pairs of layers, called varves, that can be counted like the rings of a tree. In Lake Ansgar the pale layer of each pair consists of the shells of algae that bloom in spring, and the dark layer of clay and organic matter that sink in autumn and winter. Such layers form in many lakes but survive in few, because worms and other burrowing animals ordinarily churn the mud. Ansgar is deep for its area and sheltered from wind by surrounding hills, so that its bottom water never mixes with the surface and contains too little oxygen to support them. No river enters it directly, and floods therefore seldom disturb its bed.

    The lake's chief scientific value lies in the leaves preserved between its layers. Radiocarbon dates must be corrected for past variations in the amount of radiocarbon in the atmosphere, and this requires samples whose true age is independently known. Tree rings provide them for only about the last fourteen thousand years. For earlier periods researchers had relied on corals, but these draw their carbon from seawater, in which old carbon lingers for centuries, by an amount that must be estimated. Leaves of land plants take their carbon directly from the air, and in a single season. Geologist Mireille Tanaka has dated some six hundred leaves from Ansgar, spanning forty thousand years.

    Her chronology has weaknesses of its own. Sediment is lost wherever one section of a drill core ends and the next begins, a problem she overcame by drilling four adjacent holes with the breaks at different depths. More troublesome are years in which the algae failed to bloom, causing two years to be read as one. Such errors accumulate with depth, and always in the same direction.
  questions:
    - id: survival
      difficulty: 1
      stem: According to the passage, the layers in Lake Ansgar have escaped being churned by animals because
      key:
        text: the lake's deepest water is cut off from the water at its surface
        reason: restates the lack of mixing that leaves too little oxygen for burrowers.
      distractors:
        - text: the clay that settles in winter is too dense to burrow through
          reason: gives the clay a protective role that the passage never assigns to it.
        - text: no river enters the lake to carry oxygen to its bed
          reason: misuses the absence of a river, which is said to protect the bed from floods.
        - text: salts that seep into the lake make its bottom water toxic
          reason: invents a poison, when the bottom water merely lacks oxygen.
        - text: decaying algae use up the oxygen in the lake each spring
          reason: has the right shortage but the wrong cause; the passage blames a lack of mixing.
      solution: 'The first paragraph gives a chain: the lake is deep and sheltered, so its bottom water never mixes, so it "contains too little oxygen to support" burrowing animals. The lack of a river is a second protection, but against floods. When a passage lists several favorable conditions, match each to the particular threat that it removes.'
    - id: corals
      difficulty: 1.2
      stem: The passage indicates that, as material for correcting radiocarbon dates, leaves have which of the following advantages over corals?
      key:
        text: They obtain their carbon more directly from the atmosphere as they grow.
        reason: restates that leaves take carbon directly from the air, while seawater holds old carbon.
      distractors:
        - text: They are available for periods earlier than the last fourteen thousand years.
          reason: is an advantage over tree rings, and one that corals share.
        - text: They are less likely to absorb newer carbon after being buried.
          reason: concerns contamination after burial, a problem that the passage never raises.
        - text: They can be dated from smaller samples of their carbon.
          reason: compares the sizes of samples, about which the passage says nothing.
        - text: They are less often moved from the place where they first settled.
          reason: supposes that corals are displaced, whereas their fault is the source of their carbon.
      solution: The passage compares three sources. Tree rings do not go back far enough. Corals do, but they take carbon from seawater, "in which old carbon lingers." Leaves take theirs "directly from the air." The question asks about the advantage over corals, so the great age of the leaves, which is their advantage over tree rings, is a trap.
    - id: four-holes
      difficulty: -0.5
      stem: According to the passage, Tanaka drilled several holes close to one another in order to
      key:
        text: recover sediment that would be missing from any single core
        reason: restates the problem that the four holes overcame.
      distractors:
        - text: identify the years in which the algae had failed to bloom
          reason: names the other weakness, which the extra holes are not said to remedy.
        - text: collect a larger number of leaves than one core could supply
          reason: is a plausible benefit but not the purpose stated.
        - text: find a part of the lake bed that floods had not disturbed
          reason: raises floods, which seldom affect this lake.
        - text: check one count of the layers against another
          reason: names a sensible use for several cores, but not the problem that she drilled them to solve.
      solution: The last paragraph names two weaknesses. The first is that sediment is lost where one section of core ends and the next begins, "a problem she overcame by drilling four adjacent holes with the breaks at different depths." What is missing from one core is then present in another. The failed blooms are a separate problem.
    - id: failed-bloom
      difficulty: 1.9
      stem: The passage indicates that a year in which the algae in Lake Ansgar failed to bloom would leave
      key:
        text: no pale layer, making the sediment beneath it seem younger than it is
        reason: joins the makeup of the pale layer to "two years to be read as one."
      distractors:
        - text: no pale layer, making the sediment beneath it seem older than it is
          reason: has the right layer, but reading two years as one lowers the count.
        - text: no dark layer, making the sediment beneath it seem younger than it is
          reason: has the right direction, but the algae form the pale layer and not the dark one.
        - text: no dark layer, making the sediment beneath it seem older than it is
          reason: mistakes both the layer that algae form and the direction of the error.
        - text: an extra dark layer, making the sediment beneath it seem older than it is
          reason: adds a layer, when in fact two dark layers run together and are counted once.
      solution: Two distant details are needed. The first paragraph says that the pale layer consists of the shells of algae, so a year without a bloom has no pale layer. The last says that this causes "two years to be read as one," since two dark layers run together. Reading two as one makes the count too low.
- id: river-names
  text: |-
    When one language replaces another in a region, the names of places are not all replaced at the same rate. Fields and farms, known to few people and often renamed by new owners, rarely keep their names for long. Large rivers are the most conservative, because they are known to so many communities that no single group of newcomers is in a position to rename them. Linguists have therefore used river names to map languages that vanished without being written down.

    The manner of borrowing can be as informative as the fact. Newcomers who do not understand the local language often mistake its ordinary word for "river" for a proper name and attach their own word to it, producing a name that means "river river." Where names have instead been translated, element by element, a substantial number of people must have known both languages. Translation is hard to detect, however, unless a document happens to preserve the earlier form. Borrowed names can also be dated, since a name undergoes only those changes in pronunciation that occur in the borrowing language after it has been adopted.

    Applying these principles to the province of Verrin, linguist Oskar Delahaye found that in the eastern lowlands only the largest rivers bear names from the earlier language, whereas in the western hills even brooks do. Historians had inferred from this that the original inhabitants were driven westward. Delahaye notes, however, that the western names lack a vowel change that affected the newcomers' language in the seventh century and that is present in all the eastern ones. He concludes that the west was simply reached later, by which time the newcomers were arriving as a small number of landlords and no longer as whole communities of farmers. No movement of the earlier population need be supposed.
  questions:
    - id: large-rivers
      difficulty: -0.8
      stem: According to the passage, large rivers tend to keep their names when one language replaces another because such rivers
      key:
        text: are familiar to people in a great many different communities
        reason: restates the reason given in the first paragraph.
      distractors:
        - text: are more often named in written documents
          reason: appeals to writing, though river names survive even from languages never written down.
        - text: often form boundaries between speakers of different languages
          reason: gives rivers a role as frontiers that the passage never mentions.
        - text: are the first features that newcomers ask local guides about
          reason: offers a plausible story of first contact that the passage does not tell.
        - text: seldom pass into the possession of a new owner
          reason: adapts the remark about farms, but ownership of rivers is not discussed.
      solution: The first paragraph says that large rivers are the most conservative "because they are known to so many communities that no single group of newcomers is in a position to rename them." Here "conservative" means slow to change. The answer is the clause after "because," and other sensible reasons should be set aside.
    - id: translated
      difficulty: 0.4
      stem: The passage states that a name that has been translated element by element is evidence that
      key:
        text: many people in the region were familiar with two languages
        reason: restates that a substantial number must have known both.
      distractors:
        - text: the newcomers mistook an ordinary word for a proper name
          reason: gives what is shown by a name meaning "river river."
        - text: the name still described the place accurately
          reason: concerns whether the name suited the place, which the passage does not link to translation.
        - text: the name was adopted before a certain change in pronunciation
          reason: confuses translation with the method for dating borrowed names.
        - text: the place named was known to only a small number of people
          reason: borrows the description of fields and farms.
      solution: 'The second paragraph contrasts two ways of taking over a name. A doubled name such as "river river" shows that the newcomers did not understand the local language. A translated name shows the opposite: "a substantial number of people must have known both languages." The word "instead" marks the boundary between the two cases.'
    - id: western-names
      difficulty: 1.6
      stem: According to the passage, the names that survive from the earlier language in western Verrin differ from those in eastern Verrin in that the western names
      key:
        text: include those of minor streams and lack a certain vowel change
        reason: matches both of the differences that Delahaye reports.
      distractors:
        - text: include those of minor streams and were borrowed at an earlier date
          reason: is half right, but the missing vowel change shows that they were borrowed later.
        - text: include those of fields and farms and show a certain vowel change
          reason: substitutes farms for brooks, and it is the eastern names that show the change.
        - text: more often mean "river river" and were borrowed at an earlier date
          reason: applies to Verrin a kind of name never reported there, and reverses the dates.
        - text: were more often translated and show a certain vowel change
          reason: reports translations that Delahaye did not find, and gives the west the eastern vowel.
      solution: The last paragraph gives two contrasts. In the east only the largest rivers have old names, while in the west "even brooks do." And the western names "lack a vowel change" that all the eastern ones show. It is easy to assume that later borrowings would show more changes, but a name adopted after a change has missed it.
    - id: delahaye-concludes
      difficulty: 1.1
      stem: According to the passage, Delahaye concludes which of the following about the newcomers who reached western Verrin?
      key:
        text: They came in smaller numbers than had the newcomers who settled the east.
        reason: restates that they arrived as a few landlords and no longer as whole communities.
      distractors:
        - text: They found the hills occupied by people who had fled from the east.
          reason: reflects the historians' inference, which he finds unnecessary.
        - text: They arrived some time before their language underwent a vowel change.
          reason: reverses his dating, by which the west was reached later.
        - text: They learned the names of rivers from bilingual inhabitants.
          reason: applies the point about translated names, which is no part of his conclusion.
        - text: They soon gave up their own language for that of the inhabitants.
          reason: goes beyond the passage, which says only that names were borrowed.
      solution: Delahaye concludes that the west was reached later, "by which time the newcomers were arriving as a small number of landlords and no longer as whole communities of farmers." The words "no longer" tell you that whole communities had settled the east. The idea that natives were driven west belongs to the historians whom he is correcting.
- id: service-guarantees
  text: |-
    A service guarantee promises customers compensation if they are dissatisfied. Firms usually adopt one in the hope of attracting business, but when the Larkmont hotel chain introduced a full refund for any unsatisfactory stay, marketing researcher Devika Holm found that bookings rose only at its midpriced hotels. At its luxury properties, where guests already took excellent service for granted, the announcement slightly reduced bookings, apparently by raising the possibility that something might go wrong.

    Executives had chiefly feared dishonest claims. These proved rare, and the few guests who claimed repeatedly were easily identified from the chain's records. The real difficulty was the opposite one: most dissatisfied guests did not claim at all. In interviews they explained that a full refund seemed out of proportion to a slow breakfast or a noisy corridor, and that they did not want to get an employee into trouble. When the chain added small fixed payments for specified lapses, the number of claims quadrupled, though the total paid out rose by only a third.

    Holm regards those claims as the guarantee's principal benefit. Comment cards had been filled out mainly by the delighted and the furious, and seldom said precisely what had happened. A claim identified a particular failure and attached a cost to it, which enabled managers to justify repairs that they had long been requesting. The benefit depended, however, on how the payments were accounted for. At first each hotel bore the cost of its own refunds, and some managers instructed their clerks not to mention the guarantee. The chain now pays claims from a central fund, and charges a hotel only when the same fault recurs after having been reported.
  questions:
    - id: luxury
      difficulty: -0.6
      stem: According to the passage, the announcement of the guarantee had which of the following effects at Larkmont's luxury hotels?
      key:
        text: It led to a small decline in the number of bookings.
        reason: restates that the announcement "slightly reduced bookings."
      distractors:
        - text: It raised bookings, though by less than at the midpriced hotels.
          reason: conflicts with the statement that bookings rose only at midpriced hotels.
        - text: It made guests more critical of minor lapses in service.
          reason: has the announcement change guests' judgments, when it is said only to have changed bookings.
        - text: It prompted fewer claims than at the midpriced hotels.
          reason: compares rates of claiming, which the passage never breaks down by kind of hotel.
        - text: It drew guests away from the chain's midpriced hotels.
          reason: invents a movement of guests between the two kinds of hotel.
      solution: The first paragraph reports opposite results for two kinds of hotel. Bookings rose at the midpriced ones, while at the luxury properties "the announcement slightly reduced bookings," apparently because it suggested that something might go wrong. The effect there was negative, and not merely a smaller gain.
    - id: fixed-payments
      difficulty: 1.3
      stem: The passage indicates that which of the following occurred after Larkmont introduced small fixed payments for specified lapses?
      key:
        text: The average amount that the chain paid on a claim became smaller.
        reason: follows from claims that quadrupled while the total paid rose by only a third.
      distractors:
        - text: The number of claims grew, but the total amount that was paid to guests fell.
          reason: misreads "rose by only a third" as a decline.
        - text: The number of claims for a full refund fell by about a third.
          reason: misapplies "a third," which is the rise in the total paid out.
        - text: Guests became less worried about getting employees into trouble.
          reason: assumes that the payments removed this worry, which the passage does not report.
        - text: The share of claims that were dishonest rose slightly.
          reason: revives the executives' fear, though no rise in dishonest claims is reported.
      solution: 'The second paragraph ends with two figures: "the number of claims quadrupled, though the total paid out rose by only a third." Both went up, the first far more than the second, so the amount per claim must have fallen. Note exactly which quantity each figure describes.'
    - id: comment-cards
      difficulty: 0.4
      stem: The passage mentions which of the following as a shortcoming of the comment cards that Larkmont had used?
      key:
        text: They came mostly from guests who had either very good or very bad impressions.
        reason: paraphrases "mainly by the delighted and the furious."
      distractors:
        - text: They were often withheld from managers by clerks who feared being blamed.
          reason: mixes the cards with unrelated details about clerks and blame.
        - text: They dwelt on minor lapses, such as slow breakfasts, rather than on serious ones.
          reason: conflicts with the statement that they seldom said precisely what had happened.
        - text: They reached managers too late for a fault to be put right.
          reason: names a likely weakness of cards, but the passage says nothing of delay.
        - text: They understated problems because guests wished to spare employees.
          reason: transfers to the cards a reason that guests gave for not claiming refunds.
      solution: 'The third paragraph gives two faults of the cards: they were "filled out mainly by the delighted and the furious," and they seldom said precisely what had happened. The key restates the first in general terms. The wish to protect employees and the silence of clerks are mentioned only in connection with the guarantee.'
    - id: current-policy
      difficulty: 0.2
      stem: According to the passage, an individual Larkmont hotel is now required to bear the cost of a claim when
      key:
        text: the claim concerns a problem that had been reported at the hotel before
        reason: restates that a hotel is charged when the same fault recurs.
      distractors:
        - text: the claim is for a full refund rather than for a fixed payment
          reason: draws a line by size of claim that the passage does not draw.
        - text: its clerks have failed to tell the guest about the guarantee
          reason: turns an abuse under the old system into a rule of the new one.
        - text: its rate of claims exceeds the average for the chain
          reason: would again give managers a reason to discourage claims, and is not the stated rule.
        - text: the fault was within the control of its own staff
          reason: offers a reasonable test, but the stated one is whether the fault has recurred.
      solution: The passage describes two arrangements. "At first" each hotel paid for all of its refunds. "Now" a central fund pays, and a hotel is charged "only when the same fault recurs after having been reported." What must be repeated is the fault; the guests who claimed repeatedly belong to a different paragraph.
