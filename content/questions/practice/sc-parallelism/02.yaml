- id: interns-learn
  difficulty: -1.2
  stem: >-
    During their first month at the bank, trainees learn to read a balance sheet, to assess the value of collateral, and <u>they interview applicants for small loans</u> under the eye of a senior officer.
  key:
    text: to interview applicants who are seeking small loans
    reason: >-
      supplies a third infinitive to match "to read" and "to assess."
  distractors:
    - original: true
      reason: >-
        ends the list with a clause, leaving the first two infinitives with no "and" between them.
    - text: interviewing applicants for small loans
      reason: >-
        switches from infinitives to an "-ing" form.
    - text: the interviewing of applicants for small loans
      reason: >-
        sets a noun phrase against two infinitives.
    - text: they are interviewing applicants for small loans
      reason: >-
        again breaks off the list with a new clause, this time in a different tense.
  solution: >-
    The first two items show the pattern: learn to read, to assess. Because "to" is repeated before the second item, it must appear before the third as well. The extra words in the right choice do no harm; form matters more than length.

- id: neither-nor-museum
  difficulty: 0.2
  stem: >-
    The insurers concluded that the museum had <u>neither maintained its alarm system properly nor trained</u> its night staff to respond when the alarm did sound.
  key:
    original: true
    reason: >-
      follows both "neither" and "nor" with a participle that shares the earlier "had."
  distractors:
    - text: neither maintained its alarm system properly or trained
      reason: >-
        pairs "neither" with "or."
    - text: maintained neither its alarm system properly nor trained
      reason: >-
        follows "neither" with a noun and "nor" with a verb.
    - text: neither maintained its alarm system properly nor did it train
      reason: >-
        sets a participle against a full clause with its own subject.
    - text: not maintained its alarm system properly, and neither training
      reason: >-
        leaves "training" with no helping verb and nothing to match.
  solution: >-
    "Neither" takes "nor," and the two words must stand before matching forms. The helping verb "had" comes before the pair, so it serves both halves: had neither maintained nor trained. Moving "neither" by even one word breaks the match.

- id: participles-mixed
  difficulty: 1.3
  stem: >-
    The oldest map in the collection is a sea chart drawn on calfskin, <u>mounted on a wooden roller, and it shows the coast as far south as the cape but omits</u> every inland town.
  key:
    text: mounted on a wooden roller, and showing the coast as far south as the cape but omitting
    reason: >-
      completes a list of three participles that describe the chart.
  distractors:
    - original: true
      reason: >-
        ends the list with a clause, leaving "drawn" and "mounted" with no conjunction between them.
    - text: mounted on a wooden roller, and shown the coast as far south as the cape but omitted
      reason: >-
        forces all the participles into one form at the cost of sense; the chart shows the coast and is not shown it.
    - text: mounting on a wooden roller, and showing the coast as far south as the cape but omitting
      reason: >-
        uses the active "mounting," although the chart does not mount anything.
    - text: mounted on a wooden roller, and showing the coast as far south as the cape but omits
      reason: >-
        pairs the participle "showing" with the finite verb "omits."
  solution: >-
    Past and present participles can stand in the same list, because both act as adjectives. Choose each by meaning: the chart is drawn and mounted by someone, but it does the showing and omitting itself. Identical endings are not the goal.

- id: from-to-range
  difficulty: 0.0
  stem: >-
    The duties of a ship's purser once ranged from paying the crew and buying provisions <u>and even the sale of tobacco and clothing</u> to the sailors at a profit.
  key:
    text: to selling tobacco and clothing
    reason: >-
      completes "from" with "to" and matches "paying" and "buying."
  distractors:
    - original: true
      reason: >-
        never supplies the "to" that "ranged from" requires, and switches to a noun.
    - text: and even selling tobacco and clothing
      reason: >-
        matches the "-ing" forms but still gives the range no end point.
    - text: to sell tobacco and clothing
      reason: >-
        treats "to" as the start of an infinitive, though here it is a preposition like "from."
    - text: as well as to the sale of tobacco and clothing
      reason: >-
        breaks the frame "from X to Y" by inserting "as well as."
  solution: >-
    "Range from X" must be followed by "to Y," with X and Y in the same form. The later phrase "to the sailors" cannot complete the frame, since it tells who bought the goods. Both ends of the range should be "-ing" forms.

- id: who-and-whose
  difficulty: 0.7
  stem: >-
    The fellowship is intended for scientists who have left research to care for a relative <u>and their skills need updating before they can compete</u> for permanent posts.
  key:
    text: and whose skills must be brought up to date before they can compete
    reason: >-
      adds a second relative clause, so that both conditions describe the scientists.
  distractors:
    - original: true
      reason: >-
        joins an independent clause to a "who" clause, so that it no longer states a condition for the fellowship.
    - text: and their skills needing to be updated before competing
      reason: >-
        has no finite verb and makes the skills compete for posts.
    - text: and who need their skills updating before it can compete
      reason: >-
        uses "it," which has no antecedent that could compete for a post.
    - text: and with skills that need updating before competing
      reason: >-
        sets a prepositional phrase against a clause and again has the skills competing.
  solution: >-
    Two things must be true of these scientists, and the first is given in a "who" clause. The second should be a relative clause too. "Who" and "whose" are parallel even though they are different words, because both refer to "scientists."

- id: to-x-is-to-y
  difficulty: 0.5
  stem: >-
    To judge a hospital solely by the survival rate of its patients is <u>penalizing the surgeons who accept the hardest cases and rewarding</u> those who turn such cases away.
  key:
    text: to penalize the surgeons who accept the hardest cases and to reward
    reason: >-
      matches the opening "to judge" with infinitives on the other side of "is."
  distractors:
    - original: true
      reason: >-
        equates an infinitive with two "-ing" forms, which also read at first as a progressive verb.
    - text: penalizing the surgeons who accept the hardest cases and to reward
      reason: >-
        mismatches the two sides of "is" and the two sides of "and."
    - text: to penalize the surgeons who accept the hardest cases and rewarding
      reason: >-
        begins with the right form but does not keep it after "and."
    - text: a penalty for the surgeons accepting the hardest cases and rewards
      reason: >-
        sets a noun against "to judge" and then joins a verb to that noun.
  solution: >-
    A form of "be" that equates two actions works like an equals sign and needs the same form on each side: to judge is to penalize. The opening infinitive is not underlined, so everything after "is" has to follow its lead.

- id: missing-and-in-list
  difficulty: 1.5
  stem: >-
    The drought lowered the river, <u>idled the barges that carry grain and fertilizer, raised freight rates, forcing</u> many farmers to store their harvest until spring.
  key:
    text: idled the barges that carry grain and fertilizer, and raised freight rates, forcing
    reason: >-
      closes the list of three verbs with "and" and then adds their result.
  distractors:
    - original: true
      reason: >-
        lists three verbs with no "and" before the last; the "and" between "grain" and "fertilizer" belongs to another pair.
    - text: idled the barges that carry grain, fertilizer, and raised freight rates, forcing
      reason: >-
        borrows the "and" from the inner pair, so that the barges seem to carry raised freight rates.
    - text: idling the barges that carry grain and fertilizer, raised freight rates, forcing
      reason: >-
        leaves "lowered" and "raised" joined by nothing but commas.
    - text: idled the barges that carry grain and fertilizer, raised freight rates, and forcing
      reason: >-
        ends a list of past-tense verbs with a participle.
  solution: >-
    Every list needs its own conjunction before its last item. Here a short list (grain and fertilizer) sits inside a longer one (lowered, idled, and raised). "Forcing" is not an item at all but a modifier giving the consequence, so no "and" goes before it.

- id: not-but-cause
  difficulty: -0.5
  stem: >-
    The restaurant failed not because its food was poor <u>but its owners had signed a lease they could not afford</u>, according to the accountant who wound up the business.
  key:
    text: but because its owners had signed a lease they could not afford
    reason: >-
      answers "not because" with "but because," each followed by a clause.
  distractors:
    - original: true
      reason: >-
        omits the second "because," so that the true cause is not marked as a cause.
    - text: but its owners' signing of a lease that they could not afford
      reason: >-
        sets a bare noun phrase against a "because" clause.
    - text: and because its owners had signed an unaffordable lease
      reason: >-
        uses "and," which loses the contrast that "not" sets up.
    - text: but having signed a lease that its owners could not afford
      reason: >-
        sets a participial phrase against a clause and has the restaurant signing the lease.
  solution: >-
    In "not X but Y," X and Y must match. X begins with "because," which comes after "not" and so cannot be shared. Y must therefore begin with its own "because" and be a complete clause.

- id: the-more-the-more
  difficulty: 1.0
  stem: >-
    The longer a violin sits unplayed in a collector's vault, <u>the more its value as an antique tends to rise and the less likely it is</u> to be heard in a concert hall again.
  key:
    original: true
    reason: >-
      follows "the longer" with two clauses that each begin with "the" and a comparative.
  distractors:
    - text: its value as an antique tends to rise more and it is less likely
      reason: >-
        drops the "the more" pattern, leaving the opening words with nothing to complete them.
    - text: the more its value as an antique tends to rise and the less its likelihood
      reason: >-
        gives the last comparative no verb and follows "likelihood" with an infinitive.
    - text: the greater its value as an antique tends to be, and being less likely
      reason: >-
        joins a participial phrase to a clause with "and."
    - text: its value as an antique tends to be greater and the less likely it is
      reason: >-
        uses the pattern in the last clause only, so that the first result does not answer "the longer."
  solution: >-
    A sentence that opens with "the" plus a comparative must continue in the same pattern: the longer X, the more Y. When two results follow, each needs its own "the" plus comparative at the front of its clause.

- id: action-nouns
  difficulty: 1.7
  stem: >-
    The treaty provided for the withdrawal of both armies from the valley, <u>exchanging prisoners, and the reopening of</u> the mountain passes to merchants of either country.
  key:
    text: the exchange of prisoners, and the reopening of
    reason: >-
      lists three noun phrases, each with "the" before it and "of" after it.
  distractors:
    - original: true
      reason: >-
        puts the verb-like "exchanging prisoners" between two noun phrases, where it seems to describe what the armies did as they withdrew.
    - text: exchanging prisoners, and reopening
      reason: >-
        matches the last two items to each other but not to "the withdrawal of," which cannot be changed.
    - text: the exchange of prisoners, and to reopen
      reason: >-
        ends with an infinitive, which cannot follow "provided for."
    - text: prisoners to be exchanged, and reopening of
      reason: >-
        uses three different structures for the three items.
  solution: >-
    "The reopening of" ends in "-ing," but with "the" and "of" it is a full noun and matches "the withdrawal of." A bare "exchanging prisoners" behaves like a verb and does not. Match the structure of the fixed first item, not the spelling of the endings.

- id: whether-or-whether
  difficulty: 0.6
  stem: >-
    Economists disagree about whether the fall in teenage employment was caused by the higher minimum wage <u>or if it merely coincided with it, reflecting</u> a decision by more young people to stay in school.
  key:
    text: or merely coincided with that increase, reflecting
    reason: >-
      gives "the fall" two verbs, "was caused" and "coincided," under one "whether."
  distractors:
    - original: true
      reason: >-
        answers "whether" with "if" and uses "it" for two different things in four words.
    - text: or merely coinciding with that increase, reflecting
      reason: >-
        sets the participle "coinciding" against the complete verb "was caused."
    - text: or if it merely coincided with that increase and reflecting
      reason: >-
        keeps "if" and joins "reflecting" to a finite verb.
    - text: or by merely coinciding with that increase, which reflects
      reason: >-
        makes "coinciding" a second cause of the fall and has the wage increase reflect students' decisions.
  solution: >-
    Find the two alternatives in dispute: the fall was caused by the wage increase, or the fall merely coincided with it. They share a subject, so two complete verbs are enough. A choice that repeats "by" looks parallel but pairs the wrong ideas.

- id: verbs-share-auxiliary
  difficulty: -0.1
  stem: >-
    Before any of the donated books reach the shelves, they must be checked for mold, <u>entered in the catalog, and a bar code must be attached</u> by one of the library's volunteers.
  key:
    text: entered in the catalog, and labeled with a bar code
    reason: >-
      gives "must be" three participles, all describing the books.
  distractors:
    - original: true
      reason: >-
        starts a new clause where the third participle is due, leaving "checked" and "entered" unjoined.
    - text: entered in the catalog, and a bar code attached
      reason: >-
        produces "they must be a bar code attached" when the third item is read with the opening words.
    - text: be entered in the catalog, and labeled with a bar code
      reason: >-
        repeats "be" before the second item but not before the third.
    - text: entering the catalog, and have a bar code attached to them
      reason: >-
        puts an active "-ing" form between two items that depend on "must."
  solution: >-
    A shared opening can be stated once or repeated before every item, but not repeated before some. Here "they must be" launches the list, so each item should be a participle that says what is done to the books.
