- id: small-entrant
  text: >-
    A firm entering a market dominated by a larger rival is usually advised to arrive in strength.
    There is a case, however, for arriving conspicuously weak. Suppose that an established ferry
    line carries a thousand passengers a day at $50 each, and that a newcomer with a single small
    boat offers fifty seats at $40. The established line could win those passengers back by matching
    the fare, but it would then be giving up $10 on each of the 950 passengers it would have kept
    anyway in order to recover fifty. It will do better to ignore the intruder. The incumbent's
    size, ordinarily its chief advantage, is what makes retaliation expensive.


    The tactic depends on two conditions. First, the incumbent must be unable to confine its price
    cut to the customers at risk. If the ferry line can discount only the sailing that departs at
    the same hour as the newcomer's, the cost of fighting falls sharply. Second, the incumbent must
    believe that the entrant will stay small. Assurances are worthless here, since an ambitious
    entrant would offer the same ones. What persuades is a constraint that the entrant could not
    easily undo, such as a long lease on a dock too shallow for larger vessels.


    Managers often balk at the second condition, which seems to purchase survival at the price of
    any prospect worth surviving for. And the record does contain many firms like Corvane Air, which
    prospered for six years on routes that the national carrier disdained to defend, then ordered
    twenty wide-bodied jets and was driven into bankruptcy by a fare war before half of them had
    been delivered. But such cases hardly show that restraint does not pay. A modest, durable profit
    looks like a poor outcome only when it is compared with a large one that was never actually
    available.
  questions:
    - id: numbers
      difficulty: -0.4
      stem:
        The author provides figures for the two ferry operators' fares and passengers primarily in
        order to
      key:
        text: show why a dominant firm may lose more by fighting a small rival than by tolerating it
        reason: states the conclusion that the arithmetic is designed to reach.
      distractors:
        - text: show that a small firm can usually operate at a lower cost than a large one can
          reason: confuses fares with costs, about which the example says nothing.
        - text: estimate the size of the discount that is needed to make customers change suppliers
          reason: treats invented numbers as a measurement of customer behavior.
        - text: suggest that established firms tend to overcharge customers who have no alternative
          reason: passes a judgment on the $50 fare that the author does not make.
        - text: demonstrate how quickly a newcomer with low prices can take over a dominant firm's market
          reason: reverses the point, since the newcomer survives by taking very little.
      solution:
        The figures lead to the sentence "It will do better to ignore the intruder." Matching the
        fare would sacrifice $9,500 on loyal passengers in order to regain only $2,000 in fares. The
        example makes concrete the claim that size makes retaliation expensive.
    - id: dock
      difficulty: 0.8
      stem:
        Which of the following actions by a new brewery would serve most nearly the same purpose as
        the "long lease on a dock" mentioned in the passage?
      key:
        text: Accepting a permanent license whose terms cap its annual output at a low level
        reason: is a visible limit on growth that the brewery could not easily undo.
      distractors:
        - text: Announcing in the trade press that it has no plans to sell outside its home town
          reason: is a mere assurance, which an ambitious entrant would also give.
        - text: Signing a long lease on a site that has ample room for additional equipment
          reason: copies the lease but signals expansion instead of preventing it.
        - text: Securing a ten-year supply of barley at a price lower than its rivals pay
          reason: makes the entrant more dangerous without restricting its size.
        - text: Renting a very small building under an agreement that it can cancel at any time
          reason: keeps the brewery small for now but is too easily reversed to persuade.
      solution:
        'The dock matters because it is too shallow for larger boats and the lease is hard to
        escape. It proves to the incumbent that the entrant cannot grow. The matching action must
        have both features: it must limit size, and it must be difficult to reverse.'
    - id: corvane
      difficulty: 1.7
      stem: The author's discussion of Corvane Air serves primarily to
      key:
        text: present a case that might seem to discredit the tactic but that the author thinks does not
        reason: matches the concession "does contain" and the reply that such cases "hardly show" it.
      distractors:
        - text: show that an incumbent will eventually attack an entrant however small the entrant remains
          reason: overlooks that the attack came only after Corvane ordered large jets.
        - text: illustrate what happens when an incumbent can limit its price cuts to the customers at risk
          reason: attaches the case to the first condition, though it concerns the second.
        - text: support the view of managers that a permanently small business is not worth operating
          reason: sides with the managers, whose objection the author goes on to reject.
        - text: suggest that an entrant should expand gradually in order to avoid attracting notice
          reason: draws a lesson about the pace of growth, whereas the author defends not growing.
      solution:
        'Track the signals: "And the record does contain" concedes something to the doubters, and
        "But such cases hardly show" takes it back. Corvane did well while it stayed small and
        failed when it reached for more. For the author, that shows that the larger prize was never
        available.'
    - id: coupon
      difficulty: 1
      stem:
        According to the reasoning in the passage, a small new grocery that undercuts a large chain
        would be most at risk of retaliation if the chain
      key:
        text: could send discount coupons to just those households that live near the new store
        reason: lets the chain confine its price cut to the customers at risk.
      distractors:
        - text: had promised in its advertising to charge identical prices at all of its locations
          reason: makes any price cut apply everywhere and so discourages a response.
        - text: served many more customers than the new store could ever hope to accommodate
          reason: describes the disparity in size that makes a general price cut unattractive.
        - text: knew that zoning rules would prevent the new store from ever enlarging its premises
          reason: satisfies the second condition and makes tolerance more likely.
        - text: earned most of its profit from shoppers who would not consider changing stores
          reason: increases what the chain would waste by cutting prices for everyone.
      solution:
        The entrant is safe only while fighting it would require the incumbent to cut prices for
        all its customers. The second paragraph warns that the cost of fighting "falls sharply" if
        the cut can be targeted. Coupons for nearby households are the grocery equivalent of
        discounting a single sailing.
- id: reverse-inference
  text: >-
    Brain imaging experiments typically manipulate a mental state and observe which regions become
    active. Show people photographs of spoiled food, for example, and activity rises in a region
    called the insula. It is tempting to run the logic backward: to observe activity in the insula
    and conclude that a person is disgusted. One marketing firm did just that when it announced that
    voters were repelled by a certain candidate. Some months later another firm, having observed the
    same region respond to the sound of a ringing telephone, announced that consumers were in love
    with their phones.


    The trouble is that the insula is active in roughly a third of all imaging studies, including
    studies of pain, of craving, and of mental arithmetic. Rain reliably wets the pavement, but wet
    pavement is poor evidence of rain in a city that washes its streets every night. How much an
    observed activation reveals depends not only on how regularly a given mental state produces it
    but also on how rarely anything else does.


    Some critics would therefore ban backward inference altogether. That would be an overreaction.
    The argument just given does not show that such inference is invalid, only that its strength is
    a quantity that must be measured, and databases that pool the results of thousands of
    experiments now make measurement possible. They reveal that certain regions, and especially
    certain patterns spanning many regions, are quite selective. The databases have a bias of their
    own, to be sure: they record what researchers have chosen to study, and a region will look
    specific to fear if few people have thought to test it with anything else. But even a weak
    inference can be useful, provided that it is treated as the beginning of an inquiry. An
    unexpected activation that prompts a new behavioral experiment has done honest work; one that
    prompts a press release has not.
  questions:
    - id: firms
      difficulty: 0.1
      stem: The author mentions the announcements made by two marketing firms primarily in order to
      key:
        text:
          cast doubt on a form of reasoning by showing that it drew opposite emotions from similar
          evidence
        reason: captures the clash between revulsion and love inferred from one region.
      distractors:
        - text: suggest that people's feelings about products are stronger than their feelings about
            politicians
          reason: takes both announcements at face value, when the author trusts neither.
        - text: show how a later study corrected an error that had been made in an earlier one
          reason: treats the second claim as an improvement, though it repeats the same mistake.
        - text:
            argue that commercial laboratories measure brain activity less accurately than academic
            laboratories do
          reason: faults the measurements, whereas the problem lies in their interpretation.
        - text: question whether photographs of spoiled food really produce activity in the insula
          reason: challenges the forward finding, which the author accepts.
      solution:
        The two announcements are placed side by side for a reason. Both firms saw the insula
        respond; one reported disgust and the other love. If the same observation can be read in
        such contrary ways, reasoning backward from a region to a feeling must be unreliable.
    - id: streets
      difficulty: 0.6
      stem:
        In the author's analogy involving wet pavement, the nightly washing of the streets corresponds
        to
      key:
        text: the various mental states other than disgust that activate the insula
        reason: supplies the alternative causes that make the observation uninformative.
      distractors:
        - text: the regularity with which disgusting images produce activity in the insula
          reason: corresponds to rain's reliably wetting the pavement.
        - text: the activity that an imaging experiment detects in a person's insula
          reason: corresponds to the wet pavement itself, the thing observed.
        - text: the procedures that researchers use to remove errors from their data
          reason: plays on the idea of cleaning but has no place in the analogy.
        - text: the feeling of disgust that an observer hopes to detect
          reason: corresponds to the rain, the cause that is being inferred.
      solution:
        Line up the parts. Rain is the cause that one wants to infer, disgust. Wet pavement is the
        evidence, an active insula. Street washing is a different and frequent cause of the same
        evidence, so it stands for pain, craving, arithmetic and everything else that activates the
        region.
    - id: fear
      difficulty: 1.3
      stem:
        The author's remark that a region "will look specific to fear" under certain circumstances
        serves to
      key:
        text: concede a limitation of a resource on which the author's own position relies
        reason: qualifies the appeal to databases without giving up the case against a ban.
      distractors:
        - text: give an example of a region that the databases have shown to be highly selective
          reason: mistakes a warning about false appearances for a confirmed result.
        - text: explain why the author agrees with those who would prohibit backward inference
          reason: misstates the author's view, which is that a ban would be an overreaction.
        - text: suggest that fear is more difficult to produce in a laboratory than other emotions
          reason: makes fear the subject, though it is only a convenient illustration.
        - text: accuse researchers of withholding results that conflict with their hypotheses
          reason: confuses not running certain tests with hiding their results.
      solution:
        'The author opposes a ban on the ground that databases can measure how selective a region
        is. "To be sure" then admits a weakness: the databases contain only what has been studied,
        so selectivity may be an illusion. The following "But" shows that the author''s position
        survives the admission.'
    - id: approve
      difficulty: -0.5
      stem:
        Which of the following uses of an imaging result would the author be most likely to regard as
        "honest work"?
      key:
        text:
          Noticing activity in a region linked to memory during a reading task, and then testing whether
          readers recall more
        reason: treats the activation as a hypothesis to be checked against behavior.
      distractors:
        - text:
            Noticing activity in a region linked to reward during an advertisement, and then telling the
            client that it will sell
          reason: treats a backward inference as a finished conclusion, as the marketing firms did.
        - text:
            Noticing activity in a region linked to conflict during testimony, and then reporting that the
            witness was lying
          reason: draws a serious conclusion from an activation with no further test.
        - text:
            Noticing activity in an unexpected region during a musical task, and then omitting it from the
            published report
          reason: discards the clue instead of using it to begin an inquiry.
        - text:
            Noticing activity in a region linked to pain during an interview, and then disregarding the
            subject's claim to feel fine
          reason: lets the inference override other evidence instead of seeking more.
      solution:
        'The last two sentences give the test: a backward inference is acceptable when it is "the
        beginning of an inquiry" and leads to a new behavioral experiment. All five choices begin
        with an activation, so look only at what is done next. Just one goes on to test the idea.'
- id: scattered-strips
  text: >-
    A peasant in the open fields of medieval northern Europe seldom held land in one piece. A
    holding of twenty acres might consist of thirty or forty narrow strips, dispersed among those of
    neighbors over an area that took an hour to cross. The agricultural reformers of the eighteenth
    century, who tallied the time lost in walking and the quarrels over boundaries, could see in
    this arrangement nothing but the dead hand of custom. But peasants bought, sold, and exchanged
    strips constantly, as the rolls of manorial courts attest. Had they wanted compact farms, a few
    generations of such dealing would have produced them.


    One explanation is that scattering was insurance. Within a single village, low clay ground might
    fail in a wet year and high sandy ground in a dry one; hail could flatten one slope and spare
    the next. A family with strips everywhere accepted a somewhat smaller harvest on average, by one
    estimate a tenth smaller, in exchange for fewer years of outright disaster. For people living
    near the edge of subsistence, that could be a sound bargain.


    Historian Piers Maddock objects that the lords' own land, the demesne, was commonly scattered
    too, although a lord with a dozen manors and full granaries had little to fear from a local
    hailstorm. Maddock looks instead to the village herd, which grazed the whole expanse after
    harvest. Grazing in common saved greatly on fencing and herding, but a farmer with a compact
    block could threaten to fence it off unless given special terms. Scattering made the threat
    absurd.


    The two accounts are not easily separated by evidence from the open fields' heyday, when risk
    and common grazing were both ubiquitous. More may be learned from their decline. In some
    districts, grain markets and rural credit had softened the consequences of a bad harvest
    centuries before common grazing was abandoned; in others, the sequence was reversed. It would be
    worth knowing when, in each, the strips began to be gathered together.
  questions:
    - id: rolls
      difficulty: 0.7
      stem: The author refers to the rolls of manorial courts primarily in order to
      key:
        text: support the view that dispersed holdings persisted because peasants preferred them
        reason: shows that peasants had the means to consolidate and did not use them.
      distractors:
        - text: document the frequency with which neighbors quarreled over the boundaries of strips
          reason: attaches the records to the reformers' complaint and not to the land market.
        - text: show that lords closely controlled the ways in which peasants used their land
          reason: infers control from the word "manorial," though the rolls show peasants dealing freely.
        - text: identify the source from which the reformers drew their estimates of wasted time
          reason: links the rolls to the reformers, against whom they are cited.
        - text: explain how compact farms were gradually assembled over several generations
          reason: treats as fact something that the author says did not happen.
      solution: The reformers thought that peasants were trapped by custom. The rolls show an active
        market in strips, so anyone who wanted a compact farm could have traded toward one. Since
        scattering lasted anyway, it must have been chosen, which sets up the search for its
        purpose.
    - id: demesne
      difficulty: 1
      stem:
        Maddock's observation about the demesne is intended to challenge the insurance explanation by
        showing that
      key:
        text: the practice was followed even by those who lacked the proposed motive for it
        reason: is the force of pointing to lords who had little to fear from local losses.
      distractors:
        - text: the practice failed to protect those who adopted it from serious harvest losses
          reason: concerns whether the insurance worked, which Maddock does not address.
        - text: the practice was imposed on peasants by lords who stood to profit from it
          reason: invents coercion; the observation is about the lords' own land.
        - text: the cost of the practice was considerably greater than has been estimated
          reason: disputes the figure of one-tenth, on which the demesne has no bearing.
        - text: peasants could rely on the granaries of their lords in years of disaster
          reason: uses the granaries for a different objection from the one that Maddock makes.
      solution:
        If scattering existed to reduce risk, people who were already safe should not have paid
        its cost. Lords with many manors and full granaries were safe, yet their land was scattered
        too. Finding the effect where the supposed cause is absent suggests that some other cause
        was at work.
    - id: analogy
      difficulty: -0.9
      stem:
        Which of the following is most similar to the "bargain" described in the second paragraph of
        the passage?
      key:
        text:
          An exporter divides a cargo among several ships, paying more for freight so that no one wreck
          can ruin her.
        reason: accepts a lower average return in exchange for protection from disaster.
      distractors:
        - text:
            An investor puts all of her savings into the one company that she expects to grow faster than
            any other.
          reason: concentrates risk in pursuit of a higher return, the opposite trade.
        - text:
            A shopkeeper moves to smaller premises nearer her home so that she will spend less time in
            traveling.
          reason: saves travel time, which the peasants were willing to lose.
        - text:
            A manufacturer buys materials in bulk, paying for extra storage in order to obtain a larger
            discount.
          reason: trades one cost for a larger saving, with no reduction of risk.
        - text:
            A landlord lowers the rent on an apartment in exchange for the tenant's promise to make all
            necessary repairs.
          reason: swaps money for services and involves no spreading of holdings.
      solution:
        The peasants gave up about a tenth of their average harvest so that no single misfortune
        could destroy all of it. The pattern is to spread one's stake, at some cost, to avoid ruin.
        Splitting a cargo among ships does precisely that.
    - id: last
      difficulty: 1.1
      stem:
        The last paragraph of the passage performs which of the following functions in the author's
        discussion?
      key:
        text: It points to a way of testing two explanations against each other.
        reason: describes districts where one supposed cause vanished long before the other.
      distractors:
        - text: It presents findings from a later period that favor one explanation over the other.
          reason: claims a result, but the author says only that it "would be worth knowing."
        - text:
            It reconciles two explanations by showing that each of them applies to a different group of
            districts.
          reason: mistakes a proposed test for a compromise between the accounts.
        - text: It introduces a third explanation, based on the growth of grain markets and credit.
          reason: misreads the role of markets, which matter as a substitute for insurance.
        - text: It concludes that the surviving evidence can never decide between two explanations.
          reason: extends a remark about the heyday to the decline, where the author is hopeful.
      solution:
        While risk and common grazing existed together, both theories predicted scattering. But if
        strips were consolidated when risk eased, insurance was the reason; if when grazing ended,
        Maddock is right. The paragraph points out where such a test could be made and stops short
        of reporting any outcome.
