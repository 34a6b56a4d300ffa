- id: ago-simple-past
  difficulty: -1.1
  stem: >-
    Nearly two centuries ago, a schoolmaster in the village of Arne <u>has begun to record the date on which the lake freezes, and his successors kept</u> up the record ever since.
  key:
    text: began to record the date on which the lake froze, and his successors have kept
    reason: >-
      uses the simple past with "ago" and the present perfect with "ever since."
  distractors:
    - original: true
      reason: >-
        reverses the tenses, putting the present perfect with "ago" and the simple past with "ever since."
    - text: has begun to record the date on which the lake freezes, and his successors have kept
      reason: >-
        corrects the second clause but not the first.
    - text: began to record the date on which the lake froze, and his successors keep
      reason: >-
        uses the simple present for a period of two centuries.
    - text: begun recording the date on which the lake froze, and his successors had kept
      reason: >-
        uses a participle with no helper and ends the record keeping in the past.
  solution: >-
    Each clause has its own time marker. "Ago" points to a finished moment and requires the simple past. "Ever since" stretches from that moment to today and requires the present perfect. Two different tenses are right because there are two different times.

- id: would-of
  difficulty: 0.0
  stem: >-
    The fire <u>could be contained within an hour if the hydrants on the pier did not freeze</u> during the previous night, according to the chief's report.
  key:
    text: could have been contained within an hour if the pier's hydrants had not frozen
    reason: >-
      uses "could have" for the unreal result and the past perfect for the unreal condition.
  distractors:
    - original: true
      reason: >-
        is a sound present hypothesis, but the freezing and the fire are both past.
    - text: could have been contained within an hour if the hydrants on the pier did not freeze
      reason: >-
        has the right result, but an unreal past condition needs "had not frozen."
    - text: could have been contained within an hour if the pier's hydrants would not have frozen
      reason: >-
        has the right result but puts "would have" in the condition, which needs "had."
    - text: can be contained within an hour if the pier's hydrants have not frozen
      reason: >-
        treats the outcome as still open, although the chief is reporting on a past fire.
  solution: >-
    The hydrants did freeze, and the fire was not contained, so both halves are contrary to past fact. The condition takes "had" plus a participle, and the result takes "could have." "Would have" never belongs in the "if" clause.

- id: urged-to-vs-that
  difficulty: 0.6
  stem: >-
    The water authority has asked that residents <u>refrain from watering their lawns until the reservoir has</u> returned to at least half of its capacity.
  key:
    original: true
    reason: >-
      uses the subjunctive for the request and the present perfect in the "until" clause.
  distractors:
    - text: to refrain from watering their lawns until the reservoir has
      reason: >-
        uses the infinitive, which would follow "asked residents" but cannot follow "asked that residents."
    - text: refrain from watering their lawns until the reservoir will have
      reason: >-
        states the request correctly but puts "will" in the time clause.
    - text: refrained from watering lawns until the reservoir had
      reason: >-
        is consistent in the past, but a request takes the bare verb, and this one is current.
    - text: will refrain from watering lawns until the reservoir has
      reason: >-
        has a sound time clause but turns the request into a prediction.
  solution: >-
    "Ask" can take an object and an infinitive ("asked residents to refrain") or a "that" clause with a bare verb, and the fixed word "that" has chosen the second. The subjunctive applies only to the action requested, not to the verb in the time clause.

- id: had-hoped
  difficulty: 1.0
  stem: >-
    The organizers <u>have hoped that the festival will attract ten thousand visitors, but a week of rain has kept</u> attendance below four thousand, and the event closed a day early.
  key:
    text: had hoped that the festival would attract ten thousand visitors, but a week of rain kept
    reason: >-
      places the hope before the outcome and uses "would" for what was then in the future.
  distractors:
    - original: true
      reason: >-
        is consistent for a festival still under way, but "closed" shows that it is over.
    - text: had hoped that the festival will attract ten thousand visitors, but a week of rain kept
      reason: >-
        uses "will" for an event that is now over.
    - text: hope that the festival will attract ten thousand visitors, but a week of rain is keeping
      reason: >-
        puts the hope and the rain in the present, although the event has already closed.
    - text: were hoping that the festival would attract ten thousand visitors, but a week of rain keeps
      reason: >-
        begins acceptably but uses the present "keeps" for rain that fell before the event closed.
  solution: >-
    The last verb, "closed," shows that everything is over. A hope that later events disappointed is usually put in the past perfect, and what was hoped for takes "would." The event that spoiled it is in the simple past.

- id: set-sit
  difficulty: -0.9
  stem: >-
    The crate of porcelain <u>has set unopened in a customs shed for six years before anyone thinks</u> to ask who its owner was.
  key:
    text: had sat unopened in a customs shed for six years before anyone thought
    reason: >-
      uses the past perfect of "sit" for the years before a past event.
  distractors:
    - original: true
      reason: >-
        uses "set," which means "put," and present-time verbs in a past story.
    - text: had set unopened in a customs shed for six years before anyone had thought
      reason: >-
        has the right tense of the wrong verb; a crate does not set anything.
    - text: has sat unopened in a customs shed for six years before anyone thought
      reason: >-
        has the right verb, but the present perfect cannot end at a past moment.
    - text: sits unopened in a customs shed for six years before anyone thought
      reason: >-
        uses the simple present for a period that preceded a past event.
  solution: >-
    A thing sits somewhere, and a person sets it there. The forms are sit, sat, sat. The fixed verb "was" puts the sentence in the past, and the six years of waiting came before the question was asked.

- id: future-progress-by-then
  difficulty: 0.5
  stem: >-
    The probe, which was launched in 2021, <u>will travel for nine years by the time it will reach</u> the comet that it was designed to study.
  key:
    text: will have been traveling for nine years by the time it reaches
    reason: >-
      measures the journey up to a future point and uses the present tense in the time clause.
  distractors:
    - original: true
      reason: >-
        does not look back from the arrival and puts "will" after "by the time."
    - text: has traveled for nine years by the time it reaches
      reason: >-
        counts the nine years up to now instead of up to the arrival.
    - text: had been traveling for nine years by the time it reaches
      reason: >-
        looks back from the past in one clause and ahead to the future in the other.
    - text: will have been traveling for nine years by the time it will reach
      reason: >-
        has the right main verb but repeats "will" in the time clause.
  solution: >-
    "By the time" sets a point from which to look back. When that point is in the future, the main verb is a future perfect. The clause that names the point stays in the present tense, like other time clauses that refer to the future.

- id: otherwise-would
  difficulty: 1.4
  stem: >-
    The ship's cook had packed several barrels of pickled cabbage; otherwise, the surgeon recalled decades later, the crew <u>had fallen ill with scurvy long before they sighted</u> land in March 1794.
  key:
    text: would have fallen ill with scurvy long before they sighted
    reason: >-
      uses "would have" for the illness that was avoided and the simple past for the real landfall.
  distractors:
    - original: true
      reason: >-
        reports the illness as a fact, although "otherwise" shows that the cabbage prevented it.
    - text: suffered from scurvy long before they sighted
      reason: >-
        reports that the crew did fall ill, which makes nonsense of "otherwise."
    - text: would fall ill with scurvy long before they could sight
      reason: >-
        uses plain "would," which cannot express a result that was avoided in the past.
    - text: will have suffered from scurvy long before they have sighted
      reason: >-
        uses future and present forms for a voyage that ended in 1794.
  solution: >-
    "Otherwise" stands for a whole unreal condition: if the cook had not packed the cabbage. Its result needs "would have." Sighting land, however, really happened, so that verb stays in the ordinary past tense. Mark as unreal only what did not occur.

- id: remember-ing-to
  difficulty: 0.8
  stem: >-
    Questioned about the missing files, the archivist said that she clearly remembered <u>to lock the cabinet on Friday and denied to have lent</u> her key to anyone.
  key:
    text: locking the cabinet on Friday, and she denied having lent
    reason: >-
      uses "-ing" forms for a memory of a past act and after "denied."
  distractors:
    - original: true
      reason: >-
        uses "remembered to," which means "did not forget a duty," and an infinitive after "denied."
    - text: locking the cabinet on Friday, and she denied to have lent
      reason: >-
        recalls the act correctly but follows "denied" with an infinitive.
    - text: to have locked the cabinet on Friday, and she denied lending
      reason: >-
        uses "denied" correctly, but "remembered" cannot take a perfect infinitive.
    - text: that she has locked the cabinet on Friday and has not lent
      reason: >-
        uses the present perfect for an act dated Friday and reported in the past.
  solution: >-
    "Remember to do" looks ahead to a task, while "remember doing" looks back on an event, and "clearly" shows that a recollection is meant. "Deny" takes an "-ing" form or a "that" clause, never an infinitive.

- id: literary-present
  difficulty: 0.3
  stem: >-
    In the novel's final chapter, the narrator returns to the island where she <u>grew up and discovers that the house she has been describing</u> for three hundred pages never existed.
  key:
    original: true
    reason: >-
      keeps the plot in the present, her childhood in the past, and her narration in the present perfect.
  distractors:
    - text: grew up and discovered that the house she had been describing
      reason: >-
        is consistent in the past, but the discovery belongs to the same moment of the plot as "returns."
    - text: had grown up and discovered that the house she was describing
      reason: >-
        pushes the discovery back into her childhood, before the three hundred pages were narrated.
    - text: grows up and discovers that the house she is describing
      reason: >-
        puts her childhood at the time of her return and uses "is describing" for an elapsed span.
    - text: has grown up, having discovered that the house she will be describing
      reason: >-
        places the three hundred pages in the future, although this is the final chapter.
  solution: >-
    The events of a book are summarized in the present tense, as "returns" shows. An action at the same point in the plot must match it, so she "discovers." Events earlier in the character's life step back to the simple past.

- id: were-to-future
  difficulty: 1.2
  stem: >-
    If the volcano <u>erupts today on the scale that it has in 1642, ash will close</u> airports across half the continent within two days.
  key:
    text: were to erupt today on the scale that it did in 1642, ash would close
    reason: >-
      uses "were to" and "would" for the hypothesis and "did" for the real eruption.
  distractors:
    - original: true
      reason: >-
        has a consistent condition and result but uses the present perfect for an eruption dated 1642.
    - text: were to erupt today on the scale that it did in 1642, ash will close
      reason: >-
        sets up a hypothesis but states the result as a real prediction.
    - text: were to erupt today on the scale that it has done in 1642, ash would close
      reason: >-
        has the conditional right but uses the present perfect with "in 1642."
    - text: would erupt today on the scale that it did in 1642, ash would close
      reason: >-
        handles the real eruption and the result correctly but puts "would" in the "if" clause.
  solution: >-
    Three verbs need attention. The imagined eruption takes "were to," and its imagined result takes "would." Between them is a real, dated event, which is not part of the hypothesis and takes the simple past.

- id: was-being-built
  difficulty: -0.5
  stem: >-
    While the new runway <u>is being built last summer, workers have uncovered</u> the foundations of a farmhouse that appears on none of the county's maps.
  key:
    text: was being built last summer, workers came upon
    reason: >-
      uses the past progressive for the background and the simple past for the event.
  distractors:
    - original: true
      reason: >-
        uses two present-time forms with "last summer."
    - text: was being built last summer, workers have uncovered
      reason: >-
        sets the background in the past but the discovery in the present perfect.
    - text: has been built last summer, workers uncovered
      reason: >-
        uses the present perfect with a finished time and loses the sense of work in progress.
    - text: was been built last summer, workers uncovered
      reason: >-
        uses "was been," which is not an English verb form.
  solution: >-
    "Last summer" fixes both actions in the past. "While" introduces the longer one, which takes the past progressive; in the passive, that form is "was being built." The last verb, "appears," is in the present because it is still true of the maps.

- id: manuscript-on-loan
  difficulty: 1.8
  stem: >-
    The manuscript <u>was long thought to have been destroyed in the fire of 1764, but it is now known to have been</u> on loan to a country parson at the time.
  key:
    original: true
    reason: >-
      uses perfect infinitives for events earlier than the thinking and the knowing.
  distractors:
    - text: has long been thought to be destroyed in the fire of 1764, but it is now known to be
      reason: >-
        carries a disproved belief into the present and puts the loan in the present too.
    - text: was long thought to have been destroyed in the fire of 1764, but it is now known to be
      reason: >-
        begins correctly, but "to be on loan" cannot go with "at the time."
    - text: was long thought to be destroyed in the fire of 1764, but it is now known that it has been
      reason: >-
        uses the present perfect for a loan that "at the time" ties to 1764.
    - text: is still thought to have been destroyed in the fire of 1764, but it is now known to have been
      reason: >-
        has both perfect infinitives but says that people still believe what they now know to be false.
  solution: >-
    Track two times in each clause: when people held the view, and when the event occurred. The old belief is over, so it "was" thought; the new knowledge is current, so it "is" known. Both concern 1764, an earlier time, so both infinitives are perfect.
