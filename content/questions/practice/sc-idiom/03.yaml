- id: outdoor-festival
  difficulty: -1.2
  stem: >-
    Whether the festival can be held outdoors next year depends <u>of the willingness of the city in paying</u> for a temporary drainage system in the park.
  key:
    text: on the willingness of the city to pay
    reason: >-
      uses "depends on" and "willingness to."
  distractors:
    - original: true
      reason: >-
        uses the wrong preposition after "depends" and "in paying" after "willingness."
    - text: on the willingness of the city in paying
      reason: >-
        corrects the first preposition but not the pattern after "willingness."
    - text: on if the city is willing to pay
      reason: >-
        puts an "if" clause after a preposition, where "whether" is required.
    - text: of whether the city is willing for paying
      reason: >-
        uses "depends of" and follows "willing" with "for paying."
  solution: >-
    Two fixed patterns are tested. An outcome depends on something, and a person is willing, or shows willingness, to do something. A noun usually keeps the pattern of the adjective from which it is formed.

- id: colon-use
  difficulty: 0.6
  stem: >-
    The surveyors who mapped the cave carried only three <u>instruments: a compass, a measuring tape, and a clinometer, which is</u> used to find the angle of a slope.
  key:
    original: true
    reason: >-
      puts a colon after a complete clause to introduce the list that it promises.
  distractors:
    - text: instruments; a compass, a measuring tape, and a clinometer, which is
      reason: >-
        uses a semicolon before a list that is not a sentence.
    - text: instruments, they were a compass, a measuring tape, and a clinometer,
      reason: >-
        joins two sentences with only a comma.
    - text: instruments, such as a compass, a measuring tape, and a clinometer,
      reason: >-
        uses "such as," which introduces examples, for a list that names all three.
    - text: instruments; being a compass, a measuring tape, and a clinometer, which are
      reason: >-
        follows a semicolon with a fragment and says that all three measure slopes.
  solution: >-
    A colon follows a complete clause and delivers what that clause has announced; what comes after it need not be a sentence. A semicolon needs a full sentence on both sides. The closing description fits only the clinometer, so its verb is singular.

- id: mistaken-for
  difficulty: 0.0
  stem: >-
    Because of its black and yellow stripes, the harmless hoverfly is often <u>mistaken as a wasp, a resemblance that discourages birds to eat</u> it.
  key:
    text: mistaken for a wasp, an error that discourages birds from eating
    reason: >-
      uses "mistaken for" and "discourages from."
  distractors:
    - original: true
      reason: >-
        uses "as" after "mistaken" and an infinitive after "discourages."
    - text: mistaken as a wasp, an error that discourages birds from eating
      reason: >-
        corrects the second idiom but keeps "mistaken as."
    - text: mistaken for a wasp, an error that discourages birds to eat
      reason: >-
        gives "discourages" the pattern that belongs to "encourages."
    - text: mistaken to be a wasp, so birds are discouraged to eat
      reason: >-
        uses infinitives after both verbs, and neither takes one.
  solution: >-
    One thing is mistaken for another. "Encourage" and "discourage" look like a matched pair but take different patterns: encourage someone to act, discourage someone from acting. Check each idiom separately, since some choices repair only one of them.

- id: being-wordy
  difficulty: 0.3
  stem: >-
    <u>Being that the mountain pass is closed from November to April, therefore the</u> villages beyond it must lay in five months' supply of fuel every autumn.
  key:
    text: Because the mountain pass is closed from November to April, the
    reason: >-
      states the cause once, with a standard conjunction.
  distractors:
    - original: true
      reason: >-
        uses the nonstandard "being that" and then repeats the idea of cause with "therefore."
    - text: Being closed from November to April, the mountain pass's
      reason: >-
        makes "villages" the subject, so that they are what is closed.
    - text: Because of the mountain pass is closed from November to April, the
      reason: >-
        puts a full clause after the preposition "because of."
    - text: The mountain pass is closed from November to April, therefore the
      reason: >-
        joins two sentences with a comma and the adverb "therefore."
  solution: >-
    A cause that is stated as a clause is introduced by "because" or "since." One such word is enough. "Therefore" can express the same relation, but it is not a conjunction, so it needs a semicolon or a period before it.

- id: result-in-from
  difficulty: 0.5
  stem: >-
    The shortage of hospital beds <u>resulted from a decade in which the region's population grew by a third while its hospitals added</u> almost no capacity.
  key:
    original: true
    reason: >-
      uses "resulted from" to introduce the cause and "grew by" for the size of a change.
  distractors:
    - text: resulted in a decade in which the region's population grew by a third while its hospitals added
      reason: >-
        uses "resulted in," making the shortage the cause of the population's growth.
    - text: was a result from a decade when the region's population grew by a third while its hospitals added
      reason: >-
        follows the noun "result" with "from" instead of "of."
    - text: resulted from a decade in which the region's population grew to a third while its hospitals adding
      reason: >-
        says that the population grew "to" a third and leaves "hospitals" with no finite verb.
    - text: resulted because of a decade when the region's population grew by a third, and its hospitals adding
      reason: >-
        states the cause twice in "resulted because of" and ends with a fragment.
  solution: >-
    An effect results from its cause, and a cause results in its effect. Both phrases are idiomatic, so only the meaning can decide. A shortage of beds does not make a population grow; it is the outcome, and "from" is needed.

- id: grading-apples
  difficulty: 1.0
  stem: >-
    The growers' association began grading its members' apples <u>as a means to reassure distant buyers and in the hope to command</u> higher prices in city markets.
  key:
    text: as a means of reassuring distant buyers and in the hope of commanding
    reason: >-
      follows both "means" and "hope" with "of" and an "-ing" form.
  distractors:
    - original: true
      reason: >-
        follows "in the hope" with an infinitive, a pattern that belongs to the verb "hope."
    - text: as a means for the reassurance of distant buyers and in the hope to command
      reason: >-
        keeps "in the hope to" and makes the first phrase clumsier.
    - text: by means of reassuring distant buyers and in hopes of commanding
      reason: >-
        uses "by means of," making reassurance the method of grading instead of its purpose.
    - text: for reassuring distant buyers and hoping that they command
      reason: >-
        uses "for" to state a purpose and leaves "they" pointing to the buyers.
  solution: >-
    "As a means of" introduces a goal, while "by means of" introduces a method. The verb "hope" takes an infinitive, but the phrase "in the hope" takes "of" or "that." Both halves of the underline give reasons for the grading.

- id: annual-per-year
  difficulty: -0.7
  stem: >-
    The lighthouse keeper's widow received <u>an annual pension of ninety dollars a year, a sum that was barely sufficient enough</u> to pay the rent on two rooms.
  key:
    text: a pension of ninety dollars a year, a sum that was barely sufficient
    reason: >-
      states both the frequency and the adequacy once.
  distractors:
    - original: true
      reason: >-
        doubles "annual" with "a year" and "sufficient" with "enough."
    - text: an annual pension of ninety dollars a year, barely enough
      reason: >-
        removes one repetition but keeps both "annual" and "a year."
    - text: an annual pension of ninety dollars, a sum that was barely sufficient enough
      reason: >-
        removes the first repetition but keeps "sufficient enough."
    - text: a yearly pension of ninety dollars, which was not barely enough
      reason: >-
        combines "not" with "barely," which is already negative in force.
  solution: >-
    Redundant pairs are easy to miss when other words separate them. "Annual" means "a year," and "sufficient" means "enough," so each pair should lose one member. The shortest choice is not automatically right; it must remove both repetitions.

- id: such-that-so
  difficulty: 1.3
  stem: >-
    <u>Such was the demand for the first edition of the almanac that the printer, who had expected to sell</u> five hundred copies, was obliged to hire a second press.
  key:
    original: true
    reason: >-
      uses the inverted pattern "such was X that Y," with a complete result clause.
  distractors:
    - text: So was the demand for the first edition of the almanac that the printer, who had expected to sell
      reason: >-
        uses "so" with no adjective for it to modify.
    - text: The demand for the first edition of the almanac was so great, the printer, who had expected selling
      reason: >-
        omits "that" and follows "expected" with an "-ing" form.
    - text: Such was the demand for the first edition of the almanac as the printer, expecting to sell
      reason: >-
        completes "such" with "as," which cannot introduce a result clause.
    - text: There was such a demand for the first edition of the almanac, so the printer, with the expectation to sell
      reason: >-
        answers "such" with "so" and uses "expectation to" for "expectation of."
  solution: >-
    "Such was the demand that ..." is a formal equivalent of "The demand was so great that ...." "Such" goes with a noun and "so" with an adjective, and both are completed by "that." An unusual word order is not an error.

- id: doubt-that
  difficulty: 1.1
  stem: >-
    Few geologists now <u>doubt whether the valley was carved by a single flood, but there is little agreement of where</u> the water came from.
  key:
    text: doubt that the valley was carved by a single flood, but there is little agreement about where
    reason: >-
      uses "doubt that" for a doubt being denied and "agreement about" for a topic.
  distractors:
    - original: true
      reason: >-
        uses "whether" although the doubt is denied, and follows "agreement" with "of."
    - text: doubt that the valley was carved by a single flood, but there is little agreement of where
      reason: >-
        corrects the first idiom but keeps "agreement of."
    - text: doubt about the valley being carved by a single flood, but they hardly agree where
      reason: >-
        puts "about" after the verb "doubt" and loses the past time of the flood.
    - text: have doubts of the valley as carved by a single flood, but few agree with where
      reason: >-
        uses "doubts of ... as" and has geologists agreeing with a place.
  solution: >-
    Real uncertainty can take "doubt whether," but when the doubt is denied, as with "no one doubts" or "few doubt," the idiom is "doubt that." People agree with one another, but they agree on or about a question.

- id: allow-for
  difficulty: -0.5
  stem: >-
    The bank's new software <u>allows for customers depositing checks by photographing them, thus saving them from a trip</u> to a branch.
  key:
    text: allows customers to deposit checks by photographing them and so to avoid a trip
    reason: >-
      uses "allows" with an object and an infinitive, and keeps "them" for the checks alone.
  distractors:
    - original: true
      reason: >-
        uses "allows for," which means "takes into account," and shifts "them" from checks to customers.
    - text: allows customers depositing checks by photographing them, thus avoiding a trip
      reason: >-
        follows "allows customers" with an "-ing" form instead of an infinitive.
    - text: lets customers to deposit checks by photographing them and so avoid a trip
      reason: >-
        adds "to" after "lets," which takes a bare verb.
    - text: allows that customers deposit checks by photographing them, saving a trip
      reason: >-
        uses "allows that," which means "concedes."
  solution: >-
    To express permission or ability, write "allow someone to do" or "let someone do." Adding "for" or "that" to "allow" produces a real phrase with a different meaning, so test the sense as well as the sound.

- id: subject-cannot-act
  difficulty: 1.7
  stem: >-
    <u>The goal of the reforestation program hopes to plant ten million trees by 2040, an achievement that would</u> restore about a fifth of the woodland lost in the last century.
  key:
    text: The goal of the reforestation program is to plant ten million trees by 2040, an achievement that would
    reason: >-
      says what the goal is and treats its attainment as hypothetical.
  distractors:
    - original: true
      reason: >-
        says that a goal hopes; only people or organizations can hope.
    - text: The goal of the reforestation program is aimed at planting ten million trees by 2040, which would
      reason: >-
        says that a goal is aimed, stating the idea of purpose twice.
    - text: The reforestation program, whose goal is to plant ten million trees by 2040, an achievement that would
      reason: >-
        leaves "program" without a main verb.
    - text: The reforestation program's goal intends ten million trees to be planted by 2040 and to
      reason: >-
        has the goal intending and leaves "to restore" with no clear doer.
  solution: >-
    Check that the subject can do what the verb says. A program may aim or hope to plant trees, but a goal simply is to plant them. The error hides because "program," the noun nearest the verb, would make sense as its subject.

- id: substitute-for
  difficulty: 2.0
  stem: >-
    To cut the cost of its pastries without changing their texture, the bakery has <u>substituted butter with a blend of vegetable oils, it costs</u> about half as much per kilogram.
  key:
    text: substituted for butter a blend of vegetable oils that costs
    reason: >-
      uses "substitute X for Y," with the new ingredient placed last so that its modifier can follow.
  distractors:
    - original: true
      reason: >-
        gives "substitute" the preposition "with," which belongs to "replace," and ends with a comma splice.
    - text: substituted butter for a blend of vegetable oils, which costs
      reason: >-
        has the right preposition but says that butter, the costlier fat, is the new ingredient.
    - text: replaced a blend of vegetable oils for butter, which costs
      reason: >-
        gives "replace" the preposition "for" and calls butter the cheaper fat.
    - text: substituted a blend of vegetable oils for butter, which costs
      reason: >-
        has the idiom right, but "which" now says that butter is cheaper, defeating the stated purpose.
  solution: >-
    One substitutes the new for the old, or replaces the old with the new. The familiar order would put "butter" next to "costs about half as much," which contradicts the aim of saving money. Moving "for butter" forward is unusual but correct.
