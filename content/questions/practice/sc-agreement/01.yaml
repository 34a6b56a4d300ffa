- id: ferry-ramps
  difficulty: -1.4
  stem: >-
    The cost of repairing the loading ramps at the island's three ferry terminals <u>have risen so sharply that the harbor board is reconsidering their</u> promise to hold fares steady through next summer.
  key:
    text: has risen so sharply that the harbor board is reconsidering its
    reason: >-
      pairs the singular "cost" with "has risen" and the singular "board" with "its."
  distractors:
    - original: true
      reason: >-
        makes the verb agree with "terminals" and uses "their" for a board that the verb "is" treats as singular.
    - text: have risen so sharply that the harbor board is reconsidering its
      reason: >-
        corrects the pronoun but keeps the plural "have" for the singular "cost."
    - text: rising so sharply that the harbor board is reconsidering their
      reason: >-
        leaves "cost" without a verb and still calls the board "their."
    - text: have risen so sharply as to make the harbor board reconsider its
      reason: >-
        rewords the result but leaves the mismatch "the cost have risen."
  solution: >-
    Cross out the prepositional phrases between subject and verb. What remains is "The cost has risen." Then check the pronoun: a board acting as one body is "it."

- id: seed-vault-shelves
  difficulty: 0.3
  stem: >-
    Behind two steel doors at the end of the institute's lowest corridor <u>lies the seeds of nearly four thousand varieties of barley, each of which has</u> been dried, labeled, and sealed in foil.
  key:
    text: lie the seeds of nearly four thousand varieties of barley, all of which have
    reason: >-
      matches "lie" to the plural "seeds" and "have" to the plural "all."
  distractors:
    - original: true
      reason: >-
        uses the singular "lies," although the subject, which follows the verb, is "seeds."
    - text: lies the seeds of nearly four thousand varieties of barley, and each has
      reason: >-
        changes the second clause but still pairs "lies" with "seeds."
    - text: lie the seeds of nearly four thousand varieties of barley, each of which have
      reason: >-
        fixes the first verb but gives the singular "each" the plural "have."
    - text: there is the seeds of nearly four thousand varieties of barley, each of which has
      reason: >-
        adds "there," which does not change the subject: "seeds" would need "are."
  solution: >-
    When a sentence opens with a phrase of place, look for the subject after the verb. Put it in normal order: "The seeds lie behind two steel doors." The noun "corridor" is merely the object of a preposition.

- id: number-of-apprentices
  difficulty: -0.6
  stem: >-
    Although a number of the region's shipyards <u>have raised their starting wages, the number of young people applying for apprenticeships has</u> fallen in each of the past five years.
  key:
    original: true
    reason: >-
      treats "a number of shipyards" as plural and "the number" as singular.
  distractors:
    - text: has raised its starting wages, the number of young people applying for apprenticeships has
      reason: >-
        treats "a number of shipyards," which means several shipyards, as singular.
    - text: has raised their starting wages, the number of young people applying for apprenticeships have
      reason: >-
        reverses both verbs, making "a number of" singular and "the number" plural.
    - text: have raised their starting wages, the number of young people who apply for apprenticeships have
      reason: >-
        matches the last verb to "people" rather than to its subject, "the number."
    - text: have raised starting wages, the number of young people who applies for apprenticeships have
      reason: >-
        gives "people" the singular "applies" and "the number" the plural "have."
  solution: >-
    "A number of" means "several" and takes a plural verb. "The number of" names a single figure and takes a singular verb. This sentence has one of each, so check them separately.

- id: neither-architect-nor
  difficulty: 0.1
  stem: >-
    Neither the contractors who poured the stadium's foundation nor the engineer who approved their work <u>have been able to explain why the east stands are sinking faster than they were</u> a year ago.
  key:
    text: has been able to explain why the east stands are sinking faster than they were
    reason: >-
      matches "has" to the nearer subject, "engineer," and "they were" to "stands."
  distractors:
    - original: true
      reason: >-
        uses a plural verb, although the subject nearer the verb is the singular "engineer."
    - text: have been able to explain why the east stands sink faster than they did
      reason: >-
        keeps "have," as though "neither ... nor" added its two subjects together.
    - text: has been able to explain why the east stands are sinking faster than it was
      reason: >-
        uses the singular "it" for the plural "stands."
    - text: are able to explain why the east stands are sinking faster than it did
      reason: >-
        pairs "engineer" with "are" and then refers to the stands as "it."
  solution: >-
    With "neither ... nor," the verb agrees with the subject closer to it. Here that is "the engineer," so the verb is singular. The closing comparison concerns the stands and needs a plural pronoun.

- id: only-one-of-mills
  difficulty: 1.4
  stem: >-
    The Harwick mill is the only one of the eleven textile factories that <u>stands side by side along the river that still draws its</u> power from a waterwheel.
  key:
    text: stand side by side along the river that still draws its
    reason: >-
      uses a plural verb for the eleven factories and a singular verb and pronoun for the one still using water power.
  distractors:
    - original: true
      reason: >-
        uses "stands," although this clause describes all eleven factories; one mill cannot stand side by side.
    - text: stands side by side along the river and still draws its
      reason: >-
        makes both verbs describe the one mill, which cannot stand side by side on its own.
    - text: stand side by side along the river that still draw their
      reason: >-
        makes both clauses describe the eleven, leaving nothing to say in what way Harwick is "the only one."
    - text: stands side by side along the river still to draw their
      reason: >-
        has the numbers backward: singular for the eleven factories and plural for the one mill.
  solution: >-
    There are two "that" clauses, and they describe different things. The first defines the group (eleven factories that stand side by side). The second singles out a member (the only one that still draws). Find each clause's noun before choosing its verb.

- id: insurer-and-hospitals
  difficulty: 0.6
  stem: >-
    When the insurers met with the hospital directors in March, <u>they told them that they would have to shorten patients' stays if they wanted</u> to keep their hospitals in the network.
  key:
    text: the directors were told that they would have to shorten patients' stays if they wanted
    reason: >-
      names who received the warning, so that each "they" points back to the subject "directors."
  distractors:
    - original: true
      reason: >-
        uses "they" first for the insurers and then for the directors, with "them" in between.
    - text: they told them that patients' stays would have to be shortened if they wanted
      reason: >-
        still shifts "they" from one group to the other, and now places "stays" in the way as well.
    - text: the directors were told that it would have to shorten patients' stays if it wanted
      reason: >-
        uses "it," for which the sentence has no sensible singular antecedent.
    - text: each of the directors were told that they would have to shorten patients' stays in order
      reason: >-
        pairs the singular subject "each" with the plural "were."
  solution: >-
    Two plural groups are in play, so a string of plural pronouns cannot keep them apart. The same pronoun should mean the same people throughout. Look for the version that names one group and has no fault in number.

- id: separate-ledgers
  difficulty: 1.1
  stem: >-
    That the charity's three regional offices kept separate ledgers and rarely compared their figures <u>help to explain why the losses, which were small in any one year, were</u> not noticed for a decade.
  key:
    text: helps to explain why the losses, small in any one year, were
    reason: >-
      gives the clause that serves as subject a singular verb and matches "were" to "losses."
  distractors:
    - original: true
      reason: >-
        makes "help" agree with "offices" or "figures," which are inside the subject clause.
    - text: help to explain why the losses, which were small in any one year, was
      reason: >-
        has a plural verb for the subject clause and a singular verb for "losses."
    - text: helps to explain why the losses, which were small in any one year, was
      reason: >-
        repairs the first verb but matches "was" to "year" instead of to "losses."
    - text: help explain why the losses, being small in any one year, were
      reason: >-
        keeps the plural "help"; dropping "to" is harmless but repairs nothing.
  solution: >-
    The subject is the entire clause "That the offices kept ... and rarely compared ...." It contains two verbs, but a single "that" makes it a single fact, and one fact "helps."

- id: octopus-arms
  difficulty: -0.9
  stem: >-
    An octopus can squeeze through a remarkably narrow opening because <u>their bodies, apart from a hard beak, consists</u> almost entirely of muscle and other soft tissue.
  key:
    text: its body, apart from a hard beak, consists
    reason: >-
      refers to one octopus with "its" and matches "consists" to "body."
  distractors:
    - original: true
      reason: >-
        uses "their" for a single octopus and then pairs the plural "bodies" with "consists."
    - text: their bodies, apart from a hard beak, consist
      reason: >-
        makes subject and verb agree, but "their" still has no plural noun to refer to.
    - text: its body, apart from a hard beak, consist
      reason: >-
        corrects the pronoun but gives the singular "body" a plural verb.
    - text: their body, except for a hard beak, consisting
      reason: >-
        keeps the plural pronoun and leaves the "because" clause without a verb.
  solution: >-
    The sentence speaks of the whole species but does so through one animal, "an octopus." Pronouns follow the grammatical number of the noun, not the idea behind it, so everything that refers to the animal must be singular.

- id: conductor-along-with
  difficulty: 0.0
  stem: >-
    The orchestra's principal conductor, along with several of its longest-serving musicians, <u>have objected to the plan to sell the concert hall, whose acoustics are</u> considered the finest in the province.
  key:
    text: has objected to the planned sale of the concert hall, the acoustics of which are
    reason: >-
      keeps the verb singular for "conductor" and treats the hall's "acoustics" as plural.
  distractors:
    - original: true
      reason: >-
        counts the musicians as part of the subject, but "along with" does not make a subject plural.
    - text: have objected to the plan to sell the concert hall, whose acoustics is
      reason: >-
        gets both verbs wrong: "conductor" is singular, and a room's "acoustics" are plural.
    - text: has objected to the plan to sell the concert hall, whose acoustics is
      reason: >-
        treats "acoustics" as singular, which it is only when it names the science of sound.
    - text: are objecting to the plan to sell the concert hall, which has acoustics that are widely
      reason: >-
        changes the tense but still gives "conductor" a plural verb.
  solution: >-
    Only "and" builds a plural subject. A phrase beginning with "along with" is an aside, so read "The conductor has objected." When "acoustics" means the sound qualities of a room, it is plural.

- id: portuguese-tiles
  difficulty: 1.6
  stem: >-
    Although Ines Carval has spent thirty years studying <u>Portuguese ceramics and speaks it fluently, she has never lived there</u> for more than a month at a time.
  key:
    text: the ceramics of Portugal and speaks Portuguese fluently, she has never lived in that country
    reason: >-
      names both the language and the country, so nothing has to be inferred from an adjective.
  distractors:
    - original: true
      reason: >-
        asks the adjective "Portuguese" to supply a language for "it" and a place for "there."
    - text: Portuguese ceramics and speaks it fluently, she has never lived in Portugal
      reason: >-
        names the country, but "it" still has no noun meaning the language.
    - text: the ceramics of Portugal and speaks it fluently, she has never lived there
      reason: >-
        gives "there" a place to point to but says that she speaks Portugal.
    - text: Portuguese ceramics, which she speaks fluently, she has never lived there
      reason: >-
        attaches "which" to "ceramics," which cannot be spoken, and names no place for "there."
  solution: >-
    A pronoun needs a noun that can be put in its place. Try the substitution: she speaks what, and has lived where? "Portuguese" in "Portuguese ceramics" is an adjective describing pottery; it names neither a language nor a country.

- id: fraction-of-harvest
  difficulty: 0.7
  stem: >-
    Two-thirds of the valley's olive harvest <u>is pressed within a day of picking, but only a quarter of the growers own</u> the equipment needed to bottle the oil themselves.
  key:
    original: true
    reason: >-
      uses a singular verb for a portion of the harvest and a plural verb for a portion of the growers.
  distractors:
    - text: are pressed within a day of picking, but only a quarter of the growers owns
      reason: >-
        matches each verb to the form of the fraction instead of to the noun after "of."
    - text: are pressed within a day of their picking, but only a quarter of the growers own
      reason: >-
        uses "are" and "their" for part of a single mass, the harvest.
    - text: is pressed within a day of being picked, but only a quarter of the growers owns
      reason: >-
        treats a quarter of the growers as singular, although they are many people and are later called "themselves."
    - text: are pressed within a day of being picked, with only a quarter of the growers owning
      reason: >-
        avoids the second verb but keeps the plural "are" for the harvest.
  solution: >-
    A fraction takes its number from the noun that follows "of." Part of a harvest is singular, however plural "two-thirds" looks; part of a group of growers is plural, however singular "a quarter" looks.

- id: dredging-and-repeal
  difficulty: 2.0
  stem: >-
    Among the causes of the shipping boom that historians of the port have tended to overlook <u>is the dredging of the north channel, which admitted ships of deeper draft, and the repeal of the duties that were</u> levied on imported timber.
  key:
    text: are the dredging of the north channel, which admitted ships of deeper draft, and the repeal of the duties
    reason: >-
      uses "are" for the two-part subject that follows, "the dredging ... and the repeal."
  distractors:
    - original: true
      reason: >-
        matches "is" to "the dredging" alone and ignores the second subject, "the repeal."
    - text: is the dredging of the north channel, admitting ships of deeper draft, and the repeal of the duties
      reason: >-
        changes the modifier, but two subjects joined by "and" still follow a singular verb.
    - text: are the dredging of the north channel, which admitted ships of deeper draft, and the repeal of the duties that was
      reason: >-
        fixes the main verb but says that the repeal, rather than the duties, was levied on timber.
    - text: has been the dredging of the north channel, which admitted ships of deeper draft, and the repeal of the duties that were
      reason: >-
        changes the tense but keeps a singular verb for a compound subject.
  solution: >-
    "Among the causes" cannot be a subject, so the subject follows the verb. Do not stop at the first noun: after the "which" clause comes "and the repeal." The dredging and the repeal are among the causes.
