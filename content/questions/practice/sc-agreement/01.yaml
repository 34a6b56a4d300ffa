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
    Behind two steel doors at the end of the institute's lowest corridor <u>lies the seeds of nearly four thousand varieties of barley, each of which</u> has been dried, labeled, and sealed in foil.
  key:
    text: lie the seeds of nearly four thousand varieties of barley, each of which
    reason: >-
      matches "lie" to the plural "seeds" and supplies the singular "each" for "has."
  distractors:
    - original: true
      reason: >-
        uses the singular "lies," although the subject, which follows the verb, is "seeds."
    - text: lie the seeds of nearly four thousand varieties of barley, all of which
      reason: >-
        gets the first verb right, but the plural "all" cannot be the subject of "has been dried."
    - text: lies a store of seeds from nearly four thousand varieties of barley, each of them
      reason: >-
        makes "each of them has been dried" a second sentence, attached by only a comma.
    - text: lies a store of seeds from nearly four thousand barley varieties, many of which
      reason: >-
        correctly pairs "lies" with "a store" but leaves the plural "many" with the singular "has been dried."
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
    - text: has been able to explain why the eastern seating is sinking faster than they were
      reason: >-
        has the right verb but leaves "they" without its plural noun, so that the contractors seem to have been sinking.
    - text: are able to explain why the east grandstand is sinking faster than it was
      reason: >-
        matches "are" to "contractors," although the subject nearer the verb is the singular "engineer."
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
    - text: stand side by side along the river, which still draws its
      reason: >-
        attaches "which" to the river, so that the river draws power from a waterwheel and "the only one" is never completed.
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
    - text: the directors were told that patients' stays would have to be shortened if it wanted
      reason: >-
        uses "it," although neither the insurers nor the directors are singular and no other noun can want anything.
    - text: they were told that they would have to shorten their patients' stays if they wanted
      reason: >-
        points "they" back to the subject, "insurers," although it is the directors who have patients and hospitals.
  solution: >-
    Two plural groups are in play, so a string of plural pronouns cannot keep them apart. The same pronoun should mean the same people throughout. Look for the version that names one group and has no fault in number.

- id: separate-ledgers
  difficulty: 1.1
  stem: >-
    That the charity's three regional offices kept separate ledgers and rarely compared their figures <u>help to explain why the losses, which were small in any one year,</u> were not noticed for a decade.
  key:
    text: helps to explain why the losses, small in any one year,
    reason: >-
      gives the clause that serves as subject a singular verb and matches "were" to "losses."
  distractors:
    - original: true
      reason: >-
        treats the two actions inside the "that" clause as two subjects, although the clause states a single fact.
    - text: help to explain why the shortfall, small in any one year,
      reason: >-
        gives the clause a plural verb and leaves the singular "shortfall" with "were not noticed."
    - text: helps to explain why the loss of funds, small in any one year,
      reason: >-
        corrects the main verb, but the subject of "were not noticed" is now the singular "loss."
    - text: have helped to explain why losses that were small in any one year
      reason: >-
        matches "have" to "offices" or "figures," both of which are inside the clause that serves as subject.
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
    The orchestra's principal conductor, along with several of its longest-serving musicians, <u>have objected to the plan to sell the concert hall, whose acoustics</u> are considered the finest in the province.
  key:
    text: has objected to the planned sale of the concert hall, whose acoustics
    reason: >-
      keeps the verb singular for "conductor" and treats the hall's "acoustics" as plural.
  distractors:
    - original: true
      reason: >-
        treats "along with" as if it were "and," giving the singular "conductor" a plural verb.
    - text: have objected to the plan to sell the concert hall, which
      reason: >-
        gives "conductor" a plural verb and makes the singular "hall" the subject of "are considered."
    - text: has objected to the plan to sell the concert hall, whose sound
      reason: >-
        has the right main verb, but the singular "sound" cannot be the subject of "are considered."
    - text: are objecting to the planned sale of the concert hall, whose acoustics
      reason: >-
        matches "are" to "musicians," a noun that belongs to the aside between the commas.
  solution: >-
    Only "and" builds a plural subject. A phrase beginning with "along with" is an aside, so read "The conductor has objected." When "acoustics" means the sound qualities of a room, it is plural.

- id: portuguese-tiles
  difficulty: 1.6
  stem: >-
    Although Ines Carval has spent thirty years studying <u>Portuguese ceramics and speaks its language, she has never lived there</u> for more than a month at a time.
  key:
    text: the ceramics of Portugal and speaks its language, she has never lived there
    reason: >-
      names the country, so that both "its" and "there" have a noun to refer to.
  distractors:
    - original: true
      reason: >-
        uses "its" and "there" for a country that appears only as the adjective "Portuguese."
    - text: Portuguese ceramics and is fluent in Portuguese, she has never lived there
      reason: >-
        names the language but still offers no place to which "there" could refer.
    - text: the ceramics of Portugal and is fluent in it, she has never lived there
      reason: >-
        supplies a place for "there," but "it" then says that she is fluent in Portugal.
    - text: Portuguese ceramics and speaks their language, she has never lived there
      reason: >-
        leaves "their" with only "ceramics" to refer to and "there" with no place at all.
  solution: >-
    A pronoun needs a noun that can be put in its place. Try the substitution: she speaks whose language, and has lived where? "Portuguese" in "Portuguese ceramics" is an adjective describing pottery; it names neither a people nor a country.

- id: fraction-of-harvest
  difficulty: 0.7
  stem: >-
    Two-thirds of the olive harvest from the valley's terraced groves <u>is pressed within a day of picking, but only a quarter of the growers own</u> the equipment needed to bottle the oil themselves.
  key:
    original: true
    reason: >-
      uses a singular verb for a portion of the harvest and a plural verb for a portion of the growers.
  distractors:
    - text: are pressed within a day of picking, but only a quarter of the growers own
      reason: >-
        matches "are" to "two-thirds" or "groves," although the fraction takes its number from "harvest."
    - text: are pressed within a day of being picked, but only one grower in four owns
      reason: >-
        gives the harvest a plural verb and leaves "themselves" with the singular "one grower."
    - text: is pressed within a day of their being picked, but only a quarter of the growers own
      reason: >-
        has the right verbs but uses "their" for the singular harvest; the groves are not what is picked.
    - text: are pressed within a day of being picked, though only a quarter of the growers own
      reason: >-
        changes the conjunction harmlessly but treats a part of the singular "harvest" as plural.
  solution: >-
    A fraction takes its number from the noun that follows "of." Part of a harvest is singular, however plural "two-thirds" looks; part of a group of growers is plural, however singular "a quarter" looks.

- id: dredging-and-repeal
  difficulty: 2.0
  stem: >-
    Among the causes of the shipping boom that historians of the port have tended to overlook <u>is the dredging of its north channel, which admitted deeper ships,</u> and the repeal of the duties levied on imported timber.
  key:
    text: are the dredging of its north channel, which let in deeper ships,
    reason: >-
      uses "are" for the two-part subject, "the dredging ... and the repeal," and "its" for the port.
  distractors:
    - original: true
      reason: >-
        agrees with "dredging" alone, although the subject continues after the underline with "and the repeal."
    - text: is the dredging of its north channel to admit deeper ships
      reason: >-
        shortens the modifier but still gives a singular verb to the dredging and the repeal.
    - text: are the works on their north channel, which admitted deeper ships,
      reason: >-
        has the plural verb that is needed, but "their" cannot refer to the singular "port."
    - text: has been the dredging of its north channel, which let in deeper ships,
      reason: >-
        changes the tense but not the number; two causes follow, so the verb must be plural.
  solution: >-
    "Among the causes" cannot be a subject, so the subject follows the verb. Do not stop at the first noun: after the "which" clause comes "and the repeal." The dredging and the repeal are among the causes.
