- id: shared-information
  text: >-
    Committees are supposed to make better decisions than individuals because their members know
    different things. To test this supposition, psychologist Marit Osei gave four-person groups
    information about two job candidates. In all there were eight facts favoring the first candidate
    and four, of equal importance, favoring the second. In some groups every member received all
    twelve facts. In the others, every member received all four facts favoring the second candidate,
    while the eight favoring the first were divided up, two to a member. Groups of the former kind
    almost always chose the first candidate. Groups of the latter kind, though free to talk for as
    long as they liked, did so less than a quarter of the time.


    Part of the reason is statistical: a fact known to four people has four chances of being
    mentioned. But recordings showed that even when an unshared fact did come up, it was less likely
    than a shared one to be repeated or discussed. A member who cited something that the others
    could confirm from their own materials was met with nods, and was afterward rated as more
    competent. Moreover, most groups began by taking a straw poll and, on finding themselves in
    agreement, treated the remaining discussion as a formality.


    Osei tried several remedies. Telling groups that they would have to justify their decision
    lengthened the discussion without changing its content. Enlarging the groups made matters worse.
    What helped was announcing at the outset that each member had been given special information on
    a particular subject, such as the candidates' education or their dealings with clients, and
    saying who had which. The facts themselves were distributed just as before. But a statement that
    no one else could corroborate was now what the others expected to hear.
  questions:
    - id: before
      difficulty: 0.5
      stem:
        It can be inferred that, in the groups in which the facts were divided up, a typical member
        entered the discussion
      key:
        text: favoring the weaker of the two candidates
        reason: follows from holding four facts for the second candidate and only two for the first.
      distractors:
        - text: with no preference for either of the candidates
          reason: overlooks that each member's own facts leaned two to one.
        - text: favoring a different candidate from most other members
          reason: is wrong because every member's materials leaned the same way.
        - text: knowing most of the facts that favored the first candidate
          reason: conflicts with each member's receiving just two of those eight facts.
        - text: knowing none of the facts that the other members knew
          reason: forgets the four facts that all of them received.
      solution:
        'Work out what one person saw: all four facts for the second candidate and two of the
        eight for the first. On that evidence the second looks better, although the full set favors
        the first by eight to four. Each member therefore began with the wrong preference.'
    - id: control
      difficulty: -0.5
      stem: The results for the groups in which every member received all twelve facts most strongly
        suggest that the other groups' choices were NOT due to
      key:
        text: any difficulty in recognizing the better candidate once all of the information was in view
        reason: is excluded because fully informed groups almost always chose correctly.
      distractors:
        - text: the way in which the information had been distributed among the members
          reason: is the one thing that differed between the groups and so must matter.
        - text: a tendency to give more attention to facts that several members knew
          reason: is one of the causes that the passage goes on to describe.
        - text: the members' reluctance to reconsider an early agreement
          reason: remains a likely cause, given the account of the straw polls.
        - text: the members' wish to appear competent to one another
          reason: is left open and is even suggested by the ratings.
      solution:
        A comparison group shows what can be ruled out. When everyone had all twelve facts, groups
        nearly always picked the first candidate, so the facts were clear enough when seen together.
        The other groups must have failed because they never assembled the facts, not because the
        decision was inherently hard.
    - id: reputation
      difficulty: 1.2
      stem: The passage suggests which of the following about a group member who, in the original
        experiment, spoke mainly about facts that no other member had received?
      key:
        text: The member would be rated less highly than one who added less to the group's knowledge.
        reason: follows because citing what everyone already knew earned the higher ratings.
      distractors:
        - text:
            The member would be more likely than the others to have voted for the first candidate in the
            straw poll.
          reason: assumes different evidence, though every member's facts leaned the same way.
        - text: The member would usually persuade the group to change its decision.
          reason: conflicts with the finding that unshared facts tended to be dropped.
        - text:
            The member would be suspected by the others of having a personal connection with one of the
            candidates.
          reason: invents a specific suspicion that the recordings are not said to show.
        - text:
            The member would be asked to repeat those facts more often than other members were asked to
            repeat theirs.
          reason: reverses the finding that unshared facts were less often repeated.
      solution:
        Members who cited facts that others could confirm were rated as more competent. But those
        facts were already known to all and told the group nothing. A member who offered unique
        facts was supplying just what the group needed and would nonetheless get less credit for it.
    - id: remedy
      difficulty: 1
      stem:
        Osei's attempts to improve the groups' decisions most strongly support which of the following
        conclusions?
      key:
        text:
          How a group treats a piece of information depends partly on what its members believe about who
          is in a position to know it.
        reason: explains why naming each member's subject helped though the facts were unchanged.
      distractors:
        - text:
            Groups overlook unshared information mainly because they lack a motive to reach the right
            decision.
          reason: is undercut by the failure of requiring groups to justify their choice.
        - text:
            Groups make better use of unshared information when they are made to spend more time in
            discussion.
          reason: conflicts with the longer discussions whose content did not change.
        - text:
            A group is unlikely to choose well unless its members have real professional expertise in the
            subject.
          reason: mistakes an announcement about who held which facts for actual expertise.
        - text:
            The most effective way to improve a group's decision is to increase the amount of information
            that each member holds.
          reason: ignores that the successful remedy left the distribution just as before.
      solution:
        In the remedy that worked, nobody received any new facts about the candidates. All that
        changed was that members knew who had special information on what, so an unconfirmed
        statement seemed natural instead of doubtful. Beliefs about the source thus determined
        whether the same fact was used.
- id: pacific-galleon
  text: >-
    For two and a half centuries, Spain permitted only one or two ships a year to sail between
    Manila and Acapulco. They carried Chinese silk eastward and American silver westward, silver
    being worth, at the outset, about twice as much in China, relative to gold, as it was in the
    Spanish empire. The restrictions were imposed at the urging of the merchants of Seville, who
    held a monopoly on shipping European textiles to the Americas and who found that they could not
    match the Chinese goods in either price or quality.


    The crown limited the value of each eastbound cargo, but it enforced the limit by volume. The
    hold was divided into a fixed number of spaces, each accommodating one bale of standard
    dimensions, and each bale was assigned a standard value on which duty was paid. Bales were
    almost never opened. Chinese packers in Manila became famous for their presses, and the mix of
    goods shifted over time from plain cloth toward the finest grades. When one zealous inspector at
    Acapulco did insist on opening the bales, in the 1630s, Manila's merchants sent almost nothing
    for two years, and he was recalled. The crown, which had few other means of inducing Spaniards
    to live in so remote a colony, had reason to listen to them.


    Historians who once relied on the official registers concluded that the trade stagnated after
    its first decades. More recent estimates draw on the duties paid by Chinese junks arriving in
    Manila and on inventories of the occasional galleon captured by the English, whose officers,
    being entitled to shares of the prize, counted with care. These sources disagree about the size
    of the trade, but the lowest figure they yield is more than double the legal maximum.
  questions:
    - id: seville
      difficulty: -1.1
      stem: It can be inferred that the merchants of Seville urged restrictions on the Manila trade
        because they
      key:
        text: were losing American customers to Chinese textiles
        reason: follows from their inability to match those goods in price or quality.
      distractors:
        - text: wished to sell European textiles in China themselves
          reason: gives them an ambition in China that the passage does not mention.
        - text: feared that the Pacific crossing was too dangerous for large ships
          reason: supplies a concern for safety in place of the commercial motive.
        - text: were unable to obtain enough Chinese silk to meet demand in Spain
          reason: would be a reason to enlarge the trade and not to restrict it.
        - text: believed that the crown was collecting too little duty at Acapulco
          reason: attributes to them a worry about royal revenue for which there is no evidence.
      solution:
        The Seville merchants had a monopoly on sending European cloth to the Americas, and they
        "could not match the Chinese goods in either price or quality." Silk arriving at Acapulco
        was competing for their buyers, so limiting the galleons protected their own sales.
    - id: fine
      difficulty: 1
      stem:
        The passage suggests that the shift toward the finest grades of cloth occurred at least in
        part because
      key:
        text:
          a bale of costly cloth used no more of the permitted space and incurred no more duty than a
          bale of cheap cloth
        reason: identifies the incentive created by standard sizes and standard values.
      distractors:
        - text: fine cloth was less likely than plain cloth to be damaged by the packers' presses
          reason: offers a physical explanation that the passage does not support.
        - text: the merchants of Seville objected less strongly to imports of fine cloth
          reason: invents a distinction in their complaints, which covered price and quality alike.
        - text: inspectors were less willing to open bales that were declared to contain fine cloth
          reason: supposes selective inspection, but bales of every kind were almost never opened.
        - text: the crown gradually raised the limit on the value of each eastbound cargo
          reason: assumes a change in the law, whereas the merchants were evading it.
      solution: The number of bales was fixed, and every bale was treated as having the same value
        whatever it held. A merchant could increase his real shipment only by putting more value
        into each bale. Tighter packing was one way, and choosing more expensive cloth was the
        other.
    - id: crown
      difficulty: 0.7
      stem:
        The author would most likely agree with which of the following statements about the Spanish
        crown's limit on the value of cargoes?
      key:
        text: Enforcing it strictly would have conflicted with another of the crown's aims.
        reason: fits the recall of the inspector and the need to keep settlers in Manila.
      distractors:
        - text: It was evaded so skillfully that the crown had no reason to suspect any violation.
          reason: is hard to square with an inspection, a boycott and a recall.
        - text: It was enforced more rigorously after the 1630s.
          reason: reverses the outcome of the episode, in which the inspector lost.
        - text: It was intended chiefly to raise the prices that Manila's merchants could charge.
          reason: mistakes its beneficiaries, who were the merchants of Seville.
        - text: It would have been unnecessary if silver had been worth more in China than it was.
          reason: is backward, since dearer silver would have made the trade still more attractive.
      solution:
        When an inspector really enforced the limit, Manila's merchants stopped shipping and the
        crown removed him. The author explains that the trade was nearly the only thing that kept
        Spaniards in the colony. The crown thus had to weigh pleasing Seville against holding
        Manila.
    - id: registers
      difficulty: 1.5
      stem:
        It can be inferred that the official registers would have shown little change from year to
        year even if the trade had been growing, because the registers
      key:
        text: reflected the number of bales and not their contents
        reason: explains a flat record, since both the number and the assigned value were fixed.
      distractors:
        - text: omitted the cargoes of the galleons that were captured by the English
          reason: concerns occasional losses, which could not conceal steady growth.
        - text: were compiled by officers entitled to a share of each cargo
          reason: confuses Spanish officials with the English captors.
        - text: recorded the westbound silver but did not record the eastbound silk
          reason: contradicts the account of duty paid on each eastbound bale.
        - text: were based on the duties that Chinese junks paid on reaching Manila
          reason: names a source for the newer estimates and not for the registers.
      solution: The hold had a fixed number of spaces, and each bale was entered at a standard value
        without being opened. A fixed number times a fixed value gives the same total every year.
        The apparent stagnation was therefore produced by the method of recording and says nothing
        about the real trade.
- id: ocean-viruses
  text: >-
    A liter of seawater contains about a billion bacteria, belonging to thousands of kinds that
    compete for a handful of the same nutrients. Ecological theory suggests that the most efficient
    competitor should displace the rest. One reason that it does not may be the viruses that infect
    bacteria, which are ten times as numerous as their hosts. Each kind of virus typically attacks
    only a narrow range of bacteria, and since viruses cannot propel themselves, and decay within
    days, they spread only when suitable hosts are common enough to be met by chance. Any bacterium
    that begins to dominate thus invites an epidemic.


    Bacteria can evolve resistance, most often by altering or discarding the surface molecule to
    which a virus attaches. But these molecules are commonly the channels through which the cell
    takes in nutrients. In laboratory vessels containing viruses, resistant and susceptible strains
    of the same species can coexist indefinitely.


    Viruses also affect where the ocean's nutrients go. A bacterium that is eaten by a larger
    organism passes its substance up the food chain, toward fish. One that is killed by a virus
    bursts, and its contents dissolve in the water, where only other microbes can use them. When
    marine biologist Teodora Vance filtered the viruses out of samples of seawater, she expected the
    bacteria that had not been infected to go on growing as before. Instead their growth slowed.


    An apparent difficulty for this picture is that one group of bacteria makes up about a quarter
    of all cells in surface waters, year after year. It was long assumed to be immune, until viruses
    that attack it were found to be among the most plentiful in the sea. Genetic analysis has since
    shown that the group comprises a great many strains, nearly identical except in the genes for
    their surface molecules, and that the abundance of each strain fluctuates sharply.
  questions:
    - id: rare
      difficulty: -0.7
      stem: The passage suggests that a kind of bacterium that is very rare in a given body of water is
      key:
        text: relatively unlikely to be killed by a virus
        reason: follows because its viruses seldom meet a host before they decay.
      distractors:
        - text: probably resistant to most of the viruses in that water
          reason: confuses safety that comes from scarcity with evolved resistance.
        - text: likely to be attacked by an unusually wide range of viruses
          reason: has no support, since each virus attacks only a narrow range of hosts.
        - text: dependent on nutrients that other bacteria are unable to use
          reason: conflicts with the statement that the kinds compete for the same nutrients.
        - text: certain to be displaced by the most efficient competitor
          reason: repeats the theoretical prediction that the passage says is not borne out.
      solution: Viruses drift at random, decay within days and attack only particular hosts, so they
        spread only when those hosts are common. A rare bacterium is seldom encountered and cannot
        sustain an epidemic. Its scarcity protects it, just as abundance endangers a dominant kind.
    - id: vessel
      difficulty: 1.3
      stem: It can be inferred that if the viruses were removed from one of the laboratory vessels
        described in the second paragraph, the most likely result would be that
      key:
        text:
          the susceptible strain would increase at the expense of the resistant strain, which feeds less
          efficiently
        reason: follows because resistance usually impairs the channels that admit nutrients.
      distractors:
        - text: the resistant strain would increase, since it would already be the more numerous
          reason: assumes an advantage for resistance when there is nothing left to resist.
        - text: the two strains would continue to coexist in the same proportions as before
          reason: overlooks that viruses were one side of the balance between them.
        - text: the susceptible strain would begin to alter the molecules on its surface
          reason: has resistance evolving just when it has become useless.
        - text: the two strains would begin to rely on entirely different nutrients
          reason: invents a division of resources that the passage never suggests.
      solution:
        Resistance usually means changing or losing a channel for nutrients, so resistant cells
        are poorer feeders. With viruses present, that handicap is offset by safety, and the strains
        coexist. Remove the viruses and only the handicap remains, so the susceptible strain should
        pull ahead.
    - id: slowed
      difficulty: 0.6
      stem:
        The passage suggests that the growth of the uninfected bacteria in Vance's samples slowed
        because these bacteria
      key:
        text: had been feeding on the remains of cells killed by viruses
        reason: connects the result with the release of nutrients from burst cells.
      distractors:
        - text: were eaten in greater numbers by the larger organisms in the water
          reason: proposes more predation, for which removing viruses gives no stated reason.
        - text: had been damaged by the process of filtration
          reason: blames the procedure, though nothing in the passage points to damage.
        - text: had discarded the channels through which they took in nutrients
          reason: describes a response to viruses, not to their removal.
        - text: were attacked by viruses too small to be caught by the filter
          reason: would not explain slower growth than when all the viruses were present.
      solution:
        The result follows directly on the statement that a cell killed by a virus bursts and that
        its contents become food for other microbes. Taking away the viruses cut off that supply.
        The survivors had been benefiting from their neighbors' deaths, which Vance had not
        expected.
    - id: strains
      difficulty: 1.8
      stem:
        The author would most likely agree that the genetic analysis described in the last paragraph
        indicates that
      key:
        text: viruses may hold each strain in check even while the group as a whole remains abundant
        reason:
          reconciles a steady total with sharp fluctuations among strains that differ in their surface
          molecules.
      distractors:
        - text: the group owes its abundance to surface molecules to which no virus is able to attach
          reason: revives the assumption of immunity that the discovery of its viruses overturned.
        - text:
            the viruses that attack the group differ from most others in being able to infect a wide range
            of hosts
          reason: would make the strains rise and fall together, leaving the total unsteady.
        - text:
            the account given in the first paragraph does not apply to bacteria that live in surface
            waters
          reason: treats the difficulty as real, though the author calls it only apparent.
        - text: one strain in the group is likely in time to displace the others by competing more efficiently
          reason: predicts the very outcome that epidemics are said to prevent.
      solution:
        The difficulty is only "apparent," so the analysis must rescue the theory. Strains with
        different surface molecules are different targets for viruses, and each booms and crashes as
        the theory predicts. The group stays abundant because, as one strain is cut down, its near
        twins take its place.
