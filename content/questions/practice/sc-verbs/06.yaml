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
    The fire <u>could of been contained within an hour if the hydrants on the pier did not freeze</u> during the previous night, according to the chief's report.
  key:
    text: could have been contained within an hour if the pier's hydrants had not frozen
    reason: >-
      uses "could have" for the unreal result and the past perfect for the unreal condition.
  distractors:
    - original: true
      reason: >-
        writes "of" for "have" and uses the simple past for an unreal past condition.
    - text: could have been contained within an hour if the hydrants on the pier did not freeze
      reason: >-
        corrects "could of" but leaves the condition in the wrong tense.
    - text: could be contained within an hour if the hydrants on the pier had not froze
      reason: >-
        puts the result in the present and uses "froze" as a participle.
    - text: could of been contained within an hour had the hydrants on the pier not frozen
      reason: >-
        has a sound condition but keeps "could of."
  solution: >-
    The hydrants did freeze, and the fire was not contained, so both halves are contrary to past fact. The condition takes "had" plus a participle, and the result takes "could have." "Could of" is only a misspelling of the way "could've" sounds.

- id: urged-to-vs-that
  difficulty: 0.6
  stem: >-
    The water authority has asked that residents <u>refrain from watering their lawns until the reservoir has</u> returned to at least half of its capacity.
  key:
    original: true
    reason: >-
      uses the subjunctive for the request and the present perfect in the "until" clause.
  distractors:
    - text: to refrain from watering lawns until such time as the reservoir has
      reason: >-
        puts an infinitive after "asked that."
    - text: refrain from watering lawns until the reservoir will have
      reason: >-
        puts "will" in a time clause.
    - text: are to refrain from watering lawns until the reservoir have
      reason: >-
        replaces the subjunctive with "are to" and then uses a bare verb where none is called for.
    - text: will refrain from watering lawns until the reservoir had
      reason: >-
        uses the future for the request and the past perfect for a future event.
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
        speaks of the hope and the rain as continuing, although the festival has closed.
    - text: had hoped that the festival will attract ten thousand visitors, but a week of rain kept
      reason: >-
        uses "will" for an event that is now over.
    - text: hoped that the festival had attracted ten thousand visitors, but a week of rain keeps
      reason: >-
        has the organizers hoping about the past and the rain acting in the present.
    - text: have hoped that the festival would attract ten thousand visitors, but a week of rain had kept
      reason: >-
        carries a disappointed hope into the present.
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
    - text: will have traveled for nine years by the time it will have reached
      reason: >-
        has a suitable main verb but repeats "will" in the time clause.
    - text: has traveled for nine years by the time it reaches
      reason: >-
        counts the nine years up to now instead of up to the arrival.
    - text: is traveling for nine years by the time it reached
      reason: >-
        joins a present action to a past arrival.
  solution: >-
    "By the time" sets a point from which to look back. When that point is in the future, the main verb is a future perfect. The clause that names the point stays in the present tense, like other time clauses that refer to the future.

- id: otherwise-would
  difficulty: 1.4
  stem: >-
    The ship's cook had packed several barrels of pickled cabbage; otherwise, the surgeon later wrote, the crew <u>had suffered from scurvy long before they would sight</u> land in March 1794.
  key:
    text: would have fallen ill with scurvy long before they sighted
    reason: >-
      uses "would have" for the illness that was avoided and the simple past for the real landfall.
  distractors:
    - original: true
      reason: >-
        states the illness as a fact and makes the real landfall hypothetical.
    - text: would suffer from scurvy long before they have sighted
      reason: >-
        uses a present conditional for a past event and the present perfect with a date.
    - text: suffered from scurvy long before they sighted
      reason: >-
        reports that the crew did fall ill, which makes nonsense of "otherwise."
    - text: will have suffered from scurvy long before they would have sighted
      reason: >-
        uses the future perfect for events of 1794.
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
    - text: locking the cabinet on Friday and denied to lend
      reason: >-
        expresses the memory properly but keeps an infinitive after "denied."
    - text: to have locked the cabinet on Friday and denied that she lends
      reason: >-
        uses an infinitive for the memory and a present habit for one past act.
    - text: that she has locked the cabinet on Friday and denied lending
      reason: >-
        uses the present perfect with the finished time "on Friday."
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
    - text: grows up and discovered that the house she was describing
      reason: >-
        puts her childhood in the present and her discovery in the past.
    - text: grew up and discovered that the house she is describing
      reason: >-
        makes the discovery part of her childhood and uses a present progressive with "for three hundred pages."
    - text: had grown up and had discovered that the house she will be describing
      reason: >-
        places the discovery before her return and the description after the last chapter.
    - text: has grown up, discovering that the house she describes
      reason: >-
        has her growing up until now and uses the simple present for a stretch of narration.
  solution: >-
    The events of a book are summarized in the present tense, as "returns" shows. An action at the same point in the plot must match it, so she "discovers." Events earlier in the character's life step back to the simple past.

- id: were-to-future
  difficulty: 1.2
  stem: >-
    If the volcano <u>was to erupt today on the scale that it has in 1642, ash will close</u> airports across half the continent within two days.
  key:
    text: were to erupt today on the scale that it did in 1642, ash would close
    reason: >-
      uses "were to" and "would" for the hypothesis and "did" for the real eruption.
  distractors:
    - original: true
      reason: >-
        uses "was" in a hypothesis, the present perfect with a date, and "will" for an imagined result.
    - text: were to erupt today on the scale that it did in 1642, ash will close
      reason: >-
        sets up a hypothesis but states the result as a real prediction.
    - text: would erupt today on the scale that it did in 1642, ash would have closed
      reason: >-
        puts "would" in the condition and moves the result into the past.
    - text: were to erupt today on the scale that it has done in 1642, ash would close
      reason: >-
        has the conditional right but uses the present perfect with "in 1642."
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
    - text: has long been thought to have been destroyed in the fire of 1764, but it had now been known as being
      reason: >-
        says that the belief continues and pairs the past perfect with "now."
    - text: is long thought to be destroyed in the fire of 1764, but it is now known that it has been
      reason: >-
        uses the simple present with "long" and the present perfect with "at the time."
  solution: >-
    Track two times in each clause: when people held the view, and when the event occurred. The old belief is over, so it "was" thought; the new knowledge is current, so it "is" known. Both concern 1764, an earlier time, so both infinitives are perfect.
