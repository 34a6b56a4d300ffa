- id: tense-shift-narrative
  difficulty: -1.5
  stem: >-
    When the bank refused to extend her loan in 1952, Clara Dunn sold her house, <u>moves into a room above the workshop, and uses</u> the proceeds to pay her twelve employees.
  key:
    text: moved above the workshop, and used
    reason: >-
      keeps all three of her actions in the simple past.
  distractors:
    - original: true
      reason: >-
        shifts to the present tense in the middle of a story set in 1952.
    - text: moves into a room above the workshop, and used
      reason: >-
        returns to the past for the last verb but leaves "moves" in the present.
    - text: moved into a room above the workshop, and uses
      reason: >-
        leaves the last of the three actions in the present.
    - text: has moved into a room above the workshop, and has used
      reason: >-
        uses the present perfect for actions tied to a finished date.
  solution: >-
    Change tense only when the time changes. The date and the fixed verbs "refused" and "sold" place the whole episode in 1952, and the three actions are told in the order in which they happened, so the simple past serves for all of them.

- id: essential-that
  difficulty: 0.3
  stem: >-
    Because the resin begins to harden within minutes, it is essential that each panel <u>is positioned correctly the first time and that no one touches</u> it until the bond has set.
  key:
    text: be put in the right position the first time and that no one touch
    reason: >-
      uses the bare verbs "be" and "touch" after "it is essential that."
  distractors:
    - original: true
      reason: >-
        uses ordinary present verbs, which formal English does not allow in a statement of necessity.
    - text: be positioned correctly the first time and that no one touches
      reason: >-
        uses the subjunctive for the first requirement but not for the second.
    - text: has to be positioned correctly the first time and no one touches
      reason: >-
        repeats the necessity already stated by "essential" and uses no bare verb in either clause.
    - text: will be positioned correctly at once and that no one will touch
      reason: >-
        states two predictions, although "it is essential that" introduces requirements.
  solution: >-
    Adjectives of necessity, such as "essential," "vital," and "imperative," work like verbs of demanding: the "that" clause takes the bare form of the verb. "That no one touch" may sound odd, but it is the form that matches "that each panel be."

- id: since-clause-tense
  difficulty: 0.0
  stem: >-
    The number of salmon returning to the Tamsin River <u>has tripled since the last of its three dams was removed</u> in the autumn of 2014.
  key:
    original: true
    reason: >-
      uses the present perfect for the change up to now and the simple past for its starting point.
  distractors:
    - text: has tripled since the last of the river's three dams has been removed
      reason: >-
        uses the present perfect for a removal dated 2014.
    - text: tripled since the last of the river's three dams was removed
      reason: >-
        dates the removal correctly, but the simple past "tripled" cannot cover the years from then until now.
    - text: is tripling since the last of the river's three dams was removed
      reason: >-
        uses the present progressive for a change measured from a point in the past.
    - text: had tripled since the last of its three dams has been removed
      reason: >-
        uses the past perfect with no later past event and the present perfect with a date.
  solution: >-
    A sentence with "since" has two times. The event after "since" is a single point in the past and takes the simple past. The main verb covers everything from that point until today and takes the present perfect.

- id: wish-had
  difficulty: 0.6
  stem: >-
    Several council members now say they wish that the town <u>did not sell its waterworks in 1995 and would still control</u> the rates that residents pay today.
  key:
    text: had never sold its waterworks in 1995 and still controlled
    reason: >-
      uses the past perfect for a wish about the past and the simple past for a wish about the present.
  distractors:
    - original: true
      reason: >-
        uses "did not sell" for a regret about 1995, which needs the past perfect.
    - text: did not sell its waterworks in 1995 and still controls
      reason: >-
        moves neither verb back, so that the control sounds like a fact.
    - text: had not sold its waterworks in 1995 and still controls
      reason: >-
        expresses the past regret properly but uses the plain present for something that is not true.
    - text: has not sold its waterworks in 1995 and can still control
      reason: >-
        uses forms for real situations, although the town did sell and does not control the rates.
  solution: >-
    After "wish," each verb moves one step back from its real time. A wish about the present takes the past tense, and a wish about the past takes the past perfect. This sentence contains one of each, marked by "in 1995" and "today."

- id: neptune-predicted
  difficulty: 1.2
  stem: >-
    The planet Neptune, whose position <u>had been predicted from irregularities in the orbit of Uranus, was first identified</u> through a telescope in Berlin in 1846.
  key:
    original: true
    reason: >-
      puts the earlier prediction in the past perfect and the later sighting in the simple past.
  distractors:
    - text: was predicted from irregularities in Uranus's orbit, had first been identified
      reason: >-
        puts the later event in the past perfect, implying that the sighting came before the prediction.
    - text: has been predicted from irregularities in Uranus's orbit, was first identified
      reason: >-
        uses the present perfect for a prediction that was complete before the sighting of 1846.
    - text: would be predicted from irregularities in Uranus's orbit, has first been identified
      reason: >-
        uses the present perfect with the date 1846 and puts the prediction after the sighting.
    - text: had been predicted from irregularities in Uranus's orbit and was first identified
      reason: >-
        has the right tenses but puts both verbs in the "whose" clause, leaving "Neptune" without one.
  solution: >-
    The past perfect marks the earlier of two past events, wherever it stands in the sentence. Astronomers first calculated where the planet should be and then looked for it. The dated event in the main clause is the reference point and takes the simple past.

- id: used-to
  difficulty: -0.7
  stem: >-
    Before refrigerated rail cars came into use, ranchers in the territory <u>use to drive their cattle hundreds of miles to market, and the animals lose</u> much of their weight on the way.
  key:
    text: drove their cattle hundreds of miles to market, and the animals would lose
    reason: >-
      uses two past forms for what regularly happened in an earlier period.
  distractors:
    - original: true
      reason: >-
        omits the "d" of "used to" and then shifts to the present with "lose."
    - text: used to drive their cattle hundreds of miles to market, and the animals lose
      reason: >-
        forms "used to" correctly but leaves the second verb in the present.
    - text: were used to drive their cattle hundreds of miles to market, and the animals lost
      reason: >-
        says that someone used the ranchers for driving cattle.
    - text: have driven their cattle hundreds of miles to market, and the animals lose
      reason: >-
        uses present-time forms for a practice that ended long ago.
  solution: >-
    A past habit can be expressed by the simple past, by "used to," or by "would," and the three can be mixed. What is not allowed is any present form, because the opening clause confines the whole sentence to a period that is over.

- id: not-until-did
  difficulty: 1.4
  stem: >-
    Not until the last of the original partners retired, in 1988, <u>the firm began to advertise, a practice that they have</u> always considered beneath the dignity of the profession.
  key:
    text: did the firm begin to advertise, something the partners had
    reason: >-
      inverts the main clause, keeps it in the simple past, and puts the partners' earlier attitude in the past perfect.
  distractors:
    - original: true
      reason: >-
        omits the inversion that "Not until" requires and carries the retired partners' view up to today.
    - text: the firm began to advertise, a practice that they had
      reason: >-
        has the right tenses but lacks the inversion that an opening "not until" requires.
    - text: has the firm begun to advertise, something they have
      reason: >-
        inverts correctly but uses the present perfect for an event dated 1988.
    - text: does the firm begin to advertise, something they had
      reason: >-
        inverts correctly but puts an event of 1988 in the present tense.
  solution: >-
    A sentence that opens with "not until" puts a helping verb before the subject of its main clause. For the simple past, that helper is "did," followed by the bare verb. The partners' disapproval came before 1988, so it takes "had."

- id: expected-to-have
  difficulty: 0.9
  stem: >-
    The bridge was originally scheduled <u>to have been opened last May, but a shortage of steel has forced the contractor to have postponed</u> the ceremony until next spring.
  key:
    text: to open last May, but a shortage of steel has forced the contractor to postpone
    reason: >-
      uses simple infinitives for events that come after the scheduling and the forcing.
  distractors:
    - original: true
      reason: >-
        uses perfect infinitives, which would put the opening before the scheduling and the postponement before its cause.
    - text: to be opened last May, but a shortage of steel has forced the contractor to have postponed
      reason: >-
        corrects the first infinitive but not the second.
    - text: to open last May, but a shortage of steel forcing the contractor to postpone
      reason: >-
        has the right infinitives but leaves the clause after "but" without a verb.
    - text: to be opening last May, but a shortage of steel will have forced the contractor to postpone
      reason: >-
        uses the future perfect for a delay that has already happened, since May is past.
  solution: >-
    An infinitive takes its time from the verb that governs it. "To have done" means earlier than that verb, not simply "in the past." A postponement cannot precede the shortage that forces it, so the simple infinitive is required.

- id: real-past-conditional
  difficulty: 1.9
  stem: >-
    Under the guild's rules, which remained in force until 1790, if an apprentice <u>ran away before his term had ended, he forfeited</u> whatever wages his master was holding for him.
  key:
    original: true
    reason: >-
      uses ordinary past tenses for a real condition that was met from time to time.
  distractors:
    - text: would run away before the end of his term, he would forfeit
      reason: >-
        puts "would" in the "if" clause.
    - text: runs away before his term has ended, he will forfeit
      reason: >-
        is a sound pattern for a rule still in force, but these rules lapsed in 1790.
    - text: has run away before the end of his term, he forfeits
      reason: >-
        states the rule in the present, although it has not applied since 1790.
    - text: were to run away before his term had ended, he forfeited
      reason: >-
        joins an imaginary condition to a result that is reported as plain fact.
  solution: >-
    Not every "if" with a past verb is imaginary. Here "if" means "whenever," and the sentence reports what actually used to happen, so both clauses take the simple past. The reflex that "if" plus a past tense must be followed by "would" leads only to wrong choices here.

- id: lead-led
  difficulty: -0.9
  stem: >-
    A series of late frosts in the 1890s ruined the district's peach growers and <u>lead many of them to plant apples, which have became</u> its principal crop in the years since.
  key:
    text: led many of them to turn to apples, which have become
    reason: >-
      uses the past tense "led" and the participle "become."
  distractors:
    - original: true
      reason: >-
        uses the present "lead" for a past event and the past tense "became" after "have."
    - text: lead many of them to plant apples, which have become
      reason: >-
        corrects the participle but leaves "lead" out of step with "ruined."
    - text: led many of them to plant apples, which have became
      reason: >-
        corrects the first verb but keeps "have became."
    - text: has led many of them to plant apples, which became
      reason: >-
        uses the present perfect for the 1890s and the simple past for "the years since."
  solution: >-
    The past tense of "lead" is spelled "led"; the metal that sounds the same is what misleads the eye. "Become" goes become, became, become, so its participle looks like its present tense. The time phrases call for a simple past followed by a present perfect.

- id: retiring-jets
  difficulty: 1.0
  stem: >-
    The airline announced last week that it <u>would retire its remaining four-engine jets once their replacements will have been delivered</u>.
  key:
    text: will retire its remaining four-engine jets once their replacements have been delivered
    reason: >-
      uses "will" for a plan that still lies ahead and the present perfect in the time clause.
  distractors:
    - original: true
      reason: >-
        begins acceptably with "would" but puts the future perfect in a time clause.
    - text: will retire its remaining four-engine jets as soon as their replacements will be delivered
      reason: >-
        is consistent, but "will" cannot follow "as soon as."
    - text: would retire its remaining four-engine jets as soon as their replacements would be delivered
      reason: >-
        puts "would" in the time clause, which needs "were" or "had been."
    - text: has retired its remaining four-engine jets as soon as their replacements are delivered
      reason: >-
        reports the retirement as complete, although it must wait for deliveries still to come.
  solution: >-
    After "announced," either "will" or "would" is acceptable when the event has not yet happened, so the first word decides nothing. The real test is the time clause, which can contain neither. Its verb must be a present or past form.

- id: participle-earlier-later
  difficulty: 0.5
  stem: >-
    <u>Having sold out within hours, the tickets will probably appear</u> on resale sites at several times their face value almost as soon as the box office opens next Monday.
  key:
    text: Expected to sell out within hours, the tickets will probably appear
    reason: >-
      presents the sellout as a forecast, in keeping with the future date.
  distractors:
    - original: true
      reason: >-
        treats the sellout as complete, although no ticket can be sold until the box office opens.
    - text: Expected to sell out within hours, the tickets have already appeared
      reason: >-
        opens with a forecast but uses the present perfect for something that happens next Monday.
    - text: Having been expected to sell out within hours, the tickets appeared
      reason: >-
        is consistent in the past, but the box office does not open until next Monday.
    - text: Selling out within hours, the tickets had been expected to have appeared
      reason: >-
        places both the expectation and the resale in the past, although the sale has yet to begin.
  solution: >-
    "Next Monday" puts every event in the sentence in the future. Check each verb form, including participles and infinitives, against that date. Only the expectation exists now; the sale, the sellout, and the resale are all still to come.
