- id: shared-information
  text: >-
    Committees are supposed to make better decisions than individuals because their members know
    different things. To test this supposition, psychologist Marit Osei gave four-person groups
    information about two job candidates. In all there were eight facts favoring the first candidate and
    four, of equal importance, favoring the second. In some groups every member received all twelve
    facts. In the others, every member received all four facts favoring the second candidate, while the
    eight favoring the first were divided up, two to a member. Groups of the former kind almost always
    chose the first candidate. Groups of the latter kind, though free to talk for as long as they liked,
    did so less than a quarter of the time.


    Part of the reason is statistical: a fact known to four people has four chances of being mentioned.
    But recordings showed that even when an unshared fact did come up, it was less likely than a shared
    one to be repeated or discussed. A member who cited something that the others could confirm from
    their own materials was met with nods, and was afterward rated as more competent. Moreover, most
    groups began by taking a straw poll and, on finding themselves in agreement, treated the remaining
    discussion as a formality.


    Osei tried several remedies. Telling groups that they would have to justify their decision
    lengthened the discussion without changing its content. Enlarging the groups made matters worse.
    What helped was announcing at the outset that each member had been given special information on a
    particular subject, such as the candidates' education or their dealings with clients, and saying who
    had which. The facts themselves were distributed just as before. But a statement that no one else
    could corroborate was now what the others expected to hear.
  questions:
    - id: before
      difficulty: 0.5
      stem:
        It can be inferred that, in the groups in which the facts were divided up, a typical member
        entered the discussion
      key:
        text: believing that the second candidate was the better one
        reason: follows from holding four facts for the second candidate and only two for the first.
      distractors:
        - text: with no preference for either of the candidates
          reason: overlooks that each member's own facts leaned two to one.
        - text: leaning slightly toward the first candidate
          reason: miscounts, since each member held two facts for the first and four for the second.
        - text: at odds with most of the other members
          reason: overlooks that every member held the same balance of facts, so straw polls showed agreement.
        - text: holding mostly unshared facts
          reason: reverses the proportions, as four of each member's six facts were known to all.
      solution:
        'Work out what one person saw: all four facts for the second candidate and two of the eight
        for the first. On that evidence the second looks better, although the full set favors the first
        by eight to four. Each member therefore began with the wrong preference.'
    - id: control
      difficulty: -0.5
      stem:
        The results for the groups in which every member received all twelve facts most strongly suggest
        that the other groups' choices were NOT due to
      key:
        text: the second candidate's merits being more impressive in themselves
        reason: is excluded because fully informed groups almost always chose correctly.
      distractors:
        - text: the greater likelihood that a widely known fact would come up
          reason: is part of the passage's own explanation, and the fully informed groups cannot exclude it.
        - text: a reluctance to question an agreement reached at the outset
          reason: remains possible, since fully informed groups would have agreed on the better candidate at once.
        - text: a distrust of statements that no one else could confirm
          reason: remains possible, because in the fully informed groups every statement could be confirmed.
        - text: the members' wish to appear competent to one another
          reason: is left open and is even suggested by the ratings.
      solution:
        A comparison group shows what can be ruled out. When everyone had all twelve facts, groups
        nearly always picked the first candidate, so the facts were clear enough when seen together. The
        other groups must have failed because they never assembled the facts, not because the decision
        was inherently hard.
    - id: reputation
      difficulty: 1.2
      stem:
        The passage suggests which of the following about a group member who, in the original experiment,
        spoke mainly about facts that no other member had received?
      key:
        text: The member would be thought less competent than the others.
        reason: follows because citing what everyone already knew earned the higher ratings.
      distractors:
        - text:
            The member would be more likely than the others to have voted for the first candidate in the straw
            poll.
          reason: assumes different evidence, though every member's facts leaned the same way.
        - text: The member would be judged well informed but uncooperative.
          reason: grants a credit for knowledge that went instead to those who cited shared facts.
        - text: The member would have more influence late in the discussion than early.
          reason: fits poorly with groups' treating the discussion after the poll as a formality.
        - text: The member would prompt others to reveal their own facts.
          reason: predicts an effect on others, but unshared facts tended not to be taken up.
      solution:
        Members who cited facts that others could confirm were rated as more competent. But those
        facts were already known to all and told the group nothing. A member who offered unique facts
        was supplying just what the group needed and would nonetheless get less credit for it.
    - id: remedy
      difficulty: 1
      stem:
        Osei's attempts to improve the groups' decisions most strongly support which of the following
        conclusions?
      key:
        text: Groups make better use of unshared facts when they are told which member has which kind.
        reason: explains why naming each member's subject helped though the facts were unchanged.
      distractors:
        - text: Groups attend to unshared facts when they expect to be held accountable for the result.
          reason:
            describes the remedy of requiring a justification, which left the discussion's content
            unchanged.
        - text: A fact has little influence on a group unless a second member is able to confirm it.
          reason: is undercut by the successful remedy, in which uncorroborated facts came to be heeded.
        - text: The more members a group has, the likelier it is that a neglected fact will be raised.
          reason: conflicts with the finding that enlarging the groups made matters worse.
        - text: Assigning roles helps a group mainly by changing what each of its members knows.
          reason: overlooks that the facts themselves were distributed just as they had been before.
      solution:
        In the remedy that worked, nobody received any new facts about the candidates. All that
        changed was that members knew who had special information on what, so an unconfirmed statement
        seemed natural instead of doubtful. Beliefs about the source thus determined whether the same
        fact was used.
- id: pacific-galleon
  text: >-
    For two and a half centuries, Spain permitted only one or two ships a year to sail between Manila
    and Acapulco. They carried Chinese silk eastward and American silver westward, silver being worth,
    at the outset, about twice as much in China, relative to gold, as it was in the Spanish empire. The
    restrictions were imposed at the urging of the merchants of Seville, who held a monopoly on shipping
    European textiles to the Americas and who found that they could not match the Chinese goods in
    either price or quality.


    The crown limited the value of each eastbound cargo, but it enforced the limit by volume. The hold
    was divided into a fixed number of spaces, each accommodating one bale of standard dimensions, and
    each bale was assigned a standard value on which duty was paid. Bales were almost never opened.
    Chinese packers in Manila became famous for their presses, and the mix of goods shifted over time
    from plain cloth toward the finest grades. When one zealous inspector at Acapulco did insist on
    opening the bales, in the 1630s, Manila's merchants sent almost nothing for two years, and he was
    recalled. The crown, which had few other means of inducing Spaniards to live in so remote a colony,
    had reason to listen to them.


    Historians who once relied on the official registers concluded that the trade stagnated after its
    first decades. More recent estimates draw on the duties paid by Chinese junks arriving in Manila and
    on inventories of the occasional galleon captured by the English, whose officers, being entitled to
    shares of the prize, counted with care. These sources disagree about the size of the trade, but the
    lowest figure they yield is more than double the legal maximum.
  questions:
    - id: seville
      difficulty: -1.1
      stem:
        It can be inferred that the merchants of Seville urged restrictions on the Manila trade because
        they
      key:
        text: could not compete with Chinese cloth in the Americas
        reason: follows from their inability to match those goods in price or quality.
      distractors:
        - text: feared that Spain was being drained of its silver
          reason: supplies a concern about silver, whereas their stated difficulty was with competing textiles.
        - text: wished to keep up the price of the silk that they sold
          reason: makes them sellers of Chinese silk, though their monopoly was in European textiles.
        - text: were unable to obtain enough Chinese silk to meet demand in Spain
          reason: would be a reason to enlarge the trade and not to restrict it.
        - text: paid duties that Manila's merchants evaded
          reason: cites evasion, which followed the restrictions and so could not have prompted them.
      solution:
        The Seville merchants had a monopoly on sending European cloth to the Americas, and they
        "could not match the Chinese goods in either price or quality." Silk arriving at Acapulco was
        competing for their buyers, so limiting the galleons protected their own sales.
    - id: fine
      difficulty: 1
      stem:
        The passage suggests that the shift toward the finest grades of cloth occurred at least in part
        because
      key:
        text: a bale was counted and taxed the same way whatever it happened to contain
        reason: identifies the incentive created by standard sizes and standard values.
      distractors:
        - text: fine cloth was less likely than plain cloth to be damaged by the packers' presses
          reason: offers a physical explanation that the passage does not support.
        - text: fine cloth competed less directly with the goods shipped from Seville
          reason: supposes a wish to placate Seville, which nothing in the merchants' conduct suggests.
        - text: silver was gradually losing the premium that it had commanded in China
          reason: builds on the words "at the outset," but no link to grades of cloth is drawn.
        - text: the rising cost of the crossing made plain cloth unprofitable to carry
          reason: invents a rise in shipping costs; the scarce thing was legally permitted space.
      solution:
        The number of bales was fixed, and every bale was treated as having the same value whatever it
        held. A merchant could increase his real shipment only by putting more value into each bale.
        Tighter packing was one way, and choosing more expensive cloth was the other.
    - id: crown
      difficulty: 0.7
      stem:
        The author would most likely agree with which of the following statements about the Spanish
        crown's limit on the value of cargoes?
      key:
        text: The crown tolerated its violation in order to keep settlers in Manila.
        reason: fits the recall of the inspector and the need to keep settlers in Manila.
      distractors:
        - text: It was evaded so skillfully that the crown had no reason to suspect any violation.
          reason: is hard to square with an inspection, a boycott and a recall.
        - text: The crown valued it more as a source of duty than as a protection for Seville.
          reason: ranks revenue first, though the crown recalled the one inspector who opened the bales.
        - text: It benefited Manila's merchants by keeping silk scarce.
          reason: suggests that they gained from the limit, which they did their utmost to exceed.
        - text: It failed chiefly because the inspectors were corrupt.
          reason: blames bribery, which is never mentioned; the zealous inspector was recalled from above.
      solution:
        When an inspector really enforced the limit, Manila's merchants stopped shipping and the crown
        removed him. The author explains that the trade was nearly the only thing that kept Spaniards in
        the colony. The crown thus had to weigh pleasing Seville against holding Manila.
    - id: registers
      difficulty: 1.5
      stem:
        It can be inferred that the official registers would have shown little change from year to year
        even if the trade had been growing, because the registers
      key:
        text: assigned the same value to every bale
        reason: explains a flat record, since both the number and the assigned value were fixed.
      distractors:
        - text: omitted the cargoes of the galleons that were captured by the English
          reason: concerns occasional losses, which could not conceal steady growth.
        - text: left out goods stowed outside the hold
          reason: supplies a form of smuggling that is never described; the excess was inside the bales.
        - text: were kept by officers who shared in the cargo
          reason: confuses Spanish officials with the English captors, whose shares made them count carefully.
        - text: valued cargoes in a depreciating silver
          reason: introduces a falling unit of account, while the registers simply used a standard value.
      solution:
        The hold had a fixed number of spaces, and each bale was entered at a standard value without
        being opened. A fixed number times a fixed value gives the same total every year. The apparent
        stagnation was therefore produced by the method of recording and says nothing about the real
        trade.
- id: ocean-viruses
  text: >-
    A liter of seawater contains about a billion bacteria, belonging to thousands of kinds that compete
    for a handful of the same nutrients. Ecological theory suggests that the most efficient competitor
    should displace the rest. One reason that it does not may be the viruses that infect bacteria, which
    are ten times as numerous as their hosts. Each kind of virus typically attacks only a narrow range
    of bacteria, and since viruses cannot propel themselves, and decay within days, they spread only
    when suitable hosts are common enough to be met by chance. Any bacterium that begins to dominate
    thus invites an epidemic.


    Bacteria can evolve resistance, most often by altering or discarding the surface molecule to which a
    virus attaches. But these molecules are commonly the channels through which the cell takes in
    nutrients. In laboratory vessels containing viruses, resistant and susceptible strains of the same
    species can coexist indefinitely.


    Viruses also affect where the ocean's nutrients go. A bacterium that is eaten by a larger organism
    passes its substance up the food chain, toward fish. One that is killed by a virus bursts, and its
    contents dissolve in the water, where only other microbes can use them. When marine biologist
    Teodora Vance filtered the viruses out of samples of seawater, she expected the bacteria that had
    not been infected to go on growing as before. Instead their growth slowed.


    An apparent difficulty for this picture is that one group of bacteria makes up about a quarter of
    all cells in surface waters, year after year. It was long assumed to be immune, until viruses that
    attack it were found to be among the most plentiful in the sea. Genetic analysis has since shown
    that the group comprises a great many strains, nearly identical except in the genes for their
    surface molecules, and that the abundance of each strain fluctuates sharply.
  questions:
    - id: rare
      difficulty: -0.7
      stem: The passage suggests that a kind of bacterium that is very rare in a given body of water is
      key:
        text: fairly safe from viral epidemics
        reason: follows because its viruses seldom meet a host before they decay.
      distractors:
        - text: probably the least efficient of the competitors
          reason: assumes that efficiency sets abundance, the very expectation that viruses are said to upset.
        - text: especially vulnerable to being wiped out by a virus
          reason: reverses the point that viruses spread only when their hosts are common.
        - text: dependent on nutrients that other bacteria are unable to use
          reason: conflicts with the statement that the kinds compete for the same nutrients.
        - text: under strong pressure to evolve resistance
          reason: overlooks that viruses seldom meet a rare host, leaving little need for resistance.
      solution:
        Viruses drift at random, decay within days and attack only particular hosts, so they spread
        only when those hosts are common. A rare bacterium is seldom encountered and cannot sustain an
        epidemic. Its scarcity protects it, just as abundance endangers a dominant kind.
    - id: vessel
      difficulty: 1.3
      stem:
        It can be inferred that if the viruses were removed from one of the laboratory vessels described
        in the second paragraph, the most likely result would be that
      key:
        text: the susceptible strain would gradually come to outnumber the resistant one
        reason: follows because resistance usually impairs the channels that admit nutrients.
      distractors:
        - text: whichever strain was then the more numerous would displace the other
          reason: makes numbers decisive, although the strains differ in their ability to take in nutrients.
        - text: the two strains would continue to coexist in the same proportions as before
          reason: overlooks that viruses were one side of the balance between them.
        - text: the resistant strain would grow faster, being freed from the cost of defense
          reason: treats the cost as temporary, but its altered channels remain when the viruses are gone.
        - text: the two strains would come to specialize in different nutrients
          reason: offers another route to coexistence, while the passage expects the efficient competitor to win.
      solution:
        Resistance usually means changing or losing a channel for nutrients, so resistant cells are
        poorer feeders. With viruses present, that handicap is offset by safety, and the strains
        coexist. Remove the viruses and only the handicap remains, so the susceptible strain should pull
        ahead.
    - id: slowed
      difficulty: 0.6
      stem:
        The passage suggests that the growth of the uninfected bacteria in Vance's samples slowed because
        these bacteria
      key:
        text: had been deprived of a source of dissolved nutrients
        reason: connects the result with the release of nutrients from burst cells.
      distractors:
        - text: were eaten in greater numbers by the larger organisms in the water
          reason: proposes more predation, for which removing viruses gives no stated reason.
        - text: were being outcompeted by strains resistant to viruses
          reason: favors resistant strains, which lose their advantage once the viruses have been removed.
        - text: no longer acquired useful genes from viruses
          reason: gives viruses a role in carrying genes that the passage never mentions.
        - text: had shed their nutrient channels
          reason: describes a way of resisting viruses, for which the filtered samples gave no occasion.
      solution:
        The result follows directly on the statement that a cell killed by a virus bursts and that its
        contents become food for other microbes. Taking away the viruses cut off that supply. The
        survivors had been benefiting from their neighbors' deaths, which Vance had not expected.
    - id: strains
      difficulty: 1.8
      stem:
        The author would most likely agree that the genetic analysis described in the last paragraph
        indicates that
      key:
        text: the group is not really an exception to the account that is given in the first paragraph
        reason:
          reconciles a steady total with sharp fluctuations among strains that differ in their surface
          molecules.
      distractors:
        - text: the group stays abundant by reproducing faster than its viruses can kill it
          reason: offers rapid growth as the explanation, though the analysis found many fluctuating strains.
        - text: the group's strains coexist because each takes in a different nutrient
          reason: would not explain why each strain fluctuates sharply, as epidemics would make it do.
        - text: the group has gained resistance without paying the usual price for it
          reason: revives the assumption of immunity, which the discovery of its plentiful viruses overturned.
        - text: one strain in the group is likely in time to displace the others by competing more efficiently
          reason: predicts the very outcome that epidemics are said to prevent.
      solution:
        The difficulty is only "apparent," so the analysis must rescue the theory. Strains with
        different surface molecules are different targets for viruses, and each booms and crashes as the
        theory predicts. The group stays abundant because, as one strain is cut down, its near twins
        take its place.
