- id: otoliths
  text: |-
    In the inner ear of every bony fish lie small stones of calcium carbonate, called otoliths, which the fish uses for hearing and balance. They grow by the addition of a thin layer each day, and biologists have long counted the layers, or the broader annual bands, to determine age. Scales also bear rings and can be removed without killing the fish, but they stop growing when the fish does, and in times of starvation the body reabsorbs their edges. Otoliths continue to grow throughout life and, once formed, are never reabsorbed.

    This permanence makes them a chemical diary as well. The ratio of two oxygen isotopes in each layer reflects the temperature of the water, while the concentration of strontium generally rises with salinity. Barium, which is abundant in river runoff and in water welling up from the depths, can mark a fish's passage near particular coasts. Not every element is so informative: the levels of zinc and copper are regulated by the fish's own physiology and bear little relation to its surroundings.

    Marine biologist Rhea Kalogeras has used these signatures to study a snapper that spends its first year in estuaries before joining a single offshore population. Conservation efforts had been concentrated on the largest estuary, where surveys found the most juveniles. Kalogeras first collected juveniles from each of nine estuaries to establish their chemical signatures. Then, because the signatures shift from year to year with rainfall, she waited four years and sampled only adults hatched in the same year as those juveniles. The cores of their otoliths showed that nearly two-thirds had come from two small estuaries with extensive seagrass beds. The largest estuary had contributed less than a tenth.
  questions:
    - id: scales
      difficulty: 0.8
      stem: The passage mentions which of the following as an advantage that scales have over otoliths as a means of determining a fish's age?
      key:
        text: They can be collected from a fish that remains alive.
        reason: restates that scales can be removed without killing the fish.
      distractors:
        - text: They continue to grow throughout the life of the fish.
          reason: describes otoliths; scales stop growing when the fish does.
        - text: They bear broader rings that are easier to count.
          reason: borrows "broader" from the annual bands of otoliths.
        - text: They preserve a clear record of periods of starvation.
          reason: recasts as a merit the loss of the scales' edges, which erases the record.
        - text: They are unaffected by the chemistry of the water.
          reason: makes a claim about scales that the passage does not contain.
      solution: 'The passage mostly favors otoliths, but one clause favors scales: they "can be removed without killing the fish." The "but" that follows begins their drawbacks. When a question asks for an advantage of the thing that the author thinks inferior, look for the concession just before the "but."'
    - id: zinc
      difficulty: 0.1
      stem: According to the passage, the zinc in an otolith reveals little about where a fish has been because zinc
      key:
        text: is present at levels that are regulated by the fish's own body
        reason: restates that its level is set by the fish's physiology.
      distractors:
        - text: is reabsorbed from the otolith when food is in short supply
          reason: contradicts the statement that otoliths are never reabsorbed.
        - text: occurs in about the same concentration in all ocean waters
          reason: would explain the fact but is not the reason given.
        - text: is abundant both in river runoff and in water from the depths
          reason: describes barium, which is informative.
        - text: varies with the temperature as well as the salinity of the water
          reason: combines what is said about oxygen isotopes and strontium.
      solution: 'The second paragraph matches each substance with what it records: oxygen with temperature, strontium with salinity, barium with certain coasts. Zinc and copper are the exceptions, because their levels "are regulated by the fish''s own physiology." The wrong choices mostly give zinc a property that belongs to another item in the list.'
    - id: same-year
      difficulty: 1.5
      stem: The passage indicates that Kalogeras restricted her sample of adults to fish of one particular age because
      key:
        text: the chemical mark left by a given estuary is not constant over time
        reason: paraphrases "the signatures shift from year to year with rainfall."
      distractors:
        - text: snapper do not join the offshore population until they are four years old
          reason: misuses her four-year wait; the fish leave the estuaries after their first year.
        - text: the cores of otoliths change in composition as a fish grows older
          reason: puts the change in the otolith, whose layers are permanent.
        - text: the number of juveniles that survive varies with each year's rainfall
          reason: keeps the rainfall but attaches it to survival and not to chemistry.
        - text: adults of different ages tend to gather in different offshore areas
          reason: conflicts with the description of a single offshore population.
      solution: 'The reason is given in a "because" clause: the signatures shift from year to year. Her reference signatures came from one year''s juveniles, so they could identify only adults hatched in that year. Be clear about what shifts. It is the estuary''s water from one year to the next, and never a layer that has already formed.'
    - id: largest
      difficulty: 0.3
      stem: According to the passage, which of the following is true of the largest of the estuaries that Kalogeras studied?
      key:
        text: Surveys found more young snapper there than in any other estuary.
        reason: matches the stated reason that conservation was concentrated there.
      distractors:
        - text: It supplied nearly two-thirds of the adult snapper in her sample.
          reason: gives it the share that came from two small estuaries.
        - text: It contained more extensive seagrass beds than the other estuaries did.
          reason: moves the seagrass from the two small estuaries.
        - text: It had been largely overlooked in earlier efforts at conservation.
          reason: reverses the statement that efforts were concentrated on it.
        - text: It held less than a tenth of the juveniles counted in surveys.
          reason: applies to juveniles a fraction that describes adults.
      solution: "The passage gives three facts about the largest estuary: conservation focused on it, surveys found the most juveniles there, and it contributed less than a tenth of the adults. The study's point is the gap between the last two. Keep track of which figures count juveniles and which count the adults that they became."
- id: saharan-salt
  text: |-
    The farming peoples of the West African savanna had gold within reach but little salt. Sea salt from the Atlantic coast traveled poorly, absorbing moisture and dissolving in the humid interior, and the salt obtained by burning certain plants was bitter and scarce. The preferred supply came from mines deep in the Sahara, where the beds of ancient lakes yielded slabs so dense and dry that they could be strapped, unwrapped, to the sides of a camel.

    The mining settlement of Tazrek produced nothing else. Its wells were brackish, its houses were built of salt blocks too impure to sell, and its workers, most of them enslaved, depended on passing caravans for all their food. The camels belonged not to the merchants who financed the trade but to desert nomads, who were paid in kind: of every four slabs they delivered to the river port at the desert's edge, they kept three. There the slabs were transferred to canoes, and later to donkeys and porters, since camels soon sickened in the fly-infested country to the south. Slabs that arrived unbroken commanded a premium, because buyers could judge their quality at a glance, whereas crushed salt was easily adulterated with sand.

    Rulers on both sides of the desert coveted the mines, and a northern army once seized them. Historian Aminata Cissoko has shown why the conquest yielded so little. The garrison could be provisioned only at ruinous cost, and the nomads simply took their camels to another deposit several days away. The savanna kings, she observes, were shrewder. They made no attempt to occupy the source but taxed each load as it entered and left their market towns, which the traders could not avoid.
  questions:
    - id: sea-salt
      difficulty: -1.1
      stem: According to the passage, salt from the Atlantic coast had which of the following drawbacks for the peoples of the savanna?
      key:
        text: It deteriorated in damp conditions on its way inland.
        reason: restates that it absorbed moisture and dissolved in the humid interior.
      distractors:
        - text: It had a bitter taste that buyers found unpleasant.
          reason: describes the salt obtained by burning plants.
        - text: It was frequently mixed with sand by dishonest sellers.
          reason: borrows a risk that the passage mentions for crushed desert salt.
        - text: It could be purchased only in exchange for gold.
          reason: builds a condition of sale on the passing mention of gold.
        - text: It was produced in very small quantities.
          reason: applies to sea salt the scarcity of plant salt.
      solution: The first paragraph lists three sources of salt and gives each its own description. Sea salt "traveled poorly, absorbing moisture and dissolving in the humid interior." Plant salt was bitter and scarce, and desert salt was dense and dry. The question asks about the first, so set aside what is said of the other two.
    - id: nomads
      difficulty: 0.5
      stem: The passage states that the nomads who carried salt from Tazrek were compensated with
      key:
        text: the greater part of the salt that they transported
        reason: restates that they kept three of every four slabs delivered.
      distractors:
        - text: one slab out of every four that they delivered
          reason: reverses the shares of the nomads and the merchants.
        - text: the blocks of salt that were too impure to be sold
          reason: names the material from which the settlement's houses were built.
        - text: a premium for each slab that reached the port unbroken
          reason: turns a higher market price into a term of the nomads' pay.
        - text: camels supplied by the merchants who financed the trade
          reason: contradicts the statement that the camels were the nomads' own.
      solution: 'The nomads "were paid in kind: of every four slabs they delivered . . . they kept three." Three out of four is the greater part. Because one expects a carrier to receive the smaller share, it is easy to remember the ratio backward, so check the sentence before answering.'
    - id: unbroken
      difficulty: 0
      stem: According to the passage, buyers were willing to pay more for whole slabs than for crushed salt because whole slabs
      key:
        text: could readily be seen to be pure
        reason: paraphrases the point that their quality could be judged at a glance.
      distractors:
        - text: could be carried without wrapping
          reason: is true of slabs but is not given as the reason for the premium.
        - text: were easier to load onto donkeys
          reason: adds a convenience that the passage does not mention.
        - text: came from the deepest lake beds
          reason: invents a difference in origin between whole and crushed salt.
        - text: were taxed at a lower rate in towns
          reason: supposes a difference in tax that is never stated.
      solution: 'Find "premium" and read the clause after "because": buyers could judge the quality of an unbroken slab at a glance, "whereas crushed salt was easily adulterated with sand." The premium paid for assurance that nothing had been mixed in. Ease of transport is mentioned in another paragraph and for another purpose.'
    - id: conquest
      difficulty: 1.1
      stem: According to Cissoko, the northern army's seizure of the mines proved unprofitable in part because
      key:
        text: those who transported the salt were able to obtain it from another place
        reason: restates that the nomads took their camels to another deposit.
      distractors:
        - text: the workers who dug the salt fled to a deposit several days away
          reason: has the wrong group leave; it was the nomads who went elsewhere.
        - text: the savanna kings responded by raising taxes in their market towns
          reason: presents the kings' standing policy as a retaliation.
        - text: the army's camels sickened and could not be used to provision the garrison
          reason: moves the camels' sickness from the southern country to the desert.
        - text: traders found routes by which they could avoid the market towns
          reason: contradicts the statement that traders could not avoid those towns.
      solution: 'Cissoko gives two reasons: supplying the garrison was ruinously expensive, and "the nomads simply took their camels to another deposit." The key restates the second, describing the nomads by their role as carriers. The closest wrong choice keeps the other deposit but changes who went there, so check the subject of the sentence.'
- id: village-signing
  text: |-
    Most sign languages used by large communities arose in schools for the deaf, where children from hearing families were brought together for the first time. A second kind arises in isolated villages in which hereditary deafness is unusually common. In such places most signers are hearing people, the relatives and neighbors of the deaf, and deaf children are exposed to fluent signing from infancy rather than from the age at which they enter school.

    Linguist Maren Okoro has documented one such language, now in its fourth generation, in the fishing village of Selat. Signers of school-based languages typically refer to an absent person by assigning that person an arbitrary spot in the space before them and pointing to it thereafter. Selat signers instead point toward the person's actual house, wherever they happen to be standing. They indicate the time of day by pointing to the appropriate position of the sun. And they tolerate remarkable variation in vocabulary: Okoro recorded six signs for "octopus," each used by a different group of households. She attributes this tolerance to familiarity, since people who have known one another all their lives can remember who uses which sign. Word order, by contrast, had become uniform throughout the village by the second generation.

    The language's future is doubtful, though not because deafness is stigmatized or has yet become rarer. Since a road was built, deaf children have attended a boarding school in the provincial capital, where they learn the national sign language, which they come to prefer with one another. Their hearing relatives have no occasion to learn it. As a result, Okoro observes, the most faithful users of the village language among the young are now people who can hear.
  questions:
    - id: village-feature
      difficulty: 0.2
      stem: According to the passage, village sign languages differ from most widely used sign languages in that village languages are
      key:
        text: acquired by deaf children from the beginning of life
        reason: restates that deaf children see fluent signing from infancy.
      distractors:
        - text: used mainly by deaf people who have hearing parents
          reason: describes the children among whom school-based languages arose.
        - text: modeled closely on the speech of hearing neighbors
          reason: assumes an influence from speech that the passage never mentions.
        - text: taught to hearing children when they enter school
          reason: confuses two groups and adds instruction that is not described.
        - text: seldom passed on for more than two generations
          reason: is not stated, and the one example is in its fourth generation.
      solution: 'The first paragraph gives two distinguishing features of village sign languages: most of their signers can hear, and deaf children are exposed to them "from infancy rather than from the age at which they enter school." The key restates the second. That most signers are hearing does not mean that the language copies their speech.'
    - id: absent-person
      difficulty: -1
      stem: The passage states that a Selat signer refers to a person who is not present by pointing
      key:
        text: toward the house in which that person actually lives
        reason: matches the practice that Okoro recorded.
      distractors:
        - text: to an arbitrary spot assigned to that person
          reason: describes signers of school-based languages.
        - text: toward the place where that person was last seen
          reason: substitutes a location that the passage does not mention.
        - text: to a member of that person's household
          reason: borrows the households from the discussion of vocabulary.
        - text: to a particular position in the sky
          reason: gives the way in which the time of day is indicated.
      solution: The second paragraph describes the usual method first and the village's method second. Signers of school-based languages point to an arbitrary spot, but "Selat signers instead point toward the person's actual house." The word "instead" marks the sentence that you need; the sentence before it and the one after supply the traps.
    - id: variation
      difficulty: 1.2
      stem: According to the passage, which of the following is true of variation within the sign language of Selat?
      key:
        text: Households differ in some of the signs they use but not in how they order them.
        reason: combines the six signs for one animal with the uniform word order.
      distractors:
        - text: Households differ in how they order signs but share a single vocabulary.
          reason: reverses what varies and what is uniform.
        - text: Differences in vocabulary had largely disappeared by the second generation.
          reason: applies to vocabulary what is said about word order.
        - text: Differences in vocabulary persist because households rarely deal with one another.
          reason: contradicts Okoro's explanation, which is that villagers know one another so well.
        - text: Hearing signers differ from deaf signers in the signs they use for sea creatures.
          reason: draws the line by hearing, whereas the passage draws it by household.
      solution: Two statements must be put together. Vocabulary varies, with different groups of households using different signs for "octopus." Word order, "by contrast," has been uniform since the second generation. Okoro explains the variation by familiarity and not by isolation, which is the opposite of what one might assume.
    - id: threat
      difficulty: 0.7
      stem: The passage attributes the uncertain future of the Selat language to which of the following?
      key:
        text: The adoption of another language by young deaf villagers
        reason: restates that deaf children learn and come to prefer the national sign language.
      distractors:
        - text: A decline in the number of children who are born deaf
          reason: is ruled out by the statement that deafness has not yet become rarer.
        - text: The reluctance of young hearing villagers to be seen signing
          reason: conflicts with both the absence of stigma and their faithful use of the language.
        - text: A boarding school's rule against the use of village signs
          reason: adds a prohibition, though the children are said to act from preference.
        - text: The departure of fishing families for the provincial capital
          reason: has whole families move, when only deaf pupils go away to school.
      solution: The last paragraph first excludes two causes, stigma and a fall in deafness, and then gives the real one. Deaf children now attend a boarding school, learn the national sign language and "come to prefer" it. Nothing is said about compulsion. Causes that a passage mentions only to deny are a regular source of wrong choices.
