- id: prevent-from-protect
  difficulty: -1.3
  stem: >-
    A thin layer of wax on the leaves protects the plant <u>of drying out and prevents fungal spores to take</u> hold during the long rainy season.
  key:
    text: against drying out and keeps fungal spores from taking
    reason: >-
      uses "protects against" and "keeps ... from."
  distractors:
    - original: true
      reason: >-
        follows "protects" with "of" and "prevents" with an infinitive.
    - text: from drying out and prevents fungal spores to take
      reason: >-
        corrects the first idiom but keeps "prevents to take."
    - text: of drying out and prevents fungal spores from taking
      reason: >-
        corrects the second idiom but keeps "protects of."
    - text: to dry out and prevents that fungal spores take
      reason: >-
        makes drying out the purpose of the wax and gives "prevents" a "that" clause.
  solution: >-
    Verbs of blocking, such as "prevent," "keep," and "stop," take an object followed by "from" and an "-ing" form. "Protect" takes either "from" or "against," so the choice between those two decides nothing.

- id: define-as
  difficulty: 0.0
  stem: >-
    For the purposes of the survey, a small business is <u>defined as one that has fewer than fifty employees and is not owned</u> by a larger company.
  key:
    original: true
    reason: >-
      uses "defined as" and equates a business with "one," another noun.
  distractors:
    - text: defined to be when it has fewer than fifty employees and is not owned
      reason: >-
        equates a business with a time.
    - text: defined as when there are fewer than fifty employees and no ownership
      reason: >-
        has "as" but follows it with a "when" clause.
    - text: defined as where there are fewer than fifty employees, not owned
      reason: >-
        equates a business with a place and says that the employees are not owned.
    - text: defined by one that has fewer than fifty employees and not being owned
      reason: >-
        uses "by," so that one business does the defining, and breaks the parallel.
  solution: >-
    A definition must put a noun on each side: a small business is a business that meets certain tests. "Is when" and "is where" are common in speech, but they are correct only for defining times and places.

- id: because-of-fragment
  difficulty: -0.6
  stem: >-
    Because the river changes course after almost every major flood, <u>so the boundary between the two counties having been</u> redrawn eleven times since it was first surveyed.
  key:
    text: the county line has had to be
    reason: >-
      supplies a main clause with a finite verb and no extra conjunction.
  distractors:
    - original: true
      reason: >-
        adds "so" after "because" and has no finite verb.
    - text: so the boundary between the two counties has been
      reason: >-
        has a finite verb but uses both "because" and "so," leaving no independent clause.
    - text: the boundary between the two counties having been
      reason: >-
        drops "so" but offers only a participle.
    - text: and the boundary between the two counties has been
      reason: >-
        puts "and" between a subordinate clause and the clause that it depends on.
  solution: >-
    A sentence that begins with a "because" clause needs a plain independent clause after the comma. One conjunction is enough to join two clauses, and a form such as "having been" can never be the main verb.

- id: tax-plan-appeal
  difficulty: 0.5
  stem: >-
    The candidate's plan to abolish the tax appeals <u>for voters who object against paying</u> for services that they believe should be financed by the national government.
  key:
    text: to those voters who are opposed to paying
    reason: >-
      uses "appeals to" for attraction and "opposed to" with an "-ing" form.
  distractors:
    - original: true
      reason: >-
        uses "appeals for," which means "requests," and "object against."
    - text: to voters who object against paying
      reason: >-
        corrects the first preposition but not the second.
    - text: to voters who object to pay
      reason: >-
        treats the "to" after "object" as part of an infinitive.
    - text: for voters who object to paying
      reason: >-
        has the second idiom right but says that the plan is asking for voters.
  solution: >-
    In "object to" and "opposed to," the word "to" is a preposition, so it is followed by a noun or an "-ing" form and never by a bare verb. A plan appeals to the people who like it; a charity appeals for money.

- id: so-much-that
  difficulty: 0.8
  stem: >-
    The cost of insuring the old theater has risen <u>to such an extent as the owners can no longer afford keeping</u> it open during the winter months.
  key:
    text: so much that its owners can no longer afford to keep
    reason: >-
      completes "so much" with "that" and follows "afford" with an infinitive.
  distractors:
    - original: true
      reason: >-
        completes "such" with "as" before a result clause and follows "afford" with an "-ing" form.
    - text: to such an extent as the owners can no longer afford to keep
      reason: >-
        corrects the second idiom but still needs "that" for the result.
    - text: to such an extent that the owners can no longer afford for keeping
      reason: >-
        has the result clause right but inserts "for" after "afford."
    - text: enough so the owners can no longer afford keeping
      reason: >-
        splices "enough" to "so" and keeps the "-ing" form.
  solution: >-
    A result that has its own subject and verb is introduced by "that," whether the frame begins with "so" or with "such." "Afford" belongs with the verbs that take an infinitive: one can or cannot afford to do something.

- id: as-such
  difficulty: 1.7
  stem: >-
    The reef is a protected marine park, <u>and as such it is closed to commercial fishing, although</u> visitors may still dive there with a licensed guide.
  key:
    original: true
    reason: >-
      uses "as such" to mean "as a protected marine park," with "it" for the reef.
  distractors:
    - text: and as such commercial fishing is not permitted, although
      reason: >-
        uses "as such" to mean "therefore," so that commercial fishing is called a marine park.
    - text: as such, commercial fishing is not permitted, although
      reason: >-
        misuses "as such" in the same way and also creates a comma splice.
    - text: and commercial fishing is therefore not permitted, despite
      reason: >-
        puts the preposition "despite" before a full clause.
    - text: and being such, commercial fishing is not permitted, however
      reason: >-
        attaches "being such" to fishing and joins the last clause with "however."
  solution: >-
    "As such" is not a synonym for "therefore." The word "such" stands for a noun just mentioned, and the phrase must describe the subject that follows. Substitute the noun to test it: as a marine park, the reef is closed to fishing.

- id: printing-merger
  difficulty: -0.8
  stem: >-
    The two rival newspapers <u>both agreed with each other to merge together their printing plants</u>, although their newsrooms will remain separate and continue to compete.
  key:
    text: have agreed to combine their printing plants
    reason: >-
      expresses the agreement and the merger once each.
  distractors:
    - original: true
      reason: >-
        repeats the idea of "agreed" in "both" and "with each other," and the idea of "merge" in "together."
    - text: agreed with each other to merge their printing plants together
      reason: >-
        drops "both" but keeps two other repetitions.
    - text: both mutually agreed to merge their printing plants
      reason: >-
        piles "both" and "mutually" onto a verb that implies them.
    - text: agreed on merging together their printing plants into one
      reason: >-
        adds "together" and "into one" to a verb that means exactly that.
  solution: >-
    Some verbs contain the idea of two parties or of joining: "agree," "merge," "combine," "cooperate." Words such as "together," "mutually," and "with each other" add nothing to them. Delete each suspect word and see whether any meaning is lost.

- id: likely-that
  difficulty: 1.0
  stem: >-
    With reservoirs at their lowest level in forty years, <u>the city is likely that it will ration water, and there is little chance for rain arriving</u> before October.
  key:
    text: water rationing in the city is likely, and there is little chance that rain will arrive
    reason: >-
      says that an event is likely and follows "chance" with a "that" clause.
  distractors:
    - original: true
      reason: >-
        blends "the city is likely to" with "it is likely that," and uses "chance for" to express probability.
    - text: the city is likely that it will ration water, and there is little chance of rain
      reason: >-
        corrects the second idiom but keeps the blend in the first.
    - text: the city is likely to ration water, and there is little chance of rain to arrive
      reason: >-
        begins well but follows "chance of" with a noun and an infinitive.
    - text: it is likely for the city to ration water, and there is little chance of rain arriving
      reason: >-
        uses "likely for ... to," a pattern that belongs to "possible."
  solution: >-
    "Likely" has three correct patterns: an event is likely, someone is likely to act, or it is likely that someone will act. For probability, "chance" takes "of" with a noun or an "-ing" form, or "that" with a clause.

- id: abandoned-dome
  difficulty: 1.3
  stem: >-
    <u>The architect's original design called for a dome, but it was abandoned when it proved too heavy for the walls, replacing it with</u> a timber roof.
  key:
    text: The dome in the architect's original design proved too heavy for the walls and was abandoned in favor of
    reason: >-
      keeps the dome as the subject of both verbs and links the substitute with "in favor of."
  distractors:
    - original: true
      reason: >-
        leaves "replacing" with no one to do the replacing and lets "it" drift between the design and the dome.
    - text: The architect's original design called for a dome, but it proved too heavy for the walls, replaced by
      reason: >-
        suggests that the walls were replaced by a roof.
    - text: Proving too heavy for the walls, the architect abandoned the dome in the original design and replaced it with
      reason: >-
        says that the architect was too heavy for the walls.
    - text: The architect's original design, which called for a dome that proved too heavy for the walls and was replaced with
      reason: >-
        puts every verb inside a modifier, so "design" has none.
  solution: >-
    When nearly the whole sentence is underlined, settle the facts first: the dome was too heavy, and a timber roof took its place. Then look for the choice in which each verb has the right subject and the sentence has a main verb.

- id: ability-to-handle
  difficulty: 0.2
  stem: >-
    The port's <u>ability of unloading a ship in under a day has given it an advantage on</u> its larger rivals, where vessels often wait a week for a berth.
  key:
    text: capacity to unload a ship in under a day has given it the advantage over
    reason: >-
      uses an infinitive after "capacity" and "over" after "advantage."
  distractors:
    - original: true
      reason: >-
        follows "ability" with "of" and "advantage" with "on."
    - text: ability of unloading a ship in under a day has given it an advantage over
      reason: >-
        corrects the second preposition but keeps "ability of."
    - text: ability to unload a ship in under a day has given it an advantage than
      reason: >-
        has the first idiom right but puts "than" after a noun.
    - text: ability for unloading a ship in under a day has given it an advantage to
      reason: >-
        uses "ability for" and hands the advantage to the rivals.
  solution: >-
    One has the ability, or the capacity, to do something, and one has an advantage over a competitor. "Ability of" is correct only before the possessor, as in "the ability of the port," never before the action.

- id: warning-label
  difficulty: 1.5
  stem: >-
    The judge held that the warning on the label was <u>not so prominent as to be noticed by an ordinary buyer and that the maker was therefore liable for</u> the injury.
  key:
    original: true
    reason: >-
      uses "so ... as to" for degree and "liable for" for legal responsibility.
  distractors:
    - text: not so prominent to be noticed by an ordinary buyer and that the maker was therefore liable to
      reason: >-
        omits "as" and uses "liable to," which means "likely to suffer."
    - text: not prominent enough to be noticed by an ordinary buyer and that the maker was therefore liable to
      reason: >-
        opens correctly but says that the maker was prone to the injury.
    - text: not prominent enough as to be noticed by an ordinary buyer and that the maker was therefore liable for
      reason: >-
        blends "enough to" with "so ... as to."
    - text: not too prominent to be noticed by an ordinary buyer and that the maker was therefore liable for
      reason: >-
        says that the warning could be noticed, which gives no reason for liability.
  solution: >-
    "So prominent as to be noticed" and "prominent enough to be noticed" are both correct, but their parts cannot be mixed. The last word of the underline matters just as much: a party is liable for damage that it must pay for.

- id: comply-conform
  difficulty: 0.1
  stem: >-
    Importers of children's toys must certify that every shipment <u>complies to the new limits on lead and is identical as</u> the sample that was submitted for testing.
  key:
    text: complies with the new limits on lead and is no different from
    reason: >-
      uses "complies with" and "different from."
  distractors:
    - original: true
      reason: >-
        uses the wrong preposition after both "complies" and "identical."
    - text: complies to the new limits on lead and is identical to
      reason: >-
        corrects the second preposition but keeps "complies to."
    - text: conforms to the new limits on lead and is identical as
      reason: >-
        uses "conforms to" correctly but gives "identical" the "as" that belongs to "the same."
    - text: is in compliance of the new limits on lead and is identical to
      reason: >-
        follows "compliance" with "of" instead of "with."
  solution: >-
    Near synonyms often take different prepositions: a product complies with a rule but conforms to it, and it is the same as a sample but identical to it. Judge each word with its own partner instead of by what its synonym would take.
