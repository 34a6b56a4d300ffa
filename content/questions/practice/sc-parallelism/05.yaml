- id: job-requires
  difficulty: -1.1
  stem: >-
    Restoring an antique clock requires patience, a steady hand, and <u>you have to know how the original maker worked</u>, since replacement parts must often be cut from raw brass.
  key:
    text: a knowledge of the original maker's methods
    reason: >-
      completes a list of nouns with a third noun.
  distractors:
    - original: true
      reason: >-
        ends the list with a clause and brings in a "you" found nowhere else.
    - text: to know how the original maker worked
      reason: >-
        puts an infinitive in a list of nouns.
    - text: one has to know how the original maker worked
      reason: >-
        changes the pronoun but is still a full clause.
    - text: knowledgeable about how the original maker worked
      reason: >-
        offers an adjective, which cannot be the object of "requires."
  solution: >-
    The three items are all objects of "requires." The first two, "patience" and "a steady hand," are nouns, so the third must name a thing as well. Turning the verb "know" into the noun "knowledge" does the job.

- id: neither-nor-subjects
  difficulty: 0.4
  stem: >-
    The delay was caused <u>neither by a shortage of parts nor by</u> any fault in the design, but by a dispute over which country's inspectors would certify the aircraft.
  key:
    original: true
    reason: >-
      follows both "neither" and "nor" with "by," matching the later "but by."
  distractors:
    - text: neither by a shortage of parts or
      reason: >-
        pairs "neither" with "or" and drops the second "by."
    - text: by neither a shortage of parts or by
      reason: >-
        uses "or" and repeats a "by" that already stands before the pair.
    - text: by neither a shortage of parts nor was it
      reason: >-
        sets a noun against a clause.
    - text: not by a shortage of parts, neither
      reason: >-
        uses "neither" alone as a connector and omits "by."
  solution: >-
    Three possible causes are mentioned, two rejected and one accepted. The accepted one, outside the underline, begins with "by," and the clearest sentence gives the other two the same form. "Neither" must be answered by "nor."

- id: dam-gates
  difficulty: 1.1
  stem: >-
    The dam's gates are opened each spring so that sediment can be flushed from the reservoir <u>and for allowing young salmon to reach</u> the sea without passing through the turbines.
  key:
    text: and young salmon can make their way to
    reason: >-
      adds a second clause under "so that," with its own subject and "can."
  distractors:
    - original: true
      reason: >-
        pairs a "so that" clause with a "for" phrase.
    - text: and young salmon to be able to reach
      reason: >-
        gives the salmon an infinitive where "so that" requires a clause.
    - text: and allowing young salmon to reach
      reason: >-
        joins a participle to a clause.
    - text: and allow young salmon to be reaching
      reason: >-
        pairs "allow" with "be flushed," so that the sediment lets the salmon through.
  solution: >-
    The gates are opened for two purposes, and the first is expressed as a clause: sediment can be flushed. The second should be a clause too. A single "so that" can introduce both, just as one preposition can take two objects.

- id: first-then-finally
  difficulty: -0.5
  stem: >-
    To make the paper, workers first soak the bark in lime, then beat it to a pulp with wooden mallets, and <u>finally it is spread on screens, drying</u> in the sun.
  key:
    text: finally spread it on screens to dry
    reason: >-
      gives "workers" a third active verb.
  distractors:
    - original: true
      reason: >-
        switches to a passive clause with a new subject for the last step.
    - text: finally it is spread on screens to dry
      reason: >-
        improves the ending but keeps the passive clause.
    - text: finally spreading it on screens, where it dries
      reason: >-
        uses a participle for the last of three main verbs.
    - text: the final step is spreading it on screens to dry
      reason: >-
        abandons the list for a new sentence pattern.
  solution: >-
    "First," "then," and "finally" mark three steps with one subject. The first two are "soak" and "beat," so the third must be another present-tense verb that the workers perform. Because no "and" joins the first two, the list cannot be closed by a separate clause.

- id: as-and-as
  difficulty: 0.6
  stem: >-
    The abbey served the surrounding villages <u>as a school, as a hospital, and, in times of war, as</u> a place of refuge for people and livestock alike.
  key:
    original: true
    reason: >-
      repeats "as" before each of three roles.
  distractors:
    - text: as a school, a hospital, and, when there was a war, as
      reason: >-
        omits "as" from the second item but restores it for the third.
    - text: as a school, as a hospital, and, when there was a war, it was
      reason: >-
        ends the list with a clause.
    - text: as a school, a hospital, and, when there was a war, was
      reason: >-
        ends the list with a verb, leaving the first two roles unjoined.
    - text: for a school, for a hospital, and, when there was a war, being
      reason: >-
        uses the wrong preposition and ends with a participle.
  solution: >-
    An interruption such as "in times of war" makes it easy to lose the thread, so read the list without it. A preposition may be given once for all the items or repeated for every one of them, but it cannot skip the middle item.

- id: what-and-what
  difficulty: 1.3
  stem: >-
    The biography is less interesting for what it reveals about the general's campaigns, which have been described many times, <u>than because it tells how he governed and his reasons for resigning</u>.
  key:
    text: than for what it says about how he governed and why he resigned
    reason: >-
      matches "for what it reveals" with "for what it says" and pairs two question-word clauses.
  distractors:
    - original: true
      reason: >-
        answers "less for" with a "because" clause and joins the clause "how he governed" to the noun phrase "his reasons."
    - text: than its account of how he governed and why he resigned
      reason: >-
        drops "for," so that the biography is compared with its own account.
    - text: as for its account of how he governed and why he resigned
      reason: >-
        completes "less" with "as."
    - text: than for its account of how he governed and resigning
      reason: >-
        pairs a finite verb with an "-ing" form.
  solution: >-
    There is a pair within a pair. The outer frame is "less for X than for Y," which needs both "than" and the second "for." The inner pair names two topics, and they should share a form: how he governed and why he resigned.

- id: subjects-parallel
  difficulty: 0.2
  stem: >-
    <u>Cutting the number of suppliers and the redesign of the packaging has</u> saved the company nearly four million dollars in the past two years.
  key:
    text: Using fewer suppliers and redesigning the packaging have
    reason: >-
      joins two "-ing" phrases and gives them a plural verb.
  distractors:
    - original: true
      reason: >-
        pairs an "-ing" phrase with a noun phrase, so that the company seems to have cut the redesign, and uses a singular verb.
    - text: Cutting the number of suppliers and to redesign the packaging have
      reason: >-
        pairs an "-ing" phrase with an infinitive.
    - text: To cut the number of suppliers and the redesign of the packaging have
      reason: >-
        pairs an infinitive with a noun.
    - text: A cut in the number of suppliers and the redesign of the packaging has
      reason: >-
        has two matching nouns but gives them a singular verb.
  solution: >-
    The parts of a compound subject should be parallel like any other pair. Two "-ing" phrases or two ordinary nouns would both work. Either way there are two separate measures joined by "and," so the verb must be plural.

- id: but-rather
  difficulty: 0.8
  stem: >-
    The purpose of the audit is not to assign blame for past losses <u>but rather identifying weaknesses that could lead to new ones and recommend</u> ways of correcting them.
  key:
    text: but to find weaknesses that could lead to new ones and to suggest
    reason: >-
      answers "not to assign" with two more infinitives.
  distractors:
    - original: true
      reason: >-
        sets "identifying" against "to assign" and then shifts again to "recommend."
    - text: but rather identifying weaknesses that could lead to new ones and recommending
      reason: >-
        makes the last two verbs match each other but not "to assign."
    - text: but rather to identify weaknesses that could lead to new ones and recommending
      reason: >-
        repairs the main contrast but not the pair inside it.
    - text: rather than to identify weaknesses that could lead to new ones and recommend
      reason: >-
        replaces "but" with "rather than," so that the real purpose is never stated.
  solution: >-
    "Not X but Y" may include "rather" or leave it out. Here X is an infinitive, and Y has two parts, so all three verbs should be infinitives. Repeating "to" before the last one also keeps it from being read with "could lead."

- id: three-partners
  difficulty: 1.6
  stem: >-
    The three partners divided the work according to their talents: Ames designed the furniture, <u>Birch built it, and Cole, who had once been an actor, sold</u> it to the department stores.
  key:
    original: true
    reason: >-
      lists three active clauses, the last with an aside about its subject.
  distractors:
    - text: it was built by Birch, and Cole, having once been an actor, selling
      reason: >-
        makes the second clause passive and gives the third no finite verb.
    - text: Birch building it, and Cole, having once been an actor, sold
      reason: >-
        puts a phrase between two clauses.
    - text: Birch built it, and Cole, having once been an actor, who sold
      reason: >-
        puts the last verb inside a "who" clause, leaving "Cole" with none.
    - text: Birch built it, Cole had once been an actor, and sold
      reason: >-
        makes Cole's past one of the divisions of labor and leaves "sold" without its own subject.
  solution: >-
    Whole clauses can be items in a list, and commas are enough to separate them when "and" comes before the last. Each needs a subject and a finite verb. A modifier attached to one subject does not disturb the pattern: Ames designed, Birch built, and Cole sold.

- id: old-courthouse
  difficulty: -0.7
  stem: >-
    Finding the old courthouse both too small for the county's needs <u>and it cost too much to heat</u>, the commissioners voted to sell it to a hotel company.
  key:
    text: and too expensive to keep warm in winter
    reason: >-
      pairs "too small" with another "too" plus an adjective.
  distractors:
    - original: true
      reason: >-
        sets a full clause against an adjective phrase.
    - text: and cost too much to heat
      reason: >-
        sets a verb against an adjective phrase.
    - text: as well as too costly to heat
      reason: >-
        has the right form but pairs "both" with "as well as."
    - text: and too much cost to heat
      reason: >-
        repeats "too" but follows it with a noun instead of an adjective.
  solution: >-
    "Both" announces two matching descriptions joined by "and." The first is an adjective phrase, "too small for the county's needs," so the second must be an adjective phrase that can also follow "finding the old courthouse."

- id: helper-mismatch
  difficulty: 2.0
  stem: >-
    Over the past decade the orchestra <u>has toured on four continents, been praised by critics everywhere, and doubled</u> its income from recordings, yet it still runs a deficit.
  key:
    original: true
    reason: >-
      lets one "has" govern three participles: "toured," "been," and "doubled."
  distractors:
    - text: has toured on four continents, praising by critics everywhere, and has doubled
      reason: >-
        puts an active "-ing" form where the passive "been praised" is needed.
    - text: has been touring on four continents, praised by critics everywhere, and doubled
      reason: >-
        makes "has been" govern all three, producing "has been doubled its income."
    - text: has toured on four continents, was praised by critics everywhere, and doubling
      reason: >-
        uses three different verb forms.
    - text: has toured on four continents, has been praised by critics everywhere, and doubling
      reason: >-
        repeats "has" once and then ends with a participle.
  solution: >-
    "Been praised" looks out of step with its neighbors, but test each item after the shared helper: has toured, has been praised, has doubled. All three are present perfect verbs. Active and passive items may share "has" as long as the passive one keeps its "been."

- id: contributed-and-benefited
  difficulty: 1.2
  stem: >-
    Few merchants <u>contributed or profited more from the growth of the port than</u> Elias Thorne, who paid for its first stone pier and owned half of its warehouses.
  key:
    text: did more for the growth of the port, or profited more from it, than did
    reason: >-
      completes each verb with its own preposition and object.
  distractors:
    - original: true
      reason: >-
        makes "from" serve both verbs, producing "contributed from the growth."
    - text: either contributed or profited more from the growth of the port than
      reason: >-
        adds "either" but still leaves "contributed" without "to."
    - text: contributed more to or profited more from the growth of the port as
      reason: >-
        supplies both prepositions but completes "more" with "as."
    - text: contributed more to or were profiting more from the growth of the port than was
      reason: >-
        shifts tense between the verbs and ends with "was," which cannot echo "contributed."
  solution: >-
    Two verbs can share an object only if each connects to it properly. One contributes to growth and profits from it. Either state both prepositions before the shared object or finish the first phrase and use a pronoun in the second.
