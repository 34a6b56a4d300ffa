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
        follows an infinitive with an "-ing" form and then with an "if" clause.
    - text: converting it into apartments, or letting
      reason: >-
        matches the last two options to each other but not to "to restore."
    - text: whether it should become apartments, or whether to let
      reason: >-
        repeats "whether" but makes the middle option a clause between two infinitives.
    - text: to convert it into apartments, and simply to let
      reason: >-
        has three infinitives but joins alternatives after "whether" with "and" instead of "or."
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
    - text: as for the houses were built
      reason: >-
        puts a subject and a verb after the preposition "for," which needs a noun to match "the quarrels."
    - text: than for the houses that she designed
      reason: >-
        repeats "for" and matches the clauses but completes "as much" with "than."
    - text: as the houses that she built
      reason: >-
        omits the second "for," so that the architect seems to be compared with the houses.
    - text: but also for the houses that she built
      reason: >-
        supplies the ending of "not only," although the sentence began the frame with "as much."
  solution: >-
    The frame is "as much for X as for Y." The second half needs both small words: "as" to complete the comparison and "for" to show that two reasons are being compared. The similar shape of the two "that" clauses makes the balance even clearer.

- id: causes-list-of-clauses
  difficulty: 1.3
  stem: >-
    The railway failed for three reasons: its route avoided the largest towns, <u>because its gauge differed from that of neighboring lines, and because its directors paid</u> dividends out of borrowed money.
  key:
    text: its gauge differed from that of neighboring lines, and its directors paid
    reason: >-
      gives all three reasons as independent clauses.
  distractors:
    - original: true
      reason: >-
        matches the last two reasons with each other but not with the first, which has no "because."
    - text: its gauge differed from that of neighboring lines, and because its directors paid
      reason: >-
        adds "because" to the last item only.
    - text: its gauge differed from neighboring lines, and its directors paid
      reason: >-
        has three matching clauses but compares a gauge with railway lines.
    - text: a gauge different from that of neighboring lines, and the directors' payment of
      reason: >-
        gives two noun phrases, although the first reason is a complete clause.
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
    - text: and it also buried the only road that leads to the hospital
      reason: >-
        never supplies the "but" that "not only" requires.
    - text: while also burying the only road to the hospital
      reason: >-
        adds a modifier, so that "not only" is never answered by "but."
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
    - text: its disloyal generals, and, above all, to a plague killing
      reason: >-
        omits "to" from the second item only.
    - text: of its disloyal generals, and, above all, of a plague that was killing
      reason: >-
        repeats the wrong preposition, so that the generals and the plague were exhausted.
    - text: the disloyalty of its generals, and, above all, because a plague killed
      reason: >-
        drops "to" from the second cause and turns the third into a clause.
    - text: to the disloyalty of its generals, and, above all, a plague that killed
      reason: >-
        repeats "to" before the second cause but omits it before the third.
  solution: >-
    The first item contains two prepositions, "to" and "of," and the one that is repeated tells the reader where the list begins. The three causes are all things to which the collapse is attributed, so "to" is the word to repeat, and it must be repeated each time.

- id: and-that-relative
  difficulty: 1.5
  stem: >-
    Engineers have developed a paint that absorbs almost no sunlight <u>and, applied to a roof, keeping the rooms below cooler and reducing</u> the need for air conditioning.
  key:
    text: and that, applied to a roof, keeps the rooms below cooler and reduces
    reason: >-
      adds a second "that" clause containing two matching verbs.
  distractors:
    - original: true
      reason: >-
        matches two participles with each other but not with the finite verb "absorbs."
    - text: and that, applied to a roof, it keeps the rooms below cooler and reduces
      reason: >-
        gives the second clause two subjects, "that" and "it."
    - text: and, when applied to a roof, keep the rooms below cooler and reduce
      reason: >-
        uses plural verbs, which can agree only with "engineers," who are not applied to roofs.
    - text: and, if applied to a roof, to keep the rooms below cooler and to reduce
      reason: >-
        joins two infinitives to the "that" clause, although nothing earlier has that form.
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
  difficulty: 0.9
  stem: >-
    The minister resigned on Tuesday, <u>cited poor health</u> and denying that her departure was related to the inquiry that begins next week.
  key:
    text: citing her poor health
    reason: >-
      attaches two matching participles to "resigned."
  distractors:
    - original: true
      reason: >-
        matches "resigned," but the list of main verbs then ends with the participle "denying."
    - text: her health had been poor
      reason: >-
        attaches a second sentence with only a comma and leaves "and denying" with no participle to join.
    - text: when she cited poor health
      reason: >-
        pairs the finite verb "cited" with the participle "denying" inside the "when" clause.
    - text: was citing ill health
      reason: >-
        matches "denying," but "was" makes a second main verb with no conjunction to join it to "resigned."
  solution: >-
    Two structures could report these events: she resigned, cited, and denied; or she resigned, citing and denying. The verb before the underline invites the first, but the fixed words "and denying" allow only the second.

- id: some-others
  difficulty: 0.4
  stem: >-
    Of the settlers who abandoned the colony in its first decade, some were driven out by debt, others by disease, and <u>still others drove out by homesickness</u>, according to the governor's letters.
  key:
    text: still others by mere homesickness
    reason: >-
      repeats the pattern of a subject followed by a "by" phrase.
  distractors:
    - original: true
      reason: >-
        uses the active "drove," although these settlers too were driven out.
    - text: homesickness driving out still others
      reason: >-
        reverses the order and uses a participle with no finite verb.
    - text: by homesickness
      reason: >-
        omits the third subject, so that the list of groups is never completed.
    - text: still others by simply homesick
      reason: >-
        repeats "by" but follows it with an adjective instead of a noun.
  solution: >-
    The first item gives the full pattern, "some were driven out by debt," and the second shortens it by omitting the verb. Such an omission works only if each later item keeps the remaining parts in the same form: a subject, then "by," then a noun.

- id: never-nor
  difficulty: 0.8
  stem: >-
    The new alloy does not rust, <u>become brittle in extreme cold, and does not lose</u> its shape when it is heated and cooled repeatedly.
  key:
    text: does not become brittle in extreme cold, and does not lose
    reason: >-
      lists three negative verbs in the same form.
  distractors:
    - original: true
      reason: >-
        shares "does not" with the second verb but then repeats it before the third.
    - text: becomes brittle in extreme cold, or loses
      reason: >-
        matches two verbs with each other, but neither can follow the shared "does not."
    - text: does not become brittle in extreme cold, or lose
      reason: >-
        repeats "does not" before the second verb but then tries to share it with the third.
    - text: it does not become brittle in extreme cold, and does not lose
      reason: >-
        repeats the subject before the second verb only, so that a clause interrupts the list.
  solution: >-
    A negative can be stated once for a whole list ("does not rust, become brittle, or lose") or repeated with every item. Whichever plan a choice begins, it must follow to the end. The same holds for the subject.
