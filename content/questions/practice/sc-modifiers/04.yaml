- id: damaged-in-shipping
  difficulty: -1.4
  stem: >-
    Badly cracked during the voyage from the quarry, <u>the sculptor could not use the block of marble</u> for the statue that the city had commissioned.
  key:
    text: the marble block was useless
    reason: >-
      makes the thing that was cracked the subject of the sentence.
  distractors:
    - original: true
      reason: >-
        says that the sculptor was cracked during the voyage.
    - text: the sculptor found the block of marble useless
      reason: >-
        changes the verb but still follows the opening phrase with "the sculptor."
    - text: it was impossible to use the block of marble
      reason: >-
        follows the phrase with an empty "it" that stands for nothing cracked.
    - text: the sculptor's plan was not to use the block of marble
      reason: >-
        attaches the phrase to "plan," and plans do not crack at sea.
  solution: >-
    Read the opening phrase and stop at the comma. Decide what was cracked before you look at the choices: it was the marble. Then scan only the first noun of each choice, and eliminate every one that names something else.

- id: clause-far-from-noun
  difficulty: 0.2
  stem: >-
    <u>A fungus has begun to attack the region's chestnut orchards that arrived in a shipment of nursery stock</u>, and growers fear that it will reach the wild forests within five years.
  key:
    text: The region's chestnut orchards are under attack from a fungus that arrived in a shipment of nursery stock
    reason: >-
      places the "that" clause directly after "fungus."
  distractors:
    - original: true
      reason: >-
        says that the orchards arrived in a shipment.
    - text: A fungus has begun to attack the region's chestnut orchards, which arrived in a shipment of nursery stock
      reason: >-
        changes "that" to "which" but still describes the orchards.
    - text: Arriving in a shipment of nursery stock, the region's chestnut orchards have begun to be attacked by a fungus
      reason: >-
        moves the modifier to the front, where it again attaches to the orchards.
    - text: The region's chestnut orchards are under attack from a fungus, having arrived in a shipment of nursery stock
      reason: >-
        uses a comma and a participle, which attach the arrival to the subject, "orchards."
  solution: >-
    A clause beginning with "that" or "which" attaches to the noun in front of it whenever it can. What arrived was the fungus, so either the clause must move next to "fungus" or "fungus" must move next to the clause.

- id: resumptive
  difficulty: 0.9
  stem: >-
    The commission's report describes a pension system <u>so complicated that few workers can calculate their own benefits, a system whose rules fill</u> more than nine hundred pages.
  key:
    original: true
    reason: >-
      repeats "a system" so that the final clause attaches to the right noun.
  distractors:
    - text: so complicated that few workers are able to calculate their own benefits, whose rules fill
      reason: >-
        attaches "whose" to "benefits," though it is the system's rules that are being described.
    - text: so complicated that few workers are able to calculate their own benefits, filling
      reason: >-
        has the workers filling nine hundred pages.
    - text: whose rules are so complicated that few workers can calculate their own benefits, which fill
      reason: >-
        attaches "which fill" to the benefits, although the rules are what take up the pages.
    - text: so complicated that few workers can calculate their own benefits, the system's rules fill
      reason: >-
        repeats the noun but begins a new sentence with it, attached by only a comma.
  solution: >-
    When a long description has carried the reader far from a noun, a writer may repeat the noun after a comma and continue from there. The repetition is not wordiness; it is what keeps the second modifier from attaching to "benefits" or "workers."

- id: when-ripe
  difficulty: 0.0
  stem: >-
    When fully ripe, <u>pickers must handle the figs with great care</u>, since even slight pressure will split the skin and make the fruit impossible to sell.
  key:
    text: the figs must be handled with care
    reason: >-
      makes the figs, which are what ripens, the subject of the main clause.
  distractors:
    - original: true
      reason: >-
        makes "pickers" the subject, so that the workers are said to be ripe.
    - text: great care must be taken in handling the figs
      reason: >-
        makes "care" the subject and leaves the figs in a phrase that the opening cannot reach.
    - text: it is important to handle the figs carefully
      reason: >-
        begins with an empty "it," which names nothing that could be ripe.
    - text: handling the figs requires great care
      reason: >-
        makes the act of handling the subject, although only fruit can ripen.
  solution: >-
    "When fully ripe" is a clause with its subject left out, and the reader fills the gap with the subject of the main clause. The figs must be that subject, even though the verb then has to be passive.

- id: not-all
  difficulty: 1.1
  stem: >-
    Although most of the bank's branches have been profitable for years, <u>all of them are not, and the directors plan to close only those</u> that have lost money since they opened.
  key:
    text: not all of them have been, and the directors plan to close those
    reason: >-
      puts "not" before "all," so that the sentence denies only that every branch is profitable.
  distractors:
    - original: true
      reason: >-
        says literally that no branch is profitable, contradicting the opening clause.
    - text: all of them have not been, and the directors only plan to close those
      reason: >-
        matches the verb to the opening clause but still negates it for all the branches.
    - text: none of them are, and the directors plan to close only those
      reason: >-
        states outright that no branch is profitable, although most are.
    - text: not all of them have been, the directors plan to close only those
      reason: >-
        places "not" correctly but drops "and," so that two main clauses are joined by a comma.
  solution: >-
    "Not" is a modifier, and its position changes the meaning. "All are not profitable" makes a claim about every branch, whereas "not all are profitable" leaves room for exceptions. The opening clause says that most branches are profitable, so only the second fits.

- id: frustrated-by
  difficulty: -0.6
  stem: >-
    Frustrated by years of delay in the courts, <u>a private settlement was reached by the two families, dividing</u> the disputed pasture along the line of an old stone wall.
  key:
    text: the two families settled privately, agreeing to divide
    reason: >-
      makes the people who felt the frustration the subject.
  distractors:
    - original: true
      reason: >-
        says that the settlement was frustrated.
    - text: a private settlement was reached by the two families that divided
      reason: >-
        keeps "settlement" as the subject and puts the "that" clause after "families."
    - text: the two families' private settlement divided
      reason: >-
        mentions the families only in a possessive, so the subject is still "settlement."
    - text: there was a private settlement by the two families, dividing
      reason: >-
        leaves the opening phrase with no subject to describe.
  solution: >-
    Feelings belong to people, so an opening word such as "frustrated," "alarmed," or "encouraged" must be followed by the people who have the feeling. Choices that begin with the outcome, or with a possessive, leave the phrase dangling.

- id: in-which-whom
  difficulty: 0.7
  stem: >-
    The prize went to a retired schoolteacher <u>whom the judges said had done more than anyone else to record the dialect, which is</u> now spoken by fewer than three hundred people.
  key:
    text: who, the judges said, had done more than anyone else to record a dialect
    reason: >-
      uses "who" as the subject of "had done" and lets "now spoken" modify "dialect."
  distractors:
    - original: true
      reason: >-
        uses "whom," as though the pronoun were the object of "said."
    - text: whom the judges described as having done more than anyone else to record a dialect and who is
      reason: >-
        uses "whom" correctly, but the added "who is" makes the teacher what is now spoken.
    - text: who, the judges said, had done more than anyone else to record the dialect and is
      reason: >-
        has the right pronoun but gives it a second verb, so that the teacher "is now spoken."
    - text: whom the judges believed had done more than anyone else to record a dialect that is
      reason: >-
        treats the pronoun as the object of "believed," although it is the subject of "had done."
  solution: >-
    Phrases such as "the judges said" or "we believe" are interruptions and do not affect the pronoun. Remove the phrase and the clause reads "who had done more than anyone else." The pronoun is a subject, so it is "who."

- id: sentence-final-dangler
  difficulty: 1.3
  stem: >-
    The crack in the turbine shaft was discovered <u>while performing a routine inspection, preventing what could have been</u> a catastrophic failure during the winter peak in demand.
  key:
    text: during a routine inspection, in time to prevent what could have been
    reason: >-
      uses phrases that need no human subject.
  distractors:
    - original: true
      reason: >-
        attaches "while performing" to the subject, so that the crack performs the inspection.
    - text: while performing a routine inspection, which prevented what could have been
      reason: >-
        ties the prevention to the inspection but still has the crack performing it.
    - text: while routinely inspecting it, thereby preventing
      reason: >-
        has the crack inspecting the shaft.
    - text: after inspecting it routinely, just in time to prevent what might have been
      reason: >-
        changes the preposition, but "inspecting" still needs a person, and the subject is "crack."
  solution: >-
    A modifier can dangle at the end of a sentence as easily as at the start. "While performing" needs a person as the subject of the main clause, and the passive "was discovered" supplies none. A prepositional phrase such as "during an inspection" avoids the problem.

- id: supposed-supposedly
  difficulty: 1.7
  stem: >-
    The vault, whose existence no one disputes, was emptied in a single night, and the insurers want to know how thieves opened its <u>supposedly impregnable door without setting off even one</u> of the alarms.
  key:
    original: true
    reason: >-
      uses the adverb "supposedly" to cast doubt on "impregnable" and puts "even" before the word it stresses.
  distractors:
    - text: supposed impregnable door without having set off even one
      reason: >-
        uses the adjective "supposed," which questions whether the thing was a door at all.
    - text: impregnable door without supposedly setting off even one
      reason: >-
        moves the doubt to the alarms and calls impregnable a door that was in fact opened.
    - text: supposed impregnable door and did not even set off one
      reason: >-
        lets "supposed" modify "door," although it is the impregnability that proved false.
    - text: door, which was supposedly impregnable without setting off even one
      reason: >-
        lacks a closing comma, so that "without setting off" describes the door instead of the thieves.
  solution: >-
    An adjective and its adverb can both be grammatical before a noun phrase while meaning different things. The door was real; what proved false was the claim that it was impregnable. A word that qualifies an adjective must be an adverb.

- id: two-openers
  difficulty: 1.0
  stem: >-
    Founded in 1874 and now holding over two million specimens, <u>scholars from many countries visit the herbarium in order</u> to compare newly gathered plants with the originals on which species were based.
  key:
    text: the herbarium is visited by scholars from many countries, who come
    reason: >-
      attaches the founding and the collection to the herbarium and the purpose to the scholars.
  distractors:
    - original: true
      reason: >-
        makes the scholars the subject, as though they had been founded in 1874.
    - text: the herbarium's visitors include scholars from abroad, who come
      reason: >-
        mentions the herbarium only as a possessive, so that both modifiers describe the visitors.
    - text: the herbarium, which scholars from many countries visit
      reason: >-
        follows the modifiers with the right noun but never gives that noun a main verb.
    - text: many countries send their scholars to the herbarium
      reason: >-
        makes the countries the subject, and so the holders of the two million specimens.
  solution: >-
    When two modifiers are stacked at the start of a sentence, both attach to the subject. Make the herbarium the subject, and be sure that it then receives a main verb.

- id: where-when-year
  difficulty: -0.5
  stem: >-
    The company's worst year was 1983, <u>where a fire destroyed the warehouse in Aldport, when</u> it kept nearly all of its finished stock.
  key:
    text: when fire destroyed the Aldport warehouse in which
    reason: >-
      uses "when" for the year and "in which" for the building.
  distractors:
    - original: true
      reason: >-
        uses "where" for a year and "when" for a place.
    - text: where a fire destroyed the warehouse in Aldport in which
      reason: >-
        corrects the second modifier but still treats 1983 as a place.
    - text: when a fire destroyed the warehouse in Aldport, when
      reason: >-
        uses "when" to describe the place where the stock was kept.
    - text: which a fire destroyed the warehouse in Aldport, where
      reason: >-
        uses "which" with no preposition, leaving it no role in its clause.
  solution: >-
    Match each linking word to the noun that it follows. A time takes "when" or "in which"; a place takes "where" or "in which." The sentence has one of each, first the year of the fire and then the warehouse that held the stock.

- id: noun-vs-comma-participle
  difficulty: 0.5
  stem: >-
    The regulation applies only to <u>trucks weighing more than twelve tons and carrying</u> flammable liquids through the tunnel between six in the morning and ten at night.
  key:
    original: true
    reason: >-
      attaches two participles directly to "trucks," identifying which trucks are covered.
  distractors:
    - text: trucks, which weigh more than twelve tons and carry
      reason: >-
        uses a nonessential clause, implying that all trucks are this heavy and carry such loads.
    - text: trucks, weighing more than twelve tons, and carries
      reason: >-
        makes the weight an aside and has the regulation carrying liquids.
    - text: trucks, each of which weighs more than twelve tons and carries
      reason: >-
        uses a comma, which turns the restriction into a false claim about every truck.
    - text: trucks, weighing more than twelve tons and also carrying
      reason: >-
        sets the participles off with a comma, so that they describe the regulation instead of narrowing "trucks."
  solution: >-
    "Only" signals that the modifiers narrow the class of trucks, and modifiers that narrow a class are essential and take no commas. A participle can do this job as well as a "that" clause can, provided that it follows the noun directly.
