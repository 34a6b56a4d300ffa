- id: vanishing-crystals
  text: >-
    Many compounds can crystallize in more than one arrangement. These arrangements, called
    polymorphs, consist of identical molecules and become indistinguishable once dissolved, but as
    solids they may differ markedly. At a given temperature and pressure only one is the most
    stable, and that one is also the least soluble, a matter of consequence for a drug that must
    dissolve during its few hours in the digestive tract.


    One might expect the most stable form to be the one that chemists encounter first. Often it is
    not. A crystal can grow only from a nucleus, a tiny cluster of molecules that have happened to
    fall into the proper arrangement, and the arrangement that is most stable in bulk may be the one
    least likely to arise by chance. A less stable form may therefore be manufactured for years
    without incident. But should a nucleus of the stabler form once appear, perhaps on the surface
    of an impurity that happens to mimic its structure, the obstacle is gone. The resulting crystals
    shed microscopic fragments, each a ready-made nucleus, which lodge in clothing and ventilation
    systems.


    The makers of the antifungal drug teravine learned this when, after four years of uneventful
    production, batches at one factory began to yield an unfamiliar polymorph. A second factory, on
    another continent and using different suppliers, was unaffected until shortly after it received
    a delegation of scientists from the first, who had come to find out what it was doing right.
    Thereafter neither plant could produce the original form by the established procedure.


    Chemists sometimes say that such a form has disappeared, but the laws of nature have not
    changed. The original teravine was eventually made again, by the old procedure, in a newly built
    laboratory whose staff had been instructed entirely by telephone.
  questions:
    - id: tablets
      difficulty: 0.9
      stem: It can be inferred that, compared with tablets made from the original form of teravine,
        otherwise identical tablets made from the unfamiliar polymorph would be likely to
      key:
        text: dissolve to a lesser extent in a patient's digestive tract
        reason: follows because the form that takes over is the stabler and hence less soluble one.
      distractors:
        - text: have a different effect on fungi once the drug had dissolved
          reason: conflicts with the statement that polymorphs are indistinguishable in solution.
        - text: change more readily into another form while being stored
          reason: is backward, since the new polymorph is the more stable of the two.
        - text: contain molecules of a slightly different chemical composition
          reason: contradicts the definition of polymorphs as having identical molecules.
        - text: release the drug into the body more rapidly than intended
          reason: would be expected of a more soluble form, not a less soluble one.
      solution:
        Two steps are needed. The teravine story illustrates a stabler form displacing a less
        stable one, so the unfamiliar polymorph is the stabler. The first paragraph ties greater
        stability to lower solubility and notes that this matters for a drug that must dissolve in
        the digestive tract.
    - id: visit
      difficulty: -0.8
      stem: The passage suggests that the second factory most likely began to produce the unfamiliar
        polymorph because
      key:
        text: the visiting scientists unknowingly carried particles of it with them
        reason: joins the timing of the visit to the remark that fragments lodge in clothing.
      distractors:
        - text: the visiting scientists persuaded its managers to alter their procedure
          reason: reverses the purpose of the visit, which was to learn from the second factory.
        - text: it bought raw materials containing the same impurity as the first factory's
          reason: is made unlikely by the fact that the factories used different suppliers.
        - text: its equipment had deteriorated after four years of continuous production
          reason: offers wear as a cause, which would not explain the timing.
        - text: it operated at a different temperature and pressure from the first factory
          reason: invents a difference, and one that would not explain a sudden change.
      solution:
        The second paragraph says that crystals shed microscopic fragments that lodge in clothing
        and act as ready-made nuclei. The second factory had no trouble until people arrived from
        the affected one. The author leaves you to conclude that the visitors brought the seeds.
    - id: years
      difficulty: 1.3
      stem:
        The author would most likely agree that a long record of producing just one polymorph of a
        compound
      key:
        text: is weak evidence that no more stable arrangement of the compound is possible
        reason: follows because the stablest form may be the slowest to arise by chance.
      distractors:
        - text: indicates that the polymorph being produced is probably not the most stable one
          reason: overcorrects; the first form is often, but not necessarily or usually, less stable.
        - text: shows that the materials used in making the compound are free of impurities
          reason: assumes that every impurity triggers a new form, when only a rare one might.
        - text: makes it progressively harder for a nucleus of any other polymorph to form
          reason: gives past production a protective effect that the passage never describes.
        - text: is possible only if the compound is manufactured at a single location
          reason: is contradicted by teravine, which was made uneventfully at two factories.
      solution:
        Which form appears depends on how easily its nucleus arises, not on how stable it is, so a
        less stable form "may be manufactured for years without incident." Years of consistent
        results therefore cannot show that no stabler form exists. Neither do they show that one
        does.
    - id: telephone
      difficulty: 0.5
      stem:
        The eventual production of the original teravine in a new laboratory most strongly supports
        which of the following conclusions?
      key:
        text:
          The established procedure had stopped working because of the surroundings in which it was
          carried out.
        reason: explains why the same steps succeeded in a place with no link to the factories.
      distractors:
        - text:
            The staff of the two factories had gradually ceased to follow the established procedure with
            enough care.
          reason: blames carelessness, which fits neither the sudden failures nor the precautions taken.
        - text:
            The original form is more stable than the unfamiliar one when it is prepared in small
            quantities.
          reason: makes stability depend on batch size, for which there is no evidence.
        - text:
            The original form could be made in the factories again if they were supplied with nuclei from
            the laboratory.
          reason: ignores the fragments of the stabler form that would still be present there.
        - text: The impurity that gave rise to the unfamiliar polymorph had been identified and removed.
          reason: claims a discovery that is not reported and that the old procedure did not need.
      solution:
        Compare the failure with the success. The procedure was the same; what differed was a new
        building and a staff that had no physical contact with the old plants. So nothing was wrong
        with the recipe itself. It failed only where the environment was contaminated with the
        stabler crystals.
- id: term-limits
  text: >-
    Advocates of limiting the number of terms that legislators may serve predicted that the reform
    would replace career politicians with ordinary citizens, loosen the grip of lobbyists, and make
    elections more competitive. Because some provinces of one federal republic adopted limits in the
    1990s while others did not, political scientist Ruth Ekwall has been able to compare what
    followed.


    The newcomers, she finds, are no less likely than their predecessors to have held office before
    or to seek it afterward; they simply move among offices more quickly. Contests for vacant seats
    are indeed closer than contests involving an incumbent, and limits have produced more vacancies.
    But strong challengers who once would have taken on a sitting member now prefer to wait for the
    date on which the seat is certain to fall open, and averaged over all elections, margins of
    victory have not changed.


    The largest effect was one that neither side in the original debate had much discussed. Before
    the reform, legislatures in both groups of provinces altered governors' proposed budgets to
    about the same degree. Afterward, the alterations made by term-limited legislatures shrank by
    half, while those made elsewhere held steady. Governors were themselves subject to term limits
    in every province throughout the period, but they could draw on permanent departments staffed by
    specialists, and a committee chair with two years' experience is seldom able to tell when such
    specialists are exaggerating. Tellingly, the decline was slight in the few term-limited
    legislatures that maintain large research staffs of their own.


    As for lobbyists, they complain that their work has become harder, since friendships cultivated
    over many years are now regularly rendered worthless. Legislators in the same provinces,
    however, report relying on lobbyists for information more than their predecessors did. Ekwall
    sees no contradiction: having to introduce oneself more often is not the same as being listened
    to less.
  questions:
    - id: margins
      difficulty: 2
      stem:
        If Ekwall's findings are accurate, and if contests for vacant seats are about as close as they
        were before the reform, which of the following can be inferred about provinces that adopted
        term limits?
      key:
        text: Contests involving an incumbent are decided by wider margins than they formerly were.
        reason: is required if the overall average is unchanged despite more of the close contests.
      distractors:
        - text: Incumbents who seek reelection are defeated more often than they were before the reform.
          reason: points the wrong way, since strong challengers now avoid incumbents.
        - text: Contests for vacant seats now outnumber contests in which an incumbent is running.
          reason: goes beyond "more vacancies," which need not mean a majority.
        - text: Contests involving an incumbent are about as close as they were before the reform.
          reason: would make the overall margin fall, given the larger share of close contests.
        - text: Fewer candidates compete for each vacant seat than competed before the reform.
          reason: has no support; waiting challengers would, if anything, enlarge those fields.
      solution:
        Treat it as a weighted average. There are now more contests for vacant seats, which are
        the close kind, and that alone would lower the average margin. Since the average has not
        moved, the other kind must have become more lopsided, as the withdrawal of strong
        challengers would suggest.
    - id: staffs
      difficulty: 0.8
      stem:
        The passage suggests that term-limited legislatures make smaller changes to proposed budgets
        chiefly because their members
      key:
        text: lack the knowledge needed to challenge the claims of executive departments
        reason: fits both the inexperienced chairs and the exception for well-staffed legislatures.
      distractors:
        - text: hope to be appointed to other offices by the governor when their terms expire
          reason: is plausible in itself but would not explain why research staffs make a difference.
        - text: face governors who can expect to remain in office indefinitely
          reason: contradicts the statement that governors were term-limited everywhere.
        - text: are more likely than their predecessors to share the governor's priorities
          reason: assumes a change in political views that Ekwall does not report.
        - text: have little interest in policies whose effects will be felt after they leave
          reason: proposes indifference, whereas the evidence points to a shortage of expertise.
      solution:
        Two clues point to the same cause. Inexperienced chairs cannot tell when the governor's
        specialists are exaggerating, and the decline nearly vanishes where legislatures have
        researchers of their own. If supplying expertise removes the effect, a lack of expertise is
        the likely source.
    - id: careers
      difficulty: -0.7
      stem:
        Ekwall's findings suggest that the legislators elected after term limits were adopted are, on
        the whole,
      key:
        text: as inclined to make a career of politics as earlier legislators were
        reason: restates the finding that they are no less likely to hold and seek other offices.
      distractors:
        - text: more representative of ordinary citizens than earlier legislators were
          reason: repeats the advocates' prediction, which the findings fail to confirm.
        - text: more likely than earlier legislators to return to private life afterward
          reason: conflicts with their being just as likely to seek further office.
        - text: less willing than earlier legislators to meet with lobbyists
          reason: is at odds with their reported reliance on lobbyists for information.
        - text: more strongly opposed to term limits than earlier legislators were
          reason: concerns their opinions of the reform, which are never reported.
      solution:
        Advocates expected citizens to replace career politicians. Ekwall finds that the newcomers
        are "no less likely" to have held office before or to seek it later and that they merely
        change offices faster. They are, in other words, career politicians still.
    - id: lobby
      difficulty: 0.4
      stem: Ekwall would most likely agree with which of the following statements about lobbyists in
        provinces that adopted term limits?
      key:
        text: The greater effort that their work requires does not show that their influence has declined.
        reason: paraphrases her distinction between making introductions and being listened to.
      distractors:
        - text: Their complaints about the reform are intended to conceal the advantages it has given them.
          reason: accuses them of insincerity, but she thinks that both reports can be true.
        - text: They now exert more influence over provincial budgets than the governors' departments do.
          reason: ranks two sources of influence that she never compares.
        - text:
            The information that they supply has become less accurate as their friendships have become
            briefer.
          reason: concerns the quality of their information, which is not examined.
        - text: They have shifted most of their attention from legislators to permanent officials.
          reason: invents a change of strategy; they are still introducing themselves to legislators.
      solution:
        Lobbyists say that the job is harder, and legislators say that they depend on lobbyists
        more. Ekwall "sees no contradiction," so she accepts both. Her last remark separates the
        cost of building relationships from the amount of influence that those relationships yield.
- id: iron-money
  text: >-
    The world's first government-issued paper money appeared in the early eleventh century, not in
    the commercial heartland of Song China but in the western province of Sichuan. The location is
    less surprising than it seems. To keep copper from leaking across the frontier to rival states,
    the government had barred bronze coins from the province and required it to use iron ones, which
    were worth about a tenth as much by weight. A purchase of fine silk might call for more iron
    than the buyer could carry. Merchants in the provincial capital took to leaving their coins with
    deposit houses and paying one another with the receipts.


    The houses soon noticed that only a fraction of the receipts were presented for payment at any
    one time. After several houses that had invested heavily in land proved unable to satisfy their
    depositors, officials closed them all. Trade suffered so badly that in 1024 the state began
    issuing notes itself. It fixed a ceiling on the quantity, held a reserve of iron coin equal to
    somewhat more than a quarter of that amount, and accepted the notes for taxes. Every few years
    the notes expired and had to be exchanged, for a small fee, for new ones. For nearly half a
    century they circulated at face value, and travelers sometimes paid slightly more than face
    value to obtain them.


    Later, pressed to pay armies on the northwestern border, the government exceeded its ceiling
    many times over, and the notes fell to a small fraction of their nominal worth. Chroniclers
    blamed the inadequacy of the reserve. Yet the timing suggests a more specific cause. The notes
    had lost only a little of their value during three decades in which the reserve dwindled
    steadily relative to the quantity issued; they collapsed within months of a decree that tax
    collectors would no longer take older issues at par.
  questions:
    - id: bronze
      difficulty: -0.6
      stem:
        The passage suggests that merchants in the commercial heartland of Song China had less need of
        paper money than merchants in Sichuan because those in the heartland
      key:
        text: could make a payment of a given value with a much lighter load of coins
        reason: follows from bronze being worth about ten times as much as iron by weight.
      distractors:
        - text: seldom dealt in goods that were as expensive as the fine silk of Sichuan
          reason: assumes a difference in merchandise that the passage does not mention.
        - text: had access to deposit houses that were more prudently managed
          reason: invents heartland deposit houses, about which we are told nothing.
        - text: were permitted to pay their taxes in goods instead of in coins
          reason: brings in a tax arrangement that appears nowhere in the passage.
        - text: were less exposed to robbery by raiders from neighboring rival states
          reason: misuses the frontier, which is mentioned only to explain the ban on bronze.
      solution:
        The author explains why paper appeared in Sichuan by pointing to its iron coins, worth a
        tenth as much as bronze by weight and too heavy for large purchases. The ban on bronze
        applied to that province, so merchants elsewhere had far more portable money.
    - id: houses
      difficulty: 1.2
      stem:
        It can be inferred that the state's notes of 1024 resembled the receipts of the deposit houses
        that failed in that both
      key:
        text: were issued in amounts greater than the coin that was kept on hand to redeem them
        reason: is true of houses that put deposits into land and of a state with a one-quarter reserve.
      distractors:
        - text: could be used by the merchants of the province to meet their obligations to the state
          reason: is stated of the state's notes only.
        - text: were backed in part by land that the issuer had purchased with depositors' coins
          reason: is suggested for the houses but not for the state, whose reserve was coin.
        - text: had to be exchanged for new ones at regular intervals on payment of a fee
          reason: describes a rule of the state's notes that is never attributed to the receipts.
        - text: were subject to an official limit on the total quantity in circulation
          reason: applies to the state's issue; no ceiling on private receipts is mentioned.
      solution:
        The likeness is never stated, so work it out for each. The houses saw that few receipts
        were presented at once, bought land, and then could not pay, so they held less coin than
        they owed. The state's reserve was only a little over a quarter of its ceiling. Neither was
        fully backed.
    - id: premium
      difficulty: 0.3
      stem: The fact that travelers sometimes paid more than face value for the notes most strongly
        suggests that these travelers
      key:
        text: valued the notes for a convenience that the equivalent coins did not offer
        reason: explains why a claim on iron could be worth more than the iron itself.
      distractors:
        - text: expected the government to redeem the notes for more than their face value
          reason: supposes a bonus, though exchanging notes actually cost a fee.
        - text: were unaware that the notes would expire within a few years of being issued
          reason: assumes ignorance where a sensible motive is readily available.
        - text: believed that the government's reserve was larger than it actually was
          reason: could explain paying full face value but not paying more than that.
        - text: intended to sell the notes at a profit in states beyond the frontier
          reason: invents a foreign market for which there is no evidence.
      solution: A note could be turned into no more than its face value in iron, so confidence alone
        cannot explain a higher price. The extra must have been paid for something that the coins
        lacked. For people on the road, that was the ease of carrying paper.
    - id: collapse
      difficulty: 1.1
      stem:
        The author would most likely agree with which of the following statements about the value of
        the state's notes?
      key:
        text:
          It depended less on the coin held in reserve than on the government's willingness to take the
          notes in payment.
        reason: fits a small decline as the reserve dwindled and a collapse after the decree.
      distractors:
        - text:
            It would have been preserved if the government had enlarged the reserve in proportion to the
            quantity issued.
          reason: adopts the chroniclers' explanation, which the author finds insufficient.
        - text:
            It declined at a roughly constant rate from the time that the government first exceeded its
            own ceiling.
          reason: conflicts with the contrast between three mild decades and a collapse within months.
        - text:
            It was undermined chiefly by public fear that the armies on the northwestern border would be
            defeated.
          reason: turns the reason for printing more notes into a fear that is never reported.
        - text:
            It had been deliberately overstated by chroniclers who wished to defend the government's
            conduct of its finances.
          reason: misdescribes the chroniclers, who criticized the reserve and are not accused of distortion.
      solution:
        The author tests the chroniclers' explanation against the timing. While the reserve shrank
        for thirty years, the notes lost little. When tax collectors stopped accepting them at full
        value, they collapsed at once. The implication is that acceptance for taxes was what mainly
        sustained them.
