- id: rivals-everywhere
  text: >-
    Two companies that compete in many markets might be expected to be fiercer rivals than two that meet
    in only one. Students of strategy have long suspected the opposite. A firm that cuts prices in a
    market where it has a small share gains customers at little cost, since it has few existing sales on
    which to sacrifice revenue. But if its victim has a foothold in the market that the aggressor itself
    dominates, the victim can reply there, just as cheaply. Each firm's foothold is thus a kind of
    deterrent, and both may settle into leaving each other's strongholds alone without ever exchanging a
    word.


    Evidence from the cement industry supports this reasoning. Because cement is costly to haul, it is
    sold in many distinct regional markets. Economist Joaquim Theron found that, among regions with the
    same number of producers, prices were higher where those producers also faced each other elsewhere.
    Skeptics replied that firms operating in many regions might simply sell a better product. Theron
    then examined mergers between companies that had no region in common, which changed the ownership of
    plants without changing the plants themselves or the number of competitors anywhere. Prices rose in
    regions where a merger had increased the producers' contact in other markets, and not in the merged
    firms' remaining regions.


    The effect had limits. It was absent where sales were made chiefly through confidential bids, and it
    was weak where even one sizable producer operated in that region alone. Nevertheless, the findings
    are awkward for competition authorities, which ordinarily review a proposed merger one market at a
    time and approve it if no market would be left with too few sellers. Nor can such authorities easily
    act afterward, since the laws against price fixing generally require proof of an agreement.
  questions:
    - id: foothold
      difficulty: 0.7
      stem:
        The passage suggests that a company might reasonably maintain a small, barely profitable operation
        in a market dominated by a rival because doing so
      key:
        text: protects the company's prices in its other markets
        reason: applies the idea that a foothold serves as a deterrent.
      distractors:
        - text: allows the company to learn the rival's methods of production
          reason: offers a benefit, technical learning, that the passage never mentions.
        - text: lets the company match the rival's price cuts where they occur
          reason: misses the logic, in which the reply comes in a different market from the attack.
        - text: forces the rival to keep its prices low there
          reason: reverses the outcome, since each firm ends up leaving the other's stronghold alone.
        - text: discourages third firms from entering that market
          reason: aims the deterrent at newcomers, though it is aimed at the dominant rival.
      solution:
        A small presence in the rival's stronghold lets a company inflict large losses there at little
        cost to itself. The rival, knowing this, refrains from attacking the company's own stronghold.
        The operation earns its keep through the threat it poses and not through its own sales.
    - id: mergers
      difficulty: 1.1
      stem: It can be inferred that Theron's study of mergers answered the skeptics because the study
      key:
        text: examined changes in contact that left the product the same
        reason: separates contact from quality, since the plants stayed the same.
      distractors:
        - text: examined changes in the product that left contact the same
          reason: reverses the design, for the plants were unchanged and contact was what varied.
        - text: separated the effect of contact from that of the number of sellers
          reason: names a control that the first comparison already had; the skeptics' point concerned quality.
        - text: found prices rising wherever the merged firms operated
          reason: conflicts with the finding that prices did not rise in the firms' remaining regions.
        - text: showed that high prices followed mergers instead of attracting them
          reason: answers a worry about which came first, whereas the skeptics proposed a better product.
      solution:
        The skeptics attributed high prices to better cement. The mergers changed who owned the plants
        but not the plants themselves, so quality presumably held steady while contact increased. Prices
        rose just where contact rose, which a difference in quality cannot readily explain.
    - id: bids
      difficulty: 1.5
      stem:
        The passage most strongly suggests that the effect Theron identified was absent where sales were
        made through confidential bids because, in such markets,
      key:
        text: a producer could cut its price without its rivals' knowing
        reason: removes the detection on which retaliation depends.
      distractors:
        - text: a single contract was worth more than years of restraint
          reason: assumes that the contracts were very large, while all we know is that bids were secret.
        - text: producers had no means of reaching an explicit agreement
          reason: forgets that the restraint arises without the firms' ever exchanging a word.
        - text: authorities could more easily obtain proof that prices had been fixed
          reason: supposes an agreement to be proved, though the effect requires none.
        - text: local producers had an advantage
          reason: borrows the other limit on the effect, which is reported as a separate circumstance.
      solution:
        The passage does not give the reason, so derive it from the mechanism. Firms hold back because
        a price cut will be answered elsewhere. A rival can answer only a cut that it knows about. When
        bids are secret, cutting goes unpunished and the restraint breaks down.
    - id: approve
      difficulty: -0.6
      stem:
        It can be inferred that competition authorities following their ordinary practice would most
        likely have responded to the mergers that Theron examined by
      key:
        text: approving them, since no market would have lost a seller
        reason: applies the authorities' test to mergers between firms with no region in common.
      distractors:
        - text: approving them, since the plants would become more efficient
          reason: gives a ground that is not the authorities' test; the plants were unchanged in any case.
        - text: blocking them, since contact among producers would be increased
          reason: uses a consideration that a review of one market at a time misses.
        - text: requiring the sale of plants where the firms overlapped
          reason: forgets that the merging companies had no region in common in which to overlap.
        - text: blocking them in regions with few sellers
          reason: overlooks that these mergers did not reduce the number of competitors in any region.
      solution:
        Authorities approve a merger if no single market would be left with too few sellers. Theron's
        mergers joined companies with no region in common and so did not change the number of
        competitors anywhere. They would pass that test easily, which is why his findings are awkward.
- id: catalyst-volcano
  text: >-
    A solid catalyst speeds a chemical reaction by offering a surface to which the reacting molecules
    can attach. Attachment weakens the bonds within the molecules, allowing them to break and recombine.
    It might seem that the more strongly a surface grips, the better a catalyst it will be. But the
    fragments must also be released, and a surface that holds them too tightly soon becomes covered,
    leaving no room for fresh molecules. When metals are arranged in order of binding strength, their
    activity in a given reaction therefore rises to a peak and then declines.


    The synthesis of ammonia from nitrogen and hydrogen is a case in point. Molybdenum splits the sturdy
    nitrogen molecule with ease but is reluctant to give up the resulting atoms. Nickel would release
    them readily but can scarcely split the molecule in the first place. Iron and ruthenium lie between
    the two. Ruthenium is the more active, but it is so scarce that most of the world's ammonia is still
    made over iron, which was selected more than a century ago after thousands of substances had been
    tested one by one.


    Today binding strengths can be calculated before anything is tested. Such calculations suggested
    that a surface combining molybdenum with cobalt, a metal that is by itself a poor catalyst for the
    reaction, would bind nitrogen with a strength intermediate between those of its components and close
    to the ideal. The combination did indeed prove more active than iron.


    Yet the same calculations have revealed a ceiling. On ordinary metal surfaces, the ease of splitting
    a molecule and the difficulty of releasing its fragments are governed by the same property, so that
    neither can be adjusted without the other. The peak is merely the best available compromise, and
    ruthenium is already near it. Some chemists have accordingly turned to materials with two distinct
    kinds of site, in which fragments produced at one kind migrate to the other.
  questions:
    - id: surface
      difficulty: 0.3
      stem:
        It can be inferred that, under the conditions of ammonia synthesis, a molybdenum surface would
        differ from a nickel surface in that the molybdenum would
      key:
        text: be more fully covered with nitrogen atoms
        reason: follows because it produces the atoms easily and is slow to release them.
      distractors:
        - text: give up its nitrogen atoms more quickly
          reason: describes nickel, since molybdenum is reluctant to release the atoms that it produces.
        - text: have more room available for newly arriving molecules
          reason: is the reverse of what happens on a surface that binds tightly.
        - text: be more sensitive to impurities in the gas
          reason: introduces impurities, although the two metals are compared only in strength of binding.
        - text: split fewer of the molecules that attach
          reason: reverses the contrast, as molybdenum splits nitrogen with ease and nickel scarcely can.
      solution:
        'The first paragraph says that a surface that holds fragments too tightly "soon becomes
        covered." Molybdenum is the example of such a surface: it splits nitrogen easily and is
        reluctant to let the atoms go. Nickel makes few atoms and releases them readily, so it would
        stay comparatively bare.'
    - id: scarce
      difficulty: -1.3
      stem:
        The passage suggests that manufacturers of ammonia continue to use iron as a catalyst in part
        because
      key:
        text: a more active metal is too scarce to be widely used
        reason: explains why the more active but scarce ruthenium has not replaced it.
      distractors:
        - text: iron stays active for longer than its rivals do
          reason: introduces durability, whereas the stated objection to ruthenium is that it is scarce.
        - text: the more active metals grip nitrogen too tightly
          reason: describes molybdenum, which is less active; ruthenium is near the ideal strength.
        - text: their plants were designed around it a century ago
          reason: supplies a cost of switching that the passage never mentions as a reason.
        - text: iron offers the best balance of splitting and release
          reason: gives iron the position of ruthenium, which is said to be the more active.
      solution:
        The passage says that ruthenium is the more active catalyst "but it is so scarce" that most
        ammonia is still made over iron. If manufacturers pass over a better performer because there is
        too little of it, activity cannot be the only thing that they consider.
    - id: cobalt
      difficulty: 1.3
      stem:
        Which of the following can be inferred from the passage about cobalt as a catalyst for the
        synthesis of ammonia?
      key:
        text: It binds nitrogen too weakly to split it readily.
        reason: places cobalt on the weak-binding side, as the averaging with molybdenum requires.
      distractors:
        - text: It improves molybdenum by providing a second kind of site.
          reason:
            borrows from the last paragraph; the combination works by having an intermediate binding
            strength.
        - text: It binds nitrogen more weakly than nickel does.
          reason: ranks two weak binders that the passage never compares.
        - text: It soon becomes covered with nitrogen atoms.
          reason: would make it a strong binder, which could not offset molybdenum's excessive strength.
        - text: It binds nitrogen more strongly than ruthenium does.
          reason: would put both components on the strong side, leaving no intermediate value near the ideal.
      solution:
        Molybdenum binds too strongly. The combination binds with a strength between those of its
        components and near the ideal, so cobalt must lie on the other side of the peak and bind too
        weakly. Weak binders, like nickel, fail because they can scarcely split the molecule.
    - id: ceiling
      difficulty: 0.9
      stem:
        The author would most likely agree that further searching among ordinary metal surfaces for one
        with the ideal binding strength for ammonia synthesis
      key:
        text: will not greatly improve on the activity of ruthenium
        reason: follows because ruthenium is already near a peak that such surfaces cannot exceed.
      distractors:
        - text: is unlikely to yield a catalyst that would be of any commercial value
          reason: goes too far, since a plentiful material matching ruthenium would be valuable.
        - text: is likelier to surpass ruthenium in activity than in cost
          reason: reverses the prospects, since activity has a ceiling while cheaper substitutes remain possible.
        - text: should aim to speed release without slowing splitting
          reason: seeks what ordinary surfaces cannot give, since one property governs both of the steps.
        - text: is limited mainly by the accuracy of the calculations
          reason: blames the calculations, though the ceiling is a property of the surfaces themselves.
      solution:
        On ordinary metals one property controls both splitting and release, so there is a best
        compromise that cannot be surpassed, and "ruthenium is already near it." A search might find a
        cheaper equal, but it cannot find anything much better without leaving that class of surfaces.
- id: bills-of-health
  text: >-
    Every ship arriving at a major Mediterranean port in the eighteenth century was required to present
    a bill of health, a document issued at its port of departure stating whether plague was present
    there. A "clean" bill might mean a detention of two weeks or none at all; a "foul" one meant forty
    days or more, during which the cargo was unpacked and aired at its owner's expense. Since a port
    that acknowledged an outbreak thereby imposed heavy costs on its own merchants, one might expect the
    bills to have been worthless.


    That they were not is largely owing to the correspondence that the health boards of the various
    ports maintained with one another, even when their governments were at war. Each board also received
    reports from its own consuls abroad and questioned arriving captains under oath. A board that was
    discovered to have concealed an outbreak found all of its bills treated as foul, sometimes for years
    after the disease had subsided. One that announced an outbreak promptly could expect its later
    announcement of recovery to be believed. The same sanction was applied to any port judged too
    lenient toward ships from infected places, whether or not illness had resulted.


    Merchants complained ceaselessly, and some historians have taken their complaints as evidence that
    quarantine strangled commerce. It is notable, however, that when the ruler of one small port sought
    to attract shipping by halving the period of detention, the petition begging him to restore it came
    from the town's own exporters.


    The system's real defect was that it could move in only one direction. By the 1820s many health
    officers privately agreed that plague never took more than about two weeks to show itself. Yet the
    long detentions remained until the middle of the century, when governments began to negotiate
    reductions at international conferences.
  questions:
    - id: admit
      difficulty: 0.1
      stem:
        The passage suggests that a health board that promptly announced an outbreak of plague in its own
        port was most likely acting on the belief that
      key:
        text: concealment would probably be discovered and would cost the port more in the end
        reason: weighs a temporary loss against years of having every bill treated as foul.
      distractors:
        - text: other ports would respond by shortening the detention of ships that carried its foul bills
          reason: invents a reward; honesty earned later belief, not lighter treatment during the outbreak.
        - text: other boards would repay its candor by disclosing outbreaks of their own
          reason: substitutes an exchange of favors for the stated reward, which was being believed afterward.
        - text: its own merchants feared the plague more than they did detention
          reason: supplies a preference that is unsupported; merchants are said to have complained ceaselessly.
        - text: the cost of detention would fall mostly on foreign shipowners
          reason:
            conflicts with the statement that an announcement imposed heavy costs on the port's own
            merchants.
      solution:
        Admitting an outbreak was costly, but concealment was likely to be exposed by consuls and
        captains, and the penalty could last for years after the disease had gone. An honest board
        suffered only while the plague lasted. Candor was thus the cheaper course in the long run.
    - id: exporters
      difficulty: 1.2
      stem:
        It can be inferred that the exporters mentioned in the third paragraph most likely petitioned
        their ruler because they
      key:
        text: found their own cargoes being held longer abroad
        reason: applies the sanction imposed on any port that was judged too lenient.
      distractors:
        - text: feared that rival ports would match the reduction
          reason: expects imitation, whereas other ports answered leniency by treating the port's bills as foul.
        - text: had lost warehouse space to the added shipping
          reason: assumes that the policy drew more ships, which the passage never reports.
        - text: wished to protect their goods from competition with cheaper imports
          reason: suggests a motive for firms selling at home, which the passage does not develop.
        - text: valued the town's health above its trade
          reason: ignores the sanction on lenient ports, which gave exporters a direct commercial reason.
      solution:
        Connect the petition with the end of the previous paragraph. A port that was too lenient had
        all its bills treated as foul. Halving the detention would therefore subject every ship leaving
        the town to forty days' quarantine abroad, a cost that would fall squarely on its exporters.
    - id: ratchet
      difficulty: 1.4
      stem: The passage most strongly suggests that long detentions continued after the 1820s because
      key:
        text: any port that shortened them on its own would have been penalized by the others
        reason: explains both the delay and why it ended through joint negotiation.
      distractors:
        - text: health officers feared blame for an outbreak more than blame for delay
          reason: supplies a personal motive; the sanction on leniency applied whether or not illness resulted.
        - text: cargo was thought to carry plague for longer than people did
          reason: offers a medical belief that the passage never attributes to the health officers.
        - text: established merchants had come to value them as a barrier to rivals
          reason:
            misreads the exporters' petition, and merchants in general complained ceaselessly about
            quarantine.
        - text: governments had come to depend on the revenue that the detentions produced
          reason: supplies a financial motive for which there is no evidence.
      solution:
        The system "could move in only one direction" because a port was punished for leniency and
        never for strictness. Officers who knew that forty days was excessive still could not act alone.
        That reductions finally came through international conferences confirms that the obstacle was
        the need to act together.
    - id: war
      difficulty: -0.8
      stem: Which of the following can be inferred from the passage about the health boards of
        eighteenth-century Mediterranean ports?
      key:
        text: They did not rely on bills of health alone for news of other ports.
        reason: follows from their use of letters, consuls' reports and sworn testimony.
      distractors:
        - text: They trusted their own consuls less than they did foreign boards.
          reason: ranks two sources of information that the passage lists without comparing them.
        - text: They penalized a lenient port only after illness had appeared there.
          reason: conflicts with the statement that the sanction applied whether or not illness had resulted.
        - text: They treated admitted and concealed outbreaks alike.
          reason: ignores that concealment was punished for years while a prompt announcement earned trust.
        - text: They treated the bills of enemy states as foul for as long as a war lasted.
          reason: invents a wartime practice; we are told only that cooperation continued.
      solution:
        "The second paragraph lists the boards' sources of information: correspondence with other
        boards, reports from their own consuls and the questioning of captains under oath. The bill of
        health was therefore only one source among several, which is how a false bill could be found
        out."
