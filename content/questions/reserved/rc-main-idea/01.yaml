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
        - text: Comparing the behavior of captive birds with that of wild birds
          reason: builds on two details; the behavior proved to be the same in both settings.
        - text: Arguing that specialists should pay more attention to amateurs
          reason: draws a moral that the author never states.
        - text: Describing the ways in which desert birds avoid their predators
          reason: enlarges one sentence of background into the subject.
        - text: Questioning a recent account of the structure of a bird's feathers
          reason: reverses the author's attitude, since the account is accepted.
      solution: The first paragraph ends by asking how the chicks drink, and the rest of the passage answers. When a passage poses a question, its purpose is usually to answer it. The breeder and the doubting specialists appear only as stages in reaching that answer. Test a choice by asking whether every paragraph contributes to it; a choice that fits a single sentence is too narrow.
    - id: wet-filaments
      topicId: rc-detail
      difficulty: -1.8
      stem: According to the passage, the filaments on a male sandgrouse's belly feathers respond to being wetted by
      key:
        text: uncoiling to form a thick mat
        reason: restates "unwind and stand upright, forming a dense mat."
      distractors:
        - text: winding themselves into tight coils
          reason: describes the filaments when they are dry.
        - text: shedding the water from their surface
          reason: describes feathers in general, as the skeptics thought of them.
        - text: separating from the rest of the feather
          reason: mentions something that the passage never reports.
        - text: releasing a thin film of protective oil
          reason: introduces an oil that appears nowhere in the passage.
      solution: Find "When wetted" in the third paragraph and match the rest of that sentence. Take care not to pick up the previous sentence, which describes dry feathers. The passage gives two states of the same filaments, coiled when dry and unwound when wet. The right answer changes the wording, with "uncoiling" for "unwind" and "thick" for "dense," but adds nothing.
    - id: nearer-nest
      topicId: rc-inference
      difficulty: -0.7
      stem: The passage suggests that sandgrouse chicks in a nest very close to a water hole would be more likely than other sandgrouse chicks to
      key:
        text: be discovered by a predator
        reason: follows from the statement that distant nests protect chicks from predators at water holes.
      distractors:
        - text: learn to fly early
          reason: links the age of flight to the nest's location, which the passage does not do.
        - text: receive their water from the female rather than the male
          reason: has no support; the female's feathers hold little water wherever she nests.
        - text: be left alone while both parents search for seeds
          reason: describes behavior that is never mentioned.
        - text: lose part of their water supply to evaporation
          reason: reverses the logic, since a shorter flight means less evaporation.
      solution: 'The first paragraph gives the benefit of nesting far from water: safety from the predators that gather there. A nest close to water would lose that benefit. An inference of this kind simply reverses a stated relationship: if distance protects the chicks, nearness exposes them. It needs no new facts about how the parents behave or how fast the young develop.'
    - id: pressed-feathers
      topicId: rc-function
      difficulty: -0.4
      stem: The author mentions that the male presses his belly feathers against his body in flight most likely in order to
      key:
        text: answer one of the specialists' objections to the report
        reason: connects the detail with the earlier claim that the water would evaporate.
      distractors:
        - text: explain how the male is able to fly as far as twenty miles without resting
          reason: treats a way of saving water as a way of saving effort.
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
        text: Research on one town indicates that large-scale production of clothing arose from new methods of sizing before sewing was mechanized.
        reason: states both the revised sequence and the cause that Achterberg proposes.
      distractors:
        - text: Research on one town indicates that the sewing machine did less to lower the price of ready-made clothing than historians have generally supposed.
          reason: shifts the dispute to prices, an effect that Achterberg accepts.
        - text: The low wages paid to seamstresses delayed the growth of the ready-made clothing industry until the 1860s.
          reason: confuses a delay in buying machines with a delay in the industry's growth.
        - text: The tape measure enabled tailors to make garments that fit better than those made by traditional methods.
          reason: claims a better fit, whereas sized garments fit only tolerably.
        - text: Military demand was more important than civilian demand in persuading clothiers to adopt standard sizes.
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
        - text: manufacturers began to offer the machines at lower prices
          reason: misapplies the remark about lower prices, which concerns clothing.
        - text: military buyers required machine seams
          reason: keeps the military but invents a requirement.
        - text: their output first reached tens of thousands of garments a year
          reason: describes 1835, when everything was sewn by hand.
      solution: The third paragraph says that most bought machines "only when" military orders exceeded what the available seamstresses could sew. Look for that shortage in other words. Until then, hand labor was so cheap that a machine was not worth buying. The military matters only because of the size of its orders, so a choice that mentions it can still be wrong.
    - id: notched-strips
      topicId: rc-inference
      difficulty: 0.7
      stem: It can be inferred from the passage that the notched strips of paper used by traditional tailors
      key:
        text: did little to reveal the regular ways in which customers' dimensions varied
        reason: follows, since regularities were noticed only once numbered tapes allowed comparison.
      distractors:
        - text: produced a poorer fit than tables of proportions did
          reason: has no support; a strip recorded the wearer's own dimensions.
        - text: recorded the size of the chest but not the other dimensions of the body
          reason: confuses the strips with the later method of estimating from the chest.
        - text: remained in use in Halsworth's larger firms until the arrival of the sewing machine
          reason: conflicts with those firms' use of sizes by 1835.
        - text: were too costly to be used in making garments for any but the wealthiest of a tailor's customers
          reason: introduces cost, which is not the drawback described.
      solution: The tape measure "allowed measurements to be compared," and tailors then saw patterns. The implied contrast is that the older strips kept such patterns hidden. The passage also says that a strip was "meaningless for any other customer." It served its one wearer well enough; its weakness was that it carried no numbers to set beside anyone else's.
    - id: all-by-hand
      topicId: rc-function
      difficulty: 0.4
      stem: The author notes that the coats and trousers produced in 1835 were "all sewn by hand" primarily in order to
      key:
        text: show that the industry arose before its supposed cause did
        reason: explains how the detail undercuts the usual story.
      distractors:
        - text: emphasize the quality of early ready-made garments
          reason: imports a modern association of handwork with quality.
        - text: suggest that Halsworth's firms were slower than firms elsewhere to adopt new methods of production
          reason: makes a comparison with other towns that the passage never offers.
        - text: explain why the firms were able to offer garments in no more than a few sizes
          reason: links the range of sizes to sewing, though sizes were a matter of cutting.
        - text: cast doubt on the production figures recorded in the clothiers' account books
          reason: has the author question the evidence on which the passage relies.
      solution: The usual account says that machines made mass production possible. Mass production without any machines is the key evidence against it. Attend to the dates. The machine came into use in the 1850s, and the firms were making tens of thousands of garments by 1835. An effect cannot precede its cause by twenty years.
- id: precedent-and-settlement
  text: |-
    It is tempting to judge whether a body of law favors plaintiffs or defendants by counting who wins at trial. Yet the great majority of disputes are settled beforehand, and those that remain are no random sample. Because trials are costly, parties who agree about the likely verdict will both do better by settling. They are most apt to disagree when a case lies close to the line dividing liability from its absence. On one influential model, therefore, plaintiffs should win about half of all trials wherever that line is drawn: a change in the law that favors plaintiffs will alter the terms of settlements, and alter which cases are close, while leaving the rate of victory much as it was.

    Observed rates often depart widely from one-half, and some scholars regard this as a refutation. Patients suing physicians, for example, win fewer than a third of their trials. But the model predicts an even division only when the parties have equal amounts at stake. A physician who loses at trial forfeits reputation as well as damages, a loss that is no part of the patient's gain. Such a defendant will pay handsomely to settle any case that might well be lost, and will proceed to trial chiefly with those that are very likely to be won.

    This defense is persuasive in the particular instance, but it carries a price. Stakes such as reputation can seldom be measured independently, and if they are simply inferred from whatever rate of victory is observed, no observation could count against the model. Its advocates would do better to seek occasions on which stakes have changed for identifiable reasons, as when a state begins publishing physicians' settlements along with the verdicts against them. Meanwhile, the model's negative lesson stands, since it requires only that settlement be selective: trial outcomes alone cannot tell us whom the law favors.
  questions:
    - id: stance
      topicId: rc-main-idea
      difficulty: 1.4
      stem: Which of the following best describes the author's overall assessment of the model discussed in the passage?
      key:
        text: Its warning about a kind of evidence is sound, but its predictions need to be tested in a way that allows them to fail.
        reason: joins the "negative lesson" that stands with the worry that nothing could count against the model.
      distractors:
        - text: Its predictions have been confirmed in medical cases, but it is unlikely to apply to disputes in which reputation plays no part.
          reason: reverses matters, since the basic prediction is meant for cases with equal stakes.
        - text: It is logically coherent, but the rates of victory observed at trial have shown its central assumption to be false.
          reason: adopts the view of the scholars whom the second paragraph answers.
        - text: It cannot be tested by any observation, and so no lesson about the interpretation of trial outcomes should be drawn from it.
          reason: ignores both the test that the author proposes and the lesson that the author keeps.
        - text: It explains why most disputes are settled, but it understates how much the law favors defendants.
          reason: attributes to the author a view on whom the law favors, which the author says trials cannot show.
      solution: 'The last paragraph holds the verdict, in two parts: the defense risks making the model untestable, yet the caution about counting trial wins survives. The answer needs both. The proposal to study changes in stakes shows that the author thinks the model can be tested.'
    - id: change-in-law
      topicId: rc-detail
      difficulty: 1
      stem: According to the model as it is described in the first paragraph, a change in the law that favors plaintiffs would have little effect on which of the following?
      key:
        text: The proportion of trials that end in a verdict for the defendant
        reason: is the complement of the plaintiffs' rate of victory, which stays "much as it was."
      distractors:
        - text: The amounts that defendants agree to pay in order to avoid trial
          reason: refers to the terms of settlements, which the passage says will change.
        - text: The kinds of cases in which the parties disagree about the likely verdict
          reason: refers to which cases are close, which will also change.
        - text: The location of the line that divides liability from its absence
          reason: is the very thing that a change in the law moves.
        - text: The likelihood that a plaintiff with a given set of facts would win
          reason: confuses the overall rate with the prospects of a particular case, which improve.
      solution: The paragraph's last sentence lists two things that change and one that does not. If plaintiffs' share of wins is steady, so is defendants' share. Every trial that plaintiffs do not win is won by defendants, so the answer is the passage's statement seen from the other side.
    - id: published-settlements
      topicId: rc-inference
      difficulty: 2.4
      stem: The passage suggests that, if the model is correct and a state began publishing physicians' settlements, making them as damaging to reputation as lost trials, which of the following would most likely occur in that state?
      key:
        text: Patients would win a larger share of the cases that went to trial.
        reason: follows, because physicians would stop paying extra to keep losable cases out of court.
      distractors:
        - text: Physicians would offer larger sums to settle cases that they might lose.
          reason: reverses the effect; a settlement that no longer protects reputation is worth less.
        - text: Physicians would go to trial only with cases that they were nearly sure to win.
          reason: describes the behavior that publication would weaken.
        - text: The legal standard for finding a physician liable would shift in favor of patients.
          reason: confuses a change in stakes with a change in the law.
        - text: A smaller share of patients' claims would go to trial.
          reason: points the wrong way, since a trial now offers the only chance of escaping the harm.
      solution: Patients now win rarely because physicians buy their way out of risky cases to protect their reputations. If settling harms reputation too, more of those risky cases will be tried, and patients will win a good many of them. The author offers this change as a test because it alters the stakes while leaving the law alone.
    - id: no-part-of-gain
      topicId: rc-function
      difficulty: 1.6
      stem: The author observes that a physician's loss of reputation is "no part of the patient's gain" primarily in order to
      key:
        text: establish that a condition attached to one of the model's predictions is not met in medical cases
        reason: shows that the stakes are unequal, so that an even division is not to be expected.
      distractors:
        - text: suggest that the damages awarded to patients do not fully compensate them for their injuries
          reason: raises the fairness of awards, which is not discussed.
        - text: explain why patients and physicians tend to disagree about the likely verdict in a case
          reason: confuses a difference in stakes with a difference in forecasts.
        - text: illustrate the difficulty of measuring what the parties to a dispute have at stake
          reason: borrows a point that is made only in the next paragraph, for another purpose.
        - text: support the contention that the law governing medical cases favors defendants
          reason: draws the very inference from trial outcomes that the passage warns against.
      solution: The previous sentence says that the model predicts an even split "only when the parties have equal amounts at stake." A loss to one side that the other does not receive is what makes stakes unequal. Damages pass from one party to the other and so matter equally to both; reputation does not.
