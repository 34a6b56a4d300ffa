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
    The insurers concluded that the museum had <u>neither maintained its alarm system properly</u> nor trained its night staff to respond when the alarm did sound.
  key:
    original: true
    reason: >-
      follows both "neither" and "nor" with a participle that shares the earlier "had."
  distractors:
    - text: neither a properly maintained alarm system
      reason: >-
        follows "neither" with a noun, although "nor" is followed by the verb "trained."
    - text: properly maintained neither its alarm system
      reason: >-
        puts the verb before "neither," so that an object is paired with the verb "trained."
    - text: an alarm system that was neither properly maintained
      reason: >-
        moves the pair inside the "that" clause, so that the alarm system "was trained."
    - text: either failed to maintain its alarm system properly
      reason: >-
        opens with "either," which must be answered by "or" and not by "nor."
  solution: >-
    "Neither" takes "nor," and the two words must stand before matching forms. The helping verb "had" comes before the pair, so it serves both halves: had neither maintained nor trained. Moving "neither" by even one word breaks the match.

- id: participles-mixed
  difficulty: 1.3
  stem: >-
    The oldest map in the collection is a sea chart drawn on calfskin, <u>mounted on a wooden roller, and it shows the coast as far as the cape</u> but omitting every inland town.
  key:
    text: mounted on a wooden roller, and showing the coast as far south as the cape
    reason: >-
      completes a list of three participles that describe the chart.
  distractors:
    - original: true
      reason: >-
        ends the list of participles with a clause, whose verb does not match "omitting."
    - text: which is mounted on a wooden roller and shows the coast as far south as the cape
      reason: >-
        pairs two finite verbs correctly but then sets "shows" against the participle "omitting."
    - text: mounted on a wooden roller, and shown the coast as far south as the cape
      reason: >-
        matches the endings, but the passive "shown" says that someone showed the coast to the chart.
    - text: is mounted on a wooden roller, and shows the coast as far as the cape
      reason: >-
        makes a list of finite verbs, the last of which cannot be paired with "omitting."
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
    - text: as well as selling tobacco
      reason: >-
        matches the "-ing" forms but only extends the first end of the range, leaving "from" without "to."
    - text: and sometimes to sell tobacco and clothing
      reason: >-
        supplies a "to," but it begins an infinitive instead of completing "ranged from."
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
    - text: and with skills that need updating before competing
      reason: >-
        sets a prepositional phrase against a clause and again has the skills competing.
    - text: and needing to bring their skills up to date before they compete
      reason: >-
        joins the participle "needing" to a "who" clause instead of adding a second clause.
    - text: and they must bring their skills up to date before competing
      reason: >-
        adds an independent statement, which no longer helps to define the scientists who qualify.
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
    - text: a penalty for surgeons who accept the hardest cases and a reward for
      reason: >-
        balances two nouns with each other but not with the opening infinitive "to judge."
    - text: when surgeons who accept the hardest cases are penalized, unlike
      reason: >-
        equates an action with a "when" clause, which names a time and does not match "to judge."
    - text: to penalize the surgeons who accept the hardest cases and rewards
      reason: >-
        begins with an infinitive but pairs it with the finite verb "rewards."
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
    - text: idled the barges that carry grain and fertilizer, raised freight rates, forced
      reason: >-
        has four matching verbs but no conjunction before the last; the only "and" joins the two cargoes.
    - text: idled the barges that carry grain and fertilizer, and raising rates forced
      reason: >-
        closes the list of the drought's actions with a clause that has a subject of its own.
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
    - text: its value as an antique tends to be greater and the less likely it is
      reason: >-
        uses the pattern in the last clause only, so that the first result does not answer "the longer."
    - text: its value as an antique tends to rise further, but it is ever less likely
      reason: >-
        is a sound pair of clauses, but neither begins with the comparative that "the longer" requires.
    - text: it tends to become more valuable as an antique and less likely
      reason: >-
        balances two adjectives but does not answer "the longer" with "the" and a comparative.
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
    - text: prisoners to be exchanged, and for reopening
      reason: >-
        follows the noun "withdrawal" with an infinitive phrase and then a bare "-ing" form.
    - text: the exchange of prisoners, and reopening
      reason: >-
        matches the first two items but ends with a bare "-ing" form that lacks "the" and "of."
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
    - text: or by merely coinciding with that increase, which reflects
      reason: >-
        makes "coinciding" a second cause of the fall and has the wage increase reflect students' decisions.
    - text: or a mere coincidence with that increase, reflecting
      reason: >-
        pairs "a mere coincidence" with the wage, as though a coincidence might have caused the fall.
    - text: and merely coincided with it, reflecting
      reason: >-
        has matching verbs, but "and" joins two explanations that are alternatives.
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
    - text: enter the catalog, and receive a bar code
      reason: >-
        uses two active verbs, after which "by one of the library's volunteers" has no passive to complete.
  solution: >-
    A shared opening can be stated once or repeated before every item, but not repeated before some. Here "they must be" launches the list, so each item should be a participle that says what is done to the books.
