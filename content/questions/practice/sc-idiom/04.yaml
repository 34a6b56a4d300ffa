- id: salvaged-bell
  difficulty: -1.1
  stem: >-
    After three failed attempts, the salvage company has finally succeeded <u>to raise the ship's bell, which it intends on giving</u> to the maritime museum in the vessel's home port.
  key:
    text: in raising the ship's bell and plans to give it
    reason: >-
      uses "succeeded in" with an "-ing" form and "plans" with an infinitive.
  distractors:
    - original: true
      reason: >-
        follows "succeeded" with an infinitive and "intends" with "on."
    - text: to raise the ship's bell, which it intends to give
      reason: >-
        corrects the second pattern but keeps "succeeded to raise."
    - text: in raising the ship's bell, which it intends on giving
      reason: >-
        corrects the first pattern but keeps the nonstandard "intends on."
    - text: with raising the ship's bell, which it intends to give it
      reason: >-
        uses the wrong preposition and gives the verb two objects, "which" and "it."
  solution: >-
    One manages to do something but succeeds in doing it. "Intend" and "plan" both take an infinitive. When a sentence contains two idioms, expect choices that repair one and leave the other.

- id: fragment-after-semicolon
  difficulty: 0.2
  stem: >-
    The first transatlantic telegraph cable, completed in 1858, <u>worked for only a few weeks; a lasting connection was not established</u> until 1866.
  key:
    original: true
    reason: >-
      joins two complete, related statements with a semicolon.
  distractors:
    - text: worked for only a few weeks, a lasting connection was not to be made
      reason: >-
        joins two sentences with a comma alone.
    - text: worked for only a few weeks; with a lasting connection not being made
      reason: >-
        follows the semicolon with a phrase instead of a sentence.
    - text: worked for only a few weeks, however, a lasting connection was not established
      reason: >-
        adds "however," an adverb that cannot join two sentences when only commas surround it.
    - text: which worked for only a few weeks, and no lasting connection was made
      reason: >-
        puts "worked" in a "which" clause, so that "cable" has no main verb.
  solution: >-
    Test a semicolon by replacing it with a period. Each side should then stand as a sentence with its own subject and finite verb. "Completed" in the fixed part is only a modifier, so the underline must supply the verb for "cable."

- id: so-as-to-purpose
  difficulty: 0.6
  stem: >-
    The museum keeps the lights in its textile gallery dim <u>so as not to fade, and it prohibits visitors from using</u> flash photography for the same reason.
  key:
    text: so that the dyes will not fade, and it forbids visitors to use
    reason: >-
      gives "fade" its own subject and uses "forbids" with an infinitive.
  distractors:
    - original: true
      reason: >-
        has a sound second clause, but "so as not to fade" says that the museum would fade.
    - text: so as not to fade, and visitors are forbidden to use
      reason: >-
        uses "forbidden to" correctly, but it is still the museum that might fade.
    - text: so that the dyes will not fade, and it prohibits visitors to use
      reason: >-
        gives "fade" its own subject but follows "prohibits" with an infinitive instead of "from."
    - text: in order not to be faded, and it bans the use of
      reason: >-
        changes the wording, but the purpose phrase still borrows "the museum" as its subject.
  solution: >-
    "So as to" and "in order to" have no subject of their own and borrow the subject of the sentence. When the purpose concerns something else, here the dyes, use "so that" with a full clause.

- id: affect-effect
  difficulty: -0.6
  stem: >-
    The new parking fees have had little <u>affect on the number of people who drive downtown, but they have effected</u> where those drivers choose to leave their cars.
  key:
    text: effect on how many people drive downtown, but they have influenced
    reason: >-
      uses the noun "effect" and a verb that means "had an influence on."
  distractors:
    - original: true
      reason: >-
        uses "affect" as a noun and "effected," which means "brought about," for "influenced."
    - text: affect on the number of people who drive downtown, but they have affected
      reason: >-
        has the right verb but still uses "affect" where a noun is needed.
    - text: effect on the number of people who drive downtown, but they have effected
      reason: >-
        has the right noun but the wrong verb.
    - text: effect to the number of people who drive downtown, but they have affected
      reason: >-
        follows "effect" with "to" instead of "on."
  solution: >-
    To affect something is to have an effect on it. "Effect" is also a verb, but it means "to bring into being," as in "effect a change." The fees did not create the drivers' choice of parking place; they only influenced it.

- id: in-danger-of
  difficulty: 0.4
  stem: >-
    Unless the dunes are stabilized, the coast road is <u>in danger of being buried by sand, and several houses are at risk to collapse</u> into the sea within a decade.
  key:
    text: in danger of being buried by sand, and several houses may fall
    reason: >-
      uses "in danger of" with an "-ing" form and a simple verb for the second threat.
  distractors:
    - original: true
      reason: >-
        has the first idiom right but follows "at risk" with an infinitive.
    - text: in danger to be buried by sand, and several houses are at risk of collapsing
      reason: >-
        uses "at risk of" correctly but follows "in danger" with an infinitive.
    - text: in danger of burying by sand, and several houses are at risk of collapsing
      reason: >-
        uses the active "burying," though the road would be buried.
    - text: likely to be buried by sand, several houses are at risk of collapsing
      reason: >-
        has both idioms right but drops "and," joining two sentences with a comma.
  solution: >-
    "In danger" and "at risk" both take "of" plus an "-ing" form, although the similar word "likely" takes an infinitive. Once the preposition is right, check the voice: sand buries the road, so the road is in danger of being buried.

- id: in-that
  difficulty: 1.6
  stem: >-
    The Varn dialect is unusual <u>in that it has no separate word for "yes," its speakers instead repeating</u> the verb of whatever question they have been asked.
  key:
    original: true
    reason: >-
      uses "in that" to specify the respect in which the dialect is unusual and adds a modifying phrase.
  distractors:
    - text: in having no separate word for "yes," instead its speakers repeat
      reason: >-
        opens acceptably but uses the adverb "instead" to join two sentences.
    - text: in that it has no separate word for "yes," its speakers instead repeat
      reason: >-
        uses "in that" correctly, but the finite "repeat" makes a second sentence after a comma.
    - text: in which it has no separate word for "yes," its speakers instead repeating
      reason: >-
        has a sound ending, but "in which" needs a noun before it and "unusual" is an adjective.
    - text: in that it has no separate word for "yes," instead repeating
      reason: >-
        drops the speakers, so that the dialect does the repeating and "they" refers to no one.
  solution: >-
    "In that" means "in the respect that" and is correct, if formal. The ending of the original is also sound: a noun plus a participle, "its speakers repeating," can modify a clause. Changing the participle to "repeat" makes a new sentence, which a comma cannot attach.

- id: checked-bag-fee
  difficulty: 1.0
  stem: >-
    The airline's decision to charge for checked bags has had <u>the unintended consequence of slowing boarding, although passengers now carry</u> more luggage into the cabin.
  key:
    text: the unintended effect of slowing boarding, since passengers now bring
    reason: >-
      uses "effect of" with an "-ing" form and a conjunction before the clause.
  distractors:
    - original: true
      reason: >-
        has the right idiom but presents the cause of the delay as a contrast to it.
    - text: the unintended consequence to slow boarding, because passengers now carry
      reason: >-
        has the right connector but follows "consequence" with an infinitive instead of "of."
    - text: the unintended consequence of slowing boarding, so that passengers now carry
      reason: >-
        reverses the logic, making the extra luggage a result of slow boarding.
    - text: the unintended consequence of slowing boarding, passengers now bring
      reason: >-
        has the right idiom but attaches the explanation with only a comma.
  solution: >-
    "Decision" takes an infinitive, but "consequence" and "effect" take "of." After the idiom, follow the chain of cause: the fee leads passengers to carry more, and that slows boarding. The last clause gives a reason, so it needs "since" or "because."

- id: double-negative
  difficulty: -0.8
  stem: >-
    The handwriting in the oldest of the parish registers is so cramped that <u>scarcely no one can read it without hardly any</u> training in the scripts of the period.
  key:
    text: hardly anyone can read it without
    reason: >-
      uses one negative word for the readers and a plain "without."
  distractors:
    - original: true
      reason: >-
        doubles the negative twice, in "scarcely no one" and "without hardly."
    - text: scarcely no one can read it without some
      reason: >-
        removes one double negative but keeps "scarcely no one."
    - text: scarcely anyone can read it without hardly any
      reason: >-
        repairs the first phrase but keeps "without hardly."
    - text: almost no one cannot read it without some
      reason: >-
        adds "cannot," so that nearly everyone is able to read it.
  solution: >-
    "Hardly," "scarcely," and "barely" are already negative, so they should not be combined with "no," "not," or "without." The intended meaning is that very few people can read the register unless they have been trained.

- id: dam-treaty
  difficulty: 0.7
  stem: >-
    The treaty obliges each country <u>to notify the other before releasing water from its dams and to compensate it for</u> any flood damage that results.
  key:
    original: true
    reason: >-
      uses "obliges ... to" for both duties and "compensate ... for" for the damage.
  distractors:
    - text: to give notice to the other before releasing water from its dams and to compensate it with
      reason: >-
        uses "compensate with," which makes the flood damage the payment instead of the loss.
    - text: that it notify the other before releasing water from its dams and that it compensate it for
      reason: >-
        has matching clauses, but "obliges each country" must be followed by an infinitive.
    - text: to give notice to the other before releasing water from its dams and compensating it for
      reason: >-
        pairs "compensating" with "releasing," so that notice is required but compensation is not.
    - text: into notifying the other before releasing water from its dams and into compensating it for
      reason: >-
        has matching phrases, but "oblige" takes an infinitive and not "into."
  solution: >-
    "Oblige," like "require" and "compel," takes an object and an infinitive. One compensates a person for a loss, and with money or goods. Changing the preposition changes the role of the noun that follows it.

- id: confusing-agent
  difficulty: 1.4
  stem: >-
    <u>The increase in the number of deer in the suburbs has grown so rapidly that</u> several towns have begun hiring professional hunters to protect gardens and reduce collisions.
  key:
    text: Deer have multiplied so rapidly in the suburbs that
    reason: >-
      says once, and of the right subject, that there are more deer.
  distractors:
    - original: true
      reason: >-
        says that the increase has grown, when it is the number that has grown.
    - text: The deer in the suburbs have grown so rapidly that
      reason: >-
        is concise but says that the individual animals have become larger.
    - text: The number of deer in the suburbs has grown rapidly, therefore
      reason: >-
        has the right subject but joins two sentences with the adverb "therefore."
    - text: Although the number of deer in the suburbs has grown rapidly,
      reason: >-
        has the right subject but presents the hiring of hunters as a contrast instead of a result.
  solution: >-
    Ask exactly what has grown. It is not the increase, and it is not the deer themselves; it is their number. "Multiplied" expresses that idea in one word. Brevity helps only when the shorter sentence still means the right thing.

- id: account-for-comprise
  difficulty: 1.2
  stem: >-
    Although small farms <u>make up only a fifth of the country's cultivated land, they consist of</u> more than half of the vegetables sold in its markets.
  key:
    text: occupy just a fifth of the country's cultivated land, they are the source of
    reason: >-
      uses two expressions that take their objects correctly.
  distractors:
    - original: true
      reason: >-
        uses two real idioms, but the second says that the farms are made of vegetables.
    - text: comprise of only a fifth of the country's cultivated land, they account for
      reason: >-
        uses "account for" correctly, but "comprise" takes no preposition.
    - text: make up only a fifth of the country's cultivated land, they account to
      reason: >-
        uses "account to," which means "answer to," for "account for."
    - text: cover only a fifth of the country's cultivated land, but they account for
      reason: >-
        has both idioms right but adds "but" to a sentence that begins with "Although."
  solution: >-
    Several similar phrases are easily crossed: consist of, comprise (with no preposition), account for, and amount to. The right choice here avoids them all, which is no reason to distrust it. Eliminate the definite errors, and check that the survivor keeps the meaning.

- id: only-when-meaning
  difficulty: 2.1
  stem: >-
    The insurer will pay for a stolen bicycle <u>only if it was locked at the time, and then no more than</u> its value secondhand, so owners who leave their bicycles unlocked receive nothing.
  key:
    original: true
    reason: >-
      makes locking a necessary condition and then limits the amount paid.
  distractors:
    - text: if only it was locked at the time, and then not more than
      reason: >-
        uses "if only," which expresses a wish, in place of "only if."
    - text: unless it was locked at the time, and then not more than
      reason: >-
        reverses the rule, so that only unlocked bicycles are covered.
    - text: even if it was locked at the time, and then not more than
      reason: >-
        implies that unlocked bicycles are covered too, contradicting the conclusion.
    - text: whether or not it was locked, but not more than
      reason: >-
        makes the lock irrelevant, although the sentence concludes that owners of unlocked bicycles receive nothing.
  solution: >-
    The last clause tells you what the rule must be: no lock, no payment. Of the small connectors on offer, only "only if" makes locking a requirement. "No more than" and "not more than" are both acceptable, so the majority wording is no guide.
