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
        text: They can be collected from a fish that is to be kept alive.
        reason: restates that scales can be removed without killing the fish.
      distractors:
        - text: They continue to grow throughout the life of the fish.
          reason: describes otoliths; scales stop growing when the fish does.
        - text: They can be read without being cut and polished.
          reason: names a practical convenience that the passage never mentions.
        - text: They preserve a clear record of periods of starvation.
          reason: recasts as a merit the loss of the scales' edges, which erases the record.
        - text: They begin to form earlier in the life of the fish.
          reason: compares when the two start to grow, which the passage does not do.
      solution: 'The passage mostly favors otoliths, but one clause favors scales: they "can be removed without killing the fish." The "but" that follows begins their drawbacks. When a question asks for an advantage of the thing that the author thinks inferior, look for the concession just before the "but."'
    - id: zinc
      difficulty: 0.1
      stem: According to the passage, the zinc in an otolith reveals little about where a fish has been because zinc
      key:
        text: occurs in amounts that depend on processes within the fish
        reason: restates that its level is set by the fish's physiology.
      distractors:
        - text: moves between layers after they have been deposited
          reason: conflicts with the permanence of the layers, and is not the reason given.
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
        text: the chemical signature of a given estuary differs from one year to the next
        reason: paraphrases "the signatures shift from year to year with rainfall."
      distractors:
        - text: snapper do not join the offshore population until they are four years old
          reason: misuses her four-year wait; the fish leave the estuaries after their first year.
        - text: older fish have had more time to stray from their home waters
          reason: worries about straying, though all of the adults join a single offshore population.
        - text: the number of juveniles that survive varies with each year's rainfall
          reason: keeps the rainfall but attaches it to survival and not to chemistry.
        - text: adults of different ages tend to gather in different offshore areas
          reason: conflicts with the description of a single offshore population.
      solution: 'The reason is given in a "because" clause: the signatures shift from year to year. Her reference signatures came from one year''s juveniles, so they could identify only adults hatched in that year. Be clear about what shifts. It is the estuary''s water from one year to the next, and never a layer that has already formed.'
    - id: largest
      difficulty: 0.3
      stem: According to the passage, which of the following is true of the largest of the estuaries that Kalogeras studied?
      key:
        text: Surveys found more juveniles there than in any of the other estuaries.
        reason: matches the stated reason that conservation was concentrated there.
      distractors:
        - text: It supplied the most adults in total, though few for its area.
          reason: softens the finding; it supplied less than a tenth of the adults.
        - text: Its juveniles grew more slowly than those in seagrass beds.
          reason: offers an explanation of its small contribution that the passage does not give.
        - text: Its chemical signature was the most affected by rainfall.
          reason: singles out one estuary, though the signatures' shifts are never compared.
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
        text: It deteriorated while being carried inland.
        reason: restates that it absorbed moisture and dissolved in the humid interior.
      distractors:
        - text: It had a bitter taste that buyers found unpleasant.
          reason: describes the salt obtained by burning plants.
        - text: It was frequently mixed with sand by dishonest sellers.
          reason: borrows a risk that the passage mentions for crushed desert salt.
        - text: It was taxed by each kingdom through which it passed.
          reason: borrows the taxes of the last paragraph, which fell on salt from the desert.
        - text: It could be produced only in the dry season.
          reason: turns a problem of humidity in transit into one of production.
      solution: The first paragraph lists three sources of salt and gives each its own description. Sea salt "traveled poorly, absorbing moisture and dissolving in the humid interior." Plant salt was bitter and scarce, and desert salt was dense and dry. The question asks about the first, so set aside what is said of the other two.
    - id: nomads
      difficulty: 0.5
      stem: The passage states that the nomads who carried salt from Tazrek were compensated with
      key:
        text: three-quarters of the slabs that they delivered
        reason: restates that they kept three of every four slabs delivered.
      distractors:
        - text: a quarter of the gold for which their loads were sold
          reason: has them paid in gold, though they were paid in kind and kept the larger share.
        - text: grain that they could resell at the mining settlement
          reason: builds on the settlement's need for food, but the nomads were paid in salt.
        - text: a premium for each slab that reached the port unbroken
          reason: turns a higher market price into a term of the nomads' pay.
        - text: the right to carry some slabs on their own account
          reason: describes a private sideline, whereas they kept a fixed share of the slabs delivered.
      solution: 'The nomads "were paid in kind: of every four slabs they delivered . . . they kept three." Three out of four is three-quarters. Because one expects a carrier to receive the smaller share, it is easy to doubt so large a figure, so check the sentence before answering.'
    - id: unbroken
      difficulty: 0
      stem: According to the passage, buyers were willing to pay more for whole slabs than for crushed salt because whole slabs
      key:
        text: were less likely to conceal impurities
        reason: paraphrases the point that their quality could be judged at a glance.
      distractors:
        - text: could be carried without wrapping
          reason: is true of slabs but is not given as the reason for the premium.
        - text: absorbed less moisture in storage
          reason: borrows the weakness of sea salt, which is not attributed to crushed desert salt.
        - text: could serve as a standard unit of payment
          reason: gives slabs a use as money that the passage never mentions.
        - text: were taxed at a lower rate in towns
          reason: supposes a difference in tax that is never stated.
      solution: 'Find "premium" and read the clause after "because": buyers could judge the quality of an unbroken slab at a glance, "whereas crushed salt was easily adulterated with sand." The premium paid for assurance that nothing had been mixed in. Ease of transport is mentioned in another paragraph and for another purpose.'
    - id: conquest
      difficulty: 1.1
      stem: According to Cissoko, the northern army's seizure of the mines proved unprofitable in part because
      key:
        text: the owners of the camels began to carry salt from a different source
        reason: restates that the nomads took their camels to another deposit.
      distractors:
        - text: the workers who dug the salt fled to a deposit several days away
          reason: has the wrong group leave; it was the nomads who went elsewhere.
        - text: the savanna kings responded by raising taxes in their market towns
          reason: presents the kings' standing policy as a retaliation.
        - text: the army's camels sickened and could not be used to provision the garrison
          reason: moves the camels' sickness from the southern country to the desert.
        - text: merchants in the south withheld the credit that financed the caravans
          reason: blames the merchants, whose response to the conquest is never described.
      solution: 'Cissoko gives two reasons: supplying the garrison was ruinously expensive, and "the nomads simply took their camels to another deposit." The key restates the second, describing the nomads as the owners of the camels. The closest wrong choice keeps the other deposit but changes who went there, so check the subject of the sentence.'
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
        text: learned by deaf children at an earlier age
        reason: restates that deaf children see fluent signing from infancy.
      distractors:
        - text: more dependent on gestures that hearing people use in speech
          reason: assumes that hearing signers import their gestures, which the passage does not say.
        - text: signed with larger movements of the arms and body
          reason: goes beyond the account of pointing to a claim that is never made.
        - text: taught to hearing children when they enter school
          reason: confuses two groups and adds instruction that is not described.
        - text: slower to develop a fixed word order
          reason: makes a comparison never drawn; Selat's word order was uniform by the second generation.
      solution: 'The first paragraph gives two distinguishing features of village sign languages: most of their signers can hear, and deaf children are exposed to them "from infancy rather than from the age at which they enter school." The key restates the second. That most signers are hearing does not mean that the language copies their speech.'
    - id: absent-person
      difficulty: -1
      stem: The passage states that a Selat signer refers to a person who is not present by pointing
      key:
        text: in the direction of that person's home
        reason: matches the practice that Okoro recorded.
      distractors:
        - text: to an arbitrary spot assigned to that person
          reason: describes signers of school-based languages.
        - text: toward the place where that person was last seen
          reason: substitutes a location that the passage does not mention.
        - text: toward that person's usual place of work
          reason: has the right idea of a real location, but the place is the person's house.
        - text: to a particular position in the sky
          reason: gives the way in which the time of day is indicated.
      solution: The second paragraph describes the usual method first and the village's method second. Signers of school-based languages point to an arbitrary spot, but "Selat signers instead point toward the person's actual house." The word "instead" marks the sentence that you need; the sentence before it and the one after supply the traps.
    - id: variation
      difficulty: 1.2
      stem: According to the passage, which of the following is true of variation within the sign language of Selat?
      key:
        text: Households differ in some of their signs but not in the order in which they use signs.
        reason: combines the six signs for one animal with the uniform word order.
      distractors:
        - text: Younger signers have a uniform word order, but third-generation signers do not.
          reason: misdates the uniformity, which had been reached by the second generation.
        - text: Signs for common objects vary less than signs for objects that are seldom discussed.
          reason: links variation to frequency of use, a pattern that Okoro does not report.
        - text: Differences in vocabulary persist because households rarely deal with one another.
          reason: contradicts Okoro's explanation, which is that villagers know one another so well.
        - text: Hearing signers differ from deaf signers in the signs they use for sea creatures.
          reason: draws the line by hearing, whereas the passage draws it by household.
      solution: Two statements must be put together. Vocabulary varies, with different groups of households using different signs for "octopus." Word order, "by contrast," has been uniform since the second generation. Okoro explains the variation by familiarity and not by isolation, which is the opposite of what one might assume.
    - id: threat
      difficulty: 0.7
      stem: The passage attributes the uncertain future of the Selat language to which of the following?
      key:
        text: A preference among young deaf villagers for a different language
        reason: restates that deaf children learn and come to prefer the national sign language.
      distractors:
        - text: A decline in the number of children who are born deaf
          reason: is ruled out by the statement that deafness has not yet become rarer.
        - text: The reluctance of young hearing villagers to be seen signing
          reason: conflicts with both the absence of stigma and their faithful use of the language.
        - text: A boarding school's rule against the use of village signs
          reason: adds a prohibition, though the children are said to act from preference.
        - text: An increase in marriages between villagers and outsiders
          reason: imagines another effect of the road, one that the passage does not report.
      solution: The last paragraph first excludes two causes, stigma and a fall in deafness, and then gives the real one. Deaf children now attend a boarding school, learn the national sign language and "come to prefer" it. Nothing is said about compulsion. Causes that a passage mentions only to deny are a regular source of wrong choices.
