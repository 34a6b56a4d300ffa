- id: rivals-everywhere
  text: >-
    Two companies that compete in many markets might be expected to be fiercer rivals than two that
    meet in only one. Students of strategy have long suspected the opposite. A firm that cuts prices
    in a market where it has a small share gains customers at little cost, since it has few existing
    sales on which to sacrifice revenue. But if its victim has a foothold in the market that the
    aggressor itself dominates, the victim can reply there, just as cheaply. Each firm's foothold is
    thus a kind of deterrent, and both may settle into leaving each other's strongholds alone
    without ever exchanging a word.


    Evidence from the cement industry supports this reasoning. Because cement is costly to haul, it
    is sold in many distinct regional markets. Economist Joaquim Theron found that, among regions
    with the same number of producers, prices were higher where those producers also faced each
    other elsewhere. Skeptics replied that firms operating in many regions might simply sell a
    better product. Theron then examined mergers between companies that had no region in common,
    which changed the ownership of plants without changing the plants themselves or the number of
    competitors anywhere. Prices rose in regions where a merger had increased the producers' contact
    in other markets, and not in the merged firms' remaining regions.


    The effect had limits. It was absent where sales were made chiefly through confidential bids,
    and it was weak where even one sizable producer operated in that region alone. Nevertheless, the
    findings are awkward for competition authorities, which ordinarily review a proposed merger one
    market at a time and approve it if no market would be left with too few sellers. Nor can such
    authorities easily act afterward, since the laws against price fixing generally require proof of
    an agreement.
  questions:
    - id: foothold
      difficulty: 0.7
      stem: The passage suggests that a company might reasonably maintain a small, barely profitable
        operation in a market dominated by a rival because doing so
      key:
        text: discourages the rival from cutting prices in other markets
        reason: applies the idea that a foothold serves as a deterrent.
      distractors:
        - text: allows the company to learn the rival's methods of production
          reason: offers a benefit, technical learning, that the passage never mentions.
        - text: provides opportunities to negotiate agreements on price with the rival
          reason: overlooks that the restraint arises without the firms' exchanging a word.
        - text: prevents the rival from charging high prices in that market
          reason: is nearly the reverse, since each firm leaves the other's stronghold alone.
        - text: makes authorities more likely to approve a merger with the rival
          reason: is backward, because an overlap is what draws the authorities' attention.
      solution:
        A small presence in the rival's stronghold lets a company inflict large losses there at
        little cost to itself. The rival, knowing this, refrains from attacking the company's own
        stronghold. The operation earns its keep through the threat it poses and not through its own
        sales.
    - id: mergers
      difficulty: 1.1
      stem: It can be inferred that Theron's study of mergers answered the skeptics because the study
      key:
        text:
          showed prices rising along with contact in circumstances where the product was unlikely to
          have changed
        reason: separates contact from quality, since the plants stayed the same.
      distractors:
        - text: showed that the merged firms made cement of lower quality than their competitors did
          reason: claims a measurement of quality that Theron did not make.
        - text: showed prices rising in every region in which the merged firms owned a plant
          reason: contradicts the finding that prices did not rise in the remaining regions.
        - text: showed that prices depend mainly on the number of producers in a region
          reason: concerns a factor that these mergers left unchanged.
        - text: showed that firms operating in many regions had lower hauling costs than local firms
          reason: introduces a cost comparison that is not reported and would not explain higher prices.
      solution:
        The skeptics attributed high prices to better cement. The mergers changed who owned the
        plants but not the plants themselves, so quality presumably held steady while contact
        increased. Prices rose just where contact rose, which a difference in quality cannot readily
        explain.
    - id: bids
      difficulty: 1.5
      stem:
        The passage most strongly suggests that the effect Theron identified was absent where sales
        were made through confidential bids because, in such markets,
      key:
        text: a producer could offer a customer a lower price without its rivals' finding out
        reason: removes the detection on which retaliation depends.
      distractors:
        - text: buyers were more concerned about quality than they were about price
          reason: assumes a preference that has nothing to do with the secrecy of bids.
        - text: the producers seldom operated in any other region
          reason: confuses this limit with the second, which is listed separately.
        - text: authorities could more easily obtain proof that prices had been fixed
          reason: supposes an agreement to be proved, though the effect requires none.
        - text: contracts were too small to be worth the cost of competing for them
          reason: invents a fact about size, and one that would reduce competition.
      solution:
        The passage does not give the reason, so derive it from the mechanism. Firms hold back
        because a price cut will be answered elsewhere. A rival can answer only a cut that it knows
        about. When bids are secret, cutting goes unpunished and the restraint breaks down.
    - id: approve
      difficulty: -0.6
      stem:
        It can be inferred that competition authorities following their ordinary practice would most
        likely have responded to the mergers that Theron examined by
      key:
        text: approving them, since the number of sellers in each market would be unchanged
        reason: applies the authorities' test to mergers between firms with no region in common.
      distractors:
        - text: approving them, provided that the firms promised not to raise their prices
          reason: adds a condition that is no part of the practice described.
        - text: blocking them, since contact among producers would be increased
          reason: uses a consideration that a review of one market at a time misses.
        - text: blocking them, since the cement industry has too few producers
          reason: assumes a shortage of producers and an industry-wide test.
        - text: delaying them until proof of an agreement could be obtained
          reason: confuses merger review with the prosecution of price fixing.
      solution: Authorities approve a merger if no single market would be left with too few sellers.
        Theron's mergers joined companies with no region in common and so did not change the number
        of competitors anywhere. They would pass that test easily, which is why his findings are
        awkward.
- id: catalyst-volcano
  text: >-
    A solid catalyst speeds a chemical reaction by offering a surface to which the reacting
    molecules can attach. Attachment weakens the bonds within the molecules, allowing them to break
    and recombine. It might seem that the more strongly a surface grips, the better a catalyst it
    will be. But the fragments must also be released, and a surface that holds them too tightly soon
    becomes covered, leaving no room for fresh molecules. When metals are arranged in order of
    binding strength, their activity in a given reaction therefore rises to a peak and then
    declines.


    The synthesis of ammonia from nitrogen and hydrogen is a case in point. Molybdenum splits the
    sturdy nitrogen molecule with ease but is reluctant to give up the resulting atoms. Nickel would
    release them readily but can scarcely split the molecule in the first place. Iron and ruthenium
    lie between the two. Ruthenium is the more active, but it is so scarce that most of the world's
    ammonia is still made over iron, which was selected more than a century ago after thousands of
    substances had been tested one by one.


    Today binding strengths can be calculated before anything is tested. Such calculations suggested
    that a surface combining molybdenum with cobalt, a metal that is by itself a poor catalyst for
    the reaction, would bind nitrogen with a strength intermediate between those of its components
    and close to the ideal. The combination did indeed prove more active than iron.


    Yet the same calculations have revealed a ceiling. On ordinary metal surfaces, the ease of
    splitting a molecule and the difficulty of releasing its fragments are governed by the same
    property, so that neither can be adjusted without the other. The peak is merely the best
    available compromise, and ruthenium is already near it. Some chemists have accordingly turned to
    materials with two distinct kinds of site, in which fragments produced at one kind migrate to
    the other.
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
        - text: leave a larger share of nitrogen molecules unbroken on contact
          reason: describes nickel, which can scarcely split the molecule.
        - text: have more room available for newly arriving molecules
          reason: is the reverse of what happens on a surface that binds tightly.
        - text: produce ammonia more rapidly than an iron surface would
          reason: ignores that iron is nearer the peak than either metal.
        - text: do less to weaken the bonds within attached molecules
          reason: is backward, since a stronger grip weakens those bonds more.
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
        text: their choice is influenced by the availability of a metal as well as by its activity
        reason: explains why the more active but scarce ruthenium has not replaced it.
      distractors:
        - text: no other metal has been found to be as active in the reaction
          reason: contradicts the statement that ruthenium is more active.
        - text: iron binds nitrogen more strongly than any other metal that has been tested
          reason: conflicts with iron's position between molybdenum and nickel.
        - text: few alternatives were examined when the process was first developed
          reason: is contradicted by the thousands of substances that were tested.
        - text: the binding strengths of other metals cannot yet be calculated
          reason: conflicts with the third paragraph, which describes such calculations.
      solution:
        The passage says that ruthenium is the more active catalyst "but it is so scarce" that
        most ammonia is still made over iron. If manufacturers pass over a better performer because
        there is too little of it, activity cannot be the only thing that they consider.
    - id: cobalt
      difficulty: 1.3
      stem:
        Which of the following can be inferred from the passage about cobalt as a catalyst for the
        synthesis of ammonia?
      key:
        text: It is limited mainly by its difficulty in splitting nitrogen molecules.
        reason: places cobalt on the weak-binding side, as the averaging with molybdenum requires.
      distractors:
        - text: It is limited mainly by its reluctance to release the nitrogen atoms that it holds.
          reason: would put cobalt on molybdenum's side, so that no mixture of them could be near the ideal.
        - text: It binds nitrogen more weakly than nickel does.
          reason: ranks two weak binders that the passage never compares.
        - text: It binds nitrogen more strongly than iron does but less strongly than molybdenum does.
          reason: would leave the combination binding more strongly than iron and farther from the peak.
        - text: It was overlooked by the researchers who originally selected iron for the process.
          reason: assumes that it went untested, though it may have been tested and found poor.
      solution:
        Molybdenum binds too strongly. The combination binds with a strength between those of its
        components and near the ideal, so cobalt must lie on the other side of the peak and bind too
        weakly. Weak binders, like nickel, fail because they can scarcely split the molecule.
    - id: ceiling
      difficulty: 0.9
      stem:
        The author would most likely agree that further searching among ordinary metal surfaces for
        one with the ideal binding strength for ammonia synthesis
      key:
        text: is unlikely to yield a catalyst far more active than ruthenium
        reason: follows because ruthenium is already near a peak that such surfaces cannot exceed.
      distractors:
        - text: is unlikely to yield a catalyst that would be of any commercial value
          reason: goes too far, since a plentiful material matching ruthenium would be valuable.
        - text: will require that thousands of substances once again be tested individually
          reason: ignores that binding strengths can now be calculated beforehand.
        - text: should concentrate on surfaces that both split molecules and release fragments more easily
          reason: asks for two improvements that on such surfaces cannot be had together.
        - text: has been made unnecessary by the success of materials with two kinds of site
          reason: claims a success, though the passage says only that chemists have turned to them.
      solution:
        On ordinary metals one property controls both splitting and release, so there is a best
        compromise that cannot be surpassed, and "ruthenium is already near it." A search might find
        a cheaper equal, but it cannot find anything much better without leaving that class of
        surfaces.
- id: bills-of-health
  text: >-
    Every ship arriving at a major Mediterranean port in the eighteenth century was required to
    present a bill of health, a document issued at its port of departure stating whether plague was
    present there. A "clean" bill might mean a detention of two weeks or none at all; a "foul" one
    meant forty days or more, during which the cargo was unpacked and aired at its owner's expense.
    Since a port that acknowledged an outbreak thereby imposed heavy costs on its own merchants, one
    might expect the bills to have been worthless.


    That they were not is largely owing to the correspondence that the health boards of the various
    ports maintained with one another, even when their governments were at war. Each board also
    received reports from its own consuls abroad and questioned arriving captains under oath. A
    board that was discovered to have concealed an outbreak found all of its bills treated as foul,
    sometimes for years after the disease had subsided. One that announced an outbreak promptly
    could expect its later announcement of recovery to be believed. The same sanction was applied to
    any port judged too lenient toward ships from infected places, whether or not illness had
    resulted.


    Merchants complained ceaselessly, and some historians have taken their complaints as evidence
    that quarantine strangled commerce. It is notable, however, that when the ruler of one small
    port sought to attract shipping by halving the period of detention, the petition begging him to
    restore it came from the town's own exporters.


    The system's real defect was that it could move in only one direction. By the 1820s many health
    officers privately agreed that plague never took more than about two weeks to show itself. Yet
    the long detentions remained until the middle of the century, when governments began to
    negotiate reductions at international conferences.
  questions:
    - id: admit
      difficulty: 0.1
      stem:
        The passage suggests that a health board that promptly announced an outbreak of plague in its
        own port was most likely acting on the belief that
      key:
        text:
          the immediate cost to the port's trade would be less than the cost of being caught concealing
          the outbreak
        reason: weighs a temporary loss against years of having every bill treated as foul.
      distractors:
        - text: other ports would respond by shortening the detention of ships that carried its foul bills
          reason: invents a reward; honesty earned later belief, not lighter treatment during the outbreak.
        - text: foreign consuls were unlikely to learn of the outbreak by any other means
          reason: reverses the incentive, since the likelihood of discovery encouraged candor.
        - text: the boards of other ports would share the expense of airing its merchants' cargoes
          reason: conflicts with the statement that owners bore that expense.
        - text: its government would otherwise be drawn into a war with its trading partners
          reason: imagines a penalty far beyond the one that the passage describes.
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
        text: faced longer delays for their own cargoes in other ports
        reason: applies the sanction imposed on any port that was judged too lenient.
      distractors:
        - text: had suffered from an outbreak of plague that the new policy had caused
          reason: assumes an outbreak, though the sanction applied whether or not illness resulted.
        - text: earned large fees by airing detained cargoes
          reason: gives exporters a source of income that the passage never mentions.
        - text: wished to protect their goods from competition with cheaper imports
          reason: suggests a motive for firms selling at home, which the passage does not develop.
        - text: believed that plague could take as long as forty days to show itself
          reason:
            attributes a medical opinion to them without explaining why exporters in particular
            objected.
      solution:
        Connect the petition with the end of the previous paragraph. A port that was too lenient
        had all its bills treated as foul. Halving the detention would therefore subject every ship
        leaving the town to forty days' quarantine abroad, a cost that would fall squarely on its
        exporters.
    - id: ratchet
      difficulty: 1.4
      stem: The passage most strongly suggests that long detentions continued after the 1820s because
      key:
        text: a port that shortened them while other ports did not would have put its own trade at risk
        reason: explains both the delay and why it ended through joint negotiation.
      distractors:
        - text: most health officers remained uncertain about how quickly plague developed
          reason: sits poorly with the many officers who agreed on about two weeks.
        - text: merchants had stopped pressing their governments to have them shortened
          reason: conflicts with the statement that merchants complained ceaselessly.
        - text: wars had interrupted the correspondence among the ports' health boards
          reason: is contradicted by correspondence that continued even in wartime.
        - text: governments had come to depend on the revenue that the detentions produced
          reason: supplies a financial motive for which there is no evidence.
      solution:
        The system "could move in only one direction" because a port was punished for leniency and
        never for strictness. Officers who knew that forty days was excessive still could not act
        alone. That reductions finally came through international conferences confirms that the
        obstacle was the need to act together.
    - id: war
      difficulty: -0.8
      stem: Which of the following can be inferred from the passage about the health boards of
        eighteenth-century Mediterranean ports?
      key:
        text: They had several sources of information about conditions in other ports.
        reason: follows from their use of letters, consuls' reports and sworn testimony.
      distractors:
        - text: They were subject to the authority of a single international organization.
          reason: conflicts with a system enforced only by the boards' treatment of one another.
        - text: They allowed any ship that presented a clean bill to unload at once.
          reason: overlooks that a clean bill might still mean two weeks' detention.
        - text: They were composed mainly of merchants who were engaged in foreign trade.
          reason: concerns their membership, which the passage never describes.
        - text: They treated the bills of enemy states as foul for as long as a war lasted.
          reason: invents a wartime practice; we are told only that cooperation continued.
      solution:
        "The second paragraph lists the boards' sources of information: correspondence with other
        boards, reports from their own consuls and the questioning of captains under oath. The bill
        of health was therefore only one source among several, which is how a false bill could be
        found out."
