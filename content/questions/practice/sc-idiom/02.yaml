- id: capable-of
  difficulty: -1.4
  stem: >-
    The newest of the port's cranes is <u>capable to lift two containers at once, which enables crews unloading</u> a large ship in less than a day.
  key:
    text: capable of lifting two containers at once, enabling crews to unload
    reason: >-
      uses "capable of" with an "-ing" form and "enable" with an infinitive.
  distractors:
    - original: true
      reason: >-
        gets both patterns backward, with an infinitive after "capable" and an "-ing" form after "enables."
    - text: capable to lift two containers at once, enabling crews to unload
      reason: >-
        repairs the second pattern but keeps "capable to."
    - text: able to lift two containers at once, enabling crews unloading
      reason: >-
        uses "able to" correctly but leaves "enabling" without its infinitive.
    - text: able of lifting two containers at once, so crews can unload
      reason: >-
        gives "able" the preposition that belongs to "capable."
  solution: >-
    Words of similar meaning often take different patterns: able to lift, but capable of lifting. "Enable" takes an object and then an infinitive, as in "enable crews to unload." A right choice must have both patterns correct.

- id: regard-as
  difficulty: 0.1
  stem: >-
    Although her contemporaries <u>regarded Lena Forsk as at best a gifted amateur, critics now regard her</u> one of the finest landscape painters of her generation.
  key:
    text: regarded Lena Forsk as at best a gifted amateur, critics now consider her
    reason: >-
      uses "regard X as Y" and "consider X Y."
  distractors:
    - original: true
      reason: >-
        uses the idiom correctly once but omits "as" after the second "regard."
    - text: regarded Lena Forsk to be a gifted amateur at best, critics now view her as
      reason: >-
        uses "view as" correctly but follows "regarded" with "to be" instead of "as."
    - text: regarded Lena Forsk as a gifted amateur at best, but critics now consider her
      reason: >-
        has the right idioms but uses both "although" and "but," leaving no main clause.
    - text: considered Lena Forsk at best a gifted amateur, critics now think of her
      reason: >-
        uses "consider" correctly, but "think of her" needs "as" before the description that follows.
  solution: >-
    "Regard," "view," "see," and "think of" all take "as" before the description; "consider" needs nothing. After checking the idioms, reread from the first word: a sentence that begins with "although" must not add "but."

- id: attribute-to
  difficulty: 0.3
  stem: >-
    Agronomists <u>attribute the unusual sweetness of the valley's onions</u> to its soil, which is so low in sulfur that the bulbs develop little of the compound that stings the eyes.
  key:
    original: true
    reason: >-
      names the effect after "attribute," so that "to its soil" supplies the cause.
  distractors:
    - text: explain the unusual sweetness of the valley's onions
      reason: >-
        reads with the following words as though the agronomists were explaining something to the soil.
    - text: associate the sweetness of the valley's onions
      reason: >-
        uses "associate," which takes "with" and cannot be followed by "to its soil."
    - text: account for the sweetness of the valley's onions
      reason: >-
        uses "account for," which introduces a cause with "by" and not with "to."
    - text: say that the sweetness of the valley's onions results
      reason: >-
        uses "results," which needs "from" before a cause.
  solution: >-
    One attributes an effect to its cause. The effect is the sweetness and the cause is the soil, so they must appear in that order. The other verbs are sound in themselves, but none of them fits the "to" after the underline.

- id: obsolete-canal
  difficulty: -0.5
  stem: >-
    The canal was obsolete almost as soon as it <u>opened, a railway completed the following year carried</u> the same freight in a quarter of the time.
  key:
    text: opened, for a railway completed the following year carried
    reason: >-
      links the two clauses with "for," which introduces the explanation.
  distractors:
    - original: true
      reason: >-
        joins two complete sentences with only a comma.
    - text: opened, a railway was completed the following year, carrying
      reason: >-
        adds a verb but is still a comma splice.
    - text: opened; a railway completed the following year and carrying
      reason: >-
        follows the semicolon with a noun and two modifiers but no main verb.
    - text: opened, so that a railway completed the following year carried
      reason: >-
        makes the railway's speed the result of the canal's obsolescence instead of its cause.
  solution: >-
    Each half has its own subject and verb: the canal was obsolete, and a railway carried the freight. Two such clauses need a semicolon or a conjunction, and the conjunction must point the right way. The second clause gives the reason for the first.

- id: possibility-might
  difficulty: 0.7
  stem: >-
    Engineers have warned that there is a <u>possibility that the dam might perhaps fail if it is subjected to</u> an earthquake as strong as the one that struck the region in 1906.
  key:
    text: possibility that the dam will fail if it is ever subjected to
    reason: >-
      expresses the uncertainty once, in the noun "possibility."
  distractors:
    - original: true
      reason: >-
        expresses the same uncertainty three times, in "possibility," "might," and "perhaps."
    - text: possibility for the dam to fail if subjected to
      reason: >-
        uses "possibility for ... to," which suggests an opportunity and is not the idiom for a risk.
    - text: chance that the dam may possibly fail if it is subjected to
      reason: >-
        changes the words but still piles "may" and "possibly" on top of "chance."
    - text: possibility that the dam will fail when subjecting it to
      reason: >-
        states the uncertainty once, but the active "subjecting" makes the dam inflict the earthquake.
  solution: >-
    "Possibility," "chance," "may," "might," and "perhaps" all say that something is uncertain, and one of them is enough. Since the sentence is committed to "there is a," keep the noun and follow it with a plain "that" clause.

- id: despite-although
  difficulty: -0.8
  stem: >-
    <u>Despite the company spent heavily on advertising, but</u> sales of its new breakfast cereal never reached even half the level that its managers had forecast.
  key:
    text: Although the company spent heavily on advertising,
    reason: >-
      introduces a full clause with "although" and marks the contrast once.
  distractors:
    - original: true
      reason: >-
        follows the preposition "despite" with a clause and then repeats the contrast with "but."
    - text: Despite the company spent heavily on advertising,
      reason: >-
        drops "but" yet still puts a clause after "despite."
    - text: Although the company's heavy spending on advertising,
      reason: >-
        follows the conjunction "although" with a noun phrase that has no verb.
    - text: Despite of the company's heavy advertising,
      reason: >-
        blends "despite" with "in spite of."
  solution: >-
    "Although" is followed by a subject and a verb; "despite" is followed by a noun, with no "of." Either word expresses the whole contrast, so the main clause must not begin with "but" or "yet."

- id: economic-economical
  difficulty: 1.0
  stem: >-
    The mayor defended the smaller buses as <u>the most economic way to serve outlying districts, where the number of riders are</u> too low to fill a standard vehicle.
  key:
    text: the most economical way to serve outlying districts, where the number of riders is
    reason: >-
      uses "economical" for "thrifty" and "number" for people.
  distractors:
    - original: true
      reason: >-
        gives the singular "the number" a plural verb; "economical" is also the usual word for "thrifty."
    - text: the most economical way of serving outlying districts, where the amount of riders is
      reason: >-
        chooses the right adjective but uses "amount" with a plural noun.
    - text: the most economical way of serving outlying districts, where riders are
      reason: >-
        has the right adjective but says that the riders themselves are "too low."
    - text: the most economical way of serving outlying districts, the number of riders there is
      reason: >-
        chooses the right words but joins a second sentence with only a comma.
  solution: >-
    "Economic" usually means "having to do with the economy," while "economical" means "costing little." "Way of serving" and "way to serve" are both correct, so ignore that split. The words after the underline, "too low," must describe a number.

- id: aimed-at
  difficulty: 0.5
  stem: >-
    The ministry has introduced a set of tax credits <u>aimed at persuading landlords to insulate their buildings rather than pass</u> rising heating costs on to their tenants.
  key:
    original: true
    reason: >-
      uses "aimed at" with an "-ing" form, "persuade" with an infinitive, and matching verbs around "rather than."
  distractors:
    - text: aimed at persuading landlords to insulate their buildings instead of pass
      reason: >-
        follows the preposition "of" with a bare verb.
    - text: aimed at persuading landlords into insulating their buildings rather than pass
      reason: >-
        follows "persuade" with "into" and sets "insulating" against the bare verb "pass."
    - text: with the aim for persuading landlords to insulate their buildings rather than pass
      reason: >-
        has a sound ending, but "with the aim" takes "of" and not "for."
    - text: aimed at persuading landlords that they insulate their buildings rather than pass
      reason: >-
        uses "persuade that," which means to convince someone of a fact. Urging an action takes "persuade to."
  solution: >-
    A measure is aimed at doing something, and one persuades someone to do something. "Rather than" can join two bare verbs, as in "insulate rather than pass," but "instead of" must be followed by a noun or an "-ing" form.

- id: undisclosed-fee
  difficulty: 1.8
  stem: >-
    Under the new rule, a lender that <u>fails to disclose a fee is required to refund it, whether or not the borrower was misled or not</u> by the omission.
  key:
    text: fails to disclose a fee is required to refund it, whether or not the borrower was misled
    reason: >-
      uses "is required to" and states "or not" once.
  distractors:
    - original: true
      reason: >-
        uses "is required to" correctly but states "or not" twice.
    - text: fails to disclose a fee requires refunding it, regardless of whether the borrower was misled
      reason: >-
        uses the active "requires," so that the lender imposes the duty instead of bearing it.
    - text: fails to disclose a fee is required to refund it, regardless that the borrower was misled
      reason: >-
        uses the nonstandard "regardless that" and asserts that the borrower was misled instead of leaving it open.
    - text: fails to disclose a fee is required that it refund it, whether or not the borrower was misled
      reason: >-
        follows the passive "is required" with a "that" clause, which only the active verb can take.
  solution: >-
    A rule requires that a lender refund a fee, but a lender is required to refund it. "Whether or not" is correct here, not wordy, because it means "in either case"; it simply must not be followed by a second "or not."

- id: potato-origins
  difficulty: 1.2
  stem: >-
    The potato, <u>which is native to the Andes, was not brought to Europe until the sixteenth century, another two hundred years passed before</u> it was widely grown there as food.
  key:
    text: which is native to the Andes, was not brought to Europe until the sixteenth century, and some two hundred years passed before
    reason: >-
      uses the adjective phrase "native to" and says that years passed "before" the change.
  distractors:
    - original: true
      reason: >-
        has both idioms right but drops "and," joining two sentences with a comma.
    - text: a native to the Andes, was not brought to Europe until the sixteenth century, and some two hundred years passed before
      reason: >-
        has a sound ending, but the noun "a native" takes "of" and not "to."
    - text: a native of the Andes that was not brought to Europe until the sixteenth century, and two hundred years passed before
      reason: >-
        has both idioms right but puts the first verb in a "that" clause, leaving "potato" without one.
    - text: a native of the Andes, was not brought to Europe until the sixteenth century, passing two hundred years until
      reason: >-
        uses "a native of" correctly but makes the potato pass the years and uses "until" for "before."
  solution: >-
    The noun takes "of" (a native of the Andes), and the adjective takes "to" (native to the Andes). A stretch of time passes before something happens. When several choices have both idioms right, eliminate any that has lost a verb or a conjunction.

- id: enough-to
  difficulty: 0.4
  stem: >-
    The ice on the lake is seldom <u>thick enough as to support trucks before January, so supplies must</u> be flown to the mine during the first months of winter.
  key:
    text: thick enough to support trucks before January, so supplies must
    reason: >-
      completes "enough" with an infinitive and joins the result with "so."
  distractors:
    - original: true
      reason: >-
        blends "enough to" with "so ... as to," mixing two frames for degree.
    - text: too thick to support trucks before January, so supplies must
      reason: >-
        is a real idiom with the wrong meaning, implying that thickness keeps ice from bearing weight.
    - text: thick enough to support trucks before January, therefore supplies must
      reason: >-
        completes "enough" correctly but joins two sentences with the adverb "therefore."
    - text: thick enough to support trucks before January, yet supplies must
      reason: >-
        completes "enough" correctly but presents the need to fly supplies as a contrast instead of a result.
  solution: >-
    Three frames express degree: "enough to do," "so ... that it does," and "too ... to do." They cannot be spliced together, and they are not interchangeable, since "too" means that the result is prevented. Thicker ice bears more, so "enough" is the word.

- id: and-hides-logic
  difficulty: 1.5
  stem: >-
    <u>The drug lowers blood pressure reliably, and it is seldom prescribed, although</u> it must be taken four times a day and most patients forget at least one dose.
  key:
    text: Although the drug lowers blood pressure reliably, it is seldom prescribed, because
    reason: >-
      marks the drug's merit as a concession and the dosing problem as the reason.
  distractors:
    - original: true
      reason: >-
        joins contrasting facts with "and" and presents the reason as though it were a concession.
    - text: Because the drug lowers blood pressure reliably, it is seldom prescribed, although
      reason: >-
        reverses the logic, making the drug's reliability the reason for avoiding it.
    - text: The drug lowers blood pressure reliably, but it is seldom prescribed, so that
      reason: >-
        makes the dosing schedule a result of the drug's unpopularity.
    - text: Although the drug lowers blood pressure reliably, it is seldom prescribed, due to
      reason: >-
        marks the concession correctly, but "due to" cannot introduce the clause that follows.
  solution: >-
    Work out how the three facts relate before reading the choices. The drug works; surprisingly, it is little used; the reason is that it is hard to take. That calls for a word of contrast followed by a word of cause.
