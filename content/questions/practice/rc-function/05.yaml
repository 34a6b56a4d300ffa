- id: small-entrant
  text: >-
    A firm entering a market dominated by a larger rival is usually advised to arrive in strength. There
    is a case, however, for arriving conspicuously weak. Suppose that an established ferry line carries
    a thousand passengers a day at $50 each, and that a newcomer with a single small boat offers fifty
    seats at $40. The established line could win those passengers back by matching the fare, but it
    would then be giving up $10 on each of the 950 passengers it would have kept anyway in order to
    recover fifty. It will do better to ignore the intruder. The incumbent's size, ordinarily its chief
    advantage, is what makes retaliation expensive.


    The tactic depends on two conditions. First, the incumbent must be unable to confine its price cut
    to the customers at risk. If the ferry line can discount only the sailing that departs at the same
    hour as the newcomer's, the cost of fighting falls sharply. Second, the incumbent must believe that
    the entrant will stay small. Assurances are worthless here, since an ambitious entrant would offer
    the same ones. What persuades is a constraint that the entrant could not easily undo, such as a long
    lease on a dock too shallow for larger vessels.


    Managers often balk at the second condition, which seems to purchase survival at the price of any
    prospect worth surviving for. And the record does contain many firms like Corvane Air, which
    prospered for six years on routes that the national carrier disdained to defend, then ordered twenty
    wide-bodied jets and was driven into bankruptcy by a fare war before half of them had been
    delivered. But such cases hardly show that restraint does not pay. A modest, durable profit looks
    like a poor outcome only when it is compared with a large one that was never actually available.
  questions:
    - id: numbers
      difficulty: -0.4
      stem:
        The author provides figures for the two ferry operators' fares and passengers primarily in order
        to
      key:
        text: show why the established line would choose not to match the newcomer's fare
        reason: states the conclusion that the arithmetic is designed to reach.
      distractors:
        - text: show how a dominant firm can outlast a small one in a war over prices
          reason: gives size its usual advantage, which the figures are meant to overturn.
        - text: estimate the size of the discount that is needed to make customers change suppliers
          reason: treats invented numbers as a measurement of customer behavior.
        - text: illustrate how cheaply an incumbent can respond with a selective discount
          reason: anticipates the second paragraph; the figures assume a cut for every passenger.
        - text: indicate the size beyond which an entrant will provoke retaliation
          reason: seeks a threshold, whereas the figures describe just one entrant that is safely small.
      solution:
        The figures lead to the sentence "It will do better to ignore the intruder." Matching the fare
        would sacrifice $9,500 on loyal passengers in order to regain only $2,000 in fares. The example
        makes concrete the claim that size makes retaliation expensive.
    - id: dock
      difficulty: 0.8
      stem:
        Which of the following actions by a new brewery would serve most nearly the same purpose as the
        "long lease on a dock" mentioned in the passage?
      key:
        text: Accepting a permanent license that caps its annual output
        reason: is a visible limit on growth that the brewery could not easily undo.
      distractors:
        - text: Building a plant so costly that rivals can see it will never withdraw
          reason: is hard to undo, but it commits the brewery to staying, not to staying small.
        - text: Pledging publicly never to sell outside its home town
          reason: is an assurance of the kind that an ambitious entrant would also give.
        - text: Signing a long lease on a site with room to grow
          reason: copies the long lease but omits the limit on size that gave it meaning.
        - text: Renting a very small building under an agreement that it can cancel at any time
          reason: keeps the brewery small for now but is too easily reversed to persuade.
      solution:
        'The dock matters because it is too shallow for larger boats and the lease is hard to escape.
        It proves to the incumbent that the entrant cannot grow. The matching action must have both
        features: it must limit size, and it must be difficult to reverse.'
    - id: corvane
      difficulty: 1.7
      stem: The author's discussion of Corvane Air serves primarily to
      key:
        text: acknowledge a kind of case that managers might cite against the tactic of staying small
        reason: matches the concession "does contain" and the reply that such cases "hardly show" it.
      distractors:
        - text: show that an entrant can be destroyed even while observing both conditions
          reason: overlooks that Corvane was attacked only after it abandoned the commitment to stay small.
        - text: illustrate what happens when an incumbent can limit its price cuts to the customers at risk
          reason: attaches the case to the first condition, though it concerns the second.
        - text: suggest that a period of restraint can prepare the way for expansion
          reason: draws the opposite lesson, since the attempt to expand ended in bankruptcy.
        - text: concede that the managers' objection holds in certain industries
          reason: has the author yielding, although such cases are said hardly to support the objection.
      solution:
        'Track the signals: "And the record does contain" concedes something to the doubters, and "But
        such cases hardly show" takes it back. Corvane did well while it stayed small and failed when it
        reached for more. For the author, that shows that the larger prize was never available.'
    - id: coupon
      difficulty: 1
      stem:
        According to the reasoning in the passage, a small new grocery that undercuts a large chain would
        be most at risk of retaliation if the chain
      key:
        text: could send discount coupons to households near the new store
        reason: lets the chain confine its price cut to the customers at risk.
      distractors:
        - text: had promised in its advertising to charge identical prices at all of its locations
          reason: makes any price cut apply everywhere and so discourages a response.
        - text: had so many customers that even a small price cut would be widely noticed
          reason: makes a general price cut more expensive, and so makes retaliation less likely.
        - text: knew that zoning rules left the new store no room to grow
          reason: gives the chain reason to believe that the entrant will stay small.
        - text: earned a wide margin on loyal shoppers
          reason: means that a price cut would sacrifice much on customers it would keep anyway.
      solution:
        The entrant is safe only while fighting it would require the incumbent to cut prices for all
        its customers. The second paragraph warns that the cost of fighting "falls sharply" if the cut
        can be targeted. Coupons for nearby households are the grocery equivalent of discounting a
        single sailing.
- id: reverse-inference
  text: >-
    Brain imaging experiments typically manipulate a mental state and observe which regions become
    active. Show people photographs of spoiled food, for example, and activity rises in a region called
    the insula. It is tempting to run the logic backward: to observe activity in the insula and conclude
    that a person is disgusted. One marketing firm did just that when it announced that voters were
    repelled by a certain candidate. Some months later another firm, having observed the same region
    respond to the sound of a ringing telephone, announced that consumers were in love with their
    phones.


    The trouble is that the insula is active in roughly a third of all imaging studies, including
    studies of pain, of craving, and of mental arithmetic. Rain reliably wets the pavement, but wet
    pavement is poor evidence of rain in a city that washes its streets every night. How much an
    observed activation reveals depends not only on how regularly a given mental state produces it but
    also on how rarely anything else does.


    Some critics would therefore ban backward inference altogether. That would be an overreaction. The
    argument just given does not show that such inference is invalid, only that its strength is a
    quantity that must be measured, and databases that pool the results of thousands of experiments now
    make measurement possible. They reveal that certain regions, and especially certain patterns
    spanning many regions, are quite selective. The databases have a bias of their own, to be sure: they
    record what researchers have chosen to study, and a region will look specific to fear if few people
    have thought to test it with anything else. But even a weak inference can be useful, provided that
    it is treated as the beginning of an inquiry. An unexpected activation that prompts a new behavioral
    experiment has done honest work; one that prompts a press release has not.
  questions:
    - id: firms
      difficulty: 0.1
      stem: The author mentions the announcements made by two marketing firms primarily in order to
      key:
        text: illustrate how unreliable it can be to infer a feeling from activity in one region
        reason: captures the clash between revulsion and love inferred from one region.
      distractors:
        - text: suggest that two emotions usually thought to be opposites share a basis in the brain
          reason: takes both announcements as true, when the author offers them as faulty inferences.
        - text: show how a later study corrected an error that had been made in an earlier one
          reason: treats the second claim as an improvement, though it repeats the same mistake.
        - text: show that a single mental state can produce activity in quite different regions
          reason: reverses the case, in which one region was taken to indicate different states.
        - text: establish that reasoning backward from brain activity is invalid in principle
          reason: states the critics' position, which the author later calls an overreaction.
      solution:
        The two announcements are placed side by side for a reason. Both firms saw the insula respond;
        one reported disgust and the other love. If the same observation can be read in such contrary
        ways, reasoning backward from a region to a feeling must be unreliable.
    - id: streets
      difficulty: 0.6
      stem: In the author's analogy involving wet pavement, the nightly washing of the streets corresponds to
      key:
        text: the other mental states that activate the insula
        reason: supplies the alternative causes that make the observation uninformative.
      distractors:
        - text: the regularity with which disgusting images produce activity in the insula
          reason: corresponds to rain's reliably wetting the pavement.
        - text: the tendency of researchers to test a region with only one kind of task
          reason: names the bias of the databases, which is introduced after the analogy.
        - text: the averaging of results that erases weak signals
          reason: takes washing to mean removal, though in the analogy it is another cause of wetness.
        - text: the activity that is detected in the insula
          reason: corresponds to the wet pavement itself, not to one of its causes.
      solution:
        Line up the parts. Rain is the cause that one wants to infer, disgust. Wet pavement is the
        evidence, an active insula. Street washing is a different and frequent cause of the same
        evidence, so it stands for pain, craving, arithmetic and everything else that activates the
        region.
    - id: fear
      difficulty: 1.3
      stem:
        The author's remark that a region "will look specific to fear" under certain circumstances serves
        to
      key:
        text: admit a weakness in the databases on which the author's reply to the critics depends
        reason: qualifies the appeal to databases without giving up the case against a ban.
      distractors:
        - text: give an example of a region that the databases have shown to be highly selective
          reason: mistakes a warning about false appearances for a confirmed result.
        - text: explain why patterns spanning many regions reveal more than single regions do
          reason: attaches the remark to the preceding point, though it concerns what researchers choose to test.
        - text: expose an assumption made by those who would ban backward inference
          reason: aims the remark at the critics, when it qualifies the author's own reply to them.
        - text: suggest that pooling experiments tends to understate a region's selectivity
          reason: reverses the bias, which makes a region look more selective than it is.
      solution:
        'The author opposes a ban on the ground that databases can measure how selective a region is.
        "To be sure" then admits a weakness: the databases contain only what has been studied, so
        selectivity may be an illusion. The following "But" shows that the author''s position survives
        the admission.'
    - id: approve
      difficulty: -0.5
      stem:
        Which of the following uses of an imaging result would the author be most likely to regard as
        "honest work"?
      key:
        text:
          Noticing activity in a region linked to memory during a reading task, and then testing what
          readers recall
        reason: treats the activation as a hypothesis to be checked against behavior.
      distractors:
        - text:
            Noticing activity in a region linked to reward during an advertisement, and then announcing the
            result with a caution about its limits
          reason: adds a caveat but still ends in an announcement instead of an experiment.
        - text:
            Noticing activity in a region linked to conflict during testimony, and then declining on principle
            to infer anything
          reason: follows the critics who would ban such inference, which the author calls an overreaction.
        - text:
            Noticing activity in a region linked to pain during an interview, and then citing studies in which
            pain reliably activated it
          reason: shows only that pain produces the activity, not that little else does.
        - text:
            Noticing activity in a region linked to fear during a film, and then crediting the film with
            suspense
          reason: treats the backward inference as a conclusion, not as the start of an inquiry.
      solution:
        'The last two sentences give the test: a backward inference is acceptable when it is "the
        beginning of an inquiry" and leads to a new behavioral experiment. All five choices begin with
        an activation, so look only at what is done next. Just one goes on to test the idea.'
- id: scattered-strips
  text: >-
    A peasant in the open fields of medieval northern Europe seldom held land in one piece. A holding of
    twenty acres might consist of thirty or forty narrow strips, dispersed among those of neighbors over
    an area that took an hour to cross. The agricultural reformers of the eighteenth century, who
    tallied the time lost in walking and the quarrels over boundaries, could see in this arrangement
    nothing but the dead hand of custom. But peasants bought, sold, and exchanged strips constantly, as
    the rolls of manorial courts attest. Had they wanted compact farms, a few generations of such
    dealing would have produced them.


    One explanation is that scattering was insurance. Within a single village, low clay ground might
    fail in a wet year and high sandy ground in a dry one; hail could flatten one slope and spare the
    next. A family with strips everywhere accepted a somewhat smaller harvest on average, by one
    estimate a tenth smaller, in exchange for fewer years of outright disaster. For people living near
    the edge of subsistence, that could be a sound bargain.


    Historian Piers Maddock objects that the lords' own land, the demesne, was commonly scattered too,
    although a lord with a dozen manors and full granaries had little to fear from a local hailstorm.
    Maddock looks instead to the village herd, which grazed the whole expanse after harvest. Grazing in
    common saved greatly on fencing and herding, but a farmer with a compact block could threaten to
    fence it off unless given special terms. Scattering made the threat absurd.


    The two accounts are not easily separated by evidence from the open fields' heyday, when risk and
    common grazing were both ubiquitous. More may be learned from their decline. In some districts,
    grain markets and rural credit had softened the consequences of a bad harvest centuries before
    common grazing was abandoned; in others, the sequence was reversed. It would be worth knowing when,
    in each, the strips began to be gathered together.
  questions:
    - id: rolls
      difficulty: 0.7
      stem: The author refers to the rolls of manorial courts primarily in order to
      key:
        text: suggest that peasants kept their strips scattered because they preferred to
        reason: shows that peasants had the means to consolidate and did not use them.
      distractors:
        - text: document the frequency with which neighbors quarreled over the boundaries of strips
          reason: attaches the records to the reformers' complaint and not to the land market.
        - text: suggest that scattering was an unintended result of generations of sales
          reason: makes the dealing a cause of scattering, when it is cited as a way out.
        - text: show that the cost of exchanging strips stood in the way of compact farms
          reason: reverses the evidence, which shows that strips changed hands constantly.
        - text: concede that the reformers were right about the force of custom
          reason: treats the rolls as supporting the reformers, whom they are cited to answer.
      solution:
        The reformers thought that peasants were trapped by custom. The rolls show an active market in
        strips, so anyone who wanted a compact farm could have traded toward one. Since scattering
        lasted anyway, it must have been chosen, which sets up the search for its purpose.
    - id: demesne
      difficulty: 1
      stem:
        Maddock's observation about the demesne is intended to challenge the insurance explanation by
        showing that
      key:
        text: land was scattered even by owners who had little need of insurance
        reason: is the force of pointing to lords who had little to fear from local losses.
      distractors:
        - text: the risks in question struck all parts of a village's land at the same time
          reason: attacks the variation within a village, which Maddock never disputes.
        - text: the same protection could have been obtained at a lower cost by other means
          reason:
            offers cheaper insurance for peasants, while his point is that lords scattered without needing
            any.
        - text: those who bore the cost of the practice were not those who chose it
          reason: suggests that lords imposed scattering, whereas he notes that they practiced it themselves.
        - text: peasants could rely on the granaries of their lords in years of disaster
          reason: uses the granaries for a different objection from the one that Maddock makes.
      solution:
        If scattering existed to reduce risk, people who were already safe should not have paid its
        cost. Lords with many manors and full granaries were safe, yet their land was scattered too.
        Finding the effect where the supposed cause is absent suggests that some other cause was at
        work.
    - id: analogy
      difficulty: -0.9
      stem:
        Which of the following is most similar to the "bargain" described in the second paragraph of the
        passage?
      key:
        text: An exporter pays more for freight in order to divide a cargo among several ships.
        reason: accepts a lower average return in exchange for protection from disaster.
      distractors:
        - text: Two partners each keep half of a secret formula so that neither can threaten to leave the firm.
          reason: parallels Maddock's account of preventing threats, not the insurance of the second paragraph.
        - text: Several shops share one night watchman so that none has to pay for a guard of its own.
          reason: parallels the savings of common grazing, with no sacrifice of average return for safety.
        - text:
            A manufacturer buys materials in bulk, paying for extra storage in order to obtain a larger
            discount.
          reason: trades one cost for a larger saving, with no reduction of risk.
        - text: An investor accepts occasional heavy losses for a higher average return.
          reason: makes the opposite trade, taking on disasters in order to raise the average.
      solution:
        The peasants gave up about a tenth of their average harvest so that no single misfortune could
        destroy all of it. The pattern is to spread one's stake, at some cost, to avoid ruin. Splitting
        a cargo among ships does precisely that.
    - id: last
      difficulty: 1.1
      stem:
        The last paragraph of the passage performs which of the following functions in the author's
        discussion?
      key:
        text: It proposes a way of deciding between two explanations.
        reason: describes districts where one supposed cause vanished long before the other.
      distractors:
        - text: It identifies an assumption that both explanations share and calls it into question.
          reason: finds a common flaw, whereas the paragraph looks for where the two accounts diverge.
        - text:
            It reconciles two explanations by showing that each of them applies to a different group of
            districts.
          reason: mistakes a proposed test for a compromise between the accounts.
        - text: It cites a sequence of events that one of the explanations cannot accommodate.
          reason: reports a result, though the author says only that the timing would be worth knowing.
        - text: It suggests that a practice outlived the causes that produced it.
          reason: assumes that strips stayed scattered, which is the very thing not yet known.
      solution:
        While risk and common grazing existed together, both theories predicted scattering. But if
        strips were consolidated when risk eased, insurance was the reason; if when grazing ended,
        Maddock is right. The paragraph points out where such a test could be made and stops short of
        reporting any outcome.
