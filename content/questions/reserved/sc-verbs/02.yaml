- id: board-chose
  difficulty: -1.4
  stem: Last Tuesday the board of directors met for nearly six hours, reviewed three competing offers for the company, and <u>chooses the one that has came</u> from its own employees.
  key:
    text: chose the one that had come
    reason: continues the past narrative and places the offer before the choice.
  distractors:
    - original: true
      reason: shifts to the present and uses "came" as a participle.
    - text: chose the one that had came
      reason: uses "came" where the participle "come" is needed.
    - text: has chosen the one that came
      reason: uses the present perfect with "Last Tuesday."
    - text: chosen the one that came
      reason: uses a participle with no helping verb.
  solution: 'The verbs "met" and "reviewed" set the tense, so the third is "chose." After "had," the form of "come" is "come." Both verbs are irregular: choose, chose, chosen; come, came, come. The second form stands alone as the past tense, while the third needs a helping verb such as "has" or "had."'
- id: will-have-when
  difficulty: -0.7
  stem: As soon as the paint on the hull <u>will dry, the crew lowered</u> the restored schooner into the harbor, where it will remain on view until the end of next summer.
  key:
    text: has dried, the crew will lower
    reason: uses a present form in the time clause and the future in the main clause.
  distractors:
    - original: true
      reason: puts "will" in the time clause and a past tense in the main clause.
    - text: will dry, the crew will lower
      reason: keeps "will" after "As soon as."
    - text: dried, the crew will lower
      reason: pairs a past time clause with a future result.
    - text: had dried, the crew lowers
      reason: pairs the past perfect with the present.
  solution: A clause beginning with "as soon as," "when," or "after" uses the present or present perfect for future time. Only the main clause takes "will." The closing words, "will remain on view," show that the launch is still to come. "Has dried" does not refer to the past here; it marks the drying as complete before the lowering begins.
- id: treasurer-admitted
  difficulty: -0.2
  stem: Questioned by reporters on Friday, the former treasurer admitted that he <u>has destroyed the ledgers several weeks before the auditors ask</u> to see them.
  key:
    text: had destroyed the ledgers several weeks before the auditors asked
    reason: puts the destruction before both the request and the admission.
  distractors:
    - original: true
      reason: uses present forms for events that preceded a past admission.
    - text: has destroyed the ledgers several weeks before the auditors asked
      reason: uses the present perfect with a definite past time.
    - text: had destroyed the ledgers some weeks before the auditors ask
      reason: begins correctly but puts the auditors' past request in the present tense.
    - text: destroys the ledgers several weeks before the auditors ask
      reason: describes a present habit, although a former treasurer is admitting to one past act.
  solution: 'Order the events: he destroyed the ledgers, the auditors asked, he admitted it. All are past, and the earliest takes the past perfect. The verb "admitted" is not underlined, so it fixes the viewpoint on Friday. Nothing that had already happened by then can be put in the present or the present perfect.'
- id: stipulates-that
  difficulty: 0.3
  stem: The donor's will stipulates that the garden <u>remains open to the public without charge and that no building is</u> ever erected on the land, on pain of forfeiture to her heirs.
  key:
    text: remain open to the public without charge and that no building be
    reason: states both requirements in the subjunctive.
  distractors:
    - original: true
      reason: states the two requirements as though they were facts.
    - text: remained open to the public without charge and that no building was
      reason: reports past facts, although the will imposes conditions on the future use of the land.
    - text: has remained open to the public without charge and that no building has been
      reason: describes the garden's history, which is not something that can be required on pain of forfeiture.
    - text: remain open to the public without any charge and that no building is
      reason: states the first requirement in the subjunctive but slips into the ordinary present for the second.
  solution: 'A will that "stipulates" something, with a penalty attached, is issuing a command. Each "that" clause takes the bare verb: "remain" and "be." The subjunctive is visible in the missing "-s" of "remain" and in the use of "be" for "is." Check both halves, since a choice may begin correctly and then slip into another form.'
- id: were-the-moon
  difficulty: 0.7
  stem: If the Earth <u>has no large moon, the tilt of its axis will vary</u> far more than it does, and the climate would be much less stable.
  key:
    text: had no large moon, the tilt of its axis would vary
    reason: pairs an unreal present condition with "would."
  distractors:
    - original: true
      reason: is a sound real condition, but the Earth does have a moon, and the sentence continues with "would be."
    - text: would have no large moon, the tilt of its axis would vary
      reason: puts "would" in the condition.
    - text: lacks a large moon, the tilt of its axis is going to vary
      reason: treats the lack of a moon as an open possibility and clashes with the later "would be."
    - text: were without a large moon, the tilt of its axis will vary
      reason: has a correct unreal condition but follows it with "will" instead of "would."
  solution: The Earth does have a moon, so the condition is contrary to fact. It takes a past form, and the result takes "would," matching "would be" later in the sentence. The past form in such a condition signals unreality, not past time. Either "had no large moon" or "were without a large moon" would serve, so the verb of the result decides between those choices.
- id: until-recently-assumed
  difficulty: 1.1
  stem: Until a fisherman hauled up a living specimen in 1974, zoologists <u>had assumed that the species had been</u> extinct for several million years.
  key:
    original: true
    reason: uses the past perfect for a belief that ended in 1974 and for the long period preceding it.
  distractors:
    - text: had assumed that the species has been
      reason: uses a present form for the content of an abandoned belief.
    - text: have assumed that the species has been
      reason: is consistent in the present perfect, but the assumption ended with the catch in 1974.
    - text: have been assuming that the species was
      reason: carries the belief up to today, although the living specimen ended it in 1974.
    - text: assume the species to have been
      reason: has a correct infinitive but puts a belief abandoned in 1974 in the present tense.
  solution: Two past perfects in one sentence are correct when each has a job. The assuming ran up to 1974, and the supposed extinction ran up to the time of the assuming. The zoologists stopped believing this once the specimen was caught, so any form that reaches the present is wrong. Do not reject a choice merely because "had" appears in it twice.
- id: would-have-been-lost
  difficulty: 1.4
  stem: The composer's early songs, which <u>would be lost in the fire of 1908 if a pupil did not copy them, are</u> now performed more often than any of his symphonies.
  key:
    text: would have been lost in the fire of 1908 had a pupil not copied them, are
    reason: uses the forms for an unreal past condition and its past result.
  distractors:
    - original: true
      reason: uses the forms for an unreal present, although the fire was in 1908.
    - text: would have been lost in the fire of 1908 had a pupil not copied them, being
      reason: has the right conditional but no main verb.
    - text: would have been lost in the fire of 1908 if a pupil would not have copied them, are
      reason: has the right result but repeats "would have" in the condition, which needs "had."
    - text: would have been lost in the fire of 1908 if a pupil had not copied them, had been
      reason: gets the condition and the result right, but the past perfect main verb cannot go with "now."
  solution: Both the copying and the escape from the fire are past, so the pattern is "would have been lost had a pupil not copied." The main clause then returns to the present with "are." The songs were not in fact lost, because a pupil did copy them. "Had a pupil not copied" is the inverted form of "if a pupil had not copied," and "would" never belongs in that half.
- id: opera-house-reopens
  difficulty: 1.9
  stem: <u>Closed for repairs since the earthquake, the opera house had been dark for six years by the time it reopened</u> next autumn with a new production.
  key:
    text: Closed for repairs since the earthquake, the opera house will have been dark for six years by the time it reopens
    reason: uses the future perfect for the completed span and the present in the time clause.
  distractors:
    - original: true
      reason: is consistent in the past, but the reopening will not take place until next autumn.
    - text: Closed for repairs since the earthquake, the opera house has been dark for six years by the time it reopens
      reason: measures up to the present a span that ends next autumn.
    - text: Having been closed for repairs since the earthquake, the opera house will have been dark for six years when it will reopen
      reason: has the future perfect but also puts "will" in the time clause.
    - text: The opera house was closed for repairs since the earthquake and will have been dark for six years by the time it reopens
      reason: uses a simple past with "since."
  solution: Three time signals each demand a form. "Since" rules out the simple past, "for six years by the time" requires the future perfect, and the time clause itself takes the present. The six years will be complete only next autumn, so the sentence must look back from that future date. "Having been" adds nothing to the opening phrase, which works with the participle "Closed" alone.
