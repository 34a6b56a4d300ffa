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
    - text: defined as when there are fewer than fifty employees and no ownership
      reason: >-
        has "as" but follows it with a "when" clause.
    - text: defined by one that has fewer than fifty employees and that is not owned
      reason: >-
        uses "defined by," which names the one who does the defining instead of the definition.
    - text: defined as those that have fewer than fifty employees and are not owned
      reason: >-
        has the right idiom but equates the singular "a small business" with the plural "those."
    - text: defined as having fewer than fifty employees, who are not owned
      reason: >-
        has the right idiom but says that the employees are not owned by a larger company.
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
    The candidate's plan to abolish the tax <u>appeals most strongly for voters who object</u> to paying for services that they believe should be financed by the national government.
  key:
    text: appeals most strongly to voters who are opposed
    reason: >-
      uses "appeals to" for attraction and "opposed to" with an "-ing" form.
  distractors:
    - original: true
      reason: >-
        uses "appeals for," which means "asks for," where attraction is meant.
    - text: appeals most to voters who are unwilling
      reason: >-
        has the first idiom right, but "unwilling" takes "to pay" and not "to paying."
    - text: is most popular with voters who disagree
      reason: >-
        begins acceptably, but "disagree" takes "with" and cannot be followed by "to paying."
    - text: is most attractive to voters who refuse
      reason: >-
        begins acceptably, but "refuse" takes a true infinitive, "to pay."
  solution: >-
    In "object to" and "opposed to," the word "to" is a preposition, so it is followed by a noun or an "-ing" form and never by a bare verb. A plan appeals to the people who like it; a charity appeals for money.

- id: so-much-that
  difficulty: 0.8
  stem: >-
    The cost of insuring the old theater has risen <u>to such an extent that the owners can no longer afford keeping</u> it open during the winter months.
  key:
    text: so much that its owners can no longer afford to keep
    reason: >-
      completes "so much" with "that" and follows "afford" with an infinitive.
  distractors:
    - original: true
      reason: >-
        introduces the result correctly but follows "afford" with an "-ing" form.
    - text: to such an extent as the owners can no longer afford to keep
      reason: >-
        uses "afford to" correctly but introduces the result with "as" instead of "that."
    - text: so much as to be no longer able to afford to keep
      reason: >-
        uses "so ... as to," which makes the cost the one that cannot afford the theater.
    - text: so high that the owners are no longer capable to keep
      reason: >-
        introduces the result correctly but follows "capable" with an infinitive instead of "of."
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
    - text: as such it is closed to all commercial fishing, although
      reason: >-
        uses "as such" correctly but drops "and," joining two sentences with a comma.
    - text: and it is therefore closed to commercial fishing, despite
      reason: >-
        states the result well, but the preposition "despite" cannot introduce the clause that follows.
    - text: and as such fishing boats are banned from it, but
      reason: >-
        follows "as such" with "fishing boats," which are not a protected marine park.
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
    With reservoirs at their lowest level in forty years, <u>the city will probably ration water, and there is little chance that rain arriving</u> before October.
  key:
    text: water rationing in the city is likely, and there is little chance that rain will arrive
    reason: >-
      says that an event is likely and follows "chance" with a "that" clause.
  distractors:
    - original: true
      reason: >-
        begins correctly but follows "that" with a phrase that has no finite verb.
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
    - text: Proving too heavy for the walls, the architect abandoned the dome in the original design and replaced it with
      reason: >-
        says that the architect was too heavy for the walls.
    - text: The architect's original design, which called for a dome that proved too heavy for the walls and was replaced with
      reason: >-
        puts every verb inside a modifier, so "design" has none.
    - text: The architect's original design called for a dome that proved too heavy for the walls, which were replaced with
      reason: >-
        attaches "which" to the walls, so that they, and not the dome, give way to a timber roof.
  solution: >-
    When nearly the whole sentence is underlined, settle the facts first: the dome was too heavy, and a timber roof took its place. Then look for the choice in which each verb has the right subject and the sentence has a main verb.

- id: ability-to-handle
  difficulty: 0.2
  stem: >-
    The port's <u>ability of unloading a ship in under a day has given it an edge</u> over its larger rivals, where vessels often wait a week for a berth.
  key:
    text: capacity to unload a ship in under a day has given it an advantage
    reason: >-
      uses an infinitive after "capacity" and "over" after "advantage."
  distractors:
    - original: true
      reason: >-
        has a noun that takes "over" but follows "ability" with "of" instead of an infinitive.
    - text: ability to unload a ship in under a day has made it superior
      reason: >-
        has the first idiom right, but "superior" takes "to" and not "over."
    - text: ability to unload a ship in under a day has set it apart
      reason: >-
        has the first idiom right, but one thing is set apart "from" another.
    - text: speed in unloading ships has made it more attractive
      reason: >-
        begins acceptably, but the comparative "more attractive" needs "than."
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
    - text: not prominent enough to be noticed by an ordinary buyer and that the maker was therefore liable to
      reason: >-
        opens correctly but says that the maker was prone to the injury.
    - text: not prominent enough as to be noticed by an ordinary buyer and that the maker was therefore liable for
      reason: >-
        blends "enough to" with "so ... as to."
    - text: not too prominent to be noticed by an ordinary buyer and that the maker was therefore liable for
      reason: >-
        says that the warning could be noticed, which gives no reason for liability.
    - text: not so prominent as to be noticed by an ordinary buyer and that the maker was liable of
      reason: >-
        has the first frame right, but "liable" takes "for" before the harm; it is "guilty" that takes "of."
  solution: >-
    "So prominent as to be noticed" and "prominent enough to be noticed" are both correct, but their parts cannot be mixed. The last word of the underline matters just as much: a party is liable for damage that it must pay for.

- id: comply-conform
  difficulty: 0.1
  stem: >-
    Importers of children's toys must certify that every shipment <u>complies to the new limits on lead and is no different</u> from the sample that was submitted for testing.
  key:
    text: complies with the new limits on lead and is no different
    reason: >-
      uses "complies with" and "different from."
  distractors:
    - original: true
      reason: >-
        has the second idiom right but gives "complies" the preposition that belongs to "conforms."
    - text: conforms to the new limits on lead and is identical
      reason: >-
        begins correctly, but "identical" takes "to" and not the "from" that follows.
    - text: complies with the new limits on lead and is the same
      reason: >-
        begins correctly, but "the same" must be completed by "as."
    - text: meets the new limits on lead and is consistent
      reason: >-
        begins correctly, but "consistent" takes "with" and not "from."
  solution: >-
    Near synonyms often take different prepositions: a product complies with a rule but conforms to it, and it is the same as a sample but identical to it. Judge each word with its own partner instead of by what its synonym would take.
