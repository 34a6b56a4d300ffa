- id: accused-charged
  difficulty: -1.0
  stem: >-
    The former treasurer has been accused <u>with diverting the club's funds and is suspected to destroy</u> the receipts that would have revealed the theft.
  key:
    text: of diverting the club's funds and is suspected of having destroyed
    reason: >-
      follows both "accused" and "suspected" with "of."
  distractors:
    - original: true
      reason: >-
        uses "with" after "accused" and a present infinitive after "suspected."
    - text: with diverting the club's funds and is suspected of destroying
      reason: >-
        gives "accused" the preposition that belongs to "charged."
    - text: of diverting the club's funds and is suspected for destroying
      reason: >-
        corrects the first idiom but follows "suspected" with "for."
    - text: to have diverted the club's funds and is suspected that he destroyed
      reason: >-
        uses an infinitive after "accused" and a "that" clause after a personal passive.
  solution: >-
    A person is charged with an offense but accused of it or suspected of it. Each of these prepositions is followed by a noun or an "-ing" form. Because the verbs are close in meaning, their prepositions are easily swapped.

- id: run-on-then
  difficulty: -0.7
  stem: >-
    The dough is left to rise for twelve hours in a cool <u>cellar, then it is shaped by hand, it is baked</u> in an oven fired with olive wood.
  key:
    text: cellar; it is then shaped by hand and finally baked
    reason: >-
      separates two sentences with a semicolon and joins the last two verbs with "and."
  distractors:
    - original: true
      reason: >-
        strings three complete sentences together with commas.
    - text: cellar, then it is shaped by hand and baked
      reason: >-
        joins the last two steps but relies on the adverb "then" to link two sentences.
    - text: cellar; then shaped by hand and baked
      reason: >-
        follows the semicolon with words that have no subject.
    - text: cellar, after which being shaped by hand and baked
      reason: >-
        opens a clause with "after which" and gives it no subject or finite verb.
  solution: >-
    "Then" tells when something happens, but it is not a conjunction and cannot join two sentences with only a comma. Use a semicolon or add "and." A semicolon in turn needs a subject and a verb on each side.

- id: typical-of-period
  difficulty: 0.3
  stem: >-
    The painter's originality lies not in her subjects, which are <u>typical for the period, but in her indifference of</u> the rules of perspective.
  key:
    text: typical of her period, but in her indifference to
    reason: >-
      uses "typical of" and "indifference to."
  distractors:
    - original: true
      reason: >-
        follows "indifference" with "of," which would make the rules the ones that do not care.
    - text: typical of the period, but in her indifference of
      reason: >-
        has "typical of" but keeps the wrong preposition after "indifference."
    - text: typical to the period, but in her being indifferent from
      reason: >-
        uses the wrong preposition after both adjectives.
    - text: typical of the period, but her indifference to
      reason: >-
        has both idioms right but drops the "in" needed to match "not in."
  solution: >-
    Something is typical of its time, and a person shows indifference to a rule. With many nouns of attitude, "of" introduces the one who has the attitude and another preposition introduces its object. The frame "not in ... but in" must survive as well.

- id: no-choice-but
  difficulty: 0.6
  stem: >-
    When its only supplier of batteries went bankrupt, the scooter company had <u>no choice but to suspend production until it could find</u> another.
  key:
    original: true
    reason: >-
      uses the fixed pattern "no choice but to" with a verb.
  distractors:
    - text: no other choice but suspending production until finding
      reason: >-
        follows "but" with an "-ing" form instead of an infinitive.
    - text: no choice than to suspend production until it could find
      reason: >-
        uses "than" with no comparative or "other" before it.
    - text: not any choice except for suspend production until it had found
      reason: >-
        puts a bare verb after the preposition "for."
    - text: no choice of suspending production until it found
      reason: >-
        says that suspending production was not an option, the opposite of what is meant.
  solution: >-
    To say that only one course was open, write "had no choice but to" and the verb. "But" here means "except." Changing the small words either breaks the idiom or, as with "no choice of," reverses its meaning.

- id: plant-location
  difficulty: 1.1
  stem: >-
    The company chose to build its new plant in Orrin <u>instead of in Belmont more because of the town's rail connections than that its taxes are low</u>.
  key:
    text: rather than in Belmont more because of Orrin's rail connections than because of its low taxes
    reason: >-
      names the town meant and balances two "because of" phrases.
  distractors:
    - original: true
      reason: >-
        leaves "the town" unclear and sets a "that" clause against "because of."
    - text: rather than in Belmont more because of Orrin's rail connections than its taxes are low
      reason: >-
        sets a bare clause against a prepositional phrase.
    - text: instead of Belmont more because of Orrin's rail connections as because of its low taxes
      reason: >-
        completes "more" with "as."
    - text: rather than in Belmont more because of Orrin's rail connections rather than because of its low taxes
      reason: >-
        completes "more" with "rather than."
  solution: >-
    Two contrasts overlap here, one between towns and one between reasons. "Rather than" suits the first. The second begins with "more" and must be completed by plain "than," followed by a phrase in the same form as "because of Orrin's rail connections."

- id: worth-ing
  difficulty: 0.0
  stem: >-
    The engineers concluded that the old pier was not <u>worth to repair and advised the town against spending</u> any more money on it.
  key:
    text: worth repairing and advised the town not to spend
    reason: >-
      follows "worth" with an "-ing" form and "advised" with an infinitive.
  distractors:
    - original: true
      reason: >-
        puts an infinitive after "worth."
    - text: worth to be repaired and advised the town not to spend
      reason: >-
        makes the infinitive passive, but "worth" takes no infinitive of any kind.
    - text: worth repairing it and advised the town against spending
      reason: >-
        adds "it," though the pier is already the understood object of "repairing."
    - text: worth repairing and advised the town to not spending
      reason: >-
        mixes an infinitive with an "-ing" form.
  solution: >-
    A thing is worth doing: the "-ing" form is active in shape and takes no object of its own. "Advise against spending" and "advise not to spend" are both correct, so the second half only eliminates the choice that blends them.

- id: cannot-be-overstated
  difficulty: 1.9
  stem: >-
    The canal halved the price of coal in the capital and made possible its first factories; its importance to the city's growth <u>cannot be underestimated, and few historians fail to ignore</u> it.
  key:
    text: can hardly be overstated, and few historians fail to mention
    reason: >-
      says that no claim for the canal is too great and that most historians acknowledge it.
  distractors:
    - original: true
      reason: >-
        says that no estimate of the canal could be too low and that most historians ignore it.
    - text: cannot be overstated, and few historians fail to ignore
      reason: >-
        corrects the first phrase, but "few fail to ignore" means that nearly all ignore it.
    - text: cannot hardly be overstated, and few historians ignore
      reason: >-
        adds "not" to "hardly," which is already negative.
    - text: is impossible to be overstated, and few historians fail to mention
      reason: >-
        has the right meaning but uses a passive infinitive after "impossible."
  solution: >-
    Stacked negatives often say the reverse of what the writer intends. The first clause shows that the canal mattered greatly. Work through each phrase literally: if few historians fail to do something, most of them do it, so the verb must be "mention" and not "ignore."

- id: with-a-view-to
  difficulty: 1.3
  stem: >-
    The family bought the neighboring farm <u>with a view to plant it with walnuts and is committed to keep</u> it in cultivation for at least thirty years.
  key:
    text: with a view to planting it with walnuts and has promised to keep
    reason: >-
      follows the preposition "to" with an "-ing" form and "promised" with an infinitive.
  distractors:
    - original: true
      reason: >-
        treats the "to" of both "with a view to" and "is committed to" as part of an infinitive.
    - text: with a view to plant it with walnuts and is committed to keeping
      reason: >-
        corrects the second phrase but not the first.
    - text: with a view to planting it with walnuts and is committed that it keep
      reason: >-
        corrects the first phrase but gives "committed" a "that" clause.
    - text: in view of planting it with walnuts and has promised keeping
      reason: >-
        uses "in view of," which means "because of," and an "-ing" form after "promised."
  solution: >-
    Sometimes "to" is a preposition, and the test is whether a noun can follow it. One can act "with a view to profit" and be "committed to a plan," so both phrases take "-ing" forms. "Promise" takes a true infinitive.

- id: noun-heavy
  difficulty: 0.7
  stem: >-
    <u>There was a refusal on the part of the insurer of payment of the claim, on the grounds of</u> the policy had lapsed two days before the fire.
  key:
    text: The insurer refused to pay the claim, on the grounds that
    reason: >-
      expresses the action with a verb and introduces the closing clause with "that."
  distractors:
    - original: true
      reason: >-
        buries the action in a chain of nouns and puts "of" before a full clause.
    - text: The insurer refused to pay the claim, on the grounds of
      reason: >-
        is direct, but "of" cannot introduce "the policy had lapsed."
    - text: The insurer refused paying the claim, on the grounds that
      reason: >-
        follows "refused" with an "-ing" form.
    - text: The insurer's refusal to pay the claim, on the grounds that
      reason: >-
        has no main verb.
  solution: >-
    Prefer a subject that acts and a verb that names the action. Then read past the underline: what follows is a clause with its own subject and verb, so the connector must be "on the grounds that." "On the grounds of" takes only a noun.

- id: between-among
  difficulty: -0.5
  stem: >-
    The prize money will be divided <u>equally among the five finalists, each of whom is also entitled to</u> a year's free use of a studio.
  key:
    original: true
    reason: >-
      uses "among" for a group of five and "entitled to" before a noun.
  distractors:
    - text: equally among the five finalists, who are each also entitled for
      reason: >-
        follows "entitled" with "for."
    - text: equally into the five finalists, who are each also entitled to
      reason: >-
        uses "into," which would make the finalists the pieces of the money.
    - text: equally to the five finalists, who are each also entitled with
      reason: >-
        uses the wrong preposition in both places.
    - text: in equal shares evenly among the five finalists, who are each also entitled to
      reason: >-
        says the same thing twice with "in equal shares" and "evenly."
  solution: >-
    A sum is divided into parts and among people. A person is entitled to a benefit. When the original has no fault, each of the other choices will contain one, so confirm your answer by finding it.

- id: provided-that
  difficulty: 0.5
  stem: >-
    The landlord has agreed to renew the bakery's lease at the present rent, <u>on condition of the bakery pays for replacing the ovens' chimney, that is</u> no longer safe.
  key:
    text: provided that the bakery pays to replace the chimney, which is
    reason: >-
      introduces the condition with a conjunction and the added fact with "which."
  distractors:
    - original: true
      reason: >-
        puts a clause after "of" and uses "that" to open a nonessential clause.
    - text: on condition of the bakery pays to replace the chimney, which is
      reason: >-
        corrects the last clause but still needs "on condition that."
    - text: provided that the bakery pays to replace the chimney, it is
      reason: >-
        attaches a new sentence with only a comma.
    - text: in case the bakery pays to replace the chimney, which is
      reason: >-
        uses "in case," which describes a precaution and not a condition.
  solution: >-
    A condition stated as a clause is introduced by "if," "provided that," or "on condition that." "In case" is different: one carries an umbrella in case it rains, whether or not it does. The landlord will renew only if the bakery pays.

- id: is-to-as-is-to
  difficulty: 1.6
  stem: >-
    A seed bank is to a plant breeder <u>as a library is for a historian: a store of material of which its</u> value may not be apparent for generations.
  key:
    text: 'what a library is to a historian: a store of material whose'
    reason: >-
      completes the frame "A is to B what C is to D" and uses "whose" for possession.
  distractors:
    - original: true
      reason: >-
        changes "to" to "for" in the second half and marks possession twice in "of which its."
    - text: what a library is for a historian; a store of material whose
      reason: >-
        breaks the frame with "for" and puts a fragment after a semicolon.
    - text: 'like a library is to a historian: a store of material whose'
      reason: >-
        uses "like" to introduce a clause.
    - text: what a library is to a historian, it is a store of material whose
      reason: >-
        has the frame right but adds the explanation as a comma splice.
  solution: >-
    An analogy of this kind has a fixed form, with "is to" on both sides and "what" between them. The words that explain the analogy are a noun phrase, not a sentence, so they are introduced by a colon.
