- id: reeling-wages
  text: >-
    The silk-reeling mills that supplied Japan's leading export in the early twentieth century were
    staffed almost entirely by young women from farming villages. A recruit's contract was signed by
    her father, who received an advance against her earnings; the balance was paid at the end of the
    year. Because the work required little strength and the workers seldom stayed beyond their early
    twenties, it has often been classed as unskilled. The mills' own conduct suggests otherwise.
    They sent agents to lure away one another's experienced reelers, offering to repay the advances
    that the women's families owed, even as inexperienced applicants were being turned away.


    A reeler drew filaments from several cocoons at once and joined them into a single thread,
    adding a new filament whenever one thinned or broke. By hurrying she could produce more thread,
    but it would be uneven, and she would waste more of the cocoons, which accounted for some
    four-fifths of a mill's costs. Evenness had mattered little to the European hand weavers who
    were Japan's first foreign customers. It mattered greatly to the American factories that
    succeeded them, whose power looms stopped whenever a thread snapped. Mills that had once paid
    simply by weight of output began testing each woman's thread and adjusting her pay for its
    uniformity and for the quantity of cocoons consumed.


    Pay was calculated, moreover, not against a fixed standard but against the average performance
    of all the reelers in the mill, the total wage bill being set in advance. Reformers denounced
    this system for setting the women in a race that they could not collectively win. It did have
    one feature, however, that the reelers themselves were known to defend. The quality of cocoons
    varied greatly from season to season, and with a bad lot even the most careful worker could
    produce only mediocre thread.
  questions:
    - id: agents
      difficulty: -0.6
      stem:
        The passage suggests that the mills' efforts to recruit one another's workers are evidence
        that
      key:
        text: practice made a reeler considerably more valuable to her employer
        reason: explains why mills paid to get experienced women while rejecting beginners.
      distractors:
        - text: too few young women were willing to leave their villages for the mills
          reason: conflicts with the fact that inexperienced applicants were turned away.
        - text: most reelers were dissatisfied with the contracts that their fathers had signed
          reason: concerns the workers' feelings, whereas the evidence is about employers' conduct.
        - text: the work required more physical strength than is usually supposed
          reason: disputes a point that the author accepts; the issue is skill.
        - text: reelers commonly stayed in the industry until middle age
          reason: contradicts the statement that they seldom stayed beyond their early twenties.
      solution:
        The author cites the poaching to dispute the label "unskilled." If anyone could do the job
        equally well, a mill would simply hire the applicants at its gate. Paying off a rival's
        worker's debts instead makes sense only if experience brought skill worth paying for.
    - id: weight
      difficulty: 0.5
      stem:
        It can be inferred that paying reelers simply by weight of output became less satisfactory to
        the mills in part because of a change in
      key:
        text: the equipment used by those who bought the thread
        reason: points to the shift from hand weavers to factories with power looms.
      distractors:
        - text: the number of cocoons needed to make a single thread
          reason: names a feature of the process that is not said to have changed.
        - text: the age at which women typically began to work in the mills
          reason: concerns the workforce, whose makeup is described as constant.
        - text: the size of the advances that were demanded by workers' fathers
          reason: involves the timing of pay and not the way in which output was measured.
        - text: the standards of evenness that were applied by European hand weavers
          reason: misplaces the change; those weavers were succeeded by other customers.
      solution:
        Pay by weight rewards speed, and speed makes thread uneven. That was tolerable while the
        customers were hand weavers, but American power looms stopped whenever a thread snapped. The
        mills changed their pay system when the buyers' technology made evenness important.
    - id: race
      difficulty: 0.8
      stem:
        The passage suggests that if every reeler in a mill had improved her performance by the same
        amount in a given year, the result would have been that
      key:
        text: the mill would have benefited while the reelers' pay stayed about the same
        reason: follows from pay based on relative standing and a wage bill fixed in advance.
      distractors:
        - text: each reeler's pay would have risen in proportion to her improvement
          reason: assumes a fixed standard, which the passage says was not used.
        - text: the most experienced reelers would have gained at the expense of the newest
          reason: requires a change in relative standing, but all improved equally.
        - text: the mill's spending on cocoons would have risen as a share of its total costs
          reason: has no basis, since better performance included wasting fewer cocoons.
        - text: the reelers would have received the balance of their wages earlier
          reason: concerns the date of payment, which did not depend on performance.
      solution:
        Each woman was paid according to how she compared with the mill's average, and the total
        was set beforehand. If all improved equally, no one's position would change and there would
        be no more money to divide. That is why reformers called it a race that they could not
        collectively win.
    - id: defend
      difficulty: 1.4
      stem: The feature of the pay system that the reelers "were known to defend" was most likely that it
      key:
        text: shielded their earnings from a misfortune that affected them all
        reason: follows because bad cocoons lowered the average along with each woman's results.
      distractors:
        - text: allowed the most careful workers to claim the best cocoons
          reason: invents a way of allocating materials that the passage does not describe.
        - text: gave them additional pay in seasons when the cocoons were of unusually high quality
          reason: conflicts with a total wage bill that was fixed in advance.
        - text: excused them from having their thread tested whenever a lot of cocoons was bad
          reason: supposes a suspension of testing, which relative pay made unnecessary.
        - text: guaranteed that a careless worker would earn as much as a careful one in a poor season
          reason: goes too far; differences among workers using the same cocoons still counted.
      solution:
        The last sentence is the clue. Under a fixed standard, a bad lot of cocoons would cut
        everyone's pay through no fault of her own. When pay depends on the mill's average, a
        misfortune shared by all drops out of the comparison, so the system protected the women from
        that risk.
- id: hunters-shares
  text: >-
    Among the Oru, who live by foraging in a tropical savanna, a man who kills a large antelope does
    not control its distribution. The carcass is divided in public, and the hunter's household
    receives no more than any other. Small game, honey, and roots, by contrast, belong to whoever
    obtains them. Anthropologists have commonly explained such sharing as a form of insurance. A
    hunter of large animals succeeds on perhaps one day in thirty, and a carcass spoils long before
    one family can eat it; by giving meat away today, he establishes a claim on the kills of others.


    Lucan Abara, who recorded every transfer of food in an Oru camp for two years, doubts that this
    is the whole explanation. Some men, he found, supplied many times as much meat as others, year
    after year, and a few never hunted at all. Yet the households of the best hunters received no
    more from other men's kills than did the households of the idle. Abara also calculated that a
    man who devoted himself to snaring small animals would bring in less meat in total but would
    deliver more, and more regularly, to his own children. Nearly all Oru men nevertheless pursue
    large game. Abara proposes that they do so because it is difficult, and because a distribution
    that draws the entire camp ensures that everyone knows who succeeded. Good hunters are sought as
    allies and are heeded in disputes.


    His critics respond that repayment need not be made in meat, or soon. One of them, returning to
    the same camp a decade later, observed that when men were disabled by illness or injury, those
    who had been notable hunters were brought roots and honey for months, while others were urged
    after a few weeks to go and stay with relatives. Abara replies that this is just the sort of
    favor that admired people everywhere receive.
  questions:
    - id: roots
      difficulty: -0.2
      stem:
        The insurance explanation described in the first paragraph implies that roots are not shared
        among the Oru most likely because
      key:
        text: a person who searches for them can count on finding some
        reason: removes the unpredictability that is said to make sharing worthwhile.
      distractors:
        - text: they are considered less desirable than the meat of large animals
          reason: appeals to taste, which plays no part in the insurance explanation.
        - text: they spoil more quickly than a carcass does
          reason: would, by that explanation, be a reason to share them.
        - text: they are usually gathered out of sight of the rest of the camp
          reason: suggests concealment, which the explanation does not invoke.
        - text: gathering them does little to enhance a person's reputation
          reason: draws on Abara's account and not on the insurance account.
      solution:
        The insurance account says that large game is shared because success is rare and the yield
        is too big to use at once. By the same logic, foods that are kept should be those that come
        in steady, manageable amounts. A forager who finds roots reliably has no risk to insure
        against.
    - id: expected
      difficulty: 0.9
      stem:
        It can be inferred that Abara would have regarded the insurance explanation as more adequate
        if he had found that
      key:
        text: men who seldom contributed meat were given smaller portions when others made a kill
        reason: would show that giving meat really does establish a claim to receive it.
      distractors:
        - text: the best hunters were more often heeded in disputes than were other men of the same age
          reason: supports his own account, which is based on reputation.
        - text: the differences among men in hunting success persisted for even longer than two years
          reason: would make the flow of meat more one-sided and less like insurance.
        - text: the hunter's name was announced whenever a carcass was divided
          reason: suggests publicity, which is central to his rival explanation.
        - text: snaring small animals was an even more reliable source of food than he calculated
          reason: would deepen the puzzle of why men hunt large game at all.
      solution:
        "Insurance requires that benefits depend on contributions. Abara's objection is that they
        did not: the idle received as much as the best hunters. Reverse that finding, so that those
        who give little get little, and his main reason for doubt would disappear."
    - id: snare
      difficulty: 1.1
      stem:
        If Abara's calculations are correct, which of the following would result if one typical Oru
        hunter gave up large game for snaring while the other men continued as before?
      key:
        text: His own household would have more meat, and the other households would have less.
        reason: follows because he would keep his catch and still share in others' kills.
      distractors:
        - text: His own household would have less meat, and the other households would have more.
          reason: reverses the calculation that snaring delivers more to a man's own children.
        - text: Both his own household and the other households would have more meat.
          reason: overlooks that he would bring in less in total and share none of it.
        - text: His own household would be excluded from the division of large animals.
          reason: conflicts with the finding that even the idle received equal shares.
        - text: The total amount of meat that was eaten in the camp would be unchanged.
          reason: ignores that snaring yields less meat in total.
      solution:
        Small game belongs to whoever catches it, and Abara calculates that snaring would deliver
        more to a man's own children. The rest of the camp would lose its shares of his large kills
        and get none of his small ones. His family gains while everyone else loses.
    - id: agree
      difficulty: 0.6
      stem: The passage suggests that Abara and his critics would be most likely to agree that
      key:
        text: successful hunters obtain some benefit from providing meat to others
        reason: is common to an account based on status and one based on delayed repayment.
      distractors:
        - text: two years is long enough to observe all of the consequences of sharing
          reason: is denied by the critics, who say that repayment need not come soon.
        - text: the care given to disabled hunters is understood as the settling of a debt
          reason: is the critics' reading, whereas Abara attributes the care to admiration.
        - text: men hunt large animals mainly in order to display their abilities
          reason: is Abara's proposal, which the critics do not accept.
        - text: gifts of meat are eventually repaid with roughly equal amounts of meat
          reason: is claimed by neither side once Abara's records are taken into account.
      solution:
        Abara says that good hunters gain allies, influence and favors. The critics say that they
        are repaid with care when disabled. The two sides differ over whether to call this
        admiration or repayment, but both hold that the hunter gets something in return for what he
        supplies.
- id: loan-officers
  text: >-
    A bank deciding whether to lend to a small business can draw on two kinds of information. Some,
    such as audited earnings and records of repayment, can be written down and will mean the same
    thing to any reader. The rest, such as a loan officer's impression that an owner is the sort of
    person who would sell her house before defaulting, may be just as predictive but cannot be
    verified by anyone who was not in the room. In a small bank this hardly matters, since the
    person who forms the impression often makes the decision. In a large one, applications above a
    certain size are passed to superiors in another city.


    Economist Beatriz Ferreira studied a large bank that, for administrative reasons, raised the
    amount that officers in some of its branches could approve on their own authority. Officers in
    those branches soon began spending more time at applicants' premises, although their pay and
    their formal duties were unchanged. The total volume of their lending rose only slightly, and
    defaults fell. But borrowers with identical financial statements, who had previously been
    offered nearly identical terms, now received widely differing ones.


    Delegation has its hazards. An officer who has vouched for a borrower is reluctant to report
    that the borrower is faltering. The same bank therefore reassigns its officers every three
    years, and Ferreira noticed that the ratings that officers gave their own existing loans,
    ordinarily optimistic, became markedly more accurate in the last months before a scheduled
    transfer. An incoming officer, after all, has no reason to conceal a predecessor's mistakes, and
    problems look worse when someone else reveals them. The policy is not free, however. In the year
    after a transfer, lending declines to firms that lack audited accounts, though not to other
    firms.
  questions:
    - id: visits
      difficulty: 0.7
      stem:
        The passage suggests that, before their authority was increased, the officers in Ferreira's
        study spent less time at applicants' premises because
      key:
        text: what they learned there was unlikely to affect the decisions made on the applications
        reason: follows because impressions could not be conveyed to distant superiors.
      distractors:
        - text: they were paid according to the number of applications that they processed
          reason: invents a pay scheme, and pay did not change when behavior did.
        - text: their formal duties did not at that time include visiting applicants
          reason: conflicts with the statement that their duties were unchanged.
        - text: their superiors preferred to visit the larger applicants in person
          reason: has no support; the superiors were in another city.
        - text:
            they believed that financial statements were better predictors of default than impressions
            were
          reason: supposes a belief that a change in authority would not have altered.
      solution:
        A visit yields impressions that cannot be verified by anyone who was not there. While
        decisions were made in another city, gathering such impressions was largely wasted effort.
        Once officers could decide for themselves, the same information became usable, and they went
        out to get it.
    - id: terms
      difficulty: 0.3
      stem:
        It can be inferred that, after the change that Ferreira studied, borrowers with identical
        financial statements received differing terms most likely because officers were
      key:
        text: taking account of real differences that the statements did not reveal
        reason: fits both the additional visits and the fall in defaults.
      distractors:
        - text: favoring their personal acquaintances without regard to the risk of default
          reason: is hard to reconcile with the finding that defaults fell.
        - text: less skilled than their superiors at interpreting financial statements
          reason: would predict worse lending results, not better ones.
        - text: trying to increase the volume of their lending as quickly as possible
          reason: conflicts with the merely slight rise in volume.
        - text: following new guidelines issued by the bank
          reason: invents instructions; only the approval limit changed.
      solution:
        'Varying terms could reflect either better information or mere whim. The other results
        decide the matter: officers were visiting applicants more, and defaults went down. They were
        evidently distinguishing good risks from bad on the basis of things that do not appear in
        financial statements.'
    - id: ratings
      difficulty: 1.3
      stem:
        The change in officers' ratings shortly before a scheduled transfer most strongly suggests
        that, at other times, the officers
      key:
        text: knew more about their borrowers' difficulties than they reported
        reason: explains how accuracy could improve as soon as concealment became pointless.
      distractors:
        - text: lacked the experience needed to recognize that a borrower was faltering
          reason: attributes to ignorance what the passage attributes to reluctance.
        - text: were unduly harsh in rating the loans that their predecessors had made
          reason: concerns inherited loans, and candor about those is not undue harshness.
        - text: did not know the date on which they would next be assigned to a new branch
          reason: is unlikely with transfers scheduled every three years.
        - text: spent too little time visiting the firms to which they had already lent money
          reason: supposes missing information, although the author's explanation is about incentives.
      solution:
        The approach of a transfer gives an officer no new information about borrowers. It changes
        only the incentive, since a successor will soon expose any problems. If ratings become
        accurate at that moment, the officers must have been able to rate accurately all along and
        have chosen not to.
    - id: cost
      difficulty: -0.5
      stem:
        The passage suggests that reassigning loan officers has which of the following disadvantages
        for the bank?
      key:
        text: Knowledge about certain borrowers is lost because it cannot be passed on in writing.
        reason: explains why lending falls only to firms that lack audited accounts.
      distractors:
        - text: Incoming officers tend to conceal the errors made by their predecessors.
          reason: contradicts the statement that they have no reason to do so.
        - text: Firms with audited accounts take their business to smaller banks.
          reason: conflicts with the finding that lending to such firms does not decline.
        - text: Departing officers approve risky loans for which they will not be blamed.
          reason: describes a plausible abuse that the passage never reports.
        - text: Records of repayment are often mislaid when a new officer takes over.
          reason: would affect all borrowers and not just those without audits.
      solution:
        After a transfer, lending falls to firms without audited accounts but not to others. Those
        are the firms whose creditworthiness rests on an officer's personal impressions, which
        cannot be handed over in a file. When the officer leaves, that knowledge leaves too.
