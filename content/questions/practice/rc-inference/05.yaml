- id: vanishing-crystals
  text: >-
    Many compounds can crystallize in more than one arrangement. These arrangements, called polymorphs,
    consist of identical molecules and become indistinguishable once dissolved, but as solids they may
    differ markedly. At a given temperature and pressure only one is the most stable, and that one is
    also the least soluble, a matter of consequence for a drug that must dissolve during its few hours
    in the digestive tract.


    One might expect the most stable form to be the one that chemists encounter first. Often it is not.
    A crystal can grow only from a nucleus, a tiny cluster of molecules that have happened to fall into
    the proper arrangement, and the arrangement that is most stable in bulk may be the one least likely
    to arise by chance. A less stable form may therefore be manufactured for years without incident. But
    should a nucleus of the stabler form once appear, perhaps on the surface of an impurity that happens
    to mimic its structure, the obstacle is gone. The resulting crystals shed microscopic fragments,
    each a ready-made nucleus, which lodge in clothing and ventilation systems.


    The makers of the antifungal drug teravine learned this when, after four years of uneventful
    production, batches at one factory began to yield an unfamiliar polymorph. A second factory, on
    another continent and using different suppliers, was unaffected until shortly after it received a
    delegation of scientists from the first, who had come to find out what it was doing right.
    Thereafter neither plant could produce the original form by the established procedure.


    Chemists sometimes say that such a form has disappeared, but the laws of nature have not changed.
    The original teravine was eventually made again, by the old procedure, in a newly built laboratory
    whose staff had been instructed entirely by telephone.
  questions:
    - id: tablets
      difficulty: 0.9
      stem:
        It can be inferred that, compared with tablets made from the original form of teravine, otherwise
        identical tablets made from the unfamiliar polymorph would be likely to
      key:
        text: dissolve less completely while passing through a patient's digestive tract
        reason: follows because the form that takes over is the stabler and hence less soluble one.
      distractors:
        - text: have a different effect on fungi once the drug had dissolved
          reason: conflicts with the statement that polymorphs are indistinguishable in solution.
        - text: lose their potency sooner in storage
          reason: suggests instability, although the unfamiliar polymorph is the more stable of the two forms.
        - text: be more sensitive to traces of the other form
          reason: has it backward, since nuclei of the stabler form displace the less stable one.
        - text: contain a larger proportion of impurities
          reason: confuses an impurity's possible role in the first nucleus with the makeup of later tablets.
      solution:
        Two steps are needed. The teravine story illustrates a stabler form displacing a less stable
        one, so the unfamiliar polymorph is the stabler. The first paragraph ties greater stability to
        lower solubility and notes that this matters for a drug that must dissolve in the digestive
        tract.
    - id: visit
      difficulty: -0.8
      stem:
        The passage suggests that the second factory most likely began to produce the unfamiliar polymorph
        because
      key:
        text: it was contaminated by its visitors
        reason: joins the timing of the visit to the remark that fragments lodge in clothing.
      distractors:
        - text: it adopted a change in procedure that was meant to prevent the problem
          reason:
            invents a change; the visitors came to learn, and the established procedure itself stopped
            working.
        - text: it bought raw materials containing the same impurity as the first factory's
          reason: is made unlikely by the fact that the factories used different suppliers.
        - text: a nucleus was bound to arise there by chance in time
          reason:
            leaves unexplained why the trouble began just after the delegation from the first factory
            arrived.
        - text: it received samples for testing
          reason: supplies a shipment that is never mentioned; what arrived was a delegation of scientists.
      solution:
        The second paragraph says that crystals shed microscopic fragments that lodge in clothing and
        act as ready-made nuclei. The second factory had no trouble until people arrived from the
        affected one. The author leaves you to conclude that the visitors brought the seeds.
    - id: years
      difficulty: 1.3
      stem:
        The author would most likely agree that a long record of producing just one polymorph of a
        compound
      key:
        text: does not show that the polymorph is the most stable one
        reason: follows because the stablest form may be the slowest to arise by chance.
      distractors:
        - text: suggests that the polymorph is the least soluble, though not that it is the only one
          reason: amounts to calling it the most stable form, which years of production cannot establish.
        - text: says more about the purity of the materials than about the compound itself
          reason: makes too much of impurities, which are only one possible source of a new nucleus.
        - text: makes it progressively harder for a nucleus of any other polymorph to form
          reason: gives past production a protective effect that the passage never describes.
        - text: is no evidence that the polymorph forms nuclei readily
          reason: denies the one thing that such a record does suggest, since crystals need nuclei to grow.
      solution:
        Which form appears depends on how easily its nucleus arises, not on how stable it is, so a
        less stable form "may be manufactured for years without incident." Years of consistent results
        therefore cannot show that no stabler form exists. Neither do they show that one does.
    - id: telephone
      difficulty: 0.5
      stem:
        The eventual production of the original teravine in a new laboratory most strongly supports which
        of the following conclusions?
      key:
        text: The procedure had been failing because of where it was carried out.
        reason: explains why the same steps succeeded in a place with no link to the factories.
      distractors:
        - text: The procedure had depended on details that written instructions failed to convey.
          reason: misreads the use of the telephone, which kept out fragments and added nothing to the procedure.
        - text: The unfamiliar polymorph reverts to the original once its nuclei are removed.
          reason: has the stabler form changing back, whereas the laboratory simply never let it appear.
        - text:
            The original form could be made in the factories again if they were supplied with nuclei from the
            laboratory.
          reason: ignores the fragments of the stabler form that would still be present there.
        - text: The unfamiliar polymorph cannot arise without an impurity.
          reason: turns a possible origin of the first nucleus into a requirement that was never tested.
      solution:
        Compare the failure with the success. The procedure was the same; what differed was a new
        building and a staff that had no physical contact with the old plants. So nothing was wrong with
        the recipe itself. It failed only where the environment was contaminated with the stabler
        crystals.
- id: term-limits
  text: >-
    Advocates of limiting the number of terms that legislators may serve predicted that the reform would
    replace career politicians with ordinary citizens, loosen the grip of lobbyists, and make elections
    more competitive. Because some provinces of one federal republic adopted limits in the 1990s while
    others did not, political scientist Ruth Ekwall has been able to compare what followed.


    The newcomers, she finds, are no less likely than their predecessors to have held office before or
    to seek it afterward; they simply move among offices more quickly. Contests for vacant seats are
    indeed closer than contests involving an incumbent, and limits have produced more vacancies. But
    strong challengers who once would have taken on a sitting member now prefer to wait for the date on
    which the seat is certain to fall open, and averaged over all elections, margins of victory have not
    changed.


    The largest effect was one that neither side in the original debate had much discussed. Before the
    reform, legislatures in both groups of provinces altered governors' proposed budgets to about the
    same degree. Afterward, the alterations made by term-limited legislatures shrank by half, while
    those made elsewhere held steady. Governors were themselves subject to term limits in every province
    throughout the period, but they could draw on permanent departments staffed by specialists, and a
    committee chair with two years' experience is seldom able to tell when such specialists are
    exaggerating. Tellingly, the decline was slight in the few term-limited legislatures that maintain
    large research staffs of their own.


    As for lobbyists, they complain that their work has become harder, since friendships cultivated over
    many years are now regularly rendered worthless. Legislators in the same provinces, however, report
    relying on lobbyists for information more than their predecessors did. Ekwall sees no contradiction:
    having to introduce oneself more often is not the same as being listened to less.
  questions:
    - id: margins
      difficulty: 2
      stem:
        If Ekwall's findings are accurate, and if contests for vacant seats are about as close as they
        were before the reform, which of the following can be inferred about provinces that adopted term
        limits?
      key:
        text: Contests involving an incumbent have become less close.
        reason: is required if the overall average is unchanged despite more of the close contests.
      distractors:
        - text: Incumbents face their strongest challengers in their last permitted campaign.
          reason: conflicts with the finding that strong challengers wait for the seat to fall open.
        - text: The advantage of incumbency has shrunk, though incumbents still usually win.
          reason: would narrow the average margin still further, yet that average has not changed.
        - text: Contests involving an incumbent are about as close as they were before the reform.
          reason: would make the overall margin fall, given the larger share of close contests.
        - text: Vacant seats are too few to affect the average margin of victory.
          reason: dismisses the added vacancies, whose effect Ekwall shows being offset by challengers who wait.
      solution:
        Treat it as a weighted average. There are now more contests for vacant seats, which are the
        close kind, and that alone would lower the average margin. Since the average has not moved, the
        other kind must have become more lopsided, as the withdrawal of strong challengers would
        suggest.
    - id: staffs
      difficulty: 0.8
      stem:
        The passage suggests that term-limited legislatures make smaller changes to proposed budgets
        chiefly because their members
      key:
        text: know too little to dispute the departments' claims
        reason: fits both the inexperienced chairs and the exception for well-staffed legislatures.
      distractors:
        - text: serve for less time than the governors with whom they bargain
          reason:
            locates the advantage in governors' tenure, though governors were term-limited too and relied on
            specialists.
        - text: have delegated the review of budgets to their own research staffs
          reason: blames research staffs, when legislatures that have them showed only a slight decline.
        - text: have had too little time to form the alliances that amendments require
          reason: replaces the shortage of expertise that the passage describes with a shortage of allies.
        - text: have little interest in policies whose effects will be felt after they leave
          reason: proposes indifference, whereas the evidence points to a shortage of expertise.
      solution:
        Two clues point to the same cause. Inexperienced chairs cannot tell when the governor's
        specialists are exaggerating, and the decline nearly vanishes where legislatures have
        researchers of their own. If supplying expertise removes the effect, a lack of expertise is the
        likely source.
    - id: careers
      difficulty: -0.7
      stem:
        Ekwall's findings suggest that the legislators elected after term limits were adopted are, on the
        whole,
      key:
        text: as inclined to make a career of politics as their predecessors were
        reason: restates the finding that they are no less likely to hold and seek other offices.
      distractors:
        - text: new to politics but eager to remain in it
          reason: is half right, since the newcomers are no less likely to have held office before.
        - text: experienced in politics but unlikely to seek further office
          reason: is half right, since the newcomers are no less likely to seek office afterward.
        - text: more independent of lobbyists but less so of governors
          reason:
            conflicts with legislators' own reports that they rely on lobbyists more than their predecessors
            did.
        - text: weaker candidates than those who once challenged incumbents
          reason: overlooks that strong challengers still run, having merely waited for a seat to fall open.
      solution:
        Advocates expected citizens to replace career politicians. Ekwall finds that the newcomers are
        "no less likely" to have held office before or to seek it later and that they merely change
        offices faster. They are, in other words, career politicians still.
    - id: lobby
      difficulty: 0.4
      stem:
        Ekwall would most likely agree with which of the following statements about lobbyists in provinces
        that adopted term limits?
      key:
        text: They may be just as influential as they were before, despite having to work harder.
        reason: paraphrases her distinction between making introductions and being listened to.
      distractors:
        - text: Their influence depends more on personal friendship than legislators are willing to admit.
          reason: stresses friendships, which are now regularly lost even as reliance on lobbyists has grown.
        - text: Their account of the reform is less reliable than the legislators' account.
          reason: chooses between two reports that Ekwall regards as consistent with each other.
        - text: They have gained access to legislators but lost their trust.
          reason: reverses the pattern, as access takes more effort while legislators rely on them more.
        - text: They have shifted most of their attention from legislators to permanent officials.
          reason: invents a change of strategy; they are still introducing themselves to legislators.
      solution:
        Lobbyists say that the job is harder, and legislators say that they depend on lobbyists more.
        Ekwall "sees no contradiction," so she accepts both. Her last remark separates the cost of
        building relationships from the amount of influence that those relationships yield.
- id: iron-money
  text: >-
    The world's first government-issued paper money appeared in the early eleventh century, not in the
    commercial heartland of Song China but in the western province of Sichuan. The location is less
    surprising than it seems. To keep copper from leaking across the frontier to rival states, the
    government had barred bronze coins from the province and required it to use iron ones, which were
    worth about a tenth as much by weight. A purchase of fine silk might call for more iron than the
    buyer could carry. Merchants in the provincial capital took to leaving their coins with deposit
    houses and paying one another with the receipts.


    The houses soon noticed that only a fraction of the receipts were presented for payment at any one
    time. After several houses that had invested heavily in land proved unable to satisfy their
    depositors, officials closed them all. Trade suffered so badly that in 1024 the state began issuing
    notes itself. It fixed a ceiling on the quantity, held a reserve of iron coin equal to somewhat more
    than a quarter of that amount, and accepted the notes for taxes. Every few years the notes expired
    and had to be exchanged, for a small fee, for new ones. For nearly half a century they circulated at
    face value, and travelers sometimes paid slightly more than face value to obtain them.


    Later, pressed to pay armies on the northwestern border, the government exceeded its ceiling many
    times over, and the notes fell to a small fraction of their nominal worth. Chroniclers blamed the
    inadequacy of the reserve. Yet the timing suggests a more specific cause. The notes had lost only a
    little of their value during three decades in which the reserve dwindled steadily relative to the
    quantity issued; they collapsed within months of a decree that tax collectors would no longer take
    older issues at par.
  questions:
    - id: bronze
      difficulty: -0.6
      stem:
        The passage suggests that merchants in the commercial heartland of Song China had less need of
        paper money than merchants in Sichuan because those in the heartland
      key:
        text: were permitted to use coins that weighed much less for their value
        reason: follows from bronze being worth about ten times as much as iron by weight.
      distractors:
        - text: could draw on a larger supply of coins
          reason: makes the trouble a shortage of coins, when Sichuan's difficulty was their great weight.
        - text: had access to deposit houses that were more prudently managed
          reason: invents heartland deposit houses, about which we are told nothing.
        - text: traded over shorter distances and with people whom they knew
          reason: supplies a contrast in distance and trust, although the only contrast drawn is in coinage.
        - text: used coins whose value was less apt to fluctuate
          reason: concerns stability, whereas the iron coins are faulted only for their low value by weight.
      solution:
        The author explains why paper appeared in Sichuan by pointing to its iron coins, worth a tenth
        as much as bronze by weight and too heavy for large purchases. The ban on bronze applied to that
        province, so merchants elsewhere had far more portable money.
    - id: houses
      difficulty: 1.2
      stem:
        It can be inferred that the state's notes of 1024 resembled the receipts of the deposit houses
        that failed in that both
      key:
        text: exceeded in amount the coin kept on hand to redeem them
        reason: is true of houses that put deposits into land and of a state with a one-quarter reserve.
      distractors:
        - text: owed part of their value to being accepted for taxes
          reason: is said only of the state's notes; the private receipts passed among merchants.
        - text: earned their issuers a fee each time they were renewed
          reason: is said only of the state's notes, which expired every few years.
        - text: lost the public's trust once the issuer's reserves had been invested
          reason: describes the houses that bought land; the state is never said to have invested its reserve.
        - text: were subject to an official limit on the total quantity in circulation
          reason: applies to the state's issue; no ceiling on private receipts is mentioned.
      solution:
        The likeness is never stated, so work it out for each. The houses saw that few receipts were
        presented at once, bought land, and then could not pay, so they held less coin than they owed.
        The state's reserve was only a little over a quarter of its ceiling. Neither was fully backed.
    - id: premium
      difficulty: 0.3
      stem:
        The fact that travelers sometimes paid more than face value for the notes most strongly suggests
        that these travelers
      key:
        text: found the notes easier to carry than the coins they stood for
        reason: explains why a claim on iron could be worth more than the iron itself.
      distractors:
        - text: trusted the state more than they did the deposit houses
          reason: compares two issuers, but the houses were closed and the premium was paid over coin.
        - text: expected iron to lose value faster than paper
          reason: supposes a falling value of iron, which the passage never reports or implies.
        - text: could use the notes where iron coins were refused
          reason: assumes that the notes circulated outside the province, which the passage never suggests.
        - text: wished to avoid a fee for exchanging coins
          reason: moves the fee to coins, though it was charged for renewing the notes themselves.
      solution:
        A note could be turned into no more than its face value in iron, so confidence alone cannot
        explain a higher price. The extra must have been paid for something that the coins lacked. For
        people on the road, that was the ease of carrying paper.
    - id: collapse
      difficulty: 1.1
      stem:
        The author would most likely agree with which of the following statements about the value of the
        state's notes?
      key:
        text:
          It rested mainly on the readiness of the government's own tax collectors to take the notes at
          their face value.
        reason: fits a small decline as the reserve dwindled and a collapse after the decree.
      distractors:
        - text:
            It would have been preserved if the government had enlarged the reserve in proportion to the
            quantity issued.
          reason: adopts the chroniclers' explanation, which the author finds insufficient.
        - text: It depended less on any single act of government than on the ratio of notes to coin.
          reason: reverses the timing, since that ratio worsened for decades but one decree brought the collapse.
        - text: It was sustained by the periodic expiration of the notes, which kept old issues from accumulating.
          reason: credits a rule that the author mentions but never links to the notes' value.
        - text: It fell less because the reserve had shrunk than because the public had learned of the shrinkage.
          reason: replaces the decree on taxes with a disclosure about the reserve that is never reported.
      solution:
        The author tests the chroniclers' explanation against the timing. While the reserve shrank for
        thirty years, the notes lost little. When tax collectors stopped accepting them at full value,
        they collapsed at once. The implication is that acceptance for taxes was what mainly sustained
        them.
