- id: reeling-wages
  text: >-
    The silk-reeling mills that supplied Japan's leading export in the early twentieth century were
    staffed almost entirely by young women from farming villages. A recruit's contract was signed by her
    father, who received an advance against her earnings; the balance was paid at the end of the year.
    Because the work required little strength and the workers seldom stayed beyond their early twenties,
    it has often been classed as unskilled. The mills' own conduct suggests otherwise. They sent agents
    to lure away one another's experienced reelers, offering to repay the advances that the women's
    families owed, even as inexperienced applicants were being turned away.


    A reeler drew filaments from several cocoons at once and joined them into a single thread, adding a
    new filament whenever one thinned or broke. By hurrying she could produce more thread, but it would
    be uneven, and she would waste more of the cocoons, which accounted for some four-fifths of a mill's
    costs. Evenness had mattered little to the European hand weavers who were Japan's first foreign
    customers. It mattered greatly to the American factories that succeeded them, whose power looms
    stopped whenever a thread snapped. Mills that had once paid simply by weight of output began testing
    each woman's thread and adjusting her pay for its uniformity and for the quantity of cocoons
    consumed.


    Pay was calculated, moreover, not against a fixed standard but against the average performance of
    all the reelers in the mill, the total wage bill being set in advance. Reformers denounced this
    system for setting the women in a race that they could not collectively win. It did have one
    feature, however, that the reelers themselves were known to defend. The quality of cocoons varied
    greatly from season to season, and with a bad lot even the most careful worker could produce only
    mediocre thread.
  questions:
    - id: agents
      difficulty: -0.6
      stem: The passage suggests that the mills' efforts to recruit one another's workers are evidence that
      key:
        text: reeling was a skill that took time to acquire
        reason: explains why mills paid to get experienced women while rejecting beginners.
      distractors:
        - text: too few young women were willing to leave their villages for the mills
          reason: conflicts with the fact that inexperienced applicants were turned away.
        - text: advances did little to bind a reeler's family to the bargain
          reason:
            shifts attention to the contracts, whereas the poaching is cited to show the value of
            experience.
        - text: reelers' skills were of use only in the mill that had trained them
          reason: would remove any reason to lure an experienced reeler away from another mill.
        - text: mills preferred reelers who had no debts
          reason: conflicts with the mills' offers to repay the advances that the families owed.
      solution:
        The author cites the poaching to dispute the label "unskilled." If anyone could do the job
        equally well, a mill would simply hire the applicants at its gate. Paying off a rival's worker's
        debts instead makes sense only if experience brought skill worth paying for.
    - id: weight
      difficulty: 0.5
      stem:
        It can be inferred that paying reelers simply by weight of output became less satisfactory to the
        mills in part because of a change in
      key:
        text: the kind of loom on which the thread was woven
        reason: points to the shift from hand weavers to factories with power looms.
      distractors:
        - text: the share of a mill's costs that went to cocoons
          reason: cites a real reason to discourage waste, but that share is never said to have changed.
        - text: the ease with which thread could be tested
          reason: supposes a new testing method, though testing is presented as a response to new customers.
        - text: the speed of the mills' own machinery
          reason: puts the new machinery in the mills, when it belonged to the American buyers.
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
        text: the reelers would have earned about what they did before
        reason: follows from pay based on relative standing and a wage bill fixed in advance.
      distractors:
        - text: each reeler's pay would have risen, though by less than her output
          reason: allows some increase, but the total wage bill was set in advance.
        - text: the most experienced reelers would have gained at the expense of the newest
          reason: requires a change in relative standing, but all improved equally.
        - text: pay would have risen that year and the standard the next
          reason: describes a fixed standard revised later, whereas pay was measured against the current average.
        - text: differences in pay would have depended more on luck
          reason: supposes a change in relative standing, which an equal improvement leaves as it was.
      solution:
        Each woman was paid according to how she compared with the mill's average, and the total was
        set beforehand. If all improved equally, no one's position would change and there would be no
        more money to divide. That is why reformers called it a race that they could not collectively
        win.
    - id: defend
      difficulty: 1.4
      stem: The feature of the pay system that the reelers "were known to defend" was most likely that it
      key:
        text: kept their pay from falling when a season's cocoons were poor
        reason: follows because bad cocoons lowered the average along with each woman's results.
      distractors:
        - text: kept the mill from raising its standard when they improved
          reason: reverses the system, in which the standard rose automatically with the average performance.
        - text: let them share in the gains from an unusually good season
          reason: forgets that the total wage bill was set in advance, whatever the season.
        - text: rewarded care even when it came at the expense of speed
          reason: describes the testing of thread and ignores the closing remark about bad lots.
        - text: gave the most careful workers the best cocoons
          reason: invents a way of allotting cocoons, which varied by season for everyone alike.
      solution:
        The last sentence is the clue. Under a fixed standard, a bad lot of cocoons would cut
        everyone's pay through no fault of her own. When pay depends on the mill's average, a misfortune
        shared by all drops out of the comparison, so the system protected the women from that risk.
- id: hunters-shares
  text: >-
    Among the Oru, who live by foraging in a tropical savanna, a man who kills a large antelope does not
    control its distribution. The carcass is divided in public, and the hunter's household receives no
    more than any other. Small game, honey, and roots, by contrast, belong to whoever obtains them.
    Anthropologists have commonly explained such sharing as a form of insurance. A hunter of large
    animals succeeds on perhaps one day in thirty, and a carcass spoils long before one family can eat
    it; by giving meat away today, he establishes a claim on the kills of others.


    Lucan Abara, who recorded every transfer of food in an Oru camp for two years, doubts that this is
    the whole explanation. Some men, he found, supplied many times as much meat as others, year after
    year, and a few never hunted at all. Yet the households of the best hunters received no more from
    other men's kills than did the households of the idle. Abara also calculated that a man who devoted
    himself to snaring small animals would bring in less meat in total but would deliver more, and more
    regularly, to his own children. Nearly all Oru men nevertheless pursue large game. Abara proposes
    that they do so because it is difficult, and because a distribution that draws the entire camp
    ensures that everyone knows who succeeded. Good hunters are sought as allies and are heeded in
    disputes.


    His critics respond that repayment need not be made in meat, or soon. One of them, returning to the
    same camp a decade later, observed that when men were disabled by illness or injury, those who had
    been notable hunters were brought roots and honey for months, while others were urged after a few
    weeks to go and stay with relatives. Abara replies that this is just the sort of favor that admired
    people everywhere receive.
  questions:
    - id: roots
      difficulty: -0.2
      stem:
        The insurance explanation described in the first paragraph implies that roots are not shared among
        the Oru most likely because
      key:
        text: they can be found on almost any day
        reason: removes the unpredictability that is said to make sharing worthwhile.
      distractors:
        - text: they are too hard to obtain for anyone to have a surplus
          reason: makes roots scarce, though on this account unreliable foods are the ones that get shared.
        - text: giving them away would earn a person little admiration
          reason: applies Abara's account of reputation, while the question asks about the insurance account.
        - text: they are usually gathered out of sight of the rest of the camp
          reason: suggests concealment, which the explanation does not invoke.
        - text: they spoil before they can be divided
          reason: reverses the logic, since quick spoilage is given as a reason for sharing.
      solution:
        The insurance account says that large game is shared because success is rare and the yield is
        too big to use at once. By the same logic, foods that are kept should be those that come in
        steady, manageable amounts. A forager who finds roots reliably has no risk to insure against.
    - id: expected
      difficulty: 0.9
      stem:
        It can be inferred that Abara would have regarded the insurance explanation as more adequate if he
        had found that
      key:
        text: men who seldom contributed meat received less of it from others
        reason: would show that giving meat really does establish a claim to receive it.
      distractors:
        - text: the best hunters were more often heeded in disputes than were other men of the same age
          reason: supports his own account, which is based on reputation.
        - text: hunters shared most generously when the whole camp was watching
          reason: would point to a concern for reputation, which is Abara's rival explanation.
        - text: the same few men supplied most of the meat in every year
          reason: is close to what he did find, and it made him doubt the insurance account.
        - text: households that never hunted were fed as well as any
          reason: repeats the finding that he regards as evidence against an exchange of claims.
      solution:
        "Insurance requires that benefits depend on contributions. Abara's objection is that they did
        not: the idle received as much as the best hunters. Reverse that finding, so that those who give
        little get little, and his main reason for doubt would disappear."
    - id: snare
      difficulty: 1.1
      stem:
        If Abara's calculations are correct, which of the following would result if one typical Oru hunter
        gave up large game for snaring while the other men continued as before?
      key:
        text: His own household would have more meat, and the other households would have less.
        reason: follows because he would keep his catch and still share in others' kills.
      distractors:
        - text: His own household would have less meat, but it would have meat more regularly.
          reason: confuses the smaller total catch with his children's portion, which would be larger.
        - text: Both his own household and the other households would have more meat.
          reason: overlooks that he would bring in less in total and share none of it.
        - text: His own household would have more small game but a smaller share of others' kills.
          reason: assumes a penalty, although even the households of the idle receive equal shares.
        - text: The camp would have more meat, but it would be less evenly divided.
          reason: conflicts with the calculation that snaring brings in less meat in total.
      solution:
        Small game belongs to whoever catches it, and Abara calculates that snaring would deliver more
        to a man's own children. The rest of the camp would lose its shares of his large kills and get
        none of his small ones. His family gains while everyone else loses.
    - id: agree
      difficulty: 0.6
      stem: The passage suggests that Abara and his critics would be most likely to agree that
      key:
        text: good hunters are treated better than other men in some respects
        reason: is common to an account based on status and one based on delayed repayment.
      distractors:
        - text: sharing would cease if it did not reduce the risk of hunger
          reason: states the insurance view, while Abara thinks that reputation gives a motive of its own.
        - text: the care given to disabled hunters is understood as the settling of a debt
          reason: is the critics' reading, whereas Abara attributes the care to admiration.
        - text: hunting serves a man's standing more than his security
          reason: states Abara's side of the dispute, which the critics' evidence on disability challenges.
        - text: transfers of meat even out over a long enough period
          reason: is claimed by neither, since the critics say that repayment need not be in meat.
      solution:
        Abara says that good hunters gain allies, influence and favors. The critics say that they are
        repaid with care when disabled. The two sides differ over whether to call this admiration or
        repayment, but both hold that the hunter gets something in return for what he supplies.
- id: loan-officers
  text: >-
    A bank deciding whether to lend to a small business can draw on two kinds of information. Some, such
    as audited earnings and records of repayment, can be written down and will mean the same thing to
    any reader. The rest, such as a loan officer's impression that an owner is the sort of person who
    would sell her house before defaulting, may be just as predictive but cannot be verified by anyone
    who was not in the room. In a small bank this hardly matters, since the person who forms the
    impression often makes the decision. In a large one, applications above a certain size are passed to
    superiors in another city.


    Economist Beatriz Ferreira studied a large bank that, for administrative reasons, raised the amount
    that officers in some of its branches could approve on their own authority. Officers in those
    branches soon began spending more time at applicants' premises, although their pay and their formal
    duties were unchanged. The total volume of their lending rose only slightly, and defaults fell. But
    borrowers with identical financial statements, who had previously been offered nearly identical
    terms, now received widely differing ones.


    Delegation has its hazards. An officer who has vouched for a borrower is reluctant to report that
    the borrower is faltering. The same bank therefore reassigns its officers every three years, and
    Ferreira noticed that the ratings that officers gave their own existing loans, ordinarily
    optimistic, became markedly more accurate in the last months before a scheduled transfer. An
    incoming officer, after all, has no reason to conceal a predecessor's mistakes, and problems look
    worse when someone else reveals them. The policy is not free, however. In the year after a transfer,
    lending declines to firms that lack audited accounts, though not to other firms.
  questions:
    - id: visits
      difficulty: 0.7
      stem:
        The passage suggests that, before their authority was increased, the officers in Ferreira's study
        spent less time at applicants' premises because
      key:
        text: their impressions carried little weight with those who decided on the loans
        reason: follows because impressions could not be conveyed to distant superiors.
      distractors:
        - text: they would not have been blamed for loans that their superiors approved
          reason: supplies a change in accountability, though their pay and formal duties stayed the same.
        - text: they were occupied in preparing written reports for their superiors
          reason: invents a burden of paperwork, and their formal duties did not change.
        - text: they feared seeming too close to the borrowers for whom they vouched
          reason: borrows a hazard of delegation, which is never said to have deterred visits.
        - text: they believed that financial statements were better predictors of default than impressions were
          reason: supposes a belief that a change in authority would not have altered.
      solution:
        A visit yields impressions that cannot be verified by anyone who was not there. While
        decisions were made in another city, gathering such impressions was largely wasted effort. Once
        officers could decide for themselves, the same information became usable, and they went out to
        get it.
    - id: terms
      difficulty: 0.3
      stem:
        It can be inferred that, after the change that Ferreira studied, borrowers with identical
        financial statements received differing terms most likely because officers were
      key:
        text: acting on what they had learned by visiting the borrowers
        reason: fits both the additional visits and the fall in defaults.
      distractors:
        - text: charging more to borrowers who had no other bank to turn to
          reason: would explain differing terms but neither the longer visits nor the fall in defaults.
        - text: less skilled than their superiors at interpreting financial statements
          reason: would predict worse lending results, not better ones.
        - text: protecting borrowers for whom they had earlier vouched
          reason: describes a hazard that would tend to raise defaults, which in fact fell.
        - text: competing with one another for new business
          reason: fits poorly with a total volume of lending that rose only slightly.
      solution:
        'Varying terms could reflect either better information or mere whim. The other results decide
        the matter: officers were visiting applicants more, and defaults went down. They were evidently
        distinguishing good risks from bad on the basis of things that do not appear in financial
        statements.'
    - id: ratings
      difficulty: 1.3
      stem:
        The change in officers' ratings shortly before a scheduled transfer most strongly suggests that,
        at other times, the officers
      key:
        text: knew of problems that they did not report
        reason: explains how accuracy could improve as soon as concealment became pointless.
      distractors:
        - text: had grown too close to borrowers to see their weaknesses
          reason: makes the optimism sincere, yet ratings improved as soon as exposure was near.
        - text: were unduly harsh in rating the loans that their predecessors had made
          reason: concerns inherited loans, and candor about those is not undue harshness.
        - text: gathered less information about their existing loans
          reason: supposes new information, whereas the passage credits the prospect of a successor's review.
        - text: expected successors to cover for them
          reason: conflicts with the remark that an incoming officer has no reason to conceal mistakes.
      solution:
        The approach of a transfer gives an officer no new information about borrowers. It changes
        only the incentive, since a successor will soon expose any problems. If ratings become accurate
        at that moment, the officers must have been able to rate accurately all along and have chosen
        not to.
    - id: cost
      difficulty: -0.5
      stem:
        The passage suggests that reassigning loan officers has which of the following disadvantages for
        the bank?
      key:
        text: What an officer has learned about some borrowers is lost at each transfer.
        reason: explains why lending falls only to firms that lack audited accounts.
      distractors:
        - text: Officers conceal more as the date of a transfer draws near.
          reason: reverses the finding that ratings became more accurate in the last months.
        - text: Incoming officers cut back lending to firms of every kind.
          reason: overlooks that lending declined only to the firms that lacked audited accounts.
        - text: Departing officers approve risky loans for which they will not be blamed.
          reason: describes a plausible abuse that the passage never reports.
        - text: The soundest borrowers follow their officers to other branches.
          reason: invents a movement of customers; the decline is among firms without audited accounts.
      solution:
        After a transfer, lending falls to firms without audited accounts but not to others. Those are
        the firms whose creditworthiness rests on an officer's personal impressions, which cannot be
        handed over in a file. When the officer leaves, that knowledge leaves too.
