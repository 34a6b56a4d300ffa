- id: wood-frog-freezing
  text: |-
    Most animals that live through northern winters avoid freezing, whether by migrating, burrowing deep underground, or producing their own heat. The wood frog does none of these things. It spends the winter under a thin layer of fallen leaves, where as much as two-thirds of the water in its body turns to ice. Its heart stops, and it does not breathe. In spring it thaws and, within a day, hops away.

    Freezing ordinarily kills in two ways. Ice crystals that form inside cells tear them apart, and ice that forms between cells draws water out of them until they collapse. The wood frog has a defense against each danger. Proteins in its blood encourage ice to form early and slowly in the spaces outside the cells, where it does the least harm. Meanwhile, as soon as ice touches the frog's skin, its liver begins releasing great quantities of the sugar glucose. The glucose enters the cells and holds water within them, so that they shrink only a little and their contents remain liquid.

    This ability gives the frog an important advantage. Because it winters at the surface, it is warmed by the first mild days of spring, while frogs that winter at the bottom of lakes are still sealed under ice. Wood frogs can therefore breed in the temporary pools left by melting snow. Such pools contain no fish to eat the eggs, but they dry up by midsummer, and only tadpoles that have had an early start can mature in time.
  questions:
    - id: purpose
      topicId: rc-main-idea
      difficulty: -1.5
      stem: Which of the following titles best fits the content of the passage?
      key:
        text: How the Wood Frog Survives Freezing, and What It Gains
        reason: covers both the mechanism and the advantage.
      distractors:
        - text: Why Northern Animals Migrate in Winter
          reason: names a strategy that is mentioned only for contrast.
        - text: The Role of the Liver in the Digestion of Sugar by Frogs
          reason: distorts one detail; digestion is not discussed.
        - text: 'Temporary Pools: A Threatened Habitat of the Northern Forest'
          reason: draws on the last paragraph and adds a threat.
        - text: New Doubts About the Wood Frog's Tolerance of Cold
          reason: suggests a controversy that the passage lacks.
      solution: The second paragraph explains how the frog survives, and the third explains why that is useful. A good title includes both. A title question is a main-idea question in another form. Reject any title that fits only one sentence, and any that adds something, such as a threat or a dispute, that the passage does not contain.
    - id: glucose-trigger
      topicId: rc-detail
      difficulty: -1.7
      stem: According to the passage, the wood frog's liver begins to release glucose when
      key:
        text: ice first touches the frog's skin
        reason: restates "as soon as ice touches the frog's skin."
      distractors:
        - text: the heart has stopped beating
          reason: names a result of freezing, not the signal.
        - text: crystals begin to form inside the cells
          reason: describes what the glucose helps to prevent.
        - text: the leaves start to fall in autumn
          reason: mentions a seasonal cue that the passage does not.
        - text: the first mild days of spring arrive
          reason: gives the time of thawing.
      solution: Find "liver" in the second paragraph. The same sentence begins with the event that sets it working. The words "as soon as" mark the trigger. The other events listed occur at some point in the frog's year, or are prevented from occurring, but the passage links none of them to the release of glucose.
    - id: lake-frogs
      topicId: rc-inference
      difficulty: -0.5
      stem: The passage suggests that frogs that winter at the bottom of lakes would have difficulty breeding in temporary pools because
      key:
        text: their tadpoles would not mature before the pools dried up
        reason: follows from their late start and the pools' short life.
      distractors:
        - text: their eggs would be eaten by the fish living in the pools
          reason: contradicts the statement that the pools have no fish.
        - text: their cells contain too little glucose for them to lay eggs
          reason: connects glucose with breeding, as the passage never does.
        - text: wood frogs would already have eaten the food in the pools
          reason: supposes a competition that is not mentioned.
        - text: the pools lie too far from the lakes for them to reach
          reason: introduces distance, about which nothing is said.
      solution: Lake frogs are still under ice when wood frogs begin to breed, and only tadpoles with an early start mature before the pools vanish. Put those two facts together. The passage never discusses these frogs' breeding directly. It presents an early start as the wood frog's advantage, which implies that frogs without one would run out of time by midsummer.
    - id: two-ways
      topicId: rc-function
      difficulty: -0.7
      stem: The author describes the two ways in which freezing ordinarily kills in order to
      key:
        text: identify the problems that the frog's defenses must solve
        reason: prepares for "a defense against each danger."
      distractors:
        - text: explain why many wood frogs fail to survive the winter
          reason: asserts losses that the passage does not report.
        - text: show that one of the two is more dangerous than was thought
          reason: refers to an earlier belief that is never mentioned.
        - text: suggest that burrowing is safer than staying at the surface
          reason: makes a recommendation foreign to the passage.
        - text: cast doubt on reports that the frog's heart stops
          reason: questions a fact that the author states plainly.
      solution: The two dangers are followed at once by two defenses. The author lists the first pair so that the reader can understand the second. The match is exact. Proteins keep ice from forming inside the cells, which answers the first danger, and glucose keeps water from being drawn out of them, which answers the second.
- id: cooperative-creameries
  text: |-
    In the 1880s, dairy farmers in the kingdom of Jutmark began to form cooperative creameries, jointly owned by those who supplied the milk. Within twenty years the cooperatives had displaced nearly all of the privately owned creameries. In nearby Erland, whose farmers sold butter to the same foreign markets and had access to the same machinery, cooperatives spread slowly and often failed. Contemporaries attributed the contrast to national character, praising the Jutmarkers as better educated and more inclined to trust one another.

    Economic historian Signe Dalgaard looks instead to the cows. The steam-driven cream separator, on which the new creameries depended, was profitable only if it received the milk of at least four hundred animals, and milk could be carted only a few miles before it soured. A creamery was thus at the mercy of its immediate neighbors, who might withhold their supply to extract a better price once the machinery had been installed. Cooperatives overcame this hazard by binding their members to deliver all of their milk for ten years. But no contract could help where there were too few cows within carting distance, as was the case in most of Erland, whose cattle were raised chiefly for beef. In the few Erlandish districts where dairy herds were as dense as in Jutmark, Dalgaard finds, cooperatives were founded just as early.

    They did not, however, last as long. Erland's courts, regarding the ten-year delivery contracts as restraints on trade, declined to enforce them, and members deserted whenever a private buyer offered slightly more. What contemporaries saw as a want of loyalty, Dalgaard suggests, was the behavior that Jutmark's farmers would also have displayed had their courts permitted it.
  questions:
    - id: purpose
      topicId: rc-main-idea
      difficulty: 0.2
      stem: The passage is primarily concerned with presenting
      key:
        text: a challenge to a cultural explanation of a difference between two countries
        reason: describes Dalgaard's replacement of national character with herds and courts.
      distractors:
        - text: an account of the invention of a machine that transformed an industry
          reason: makes the separator the subject, though its invention is not discussed.
        - text: evidence that cooperatives are generally more efficient than private firms
          reason: generalizes far beyond one industry in two countries.
        - text: a criticism of a historian's reliance on the opinions of contemporaries
          reason: reverses Dalgaard's relation to those opinions.
        - text: a comparison of the foreign markets in which two countries sold their butter
          reason: names something that the two countries had in common.
      solution: The first paragraph ends with the old explanation, and the second begins "Dalgaard looks instead." The rest develops her alternative. National character is a cultural explanation. Dalgaard replaces it with two circumstances, the density of herds and the rulings of courts, and the last sentence returns to the contemporaries in order to reject their view.
    - id: members-obligation
      topicId: rc-detail
      difficulty: -0.4
      stem: According to the passage, members of a cooperative creamery were required to
      key:
        text: supply it with all of their milk for a fixed period
        reason: restates the ten-year delivery contract.
      distractors:
        - text: keep a herd of at least four hundred animals
          reason: applies to each farmer a figure for the whole creamery.
        - text: give up raising cattle for beef
          reason: turns a fact about Erland into a rule.
        - text: cart their neighbors' milk as well as their own
          reason: invents a duty from the mention of carting.
        - text: accept a lower price than private buyers paid
          reason: describes something that might occur but is not a stated requirement.
      solution: 'The second paragraph says how cooperatives overcame the danger of withheld supply: by binding members to deliver all of their milk for ten years. "A fixed period" in the answer stands for those ten years. The figure of four hundred animals is nearby in the text, but it describes the total that a separator needed, not any one member''s herd.'
    - id: enforced-contracts
      topicId: rc-inference
      difficulty: 1
      stem: Dalgaard's argument suggests that if Erland's courts had enforced delivery contracts, cooperatives in Erland would most likely have
      key:
        text: lasted longer but remained confined to a few districts
        reason: removes the cause of failure while leaving the shortage of cows.
      distractors:
        - text: spread through the country as widely as they did in Jutmark
          reason: forgets that no contract could help where herds were sparse.
        - text: been founded earlier than the first cooperatives in Jutmark
          reason: has no basis; at best they were founded equally early.
        - text: failed just as often, because their members lacked loyalty
          reason: adopts the contemporaries' view, which Dalgaard rejects.
        - text: been able to collect milk from much greater distances
          reason: confuses a legal obstacle with a physical one.
      solution: Dalgaard gives two causes for two facts. Sparse herds explain where cooperatives were founded, and the courts explain why they failed. Changing the courts alters only the second. The decisive sentence is "no contract could help where there were too few cows." Most of Erland would have remained unsuitable under any law.
    - id: dense-districts
      topicId: rc-function
      difficulty: 0.6
      stem: The finding about the "few Erlandish districts" serves in the passage chiefly to
      key:
        text: show that the two countries' farmers acted alike in like conditions
        reason: explains why the finding counts against national character.
      distractors:
        - text: identify the places in which Erland's farmers were best educated
          reason: reintroduces the explanation that the finding undermines.
        - text: concede that the density of herds cannot explain when cooperatives were founded
          reason: reverses the finding, which confirms the role of density.
        - text: explain why most of Erland's cattle were raised for beef rather than milk
          reason: offers to explain a fact that is simply stated.
        - text: suggest that private creameries were more profitable in Erland than in Jutmark
          reason: makes a comparison of profits that is absent.
      solution: "If character were the cause, Erlanders would have lagged everywhere. Where they had as many cows, they did not lag, so the cows are the better explanation. These districts work as a natural experiment: nationality differs from Jutmark's while the density of herds is the same, and the founding dates follow the herds."
- id: mantle-hotspots
  text: |-
    Chains of volcanic islands that grow steadily older in one direction have long been attributed to plumes of hot rock rising from deep in the Earth's mantle. As a plate of the crust slides over a plume, volcanoes form and are carried away in succession. If plumes are stationary, such chains record the past motions of plates, and geologists have used them for that purpose for decades. A sharp bend in one great Pacific chain, dated to about 47 million years ago, was accordingly taken to mark an abrupt turn by the Pacific plate, from a northward to a northwestward course.

    The assumption of fixity can be checked. As lava cools, its magnetic minerals preserve the inclination of the Earth's magnetic field, which varies with latitude, though not with longitude. Every volcano built over a stationary plume should therefore record the same latitude, however far it has since traveled. The volcanoes younger than the bend do so, approximately. But cores drilled from the older ones record latitudes that are progressively higher with age, the oldest having formed more than ten degrees north of the plume's present position. One could preserve a fixed plume by supposing that the entire mantle had shifted relative to the Earth's axis, but such a shift would have left corresponding traces in rocks of the same age on every continent, and the traces found there are too small.

    It appears, then, that the plume was drifting south until about the time of the bend. Some geologists infer that the bend records nothing more than the end of that drift. That inference outruns the evidence. A plume moving due south beneath a plate moving northwest would leave a track running between north and northwest, whereas the older segment runs almost due north. Either the plate did turn, if less sharply than was thought, or the plume was also moving west, and on that question the lavas are necessarily silent.
  questions:
    - id: main-point
      topicId: rc-main-idea
      difficulty: 1.7
      stem: Which of the following best states the main point of the passage?
      key:
        text: Evidence that a plume has moved undermines the usual reading of a chain's shape without showing that reading to be wholly wrong.
        reason: includes both the drift and the possibility that the plate still turned.
      distractors:
        - text: Magnetic evidence has established that a bend once attributed to the turning of a plate was caused instead by the halting of a plume.
          reason: states the inference that "outruns the evidence."
        - text: The theory that island chains are produced by plumes must be abandoned now that plumes have been shown not to be stationary.
          reason: discards plumes, whereas only their fixity is questioned.
        - text: Magnetic minerals in lava are too unreliable a record of latitude to settle a dispute about the past motion of a plate.
          reason: misplaces the limitation, which concerns longitude.
        - text: A shift of the entire mantle accounts for observations that had seemed to show that a plume was drifting toward the south.
          reason: adopts an alternative that the author rejects.
      solution: 'The author argues against two positions in turn: that the plume was fixed, and that its motion explains everything. The main point lies between them.'
    - id: younger-volcanoes
      topicId: rc-detail
      difficulty: 1
      stem: According to the passage, the volcanoes in the chain that are less than 47 million years old
      key:
        text: formed at roughly the same latitude as one another
        reason: is what "do so, approximately" says of the volcanoes younger than the bend.
      distractors:
        - text: lie along a line that runs almost due north
          reason: describes the older segment.
        - text: record latitudes that increase steadily with their age
          reason: describes the cores from the older volcanoes.
        - text: have remained close to the places where they formed
          reason: confuses the latitude that they record with their present position.
        - text: contain weaker magnetic traces than continental rocks do
          reason: garbles the remark about traces on the continents.
      solution: 'Translate the date into the passage''s terms: these are "the volcanoes younger than the bend." Then trace "do so" back to "record the same latitude." The latitude that a volcano records is the one at which its lava cooled, so equal readings mean that these volcanoes formed at about the same latitude.'
    - id: lavas-silent
      topicId: rc-inference
      difficulty: 2.2
      stem: It can be inferred that the lavas are "necessarily silent" on the question raised in the last sentence because
      key:
        text: a movement due west would not alter the magnetic inclination that they preserve
        reason: applies the statement that inclination varies with latitude but not longitude.
      distractors:
        - text: the plate has carried them too far from the plume for their origin to be determined
          reason: conflicts with their recording latitude however far they have traveled.
        - text: those that erupted before the time of the bend have not yet been adequately sampled
          reason: names a practical gap, though cores exist and "necessarily" implies a limit in principle.
        - text: a shift of the whole mantle would have affected them just as a drifting plume would
          reason: recalls an ambiguity that continental rocks have already resolved.
        - text: they cooled too slowly to register a change in direction as abrupt as the bend
          reason: introduces a rate of cooling that is never discussed.
      solution: 'The open question is whether the plume moved west. The reason lies in the previous paragraph, in a brief qualification: inclination varies with latitude, "though not with longitude."'
    - id: continents
      topicId: rc-function
      difficulty: 1.6
      stem: The author refers to rocks on the continents primarily in order to
      key:
        text: reject a way of reconciling the drilled cores with a stationary plume
        reason: describes the dismissal of a shift of the whole mantle.
      distractors:
        - text: provide independent confirmation of the date assigned to the bend
          reason: gives them a role in dating that they do not have.
        - text: suggest that other plates changed course when the Pacific plate did
          reason: concerns other plates' motions, which are not discussed.
        - text: illustrate how magnetic minerals come to record a rock's latitude
          reason: confuses the test with the earlier explanation of the method.
        - text: point out a weakness in the evidence that the plume drifted south
          reason: reverses their effect, which is to strengthen that evidence.
      solution: The sentence has the form "One could preserve a fixed plume by supposing X, but." The continental rocks are the reason that X fails. If the whole mantle had shifted, rocks everywhere would show it. They do not show enough, so the changing latitudes must reflect movement of the plume itself.
