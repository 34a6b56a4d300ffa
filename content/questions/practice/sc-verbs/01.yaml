- id: since-the-bypass
  difficulty: -1.2
  stem: >-
    Since the bypass around Tellford opened six years ago, the shops on the town's main street <u>lose nearly half of their customers, and several closed</u> their doors for good.
  key:
    text: have lost nearly half of their customers, and several have closed
    reason: >-
      uses the present perfect for changes that run from the opening of the bypass up to now.
  distractors:
    - original: true
      reason: >-
        uses the simple present "lose," which cannot cover the six years since the bypass opened.
    - text: are losing nearly half of their customers, and several closed
      reason: >-
        describes only what is happening now, though "since" calls for a span of time.
    - text: had lost nearly half of their customers, and several are closing
      reason: >-
        uses the past perfect with no later past event for the loss to precede.
    - text: would have lost nearly half of their customers, and several closed
      reason: >-
        makes the loss hypothetical, although no condition is stated and the closings are real.
  solution: >-
    "Since" followed by a point in the past sets up a period that reaches the present. The main verb for such a period is the present perfect, formed with "has" or "have."

- id: by-the-time-inspectors
  difficulty: -0.5
  stem: >-
    By the time inspectors reached the warehouse on Tuesday morning, the owner <u>has already shipped the mislabeled cartons and destroyed</u> the invoices that would have identified the supplier.
  key:
    text: had already shipped the mislabeled cartons and destroyed
    reason: >-
      places both actions before the inspectors' arrival, with one "had" serving both participles.
  distractors:
    - original: true
      reason: >-
        uses the present perfect for actions that were complete before a moment in the past.
    - text: has already shipped the mislabeled cartons and has destroyed
      reason: >-
        repeats "has," tying both actions to the present instead of to Tuesday morning.
    - text: already ships the mislabeled cartons and destroys
      reason: >-
        uses the present tense for events that are over.
    - text: will already have shipped the mislabeled cartons, destroying
      reason: >-
        uses the future perfect, which would fit only if the inspectors had yet to arrive.
  solution: >-
    "By the time" plus a past verb fixes a deadline in the past. Whatever was finished before that deadline takes the past perfect: the owner had shipped the cartons before the inspectors reached the warehouse.

- id: levee-counterfactual
  difficulty: 0.2
  stem: >-
    If the county <u>would have raised the levee as engineers advised, floodwater would not have reached</u> the grain elevators on the south bank during last April's storm.
  key:
    text: had raised the levee as engineers advised, floodwater would not have reached
    reason: >-
      puts the unreal past condition in the past perfect and its result in "would have."
  distractors:
    - original: true
      reason: >-
        puts "would have" in the "if" clause, where an unreal past condition needs "had raised."
    - text: raised the levee as engineers have advised, floodwater would not reach
      reason: >-
        is a sound pattern for the present or future, but the storm took place last April.
    - text: had raised the levee as engineers advised, floodwater would not reach
      reason: >-
        has the right condition, but "would not reach" cannot describe a result last April.
    - text: were to raise the levee as engineers advised, floodwater could not reach
      reason: >-
        imagines a future improvement, which could do nothing about a storm that is already past.
  solution: >-
    The county did not raise the levee, and the flood did reach the elevators. To imagine a different past, use "if ... had done" for the condition and "would have done" for the result.

- id: bylaws-require
  difficulty: 0.4
  stem: >-
    The cooperative's new bylaws require that every member <u>disclose any stake held in a supplier</u> and abstain from votes on contracts with that supplier.
  key:
    original: true
    reason: >-
      uses the bare verb that "require that" calls for, matching "abstain."
  distractors:
    - text: discloses any stake held in a supplier
      reason: >-
        uses the ordinary present tense, which suits neither "require that" nor the later "abstain."
    - text: has to disclose any stake held in a supplier
      reason: >-
        repeats the obligation already expressed by "require" and drops the bare verb that must follow it.
    - text: who holds a stake in a supplier discloses it
      reason: >-
        is right to use "holds" in the descriptive clause, but the thing demanded must be "disclose."
    - text: with a stake in a supplier is to disclose it
      reason: >-
        substitutes "is to" for the bare verb that a clause after "require that" must have.
  solution: >-
    Verbs of demanding, such as "require," "insist," and "propose," take "that" plus the bare form of the verb, with no "-s" and no helper. When the clause contains two demands, both verbs take that form.

- id: predicted-would
  difficulty: 0.0
  stem: >-
    When the observatory opened in 1962, its director predicted that the glow from the growing city nearby <u>will make the telescope useless within thirty years unless streetlights are</u> shielded.
  key:
    text: would make the telescope useless within thirty years unless streetlights were
    reason: >-
      shifts both verbs back to show a future seen from 1962.
  distractors:
    - original: true
      reason: >-
        uses "will" and "are," as though the thirty years still lay ahead of us.
    - text: will make the telescope useless within thirty years unless streetlights have been
      reason: >-
        would suit a prediction made today, but these thirty years began in 1962 and are over.
    - text: had made the telescope useless within thirty years unless streetlights were
      reason: >-
        places the outcome before 1962, although a prediction must look forward.
    - text: is going to make the telescope useless within thirty years if streetlights are not
      reason: >-
        looks ahead from the present instead of from the past verb "predicted."
  solution: >-
    A prediction made in the past about a time that is also now past takes "would," and its condition takes the past tense. The director's own words, "will ... unless they are," become "would ... unless they were."

- id: insist-as-claim
  difficulty: 1.7
  stem: >-
    Despite the discovery of a modern pigment in one corner of the canvas, the dealer insists that the portrait <u>be painted in the 1640s and that the corner be</u> retouched by a restorer three centuries later.
  key:
    text: was painted in the 1640s and that the corner was
    reason: >-
      uses the simple past for two claims about what actually happened.
  distractors:
    - original: true
      reason: >-
        uses the subjunctive, so that the dealer seems to be ordering someone to paint a portrait in the 1640s.
    - text: should be painted in the 1640s and the corner
      reason: >-
        also reads "insists" as a demand, and no one can demand that something happen in the 1640s.
    - text: has been painted in the 1640s and the corner
      reason: >-
        makes a claim of fact but uses the present perfect with a finished period, the 1640s.
    - text: was painted in the 1640s and that the corner had been
      reason: >-
        uses the past perfect for the retouching, which came three centuries after the painting.
  solution: >-
    "Insist" has two meanings. When it means "demand," it takes the subjunctive; when it means "maintain that something is true," it takes ordinary tenses. The dealer is defending a belief about the painting's history, so the subjunctive is a trap.

- id: wreck-had-lain
  difficulty: 1.0
  stem: >-
    When divers finally located the mail steamer in 2009, it <u>lay on the floor of the strait for ninety years, and its wooden decks long since rotted</u> away.
  key:
    text: had lain on the floor of the strait for ninety years, and its wooden decks had long since rotted
    reason: >-
      uses the past perfect of "lie" for the ninety years leading up to 2009.
  distractors:
    - original: true
      reason: >-
        uses the simple past, so that the ninety years seem to begin when the divers found the ship.
    - text: has lain on the floor of the strait for ninety years, and its wooden decks have long since rotted
      reason: >-
        measures the ninety years up to today rather than up to 2009.
    - text: had laid on the floor of the strait for ninety years, and its wooden decks had long since rotted
      reason: >-
        has the right tense but the wrong verb: "laid" is a form of "lay," which needs an object.
    - text: has been lying on the floor of the strait for ninety years, its wooden decks having long since rotted
      reason: >-
        measures the ninety years up to today instead of up to the discovery in 2009.
  solution: >-
    Make two decisions. A period that runs up to a past moment takes the past perfect. And a ship rests on the seabed, so the verb is "lie, lay, lain," not "lay, laid, laid."

- id: believed-to-have-been
  difficulty: 0.8
  stem: >-
    The stone circle above the village, now a popular picnic spot, <u>is believed to be built by herders who grazed</u> their flocks on the plateau some four thousand years ago.
  key:
    text: is believed to have been built by herders who grazed
    reason: >-
      uses the perfect infinitive to place the building long before the present belief.
  distractors:
    - original: true
      reason: >-
        uses "to be built," which puts the building at the same time as the believing.
    - text: is believed to have been built by herders who have grazed
      reason: >-
        uses the present perfect "have grazed" with "four thousand years ago," a finished time.
    - text: had been believed to have been built by herders who graze
      reason: >-
        puts the grazing in the present, although it took place four thousand years ago.
    - text: which is believed to have been built by herders who grazed
      reason: >-
        has the right tenses but adds "which," leaving "the stone circle" without a main verb.
  solution: >-
    After "is believed," "is thought," or "is said," a plain infinitive refers to the present. For something that happened earlier than the belief, use "to have" plus a participle. A verb tied to "ago" takes the simple past.

- id: glacier-general-truth
  difficulty: -0.8
  stem: >-
    A glacier advances when the snow that accumulates on its upper slopes <u>exceeded the ice that is lost to melting, and it retreated</u> when the balance is reversed.
  key:
    text: exceeds the ice lost to melting, and it retreats
    reason: >-
      keeps the whole general truth in the simple present.
  distractors:
    - original: true
      reason: >-
        shifts into the past twice in a sentence that describes what glaciers always do.
    - text: exceeded the ice that is lost to melting, and it retreats
      reason: >-
        repairs "retreats" but leaves "exceeded" out of step with "advances" and "accumulates."
    - text: will exceed the ice that is lost to melting, and it retreated
      reason: >-
        puts "will" in a "when" clause and then jumps to the past.
    - text: exceeds the ice that is lost to melting, and it had retreated
      reason: >-
        uses the past perfect, though there is no past event for the retreat to precede.
  solution: >-
    The verbs outside the underline, "advances," "accumulates," and "is reversed," are all in the simple present, the tense of general truths. Nothing in the meaning calls for a change of time.

- id: once-regulators-approve
  difficulty: 0.5
  stem: >-
    The two credit unions have announced that as soon as regulators <u>approve their merger, they will close four branches and move</u> the affected employees to a new call center.
  key:
    original: true
    reason: >-
      uses the present tense in the time clause and the future in the main clause.
  distractors:
    - text: will approve their merger, they will close four branches and move
      reason: >-
        puts "will" in the time clause, where the present tense must stand for the future.
    - text: approved their merger, they would close four branches, moving
      reason: >-
        shifts both verbs back, as only a past verb such as "announced" would allow; this sentence has "have announced."
    - text: approve their merger, they have closed four branches, moving
      reason: >-
        reports the closings as complete, although they must wait for an approval that is still to come.
    - text: had approved their merger, they would close four branches and move
      reason: >-
        looks ahead from a point in the past, which the present perfect "have announced" does not supply.
  solution: >-
    Clauses that begin with "when," "after," "until," or "as soon as" use the present tense even when they refer to the future. "Will" appears only in the main clause.

- id: mixed-conditional-vineyard
  difficulty: 1.9
  stem: >-
    Had the estate's founders not planted a few rows of an unfashionable, mildew-resistant grape in the 1920s, the vineyard <u>would not have survived the blight of 1954 and will not be</u> in the family's hands for the centenary it is now celebrating.
  key:
    text: would not have survived the blight of 1954 and would not be
    reason: >-
      uses "would have" for the unreal past result and plain "would" for the unreal present one.
  distractors:
    - original: true
      reason: >-
        gets the past result right but states the present one as a real forecast, which the celebration contradicts.
    - text: would not survive the blight of 1954 and would not be
      reason: >-
        suits the present centenary but treats 1954 as though it were still to come.
    - text: did not survive the blight of 1954 and would not be
      reason: >-
        states as a fact that the vineyard died, when it actually survived.
    - text: could not survive the blight of 1954 and would not have been
      reason: >-
        reverses the two times, using a present form for 1954 and a past form for today's centenary.
  solution: >-
    One unreal past condition can have results at different times. Date each result separately: surviving in 1954 is past ("would not have survived"), while being in the family's hands now is present ("would not be").

- id: has-and-will
  difficulty: 1.3
  stem: >-
    The museum's trustees say that they <u>never have and never will sell a painting in order to pay</u> for salaries, heating, or other ordinary operating expenses.
  key:
    text: have never sold a painting, and never will sell one, to pay
    reason: >-
      supplies "sold" for "have" and "sell" for "will."
  distractors:
    - original: true
      reason: >-
        makes "sell" serve both helping verbs, producing "never have sell."
    - text: never have and never will sell a painting as a way of paying
      reason: >-
        changes the ending but still leaves "have" without its participle.
    - text: have never sold a painting, nor will they ever be selling one, for paying
      reason: >-
        supplies both verb forms but uses "for paying" where purpose requires the infinitive "to pay."
    - text: never would and never have sold a painting in order to pay
      reason: >-
        reverses the order, but the shared "sold" now fails with the first helper: "would sold."
  solution: >-
    When two helping verbs share one main verb, read the main verb after each of them. "Have" needs "sold," and "will" needs "sell." Since the forms differ, both must be written out, however familiar the shortcut sounds in speech.
