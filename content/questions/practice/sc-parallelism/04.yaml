- id: nouns-in-list
  difficulty: -1.3
  stem: >-
    The consultants blamed the hotel's decline on its outdated rooms, its distance from the new airport, and <u>because its staff was poorly trained</u>, and they advised the owners to sell.
  key:
    text: its poorly trained staff
    reason: >-
      adds a third noun phrase to the objects of "on."
  distractors:
    - original: true
      reason: >-
        puts a "because" clause in a list of nouns, producing "blamed it on because."
    - text: because of its staff being poorly trained
      reason: >-
        produces "on because of," with two prepositions in a row.
    - text: its staff was poorly trained
      reason: >-
        begins like the other items but turns into a full clause.
    - text: that its staff was poorly trained
      reason: >-
        offers a "that" clause, which cannot be the object of "on."
  solution: >-
    The list follows "blamed the decline on," and its first two items are noun phrases beginning with "its." The third must be a noun phrase too. Starting with the same word is not enough if a verb then turns the item into a clause.

- id: either-placement
  difficulty: 0.5
  stem: >-
    Under the terms of the will, the house <u>must either be sold within a year</u> or given to the county for use as a public library.
  key:
    text: must be either sold within one year
    reason: >-
      places the shared "be" before "either," so that two participles are balanced.
  distractors:
    - original: true
      reason: >-
        puts "be" after "either," where it cannot be shared, leaving "must given."
    - text: either must be sold within a year
      reason: >-
        follows "either" with a complete verb, although "or" is followed by a participle alone.
    - text: must be sold either within a year
      reason: >-
        follows "either" with a phrase of time, which calls for a second time after "or."
    - text: must either find a buyer within a year
      reason: >-
        uses an active verb, so that "given" has no "be" to make it passive.
  solution: >-
    Put a finger on "either" and another on "or," and compare what follows each. A word that comes after "either" cannot be shared with the second half. Since "or given" has no "be" of its own, that word must stand in front of the pair.

- id: infinitives-purpose
  difficulty: 0.1
  stem: >-
    The city is replacing its streetlights <u>to reduce its electric bill, to make intersections safer,</u> and to cut the glare that hides the stars from the university's observatory.
  key:
    original: true
    reason: >-
      lists three purposes as three infinitives.
  distractors:
    - text: in order to reduce its electric bill, make intersections safer,
      reason: >-
        omits "to" from the second item, although the third item repeats it.
    - text: as a way of reducing its electric bill, make intersections safer,
      reason: >-
        leaves the bare verb "make" with no earlier "to" to share, producing "a way of make."
    - text: for the sake of a lower electric bill, safer intersections,
      reason: >-
        lists two nouns, which the infinitive "to cut" cannot continue.
    - text: so that its electric bill will fall, intersections will be safer,
      reason: >-
        gives two purposes as clauses, although the third is an infinitive.
  solution: >-
    In a series of infinitives, "to" may appear once, before the first verb, or before every verb. Using it for the first and third only is an error. All three items are separate purposes, so none should be demoted to a modifier of another.

- id: evidence-that-and-that
  difficulty: 1.2
  stem: >-
    The excavation has produced evidence that the settlement was occupied all year round <u>and that its inhabitants trading</u> with communities as far away as the coast.
  key:
    text: and that the people who lived there traded
    reason: >-
      adds a second "that" clause to match the first.
  distractors:
    - original: true
      reason: >-
        repeats "that" but gives the clause a participle in place of a full verb.
    - text: and that its inhabitants' trade
      reason: >-
        makes "trade" a noun, so that the second "that" clause has no verb.
    - text: and its inhabitants trading
      reason: >-
        joins a noun and a participle to a complete clause.
    - text: as well as of its inhabitants traded
      reason: >-
        follows the preposition "of" with a subject and a verb.
  solution: >-
    "Evidence" can be followed by "of" and a noun or by "that" and a clause, but the two patterns cannot be blended. The first finding is a "that" clause, so look for a second one, and check that it has its own subject and a full verb.

- id: ellipsis-verb
  difficulty: 1.8
  stem: >-
    In the first year of the program, three hundred miles of track were inspected, <u>forty bridges repainted, and one tunnel was relined</u>, all without interrupting weekday service.
  key:
    text: forty bridges were repainted, and one tunnel was relined
    reason: >-
      gives each subject a helping verb of the right number.
  distractors:
    - original: true
      reason: >-
        omits the helping verb from the second clause and then restores one in the third.
    - text: forty bridges repainted, and the relining of one tunnel
      reason: >-
        ends a series of clauses with a noun phrase.
    - text: repainting forty bridges and relining one tunnel
      reason: >-
        pairs two participles but attaches them to "miles of track," which did no repainting.
    - text: forty bridges were repainted, as well as one tunnel relined
      reason: >-
        uses "as well as" in place of "and," leaving the first two clauses joined by a comma.
  solution: >-
    A helping verb can be left out of later clauses only if it is left out consistently and would be the same word each time. Here the subjects change from plural to singular, so the safe course is to write out "were" and "was."

- id: rather-than-ing
  difficulty: -0.5
  stem: >-
    Rather than <u>building a second parking garage or to widen the access road, the hospital has decided on running</u> a free shuttle from the railway station.
  key:
    text: build a second parking garage or widen the access road, the hospital has decided to run
    reason: >-
      uses matching bare verbs for the rejected options and an infinitive for the chosen one.
  distractors:
    - original: true
      reason: >-
        joins "building" and "to widen" with "or."
    - text: building a second parking garage or widen the access road, the hospital has decided on running
      reason: >-
        still gives the two rejected options different forms.
    - text: a second parking garage or to widen the access road, the hospital has decided to run
      reason: >-
        sets a noun against an infinitive.
    - text: to build a second parking garage or widening the access road, the hospital has decided on running
      reason: >-
        reverses the original mismatch without removing it.
  solution: >-
    Two rejected plans are joined by "or," and they must have the same form as each other. Once that pair matches, check that it also suits the plan that was adopted: rather than build or widen, the hospital will run a shuttle.

- id: not-only-prepositions
  difficulty: 0.7
  stem: >-
    The composer's late quartets were dismissed as unplayable not only by the critics of her day <u>but the musicians for whom she wrote them agreed</u>.
  key:
    text: but even by the performers for whom she had written them
    reason: >-
      answers "not only by" with a second "by" phrase.
  distractors:
    - original: true
      reason: >-
        answers the phrase "by the critics" with a whole clause instead of a second "by" phrase.
    - text: but also the musicians for whom she wrote them
      reason: >-
        omits the second "by," although the first comes after "not only."
    - text: and also by the musicians for whom she wrote them
      reason: >-
        pairs "not only" with "and."
    - text: but were also dismissed by the musicians for whom she wrote them
      reason: >-
        sets a verb phrase against a prepositional phrase.
  solution: >-
    "Not only" needs "but," yet the word "also" is optional and can be replaced by "even." Do not pick a choice just because it contains the familiar "but also." What matters is that both halves begin with "by."

- id: list-with-modified-item
  difficulty: 1.4
  stem: >-
    The reform shortened the working day, <u>abolished the fines that employers had deducted from wages, often without explanation, and required</u> every mill to admit government inspectors.
  key:
    original: true
    reason: >-
      lists three things that the reform did, with an aside attached to the second.
  distractors:
    - text: abolished the fines deducted by employers from wages, often without explanation, requiring
      reason: >-
        gives "shortened" and "abolished" no "and" and makes the third measure a mere result.
    - text: abolishing the fines deducted by employers from wages, often without explanation, and to require
      reason: >-
        pairs the participle "abolishing" with an infinitive, and neither matches "shortened."
    - text: abolished the fines that employers had deducted from wages, often without explanation, required
      reason: >-
        has three matching verbs but no "and" before the last of them.
    - text: it abolished the fines deducted by employers from wages, often without explanation, and required
      reason: >-
        repeats the subject before the second verb only, so that a clause interrupts a list of verbs.
  solution: >-
    An item in a list may carry modifiers of its own, and they do not count as items. Set aside "that employers had deducted from wages, often without explanation," and the frame is simple: the reform shortened, abolished, and required.

- id: how-and-why
  difficulty: -0.8
  stem: >-
    The manual explains how the pump should be installed, when its filter should be changed, and <u>the things to do if it fails to start</u>, but it says nothing about ordering spare parts.
  key:
    text: what should be done if it will not start
    reason: >-
      adds a third clause that begins with a question word.
  distractors:
    - original: true
      reason: >-
        follows two clauses with a noun phrase.
    - text: doing things if it fails to start
      reason: >-
        puts an "-ing" phrase in a list of clauses.
    - text: if it fails to start, the things to do
      reason: >-
        reverses the order of the words but still offers a noun phrase.
    - text: tells the things to do if it fails to start
      reason: >-
        starts a new verb before the list after "explains" has been given its "and."
  solution: >-
    The first two items follow one pattern, a question word and then a clause with "should be." The best third item keeps that pattern: how it should be installed, when it should be changed, and what should be done.

- id: towers-which-and
  difficulty: 1.0
  stem: >-
    The island's stone towers, <u>which were built as lookouts in the sixteenth century, later served</u> as granaries, are now protected as national monuments.
  key:
    text: which were built as lookouts in the sixteenth century and later served
    reason: >-
      puts two complete verbs inside one "which" clause.
  distractors:
    - original: true
      reason: >-
        makes "served" a main verb, so that "are now protected" follows it without a conjunction.
    - text: built as lookouts in the sixteenth century and which farmers later used them
      reason: >-
        gives "used" two objects, "which" and "them."
    - text: built as lookouts in the sixteenth century, were later used by farmers
      reason: >-
        reads as a whole sentence and leaves "are now protected" with nothing to join it.
    - text: which were built as lookouts in the sixteenth century and farmers later used them
      reason: >-
        joins an independent clause to the "which" clause in the middle of the sentence.
  solution: >-
    The main verb is "are now protected," so everything between the commas must be a modifier. The two descriptions of the towers can both be participles or can both be clauses. One passive verb and one active verb may share a single "which."

- id: comparison-of-gerunds
  difficulty: 0.3
  stem: >-
    For a small publisher, <u>keeping an old title in print is often more profitable</u> than launching a new one, since the costs of editing and design have already been paid.
  key:
    original: true
    reason: >-
      compares two activities, both expressed as "-ing" phrases.
  distractors:
    - text: to keep an old title in print is often more profitable
      reason: >-
        sets the infinitive "to keep" against the "-ing" form "launching."
    - text: it is often more profitable to keep an old title in print
      reason: >-
        is natural in itself but would need "than to launch" to complete it.
    - text: an old title that is kept in print is often more profitable
      reason: >-
        compares a book, "an old title," with the activity of launching one.
    - text: profits are often higher when an old title is kept in print
      reason: >-
        compares profits, or a "when" clause, with the activity of launching.
  solution: >-
    The two things on either side of "than" should be in the same grammatical form. Two "-ing" phrases would do, and so would two infinitives. Since "launching" is not underlined, it decides the form of the first.

- id: adverbs-in-series
  difficulty: -0.9
  stem: >-
    The translator was chosen for the treaty talks because she works quickly, accurately, and <u>is discreet about what she hears</u>, even when a session runs far into the night.
  key:
    text: discreetly
    reason: >-
      adds a third adverb to describe how she works.
  distractors:
    - original: true
      reason: >-
        ends a list of adverbs with a verb phrase, leaving "quickly" and "accurately" unjoined.
    - text: is discreet in what she does
      reason: >-
        changes the closing words but still puts a verb in the list.
    - text: she is discreet about what she hears
      reason: >-
        starts a whole new clause where the third adverb is due.
    - text: discreet about what she hears
      reason: >-
        uses an adjective, which cannot say how she works.
  solution: >-
    Read each item directly after "she works": she works quickly, she works accurately, she works discreetly. A second verb, "is," would be possible only if the first two adverbs had their own "and," and the fixed part of the sentence gives them only a comma.
