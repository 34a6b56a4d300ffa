- id: sandgrouse-feathers
  text: |-
    The sandgrouse, a bird of the African and Asian deserts, nests as far as twenty miles from the nearest water. Nesting in such places protects its young from the predators that gather at water holes, but it creates a difficulty. The chicks eat only dry seeds, and they cannot fly until they are about two months old. How do they drink?

    In the 1890s a breeder of captive birds reported that male sandgrouse soaked their bellies in water and that the chicks then drew the moisture from the wet feathers. For some sixty years most specialists dismissed the report. Feathers generally shed water, they reasoned, and any that did cling to a bird would surely evaporate during a long flight through hot, dry air.

    The breeder was vindicated when field biologists not only observed the behavior in the wild but also examined the feathers under a microscope. The belly feathers of the male, they found, carry tiny filaments that are tightly coiled when dry. When wetted, the filaments unwind and stand upright, forming a dense mat that holds water much as a sponge does. In flight the male presses these feathers against his body, where little moving air can reach them. Some water is lost nonetheless, but a male that takes up twenty-five milliliters can still deliver more than half of that amount after a flight of half an hour. The female's belly feathers have far fewer of the filaments, and she ordinarily stays with the chicks while the male makes the trip.
  questions:
    - id: purpose
      topicId: rc-main-idea
      difficulty: -1.4
      stem: The passage as a whole is primarily concerned with doing which of the following?
      key:
        text: Explaining how a desert bird supplies its young with water
        reason: covers the question in the first paragraph and the answer in the other two.
      distractors:
        - text: Showing how captivity alters the behavior of a desert bird
          reason: finds a difference where the behavior proved to be the same in both settings.
        - text: Weighing two rival accounts of how chicks survive in the desert
          reason: needs a second account, but the doubting specialists offered none of their own.
        - text: Tracing how a desert bird's unusual feathers evolved
          reason: expects an evolutionary history, when the passage tells only how the feathers work.
        - text: Explaining why a long-accepted report came to be doubted
          reason: reverses the story, in which a long-doubted report came to be accepted.
      solution: The first paragraph ends by asking how the chicks drink, and the rest of the passage answers. When a passage poses a question, its purpose is usually to answer it. The breeder and the doubting specialists appear only as stages in reaching that answer. Test a choice by asking whether every paragraph contributes to it; a choice that fits a single sentence is too narrow.
    - id: wet-filaments
      topicId: rc-detail
      difficulty: -1.8
      stem: According to the passage, the filaments on a male sandgrouse's belly feathers respond to being wetted by
      key:
        text: straightening to form a thick layer
        reason: restates "unwind and stand upright, forming a dense mat."
      distractors:
        - text: curling tightly around droplets
          reason: describes coiling, which is the state of the filaments when they are dry.
        - text: lying flat against the bird's skin
          reason: confuses the filaments, which stand upright, with feathers pressed down in flight.
        - text: swelling as their hollow cores fill
          reason: takes the sponge comparison too far; no hollow cores are mentioned.
        - text: locking together to form a waterproof cover
          reason: has the filaments seal water out, when their mat soaks it up.
      solution: Find "When wetted" in the third paragraph and match the rest of that sentence. Take care not to pick up the previous sentence, which describes dry feathers. The passage gives two states of the same filaments, coiled when dry and unwound when wet. The right answer changes the wording, with "uncoiling" for "unwind" and "thick" for "dense," but adds nothing.
    - id: nearer-nest
      topicId: rc-inference
      difficulty: -0.7
      stem: The passage suggests that sandgrouse chicks in a nest very close to a water hole would be more likely than other sandgrouse chicks to
      key:
        text: be found by animals that prey on young birds
        reason: follows from the statement that distant nests protect chicks from predators at water holes.
      distractors:
        - text: face competition for seeds
          reason: assumes that food is scarcer near water, which the passage never suggests.
        - text: receive their water from the female rather than the male
          reason: has no support; the female's feathers hold little water wherever she nests.
        - text: be left alone while both parents search for seeds
          reason: describes behavior that is never mentioned.
        - text: begin to fly at an unusually early age
          reason: supposes that the site of the nest affects how fast chicks develop, which the passage never suggests.
      solution: 'The first paragraph gives the benefit of nesting far from water: safety from the predators that gather there. A nest close to water would lose that benefit. An inference of this kind simply reverses a stated relationship: if distance protects the chicks, nearness exposes them. It needs no new facts about how the parents behave or how fast the young develop.'
    - id: pressed-feathers
      topicId: rc-function
      difficulty: -0.4
      stem: The author mentions that the male presses his belly feathers against his body in flight most likely in order to
      key:
        text: answer one of the specialists' objections to the report
        reason: connects the detail with the earlier claim that the water would evaporate.
      distractors:
        - text: concede that the specialists were right to think that feathers shed water
          reason: attaches the detail to the wrong objection, and makes a reply into a concession.
        - text: identify a behavior that the breeder had observed in captive birds
          reason: credits the breeder with an observation that he is not said to have made.
        - text: indicate how the chicks are able to draw moisture from the feathers
          reason: concerns what happens at the nest, not in flight.
        - text: suggest why the female stays with the chicks
          reason: points to a fact that the passage links with her lack of filaments.
      solution: 'The specialists had two objections: feathers shed water, and water would evaporate. The filaments answer the first, and the feathers'' position in flight answers the second. The clue is the phrase "where little moving air can reach them," which echoes the "long flight through hot, dry air" of the second paragraph. The next sentence then reports how much water survives.'
- id: standard-sizes-clothing
  text: |-
    Historians of business have often credited the sewing machine with creating the ready-made clothing industry. Before the machine came into use in the 1850s, the story goes, garments were made one at a time for particular wearers; afterward, cheap stitching made it profitable to produce them in advance for strangers. The account books of clothiers in the port of Halsworth, recently analyzed by Miriam Achterberg, suggest a different sequence.

    Achterberg finds that by 1835 the town's larger firms were already producing tens of thousands of coats and trousers a year, all sewn by hand. What had changed was the cutting. Traditional tailors recorded each customer's dimensions on a notched strip of paper, which was meaningless for any other customer. The adoption of the numbered tape measure, around 1820, allowed measurements to be compared, and tailors soon noticed that men's bodies varied in fairly regular ways: given the chest, the other dimensions could be estimated tolerably well. Printed tables of proportions followed, and with them a cutter could prepare stacks of garments in a few sizes, confident that most would fit someone. The pieces were then sent out to be sewn by women working at home for very low wages.

    Indeed, because such labor was so cheap, Halsworth's clothiers were in no hurry to buy sewing machines, and most did so only when military orders in the 1860s outran the supply of seamstresses. Achterberg does not deny that the machine eventually lowered prices. But in her account it was the existence of a large industry, with long runs of identical seams to be sewn, that made the machine worth manufacturing, rather than the reverse.
  questions:
    - id: main-point
      topicId: rc-main-idea
      difficulty: 0.1
      stem: Which of the following best states the main idea of the passage?
      key:
        text: Large-scale production of clothing arose from new methods of sizing before sewing was mechanized.
        reason: states both the revised sequence and the cause that Achterberg proposes.
      distractors:
        - text: The sewing machine did less to lower the price of ready-made clothing than historians have generally supposed.
          reason: shifts the dispute to prices, an effect that Achterberg accepts.
        - text: The low wages paid to seamstresses delayed the growth of the ready-made clothing industry until the 1860s.
          reason: confuses a delay in buying machines with a delay in the industry's growth.
        - text: The sewing machine could not transform the clothing trade until cutting had also been mechanized.
          reason: invents cutting machinery; what changed in cutting was the use of tables of proportions.
        - text: Standard sizes, usually credited to civilian clothiers, originated in the need to supply armies.
          reason: attaches military orders to sizes, which had come decades earlier.
      solution: 'The first paragraph announces "a different sequence." The rest supplies it: measurement and sizes came first, then a large industry, and only then the machine. The closing words, "rather than the reverse," confirm that the dispute is about which came first, the industry or the machine. A main idea should express that reversal and not a side issue such as prices.'
    - id: why-machines
      topicId: rc-detail
      difficulty: -0.3
      stem: According to the passage, most of Halsworth's clothiers acquired sewing machines when
      key:
        text: hand sewers could no longer fill their orders
        reason: paraphrases "military orders ... outran the supply of seamstresses."
      distractors:
        - text: printed tables of bodily proportions first became available
          reason: names a development that came decades earlier.
        - text: competitors using machines began to undercut their prices
          reason: misapplies the remark about lower prices, which came only eventually.
        - text: military buyers demanded uniform seams
          reason: keeps the military but invents a requirement about how seams were sewn.
        - text: the seamstresses whom they employed won higher wages
          reason: turns a shortage of seamstresses into a raise that is never reported.
      solution: The third paragraph says that most bought machines "only when" military orders exceeded what the available seamstresses could sew. Look for that shortage in other words. Until then, hand labor was so cheap that a machine was not worth buying. The military matters only because of the size of its orders, so a choice that mentions it can still be wrong.
    - id: notched-strips
      topicId: rc-inference
      difficulty: 0.7
      stem: It can be inferred from the passage that the notched strips of paper used by traditional tailors
      key:
        text: did little to reveal patterns in customers' measurements
        reason: follows, since regularities were noticed only once numbered tapes allowed comparison.
      distractors:
        - text: produced a poorer fit than tables of proportions did
          reason: has no support; a strip recorded the wearer's own dimensions.
        - text: recorded the size of the chest but not the other dimensions of the body
          reason: confuses the strips with the later method of estimating from the chest.
        - text: remained in use in Halsworth's larger firms until the arrival of the sewing machine
          reason: conflicts with those firms' use of sizes by 1835.
        - text: were marked in codes meant to keep a tailor's methods from his rivals
          reason: reads secrecy into "meaningless for any other customer," which implies none.
      solution: The tape measure "allowed measurements to be compared," and tailors then saw patterns. The implied contrast is that the older strips kept such patterns hidden. The passage also says that a strip was "meaningless for any other customer." It served its one wearer well enough; its weakness was that it carried no numbers to set beside anyone else's.
    - id: all-by-hand
      topicId: rc-function
      difficulty: 0.4
      stem: The author notes that the coats and trousers produced in 1835 were "all sewn by hand" primarily in order to
      key:
        text: challenge a common view about how the ready-made clothing industry got its start
        reason: explains how the detail undercuts the usual story.
      distractors:
        - text: explain why early ready-made garments fit only tolerably
          reason: links fit to sewing, though fit depended on the tables used in cutting.
        - text: suggest that Halsworth's firms were slower than firms elsewhere to adopt new methods of production
          reason: makes a comparison with other towns that the passage never offers.
        - text: explain why the firms were able to offer garments in no more than a few sizes
          reason: links the range of sizes to sewing, though sizes were a matter of cutting.
        - text: identify the bottleneck that was holding back an industry
          reason: treats hand sewing as a constraint in 1835, when such labor was cheap and ample.
      solution: The usual account says that machines made mass production possible. Mass production without any machines is the key evidence against it. Attend to the dates. The machine came into use in the 1850s, and the firms were making tens of thousands of garments by 1835. An effect cannot precede its cause by twenty years.
- id: eclipses-and-day-length
  text: |-
    The tides act as a brake on the Earth's rotation, and physicists calculate that they should lengthen the day by about 2.3 milliseconds a century. So slight a change might seem undetectable in any era before atomic clocks. But its effects accumulate: over two thousand years, a planet slowing at that rate falls hours behind one turning steadily. And because the narrow shadow of a total solar eclipse lands on whichever part of the Earth has been turned toward it, a discrepancy of hours displaces the shadow by thousands of kilometers. A chronicler who recorded only that the Sun had vanished over his city thus made, unwittingly, a precise measurement.

    Such records must be handled warily. Chroniclers moved eclipses to coincide with battles and royal deaths, and they copied reports from distant cities without saying so. The first habit is the less damaging, since a total eclipse visits a given place only about once in four centuries, and one that is misdated by a few years can still be identified. The second is fatal. Astronomer Yusuf Demirel therefore admits a report only if some detail ties the observer to a particular spot, a rule that excludes many of the most carefully dated entries in official annals, which were compiled in capitals from provincial dispatches.

    The reports that remain imply that the day has lengthened by only about 1.8 milliseconds a century. Some historians take the shortfall as a sign that even these reports are corrupt. Yet errors made independently in China, Babylon, and Europe should scatter, and the three sets of reports agree. More probably, something has been working against the tides. Lands near the poles, relieved of the ice sheets of the last glaciation, are still rising, drawing the planet's mass toward its axis; and a spinning body whose mass moves inward turns faster.
  questions:
    - id: main-point
      topicId: rc-main-idea
      difficulty: 1.3
      stem: Which of the following best states the main point of the passage about eclipses?
      key:
        text: Suitably screened, old reports of eclipses indicate that tides are not the only influence on the Earth's rotation.
        reason: joins the method of the first two paragraphs to the conclusion of the third.
      distractors:
        - text: Old reports of eclipses, though imprecise, reveal that physicists have overestimated the braking force of the tides.
          reason: faults the tidal calculation, whereas the author keeps it and adds an opposing influence.
        - text: An apparent conflict between physics and old reports of eclipses disappears once secondhand reports are excluded.
          reason: has screening remove the shortfall, but it is the screened reports that show it.
        - text: Knowledge of the Earth's rotation allows historians to correct the dates that chroniclers assigned to events.
          reason: reverses the direction of the inquiry, which uses chronicles to learn about rotation.
        - text: Agreement among old reports of eclipses may owe more to the habit of copying than to accurate observation.
          reason: distrusts an agreement that the author regards as independent and therefore convincing.
      solution: The first paragraph explains why eclipse reports can measure the Earth's slowing, the second how bad reports are removed, and the third what the rest show. They show less slowing than tides would cause, and the author concludes that "something has been working against the tides."
    - id: excluded-entries
      topicId: rc-detail
      difficulty: 1
      stem: The passage indicates that Demirel excludes many entries in official annals because those entries
      key:
        text: leave it uncertain where an eclipse was seen
        reason: follows from his rule that a detail must tie the observer to a particular spot.
      distractors:
        - text: may have been redated to suit political events
          reason: names the less damaging habit; these entries are among the most carefully dated.
        - text: omit the hour at which an eclipse began
          reason: demands a time of day, which the method does not need.
        - text: do not distinguish total eclipses from partial ones
          reason: raises a possible defect of old reports that the passage never mentions.
        - text: may record predictions rather than observations
          reason: doubts that anyone saw the eclipses, when the doubt is about the observer's location.
      solution: Demirel's rule concerns place. Annals were compiled in capitals from provincial dispatches, so an entry may describe an eclipse seen far from where it was written down. Since the measurement depends on where the shadow fell, even an exact date cannot save such an entry.
    - id: rising-ends
      topicId: rc-inference
      difficulty: 2
      stem: If the author's explanation of the shortfall is correct, which of the following would most likely happen if lands near the poles stopped rising and the tides were unchanged?
      key:
        text: The day would lengthen more rapidly than it has in historical times.
        reason: follows, because the tidal brake would no longer be partly offset.
      distractors:
        - text: The day would go on lengthening, but more slowly than before.
          reason: treats the rising land as a second brake, when it works against the tides.
        - text: The day would stop growing shorter and hold to a constant length.
          reason: supposes that the day has been shortening, though the rising land only reduces its lengthening.
        - text: The Earth's rotation would slow by more than the tides can account for.
          reason: overshoots, since removing the offset would bring the rate up only to the tidal figure.
        - text: The gap between the calculated and observed rates would widen.
          reason: points the wrong way, because the rising land is what creates the gap.
      solution: Tides alone would add 2.3 milliseconds a century, but the day has gained only 1.8. The author credits the difference to rising land, which speeds the spin. Take that influence away and the tides act unopposed, so the rate climbs from 1.8 toward 2.3.
    - id: four-centuries
      topicId: rc-function
      difficulty: 1.4
      stem: The author notes that a total eclipse visits a given place "only about once in four centuries" primarily in order to
      key:
        text: explain why one kind of distortion need not make a report useless
        reason: fits the point that a misdated eclipse is unlikely to be confused with another.
      distractors:
        - text: suggest why chroniclers were tempted to link eclipses with great events
          reason: offers a motive for the habit, whereas the author is assessing the harm that it does.
        - text: account for the small number of reports that survive a test
          reason: attributes to rarity a loss that results from doubts about the observer's location.
        - text: show why a claim to have witnessed an eclipse should be doubted
          reason: makes rarity a ground for suspicion, when it is what lets a report be identified.
        - text: indicate why a change can be detected only over long periods
          reason: borrows from the first paragraph, where long periods matter because small effects accumulate.
      solution: The words follow "since," so they support the claim just before them, that moving an eclipse's date is "the less damaging" habit. If a city sees one total eclipse in centuries, a report that is wrong by a few years can refer to only one event.
