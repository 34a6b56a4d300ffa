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
    If the county <u>would have raised the levee when engineers first recommended doing so, last spring's flood would not have reached</u> the grain elevators on the south bank.
  key:
    text: had raised the levee when engineers first recommended doing so, last spring's flood would not have reached
    reason: >-
      puts the unreal past condition in the past perfect and its result in "would have."
  distractors:
    - original: true
      reason: >-
        puts "would have" in the "if" clause; that form belongs only in the result.
    - text: would have raised the levee when engineers first recommended doing so, last spring's flood had not reached
      reason: >-
        swaps the two forms, giving the condition the verb that the result needs.
    - text: had raised the levee when engineers first recommended doing so, last spring's flood would not reach
      reason: >-
        uses "would not reach," a present or future result, for a flood that is past.
    - text: raised the levee when engineers first recommended doing so, last spring's flood will not have reached
      reason: >-
        uses a future form for last spring's flood and loses the sense that the levee was never raised.
  solution: >-
    The county did not raise the levee, and the flood did reach the elevators. To imagine a different past, use "if ... had done" for the condition and "would have done" for the result.

- id: bylaws-require
  difficulty: 0.4
  stem: >-
    The cooperative's new bylaws require that every member <u>disclose any financial interest in a supplier and abstain</u> from votes on contracts with that supplier.
  key:
    original: true
    reason: >-
      uses the bare verbs "disclose" and "abstain," as a clause after "require that" must.
  distractors:
    - text: discloses any financial interest in a supplier and abstains
      reason: >-
        uses ordinary present-tense verbs, which report what happens instead of what is demanded.
    - text: disclose any financial interest in a supplier and abstains
      reason: >-
        begins in the subjunctive but slips out of it with "abstains."
    - text: is to disclose any financial interest in a supplier and to abstain
      reason: >-
        uses "is to," which repeats the idea of obligation and is not the subjunctive.
    - text: discloses any financial interest in a supplier and will abstain
      reason: >-
        mixes a present and a future verb where both should be bare.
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
    - text: will make the telescope useless within thirty years unless streetlights were
      reason: >-
        mixes a future seen from today with a condition seen from the past.
    - text: would make the telescope useless within thirty years unless streetlights will be
      reason: >-
        begins correctly but puts "will" in the "unless" clause.
    - text: had made the telescope useless within thirty years unless streetlights are
      reason: >-
        places the damage before the prediction, so that nothing is being predicted.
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
    - text: be painted in the 1640s and the corner
      reason: >-
        shortens the second clause but still turns a claim about the past into a demand.
    - text: was painted in the 1640s and that the corner be
      reason: >-
        states the first claim properly but turns the second into a demand.
    - text: has been painted in the 1640s and that the corner had been
      reason: >-
        uses the present perfect with a finished date and the past perfect for the later of the two events.
  solution: >-
    "Insist" has two meanings. When it means "demand," it takes the subjunctive; when it means "maintain that something is true," it takes ordinary tenses. The dealer is defending a belief about the painting's history, so the subjunctive is a trap.

- id: wreck-had-lain
  difficulty: 1.0
  stem: >-
    When divers finally located the mail steamer in 2009, it <u>laid on the floor of the strait for ninety years, and its wooden decks had long since rotted</u> away.
  key:
    text: had lain on the floor of the strait for ninety years, and its wooden decks had long since rotted
    reason: >-
      uses the past perfect of "lie" for the ninety years leading up to 2009.
  distractors:
    - original: true
      reason: >-
        uses "laid," which means "placed" and needs an object, and fails to put the ninety years before the discovery.
    - text: had laid on the floor of the strait for ninety years, and its wooden decks had long since been rotting
      reason: >-
        has the right tense of the wrong verb; the participle of "lie" is "lain."
    - text: has lain on the floor of the strait for ninety years, and its wooden decks have long since rotted
      reason: >-
        measures the ninety years up to today rather than up to 2009.
    - text: was laying on the floor of the strait for ninety years, its wooden decks having long since rotted
      reason: >-
        uses "laying" for "lying" and does not show that the period ended at the discovery.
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
    - text: is believed to be built by herders who had grazed
      reason: >-
        moves the grazing further back but still leaves the building in the present.
    - text: is believed to have been built by herders who have grazed
      reason: >-
        uses the present perfect "have grazed" with "four thousand years ago," a finished time.
    - text: believed to be built by herders who were grazing
      reason: >-
        leaves "circle" without a main verb and keeps the present infinitive.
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
        puts "will" after "as soon as," where English uses the present for future time.
    - text: will approve their merger, they close four branches, moving
      reason: >-
        reverses the tenses, with the future in the time clause and the present in the main clause.
    - text: approved their merger, they will close four branches, moving
      reason: >-
        pairs a past approval with closings that are to follow it immediately but are still in the future.
    - text: approve their merger, they closed four branches and moved
      reason: >-
        reports the closings as past although the approval that must come first has not occurred.
  solution: >-
    Clauses that begin with "when," "after," "until," or "as soon as" use the present tense even when they refer to the future. "Will" appears only in the main clause.

- id: mixed-conditional-vineyard
  difficulty: 1.9
  stem: >-
    Had the estate's founders not planted a few rows of an unfashionable, mildew-resistant grape in the 1920s, the vineyard <u>would not survive the blight of 1954 and would not have been</u> in the family's hands for the centenary it is now celebrating.
  key:
    text: would not have survived the blight of 1954 and would not be
    reason: >-
      uses "would have" for the unreal past result and plain "would" for the unreal present one.
  distractors:
    - original: true
      reason: >-
        uses "would not survive," a present or future form, for the blight of 1954.
    - text: would not survive the blight of 1954 and would not be
      reason: >-
        suits the present centenary but treats 1954 as though it were still to come.
    - text: had not survived the blight of 1954 and would not have been
      reason: >-
        gives the first result the verb form of a condition, so that it no longer follows from the planting.
    - text: did not survive the blight of 1954 and would not be
      reason: >-
        states as a fact that the vineyard died, when it actually survived.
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
    - text: never have and never will be selling a painting to pay
      reason: >-
        makes "be selling" complete both helpers, producing "never have be selling."
    - text: never will and never have sold a painting in order to pay
      reason: >-
        reverses the order, which merely moves the fault: "never will sold."
  solution: >-
    When two helping verbs share one main verb, read the main verb after each of them. "Have" needs "sold," and "will" needs "sell." Since the forms differ, both must be written out, however familiar the shortcut sounds in speech.
