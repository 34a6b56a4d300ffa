- id: frightened-horses
  difficulty: -1.4
  stem: <u>Frightened by the fireworks, the gate was knocked down by the horses, which</u> then galloped nearly three miles along the beach before their owner could catch them.
  key:
    text: Frightened by the fireworks, the horses knocked down the gate and
    reason: makes the horses both the ones frightened and the ones that galloped.
  distractors:
    - original: true
      reason: says that the gate was frightened.
    - text: Frightened by the fireworks, the horses knocked down the gate, which
      reason: repairs the opening but has the gate gallop.
    - text: The gate, frightened by the fireworks, was knocked down by the horses and
      reason: has the gate both take fright and gallop.
    - text: Frightening the fireworks, the horses knocked down the gate and
      reason: has the horses frighten the fireworks.
  solution: The horses were frightened, knocked down the gate, and galloped. Making them the subject lets all three ideas attach to the right noun. Read each choice through to the end of the sentence. The words "then galloped" follow the underline, so a choice ending in "the gate, which" merely moves the error from the beginning to the middle.
- id: sold-to-collector
  difficulty: -1
  stem: The auction house sold <u>a desk to a collector with carved legs and six secret drawers</u> for nearly three times the price that its experts had predicted.
  key:
    text: a collector a desk that has carved legs and six secret drawers
    reason: keeps the description directly after "desk."
  distractors:
    - original: true
      reason: gives the collector the carved legs and the drawers.
    - text: a desk to a collector having carved legs and six secret drawers
      reason: changes the wording but still describes the collector.
    - text: a desk to a collector, who had carved legs and six secret drawers,
      reason: states outright that the collector had the drawers.
    - text: with carved legs and six secret drawers a desk to a collector
      reason: attaches the phrase to the act of selling.
  solution: A descriptive phrase attaches to the nearest suitable noun. The legs and drawers belong to the desk, so they must come right after it. "Sold a collector a desk" means the same as "sold a desk to a collector." Using that order moves the buyer out of the way and leaves nothing between the desk and its description.
- id: relatively-cheap
  difficulty: -0.5
  stem: Because the new sensors are <u>comparative cheap and can be installed quick</u>, even small farms have begun using them to monitor the temperature of stored grain.
  key:
    text: comparatively cheap and can be installed quickly
    reason: uses adverbs to modify the adjective and the verb.
  distractors:
    - original: true
      reason: uses adjectives in both places where adverbs are needed.
    - text: comparatively cheap and can be installed quick
      reason: leaves "quick" modifying a verb.
    - text: comparative cheap and can be quickly installed
      reason: leaves "comparative" modifying an adjective.
    - text: comparatively cheaply and installed quickly
      reason: uses the adverb "cheaply" to describe the sensors.
  solution: Adjectives describe nouns, and adverbs describe verbs and adjectives. The sensors are "cheap"; they are "comparatively" so; and they are installed "quickly." To choose a form, ask what the word is describing. It is not the sensors that are comparative, but their cheapness; and it is the installing, not the sensors, that is quick.
- id: era-in-which
  difficulty: 0
  stem: The historian's latest book examines the 1840s, <u>a decade when cheap postage, recently introduced by the government, transforming</u> the way that ordinary families kept in touch.
  key:
    text: a decade in which cheap postage, recently introduced by the government, transformed
    reason: uses "in which" for a period and keeps the participle beside "postage."
  distractors:
    - original: true
      reason: opens a "when" clause but gives "postage" only participles and no full verb.
    - text: a decade, recently introduced by the government, when cheap postage transformed
      reason: says that the government introduced the decade.
    - text: a decade which cheap postage, recently introduced by the government, transformed
      reason: makes "decade" the object of "transformed," which already has one.
    - text: a decade in which the government, recently introduced by cheap postage, transformed
      reason: has the right connector but reverses the nouns, so that postage introduced the government.
  solution: 'A period takes "when" or "in which," and the clause that follows needs its own subject and verb. Since both "when" and "in which" are acceptable, that difference decides nothing. Look instead at what the government introduced, which must be the postage, and at whether "transformed" survives as a verb.'
- id: by-comparing-coins
  difficulty: 0.4
  stem: By comparing the wear on thousands of coins, <u>it has been estimated by economists</u> how quickly money changed hands in the towns of the late empire.
  key:
    text: economists have now been able to estimate
    reason: names as its subject the people who did the comparing.
  distractors:
    - original: true
      reason: begins with an empty "it" and leaves the people who compared in a "by" phrase.
    - text: economists' estimates have revealed
      reason: mentions the economists only as a possessive, so that the estimates did the comparing.
    - text: an estimate has now been reached of
      reason: makes "estimate" the subject and names no one who could have compared the coins.
    - text: it has become clear to economists
      reason: puts the economists in a prepositional phrase, where the opening modifier cannot reach them.
  solution: '"By comparing" implies someone who compares, and that someone must be the subject of the main clause. A mention in a "by" phrase or a possessive does not count. Put the subject in front of the phrase as a test. "Economists, by comparing the wear" makes sense, whereas "estimates, by comparing the wear" does not.'
- id: portable-furnace
  difficulty: 0.8
  stem: The company has patented <u>a furnace for melting scrap aluminum that is small enough to fit on a truck, allowing it being driven</u> from one demolition site to the next.
  key:
    text: an aluminum-melting furnace so small that it can be carried by truck
    reason: attaches the smallness to the furnace and gives "it" a clear referent.
  distractors:
    - original: true
      reason: follows "allowing it" with "being" instead of "to be," and lets "that is small enough" attach to the aluminum.
    - text: an aluminum-melting furnace, being small enough to be carried by truck
      reason: attaches "being small enough" to the company.
    - text: a furnace for melting scrap aluminum, which is small enough to be driven
      reason: attaches "which" to the aluminum, so that the scrap is what is small and is driven.
    - text: an aluminum-melting furnace, it is so small that it can be carried by truck
      reason: attaches the smallness to the furnace but adds a second sentence with only a comma.
  solution: When a noun has two modifiers and the second could attach to the wrong word, move one in front of the noun. Then only the furnace can be what is small and what is carried. In the original, a reader meets "scrap aluminum that is small enough to fit on a truck" and naturally takes the scrap to be small. "So small that" also states the result more directly.
- id: resulting-from-thaw
  difficulty: 1.3
  stem: The permafrost beneath the northern highway has begun to thaw, <u>which buckles the pavement and forcing engineers to redo</u> sections that were completed only recently.
  key:
    text: buckling the pavement and forcing engineers to rebuild
    reason: uses two participles to state the results of the whole clause.
  distractors:
    - original: true
      reason: joins the full verb "buckles" to the participle "forcing."
    - text: buckled by the pavement and forcing road crews to redo
      reason: uses the passive "buckled by," so that the pavement damages the permafrost instead of the reverse.
    - text: having buckled the pavement and forced crews to redo
      reason: uses "having," which places the damage before the thaw that caused it.
    - text: buckling the pavement and then rebuilding
      reason: has two participles, but the second makes the permafrost do the rebuilding.
  solution: 'A comma and an "-ing" form can express the result of an entire clause. There are two results, joined by "and," so they need the same form: buckling and forcing. Both must be things that the thaw does, and both must come after it.'
- id: although-written-for
  difficulty: 1.8
  stem: Although intended for sailors and containing little but tables of tides, <u>farmers bought the almanac in such numbers</u> that its publisher added a section on planting.
  key:
    text: the almanac sold so widely among farmers
    reason: makes the almanac the subject that the shortened clause describes.
  distractors:
    - original: true
      reason: makes "farmers" the subject, so that they are intended for sailors and contain tables.
    - text: the almanac's sales to farmers were so large
      reason: mentions the almanac only as a possessive, leaving the opening to describe "sales."
    - text: the almanac was bought by many farmers
      reason: has the right subject but no "so" or "such" to prepare for the "that" clause.
    - text: demand for the almanac among farmers was such
      reason: makes "demand" the subject, although demand cannot contain tables of tides.
  solution: A clause such as "Although intended for sailors" borrows its subject from the main clause, which must therefore begin with the almanac. A past and a present participle may be paired, so that is not the fault. The word "that" after the underline also needs an earlier "so" or "such." Of the two choices with the right subject, only one supplies it.
