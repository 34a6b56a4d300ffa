- id: print-publishers
  text: |-
    Before photography, most Europeans who knew a famous painting knew it through an engraving. By the late sixteenth century the production of such prints was controlled by publishers, who commissioned a drawing of the painting, hired an engraver to transfer it to a copper plate, and kept the plate as their property. The engraver, who often had never seen the original, was paid once, according to the size of the plate and the density of the work. The painter usually received nothing, but seldom objected, since prints carried his reputation to distant patrons.

    Copper is soft, and a plate yielded only one or two thousand good impressions before its finest lines wore away. The damage was done less by the press than by the wiping of the plate, by hand, before each impression. Worn plates were recut and sold from one publisher to another, sometimes for more than a century, each new owner substituting his own name for his predecessor's. These changes of name now enable scholars to put undated impressions in order.

    Publishers could apply to a ruler for a privilege, which forbade others to copy a print for a term of years. Art historian Beatrix Olander has shown that privileges were sought for fewer than one print in ten. They were costly and had no force beyond the ruler's territory, and they protected only the particular engraving, leaving a rival free to commission a new one from the same painting. Olander finds that they were obtained mainly for portraits of newly prominent people and for views of recent battles, which sold quickly or not at all. For prints after celebrated paintings, which sold steadily for decades, publishers relied instead on the quality of their engravers, whom a cheap copyist could not match.
  questions:
    - id: painters
      difficulty: -0.5
      stem: According to the passage, painters generally tolerated the publication of prints of their works because the prints
      key:
        text: brought them to the notice of buyers in other places
        reason: restates that prints carried a painter's reputation to distant patrons.
      distractors:
        - text: earned them a fee based on the size of the copper plate
          reason: gives painters the payment that went to engravers.
        - text: established their claim to have invented a composition
          reason: names a benefit of publication other than the one stated, a wider reputation.
        - text: were too crude to compete with the original paintings
          reason: offers a reason that the passage does not give.
        - text: could be issued only for a limited term of years
          reason: confuses publication with the term of a privilege.
      solution: The last sentence of the first paragraph says that the painter usually received nothing "but seldom objected, since prints carried his reputation to distant patrons." The benefit was publicity. The fee described in the sentence before belongs to the engraver, so keep the three parties, publisher, engraver and painter, distinct.
    - id: wear
      difficulty: 0
      stem: The passage states that the wearing out of an engraved plate was caused primarily by
      key:
        text: the wiping that preceded each impression
        reason: is the cause that the passage ranks above the press.
      distractors:
        - text: the pressure that was applied by the press
          reason: is the cause that the passage ranks lower.
        - text: the repeated recutting of the finest lines
          reason: names the remedy for wear as though it were the cause.
        - text: the corrosive action of the printer's ink
          reason: offers a chemical cause, whereas the passage blames a mechanical one.
        - text: the polishing needed after long storage
          reason: describes rubbing of the wrong kind; the plate was wiped before every impression.
      solution: The second paragraph says that the damage "was done less by the press than by the wiping of the plate, by hand, before each impression." In a "less by X than by Y" construction, Y is the main cause. The press is what most readers would guess, which is why the author troubles to correct it.
    - id: privilege-limit
      difficulty: 1.2
      stem: According to the passage, a publisher who held a privilege for a print could NOT use it to prevent a rival in the same territory from
      key:
        text: hiring an engraver to work afresh from the same painting
        reason: is what the passage says a rival remained free to do.
      distractors:
        - text: issuing the same engraving in a smaller size
          reason: describes a copy of the protected engraving, and no exception for reduced ones is mentioned.
        - text: copying the print once its plate had worn out
          reason: ties protection to the life of the plate, though it ran for a term of years.
        - text: selling copies of the print that credited its first publisher
          reason: supposes that giving credit excused copying, which the passage never suggests.
        - text: hiring the original engraver to duplicate the print
          reason: is still copying the particular engraving, whoever does the work.
      solution: 'The passage lists two limits on a privilege''s reach: it had no force outside the ruler''s territory, and it "protected only the particular engraving, leaving a rival free to commission a new one from the same painting." The question removes the first by specifying the same territory. All four wrong choices involve copying the print itself.'
    - id: privilege-use
      difficulty: 0.8
      stem: According to the passage, Olander found that publishers sought privileges chiefly for prints that
      key:
        text: dealt with people and events of current interest
        reason: covers portraits of the newly prominent and views of recent battles.
      distractors:
        - text: could be expected to sell steadily for decades
          reason: describes prints for which publishers relied on quality instead.
        - text: had been unusually expensive to engrave
          reason: assumes that publishers protected their largest investments, but fine engraving was its own protection.
        - text: had been commissioned by a ruler or his court
          reason: confuses the source of the privilege with the source of the print.
        - text: were intended mainly for sale in other territories
          reason: names markets in which a privilege had no force.
      solution: Privileges were obtained mainly for portraits of newly prominent people and views of recent battles, "which sold quickly or not at all." The key gives the shared feature and omits the examples. One might expect publishers to protect their most lasting products, but the final sentence says that they did not.
- id: street-trees
  text: |-
    Cities that announce campaigns to plant a million trees seldom report how many survive. Urban researcher Idris Vantongeren, who tracked some nine thousand street trees planted in the city of Carrow, found that a quarter were dead within five years. Vandalism and vehicles, which officials usually blamed, accounted for few of the losses. Most of the trees had simply dried out during their first two summers, before their roots had spread beyond the ball of soil in which they were delivered. The city's budget paid for planting from funds borrowed for capital projects, which by law could not be used for watering or other maintenance.

    The city had expected residents to do the watering and had left a leaflet at each adjacent house. Survival was indeed high where a resident had requested the tree, in poor neighborhoods as in rich ones. But requests came mostly from districts that were already leafy, and so, in order to reach the barest streets, the city had begun planting without being asked. In those areas about one household in four, when later given the chance, declined a tree altogether. Officials supposed that these residents did not appreciate the benefits of shade. Vantongeren's interviews showed that they understood the benefits well; what they remembered was that the city had failed for years to prune or remove its older trees, and that owners had been billed for sidewalks that the roots had lifted.

    Carrow has since hired local teenagers to water new trees, at a cost per tree of about a sixth of the price of replacing one. It has also allowed residents to choose among several species, a change that halved the rate of refusal. Most choose small flowering varieties, however, which will never cast much shade.
  questions:
    - id: deaths
      difficulty: -1.2
      stem: According to the passage, most of the newly planted trees that died in Carrow did so as a result of
      key:
        text: a shortage of water in summer
        reason: restates that most had simply dried out.
      distractors:
        - text: damage done by vandals and vehicles
          reason: is what officials blamed, but it explained few losses.
        - text: injury to their roots during delivery
          reason: misuses the mention of the soil in which they were delivered.
        - text: salt spread on the roads in winter
          reason: names a common hazard to street trees that the passage never mentions.
        - text: soil too compacted for their roots
          reason: misreads the remark about roots, which had merely not yet had time to spread.
      solution: The first paragraph gives the supposed cause and then the real one. Officials blamed vandalism and vehicles, but "most of the trees had simply dried out during their first two summers." Pruning and sidewalks come up later, in connection with older trees and residents' memories, and have nothing to do with these deaths.
    - id: unrequested
      difficulty: 1
      stem: The passage indicates that Carrow began planting trees that residents had not requested because
      key:
        text: few requests had come from the streets that had the fewest trees
        reason: follows from requests coming mostly from districts that were already leafy.
      distractors:
        - text: requested trees had survived less well in poor neighborhoods than in rich ones
          reason: contradicts the finding that they did well in both.
        - text: the law required borrowed funds to be spent within a fixed period
          reason: alters the legal restriction, which concerned maintenance.
        - text: the total number of requests fell short of the campaign's target
          reason: makes the problem the number of requests, when it was their location.
        - text: many houses were occupied by tenants who were not entitled to make requests
          reason: offers an explanation for the lack of requests that the passage does not give.
      solution: 'The words "and so" connect the decision with its cause: "requests came mostly from districts that were already leafy," and the city wanted "to reach the barest streets." The trouble was where the requests came from and not how many there were. The opening mention of million-tree campaigns makes a numerical target tempting, but none is given for Carrow.'
    - id: refusals
      difficulty: 0.3
      stem: According to the passage, Vantongeren's interviews revealed that residents who declined trees were influenced by
      key:
        text: their memory of how the city had managed its older trees
        reason: restates what the residents remembered.
      distractors:
        - text: their fear that greener streets would lead to higher rents
          reason: supplies a motive that the interviews are not said to have revealed.
        - text: their unwillingness to pay for the water that a new tree would need
          reason: names the wrong expense; the bills were for sidewalks.
        - text: their resentment that wealthier districts had been served first
          reason: suggests a grievance that the interviews are not said to show.
        - text: their annoyance at not having been consulted beforehand
          reason: builds on the unrequested planting, but the residents spoke of neglect and sidewalk bills.
      solution: The passage contrasts what officials supposed with what the interviews showed. Residents understood the benefits of trees, but they remembered that the city had not pruned or removed old trees and had billed owners for lifted sidewalks. Their refusals came from experience with the city and not from ignorance.
    - id: species-choice
      difficulty: 0.5
      stem: The passage states that allowing residents to choose among species of tree has had which of the following results?
      key:
        text: Fewer households refuse a tree.
        reason: restates that the change "halved the rate of refusal."
      distractors:
        - text: More of the new trees survive.
          reason: may be hoped for, but no effect of the choice on survival is reported.
        - text: More requests come from the barest streets.
          reason: confuses fewer refusals of offered trees with more requests for them.
        - text: Residents water their trees more faithfully.
          reason: assumes that choosing breeds care, though the watering is now done by hired teenagers.
        - text: Fewer sidewalks are damaged.
          reason: draws a conclusion from the small varieties that the passage does not state.
      solution: The last two sentences give one good result and one drawback. Offering a choice "halved the rate of refusal," but most residents choose small flowering varieties "which will never cast much shade." The sentence about teenagers and cost concerns a different measure, and its details should not be attached to this one.
- id: die-changeovers
  text: |-
    A stamping press must be stopped whenever its dies are changed to make a different part, and at the Norhaven appliance plant each changeover once took four hours. To spread this loss over as many units as possible, the plant produced several weeks' supply of each part at a time. Managers knew that the resulting inventory was costly to store. They were less aware of its effect on quality: a flaw introduced at the press was often not discovered until the parts reached assembly, by which time thousands of identical pieces had been made.

    Operations consultant Greta Malhotra began by filming the changeovers. The films showed that for nearly half of the time that a press stood idle, workers were fetching tools, locating the next die, or waiting for a crane, all of which could have been done while the press was still running. Rescheduling those tasks cost nothing. The next largest share of time went to adjustment, in which trial pieces were stamped and the die nudged until it was correctly aligned. Malhotra eliminated most of this by welding plates to the dies to give them a uniform height and by adding pins that guided each into position. Only last, and with the smallest gain, did she replace bolts with hydraulic clamps, the one measure that the plant's engineers had themselves proposed. Changeovers fell to twenty minutes.

    For a year, however, inventory scarcely declined. Supervisors, whose bonuses depended on the number of pieces stamped per shift, had kept their batches as large as before and used the time saved to make more parts. Batches shrank only after the company began to base the bonuses on whether the assembly line received the parts that it needed each day.
  questions:
    - id: large-batches
      difficulty: 0.6
      stem: According to the passage, Norhaven's managers had not fully recognized that producing parts in large batches
      key:
        text: increased the number of pieces that a single error could spoil
        reason: restates the effect on quality of which they were "less aware."
      distractors:
        - text: created an inventory of parts that was expensive to keep in storage
          reason: names the cost that managers did know about.
        - text: caused the dies to slip out of alignment during long production runs
          reason: invents a way in which large batches might cause flaws.
        - text: left the plant slow to respond to changes in demand
          reason: names a familiar cost of large batches that the passage does not discuss.
        - text: exposed finished parts to damage while they were awaiting assembly
          reason: places the flaw in storage, though it was introduced at the press.
      solution: The first paragraph separates what managers knew, the storage cost, from what they were "less aware of," the effect on quality. A flaw made at the press went undiscovered until assembly, when thousands of pieces already had it. Large batches did not cause the flaws; they delayed discovery and so multiplied them.
    - id: films
      difficulty: -0.4
      stem: The passage states that Malhotra's films revealed which of the following about changeovers at the plant?
      key:
        text: Much of the time was spent on tasks that did not require the press to be stopped.
        reason: restates the finding about fetching tools and waiting for the crane.
      distractors:
        - text: Workers spent more time aligning the die than they spent on all other tasks combined.
          reason: promotes adjustment, which took only the next largest share.
        - text: Crews on different shifts performed the same tasks in very different orders.
          reason: describes a lack of standard procedure, which the films are not said to have shown.
        - text: The plant owned too few cranes to serve all of its presses at the same time.
          reason: infers a shortage, though the waiting was cured by rescheduling alone.
        - text: The largest share of the time went to loosening and tightening bolts.
          reason: fits the engineers' proposal, but replacing the bolts brought the smallest gain.
      solution: 'The sentence beginning "The films showed" gives the answer: for nearly half of the idle time, workers were doing things that "could have been done while the press was still running." The fault lay in when the tasks were done. That rescheduling "cost nothing" confirms that no equipment was lacking.'
    - id: engineers
      difficulty: 1.3
      stem: According to the passage, the measure that had been proposed by the plant's own engineers
      key:
        text: saved less time than did any of the other measures that Malhotra adopted
        reason: matches "with the smallest gain."
      distractors:
        - text: shortened one step but lengthened the adjustment that followed it
          reason: invents a side effect; the clamps did bring a gain, though a small one.
        - text: eliminated most of the need to stamp and inspect trial pieces
          reason: describes the plates and pins, which were Malhotra's measures.
        - text: had to be completed before the dies could be given a uniform height
          reason: reverses the order, since the clamps came last.
        - text: was the only one of the measures that cost nothing to carry out
          reason: confuses the clamps with the rescheduling of tasks.
      solution: 'First identify the measure: replacing bolts with hydraulic clamps was "the one measure that the plant''s engineers had themselves proposed." Then read what the same sentence says of it: Malhotra did it last "and with the smallest gain." The paragraph describes three measures, and the wrong choices mostly borrow features of the other two.'
    - id: inventory-fell
      difficulty: -0.2
      stem: According to the passage, the size of the batches produced at Norhaven decreased only after
      key:
        text: the company changed the way in which supervisors were rewarded
        reason: restates the final sentence of the passage.
      distractors:
        - text: the time needed for a changeover fell below twenty minutes
          reason: adds a further reduction that is never reported.
        - text: supervisors were shown what the inventory cost to store
          reason: supposes that supervisors lacked information, when the obstacle was their bonuses.
        - text: the assembly line began to order its parts a day at a time
          reason: keeps the daily needs of the line but omits the change in bonuses.
        - text: the company limited the space available for storing parts
          reason: describes another way to force smaller batches, one that Norhaven is not said to have used.
      solution: 'Faster changeovers made small batches possible but did not bring them about: for a year, supervisors who were paid for volume simply made more parts. "Batches shrank only after the company began to base the bonuses on" supplying the assembly line. The question repeats "only after," which leads straight to that sentence.'
