- id: collection-of-masks
  difficulty: -1.8
  stem: A collection of ceremonial masks, carved by several generations of artists from the villages of the upper delta, <u>are now on display at the city museum, where they fill</u> three galleries.
  key:
    text: is now on display at the city museum, where it fills
    reason: uses a singular verb and a singular pronoun for "collection."
  distractors:
    - original: true
      reason: matches the verb to "masks" or "villages" instead of to "collection."
    - text: are now on display at the city museum, where it fills
      reason: corrects the pronoun but keeps the plural verb.
    - text: now on display at the city museum, where it fills
      reason: leaves "collection" without a main verb.
    - text: have now been put on display at the city museum, filling
      reason: uses the plural "have" with a singular subject.
  solution: 'Strip away the phrases between subject and verb: "A collection ... is." The nouns inside "of ceremonial masks" and the long modifier after it cannot be the subject. A collection contains many things but is itself one thing. Having chosen the singular verb, keep the later pronoun consistent with it: the collection is on display, and it fills three galleries.'
- id: airline-its-pilots
  difficulty: -1
  stem: Although the regional airline has doubled the size of <u>their fleet since 2019, they have</u> not yet hired enough mechanics to keep all of the new aircraft in service during the summer season.
  key:
    text: its fleet since 2019, it has
    reason: refers to the singular "airline" with "its" and "it."
  distractors:
    - original: true
      reason: uses plural pronouns for "airline," which the verb "has doubled" marks as singular.
    - text: its fleet since 2019, they have
      reason: shifts from "its" to "they" for the same company.
    - text: their fleet since 2019, it has
      reason: corrects the second pronoun but leaves "their."
    - text: its fleet since 2019, but it has
      reason: adds "but" to a sentence that begins with "Although," leaving no main clause.
  solution: 'The part that is not underlined settles the number: "the airline has." Every pronoun that stands for the airline must therefore be singular. A company is singular in American usage, however many people work for it. Check each pronoun separately, since a choice may correct one of them and leave the other as it was.'
- id: beneath-the-plaza
  difficulty: -0.4
  stem: Beneath the paving stones of the cathedral square <u>lie the foundations of a Roman bathhouse, whose existence</u> was unsuspected until workers began digging a trench for a new gas line.
  key:
    original: true
    reason: matches "lie" to "foundations" and "was" to "existence."
  distractors:
    - text: lies the foundations of a Roman bathhouse, whose existence
      reason: matches "lies" to "square," although the subject, which follows the verb, is "foundations."
    - text: lies the foundation of a Roman bathhouse, whose remains
      reason: pairs "lies" with "foundation" but leaves the plural "remains" with "was unsuspected."
    - text: lies the foundation of a Roman bathhouse, its existence
      reason: makes "its existence was unsuspected" a second sentence, attached by only a comma.
    - text: lie the foundations of a Roman bathhouse, extensive ruins that
      reason: has the right first verb, but "ruins that" cannot be followed by the singular "was."
  solution: 'A sentence that opens with a phrase of place often puts its subject after the verb. Turn it around: "The foundations lie beneath the paving stones." Neither "square," before the verb, nor "bathhouse," after it, is the subject; each is the object of "of." The second verb has a subject of its own, the singular "existence," and is also correct.'
- id: sap-and-its-sugars
  difficulty: 0.1
  stem: The sap of the desert spurges, unlike that of most cacti, <u>contain compounds so irritating that grazing animals quickly learn to leave the plants</u> alone, even in seasons when little else is green.
  key:
    text: contains compounds so irritating that grazing animals quickly learn to leave the plants
    reason: matches "contains" to "sap" and "learn" to "animals."
  distractors:
    - original: true
      reason: makes the verb agree with "spurges" or "cacti" rather than with "sap."
    - text: contain compounds so irritating that a grazing animal quickly learns to leave it
      reason: has a consistent second clause but keeps the plural verb for "sap."
    - text: contains compounds so irritating that they quickly teach it to leave the plants
      reason: has the right verb but never mentions an animal, so "it" has nothing sensible to refer to.
    - text: have compounds in them so irritating that grazing animals learn to leave the plants
      reason: matches "have" and "them" to "spurges" or "cacti," although the subject is the singular "sap."
  solution: The subject is "sap," as "that of" confirms, so the verb is "contains." Then check the second clause, which needs a stated subject and a verb that agrees with it. Two plural nouns stand between the subject and its verb in order to mislead the ear. Reading "The sap ... contains" without the intervening words makes the agreement easy to hear.
- id: tolls-as-well-as
  difficulty: 0.6
  stem: The rising cost of diesel fuel, as well as the tolls recently imposed on the coastal highways, <u>have persuaded many a small trucking firm to sell its</u> older vehicles and lease more efficient ones.
  key:
    text: has persuaded many small trucking firms to sell their
    reason: matches "has" to "cost" and "their" to "firms."
  distractors:
    - original: true
      reason: pairs "many a firm" with "its" correctly but lets the aside about tolls make "cost" plural.
    - text: have persuaded many small trucking firms to sell their
      reason: pairs "firms" with "their" correctly but gives the singular "cost" a plural verb.
    - text: are persuading many a small trucking firm to sell its
      reason: has a consistent pronoun but a plural verb for "cost."
    - text: persuading many small trucking firms to sell their
      reason: avoids choosing a number by using a participle, which leaves "cost" with no main verb.
  solution: Only "and" makes a compound subject. A phrase beginning with "as well as" is an aside, so the subject remains the singular "cost." Then match the pronoun to the firms. The expression "many a firm" is plural in sense but singular in grammar, and would need "its." The plainer "many firms" takes "their." A correct choice must get both the verb and this pair right.
- id: variety-of-wheat-that
  difficulty: 1.1
  stem: Among the traits that make the wild grass attractive to wheat breeders <u>are their tolerances of soils that contain too much boron for most commercial varieties</u>.
  key:
    text: is its tolerance of soils that contain too much boron for most commercial varieties
    reason: matches "is" to the delayed subject "tolerance," "its" to "grass," and "contain" to "soils."
  distractors:
    - original: true
      reason: matches verb and subject, but "their" points to the breeders or the traits instead of to the grass.
    - text: is their tolerance of soils that contain too much boron for most commercial varieties
      reason: uses "their" for "grass," so that the tolerance seems to be the breeders'.
    - text: are its tolerance of soils containing too much boron for most commercial varieties
      reason: has the right possessive but uses a plural verb for the single trait that follows.
    - text: is its tolerance of soils, they contain too much boron for most commercial varieties
      reason: has the right verb and possessive but adds a second complete sentence with only a comma.
  solution: '"Among the traits ..." is a prepositional phrase and cannot be the subject. The subject follows the verb, and only one trait is named: "Its tolerance is among the traits." The verb would be plural only if two traits followed, such as tolerance and hardiness. The trait belongs to the singular "grass," so the possessive is "its."'
- id: extent-to-which
  difficulty: 1.6
  stem: The extent to which the fees that a pension fund pays its outside managers <u>erode the returns earned by its members is</u> seldom apparent from the statements that the members receive each year.
  key:
    original: true
    reason: matches "erode" to "fees," "its" to "fund," and "is" to "extent."
  distractors:
    - text: erodes the returns earned by its members is
      reason: matches the inner verb to "extent" or "fund," although the fees do the eroding.
    - text: erode the returns earned by its members are
      reason: matches the main verb to "returns" or "members" instead of to "extent."
    - text: erodes the returns that its members earn are
      reason: gives each of the two verbs the number that the other needs.
    - text: erode the returns earned by their members is
      reason: has both verbs right, but the members belong to the singular "fund," not to its managers or fees.
  solution: 'Three clauses are nested, and their verbs arrive from the inside out: the fund pays, the fees erode, the extent is. Pair each verb with its own subject before comparing choices. The words "that a pension fund pays its outside managers" merely say which fees are meant. Without them the sentence reads, "The extent to which the fees erode the returns is seldom apparent."'
- id: two-chronologies
  difficulty: 2.2
  stem: Neither of the two chronologies proposed for the dynasty, each of which <u>rest on king lists that were compiled centuries after the events they record, account</u> for the eclipse described in the newly translated tablet.
  key:
    text: rests on king lists that were compiled centuries after the events they record, accounts
    reason: treats "each" and "Neither" as singular and "lists" as plural.
  distractors:
    - original: true
      reason: uses plural verbs for both "each" and "Neither."
    - text: rests on king lists compiled centuries after the events they record, account
      reason: corrects the inner verb but matches the main verb to "chronologies."
    - text: rest on king lists compiled centuries after the events recorded in them, accounts
      reason: corrects the main verb but matches "rest" to "which" rather than to "each."
    - text: rests on a king list compiled centuries after the events it records, accounting
      reason: closes the "which" clause correctly but leaves "Neither" with a participle in place of a main verb.
  solution: 'There are three subjects. "Neither" takes "accounts"; "each of which" takes "rests"; and "lists" takes "were" and "they." The plural "chronologies" is the object of a preposition and governs no verb. The main verb comes more than twenty words after its subject. Remove everything between the commas and the frame is easy to judge: "Neither of the two chronologies accounts for the eclipse."'
