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
        - text: How the Wood Frog Keeps Ice from Forming in Its Body
          reason: contradicts the statement that two-thirds of its water turns to ice.
        - text: The Price That the Wood Frog Pays for an Early Spring
          reason: promises an account of costs, and the passage describes only a benefit.
        - text: 'A Race Against Summer: The Life of a Wood Frog Tadpole'
          reason: fits only the last sentence and leaves out the winter entirely.
        - text: How Scientists Solved the Riddle of the Frozen Frog
          reason: promises a story of discovery, but no researcher appears in the passage.
      solution: The second paragraph explains how the frog survives, and the third explains why that is useful. A good title includes both. A title question is a main-idea question in another form. Reject any title that fits only one sentence, and any that adds something, such as a threat or a dispute, that the passage does not contain.
    - id: glucose-trigger
      topicId: rc-detail
      difficulty: -1.7
      stem: According to the passage, the wood frog's liver begins to release glucose when
      key:
        text: ice comes into contact with its skin
        reason: restates "as soon as ice touches the frog's skin."
      distractors:
        - text: the heart has stopped beating
          reason: names a result of freezing, not the signal.
        - text: crystals begin to form inside the cells
          reason: describes what the glucose helps to prevent.
        - text: the days shorten in late autumn
          reason: has the frog prepare in advance, though the release begins only with freezing.
        - text: its cells start to lose their water
          reason: names the danger that glucose counters and not the signal for its release.
      solution: Find "liver" in the second paragraph. The same sentence begins with the event that sets it working. The words "as soon as" mark the trigger. The other events listed occur at some point in the frog's year, or are prevented from occurring, but the passage links none of them to the release of glucose.
    - id: lake-frogs
      topicId: rc-inference
      difficulty: -0.5
      stem: The passage suggests that frogs that winter at the bottom of lakes would have difficulty breeding in temporary pools because
      key:
        text: their tadpoles would have too little time to mature
        reason: follows from their late start and the pools' short life.
      distractors:
        - text: their eggs would be more exposed to predators there
          reason: conflicts with the statement that the pools contain no fish to eat eggs.
        - text: their eggs could not survive a late freeze in shallow water
          reason: extends the discussion of freezing to eggs, which the passage never does.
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
        - text: explain why the frog can survive only a brief freeze
          reason: sets a limit that the passage does not; the frog spends the winter this way.
        - text: distinguish a danger that the frog escapes from one that it does not
          reason: overlooks the statement that the frog has "a defense against each danger."
        - text: show why a defense against one danger worsens the other
          reason: invents a conflict between two defenses that work together.
        - text: correct a common belief about how cold harms cells
          reason: needs a mistaken belief, and the passage reports none.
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
        text: an argument that two countries differed because of their herds and their laws
        reason: describes Dalgaard's replacement of national character with herds and courts.
      distractors:
        - text: an argument that cooperatives created the trust usually thought to have produced them
          reason: reverses the contemporaries' view, whereas Dalgaard sets trust aside altogether.
        - text: evidence that one country's lead in dairying came from earlier access to machinery
          reason: contradicts the statement that both countries had access to the same machinery.
        - text: a case that a historian's economic explanation is unable to cover
          reason: treats the early failures as a difficulty, though Dalgaard explains them by the courts.
        - text: an account of how foreign demand shaped farming in two countries
          reason: makes a cause of the foreign markets, which were the same for both.
      solution: The first paragraph ends with the old explanation, and the second begins "Dalgaard looks instead." The rest develops her alternative. National character is a cultural explanation. Dalgaard replaces it with two circumstances, the density of herds and the rulings of courts, and the last sentence returns to the contemporaries in order to reject their view.
    - id: members-obligation
      topicId: rc-detail
      difficulty: -0.4
      stem: According to the passage, members of a cooperative creamery were required to
      key:
        text: supply it with all of their milk for a fixed period
        reason: restates the ten-year delivery contract.
      distractors:
        - text: keep a herd of a specified minimum size
          reason: misapplies the figure of four hundred, which is the total that a separator needed.
        - text: share liability for the cost of its machinery
          reason: names a plausible duty of joint owners that the passage never states.
        - text: deliver their milk within a set time after milking
          reason: turns the fact that milk soured quickly into a rule of membership.
        - text: accept a lower price than private buyers paid
          reason: describes something that might occur but is not a stated requirement.
      solution: 'The second paragraph says how cooperatives overcame the danger of withheld supply: by binding members to deliver all of their milk for ten years. "A fixed period" in the answer stands for those ten years. The figure of four hundred animals is nearby in the text, but it describes the total that a separator needed, not any one member''s herd.'
    - id: enforced-contracts
      topicId: rc-inference
      difficulty: 1
      stem: Dalgaard's argument suggests that if Erland's courts had enforced delivery contracts, cooperatives in Erland would most likely have
      key:
        text: lasted longer without becoming widespread
        reason: removes the cause of failure while leaving the shortage of cows.
      distractors:
        - text: spread more widely without lasting any longer
          reason: swaps the two causes; courts affected survival, and herds affected spread.
        - text: been founded earlier in the dairy districts
          reason: improves on dates that were already as early as Jutmark's.
        - text: had more difficulty in recruiting members
          reason: supposes that binding contracts deterred farmers, which Jutmark's experience does not suggest.
        - text: displaced private creameries in most of the country
          reason: forgets that "no contract could help" where cows were too few.
      solution: Dalgaard gives two causes for two facts. Sparse herds explain where cooperatives were founded, and the courts explain why they failed. Changing the courts alters only the second. The decisive sentence is "no contract could help where there were too few cows." Most of Erland would have remained unsuitable under any law.
    - id: dense-districts
      topicId: rc-function
      difficulty: 0.6
      stem: The finding about the "few Erlandish districts" serves in the passage chiefly to
      key:
        text: support one explanation of the contrast between the countries against another
        reason: explains why the finding counts against national character.
      distractors:
        - text: show that cooperatives could endure without the help of courts
          reason: overlooks the next sentence, which says that they did not last as long.
        - text: concede that the density of herds cannot explain when cooperatives were founded
          reason: reverses the finding, which confirms the role of density.
        - text: explain why most of Erland's cattle were raised for beef rather than milk
          reason: offers to explain a fact that is simply stated.
        - text: suggest that cooperatives encouraged the growth of dairy herds
          reason: reverses the relation, since dense herds came first and made creameries possible.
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
        text: A plume once assumed to be fixed has moved, but its movement may not fully explain the bend in an island chain.
        reason: includes both the drift and the possibility that the plate still turned.
      distractors:
        - text: Magnetic evidence has established that a bend once attributed to the turning of a plate was caused instead by the halting of a plume.
          reason: states the inference that "outruns the evidence."
        - text: Although a plume appears to have drifted, the drift came too late to have affected the shape of an island chain.
          reason: misdates the drift, which took place while the older segment was forming.
        - text: Magnetic minerals in lava are too unreliable a record of latitude to settle a dispute about the past motion of a plate.
          reason: misplaces the limitation, which concerns longitude.
        - text: Evidence that seems to show the drifting of a plume may be equally well explained by a shift of the entire mantle.
          reason: keeps open an alternative that the continental rocks are said to exclude.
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
        - text: record latitudes well north of the plume's present position
          reason: describes the oldest volcanoes and not those younger than the bend.
        - text: formed while the plume was drifting south
          reason: misdates the drift, which ended at about the time of the bend.
      solution: 'Translate the date into the passage''s terms: these are "the volcanoes younger than the bend." Then trace "do so" back to "record the same latitude." The latitude that a volcano records is the one at which its lava cooled, so equal readings mean that these volcanoes formed at about the same latitude.'
    - id: lavas-silent
      topicId: rc-inference
      difficulty: 2.2
      stem: It can be inferred that the lavas are "necessarily silent" on the question raised in the last sentence because
      key:
        text: the property that their minerals preserve is the same at all points on a line of latitude
        reason: applies the statement that inclination varies with latitude but not longitude.
      distractors:
        - text: the magnetic record in a lava is overwritten each time that its volcano erupts again
          reason: conflicts with the use of the old lavas to recover the latitudes at which they formed.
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
        - text: suggest that a shift of the mantle accounts for most of an apparent drift
          reason: reverses the finding, since the traces on the continents "are too small."
        - text: point out a weakness in the evidence that the plume drifted south
          reason: reverses their effect, which is to strengthen that evidence.
      solution: The sentence has the form "One could preserve a fixed plume by supposing X, but." The continental rocks are the reason that X fails. If the whole mantle had shifted, rocks everywhere would show it. They do not show enough, so the changing latitudes must reflect movement of the plume itself.
