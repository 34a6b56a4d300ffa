- id: smoke-germination
  text: |-
    In the shrublands of South Africa and Australia, many plants appear only in the first year or two after a fire, springing from seeds that may have lain in the soil for decades. Botanists once assumed that heat was the universal trigger, and for species with hard, waterproof seed coats, such as acacias, it is indeed heat that cracks the coat and admits water. But many other seeds absorb water freely and still remain dormant. These, it emerged, respond to smoke, even when it is applied cold or dissolved in water.

    The principal active compounds, called karrikins, form when cellulose burns, and so can be produced from almost any plant material, including paper. They are destroyed at the highest temperatures and are therefore most plentiful where a fire has smoldered. Deposited on the surface, they have no effect until rain carries them down to the buried seeds. Even then a seed may not respond: Thandeka Roux has shown that in several species sensitivity rises and falls annually, peaking in autumn, just before the wet season that offers seedlings their best chance of survival.

    Mining companies now use smoke-infused water in replanting excavated land, and farmers have considered using karrikins to induce weed seeds to sprout all at once, so that they can be destroyed before a crop is sown. The obstacle so far has been the expense of synthesizing the pure compounds; crude smoke water is cheap, but it also contains substances that inhibit germination, and its effects in the field are erratic. Curiously, some plants from habitats that rarely burn, lettuce among them, also respond to karrikins. Roux believes that the compounds happen to resemble a hormone, not yet identified, that plants in general produce.
  questions:
    - id: acacias
      difficulty: -0.8
      stem: According to the passage, fire promotes the germination of acacia seeds in which of the following ways?
      key:
        text: By allowing moisture to reach the interior of the seeds
        reason: paraphrases the statement that heat cracks the waterproof coat.
      distractors:
        - text: By depositing compounds that rain later carries to them
          reason: describes how smoke reaches the other group of seeds.
        - text: By destroying substances in the soil that inhibit sprouting
          reason: borrows the inhibitors from the last paragraph, where they are found in smoke water.
        - text: By clearing away the plants that would shade the seedlings
          reason: names a familiar effect of fire that the passage never mentions.
        - text: By killing the fungi that attack them in the soil
          reason: gives heat a role that the passage does not; it acts on the seed coat.
      solution: Acacias are named once, as an example of species with hard, waterproof seed coats. For them, "it is indeed heat that cracks the coat and admits water." Most of the passage is about smoke, so choices drawn from it sound familiar, but acacias belong to the group that responds to heat.
    - id: most-plentiful
      difficulty: 0.3
      stem: The passage states that karrikins are found in the greatest quantities in places where
      key:
        text: a fire has burned slowly and at moderate heat
        reason: restates that they are destroyed by the greatest heat and abound where fire has smoldered.
      distractors:
        - text: the plants burned were especially rich in cellulose
          reason: starts from the source of karrikins, but the passage ties their quantity to temperature.
        - text: the vegetation consists of species that are adapted to frequent fire
          reason: overlooks that almost any plant material can produce them.
        - text: no rain has fallen since the most recent fire
          reason: treats rain as removing karrikins, when it is mentioned as carrying them to seeds.
        - text: several decades have passed since the previous fire
          reason: takes the decades from the time that seeds may lie in the soil.
      solution: Scan for a synonym of "greatest quantities." The second paragraph says that karrikins are destroyed at the highest temperatures "and are therefore most plentiful where a fire has smoldered," that is, burned slowly at lower heat. The kind of plant burned and the season are discussed nearby but are not tied to quantity.
    - id: roux-showed
      difficulty: 1.2
      stem: According to the passage, Roux has demonstrated which of the following about certain plants or their seeds?
      key:
        text: Their responsiveness to karrikins varies with the time of year.
        reason: restates her finding that sensitivity rises and falls annually.
      distractors:
        - text: They produce a hormone that closely resembles karrikins.
          reason: reports what Roux "believes"; the hormone has not been identified.
        - text: Their sensitivity to karrikins increases with each year of burial.
          reason: turns a yearly cycle into a steady rise over the years.
        - text: They respond to karrikins even though their habitats rarely burn.
          reason: is reported of lettuce, but not as something that Roux demonstrated.
        - text: They respond to karrikins only if they have first been heated.
          reason: conflicts with the statement that cold smoke is effective.
      solution: Roux appears twice, with different verbs. She "has shown" that sensitivity rises and falls annually, and she "believes" that karrikins mimic an unidentified hormone. The question asks what she has demonstrated, so only the first qualifies. A choice can come straight from the passage and still have the wrong status.
    - id: farm-obstacle
      difficulty: 1
      stem: The passage indicates that farmers have not used pure karrikins to control weeds because the pure compounds
      key:
        text: cannot yet be manufactured cheaply enough
        reason: matches "the expense of synthesizing the pure compounds."
      distractors:
        - text: have erratic effects in the field
          reason: gives a drawback of crude smoke water and not of the pure compounds.
        - text: can inhibit the germination of crops
          reason: misassigns the inhibitors, which are other substances in smoke water.
        - text: break down before rain reaches them
          reason: builds on the role of rain, but the passage never says that the compounds decay in the field.
        - text: act only on plants from fire-prone habitats
          reason: is contradicted by the response of lettuce.
      solution: One sentence describes two products with different faults. The pure compounds are expensive to synthesize; crude smoke water is cheap but contains inhibitors and works erratically. The question asks about the pure compounds, so take only the first half of the sentence and treat the second half as a source of traps.
- id: whistled-speech
  text: |-
    In several dozen communities, most of them in mountains or dense forest, people converse over long distances by whistling. Whistled speech is not a code with its own vocabulary but a rendering of the local spoken language, and anything that can be said can in principle be whistled. Its advantage is acoustic. A whistle concentrates its energy in a narrow band of frequencies that lies above most natural background noise, and it can be understood at up to ten times the distance of a shout, with less fatigue.

    Because a whistle has only one pitch at a time, whistlers must choose which feature of speech that pitch will represent. Where the spoken language is tonal, using pitch to distinguish words, they reproduce the melody of the tones and discard most information about vowels. Where it is not, they use pitch to imitate the vowels themselves, whistling the vowel of *see* high and that of *saw* low, while consonants appear as glides and interruptions. In either case many words become indistinguishable, and whistlers compensate by keeping to predictable topics and preferring longer expressions to short ones.

    Linguist Ferran Idowu, who surveyed the practice in the Orvane highlands, found that its decline there began well before mobile telephones arrived. The decisive change was the abandonment of herding, which had kept people within sight of one another but an hour's walk apart. Villagers born after that change could often understand whistled sentences but could seldom produce them. School courses have since created a new generation of whistlers, though Idowu notes that these pupils, having learned in classrooms, tend to whistle with the lips alone, a technique that carries only a fraction as far as the finger methods of their grandparents.
  questions:
    - id: advantage
      difficulty: -0.4
      stem: According to the passage, a whistle can be understood at a great distance in part because it
      key:
        text: is higher in pitch than most natural sounds
        reason: restates that its frequencies lie above most natural background noise.
      distractors:
        - text: can be aimed more narrowly than a shout
          reason: confuses a narrow band of frequencies with a narrow direction.
        - text: is made up of fewer distinct sounds than speech
          reason: names a feature that makes words harder to tell apart, not easier to hear.
        - text: is reflected by mountain slopes rather than absorbed by them
          reason: builds an acoustic claim on the mere mention of mountains.
        - text: can be sustained on one breath for longer than a shout can
          reason: stretches "less fatigue" into a claim about breath that is not made.
      solution: 'The first paragraph says that the advantage is acoustic and then explains: a whistle packs its energy into a narrow band of frequencies "above most natural background noise." Higher frequency means higher pitch. The other choices either reverse a detail or offer physics that the passage does not contain.'
    - id: tonal
      difficulty: 1.1
      stem: The passage indicates that whistlers of a tonal language differ from whistlers of a nontonal language in that the former
      key:
        text: convey little information about the vowels within words
        reason: restates that they discard most information about vowels.
      distractors:
        - text: use high and low pitches to stand for different vowels
          reason: describes whistlers of languages that are not tonal.
        - text: can be understood without keeping to familiar topics
          reason: exempts them from a limit that applies "in either case."
        - text: must cope with many words that sound alike when whistled
          reason: names a difficulty that arises "in either case."
        - text: mark consonants by glides and interruptions
          reason: describes what the passage reports of whistlers of nontonal languages.
      solution: Both groups vary pitch, and both lose distinctions among words. The difference lies in what the pitch stands for. Whistlers of tonal languages use it for the tones and so "discard most information about vowels"; the others use it for the vowels. In a question about a difference, eliminate whatever is shared.
    - id: compensate
      difficulty: 0
      stem: The passage mentions which of the following as a way in which whistlers reduce the risk of being misunderstood?
      key:
        text: Using longer expressions in place of short ones
        reason: is one of the two ways in which whistlers are said to compensate.
      distractors:
        - text: Repeating each sentence until it is acknowledged
          reason: is a sensible tactic that the passage does not report.
        - text: Substituting agreed signals for easily confused words
          reason: implies a code with its own vocabulary, which whistled speech is said not to be.
        - text: Exaggerating the differences in pitch between vowels
          reason: builds on the account of vowels, but no such exaggeration is mentioned.
        - text: Pausing briefly between one word and the next
          reason: distorts the "interruptions," which represent consonants.
      solution: 'The second paragraph ends by noting that many words become indistinguishable and that whistlers "compensate" in two ways: they keep to predictable topics and prefer longer expressions. Only the second appears among the choices. The rest are things that whistlers might do, but the question asks what the passage mentions.'
    - id: pupils
      difficulty: 1.3
      stem: According to the passage, people in the Orvane highlands who have learned whistled speech at school generally
      key:
        text: cannot be heard from as far away as earlier whistlers could
        reason: follows from a lip technique that carries only a fraction as far.
      distractors:
        - text: can understand whistled sentences but can seldom produce them
          reason: describes villagers born after herding ended, before the courses created new whistlers.
        - text: can be understood by one another but not by their grandparents
          reason: invents a barrier between generations; the stated difference is in range.
        - text: follow the spelling of words rather than their local pronunciation
          reason: names a possible effect of the classroom that Idowu does not report.
        - text: have a smaller whistled vocabulary than herders once had
          reason: names a shortcoming that Idowu does not report.
      solution: 'The last paragraph describes three groups: the old herders, a middle generation that understands but seldom whistles, and the pupils. The pupils do whistle, but "with the lips alone," which carries a fraction as far as the finger methods. The strongest trap gives a true description of the middle group.'
- id: inca-storehouses
  text: |-
    The Inca state, which used no money and had few markets, collected its taxes in labor and kept the products of that labor in thousands of small stone storehouses. At the provincial center of Huanay, archaeologist Lucía Ferreyra has mapped nearly five hundred of them, arranged in rows on a hillside above the town. The site was not chosen for convenience, since every load had to be carried uphill, but it offered good drainage, steady winds, and cooler air.

    The buildings are of two shapes. The circular ones, on the lowest rows, held shelled maize in large jars. The rectangular ones, higher up, contained no pottery; in these, fresh potatoes were layered with straw, above stone floors pierced by ducts that could be opened at night and closed by day. Ferreyra calculates that this practice kept the interiors at about four degrees Celsius, cold enough to delay sprouting without freezing the tubers. The buildings were set several meters apart, an arrangement that she interprets as a precaution against the spread of fire.

    Spanish chroniclers, writing after the conquest, reported that such stores were used to relieve the population in times of famine, and some modern authors have accordingly described the empire as an early welfare state. Ferreyra finds little sign of this at Huanay. The distinctive jars in which the state distributed its maize are almost absent from the surrounding villages. Their fragments are instead concentrated in the town's barracks and around its great plaza, where laborers completing a term of service were feasted. Villagers, she concludes, insured themselves against bad harvests much as they had before the Incas came, by cultivating scattered plots at different altitudes.
  questions:
    - id: site-except
      difficulty: -0.9
      stem: 'The passage mentions each of the following as a characteristic of the hillside location at Huanay EXCEPT:'
      key:
        text: It was shaded from the sun.
        reason: is never stated; the air was cooler, but shade is not mentioned.
      distractors:
        - text: It shed water readily.
          reason: is mentioned, in the statement that the site offered good drainage.
        - text: It was exposed to wind.
          reason: is mentioned; steady winds are listed among the site's advantages.
        - text: It overlooked the town.
          reason: is mentioned, since the storehouses stood on a hillside above the town.
        - text: It was awkward for deliveries.
          reason: is mentioned, since every load had to be carried uphill.
      solution: 'In an EXCEPT question, find the four choices that are in the passage. The end of the first paragraph supplies them all: the position above the town, the uphill carry, the drainage and the winds. A cool hillside might well be shaded, but the passage does not say so.'
    - id: rectangular
      difficulty: 0.4
      stem: According to the passage, the rectangular storehouses at Huanay differed from the circular ones in that the rectangular storehouses
      key:
        text: were found to contain no pottery
        reason: repeats a stated fact; their potatoes were layered with straw and not kept in jars.
      distractors:
        - text: stood on the rows nearest to the town
          reason: gives the position of the circular buildings, on the lowest rows.
        - text: held potatoes that had been dried
          reason: alters one detail, since the potatoes stored there were fresh.
        - text: were ventilated through their roofs
          reason: moves the ducts, which pierced the stone floors.
        - text: had thicker walls to keep out heat
          reason: offers a means of cooling other than the ducts that the passage describes.
      solution: The second paragraph contrasts the two shapes in position, contents and equipment. Circular buildings were low on the hill and held maize in jars; rectangular ones were higher, "contained no pottery," and held fresh potatoes in straw. The wrong choices take a real feature of the rectangular buildings and alter it.
    - id: spacing
      difficulty: -1.2
      stem: According to the passage, Ferreyra believes that the storehouses were built some distance from one another in order to
      key:
        text: limit the damage that a fire could do
        reason: restates "a precaution against the spread of fire."
      distractors:
        - text: allow cool air to circulate freely among them
          reason: is a reasonable guess from the talk of cooling but is not her interpretation.
        - text: keep pests from spreading among them
          reason: has the right idea of containment but the wrong danger, which was fire.
        - text: separate the goods supplied by different villages
          reason: suggests a sorting by village that the passage never describes.
        - text: let rainwater drain away
          reason: borrows drainage from the description of the site, where it does not concern spacing.
      solution: The spacing is mentioned in the last sentence of the second paragraph. The buildings stood several meters apart, which Ferreyra "interprets as a precaution against the spread of fire." The sentences just before concern temperature, so a choice about air is tempting, but they explain the ducts and not the spacing.
    - id: famine-evidence
      difficulty: 1
      stem: Ferreyra's doubt that the stores at Huanay were used for famine relief is based, according to the passage, on
      key:
        text: the locations in which fragments of certain jars have been found
        reason: matches jar fragments that are scarce in the villages and concentrated in the town.
      distractors:
        - text: the short time for which most of the stored food could be kept
          reason: reasons from the fresh potatoes, an argument that Ferreyra does not make.
        - text: signs of malnutrition in skeletons from the surrounding villages
          reason: names evidence that would be relevant but is never mentioned.
        - text: signs that the surrounding villages had built large storehouses of their own
          reason: misstates the villagers' safeguard, which was scattered plots.
        - text: evidence that harvests in the region rarely failed during the period of Inca rule
          reason: conflicts with her view that villagers had to insure against bad harvests.
      solution: 'After "Ferreyra finds little sign of this" comes her evidence: the state''s distinctive jars are almost absent from the villages and are concentrated at the barracks and plaza. The key describes this in general terms. Her remark about scattered plots is introduced by "she concludes," so it is a result and not her basis.'
