- id: at-age-nine
  difficulty: -1.0
  stem: >-
    <u>At the age of nine, Tomas Brandt's parents sent him to live with an uncle</u>, a printer who taught him to set type and to read proofs in three languages.
  key:
    text: At the age of nine, Tomas Brandt was sent by his parents to live with an uncle
    reason: >-
      makes Tomas the nine-year-old and ends with the uncle, whom "a printer" renames.
  distractors:
    - original: true
      reason: >-
        says that the parents were nine years old.
    - text: At the age of nine, an uncle took in Tomas Brandt from his parents
      reason: >-
        makes the uncle nine and calls the parents "a printer."
    - text: When he was nine, Tomas Brandt was sent to live with an uncle by his parents
      reason: >-
        fixes the opening but puts "a printer" after "his parents."
    - text: Being nine, Tomas Brandt's parents sent him to live with an uncle
      reason: >-
        changes the opening words but still applies them to the parents.
  solution: >-
    A phrase giving someone's age attaches to the subject, so the subject must be Tomas and not "Tomas Brandt's parents." The other end matters too: "a printer who taught him" must come right after the uncle.

- id: ed-versus-ing
  difficulty: 0.1
  stem: >-
    The report lists more than two hundred chemicals <u>that are used in manufacturing household cleaners, few of them testing</u> for their effects on fish and other aquatic life.
  key:
    text: used in the manufacture of household cleaners, few of which have been tested
    reason: >-
      uses passive forms for chemicals that people use and test.
  distractors:
    - original: true
      reason: >-
        has a sound first modifier, but the active "testing" says that the chemicals perform the tests.
    - text: used in the manufacture of household cleaners, few of them have been tested
      reason: >-
        follows the comma with a complete sentence.
    - text: used in the manufacture of household cleaners, having seldom been tested
      reason: >-
        attaches "having been tested" to the subject, so that the report is what has gone untested.
    - text: in use by manufacturers of household cleaners, few of whom have been tested
      reason: >-
        attaches "few of whom" to the manufacturers, as though they were to be tested on fish.
  solution: >-
    An "-ing" participle describes a noun that acts; an "-ed" participle describes a noun that is acted on. Chemicals are used and are tested. After the comma, "few of which" needs a complete verb, whereas "few of them" must not have one.

- id: prepositional-misplace
  difficulty: -0.5
  stem: >-
    <u>The auction house will offer a desk to collectors with two secret drawers that belonged to a prime minister</u> at its spring sale of furniture and silver.
  key:
    text: The auction house will offer collectors a prime minister's desk with two secret drawers
    reason: >-
      attaches the drawers and the former owner to the desk.
  distractors:
    - original: true
      reason: >-
        gives the secret drawers to the collectors.
    - text: With two secret drawers, the auction house will offer collectors a desk that belonged to a prime minister
      reason: >-
        gives the drawers to the auction house.
    - text: The auction house will offer collectors a desk that belonged to a prime minister with two secret drawers
      reason: >-
        gives the drawers to the prime minister.
    - text: Having belonged to a prime minister, the auction house will offer collectors a desk with two secret drawers
      reason: >-
        says that the auction house was the prime minister's.
  solution: >-
    A descriptive phrase attaches to the nearest noun that comes before it or, at the start of a sentence, to the subject. Two facts describe the desk. Putting one in front of the noun and the other behind it lets both touch the word that they modify.

- id: eiffel-framework
  difficulty: 0.5
  stem: >-
    Best known for the tower in Paris that bears his name, <u>Gustave Eiffel also designed the original iron framework that supported</u> the copper skin of the Statue of Liberty.
  key:
    original: true
    reason: >-
      follows the opening phrase with the man it describes and attaches "that supported" to the framework.
  distractors:
    - text: Gustave Eiffel's designs also include the original iron framework that supported
      reason: >-
        makes "designs" the subject, though the phrase describes a man.
    - text: Gustave Eiffel also designed the original iron framework, supporting
      reason: >-
        uses a comma plus "-ing," which has Eiffel himself holding up the copper skin.
    - text: another of Gustave Eiffel's designs was the original iron framework supporting
      reason: >-
        makes "another of the designs" the one best known for the tower.
    - text: the engineering firm of Gustave Eiffel also designed the iron framework supporting
      reason: >-
        makes "firm" the subject, although "his name" shows that the opening phrase describes a man.
  solution: >-
    The words "his name" show that the opening phrase describes a person, so that person must be the subject. Watch the comma in the remaining choices: "framework supporting" would describe the framework, but "framework, supporting" describes the subject's action.

- id: comma-ing-not-result
  difficulty: 0.9
  stem: >-
    The Vessel Street foundry cast its first church bell in <u>1791, thereby closing two centuries later and becoming</u> a museum after the last member of the founding family retired.
  key:
    text: 1791; two centuries later it closed, becoming
    reason: >-
      gives the much later event its own clause and uses "becoming" for what followed directly from the closing.
  distractors:
    - original: true
      reason: >-
        presents the closing as a result of casting the first bell two centuries earlier.
    - text: 1791, which closed two centuries later and became
      reason: >-
        attaches "which" to the year or the bell instead of the foundry.
    - text: 1791, having closed two centuries later and become
      reason: >-
        uses "having closed," which places the closing before the casting.
    - text: 1791; closing two centuries later, the bell became
      reason: >-
        starts a new clause properly but makes the bell the thing that closed and became a museum.
  solution: >-
    A comma plus "-ing" should describe something that happens with the main action or because of it. An unrelated event two hundred years later is neither, so it needs a verb of its own. Becoming a museum does follow from closing, so that participle is sound.

- id: whose-for-things
  difficulty: 0.7
  stem: >-
    The agency has published a list of forty dams <u>with spillways too small to handle a major flood, having in most cases been built</u> before reliable rainfall records were kept.
  key:
    text: whose spillways are too small to handle a major flood, most of them built
    reason: >-
      uses "whose" to show possession and adds a phrase about most of the dams.
  distractors:
    - original: true
      reason: >-
        attaches "having been built" to the subject, so that the agency seems to be what was built.
    - text: whose spillways are too small to handle a major flood, which were mostly built
      reason: >-
        puts the plural "which were" directly after "a major flood."
    - text: with spillways too small to handle a major flood, most of them were built
      reason: >-
        adds a complete sentence after only a comma.
    - text: that have spillways too small to handle a major flood, which was mostly built
      reason: >-
        uses the singular "was," so that the last clause can describe only the flood.
  solution: >-
    "Whose" is the possessive of "which" as well as of "who," so it is perfectly correct for dams. To add information about part of a group, "most of them" plus a participle works even at a distance, whereas "which" must stay close to its noun.

- id: almost-every
  difficulty: 0.0
  stem: >-
    Of the ninety wells tested after the spill, eighty-seven showed traces of the solvent, which means that it <u>almost contaminated every well that the inspectors sampled</u>.
  key:
    text: had contaminated almost every one of the wells that the inspectors sampled
    reason: >-
      puts "almost" before "every," the word that it limits.
  distractors:
    - original: true
      reason: >-
        says that the solvent came close to contaminating the wells but did not do so.
    - text: had almost contaminated every well sampled by the inspectors
      reason: >-
        changes the tense but still makes the contamination a near miss.
    - text: contaminated every well that almost all the inspectors sampled
      reason: >-
        limits the number of inspectors and claims that no well was clean.
    - text: contaminated every one of the wells that the inspectors had almost sampled
      reason: >-
        puts "almost" before "sampled," although the inspectors did in fact test all ninety wells.
  solution: >-
    The figures tell you the meaning: eighty-seven of ninety is almost every well. "Almost" modifies whatever comes directly after it, so it must stand before "every." Placed before the verb, it says that the action never actually happened.

- id: by-ing-passive
  difficulty: 1.2
  stem: >-
    By coating the seeds with a harmless fungus, <u>young plants are protected from root rot, and farmers can sow</u> two weeks earlier than usual, even in cold, wet soil.
  key:
    text: farmers can protect young plants from root rot and sow
    reason: >-
      makes the farmers, who do the coating, the subject of the main clause.
  distractors:
    - original: true
      reason: >-
        makes "young plants" the subject, as though the plants coated their own seeds.
    - text: root rot can be prevented in young plants, allowing farmers to sow
      reason: >-
        makes the disease the subject, and so the one that applies the coating.
    - text: farmers' crops are protected from root rot and can be sown
      reason: >-
        mentions the farmers only as a possessive, leaving the crops to do the coating.
    - text: the risk of root rot falls so far that farmers can sow
      reason: >-
        makes "risk" the subject; the farmers appear too late for the opening phrase to reach them.
  solution: >-
    "By" plus an "-ing" form tells how the subject does something, so the subject must be the one who coats. With a passive main clause, that doer is missing. Only the choice whose subject is "farmers" supplies one.

- id: relative-after-possessive
  difficulty: 1.0
  stem: >-
    The exhibition includes <u>the sculptor's earliest sketches, who destroyed most of her student work, as well as</u> a dozen plaster models that have never been shown in public.
  key:
    text: the earliest surviving sketches of the sculptor, who destroyed most of her student work, as well as
    reason: >-
      puts "the sculptor" directly before the "who" clause.
  distractors:
    - original: true
      reason: >-
        attaches "who" to "sketches"; the possessive "sculptor's" cannot be its antecedent.
    - text: the sculptor's earliest sketches, having destroyed most of her student work, and
      reason: >-
        attaches "having destroyed" to the exhibition.
    - text: the sculptor's earliest sketches, after destroying most of her student work, and
      reason: >-
        attaches "after destroying" to the subject, so that the exhibition destroyed her work.
    - text: the earliest surviving sketches of the sculptor, which destroyed most of her student work, and
      reason: >-
        puts the sculptor in the right position but uses "which," so that the sketches did the destroying.
  solution: >-
    A relative pronoun needs a real noun to refer to, and a possessive acts like an adjective. Turning "the sculptor's sketches" into "the sketches of the sculptor" costs a few words but puts the person where "who" can reach her.

- id: good-well-adverb
  difficulty: -0.7
  stem: >-
    The new surgical glue works <u>surprising well on wet tissue, sealing a small incision so quick</u> that stitches are often unnecessary.
  key:
    text: surprisingly well on wet tissue, sealing a small incision so quickly
    reason: >-
      uses adverbs to modify the adverb "well" and the participle "sealing."
  distractors:
    - original: true
      reason: >-
        uses the adjectives "surprising" and "quick" where no noun is being described.
    - text: surprisingly good on wet tissue, sealing a small incision so quick
      reason: >-
        uses the adjectives "good" and "quick" to say how the glue works and seals.
    - text: surprising well on wet tissue and seals a small incision so quickly
      reason: >-
        repairs the last word but leaves an adjective modifying "well."
    - text: surprisingly well on wet tissue, which seals a small incision so quickly
      reason: >-
        has the right adverbs but says that the tissue does the sealing.
  solution: >-
    Words that tell how something is done, or to what degree, are adverbs. The glue works well, it does so surprisingly well, and it seals quickly. A comma plus "sealing" keeps the glue as the doer of the second action.

- id: long-before-subject
  difficulty: 1.9
  stem: >-
    Unable to borrow from banks, which regarded their trade as disreputable, and unwilling to give up control to outside investors, <u>the early film studios of Calder Bay financed each picture out of the receipts from the one before</u>.
  key:
    original: true
    reason: >-
      makes the studios, which were unable and unwilling, the subject, and gives "their" its noun.
  distractors:
    - text: each picture made by the early film studios of Calder Bay was financed out of the receipts from the one before
      reason: >-
        describes each picture as unable to borrow and unwilling to give up control.
    - text: the receipts from one picture were used by the early film studios of Calder Bay to finance the next
      reason: >-
        has a plural subject to suit "their," but receipts cannot be unwilling.
    - text: the early film industry of Calder Bay financed each picture out of the receipts from the one before
      reason: >-
        offers a plausible doer, but the singular "industry" cannot be the owner of "their trade."
    - text: the practice of Calder Bay's early film studios was to finance each picture out of the receipts from the one before
      reason: >-
        makes "practice" the subject, although a practice cannot be unable to borrow or unwilling to give up control.
  solution: >-
    By the time the main clause arrives, the opening adjectives are easy to forget. Collect the clues: the subject is unable to borrow, is unwilling to yield control, and is called "their." It must therefore be both an actor and plural.

- id: including-placement
  difficulty: 0.8
  stem: >-
    <u>Several of the region's oldest trees were toppled by the storm, which included a yew that was</u> thought to have been planted before the abbey beside it was founded.
  key:
    text: The storm toppled several of the region's oldest trees, including a yew
    reason: >-
      places "including a yew" directly after the group that contains the yew.
  distractors:
    - original: true
      reason: >-
        attaches "which included" to "the storm," although a storm does not include a yew.
    - text: Several of the region's oldest trees, including a yew, were toppled by the storm, which was
      reason: >-
        says that the storm was thought to have been planted.
    - text: The storm toppled a yew and several more of the region's oldest trees, which was
      reason: >-
        separates the singular "which was" from the yew and puts it after the plural "trees."
    - text: The storm toppled several of the region's oldest trees, including a yew, and is
      reason: >-
        places "including" well but gives "is thought" the subject "storm," as though the storm were planted.
  solution: >-
    "Including" should follow the whole of which it names a part, and the words after the underline must follow "yew." The active voice satisfies both needs by moving "the storm" to the front, out of the way.
