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
    - text: 'instruments: a compass, a measuring tape, and a clinometer, it is'
      reason: >-
        uses the colon correctly but adds a complete sentence to the list with only a comma.
  solution: >-
    A colon follows a complete clause and delivers what that clause has announced; what comes after it need not be a sentence. A semicolon needs a full sentence on both sides. The closing description fits only the clinometer, so its verb is singular.

- id: mistaken-for
  difficulty: 0.0
  stem: >-
    Because of its black and yellow stripes, the harmless hoverfly is often <u>mistaken as a wasp, an error that discourages birds</u> from eating it.
  key:
    text: mistaken for a wasp, an error that discourages birds
    reason: >-
      uses "mistaken for" and "discourages from."
  distractors:
    - original: true
      reason: >-
        has a verb that takes "from," but the idiom is "mistaken for," not "mistaken as."
    - text: mistaken for a wasp, an error that makes birds wary
      reason: >-
        has the first idiom right, but "wary" takes "of" and not "from."
    - text: confused with a wasp, so that birds are reluctant
      reason: >-
        begins acceptably, but "reluctant" needs "to eat" and cannot take "from eating."
    - text: taken for a wasp, an error that warns birds
      reason: >-
        begins acceptably, but "warn" takes "against," and an error cannot give a warning.
  solution: >-
    One thing is mistaken for another. "Encourage" and "discourage" look like a matched pair but take different patterns: encourage someone to act, discourage someone from acting. Check each idiom separately, since some choices repair only one of them.

- id: being-wordy
  difficulty: 0.3
  stem: >-
    <u>Being that the mountain pass is closed from November to April, the</u> villages beyond it must lay in five months' supply of fuel every autumn.
  key:
    text: Because the mountain pass is closed from November to April, the
    reason: >-
      states the cause once, with a standard conjunction.
  distractors:
    - original: true
      reason: >-
        states the cause once but uses "being that," which is not a standard conjunction.
    - text: The mountain pass is closed from November to April, therefore the
      reason: >-
        joins two sentences with a comma and the adverb "therefore."
    - text: Although the mountain pass is closed from November to April, the
      reason: >-
        is grammatical but presents the closing as a contrast, although it is the reason for storing fuel.
    - text: Because the mountain pass is closed from November to April, and the
      reason: >-
        has the right conjunction, but "and" extends the clause and leaves no main clause.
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
    - text: resulted from a decade in which the region's population grew to a third while its hospitals added
      reason: >-
        introduces the cause correctly, but "grew to a third" names a final level instead of the size of the change.
    - text: was a result from a decade when the region's population grew by a third while its hospitals added
      reason: >-
        gives the noun "result" the preposition "from," which belongs to the verb; the noun takes "of."
    - text: led to a decade in which the region's population grew by a third while its hospitals added
      reason: >-
        is idiomatic but reverses cause and effect, so that the shortage makes the population grow.
  solution: >-
    An effect results from its cause, and a cause results in its effect. Both phrases are idiomatic, so only the meaning can decide. A shortage of beds does not make a population grow; it is the outcome, and "from" is needed.

- id: grading-apples
  difficulty: 1.0
  stem: >-
    The growers' association began grading its members' apples <u>as a means of reassuring distant buyers and in the hope to command</u> higher prices in city markets.
  key:
    text: as a means of reassuring distant buyers and in the hope of commanding
    reason: >-
      follows both "means" and "hope" with "of" and an "-ing" form.
  distractors:
    - original: true
      reason: >-
        has the first idiom right but follows "in the hope" with an infinitive.
    - text: by means of reassuring distant buyers and in hopes of commanding
      reason: >-
        uses "by means of," making reassurance the method of grading instead of its purpose.
    - text: in order to reassure distant buyers and with the hope of commanding them
      reason: >-
        states both purposes, but "commanding them" leaves "higher prices" with no verb to govern it.
    - text: by means of reassuring distant buyers and of commanding
      reason: >-
        matches the two phrases but presents both goals as the method of grading.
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
        uses "so" with no adjective for it to modify; before a noun, the pattern needs "such."
    - text: So great was the demand for the first edition of the almanac, the printer, who had expected to sell
      reason: >-
        uses "so great" correctly but omits the "that" needed to introduce the result.
    - text: Such was the demand for the first edition of the almanac that the printer had expected to sell
      reason: >-
        makes the expectation the result and leaves "was obliged" with no subject.
    - text: The demand for the first edition of the almanac was such as the printer, expecting to sell
      reason: >-
        follows "such" with "as," which introduces examples and cannot introduce a result.
  solution: >-
    "Such was the demand that ..." is a formal equivalent of "The demand was so great that ...." "Such" goes with a noun and "so" with an adjective, and both are completed by "that." An unusual word order is not an error.

- id: doubt-that
  difficulty: 1.1
  stem: >-
    Few geologists now <u>doubt about the valley was carved by one flood, but there is little agreement about where</u> the water came from.
  key:
    text: doubt that the valley was carved by a single flood, but there is little agreement about where
    reason: >-
      uses "doubt that" for a doubt being denied and "agreement about" for a topic.
  distractors:
    - original: true
      reason: >-
        has the second idiom right but introduces a clause with the preposition "about" instead of "that."
    - text: doubt that the valley was carved by a single flood, but there is little agreement of where
      reason: >-
        has the first idiom right but uses "agreement of" where a topic needs "about" or "on."
    - text: doubt that the valley was carved by a single flood, but few of them agree with where
      reason: >-
        has the first idiom right but uses "agree with," which takes a person or an opinion.
    - text: doubt that the valley was carved by a single flood, however they disagree about where
      reason: >-
        has both idioms right but joins two sentences with a comma and "however."
  solution: >-
    The verb "doubt" takes a clause with no preposition: few doubt that the valley was carved by a flood. People agree with one another, but they agree on or about a question.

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
    - text: The reforestation program hopes to plant ten million trees by 2040, this achievement would
      reason: >-
        gives "hopes" a subject that can hope but adds a second sentence with only a comma.
  solution: >-
    Check that the subject can do what the verb says. A program may aim or hope to plant trees, but a goal simply is to plant them. The error hides because "program," the noun nearest the verb, would make sense as its subject.

- id: substitute-for
  difficulty: 2.0
  stem: >-
    To cut the cost of its pastries without changing their texture, the bakery has <u>substituted butter with a blend of vegetable oils that costs</u> about half as much per kilogram.
  key:
    text: substituted for butter a blend of vegetable oils that costs
    reason: >-
      uses "substitute X for Y," with the new ingredient placed last so that its modifier can follow.
  distractors:
    - original: true
      reason: >-
        attaches the cost correctly but gives "substitute" the preposition that belongs to "replace."
    - text: substituted butter for a blend of vegetable oils, which costs
      reason: >-
        has the right preposition but says that butter, the costlier fat, is the new ingredient.
    - text: substituted a blend of vegetable oils for butter, which costs
      reason: >-
        has the idiom right, but "which" now says that butter is cheaper, defeating the stated purpose.
    - text: replaced butter with a blend of vegetable oils, it costs
      reason: >-
        uses "replace ... with" correctly but adds a second sentence with only a comma.
  solution: >-
    One substitutes the new for the old, or replaces the old with the new. The familiar order would put "butter" next to "costs about half as much," which contradicts the aim of saving money. Moving "for butter" forward is unusual but correct.
