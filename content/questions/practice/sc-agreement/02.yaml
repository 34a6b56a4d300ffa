- id: each-of-the-kilns
  difficulty: -1.0
  stem: >-
    Each of the five kilns uncovered during the widening of the coast road <u>were found to contain fragments of roof tile stamped with their</u> owner's initials.
  key:
    text: was found to contain fragments of roof tile that had been stamped with its
    reason: >-
      treats "each" as singular in both the verb "was" and the pronoun "its."
  distractors:
    - original: true
      reason: >-
        lets "kilns" control the verb and the pronoun, although the subject is "each."
    - text: were found to contain fragments of roof tile stamped with its
      reason: >-
        makes the pronoun singular but leaves the verb plural, so that the sentence disagrees with itself.
    - text: have been found to contain fragments of roof tile stamped with their
      reason: >-
        changes the tense, but "have" is just as plural as "were."
    - text: was found to contain fragments of roof tile, and they bears its
      reason: >-
        begins correctly but then gives the plural "they" the singular verb "bears."
  solution: >-
    When "each" is the subject, it takes a singular verb no matter how many things follow "of." The sentence considers the kilns one at a time: each was found to contain tile bearing its owner's initials.

- id: each-after-plural
  difficulty: 1.0
  stem: >-
    The three ferries that serve the outer islands <u>each carries about forty cars, but not one of the docks it uses</u> is wide enough to load more than one lane at a time.
  key:
    text: each carry about forty cars, but not one of the docks that they use
    reason: >-
      matches "carry" to "ferries" and "is" to "not one."
  distractors:
    - original: true
      reason: >-
        treats "each" as the subject, although it merely follows the real subject, the plural "ferries."
    - text: each carries about forty cars, but none of the docks
      reason: >-
        has an acceptable second clause, but "the three ferries each" needs the plural "carry."
    - text: each carry about forty cars, but few of the docks that they use
      reason: >-
        gets the first verb right but leaves the plural "few" as the subject of "is."
    - text: carry about forty cars each, but not one of the docks it uses
      reason: >-
        moves "each" acceptably, but the singular "it" cannot stand for the three ferries.
  solution: >-
    Position matters. "Each of the ferries carries" is singular because "each" is the subject, but "the ferries each carry" is plural because "ferries" is. "None" can take either number, so that split decides nothing; "not one" is always singular.

- id: species-that-nest
  difficulty: 0.4
  stem: >-
    The proposed refuge would protect a species of burrowing parrot that <u>nests in sandstone cliffs and whose numbers have</u> fallen by half since the valley was opened to quarrying.
  key:
    original: true
    reason: >-
      treats "a species" as singular and its "numbers" as plural.
  distractors:
    - text: nest in sandstone cliffs and whose numbers have
      reason: >-
        uses the plural "nest," but both "a species" and "parrot" are singular.
    - text: nest in sandstone cliffs and whose population has
      reason: >-
        pairs "population" with "has" correctly but gives the single species the plural verb "nest."
    - text: nests in sandstone cliffs, its numbers have
      reason: >-
        has the right verbs but joins a second complete sentence to the first with only a comma.
    - text: nests in sandstone cliffs and has numbers that are
      reason: >-
        agrees throughout, but "are" cannot combine with "fallen by half since" after the underline.
  solution: >-
    "Species" has the same form in the singular and the plural, so look at the word in front of it. "A species" is one thing, and it nests. The second clause has a subject of its own, "numbers," which takes a plural verb regardless of what came before.

- id: training-new-pilots
  difficulty: -0.6
  stem: >-
    Training new harbor pilots to guide container ships through the estuary's shifting sandbanks <u>take nearly six years and cost</u> the port authority more than it spends on dredging.
  key:
    text: takes nearly six years and costs
    reason: >-
      gives the singular subject "training" two singular verbs.
  distractors:
    - original: true
      reason: >-
        makes both verbs agree with "pilots" or "sandbanks," neither of which is the subject.
    - text: take nearly six years, costing
      reason: >-
        turns the second verb into a participle but leaves the first one plural.
    - text: takes nearly six years and have cost
      reason: >-
        begins in the singular and then switches to the plural "have" for the same subject.
    - text: take nearly six years, and they cost
      reason: >-
        keeps the plural verb and adds "they," which makes the pilots or the years the expense.
  solution: >-
    An "-ing" phrase used as a subject names one activity and is singular, however many plural nouns it contains. Replace the whole phrase with "it": it takes nearly six years and costs a great deal. Both verbs share that subject.

- id: retailer-their-suppliers
  difficulty: 0.2
  stem: >-
    The furniture chain has told its suppliers that <u>unless they can document the origin of their timber, they will stop buying from them</u> at the end of the year.
  key:
    text: unless they can document the origin of their timber, it will stop buying from them
    reason: >-
      keeps "they," "their," and "them" for the suppliers and uses "it" for the chain.
  distractors:
    - original: true
      reason: >-
        uses "they" for the singular chain as well as for the suppliers, who seem to stop buying from themselves.
    - text: unless it can document the origin of its timber, they will stop buying from it
      reason: >-
        reverses the roles, so that the suppliers are buying from the chain.
    - text: without documenting the origin of their timber, they will stop buying from them
      reason: >-
        again has "they" buying from "them," with only one plural party available.
    - text: unless it can document the origin of its timber, it will stop buying from it
      reason: >-
        uses "it" for buyer and sellers alike, although "suppliers" is plural, so the chain seems to buy from itself.
  solution: >-
    The fixed part of the sentence calls the chain "its," so the chain must remain singular. That leaves the plural pronouns free for the suppliers. Assign each action to its doer: the suppliers document, and the chain buys.

- id: phenomena-criteria
  difficulty: 0.6
  stem: >-
    The chief criterion by which the judges rank the competing bridge designs <u>are not the materials they require but the number of years they are</u> expected to last without major repair.
  key:
    text: is not the materials they require but the number of years they are
    reason: >-
      matches "is" to the singular "criterion" and uses "they" for the designs.
  distractors:
    - original: true
      reason: >-
        uses "are," agreeing with "designs" or "materials" instead of with "criterion."
    - text: are not the materials required but the number of years they are
      reason: >-
        drops a pronoun but keeps the plural verb for a singular subject.
    - text: is not the materials it requires but the number of years that it is
      reason: >-
        uses "it," so that the criterion requires materials and is expected to last.
    - text: have been not the materials they require but how many years they are
      reason: >-
        treats "criterion" as a plural, as though it were "criteria," or matches the verb to "designs."
  solution: >-
    "Criterion" is singular; its plural is "criteria." A linking verb agrees with the subject before it, not with the nouns after it, even when plurals crowd in on both sides. The things that require materials and last for years are the designs.

- id: it-two-meanings
  difficulty: 1.5
  stem: >-
    Although the vaccine loses its potency if the refrigerator that holds it warms above eight degrees, <u>it is opened so frequently in rural clinics that it spoils</u> before it can be used.
  key:
    text: refrigerators in rural clinics are opened so frequently that the vaccine spoils
    reason: >-
      names both things, leaving the final "it" to refer plainly to the vaccine.
  distractors:
    - original: true
      reason: >-
        uses "it" for the refrigerator and then, a few words later, for the vaccine.
    - text: in rural clinics they open it so frequently that it spoils
      reason: >-
        adds a "they" that refers to no one and still uses "it" for two different things.
    - text: refrigerators in rural clinics are opened so frequently that they spoil
      reason: >-
        has a clear pronoun with the wrong meaning: the refrigerators spoil.
    - text: it is opened so frequently in rural clinics that the vaccine spoils
      reason: >-
        names the vaccine too late: the opening "it," like the pronouns before it, seems to mean the vaccine and not the refrigerator.
  solution: >-
    Outside the underline, "it" and "its" mean the vaccine. A pronoun should not change its meaning partway through a sentence, so the refrigerator has to be named. Repeating a noun makes a choice longer, but that is no fault when a pronoun would mislead.

- id: there-remain
  difficulty: 0.8
  stem: >-
    Even after two rounds of negotiation, there <u>remains between the publisher and its authors</u> several disagreements, the most serious one concerning royalties on audiobooks.
  key:
    text: remain between the publisher and its authors
    reason: >-
      matches "remain" to the delayed subject, "several disagreements," and uses "its" for the publisher.
  distractors:
    - original: true
      reason: >-
        treats "there" or "publisher" as the subject, although what remains is "several disagreements."
    - text: remains between the publishers and their authors
      reason: >-
        changes the number of the publishers, but the verb must agree with "several disagreements."
    - text: has remained between the publisher and its authors
      reason: >-
        changes the tense and keeps a singular verb for the plural "disagreements."
    - text: remain between the publisher and its authors a gulf caused by
      reason: >-
        supplies a new subject, the singular "gulf," for which the plural "remain" is wrong.
  solution: >-
    "There" is never the subject; the subject comes after the verb, and here a long prepositional phrase delays it further. Ask what remains: several disagreements remain. Read past the end of the underline before choosing the verb.

- id: dairy-subsidies
  difficulty: 1.2
  stem: >-
    A review of reports commissioned by the two farm ministries <u>suggests that the subsidies meant to preserve small dairies have instead hastened their</u> sale to larger operators.
  key:
    original: true
    reason: >-
      matches "suggests" to "a review," "have" to "subsidies," and "their" to "dairies."
  distractors:
    - text: suggest that the subsidies meant to preserve small dairies have instead hastened their
      reason: >-
        matches "suggest" to "reports" or "ministries," although the subject is the singular "a review."
    - text: suggest that the subsidy meant to preserve small dairies has instead hastened their
      reason: >-
        keeps the inner clause consistent but gives "a review" the plural verb "suggest."
    - text: suggests that the subsidies meant to preserve the small dairy have instead hastened their
      reason: >-
        has the right verbs, but with "dairy" singular, "their sale" can only be the sale of the subsidies.
    - text: suggesting that a subsidy meant to preserve small dairies has instead hastened their
      reason: >-
        avoids the question of number by using a participle, which leaves "a review" with no main verb.
  solution: >-
    Three agreements are in play, each with a different noun. "A review" is one document, however many reports it covers, so it suggests. Inside the "that" clause, "meant to preserve small dairies" is only a modifier, and the subject of "have hastened" is "subsidies." The things sold are the dairies.

- id: every-bolt-and-rivet
  difficulty: 0.5
  stem: >-
    Every cable, bolt, and rivet in the suspension bridge <u>are inspected twice a year, and their condition is</u> recorded in a database that goes back to 1968.
  key:
    text: is inspected twice a year, and its condition is
    reason: >-
      keeps both the verb and the pronoun singular after "every."
  distractors:
    - original: true
      reason: >-
        treats the subject as plural, but "every" takes the parts one at a time.
    - text: are inspected twice a year, with their condition
      reason: >-
        changes the second half but keeps the plural "are."
    - text: is inspected twice a year, and their conditions are
      reason: >-
        uses a singular verb and then a plural pronoun for the same subject.
    - text: are inspected twice a year, and the results are
      reason: >-
        removes the pronoun but keeps a plural verb for a list that "every" makes singular.
  solution: >-
    Nouns joined by "and" usually make a plural subject, but "every" or "each" in front of the list overrides that rule. "Every cable, bolt, and rivet" means every single part, so the verb is "is" and the pronoun is "its."

- id: this-without-noun
  difficulty: -0.5
  stem: >-
    Many shoppers now compare prices on their phones while standing in the store, <u>and this have forced retailers to match that of their</u> online competitors.
  key:
    text: a habit that has forced retailers to match the prices of their
    reason: >-
      names the behavior as "a habit" and repeats "prices" instead of using a pronoun.
  distractors:
    - original: true
      reason: >-
        gives the singular "this" a plural verb and uses the singular "that" for "prices."
    - text: and this has forced retailers to match that of their
      reason: >-
        corrects the verb, but "that" cannot stand for the plural "prices."
    - text: which have forced retailers to match those of its
      reason: >-
        leaves "which have" beside the singular "store" and calls the retailers "its."
    - text: a habit that have forced retailers to match those of their
      reason: >-
        supplies a good noun but follows the singular "habit" with "have."
  solution: >-
    Check each pronoun by putting its noun in its place. Retailers match prices, so the sentence needs "those" or "the prices," not "that." The cause is the shoppers' behavior, a single thing, so its verb is "has forced."

- id: one-of-those-economists
  difficulty: 1.8
  stem: >-
    Halloran is one of those rare economists who <u>writes as clearly for newspaper readers as he does for his colleagues and whose forecasts are</u> remembered for having been right.
  key:
    text: write as clearly for newspaper readers as they do for their colleagues and whose forecasts are
    reason: >-
      makes the whole "who" clause plural, in agreement with "economists."
  distractors:
    - original: true
      reason: >-
        matches "writes," "he," and "his" to "one," although the clause defines the group of rare economists.
    - text: writes as clearly for newspaper readers as for colleagues and whose forecasts are
      reason: >-
        removes the pronouns but keeps the singular "writes."
    - text: write as clearly for newspaper readers as they do for colleagues, his forecasts are
      reason: >-
        corrects the "who" clause but attaches a second complete sentence with only a comma.
    - text: has written as clearly for newspaper readers as for his colleagues and whose forecasts are
      reason: >-
        matches "has" and "his" to Halloran, although the clause describes the plural "economists."
  solution: >-
    Turn the sentence around: "Of those rare economists who write clearly, Halloran is one." The clause tells which economists are rare, so "who" is plural. Without that clause, "those rare economists" would point to no one. Only "the only one who" takes the singular.
