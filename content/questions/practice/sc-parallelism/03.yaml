- id: storm-verbs
  difficulty: -1.4
  stem: >-
    In a single afternoon, the hailstorm flattened the wheat on a dozen farms, <u>shattered the roof of the town's greenhouse, and denting</u> nearly every car parked at the county fair.
  key:
    text: shattered the roof of the town's greenhouse, and dented
    reason: >-
      continues "flattened" with two more past-tense verbs.
  distractors:
    - original: true
      reason: >-
        ends a list of past-tense verbs with a participle.
    - text: shattering the roof of the town's greenhouse, and denting
      reason: >-
        leaves the list half in participles, as though flattening wheat shattered a roof and dented cars.
    - text: the roof of the town's greenhouse was shattered, and dented
      reason: >-
        puts a passive clause with a new subject in the middle of the list.
    - text: shattered the roof of the town's greenhouse, and the denting of
      reason: >-
        ends the list with a noun phrase that the storm cannot be said to have shattered.
  solution: >-
    The storm did three separate things, and the first is fixed as "flattened." None of the three is a result of another, so all should be main verbs in the same tense: flattened, shattered, and dented.

- id: both-in-and-in
  difficulty: 0.0
  stem: >-
    The new bus lanes have proved <u>popular both with commuters, whose trips are shorter,</u> and with shopkeepers, who had at first feared the loss of parking spaces.
  key:
    original: true
    reason: >-
      follows "both" and "and" with matching "with" phrases.
  distractors:
    - text: popular with both commuters, whose trips are now shorter,
      reason: >-
        puts "with" before "both," so that the second "with" unbalances the pair.
    - text: both popular with commuters, whose trips are now shorter,
      reason: >-
        follows "both" with an adjective, which needs a second adjective after "and."
    - text: popular not only with commuters, whose trips are now shorter,
      reason: >-
        opens with "not only," which must be answered by "but" and not by "and."
    - text: just as popular with commuters, whose trips are shorter,
      reason: >-
        begins a comparison with "as" that the following "and" cannot complete.
  solution: >-
    A preposition may come once before "both" (with both X and Y) or twice after it (both with X and with Y). Any other arrangement is unbalanced. Skip the "whose" clause to hear the frame, and remember that only "and" can complete "both."

- id: that-clauses-three
  difficulty: 0.8
  stem: >-
    The judge ruled that the contract was valid, that the builder had broken it by using cheaper steel, <u>and the owners were entitled to recover</u> the full cost of reinforcing the roof.
  key:
    text: and that the owners were therefore entitled to recover
    reason: >-
      introduces the third ruling with "that," like the first two.
  distractors:
    - original: true
      reason: >-
        drops "that" from the third clause after using it for the second.
    - text: entitling the owners to recover
      reason: >-
        leaves the two "that" clauses with no conjunction between them.
    - text: and so entitled the owners to recover
      reason: >-
        ends the list of "that" clauses with a bare verb instead of a third clause.
    - text: and the right of the owners to recover
      reason: >-
        ends the list with a noun phrase, which cannot follow "ruled" or match the "that" clauses.
  solution: >-
    The judge made three rulings, and the first two each begin with "that." The third must do the same, or it reads as the writer's own statement instead of part of the ruling. Turning it into a modifier fails as well, because the list is then left without "and."

- id: once-now
  difficulty: 0.4
  stem: >-
    The warehouse district, <u>it was once a place to be avoided after dark and is now one of the city's costliest neighborhoods</u>, owes its revival largely to a change in the zoning code.
  key:
    text: once a place to be avoided after dark and now one of the most expensive neighborhoods in the city
    reason: >-
      balances two noun phrases, both renaming "district."
  distractors:
    - original: true
      reason: >-
        balances two verbs but inserts a whole sentence between "district" and its verb, "owes."
    - text: which was once a place to be avoided after dark and now one of the city's most expensive neighborhoods
      reason: >-
        makes "was" cover both halves, producing "was now one of."
    - text: once it was a place to be avoided after dark and now it is one of the city's most expensive neighborhoods
      reason: >-
        has matching clauses, but they cannot stand between a subject and its verb.
    - text: once a place to be avoided after dark, is now one of the most expensive neighborhoods in the city
      reason: >-
        reads well until "owes," which is left as a second main verb with no conjunction.
  solution: >-
    The words between the commas describe the district, while the main verb, "owes," comes later. Two noun phrases can do that job, and so can a "which" clause with two verbs ("was once ... and is now"). A mixture of the two cannot.

- id: not-only-inversion
  difficulty: 1.4
  stem: >-
    Not only did the new dam fail to deliver the electricity that its backers had promised, <u>but it also trapped</u> the silt on which farms downstream had always depended.
  key:
    original: true
    reason: >-
      answers the inverted clause after "not only" with a second complete clause.
  distractors:
    - text: but also began trapping
      reason: >-
        omits the subject, so that a whole clause is balanced against a bare verb.
    - text: but also to hold back
      reason: >-
        matches "to deliver," and so says that the dam failed to hold back the silt.
    - text: and it also held back
      reason: >-
        supplies a complete clause but answers "not only" with "and" instead of "but."
    - text: while also holding back
      reason: >-
        adds a modifier, so that the clause beginning with "not only" is never answered.
  solution: >-
    When "not only" opens a sentence, it introduces a whole clause with the helping verb before the subject. The second half must then be a whole clause too, in normal order. Splitting "but" from "also" with the subject "it" is standard.

- id: moth-traps
  difficulty: -0.6
  stem: >-
    The orchard controls moths not by spraying the trees with insecticide <u>but it hangs traps that are baited</u> with a synthetic copy of the female's scent.
  key:
    text: but by hanging traps that have been baited
    reason: >-
      answers "not by spraying" with "but by hanging."
  distractors:
    - original: true
      reason: >-
        sets a full clause against a prepositional phrase.
    - text: but hangs traps that are baited
      reason: >-
        sets a verb against the phrase "by spraying."
    - text: but to hang traps, baiting them
      reason: >-
        sets an infinitive of purpose against a phrase of means.
    - text: and instead by hanging traps baited
      reason: >-
        has the right form but replaces the required "but" with "and."
  solution: >-
    The frame "not X but Y" contrasts two ways of controlling moths. The first is given as "by spraying," so the second must be "by" plus another "-ing" form. Read the main clause straight into the second half as a check: the orchard controls moths by hanging traps.

- id: false-parallel-who
  difficulty: 1.8
  stem: >-
    The foundation supports teachers who work in remote villages and <u>lack access to libraries, supplies them with books, and paying</u> for their travel to an annual conference.
  key:
    text: lack access to libraries, supplying them with books and paying
    reason: >-
      pairs "lack" with "work" for the teachers and uses two participles for what the foundation does.
  distractors:
    - original: true
      reason: >-
        gives the foundation "supports" and "supplies" but ends that list with the participle "paying."
    - text: lack access to libraries, supply them with books, and pay
      reason: >-
        puts every verb in the "who" clause, so that the teachers do the supplying and paying.
    - text: lacks access to libraries, supplies them with books, and pays
      reason: >-
        matches every verb to "supports," so that the foundation is what lacks access to libraries.
    - text: lacking access to libraries, supplying them with books and paying
      reason: >-
        makes three "-ing" forms look alike, although "lacking" must be paired with the teachers' verb, "work."
  solution: >-
    Sort the actions by doer before matching their forms. The teachers work and lack; the foundation supplies and pays. A choice in which all the verbs look alike is tempting, but it hands the foundation's actions to the teachers.

- id: between-and
  difficulty: 0.2
  stem: >-
    Students in the program must choose between spending their third year at a partner university abroad <u>or to work for twelve months</u> at one of the firms that sponsor the school.
  key:
    text: and working for twelve months
    reason: >-
      completes "between" with "and" and matches "spending."
  distractors:
    - original: true
      reason: >-
        pairs "between" with "or" and sets an infinitive against "spending."
    - text: or working for twelve months
      reason: >-
        matches the verb forms but keeps "between ... or."
    - text: and to work for twelve months
      reason: >-
        has the right conjunction, but an infinitive cannot follow "between."
    - text: or else a year's work
      reason: >-
        answers "between" with "or" and sets an ordinary noun against "spending."
  solution: >-
    The idea of choosing makes "or" sound natural, but the preposition "between" always takes "and." Its two objects should have the same form, and since the first is "spending," the second is "working." Find the opening word of the frame, even when it lies far to the left.

- id: as-well-as-list
  difficulty: 1.1
  stem: >-
    The expedition's botanist brought home six hundred pressed plants, <u>forty jars of seeds, as well as a notebook in which she had recorded</u> the local name and use of each species.
  key:
    text: forty jars of seeds, and a notebook in which she had recorded
    reason: >-
      closes a list of three things with "and."
  distractors:
    - original: true
      reason: >-
        uses "as well as" in place of "and," so the first two items are never joined.
    - text: forty jars of seeds, as well as a notebook that recorded
      reason: >-
        shortens the modifier but still leaves the list without a conjunction.
    - text: forty jars of seeds, and had recorded in a notebook
      reason: >-
        makes the third item a verb phrase, so that "plants" and "jars" are left unjoined.
    - text: forty jars of seeds, together with a notebook in which she had recorded
      reason: >-
        uses "together with," which cannot close a list any more than "as well as" can.
  solution: >-
    "As well as" adds something to a list that is already complete; it cannot serve as the list's own conjunction. "A and B, as well as C" is correct, and so is "A, B, and C," but "A, B, as well as C" is not.

- id: adjective-and-clause
  difficulty: -0.5
  stem: >-
    The ideal site for a salt pan is flat, sunny, exposed to steady winds, and <u>it should lie close to the sea, so that brine can be let in</u> at high tide without pumping.
  key:
    text: close enough to the sea for brine to be let in
    reason: >-
      adds a fourth adjective phrase after "is."
  distractors:
    - original: true
      reason: >-
        ends a list of adjectives with an independent clause.
    - text: should lie close to the sea, so that brine can be let in
      reason: >-
        adds a verb phrase, producing "is should lie" when read with the start of the list.
    - text: closely enough to the sea for brine to be let in
      reason: >-
        puts an adverb in a list of adjectives.
    - text: closeness to the sea, so that brine can be let in
      reason: >-
        puts a noun in the list, saying that the site is closeness.
  solution: >-
    Three adjectives follow "is," with no "and" among them, so the list is still open when the underline begins. The last item must be one more adjective that can complete "the site is."

- id: more-by-than-by
  difficulty: 1.0
  stem: >-
    The senator's influence derived less from the speeches she made on the floor, which were few and seldom memorable, <u>than because she knew the rules better and was more patient than</u> any of her opponents.
  key:
    text: than from her knowing the rules better and being more patient than
    reason: >-
      answers "less from" with "than from" and pairs "knowing" with "being."
  distractors:
    - original: true
      reason: >-
        sets a "because" clause against "from the speeches," producing "derived because."
    - text: but from her knowing the rules better and being more patient than
      reason: >-
        has matching phrases but completes "less" with "but."
    - text: than that she knew the rules better and had more patience than
      reason: >-
        sets a "that" clause against a prepositional phrase.
    - text: as from knowing the rules better and being more patient than
      reason: >-
        repeats "from" and matches the two "-ing" forms but answers "less" with "as."
  solution: >-
    The aside about the speeches separates the two halves of the frame "less from X than from Y." Y must be something that can follow "from," and since Y has two parts, both of them must be able to do so.

- id: active-passive-pair
  difficulty: 0.6
  stem: >-
    Each spring the vineyard's workers cut back the previous year's growth, tie the remaining canes to wires, <u>and the soil between the rows is plowed, burying</u> the weeds that have sprung up over the winter.
  key:
    text: and plow the soil between the rows, burying
    reason: >-
      gives the workers a third active verb and attaches its result with "burying."
  distractors:
    - original: true
      reason: >-
        abandons the list of the workers' actions for a passive clause with a new subject.
    - text: plow the soil between the rows, burying
      reason: >-
        has three matching verbs but no "and" before the last.
    - text: and then they plow the soil between the rows to bury
      reason: >-
        repeats the subject before the third verb only, turning the last item into a clause.
    - text: plowing the soil between the rows and burying
      reason: >-
        pairs two participles but leaves "cut" and "tie" with no conjunction between them.
  solution: >-
    "Cut" and "tie" are separated only by a comma, so the reader expects "and" plus a third verb with the same subject. "Burying" is not a fourth task but the effect of plowing, and it is attached by a comma alone.
