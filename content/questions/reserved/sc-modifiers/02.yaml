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
  stem: The historian's latest book examines the 1840s, <u>a decade where cheap postage, recently introduced by the government, transformed</u> the way that ordinary families kept in touch.
  key:
    text: a decade in which cheap postage, recently introduced by the government, transformed
    reason: uses "in which" for a period and keeps the participle beside "postage."
  distractors:
    - original: true
      reason: uses "where" for a time.
    - text: a decade, recently introduced by the government, when cheap postage transformed
      reason: says that the government introduced the decade.
    - text: a decade when cheap postage, recently introduced by the government, transforming
      reason: leaves the "when" clause without a verb.
    - text: a decade which cheap postage, recently introduced by the government, transformed
      reason: makes "decade" the object of "transformed," which already has one.
  solution: '"Where" is for places. A period takes "when" or "in which," and the clause that follows needs its own subject and verb. Since both "when" and "in which" are acceptable, that difference decides nothing. Look instead at what the government introduced, which must be the postage, and at whether "transformed" survives as a verb.'
- id: by-comparing-coins
  difficulty: 0.4
  stem: <u>By comparing the wear on thousands of coins, it has been estimated by economists</u> how quickly money changed hands in the towns of the late empire.
  key:
    text: By comparing the wear on thousands of coins, economists have been able to estimate
    reason: names as its subject the people who did the comparing.
  distractors:
    - original: true
      reason: follows the opening phrase with an empty "it."
    - text: By comparing the wear on thousands of coins, economists' estimates show
      reason: has the estimates do the comparing.
    - text: Compared with the wear on thousands of coins, economists have estimated
      reason: compares the economists with the wear.
    - text: Comparing the wear on thousands of coins, an estimate has been made of
      reason: has an estimate do the comparing.
  solution: '"By comparing" implies someone who compares, and that someone must be the subject of the main clause. A mention in a "by" phrase or a possessive does not count. Put the subject in front of the phrase as a test. "Economists, by comparing the wear" makes sense, whereas "estimates, by comparing the wear" does not. "Compared with" changes the meaning altogether.'
- id: portable-furnace
  difficulty: 0.8
  stem: The company has patented <u>a furnace for melting scrap aluminum that is small enough to fit on a truck, allowing it to be driven</u> from one demolition site to the next.
  key:
    text: an aluminum-melting furnace so small that it can be carried by truck
    reason: attaches the smallness to the furnace and gives "it" a clear referent.
  distractors:
    - original: true
      reason: lets "that is small enough" attach to the aluminum and leaves "it" unclear.
    - text: a furnace for melting scrap aluminum, which, small enough to fit on a truck, and can be driven
      reason: inserts "and" between "which" and its verb.
    - text: an aluminum-melting furnace, being small enough to be carried by truck
      reason: attaches "being small enough" to the company.
    - text: a furnace, small enough for melting scrap aluminum to fit on a truck, driven
      reason: garbles what the furnace is small enough to do.
  solution: When a noun has two modifiers and the second could attach to the wrong word, move one in front of the noun. Then only the furnace can be what is small and what is carried. In the original, a reader meets "scrap aluminum that is small enough to fit on a truck" and naturally takes the scrap to be small. "So small that" also states the result more directly.
- id: resulting-from-thaw
  difficulty: 1.3
  stem: The permafrost beneath the northern highway has begun to thaw, <u>which buckles the pavement and forcing engineers to rebuild sections completed only recently</u>.
  key:
    text: buckling the pavement and forcing engineers to rebuild sections that were completed only recently
    reason: uses two participles to state the results of the whole clause.
  distractors:
    - original: true
      reason: leaves "which" without a noun and pairs "buckles" with "forcing."
    - text: buckled the pavement, and forcing engineers to rebuild sections completed only recently
      reason: mixes a past form with a participle in one series.
    - text: which buckles the pavement and forces engineers to rebuild only recently completed sections
      reason: is parallel but still uses "which" to refer to a verb.
    - text: buckling the pavement and forcing engineers, completed only recently, to rebuild sections
      reason: says that the engineers were recently completed.
  solution: 'A result of an entire clause is expressed by a comma and an "-ing" form. "Which" needs a noun before it, and "thaw" here is a verb. There are two results, joined by "and," so they need the same form: buckling and forcing. Making the verbs match while keeping "which" cures only one of the original''s two faults.'
- id: although-written-for
  difficulty: 1.8
  stem: <u>Although intended for sailors and containing little but tables of tides, farmers bought the almanac in such numbers</u> that its publisher added a section on planting.
  key:
    text: Although intended for sailors and containing little but tables of tides, the almanac sold so well among farmers
    reason: makes the almanac the subject that the shortened clause describes.
  distractors:
    - original: true
      reason: says that the farmers were intended for sailors.
    - text: Although intended for sailors and containing little but tables of tides, the almanac's sales to farmers were so large
      reason: says that the sales contained tables.
    - text: Although the almanac, intended for sailors and containing little but tables of tides, was bought by so many farmers
      reason: leaves the sentence with no main clause.
    - text: Intended for sailors, although it contained little but tables of tides, so many farmers bought the almanac
      reason: misplaces the contrast and still attaches "Intended" to the farmers.
  solution: A clause such as "Although intended for sailors" borrows its subject from the main clause, which must therefore begin with the almanac. A past and a present participle may be paired, so that is not the fault. The word "that" after the underline also needs an earlier "so" or "such." Every choice supplies one, so the decision rests on the subject and on whether a main clause is left.
