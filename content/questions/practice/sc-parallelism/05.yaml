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
    The delay was <u>caused neither by a shortage of parts</u> nor by any fault in the design, but by a dispute over which country's inspectors would certify the aircraft.
  key:
    original: true
    reason: >-
      follows both "neither" and "nor" with "by," matching the later "but by."
  distractors:
    - text: caused by neither a shortage of spare parts
      reason: >-
        puts "by" before "neither," so that the second "by" unbalances the pair.
    - text: neither caused by a shortage of spare parts
      reason: >-
        follows "neither" with a participle, although "nor" is followed by a "by" phrase.
    - text: due neither to a shortage of spare parts
      reason: >-
        places "neither" well, but the second half then reads "due by any fault."
    - text: neither the result of a shortage of spare parts
      reason: >-
        sets a noun phrase against a "by" phrase, which has no verb to complete.
  solution: >-
    Three possible causes are mentioned, two rejected and one accepted. The accepted one, outside the underline, begins with "by," and the clearest sentence gives the other two the same form. "Neither" must be answered by "nor."

- id: dam-gates
  difficulty: 1.1
  stem: >-
    The dam's gates are opened each spring so that sediment can be flushed from the reservoir <u>and allows young salmon to reach</u> the sea without passing through the turbines.
  key:
    text: and young salmon can make their way to
    reason: >-
      adds a second clause under "so that," with its own subject and "can."
  distractors:
    - original: true
      reason: >-
        uses the singular "allows," which agrees with "sediment" but not with "gates."
    - text: and thus allow young salmon reaching
      reason: >-
        follows "allow young salmon" with an "-ing" form, although it needs an infinitive.
    - text: and young salmon can be reached by
      reason: >-
        copies the passive of "can be flushed," and so has the sea travel to the salmon.
    - text: and young salmon making their way to
      reason: >-
        gives "young salmon" only a participle, where a full verb is needed to match "can be flushed."
  solution: >-
    The gates are opened for two purposes, and the first is expressed as a clause: sediment can be flushed. A second clause needs its own subject and a full verb, which must be active because the salmon do the traveling. A single "so that" can introduce both, just as one preposition can take two objects.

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
    The abbey served the surrounding villages <u>as a school, as a hospital,</u> and, in times of war, as a place of refuge for people and livestock alike.
  key:
    original: true
    reason: >-
      repeats "as" before each of three roles.
  distractors:
    - text: as their school, their hospital,
      reason: >-
        omits "as" from the middle item, although the last item repeats it.
    - text: as a school, nursed the sick,
      reason: >-
        puts a main verb between two "as" phrases, with no conjunction to join it to "served."
    - text: as a school, it was a hospital,
      reason: >-
        drops a complete sentence into the middle of the list of roles.
    - text: not only as a school, a hospital,
      reason: >-
        opens with "not only," which is never answered by "but," and skips the second "as."
  solution: >-
    An interruption such as "in times of war" makes it easy to lose the thread, so read the list without it. A preposition may be given once for all the items or repeated for every one of them, but it cannot skip the middle item.

- id: what-and-what
  difficulty: 1.3
  stem: >-
    The biography is less interesting for what it reveals about the general's campaigns, which have been described many times, <u>than for what it says about how did he govern and why did he resign</u>.
  key:
    text: than for what it says about how he governed and why he resigned
    reason: >-
      matches "for what it reveals" with "for what it says" and pairs two question-word clauses.
  distractors:
    - original: true
      reason: >-
        completes the frame but gives both indirect questions the word order of direct ones.
    - text: than its account of how he governed and why he resigned
      reason: >-
        drops "for," so that the biography is compared with its own account.
    - text: as for its account of how he governed and why he resigned
      reason: >-
        completes "less" with "as."
    - text: but for what it says about how he governed and why he then resigned
      reason: >-
        repeats "for" and matches the inner pair but answers "less" with "but."
  solution: >-
    There is a pair within a pair. The outer frame is "less for X than for Y," which needs both "than" and the second "for." The inner pair names two topics, and they should share a form: how he governed and why he resigned.

- id: subjects-parallel
  difficulty: 0.2
  stem: >-
    <u>A cut in the number of suppliers</u> and redesigning the packaging have saved the company nearly four million dollars in the past two years.
  key:
    text: Buying from fewer suppliers
    reason: >-
      matches "redesigning," giving the plural verb two "-ing" phrases as its subject.
  distractors:
    - original: true
      reason: >-
        pairs an ordinary noun with the "-ing" phrase "redesigning the packaging."
    - text: To buy from fewer of its suppliers
      reason: >-
        pairs an infinitive with an "-ing" phrase as the two halves of the subject.
    - text: By buying from fewer suppliers
      reason: >-
        matches "redesigning," but "by" turns both into a modifier and leaves "have saved" without a subject.
    - text: That it buys from fewer suppliers
      reason: >-
        pairs a whole clause with an "-ing" phrase, although both name measures of the same kind.
  solution: >-
    The parts of a compound subject should be parallel like any other pair. The second part, "redesigning the packaging," is not underlined, so the first must be an "-ing" phrase too, with no preposition in front to keep it from being a subject.

- id: but-rather
  difficulty: 0.8
  stem: >-
    The purpose of the audit is not to assign blame for past losses <u>but the identification of weaknesses that could lead to new ones and of</u> ways of correcting them.
  key:
    text: but to find weaknesses that could lead to new ones and to suggest
    reason: >-
      answers "not to assign" with two more infinitives.
  distractors:
    - original: true
      reason: >-
        answers the infinitive "not to assign" with a noun phrase instead of another infinitive.
    - text: but rather identifying weaknesses that could lead to new ones and recommending
      reason: >-
        makes the last two verbs match each other but not "to assign."
    - text: and to identify weaknesses that could lead to new ones and to recommend
      reason: >-
        has matching infinitives but drops the contrast that "not" must set up with "but."
    - text: but that it should find weaknesses that could lead to new ones and suggest
      reason: >-
        answers the infinitive "not to assign" with a "that" clause.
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
    - text: Birch built it, and Cole, once an actor, was responsible for
      reason: >-
        keeps three clauses, but "responsible for it to the department stores" no longer says that Cole sold anything.
    - text: Birch building it, and Cole, who had once been an actor, sold
      reason: >-
        puts a participle between two clauses that have finite verbs.
    - text: Birch built it, with Cole, who had once been an actor, selling
      reason: >-
        turns the third item into a modifier, leaving two clauses joined by only a comma.
    - text: Birch built it, Cole had once been an actor, and sold
      reason: >-
        makes Cole's past an item in the division of work and ends a list of clauses with a bare verb.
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
    - text: has toured on four continents and praised by critics everywhere, doubling
      reason: >-
        makes "toured" and "praised" look alike, but "has praised by critics" lacks the "been" of a passive.
    - text: has been touring on four continents, praised by critics everywhere, and doubled
      reason: >-
        shares "has been" among all three items, producing "has been doubled its income."
    - text: has toured on four continents, has been praised by critics everywhere, and doubled
      reason: >-
        repeats "has" before the second item and then drops it before the third.
    - text: toured on four continents, critics everywhere praised it, and doubled
      reason: >-
        puts a clause about the critics between two verbs that belong to the orchestra.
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
    - text: contributed as much to the growth of the port, or profited as much from it, than did
      reason: >-
        gives each verb its preposition but completes "as much" with "than."
  solution: >-
    Two verbs can share an object only if each connects to it properly. One contributes to growth and profits from it. Either state both prepositions before the shared object or finish the first phrase and use a pronoun in the second.
