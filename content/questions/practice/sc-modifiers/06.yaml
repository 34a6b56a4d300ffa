- id: marsh-nest-count
  difficulty: -1.3
  stem: >-
    Flying low over the marsh in a small airplane, <u>more than six hundred nests were counted by the biologists</u>, nearly twice the number found the previous spring.
  key:
    text: the biologists counted more than six hundred nests
    reason: >-
      puts the biologists after "flying" and the total just before the phrase that comments on it.
  distractors:
    - original: true
      reason: >-
        has the nests flying in an airplane.
    - text: the biologists' count was more than six hundred nests
      reason: >-
        has the count doing the flying.
    - text: there were more than six hundred nests counted
      reason: >-
        provides no one to do the flying.
    - text: the nests counted came to more than six hundred
      reason: >-
        again makes "nests" the subject of the opening phrase.
  solution: >-
    Whoever is flying must be named right after the comma. The active voice does that, and it has a second benefit: it leaves "six hundred nests" at the end of the clause, next to "nearly twice the number," which describes it.

- id: clean-water-campaigner
  difficulty: 0.5
  stem: >-
    <u>A tireless campaigner for clean water, the city named its first treatment plant for Dr. Ana Ruiz</u>, who had traced three epidemics to a single contaminated well.
  key:
    text: The city named its first treatment plant for a tireless campaigner for clean water, Dr. Ana Ruiz
    reason: >-
      puts the description beside the name and the name beside "who."
  distractors:
    - original: true
      reason: >-
        identifies the city as the campaigner.
    - text: A tireless campaigner for clean water, Dr. Ana Ruiz's name was given to the city's first treatment plant
      reason: >-
        calls her name a campaigner and attaches "who" to the plant.
    - text: Dr. Ana Ruiz, a tireless campaigner for clean water, gave her name to the city's first treatment plant
      reason: >-
        places the description well but leaves "who had traced" after "plant."
    - text: The city honored a tireless campaigner for clean water, Dr. Ana Ruiz, by naming a treatment plant
      reason: >-
        puts the description beside the name but leaves "who" to follow "treatment plant."
  solution: >-
    Two modifiers describe Dr. Ruiz: the noun phrase about her campaigning and the "who" clause outside the underline. The second cannot move, so her name must come last in the underline, and the first must be placed next to it.

- id: announced-on-monday
  difficulty: -0.5
  stem: >-
    <u>The mayor announced that the old bridge will be demolished next spring at a press conference yesterday</u>, ending a debate that has divided the town for ten years.
  key:
    text: At a press conference yesterday, the mayor announced that the old bridge will be demolished next spring
    reason: >-
      puts each expression of time with the verb that it modifies.
  distractors:
    - original: true
      reason: >-
        attaches "at a press conference yesterday" to the demolition.
    - text: The mayor announced that at a press conference yesterday the old bridge will be demolished next spring
      reason: >-
        moves the phrase, but not out of the clause about the demolition.
    - text: Next spring, the mayor announced at a press conference that the old bridge will be demolished yesterday
      reason: >-
        gives each verb the other's time.
    - text: Announced at a press conference yesterday, the mayor will demolish the old bridge next spring
      reason: >-
        says that the mayor was announced.
  solution: >-
    The sentence reports two events, an announcement yesterday and a demolition next spring. Anything placed after "that" belongs to the demolition. The words about the press conference must therefore come before "that," close to "announced."

- id: timber-frames
  difficulty: 0.2
  stem: >-
    Weighing far less than the steel frames used in most office towers, <u>builders can have timber frames assembled</u> by a small crew with a single crane.
  key:
    text: frames made of timber can be assembled
    reason: >-
      follows the opening phrase with the things that weigh less than steel frames.
  distractors:
    - original: true
      reason: >-
        makes "builders" the subject, so that the people weigh less than the steel frames.
    - text: the assembly of timber frames is done
      reason: >-
        makes "assembly" the subject, although a process has no weight.
    - text: timber frames that can be assembled
      reason: >-
        has the right subject, but "that" leaves the sentence without a main verb.
    - text: work on timber frames can be done
      reason: >-
        puts the frames in a prepositional phrase, so that "work" is what weighs less.
  solution: >-
    An opening "-ing" word names something that the subject does. Ask what weighs less than steel frames: other frames do. They must come directly after the comma, and they must then be given a main verb.

- id: all-of-whose
  difficulty: 1.1
  stem: >-
    The study followed nine hundred pairs of twins, <u>all of whom had been separated in infancy and half of whom</u> had never met before the researchers brought them together.
  key:
    original: true
    reason: >-
      joins two relative clauses, each with "whom" and a complete verb.
  distractors:
    - text: all of them had been separated as infants and half of them
      reason: >-
        attaches two complete sentences with only a comma.
    - text: all of which had been separated as infants and half of them
      reason: >-
        shifts from a relative clause to an independent one and uses "which" for people.
    - text: all of whom had been separated as infants, half of them
      reason: >-
        opens a sound relative clause, but "half of them had never met" is then a spliced sentence.
    - text: having been separated in infancy, and half of whom
      reason: >-
        attaches "having been separated" to the study and gives "and half of whom" no clause to join.
  solution: >-
    In "all of whom had been separated," the subject of the clause is "all," and the pronoun is the object of "of," so it is "whom." The fixed verb "had never met" is finite, which means that the second phrase must also contain "whom" to avoid a comma splice.

- id: thereby-ing
  difficulty: 0.7
  stem: >-
    In 1908 the brewery sank a well of its own, <u>which freed itself from the town's water supply, since that was</u> often too muddy to use after heavy rain.
  key:
    text: thereby freeing itself from the town's water supply, which was
    reason: >-
      uses a participle for the result and attaches "which" to the supply.
  distractors:
    - original: true
      reason: >-
        gives "which" no sensible noun, and says that the well or the sinking freed itself.
    - text: thereby freeing itself from the town's water supply and being
      reason: >-
        makes "being" a second description of the brewery, which becomes too muddy to use.
    - text: thereby freeing itself from the town's water supply, it was
      reason: >-
        states the result correctly but adds a second sentence with only a comma.
    - text: it thereby freed itself from the town's water supply, which was
      reason: >-
        is a complete sentence, and the adverb "thereby" cannot join it to the first.
  solution: >-
    "Thereby" and "thus" are adverbs and cannot connect clauses. They are used in two ways: after a comma with an "-ing" form, or after "and" with a full verb. Mixing the two patterns produces either a splice or a faulty pair.

- id: buried-hoard
  difficulty: 1.5
  stem: >-
    Discovered by a shepherd in 1926 and dated by the coins found with it to the third century, <u>the hoard's owner is thought by historians to have buried it</u> during a raid from which he never returned.
  key:
    text: the hoard is thought by historians to have been buried by its owner
    reason: >-
      makes the hoard the subject and still supplies "its owner" for the later "he."
  distractors:
    - original: true
      reason: >-
        says that the owner was discovered by a shepherd and dated by coins.
    - text: historians think that the hoard was buried by its owner
      reason: >-
        says that the historians were discovered in 1926.
    - text: the hoard is thought by historians to have been buried
      reason: >-
        attaches the opening correctly but leaves "he" with no one to refer to except the shepherd.
    - text: the burial of the hoard is thought to have been the work of its owner
      reason: >-
        supplies an owner but makes "burial" the subject, although the shepherd discovered the hoard itself.
  solution: >-
    The opening participles require "the hoard" as subject, which leaves two choices. The shorter is tempting, but read to the end: someone "never returned," and that person must be mentioned. A choice can repair one error and create another by leaving out a needed noun.

- id: adjective-after-linking
  difficulty: -0.8
  stem: >-
    Although the cheese smells <u>strongly and looks rather unappetizingly, it tastes surprising</u> mild, and it has become the dairy's best-selling product.
  key:
    text: strong and looks rather unappetizing, it tastes surprisingly
    reason: >-
      uses adjectives to describe the cheese and an adverb to modify "mild."
  distractors:
    - original: true
      reason: >-
        uses adverbs where the cheese is described and an adjective where "mild" is modified.
    - text: strong and looks rather unappetizingly, it tastes surprisingly
      reason: >-
        keeps "unappetizingly," as though the cheese were looking at something.
    - text: strong and looks rather unappetizing, it tastes surprising
      reason: >-
        has the first two words right but uses an adjective to modify "mild."
    - text: strongly and looks rather unappetizingly, it tastes surprisingly
      reason: >-
        makes all three words adverbs, though only the last should be.
  solution: >-
    Verbs of the senses, such as "smell," "look," and "taste," link the subject to an adjective, just as "is" does: the cheese is strong, so it smells strong. A word that modifies one of those adjectives must be an adverb.

- id: bending-glass
  difficulty: 0.0
  stem: >-
    The manual describes a technique <u>of which a worker, heating the glass unevenly, can bend a tube without collapsing it</u>, a skill that once took years to acquire.
  key:
    text: by which a worker, heating the glass unevenly, can bend a tube without collapsing it
    reason: >-
      uses "by which" to connect the technique to a complete clause.
  distractors:
    - original: true
      reason: >-
        uses the wrong preposition; a worker bends a tube by a technique, not of one.
    - text: that, by heating the glass unevenly, a worker can bend a tube without collapsing it
      reason: >-
        lacks the preposition "by" before the pronoun, so that "that" has no job in its own clause.
    - text: by which, heating the glass unevenly, a tube can be bent by a worker without collapsing
      reason: >-
        has the right connector but makes the tube heat the glass.
    - text: by which a worker, when heated unevenly, can bend a glass tube without collapsing it
      reason: >-
        has the right connector, but the passive "heated" now describes the worker instead of the glass.
  solution: >-
    A relative pronoun must have a job in its own clause. Turn the clause into a sentence: a worker can bend a tube by this technique. The "by" is needed, so the modifier begins "by which." Then check who does the heating.

- id: last-noun-capture
  difficulty: 1.3
  stem: >-
    The bank has agreed to refund the fees <u>to its customers that it collected in error, amounting</u> to nearly nine million dollars over six years.
  key:
    text: that it collected from its customers in error, charges that amounted
    reason: >-
      puts the "that" clause beside "fees" and renames them before giving the total.
  distractors:
    - original: true
      reason: >-
        says that the bank collected customers in error.
    - text: to its customers, which it collected in error and which amounted
      reason: >-
        separates both "which" clauses from "fees" by another plural noun.
    - text: that it collected in error from its customers, who amounted
      reason: >-
        says that the customers amounted to nine million dollars.
    - text: that it collected from its customers in error, thereby amounting
      reason: >-
        places the first clause well, but "thereby amounting" makes the bank's action amount to the money.
  solution: >-
    A modifier can sometimes skip a short phrase that describes the same noun, but "to its customers" goes with the verb "refund," so it cuts "fees" off from what follows. Keep "that it collected" next to "fees" and "in error" within that clause.

- id: unless-stored-dry
  difficulty: 0.8
  stem: >-
    Saffron is among the most expensive of spices, but <u>unless stored in an airtight jar away from light, cooks will find that it loses</u> much of its aroma.
  key:
    text: unless stored in an airtight jar away from light, it will gradually lose
    reason: >-
      follows the shortened "unless" clause with "it," meaning the saffron.
  distractors:
    - original: true
      reason: >-
        has the cooks stored in an airtight jar.
    - text: without being stored in an airtight jar away from light, cooks will find that it loses
      reason: >-
        changes the connector but still describes the cooks.
    - text: unless stored in an airtight jar away from light, there is a loss of
      reason: >-
        gives "stored" no subject at all.
    - text: unless storing it in an airtight jar away from light, the spice loses
      reason: >-
        uses the active "storing," so that the spice is expected to put itself in the jar.
  solution: >-
    A modifier can dangle in the middle of a sentence. After "but," a new clause begins, and the phrase at its head attaches to that clause's own subject, not to the subject of the first clause. What is stored is the saffron.

- id: far-from-being
  difficulty: 2.0
  stem: >-
    Far from discouraging imitators, <u>the lawsuits that the inventor filed against them served only to publicize a design that was</u> simple enough for any blacksmith to copy.
  key:
    original: true
    reason: >-
      makes the lawsuits, which were meant to discourage, the subject and attaches the last clause to "design."
  distractors:
    - text: the design was only publicized by the inventor's lawsuits against them, which were
      reason: >-
        has the design failing to discourage imitators and calls the lawsuits simple to copy.
    - text: the inventor's lawsuits against them served only to publicize a design, being
      reason: >-
        has a sound subject, but the comma plus "being" describes the lawsuits as simple to copy.
    - text: the inventor's design was only publicized by his lawsuits against them, and it was
      reason: >-
        makes "design" the subject, although it was the lawsuits that were meant to discourage imitators.
    - text: the lawsuits that the inventor filed against them, which only publicized a design
      reason: >-
        has the right subject but puts its only verb in a "which" clause, leaving a fragment.
  solution: >-
    "Far from" plus an "-ing" form is an opening modifier like any other. Its subject should be the thing that might have been expected to have that effect. Three choices pass this test, so go on to check the closing modifier and the main verb.
