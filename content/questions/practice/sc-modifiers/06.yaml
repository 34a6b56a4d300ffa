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
    - text: A tireless campaigner for clean water, the city's first treatment plant was named for Dr. Ana Ruiz
      reason: >-
        identifies the treatment plant as the campaigner.
    - text: A tireless campaigner for clean water, Dr. Ana Ruiz's name was given to the city's first treatment plant
      reason: >-
        calls her name a campaigner and attaches "who" to the plant.
    - text: Dr. Ana Ruiz, a tireless campaigner for clean water, gave her name to the city's first treatment plant
      reason: >-
        places the description well but leaves "who had traced" after "plant."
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
    <u>Comparing with the steel frames used in most office towers, timber frames are</u> light enough to be assembled by a small crew with a single crane.
  key:
    text: Weighing far less than the steel frames used in most office towers, timber frames are
    reason: >-
      uses an active participle for something that the timber frames actually do.
  distractors:
    - original: true
      reason: >-
        uses the active "comparing," as though the frames were making a comparison.
    - text: Comparing them with the steel frames used in most office towers, timber frames are
      reason: >-
        adds an object but still has the frames doing the comparing.
    - text: Weighing far less than the steel frames used in most office towers, builders find timber frames
      reason: >-
        says that builders weigh less than steel frames.
    - text: When comparing the steel frames used in most office towers, timber frames are
      reason: >-
        has timber frames comparing steel frames with one another.
  solution: >-
    An opening "-ing" word names an action performed by the subject. People compare, and frames are compared, so "comparing" dangles unless a person is the subject. Frames can weigh something, so "weighing" works as long as "timber frames" comes next.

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
    - text: all of who had been separated as infants and half of who
      reason: >-
        uses the subject form "who" after the preposition "of."
    - text: all of whom having been separated as infants and half of them
      reason: >-
        opens a relative clause and gives it only a participle.
  solution: >-
    In "all of whom had been separated," the subject of the clause is "all," and the pronoun is the object of "of," so it is "whom." The fixed verb "had never met" is finite, which means that the second phrase must also contain "whom" to avoid a comma splice.

- id: thereby-ing
  difficulty: 0.7
  stem: >-
    In 1908 the brewery sank a well of its own, <u>thereby it freed itself from the town's water supply, which was</u> often too muddy to use after heavy rain.
  key:
    text: thereby freeing itself from the town's water supply, which was
    reason: >-
      uses a participle for the result and attaches "which" to the supply.
  distractors:
    - original: true
      reason: >-
        uses the adverb "thereby" to join two sentences, creating a comma splice.
    - text: which freed itself from the town's water supply,
      reason: >-
        says that the well freed itself.
    - text: thereby freeing itself from the town's water supply and being
      reason: >-
        makes "being" a second description of the brewery, which becomes too muddy to use.
    - text: and thereby freeing itself from the town's water supply, which was
      reason: >-
        uses "and" to join a participle to the finite verb "sank."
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
    - text: it is thought by historians that the owner of the hoard must have buried it
      reason: >-
        follows the opening with an "it" that does not stand for the hoard.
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
    The manual describes a technique <u>which, by heating the glass unevenly, a worker can bend a tube without it collapsing</u>, a skill that once took years to acquire.
  key:
    text: by which a worker, heating the glass unevenly, can bend a tube without collapsing it
    reason: >-
      uses "by which" to connect the technique to a complete clause.
  distractors:
    - original: true
      reason: >-
        leaves "which" with no role, since the clause already has both a subject and an object.
    - text: that, by heating the glass unevenly, a worker can bend a tube without collapsing it
      reason: >-
        changes the pronoun but still lacks the preposition that would connect it.
    - text: by which, heating the glass unevenly, a tube can be bent by a worker without collapsing
      reason: >-
        has the right connector but makes the tube heat the glass.
    - text: by which a worker, heated unevenly, can bend a glass tube without collapsing it
      reason: >-
        says that the worker is heated unevenly.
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
    - text: in error that it collected from its customers and that amounted
      reason: >-
        puts "in error" where it modifies "refund," making the refund the mistake.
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
    - text: unless storing it in an airtight jar away from light, it will lose
      reason: >-
        uses the active "storing," which needs a person as the subject.
    - text: without being stored in an airtight jar away from light, cooks will find that it loses
      reason: >-
        changes the connector but still describes the cooks.
    - text: unless stored in an airtight jar away from light, there is a loss of
      reason: >-
        gives "stored" no subject at all.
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
    - text: publicity was the only result of the inventor's lawsuits against them for a design
      reason: >-
        attaches the opening to "publicity," which no one expected to discourage imitators.
    - text: the inventor's lawsuits against them, serving only to publicize a design that was
      reason: >-
        attaches both modifiers correctly but has no main verb.
  solution: >-
    "Far from" plus an "-ing" form is an opening modifier like any other. Its subject should be the thing that might have been expected to have that effect. Three choices pass this test, so go on to check the closing modifier and the main verb.
