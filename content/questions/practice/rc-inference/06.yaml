- id: owl-prisms
  text: >-
    A barn owl locates a rustling mouse chiefly by the difference, measured in millionths of a
    second, between the times at which the sound reaches its two ears. Because the difference that
    corresponds to a given direction depends on the size of the head, which varies among individuals
    and doubles as a chick grows, the correspondence cannot be entirely specified in advance. It
    must be calibrated by experience.


    To learn how, neuroscientists fitted young owls with prisms that shifted the visual field twenty
    degrees to the right. An owl's eyes are nearly immobile in its skull, so the birds could not
    compensate by moving them. At first the owls turned to face sounds accurately but looked to the
    right of objects that they could only see. Over several weeks the discrepancy vanished, though
    not in the way that would have been most useful: the owls now turned to the right of sounds as
    well, even in total darkness. Adult owls fitted with the same prisms showed almost no
    adjustment.


    The contrast was initially taken to mean that the relevant circuits become fixed at maturity.
    Two later findings complicate that view. First, owls that had adapted to prisms when young, and
    had readjusted after the prisms were removed, could adapt again as adults, but only to a shift
    in the same direction as the original one. Anatomical study showed that the additional neural
    connections they had grown as juveniles were still in place, although inactive. Second, adults
    with no such history achieved substantial adjustment when the shift was introduced in increments
    of a few degrees, each small enough to fall within the range of their existing connections.
    Adults that had to catch live prey also adjusted several times as much as those that were fed
    dead mice, as the adults in the original experiments had been.
  questions:
    - id: head
      difficulty: -0.7
      stem:
        The passage suggests that if a growing owl continued to interpret differences in the arrival
        times of sounds just as it had as a small chick, the owl would
      key:
        text: misjudge the directions from which sounds were coming
        reason: follows because a larger head changes the time difference for a given direction.
      distractors:
        - text: become unable to hear the faintest sounds made by its prey
          reason: confuses locating a sound with being able to detect it.
        - text: learn to move its eyes in order to make up for its errors
          reason: conflicts with the statement that an owl's eyes are nearly immobile.
        - text: locate sounds more accurately in darkness than in daylight
          reason: introduces an effect of lighting that has nothing to do with head size.
        - text: see objects as lying to the right of their true positions
          reason: describes the effect of the prisms on vision, not of growth on hearing.
      solution:
        The first paragraph says that the time difference for a given direction depends on head
        size and that the head doubles as the chick grows. A bird that kept its early interpretation
        would be applying an outdated scale, so it would assign sounds to the wrong directions.
    - id: vision
      difficulty: 1
      stem:
        The behavior of the young owls that wore prisms for several weeks most strongly supports which
        of the following conclusions?
      key:
        text: When sight and hearing disagree, the owl's brain treats sight as correct even if it is not.
        reason: explains why accurate hearing was changed to match distorted vision.
      distractors:
        - text:
            When sight and hearing disagree, the owl's brain adjusts whichever sense has been causing
            errors.
          reason: describes the useful outcome, which the passage says did not occur.
        - text:
            When sight and hearing disagree, the owl's brain settles on a direction midway between the
            two.
          reason: proposes a compromise, but only the response to sounds is said to have changed.
        - text: A young owl cannot locate the source of a sound unless it is able to see that source.
          reason: is contradicted by the owls' initially accurate turns toward sounds.
        - text: A young owl stops attending to sounds once they have proved to be an unreliable guide.
          reason: conflicts with the owls' continuing to turn in response to sounds in darkness.
      solution:
        Note which sense was wrong and which one changed. The prisms distorted vision and left
        hearing accurate. Yet after some weeks the owls mislocated sounds in the same direction,
        even in the dark. Hearing had been recalibrated to agree with vision, so vision serves as
        the standard.
    - id: leftward
      difficulty: 1.4
      stem: It can be inferred that an adult owl that had adapted to the rightward prisms when young
        would, if abruptly fitted with prisms that shifted its vision twenty degrees to the left,
        most likely
      key:
        text: respond much as an adult that had never worn prisms would
        reason: is right because its extra connections serve only a rightward shift.
      distractors:
        - text: adapt about as fully as it had to the original prisms when young
          reason: assumes a general flexibility, but the benefit is limited to the original direction.
        - text: begin turning twenty degrees to the right of the sounds it heard
          reason: has the old adjustment revived by a shift that it does not fit.
        - text: lose the additional connections that it had grown as a juvenile
          reason: predicts an anatomical loss for which the passage gives no basis.
        - text: grow a new set of connections within several weeks
          reason: attributes to an adult the growth that is reported only in juveniles.
      solution:
        'Early experience leaves a particular set of connections and not a general talent for
        adjusting: such owls adapt again "only to a shift in the same direction." Faced with a
        large, sudden shift the other way, the bird has nothing to reuse and should adjust very
        little, like any other adult.'
    - id: original
      difficulty: 0.5
      stem: The author would most likely agree that the original experiments on adult owls
      key:
        text: were conducted under conditions that understated the birds' capacity for change
        reason: follows from the better results with gradual shifts and live prey.
      distractors:
        - text: used prisms that shifted the visual field too little to have a measurable effect
          reason: is backward, since smaller steps produced more adjustment.
        - text: were flawed by the inclusion of birds that had already worn prisms as juveniles
          reason: invents a flaw, and one that would have increased the adjustment observed.
        - text: wrongly suggested that young owls adjust more readily than adult owls do
          reason: goes too far; only the young adapted to a large shift without special help.
        - text: showed that the neural connections formed in early life disappear at maturity
          reason: contradicts the finding that such connections remain in place.
      solution:
        The first adults received the whole twenty-degree shift at once and were fed dead mice.
        Later work showed that adults adjust considerably when the shift comes in small steps or
        when they must hunt. The early result thus reflected the procedure as well as the birds'
        age.
- id: cautious-buyers
  text: >-
    The textbook theory of insurance markets makes a clear prediction. People know things about
    their own risks that insurers do not; those who expect trouble buy more coverage; and so, among
    customers who are charged the same price, the heavily insured should prove to have more losses.
    In the market for life annuities, which pay a fixed income until the purchaser dies, the
    prediction holds: buyers outlive otherwise similar people who do not buy. In several other
    markets, however, researchers have found no relation between coverage and losses, and some have
    concluded that customers in those markets have no private knowledge of consequence.


    Economist Hana Lindqvist's study of insurance for nursing-home care suggests a different
    reading. Using a survey that had asked older adults to estimate their chances of entering a
    nursing home, she found that the answers predicted later admissions even after she had allowed
    for everything that insurers ask on their applications. Those who gave high estimates were also
    more likely to buy coverage. Yet policyholders as a whole entered nursing homes no more often
    than anyone else. The explanation was a second group of buyers, identifiable by such habits as
    wearing seat belts and keeping appointments for medical screening. These people bought insurance
    because they disliked uncertainty of any kind, and the same temperament kept them unusually
    healthy.


    It might seem that, since the two groups offset each other, the market works as well as if
    neither existed. But a single premium, set to cover the average buyer's costs, is a bargain for
    one group and a poor value for the other. And people who are at low risk but are not especially
    anxious, who would gladly insure at a price that reflected their own prospects, remain
    uninsured. An insurer's books can be in perfect balance while its market serves many people
    badly.
  questions:
    - id: annuity
      difficulty: 0.6
      stem:
        It can be inferred from the passage that, from the standpoint of a company that sells life
        annuities, a high-risk customer is one who
      key:
        text: is likely to live for an unusually long time
        reason: is costly because the company must keep paying until the customer dies.
      distractors:
        - text: has a serious illness unknown to the company
          reason: would be a bad risk for life insurance but a profitable annuity customer.
        - text: is likely to need care in a nursing home
          reason: imports the risk that matters in a different market.
        - text: takes few precautions against accidental injury
          reason: would tend to collect for fewer years and so cost the company less.
        - text: may be unable to keep up the required payments
          reason: raises default by the customer, which the passage never considers.
      solution:
        The theory says that the heavily insured will generate more losses, and the author counts
        the long lives of annuity buyers as confirming it. That makes sense only if long life is the
        insurer's loss. An annuity pays until death, so the longer the customer lives, the more it
        costs.
    - id: remove
      difficulty: 1.5
      stem:
        Lindqvist's findings suggest that if the second group of buyers were excluded from her data,
        the remaining policyholders would be found to
      key:
        text: enter nursing homes more often than comparable people without coverage
        reason: follows once the healthy buyers who offset them are taken away.
      distractors:
        - text: enter nursing homes about as often as comparable people without coverage
          reason: describes the two groups combined, not the first group alone.
        - text: have overestimated their chances of entering a nursing home
          reason: is unsupported; their estimates are said to have predicted admissions.
        - text: have given false answers to the questions on their insurance applications
          reason: confuses knowing more than insurers ask with lying about what they do ask.
        - text: pay higher premiums than the members of the excluded group had paid
          reason: conflicts with the reference to a single premium for both groups.
      solution: Policyholders as a whole have an ordinary rate of admission, and they consist of two
        groups. The cautious group is unusually healthy, so the rest must be unusually likely to
        need care. Without the cautious buyers, the pattern that the textbook theory predicts would
        reappear.
    - id: researchers
      difficulty: 1
      stem: Lindqvist would most likely say that the researchers mentioned at the end of the first
        paragraph erred in assuming that
      key:
        text:
          private knowledge of risk, if it existed, would show up as greater losses among the insured as
          a whole
        reason: is the step that fails when another kind of buyer masks the effect.
      distractors:
        - text:
            customers who expect to suffer a loss are more inclined than other customers to purchase
            coverage
          reason: is a claim that her own survey confirms.
        - text:
            insurers make use of all of the information that customers provide on their applications for
            coverage
          reason: plays no part in their inference and is not something she disputes.
        - text: the market for life annuities operates in the same way as other insurance markets
          reason: cannot be their assumption, since they took other markets to be different.
        - text: people with a great deal of coverage suffer no more losses than people with little
          reason: is their observation, which her data reproduce, and not a faulty assumption.
      solution: The researchers went from "no relation between coverage and losses" to "no private
        knowledge." Lindqvist found the same lack of relation in a market where people demonstrably
        did have private knowledge and acted on it. So she accepts their data and rejects the link
        between the data and the conclusion.
    - id: value
      difficulty: -0.5
      stem: The passage suggests that the buyers who habitually wear seat belts and keep screening
        appointments
      key:
        text: pay more for their coverage than their own level of risk would warrant
        reason: follows because they are healthier than the average buyer on whom the premium is based.
      distractors:
        - text: adopted those habits in order to qualify for a lower insurance premium
          reason: gives a financial motive for habits that are attributed to temperament.
        - text: become less careful about their health after they have obtained coverage
          reason: describes a change in behavior that the passage never reports.
        - text: buy coverage mainly because they expect to need care in a nursing home
          reason: confuses them with the first group; their motive is dislike of uncertainty.
        - text: are less profitable to insurance companies than other policyholders are
          reason: is backward, since they pay the same premium and claim less.
      solution:
        These buyers are unusually healthy, yet they pay a single premium set to cover the average
        buyer's costs. The author says that such a premium is a bargain for one group and a poor
        value for the other. The healthy group is the one that overpays.
- id: remembered-ancestors
  text: >-
    Among the Daru, herders who until recently kept no written records, every man can recite his
    descent from the founder of his clan. The recitations matter: rights to wells, and obligations
    to help pay compensation for injuries, depend on how closely two families are related. When
    anthropologist Celia Marchetti collected genealogies in the 1990s, she found that they were
    almost uniformly eleven generations deep. So were the genealogies that a colonial officer had
    written down in the same camps eighty years, or about three generations, earlier.


    Comparing the two sets, Marchetti found that the founders and their sons, after whom the major
    divisions of each clan are named, were unchanged. The most recent four generations in each set
    agreed with such independent evidence as she could find. The losses had occurred in between. An
    ancestor who had left only one line of descendants, and who therefore marked no point at which
    living groups diverged, was especially likely to have vanished. There had also been additions. A
    family described by the officer as refugees from another region, permitted to use a certain well
    as a courtesy, appeared in the 1990s as descendants of a younger brother of the man who dug it.


    Marchetti's informants were not lying, and they vigorously condemned anyone they suspected of
    tampering with a pedigree. Each small adjustment had presumably seemed, to those who made it,
    the correction of an error: since these people share our well, they must be our kin, and an
    account that omits them must be faulty.


    Government courts have lately begun to treat the officer's notebooks as authoritative in
    disputes over water, on the ground that they are older and thus closer to the truth. Marchetti
    doubts that the notebooks are any more faithful to the remote past than are the recitations of
    today. What they preserve, she says, is the distribution of rights in one particular decade.
  questions:
    - id: depth
      difficulty: 0.2
      stem: The fact that the two sets of genealogies were of the same depth most directly suggests that
      key:
        text:
          ancestors were dropped from the recitations at about the rate at which new generations were
          added
        reason: explains how three more generations could pass without any lengthening.
      distractors:
        - text: the colonial officer failed to write down the earliest generations that were recited to him
          reason: is undercut by the fact that both sets begin with the same founders.
        - text: the Daru had consulted the officer's notebooks in order to keep their recitations accurate
          reason: would have produced longer genealogies, with three new generations added to the old.
        - text: the Daru clans had all been founded at approximately the same time in the past
          reason: takes the depth as real history, which its constancy calls into question.
        - text:
            the Daru did not add a person's name to a genealogy until several generations after that
            person's death
          reason: conflicts with the accuracy of the most recent four generations.
      solution: About three generations passed between the two collections, so faithfully preserved
        genealogies would have grown from eleven to fourteen. They stayed at eleven while keeping
        the same founders and adding the recent names. Roughly three generations must therefore have
        been lost along the way.
    - id: survive
      difficulty: 0.7
      stem:
        The passage suggests that which of the following ancestors, each seven generations removed
        from the living, would be most likely to be retained in Daru recitations?
      key:
        text: One whose two sons each gave rise to a group of families that exists today
        reason: marks a point at which living groups diverge and so remains useful.
      distractors:
        - text: One whose only son became the forefather of a very large number of families
          reason: has many descendants but only one line, so the son can stand in his place.
        - text: One who had many sons, of whom just one has any descendants now living
          reason: left a single surviving line, the kind of ancestor most likely to vanish.
        - text: One who lived to a great age and owned an exceptionally large herd
          reason: relies on personal distinction, which the passage never links to being remembered.
        - text: One whose name was written down by the colonial officer
          reason: gains nothing from that, since names in the notebooks did drop out of recitations.
      solution:
        'Ancestors in the middle generations tended to vanish if they left only one line and so
        "marked no point at which living groups diverged." Reverse this: an ancestor is kept when he
        is the fork that defines how two existing groups are related. The number of descendants is
        not what counts.'
    - id: direction
      difficulty: 1.6
      stem: The passage most strongly supports which of the following statements about the relation
        between kinship and rights to wells among the Daru?
      key:
        text:
          Although kinship is regarded as the basis of such rights, long use of a well can give rise to
          a belief in kinship.
        reason: fits the refugees who became kin after years of sharing a well.
      distractors:
        - text:
            Although kinship is said to be the basis of such rights, most Daru privately regard the
            genealogies as fictions.
          reason: conflicts with the informants' sincerity and their anger at tampering.
        - text:
            Although such rights once depended on kinship, they came to depend on courtesy during the
            colonial period.
          reason: turns one family's arrangement into a general historical change.
        - text:
            Families that cannot demonstrate kinship with the digger of a well are prevented from drawing
            water from it.
          reason: is contradicted by the refugees, who were allowed to use a well as a courtesy.
        - text:
            Families that wish to acquire such rights commonly do so by marrying into the family of the
            person who dug the well.
          reason: proposes intermarriage, a route that the passage never mentions.
      solution:
        'The first paragraph gives the official direction: descent determines rights. The refugees
        show the reverse: they used a well first and acquired an ancestor afterward. The reasoning
        "since these people share our well, they must be our kin" shows that practice can reshape
        the genealogy without anyone''s intending to deceive.'
    - id: courts
      difficulty: 1.2
      stem:
        Marchetti would most likely expect the courts' reliance on the officer's notebooks to have
        which of the following effects?
      key:
        text:
          Weakening the claims of families whose ties to a well were formed after the notebooks were
          compiled
        reason: follows if the notebooks freeze the arrangements of one past decade.
      distractors:
        - text: Restoring wells to the families whose ancestors actually dug them in the remote past
          reason: assumes that the notebooks are true to the remote past, which she doubts.
        - text: Altering the names by which the major divisions of each of the clans are known
          reason: concerns the part of the genealogies on which both sets agree.
        - text:
            Strengthening the position of the family that the officer described as refugees from another
            region
          reason: is backward, since the notebooks record that family as outsiders.
        - text: Making it easier for rights to water to be adjusted as the circumstances of families change
          reason: describes the oral system, whose flexibility a fixed text would remove.
      solution:
        Oral genealogies kept adjusting to match who actually shared each well. The notebooks, in
        Marchetti's view, merely capture "the distribution of rights in one particular decade."
        Enforcing them would favor that decade's arrangements over all that have developed since, at
        the expense of families absorbed later.
