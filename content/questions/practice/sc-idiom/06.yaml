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
    The painter's originality lies not in her subjects, which are <u>typical to the period, but in her indifference to</u> the rules of perspective.
  key:
    text: typical of her period, but in her indifference to
    reason: >-
      uses "typical of" and "indifference to."
  distractors:
    - original: true
      reason: >-
        keeps the frame and the second idiom but follows "typical" with "to" instead of "of."
    - text: typical of the period, but in her indifference of
      reason: >-
        has "typical of" right but uses the wrong preposition after "indifference."
    - text: typical of the period, but her indifference to
      reason: >-
        has both idioms right but drops the "in" needed to match "not in."
    - text: typical of the period, and in her disregard for
      reason: >-
        has two sound idioms but answers "not in" with "and" instead of "but."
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
    - text: no choice than to suspend production until it could find
      reason: >-
        uses "than" with no comparative or "other" before it.
    - text: no choice of suspending production until it found
      reason: >-
        says that suspending production was not an option, the opposite of what is meant.
    - text: no choice but to suspend production until it could be found
      reason: >-
        has the right idiom, but the passive "could be found" leaves "another" with no place in the clause.
    - text: no alternative except suspending production until there is
      reason: >-
        switches to the present "is" in a sentence about a past bankruptcy.
  solution: >-
    To say that only one course was open, write "had no choice but to" and the verb. "But" here means "except." Changing the small words either breaks the idiom or, as with "no choice of," reverses its meaning.

- id: plant-location
  difficulty: 1.1
  stem: >-
    The company chose to build its new plant in Orrin <u>rather than in Belmont more because of the town's rail connections than that its taxes are low</u>.
  key:
    text: rather than in Belmont more because of Orrin's rail connections than because of its low taxes
    reason: >-
      names the town meant and balances two "because of" phrases.
  distractors:
    - original: true
      reason: >-
        leaves unclear which town is meant and sets a "that" clause against "because of."
    - text: rather than in Belmont more because of Orrin's rail connections rather than because of its low taxes
      reason: >-
        completes "more" with "rather than."
    - text: rather than in Belmont as much because of Orrin's rail connections than because of its low taxes
      reason: >-
        balances the two reasons but completes "as much" with "than."
    - text: instead of in Belmont more because of Orrin's rail connections as because of its low taxes
      reason: >-
        balances the two reasons but completes "more" with "as" instead of "than."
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
        uses "advise against" correctly but follows "worth" with an infinitive.
    - text: worth to be repaired and advised the town not to spend
      reason: >-
        makes the infinitive passive, but "worth" takes no infinitive of any kind.
    - text: worth repairing it and advised the town against spending
      reason: >-
        adds "it," though the pier is already the understood object of "repairing."
    - text: worth repairing and discouraged the town to spend
      reason: >-
        has the first idiom right, but "discourage" takes "from spending."
  solution: >-
    A thing is worth doing: the "-ing" form is active in shape and takes no object of its own. "Advise against spending" and "advise not to spend" are both correct, so the second half only eliminates the choice that changes the verb.

- id: cannot-be-overstated
  difficulty: 1.9
  stem: >-
    The canal halved the price of coal in the capital and made possible its first factories; its importance to the city's growth <u>cannot be underestimated, and few historians fail to mention</u> it.
  key:
    text: can hardly be overstated, and few historians fail to mention
    reason: >-
      says that no claim for the canal is too great and that most historians acknowledge it.
  distractors:
    - original: true
      reason: >-
        says that no estimate of the canal's importance is too low, the reverse of the point.
    - text: cannot be overstated, and few historians fail to ignore
      reason: >-
        has the first phrase right, but "few fail to ignore" means that nearly all ignore it.
    - text: can hardly be understated, and few historians ignore
      reason: >-
        has a sound second clause but says that no statement of the canal's importance could be too weak.
    - text: can hardly be overestimated, and few historians fail to overlook
      reason: >-
        begins correctly but goes on to say that most historians overlook the canal's importance.
  solution: >-
    Stacked negatives often say the reverse of what the writer intends. The first clause shows that the canal mattered greatly. Work through each phrase literally: if few historians fail to do something, most of them do it, so the verb must be "mention" and not "ignore."

- id: with-a-view-to
  difficulty: 1.3
  stem: >-
    The family bought the neighboring farm <u>with a view to planting it with walnuts and looks forward to keep</u> it in cultivation for at least thirty years.
  key:
    text: with a view to planting it with walnuts and has promised to keep
    reason: >-
      follows the preposition "to" with an "-ing" form and "promised" with an infinitive.
  distractors:
    - original: true
      reason: >-
        has the first idiom right but treats the "to" of "looks forward to" as part of an infinitive.
    - text: with a view to plant it with walnuts and is committed to keeping
      reason: >-
        uses "committed to keeping" correctly but follows "with a view to" with a bare verb.
    - text: in view of planting it with walnuts and has promised to keep
      reason: >-
        uses "in view of," which gives an existing reason instead of a purpose.
    - text: with the intention to plant it with walnuts and insists to keep
      reason: >-
        follows "insists" with an infinitive, although that verb takes "on keeping."
  solution: >-
    Sometimes "to" is a preposition, and the test is whether a noun can follow it. One can act "with a view to profit" and "look forward to a harvest," so both phrases take "-ing" forms. "Promise" takes a true infinitive.

- id: noun-heavy
  difficulty: 0.7
  stem: >-
    <u>The insurer refused to pay the claim, on account of</u> the policy had lapsed two days before the fire.
  key:
    text: The insurer refused to pay the claim, on the grounds that
    reason: >-
      expresses the action with a verb and introduces the closing clause with "that."
  distractors:
    - original: true
      reason: >-
        has a clear subject and verb, but "on account of" cannot introduce the clause that follows.
    - text: The insurer refused to pay the claim, on the grounds of
      reason: >-
        is direct, but "of" cannot introduce "the policy had lapsed."
    - text: The insurer's refusal to pay the claim, on the grounds that
      reason: >-
        has no main verb.
    - text: The insurer refused to pay the claim, its grounds were that
      reason: >-
        introduces the closing clause correctly but joins two sentences with only a comma.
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
    The landlord has agreed to renew the bakery's lease at the present rent, <u>on condition of the bakery pays to replace the chimney, which is</u> no longer safe.
  key:
    text: provided that the bakery pays to replace the chimney, which is
    reason: >-
      introduces the condition with a conjunction and the added fact with "which."
  distractors:
    - original: true
      reason: >-
        uses "on condition of," which takes a noun, before a clause with its own verb.
    - text: provided that the bakery pays to replace the chimney, it is
      reason: >-
        attaches a new sentence with only a comma.
    - text: in case the bakery pays to replace the chimney, which is
      reason: >-
        uses "in case," which describes a precaution and not a condition.
    - text: as long as the bakery pays to replace the chimney, being
      reason: >-
        states the condition well, but "being" says that the bakery is no longer safe.
  solution: >-
    A condition stated as a clause is introduced by "if," "provided that," or "on condition that." "In case" is different: one carries an umbrella in case it rains, whether or not it does. The landlord will renew only if the bakery pays.

- id: is-to-as-is-to
  difficulty: 1.6
  stem: >-
    A seed bank is to a plant breeder <u>what a library is for a historian: a store of material whose</u> value may not be apparent for generations.
  key:
    text: 'what a library is to a historian: a store of material whose'
    reason: >-
      completes the frame "A is to B what C is to D" and uses "whose" for possession.
  distractors:
    - original: true
      reason: >-
        has the colon and the possessive right but changes "is to" into "is for."
    - text: 'like a library is to a historian: a store of material whose'
      reason: >-
        uses "like" to introduce a clause.
    - text: what a library is to a historian, it is a store of material whose
      reason: >-
        has the frame right but adds the explanation as a comma splice.
    - text: what a library is to a historian; a store of material whose true
      reason: >-
        completes the frame but puts a semicolon before a phrase that is not a sentence.
  solution: >-
    An analogy of this kind has a fixed form, with "is to" on both sides and "what" between them. The words that explain the analogy are a noun phrase, not a sentence, so they are introduced by a colon.
