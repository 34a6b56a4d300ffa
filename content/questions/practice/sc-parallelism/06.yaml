- id: volunteers-needed
  difficulty: -1.2
  stem: >-
    The food bank needs volunteers who can drive a van, lift boxes weighing up to forty pounds, and <u>who are available for working</u> at least two Saturday mornings a month.
  key:
    text: be available to work
    reason: >-
      adds a third bare verb after "who can."
  distractors:
    - original: true
      reason: >-
        restarts with "who," leaving "drive" and "lift" without a conjunction between them.
    - text: being available for work on
      reason: >-
        puts an "-ing" form after "can."
    - text: to work on
      reason: >-
        produces "can to work."
    - text: availability for
      reason: >-
        puts a noun in a list of verbs.
  solution: >-
    The second item, "lift," shows where the list begins: after "who can." The third item must fit in the same place, so it has to be a bare verb. Repeating "who" would be right only if every item began with it.

- id: whether-to-or-to
  difficulty: 0.0
  stem: >-
    The heirs cannot agree on whether to restore the mill as a museum, <u>converting it into apartments, or if they should let</u> the county demolish it.
  key:
    text: to convert it into apartments, or simply to let
    reason: >-
      offers three options as three infinitives.
  distractors:
    - original: true
      reason: >-
        uses an infinitive, a participle, and an "if" clause for the three options.
    - text: convert it into apartments, or if they should let
      reason: >-
        matches the second option to the first but ends with a clause.
    - text: converting it into apartments, or letting
      reason: >-
        matches the last two options to each other but not to "to restore."
    - text: its conversion into apartments, or whether to let
      reason: >-
        puts a noun in the middle and repeats "whether" for the last item only.
  solution: >-
    "Whether to restore" begins a list of alternatives, and each of the others must be able to follow "whether" in the same way. An adverb such as "simply" may be added to one item without harming the parallel.

- id: known-for-and-for
  difficulty: 0.5
  stem: >-
    The architect is remembered as much for the quarrels that she had with her clients <u>as for the houses that she built</u> for them, few of which are still standing.
  key:
    original: true
    reason: >-
      matches "for the quarrels that she had" with "for the houses that she built."
  distractors:
    - text: as the houses that were built by her
      reason: >-
        drops "for," so that she seems to be remembered as much as the houses are.
    - text: than for the houses that were built by her
      reason: >-
        completes "as much" with "than."
    - text: as because she built houses
      reason: >-
        sets a clause against a prepositional phrase.
    - text: and for building houses
      reason: >-
        leaves "as much" with no second "as."
  solution: >-
    The frame is "as much for X as for Y." The second half needs both small words: "as" to complete the comparison and "for" to show that two reasons are being compared. The similar shape of the two "that" clauses makes the balance even clearer.

- id: causes-list-of-clauses
  difficulty: 1.3
  stem: >-
    The railway failed for three reasons: its route avoided the largest towns, <u>its gauge differing from that of neighboring lines, and because its directors paid</u> dividends out of borrowed money.
  key:
    text: its gauge differed from that of neighboring lines, and its directors paid
    reason: >-
      gives all three reasons as independent clauses.
  distractors:
    - original: true
      reason: >-
        follows a clause with a participial phrase and then with a "because" clause.
    - text: its gauge differed from that of neighboring lines, and because its directors paid
      reason: >-
        adds "because" to the last item only.
    - text: its gauge differed from neighboring lines, and its directors paid
      reason: >-
        has three matching clauses but compares a gauge with railway lines.
    - text: a gauge different from that of neighboring lines, and its directors paying
      reason: >-
        follows a clause with two noun phrases.
  solution: >-
    The first reason after the colon is a complete clause, so the other two must be clauses as well, with no extra connector. Two choices achieve that. The shorter of them saves words by dropping "that of," which the comparison needs.

- id: more-x-than-y-adjectives
  difficulty: -0.6
  stem: >-
    Readers of the first edition found the dictionary's definitions more entertaining <u>than they had accuracy</u>, and its editor spent the next twenty years correcting them.
  key:
    text: than strictly accurate
    reason: >-
      compares one adjective with another.
  distractors:
    - original: true
      reason: >-
        sets a clause built on a noun against the adjective "entertaining."
    - text: than accuracy
      reason: >-
        sets a noun against an adjective, as though accuracy itself were less entertaining.
    - text: than they were accurately
      reason: >-
        puts an adverb after "were," where an adjective is needed.
    - text: as they were accurate
      reason: >-
        has a matching adjective but completes "more" with "as."
  solution: >-
    The sentence compares two qualities of the same definitions. The first is named by an adjective, "entertaining," so the second should be named by an adjective too. Nothing else has to be repeated after "than."

- id: not-only-passive
  difficulty: 1.0
  stem: >-
    The flood not only destroyed the bridge at Karsten <u>but the only road to the hospital was also buried by it</u> under two meters of gravel.
  key:
    text: but also left the only road to the hospital buried
    reason: >-
      follows "but also" with an active verb that shares the subject "flood."
  distractors:
    - original: true
      reason: >-
        sets a passive clause with a new subject against the verb "destroyed."
    - text: but also the only road to the hospital was buried
      reason: >-
        has "but also" in the usual place, yet a clause still follows it.
    - text: but also burying the only road to the hospital
      reason: >-
        sets a participle against a finite verb.
    - text: and it also buried the only road that leads to the hospital
      reason: >-
        never supplies the "but" that "not only" requires.
  solution: >-
    "Not only" comes after the subject and before a verb, so the subject is shared and "but also" must be followed by another verb. Seeing the words "but also" together is not enough; look at what comes directly after them.

- id: of-and-of
  difficulty: 0.7
  stem: >-
    The historian attributes the empire's collapse to the exhaustion of its silver mines, <u>to the disloyalty of its generals, and, above all, to a plague that killed</u> a quarter of its taxpayers.
  key:
    original: true
    reason: >-
      repeats "to" before each of three causes.
  distractors:
    - text: its generals were disloyal, and, above all, to a plague killing
      reason: >-
        puts a clause between two prepositional phrases.
    - text: its disloyal generals, and, above all, to a plague killing
      reason: >-
        omits "to" from the second item only.
    - text: to its disloyal generals, and, above all, a plague killed
      reason: >-
        ends with a clause, leaving the first two causes unjoined.
    - text: of its disloyal generals, and, above all, of a plague that was killing
      reason: >-
        repeats the wrong preposition, so that the generals and the plague were exhausted.
  solution: >-
    The first item contains two prepositions, "to" and "of," and the one that is repeated tells the reader where the list begins. The three causes are all things to which the collapse is attributed, so "to" is the word to repeat, and it must be repeated each time.

- id: and-that-relative
  difficulty: 1.5
  stem: >-
    Engineers have developed a paint that absorbs almost no sunlight <u>and, applied to a roof, it keeps the rooms below cooler and reducing</u> the need for air conditioning.
  key:
    text: and that, applied to a roof, keeps the rooms below cooler and reduces
    reason: >-
      adds a second "that" clause containing two matching verbs.
  distractors:
    - original: true
      reason: >-
        switches from a relative clause to "it keeps" and then pairs "keeps" with "reducing."
    - text: and that, applied to a roof, keeps the rooms below cooler and reducing
      reason: >-
        has parallel clauses but a mismatched pair inside the second.
    - text: and that, applied to a roof, it keeps the rooms below cooler and reduces
      reason: >-
        gives the second clause two subjects, "that" and "it."
    - text: and, applied to a roof, keep the rooms below cooler, reducing
      reason: >-
        uses the plural "keep," so that the engineers are applied to a roof.
  solution: >-
    Set aside the interruption "applied to a roof" and read what remains: a paint that absorbs little sunlight and that keeps rooms cooler. In such a clause "that" is already the subject, so no "it" is needed. The inner pair, "keeps" and "reduces," must match too.

- id: by-and-by
  difficulty: -0.7
  stem: >-
    The hotel cut its water bill in half by installing low-flow showers, <u>it collected rainwater for the gardens, and by asking</u> guests to reuse their towels.
  key:
    text: collecting rainwater for its gardens, and asking
    reason: >-
      lets one "by" govern three "-ing" forms.
  distractors:
    - original: true
      reason: >-
        puts an independent clause in the middle of the list.
    - text: collected rainwater for the gardens, and by asking
      reason: >-
        uses a past-tense verb between two "by" phrases.
    - text: the collection of rainwater for the gardens, and to ask
      reason: >-
        follows an "-ing" form with a noun and an infinitive.
    - text: collecting rainwater for the gardens, and asked
      reason: >-
        ends with a verb, so the two "-ing" forms have no conjunction.
  solution: >-
    The three measures are all ways in which the hotel cut its bill, so each must follow "by." The preposition can be stated once at the start, provided that every item after it is an "-ing" form.

- id: same-form-different-role
  difficulty: 2.0
  stem: >-
    The minister resigned on Tuesday, <u>citing poor health and denied that her departure had anything to do with the inquiry, which begins</u> next week.
  key:
    text: citing poor health and denying that her departure was related to the inquiry that begins
    reason: >-
      attaches two matching participles to "resigned."
  distractors:
    - original: true
      reason: >-
        joins "citing" to "denied"; with no comma after "health," "denied" cannot be paired with "resigned."
    - text: cited poor health and denying that her departure had anything to do with the inquiry beginning
      reason: >-
        adds "cited" with no conjunction and then pairs it with a participle.
    - text: citing poor health and that her departure had nothing to do with the inquiry beginning
      reason: >-
        makes "citing" take both a noun and a "that" clause.
    - text: citing poor health, denied that her departure was related to the inquiry, which begins
      reason: >-
        leaves "resigned" and "denied" with no conjunction between them.
  solution: >-
    Two structures are possible: she resigned, citing and denying; or she resigned, citing poor health, and denied. The second needs both a comma and "and" after "health." Two wrong choices each supply only one of those, so punctuation decides the question.

- id: some-others
  difficulty: 0.4
  stem: >-
    Of the settlers who abandoned the colony in its first decade, some were driven out by debt, others by disease, and <u>still others because of being homesick</u>, according to the governor's letters.
  key:
    text: still others by mere homesickness
    reason: >-
      repeats the pattern of a subject followed by a "by" phrase.
  distractors:
    - original: true
      reason: >-
        replaces "by" and a noun with "because of" and an "-ing" phrase.
    - text: homesickness driving out still others
      reason: >-
        reverses the order and uses a participle with no finite verb.
    - text: still others homesick
      reason: >-
        drops the preposition and offers an adjective in place of a cause.
    - text: by homesickness
      reason: >-
        omits the third subject, so that the list of groups is never completed.
  solution: >-
    The first item gives the full pattern, "some were driven out by debt," and the second shortens it by omitting the verb. Such an omission works only if each later item keeps the remaining parts in the same form: a subject, then "by," then a noun.

- id: never-nor
  difficulty: 0.8
  stem: >-
    The new alloy does not rust, <u>does not become brittle in extreme cold, nor it loses</u> its shape when it is heated and cooled repeatedly.
  key:
    text: does not become brittle in extreme cold, and does not lose
    reason: >-
      lists three negative verbs in the same form.
  distractors:
    - original: true
      reason: >-
        ends with "nor it loses," which lacks the inversion that "nor" requires.
    - text: become brittle in extreme cold, or loses
      reason: >-
        lets "does not" govern the list but then uses "loses," producing "does not loses."
    - text: becomes brittle in extreme cold, and does not lose
      reason: >-
        drops the negative from the second item, turning a virtue into a defect.
    - text: is not becoming brittle in extreme cold, and neither losing
      reason: >-
        shifts to the progressive and ends without a finite verb.
  solution: >-
    A negative can be stated once for a whole list ("does not rust, become brittle, or lose") or repeated with every item. Whichever plan a choice begins, it must follow to the end. After "nor," a full clause needs inverted order: nor does it lose.
