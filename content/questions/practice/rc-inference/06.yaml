- id: owl-prisms
  text: >-
    A barn owl locates a rustling mouse chiefly by the difference, measured in millionths of a second,
    between the times at which the sound reaches its two ears. Because the difference that corresponds
    to a given direction depends on the size of the head, which varies among individuals and doubles as
    a chick grows, the correspondence cannot be entirely specified in advance. It must be calibrated by
    experience.


    To learn how, neuroscientists fitted young owls with prisms that shifted the visual field twenty
    degrees to the right. An owl's eyes are nearly immobile in its skull, so the birds could not
    compensate by moving them. At first the owls turned to face sounds accurately but looked to the
    right of objects that they could only see. Over several weeks the discrepancy vanished, though not
    in the way that would have been most useful: the owls now turned to the right of sounds as well,
    even in total darkness. Adult owls fitted with the same prisms showed almost no adjustment.


    The contrast was initially taken to mean that the relevant circuits become fixed at maturity. Two
    later findings complicate that view. First, owls that had adapted to prisms when young, and had
    readjusted after the prisms were removed, could adapt again as adults, but only to a shift in the
    same direction as the original one. Anatomical study showed that the additional neural connections
    they had grown as juveniles were still in place, although inactive. Second, adults with no such
    history achieved substantial adjustment when the shift was introduced in increments of a few
    degrees, each small enough to fall within the range of their existing connections. Adults that had
    to catch live prey also adjusted several times as much as those that were fed dead mice, as the
    adults in the original experiments had been.
  questions:
    - id: head
      difficulty: -0.7
      stem:
        The passage suggests that if a growing owl continued to interpret differences in the arrival times
        of sounds just as it had as a small chick, the owl would
      key:
        text: misjudge where sounds were coming from
        reason: follows because a larger head changes the time difference for a given direction.
      distractors:
        - text: judge the direction of a sound correctly but not its distance
          reason: reverses the matter, since direction is what the difference in arrival times indicates.
        - text: compensate with small movements of its eyes
          reason: conflicts with the statement that an owl's eyes are nearly immobile in its skull.
        - text: err consistently toward its right side
          reason: borrows the effect of the prisms; a growing head favors neither side over the other.
        - text: fail to notice faint sounds
          reason: concerns the sensitivity of hearing, whereas head size affects only how timing is interpreted.
      solution:
        The first paragraph says that the time difference for a given direction depends on head size
        and that the head doubles as the chick grows. A bird that kept its early interpretation would be
        applying an outdated scale, so it would assign sounds to the wrong directions.
    - id: vision
      difficulty: 1
      stem:
        The behavior of the young owls that wore prisms for several weeks most strongly supports which of
        the following conclusions?
      key:
        text: An owl's brain adjusts hearing to agree with sight, whichever of them is right.
        reason: explains why accurate hearing was changed to match distorted vision.
      distractors:
        - text: An owl's brain adjusts whichever sense has been leading it into error.
          reason: describes the useful outcome that did not occur, for hearing had been the accurate sense.
        - text: An owl's brain settles a conflict between the senses by a compromise.
          reason: has each sense giving ground, whereas only the response to sounds was altered.
        - text: An owl's brain defers to sight only while there is light to see by.
          reason: overlooks that the owls turned to the right of sounds even in total darkness.
        - text: An owl's brain uses sight to calibrate hearing only if sight is reliable.
          reason: conflicts with the result, in which hearing was recalibrated to match distorted sight.
      solution:
        Note which sense was wrong and which one changed. The prisms distorted vision and left hearing
        accurate. Yet after some weeks the owls mislocated sounds in the same direction, even in the
        dark. Hearing had been recalibrated to agree with vision, so vision serves as the standard.
    - id: leftward
      difficulty: 1.4
      stem:
        It can be inferred that an adult owl that had adapted to the rightward prisms when young would, if
        abruptly fitted with prisms that shifted its vision twenty degrees to the left, most likely
      key:
        text: show little or no adjustment to the new prisms
        reason: is right because its extra connections serve only a rightward shift.
      distractors:
        - text: adapt about as fully as it had to the original prisms when young
          reason: assumes a general flexibility, but the benefit is limited to the original direction.
        - text: adapt more slowly than before but in the end just as fully
          reason: assumes a general flexibility, though such owls readapted only in the original direction.
        - text: adjust at first in the direction that it had learned when young
          reason: has any prisms reviving the old connections, which served only for the matching shift.
        - text: adjust about halfway
          reason:
            predicts substantial adjustment, which adults without suitable connections achieved only under
            special conditions.
      solution:
        'Early experience leaves a particular set of connections and not a general talent for
        adjusting: such owls adapt again "only to a shift in the same direction." Faced with a large,
        sudden shift the other way, the bird has nothing to reuse and should adjust very little, like
        any other adult.'
    - id: original
      difficulty: 0.5
      stem: The author would most likely agree that the original experiments on adult owls
      key:
        text: made the birds seem less able to adjust to prisms than they really are
        reason: follows from the better results with gradual shifts and live prey.
      distractors:
        - text: used a shift too slight to overcome established connections
          reason: has it backward, since adults adjusted when the shift came in smaller steps.
        - text: confused the loss of connections with their inactivity
          reason: applies a finding about owls trained when young to adults that had no such history.
        - text: were distorted by the birds' need to hunt
          reason: conflicts with the statement that the adults in those experiments were fed dead mice.
        - text: found an effect of age that was really an effect of diet
          reason: goes too far; hunting increased adjustment but is not said to erase the age difference.
      solution:
        The first adults received the whole twenty-degree shift at once and were fed dead mice. Later
        work showed that adults adjust considerably when the shift comes in small steps or when they
        must hunt. The early result thus reflected the procedure as well as the birds' age.
- id: cautious-buyers
  text: >-
    The textbook theory of insurance markets makes a clear prediction. People know things about their
    own risks that insurers do not; those who expect trouble buy more coverage; and so, among customers
    who are charged the same price, the heavily insured should prove to have more losses. In the market
    for life annuities, which pay a fixed income until the purchaser dies, the prediction holds: buyers
    outlive otherwise similar people who do not buy. In several other markets, however, researchers have
    found no relation between coverage and losses, and some have concluded that customers in those
    markets have no private knowledge of consequence.


    Economist Hana Lindqvist's study of insurance for nursing-home care suggests a different reading.
    Using a survey that had asked older adults to estimate their chances of entering a nursing home, she
    found that the answers predicted later admissions even after she had allowed for everything that
    insurers ask on their applications. Those who gave high estimates were also more likely to buy
    coverage. Yet policyholders as a whole entered nursing homes no more often than anyone else. The
    explanation was a second group of buyers, identifiable by such habits as wearing seat belts and
    keeping appointments for medical screening. These people bought insurance because they disliked
    uncertainty of any kind, and the same temperament kept them unusually healthy.


    It might seem that, since the two groups offset each other, the market works as well as if neither
    existed. But a single premium, set to cover the average buyer's costs, is a bargain for one group
    and a poor value for the other. And people who are at low risk but are not especially anxious, who
    would gladly insure at a price that reflected their own prospects, remain uninsured. An insurer's
    books can be in perfect balance while its market serves many people badly.
  questions:
    - id: annuity
      difficulty: 0.6
      stem:
        It can be inferred from the passage that, from the standpoint of a company that sells life
        annuities, a high-risk customer is one who
      key:
        text: enjoys better health than the company has any reason to expect
        reason: is costly because the company must keep paying until the customer dies.
      distractors:
        - text: has a serious illness unknown to the company
          reason: would be a bad risk for life insurance but a profitable annuity customer.
        - text: dislikes uncertainty less than most buyers do
          reason: borrows from the nursing-home study, where it was the anxious who stayed healthy.
        - text: grows careless once insured
          reason: describes conduct that would shorten life and so reduce what the company must pay.
        - text: buys at an unusually advanced age
          reason: describes a customer with fewer years left in which to collect the fixed income.
      solution:
        The theory says that the heavily insured will generate more losses, and the author counts the
        long lives of annuity buyers as confirming it. That makes sense only if long life is the
        insurer's loss. An annuity pays until death, so the longer the customer lives, the more it
        costs.
    - id: remove
      difficulty: 1.5
      stem:
        Lindqvist's findings suggest that if the second group of buyers were excluded from her data, the
        remaining policyholders would be found to
      key:
        text: have an above-average rate of admission to nursing homes
        reason: follows once the healthy buyers who offset them are taken away.
      distractors:
        - text: enter nursing homes about as often as comparable people without coverage
          reason: describes the two groups combined, not the first group alone.
        - text: be poorer judges of their own risk than the excluded group
          reason: conflicts with the finding that people's own estimates predicted their later admissions.
        - text: have risks that their applications had already revealed
          reason:
            overlooks that their estimates predicted admissions even after allowing for everything on the
            applications.
        - text: be paying more than their own risk warrants
          reason: describes the excluded cautious buyers; for the rest the premium is a bargain.
      solution:
        Policyholders as a whole have an ordinary rate of admission, and they consist of two groups.
        The cautious group is unusually healthy, so the rest must be unusually likely to need care.
        Without the cautious buyers, the pattern that the textbook theory predicts would reappear.
    - id: researchers
      difficulty: 1
      stem:
        Lindqvist would most likely say that the researchers mentioned at the end of the first paragraph
        erred in assuming that
      key:
        text: customers' private knowledge would have to show up as greater losses among the insured as a whole
        reason: is the step that fails when another kind of buyer masks the effect.
      distractors:
        - text: customers who expect to suffer a loss are more inclined than other customers to purchase coverage
          reason: is a claim that her own survey confirms.
        - text: customers' private knowledge would be too vague to predict their actual losses
          reason: is not their premise; they inferred a lack of knowledge from the missing relation.
        - text: a relation between coverage and losses must mean that coverage makes people careless
          reason: concerns how to read a relation that these researchers did not find at all.
        - text: people who take precautions do so as a substitute for buying insurance
          reason: attributes to them a view about cautious buyers, whom they simply failed to consider.
      solution:
        The researchers went from "no relation between coverage and losses" to "no private knowledge."
        Lindqvist found the same lack of relation in a market where people demonstrably did have private
        knowledge and acted on it. So she accepts their data and rejects the link between the data and
        the conclusion.
    - id: value
      difficulty: -0.5
      stem: The passage suggests that the buyers who habitually wear seat belts and keep screening
        appointments
      key:
        text: are charged more than their risk warrants
        reason: follows because they are healthier than the average buyer on whom the premium is based.
      distractors:
        - text: judge their own risk less accurately than other buyers do
          reason: mistakes their motive, which is a dislike of uncertainty and not a faulty estimate.
        - text: become less careful about their health after they have obtained coverage
          reason: describes a change in behavior that the passage never reports.
        - text: end up needing more care because they live longer
          reason: conflicts with their role in offsetting the high admissions of the other group.
        - text: are subsidized by other policyholders
          reason: reverses the flow, since the single premium is a poor value for healthy buyers.
      solution:
        These buyers are unusually healthy, yet they pay a single premium set to cover the average
        buyer's costs. The author says that such a premium is a bargain for one group and a poor value
        for the other. The healthy group is the one that overpays.
- id: remembered-ancestors
  text: >-
    Among the Daru, herders who until recently kept no written records, every man can recite his descent
    from the founder of his clan. The recitations matter: rights to wells, and obligations to help pay
    compensation for injuries, depend on how closely two families are related. When anthropologist Celia
    Marchetti collected genealogies in the 1990s, she found that they were almost uniformly eleven
    generations deep. So were the genealogies that a colonial officer had written down in the same camps
    eighty years, or about three generations, earlier.


    Comparing the two sets, Marchetti found that the founders and their sons, after whom the major
    divisions of each clan are named, were unchanged. The most recent four generations in each set
    agreed with such independent evidence as she could find. The losses had occurred in between. An
    ancestor who had left only one line of descendants, and who therefore marked no point at which
    living groups diverged, was especially likely to have vanished. There had also been additions. A
    family described by the officer as refugees from another region, permitted to use a certain well as
    a courtesy, appeared in the 1990s as descendants of a younger brother of the man who dug it.


    Marchetti's informants were not lying, and they vigorously condemned anyone they suspected of
    tampering with a pedigree. Each small adjustment had presumably seemed, to those who made it, the
    correction of an error: since these people share our well, they must be our kin, and an account that
    omits them must be faulty.


    Government courts have lately begun to treat the officer's notebooks as authoritative in disputes
    over water, on the ground that they are older and thus closer to the truth. Marchetti doubts that
    the notebooks are any more faithful to the remote past than are the recitations of today. What they
    preserve, she says, is the distribution of rights in one particular decade.
  questions:
    - id: depth
      difficulty: 0.2
      stem: The fact that the two sets of genealogies were of the same depth most directly suggests that
      key:
        text: some ancestors had been dropped from the recitations in the years between the two
        reason: explains how three more generations could pass without any lengthening.
      distractors:
        - text: the earliest generations were forgotten as new ones were added
          reason: puts the losses at the top, though the founders and their sons were unchanged.
        - text: the officer's written record had fixed the form of the later recitations
          reason: cannot explain equal depth, since three new generations would have been added to it.
        - text: recitation preserves a pedigree about as faithfully as writing does
          reason: ignores that a faithful pedigree would have grown by three generations in eighty years.
        - text:
            the Daru did not add a person's name to a genealogy until several generations after that person's
            death
          reason: conflicts with the accuracy of the most recent four generations.
      solution: About three generations passed between the two collections, so faithfully preserved
        genealogies would have grown from eleven to fourteen. They stayed at eleven while keeping the
        same founders and adding the recent names. Roughly three generations must therefore have been
        lost along the way.
    - id: survive
      difficulty: 0.7
      stem:
        The passage suggests that which of the following ancestors, each seven generations removed from
        the living, would be most likely to be retained in Daru recitations?
      key:
        text: One who had just two sons, each of whom has a few descendants living today
        reason: marks a point at which living groups diverge and so remains useful.
      distractors:
        - text: One whose only son became the forefather of a very large number of families
          reason: has many descendants but only one line, so the son can stand in his place.
        - text: One who is the sole link between a large living group and the founder
          reason: marks no point at which groups diverge, and such links were the likeliest to vanish.
        - text: One whose many sons divided his herds, though only one line survives
          reason: left a single line, so he marks no division among groups that are living.
        - text: One whose existence independent records confirm
          reason: relies on outside evidence, which played no part in what the Daru recited.
      solution:
        'Ancestors in the middle generations tended to vanish if they left only one line and so
        "marked no point at which living groups diverged." Reverse this: an ancestor is kept when he is
        the fork that defines how two existing groups are related. The number of descendants is not what
        counts.'
    - id: direction
      difficulty: 1.6
      stem:
        The passage most strongly supports which of the following statements about the relation between
        kinship and rights to wells among the Daru?
      key:
        text: Families that have long shared a well may come to be regarded as kin.
        reason: fits the refugees who became kin after years of sharing a well.
      distractors:
        - text:
            Although kinship is said to be the basis of such rights, most Daru privately regard the
            genealogies as fictions.
          reason: conflicts with the informants' sincerity and their anger at tampering.
        - text: Families that cease to use a well keep their rights to it as long as the kinship is remembered.
          reason: concerns lapsed use, a case on which the passage offers no evidence either way.
        - text: Rights to wells change more slowly than the genealogies that are cited to justify them.
          reason: reverses the order, since use of the well changed first and the genealogy followed.
        - text: Disputes over wells are what keep the genealogies accurate.
          reason: takes the condemnation of tampering as effective, though the genealogies changed all the same.
      solution:
        'The first paragraph gives the official direction: descent determines rights. The refugees
        show the reverse: they used a well first and acquired an ancestor afterward. The reasoning
        "since these people share our well, they must be our kin" shows that practice can reshape the
        genealogy without anyone''s intending to deceive.'
    - id: courts
      difficulty: 1.2
      stem:
        Marchetti would most likely expect the courts' reliance on the officer's notebooks to have which
        of the following effects?
      key:
        text: Weakening the claims of families whose ties to a well are comparatively recent
        reason: follows if the notebooks freeze the arrangements of one past decade.
      distractors:
        - text: Bringing rights closer to actual descent at the cost of upsetting custom
          reason: assumes that the notebooks are truer to the remote past, which Marchetti doubts.
        - text: Favoring the clans' major divisions over their smaller branches
          reason: invents a rivalry; the notebooks favor one decade's rights, whatever the size of the group.
        - text: Turning what the officer recorded as a courtesy into a right
          reason: describes what the recitations did for the refugees, which the notebooks would undo.
        - text: Making it easier for rights to water to be adjusted as the circumstances of families change
          reason: describes the oral system, whose flexibility a fixed text would remove.
      solution:
        Oral genealogies kept adjusting to match who actually shared each well. The notebooks, in
        Marchetti's view, merely capture "the distribution of rights in one particular decade."
        Enforcing them would favor that decade's arrangements over all that have developed since, at the
        expense of families absorbed later.
