- id: wings-of-bat
  difficulty: -1.0
  stem: >-
    Unlike <u>a bird, whose wings are covered with feathers, a bat's wings consist</u> of thin skin stretched between greatly lengthened finger bones.
  key:
    text: the wings of a bird, which are feathered, those of a bat consist
    reason: >-
      contrasts wings with wings, using "those" for the plural noun.
  distractors:
    - original: true
      reason: >-
        contrasts a whole bird with a bat's wings.
    - text: a bird's wings, which are covered with feathers, a bat consists
      reason: >-
        contrasts wings with a whole bat and says that the bat consists of skin.
    - text: that of a bird, which is covered with feathers, a bat's wings consist
      reason: >-
        uses the singular "that" for the plural "wings."
    - text: birds, which have feathered wings, bats' wings consist
      reason: >-
        changes to the plural but still contrasts animals with wings.
  solution: >-
    Compare animal with animal or wings with wings. The end of the sentence describes what wings are made of, so the subject must be wings, and the noun after "unlike" must be wings too. Mentioning them inside a modifier does not count.

- id: earns-half
  difficulty: 0.2
  stem: >-
    A first-year teacher in the district earns <u>barely half as much as a first-year police officer does</u>, although the teaching post requires two more years of education.
  key:
    original: true
    reason: >-
      completes "as much" with "as" and compares what two people earn.
  distractors:
    - text: barely half as much as that of a first-year police officer
      reason: >-
        inserts "that of," though there is no noun such as "salary" for it to replace.
    - text: barely half as much as a first-year police officer is
      reason: >-
        uses "is" to stand for "earns."
    - text: barely half as much as the salary of a first-year police officer does
      reason: >-
        compares what a teacher earns with what a salary earns.
    - text: a salary barely half as high as a police officer
      reason: >-
        compares a salary with a police officer instead of with the officer's salary.
  solution: >-
    "That of" is needed only when the first term of the comparison is a noun that would otherwise be repeated. Here the sentence compares two people by what they earn, so the second person simply takes the helping verb "does."

- id: more-rapid-growth
  difficulty: 0.6
  stem: >-
    Over the past decade, the population of the capital's suburbs has grown <u>three times as fast as the city itself, where housing is scarcer</u>.
  key:
    text: three times as fast as that of the city itself, where housing is scarcer
    reason: >-
      compares one population with another and forms the comparative once.
  distractors:
    - original: true
      reason: >-
        completes the frame but compares the suburbs' population with the city itself.
    - text: three times as fast as those of the city itself, where housing is scarcer
      reason: >-
        matches "those" to the nearby "suburbs," although the noun to be replaced is "population."
    - text: three times as fast as that of the city itself is, where housing is scarcer
      reason: >-
        compares the right things but adds "is," which cannot stand in for "has grown."
    - text: at a rate three times the city itself, where housing is scarcer
      reason: >-
        compares a rate of growth with a city instead of with another rate.
  solution: >-
    The subject is "population," though "suburbs" stands nearer the verb, so the other term must be "that of the city." No verb is needed after it, but one that is supplied must be able to replace "has grown."

- id: desert-seeds
  difficulty: 1.0
  stem: >-
    <u>Like many other desert plants, the seeds of the dune poppy can lie</u> dormant for years, sprouting only after a rain heavy enough to wash away their bitter coating.
  key:
    text: Like those of many other desert plants, the dune poppy's seeds can lie
    reason: >-
      compares seeds with seeds, with "those" pointing ahead to its noun.
  distractors:
    - original: true
      reason: >-
        compares plants with seeds.
    - text: Like the seeds of many other desert plants, the dune poppy can lie
      reason: >-
        compares seeds with a plant and leaves "their" without a suitable noun in the main clause.
    - text: As do many other desert plants, the seeds of the dune poppy can lie
      reason: >-
        changes the connector but still counts seeds among the "other plants."
    - text: Like those of many other desert plants, the dune poppy is able to lie
      reason: >-
        opens with "those" but never supplies the plural noun, "seeds," that it and "their" need.
  solution: >-
    The closing words, "sprouting" and "their bitter coating," show that the subject must be the seeds. The opening phrase must then refer to seeds too. "Those of" may come before the noun that it replaces, as long as the number matches.

- id: least-fewest
  difficulty: -0.6
  stem: >-
    Of all the airlines that serve the island, Coral Air has <u>the least complaints from passengers and loses the fewest</u> luggage, according to the tourist board.
  key:
    text: the fewest complaints from passengers and loses the least
    reason: >-
      uses "fewest" for complaints, which are counted, and "least" for luggage, which is not.
  distractors:
    - original: true
      reason: >-
        has the two words backward.
    - text: the least complaints from passengers and loses the least
      reason: >-
        uses "least" for the countable "complaints."
    - text: the fewest complaints from passengers and loses the fewest
      reason: >-
        uses "fewest" for "luggage," a mass noun.
    - text: the fewer complaints from its passengers and loses the lesser
      reason: >-
        uses comparatives for a group of more than two.
  solution: >-
    "Few, fewer, fewest" go with plural nouns, and "little, less, least" go with mass nouns. Suitcases can be counted, but the word "luggage" cannot. "Of all the airlines" calls for the superlative in both places.

- id: than-it-costs-to
  difficulty: 1.4
  stem: >-
    It now costs the mint more to produce the smallest of the country's coins <u>than their face value, and nearly as much as producing</u> the largest.
  key:
    text: than the coin is worth, and nearly as much as it does to produce
    reason: >-
      matches the clause "it costs" with a clause in each comparison and repeats the infinitive.
  distractors:
    - original: true
      reason: >-
        uses "their" for a single coin and sets "producing" against "to produce."
    - text: than the coin is worth, and nearly as much as it is to produce
      reason: >-
        uses "is" to stand for "costs."
    - text: as the coin is worth, and nearly as much as it costs the mint to produce
      reason: >-
        completes "more" with "as."
    - text: than the coin is worth, and nearly as much as they do to produce
      reason: >-
        completes both frames but uses "they do," although the clause being echoed is "it costs."
  solution: >-
    The sentence begins with "it costs ... to produce," so a comparison with another cost should echo that wording: as much as it does to produce the largest. Three choices are nearly alike, and they differ only in the small words that complete each frame.

- id: text-reminders
  difficulty: 0.4
  stem: >-
    Patients who receive a reminder by text message are <u>more likely to keep an appointment than those who receive</u> a letter, and the message costs the clinic almost nothing to send.
  key:
    original: true
    reason: >-
      compares two groups of patients, each defined by a "who" clause.
  distractors:
    - text: more likely to keep an appointment than
      reason: >-
        says that patients would sooner keep an appointment than keep a letter.
    - text: more likely to keep an appointment than do those who are receiving
      reason: >-
        uses "do" to stand for "are likely."
    - text: more likely to keep an appointment as those who receive
      reason: >-
        names the second group but completes "more likely" with "as" instead of "than."
    - text: more likely to keep an appointment than receiving
      reason: >-
        compares a group of patients with the act of receiving a letter.
  solution: >-
    One group of patients is being compared with another, so the second group must be named. The shortest choice is grammatical, but it compares two things that a patient might keep. Always ask what the shortened version would mean to a reader who had not seen the others.

- id: as-well-as-better
  difficulty: -0.5
  stem: >-
    In the magazine's tests, the least expensive of the six dishwashers cleaned <u>as good as the most expensive one and ran more quieter</u>.
  key:
    text: as well as the most expensive one did and ran more quietly
    reason: >-
      uses adverbs to describe how the machine cleaned and ran.
  distractors:
    - original: true
      reason: >-
        uses the adjective "good" for an adverb and doubles the comparative.
    - text: as good as the most expensive one did and ran more quietly
      reason: >-
        corrects the second comparison but keeps "cleaned as good."
    - text: as well than the most expensive one and ran more quietly
      reason: >-
        closes "as well" with "than."
    - text: as well as that of the most expensive one and ran more quieter
      reason: >-
        adds a "that of" with nothing to replace and keeps "more quieter."
  solution: >-
    Both comparisons describe actions, so both need adverbs. The adverb that corresponds to "good" is "well," and the comparative of "quietly" is "more quietly." One machine is compared directly with another, so no "that of" is required.

- id: whereas-percent
  difficulty: 0.9
  stem: >-
    <u>Unlike the 12 percent of 1990, nearly half of the country's judges are now women</u>, and women make up a clear majority of its law students.
  key:
    text: Whereas 12 percent of the country's judges were women in 1990, nearly half are now
    reason: >-
      contrasts two complete statements, each with its own figure and date.
  distractors:
    - original: true
      reason: >-
        contrasts a percentage with the subject of the sentence, a group of judges.
    - text: Unlike 1990, when 12 percent of the country's judges were women, nearly half are now
      reason: >-
        contrasts a year with half of the judges.
    - text: Nearly half of the country's judges are now women, more than 1990, when 12 percent were
      reason: >-
        compares a share with a year.
    - text: Whereas 12 percent of the country's judges were women in 1990, but nearly half are now
      reason: >-
        gives each figure a clause but adds "but," so that "whereas" has no main clause.
  solution: >-
    To contrast two figures from two dates, give each its own clause and join them with "whereas." Opening phrases such as "unlike" and "compared to" attach to the subject of the sentence, and here the subject is a group of judges, not a percentage or a year.

- id: than-any-of-predecessors
  difficulty: 1.6
  stem: >-
    In her first year, the new prime minister traveled abroad more often <u>than any of her other predecessors had, and she gave fewer interviews than any of them had</u>.
  key:
    text: than any of her predecessors had, and she gave fewer interviews than any of them had
    reason: >-
      omits "other," since she is not one of her own predecessors, and completes both comparisons with a verb.
  distractors:
    - original: true
      reason: >-
        completes both comparisons but adds "other," which makes her one of her own predecessors.
    - text: than any of her other predecessors did, and she gave fewer interviews than they did
      reason: >-
        has an acceptable ending but keeps the illogical "other" before "predecessors."
    - text: than that of any of her predecessors, and she gave fewer interviews than any of them had
      reason: >-
        inserts "that of," which has no noun to replace.
    - text: than any of her predecessors were, and she gave fewer interviews than they did
      reason: >-
        rightly omits "other," but "were" cannot stand in for the action verb "traveled."
  solution: >-
    "Other" is needed when the subject belongs to the group named, as in "more often than any other prime minister." It is an error when the subject is outside the group. Apply the logic behind the rule instead of adding the word by habit.

- id: closer-to-than-to
  difficulty: 1.9
  stem: >-
    Genetic studies have shown that the hippopotamus is more closely related <u>to whales than to pigs, which it more obviously resembles</u>.
  key:
    original: true
    reason: >-
      repeats "to," so that two relationships of the hippopotamus are compared.
  distractors:
    - text: to whales than it does to pigs, which it resembles more obviously
      reason: >-
        uses "does" to stand for "is related."
    - text: to whales as it is to pigs, which it resembles more obviously
      reason: >-
        completes "more closely" with "as."
    - text: to whales than pigs, which it more obviously resembles
      reason: >-
        omits the second "to," so that the sentence may mean "than pigs are related to whales."
    - text: to whales than to those of pigs, which it more obviously resembles
      reason: >-
        repeats "to" but adds "those of," which has no plural noun to replace.
  solution: >-
    Without a second "to," the words "than pigs" could mean "than pigs are." Repeating the preposition shows that pigs are being compared with whales, not with the hippopotamus. The closing comparison needs no "than," since its other term, whales, has just been named.

- id: twice-that-of-density
  difficulty: 0.7
  stem: >-
    At nearly nine hundred people per square kilometer, the population density of the delta is <u>more than twice as much as the country as a whole</u>.
  key:
    text: more than twice that of the country as a whole
    reason: >-
      compares one density with another through "that of."
  distractors:
    - original: true
      reason: >-
        compares a density with a country.
    - text: more than twice those of the whole country
      reason: >-
        uses the plural "those," drawn by "people," for the singular "density."
    - text: more than twice as high as the whole country is
      reason: >-
        completes the frame but compares a density with the country itself.
    - text: more than twice the population of the whole country
      reason: >-
        compares a density with a population, which is a different kind of quantity.
  solution: >-
    "Twice" can be followed directly by a noun or by "that of," with no "as ... as" at all. Whatever the frame, a density must be measured against another density. The "than" in "more than twice" is already used up and cannot close a later "as."
